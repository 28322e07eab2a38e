import {useEffect, useEffectEvent} from 'react';
import {Modal} from 'react-native';
import {checkFocus} from '@/helpers/focusKeeper';

export function OverlayWindow({label, covered, onClose, children}) {
    useEffect(() => checkFocus, []);

    // The browser's Back closes the topmost overlay and stays on the screen, as Android's does.
    const onNavigate = useEffectEvent((event) => {
        if (covered || event.navigationType !== 'traverse' || !event.userInitiated) return;
        event.preventDefault();
        event.stopImmediatePropagation();
        onClose?.();
    });
    useEffect(() => {
        const listener = (event) => onNavigate(event);
        window.navigation?.addEventListener('navigate', listener);
        return () => window.navigation?.removeEventListener('navigate', listener);
    }, []);

    return (
        <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={() => onClose?.()}>
            {children}
        </Modal>
    );
}
