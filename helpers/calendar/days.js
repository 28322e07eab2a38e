// The views reckon in wall times of the device's zone (see common/calendar/zones.js), in which every day has
// 24 hours. A day is the wall time of its midnight.
import {formatMoment} from '@/common/calendar/times';
import {startOfDay, wallTime, yearOf} from '@/common/calendar/zones';
import {DAY, HOUR, MINUTE} from '@/common/units';

export const WEEK = 7 * DAY;
export const MORNING = 9 * HOUR;

export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const wallOf = (date) => date.getTime() - date.getTimezoneOffset() * MINUTE;

export function dateAt(wall) {
    const time = new Date(wall);
    return new Date(
        time.getUTCFullYear(),
        time.getUTCMonth(),
        time.getUTCDate(),
        time.getUTCHours(),
        time.getUTCMinutes(),
    );
}

/** A time of the API on this device's clock. Dates and floating times are never shifted. */
export function localWall(time) {
    if (time.endsWith('Z')) return wallOf(new Date(time));
    return Date.parse(time.includes('T') ? `${time}Z` : time);
}

export const spellDay = (wall) => formatMoment({isDate: true}, wall);
export const spellMonth = (wall) => spellDay(wall).slice(0, 7);
export const dayOfMonth = (wall) => new Date(wall).getUTCDate();

export function startOfMonth(wall, monthsLater = 0) {
    const date = new Date(wall);
    return wallTime(date.getUTCFullYear(), date.getUTCMonth() + 1 + monthsLater, 1);
}

/** The seven days around `day`. `firstWeekday` is 0 for Sunday. */
export function weekOf(day, firstWeekday) {
    const first = day - ((new Date(day).getUTCDay() - firstWeekday + 7) % 7) * DAY;
    return Array.from({length: 7}, (_, index) => first + index * DAY);
}

export function weeksOfMonth(day, firstWeekday) {
    const weeks = [weekOf(startOfMonth(day), firstWeekday)];
    while (weeks.at(-1)[0] + WEEK < startOfMonth(day, 1)) weeks.push(weeks.at(-1).map((each) => each + WEEK));
    return weeks;
}

/** The day that a view shows after `steps` turns. */
export function turn(view, day, steps) {
    if (view !== 'month') return day + steps * (view === 'week' ? WEEK : DAY);
    return Math.min(startOfMonth(day, steps) + day - startOfMonth(day), startOfMonth(day, steps + 1) - DAY);
}

/** A view's pages are numbered in order. This is the number of the one that holds `day`. */
export function pageOf(view, day, firstWeekday) {
    if (view === 'month') return 12 * (yearOf(day) - yearOf(0)) + new Date(day).getUTCMonth();
    return view === 'week' ? Math.ceil(weekOf(day, firstWeekday)[0] / WEEK) : day / DAY;
}

export const firstDayOfPage = (view, page, firstWeekday) =>
    turn(view, view === 'week' ? weekOf(0, firstWeekday)[0] : 0, page);

/** The last day that something touches; one that ends at midnight does not reach into the next. */
export const lastDayOf = ({from, to}) => startOfDay(Math.max(from, to - 1));

/** Where a new event begins: at the next full hour today, and in the morning on any other day. */
export const usualStart = (day, now) => (day === startOfDay(now) ? Math.ceil(now / HOUR) * HOUR : day + MORNING);
