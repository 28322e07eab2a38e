import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, useColors} from './theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({value, label, color = 'accent', style}) {
    const {t} = useTranslation();
    const colors = useColors();
    const percent = Math.round(Math.min(1, value || 0) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label ?? t('progress')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, {backgroundColor: colors.divider}, style]}
        >
            {value > 0 && <View style={[styles.done, {width: `${percent}%`, backgroundColor: colors[color]}]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {height: 5, borderRadius: radius.pill, overflow: 'hidden'},
    done: {height: '100%', minWidth: 5, borderRadius: radius.pill},
});
