// Mail for postmaster and abuse is always taken (RFC 5321 §4.5.1), and kept sealed until OPERATOR_EMAIL has it.
// No account gets it by default: whoever reads it can have certificates issued for our domains.
import sql from 'sql-template-tag';
import {splitAddress} from '../../../common/addresses.js';
import {MAX_OPERATOR_MAIL_BYTES} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {freeBytesOf} from '../../accounts/quota.js';
import {transact} from '../../storage/database.js';
import {wakeWork} from '../../storage/timedWork.js';
import {baseAddress, findOpenMailboxAt, isOurAddress} from '../mailboxes/lookup.js';
import {analyse} from '../parsing/offload.js';
import {sealCopy, unsealCopy} from '../sending/queue.js';
import {sendThroughRelay} from '../sending/relay.js';
import {contentDigest} from '../store/ids.js';
import {deliverToMailbox} from './deliver.js';

export const OPERATOR_WORK = 'mail for the operator';
const ROLES = ['postmaster', 'abuse'];
const RETRY_DELAY = 10 * MINUTE;

/** RFC 5321 §4.1.1.3: the postmaster needs no domain. */
export function isForOperator(ctx, recipient) {
    if (recipient.toLowerCase() === 'postmaster') return true;
    return isOurAddress(ctx, recipient) && ROLES.includes(splitAddress(baseAddress(recipient)).local);
}

export const freeBytesForOperator = async (ctx) =>
    MAX_OPERATOR_MAIL_BYTES - (await ctx.db.value(sql`select coalesce(sum(size), 0) from operator_mail`));

export async function keepForOperator(ctx, {raw, analysis, sender, notes}) {
    const {size, inlineBytes, objectKey} = await sealCopy(ctx, raw);
    await ctx.db.run(sql`
        insert into operator_mail (digest, sender, spam_reason, size, inline_bytes, object_key, hand_over_at)
        values (${contentDigest(ctx, 'operator', analysis.contentHash)}, ${sender}, ${notes.spamReason}, ${size},
                ${inlineBytes}, ${objectKey}, ${ctx.clock.now()})
        on conflict do nothing`);
    wakeWork(ctx, OPERATOR_WORK);
}

/** @returns {Promise<{address: string, mailbox?: object} | {fault: string}>} */
async function findOperator(ctx) {
    const address = ctx.settings.operatorEmail;
    if (!address) return {fault: 'OPERATOR_EMAIL is not set'};
    if (!isOurAddress(ctx, address)) return {address};
    const mailbox = await findOpenMailboxAt(ctx, address);
    return mailbox ? {address, mailbox} : {fault: 'OPERATOR_EMAIL names an address here that has no mailbox'};
}

/** @returns {Promise<boolean>} whether the operator now has it */
async function handOver(ctx, {address, mailbox}, {sender, spamReason, ...content}) {
    if (mailbox && content.size > (await freeBytesOf(ctx, mailbox.id))) return false;
    const raw = await unsealCopy(ctx, content);
    if (!mailbox) return (await sendThroughRelay(ctx, {from: '', to: [address], raw, author: null}))[0].sent;
    const notes = {deliveredTo: address, spamReason};
    await deliverToMailbox(ctx, mailbox, {raw, analysis: await analyse(ctx, raw), sender, notes});
    return true;
}

async function handOverNext(ctx, operator) {
    const now = ctx.clock.now();
    const kept = await ctx.db.row(sql`
        select * from operator_mail where hand_over_at <= ${now} order by hand_over_at limit 1 for update skip locked`);
    if (!kept) return false;
    const retryAt = new Date(now.getTime() + RETRY_DELAY);
    await ctx.db.run(
        (await handOver(ctx, operator, kept))
            ? sql`delete from operator_mail where digest = ${kept.digest}`
            : sql`update operator_mail set hand_over_at = ${retryAt} where digest = ${kept.digest}`,
    );
    return true;
}

export async function handOverOperatorMail(ctx, stopSignal) {
    const operator = await findOperator(ctx);
    if (operator.fault) return;
    while (!stopSignal.aborted && (await transact(ctx, (ctx) => handOverNext(ctx, operator))));
}

/** For the operator's `check` command. Throws a sentence that says what is wrong. */
export async function checkOperator(ctx) {
    const {address, fault} = await findOperator(ctx);
    const waiting = await ctx.db.value(sql`select count(*) from operator_mail`);
    if (fault) throw new Error(`${fault}, so nobody gets the mail for postmaster and abuse (${waiting} waiting).`);
    return `${address} gets the mail for postmaster and abuse (${waiting} waiting)`;
}
