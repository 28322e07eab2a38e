import {StyleSheet, View} from 'react-native';
import {radius, useColors} from './theme';

export function SwitchMark({on}) {
    const colors = useColors();
    return (
        <View style={[styles.track, {backgroundColor: on ? colors.accent : colors.border}]}>
            <View style={[styles.thumb, on && styles.on, {backgroundColor: colors.onFill}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {width: 50, padding: 2, borderRadius: radius.pill, transitionDuration: '160ms'},
    thumb: {
        width: 26,
        height: 26,
        borderRadius: radius.pill,
        boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
        transitionDuration: '160ms',
    },
    on: {transform: 'translateX(20px)'},
});
