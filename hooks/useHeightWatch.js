import {useLayoutEffect, useState} from 'react';
import {flushSync} from 'react-dom';

function createWatch() {
    let onHeight;
    const heights = new WeakMap();
    function tell({target, contentRect}) {
        heights.set(target, Math.round(contentRect.height));
        // What lies behind another screen measures as zero.
        if (contentRect.height > 0) onHeight(target, heights.get(target));
    }
    const observer = new ResizeObserver((entries) => flushSync(() => entries.forEach(tell)));
    return {
        tellTo: (listener) => void (onHeight = listener),
        /** Measures the element, unless it is known to have this height already. */
        expect(element, height) {
            if (heights.get(element) === height) return;
            observer.unobserve(element);
            observer.observe(element);
        },
        forget: (element) => observer.unobserve(element),
    };
}

/** Tells `onHeight(element, height)` of a browser's elements. The virtualizer's own way measures every reused row again. */
export function useHeightWatch(onHeight) {
    const [watch] = useState(createWatch);
    useLayoutEffect(() => watch.tellTo(onHeight));
    return watch;
}
