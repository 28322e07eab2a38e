import debounce from 'lodash.debounce';
import {startTransition, useEffect, useState} from 'react';

// The first waits for what follows the start: fetching, and reading ahead.
const FIRST_PAUSE = 1200;
const PAUSE = 400;
const ACTIVITY = ['pointerdown', 'click', 'keydown', 'scroll'];

/** Counts up to `most`, once for each pause that the user of a browser makes. What it causes is drawn in the background. */
export function usePauses(most) {
    const [count, setCount] = useState(0);
    useEffect(() => {
        if (count >= most) return;
        const stopper = new AbortController();
        const wait = debounce(() => startTransition(() => setCount(count + 1)), count === 0 ? FIRST_PAUSE : PAUSE);
        for (const name of ACTIVITY) window.addEventListener(name, wait, {capture: true, signal: stopper.signal});
        wait();
        return () => {
            stopper.abort();
            wait.cancel();
        };
    }, [count, most]);
    return count;
}
