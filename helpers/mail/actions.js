// What the user can do to rows. Each row comes with its `account`, since "All inboxes" mixes several.
import {changeRows} from './changes';
import {findFolder} from './folders';
import {loadFolders} from './queries';
import {unreadIn} from './rows';

function groupBy(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) {
        if (!groups.has(keyOf(row))) groups.set(keyOf(row), []);
        groups.get(keyOf(row)).push(row);
    }
    return [...groups.values()];
}

/**
 * Applies `changeFor(folders)` to the rows, with one request for all that one request can undo.
 * @returns a function that applies `undoFor(row)`
 */
async function changeEach(rows, changeFor, undoFor = () => null) {
    const undos = [];
    const alike = (row) => JSON.stringify([row.account.id, row.mailboxId, undoFor(row)]);
    for (const group of groupBy(rows, alike)) {
        const [first] = group;
        const {account, mailboxId} = first;
        const summaries = group.map(({account, ...summary}) => summary);
        const changed = await changeRows(account, summaries, changeFor(await loadFolders(account, mailboxId)));
        undos.push(() => changeRows(account, changed, undoFor(first)));
    }
    return async () => {
        for (const undo of undos) await undo();
    };
}

const backInPlace = ({folderId, snoozedUntil}) => (snoozedUntil ? {snoozedUntil} : {folderId});

/** @param {string} folder an id or a system name */
export const move = (rows, folder) =>
    changeEach(rows, (folders) => ({folderId: findFolder(folders, folder).id}), backInPlace);

/** @param {Date | null} until null brings the mail back now */
export const snooze = (rows, until) =>
    changeEach(rows, () => ({snoozedUntil: until?.toISOString() ?? null}), backInPlace);

export function markRead(rows, read) {
    const changing = rows.filter((row) => unreadIn(row) > 0 === read);
    return changeEach(
        changing,
        () => ({read}),
        () => ({read: !read}),
    );
}

export const star = (rows, starred) => changeEach(rows, () => ({starred}));

export const label = (rows, labelId, on) =>
    changeEach(rows, () => ({[on ? 'addLabelIds' : 'removeLabelIds']: [labelId]}));

export const purge = (rows) => changeEach(rows, () => ({purged: true}));

/** Later mail from the sender goes to Spam, and so does this. */
export async function blockSender(row) {
    const {api} = row.account;
    const path = `/mailboxes/${row.mailboxId}/blocked/${encodeURIComponent(row.from)}`;
    await api.put(path);
    const moveBack = await move([row], 'spam');
    return async () => {
        await api.delete(path);
        await moveBack();
    };
}
