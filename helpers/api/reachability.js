import {onlineManager} from '@tanstack/react-query';
import {SECOND} from '@/common/units';
import {backoff} from './backoff';

/**
 * While the app is offline, asks the server now and then whether it is back. The device cannot tell:
 * its network may be fine all along.
 * @returns the function that stops this
 */
export function watchForServer(api) {
    let timer;
    let stopped = false;

    function askLater(failures) {
        clearTimeout(timer);
        if (stopped || onlineManager.isOnline()) return;
        timer = setTimeout(() => api.get('/health').catch(() => askLater(failures + 1)), backoff(failures, 8 * SECOND));
    }

    const unsubscribe = onlineManager.subscribe(() => askLater(1));
    askLater(1);
    return () => {
        stopped = true;
        clearTimeout(timer);
        unsubscribe();
    };
}
