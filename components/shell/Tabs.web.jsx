import {Tabs as PageTabs} from 'expo-router/js-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useWide} from '@/components/ui';
import {TABS} from './navigation';
import TabButtons from './TabButtons';

const OPTIONS = {headerShown: false};
const drawBar = (props) => <Bar {...props} />;

export default function Tabs() {
    return (
        <PageTabs screenOptions={OPTIONS} backBehavior="fullHistory" tabBar={drawBar}>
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
