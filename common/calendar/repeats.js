// The text of repeat rules (RFC 5545 §3.3.10). Following one is the job of rules.js, which the editor need not load.
import {DAY} from '../units.js';
import {startOfDay} from './zones.js';

/** In the order of `getUTCDay`. */
export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** `FREQ=WEEKLY;BYDAY=MO,WE` as `{FREQ: 'WEEKLY', BYDAY: 'MO,WE'}`. */
export function splitRule(rule) {
    const pairs = rule.toUpperCase().replace(/\s/g, '').split(';');
    return Object.fromEntries(pairs.map((pair) => pair.split('=')).filter(([, value]) => value));
}

export function joinRule({FREQ, ...rest}) {
    const given = Object.entries({FREQ, ...rest}).filter(([, value]) => value);
    return given.map((pair) => pair.join('=')).join(';');
}

export const weekdayOf = (wall) => WEEKDAYS[new Date(wall).getUTCDay()];
const weekOfMonth = (wall) => Math.ceil(new Date(wall).getUTCDate() / 7);
export const isInLastWeek = (wall) => new Date(wall + 7 * DAY).getUTCDate() <= 7;

/** The day as "second Tuesday" (`2TU`) or, if it is that and `preferLast` or a fifth, "last Tuesday" (`-1TU`). */
export function nthWeekdayOf(wall, preferLast) {
    const isLast = weekOfMonth(wall) === 5 || (preferLast && isInLastWeek(wall));
    return `${isLast ? -1 : weekOfMonth(wall)}${weekdayOf(wall)}`;
}

/** The rule after its event moved to another day: "every Monday" becomes "every Tuesday". */
export function followStart(rule, oldWall, newWall) {
    const days = (startOfDay(newWall) - startOfDay(oldWall)) / DAY;
    if (days === 0) return rule;
    const parts = splitRule(rule);
    const [oldDate, newDate] = [new Date(oldWall), new Date(newWall)];
    const weekdays = parts.BYDAY?.split(',') ?? [];

    if (weekdays.length === 1 && (parts.BYSETPOS || /\d/.test(parts.BYDAY))) {
        parts.BYDAY = nthWeekdayOf(newWall, (parts.BYSETPOS ?? parts.BYDAY).startsWith('-'));
        delete parts.BYSETPOS;
    } else if (!weekdays.includes(weekdayOf(newWall))) {
        parts.BYDAY = weekdays.map((day) => (day === weekdayOf(oldWall) ? weekdayOf(newWall) : day)).join();
    }
    if (Number(parts.BYMONTHDAY) === oldDate.getUTCDate()) parts.BYMONTHDAY = newDate.getUTCDate();
    if (Number(parts.BYMONTH) === oldDate.getUTCMonth() + 1) parts.BYMONTH = newDate.getUTCMonth() + 1;
    return joinRule(parts);
}
