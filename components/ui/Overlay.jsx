import {useEffect, useState} from 'react';
import {Animated, Platform, Pressable, StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useOverlayId, useOverlays} from '@/hooks/useOverlays';
import {OverlayWindow} from './OverlayWindow';
import {Snackbar} from './Snackbar';
import {useColors} from './theme';

/** A layer above every screen, for as long as it is mounted. Escape, Back and a press outside call `onClose`. */
export function Overlay({label, onClose, clear, children}) {
    const colors = useColors();
    const id = useOverlayId();
    const covered = useOverlays(({ids}) => ids.slice(0, -1).includes(id));
    const [opacity] = useState(() => new Animated.Value(0));

    useEffect(() => {
        Animated.timing(opacity, {toValue: 1, duration: 160, useNativeDriver: Platform.OS !== 'web'}).start();
    }, [opacity]);

    return (
        <OverlayWindow label={label} covered={covered} onClose={onClose}>
            <SafeAreaProvider>
                <View style={styles.layer} onAccessibilityEscape={onClose}>
                    {children}
                </View>
                <Animated.View style={[StyleSheet.absoluteFill, !clear && {opacity, backgroundColor: colors.scrim}]}>
                    <Pressable aria-hidden tabIndex={-1} onPress={() => onClose?.()} style={styles.outside} />
                </Animated.View>
                <Snackbar overlayId={id} />
            </SafeAreaProvider>
        </OverlayWindow>
    );
}

const styles = StyleSheet.create({
    // First for the keyboard's focus, and still above the scrim.
    layer: {flex: 1, zIndex: 1, pointerEvents: 'box-none'},
    outside: {flex: 1, cursor: 'auto'},
});
