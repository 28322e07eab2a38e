// What a sender can still do after Send: take the message back before its time, or try again after it failed.
import sql from 'sql-template-tag';
import {conflict} from '../../../common/errors.js';
import {withdrawProtectedMessage} from '../../protected/links.js';
import {transact} from '../../storage/database.js';
import {wakeWork} from '../../storage/timedWork.js';
import {pickFolder, requireMailbox} from '../mailboxes/lookup.js';
import {getSummary} from '../reading/open.js';
import {DRAFT} from '../store/flagBits.js';
import {announceStatus, flagByIds, locate} from '../store/locate.js';
import {lockMailbox} from '../store/locks.js';
import {relocate} from '../store/transfer.js';
import {countRecipients} from './dailyLimit.js';
import {alreadySent} from './drafts.js';
import {DELIVERY_WORK} from './queue.js';

const contentOf = (messageId) => sql`(select content_id from messages where id = ${messageId})`;

function changeSend(ctx, actor, messageId, work) {
    return transact(ctx, async (ctx) => {
        const {mailboxId} = await getSummary(ctx, actor, messageId);
        await requireMailbox(ctx, actor, mailboxId, 'write');
        const folders = await lockMailbox(ctx, mailboxId);
        await work(ctx, await getSummary(ctx, actor, messageId), folders);
        return getSummary(ctx, actor, messageId);
    });
}

/** Turns those of the messages that still wait for their time into drafts where they are, and returns their ids. */
export async function withdrawWaiting(ctx, folders, ids) {
    // A locked row is on its way to the relay.
    const withdrawn = await ctx.db.column(sql`
        with waiting as (
            select m.id, m.content_id from messages m join mail_contents c on c.id = m.content_id
            where m.id = any(${ids}) and c.mailbox_id = ${folders[0].mailboxId}
                and c.status = 'queued' and c.send_attempts = 0 and c.send_at > ${ctx.clock.now()}
            for no key update of c skip locked),
        recipients as (delete from message_recipients where content_id in (select content_id from waiting)),
        copies as (delete from sealed_copies where content_id in (select content_id from waiting)),
        redated as (update messages set listed_at = ${ctx.clock.now()} where id in (select id from waiting))
        update mail_contents c
        set status = 'draft', draft_version = 0, sent_by = null, envelope_from = null, send_at = null,
            summary = summary - '{protected, protectedHint, protectedExpiresAt}'::text[]
        from waiting where c.id = waiting.content_id returning waiting.id`);
    for (const id of withdrawn) await withdrawProtectedMessage(ctx, id);
    if (withdrawn.length > 0) await flagByIds(ctx, folders, withdrawn, {add: DRAFT});
    return withdrawn;
}

/** Undo send, and the end of a send for later: the Sent copy becomes a draft. */
export function cancelSend(ctx, actor, messageId) {
    return changeSend(ctx, actor, messageId, async (ctx, {id, status}, folders) => {
        if (status === 'draft') return;
        if ((await withdrawWaiting(ctx, folders, [id])).length === 0) throw alreadySent();
        const drafts = pickFolder(folders, 'drafts');
        for (const {folder, condition} of await locate(ctx, folders, [id])) {
            if (folder !== drafts) await relocate(ctx, folder, condition, drafts);
        }
    });
}

/** Starts afresh with the recipients that were not reached. */
export function retrySend(ctx, actor, messageId) {
    return changeSend(ctx, actor, messageId, async (ctx, message) => {
        if (message.status === 'queued' || message.status === 'sent') return;
        if (message.status !== 'failed')
            throw conflict('not_failed', 'Only mail that was not delivered can be retried.');

        const recipients = await ctx.db.rows(sql`
            update message_recipients r set status = 'queued', reason = null
            where content_id = ${contentOf(message.id)} and status = 'failed'
            returning content_id, exists (select from sealed_copies where content_id = r.content_id) as has_copy`);
        // After a bounce, the server can no longer read what left in place of an encrypted Sent copy.
        if ((message.storedEncrypted || message.protected) && !recipients[0].hasCopy) {
            throw conflict('retry_impossible', 'The server no longer has a readable copy. Write to them again.');
        }
        await countRecipients(ctx, actor.id, recipients.length);
        const id = recipients[0].contentId;
        await ctx.db.run(
            sql`update mail_contents set status = 'queued', send_at = ${ctx.clock.now()}, send_attempts = 0 where id = ${id}`,
        );
        await announceStatus(ctx, {id, mailboxId: message.mailboxId});
        wakeWork(ctx, DELIVERY_WORK);
    });
}
