import {replaceEqualDeep} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import {searchWords} from '@/common/drive/names';
import {foldText} from '@/common/mail/words';
import {SECOND} from '@/common/units';
import {IN_MEMORY} from '../accounts/queryClient';
import {isOwnDrive} from './items';

const listingKey = (folderId) => ['drive', 'listing', folderId];
const PAGED = {initialPageParam: undefined, getNextPageParam: ({nextCursor}) => nextCursor};

// What did not change keeps its identity, so that it is neither sorted nor drawn again.
function applyChanges(items, changed, removedIds) {
    const byId = new Map(items.map((item) => [item.id, item]));
    for (const id of removedIds) byId.delete(id);
    for (const item of changed) byId.set(item.id, replaceEqualDeep(byId.get(item.id), item));
    const isSame = byId.size === items.length && items.every((item) => byId.get(item.id) === item);
    return isSame ? items : [...byId.values()];
}

/** All that is in a folder. With a `known` listing only the changes travel. */
export async function loadListing({api}, folderId, known) {
    const first = await api.get('/files', {params: {folderId, since: known?.syncToken}});
    const {syncToken, removedIds} = first;
    let {items, nextCursor: cursor} = first;
    if (removedIds) return {items: applyChanges(known.items, items, removedIds), syncToken};
    while (cursor) {
        const page = await api.get('/files', {params: {folderId, cursor}});
        items = applyChanges(items, page.items, []);
        cursor = page.nextCursor;
    }
    return {items, syncToken};
}

/** Drops what the device keeps of items and all below them: they may have gone where the user cannot look. */
function forgetItems({queryClient}, items) {
    const ids = new Set(items.map(({id}) => id));
    for (const id of ids) queryClient.getQueryData(listingKey(id))?.items.forEach((child) => ids.add(child.id));
    queryClient.removeQueries({type: 'inactive', predicate: ({queryKey}) => queryKey.some((part) => ids.has(part))});
}

export const listingQuery = (account, folderId) => ({
    queryKey: listingKey(folderId),
    async queryFn() {
        const known = account.queryClient.getQueryData(listingKey(folderId));
        const listing = await loadListing(account, folderId, known);
        if (known && known.items !== listing.items) {
            const ids = new Set(listing.items.map(({id}) => id));
            forgetItems(
                account,
                known.items.filter(({id}) => !ids.has(id)),
            );
        }
        return listing;
    },
    structuralSharing: false,
});

export const subfoldersQuery = ({api}, folderId) => ({
    queryKey: ['drive', 'subfolders', folderId],
    queryFn: async () => (await api.get('/files', {params: {folderId, kind: 'folder'}})).items,
});

/** Every item that this device has listed. */
function listedItems({queryClient}) {
    const listings = queryClient
        .getQueriesData({queryKey: ['drive', 'listing']})
        .flatMap(([, data]) => data?.items ?? []);
    return [...(queryClient.getQueryData(['drive', 'top']) ?? []), ...listings];
}

/** An item as a listing has it: without its `path`, but at once and offline. */
export const listedItem = (account, id) =>
    listedItems(account).find(id === 'root' ? isOwnDrive : (item) => item.id === id);

async function search(account, {q = '', labelId}, {pageParam: cursor, signal}) {
    try {
        return await account.api.get('/drive/search', {params: {q, labelId, cursor}, signal});
    } catch (error) {
        if (error.code !== 'offline') throw error;
        const words = searchWords(q);
        const matches = ({name, labelIds}) =>
            words.every((word) => foldText(name).includes(word)) && (!labelId || labelIds.includes(labelId));
        return {items: listedItems(account).filter((item) => !isOwnDrive(item) && matches(item)), nextCursor: null};
    }
}

export const itemQuery = ({api}, id) => ({
    queryKey: ['drive', 'item', id],
    queryFn: () => api.get(`/files/${encodeURIComponent(id)}/details`),
});

/** The user's own drive, then the folders that are shared with them. */
export const topFoldersQuery = ({api}) => ({
    queryKey: ['drive', 'top'],
    queryFn: async () => (await api.get('/drive/folders')).items,
});

export const versionsQuery = ({api}, id) => ({
    queryKey: ['drive', 'versions', id],
    queryFn: async () => (await api.get(`/files/${id}/versions`)).items,
    ...IN_MEMORY,
});

export const searchQuery = (account, filter) => ({
    queryKey: ['drive', 'search', filter],
    queryFn: (context) => search(account, filter, context),
    ...PAGED,
    ...IN_MEMORY,
});

export const trashQuery = ({api}) => ({
    queryKey: ['drive', 'trash'],
    queryFn: ({pageParam: cursor}) => api.get('/drive/trash', {params: {cursor}}),
    ...PAGED,
});

export const storageQuery = ({api}) => ({queryKey: ['drive', 'storage'], queryFn: () => api.get('/account/storage')});

/** Loads again what shows of the drive, and the rest once it does. */
export const refreshDrive = ({queryClient}) => queryClient.invalidateQueries({queryKey: ['drive']});

const refreshers = new WeakMap();

/** The same, for changes that come many times a second while a tree is copied. */
export function refreshDriveSoon(account) {
    if (!refreshers.has(account)) refreshers.set(account, debounce(refreshDrive, 100, {maxWait: SECOND}));
    refreshers.get(account)(account);
}

export const FILE_BYTES = 'driveFile';

/** Drops the copies of previewed files that the device keeps for offline use. */
export const forgetPreviews = ({queryClient}) => queryClient.removeQueries({queryKey: [FILE_BYTES]});
