import {ALL_TIME, eachOccurrence, spellStart} from '../../common/calendar/occurrences.js';
import {parseSeries} from '../../common/calendar/series.js';

export const vevent = (...lines) => ['BEGIN:VEVENT', ...lines.flat(), 'END:VEVENT'];

/** An iCalendar file of these lines and lists of lines. */
export const ics = (...lines) =>
    ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Tests//EN', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n');

export const unfolded = (text) =>
    String(text)
        .replace(/\r?\n[ \t]/g, '')
        .split(/\r?\n/)
        .filter(Boolean);

/** A zone that is `winter` hours east of UTC, with Europe's summer time, as Exchange defines one. */
export function vtimezone(tzid, winter) {
    const [standard, summer] = [winter, winter + 1].map((hours) => `+0${hours}00`);
    const observance = (kind, hour, from, to, month) => [
        `BEGIN:${kind}`,
        `DTSTART:16010101T0${hour}0000`,
        `TZOFFSETFROM:${from}`,
        `TZOFFSETTO:${to}`,
        `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
        `END:${kind}`,
    ];
    return [
        'BEGIN:VTIMEZONE',
        `TZID:${tzid}`,
        ...observance('STANDARD', 3, summer, standard, 10),
        ...observance('DAYLIGHT', 2, standard, summer, 3),
        'END:VTIMEZONE',
    ];
}

/** The first occurrences of the one event in a file. */
export function occurrencesOf(text, most = 50) {
    const found = [];
    for (const occurrence of eachOccurrence(parseSeries(String(text)), ALL_TIME)) {
        if (found.push(occurrence) === most) break;
    }
    return found;
}

export const startsOf = (text, most) => occurrencesOf(text, most).map(spellStart);

/** An account's occurrences, in all its calendars and at any time unless `query` narrows that. */
export async function listEvents({api}, query = {}) {
    return (await api.get(`/events?${new URLSearchParams(query)}`)).items;
}

export const importFile = ({api}, calendar, bytes) =>
    api.upload(`/calendars/${calendar.id}/import`, {name: 'events.ics', mime: 'text/calendar', bytes});
