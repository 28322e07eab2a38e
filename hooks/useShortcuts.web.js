import {useNavigation} from 'expo-router';
import {useEffect, useRef} from 'react';
import {reportFailure} from '@/helpers/notices';
import {matchesKeys} from '@/helpers/shortcuts';
import {useOverlays} from './useOverlays';

const mounted = new Set();

/** The shortcuts of the screens in front, oldest first. */
export const activeShortcuts = () =>
    [...mounted].flatMap(({navigation, latest}) => (navigation.isFocused() ? latest.current.filter(Boolean) : []));

document.addEventListener(
    'keydown',
    (event) => {
        if (useOverlays.getState().ids.length > 0) return;
        const typing = event.target.isContentEditable || event.target.matches?.('input:not([type=checkbox]), textarea');
        const shortcut = activeShortcuts().findLast(({keys}) => matchesKeys(keys, event, {typing}));
        if (!shortcut) return;
        event.preventDefault();
        event.stopPropagation();
        reportFailure(shortcut.run);
    },
    // Text inputs keep their key events from bubbling.
    {capture: true},
);

/** Binds `[{keys: 'mod+enter', label, run}]` while the screen is in front and no dialog is open. */
export function useShortcuts(shortcuts) {
    const navigation = useNavigation();
    const latest = useRef(shortcuts);
    useEffect(() => {
        latest.current = shortcuts;
    });
    useEffect(() => {
        const binding = {navigation, latest};
        mounted.add(binding);
        return () => mounted.delete(binding);
    }, [navigation]);
}
