import sql from 'sql-template-tag';
import {announceStatus} from '../store/locate.js';
import {messageKeyOf} from '../store/threading.js';

/** Marks a sent message "Not delivered". The report must name both its Message-ID and one of its recipients. */
export async function noteBounce(ctx, mailboxId, {messageId, failures}) {
    const contentIds = await ctx.db.column(sql`
        update message_recipients r set status = 'failed', reason = failure.reason
        from json_to_recordset(${JSON.stringify(failures)}) failure (address text, reason text)
        where lower(r.address) = failure.address and r.status <> 'failed'
            and r.content_id = any(array(select id from mail_contents where message_key = ${messageKeyOf(mailboxId, messageId)}))
        returning r.content_id`);
    for (const id of new Set(contentIds)) {
        // A message that is still queued gets its status when its last attempt ends.
        await ctx.db.run(sql`update mail_contents set status = 'failed' where id = ${id} and status = 'sent'`);
        await announceStatus(ctx, {id, mailboxId});
    }
}
