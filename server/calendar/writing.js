// The way into a calendar for one event, from the API, CalDAV and mail alike. Call all but `saveEventAtOnce`
// inside `transact`; the caller has checked the right.
import {checkEventSize} from '../../common/calendar/exceptions.js';
import {parseSeries, readSeries} from '../../common/calendar/series.js';
import {conflict} from '../../common/errors.js';
import {collectionIdOf, findObject} from '../objects/reading.js';
import {lockCollection, moveObject, putObject, putObjectAtOnce, removeObject} from '../objects/writing.js';
import {noteUnsent} from './meetings/delivery.js';
import {scheduleChange} from './meetings/scheduling.js';
import {hasReminder, planReminders} from './reminders/planning.js';
import {factsOf, rememberEvent} from './timeline.js';

/** Plans the reminders of events that were just stored, given as `{object, previous, series}`. */
export function remindOf(ctx, userId, calendar, stored, options) {
    const reminding = stored.filter(({series, previous}) => hasReminder(series) || /VALARM/i.test(previous?.text));
    return planReminders(
        ctx,
        calendar,
        reminding.map(({object, series}) => ({id: object.id, series, userId})),
        options,
    );
}

/** RFC 6638 §3.2.10: like the ETag, but an answer that arrives does not change it. */
export const scheduleTagOf = ({facts, etag}) => facts.scheduleTag ?? etag;

/** For work that knows only an event's id: locks its calendar, and returns `{calendar, object, series}` or null. */
export async function lockEvent(ctx, id) {
    const calendar = {id: await collectionIdOf(ctx, id)};
    if (!calendar.id) return null;
    await lockCollection(ctx, calendar);
    const object = await findObject(ctx, calendar, {id});
    return object && {calendar, object, series: parseSeries(object.text)};
}

async function putEvent(ctx, {series, text = String(series.calendar), scheduleTag, ...options}, put) {
    checkEventSize(Buffer.byteLength(text));
    const stored = await put({...options, uid: series.uid, text, facts: {...factsOf(series), scheduleTag}});
    if (stored) ctx.db.afterCommit(() => rememberEvent(ctx, stored.object, series));
    return stored;
}

/** Stores an event's `series` and tells nobody. `id`, `name` and `precondition` are as `putObject` takes them. */
export async function storeEvent(ctx, userId, calendar, event) {
    const stored = await putEvent(ctx, event, (given) => putObject(ctx, calendar, given));
    if (stored.object !== stored.previous) await remindOf(ctx, userId, calendar, [{...stored, series: event.series}]);
    return stored;
}

/** Most events cause no mail, and so need no transaction. Takes `previous` and gives null as `putObjectAtOnce` does. */
export function saveEventAtOnce(ctx, calendar, event, previous) {
    const causesMail = (series) => series.organizer || hasReminder(series);
    if (causesMail(event.series) || (previous && causesMail(parseSeries(previous.text)))) return null;
    return putEvent(ctx, event, (given) => putObjectAtOnce(ctx, calendar, given, previous));
}

/**
 * Stores a user's version of an event, and tells those whom the change concerns.
 * `splitFrom` is the id of the event whose later occurrences a new one takes over.
 */
export async function saveEvent(ctx, actor, calendar, {series, text, name, splitFrom, ...options}) {
    await lockCollection(ctx, calendar);
    const previous = await findObject(ctx, calendar, name ? {name} : {uid: series.uid});
    options.precondition?.(previous);
    if (previous && previous.uid !== series.uid) throw conflict('uid_taken', 'An event cannot change its UID.', {name});
    const before = previous && parseSeries(previous.text);
    if (!before?.organizer && !series.organizer)
        return storeEvent(ctx, actor.id, calendar, {...options, series, text, name});

    const given = String(series.calendar);
    const letters = await scheduleChange(ctx, actor, calendar, {
        eventId: previous?.id ?? splitFrom,
        before,
        after: series,
    });
    const event = given === String(series.calendar) ? {series, text} : {series: readSeries(series.calendar)};
    const stored = await storeEvent(ctx, actor.id, calendar, {...options, ...event, name});
    await noteUnsent(ctx, actor, stored.object.id, letters);
    return stored;
}

/** Deletes the event with this `id` or `name`. An organiser thereby cancels it; an attendee declines, if `replies`. */
export async function removeEvent(ctx, actor, calendar, {replies = true, precondition, ...key}) {
    await lockCollection(ctx, calendar);
    const object = await findObject(ctx, calendar, key);
    if (object) {
        const change = {eventId: object.id, before: parseSeries(object.text), after: null};
        const letters = await scheduleChange(ctx, actor, calendar, change);
        await noteUnsent(
            ctx,
            actor,
            object.id,
            letters.filter(({organizes}) => organizes || replies),
        );
    }
    return removeObject(ctx, calendar, {...key, precondition});
}

export async function moveEvent(ctx, actor, from, to, options) {
    const object = await moveObject(ctx, from, to, options);
    await planReminders(ctx, to, [{id: object.id, series: parseSeries(object.text), userId: actor.id}]);
    return object;
}
