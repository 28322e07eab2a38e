import {useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Box} from '@/components/ui';
import {DRAG_START, isSwipe, SLIDE_TIME} from './swiping';

function slide(element, offset, duration = 0) {
    element.style.transition = `transform ${duration}ms ease-out`;
    element.style.transform = offset ? `translateX(${offset}px)` : '';
    return new Promise((resolve) => setTimeout(resolve, duration));
}

/** A drag with the mouse ends in a click on what was dragged. */
function swallowClick(element) {
    const swallow = (event) => event.stopPropagation();
    element.addEventListener('click', swallow, true);
    setTimeout(() => element.removeEventListener('click', swallow, true));
}

/** The browser's pointer events and transitions do here what the gesture libraries do on a phone, at no cost per row. */
export default function Swipeable({onSwipeLeft, onSwipeRight, slidesOut, page, onDrag, style, children}) {
    const drag = useRef(null);
    const slidOut = useRef(null);
    useLayoutEffect(() => void (slidOut.current && slide(slidOut.current, 0)), [page?.id]);

    function start({button, clientX, clientY, timeStamp, currentTarget, target}) {
        // React also brings the events of dialogs that were opened from inside.
        const isOwn = button === 0 && currentTarget.contains(target);
        drag.current = isOwn ? {x: clientX, y: clientY, offset: 0, velocity: 0, timeStamp} : null;
    }

    function move({currentTarget, pointerId, clientX, clientY, timeStamp, buttons}) {
        const before = drag.current;
        if (!before) return;
        const distance = clientX - before.x;
        const offset = (distance < 0 ? onSwipeLeft : onSwipeRight) ? distance : 0;
        if (!before.active) {
            if (!buttons || Math.abs(clientY - before.y) > Math.max(DRAG_START, Math.abs(distance)))
                drag.current = null;
            if (!drag.current || Math.abs(offset) < DRAG_START) return;
            currentTarget.setPointerCapture(pointerId);
        }
        const velocity = (1000 * (offset - before.offset)) / Math.max(1, timeStamp - before.timeStamp);
        drag.current = {...before, active: true, offset, velocity, timeStamp};
        if (Math.sign(offset) !== Math.sign(before.offset)) onDrag?.(Math.sign(offset));
        slide(currentTarget, offset);
    }

    async function finish({currentTarget, type}) {
        const {active, offset, velocity} = drag.current ?? {};
        drag.current = null;
        if (!active) return;
        swallowClick(currentTarget);
        const direction = type === 'pointerup' && isSwipe(offset, velocity) ? Math.sign(offset) : 0;
        const onSwipe = direction < 0 ? onSwipeLeft : onSwipeRight;
        if (page ? direction !== 0 : direction < 0 && slidesOut) {
            slidOut.current = currentTarget;
            await slide(currentTarget, direction * currentTarget.offsetWidth, SLIDE_TIME);
            await onSwipe();
            if (page) return;
        } else if (direction !== 0) {
            onSwipe();
        }
        await slide(currentTarget, 0, SLIDE_TIME);
        if (!drag.current?.active) onDrag?.(0);
    }

    return (
        <Box
            style={[styles.draggable, style]}
            onPointerDown={start}
            onPointerMove={move}
            onPointerUp={finish}
            onPointerCancel={finish}
        >
            {children}
        </Box>
    );
}

const styles = StyleSheet.create({
    draggable: {position: 'relative', touchAction: 'pan-y pinch-zoom', userSelect: 'none'},
});
