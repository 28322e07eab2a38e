import {memo} from 'react';
import {Glyph} from './elements';
import {useColors} from './theme';

/** Decoration, unless it has a `label`. */
export const Icon = memo(function Icon({name, size = 22, color = 'text', label, style}) {
    const colors = useColors();
    return (
        <Glyph
            name={name}
            size={size}
            color={colors[color] ?? color}
            style={style}
            {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})}
        />
    );
});
