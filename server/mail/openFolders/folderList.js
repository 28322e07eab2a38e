import sql from 'sql-template-tag';
import {signedOut} from '../../../common/errors.js';
import {readableResourcesSql, rightName, stillSignedInSql} from '../../workspaces/rights.js';

/** Every folder of every mailbox that the actor may read, with its counters and the actor's `right`. */
export async function listReadableFolders(ctx, actor) {
    const folders = await ctx.db.rows(sql`
        select f.id, f.mailbox_id, f.parent_id, f.name, f.system, f.subscribed, f.uid_validity, f.uid_next,
            f.total, f.unread, r.owner_user_id, r.workspace_id, r.level,
            (select change from collections where id = f.id),
            m.encrypt_incoming, case when r.workspace_id is not null then m.address end as shared_address
        from ${readableResourcesSql(actor, 'mailbox')} r,
        lateral (select * from mailboxes where id = r.id offset 0) m,
        lateral (select * from mail_folders where mailbox_id = r.id order by uid_validity) f`);
    // Everyone has an Inbox, for as long as they may see anything.
    if (folders.length === 0) throw signedOut();
    for (const folder of folders) folder.right = rightName(folder.level);
    return folders;
}

export async function requireSignedIn(ctx, actor) {
    if (!(await ctx.db.value(sql`select ${stillSignedInSql(actor)}`))) throw signedOut();
}
