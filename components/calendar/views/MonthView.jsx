import {StyleSheet, View} from 'react-native';
import {HAIRLINE, useColors, useFontScale} from '@/components/ui';
import {startOfMonth, weeksOfMonth} from '@/helpers/calendar/days';
import {firstWeekday} from '@/helpers/calendar/firstWeekday';
import {layOutBars} from '@/helpers/calendar/layout';
import {useToday} from '@/hooks/calendar/useClock';
import Bars, {laneHeightFor} from './Bars';
import DayButton from './DayButton';
import WeekdayNames from './WeekdayNames';

const NAMES_HEIGHT = 24;
const NUMBER_HEIGHT = 29;

export default function MonthView({day: chosen, items, size, onOpenDay}) {
    const colors = useColors();
    const today = useToday();
    const weeks = weeksOfMonth(chosen, firstWeekday());
    const columnWidth = size.width / 7;
    const laneHeight = laneHeightFor(columnWidth, useFontScale());
    const room = (size.height - NAMES_HEIGHT) / weeks.length - NUMBER_HEIGHT;
    const lanes = Math.max(1, Math.floor(room / laneHeight));
    const ruled = {borderColor: colors.divider};

    const cell = (day, place) => (
        <DayButton
            key={place}
            day={day}
            size={24}
            isToday={day === today}
            isFaint={startOfMonth(day) !== startOfMonth(chosen)}
            colors={colors}
            onChoose={onOpenDay}
            style={{borderLeftWidth: place > 0 ? HAIRLINE : 0, ...styles.cell, ...ruled}}
        />
    );

    return (
        <>
            <WeekdayNames week={weeks[0]} style={styles.names} />
            {weeks.map((days, place) => (
                <View key={place} style={[styles.week, ruled]}>
                    {days.map(cell)}
                    <Bars
                        layout={layOutBars(items, days, lanes)}
                        top={NUMBER_HEIGHT}
                        {...{days, items, lanes, columnWidth, laneHeight}}
                    />
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    names: {height: NAMES_HEIGHT},
    week: {flex: 1, flexDirection: 'row', borderTopWidth: HAIRLINE, overflow: 'hidden'},
    cell: {width: `${100 / 7}%`, paddingTop: 3, borderStyle: 'solid'},
});
