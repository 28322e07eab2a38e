// What becomes of mail that has yet to leave when its mailbox or account goes.
import sql from 'sql-template-tag';
import {MAX_UNDO_TIME} from '../../../common/limits.js';
import {lockMailbox} from '../store/locks.js';
import {withdrawWaiting} from './secondThoughts.js';

/**
 * Call it in the transaction that deletes the mailbox. What was sent from it still leaves, belonging to no mailbox.
 * What was to be sent later goes with it, since nobody could cancel that any more.
 */
export async function detachQueuedMail(ctx, mailboxId) {
    const detach = sql`
        with detached as (
            update mail_contents set mailbox_id = null
            where status = 'queued' and send_at <= ${new Date(ctx.clock.now().getTime() + MAX_UNDO_TIME)}
                and mailbox_id = ${mailboxId}
            returning id)
        delete from messages where content_id in (table detached)`;
    // This waits for a message on its way to the relay, which needs the mailbox's lock to finish.
    await ctx.db.run(detach);
    await lockMailbox(ctx, mailboxId);
    await ctx.db.run(detach);
}

export async function detachWorkspaceMail(ctx, workspaceId) {
    const mailboxIds = await ctx.db.column(
        sql`select id from resources where workspace_id = ${workspaceId} and kind = 'mailbox' order by id`,
    );
    for (const mailboxId of mailboxIds) await detachQueuedMail(ctx, mailboxId);
}

/** Nothing leaves later in the name of a closed account. The workspaces that it is still in have no other member. */
export async function withdrawAllWaiting(ctx, userId) {
    const waiting = await ctx.db.rows(sql`
        select c.mailbox_id, array_agg(m.id) as ids
        from mail_contents c join messages m on m.content_id = c.id
        where c.status = 'queued' and c.mailbox_id = any(array(
            select id from resources where owner_user_id = ${userId}
            union all select id from memberships join resources using (workspace_id) where user_id = ${userId}))
        group by 1`);
    for (const {mailboxId, ids} of waiting) await withdrawWaiting(ctx, await lockMailbox(ctx, mailboxId), ids);
}
