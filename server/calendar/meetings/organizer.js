// The organiser's side of a meeting. `before` and `after` are their copy as a series, or null where there is none.
import {occurrenceComponent, overrideAt} from '../../../common/calendar/exceptions.js';
import {addressOf, findAttendee, statusOf, withStatus} from '../../../common/calendar/people.js';
import {draftOf, sequenceOf} from '../../../common/calendar/series.js';
import {invalid} from '../../../common/errors.js';
import {MAX_ATTENDEES} from '../../../common/limits.js';
import {INVITED_SEQUENCE, makeNotice, REPLY_STAMP} from './notices.js';
import {SCHEDULE_STATUS, withScheduleStatus} from './scheduleStatus.js';
import {checkMailSize, contentOf, counterpartIn, deletedOccurrences, guestsOf, timingOf, viewOf} from './versions.js';

/** @returns {'new' | 'moved' | 'edited' | null} how an instance of `after` differs from what attendees know */
function changeOf(before, after, instance) {
    const [known, current] = [counterpartIn(before, instance), counterpartIn(after, instance)];
    if (!current) return null;
    if (!known) return 'new';
    const isMaster = instance === after.master;
    if (timingOf(before, known, isMaster) !== timingOf(after, current, isMaster)) return 'moved';
    const restored = isMaster && [...before.excluded].some((key) => !after.excluded.has(key));
    return restored || contentOf(before, known, isMaster) !== contentOf(after, current, isMaster) ? 'edited' : null;
}

const invitedSequence = (component) => Number(component.text(INVITED_SEQUENCE) || sequenceOf(component));

/**
 * Brings the components of `after` in line with RFC 6638 §3.2: what has changed gets a higher SEQUENCE, what has
 * moved must be answered again, and otherwise the guests' answers stay as they gave them.
 * @param {string[]} ownAddresses those of whoever writes, who may change their own answer
 */
export function reviseMeeting(before, after, ownAddresses) {
    for (const instance of after.instances) {
        const known = (counterpartIn(before, instance)?.instance ?? before.master)?.component;
        if (!known) continue;
        const {component} = instance;
        const change = changeOf(before, after, instance);
        const lostSome = instance === after.master && deletedOccurrences(before, after).length > 0;
        const sequence = Math.max(sequenceOf(component), sequenceOf(known) + (change || lostSome ? 1 : 0));
        if (sequence !== sequenceOf(component)) component.set('SEQUENCE', sequence);
        if (change) component.remove(INVITED_SEQUENCE);
        else if (sequence > invitedSequence(known)) component.set(INVITED_SEQUENCE, invitedSequence(known));

        const guests = guestsOf(instance, after.organizer);
        const answers = new Map(known.all('ATTENDEE').map((line) => [addressOf(line), statusOf(line)]));
        component.update('ATTENDEE', (line) => {
            const address = addressOf(line);
            if (!guests.has(address) || ownAddresses.includes(address)) return line;
            const status = (change !== 'moved' && change !== 'new' && answers.get(address)) || 'needsAction';
            return status === statusOf(line) ? line : withStatus(line, status);
        });
    }
}

/** Each guest's address, with the instances that they are invited to. */
function invitationsIn(series) {
    const invitations = new Map();
    for (const instance of series && !series.master?.cancelled ? series.instances : []) {
        for (const address of instance.cancelled ? [] : guestsOf(instance, series.organizer)) {
            if (!invitations.has(address)) invitations.set(address, []);
            invitations.get(address).push(instance);
        }
    }
    return invitations;
}

function noticesForGuest({before, after, changed, deleted, now}, was, is) {
    const request = (news, instances) => makeNotice(news, after, viewOf(after, instances), now);
    function cancel(component) {
        component.set('STATUS', 'CANCELLED').set('SEQUENCE', sequenceOf(component) + 1);
        return makeNotice('cancellation', before, [component], now);
    }

    if (!was) return [request('invitation', is)];
    const knewSeries = was[0] === before.master;
    if (knewSeries && (!is || is[0] !== after.master)) {
        return [cancel(before.master.component.clone()), ...(is ? [request('invitation', is)] : [])];
    }
    if (is && is[0] === after.master && changed.includes(after.master)) return [request('update', is)];

    const uninvited = changed.filter((instance) => instance.recurrenceId && !is?.includes(instance));
    const lost = [...deleted, ...uninvited.flatMap((instance) => counterpartIn(before, instance) ?? [])];
    return [
        ...lost.filter(({instance}) => was.includes(instance)).map((one) => cancel(occurrenceComponent(before, one))),
        ...changed.filter((instance) => is?.includes(instance)).map((instance) => request('update', [instance])),
    ];
}

/** @returns {Map<string, object[]>} the notices for each address that a change concerns */
export function noticesToGuests(before, after, now) {
    const [were, are] = [invitationsIn(before), invitationsIn(after)];
    if (are.size > Math.max(MAX_ATTENDEES, were.size)) {
        throw invalid('too_many_attendees', `A meeting can have at most ${MAX_ATTENDEES} attendees.`);
    }
    const changed = after?.instances.filter((instance) => changeOf(before, after, instance)) ?? [];
    const deleted = before ? deletedOccurrences(before, after) : [];

    // Nearly all guests are invited to the same instances, and get the same notices.
    const byInvitation = new Map();
    const notices = new Map();
    let size = 0;
    for (const address of new Set([...were.keys(), ...are.keys()])) {
        const [was, is] = [were.get(address), are.get(address)];
        const invitation = JSON.stringify([was, is].map((instances) => instances?.map(({key}) => key)));
        if (!byInvitation.has(invitation)) {
            byInvitation.set(invitation, noticesForGuest({before, after, changed, deleted, now}, was, is));
        }
        notices.set(address, byInvitation.get(invitation));
        for (const {text} of notices.get(address)) checkMailSize((size += text.length));
    }
    return notices;
}

const unmovedComponents = ({instances}) =>
    instances.filter(({key, from}) => key === null || key === from).map(({component}) => component);

/** The organiser's VCALENDAR with the answers that `sender` gave for themselves, unless those are out of date. */
export function withReply(stored, reply, sender) {
    const draft = draftOf(stored);
    for (const instance of reply.instances) {
        const answered = counterpartIn(draft, instance);
        const [given, known] = [instance, answered?.instance].map((one) => one && findAttendee(one.component, sender));
        if (!given || !known) continue;
        const stamp = instance.component.text('DTSTAMP');
        if (sequenceOf(instance.component) < invitedSequence(answered.instance.component)) continue;
        if (statusOf(known) !== 'needsAction' && stamp < known.params[REPLY_STAMP]) continue;

        const components =
            instance.recurrenceId && draft.recurs ? [overrideAt(draft, answered.key)] : unmovedComponents(draft);
        const heard = withScheduleStatus(known, SCHEDULE_STATUS.answered);
        const answer = withStatus(heard, statusOf(given)).withParams({[REPLY_STAMP]: stamp});
        // An occurrence that was answered by itself has another line, and keeps it.
        for (const component of components) {
            component.update('ATTENDEE', (attendee) => (attendee.line === known.line ? answer : attendee));
        }
    }
    return draft.calendar;
}
