// react-native-web sizes text in pixels, on which the font size in the browser's settings has no effect.
import {StyleSheet} from 'react-native';

const USUAL_SIZE = 16;
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const readFontScale = () => SCALE;

/** A text's style at the size that the user chose. The options are those of React Native's Text. */
export function scaledText(style, options) {
    if (SCALE === 1 || options?.allowFontScaling === false) return style;
    const scale = Math.min(SCALE, options?.maxFontSizeMultiplier ?? SCALE);
    const {fontSize, lineHeight, ...rest} = StyleSheet.flatten(style);
    return {...rest, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale};
}
