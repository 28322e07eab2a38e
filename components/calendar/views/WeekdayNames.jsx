import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/ui';
import {formatWall} from '@/helpers/calendar/wording';
import {MOST_GRID_SCALE} from './DayButton';

export default function WeekdayNames({week, form = 'short', style}) {
    return (
        <View aria-hidden style={[styles.row, style]}>
            {week.map((day, place) => (
                <Text
                    key={place}
                    variant="caption"
                    weight="medium"
                    color="muted"
                    center
                    numberOfLines={1}
                    maxFontSizeMultiplier={MOST_GRID_SCALE}
                    style={styles.name}
                >
                    {formatWall(day, {weekday: form})}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    name: {flex: 1, fontSize: 11, letterSpacing: 0.3, textTransform: 'uppercase'},
});
