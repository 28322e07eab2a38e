import Ionicons from '@expo/vector-icons/Ionicons';
import {useColors} from './theme';

/** Decoration, unless it has a `label`. */
export function Icon({name, size = 22, color = 'text', label, style}) {
    const colors = useColors();
    return (
        <Ionicons
            name={name}
            size={size}
            color={colors[color] ?? color}
            style={style}
            {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})}
        />
    );
}
