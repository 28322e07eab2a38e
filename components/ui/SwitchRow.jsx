import {StyleSheet, View} from 'react-native';
import {ListRow} from './ListRow';
import {SwitchMark} from './SwitchMark';

/** The whole row is the switch. */
export function SwitchRow({title, label, subtitle, hint, icon, value, onChange, disabled, style}) {
    return (
        <ListRow
            role="switch"
            checked={Boolean(value)}
            label={title ?? label}
            accessibilityHint={subtitle ?? hint}
            title={title ?? label}
            subtitle={subtitle ?? hint}
            icon={icon}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={style}
            mark={
                <View aria-hidden style={styles.mark}>
                    <SwitchMark on={Boolean(value)} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    mark: {pointerEvents: 'none', marginVertical: -2},
});
