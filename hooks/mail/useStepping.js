import {useEffect, useRef} from 'react';
import {idsOf} from '@/helpers/mail/rows';

/** `step(1 or -1)` goes to the row beside the open one or, once that is filed away, beside the place where it was. */
export function useStepping(rows, openId, goTo) {
    const index = openId ? rows.findIndex((row) => idsOf(row).includes(openId)) : -1;
    const lastIndex = useRef(0);
    useEffect(() => {
        if (index >= 0) lastIndex.current = index;
    }, [index]);

    return (distance) => {
        const next = index >= 0 ? index + distance : lastIndex.current + Math.min(distance, 0);
        if (rows[next]) goTo(next);
    };
}
