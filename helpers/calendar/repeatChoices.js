// A repeat rule as the editor offers it: `{frequency, interval, weekdays, monthlyBy, ends, count, lastDay}`.
import {isInLastWeek, joinRule, nthWeekdayOf, splitRule, weekdayOf, WEEKDAYS} from '@/common/calendar/repeats';
import {formatIcalTime, parseTime} from '@/common/calendar/times';
import {startOfDay, toWall} from '@/common/calendar/zones';
import {dayOfMonth, turn} from './days';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
export const WORKDAYS = WEEKDAYS.slice(1, 6);

/** The ways to repeat monthly on the day of `wall`: by `date`, or by a weekday such as `2TU`. */
export const monthlyWays = (wall) => [...new Set(['date', nthWeekdayOf(wall), nthWeekdayOf(wall, isInLastWeek(wall))])];

export const usualRules = (wall) => [
    'FREQ=DAILY',
    ...(WORKDAYS.includes(weekdayOf(wall)) ? [`FREQ=WEEKLY;BYDAY=${WORKDAYS}`] : []),
    `FREQ=WEEKLY;BYDAY=${weekdayOf(wall)}`,
    `FREQ=WEEKLY;INTERVAL=2;BYDAY=${weekdayOf(wall)}`,
    ...monthlyWays(wall).map((monthlyBy) => toRule({frequency: 'MONTHLY', monthlyBy}, wall)),
    toRule({frequency: 'YEARLY'}, wall),
];

/** `isPartial` marks a rule from another program that says more than the editor can. */
export function toChoices(rule, wall, zone) {
    const {
        FREQ,
        INTERVAL = '1',
        BYDAY = '',
        BYSETPOS = '',
        BYMONTHDAY,
        BYMONTH,
        COUNT,
        UNTIL,
        WKST,
        ...rest
    } = splitRule(rule);
    const frequency = FREQ === 'DAILY' && BYDAY && INTERVAL === '1' ? 'WEEKLY' : FREQ;
    const nthWeekday = /^(-1|[1-4])[A-Z]{2}$/.exec(BYSETPOS + BYDAY)?.[0];
    const until = UNTIL && parseTime(UNTIL);
    const daysFit = frequency === 'WEEKLY' ? !BYSETPOS : !BYDAY || (frequency === 'MONTHLY' && nthWeekday);
    const datesFit = !/\D/.test(BYMONTHDAY ?? '') && (!BYMONTH || (frequency === 'YEARLY' && !/\D/.test(BYMONTH)));
    return {
        frequency: FREQUENCIES.includes(frequency) ? frequency : 'DAILY',
        interval: INTERVAL,
        weekdays: frequency === 'WEEKLY' && BYDAY ? WEEKDAYS.filter((day) => BYDAY.includes(day)) : [weekdayOf(wall)],
        weekStart: WKST,
        monthlyBy: nthWeekday ?? 'date',
        date: Number(BYMONTHDAY ?? dayOfMonth(wall)),
        ends: until ? 'on' : COUNT > 0 ? 'after' : 'never',
        count: COUNT > 0 ? COUNT : '10',
        lastDay: startOfDay(
            until ? (until.zone && zone ? toWall(zone, until.wall) : until.wall) : turn('month', wall, 3),
        ),
        isPartial: !FREQUENCIES.includes(frequency) || !daysFit || !datesFit || Object.keys(rest).length > 0,
    };
}

/** Outlook needs the day spelled out even where the start implies it. */
export function toRule({frequency, interval, weekdays, weekStart, monthlyBy, ends, count, lastDay}, wall) {
    const byWeekday = frequency === 'MONTHLY' && monthlyBy !== 'date';
    return joinRule({
        FREQ: frequency,
        INTERVAL: interval > 1 && Number(interval),
        BYDAY:
            frequency === 'WEEKLY' ? WEEKDAYS.filter((day) => weekdays.includes(day)).join() : byWeekday && monthlyBy,
        BYMONTH: frequency === 'YEARLY' && new Date(wall).getUTCMonth() + 1,
        BYMONTHDAY: (frequency === 'YEARLY' || (frequency === 'MONTHLY' && !byWeekday)) && dayOfMonth(wall),
        WKST: frequency === 'WEEKLY' && interval > 1 && weekdays.length > 1 && weekStart,
        COUNT: ends === 'after' && Number(count),
        UNTIL: ends === 'on' && formatIcalTime({wall: lastDay, isDate: true}),
    });
}
