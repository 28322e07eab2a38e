import {FullWindowOverlay} from 'react-native-screens';

/** iOS presents one Modal at a time, and a passphrase may be asked for while a sheet is open. */
export function OverlayWindow({children}) {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
