import sql from 'sql-template-tag';
import {
    eachOccurrence,
    endInstant,
    occurrenceAt,
    occurrencesIn,
    spellStart,
    startInstant,
} from '../../../common/calendar/occurrences.js';
import {parseSeries} from '../../../common/calendar/series.js';
import {parseTime} from '../../../common/calendar/times.js';
import {MINUTE, SECOND} from '../../../common/units.js';
import {lockCollection} from '../../objects/writing.js';
import {localZoneOf} from '../timeline.js';

export const hasReminder = ({instances}) => instances.some(({reminder}) => reminder);

/** The occurrence that begins at `start`, as the API spells it. */
export function occurrenceStarting(series, start) {
    const from = parseTime(start).wall;
    return occurrencesIn(series, {from, to: from + SECOND}).find((occurrence) => spellStart(occurrence) === start);
}

/** The `count` reminders that are due first, of the occurrences that are not over. */
export function comingReminders(series, count, {now, localZone, isWanted}) {
    function reminderOf(occurrence) {
        if (!occurrence?.instance.reminder || occurrence.instance.cancelled) return null;
        const dueAt = startInstant(occurrence, localZone) - occurrence.instance.reminder.minutes * MINUTE;
        // An event with no length would otherwise be over the moment its reminder is due.
        const endsAt = Math.max(endInstant(occurrence, localZone), dueAt + MINUTE);
        const reminder = {occurrence, start: spellStart(occurrence), dueAt, endsAt};
        return endsAt > now && isWanted(reminder) ? reminder : null;
    }

    if (series.master?.cancelled) return [];
    const candidates = [...series.overrides.keys()].map((key) => reminderOf(occurrenceAt(series, key)));
    const repeats = series.master?.reminder ? eachOccurrence(series, {from: Number(now), to: Infinity, localZone}) : [];
    let found = 0;
    for (const occurrence of repeats) {
        const reminder = !series.overrides.has(occurrence.key) && reminderOf(occurrence);
        if (reminder && candidates.push(reminder) && ++found === count) break;
    }
    return candidates
        .filter(Boolean)
        .sort((a, b) => a.dueAt - b.dueAt)
        .slice(0, count);
}

/**
 * Notes when each event's next reminder is due, and forgets those sent for a start that it no longer has.
 * Call it under the calendar's lock.
 * @param {{id: string, series: object, userId: string}[]} events `userId` is who wrote it
 * @param {{notBefore?: Date}} options passes over reminders that were due earlier
 */
export async function planReminders(ctx, calendar, events, {notBefore = -Infinity} = {}) {
    if (events.length === 0) return;
    const now = ctx.clock.now();
    const localZone = await localZoneOf(ctx, calendar);
    const known = await ctx.db.rows(sql`
        select event_id, start, attempts, user_id from reminded_occurrences
        where event_id = any(${events.map(({id}) => id)}) and (attempts = 0 or ends_at > ${now}) for update`);

    const [obsolete, planned] = [[], []];
    for (const {id, series, userId} of events) {
        const rows = known.filter(({eventId}) => eventId === id);
        const handled = rows.filter(({attempts, start}) => attempts > 0 && occurrenceStarting(series, start));
        const isWanted = ({start, dueAt}) => dueAt >= notBefore && !handled.some((row) => row.start === start);
        const [next] = comingReminders(series, 1, {now, localZone, isWanted});
        obsolete.push(...rows.filter((row) => !handled.includes(row)));
        if (next)
            planned.push({
                id,
                userId: rows[0]?.userId ?? userId,
                start: next.start,
                endsAt: next.endsAt,
                dueAt: next.dueAt,
            });
    }

    await ctx.db.run(sql`
        delete from reminded_occurrences where (event_id, start) in (
            select * from unnest(${obsolete.map(({eventId}) => eventId)}::uuid[], ${obsolete.map(({start}) => start)}::text[]))`);
    await ctx.db.run(sql`
        insert into reminded_occurrences (event_id, user_id, start, ends_at, due_at, send_at)
        select id, "userId", start, to_timestamp("endsAt" / 1000), to_timestamp("dueAt" / 1000), to_timestamp("dueAt" / 1000)
        from json_to_recordset(${JSON.stringify(planned)})
            planned (id uuid, "userId" uuid, start text, "endsAt" bigint, "dueAt" bigint)
        on conflict (event_id, start) do update set ends_at = excluded.ends_at`);
}

/** Keeps an event that takes over another's occurrences from repeating the reminders that were sent for them. */
export async function passOnReminders(ctx, calendar, formerId, event) {
    await ctx.db.run(sql`delete from reminded_occurrences where event_id = ${event.id}`);
    await ctx.db.run(sql`
        insert into reminded_occurrences (event_id, start, ends_at, due_at, user_id, attempts, sent_at)
        select ${event.id}, start, ends_at, due_at, user_id, attempts, sent_at from reminded_occurrences
        where event_id = ${formerId} and sent_at is not null and ends_at > ${ctx.clock.now()}`);
    await planReminders(ctx, calendar, [event]);
}

/** After the calendar's zone has changed, which moves its all-day and floating events. */
export async function replanCalendar(ctx, calendar) {
    await lockCollection(ctx, calendar);
    const waiting = await ctx.db.rows(sql`
        select o.id, o.text, r.user_id from objects o join reminded_occurrences r on r.event_id = o.id
        where o.collection_id = ${calendar.id} and r.attempts = 0 and r.start not like '%Z'`);
    await planReminders(
        ctx,
        calendar,
        waiting.map(({text, ...event}) => ({...event, series: parseSeries(text)})),
    );
}
