import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {agenda, event} from '../../../common/calendar/schemas.js';
import {MAX_CALENDAR_FILE_BYTES, MAX_EVENT_BYTES, OCCURRENCES_PER_PAGE} from '../../../common/limits.js';
import calendarFeature from '../../../server/calendar/feature.js';
import {ics, importFile, listEvents, unfolded, vevent, vtimezone} from '../../support/calendar.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const ada = await server.signUp('ada');
after(async () => {
    const faults = await calendarFeature.audit(server.ctx);
    await server.stop();
    assert.deepEqual(faults, []);
});

async function newCalendar(fields) {
    const calendar = await ada.api.post('/calendars', {name: 'Work', ...fields});
    const list = (query) => listEvents(ada, {calendarId: calendar.id, ...query});
    return {
        ...calendar,
        list,
        add: (event) => ada.api.post('/events', {calendarId: calendar.id, ...event}),
        agenda: async (query) => (await list(query)).map(({start, title}) => `${start} ${title}`),
    };
}

test('an account has a personal calendar that stays, and others that it can change and delete', async () => {
    const [personal] = (await ada.api.get('/calendars')).items;
    assert.deepEqual([personal.name, personal.right, personal.ownerId], ['Personal', 'manage', ada.id]);
    await assert.rejects(ada.api.delete(`/calendars/${personal.id}`), {code: 'personal_calendar'});

    const work = await newCalendar();
    const {id} = await work.add({start: '2031-03-01'});
    const changed = await ada.api.patch(`/calendars/${work.id}`, {name: 'Studio', color: '#123456'});
    assert.deepEqual([changed.name, changed.color], ['Studio', '#123456']);
    await ada.api.delete(`/calendars/${work.id}`);
    await assert.rejects(ada.api.get(`/events/${id}`), {status: 404});
});

test('a range lists instants, dates and floating times in order, with what reaches into it', async () => {
    const work = await newCalendar();
    await work.add({title: 'Floating', start: '2031-03-25T12:00'});
    await work.add({title: 'Trip', start: '2031-03-20', end: '2031-03-26'});
    await work.add({title: 'Weekly', start: '2031-03-03T09:00', timeZone: 'Europe/Berlin', repeat: 'FREQ=WEEKLY'});
    const range = {from: '2031-03-24T00:00:00+01:00', to: '2031-04-01'};
    assert.deepEqual(await work.agenda(range), [
        '2031-03-20 Trip',
        '2031-03-24T08:00:00Z Weekly',
        '2031-03-25T12:00:00 Floating',
        '2031-03-31T07:00:00Z Weekly',
    ]);

    const flat = (await work.list(range)).map((item) => event.strict().parse(item));
    const {events, occurrences} = agenda.parse(
        await ada.api.get(`/agenda?${new URLSearchParams({...range, calendarId: work.id})}`),
    );
    assert.deepEqual(
        occurrences.map(([at, start, end, recurrenceId]) => ({
            ...events[at],
            start,
            end,
            recurrenceId,
            reminderSentAt: null,
        })),
        flat,
    );
    await assert.rejects(work.list({from: 'yesterday'}), {code: 'time_invalid'});
});

test('rules without end come in pages that skip and repeat nothing, and one that never matches ends', async () => {
    const work = await newCalendar();
    await work.add({title: 'Never', start: '2031-01-01', repeat: 'FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30'});
    assert.deepEqual(await work.agenda({to: '9999-01-01'}), ['2031-01-01 Never']);

    for (const title of 'ABC')
        await work.add({title, start: '2031-01-02T00:00Z', end: '2031-01-02T05:00Z', repeat: 'FREQ=HOURLY'});
    const path = `/events?calendarId=${work.id}&from=2031-01-02&to=9999-01-01`;
    const first = await ada.api.get(path);
    const second = await ada.api.get(`${path}&cursor=${first.nextCursor}`);
    const items = [...first.items, ...second.items];
    assert.equal(new Set(items.map(({title, start}) => title + start)).size, 2 * OCCURRENCES_PER_PAGE);
    assert.ok(items.every(({start}, at) => Date.parse(start) === Date.UTC(2031, 0, 2, Math.floor(at / 3))));
    await ada.api.delete(`/calendars/${work.id}`);
});

test('this, following and all occurrences can be changed, moved to another calendar and deleted', async () => {
    const [work, home] = [await newCalendar(), await newCalendar()];
    const {id} = await work.add({title: 'A', start: '2031-03-01', repeat: 'FREQ=DAILY;COUNT=5'});
    await ada.api.patch(`/events/${id}`, {recurrenceId: '2031-03-02', title: 'B'});
    const later = await ada.api.patch(`/events/${id}`, {
        scope: 'following',
        recurrenceId: '2031-03-04',
        title: 'C',
        calendarId: home.id,
    });
    await ada.api.patch(`/events/${id}`, {location: 'Pier'});
    await ada.api.delete(`/events/${id}?recurrenceId=2031-03-01`);
    assert.deepEqual(
        (await work.list()).map(({title, location}) => title + location),
        ['BPier', 'APier'],
    );
    assert.deepEqual(await home.agenda(), ['2031-03-04 C', '2031-03-05 C']);

    await ada.api.delete(`/events/${later.id}?scope=following&recurrenceId=2031-03-05`);
    await ada.api.delete(`/events/${id}`);
    assert.deepEqual([await work.agenda(), await home.agenda()], [[], ['2031-03-04 C']]);
});

test('a repeated request makes one event, and an edit of a stale copy is refused', async () => {
    const work = await newCalendar();
    const wish = {id: randomUUID(), title: 'Once', start: '2031-03-01'};
    const [{etag}] = await Promise.all([work.add(wish), work.add(wish)]);
    await ada.api.patch(`/events/${wish.id}`, {title: 'Newer', etag});
    await assert.rejects(ada.api.patch(`/events/${wish.id}`, {title: 'Stale', etag}), {status: 412});
    assert.deepEqual(await work.agenda(), ['2031-03-01 Newer']);
});

const FILE = ics(
    vevent('UID:a', 'RECURRENCE-ID;TZID=Own:20310302T090000', 'DTSTART;TZID=Own:20310302T110000', 'SUMMARY:Später'),
    vevent('UID:bad', 'DTSTART:soon', 'SUMMARY:Broken'),
    vevent('DTSTART;VALUE=DATE:20310305', 'SUMMARY:No UID'),
    vevent('UID:same', 'DTSTART;VALUE=DATE:20310306', 'SUMMARY:One'),
    vevent('UID:same', 'DTSTART;VALUE=DATE:20310307', 'SUMMARY:Other'),
    ['BEGIN:VTODO', 'UID:t', 'SUMMARY:Chore', 'END:VTODO'],
    vevent(
        'UID:a',
        'DTSTART;TZID=Own:20310301T090000',
        'RRULE:FREQ=DAILY;COUNT=2',
        'SUMMARY:Café',
        'X-KEPT;A=b:c',
        `ORGANIZER:mailto:${ada.address}`,
        'ATTENDEE:mailto:guest@outside.example',
    ),
    vtimezone('Own', 2),
);
const FILE_AGENDA = [
    '2031-03-01T07:00:00Z Café',
    '2031-03-02T09:00:00Z Später',
    '2031-03-05 No UID',
    '2031-03-06 One',
    '2031-03-07 Other',
];

test('an import reports what it skipped, mails nobody, and adds nothing the second time', async () => {
    const work = await newCalendar();
    const skipped = [{name: 'Broken', reason: 'calendar_unreadable', message: 'DTSTART "soon" is not a date or time.'}];
    assert.deepEqual(await importFile(ada, work, FILE), {added: 5, updated: 0, duplicates: 0, skipped});
    assert.deepEqual(await importFile(ada, work, FILE), {added: 0, updated: 0, duplicates: 5, skipped});
    assert.deepEqual(await work.agenda(), FILE_AGENDA);
    assert.equal((await importFile(ada, work, FILE.replace('SUMMARY:Café', 'SUMMARY:Tea\r\nSEQUENCE:1'))).updated, 1);
    await server.advance(0);
    assert.deepEqual(server.relay.outside, []);
});

const SAVED_AS = {
    'Unix line ends and a byte-order mark': `\ufeff${FILE.replaceAll('\r\n', '\n')}`,
    'old Mac line ends': FILE.replaceAll('\r\n', '\r'),
    'UTF-16': Buffer.from(`\ufeff${FILE}`, 'utf16le'),
    'Windows-1252': Buffer.from(FILE, 'latin1'),
    'a fold inside a character': Buffer.from(
        Buffer.from(FILE).toString('latin1').replace('\xc3', '\xc3\r\n '),
        'latin1',
    ),
    'two copies joined': FILE + FILE,
};
for (const [form, bytes] of Object.entries(SAVED_AS)) {
    test(`a file with ${form} imports like a clean one`, async () => {
        const work = await newCalendar();
        await importFile(ada, work, bytes);
        assert.deepEqual(await work.agenda(), FILE_AGENDA);
    });
}

test('a file that is cut short, too large or no calendar says so', async () => {
    const work = await newCalendar();
    const sized = (uid, size) => vevent(`UID:${uid}`, 'DTSTART:20310101', `DESCRIPTION:${'x'.repeat(size)}`);
    const cut = ics(vevent('UID:cut', 'DTSTART:20310101')).slice(0, -30);
    const report = await importFile(
        ada,
        work,
        ics(sized('fits', 0.9 * MAX_EVENT_BYTES), sized('large', MAX_EVENT_BYTES)) + cut,
    );
    assert.deepEqual(
        [report.added, ...report.skipped.map(({reason}) => reason)],
        [1, 'calendar_unreadable', 'event_too_large'],
    );
    await assert.rejects(importFile(ada, work, 'Subject,Start Date\n'), {code: 'not_a_calendar'});
    await assert.rejects(importFile(ada, work, Buffer.alloc(MAX_CALENDAR_FILE_BYTES + 1)), {status: 413});
});

test('an export imports again with every property, and zones of the same name kept apart', async () => {
    const [work, copy] = [await newCalendar({name: 'A/B'}), await newCalendar()];
    await importFile(ada, work, FILE);
    await importFile(
        ada,
        work,
        ics(vtimezone('Own', 5), vevent('UID:east', 'DTSTART;TZID=Own:20310310T090000', 'SUMMARY:East')),
    );
    const exported = await ada.api.get(`/calendars/${work.id}/export`);
    assert.ok(
        ['X-KEPT;A=b:c', 'SUMMARY:Chore', 'DTSTART;VALUE=DATE:20310305'].every((line) =>
            unfolded(exported).includes(line),
        ),
    );
    await importFile(ada, copy, exported);
    assert.deepEqual(await copy.agenda(), [...FILE_AGENDA, '2031-03-10T04:00:00Z East']);

    const files = new Map();
    for await (const {path, open} of calendarFeature.exportFiles(server.ctx, ada.actor)) files.set(path, open);
    assert.equal(files.size, (await ada.api.get('/calendars')).items.length);
    assert.deepEqual(Buffer.concat(await files.get('calendars/A_B.ics')().toArray()), exported);
});

test('a published calendar shows no address and no private detail, until it is revoked', async () => {
    const work = await newCalendar({name: 'Open <days>'});
    const guest = 'guest@outside.example';
    await work.add({
        title: 'Tour <b>',
        description: `Ask ${guest}`,
        start: '2031-03-03T09:00',
        timeZone: 'Europe/Paris',
        attendees: [guest],
        reminderMinutes: 5,
    });
    const secret = await work.add({
        title: 'Secret',
        location: 'Secret',
        start: '2031-03-04',
        private: true,
        repeat: 'FREQ=DAILY;COUNT=2',
    });
    await ada.api.patch(`/events/${secret.id}`, {recurrenceId: '2031-03-05', description: 'Secret'});

    const {url, feedUrl} = await ada.api.post(`/calendars/${work.id}/public`);
    assert.match(url, /\/[\w-]{32}$/);
    const [page, feed] = [String(await server.api.get(url)), unfolded(await server.api.get(feedUrl)).join('\n')];
    assert.match(page, /Open &lt;days&gt;.*March 2031.*9:00.*Tour &lt;b&gt;.*Busy.*Busy/s);
    assert.match(feed, /SUMMARY:Tour <b>.*RRULE:FREQ=DAILY.*SUMMARY:Busy/s);
    assert.doesNotMatch(page + feed, /Secret|outside\.example|letterlock\.test/);

    await ada.api.delete(`/calendars/${work.id}/public`);
    await ada.api.post(`/calendars/${work.id}/public`);
    for (const link of [url, feedUrl]) assert.equal((await server.api.request('GET', link)).status, 404);
});
