// react-native-web's View and Text run a dozen hooks and work out their classes anew each time they are drawn.
// These take the same styles and cost a fraction.
import Ionicons from '@expo/vector-icons/Ionicons';
import {createContext, use} from 'react';
import {StyleSheet, Text, unstable_createElement as createStyled} from 'react-native-web';

const names = new WeakMap();
const looks = {next: new Map()};

function follow(look, style) {
    if (!style) return look;
    if (Array.isArray(style)) return style.reduce(follow, look);
    if (!names.has(style)) names.set(style, JSON.stringify(style));
    const name = names.get(style);
    if (!look.next.has(name)) look.next.set(name, {next: new Map()});
    return look.next.get(name);
}

/** The `className` and `style` of an element, remembered for each sequence of styles. */
const lookOf = (style) => (follow(looks, style).props ??= createStyled('div', {style}).props);

export const Box = ({style, ...props}) => <div {...props} {...lookOf([styles.box, style])} />;

const InWords = createContext(false);
const PLAIN_PROP = /^(role$|id$|aria-)/;

export function Words({ellipsizeMode, allowFontScaling, maxFontSizeMultiplier, ...given}) {
    const {numberOfLines, selectable, style, children, ...props} = given;
    const isInner = use(InWords);
    const content = typeof children === 'object' ? <InWords value>{children}</InWords> : children;
    if (!Object.keys(props).every((name) => PLAIN_PROP.test(name))) return <Text {...given}>{content}</Text>;

    const Tag = props.role === 'heading' ? `h${props['aria-level']}` : isInner ? 'span' : 'div';
    const look = lookOf([
        !isInner && styles.words,
        numberOfLines === 1 && styles.oneLine,
        numberOfLines > 1 && [styles.lines, {WebkitLineClamp: numberOfLines}],
        style,
        selectable && styles.selectable,
    ]);
    return (
        <Tag dir={isInner ? undefined : 'auto'} {...props} {...look}>
            {content}
        </Tag>
    );
}

export const Glyph = ({name, size, color, style, ...props}) => (
    <div {...props} {...lookOf([styles.words, styles.glyph, {fontSize: size, color}, style])}>
        {name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
    </div>
);

const styles = StyleSheet.create({
    box: {
        display: 'flex',
        flexDirection: 'column',
        flexShrink: 0,
        alignContent: 'flex-start',
        minWidth: 0,
        minHeight: 0,
        boxSizing: 'border-box',
        borderWidth: 0,
        borderStyle: 'solid',
    },
    words: {
        display: 'inline',
        boxSizing: 'border-box',
        margin: 0,
        fontWeight: 'normal',
        textAlign: 'initial',
        whiteSpace: 'pre-wrap',
        wordWrap: 'break-word',
    },
    oneLine: {
        maxWidth: '100%',
        minWidth: 0,
        overflow: 'clip',
        textOverflow: 'ellipsis',
        whiteSpace: 'nowrap',
        wordWrap: 'normal',
    },
    lines: {
        display: '-webkit-box',
        maxWidth: '100%',
        overflow: 'clip',
        textOverflow: 'ellipsis',
        WebkitBoxOrient: 'vertical',
    },
    glyph: {fontFamily: Ionicons.getFontFamily(), lineHeight: 'normal', userSelect: 'none'},
    selectable: {userSelect: 'text'},
});
