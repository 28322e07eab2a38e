import {StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT, HAIRLINE, space, Text, useColors} from '@/components/ui';

/** One ruled line of a message's header: its label, its content, and its error below. */
export default function HeaderLine({label, error, focused, right, children}) {
    const colors = useColors();
    const borderColor = error ? colors.error : focused ? colors.accent : colors.divider;
    return (
        <View style={[styles.ruled, {borderColor}]}>
            <View style={styles.line}>
                {label && (
                    <View aria-hidden style={styles.label}>
                        <Text color="muted">{label}</Text>
                    </View>
                )}
                <View style={styles.content}>{children}</View>
                {right}
            </View>
            {Boolean(error) && (
                <Text role="alert" variant="footnote" color="error" style={styles.error}>
                    {error}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    ruled: {marginHorizontal: space.lg, borderBottomWidth: HAIRLINE},
    line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
    label: {minWidth: 28, minHeight: CONTROL_HEIGHT, justifyContent: 'center'},
    content: {flex: 1, minHeight: CONTROL_HEIGHT, justifyContent: 'center'},
    error: {paddingBottom: space.sm},
});
