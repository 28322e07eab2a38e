import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY, HOUR, MINUTE} from '../../../common/units.js';
import {stampOf} from '../../../server/calendar/meetings/versions.js';
import {ics, importFile, listEvents, vevent} from '../../support/calendar.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const server = await startTestServer();
await server.startCopy();
after(() => server.stop());

const inMinutes = (minutes) => new Date(server.clock.now().getTime() + minutes * MINUTE).toISOString();
const advanceTo = (time) => server.advance(Date.parse(time) - server.clock.now());

// Counted at the relay, since a second copy would be dropped on arrival.
const handedOver = [];
let relayIsDown = false;
server.relay.refuse = (address) =>
    relayIsDown ? {responseCode: 451, message: 'Try later'} : void handedOver.push(address);
const mailsTo = ({address}) => handedOver.filter((recipient) => recipient === address).length;

test('one reminder goes out on time with two servers running, and again only if the start is edited', async () => {
    const ada = await server.signUp('ada');
    const {id} = await ada.api.post('/events', {title: 'Dentist', start: inMinutes(10), reminderMinutes: 5});
    await server.advance(4 * MINUTE);
    assert.equal(mailsTo(ada), 0);
    await server.advance(MINUTE);
    assert.equal(mailsTo(ada), 1);
    assert.ok((await listEvents(ada))[0].reminderSentAt);

    assert.ok((await ada.api.patch(`/events/${id}`, {title: 'Doctor', reminderMinutes: 6})).reminderSentAt);
    await server.advance(3 * MINUTE);
    assert.equal(mailsTo(ada), 1);
    assert.equal((await ada.api.patch(`/events/${id}`, {start: inMinutes(20)})).reminderSentAt, null);
    await server.advance(15 * MINUTE);
    assert.equal(mailsTo(ada), 2);
});

test('a missed reminder goes out late only while its event lasts, and a refused one is tried again', async () => {
    const ben = await server.signUp('ben');
    await ben.api.post('/events', {title: 'Over', start: inMinutes(10), end: inMinutes(20), reminderMinutes: 5});
    await ben.api.post('/events', {title: 'Running', start: inMinutes(11), end: inMinutes(180), reminderMinutes: 5});
    relayIsDown = true;
    await server.advance(HOUR);
    relayIsDown = false;
    await server.startCopy();
    await server.advance(5 * MINUTE);
    assert.deepEqual(
        (await listEvents(ben)).map(({reminderSentAt}) => Boolean(reminderSentAt)),
        [false, true],
    );
    assert.equal(mailsTo(ben), 1);
});

test('each occurrence has its reminder, a deleted one none, and a changed one its own', async () => {
    const cleo = await server.signUp('cleo');
    const {id} = await cleo.api.post('/events', {
        start: inMinutes(30),
        repeat: 'FREQ=DAILY;COUNT=4',
        reminderMinutes: 10,
    });
    const [, second, , fourth] = await listEvents(cleo);
    await cleo.api.delete(`/events/${id}?recurrenceId=${second.recurrenceId}`);
    await cleo.api.patch(`/events/${id}`, {recurrenceId: fourth.recurrenceId, reminderMinutes: 36 * 60});
    const {items} = await cleo.api.get('/reminders');
    assert.deepEqual(
        items.map(({start, dueAt}) => (Date.parse(start) - Date.parse(dueAt)) / MINUTE),
        [10, 36 * 60, 10],
    );
    const counts = [];
    for (const step of [21 * MINUTE, DAY, 13 * HOUR, 11 * HOUR, DAY]) {
        await server.advance(step);
        counts.push(mailsTo(cleo));
    }
    assert.deepEqual(counts, [1, 1, 2, 3, 3]);
});

test('changing "this and following" does not repeat a reminder, and a declined meeting has none', async () => {
    const [hal, ida] = [await server.signUp('hal'), await server.signUp('ida')];
    await hal.api.post('/events', {
        start: inMinutes(10 - DAY / MINUTE),
        repeat: 'FREQ=DAILY;COUNT=3',
        reminderMinutes: 5,
    });
    await server.advance(6 * MINUTE);
    const [, {id, recurrenceId}] = await listEvents(hal);
    assert.ok((await hal.api.patch(`/events/${id}`, {scope: 'following', recurrenceId, title: 'B'})).reminderSentAt);
    await server.advance(MINUTE);
    assert.equal(mailsTo(hal), 1);
    await server.advance(DAY);
    assert.equal(mailsTo(hal), 2);

    await hal.api.post('/events', {start: inMinutes(10), attendees: [ida.address]});
    await server.advance(0);
    const [copy] = await listEvents(ida);
    await ida.api.patch(`/events/${copy.id}`, {reminderMinutes: 5});
    await ida.api.post(`/events/${copy.id}/answer`, {status: 'declined'});
    assert.deepEqual((await ida.api.get('/reminders')).items, []);
    await server.advance(6 * MINUTE);
    assert.equal(mailsTo(ida), 1, 'only the invitation');
});

test('imported alarms remind the importer, never the address that they name, and not at once', async () => {
    const dan = await server.signUp('dan');
    const alarmed = (uid, minutes) =>
        vevent(
            `UID:${uid}`,
            `DTSTART:${stampOf(new Date(inMinutes(minutes)))}`,
            'DURATION:PT2H',
            'BEGIN:VALARM',
            'ACTION:EMAIL',
            'TRIGGER:-P0DT0H30M0S',
            'ATTENDEE:mailto:other@outside.example',
            'END:VALARM',
        );
    await importFile(dan, (await dan.api.get('/calendars')).items[0], ics(alarmed('due', 10), alarmed('later', 60)));
    await server.advance(MINUTE);
    assert.equal(mailsTo(dan), 0);
    await server.advance(30 * MINUTE);
    assert.deepEqual([mailsTo(dan), server.relay.outside], [1, []]);
});

test('in a shared calendar the reminder goes to whoever set it, while they may read it', async () => {
    const [eve, finn] = [await server.signUp('eve'), await server.signUp('finn')];
    const team = await createTeam(eve, [finn]);
    const {id: calendarId} = await finn.api.post('/calendars', {name: 'Team', workspaceId: team.id});
    await finn.api.post('/events', {
        calendarId,
        start: inMinutes(10),
        repeat: 'FREQ=DAILY;COUNT=2',
        reminderMinutes: 5,
    });
    await server.advance(6 * MINUTE);
    assert.deepEqual((await eve.api.get('/reminders')).items, []);
    await team.remove(finn);
    assert.deepEqual((await finn.api.get('/reminders')).items, []);
    await server.advance(DAY);
    assert.deepEqual([eve, finn].map(mailsTo), [0, 1]);
});

test('reminders keep their clock time across a change to summer time, for all-day events too', async () => {
    const gus = await server.signUp('gus');
    await gus.api.post('/events', {
        start: '2041-03-25T09:00',
        timeZone: 'Europe/Berlin',
        repeat: 'FREQ=WEEKLY',
        reminderMinutes: 15,
    });
    await gus.api.post('/events', {start: '2041-04-03', reminderMinutes: 60});
    for (const [sent, due] of ['2041-03-25T07:45Z', '2041-04-01T06:45Z', '2041-04-02T21:00Z'].entries()) {
        await advanceTo(new Date(Date.parse(due) - MINUTE).toISOString());
        assert.equal(mailsTo(gus), sent);
        await advanceTo(due);
        assert.equal(mailsTo(gus), sent + 1);
    }
});
