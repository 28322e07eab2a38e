import ExpoCheckbox from 'expo-checkbox';
import {StyleSheet, View} from 'react-native';
import {CheckboxLabel} from './CheckboxLabel';
import {Text} from './Text';
import {space, TOUCH, useColors} from './theme';

export function Checkbox({label, hint, value, onChange, color, disabled, style}) {
    const colors = useColors();
    const checked = Boolean(value);
    return (
        <CheckboxLabel
            label={label}
            checked={checked}
            disabled={disabled}
            onChange={onChange}
            style={[styles.row, style]}
        >
            <ExpoCheckbox
                value={checked}
                onValueChange={onChange}
                disabled={disabled}
                color={color ?? (checked ? colors.accent : colors.faint)}
                accessible={false}
                style={styles.box}
            />
            <View style={styles.texts}>
                <Text numberOfLines={3}>{label}</Text>
                {Boolean(hint) && (
                    <Text variant="footnote" color="muted">
                        {hint}
                    </Text>
                )}
            </View>
        </CheckboxLabel>
    );
}

const styles = StyleSheet.create({
    row: {
        display: 'flex',
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        cursor: 'pointer',
    },
    box: {width: 20, height: 20},
    texts: {flexShrink: 1},
});
