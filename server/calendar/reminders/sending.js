import sql from 'sql-template-tag';
import {nextAttemptAt} from '../../mail/sending/relay.js';
import {sendServiceMail} from '../../mail/sending/serviceMail.js';
import {transact} from '../../storage/database.js';
import {wordingFor} from '../../texts.js';
import {sendDue} from '../dueMail.js';
import {localZoneOf} from '../timeline.js';
import {describeOccurrence} from '../wording.js';
import {lockEvent} from '../writing.js';
import {occurrenceStarting, planReminders} from './planning.js';
import {readersOf, remindedAmong} from './recipients.js';

/** Plans the reminder after this one, and returns the event as it now stands, or null if it is gone. */
function planFollowing(ctx, {eventId, userId, dueAt}) {
    return transact(ctx, async (ctx) => {
        const {calendar, series} = (await lockEvent(ctx, eventId)) ?? {};
        if (!series) return null;
        await planReminders(ctx, calendar, [{id: eventId, series, userId}], {notBefore: dueAt});
        return {series, localZone: await localZoneOf(ctx, calendar), readers: await readersOf(ctx, calendar)};
    });
}

async function mailReminder(ctx, row, {series, localZone, readers}) {
    const occurrence = occurrenceStarting(series, row.start);
    if (!occurrence?.instance.reminder || row.endsAt <= ctx.clock.now()) return [];
    const key = `reminder ${row.eventId} ${row.start} ${Number(row.firstTriedAt)}`;
    function mailTo({id, address}) {
        const wording = wordingFor(row.locales[id]);
        const {line, body} = describeOccurrence(occurrence, wording, localZone);
        const subject = wording.t('reminder', {event: line});
        return sendServiceMail(ctx, {to: address, subject, text: body, date: row.firstTriedAt, key});
    }
    return Promise.all(remindedAmong(readers, occurrence, row.userId).map(mailTo));
}

async function remind(ctx, claimed) {
    const event = await planFollowing(ctx, claimed);
    const thisRow = sql`event_id = ${claimed.eventId} and start = ${claimed.start}`;
    const locales = Object.fromEntries(event?.readers.map(({id, locale}) => [id, locale]) ?? []);
    const row = await ctx.db.row(sql`
        update reminded_occurrences
        set first_tried_at = coalesce(first_tried_at, ${ctx.clock.now()}), locales = coalesce(locales, ${locales})
        where ${thisRow} returning *`);
    if (!event || !row) return;

    const results = await mailReminder(ctx, row, event);
    await ctx.db.run(sql`
        update reminded_occurrences set
            send_at = ${results.every(({sent}) => sent) ? null : nextAttemptAt(ctx, row.attempts)},
            sent_at = coalesce(sent_at, ${results.some(({sent}) => sent) ? ctx.clock.now() : null})
        where ${thisRow}`);
}

export const sendReminders = (ctx) => sendDue(ctx, sql`reminded_occurrences`, remind);
