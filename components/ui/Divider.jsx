import {View} from 'react-native';
import {HAIRLINE, space, useColors} from './theme';

/** `inset` is true for the gutter, or a width. */
export function Divider({inset = 0, style}) {
    const marginLeft = inset === true ? space.lg : inset;
    return <View style={[{height: HAIRLINE, marginLeft, backgroundColor: useColors().divider}, style]} />;
}
