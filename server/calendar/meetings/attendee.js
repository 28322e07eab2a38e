// An attendee's side of a meeting. `address` is the one by which they were invited.
import {isEmailAddress} from '../../../common/addresses.js';
import {newCalendar} from '../../../common/calendar/component.js';
import {
    checkEventSize,
    dropInstances,
    endBefore,
    occurrenceComponent,
    overrideAt,
} from '../../../common/calendar/exceptions.js';
import {repeatsAt} from '../../../common/calendar/occurrences.js';
import {addressOf, findAttendee, setStatus, statusOf} from '../../../common/calendar/people.js';
import {draftOf, endOf, sequenceOf} from '../../../common/calendar/series.js';
import {momentInSeries} from '../../../common/calendar/times.js';
import {makeNotice} from './notices.js';
import {compareVersions, contentOf, counterpartIn, deletedOccurrences, isLeftToServer, timingOf} from './versions.js';

function answerIn({component}, address) {
    const line = findAttendee(component, address);
    return line ? statusOf(line) : 'needsAction';
}

function copyVersion(from, to) {
    for (const name of ['SEQUENCE', 'DTSTAMP']) {
        if (from.first(name)) to.put(from.first(name));
    }
    return from.first('SEQUENCE') ? to : to.remove('SEQUENCE');
}

/** Versions are the organiser's to give: one that the attendee's client raised would shut out the next update. */
export function keepVersions(before, after) {
    for (const instance of after.instances) {
        const known = counterpartIn(before, instance);
        const current = counterpartIn(after, instance);
        const isMaster = instance === after.master;
        // A client that reads the mail itself may be storing the organiser's update.
        const isSame = (describe) => describe(before, known, isMaster) === describe(after, current, isMaster);
        if (known && current && [timingOf, contentOf].every(isSame))
            copyVersion(known.instance.component, instance.component);
    }
}

/** @returns {Map<string, object[]>} the replies for the organiser: changed answers, and what was deleted as declined */
export function noticesToOrganizer(before, after, address, now) {
    const series = after ?? before;
    const organizer = series.instances.map(({component}) => component.first('ORGANIZER')).find(Boolean);
    if (series.master?.cancelled || !isLeftToServer(organizer) || !isEmailAddress(series.organizer)) return new Map();

    const answers = {accepted: [], tentative: [], declined: [], needsAction: []};
    const isOpen = (instance) => !instance.cancelled && answerIn(instance, address) !== 'declined';
    for (const instance of after?.instances ?? []) {
        const [known, answer] = [counterpartIn(before, instance), answerIn(instance, address)];
        if (instance.cancelled || (known && answer === answerIn(known.instance, address))) continue;
        answers[answer].push(instance.component.clone());
    }
    if (!after && before.master && isOpen(before.master)) answers.declined.push(before.master.component.clone());
    for (const occurrence of before ? deletedOccurrences(before, after) : []) {
        if (isOpen(occurrence.instance)) answers.declined.push(occurrenceComponent(before, occurrence));
    }

    const {needsAction, ...given} = answers;
    const notices = Object.entries(given)
        .filter(([, components]) => components.length > 0)
        .map(([answer, components]) => {
            for (const component of components) {
                setStatus(component, address, answer).update('ATTENDEE', (line) =>
                    addressOf(line) === address ? line : [],
                );
            }
            return makeNotice(answer, series, components, now);
        });
    return new Map([[series.organizer, notices]]);
}

/** The organiser's component, with what is the attendee's own: their alarms, privacy, and answer while it stands. */
function adopt(instance, stored, address) {
    const known = counterpartIn(stored, instance);
    const component = instance.component.clone();
    const alarms = known?.instance.component.childrenNamed('VALARM') ?? [];
    component.children = [...component.children.filter(({name}) => name !== 'VALARM'), ...alarms];
    if (known?.instance.fields.private) component.put(known.instance.component.first('CLASS'));
    component.update('ORGANIZER', (line) => (isLeftToServer(line) ? line : line.withParams({'schedule-agent': null})));

    const wasDeleted = instance.recurrenceId && stored?.excluded.has(instance.key);
    if (wasDeleted && answerIn(instance, address) === 'declined') return component;

    const asksAgain =
        known &&
        sequenceOf(component) > sequenceOf(known.instance.component) &&
        answerIn(instance, address) === 'needsAction';
    const stands =
        known && !known.instance.cancelled && known.from === instance.from && known.to === instance.to && !asksAgain;
    return setStatus(component, address, stands ? answerIn(known.instance, address) : 'needsAction');
}

function isOutdated(stored, instance) {
    const known = counterpartIn(stored, instance)?.instance ?? stored.master;
    if (stored.master?.cancelled && sequenceOf(instance.component) < sequenceOf(stored.master.component)) return true;
    if (!known) return false;
    // An occurrence and its series are stamped apart, so only their sequences compare.
    if (instance.recurrenceId && known === stored.master)
        return sequenceOf(instance.component) < sequenceOf(known.component);
    const order = compareVersions(instance.component, known.component);
    return order < 0 || (order === 0 && known.cancelled);
}

/** The occurrences that differ only by the attendee's own answer, alarm or privacy, as the new series has them. */
function renewOwnExceptions(stored, request) {
    const shared = (instance) =>
        contentOf(stored, {instance: {...instance, fields: {...instance.fields, private: false}}});
    const usual = shared(stored.master);
    const isOwn = (instance) =>
        instance.from === instance.key &&
        instance.to === endOf(stored.master, instance.key) &&
        shared(instance) === usual;
    let size = 0;
    return [...stored.overrides.values()].filter(isOwn).flatMap((instance) => {
        const occurrence = counterpartIn(request, instance);
        if (occurrence?.instance !== request.master) return [];
        checkEventSize((size += request.master.component.size));
        return {
            ...occurrence,
            recurrenceId: instance.recurrenceId,
            component: occurrenceComponent(request, occurrence),
        };
    });
}

/** The attendee's VCALENDAR after the organiser's REQUEST; `stored` is null for a new invitation. */
export function withRequest(stored, request, address) {
    const zones = request.calendar.childrenNamed('VTIMEZONE');
    if (!stored) return newCalendar([...zones, ...request.instances.map((instance) => adopt(instance, null, address))]);

    const draft = draftOf(stored);
    if (request.master && isOutdated(stored, request.master)) return draft.calendar;
    const isNewException = (instance) => request.master && !counterpartIn(stored, instance)?.instance.recurrenceId;
    const news = request.instances.filter((instance) => isNewException(instance) || !isOutdated(stored, instance));
    if (news.length === 0) return draft.calendar;
    if (request.master && request.recurs && stored.master) news.push(...renewOwnExceptions(stored, request));

    const keyKind = (request.master ? request : stored).keyKind;
    const keyOf = ({recurrenceId}) => recurrenceId && momentInSeries(keyKind, recurrenceId);
    const replaced = new Set(news.map(keyOf));
    // Google and Outlook send a series without its changed occurrences, which hold as long as it still has them.
    const isRestored = ({cancelled, component}) =>
        cancelled && sequenceOf(component) < sequenceOf(request.master.component);
    const isLapsed = (instance) => request.master && (!repeatsAt(request, keyOf(instance)) || isRestored(instance));
    dropInstances(draft, (instance) => replaced.has(keyOf(instance)) || isLapsed(instance));

    const isRedefined = (child) =>
        child.name === 'VTIMEZONE' && zones.some((zone) => zone.text('TZID') === child.text('TZID'));
    const adopted = news.map((instance) => adopt(instance, stored, address));
    const children = [...zones, ...adopted, ...draft.calendar.children.filter((child) => !isRedefined(child))];
    const rank = (child) => (child.name === 'VTIMEZONE' ? 0 : child.first('RECURRENCE-ID') ? 2 : 1);
    draft.calendar.children = children.sort((a, b) => rank(a) - rank(b));
    return draft.calendar;
}

/**
 * The attendee's VCALENDAR after the organiser's CANCEL. What is called off stays in it, marked and hidden from
 * every view, so that an older invitation which arrives late cannot bring it back.
 */
export function withCancellation(stored, cancellation, address) {
    if (!stored) {
        const calendar = withRequest(null, cancellation, address);
        calendar.childrenNamed('VEVENT').forEach((event) => event.set('STATUS', 'CANCELLED'));
        return calendar;
    }

    const draft = draftOf(stored);
    for (const instance of cancellation.instances.filter((one) => !isOutdated(stored, one))) {
        const callOff = (component) => copyVersion(instance.component, component).set('STATUS', 'CANCELLED');
        const occurrence = counterpartIn(draft, instance);
        if (!instance.recurrenceId) draft.instances.forEach(({component}) => callOff(component));
        else if (instance.reachesOnward && occurrence?.key > draft.master?.from) endBefore(draft, occurrence.key);
        else if (instance.reachesOnward && occurrence) draft.instances.forEach(({component}) => callOff(component));
        else if (occurrence) callOff(overrideAt(draft, occurrence.key));
    }
    return draft.calendar;
}
