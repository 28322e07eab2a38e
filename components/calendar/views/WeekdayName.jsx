import {StyleSheet} from 'react-native';
import {Text} from '@/components/ui';
import {formatWall} from '@/helpers/calendar/wording';
import {MOST_GRID_SCALE} from './DayNumber';

export default function WeekdayName({day, form = 'short', style}) {
    return (
        <Text
            aria-hidden
            variant="caption"
            weight="medium"
            color="muted"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_GRID_SCALE}
            style={[styles.name, style]}
        >
            {formatWall(day, {weekday: form})}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: {fontSize: 11, letterSpacing: 0.3, textTransform: 'uppercase'},
});
