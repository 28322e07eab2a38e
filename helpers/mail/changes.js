import {MAX_BULK_MESSAGES, MAX_MESSAGE_PAGE} from '@/common/limits';
import {registerQueueHandler} from '@/helpers/queue/handlers';
import {changedRow, changedRows, effectOf, recountedFolders, withArrivals} from './effects';
import {encryptedIndexOf} from './encrypted/encryptedIndex';
import {findFolder} from './folders';
import {
    cachedFolders,
    CHANGE,
    changedConversation,
    changedIfAmong,
    foldersQuery,
    loadFolders,
    mailboxesQuery,
    refreshMail,
} from './queries';
import {fits, idsOf} from './rows';

registerQueueHandler(CHANGE, {
    run: ({api}, {ids, change}) =>
        change.purged ? api.post('/messages/purge', {ids}) : api.patch('/messages', {ids, ...change}),
    onFailed: refreshMail,
});

/** Rewrites cached answers without making them count as fresh. */
function rewrite(queryClient, queryKey, update) {
    for (const query of queryClient.getQueryCache().findAll({queryKey})) {
        const {data, dataUpdatedAt, isInvalidated} = query.state;
        const updated = data && update(data, query.queryKey);
        if (updated === data) continue;
        queryClient.setQueryData(query.queryKey, updated, {updatedAt: dataUpdatedAt});
        if (isInvalidated) query.invalidate();
    }
}

/** Changes the messages wherever the cache holds them. Doing so twice does no harm. */
function showChange(account, {mailboxId, ids: changedIds, effect}, arrivals = []) {
    const {queryClient} = account;
    const ids = new Set(changedIds);
    const folders = cachedFolders(account, mailboxId);

    rewrite(queryClient, ['mail', 'list', mailboxId], (data, [, , , filter]) => {
        const pages = data.pages.map((page) => ({
            ...page,
            items: changedRows(page.items, ids, effect, {filter, folders}),
        }));
        const fitting = filter.q ? [] : arrivals.filter((row) => fits(row, filter, folders));
        return {...data, pages: withArrivals(pages, fitting, filter)};
    });
    rewrite(queryClient, ['mail', 'conversation', mailboxId], (messages) =>
        messages.some(({id}) => ids.has(id)) ? changedConversation(messages, ids, effect) : messages,
    );
    rewrite(queryClient, ['mail', 'message'], (message) => changedIfAmong(message, ids, effect));
    encryptedIndexOf(account).showChange(ids, effect);
}

function showCounts(account, mailboxId, folders) {
    const {unread} = findFolder(folders, 'inbox');
    rewrite(account.queryClient, foldersQuery(account, mailboxId).queryKey, () => folders);
    rewrite(account.queryClient, mailboxesQuery(account).queryKey, (mailboxes) =>
        mailboxes.map((mailbox) => (mailbox.id === mailboxId ? {...mailbox, unread} : mailbox)),
    );
}

/** For the app's start: the queue is stored at once, but the cache a moment later, so it may lack the last changes. */
export function showWaitingChanges(account) {
    for (const {payload} of account.queue.entries(CHANGE)) showChange(account, payload);
}

// Its pages may be older than a change, and would bring back a row that has just left. Another refresh follows.
const isRefreshing = ({state}) =>
    state.fetchStatus === 'fetching' && Boolean(state.data) && !state.fetchMeta?.fetchMore;

// A conversation counts as unread, or as starred, when one of its messages is.
const marksNewestOnly = (change) => change.read === false || change.starred === true;

/**
 * Queues a change to rows of one mailbox, and shows it at once.
 * @param change fields of `PATCH /messages`, with a folder's id and not its name; or `{purged: true}`
 * @returns the rows as they are now
 */
export async function changeRows(account, rows, change) {
    const {mailboxId} = rows[0];
    const effect = effectOf(change, await loadFolders(account, mailboxId));
    const ids = rows.flatMap((row) => (marksNewestOnly(change) ? row.id : idsOf(row)));
    for (let at = 0; at < ids.length; at += MAX_BULK_MESSAGES) {
        await account.queue.add(CHANGE, {mailboxId, ids: ids.slice(at, at + MAX_BULK_MESSAGES), change, effect});
    }

    await account.queryClient.cancelQueries({queryKey: ['mail', 'list', mailboxId], predicate: isRefreshing});
    const changed = rows.map((row) => changedRow(row, effect));
    showChange(account, {mailboxId, ids, effect}, 'read' in effect ? [] : changed.slice(0, MAX_MESSAGE_PAGE));
    showCounts(account, mailboxId, recountedFolders(cachedFolders(account, mailboxId), rows, effect));
    return changed;
}
