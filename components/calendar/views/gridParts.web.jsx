// A page has some two hundred of these, so they are plain elements that leave hover and press to a style sheet.
import {use} from 'react';
import {useColors} from '@/components/ui';
import {PageTakesFocus} from './pageContext';

export const HAS_MOUSE = matchMedia('(pointer: fine)').matches;

// Kerning and ligatures hardly show at this size, and slow the layout.
const sheetFor = ({hover, pressed}) => `
    .grid-button {
        position: relative; display: flex; flex-direction: column; padding: 0; border: 0 solid; background: none;
        appearance: none; cursor: pointer; contain: size layout; outline-offset: -2px;
    }
    @media (hover) { .grid-button:hover { background-image: linear-gradient(${hover}, ${hover}); } }
    .grid-button:active { background-image: linear-gradient(${pressed}, ${pressed}); }
    .grid-text {
        display: block; box-sizing: border-box; max-width: 100%; overflow: clip; white-space: nowrap; text-align: left;
        text-overflow: ellipsis; font-kerning: none; font-variant-ligatures: none;
    }
    .grid-clipped { text-overflow: clip; }
    .grid-lines { white-space: normal; }`;

export function GridStyles() {
    return <style>{sheetFor(useColors())}</style>;
}

const showTip = ({currentTarget}) => (currentTarget.title = currentTarget.ariaLabel);
const hideTip = ({currentTarget}) => currentTarget.removeAttribute('title');

export function GridButton({label, onPress, tabIndex = 0, className = '', ...props}) {
    return (
        <button
            type="button"
            className={`grid-button ${className}`}
            aria-label={label}
            tabIndex={use(PageTakesFocus) ? tabIndex : -1}
            onClick={onPress}
            onPointerEnter={showTip}
            onPointerLeave={hideTip}
            {...props}
        />
    );
}

export function GridText({lines = 1, ellipsizeMode, label, isSilent, onPress, style, children}) {
    const text = {
        dir: 'auto',
        className: `grid-text ${lines > 1 ? 'grid-lines' : ''} ${ellipsizeMode === 'clip' ? 'grid-clipped' : ''}`,
        style: {...style, lineHeight: `${style.lineHeight}px`, ...(lines > 1 && {maxHeight: lines * style.lineHeight})},
        children,
    };
    return onPress ? (
        <GridButton label={label} onPress={onPress} {...text} />
    ) : (
        <span aria-hidden={isSilent} {...text} />
    );
}
