import {StyleSheet, View} from 'react-native';
import {radius, Text, useColors} from '@/components/ui';
import {dayOfMonth} from '@/helpers/calendar/days';

// Seven of them must fit side by side on the smallest phone.
export const MOST_GRID_SCALE = 1.3;

/** A day's number, on a disc if it is today or chosen. */
export default function DayNumber({day, size, isToday, isChosen, isFaint}) {
    const colors = useColors();
    const backgroundColor = isToday ? colors.primaryFill : isChosen ? colors.primarySoft : undefined;
    return (
        <View style={[styles.disc, {minWidth: size, minHeight: size, backgroundColor}]}>
            <Text
                variant={size > 30 ? 'body' : 'footnote'}
                weight={isToday || isChosen ? 'semibold' : isFaint ? 'regular' : 'medium'}
                color={isToday ? 'onFill' : isChosen ? 'primary' : isFaint ? 'muted' : 'text'}
                maxFontSizeMultiplier={MOST_GRID_SCALE}
            >
                {dayOfMonth(day)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center'},
});
