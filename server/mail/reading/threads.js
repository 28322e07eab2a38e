import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {readFolders} from '../mailboxes/lookup.js';
import {SEEN} from '../store/flagBits.js';
import {presentSummary, SUMMARY_COLUMNS, WITH_MESSAGES} from './summaries.js';

const NAMED_SENDERS = 5;
const LARGEST_STEP = 2000;

const isDiscarded = ({system}) => system === 'trash' || system === 'spam';

const membersSql = (threadIds, folderIds, columns) => sql`
    select ${columns}
    from unnest(${threadIds}::uuid[]) thread
    cross join lateral (select * from mail_contents where thread_id = thread offset 0) c ${WITH_MESSAGES}
    where m.folder_id = any(${folderIds}) order by m.listed_at, m.id`;

async function describeThreads(ctx, {allFolders, folderIds}, threadIds, known) {
    const listed = new Set(folderIds);
    const counted = allFolders.filter((folder) => listed.has(folder.id) || !isDiscarded(folder)).map(({id}) => id);
    const columns = sql`
        c.thread_id, m.id, m.folder_id, m.flags, summary ->> 'from' as address, summary ->> 'fromName' as name`;
    for (const id of threadIds) known.set(id, {count: 0, unread: 0, senders: [], messageIds: []});
    for (const {threadId, id, folderId, flags, ...sender} of await ctx.db.rows(
        membersSql(threadIds, counted, columns),
    )) {
        const thread = known.get(threadId);
        thread.count++;
        if (listed.has(folderId) && !(flags & SEEN)) thread.unread++;
        if (listed.has(folderId)) thread.messageIds.push(id);
        const isNamed = thread.senders.some(({address}) => address === sender.address);
        if (!isNamed && thread.senders.length < NAMED_SENDERS) thread.senders.push(sender);
    }
}

/** Walks down the plain list, and keeps each message that is the newest of its conversation there. */
export async function findConversations(ctx, list, start, count) {
    const known = new Map();
    const found = [];
    for (let last = start, step = 2 * count; found.length < count; step = Math.min(2 * step, LARGEST_STEP)) {
        const rows = await list.findAfter(last, step);
        const unknown = new Set(rows.map(({threadId}) => threadId).filter((id) => !known.has(id)));
        await describeThreads(ctx, list, [...unknown], known);
        for (const row of rows) {
            const thread = known.get(row.threadId);
            if (thread.messageIds.at(-1) === row.id) found.push({...row, thread});
        }
        if (rows.length < step) break;
        last = rows.at(-1);
    }
    return found.slice(0, count);
}

/** A conversation in all folders, Trash and Spam included, oldest first. */
export async function listThread(ctx, actor, mailboxId, threadId) {
    const folderIds = (await readFolders(ctx, actor, mailboxId)).map(({id}) => id);
    const rows = await ctx.db.rows(membersSql([threadId], folderIds, SUMMARY_COLUMNS));
    if (rows.length === 0) throw notFound();
    return rows.sort((a, b) => a.receivedAt - b.receivedAt).map((row) => presentSummary(ctx, row));
}
