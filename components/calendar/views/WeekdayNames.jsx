import {StyleSheet, View} from 'react-native';
import {fonts, useColors} from '@/components/ui';
import {formatWall} from '@/helpers/calendar/wording';
import {GridText} from './gridParts';
import {typeAt} from './gridType';

export default function WeekdayNames({week, form = 'short', scale, style}) {
    const type = {...styles.name, ...typeAt(scale, 11, 16), color: useColors().muted};
    return (
        <View aria-hidden style={[styles.row, style]}>
            {week.map((day, place) => (
                <GridText key={place} ellipsizeMode="clip" style={type}>
                    {formatWall(day, {weekday: form})}
                </GridText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    name: {
        flex: 1,
        minWidth: 0,
        fontFamily: fonts.medium,
        letterSpacing: 0.3,
        textAlign: 'center',
        textTransform: 'uppercase',
    },
});
