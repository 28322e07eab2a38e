// How two copies of a meeting compare.
import {isEmailAddress} from '../../../common/addresses.js';
import {occurrenceAt, ownOccurrence} from '../../../common/calendar/occurrences.js';
import {addressOf} from '../../../common/calendar/people.js';
import {splitRule} from '../../../common/calendar/repeats.js';
import {readSeries, sequenceOf, timeProperty} from '../../../common/calendar/series.js';
import {formatIcalTime, momentInSeries, timeAt, utcTime} from '../../../common/calendar/times.js';
import {tooLarge} from '../../../common/errors.js';
import {MAX_MEETING_MAIL_BYTES} from '../../../common/limits.js';
import {DAY} from '../../../common/units.js';

export const stampOf = (date) => formatIcalTime(utcTime(date));

/** Below zero if component `a` is older than `b` (RFC 5546 §2.1.5). `stamp` names the time that settles a tie. */
export function compareVersions(a, b, stamp = 'DTSTAMP') {
    return (
        sequenceOf(a) - sequenceOf(b) ||
        (a.first(stamp) && b.first(stamp) ? a.text(stamp).localeCompare(b.text(stamp)) : 0)
    );
}

/** The occurrence of `series` that an instance of another copy stands for, or null. */
export function counterpartIn(series, {recurrenceId}) {
    if (!series?.keyKind) return null;
    if (recurrenceId) return occurrenceAt(series, momentInSeries(series.keyKind, recurrenceId));
    return series.master && ownOccurrence(series.master);
}

/** A mail's series, with its occurrences named as `stored` names them: Outlook may give the day's midnight. */
export function alignedWith(stored, series) {
    for (const {component, recurrenceId} of series.overrides.values()) {
        if (recurrenceId.wall % DAY !== 0 || counterpartIn(stored, {recurrenceId})) continue;
        const meant = counterpartIn(stored, {recurrenceId: {wall: recurrenceId.wall, isDate: true}});
        const {range} = component.first('RECURRENCE-ID').params;
        if (meant) component.put(timeProperty('RECURRENCE-ID', timeAt(stored.keyKind, meant.key)).withParams({range}));
    }
    return readSeries(series.calendar);
}

/** When an occurrence takes place; for the master also by which pattern, though not for how long. */
export function timingOf(series, {instance, from, to}, isMaster) {
    const {UNTIL, COUNT, ...pattern} = {INTERVAL: '1', WKST: 'MO', ...splitRule(series.repeat ?? '')};
    const repeats = isMaster && [Object.entries(pattern).sort(), [...series.added.keys()].sort()];
    return JSON.stringify([instance.start.isDate, from, to, repeats]);
}

/** What else attendees are told of. Alarms, answers and whatever a client notes for itself are not part of it. */
export function contentOf(series, {instance: {component, fields, cancelled}}, isMaster) {
    const {title, location, description, attendees} = fields;
    const links = ['URL', 'ATTACH', 'CONFERENCE'].flatMap((name) => component.all(name).map(({value}) => value));
    const extent = isMaster && [series.rules.map(({lastWall}) => lastWall), series.recurs && fields.timeZone];
    const addresses = attendees.map(({email}) => email).sort();
    return JSON.stringify([title, location, description, fields.private, addresses, links, cancelled, extent]);
}

/** Copies of the instances' components, for someone who may see no others: those are left out of the series. */
export function viewOf(series, instances) {
    const components = instances.map(({component}) => component.clone());
    if (instances[0] !== series.master) return components;
    for (const {key} of series.instances.filter((instance) => !instances.includes(instance))) {
        components[0].properties.push(timeProperty('EXDATE', timeAt(series.keyKind, key)));
    }
    return components;
}

/** RFC 6638 §7.1: a client may say that it writes to someone itself. */
export const isLeftToServer = ({params}) => (params['schedule-agent'] ?? 'SERVER').toUpperCase() === 'SERVER';

/** The addresses that the server invites to an instance. */
export function guestsOf({component}, organizer) {
    const addresses = component.all('ATTENDEE').filter(isLeftToServer).map(addressOf);
    return new Set(addresses.filter((address) => address !== organizer && isEmailAddress(address)));
}

/** The occurrences of `before` that `after` has deleted one by one, and the changed ones that it lacks. */
export function deletedOccurrences(before, after) {
    const keys = new Set([...(after?.excluded ?? []), ...before.overrides.keys()]);
    const deleted = [...keys]
        .filter((key) => !after || !occurrenceAt(after, key))
        .flatMap((key) => occurrenceAt(before, key) ?? []);
    // Each is announced as a copy of the master.
    checkMailSize(
        deleted.filter(({instance}) => instance === before.master).length * (before.master?.component.size ?? 0),
    );
    return deleted;
}

export function checkMailSize(bytes) {
    if (bytes > MAX_MEETING_MAIL_BYTES)
        throw tooLarge('event_too_large', 'This meeting is too large to mail to all its attendees.');
}
