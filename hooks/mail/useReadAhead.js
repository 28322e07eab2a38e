import {useEffect} from 'react';
import {fetchAhead} from '@/helpers/mail/content';

const FIRST_SCREEN = 10;
const AFTER_DRAWING = 600;

/** Fetches the messages at the top of a list, so that they open at once, and offline too. */
export function useReadAhead(rows, enabled) {
    useEffect(() => {
        if (!enabled) return;
        const timer = setTimeout(async () => {
            for (const row of rows.slice(0, FIRST_SCREEN)) await fetchAhead(row);
        }, AFTER_DRAWING);
        return () => clearTimeout(timer);
    }, [rows, enabled]);
}
