// A series is what one stored object means: the components that share a UID. Its `master` is the event itself, and
// `overrides` are its changed occurrences by `key`, the moment at which each would have started.
// Both are instances: a component with its times and fields read out.
import {invalid} from '../errors.js';
import {MAX_DENSE_REPEATS, MAX_RULES_PER_EVENT, MAX_ZONES_PER_EVENT} from '../limits.js';
import {DAY, HOUR} from '../units.js';
import {parseDuration, readReminder} from './alarms.js';
import {parseCalendar, Property, unreadable} from './component.js';
import {addressOf, nameOf, statusOf} from './people.js';
import {Rule} from './rules.js';
import {formatIcalTime, momentInSeries, momentOf, parseTime, timeAt} from './times.js';
import {findZone} from './zoneDefinitions.js';
import {startOfDay, wallTime} from './zones.js';

export const ITEM_KINDS = ['VEVENT', 'VTODO', 'VJOURNAL'];
const END_OF_TIME = wallTime(9999, 12, 31);

export const itemsOf = (calendar) => calendar.children.filter(({name}) => ITEM_KINDS.includes(name));

export function timeProperty(name, time) {
    return Property.of(name, formatIcalTime(time), {value: time.isDate && 'DATE', tzid: time.tzid});
}

const zonesByCalendar = new WeakMap();

function zoneIn(calendar, tzid) {
    const zones = zonesByCalendar.get(calendar) ?? zonesByCalendar.set(calendar, new Map()).get(calendar);
    if (zones.size > MAX_ZONES_PER_EVENT) throw unreadable('It uses too many time zones.');
    return zones.get(tzid) ?? zones.set(tzid, findZone(tzid, calendar.childrenNamed('VTIMEZONE'))).get(tzid);
}

/** Reads a time of one of the calendar's properties; `text` is one of its values, if it lists several. */
export function readTime(calendar, property, text = property.value) {
    const time = parseTime(text);
    if (!time) throw unreadable(`${property.name} "${text.slice(0, 40)}" is not a date or time.`);
    const tzid = property.params.tzid?.trim();
    if (!tzid || time.zone || time.isDate) return time;
    return {wall: time.wall, zone: zoneIn(calendar, tzid), isDate: false, tzid};
}

/** The moment at which something of `length` ends that starts at `moment`, a moment of `start`'s kind. */
export function endOf({start, length: {days, exact}}, moment) {
    const sameClock = days === 0 ? moment : momentOf({...start, wall: timeAt(start, moment).wall + days * DAY});
    return sameClock + exact;
}

function lengthOf(start, end, duration) {
    const given = end ? {days: 0, exact: momentInSeries(start, end) - momentOf(start)} : duration;
    const total = given ? Math.min(given.days * DAY + given.exact, END_OF_TIME - start.wall) : 0;
    if (start.isDate) return {days: Math.max(1, Math.ceil(total / DAY)), exact: 0};
    if (total <= 0) return {days: 0, exact: 0};
    return total < given.days * DAY + given.exact ? {days: 0, exact: total} : given;
}

function readFields(component, start, reminder) {
    const organizer = component.first('ORGANIZER');
    return {
        title: component.text('SUMMARY'),
        location: component.text('LOCATION') || null,
        description: component.text('DESCRIPTION'),
        allDay: start.isDate,
        timeZone: start.zone?.name ?? null,
        private: ['PRIVATE', 'CONFIDENTIAL'].includes(component.keyword('CLASS')),
        organizer: organizer ? addressOf(organizer) : null,
        organizerName: organizer ? nameOf(organizer) : null,
        attendees: component
            .all('ATTENDEE')
            .map((line) => ({email: addressOf(line), name: nameOf(line), status: statusOf(line)})),
        reminderMinutes: reminder?.minutes ?? null,
    };
}

export const sequenceOf = (component) => Number.parseInt(component.text('SEQUENCE'), 10) || 0;

function readInstance(calendar, component) {
    const time = (name) =>
        component.first(name)?.value.trim() ? readTime(calendar, component.first(name)) : undefined;
    const recurrenceId = time('RECURRENCE-ID');
    const start = time('DTSTART') ?? recurrenceId;
    if (!start) throw unreadable('The event has no start (DTSTART).');

    const length = lengthOf(
        start,
        time('DTEND'),
        component.first('DURATION') && parseDuration(component.text('DURATION')),
    );
    const from = momentOf(start);
    const to = endOf({start, length}, from);
    const reminder = readReminder(component, {from, to});
    return {
        component,
        start,
        length,
        from,
        to,
        recurrenceId,
        key: null,
        reachesOnward: component.first('RECURRENCE-ID')?.params.range?.toUpperCase() === 'THISANDFUTURE',
        cancelled: component.keyword('STATUS') === 'CANCELLED',
        reminder,
        fields: readFields(component, start, reminder),
    };
}

// Exchange ends an all-day series at the author's midnight, spelled in UTC, which in the east is the day before.
function ruleText({component, start}, {value}) {
    if (!start.isDate || component.keyword('X-MICROSOFT-CDO-ALLDAYEVENT') !== 'TRUE') return value;
    return value.replace(/\d{8}T\d{4}00Z/, (until) => {
        const time = parseTime(until);
        return time ? formatIcalTime({wall: startOfDay(time.wall + 13 * HOUR), isDate: true}) : until;
    });
}

function readRecurrence(calendar, master) {
    const {component, start} = master;
    const filled = (name) => component.all(name).filter(({value}) => value.trim());
    if (filled('RRULE').length + filled('EXRULE').length > MAX_RULES_PER_EVENT) {
        throw invalid('repeat_invalid', `An event can have at most ${MAX_RULES_PER_EVENT} repeat rules.`);
    }

    function readDate(property, text) {
        const [first, last] = text.split('/');
        const time = readTime(calendar, property, first);
        const duration = last && parseDuration(last);
        const length = last && lengthOf(time, !duration && readTime(calendar, property, last), duration);
        return [momentInSeries(start, time), length ?? master.length];
    }
    const dates = (name) => filled(name).flatMap((line) => line.list.map((text) => readDate(line, text)));

    return {
        repeat: filled('RRULE').map((line) => ruleText(master, line).trim())[0] ?? null,
        rules: filled('RRULE').map((line) => new Rule(ruleText(master, line), start)),
        exclusionRules: filled('EXRULE').map(({value}) => new Rule(value, start, {withStart: false})),
        added: new Map(dates('RDATE')),
        excluded: new Set(dates('EXDATE').map(([key]) => key)),
    };
}

/** How far from its key an occurrence can extend, which is how much wider than a range its repeats are searched. */
function reachOf(instances, {rules, exclusionRules}) {
    const reach = instances.reduce(
        (most, {key, from, to}) => Math.max(most, Math.abs(from - (key ?? from)) + to - from),
        0,
    );
    const overlapsTooOften = ({most, mostPerDay}) => Math.min(most, (mostPerDay * reach) / DAY) > MAX_DENSE_REPEATS;
    const isSifted = exclusionRules.length > 0 && [...rules, ...exclusionRules].some(({mostPerDay}) => mostPerDay > 1);
    if (isSifted || rules.some(overlapsTooOften)) {
        throw invalid('repeat_too_dense', 'An event this long, or with an EXRULE, cannot repeat this often.');
    }
    return reach;
}

const NO_RECURRENCE = {repeat: null, rules: [], exclusionRules: [], added: new Map(), excluded: new Set()};
export const RECURRENCE_PROPERTIES = ['RRULE', 'EXRULE', 'RDATE', 'EXDATE'];

/** Reads a VCALENDAR that holds one UID, or refuses it with the reason. To-dos and journals get no instances. */
export function readSeries(calendar) {
    zonesByCalendar.delete(calendar);
    const items = itemsOf(calendar);
    if (items.length === 0) throw unreadable('It holds no event or to-do.');
    const [kind, uid] = [items[0].name, items[0].text('UID')];
    if (!uid || items.some((item) => item.name !== kind || item.text('UID') !== uid)) {
        throw invalid('calendar_object_mixed', 'All its parts must be of one kind and have the same UID.');
    }

    const instances = kind === 'VEVENT' ? items.map((item) => readInstance(calendar, item)) : [];
    const [master = null, rival] = instances.filter(({recurrenceId}) => !recurrenceId);
    if (rival) throw invalid('calendar_object_mixed', 'Two different events have the same UID.');

    const overrides = new Map();
    for (const instance of instances.filter(({recurrenceId}) => recurrenceId)) {
        instance.key = momentInSeries(master?.start ?? instance.recurrenceId, instance.recurrenceId);
        const other = overrides.get(instance.key);
        if (!other || sequenceOf(other.component) <= sequenceOf(instance.component)) {
            overrides.set(instance.key, instance);
        }
    }

    const mayRecur = master && RECURRENCE_PROPERTIES.some((name) => master.component.first(name));
    const recurrence = mayRecur ? readRecurrence(calendar, master) : NO_RECURRENCE;
    const onward = [...overrides.values()].filter(({reachesOnward}) => reachesOnward).sort((a, b) => a.key - b.key);
    const reach = mayRecur ? reachOf([master, ...onward], recurrence) : 0;
    return {
        calendar,
        /** The overrides that also change all later occurrences. */
        onward,
        reach,
        kind,
        uid,
        master,
        overrides,
        instances: master ? [master, ...overrides.values()] : [...overrides.values()],
        /** A time of the kind that the keys are. */
        keyKind: master?.start ?? instances[0]?.recurrenceId,
        organizer: instances.find(({fields}) => fields.organizer)?.fields.organizer ?? null,
        recurs: recurrence.rules.length + recurrence.added.size + overrides.size > 0,
        ...recurrence,
    };
}

export const parseSeries = (text) => readSeries(parseCalendar(text));

/** A copy whose components may be changed. Read its `calendar` again to see the result. */
export const draftOf = (series) => ({addedSize: 0, ...readSeries(series.calendar.clone())});
