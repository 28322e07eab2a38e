// A time is `{wall, zone, tzid, isDate}`. Dates and floating times have no zone: they read the same everywhere.
// Its moment is one number to compare by: the instant if it has a zone, and otherwise the wall time.
import {DAY, HOUR, MINUTE, SECOND} from '../units.js';
import {startOfDay, toInstant, toWall, UTC, wallTime} from './zones.js';

const TIME = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;
const REMEMBERED_DATES = 5000;

/** An offset such as `+0530` or `-08:00` in milliseconds, or NaN. */
export function parseOffset(text) {
    const [, sign, hours, minutes = 0, seconds = 0] = /^([+-])(\d\d?):?(\d\d)?(\d\d)?$/.exec(text) ?? [];
    return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE + seconds * SECOND);
}

/** Reads a date, a floating time or an instant, as iCalendar or ISO 8601 spells it. Null if it is none. */
export function parseTime(text) {
    const match = TIME.exec(text.trim());
    if (!match) return null;
    const [year, month, day, hour, minute, second] = match.slice(1, 7).map((digits) => Number(digits ?? 0));
    const date = new Date(wallTime(year, month, day));
    if (year < 1 || date.getUTCMonth() !== month - 1 || hour > 24 || minute > 59 || second > 60) return null;

    const wall = date.getTime() + hour * HOUR + minute * MINUTE + second * SECOND;
    const isDate = match[4] === undefined;
    if (isDate || !match[7]) return {wall, zone: null, isDate};
    return {wall: wall - (parseOffset(match[7]) || 0), zone: UTC, isDate};
}

export const utcTime = (instant) => ({wall: Number(instant), zone: UTC, isDate: false});

export const momentOf = ({wall, zone}) => (zone ? toInstant(zone, wall) : wall);

/** The time at `moment`, of the same kind and in the same zone as `model`. */
export const timeAt = (model, moment) => ({...model, wall: model.zone ? toWall(model.zone, moment) : moment});

/** The instant of a moment of `model`'s kind, for someone who lives in `localZone`. */
export const instantOf = (model, moment, localZone) => (model.zone ? moment : toInstant(localZone, moment));

/** The moment of the occurrence that `time` names in a series starting at `start`, though their kinds may differ. */
export function momentInSeries(start, time) {
    if (start.isDate) return startOfDay(time.wall);
    if (time.isDate) return momentOf({...start, wall: time.wall + start.wall - startOfDay(start.wall)});
    return momentOf(time.zone && start.zone ? time : {...start, wall: time.wall});
}

const dates = new Map();
const TWO_DIGITS = Array.from({length: 60}, (_, number) => String(number).padStart(2, '0'));

/** A moment as the API spells it. A month's view spells thousands, for which `toISOString` is too slow. */
export function formatMoment({zone, isDate}, moment) {
    const day = Math.floor(moment / DAY);
    if (dates.size > REMEMBERED_DATES) dates.clear();
    if (!dates.has(day)) dates.set(day, new Date(moment).toISOString().slice(0, 10));
    if (isDate) return dates.get(day);

    const seconds = Math.floor((moment - day * DAY) / SECOND);
    const clock = `${TWO_DIGITS[Math.floor(seconds / 3600)]}:${TWO_DIGITS[Math.floor(seconds / 60) % 60]}`;
    return `${dates.get(day)}T${clock}:${TWO_DIGITS[seconds % 60]}${zone ? 'Z' : ''}`;
}

/** A time as iCalendar spells it; a zone other than UTC goes in the TZID parameter. */
export function formatIcalTime({wall, zone, tzid, isDate}) {
    return formatMoment({zone: tzid ? null : zone, isDate}, wall).replace(/[-:]/g, '');
}
