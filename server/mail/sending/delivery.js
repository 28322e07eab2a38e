// Hands queued messages to the relay. A message's row stays locked while it is on its way, so that no other process
// sends it too, and a crash frees it at once.
import {setTimeout as sleep} from 'node:timers/promises';
import sql from 'sql-template-tag';
import {readContent} from '../../storage/content.js';
import {transact} from '../../storage/database.js';
import {hasKeeperSql} from '../../workspaces/rights.js';
import {offload} from '../parsing/offload.js';
import {withoutFields} from '../parsing/rawText.js';
import {announceStatus} from '../store/locate.js';
import {lockMailbox} from '../store/locks.js';
import {reportFailure, UNREADABLE} from './failureReport.js';
import {unsealCopy} from './queue.js';
import {nextAttemptAt, RELAY_UNREACHABLE, sendThroughRelay} from './relay.js';

// Each message on its way holds a database connection.
const SHARE_OF_CONNECTIONS = 0.3;
const LOOK_AGAIN = 50;

const isBcc = (name) => name === 'bcc' || name === 'resent-bcc';

/** Each mailbox's mail leaves in order, and a suspended account's waits. */
const dueSql = (ctx) => sql`
    select c.id, c.mailbox_id, c.envelope_from, c.sent_by, c.send_attempts, c.summary ->> 'from' as author
    from mail_contents c
    where c.status = 'queued' and c.send_at <= ${ctx.clock.now()}
        and c.id = any(array(
            select distinct on (mailbox_id) id from mail_contents
            where status = 'queued' and send_at <= ${ctx.clock.now()} order by mailbox_id, send_at, id))
        and (c.mailbox_id is null or ${hasKeeperSql(sql`c.mailbox_id`, sql`keeper.suspended_at is null`)})
    order by c.send_at, c.id limit 1`;

async function bytesFor(ctx, contentId, {sealedCopy, keyPacket}) {
    const source = sealedCopy ? sql`sealed_copies where sealed_copy = ${sealedCopy} and` : sql`mail_bytes where`;
    const content = await ctx.db.row(sql`select inline_bytes, object_key from ${source} content_id = ${contentId}`);
    const raw = withoutFields(await (sealedCopy ? unsealCopy : readContent)(ctx, content), isBcc);
    return keyPacket ? offload(ctx, raw.length, 'addKeyPacket', raw, keyPacket) : raw;
}

const failAll = ({addresses}, reason) => addresses.map((address) => ({address, sent: false, reason}));

/** One SMTP transaction, for the recipients who get the same bytes. */
async function attemptCopy(ctx, message, copy) {
    try {
        const raw = await bytesFor(ctx, message.id, copy);
        return await sendThroughRelay(ctx, {
            from: message.envelopeFrom,
            author: message.author,
            to: copy.addresses,
            raw,
        });
    } catch (err) {
        ctx.log.error({err, contentId: message.id}, 'could not read a queued message');
        return failAll(copy, UNREADABLE);
    }
}

async function recordAttempt(ctx, message, results) {
    const failures = results.filter(({sent}) => !sent);
    const retryAt = failures.length > 0 ? nextAttemptAt(ctx, message.sendAttempts + 1) : null;
    await lockMailbox(ctx, message.mailboxId);
    // A quick bounce may have come in meanwhile, and stands.
    await ctx.db.run(sql`
        update message_recipients r
        set status = case when result.sent then 'sent' else ${retryAt ? 'queued' : 'failed'} end, reason = result.reason
        from json_to_recordset(${JSON.stringify(results)}) result (address text, sent boolean, reason text)
        where r.content_id = ${message.id} and r.address = result.address and r.status = 'queued'`);
    const statuses = await ctx.db.column(
        sql`select distinct status from message_recipients where content_id = ${message.id}`,
    );
    const status = ['queued', 'failed'].find((worst) => statuses.includes(worst)) ?? 'sent';
    await ctx.db.run(sql`
        with copies as (delete from sealed_copies where content_id = ${message.id} and ${failures.length === 0})
        update mail_contents set status = ${status}, send_at = ${retryAt}, send_attempts = send_attempts + 1
        where id = ${message.id}`);
    const needsBounce = message.sentBy === 'smtp' && message.mailboxId;
    if (needsBounce && failures.length > 0 && !retryAt) await reportFailure(ctx, message, failures);
    await announceStatus(ctx, message);
}

async function attempt(ctx, message) {
    const copies = await ctx.db.rows(sql`
        select sealed_copy, key_packet, array_agg(address order by address) as addresses from message_recipients
        where content_id = ${message.id} and status = 'queued' group by 1, 2 order by 1, 2 nulls first`);
    const results = [];
    for (const copy of copies) {
        const isHopeless = results.at(-1)?.reason === RELAY_UNREACHABLE;
        results.push(...(isHopeless ? failAll(copy, RELAY_UNREACHABLE) : await attemptCopy(ctx, message, copy)));
    }
    await recordAttempt(ctx, message, results);
}

/** Resolves as soon as a message is claimed, with the promise that its attempt has `ended`; or with null. */
async function startNext(ctx) {
    if (!(await ctx.db.row(dueSql(ctx)))) return null;
    return new Promise((resolve, reject) => {
        const ended = transact(ctx, async (ctx) => {
            const message = await ctx.db.row(sql`${dueSql(ctx)} for no key update of c skip locked`);
            if (!message) return;
            resolve({ended});
            await attempt(ctx, message);
        });
        ended.then(() => resolve(null), reject);
    });
}

/** Keeps looking for more while any message is on its way, so that nobody's mail waits behind a slow one. */
export async function deliverDueMail(ctx, stopSignal) {
    const most = Math.max(1, Math.floor(ctx.settings.databaseConnections * SHARE_OF_CONNECTIONS));
    const underWay = new Set();
    const errors = [];
    const noteError = (error) => void errors.push(error);
    while (errors.length === 0 && !stopSignal.aborted) {
        const waitedFor = [...underWay];
        const started = underWay.size < most && (await startNext(ctx).catch(noteError));
        if (started) {
            const ended = started.ended.catch(noteError).then(() => underWay.delete(ended));
            underWay.add(ended);
        } else if (waitedFor.length > 0) {
            await Promise.race([...waitedFor, sleep(LOOK_AGAIN)]);
        } else {
            break;
        }
    }
    await Promise.all(underWay);
    if (errors.length > 0) throw errors[0];
}
