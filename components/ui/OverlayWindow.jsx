import {Modal} from 'react-native';

export function OverlayWindow({label, onClose, children}) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={() => onClose?.()}
        >
            {children}
        </Modal>
    );
}
