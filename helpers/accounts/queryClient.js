import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {MINUTE, SECOND} from '@/common/units';
import {isGone} from '../api/errors';
import {showError} from '../notices';

export const STALE_TIME = 30 * SECOND;

/** Options for a query that is never written to the device: what was decrypted, and what is not worth keeping. */
export const IN_MEMORY = {meta: {persist: false}, gcTime: 5 * MINUTE};

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: {
            queries: {
                // Offline, a query fails at once and keeps its data; a paused one would leave its callers waiting.
                networkMode: 'always',
                refetchOnReconnect: true,
                staleTime: STALE_TIME,
                // The offline cache decides what to forget.
                gcTime: Infinity,
                retry: (failures, error) => error.status >= 500 && failures < 2,
            },
            mutations: {networkMode: 'always', gcTime: 0},
        },
        queryCache: new QueryCache({
            onError(error, query) {
                if (isGone(error)) query.setState({data: undefined});
            },
        }),
        mutationCache: new MutationCache({
            onError(error, _variables, _context, mutation) {
                if (!mutation.options.onError) showError(error);
            },
        }),
    });
}
