// A month has some two hundred of each. As plain elements they halve the script time of turning it.
import {useState} from 'react';
import {useColors} from '@/components/ui';
import {scaledText} from '@/components/ui/fontScale';

function Wash({state}) {
    return <span style={{...WASH, backgroundColor: useColors()[state]}} />;
}

export function GridButton({label, onPress, tabIndex, style, children}) {
    const [state, setState] = useState(null);
    return (
        <button
            type="button"
            aria-label={label}
            title={state ? label : undefined}
            tabIndex={tabIndex}
            onClick={onPress}
            onPointerEnter={() => setState('hover')}
            onPointerDown={() => setState('pressed')}
            onPointerUp={() => setState('hover')}
            onPointerLeave={() => setState(null)}
            style={{...BUTTON, ...style}}
        >
            {children}
            {state && <Wash state={state} />}
        </button>
    );
}

export function GridText({ellipsizeMode, mostScale, style, children}) {
    const textOverflow = ellipsizeMode === 'clip' ? 'clip' : 'ellipsis';
    const type = scaledText(style, {maxFontSizeMultiplier: mostScale});
    return (
        <span dir="auto" style={{...TEXT, ...type, textOverflow, lineHeight: `${type.lineHeight}px`}}>
            {children}
        </span>
    );
}

const BUTTON = {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    padding: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    contain: 'strict',
    outlineOffset: -2,
};
const WASH = {position: 'absolute', inset: 0, pointerEvents: 'none'};
const TEXT = {
    overflow: 'hidden',
    whiteSpace: 'nowrap',
    textAlign: 'left',
    // They hardly show at this size, and slow the layout of a month.
    fontKerning: 'none',
    fontVariantLigatures: 'none',
};
