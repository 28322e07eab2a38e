import {router} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {CONTROL_HEIGHT, space, useColors} from './theme';
import {Touchable} from './Touchable';

/**
 * `right` lies beside the part that is pressed, so it may hold buttons; `mark` is an icon's name or a node inside it.
 * `lines` cuts the texts, which otherwise wrap. `adds` sets apart the row that adds to its list.
 */
export function ListRow({right, onPress, href, selected, adds, style, ...props}) {
    const colors = useColors();
    const {
        title,
        subtitle,
        value,
        icon,
        iconColor,
        left,
        mark,
        destructive,
        chevron = Boolean(href),
        lines,
        ...touch
    } = props;
    const press = href ? () => router.push(href) : onPress;
    const tone = destructive ? 'error' : adds ? 'primary' : undefined;

    const shownValue = value != null && (
        <Text numberOfLines={2} color="muted" style={subtitle ? styles.valueBeside : styles.shrinks}>
            {value}
        </Text>
    );
    const content = (
        <>
            {left || (icon && <Icon name={icon} color={iconColor ?? tone ?? 'primary'} />)}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text numberOfLines={lines} color={tone} style={styles.shrinks}>
                        {title}
                    </Text>
                    {!subtitle && shownValue}
                </View>
                {Boolean(subtitle) && (
                    <Text variant="footnote" color="muted" numberOfLines={lines} style={styles.shrinks}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {Boolean(subtitle) && shownValue}
            {typeof mark === 'string' ? <Icon name={mark} size={20} color="primary" /> : mark}
            {chevron && <Icon name={chevron === true ? 'chevron-forward' : chevron} size={16} color="faint" />}
        </>
    );
    const main = [styles.main, right && styles.beforeRight];

    return (
        <View style={[styles.row, selected && {backgroundColor: colors.primarySoft}, style]}>
            {press ? (
                <Touchable onPress={press} selected={selected} style={main} {...touch}>
                    {content}
                </Touchable>
            ) : (
                <View style={main}>{content}</View>
            )}
            {Boolean(right) && <View style={styles.right}>{right}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    main: {
        flex: 1,
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
    },
    beforeRight: {paddingRight: space.sm},
    texts: {flex: 1, gap: 1},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md},
    shrinks: {maxWidth: '100%', textAlign: 'left'},
    valueBeside: {maxWidth: '40%', textAlign: 'right'},
    right: {flexDirection: 'row', alignItems: 'center', paddingRight: space.sm},
});
