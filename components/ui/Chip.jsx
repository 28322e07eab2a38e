import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Box} from './elements';
import {Icon} from './Icon';
import {Text} from './Text';
import {radius, space, tintOf, TOUCH, useColors} from './theme';
import {Touchable} from './Touchable';

const LARGE = 32;
const REACH = (TOUCH - LARGE) / 2;

function lookOf({color, tone, selected}, colors) {
    if (color) {
        const tint = tintOf(color, colors);
        return selected ? {ground: tint.solid, ink: tint.onSolid} : {ground: tint.soft, ink: tint.text};
    }
    const name = tone === 'info' ? 'primary' : tone;
    if (selected) return {ground: colors[`${name}Fill`] ?? colors.primaryFill, ink: colors.onFill};
    return {ground: colors[`${name}Soft`] ?? colors.fill, ink: colors[name] ?? colors.text};
}

/** A small pill in a user's `color` or a theme `tone`. It grows when it can be pressed or removed. */
export function Chip({label, color, tone, icon, selected, onPress, onRemove, accessibilityLabel, style}) {
    const {t} = useTranslation();
    const {ground, ink} = lookOf({color, tone, selected}, useColors());
    const large = Boolean(onPress || onRemove);
    const face = [styles.face, large && styles.largeFace, onRemove && styles.beforeRemove];
    const content = (
        <>
            {icon && <Icon name={icon} size={large ? 15 : 12} color={ink} />}
            <Text
                variant={large ? 'callout' : 'caption'}
                weight="medium"
                color={ink}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Text>
        </>
    );

    return (
        <Box style={[styles.chip, {backgroundColor: ground}, style]}>
            {onPress ? (
                <Touchable
                    label={accessibilityLabel ?? label}
                    aria-pressed={selected}
                    accessibilityState={{selected}}
                    onPress={onPress}
                    style={[face, styles.target]}
                >
                    {content}
                </Touchable>
            ) : (
                <Box style={face}>{content}</Box>
            )}
            {onRemove && (
                <Touchable
                    label={t('removeNamed', {name: label})}
                    onPress={onRemove}
                    style={[styles.remove, styles.target]}
                >
                    <Icon name="close" size={16} color={ink} />
                </Touchable>
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    chip: {maxWidth: '100%', flexShrink: 1, flexDirection: 'row', borderRadius: radius.pill},
    face: {
        flexShrink: 1,
        minHeight: 20,
        paddingHorizontal: space.sm,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
    },
    largeFace: {minHeight: LARGE, paddingHorizontal: space.md},
    beforeRemove: {paddingRight: 0},
    label: {flexShrink: 1},
    remove: {borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center'},
    // An unseen rim makes the pill large enough for a thumb; browsers have no hitSlop.
    target: {minWidth: TOUCH, minHeight: TOUCH, margin: -REACH, borderWidth: REACH, borderColor: 'transparent'},
});
