import {notifyManager} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';

function combine(observers) {
    let results = [];
    return {
        subscribe(listener) {
            const stops = observers.map((observer) => observer.subscribe(notifyManager.batchCalls(listener)));
            return () => stops.forEach((stop) => stop());
        },
        read() {
            const latest = observers.map((observer) => observer.getCurrentResult());
            if (latest.some((result, index) => result !== results[index])) results = latest;
            return results;
        },
    };
}

/** The results of queries that live in different accounts' caches, which `useQueries` cannot span. */
export function useObservers(observers) {
    const {subscribe, read} = useMemo(() => combine(observers), [observers]);
    return useSyncExternalStore(subscribe, read);
}
