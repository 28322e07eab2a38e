import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, radius, SectionTitle, space, Text, TOUCH, Touchable, useColors} from '@/components/ui';
import {formatNumber} from '@/helpers/format';

const DEEPEST_INDENT = 5;

/** `unread` counts new mail, and `total` mail that waits, such as drafts. `onEdit` gives the row a second button. */
export function SwitcherRow({
    icon,
    iconColor = 'primary',
    left,
    title,
    subtitle,
    unread,
    total,
    depth = 0,
    selected,
    onPress,
    onEdit,
}) {
    const {t} = useTranslation('mail');
    const colors = useColors();
    const count = unread || total;

    return (
        <View style={[styles.row, selected && {backgroundColor: left ? colors.surface : colors.primarySoft}]}>
            <Touchable
                selected={selected}
                onPress={onPress}
                style={[
                    styles.main,
                    {paddingLeft: space.sm + Math.min(depth, DEEPEST_INDENT) * space.lg},
                    onEdit && styles.beforeEdit,
                ]}
            >
                <View style={styles.leading}>{left ?? <Icon name={icon} size={21} color={iconColor} />}</View>
                <View style={styles.texts}>
                    <Text numberOfLines={1} weight={selected ? 'semibold' : 'regular'}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="footnote" color="muted" numberOfLines={1}>
                            {subtitle}
                        </Text>
                    )}
                </View>
                {count > 0 && (
                    <Text
                        role="img"
                        aria-label={t(unread ? 'unreadCount' : 'messageCount', {count})}
                        variant="callout"
                        weight={unread ? 'semibold' : 'regular'}
                        color={unread ? 'primary' : 'muted'}
                    >
                        {formatNumber(count)}
                    </Text>
                )}
            </Touchable>
            {onEdit && (
                <IconButton
                    icon="ellipsis-horizontal"
                    size={17}
                    color="muted"
                    label={t('editNamed', {name: title})}
                    onPress={onEdit}
                />
            )}
        </View>
    );
}

/** @param {{label: string, onPress: Function}} [add] */
export function SwitcherHeading({title, add}) {
    return (
        <View style={styles.heading}>
            <SectionTitle>{title}</SectionTitle>
            {add && <IconButton icon="add" size={21} {...add} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', borderRadius: radius.control},
    main: {
        flex: 1,
        minHeight: TOUCH,
        paddingVertical: 6,
        paddingRight: space.lg,
        gap: 10,
        borderRadius: radius.control,
        backgroundColor: 'transparent',
        flexDirection: 'row',
        alignItems: 'center',
    },
    beforeEdit: {paddingRight: space.xs},
    leading: {width: 32, alignItems: 'center'},
    texts: {flex: 1},
    heading: {
        minHeight: TOUCH,
        marginTop: space.sm,
        paddingLeft: space.md,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});
