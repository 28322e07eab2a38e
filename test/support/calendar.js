import assert from 'node:assert/strict';
import {ALL_TIME, eachOccurrence, spellStart} from '../../common/calendar/occurrences.js';
import {parseSeries} from '../../common/calendar/series.js';
import {buildMessage} from '../../common/mime/build.js';
import {partText} from '../../common/mime/decode.js';
import {leavesOf} from '../../common/mime/parts.js';
import {readMessage} from '../../common/mime/read.js';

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

/** Takes the next mail to an outside address, and returns its sender, subject, method and iCalendar lines. */
export async function takeMeetingMail(server, address) {
    const {from, subject, root} = await readMessage((await server.relay.takeMailTo(address)).raw);
    const part = leavesOf(root).find(({mime}) => mime === 'text/calendar');
    return {from: from.address, subject, method: part.parameters.method, lines: unfolded(await partText(part))};
}

/** Delivers an iMIP message from outside. */
export function receiveMeetingMail(server, {from, to, method, headers}, ...events) {
    const calendar = {method, text: ics(`METHOD:${method}`, ...events)};
    const fields = {from, to: [to], subject: `Meeting ${method}`, text: 'See the calendar part.', headers, calendar};
    const raw = buildMessage({...fields, date: new Date(), messageId: `${crypto.randomUUID()}@outside.example`});
    return server.receive({from, to: [to], raw: Buffer.from(raw)});
}

export function assertHasLines(lines, ...expected) {
    assert.deepEqual(
        expected.filter((line) => !lines.includes(line)),
        [],
        lines.join('\n'),
    );
}
