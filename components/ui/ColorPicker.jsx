import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PALETTE} from '@/common/palette';
import {FieldFrame} from './FieldFrame';
import {radius, TOUCH} from './theme';
import {Touchable} from './Touchable';

export function ColorPicker({label, value, onChange, error, style}) {
    const {t} = useTranslation();
    const chosen = value?.toUpperCase();
    // Another client may have set a colour that we do not offer.
    const offered = !chosen || PALETTE.includes(chosen) ? PALETTE : [...PALETTE, chosen];

    return (
        <FieldFrame label={label} error={error} style={style}>
            <View role="radiogroup" aria-label={label} style={styles.swatches}>
                {offered.map((color) => (
                    <Touchable
                        key={color}
                        role="radio"
                        checked={color === chosen}
                        label={t(`colors.${color}`, color)}
                        onPress={() => onChange(color)}
                        style={[styles.ring, color === chosen && {borderColor: color}]}
                    >
                        <View style={[styles.swatch, {backgroundColor: color}]} />
                    </Touchable>
                ))}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: 5 * (TOUCH + 4)},
    ring: {
        width: TOUCH,
        height: TOUCH,
        padding: 3,
        borderWidth: 3,
        borderColor: 'transparent',
        borderRadius: radius.pill,
    },
    swatch: {flex: 1, borderRadius: radius.pill},
});
