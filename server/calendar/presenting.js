// An occurrence in the API's words. An event here is a stored object's entry with its `series`.
import sql from 'sql-template-tag';
import {spellEnd, spellRecurrenceId, spellStart} from '../../common/calendar/occurrences.js';
import {DAY} from '../../common/units.js';
import {hasReminder} from './reminders/planning.js';

/** What all occurrences of an instance share. */
export function detailsOf({id, collectionId, uid, etag, series}, {fields}) {
    return {id, calendarId: collectionId, uid, etag, repeat: series.repeat, ...fields};
}

export function timesOf({series}, occurrence) {
    return {
        start: spellStart(occurrence),
        end: spellEnd(occurrence),
        recurrenceId: spellRecurrenceId(series, occurrence),
    };
}

/** @returns {Promise<(event, start: string) => string | null>} when reminders went out for occurrences after `from` */
export async function remindersSent(ctx, events, {from}) {
    const ids = events.filter(({series}) => hasReminder(series)).map(({id}) => id);
    if (ids.length === 0) return () => null;
    const sent = new Map(
        await ctx.db.arrays(sql`
            select event_id, json_object_agg(start, to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
            from reminded_occurrences
            where event_id = any(${ids}) and sent_at is not null and ends_at >= ${new Date(from - DAY)}
            group by event_id`),
    );
    return ({id}, start) => sent.get(id)?.[start] ?? null;
}
