import {MAX_BULK_MESSAGES} from '@/common/limits';
import {registerQueueHandler} from '@/helpers/queue/handlers';
import {changedRow, changedRows, effectOf, recountedFolders, withArrivals} from './effects';
import {encryptedIndexOf} from './encrypted/encryptedIndex';
import {findFolder} from './folders';
import {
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

function showChange(account, {mailboxId, folders, rows, ids, effect}) {
    const {queryClient} = account;
    const changed = rows.map((row) => changedRow(row, effect));
    const recounted = recountedFolders(folders, rows, effect);
    const {unread} = findFolder(recounted, 'inbox');

    rewrite(queryClient, ['mail', 'list', mailboxId], (data, [, , , filter]) => {
        const pages = data.pages.map((page) => ({
            ...page,
            items: changedRows(page.items, ids, effect, {filter, folders}),
        }));
        const arrivals = filter.q || 'read' in effect ? [] : changed.filter((row) => fits(row, filter, folders));
        return {...data, pages: withArrivals(pages, arrivals, filter)};
    });
    rewrite(queryClient, ['mail', 'conversation', mailboxId], (messages) =>
        messages.some(({id}) => ids.has(id)) ? changedConversation(messages, ids, effect) : messages,
    );
    rewrite(queryClient, ['mail', 'message'], (message) => changedIfAmong(message, ids, effect));
    rewrite(queryClient, foldersQuery(account, mailboxId).queryKey, () => recounted);
    rewrite(queryClient, mailboxesQuery(account).queryKey, (mailboxes) =>
        mailboxes.map((mailbox) => (mailbox.id === mailboxId ? {...mailbox, unread} : mailbox)),
    );
    encryptedIndexOf(account).showChange(ids, effect);
}

// A conversation counts as unread, or as starred, when one of its messages is.
const marksNewestOnly = (change) => change.read === false || change.starred === true;

/**
 * Queues a change to rows of one mailbox, and shows it at once.
 * @param change fields of `PATCH /messages`, with a folder's id and not its name; or `{purged: true}`
 * @returns the rows as they are now
 */
export async function changeRows(account, rows, change) {
    const {mailboxId} = rows[0];
    const folders = await loadFolders(account, mailboxId);
    const effect = effectOf(change, folders);
    const ids = rows.flatMap((row) => (marksNewestOnly(change) ? row.id : idsOf(row)));
    await account.offlineCache.restored;
    for (let at = 0; at < ids.length; at += MAX_BULK_MESSAGES) {
        await account.queue.add(CHANGE, {ids: ids.slice(at, at + MAX_BULK_MESSAGES), change, effect});
    }
    showChange(account, {mailboxId, folders, rows, ids: new Set(ids), effect});
    return rows.map((row) => changedRow(row, effect));
}
