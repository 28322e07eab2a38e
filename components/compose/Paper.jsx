import {StyleSheet, View} from 'react-native';
import {HAIRLINE, radius, space, useColors, useWide} from '@/components/ui';

/** On a wide screen a message is written on a sheet as wide as reads well; on a narrow one it has all the room. */
export default function Paper({children}) {
    const {background, divider} = useColors();
    const wide = useWide();
    return (
        <View style={[styles.fill, wide && styles.desk, {backgroundColor: background}]}>
            <View style={[styles.fill, wide && styles.sheet, {borderColor: divider}]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    desk: {padding: space.xl, alignItems: 'center'},
    sheet: {width: '100%', maxWidth: 820, borderWidth: HAIRLINE, borderRadius: radius.dialog, overflow: 'hidden'},
});
