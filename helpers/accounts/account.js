import {replaceEqualDeep} from '@tanstack/react-query';
import {createApi} from '../api/client';
import {createRealtime} from '../api/realtime';
import {createQueue} from '../queue/queue';
import {keepOffline} from './offlineCache';
import {createQueryClient} from './queryClient';

export const USER = 'user';

/**
 * One signed-in account: its own client, cache, storage, queue and socket, none of which it shares with another.
 * The queue has a storage space to itself, since it outlives an expired sign-in.
 */
export async function openAccount({serverUrl, token, signInId, space, queueSpace, onExpired}) {
    const {store, blobs} = space;
    const queryClient = createQueryClient();
    const offlineCache = await keepOffline(queryClient, space);
    // Screens still read it for a moment after the store was wiped.
    const firstUser = store.get(USER);

    function onRefusal({status}, method) {
        if (status === 401) onExpired(account);
        // Fresh answers carry the rights that hide the refused action.
        if (status === 403 && method !== 'get') queryClient.invalidateQueries();
    }

    // Its answer also tells whether the sign-in still holds, and whether the server is there.
    const checkIn = () => account.refreshUser().catch(() => {});

    const account = {
        id: firstUser.id,
        address: firstUser.address,
        signInId,
        get user() {
            return store.get(USER) ?? firstUser;
        },
        api: createApi({serverUrl, token, onRefusal}),
        realtime: createRealtime({serverUrl, token, onDropped: checkIn}),
        store,
        blobs,
        queryClient,
        offlineCache,
        checkIn,
        setUser: (user) => store.set(USER, replaceEqualDeep(account.user, user)),
        async refreshUser() {
            await account.setUser(await account.api.get('/account'));
            return account.user;
        },
        close() {
            account.queue.stop();
            account.realtime.close();
            offlineCache.stop();
            queryClient.clear();
        },
    };
    account.queue = createQueue(account, queueSpace);
    account.queue.flush();
    return account;
}
