// Moving a whole series, or changing its rule, so that its deleted and changed occurrences go along.
import {DAY} from '../units.js';
import {dropInstances, formatUntil, setTimes} from './exceptions.js';
import {repeatsAt} from './occurrences.js';
import {followStart, joinRule, splitRule, weekdayOf} from './repeats.js';
import {lastAllowedWall, Rule} from './rules.js';
import {readSeries, timeProperty} from './series.js';
import {exactTimeAt, formatIcalTime, momentOf, parseTime, timeAt} from './times.js';
import {startOfDay} from './zones.js';

const NEARBY = 31 * DAY;

/** Writes the rule with its end in the form that `start` calls for. */
export function setRule(component, rule, start) {
    const parts = splitRule(rule);
    const until = parts.UNTIL && parseTime(parts.UNTIL);
    if (until) parts.UNTIL = formatUntil(start, momentOf({...start, wall: lastAllowedWall(start, until)}));
    return component.set('RRULE', joinRule(parts));
}

/** The days that a rule picks, with the parts spelled out that it takes from its start. */
function dayPattern(rule, wall) {
    const {FREQ, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS} = splitRule(rule);
    if (BYDAY || BYMONTHDAY) return {FREQ, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS};
    if (FREQ === 'WEEKLY') return {FREQ, BYDAY: weekdayOf(wall)};
    if (FREQ === 'MONTHLY' || FREQ === 'YEARLY') return {FREQ: 'MONTHLY', BYMONTHDAY: new Date(wall).getUTCDate()};
    return {FREQ: 'DAILY'};
}

/** The day on which an occurrence of `day` lands when another moved from `oldWall` to `newWall`. */
function landingDay(day, rule, oldWall, newWall) {
    const shifted = day + startOfDay(newWall) - startOfDay(oldWall);
    if (!rule || shifted === day) return shifted;
    const pattern = dayPattern(rule, newWall);
    const probe = new Rule(joinRule(pattern), {wall: shifted - NEARBY}, {withStart: false});
    const days = probe.between(shifted - NEARBY, shifted + NEARBY);
    // Of "Mondays and Fridays", only the weekday that was moved changes.
    if (pattern.BYDAY?.includes(',') && days.includes(day)) return day;
    return days.sort((a, b) => Math.abs(a - shifted) - Math.abs(b - shifted))[0] ?? shifted;
}

/** The rule with its end as a day, so that the last occurrence stays when all start later in the day. */
function endingOnItsDay({repeat, rules: [rule], master}) {
    const parts = splitRule(repeat);
    if (!parts.UNTIL) return repeat;
    const clock = master.start.wall - startOfDay(master.start.wall);
    return joinRule({...parts, UNTIL: formatIcalTime({wall: startOfDay(rule.lastWall - clock), isDate: true})});
}

/**
 * @param {{oldWall: number, start: object, end: object, repeat?: string}} move the occurrence that began at
 * `oldWall` is to last from `start` to `end`, and the others likewise; `repeat` is a new rule
 */
export function reschedule(draft, {oldWall, start, end, repeat}) {
    const {master} = draft;
    const rule = repeat ?? (draft.repeat && followStart(endingOnItsDay(draft), oldWall, start.wall));
    const length = momentOf(end) - momentOf(start);
    const placeAt = (component, time) => setTimes(component, time, exactTimeAt(time, momentOf(time) + length));
    function relocate(key) {
        const day = landingDay(startOfDay(timeAt(master.start, key).wall), rule, oldWall, start.wall);
        return {...start, wall: day + start.wall - startOfDay(start.wall)};
    }

    const first = relocate(master.from);
    const addDate = (name, time) => master.component.properties.push(timeProperty(name, time));
    placeAt(master.component, first).remove('RDATE', 'EXDATE');
    if (rule) setRule(master.component, rule, first);
    for (const key of draft.added.keys()) addDate('RDATE', relocate(key));
    for (const key of draft.excluded) addDate('EXDATE', relocate(key));
    dropInstances(draft, ({key}) => draft.excluded.has(key));

    const moved = readSeries(draft.calendar);
    for (const {component, key, from, to} of draft.overrides.values()) {
        if (draft.excluded.has(key)) continue;
        const slot = relocate(key);
        component.put(
            timeProperty('RECURRENCE-ID', slot).withParams({range: component.first('RECURRENCE-ID').params.range}),
        );
        const keptItsSlot = from === key && to - from === master.to - master.from;
        if (keptItsSlot || timeAt(master.start, from).wall === oldWall) placeAt(component, slot);
        // An occurrence that someone took the trouble to change outlives a rule that no longer gives it.
        if (!repeatsAt(moved, momentOf(slot))) addDate('RDATE', slot);
    }
}
