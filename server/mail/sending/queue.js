// A message that waits to leave is its own Sent copy, with the status `queued` and a row for each recipient.
import sql from 'sql-template-tag';
import {invalid, tooLarge} from '../../../common/errors.js';
import {MAX_MESSAGE_BYTES, MAX_RECIPIENTS} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {requireSpace} from '../../accounts/quota.js';
import {columnsOf} from '../../storage/columns.js';
import {readContent, storeContent} from '../../storage/content.js';
import {wakeWork} from '../../storage/timedWork.js';
import {noteCorrespondents} from '../mailboxes/correspondents.js';
import {pickFolder} from '../mailboxes/lookup.js';
import {SEEN} from '../store/flagBits.js';
import {insertMessages, prepareMessage} from '../store/intake.js';
import {countRecipients} from './dailyLimit.js';

export const DELIVERY_WORK = 'outgoing mail';
const SEAL = 'waiting mail';

export const messageTooLarge = () =>
    tooLarge('message_too_large', `A message can be at most ${MAX_MESSAGE_BYTES / MB} MB.`);

export const sealCopy = (ctx, raw) => storeContent(ctx, ctx.secrets.seal(SEAL, raw));
export const unsealCopy = async (ctx, content) => ctx.secrets.unseal(SEAL, await readContent(ctx, content));

export function checkRecipientCount({length}) {
    if (length === 0) throw invalid('recipients_missing', 'Name at least one recipient.');
    if (length > MAX_RECIPIENTS) {
        throw invalid('too_many_recipients', `A message can have at most ${MAX_RECIPIENTS} recipients.`);
    }
}

/** The slow part of queueing, for before the transaction. `sealed` is what leaves if the Sent copy is encrypted. */
export async function prepareOutgoing(ctx, mailbox, raw, known) {
    if (raw.length > MAX_MESSAGE_BYTES) throw messageTooLarge();
    await requireSpace(ctx, mailbox.id, raw.length);
    const entry = await prepareMessage(ctx, mailbox, raw, known);
    return {entry, sealed: entry.wasEncrypted ? await sealCopy(ctx, raw) : undefined};
}

/**
 * Stores the Sent copy and has it sent, in a transaction that has locked the mailbox's `folders`.
 * @param {{name, address, keyPacket?: Buffer, sealed?: object}[]} outgoing.recipients each address once
 */
export async function queueMessage(ctx, actor, folders, {entry, from, recipients, sendAt, sentBy}) {
    const sent = pickFolder(folders, 'sent');
    await countRecipients(ctx, actor.id, recipients.length);
    const {contentIds} = await insertMessages(ctx, sent, [{...entry, flags: SEEN}]);
    const [contentId] = contentIds;

    const copies = [...new Set(recipients.map(({sealed}) => sealed).filter(Boolean))];
    const copyRows = columnsOf(copies, {
        inline_bytes: ['bytea', (copy) => copy.inlineBytes],
        object_key: ['text', (copy) => copy.objectKey],
    });
    const recipientRows = columnsOf(recipients, {
        address: ['text', ({address}) => address],
        key_packet: ['bytea', ({keyPacket}) => keyPacket],
        sealed_copy: ['int', ({sealed}) => copies.indexOf(sealed) + 1 || null],
    });
    await ctx.db.run(sql`
        with copies as (insert into sealed_copies select ${contentId}, position, inline_bytes, object_key from ${copyRows}),
        recipients as (
            insert into message_recipients (content_id, address, key_packet, sealed_copy)
            select ${contentId}, address, key_packet, sealed_copy from ${recipientRows})
        update mail_contents set status = 'queued', sent_by = ${sentBy}, envelope_from = ${from}, send_at = ${sendAt}
        where id = ${contentId}`);

    const writtenTo = recipients.map(({name, address}) => ({name, address, writtenTo: true}));
    await noteCorrespondents(ctx, sent.mailboxId, writtenTo);
    wakeWork(ctx, DELIVERY_WORK);
}

export function countWaitingMail(ctx) {
    return ctx.db.row(sql`
        select count(*) filter (where send_attempts = 0 and send_at <= ${ctx.clock.now()}) as due,
            count(*) filter (where send_attempts > 0) as retrying,
            count(*) filter (where send_attempts = 0 and send_at > ${ctx.clock.now()}) as scheduled
        from mail_contents where status = 'queued'`);
}
