import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Component, newCalendar, parseCalendar} from '../../../common/calendar/component.js';
import {occurrencesIn, spanOf, spellEnd, spellStart} from '../../../common/calendar/occurrences.js';
import {parseSeries} from '../../../common/calendar/series.js';
import {describeZone, findZone} from '../../../common/calendar/zoneDefinitions.js';
import {namedZone, toInstant, toWall} from '../../../common/calendar/zones.js';
import {Refusal} from '../../../common/errors.js';
import {DAY, HOUR} from '../../../common/units.js';
import {ics, occurrencesOf, startsOf, unfolded, vevent, vtimezone} from '../../support/calendar.js';

const event = (...lines) => ics(vevent('UID:u', ...lines));
const check = (property, numRuns = 200) => fc.assert(property, {seed: 7, numRuns});

const STARTS = {
    'a Windows zone that the file does not define': [
        event('DTSTART;TZID=W. Europe Standard Time:20270714T090000'),
        ['2027-07-14T07:00:00Z'],
    ],
    'a zone that only the file defines': [
        ics(
            vtimezone('Our island', 3),
            vevent('UID:u', 'DTSTART;TZID="Our island":20270322T090000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
        ),
        ['2027-03-22T06:00:00Z', '2027-03-29T05:00:00Z'],
    ],
    "a zone behind a vendor's prefix": [
        event('DTSTART;TZID=/example.org/1/America/New_York:20270714T090000'),
        ['2027-07-14T13:00:00Z'],
    ],
    'a zone given as an offset': [event('DTSTART;TZID=GMT+0530:20270714T090000'), ['2027-07-14T03:30:00Z']],
    'a weekly event across the end of summer time': [
        event('DTSTART;TZID=America/New_York:20271101T090000', 'RRULE:FREQ=WEEKLY;UNTIL=20271108T140000Z'),
        ['2027-11-01T13:00:00Z', '2027-11-08T14:00:00Z'],
    ],
    'a time that the clocks skip': [
        event('DTSTART;TZID=Europe/Berlin:20270327T023000', 'RRULE:FREQ=DAILY;COUNT=3'),
        ['2027-03-27T01:30:00Z', '2027-03-28T01:30:00Z', '2027-03-29T00:30:00Z'],
    ],
    'a time that the clocks show twice': [
        event('DTSTART;TZID=Europe/Berlin:20271031T023000'),
        ['2027-10-31T00:30:00Z'],
    ],
    '29 February': [event('DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY;COUNT=2'), ['2024-02-29', '2028-02-29']],
    'the 31st of each month': [event('DTSTART:20270131', 'RRULE:FREQ=MONTHLY;COUNT=2'), ['2027-01-31', '2027-03-31']],
    'week numbers': [
        event('DTSTART:20240101T080000', 'RRULE:FREQ=YEARLY;BYWEEKNO=1;BYDAY=MO;COUNT=2'),
        ['2024-01-01T08:00:00', '2024-12-30T08:00:00'],
    ],
    'a rule in small letters that ends on a date': [
        event('DTSTART:20270301T230000Z', 'rrule:freq=daily;until=20270302;'),
        ['2027-03-01T23:00:00Z', '2027-03-02T23:00:00Z'],
    ],
    'exceptions as a date, in UTC and without a zone': [
        event(
            'DTSTART;TZID=Asia/Tokyo:20270301T080000',
            'RRULE:FREQ=DAILY;COUNT=4',
            'EXDATE;VALUE=DATE:20270301',
            'EXDATE:20270301T230000Z,20270303T080000',
        ),
        ['2027-03-03T23:00:00Z'],
    ],
    'added dates, also before the start': [
        event('DTSTART:20270301', 'RDATE;VALUE=DATE:20250101,20300101'),
        ['2025-01-01', '2027-03-01', '2030-01-01'],
    ],
    "Exchange's all-day series that ends at midnight in the east": [
        event(
            'DTSTART;VALUE=DATE:20270601',
            'RRULE:FREQ=DAILY;UNTIL=20270601T220000Z',
            'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
        ),
        ['2027-06-01', '2027-06-02'],
    ],
    'a change to this and all later occurrences': [
        ics(
            vevent('UID:u', 'DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'),
            vevent('UID:u', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T090000Z', 'DTSTART:20270302T110000Z'),
        ),
        ['2027-03-01T09:00:00Z', '2027-03-02T11:00:00Z', '2027-03-03T11:00:00Z'],
    ],
    'a rule that never matches': [
        event('DTSTART:20270101', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5'),
        ['2027-01-01'],
    ],
    'a short burst of repeats': [
        event('DTSTART:20270101T090000Z', 'RRULE:FREQ=SECONDLY;COUNT=2'),
        ['2027-01-01T09:00:00Z', '2027-01-01T09:00:01Z'],
    ],
};
for (const [name, [text, starts]] of Object.entries(STARTS)) {
    test(`occurrences of ${name}`, () => assert.deepEqual(startsOf(text), starts));
}

test('a duration in days keeps the clock time across a change of offset; one in hours does not', () => {
    const endAfter = (duration) =>
        spellEnd(occurrencesOf(event('DTSTART;TZID=Europe/Paris:20270327T120000', `DURATION:${duration}`))[0]);
    assert.deepEqual(['P1D', 'PT24H'].map(endAfter), ['2027-03-28T10:00:00Z', '2027-03-28T11:00:00Z']);
});

test('an all-day event is on the same date in every zone', () => {
    const series = parseSeries(event('DTSTART;VALUE=DATE:20270310'));
    for (const localZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].map(namedZone)) {
        const onDay = (day) => {
            const from = toInstant(localZone, Date.UTC(2027, 2, day));
            return occurrencesIn(series, {from, to: from + DAY, localZone}).map(spellStart);
        };
        assert.deepEqual([9, 10, 11].map(onDay), [[], ['2027-03-10'], []]);
    }
});

test('a parameter that lists addresses is kept whole when another is changed', () => {
    const delegates = 'DELEGATED-TO="mailto:b@b.example","mailto:c@b.example"';
    const {master} = parseSeries(event('DTSTART:20270101', `ATTENDEE;${delegates}:MAILTO:A@b.example`));
    assert.equal(master.fields.attendees[0].email, 'a@b.example');
    assert.equal(
        master.component.first('ATTENDEE').withParams({cn: 'A'}).line,
        `ATTENDEE;${delegates};CN=A:MAILTO:A@b.example`,
    );
});

const REFUSED = {
    repeat_too_dense: ['FREQ=SECONDLY', 'FREQ=MINUTELY;COUNT=10001', 'FREQ=HOURLY;BYMINUTE=0,20,40'].map((rule) =>
        event('DTSTART:20270101T090000Z', `RRULE:${rule}`),
    ),
    repeat_invalid: ['FREQ=DAILY;INTERVAL=0', 'FREQ=OFTEN', 'FREQ=DAILY;UNTIL=SOON'].map((rule) =>
        event('DTSTART:20270101', `RRULE:${rule}`),
    ),
    zone_unknown: [event('DTSTART;TZID=Atlantis:20270101T090000')],
    calendar_unreadable: [
        event('SUMMARY:No start'),
        event('DTSTART:20270230'),
        event('DTSTART:20270101', Array(20).fill('BEGIN:X')),
        'Hello',
    ],
    calendar_object_mixed: [ics(vevent('UID:a', 'DTSTART:20270101'), vevent('UID:b', 'DTSTART:20270101'))],
};
for (const [code, texts] of Object.entries(REFUSED)) {
    test(`refused as ${code}`, () => texts.forEach((text) => assert.throws(() => parseSeries(text), {code})));
}

test('repeats and zones that would take long to follow are refused', () => {
    const hourly = ['DTSTART:20270101T090000Z', 'RRULE:FREQ=HOURLY'];
    assert.equal(startsOf(event(hourly, 'DURATION:P300D'), 2).length, 2);
    for (const more of ['DURATION:P500D', 'EXRULE:FREQ=HOURLY'])
        assert.throws(() => parseSeries(event(hourly, more)), {code: 'repeat_too_dense'});

    const zoned = ics(vtimezone('Z', 1), vevent('UID:u', 'DTSTART;TZID=Z:20270101T090000'));
    for (const text of [
        zoned.replace('BYDAY=-1SU;BYMONTH=3', 'BYDAY=SU'),
        zoned.replace(/BEGIN:DAYLIGHT.*END:DAYLIGHT\r\n/s, (rule) => rule.repeat(10)),
    ]) {
        assert.throws(() => parseSeries(text), {code: 'calendar_unreadable'});
    }
});

test('the densest rules that are allowed give all their occurrences', () => {
    const year = {from: Date.UTC(2028, 0), to: Date.UTC(2029, 0)};
    const count = (rule) => occurrencesIn(parseSeries(event('DTSTART:20280101T000000Z', `RRULE:${rule}`)), year).length;
    assert.deepEqual(['FREQ=MINUTELY;INTERVAL=30', 'FREQ=SECONDLY;COUNT=10000'].map(count), [366 * 48, 10_000]);
});

test('any text and parameter survives being written and read, on lines of at most 75 bytes', () => {
    const text = fc
        .array(
            fc.oneof(fc.constantFrom(...',;:\\"^\n', '\nEND:VEVENT\n'), fc.string({unit: 'grapheme', maxLength: 30})),
        )
        .map((parts) => `a${parts.join('')}z`);
    check(
        fc.property(text, text, (summary, cn) => {
            const written = String(
                newCalendar([
                    new Component('VEVENT').setText('SUMMARY', summary).add('ATTENDEE', 'mailto:a@b.example', {cn}),
                ]),
            );
            const [read] = parseCalendar(written).children;
            assert.deepEqual(
                [read.text('SUMMARY'), read.first('ATTENDEE').params.cn, read.text('ATTENDEE')],
                [summary, cn, 'mailto:a@b.example'],
            );
            assert.ok(written.split('\r\n').every((line) => Buffer.byteLength(line) <= 75));
        }),
    );
});

test('a damaged file is read or refused, and never breaks the reader', () => {
    const lines = unfolded(
        ics(
            vtimezone('Z', 1),
            vevent(
                'UID:u',
                'DTSTART;TZID=Z:20270301T090000',
                'DURATION:PT1H',
                'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=9',
                'RDATE;VALUE=PERIOD:20270303T090000Z/PT2H',
                'EXDATE:20270308T080000Z',
                'ATTENDEE;CN="A, B":mailto:a@b.example',
                'BEGIN:VALARM',
                'ACTION:EMAIL',
                'TRIGGER:-PT5M',
                'END:VALARM',
            ),
        ),
    );
    const damage = fc.tuple(
        fc.nat(lines.length - 1),
        fc.nat(40),
        fc.nat(6),
        fc.constantFrom('', '"', ';', ':', '=', ',', '/', '-', '99999999999', '0'),
    );
    check(
        fc.property(fc.array(damage, {maxLength: 3}), (damages) => {
            const damaged = [...lines];
            for (const [line, at, length, text] of damages)
                damaged[line] = damaged[line].slice(0, at) + text + damaged[line].slice(at + length);
            try {
                const series = parseSeries(damaged.join('\n'));
                assert.ok(spanOf(series).from < spanOf(series).to);
                for (const found of occurrencesIn(series, {from: Date.UTC(2027, 0), to: Date.UTC(2028, 0)})) {
                    assert.ok(spellStart(found) <= spellEnd(found));
                }
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
            }
        }),
        1500,
    );
});

test('a weekly event keeps its weekday and clock time in any zone, and a range finds exactly its own part', () => {
    const zones = fc.constantFrom(
        'Europe/London',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Asia/Kathmandu',
        'Pacific/Auckland',
    );
    check(
        fc.property(
            zones,
            fc.integer({min: 10, max: 28}),
            fc.integer({min: 10, max: 22}),
            fc.nat(300),
            (name, day, hour, skip) => {
                const text = event(
                    `DTSTART;TZID=${name}:202701${day}T${hour}0000`,
                    'DURATION:PT30H',
                    'RRULE:FREQ=WEEKLY',
                );
                const all = occurrencesOf(text, 60);
                const walls = all.map(({from}) => toWall(namedZone(name), from));
                assert.deepEqual(
                    walls,
                    walls.map((_, week) => Date.UTC(2027, 0, day + 7 * week, hour)),
                );

                const range = {from: Date.UTC(2027, 0, skip), to: Date.UTC(2027, 0, skip + 20)};
                assert.deepEqual(
                    occurrencesIn(parseSeries(text), range).map(spellStart),
                    all.filter(({from, to}) => from < range.to && to > range.from).map(spellStart),
                );
            },
        ),
        60,
    );
});

test('the definition that we write gives the offsets that we reckon with', () => {
    for (const [name, year] of [
        ['Europe/Paris', 2027],
        ['America/New_York', 2005],
        ['Africa/Casablanca', 2027],
        ['Australia/Lord_Howe', 2027],
    ]) {
        const zone = namedZone(name);
        const described = findZone('Described', [describeZone(zone, year).set('TZID', 'Described')]);
        for (let at = Date.UTC(year, 0); at < Date.UTC(year + 1, 0); at += 5 * HOUR) {
            assert.equal(described.offsetAt(at), zone.offsetAt(at), `${name} at ${new Date(at).toISOString()}`);
        }
    }
});
