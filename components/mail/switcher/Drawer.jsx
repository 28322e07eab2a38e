import {useEffect, useState} from 'react';
import {Animated, Easing, Platform, StyleSheet} from 'react-native';
import {FLOATING_SHADOW} from '@/components/ui';
import {Overlay} from '@/components/ui/Overlay';
import Swipeable from '../Swipeable';

const WIDTH = 330;

/** A panel that slides in from the left, for as long as it is mounted. */
export default function Drawer({label, onClose, children}) {
    const [offset] = useState(() => new Animated.Value(-WIDTH));
    useEffect(() => {
        const easing = Easing.out(Easing.cubic);
        Animated.timing(offset, {toValue: 0, duration: 220, easing, useNativeDriver: Platform.OS !== 'web'}).start();
    }, [offset]);

    return (
        <Overlay label={label} onClose={onClose}>
            <Animated.View style={[styles.place, {transform: [{translateX: offset}]}]}>
                <Swipeable slidesOut onSwipeLeft={onClose} style={styles.panel}>
                    {children}
                </Swipeable>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    place: {flex: 1, width: '86%', maxWidth: WIDTH},
    panel: {flex: 1, boxShadow: FLOATING_SHADOW},
});
