import {StyleSheet} from 'react-native';
import {Words} from './elements';
import {scaledText} from './fontScale';
import {fonts, useColors} from './theme';

/** `color` names a theme colour or is one. `heading` is true, or a level. */
export function Text({variant = 'body', color = 'text', weight, center, heading, style, ...props}) {
    const colors = useColors();
    return (
        <Words
            {...(heading && {role: 'heading', 'aria-level': heading === true ? 2 : heading})}
            {...props}
            style={scaledText(
                [
                    variants[variant],
                    weights[weight],
                    props.numberOfLines > 0 && styles.inColumn,
                    center && styles.center,
                    {color: colors[color] ?? color},
                    style,
                ],
                props,
            )}
        />
    );
}

const variants = StyleSheet.create({
    largeTitle: {fontFamily: fonts.semibold, fontSize: 27, lineHeight: 34, letterSpacing: -0.7},
    title: {fontFamily: fonts.semibold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4},
    headline: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2},
    body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2},
    callout: {fontFamily: fonts.regular, fontSize: 14.5, lineHeight: 20, letterSpacing: -0.1},
    footnote: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
    caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
    mono: {fontFamily: fonts.mono, fontSize: 14, lineHeight: 21},
});

const weights = StyleSheet.create({
    regular: {fontFamily: fonts.regular},
    medium: {fontFamily: fonts.medium},
    semibold: {fontFamily: fonts.semibold},
});

const styles = StyleSheet.create({
    center: {textAlign: 'center'},
    // A right-to-left name lines up with the rows around it.
    inColumn: {textAlign: 'left'},
});
