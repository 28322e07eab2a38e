// CalDAV's filters (RFC 4791 §9.7). A filter is `{name, absent, range, texts, parameters, properties, components}`.
import {parseDuration} from '../../common/calendar/alarms.js';
import {eachOccurrence, endInstant, startInstant} from '../../common/calendar/occurrences.js';
import {Rule} from '../../common/calendar/rules.js';
import {ITEM_KINDS, readTime} from '../../common/calendar/series.js';
import {instantOf, momentOf, parseTime} from '../../common/calendar/times.js';
import {Refusal} from '../../common/errors.js';
import {DAY} from '../../common/units.js';
import {listEntries} from '../objects/reading.js';
import {entriesNear, forEachEvent} from './timeline.js';

const FARTHEST_TASK_REPEAT = 10 * 366 * DAY;

export const COLLATIONS = new Map([
    ['i;ascii-casemap', (text) => text.toLowerCase()],
    ['i;unicode-casemap', (text) => text.normalize('NFKD').toLowerCase()],
    ['i;octet', (text) => text],
]);

function textsMatch(value, {texts}) {
    return texts.every(({text, collation, negated}) => {
        const fold = COLLATIONS.get(collation);
        return fold(value).includes(fold(text)) !== negated;
    });
}

/** Whether some of `candidates` passes `test`, or none exists if the filter asks for that. */
const holds = ({absent}, candidates, test) => (absent ? candidates.length === 0 : candidates.some(test));

const within = ({from, to}, instant) => instant >= from && instant < to;

/** To-dos are stored unread, so one whose times make no sense lies in every range and is never lost to a client. */
function unlessUnreadable(test) {
    try {
        return test();
    } catch (error) {
        if (error instanceof Refusal) return true;
        throw error;
    }
}

class Matcher {
    constructor(series, localZone) {
        this.series = series;
        this.localZone = localZone;
    }

    instant(time) {
        return instantOf(time, momentOf(time), this.localZone);
    }

    someOccurrence(component, {from, to}, test = () => true) {
        for (const occurrence of eachOccurrence(this.series, {
            from,
            to,
            localZone: this.localZone,
            withCancelled: true,
        })) {
            if (occurrence.instance.component === component && test(occurrence)) return true;
        }
        return false;
    }

    alarmRings(alarm, parent, range) {
        const {value = '', params = {}} = alarm.first('TRIGGER') ?? {};
        const duration = parseDuration(value);
        if (!duration) return within(range, parseTime(value)?.wall);
        const offset = duration.days * DAY + duration.exact;
        const around = {from: range.from - offset - 1, to: range.to - offset};
        if (parent.name !== 'VEVENT') return this.taskOverlaps(parent, around);
        const edge = params.related?.toUpperCase() === 'END' ? endInstant : startInstant;
        return this.someOccurrence(parent, around, (occurrence) =>
            within(range, edge(occurrence, this.localZone) + offset),
        );
    }

    taskOverlaps(task, {from, to}) {
        const time = (name) => task.first(name) && readTime(this.series.calendar, task.first(name));
        const [start, due, created, completed] = ['DTSTART', 'DUE', 'CREATED', 'COMPLETED'].map(time);
        const first = start ?? due ?? created ?? completed;
        if (!first) return task.name === 'VTODO';
        if (!start && !due) return to > this.instant(first) && (!completed || from <= this.instant(completed));

        const {days, exact} = parseDuration(task.text('DURATION')) ?? {days: first.isDate && !due ? 1 : 0, exact: 0};
        const length = due ? this.instant(due) - this.instant(first) : days * DAY + exact;
        const repeats = task.all('RRULE').flatMap(({value}) => {
            const earliest = Math.max(first.wall, from - length - DAY);
            return new Rule(value, first).between(earliest, Math.min(to + DAY, earliest + FARTHEST_TASK_REPEAT));
        });
        return [first.wall, ...repeats]
            .map((wall) => this.instant({...first, wall}))
            .some((at) => at < to && at + length >= from);
    }

    overlaps(component, parent, range) {
        if (component.name === 'VEVENT') return this.someOccurrence(component, range);
        return unlessUnreadable(() =>
            component.name === 'VALARM'
                ? this.alarmRings(component, parent, range)
                : this.taskOverlaps(component, range),
        );
    }

    propertyMatches(property, filter) {
        const parameterMatches = (wanted) =>
            holds(wanted, [property.params[wanted.name.toLowerCase()] ?? []].flat(), (value) =>
                textsMatch(value, wanted),
            );
        const liesInRange = () => within(filter.range, this.instant(readTime(this.series.calendar, property)));
        return unlessUnreadable(
            () =>
                textsMatch(property.text, filter) &&
                filter.parameters.every(parameterMatches) &&
                (!filter.range || liesInRange()),
        );
    }

    matches(component, parent, {properties, components, range}) {
        return (
            properties.every((filter) =>
                holds(filter, component.all(filter.name), (one) => this.propertyMatches(one, filter)),
            ) &&
            components.every((filter) =>
                holds(filter, component.childrenNamed(filter.name), (one) => this.matches(one, component, filter)),
            ) &&
            (!range || this.overlaps(component, parent, range))
        );
    }
}

/** The entries whose VCALENDAR passes the filter. */
export async function queryCalendar(ctx, calendar, filter, localZone) {
    const main = filter.components.find(({name, absent}) => ITEM_KINDS.includes(name) && !absent);
    const candidates = await (main
        ? entriesNear(ctx, calendar, {kind: main.name, ...main.range})
        : listEntries(ctx, calendar));

    // Nearly every query asks for a kind and a range only, which the stored span settles unless it crosses an edge.
    const testsOf = ({properties, components}) => properties.length + components.length;
    const isPlain = main && testsOf(filter) === 1 && testsOf(main) === 0;
    const isSettled = ({facts}) =>
        isPlain && (!main.range || (facts.once && within(main.range, facts.from) && within(main.range, facts.to)));
    const found = candidates.filter(isSettled);

    const unsettled = new Map(candidates.filter((entry) => !isSettled(entry)).map((entry) => [entry.id, entry]));
    await forEachEvent(ctx, calendar, unsettled.values(), ({id, series}) => {
        if (new Matcher(series, localZone).matches(series.calendar, null, filter)) found.push(unsettled.get(id));
    });
    return found;
}
