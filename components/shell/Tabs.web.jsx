import {Tabs as PageTabs} from 'expo-router/js-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useWide} from '@/components/ui';
import {TABS} from './navigation';
import TabButtons from './TabButtons';

const OPTIONS = {headerShown: false};
const drawBar = (props) => <Bar {...props} />;

/** Going to another folder of the open tab is a step that Back can undo; the tab router would overwrite the last one. */
const withStepsInsideTabs = (router) => ({
    getStateForAction(state, action, options) {
        const next = router.getStateForAction(state, action, options);
        const placeIn = ({routes, index}) => JSON.stringify(routes[index].params ?? {});
        const isStep = action.type === 'NAVIGATE' && next?.index === state.index && placeIn(next) !== placeIn(state);
        return isStep ? {...next, history: [...state.history, next.history.at(-1)]} : next;
    },
});

export default function Tabs() {
    return (
        <PageTabs
            screenOptions={OPTIONS}
            backBehavior="fullHistory"
            tabBar={drawBar}
            UNSTABLE_router={withStepsInsideTabs}
        >
            {TABS.map(({name}) => (
                <PageTabs.Screen key={name} name={name} />
            ))}
        </PageTabs>
    );
}

function Bar({state, navigation}) {
    const {t} = useTranslation();
    const colors = useColors();
    if (useWide()) return null;
    const open = (name) => navigation.navigate(name, state.routes.find((route) => route.name === name).params);

    return (
        <View
            role="navigation"
            aria-label={t('tabs.label')}
            style={[styles.bar, {backgroundColor: colors.surface, borderColor: colors.divider}]}
        >
            <TabButtons current={state.routes[state.index].name} onPress={open} style={styles.tabs} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {borderTopWidth: HAIRLINE},
    tabs: {flexDirection: 'row'},
});
