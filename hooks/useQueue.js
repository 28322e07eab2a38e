import {useMemo, useSyncExternalStore} from 'react';
import {useAccount} from './useAccount';

/** The account's queued work whose kind starts with `prefix`, oldest first. */
export function useQueue(prefix = '') {
    const {queue} = useAccount();
    const entries = useSyncExternalStore(queue.subscribe, queue.entries);
    return useMemo(() => entries.filter(({kind}) => kind.startsWith(prefix)), [entries, prefix]);
}
