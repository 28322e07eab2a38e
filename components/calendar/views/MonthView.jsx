import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useFontScale} from '@/components/ui';
import {touches} from '@/helpers/calendar/agenda';
import {startOfMonth, weeksOfMonth} from '@/helpers/calendar/days';
import {layOutBars} from '@/helpers/calendar/layout';
import Bars, {barSizes} from './Bars';
import DayButton from './DayButton';
import {showDayList} from './DayList';
import WeekdayNames from './WeekdayNames';

const NAMES_HEIGHT = 24;
const DISC = 24;
const AROUND_DISC = 5;
const FEWEST_LANES = 2;

function Week({days, month, today, items: all, height, sizes, onOpenDay}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const items = all.filter((item) => touches(item, days[0], days.at(-1)));
    const top = DISC * sizes.scale + AROUND_DISC;
    const lanes = Math.max(FEWEST_LANES, Math.floor((height - top) / sizes.laneHeight));
    const ruled = {borderColor: colors.divider};

    function cell(day, place) {
        const count = sizes.arePressable ? 0 : items.filter((item) => touches(item, day)).length;
        return (
            <DayButton
                key={place}
                day={day}
                note={count > 0 && t('events', {count})}
                size={DISC * sizes.scale}
                fontSize={13 * sizes.scale}
                isToday={day === today}
                isFaint={startOfMonth(day) !== month}
                colors={colors}
                onChoose={count > 0 ? () => showDayList(day, items, onOpenDay) : onOpenDay}
                style={{borderLeftWidth: place > 0 ? HAIRLINE : 0, ...styles.cell, ...ruled}}
            />
        );
    }

    return (
        <View style={[styles.week, ruled, {height: Math.max(height, top + lanes * sizes.laneHeight)}]}>
            {days.map(cell)}
            <Bars layout={layOutBars(items, days, lanes)} {...{days, items, lanes, top, sizes}} />
        </View>
    );
}

/** It fills `size` but for `footSpace`, and scrolls where that would leave a week too low. */
export default function MonthView({first: month, size, footSpace, firstWeekday, today, items, onOpenDay}) {
    const weeks = weeksOfMonth(month, firstWeekday);
    const sizes = barSizes(size.width / 7, useFontScale());
    const names = {height: Math.round(NAMES_HEIGHT * sizes.scale), borderColor: useColors().divider};
    const height = (Math.floor(size.height) - names.height - footSpace) / weeks.length;
    return (
        <>
            <WeekdayNames week={weeks[0]} scale={sizes.scale} style={[styles.names, names]} />
            <ScrollView
                tabIndex={-1}
                showsVerticalScrollIndicator={false}
                style={styles.weeks}
                contentContainerStyle={{paddingBottom: footSpace}}
            >
                {weeks.map((days, place) => (
                    <Week key={place} {...{days, month, today, items, height, sizes, onOpenDay}} />
                ))}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    names: {borderBottomWidth: HAIRLINE},
    weeks: {flex: 1, touchAction: 'pan-y pinch-zoom'},
    week: {flexDirection: 'row', borderBottomWidth: HAIRLINE},
    cell: {width: `${100 / 7}%`, paddingTop: 3},
});
