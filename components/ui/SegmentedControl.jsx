import {StyleSheet, View} from 'react-native';
import {Text} from './Text';
import {radius, space, TOUCH, useColors} from './theme';
import {Touchable} from './Touchable';

export function SegmentedControl({label, value, options, onChange, style}) {
    const colors = useColors();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, {backgroundColor: colors.fill}, style]}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.face, chosen && [styles.thumb, {backgroundColor: colors.thumb}]]}>
                            <Text variant="callout" weight="medium" color={chosen ? 'text' : 'muted'} center>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: 10},
    segment: {flexGrow: 1, flexShrink: 1, minHeight: TOUCH, padding: 3, borderRadius: 10},
    face: {flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.control, justifyContent: 'center'},
    thumb: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)'},
});
