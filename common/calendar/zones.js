// A wall time is what a clock shows, held as the milliseconds that this reading would be in UTC.
// A zone is `{name, offsetAt(instant)}`; `name` is its IANA name, or null if only a file defines it.
import {DAY, SECOND} from '../units.js';

const REMEMBERED_DAYS = 20_000;
const REMEMBERED_ZONES = 1000;
const UTC_NAME = /^((etc\/)?(utc|gmt)|z)$/i;

export const fixedZone = (offset, name = null) => ({name, offsetAt: () => offset});
export const UTC = fixedZone(0, 'UTC');

/** Like Date.UTC, with months from 1 and without its reading of small years as 19xx. */
export function wallTime(year, month, day, hour = 0, minute = 0, second = 0) {
    const date = new Date(Date.UTC(2000, 0, 1, hour, minute, second));
    return date.setUTCFullYear(year, month - 1, day + date.getUTCDate() - 1);
}

export const startOfDay = (wall) => Math.floor(wall / DAY) * DAY;
export const yearOf = (wall) => new Date(wall).getUTCFullYear();

/** Intl takes a name in any case, but other programs do not, and for `asia/kolkata` it answers `Asia/Calcutta`. */
const capitalized = (name) => name.replace(/(^|[/_])[a-z]/g, (initial) => initial.toUpperCase());

function zoneFromIntl(name) {
    const numeric = Object.fromEntries(
        ['year', 'month', 'day', 'hour', 'minute', 'second'].map((field) => [field, 'numeric']),
    );
    const clock = new Intl.DateTimeFormat('en-US', {timeZone: name, hour12: false, ...numeric});

    function lookUp(instant) {
        const [month, day, year, hour, minute, second] = clock.format(instant).match(/\d+/g).map(Number);
        return wallTime(year, month, day, hour % 24, minute, second) - Math.floor(instant / SECOND) * SECOND;
    }

    const midnights = new Map();
    function offsetAtMidnight(day) {
        if (midnights.size > REMEMBERED_DAYS) midnights.clear();
        if (!midnights.has(day)) midnights.set(day, lookUp(day * DAY));
        return midnights.get(day);
    }

    // Intl is slow, and nearly every day ends on the offset that it began with.
    function offsetAt(instant) {
        const day = Math.floor(instant / DAY);
        const offset = offsetAtMidnight(day);
        return offset === offsetAtMidnight(day + 1) ? offset : lookUp(instant);
    }
    const known = clock.resolvedOptions().timeZone;
    return {name: known.toLowerCase() === name.toLowerCase() ? known : capitalized(name), offsetAt};
}

const namedZones = new Map();

/** The zone with this IANA name, or null. */
export function namedZone(name) {
    if (namedZones.size > REMEMBERED_ZONES) namedZones.clear();
    try {
        if (!namedZones.has(name)) namedZones.set(name, UTC_NAME.test(name) ? UTC : zoneFromIntl(name));
        return namedZones.get(name);
    } catch {
        return null;
    }
}

export const toWall = (zone, instant) => instant + zone.offsetAt(instant);

/** RFC 5545 §3.3.5: a time that occurs twice is the first, and one that is skipped takes the offset before the gap. */
export function toInstant(zone, wall) {
    const before = zone.offsetAt(wall - DAY);
    if (zone.offsetAt(wall - before) === before) return wall - before;
    const after = zone.offsetAt(wall + DAY);
    return zone.offsetAt(wall - after) === after ? wall - after : wall - before;
}
