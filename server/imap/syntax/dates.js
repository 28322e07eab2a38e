import {HOUR, MINUTE, SECOND} from '../../../common/units.js';
import {startOfDay} from '../../mail/structure/days.js';
import {bad} from '../failures.js';

const DATE = /("?)(\d\d?)-([a-z]{3})-(\d{4})\1/iy;
const DATE_TIME = /" ?(\d\d?)-([a-z]{3})-(\d{4}) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d|60) ([+-])(\d\d)([0-5]\d)"/iy;

function requireDay(day, month, year) {
    const start = startOfDay(day, month, year);
    if (start === null) throw bad('There is no such date.');
    return start;
}

/** A day, as its first millisecond in UTC. */
export function readDate(reader) {
    return requireDay(...reader.require(DATE, 'a date like 1-Feb-2025').slice(2));
}

export function readDateTime(reader) {
    const [, day, month, year, ...clock] = reader.require(DATE_TIME, 'a time like "01-Feb-2025 09:30:00 +0100"');
    const [hours, minutes, seconds, sign, zoneHours, zoneMinutes] = clock;
    const zone = (zoneHours * HOUR + zoneMinutes * MINUTE) * (sign === '-' ? -1 : 1);
    const time = new Date(requireDay(day, month, year) + hours * HOUR + minutes * MINUTE + seconds * SECOND - zone);
    if (time.getUTCFullYear() < 0 || time.getUTCFullYear() > 9999) throw bad('There is no such date.');
    return time;
}

export function formatDateTime(milliseconds) {
    const [, day, month, year, time] = new Date(milliseconds).toUTCString().split(' ');
    return `"${day}-${month}-${year} ${time} +0000"`;
}
