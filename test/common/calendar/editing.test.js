import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {editEvent, newEvent, withoutOccurrences} from '../../../common/calendar/edits.js';
import {spellStart} from '../../../common/calendar/occurrences.js';
import {parseSeries} from '../../../common/calendar/series.js';
import {ics, occurrencesOf, startsOf, unfolded, vevent, vtimezone} from '../../support/calendar.js';

const author = {address: 'ada@letterlock.test', name: 'Ada'};
const create = (fields) => String(newEvent('u', {title: 'A', ...fields}, author));
const split = (text, changes) => editEvent(parseSeries(String(text)), {scope: 'all', ...changes}, author, 'later');
const edit = (text, changes) => String(split(text, changes).calendar);
const remove = (text, choice) => withoutOccurrences(parseSeries(String(text)), choice);
const agendaOf = (text) => occurrencesOf(text).map((found) => `${spellStart(found)} ${found.instance.fields.title}`);

/** Mondays at nine from 1 March 2027; the second is deleted and the third renamed. */
function mondays() {
    const series = create({start: '2027-03-01T09:00:00Z', repeat: 'FREQ=WEEKLY;BYDAY=MO;COUNT=4'});
    const thinned = remove(series, {scope: 'this', recurrenceId: '2027-03-08T09:00:00Z'});
    return edit(thinned, {scope: 'this', recurrenceId: '2027-03-15T09:00:00Z', title: 'B'});
}

test('an edit changes its own lines and no others', () => {
    const original = ics(
        'X-WR-NOTE:kept',
        vtimezone('Ours, alone', 2),
        vevent(
            'UID:u',
            'SUMMARY;LANGUAGE=de:Alt',
            'DTSTART;TZID="Ours, alone":20270301T090000',
            'DURATION:PT45M',
            'RRULE:INTERVAL=1;FREQ=DAILY',
            'X-ODD;b="1","2";A=x:a;b,c\\q',
            'GEO:1.50;2.00',
            'BEGIN:VALARM',
            'ACTION:DISPLAY',
            'TRIGGER;VALUE=DURATION:-PT60M',
            'END:VALARM',
        ),
    );
    const edited = edit(original, {
        title: 'Neu',
        start: '2027-03-01T07:00:00Z',
        end: '2027-03-01T07:45:00Z',
        reminderMinutes: null,
        attendees: [],
    });
    assert.deepEqual(unfolded(edited), unfolded(original.replace('SUMMARY;LANGUAGE=de:Alt', 'SUMMARY:Neu')));
    assert.ok(
        unfolded(edit(original, {start: '2027-03-01T10:00:00Z'})).includes(
            'DTSTART;TZID="Ours, alone":20270301T120000',
        ),
    );
});

test('a new event has its zone defined, its guests invited and its reminder as an EMAIL alarm', () => {
    const lines = unfolded(
        create({
            start: '2027-07-01T09:00',
            timeZone: 'Europe/Paris',
            reminderMinutes: 90,
            attendees: [{email: 'ben@b.example'}],
            repeat: 'FREQ=DAILY;UNTIL=20270703',
        }),
    );
    const expected = [
        'TZID:Europe/Paris',
        'DTSTART;TZID=Europe/Paris:20270701T090000',
        'RRULE:FREQ=DAILY;UNTIL=20270703T215959Z',
        'ACTION:EMAIL',
        'TRIGGER:-PT1H30M',
        'ORGANIZER;CN=Ada:mailto:ada@letterlock.test',
        'ATTENDEE;PARTSTAT=NEEDS-ACTION;RSVP=TRUE;ROLE=REQ-PARTICIPANT:mailto:ben@b.example',
    ];
    assert.deepEqual(
        expected.filter((line) => !lines.includes(line)),
        [],
    );
});

test('one occurrence is changed or deleted without the others', () => {
    assert.deepEqual(agendaOf(mondays()), [
        '2027-03-01T09:00:00Z A',
        '2027-03-15T09:00:00Z B',
        '2027-03-22T09:00:00Z A',
    ]);
});

test('moving all occurrences takes the deleted and changed ones along', () => {
    const moved = edit(mondays(), {recurrenceId: '2027-03-22T09:00:00Z', start: '2027-03-23T14:00:00Z'});
    assert.deepEqual(agendaOf(moved), ['2027-03-02T14:00:00Z A', '2027-03-16T14:00:00Z B', '2027-03-23T14:00:00Z A']);
    assert.deepEqual(agendaOf(edit(mondays(), {start: '2027-03-01'})), [
        '2027-03-01 A',
        '2027-03-15 B',
        '2027-03-22 A',
    ]);
});

test('a series that starts later in the day keeps its last occurrence', () => {
    const series = create({start: '2027-03-01T09:00:00Z', repeat: 'FREQ=DAILY;UNTIL=20270302T090000Z'});
    assert.deepEqual(startsOf(edit(series, {start: '2027-03-01T17:00:00Z'})), [
        '2027-03-01T17:00:00Z',
        '2027-03-02T17:00:00Z',
    ]);
});

test('the rule follows an occurrence that is moved to another day', () => {
    const moved = (start, repeat, recurrenceId, to) =>
        startsOf(edit(create({start, repeat}), {recurrenceId, start: to}), 3);
    assert.deepEqual(moved('2027-01-12', 'FREQ=MONTHLY;BYDAY=2TU', '2027-04-13', '2027-04-15'), [
        '2027-01-21',
        '2027-02-18',
        '2027-03-18',
    ]);
    assert.deepEqual(moved('2027-03-01', 'FREQ=WEEKLY;BYDAY=MO,WE', '2027-03-10', '2027-03-11'), [
        '2027-03-01',
        '2027-03-04',
        '2027-03-08',
    ]);
    assert.deepEqual(moved('2026-11-30', 'FREQ=MONTHLY', '2027-01-30', '2027-02-02'), [
        '2026-12-02',
        '2027-01-02',
        '2027-02-02',
    ]);
});

test('a new rule keeps an occurrence that was changed; no rule leaves the one being edited', () => {
    assert.deepEqual(agendaOf(edit(mondays(), {repeat: 'FREQ=MONTHLY;COUNT=2'})), [
        '2027-03-01T09:00:00Z A',
        '2027-03-15T09:00:00Z B',
        '2027-04-01T09:00:00Z A',
    ]);
    assert.deepEqual(startsOf(edit(mondays(), {recurrenceId: '2027-03-22T09:00:00Z', repeat: null})), [
        '2027-03-22T09:00:00Z',
    ]);
});

test('"this and following" splits a series anywhere without losing or doubling an occurrence', () => {
    const rules = fc.constantFrom(
        'FREQ=DAILY;INTERVAL=9;COUNT=9',
        'FREQ=WEEKLY;BYDAY=MO,FR;INTERVAL=2;UNTIL=20270601',
        'FREQ=MONTHLY;BYDAY=1MO;COUNT=8',
    );
    const kinds = fc.constantFrom(
        {start: '2027-03-01'},
        {start: '2027-03-01T09:00'},
        {start: '2027-03-01T23:30', timeZone: 'America/Denver'},
    );
    fc.assert(
        fc.property(rules, kinds, fc.nat(6), fc.integer({min: 1, max: 6}), (repeat, kind, gone, at) => {
            const whole = create({...kind, repeat});
            const series = remove(whole, {scope: 'this', recurrenceId: startsOf(whole)[gone]});
            const starts = startsOf(series);
            const {calendar, following} = split(series, {scope: 'following', recurrenceId: starts[at], title: 'B'});
            assert.deepEqual(
                [...agendaOf(calendar), ...agendaOf(following)],
                starts.map((start, index) => `${start} ${index < at ? 'A' : 'B'}`),
            );
        }),
        {seed: 7, numRuns: 80},
    );
});

test('deleting from the first occurrence on, or the only one left, leaves nothing', () => {
    assert.equal(remove(mondays(), {scope: 'following', recurrenceId: '2027-03-01T09:00:00Z'}), null);
    const first = remove(mondays(), {scope: 'following', recurrenceId: '2027-03-15T09:00:00Z'});
    assert.equal(remove(first, {scope: 'this', recurrenceId: '2027-03-01T09:00:00Z'}), null);
});

test('an end before the start, and an occurrence that does not exist, are refused', () => {
    assert.throws(() => create({start: '2027-03-02', end: '2027-03-01'}), {code: 'event_ends_early'});
    assert.throws(() => edit(mondays(), {scope: 'this', recurrenceId: '2027-03-08T09:00:00Z'}), {code: 'not_found'});
});

test('"this and following" from an added date, or from a skipped hour, leaves the later ones where they were', () => {
    const cases = [
        ['DTSTART:20270301T090000Z', 'RRULE:FREQ=WEEKLY;COUNT=4', 'RDATE:20270303T150000Z'],
        ['DTSTART;TZID=Europe/Berlin:20270321T023000', 'RRULE:FREQ=WEEKLY;COUNT=4'],
    ];
    for (const series of cases.map((lines) => ics(vevent('UID:u', lines)))) {
        const [first, second, third, ...rest] = startsOf(series);
        const {calendar, following} = split(series, {scope: 'following', recurrenceId: second, title: 'B'});
        assert.deepEqual([startsOf(calendar), startsOf(following)], [[first], [second, third, ...rest]]);
        assert.deepEqual(startsOf(remove(following, {scope: 'following', recurrenceId: third})), [second]);
    }
});

test('a time in the second pass of a repeated hour is kept', () => {
    for (const start of ['2027-10-31T00:30:00Z', '2027-10-31T01:15:00Z']) {
        const end = '2027-10-31T01:30:00Z';
        const [{from, to}] = occurrencesOf(create({start, end, timeZone: 'Europe/Berlin'}));
        assert.deepEqual([from, to], [start, end].map(Date.parse));
    }
});

test("a zone's name is written as other programs know it, however someone typed it before", () => {
    const written = (timeZone) => /DTSTART;TZID=(.*):/.exec(create({start: '2027-03-01T09:00', timeZone}))[1];
    for (const name of ['Europe/Oslo', 'Asia/Kolkata']) {
        written(name.toUpperCase());
        assert.deepEqual([written(name.toLowerCase()), written(name)], [name, name]);
    }
});

test('a huge count means no end, and an hourly rule that never matches is not followed for centuries', () => {
    const read = (start, repeat) => parseSeries(create({start, repeat})).rules[0];
    const week = [Date.UTC(2027, 2, 1), Date.UTC(2027, 2, 7)];
    assert.equal(read('0100-01-01', 'FREQ=DAILY;COUNT=99999999999').between(...week).length, 7);
    assert.throws(() => read('2027-03-01T00:00', 'FREQ=HOURLY;COUNT=50000'), {code: 'repeat_too_dense'});
    assert.equal(read('2027-03-01T00:00', 'FREQ=HOURLY;INTERVAL=2;BYHOUR=3').lastWall, week[0]);
    assert.equal(read('2028-03-01T00:00', 'FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=29').lastWall, Infinity);
});

test('an empty end or RECURRENCE-ID counts as none, and a name loses its escapes', () => {
    const lines = ['UID:u', 'DTSTART:20270301T090000Z', 'DTEND:', 'RECURRENCE-ID:'];
    const {master} = parseSeries(ics(vevent(lines, 'ORGANIZER;CN=Berg\\, Olga:MAILTO:olga@outside.example')));
    assert.deepEqual([master.to, master.fields.organizerName], [master.from, 'Berg, Olga']);
});
