import {Dimensions} from 'react-native';

export const readFontScale = () => Dimensions.get('window').fontScale;

/** A phone scales text by itself. */
export const scaledText = (style) => style;
