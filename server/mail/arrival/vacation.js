// The vacation reply, by RFC 3834.
import sql from 'sql-template-tag';
import {isEmailAddress} from '../../../common/addresses.js';
import {MAX_SUBJECT_LENGTH} from '../../../common/limits.js';
import {vacation as vacationSchema} from '../../../common/mail/ruleSchemas.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {buildMessage} from '../../../common/mime/build.js';
import {headerOf} from '../../../common/mime/parts.js';
import {DAY} from '../../../common/units.js';
import {transact} from '../../storage/database.js';
import {wakeWork} from '../../storage/timedWork.js';
import {announceMailbox, baseAddress, isAddressOf, requireMailbox} from '../mailboxes/lookup.js';
import {nextAttemptAt, sendThroughRelay} from '../sending/relay.js';
import {orderedId} from '../store/ids.js';

export const VACATION_WORK = 'vacation replies';
// §2 recommends seven days between two replies to one sender.
const QUIET_TIME = 7 * DAY;
const KEPT_REFERENCES = 20;
const SEAL = 'vacation reply';

const ROBOT =
    /^(mailer-daemon|postmaster|listserv|majordomo|(do-?not|no)[-_.]?reply|owner-[^@]*|[^@]*-(request|bounces?|owner))[@+]/i;

/** §2: bounces, lists and other programs' mail, which nobody wrote to this person. */
export function isAutomatic(sender, envelope) {
    const header = (name) => headerOf(envelope, name) ?? '';
    return (
        !isEmailAddress(sender) ||
        ROBOT.test(sender) ||
        !/^(no\b|$)/i.test(header('auto-submitted')) ||
        /bulk|list|junk/i.test(header('precedence')) ||
        /\b(all|oof|autoreply)\b/i.test(header('x-auto-response-suppress')) ||
        envelope.headers.some(({key}) => key.startsWith('list-'))
    );
}

export async function getVacation(ctx, actor, mailboxId) {
    const {vacation} = await requireMailbox(ctx, actor, mailboxId, 'read');
    return vacation ?? vacationSchema.parse({enabled: false});
}

export async function setVacation(ctx, actor, mailboxId, vacation) {
    const before = (await requireMailbox(ctx, actor, mailboxId, 'write')).vacation;
    const isNewAbsence = vacation.enabled && !(before?.enabled && before.startsAt === vacation.startsAt);
    await ctx.db.run(sql`
        with forgotten as (delete from vacation_notices where mailbox_id = ${mailboxId} and send_at is null and ${isNewAbsence})
        update mailboxes set vacation = ${vacation} where id = ${mailboxId}`);
    announceMailbox(ctx, mailboxId);
    return vacation;
}

function isAway({active, vacation}, now) {
    if (!active || !vacation?.enabled) return false;
    return !(now < Date.parse(vacation.startsAt) || now > Date.parse(vacation.endsAt));
}

// §3.1.
function buildReply(ctx, mailbox, author, {sender, envelope}) {
    const {subject, text} = mailbox.vacation;
    const ancestors = [...envelope.references.slice(-KEPT_REFERENCES), envelope.messageId];
    const references = ancestors.filter((id) => id?.length < MAX_SUBJECT_LENGTH / 2);
    return buildMessage({
        from: {name: mailbox.name, address: author},
        to: sender,
        subject: subject || `Auto: ${envelope.subject.slice(0, MAX_SUBJECT_LENGTH)}`,
        text,
        date: ctx.clock.now(),
        messageId: messageIdOf(orderedId(ctx), author),
        inReplyTo: references.includes(envelope.messageId) && envelope.messageId,
        references,
        headers: {'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All'},
    });
}

/** Has a person's message answered, if the mailbox is away and the message names it (§2). */
export async function noteForVacation(ctx, mailbox, arrival) {
    const now = ctx.clock.now();
    const {to, cc, bcc} = arrival.envelope;
    if (!isAway(mailbox, now) || ![...to, ...cc, ...bcc].some(({address}) => isAddressOf(mailbox, address))) return;
    if (isAddressOf(mailbox, arrival.sender)) return;

    const author = baseAddress(arrival.deliveredTo);
    const sealed = ctx.secrets.seal(SEAL, buildReply(ctx, mailbox, author, arrival));
    // Senders can be forged, so replies have a daily limit like any other mail.
    const noted = await ctx.db.run(sql`
        insert into vacation_notices as told (mailbox_id, address, author, noticed_at, sealed_mail, send_at)
        select ${mailbox.id}, ${arrival.sender.toLowerCase()}, ${author}, ${now}, ${sealed}, ${now}
        from vacation_notices where mailbox_id = ${mailbox.id} and noticed_at > ${new Date(now - DAY)}
        having count(*) < ${ctx.settings.dailyRecipients}
        on conflict (mailbox_id, address) do update
        set author = excluded.author, noticed_at = excluded.noticed_at, sealed_mail = excluded.sealed_mail,
            send_at = excluded.send_at, send_attempts = 0
        where told.noticed_at < ${new Date(now - QUIET_TIME)}`);
    if (noted) wakeWork(ctx, VACATION_WORK);
}

async function sendNextReply(ctx) {
    const notice = await ctx.db.row(sql`
        select * from vacation_notices where send_at <= ${ctx.clock.now()} order by send_at limit 1 for update skip locked`);
    if (!notice) return false;
    const {mailboxId, address, author, sealedMail, sendAttempts} = notice;
    // §3.3: with an empty envelope sender, the reply itself can cause no mail.
    const [{sent}] = await sendThroughRelay(ctx, {
        from: '',
        to: [address],
        author,
        raw: ctx.secrets.unseal(SEAL, sealedMail),
    });
    const retryAt = sent ? null : nextAttemptAt(ctx, sendAttempts + 1);
    await ctx.db.run(sql`
        update vacation_notices
        set send_at = ${retryAt}, send_attempts = send_attempts + 1, sealed_mail = ${retryAt && sealedMail}
        where mailbox_id = ${mailboxId} and address = ${address}`);
    return true;
}

export async function sendVacationReplies(ctx, stopSignal) {
    while (!stopSignal.aborted && (await transact(ctx, sendNextReply)));
}

export const forgetOldNotices = (ctx) =>
    ctx.db.run(sql`delete from vacation_notices where noticed_at < ${new Date(ctx.clock.now() - QUIET_TIME)}`);
