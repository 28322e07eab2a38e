import {useEffect, useEffectEvent, useState} from 'react';
import {readDropped} from '@/helpers/drive/localFolders';
import {reportFailure} from '@/helpers/notices';
import {useIsInFront} from '../useIsInFront';

const EVENTS = ['dragenter', 'dragover', 'dragleave', 'drop'];

/**
 * Hands files and folders that are dropped on the page to `onDrop`, while the screen is in front. Without `onDrop`
 * they are turned away, where the browser would leave the app to show them.
 * @returns {boolean} whether some are being dragged over the page
 */
export function useFileDrop(onDrop) {
    const focused = useIsInFront();
    // The pointer enters the next element before it leaves the last.
    const [entered, setEntered] = useState(0);

    const handle = useEffectEvent((event) => {
        const {type, dataTransfer} = event;
        if (!dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        dataTransfer.dropEffect = onDrop ? 'copy' : 'none';
        if (type === 'dragenter') setEntered((count) => count + 1);
        if (type === 'dragleave') setEntered((count) => Math.max(count - 1, 0));
        if (type !== 'drop') return;
        setEntered(0);
        reportFailure(async () => onDrop?.(await readDropped(dataTransfer)));
    });

    useEffect(() => {
        if (!focused) return;
        const listening = new AbortController();
        for (const name of EVENTS) window.addEventListener(name, (event) => handle(event), {signal: listening.signal});
        return () => listening.abort();
    }, [focused]);
    return entered > 0 && Boolean(onDrop);
}
