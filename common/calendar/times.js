// A time is `{wall, zone, tzid, isDate}`. Dates and floating times have no zone: they read the same everywhere.
// Its moment is one number to compare by: the instant if it has a zone, and otherwise the wall time.
import {DAY, HOUR, MINUTE, SECOND} from '../units.js';
import {startOfDay, toInstant, toWall, UTC, wallTime} from './zones.js';

const TIME = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;
const REMEMBERED_SPELLINGS = 5000;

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

/** As `timeAt`, but in UTC during the second pass of an hour that the clocks repeat: no wall time names that. */
export function exactTimeAt(model, moment) {
    const time = timeAt(model, moment);
    return momentOf(time) === moment ? time : utcTime(moment);
}

/** The instant of a moment of `model`'s kind, for someone who lives in `localZone`. */
export const instantOf = (model, moment, localZone) => (model.zone ? moment : toInstant(localZone, moment));

/** The moment of the occurrence that `time` names in a series starting at `start`, though their kinds may differ. */
export function momentInSeries(start, time) {
    if (start.isDate) return startOfDay(time.wall);
    if (time.isDate) return momentOf({...start, wall: time.wall + start.wall - startOfDay(start.wall)});
    return momentOf(time.zone && start.zone ? time : {...start, wall: time.wall});
}

/** Spells part of an ISO 8601 time, and remembers it: a month's view asks for the same few, thousands of times. */
function speller(unit, from, to, ending = '') {
    const known = new Map();
    function spell(count) {
        if (known.size > REMEMBERED_SPELLINGS) known.clear();
        return known.set(count, new Date(count * unit).toISOString().slice(from, to) + ending).get(count);
    }
    return (count) => known.get(count) ?? spell(count);
}

const spellDate = speller(DAY, 0, 10);
const [spellClock, spellUtcClock] = ['', 'Z'].map((ending) => speller(SECOND, 10, 19, ending));

/** A moment as the API spells it. */
export function formatMoment({zone, isDate}, moment) {
    const day = Math.floor(moment / DAY);
    if (isDate) return spellDate(day);
    return spellDate(day) + (zone ? spellUtcClock : spellClock)(Math.floor((moment - day * DAY) / SECOND));
}

/** A time as iCalendar spells it; a zone other than UTC goes in the TZID parameter. */
export function formatIcalTime({wall, zone, tzid, isDate}) {
    return formatMoment({zone: tzid ? null : zone, isDate}, wall).replace(/[-:]/g, '');
}
