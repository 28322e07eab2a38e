// Changes to which occurrences a series has. Each takes a draft (see `draftOf`) and changes its components.
import {tooLarge} from '../errors.js';
import {MAX_EVENT_BYTES} from '../limits.js';
import {DAY, MB, SECOND} from '../units.js';
import {occurrenceAt, stretchesOf} from './occurrences.js';
import {joinRule, splitRule} from './repeats.js';
import {END_OF_REPEATS, Rule} from './rules.js';
import {readTime, RECURRENCE_PROPERTIES, timeProperty} from './series.js';
import {exactTimeAt, formatIcalTime, momentInSeries, momentOf, timeAt, utcTime} from './times.js';

export function checkEventSize(bytes) {
    if (bytes > MAX_EVENT_BYTES)
        throw tooLarge('event_too_large', `An event can take up at most ${MAX_EVENT_BYTES / MB} MB.`);
}

export function setTimes(component, start, end) {
    const [startLine, endLine] = [timeProperty('DTSTART', start), timeProperty('DTEND', end)];
    // Outlook believes its own all-day mark over the times.
    if (!start.isDate) component.update('X-MICROSOFT-CDO-ALLDAYEVENT', (line) => line.withValue('FALSE'));
    component.remove('DURATION').put(startLine);
    // RFC 5545 §3.8.2.2 wants an end to be later than the start.
    return startLine.value === endLine.value ? component.remove('DTEND') : component.put(endLine);
}

/** One occurrence as a component that stands by itself, apart from the series. */
export function occurrenceComponent(series, {instance, key, from, to}) {
    const component = instance.component.clone().remove(...RECURRENCE_PROPERTIES);
    if (instance.key !== key) setTimes(component, timeAt(instance.start, from), exactTimeAt(instance.start, to));
    return component.put(timeProperty('RECURRENCE-ID', timeAt(series.keyKind, key)));
}

/** The component that speaks for this occurrence alone; it is added if there is none yet. */
export function overrideAt(draft, key) {
    if (draft.overrides.has(key)) return draft.overrides.get(key).component;
    const component = occurrenceComponent(draft, occurrenceAt(draft, key));
    checkEventSize((draft.addedSize += component.size));
    draft.calendar.children.push(component);
    return component;
}

export function dropInstances(draft, unwanted) {
    const components = new Set(draft.instances.filter(unwanted).map(({component}) => component));
    draft.calendar.children = draft.calendar.children.filter((child) => !components.has(child));
}

export function excludeAt(draft, key) {
    dropInstances(draft, (instance) => instance.key === key);
    draft.master?.component.properties.push(timeProperty('EXDATE', timeAt(draft.keyKind, key)));
}

function keepExceptions(draft, wanted) {
    dropInstances(draft, ({key}) => key !== null && !wanted(key));
    for (const name of ['RDATE', 'EXDATE']) {
        draft.master?.component.update(name, (line) => {
            const keyOf = (text) => momentInSeries(draft.keyKind, readTime(draft.calendar, line, text.split('/')[0]));
            const kept = line.list.filter((text) => wanted(keyOf(text)));
            return kept.length > 0 ? line.withValue(kept.join()) : [];
        });
    }
}

/** UNTIL as RFC 5545 wants it for a series of `start`'s kind: in UTC if that has a zone. */
export const formatUntil = (start, moment) => formatIcalTime(start.zone ? utcTime(moment) : timeAt(start, moment));

/** Removes the occurrence with this key and all later ones. */
export function endBefore(draft, key) {
    keepExceptions(draft, (other) => other < key);
    const start = draft.keyKind;
    // An occurrence in an hour that the clocks skip takes place later than its rule says.
    const delay = Math.max(0, timeAt(start, key).wall - (firstRepeatFrom(draft, key) ?? Infinity));
    const UNTIL = formatUntil(start, key - delay - (start.isDate ? DAY : SECOND));
    draft.master?.component.update('RRULE', (line) => {
        const endsSooner = new Rule(line.value, start).lastWall < timeAt(start, key).wall;
        return endsSooner ? line : line.withValue(joinRule({...splitRule(line.value), COUNT: null, UNTIL}));
    });
    if (key <= draft.master?.from) excludeAt(draft, draft.master.from);
}

/** The wall time of the first occurrence that the rules give at this key or later, if there is one. */
function firstRepeatFrom({rules, keyKind}, key) {
    for (const {from, to} of stretchesOf({from: key - DAY, to: END_OF_REPEATS})) {
        const walls = rules.flatMap((rule) => rule.between(from, to)).sort((a, b) => a - b);
        const found = walls.find((wall) => momentOf({...keyKind, wall}) >= key);
        if (found !== undefined) return found;
    }
}

/** Removes the occurrences before the one with this key. */
export function startFrom(draft, key) {
    keepExceptions(draft, (other) => other >= key);
    const {component, start, from, to} = draft.master;
    // Rules follow the start, so that can be neither an added date nor a time shifted by summer time.
    const wall = firstRepeatFrom(draft, key);
    const first = wall === undefined ? timeAt(start, key) : {...start, wall};
    setTimes(component, first, exactTimeAt(start, momentOf(first) + to - from));
    component.update('RRULE', (line) => {
        const parts = splitRule(line.value);
        if (!(parts.COUNT > 0)) return line;
        const passed = new Rule(line.value, start).between(start.wall, first.wall - 1).length;
        return line.withValue(joinRule({...parts, COUNT: Math.max(1, parts.COUNT - passed)}));
    });
}
