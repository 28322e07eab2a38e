import {StyleSheet, View} from 'react-native';
import {formatNumber} from '@/helpers/format';
import {Text} from './Text';
import {radius, useColors} from './theme';

/** A count, or nothing for zero. */
export function Badge({count, style}) {
    const colors = useColors();
    if (!count) return null;
    return (
        <View style={[styles.badge, {backgroundColor: colors.primaryFill}, style]}>
            <Text variant="caption" weight="semibold" color="onFill" center>
                {formatNumber(count)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill},
});
