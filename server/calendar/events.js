// Single events, as the API reads and changes them.
import {randomUUID} from 'node:crypto';
import {editEvent, findOccurrence, newEvent, withoutOccurrences} from '../../common/calendar/edits.js';
import {overrideAt} from '../../common/calendar/exceptions.js';
import {occurrenceAt} from '../../common/calendar/occurrences.js';
import {setStatus} from '../../common/calendar/people.js';
import {draftOf, parseSeries, readSeries, sequenceOf} from '../../common/calendar/series.js';
import {conflict, forbidden, notFound} from '../../common/errors.js';
import {collectionIdOf, findObject} from '../objects/reading.js';
import {lockCollection, unchangedSince} from '../objects/writing.js';
import {transact} from '../storage/database.js';
import {adoptZone, openCalendar, personalCalendarOf} from './calendars.js';
import {undeliveredOf} from './meetings/delivery.js';
import {findCopies} from './meetings/incoming.js';
import {INVITED_SEQUENCE} from './meetings/notices.js';
import {invitedAddress, myStatusIn, participantOf, partIn} from './meetings/scheduling.js';
import {retryUndelivered} from './meetings/sending.js';
import {stampOf} from './meetings/versions.js';
import {detailsOf, remindersSent, timesOf} from './presenting.js';
import {passOnReminders} from './reminders/planning.js';
import {moveEvent, removeEvent, saveEvent} from './writing.js';

const ORGANIZERS_FIELDS = ['title', 'start', 'end', 'timeZone', 'repeat', 'location', 'description', 'attendees'];

const notOrganizer = () => forbidden('not_organizer', 'Only the organiser can change this.');

async function openEvent(ctx, actor, id, needed) {
    const calendar = await openCalendar(ctx, actor, (await collectionIdOf(ctx, id)) ?? null, needed);
    if (needed === 'write') await lockCollection(ctx, calendar);
    const object = await findObject(ctx, calendar, {id});
    if (!object) throw notFound();
    return {...object, calendar, series: parseSeries(object.text)};
}

/** The VCALENDAR as a series, with the time of the change on each event that differs from those of `before`. */
function stamped(ctx, calendar, before) {
    const unchanged = new Set(before?.calendar.childrenNamed('VEVENT').map(String));
    const now = stampOf(ctx.clock.now());
    for (const event of calendar.childrenNamed('VEVENT')) {
        if (!before) event.set('CREATED', now).set('SEQUENCE', 0).remove(INVITED_SEQUENCE);
        if (!unchanged.has(String(event))) event.set('DTSTAMP', now).set('LAST-MODIFIED', now);
    }
    return readSeries(calendar);
}

async function present(ctx, actor, event, occurrence) {
    const {addresses} = await participantOf(ctx, actor.id);
    const times = timesOf(event, occurrence);
    const sentAt = await remindersSent(ctx, [event], occurrence);
    return {
        ...detailsOf(event, occurrence.instance),
        ...times,
        myStatus: myStatusIn(event.series, occurrence.instance, addresses),
        reminderSentAt: sentAt(event, times.start),
        sequence: sequenceOf(occurrence.instance.component),
        cancelled: occurrence.instance.cancelled,
        undelivered: await undeliveredOf(ctx, event.id),
    };
}

export async function getEvent(ctx, actor, id, {recurrenceId} = {}) {
    const event = await openEvent(ctx, actor, id, 'read');
    return present(ctx, actor, event, findOccurrence(event.series, recurrenceId));
}

/** The event that a mail is about, if the actor has it. */
export async function getEventByUid(ctx, actor, {uid, recurrenceId}) {
    const [copy] = await findCopies(ctx, actor.id, uid);
    if (!copy) throw notFound();
    return getEvent(ctx, actor, copy.eventId, {recurrenceId});
}

export function createEvent(ctx, actor, {id = randomUUID(), calendarId, ...fields}) {
    return transact(ctx, async (ctx) => {
        const calendar = await openCalendar(
            ctx,
            actor,
            calendarId ?? (await personalCalendarOf(ctx, actor.id)).id,
            'write',
        );
        await lockCollection(ctx, calendar);
        const holderId = await collectionIdOf(ctx, id);
        if (holderId && holderId !== calendar.id) throw conflict('id_taken', 'Something else has this id.');
        if (!holderId) {
            const {name} = await participantOf(ctx, actor.id);
            const series = stamped(ctx, newEvent(randomUUID(), fields, {name, address: actor.address}));
            await adoptZone(ctx, calendar, fields.timeZone);
            await saveEvent(ctx, actor, calendar, {id, series});
        }
        return getEvent(ctx, actor, id);
    });
}

/** Someone who was invited may change what is theirs alone, and only an organiser's mail can invite. */
function checkMayEdit({calendar, series}, part, changes) {
    if (!series.organizer || part?.organizes) return;
    const isGuest = part && !calendar.workspaceId;
    const reserved = isGuest ? ORGANIZERS_FIELDS : ['attendees'];
    if (reserved.some((field) => changes[field] !== undefined) || (part && changes.scope === 'following'))
        throw notOrganizer();
}

/** Stores an event's later occurrences as a new one. Call it while the old one still has them. */
async function splitOff(ctx, actor, {id, calendar}, series) {
    const stored = await saveEvent(ctx, actor, calendar, {series, splitFrom: id});
    await passOnReminders(ctx, calendar, id, {id: stored.object.id, series, userId: actor.id});
    return stored;
}

/** @returns the changed occurrence, or the first if that has moved; after a split, of the later part */
export function updateEvent(ctx, actor, id, {etag, calendarId, ...changes}) {
    return transact(ctx, async (ctx) => {
        const event = await openEvent(ctx, actor, id, 'write');
        const {calendar, series} = event;
        if (etag) unchangedSince(etag)(event);
        checkMayEdit(event, await partIn(ctx, actor, calendar, id, series), changes);

        const {name} = await participantOf(ctx, actor.id);
        const edited = editEvent(series, changes, {name, address: actor.address}, randomUUID());
        const later = edited.following && (await splitOff(ctx, actor, event, stamped(ctx, edited.following)));
        const earlier = await saveEvent(ctx, actor, calendar, {series: stamped(ctx, edited.calendar, series)});
        let {object} = later ?? earlier;
        if (calendarId && calendarId !== calendar.id) {
            const target = await openCalendar(ctx, actor, calendarId, 'write');
            object = await moveEvent(ctx, actor, calendar, target, {id: object.id});
        }

        const saved = {...object, series: parseSeries(object.text)};
        const {key} = findOccurrence(series, changes.recurrenceId);
        return present(ctx, actor, saved, occurrenceAt(saved.series, key) ?? findOccurrence(saved.series));
    });
}

export function deleteEvent(ctx, actor, id, choice) {
    return transact(ctx, async (ctx) => {
        const {calendar, series} = await openEvent(ctx, actor, id, 'write');
        const rest = withoutOccurrences(series, choice);
        if (rest) await saveEvent(ctx, actor, calendar, {series: stamped(ctx, rest, series)});
        else await removeEvent(ctx, actor, calendar, {id});
    });
}

/** Sends the event's mail again to those whom it did not reach. */
export function retryEventMail(ctx, actor, id) {
    return transact(ctx, async (ctx) => {
        await openEvent(ctx, actor, id, 'write');
        await retryUndelivered(ctx, actor, id);
    });
}

/** Answers an invitation: for one occurrence, or without `recurrenceId` for all. */
export function answerEvent(ctx, actor, id, {status, recurrenceId}) {
    return transact(ctx, async (ctx) => {
        const {calendar, series} = await openEvent(ctx, actor, id, 'write');
        const address = invitedAddress(series, (await participantOf(ctx, actor.id)).addresses);
        if (!address) throw conflict('not_invited', 'You were not invited to this event.');
        const {instance, key} = findOccurrence(series, recurrenceId);
        if (instance.cancelled) throw conflict('event_cancelled', 'This event was cancelled.');

        const draft = draftOf(series);
        const components =
            recurrenceId && series.recurs ? [overrideAt(draft, key)] : draft.calendar.childrenNamed('VEVENT');
        for (const component of components) setStatus(component, address, status);
        await saveEvent(ctx, actor, calendar, {series: readSeries(draft.calendar)});
        return getEvent(ctx, actor, id, {recurrenceId});
    });
}
