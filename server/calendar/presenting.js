// An occurrence in the API's words. An event here is a stored object's entry with its `series`.
import sql from 'sql-template-tag';
import {spellEnd, spellRecurrenceId, spellStart} from '../../common/calendar/occurrences.js';
import {DAY} from '../../common/units.js';
import {invitedAddress} from './meetings/scheduling.js';
import {hasReminder} from './reminders/planning.js';

/** What all occurrences of an instance share, for a viewer with these addresses. */
export function detailsOf({id, collectionId, uid, etag, series}, {fields}, addresses) {
    const invited = invitedAddress(series, addresses);
    const myStatus = invited ? (fields.attendees.find(({email}) => email === invited)?.status ?? 'needsAction') : null;
    return {id, calendarId: collectionId, uid, etag, repeat: series.repeat, myStatus, ...fields};
}

export function timesOf({series}, occurrence) {
    return {
        start: spellStart(occurrence),
        end: spellEnd(occurrence),
        recurrenceId: spellRecurrenceId(series, occurrence),
    };
}

/** @returns {Promise<(event, start: string) => Date | null>} when reminders went out for occurrences after `from` */
export async function remindersSent(ctx, events, {from}) {
    const ids = events.filter(({series}) => hasReminder(series)).map(({id}) => id);
    if (ids.length === 0) return () => null;
    const sent = new Map(
        await ctx.db.arrays(sql`
            select event_id || start, sent_at from reminded_occurrences
            where event_id = any(${ids}) and ends_at >= ${new Date(from - DAY)}`),
    );
    return ({id}, start) => sent.get(id + start) ?? null;
}
