import {workspaceQuery, workspacesQuery} from './queries';

const SHARED_WITH_ME = 'sharedResourceIds';

/**
 * Compares what is shared with the user now with what was before, however long the device was away. If anything
 * was taken from them, every cached answer goes or is fetched again, since any of them may hold a part of it.
 */
export async function catchUpOnRights(account) {
    const {queryClient, store, offlineCache} = account;
    const fetchNow = (query) => queryClient.fetchQuery({...query, staleTime: 0});

    const joined = (await fetchNow(workspacesQuery(account))).filter((workspace) => workspace.joined);
    const details = await Promise.all(joined.map(({id}) => fetchNow(workspaceQuery(account, id))));
    const resources = details.flatMap((workspace) => workspace.resources);
    const shared = new Set(resources.map(({id}) => id));

    if (store.get(SHARED_WITH_ME)?.some((id) => !shared.has(id))) {
        await offlineCache.restored;
        await queryClient.invalidateQueries();
        // Only now: a screen that closes meanwhile cancels its fetch, and would leave the old answer behind.
        queryClient.removeQueries({predicate: (query) => query.getObserversCount() === 0});
        await offlineCache.save();
    }
    // Subfolders come and go in daily work, and the drive forgets those by itself.
    const outermostIds = resources.filter(({parentId}) => !shared.has(parentId)).map(({id}) => id);
    await store.set(SHARED_WITH_ME, outermostIds);
}
