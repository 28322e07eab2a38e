import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {CONTROL_HEIGHT, radius, space, TOUCH, useColors} from './theme';
import {Touchable} from './Touchable';

/** Spins, and takes no second press, until an async `onPress` has settled. */
export function Button({
    title,
    onPress,
    variant = 'filled',
    destructive,
    small,
    icon,
    loading,
    maxFontSizeMultiplier,
    style,
    ...props
}) {
    const colors = useColors();
    const [working, setWorking] = useState(false);
    const busy = Boolean(loading) || working;
    const tone = destructive ? 'error' : 'primary';
    const color = variant === 'filled' ? colors.onFill : colors[tone];
    const backgroundColor = {filled: colors[`${tone}Fill`], tinted: colors[`${tone}Soft`]}[variant];

    async function press() {
        if (busy) return;
        const outcome = onPress?.();
        if (!outcome?.then) return;
        setWorking(true);
        await outcome.finally(() => setWorking(false));
    }

    return (
        <Touchable
            aria-busy={busy}
            onPress={press}
            style={[styles.button, small && styles.small, {backgroundColor}, style]}
            {...props}
        >
            {icon && <Icon name={icon} size={small ? 17 : 19} color={color} style={busy && styles.unseen} />}
            <Text
                variant={small ? 'callout' : 'body'}
                weight={variant === 'plain' ? 'medium' : 'semibold'}
                color={color}
                center
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                style={[styles.title, busy && styles.unseen]}
            >
                {title}
            </Text>
            {busy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
        </Touchable>
    );
}

export function IconButton({icon, label, color = 'primary', size = 23, selected, loading, style, ...props}) {
    const colors = useColors();
    return (
        <Touchable
            label={label}
            aria-pressed={selected}
            accessibilityState={{selected}}
            ref={(element) => element?.setAttribute?.('title', label)}
            style={[styles.iconButton, selected && {backgroundColor: colors.primarySoft}, style]}
            {...props}
            disabled={props.disabled || loading}
        >
            {loading ? (
                <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
                <Icon name={icon} size={size} color={color} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        maxWidth: '100%',
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
    },
    small: {minHeight: TOUCH, paddingHorizontal: space.md},
    title: {flexShrink: 1, minWidth: 0},
    unseen: {opacity: 0},
    iconButton: {
        width: TOUCH,
        height: TOUCH,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
