import {useId, useState} from 'react';

const STEPS = {ArrowDown: 1, ArrowUp: -1};

/** Which of `options` the arrow keys have reached, and the props that tell a screen reader so. */
export function useCombobox(options, {preselect}) {
    const listId = useId();
    const [moved, setMoved] = useState({});
    const {position = preselect ? 0 : -1, closed} = moved.options === options ? moved : {};
    const shown = closed ? [] : options;
    const highlighted = shown[position];
    const idOf = (option) => `${listId}-${shown.indexOf(option)}`;

    function onKeyPress(event) {
        const {key} = event.nativeEvent;
        if (shown.length === 0 || !(STEPS[key] || key === 'Escape')) return;
        event.preventDefault();
        const next = Math.max(0, Math.min(shown.length - 1, position + STEPS[key]));
        setMoved(key === 'Escape' ? {options, closed: true} : {options, position: next});
    }

    const inputProps = {
        role: 'combobox',
        'aria-autocomplete': 'list',
        'aria-expanded': shown.length > 0,
        'aria-controls': shown.length > 0 ? listId : undefined,
        'aria-activedescendant': highlighted && idOf(highlighted),
    };
    return {options: shown, highlighted, listId, idOf, onKeyPress, inputProps};
}
