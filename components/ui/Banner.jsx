import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {radius, space, TOUCH, useColors} from './theme';

const TONES = {
    info: {color: 'primary', ground: 'primarySoft', icon: 'information-circle-outline'},
    neutral: {color: 'muted', ground: 'fill', icon: 'information-circle-outline'},
    success: {color: 'success', ground: 'successSoft', icon: 'checkmark-circle-outline'},
    warning: {color: 'warning', ground: 'warningSoft', icon: 'warning-outline'},
    error: {color: 'error', ground: 'errorSoft', icon: 'alert-circle-outline'},
};

/** A status strip. Its `actions`, each `{label, onPress}`, move below the text when there is no room beside it. */
export function Banner({
    tone = 'info',
    icon,
    title,
    message,
    action,
    actions = [action],
    onDismiss,
    rounded,
    style,
    children,
}) {
    const {t} = useTranslation();
    const colors = useColors();
    const look = TONES[tone];
    const buttons = actions.filter(Boolean);

    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}
            style={[styles.banner, rounded && styles.rounded, {backgroundColor: colors[look.ground]}, style]}
        >
            <Icon name={icon ?? look.icon} size={20} color={look.color} style={styles.icon} />
            <View style={styles.body}>
                <View style={styles.texts}>
                    {Boolean(title) && (
                        <Text variant="callout" weight="semibold">
                            {title}
                        </Text>
                    )}
                    {Boolean(message) && <Text variant={title ? 'footnote' : 'callout'}>{message}</Text>}
                    {children}
                </View>
                {buttons.length > 0 && (
                    <View style={styles.actions}>
                        {buttons.map(({label, ...button}) => (
                            <Button key={label} small variant="plain" title={label} {...button} />
                        ))}
                    </View>
                )}
            </View>
            {onDismiss && <IconButton icon="close" label={t('dismiss')} color="muted" size={18} onPress={onDismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: TOUCH,
        paddingLeft: space.lg,
        paddingRight: space.xs,
        flexDirection: 'row',
        alignItems: 'flex-start',
    },
    rounded: {paddingLeft: space.md, borderRadius: radius.card},
    icon: {marginTop: space.md},
    body: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: space.md},
    texts: {flexGrow: 1, flexShrink: 1, gap: 2, padding: space.md, paddingBottom: 0},
    actions: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', marginBottom: -space.md},
});
