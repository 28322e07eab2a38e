import {StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {useStore} from 'zustand';
import {systemSheet} from '@/helpers/files/systemSheet';

/**
 * iOS presents one Modal at a time, and a passphrase may be asked for while a sheet is open. This window stays above
 * even the system's sheets, so it steps aside for them.
 */
export function OverlayWindow({covered, children}) {
    const aside = useStore(systemSheet).isOpen;
    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside && !covered}>
            <View collapsable={false} aria-hidden={aside} style={[styles.window, aside && styles.aside]}>
                {children}
            </View>
        </FullWindowOverlay>
    );
}

const styles = StyleSheet.create({
    window: {flex: 1},
    aside: {opacity: 0, pointerEvents: 'none'},
});
