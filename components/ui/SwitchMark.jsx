import {Switch} from 'react-native';
import {useColors} from './theme';

export function SwitchMark({on}) {
    const colors = useColors();
    return <Switch value={on} thumbColor={colors.onFill} trackColor={{true: colors.accent, false: colors.faint}} />;
}
