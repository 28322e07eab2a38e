import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {encode} from 'uqr';
import {Path, Svg} from './svg';
import {radius} from './theme';

/** Black on white in either theme, since not every scanner reads the reverse. */
export function QrCode({value, label, size = 200, style}) {
    const {modules, path} = useMemo(() => {
        const code = encode(value, {ecc: 'M', border: 4});
        const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
        return {modules: code.size, path: squares.join('')};
    }, [value]);

    return (
        <View accessible role="img" aria-label={label} style={[styles.paper, style]}>
            <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
                <Path d={path} fill="#000000" />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    paper: {alignSelf: 'center', backgroundColor: '#FFFFFF', borderRadius: radius.card},
});
