import i18next from 'i18next';
import {WEEKDAYS} from '@/common/calendar/repeats';
import {startOfDay, wallTime} from '@/common/calendar/zones';
import {DAY, MINUTE} from '@/common/units';
import {currentLocale, formatDate} from '../format';
import {lastDayOf} from './days';
import {toChoices, WORKDAYS} from './repeatChoices';

const A_SUNDAY = wallTime(2023, 1, 1);
const MINUTES_IN = {weeks: 7 * 24 * 60, days: 24 * 60, hours: 60, minutes: 1};

const t = (key, values) => i18next.t(key, {ns: 'calendar', ...values});

export const formatWall = (wall, options) => formatDate(wall, {...options, timeZone: 'UTC'});

/** A month's view names the same few days and times hundreds of times. */
function remembering(options) {
    const known = new Map();
    return (wall) => {
        const key = `${currentLocale()} ${wall}`;
        return known.get(key) ?? known.set(key, formatWall(wall, options)).get(key);
    };
}

const formatTimeOfDay = remembering({hour: 'numeric', minute: '2-digit'});
export const formatClock = (wall) => formatTimeOfDay(wall - startOfDay(wall));
/** A twelve-hour clock reads as well without its zeros: "9 AM", but "09:00". */
export const formatShortClock = (wall) => formatClock(wall).replace(/:00(?=\s*[ap]\.?\s?m)/i, '');
export const formatDay = remembering({weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'});
export const formatMonth = (wall, month = 'long') => formatWall(wall, {month, year: 'numeric'});
const formatShortDay = (wall) => formatWall(wall, {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'});

export const weekdayName = (code, weekday = 'long') => formatWall(A_SUNDAY + WEEKDAYS.indexOf(code) * DAY, {weekday});

export const titleOf = ({title}) => title || t('untitled');

/** When something takes place, in two lines. */
export function describeSpan({from, to}, allDay) {
    const last = lastDayOf({from, to});
    if (last === startOfDay(from)) {
        const clocks = [...new Set([from, to])].map(formatClock).join(' – ');
        return [formatDay(from), allDay ? t('allDay') : clocks];
    }
    if (allDay) return [`${formatShortDay(from)} – ${formatShortDay(last)}`, t('allDay')];
    const [start, end] = [from, to].map((wall) => `${formatShortDay(wall)}, ${formatClock(wall)}`);
    return [start, t('until', {end})];
}

export function describeReminder(minutes, allDay) {
    if (minutes === null) return t('reminder.none');
    if (allDay && minutes > -MINUTES_IN.days) {
        const [count, time] = [Math.ceil(minutes / MINUTES_IN.days), formatClock(A_SUNDAY - minutes * MINUTE)];
        return count > 0 ? t('reminder.daysAt', {count, time}) : t('reminder.sameDayAt', {time});
    }
    if (minutes <= 0) return minutes === 0 ? t('reminder.atStart') : t('reminder.after', {count: -minutes});
    const unit = Object.keys(MINUTES_IN).find((name) => minutes % MINUTES_IN[name] === 0);
    return t(`reminder.${unit}`, {count: minutes / MINUTES_IN[unit]});
}

export function describeMonthlyWay(way, date) {
    if (way === 'date') return t('repeat.onDate', {date});
    return t(`repeat.onNth.${way.startsWith('-') ? 'last' : way[0]}`, {weekday: weekdayName(way.slice(-2))});
}

/** A rule in words, for an event that starts at `wall` in `zone`. */
export function describeRepeat(rule, wall, zone) {
    if (!rule) return t('repeat.never');
    const {frequency, interval, weekdays, monthlyBy, date, ends, count, lastDay, isPartial} = toChoices(
        rule,
        wall,
        zone,
    );
    const every = t(`repeat.every.${frequency}`, {count: Number(interval)});
    const names = weekdays.map((day) => weekdayName(day, weekdays.length > 1 ? 'short' : 'long')).join(', ');
    const isWorkweek = interval === '1' && String(weekdays) === String(WORKDAYS);
    const patterns = {
        WEEKLY: isWorkweek ? t('repeat.workdays') : `${every} ${t('repeat.onWeekdays', {names})}`,
        MONTHLY: `${every} ${describeMonthlyWay(monthlyBy, date)}`,
    };
    const pattern = isPartial ? t('repeat.special') : (patterns[frequency] ?? every);
    if (ends === 'after') return t('repeat.times', {pattern, count: Number(count)});
    const day = formatWall(lastDay, {day: 'numeric', month: 'short', year: 'numeric'});
    return ends === 'on' ? t('repeat.until', {pattern, day}) : pattern;
}
