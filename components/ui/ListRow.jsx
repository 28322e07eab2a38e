import {router} from 'expo-router';
import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {CONTROL_HEIGHT, space, useColors, useFontScale} from './theme';
import {Touchable} from './Touchable';

// The least room that a title with a subtitle keeps beside a value.
const TITLES_WIDTH = 130;

/**
 * `value` is a text or node at the row's end, which moves below the title when there is no room.
 * `right` lies beside the part that is pressed, so it may hold buttons; `mark` is an icon's name or a node inside it.
 * `lines` cuts the texts, which otherwise wrap. `adds` sets apart the row that adds to its list.
 */
export function ListRow({right, onPress, href, selected, adds, style, ...props}) {
    const colors = useColors();
    const fontScale = useFontScale();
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

    const content = (
        <>
            {left || (icon && <Icon name={icon} color={iconColor ?? tone ?? 'primary'} />)}
            <View style={styles.texts}>
                <View style={[styles.titles, Boolean(subtitle) && {flexBasis: TITLES_WIDTH * fontScale}]}>
                    <Text numberOfLines={lines} color={tone} style={styles.shrinks}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="footnote" color="muted" numberOfLines={lines} style={styles.shrinks}>
                            {subtitle}
                        </Text>
                    )}
                </View>
                {isValidElement(value)
                    ? value
                    : value != null && (
                          <Text numberOfLines={2} color="muted" style={styles.shrinks}>
                              {value}
                          </Text>
                      )}
            </View>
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
    texts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: 2},
    titles: {flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 1},
    shrinks: {maxWidth: '100%', textAlign: 'left'},
    right: {flexDirection: 'row', alignItems: 'center', paddingRight: space.sm},
});
