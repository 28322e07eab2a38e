import {startTransition, useEffect, useState} from 'react';

const PAUSE = 16;

/**
 * Follows `value` once the screen has shown it, and is undefined before. What `useDeferredValue` puts off
 * begins before the paint, and delays it.
 */
export function useAfterPaint(value, isReady = true) {
    const [painted, setPainted] = useState();
    useEffect(() => {
        if (!isReady) return;
        let timer;
        const follow = () => startTransition(() => setPainted(value));
        const frame = requestAnimationFrame(() => (timer = setTimeout(follow, PAUSE)));
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [value, isReady]);
    return painted;
}
