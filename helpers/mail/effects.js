// What a change does to the answers that the device holds, so that it shows at once, offline too.
import {findFolder} from './folders';
import {fits, idsOf, newestFirst, unreadIn} from './rows';

/** The fields that the server sets for a change: snoozed mail waits in the Archive, and a move wakes it. */
export function effectOf(change, folders) {
    if (change.folderId) return {...change, snoozedUntil: null};
    if (change.snoozedUntil === undefined) return change;
    return {...change, folderId: findFolder(folders, change.snoozedUntil ? 'archive' : 'inbox').id};
}

export function changedMessage(message, {addLabelIds = [], removeLabelIds = [], ...fields}) {
    const labelIds = [...new Set([...message.labelIds, ...addLabelIds])].filter((id) => !removeLabelIds.includes(id));
    return {...message, ...fields, labelIds};
}

export function changedRow(row, effect) {
    const changed = changedMessage(row, effect);
    if (!row.thread || effect.read === undefined) return changed;
    return {...changed, thread: {...row.thread, unread: Number(!effect.read)}};
}

/** For a conversation of which only `count` messages are marked or labelled. */
function partlyChangedRow(row, count, ids, effect) {
    const unread = {true: Math.max(0, unreadIn(row) - count), false: Math.max(1, unreadIn(row))}[effect.read];
    const shown = ids.has(row.id) ? changedMessage(row, effect) : row;
    return {...shown, thread: {...row.thread, unread: unread ?? unreadIn(row)}};
}

function withMembers(row, messageIds, unread) {
    const thread = {count: messageIds.length, senders: [], ...row.thread};
    return {...row, thread: {...thread, messageIds, unread: Math.min(unread, messageIds.length)}};
}

/** @param {{filter: object, folders: object[]}} list says which rows stay */
export function changedRows(rows, ids, effect, {filter, folders}) {
    return rows.flatMap((row) => {
        const others = idsOf(row).filter((id) => !ids.has(id));
        const count = idsOf(row).length - others.length;
        if (count === 0) return row;
        const changed = changedRow(row, effect);
        const stays = fits(changed, filter, folders);
        if (others.length === 0) return stays ? changed : [];
        return stays ? partlyChangedRow(row, count, ids, effect) : withMembers(row, others, unreadIn(row));
    });
}

function joined(row, arrival) {
    const messageIds = [...new Set([...idsOf(row), ...idsOf(arrival)])];
    return messageIds.length > idsOf(row).length
        ? withMembers(row, messageIds, unreadIn(row) + unreadIn(arrival))
        : row;
}

/** Puts rows that a list does not have yet into their conversations, or else on the pages where they belong. */
export function withArrivals(pages, arrivals, {threads}) {
    const identify = (row) => (threads ? row.threadId : row.id);
    const listed = new Map(pages.flatMap(({items}) => items.map((row) => [identify(row), row])));
    const unlisted = new Map();
    for (const row of arrivals) {
        const rows = listed.has(identify(row)) ? listed : unlisted;
        rows.set(identify(row), joined(rows.get(identify(row)) ?? row, row));
    }

    let waiting = [...unlisted.values()];
    return pages.map((page) => {
        const items = page.items.map((row) => listed.get(identify(row)));
        const end = page.nextCursor ? page.items.at(-1)?.listedAt : '';
        const added = waiting.filter((row) => row.listedAt >= end);
        waiting = waiting.filter((row) => !(row.listedAt >= end));
        return {...page, items: added.length > 0 ? [...items, ...added].sort(newestFirst) : items};
    });
}

export function recountedFolders(folders, rows, effect) {
    const counted = new Map(folders.map((folder) => [folder.id, {...folder}]));
    const count = (row, sign) => {
        const folder = counted.get(row.folderId);
        if (!folder || row.purged) return;
        folder.total = Math.max(0, folder.total + sign * idsOf(row).length);
        folder.unread = Math.max(0, folder.unread + sign * unreadIn(row));
    };
    for (const row of rows) {
        count(row, -1);
        count(changedRow(row, effect), 1);
    }
    return [...counted.values()];
}
