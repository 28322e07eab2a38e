import sql from 'sql-template-tag';
import {signedOut} from '../../../common/errors.js';
import {freeBytesSql} from '../../accounts/quota.js';
import {readableResourcesSql, rightName, stillSignedInSql} from '../../workspaces/rights.js';

async function listFolders(ctx, actor, source, {withSpace} = {}) {
    const freeBytes = withSpace ? freeBytesSql(ctx, sql`r.id`) : sql`null`;
    const folders = await ctx.db.rows(sql`
        select f.id, f.mailbox_id, f.parent_id, f.name, f.system, f.subscribed, f.uid_validity, f.uid_next,
            f.total, f.unread, r.owner_user_id, r.workspace_id, r.level,
            (select change from collections where id = f.id),
            m.encrypt_incoming, m.free_bytes, case when r.workspace_id is not null then m.address end as shared_address
        from ${readableResourcesSql(actor, 'mailbox')} r,
        lateral (select *, ${freeBytes} as free_bytes from mailboxes where id = r.id offset 0) m,
        lateral (select * from ${source} where mailbox_id = r.id order by uid_validity) f`);
    for (const folder of folders) folder.right = rightName(folder.level);
    return folders;
}

/**
 * Every folder of every mailbox that the actor may read, with its counters and the actor's `right`.
 * @param {{withSpace?: boolean}} [options] adds `freeBytes`
 */
export async function listReadableFolders(ctx, actor, options) {
    const folders = await listFolders(ctx, actor, sql`mail_folders`, options);
    // Everyone has an Inbox, for as long as they may see anything.
    if (folders.length === 0) throw signedOut();
    return folders;
}

/** As `listReadableFolders`, for those with these ids. */
export function findReadableFolders(ctx, actor, ids, options) {
    const named = sql`(select * from mail_folders where id = any(${ids}) offset 0) named`;
    return listFolders(ctx, actor, named, options);
}

export async function requireSignedIn(ctx, actor) {
    if (!(await ctx.db.value(sql`select ${stillSignedInSql(actor)}`))) throw signedOut();
}
