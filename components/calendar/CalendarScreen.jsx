import {router} from 'expo-router';
import {memo, useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
    Banner,
    Fab,
    FAB_SPACE,
    HAIRLINE,
    Screen,
    Sheet,
    space,
    useAtLeast,
    useColors,
    useFontScale,
} from '@/components/ui';
import {firstDayOfPage, pageOf, turn, usualStart, wallOf} from '@/helpers/calendar/days';
import {firstWeekday as readFirstWeekday} from '@/helpers/calendar/firstWeekday';
import {newEventHref} from '@/helpers/calendar/links';
import {formatMonth} from '@/helpers/calendar/wording';
import {errorText} from '@/helpers/errorText';
import {useAgenda, useItems, useLookAhead} from '@/hooks/calendar/useAgenda';
import {useToday} from '@/hooks/calendar/useClock';
import {useShownDay} from '@/hooks/calendar/useShownDay';
import {useShortcuts} from '@/hooks/useShortcuts';
import {useStored} from '@/hooks/useStored';
import {NarrowActions, Toolbar, useViewShortcuts, WideActions} from './Controls';
import LayerPanel from './LayerPanel';
import {GridStyles} from './views/gridParts';
import MiniMonth from './views/MiniMonth';
import MonthView from './views/MonthView';
import Pager from './views/Pager';
import TimeView from './views/TimeView';

const FITS_LONG_MONTH = 380;

/** The time grid opens on the working day, unless the present lies outside it. */
function firstTopHour() {
    const hour = new Date().getHours();
    return hour >= 8 && hour < 17 ? 7.7 : Math.max(0, hour - 2.3);
}

const Period = memo(function Period({page, ...props}) {
    const first = firstDayOfPage(props.view, page, props.firstWeekday);
    const Grid = props.view === 'month' ? MonthView : TimeView;
    return <Grid first={first} items={useItems(first)} {...props} />;
});

/** Apart from the screen, which would otherwise be drawn again each time that it follows. */
function LookAhead({day, isReady}) {
    useLookAhead(day, isReady);
    return null;
}

export default function CalendarScreen() {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const wide = useAtLeast('laptop');
    const {width} = useWindowDimensions();
    const fontScale = useFontScale();
    const today = useToday();
    const [day, goTo] = useShownDay(today);
    const [view, setView] = useStored('calendar.view.v1', wide ? 'week' : 'month');
    const [panelOpen, setPanelOpen] = useState(false);
    const topHourRef = useRef(firstTopHour());
    const firstWeekday = readFirstWeekday();
    const page = pageOf(view, day, firstWeekday);
    const firstDay = firstDayOfPage(view, page, firstWeekday);
    const {isLoading, error, refresh} = useAgenda(firstDay);

    // These stay the same from page to page, so that a turn draws no control again.
    const controls = useMemo(
        () => ({
            view,
            onView: setView,
            onTurn: (steps) => goTo((shown) => turn(view, shown, steps)),
            onToday: () => goTo(today),
            onLayers: () => setPanelOpen(true),
            onRefresh: refresh,
        }),
        [view, setView, goTo, today, refresh],
    );
    const onOpenDay = useCallback(
        (wanted) => {
            goTo(wanted);
            setView('day');
        },
        [goTo, setView],
    );

    const addEvent = () => router.push(newEventHref(usualStart(day, wallOf(new Date()))));
    useShortcuts([{keys: 'n', label: t('newEvent'), run: addEvent}, ...useViewShortcuts(controls)]);

    // The button floats over the sidebar where there is one, and otherwise the grids end above it.
    const fab = <Fab label={t('newEvent')} onPress={addEvent} />;
    const footSpace = wide ? 0 : FAB_SPACE - space.md;

    return (
        <Screen
            large
            plain
            title={formatMonth(day, width / fontScale < FITS_LONG_MONTH ? 'short' : 'long')}
            pageTitle={t('tabs.calendar')}
            actions={wide ? <WideActions {...controls} /> : <NarrowActions {...controls} />}
            contentStyle={styles.panes}
        >
            <GridStyles />
            <LookAhead day={firstDay} isReady={!isLoading && !error} />
            {wide && (
                <View style={[styles.sidebar, {borderColor: colors.divider}]}>
                    <ScrollView contentContainerStyle={styles.aboveFab}>
                        <MiniMonth day={day} onChoose={goTo} />
                        <LayerPanel />
                    </ScrollView>
                    {fab}
                </View>
            )}
            <View style={styles.fill}>
                {!wide && <Toolbar {...controls} />}
                {error && (
                    <Banner
                        tone="warning"
                        title={t(error.code === 'offline' ? 'monthNotOnDevice' : 'notLoaded')}
                        message={errorText(error)}
                        action={{label: t('retry'), onPress: refresh}}
                    />
                )}
                <Pager kind={view} page={page} onTurn={controls.onTurn} busy={isLoading}>
                    {(drawn, size) => (
                        <Period page={drawn} {...{view, size, footSpace, firstWeekday, today, topHourRef, onOpenDay}} />
                    )}
                </Pager>
                {!wide && fab}
            </View>
            <Sheet visible={panelOpen} title={t('calendars')} onClose={() => setPanelOpen(false)}>
                <LayerPanel onLeave={() => setPanelOpen(false)} onRefresh={refresh} />
            </Sheet>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    panes: {flexDirection: 'row'},
    sidebar: {width: 260, borderRightWidth: HAIRLINE},
    aboveFab: {paddingBottom: FAB_SPACE},
});
