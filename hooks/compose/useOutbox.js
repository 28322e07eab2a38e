import {useMemo} from 'react';
import {SEND} from '@/helpers/compose/outbox';
import {useQueue} from '@/hooks/useQueue';

/** The mail that waits on this device, as rows of a list, newest first. `progress` is set while one uploads. */
export function useOutbox() {
    const entries = useQueue(SEND);
    return useMemo(() => entries.map(rowOfEntry).reverse(), [entries]);
}

function rowOfEntry({id, payload, status, progress}) {
    return {
        id,
        ...payload.row,
        status: status === 'failed' ? 'failed' : 'queued',
        progress: status === 'running' ? progress : null,
    };
}
