import {router} from 'expo-router';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
    Banner,
    Button,
    Fab,
    HAIRLINE,
    IconButton,
    Screen,
    SegmentedControl,
    Sheet,
    space,
    useAtLeast,
    useColors,
    useFontScale,
} from '@/components/ui';
import {turn, usualStart, wallOf} from '@/helpers/calendar/days';
import {newEventHref} from '@/helpers/calendar/links';
import {formatMonth} from '@/helpers/calendar/wording';
import {errorText} from '@/helpers/errorText';
import {useAgenda, useItems} from '@/hooks/calendar/useAgenda';
import {useToday} from '@/hooks/calendar/useClock';
import {useShownDay} from '@/hooks/calendar/useShownDay';
import {useShortcuts} from '@/hooks/useShortcuts';
import {useStored} from '@/hooks/useStored';
import LayerPanel from './LayerPanel';
import MiniMonth from './views/MiniMonth';
import MonthView from './views/MonthView';
import Pager from './views/Pager';
import TimeView from './views/TimeView';

const VIEWS = ['day', 'week', 'month'];
const FITS_LONG_MONTH = 380;

/** The time grid opens on the working day, unless the present lies outside it. */
function firstTopHour() {
    const hour = new Date().getHours();
    return hour >= 8 && hour < 17 ? 7.7 : Math.max(0, hour - 2.3);
}

function Period(props) {
    const Grid = props.view === 'month' ? MonthView : TimeView;
    return <Grid items={useItems(props.day)} {...props} />;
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
    const {isLoading, error, refresh} = useAgenda(day);

    const turnBy = (steps) => goTo(turn(view, day, steps));
    const addEvent = () => router.push(newEventHref(usualStart(day, wallOf(new Date()))));
    function openDay(wanted) {
        goTo(wanted);
        setView('day');
    }

    useShortcuts([
        {keys: 'n', label: t('newEvent'), run: addEvent},
        {keys: 't', label: t('today'), run: () => goTo(today)},
        {keys: 'k', label: t(`previous.${view}`), run: () => turnBy(-1)},
        {keys: 'j', label: t(`next.${view}`), run: () => turnBy(1)},
        ...VIEWS.map((name) => ({keys: name[0], label: t(`views.${name}`), run: () => setView(name)})),
    ]);

    const options = VIEWS.map((value) => ({value, label: t(`views.${value}`)}));
    const switcher = (
        <SegmentedControl
            label={t('view')}
            value={view}
            options={options}
            onChange={setView}
            style={wide ? styles.wideSwitcher : styles.fill}
        />
    );
    const earlier = <IconButton icon="chevron-back" label={t(`previous.${view}`)} onPress={() => turnBy(-1)} />;
    const later = <IconButton icon="chevron-forward" label={t(`next.${view}`)} onPress={() => turnBy(1)} />;
    const toToday = <Button small variant="plain" title={t('today')} onPress={() => goTo(today)} />;
    const actions = wide ? (
        <>
            <IconButton icon="refresh-outline" label={t('refresh')} onPress={refresh} />
            {earlier}
            {toToday}
            {later}
            {switcher}
        </>
    ) : (
        <>
            <IconButton icon="today-outline" label={t('today')} onPress={() => goTo(today)} />
            <IconButton icon="layers-outline" label={t('calendars')} onPress={() => setPanelOpen(true)} />
        </>
    );

    return (
        <Screen
            large
            plain
            title={formatMonth(day, width / fontScale < FITS_LONG_MONTH ? 'short' : 'long')}
            pageTitle={t('tabs.calendar')}
            actions={actions}
            contentStyle={styles.panes}
        >
            {wide && (
                <ScrollView style={[styles.sidebar, {borderColor: colors.divider}]}>
                    <MiniMonth day={day} onChoose={goTo} />
                    <LayerPanel />
                </ScrollView>
            )}
            <View style={styles.fill}>
                {!wide && (
                    <View style={styles.toolbar}>
                        {earlier}
                        {switcher}
                        {later}
                    </View>
                )}
                {error && (
                    <Banner
                        tone="warning"
                        title={t(error.code === 'offline' ? 'monthNotOnDevice' : 'notLoaded')}
                        message={errorText(error)}
                        action={{label: t('retry'), onPress: refresh}}
                    />
                )}
                <Pager page={day} onTurn={turnBy} busy={isLoading}>
                    {(steps, size) => (
                        <Period view={view} day={turn(view, day, steps)} onOpenDay={openDay} {...{size, topHourRef}} />
                    )}
                </Pager>
                <Fab label={t('newEvent')} onPress={addEvent} />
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
    sidebar: {width: 260, flexGrow: 0, flexShrink: 0, borderRightWidth: HAIRLINE},
    toolbar: {flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingBottom: space.sm},
    wideSwitcher: {minWidth: 260, marginHorizontal: space.md},
});
