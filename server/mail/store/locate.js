import sql from 'sql-template-tag';
import {transact} from '../../storage/database.js';
import {hasUidSql} from './bookkeeping.js';
import {applyFlags} from './flags.js';
import {lockMailbox} from './locks.js';
import {dropUnplacedContents} from './remove.js';

/** Each of the locked `folders` that holds some of the messages, with the condition that picks them there. */
export async function locate(ctx, folders, ids) {
    const uidsByFolder = new Map(
        await ctx.db.arrays(
            sql`select folder_id, json_agg(uid order by uid) from messages where id = any(${ids}) group by folder_id`,
        ),
    );
    return folders
        .filter(({id}) => uidsByFolder.has(id))
        .map((folder) => ({folder, condition: hasUidSql(uidsByFolder.get(folder.id))}));
}

export async function flagByIds(ctx, folders, ids, changes) {
    for (const {folder, condition} of await locate(ctx, folders, ids))
        await applyFlags(ctx, folder, condition, changes);
}

/** Has clients load a content's messages again after its status changed, or drops it if they are all gone. */
export function announceStatus(ctx, {id, mailboxId}) {
    return transact(ctx, async (ctx) => {
        const folders = await lockMailbox(ctx, mailboxId);
        const ids = await ctx.db.column(sql`select id from messages where content_id = ${id}`);
        await (ids.length > 0 ? flagByIds(ctx, folders, ids, {touch: true}) : dropUnplacedContents(ctx, [id]));
    });
}
