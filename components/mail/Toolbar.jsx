import {StyleSheet, View} from 'react-native';
import {HAIRLINE, space, TOUCH, useColors} from '@/components/ui';

/** A row of buttons at the foot of a screen. */
export default function Toolbar({label, children}) {
    const colors = useColors();
    return (
        <View role="toolbar" aria-label={label} style={[styles.bar, {borderColor: colors.divider}]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: TOUCH + 2 * space.xs + 1,
        padding: space.xs,
        borderTopWidth: HAIRLINE,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-evenly',
    },
});
