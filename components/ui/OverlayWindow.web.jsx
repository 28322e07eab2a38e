import {useEffect, useState} from 'react';
import {Modal} from 'react-native';

export function OverlayWindow({label, covered, onClose, children}) {
    // Read before a field inside can take the focus, so that the keyboard goes on where it left off.
    const [opener] = useState(() => document.activeElement);
    useEffect(
        () => () => void (document.activeElement === document.body && opener.focus({preventScroll: true})),
        [opener],
    );

    return (
        <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={() => onClose?.()}>
            {children}
        </Modal>
    );
}
