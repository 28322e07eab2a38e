import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColors, useFontScale} from '@/components/ui';
import {startOfMonth, WEEK, weekOf} from '@/helpers/calendar/days';
import {firstWeekday} from '@/helpers/calendar/firstWeekday';
import {useAfterPaint} from '@/hooks/calendar/useAfterPaint';
import {useToday} from '@/hooks/calendar/useClock';
import DayButton from './DayButton';
import {scaleIn} from './gridType';
import WeekdayNames from './WeekdayNames';

// Always six weeks, so that what lies below it does not jump from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];
const CELL = 34;
const NAMES_HEIGHT = 24;

const Weeks = memo(function Weeks({chosen, onChoose}) {
    const colors = useColors();
    const today = useToday();
    const scale = scaleIn(CELL, useFontScale());
    const month = startOfMonth(chosen);
    const firstWeek = weekOf(month, firstWeekday());
    const cell = (day, place) => (
        <DayButton
            key={place}
            size={28}
            fontSize={13 * scale}
            tabIndex={-1}
            isToday={day === today}
            isChosen={day === chosen}
            isFaint={startOfMonth(day) !== month}
            style={styles.cell}
            {...{day, colors, onChoose}}
        />
    );
    return (
        <>
            <WeekdayNames week={firstWeek} form="narrow" scale={scale} style={styles.names} />
            {WEEKS.map((week) => (
                <View key={week} style={styles.week}>
                    {firstWeek.map((day, place) => cell(day + week * WEEK, place))}
                </View>
            ))}
        </>
    );
});

/** A shortcut for the pointer, drawn after the main view. Keyboards and screen readers have the month view. */
export default function MiniMonth({day, onChoose}) {
    const chosen = useAfterPaint(day);
    return (
        <View aria-hidden style={styles.month}>
            {chosen !== undefined && <Weeks chosen={chosen} onChoose={onChoose} />}
        </View>
    );
}

const styles = StyleSheet.create({
    month: {height: NAMES_HEIGHT + WEEKS.length * CELL, margin: space.md, marginTop: 0},
    week: {flexDirection: 'row'},
    names: {height: NAMES_HEIGHT},
    cell: {flex: 1, height: CELL, borderRadius: radius.pill, justifyContent: 'center'},
});
