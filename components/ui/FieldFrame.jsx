import {StyleSheet, View} from 'react-native';
import {Text} from './Text';
import {CONTROL_HEIGHT, radius, space, useColors} from './theme';

/** A control with its label above, and its error or hint below. */
export function FieldFrame({label, error, hint, noteId, style, children}) {
    return (
        <View style={[styles.frame, style]}>
            {Boolean(label) && (
                <Text variant="callout" weight="medium" style={styles.beside}>
                    {label}
                </Text>
            )}
            {children}
            {Boolean(error || hint) && (
                <Text
                    id={noteId}
                    variant="footnote"
                    color={error ? 'error' : 'muted'}
                    role={error ? 'alert' : undefined}
                    aria-live="polite"
                    style={styles.beside}
                >
                    {error || hint}
                </Text>
            )}
        </View>
    );
}

/** The outline that all fields share. */
export function useFieldBox({error, focused} = {}) {
    const colors = useColors();
    const edge = error ? colors.error : focused ? colors.accent : colors.border;
    const ring = focused && {boxShadow: `0 0 0 1px ${edge}`};
    return [styles.box, {backgroundColor: colors.surface, borderColor: edge}, ring];
}

const styles = StyleSheet.create({
    frame: {gap: 6},
    beside: {paddingHorizontal: space.xs},
    box: {
        minHeight: CONTROL_HEIGHT,
        borderWidth: 1,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
    },
});
