import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

/** On Android a Modal is a window of its own, which the app's gesture root does not reach. */
export function OverlayWindow({label, onClose, children}) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={() => onClose?.()}
        >
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </Modal>
    );
}
