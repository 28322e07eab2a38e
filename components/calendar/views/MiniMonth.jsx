import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColors} from '@/components/ui';
import {startOfMonth, WEEK, weekOf} from '@/helpers/calendar/days';
import {firstWeekday} from '@/helpers/calendar/firstWeekday';
import {useToday} from '@/hooks/calendar/useClock';
import DayButton from './DayButton';
import WeekdayNames from './WeekdayNames';

// Always six weeks, so that what lies below it does not jump from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

const Weeks = memo(function Weeks({chosen, onChoose}) {
    const colors = useColors();
    const today = useToday();
    const month = startOfMonth(chosen);
    const firstWeek = weekOf(month, firstWeekday());
    const cell = (day, place) => (
        <DayButton
            key={place}
            size={28}
            tabIndex={-1}
            isToday={day === today}
            isChosen={day === chosen}
            isFaint={startOfMonth(day) !== month}
            style={styles.cell}
            {...{day, colors, onChoose}}
        />
    );
    return (
        <View aria-hidden style={styles.month}>
            <WeekdayNames week={firstWeek} form="narrow" style={styles.names} />
            {WEEKS.map((week) => (
                <View key={week} style={styles.week}>
                    {firstWeek.map((day, place) => cell(day + week * WEEK, place))}
                </View>
            ))}
        </View>
    );
});

/** A shortcut for the pointer, drawn after the main view. Keyboards and screen readers have the month view. */
export default function MiniMonth({day, onChoose}) {
    return <Weeks chosen={useDeferredValue(day)} onChoose={onChoose} />;
}

const styles = StyleSheet.create({
    month: {padding: space.md, paddingTop: space.xs},
    week: {flexDirection: 'row'},
    names: {paddingBottom: space.xs},
    cell: {flex: 1, height: 34, borderRadius: radius.pill, justifyContent: 'center'},
});
