import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Divider} from './Divider';
import {Text} from './Text';
import {radius, space, useColors} from './theme';

const PAST_ICON = 50;

export function SectionTitle({style, ...props}) {
    return (
        <Text heading variant="caption" weight="semibold" color="primary" style={[styles.title, style]} {...props} />
    );
}

/** A card of rows with dividers between them. With `padded` it holds free content instead. */
export function Section({title, footer, action, padded, style, children}) {
    const colors = useColors();
    const rows = Children.toArray(children);

    return (
        <View style={[styles.section, style]}>
            {Boolean(title) && (
                <View style={[styles.header, !action && styles.alone]}>
                    <SectionTitle>{title}</SectionTitle>
                    {action && (
                        <Button
                            small
                            variant="plain"
                            title={action.label}
                            onPress={action.onPress}
                            style={styles.action}
                        />
                    )}
                </View>
            )}
            {rows.length > 0 && (
                <View style={[styles.card, padded && styles.padded, {backgroundColor: colors.surface}]}>
                    {rows.map((row, index) => (
                        <Fragment key={row.key}>
                            {index > 0 && !padded && <Divider inset={row.props?.icon ? PAST_ICON : true} />}
                            {row}
                        </Fragment>
                    ))}
                </View>
            )}
            {Boolean(footer) && (
                <Text variant="footnote" color="muted" style={styles.footer}>
                    {footer}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: space.sm},
    header: {
        paddingTop: space.sm,
        paddingLeft: space.lg,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    alone: {paddingRight: space.lg},
    title: {flexShrink: 1, minWidth: 0, textAlign: 'left', textTransform: 'uppercase', letterSpacing: 0.5},
    action: {marginTop: -20, marginBottom: -space.sm, paddingTop: 20},
    card: {borderRadius: radius.card, overflow: 'hidden'},
    padded: {padding: space.lg, gap: space.md},
    footer: {paddingHorizontal: space.lg},
});
