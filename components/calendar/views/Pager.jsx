import {useLayoutEffect, useRef, useState} from 'react';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {Loading} from '@/components/ui';

const SLACK = 12;
const GLIDE = {duration: 180, useNativeDriver: Platform.OS !== 'web'};
const FLICK = {distance: 30, time: 250};

/** The props that let a view take sideways drags from whatever lies in it, and leave presses and scrolling alone. */
function useSidewaysDrag({onStart, onMove, onEnd}) {
    const origin = useRef(null);
    const travel = ({nativeEvent: {pageX, pageY}}) => ({
        x: pageX - origin.current.pageX,
        y: pageY - origin.current.pageY,
    });
    return {
        onStartShouldSetResponderCapture({nativeEvent: {pageX, pageY}}) {
            origin.current = {pageX, pageY, time: Date.now()};
            return false;
        },
        onMoveShouldSetResponderCapture(event) {
            const {x, y} = origin.current ? travel(event) : {};
            return Math.abs(x) > Math.max(SLACK, 2 * Math.abs(y));
        },
        onResponderGrant() {
            onStart();
            // Keeps Android's scroll views from taking the drag back.
            return true;
        },
        onResponderTerminationRequest: () => false,
        onResponderMove: (event) => onMove(travel(event).x),
        onResponderRelease: (event) => onEnd(travel(event).x, Date.now() - origin.current.time),
        onResponderTerminate: () => onEnd(0, 0),
    };
}

/**
 * Swipes between periods. `children(steps, size)` draws the one that many turns from `page`;
 * those beside it exist only during a swipe.
 */
export default function Pager({page, onTurn, busy, children}) {
    const [size, setSize] = useState(null);
    const [swipedPage, setSwipedPage] = useState(null);
    const [translateX] = useState(() => new Animated.Value(0));
    const isSwiping = swipedPage === page;
    if (swipedPage !== null && !isSwiping) setSwipedPage(null);
    useLayoutEffect(() => translateX.setValue(0), [translateX, page]);

    const drag = useSidewaysDrag({
        onStart: () => setSwipedPage(page),
        onMove: (distance) => translateX.setValue(distance),
        onEnd(distance, time) {
            const enough = time < FLICK.time ? FLICK.distance : Math.min(size.width / 4, 160);
            const steps = Math.abs(distance) < enough ? 0 : -Math.sign(distance);
            const settle = () => (steps === 0 ? setSwipedPage(null) : onTurn(steps));
            Animated.timing(translateX, {toValue: -steps * size.width, ...GLIDE}).start(settle);
        },
    });

    // A screen further back is laid out with no size, and keeps what it drew.
    const measure = ({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout);
    const beside = (steps) => (
        <View key={steps} aria-hidden style={[styles.beside, {width: size.width, left: steps * size.width}]}>
            {children(steps, size)}
        </View>
    );

    return (
        <View testID="periods" aria-busy={busy} onLayout={measure} style={styles.frame} {...drag}>
            <Animated.View style={[styles.fill, {transform: [{translateX}]}]}>
                {size && children(0, size)}
                {isSwiping && [-1, 1].map(beside)}
            </Animated.View>
            {/* A browser would take the end of a swipe for a press on whatever lies under it. */}
            {isSwiping && <View style={StyleSheet.absoluteFill} />}
            {busy && <Loading style={[StyleSheet.absoluteFill, styles.untouchable]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, overflow: 'hidden', userSelect: 'none', touchAction: 'pan-y pinch-zoom'},
    fill: {flex: 1},
    beside: {position: 'absolute', top: 0, bottom: 0},
    untouchable: {pointerEvents: 'none'},
});
