import {useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/shallow';
import {useAccount} from './useAccount';

/** The account's queued work whose kind starts with `prefix`, oldest first. */
export function useQueue(prefix = '') {
    const {queue} = useAccount();
    const read = useShallow(() => queue.entries(prefix));
    return useSyncExternalStore(queue.subscribe, read);
}
