// Puts arriving mail into one mailbox: once, where its rules say, and with all that follows from it.
import sql from 'sql-template-tag';
import {DAY} from '../../../common/units.js';
import {transact} from '../../storage/database.js';
import {tellReaders} from '../../storage/feed.js';
import {noteCorrespondents} from '../mailboxes/correspondents.js';
import {findMailbox} from '../mailboxes/lookup.js';
import {analyse} from '../parsing/offload.js';
import {asBuffer} from '../parsing/rawText.js';
import {SEEN} from '../store/flagBits.js';
import {insertMessages, prepareMessage} from '../store/intake.js';
import {lockMailbox} from '../store/locks.js';
import {noteBounce} from './bounces.js';
import {sortArrival} from './sorting.js';
import {isAutomatic, noteForVacation} from './vacation.js';

// A sender repeats a message within hours. The same content after this long was meant to come again.
const DUPLICATE_WINDOW = 2 * DAY;

const windowStart = (ctx) => new Date(ctx.clock.now() - DUPLICATE_WINDOW);

/** Each repeat starts the window again, since a sender that gets no answer keeps trying. */
function noteArrival(ctx, mailboxId, digest) {
    return ctx.db.value(sql`
        with noted as (
            insert into recent_arrivals values (${mailboxId}, ${digest}, ${ctx.clock.now()})
            on conflict (mailbox_id, digest) do update set arrived_at = excluded.arrived_at)
        select exists (
            select from recent_arrivals
            where mailbox_id = ${mailboxId} and digest = ${digest} and arrived_at > ${windowStart(ctx)}) as is_repeat`);
}

export const forgetOldArrivals = (ctx) =>
    ctx.db.run(sql`delete from recent_arrivals where arrived_at < ${windowStart(ctx)}`);

/** What other features do with a message is stored with it, but their failure must not turn it away. */
async function tellFeatures(ctx, arrival) {
    await ctx.db.run(sql`savepoint hooks`);
    try {
        await ctx.callHooks('onMailArrived', ctx, arrival);
    } catch (err) {
        ctx.log.error({err, messageId: arrival.messageId}, 'a feature failed on arriving mail');
        await ctx.db.run(sql`rollback to hooks`);
    }
}

/**
 * @param {{raw: Buffer, analysis: object, sender: string, notes: object}} mail `sender` is that of the envelope;
 *     `notes` go into the summary, and hold `deliveredTo` and any `spamReason`
 * @returns {Promise<{id: string | null}>} the new message's id, or null for a duplicate
 */
export async function deliverToMailbox(ctx, mailbox, {raw, analysis, sender, notes}) {
    const entry = await prepareMessage(ctx, mailbox, raw, {analysis});
    const {envelope, bounce, calendars} = analysis;

    return transact(ctx, async (ctx) => {
        const folders = await lockMailbox(ctx, mailbox.id);
        const isRepeat = await noteArrival(ctx, mailbox.id, entry.digest);
        if (isRepeat) return {id: null};

        const {folder, flags, labelIds, spamReason} = await sortArrival(ctx, mailbox, folders, envelope, notes);
        const {ids} = await insertMessages(ctx, folder, [{...entry, flags, labelIds, notes: {...notes, spamReason}}]);
        const [messageId] = ids;
        const spam = folder.system === 'spam' || folder.system === 'trash';
        if (bounce) await noteBounce(ctx, mailbox.id, bounce);
        if (!spam && envelope.from && !isAutomatic(sender, envelope)) {
            await noteCorrespondents(ctx, mailbox.id, [envelope.from]);
            await noteForVacation(ctx, mailbox, {sender, envelope, deliveredTo: notes.deliveredTo});
        }
        if (!spam && !(flags & SEEN)) tellReaders(ctx, mailbox.id, 'mail:new', {mailboxId: mailbox.id, messageId});

        const addresses = [mailbox.address, ...mailbox.aliases];
        const from = envelope.from?.address.toLowerCase() ?? '';
        await tellFeatures(ctx, {mailbox, addresses, deliveredTo: notes.deliveredTo, messageId, from, spam, calendars});
        return {id: messageId};
    });
}

/** For mail that this server wrote itself and that cannot travel by SMTP: its bounces, and answers from a page. */
export async function deliverToInbox(ctx, mailboxId, bytes, notes) {
    const mailbox = await findMailbox(ctx, mailboxId);
    const raw = asBuffer(bytes);
    const analysis = await analyse(ctx, raw);
    return deliverToMailbox(ctx, mailbox, {raw, analysis, sender: '', notes: {deliveredTo: mailbox.address, ...notes}});
}
