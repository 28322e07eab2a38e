import sql from 'sql-template-tag';
import {announceChange} from '../../storage/changes.js';
import {transact} from '../../storage/database.js';
import {departSql, hasUidSql, pickSql} from './bookkeeping.js';
import {DELETED} from './flagBits.js';
import {lockFolders} from './locks.js';

/** Deletes those of the contents that are in no folder any more, unless they still have to leave. */
export async function dropUnplacedContents(ctx, contentIds) {
    // Two folders may lose their copies at once. Whoever gets the lock second sees that both are gone.
    const locked = await ctx.db.column(sql`
        select id from mail_contents where id = any(${contentIds}) and status <> 'queued' order by id for update`);
    await ctx.db.run(sql`
        delete from mail_contents c
        where id = any(${locked}) and not exists (select from messages where content_id = c.id offset 0)`);
}

/** Removes for good the messages that meet `condition`, from a folder that the caller has locked. */
export async function removeMessages(ctx, folder, condition) {
    const removed = await ctx.db.row(sql`
        with ${pickSql(folder.id, condition)}, ${departSql(ctx, folder.id)},
        removed as (delete from messages where folder_id = ${folder.id} and ${condition} returning content_id)
        select change, to_json(uids) as uids, (select json_agg(content_id) from removed) as content_ids
        from picked, departed`);
    if (!removed) return [];
    announceChange(ctx, {collectionId: folder.id, resourceId: folder.mailboxId, change: removed.change});
    await dropUnplacedContents(ctx, removed.contentIds);
    return removed.uids;
}

/**
 * Removes the messages that are marked as deleted: those among `uids`, or with null all.
 * @returns {Promise<number[]>} their UIDs
 */
export function expungeMessages(ctx, actor, folderId, uids) {
    return transact(ctx, async (ctx) => {
        const [folder] = await lockFolders(ctx, actor, [folderId, 'write']);
        return removeMessages(ctx, folder, sql`flags & ${DELETED} <> 0 and ${uids ? hasUidSql(uids) : sql`true`}`);
    });
}
