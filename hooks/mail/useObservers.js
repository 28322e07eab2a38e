import {notifyManager} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';
import {afterDrawing} from '@/helpers/drawing';

function combine(observers) {
    let results = [];
    return {
        subscribe(listener) {
            const stops = [];
            for (const observer of observers) {
                const listen = () => stops.push(observer.subscribe(notifyManager.batchCalls(listener)));
                // What the device has is shown first, and refreshed then.
                if (observer.getCurrentResult().data) stops.push(afterDrawing(listen));
                else listen();
            }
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
