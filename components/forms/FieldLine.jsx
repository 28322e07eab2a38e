import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useFontScale} from '@/components/ui';

/** Fields side by side, which wrap where there is no room. `widths` are the least they need at the usual text size. */
export default function FieldLine({widths, children}) {
    const fontScale = useFontScale();
    return (
        <View style={styles.line}>
            {Children.map(children, (field, at) => (
                <View style={{flexGrow: widths[at], flexShrink: 1, flexBasis: widths[at] * fontScale}}>{field}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
