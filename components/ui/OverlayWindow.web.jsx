import {useEffect, useEffectEvent, useState} from 'react';
import {Modal} from 'react-native';

export function OverlayWindow({label, covered, onClose, children}) {
    // Read before a field inside can take the focus, so that the keyboard goes on where it left off.
    const [opener] = useState(() => document.activeElement);
    useEffect(
        () => () => void (document.activeElement === document.body && opener.focus({preventScroll: true})),
        [opener],
    );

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
