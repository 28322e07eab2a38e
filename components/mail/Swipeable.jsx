import {useLayoutEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DRAG_START, isSwipe, SLIDE_TIME} from './swiping';

const SLIDE = {duration: SLIDE_TIME};

/**
 * Follows a sideways drag. `onDrag` hears its direction: -1 to the left, 1 to the right, 0 at rest.
 * With `slidesOut`, a swipe to the left takes the content off the screen until `onSwipeLeft` has settled.
 * With `page`, `{id, width}`, either swipe does, until another page takes its place.
 */
export default function Swipeable({onSwipeLeft, onSwipeRight, slidesOut, page, onDrag, style, children}) {
    const screen = useWindowDimensions();
    const {width} = page ?? screen;
    const offset = useSharedValue(0);
    useLayoutEffect(() => offset.set(0), [offset, page?.id]);
    const [least, most] = [onSwipeLeft ? -width : 0, onSwipeRight ? width : 0];
    const tell = (direction) => onDrag?.(direction);

    function slideBack() {
        offset.set(withTiming(0, SLIDE, (finished) => finished && scheduleOnRN(tell, 0)));
    }

    async function finish(direction) {
        const onSwipe = direction < 0 ? onSwipeLeft : onSwipeRight;
        if (page ? direction !== 0 : direction < 0 && slidesOut) {
            offset.set(withTiming(direction * width, SLIDE));
            await new Promise((resolve) => setTimeout(resolve, SLIDE_TIME));
            await onSwipe();
            if (page) return;
        } else if (direction !== 0) {
            onSwipe();
        }
        slideBack();
    }

    const pan = Gesture.Pan()
        .enabled(least < most)
        .activeOffsetX([-DRAG_START, DRAG_START])
        .failOffsetY([-DRAG_START, DRAG_START])
        .onUpdate(({translationX}) => {
            const next = Math.min(most, Math.max(least, translationX));
            if (Math.sign(next) !== Math.sign(offset.get())) scheduleOnRN(tell, Math.sign(next));
            offset.set(next);
        })
        .onEnd(({velocityX}, released) => {
            scheduleOnRN(finish, released && isSwipe(offset.get(), velocityX) ? Math.sign(offset.get()) : 0);
        });
    const moved = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

    return (
        <GestureDetector gesture={pan}>
            <Animated.View style={[style, moved]}>{children}</Animated.View>
        </GestureDetector>
    );
}
