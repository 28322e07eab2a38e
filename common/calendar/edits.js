// From the API's fields to iCalendar. An edit touches only the lines of the fields that differ.
// `author` is `{address, name}`: who organises if guests are added, and who gets the reminder.
import {invalid, notFound} from '../errors.js';
import {DAY, HOUR} from '../units.js';
import {setReminder} from './alarms.js';
import {Component, newCalendar} from './component.js';
import {dropInstances, endBefore, excludeAt, overrideAt, setTimes, startFrom} from './exceptions.js';
import {ALL_TIME, firstOccurrence, occurrenceAt, ownOccurrence} from './occurrences.js';
import {addressOf, setGuests, withStatus} from './people.js';
import {reschedule, setRule} from './reschedule.js';
import {draftOf, readSeries, RECURRENCE_PROPERTIES} from './series.js';
import {exactTimeAt, momentInSeries, momentOf, parseTime, timeAt} from './times.js';
import {describeZone} from './zoneDefinitions.js';
import {namedZone, UTC, yearOf} from './zones.js';

const guestList = (attendees, organizer) =>
    [...new Set(attendees.map(({email}) => email))].filter((email) => email !== organizer).sort();

/** Applies to a component what differs between `changes` and the fields that the author saw. */
function applyFields(component, changes, seen, author) {
    const differs = (field) => changes[field] !== undefined && (changes[field] ?? '') !== (seen[field] ?? '');
    if (differs('title')) component.setText('SUMMARY', changes.title);
    // Apple's map pin and Outlook's formatted text would go on showing the old value.
    if (differs('location')) component.setText('LOCATION', changes.location).remove('X-APPLE-STRUCTURED-LOCATION');
    if (differs('description')) component.setText('DESCRIPTION', changes.description).remove('X-ALT-DESC');
    if (differs('private')) component.set('CLASS', changes.private ? 'PRIVATE' : 'PUBLIC');
    if (differs('reminderMinutes')) setReminder(component, changes.reminderMinutes, author.address);
    if (changes.attendees) {
        const organizer = seen.organizer ?? author.address;
        const [before, after] = [seen.attendees, changes.attendees].map((list) => guestList(list, organizer));
        const added = changes.attendees.filter(({email}) => after.includes(email) && !before.includes(email));
        setGuests(component, {added, removed: before.filter((email) => !after.includes(email))}, author);
    }
}

function zoneFor(timeZone, given, model) {
    if (given.isDate) return {zone: null};
    if (model?.zone && (timeZone === undefined || timeZone === model.zone.name)) return model;
    const zone = timeZone ? namedZone(timeZone) : given.zone;
    return {zone, tzid: zone && zone !== UTC ? zone.name : null};
}

/** The start and end that `changes` ask for, of something that now lasts `length` from `current`. */
function wantedTimes(changes, current, length) {
    const given = changes.start ? parseTime(changes.start) : current;
    const {zone, tzid} = zoneFor(changes.timeZone, given, current);
    const kind = {wall: 0, zone, tzid, isDate: given.isDate};
    const from = momentInSeries(kind, given);
    const usualLength = current?.isDate === kind.isDate ? length : kind.isDate ? DAY : HOUR;
    const to = changes.end ? momentInSeries(kind, parseTime(changes.end)) : from + usualLength;
    if (to < from) throw invalid('event_ends_early', 'The end cannot be before the start.');
    return {
        start: (changes.repeat ? timeAt : exactTimeAt)(kind, from),
        end: exactTimeAt(kind, kind.isDate ? Math.max(to, from + DAY) : to),
    };
}

/** As `wantedTimes`, seen in the zone of `model`, and with `moved` telling whether they differ from the present. */
function newTimes(changes, {instance, from, to}, model = instance.start) {
    const current = timeAt(model.zone && instance.start.zone ? model : instance.start, from);
    const {start, end} = wantedTimes(changes, current, to - from);
    const sameKind = start.isDate === current.isDate && start.zone === current.zone;
    return {oldWall: current.wall, start, end, moved: !sameKind || momentOf(start) !== from || momentOf(end) !== to};
}

function defineZone(calendar, {zone, tzid, wall}) {
    if (!tzid || !zone.name || calendar.childrenNamed('VTIMEZONE').some((known) => known.text('TZID') === tzid)) return;
    calendar.children.unshift(describeZone(zone, yearOf(wall)).setText('TZID', tzid));
}

/** @returns {Component} a VCALENDAR */
export function newEvent(uid, fields, author) {
    const {start, end} = wantedTimes(fields);
    const event = setTimes(new Component('VEVENT').setText('UID', uid), start, end);
    if (fields.repeat) setRule(event, fields.repeat, start);
    applyFields(event, fields, {attendees: [], private: false}, author);
    const calendar = newCalendar([event]);
    defineZone(calendar, start);
    return calendar;
}

/** The occurrence that the API's `recurrenceId` names; without one, the event as it was first written. */
export function findOccurrence(series, recurrenceId) {
    const [instance] = series.instances;
    const found =
        instance && recurrenceId && series.recurs
            ? occurrenceAt(series, momentInSeries(series.keyKind, parseTime(recurrenceId)))
            : instance && ownOccurrence(instance);
    if (!found) throw notFound('This event no longer exists.');
    return found;
}

function editOne(series, occurrence, changes, author) {
    const draft = draftOf(series);
    const component = overrideAt(draft, occurrence.key);
    const {start, end, moved} = newTimes(changes, occurrence);
    if (moved) setTimes(component, start, end);
    if (moved) defineZone(draft.calendar, start);
    applyFields(component, changes, occurrence.instance.fields, author);
    return draft.calendar;
}

function editAll(series, occurrence, changes, author) {
    const draft = draftOf(series);
    const {master, calendar} = draft;
    for (const {component} of draft.instances) applyFields(component, changes, occurrence.instance.fields, author);

    const times = newTimes({repeat: series.repeat, ...changes}, occurrence, series.master.start);
    const repeat = changes.repeat === series.repeat ? undefined : changes.repeat;
    if (repeat === null) {
        dropInstances(draft, (instance) => instance !== master);
        setTimes(master.component.remove(...RECURRENCE_PROPERTIES), times.start, times.end);
    } else if (times.moved) {
        reschedule(draft, {...times, repeat});
    } else if (repeat) {
        reschedule(draft, {...newTimes({}, findOccurrence(series)), repeat});
    }
    if (times.moved) defineZone(calendar, times.start);
    return calendar;
}

/** The VCALENDAR that is left after `remove` has worked on a draft, or null if that has no occurrence. */
function remainder(series, remove) {
    const draft = draftOf(series);
    remove(draft);
    const hasEvents = draft.calendar.childrenNamed('VEVENT').length > 0;
    return hasEvents && firstOccurrence(readSeries(draft.calendar), ALL_TIME) ? draft.calendar : null;
}

/**
 * @param {{scope: 'this' | 'following' | 'all', recurrenceId?: string}} changes with the fields to change
 * @param {string} spareUid the UID of the later part, if the series is split
 * @returns {{calendar: Component, following?: Component}} the changed VCALENDAR, and that of the later part
 */
export function editEvent(series, changes, author, spareUid) {
    const occurrence = findOccurrence(series, changes.recurrenceId);
    if (!series.master || (series.recurs && changes.scope === 'this')) {
        return {calendar: editOne(series, occurrence, changes, author)};
    }
    const earlier = changes.scope === 'following' && withoutOccurrences(series, changes);
    if (!earlier) return {calendar: editAll(series, occurrence, changes, author)};

    const later = draftOf(series);
    startFrom(later, occurrence.key);
    // To its guests the later part is a new invitation.
    const unanswered = (line) => (addressOf(line) === series.organizer ? line : withStatus(line, 'needsAction'));
    for (const event of later.calendar.childrenNamed('VEVENT'))
        event.setText('UID', spareUid).update('ATTENDEE', unanswered);
    return {calendar: earlier, following: editAll(readSeries(later.calendar), occurrence, changes, author)};
}

/** @returns {Component | null} the VCALENDAR after a deletion, or null if nothing is left */
export function withoutOccurrences(series, {scope, recurrenceId}) {
    if (scope === 'all' || !series.recurs) return null;
    const {key} = findOccurrence(series, recurrenceId);
    if (scope === 'this') return remainder(series, (draft) => excludeAt(draft, key));
    return remainder(series, (draft) => endBefore(draft, key));
}
