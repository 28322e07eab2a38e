// An occurrence is `{instance, key, from, to}`: the instance that describes it, and moments of that instance's kind.
import {DAY} from '../units.js';
import {END_OF_REPEATS} from './rules.js';
import {endOf} from './series.js';
import {formatMoment, instantOf, momentOf, timeAt} from './times.js';
import {toInstant, UTC} from './zones.js';

const FIRST_STRETCH = 64 * DAY;

/** The keys from `from` to `to` that the master gives, with a day to spare on each side. Overridden ones too. */
function masterKeys({master, rules, exclusionRules, added, excluded}, from, to) {
    const {zone} = master.start;
    const keysOf = (rule) => rule.between(from - DAY, to + DAY).map((wall) => (zone ? toInstant(zone, wall) : wall));
    if (rules.length === 1 && added.size + exclusionRules.length === 0 && master.from < from - DAY) {
        return keysOf(rules[0]).filter((key) => !excluded.has(key));
    }
    const keys = new Set([master.from, ...added.keys()]);
    for (const rule of rules) keysOf(rule).forEach((key) => keys.add(key));
    for (const rule of exclusionRules) keysOf(rule).forEach((key) => keys.delete(key));
    return [...keys].filter((key) => !excluded.has(key));
}

export const ownOccurrence = (instance) => ({
    instance,
    key: instance.key ?? instance.from,
    from: instance.from,
    to: instance.to,
});

const onwardOverrides = ({instances}) =>
    instances.filter(({reachesOnward}) => reachesOnward).sort((a, b) => a.key - b.key);

function repeatedOccurrence({master, added}, onward, key) {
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
        const onward = onwardOverrides(series);
        const shift = onward.reduce((most, {key, from}) => Math.max(most, Math.abs(from - key)), 0);
        const length = [master, ...onward].reduce((most, {from, to}) => Math.max(most, to - from), 0);
        for (const key of masterKeys(series, range.from - length - shift, range.to + shift)) {
            if (!overrides.has(key)) consider(repeatedOccurrence(series, onward, key));
        }
    }
    return found;
}

/** Whether the master gives this key, be it overridden or not. */
export const repeatsAt = (series, key) => Boolean(series.master) && masterKeys(series, key, key).includes(key);

/** The occurrence with this key, cancelled or not, or null. */
export function occurrenceAt(series, key) {
    if (series.excluded.has(key)) return null;
    if (series.overrides.has(key)) return ownOccurrence(series.overrides.get(key));
    return repeatsAt(series, key) ? repeatedOccurrence(series, onwardOverrides(series), key) : null;
}

/** Instants between which all the occurrences lie, in whichever zone they are seen. */
export function spanOf(series) {
    const {master, instances, rules, added} = series;
    const lastKeys = [...added.keys(), ...rules.map(({lastWall}) => Math.min(lastWall, END_OF_REPEATS))];
    const onward = onwardOverrides(series);
    const edges = [...instances, ...(master ? lastKeys.map((key) => repeatedOccurrence(series, onward, key)) : [])];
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
