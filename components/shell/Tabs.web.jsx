import {useIsFocused} from 'expo-router';
import {Tabs as PageTabs} from 'expo-router/js-tabs';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useWide} from '@/components/ui';
import {usePauses} from '@/hooks/usePauses';
import {TABS} from './navigation';
import TabButtons from './TabButtons';

const OPTIONS = {headerShown: false};
const CAN_SKIP = CSS.supports('content-visibility', 'hidden');
const PAUSES_FOR_LATE_DATA = 5;
const drawBar = (props) => <Bar {...props} />;

const placeOf = (route) => JSON.stringify(route.params ?? {});

const withPlaces = (router) => ({
    getStateForAction(state, action, options) {
        const next = router.getStateForAction(state, action, options);
        if (action.type !== 'NAVIGATE' || !next) return next;
        const [before, after] = [state, next].map(({routes}) => routes[next.index]);
        const isSamePlace = placeOf(before) === placeOf(after);
        // Going to another folder of the open tab is a step that Back can undo; the router would overwrite the last one.
        if (next.index === state.index) {
            return isSamePlace ? next : {...next, history: [...state.history, next.history.at(-1)]};
        }
        // Parameters that are new but equal would draw the whole tab again. Only a tab's own stack needs to hear of them.
        return isSamePlace && !after.params?.screen ? {...next, routes: state.routes} : next;
    },
});

/** While the user pauses, the other tabs are drawn one by one behind the open one, so that each opens at once. */
export default function Tabs() {
    const pauses = usePauses(TABS.length + PAUSES_FOR_LATE_DATA);
    const drawPage = ({route, children}) => (
        <Page isNew={route.name === TABS[pauses]?.name} pauses={pauses}>
            {children}
        </Page>
    );
    return (
        <PageTabs
            screenOptions={OPTIONS}
            backBehavior="fullHistory"
            tabBar={drawBar}
            screenLayout={drawPage}
            UNSTABLE_router={withPlaces}
        >
            {TABS.map(({name}, position) => (
                <PageTabs.Screen key={name} name={name} options={{lazy: pauses === 0 || position > pauses}} />
            ))}
        </PageTabs>
    );
}

/** The navigator only covers a tab that was left, where the keyboard would still reach its controls. */
function Page({isNew, pauses, children}) {
    const shown = useIsFocused();
    const page = useRef(null);
    // Asking for a size lays out what is skipped, which would otherwise wait until it is opened.
    useEffect(() => void (pauses > 0 && page.current.firstElementChild?.offsetHeight), [pauses]);

    return (
        <View ref={page} style={[styles.page, !shown && (isNew || !CAN_SKIP ? styles.hidden : styles.skipped)]}>
            {children}
        </View>
    );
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
    page: {flex: 1, contain: 'strict'},
    // Unlike `display: none`, both keep the lists' places. What is skipped costs nothing, but hears no `onLayout`.
    hidden: {visibility: 'hidden'},
    skipped: {contentVisibility: 'hidden'},
    bar: {borderTopWidth: HAIRLINE},
    tabs: {flexDirection: 'row'},
});
