import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Button, IconButton} from './Button';
import {Text} from './Text';
import {space} from './theme';

// The title and the actions share one line.
const MOST_TEXT_SCALE = 1.35;

/** One step back; after a reload or a link from outside there is none, and `fallback` is the way up. */
export function goBack(fallback = '/mail') {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
}

/** `back` is true, a function, or the address to fall back on. */
export function Header({title, subtitle, large, back, left, actions}) {
    const {t} = useTranslation();
    const leave = typeof back === 'function' ? () => back() : () => goBack(back === true ? undefined : back);
    const backIcon = Platform.OS === 'android' ? 'arrow-back' : 'chevron-back';
    const leading = left || (back && <IconButton icon={backIcon} size={25} label={t('back')} onPress={leave} />);

    return (
        <View style={styles.header}>
            {leading}
            <View style={[styles.titles, !leading && styles.atGutter]}>
                {Boolean(title) && (
                    <Text
                        heading={1}
                        variant={large && !subtitle ? 'largeTitle' : 'title'}
                        numberOfLines={large || subtitle ? 1 : 2}
                        maxFontSizeMultiplier={MOST_TEXT_SCALE}
                        style={!large && styles.compact}
                    >
                        {title}
                    </Text>
                )}
                {Boolean(subtitle) && (
                    <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {Array.isArray(actions)
                ? actions.filter(Boolean).map((action) => <Action key={action.label} {...action} />)
                : actions}
        </View>
    );
}

function Action({label, primary, ...props}) {
    if (props.icon && !primary) return <IconButton label={label} {...props} />;
    return (
        <Button
            small
            title={label}
            variant={primary ? 'filled' : 'plain'}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={primary && styles.primary}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    header: {minHeight: 60, padding: space.xs, flexDirection: 'row', alignItems: 'center'},
    titles: {flex: 1, paddingLeft: space.xs, paddingRight: space.sm},
    atGutter: {paddingLeft: space.md},
    compact: {fontSize: 18, lineHeight: 22},
    primary: {marginLeft: space.xs, marginRight: space.md, paddingHorizontal: space.lg},
});
