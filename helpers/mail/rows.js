// A row is a message's summary. In a list of conversations it also has `thread`, and stands for several messages.
import {findFolder, isBin} from './folders';

export const idsOf = (row) => row.thread?.messageIds ?? [row.id];
export const unreadIn = (row) => row.thread?.unread ?? Number(row.read === false);
export const isOutgoing = (row) => row.status !== 'received';
export const isSealed = (row) => Boolean(row.encrypted || row.storedEncrypted || row.protected);

/** A draft keeps its id while it is edited and sent, so whatever is kept of a message's bytes names this too. */
export const revisionOf = ({size, sentAt, draftVersion}) => `${size} ${sentAt} ${draftVersion}`;

export const newestFirst = (one, other) =>
    Number(one.listedAt < other.listedAt) - Number(one.listedAt > other.listedAt);

const VIEW_TESTS = {
    all: () => true,
    starred: (row) => row.starred,
    snoozed: (row) => row.snoozedUntil !== null,
    scheduled: (row) => row.sendAt !== null,
};

const UNTHREADED = ['sent', 'drafts', 'trash', 'spam', ...Object.keys(VIEW_TESTS)];

/** Only the Inbox, the Archive and the user's own folders are listed by conversation. */
export const folderFilter = (folder, conversations) => ({
    folder,
    threads: conversations && !UNTHREADED.includes(folder),
});

/** Whether the server would list `row` for `{folder, labelId}`. */
export function fits(row, {folder, labelId}, folders) {
    if (row.purged || (labelId && !row.labelIds.includes(labelId))) return false;
    const system = findFolder(folders, row.folderId)?.system;
    const isInView = VIEW_TESTS[folder];
    return isInView ? !isBin(system) && isInView(row) : folder === system || folder === row.folderId;
}

/** The row that stands for the messages of a conversation that lie in the same folder as `message`. */
export function conversationRow(message, conversation) {
    const together = conversation.filter(({folderId}) => folderId === message.folderId);
    const thread = {
        count: conversation.length,
        unread: together.filter(({read}) => !read).length,
        senders: [],
        messageIds: together.map(({id}) => id),
    };
    return {...message, thread};
}

/**
 * Several lists as one, newest first. It stops where a list that has more pages ends, since rows would be missing
 * below that.
 * @param {{rows: object[], hasMore: boolean}[]} lists a message that stands in several is taken from the first
 */
export function mergeLists(lists) {
    if (lists.length === 1) return lists[0].rows;
    const ends = lists.filter(({hasMore, rows}) => hasMore && rows.length > 0).map(({rows}) => rows.at(-1).listedAt);
    const end = ends.sort().at(-1) ?? '';
    const seen = new Set();
    return lists
        .flatMap(({rows}) => rows)
        .filter((row) => row.listedAt >= end && !seen.has(row.id) && seen.add(row.id))
        .sort(newestFirst);
}

const rowsBySummary = new WeakMap();

/** Gives summaries their `account`. The same summary gives the same row, so that a list redraws only what changed. */
export const ofAccount = (account, summaries) =>
    summaries.map((summary) => {
        if (!rowsBySummary.has(summary)) rowsBySummary.set(summary, {...summary, account});
        return rowsBySummary.get(summary);
    });
