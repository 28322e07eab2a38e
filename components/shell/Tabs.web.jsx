import {useIsFocused} from 'expo-router';
import {Tabs as PageTabs} from 'expo-router/js-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useWide} from '@/components/ui';
import {TABS} from './navigation';
import TabButtons from './TabButtons';

const OPTIONS = {headerShown: false};
const drawBar = (props) => <Bar {...props} />;
const drawPage = ({children}) => <Page>{children}</Page>;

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
            screenLayout={drawPage}
            UNSTABLE_router={withStepsInsideTabs}
        >
            {TABS.map(({name}) => (
                <PageTabs.Screen key={name} name={name} />
            ))}
        </PageTabs>
    );
}

/** The navigator only covers a tab that was left, where the keyboard would still reach its controls. */
function Page({children}) {
    const shown = useIsFocused();
    return <View style={[styles.page, !shown && styles.hidden]}>{children}</View>;
}

function Bar({state, navigation}) {
    const {t} = useTranslation();
    const colors = useColors();
    if (useWide()) return null;
    const current = state.routes[state.index];

    function open(name) {
        // A second press leads out of Drive's folders, as on a phone.
        if (name === current.name) navigation.emit({type: 'tabPress', target: current.key, canPreventDefault: true});
        else navigation.navigate(name, state.routes.find((route) => route.name === name).params);
    }

    return (
        <View
            role="navigation"
            aria-label={t('tabs.label')}
            style={[styles.bar, {backgroundColor: colors.surface, borderColor: colors.divider}]}
        >
            <TabButtons current={current.name} onPress={open} style={styles.tabs} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: {flex: 1},
    // Unlike `display: none`, this keeps the lists' sizes and places.
    hidden: CSS.supports('content-visibility', 'hidden') ? {contentVisibility: 'hidden'} : {visibility: 'hidden'},
    bar: {borderTopWidth: HAIRLINE},
    tabs: {flexDirection: 'row'},
});
