import {startTransition, useEffect, useState} from 'react';
import {afterDrawing} from '@/helpers/drawing';

/**
 * Follows `value` once the screen has shown it, and is undefined before. What `useDeferredValue` puts off
 * begins before the paint, and delays it.
 */
export function useAfterPaint(value, isReady = true) {
    const [painted, setPainted] = useState();
    useEffect(() => {
        if (isReady) return afterDrawing(() => startTransition(() => setPainted(value)));
    }, [value, isReady]);
    return painted;
}
