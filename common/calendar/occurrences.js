// An occurrence is `{instance, key, from, to}`: the instance that describes it, and moments of that instance's kind.
import {DAY} from '../units.js';
import {END_OF_REPEATS} from './rules.js';
import {endOf} from './series.js';
import {formatMoment, instantOf, momentOf, timeAt} from './times.js';
import {toInstant, UTC} from './zones.js';

const FIRST_STRETCH = 64 * DAY;

/** The keys that the master's start and rules give from `from` to `to`, with a day to spare on each side. */
function ruleKeys({master, rules, exclusionRules}, from, to) {
    const {zone} = master.start;
    const keysOf = (rule) => rule.between(from - DAY, to + DAY).map((wall) => (zone ? toInstant(zone, wall) : wall));
    const isPlain = rules.length === 1 && rules[0].mostPerDay <= 1 && exclusionRules.length === 0;
    if (isPlain && master.from < from - DAY) return keysOf(rules[0]);

    const keys = new Set([master.from, ...rules.flatMap(keysOf)]);
    for (const key of exclusionRules.flatMap(keysOf)) keys.delete(key);
    return [...keys];
}

export const ownOccurrence = (instance) => ({
    instance,
    key: instance.key ?? instance.from,
    from: instance.from,
    to: instance.to,
});

function repeatedOccurrence({master, added, onward}, key) {
    const instance = onward.findLast((override) => override.key < key);
    if (!instance) {
        const shape = added.has(key) ? {start: master.start, length: added.get(key)} : master;
        return {instance: master, key, from: key, to: endOf(shape, key)};
    }
    const sinceOverride = timeAt(master.start, key).wall - timeAt(master.start, instance.key).wall;
    const from = momentOf({...instance.start, wall: instance.start.wall + sinceOverride});
    return {instance, key, from, to: endOf(instance, from)};
}

/** The occurrence's start and end as instants, for someone who lives in `localZone`. */
export const startInstant = ({instance, from}, localZone) => instantOf(instance.start, from, localZone);
export const endInstant = ({instance, to}, localZone) => instantOf(instance.start, to, localZone);

/** The occurrence's times as the API spells them. */
export const spellStart = ({instance, from}) => formatMoment(instance.start, from);
export const spellEnd = ({instance, to}) => formatMoment(instance.start, to);
export const spellRecurrenceId = (series, {key}) => (series.recurs ? formatMoment(series.keyKind, key) : null);

// RFC 4791 §9.9: something with no length counts at the very start of a range too.
function overlaps(occurrence, {from, to, localZone = UTC}) {
    const start = startInstant(occurrence, localZone);
    return start < to && (start >= from || endInstant(occurrence, localZone) > from);
}

/**
 * The occurrences that overlap a range of instants, in no order. Keep the range short, or use `stretchesOf`.
 * @param {{from: number, to: number, localZone?: object, withCancelled?: boolean}} range
 */
export function occurrencesIn(series, range) {
    const {master, overrides, recurs} = series;
    const found = [];
    function consider(occurrence) {
        const cancelled = occurrence.instance.cancelled || master?.cancelled;
        if ((range.withCancelled || !cancelled) && overlaps(occurrence, range)) found.push(occurrence);
    }

    for (const override of overrides.values()) {
        if (!series.excluded.has(override.key)) consider(ownOccurrence(override));
    }
    if (master && !recurs) consider(ownOccurrence(master));
    if (master && recurs) {
        const keys = ruleKeys(
            series,
            range.from - series.reach,
            range.to + (series.onward.length > 0 ? series.reach : 0),
        );
        for (const key of series.added.size > 0 ? new Set([...keys, ...series.added.keys()]) : keys) {
            if (!overrides.has(key) && !series.excluded.has(key)) consider(repeatedOccurrence(series, key));
        }
    }
    return found;
}

/** Whether the master gives this key, be it overridden or not. */
export function repeatsAt(series, key) {
    if (!series.master || series.excluded.has(key)) return false;
    return series.added.has(key) || ruleKeys(series, key, key).includes(key);
}

/** The occurrence with this key, cancelled or not, or null. */
export function occurrenceAt(series, key) {
    if (series.excluded.has(key)) return null;
    if (series.overrides.has(key)) return ownOccurrence(series.overrides.get(key));
    return repeatsAt(series, key) ? repeatedOccurrence(series, key) : null;
}

/** Instants between which all the occurrences lie, in whichever zone they are seen. */
export function spanOf(series) {
    const {master, instances, rules, added} = series;
    const lastKeys = [...added.keys(), ...rules.map(({lastWall}) => Math.min(lastWall, END_OF_REPEATS))];
    const edges = [...instances, ...(master ? lastKeys.map((key) => repeatedOccurrence(series, key)) : [])];
    return {
        from: edges.reduce((first, {from}) => Math.min(first, from), Infinity) - DAY,
        to: edges.reduce((last, {to}) => Math.max(last, to), -Infinity) + DAY,
    };
}

/** Cuts a long range into ever longer ones, so that whoever stops early has not paid for the rest. */
export function* stretchesOf(range) {
    for (let {from} = range, length = FIRST_STRETCH; from < range.to; from += length, length *= 2) {
        yield {...range, from, to: Math.min(from + length, range.to), isFirst: from === range.from};
    }
}

/** Whether this is the first of the stretches that the occurrence overlaps. */
export const belongsTo = (stretch, occurrence) =>
    stretch.isFirst || startInstant(occurrence, stretch.localZone ?? UTC) >= stretch.from;

/** The occurrences in a range of any length, by start, found only as far as they are taken. */
export function* eachOccurrence(series, range) {
    const span = spanOf(series);
    for (const stretch of stretchesOf({
        ...range,
        from: Math.max(range.from, span.from),
        to: Math.min(range.to, span.to),
    })) {
        const found = occurrencesIn(series, stretch).filter((occurrence) => belongsTo(stretch, occurrence));
        yield* found.sort((a, b) => a.from - b.from);
    }
}

export const firstOccurrence = (series, range) => eachOccurrence(series, range).next().value ?? null;

export const ALL_TIME = {from: -Infinity, to: Infinity};
