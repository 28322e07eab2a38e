import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {io} from 'socket.io-client';
import {MAX_ATTENDEES} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {assertHasLines, ics, listEvents, receiveMeetingMail, takeMeetingMail, vevent} from '../../support/calendar.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const server = await startTestServer();
after(() => server.stop());

const OLGA = 'olga@outside.example';
let accounts = 0;
const signUp = () => server.signUp(`user${++accounts}`);
const deliver = () => server.advance(0);
const answersOf = ({attendees}) => attendees.map(({status}) => status);
const seenBy = async (account) =>
    (await listEvents(account)).map(({start, title, myStatus}) => `${start} ${title} ${myStatus}`);

/** A version of Olga's meeting with `guest`. */
const meeting = (guest, {sequence = 0, hour = 10, organizer = OLGA} = {}, ...more) =>
    vevent(
        'UID:theirs',
        'DTSTAMP:20310101T000000Z',
        `SEQUENCE:${sequence}`,
        `DTSTART:20310303T${hour}0000Z`,
        'SUMMARY:Visit',
        `ORGANIZER:mailto:${organizer}`,
        `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${guest.address}`,
        ...more,
    );
const mail = (guest, method, event, more) =>
    receiveMeetingMail(server, {from: OLGA, to: guest.address, method, ...more}, event);

test('a meeting is made, answered, moved and cancelled, between two accounts and an outside attendee', async (t) => {
    const [ada, ben] = [await signUp(), await signUp()];
    const socket = io(server.url, {transports: ['websocket'], auth: {token: ben.token}});
    t.after(() => socket.close());
    await new Promise((resolve) => socket.once('connect', resolve));
    const announced = new Promise((resolve) => socket.once('event:invite', resolve));

    const {id, uid} = await ada.api.post('/events', {
        title: 'Review',
        start: '2031-03-03T10:00',
        timeZone: 'Europe/Paris',
        attendees: [ben.address, OLGA],
        reminderMinutes: 5,
    });
    const invitation = await takeMeetingMail(server, OLGA);
    assert.deepEqual([invitation.from, invitation.method], [ada.address, 'REQUEST']);
    assert.match(invitation.subject, /^Invitation: Review, Mon,? 3 Mar 2031, 10:00.+11:00 \(Europe\/Paris\)$/);
    assertHasLines(invitation.lines, 'METHOD:REQUEST', 'TZID:Europe/Paris', 'SEQUENCE:0', `UID:${uid}`);
    assert.ok(!invitation.lines.includes('BEGIN:VALARM'));

    const {eventId} = await announced;
    assert.deepEqual(await seenBy(ben), ['2031-03-03T09:00:00Z Review needsAction']);
    await assert.rejects(ben.api.patch(`/events/${eventId}`, {title: 'Mine'}), {code: 'not_organizer'});
    await ben.api.patch(`/events/${eventId}`, {reminderMinutes: 30});
    await ben.api.post(`/events/${eventId}/answer`, {status: 'accepted'});
    await mail(
        ada,
        'REPLY',
        vevent(`UID:${uid}`, `ORGANIZER:mailto:${ada.address}`, `ATTENDEE;PARTSTAT=TENTATIVE:mailto:${OLGA}`),
    );
    await deliver();
    assert.deepEqual(answersOf(await ada.api.get(`/events/${id}`)), ['accepted', 'accepted', 'tentative']);

    assert.deepEqual(answersOf(await ada.api.patch(`/events/${id}`, {title: 'Crit'})), [
        'accepted',
        'accepted',
        'tentative',
    ]);
    await deliver();
    assertHasLines((await takeMeetingMail(server, OLGA)).lines, 'SUMMARY:Crit');
    assert.deepEqual(await seenBy(ben), ['2031-03-03T09:00:00Z Crit accepted']);

    assert.deepEqual(answersOf(await ada.api.patch(`/events/${id}`, {start: '2031-03-04T10:00'})), [
        'accepted',
        'needsAction',
        'needsAction',
    ]);
    await ada.api.patch(`/events/${id}`, {reminderMinutes: 10});
    await deliver();
    assertHasLines(
        (await takeMeetingMail(server, OLGA)).lines,
        'SEQUENCE:2',
        'DTSTART;TZID=Europe/Paris:20310304T100000',
    );
    assert.deepEqual(await seenBy(ben), ['2031-03-04T09:00:00Z Crit needsAction']);
    assert.equal((await ben.api.get(`/events/${eventId}`)).reminderMinutes, 30);

    await ada.api.delete(`/events/${id}`);
    await deliver();
    assertHasLines((await takeMeetingMail(server, OLGA)).lines, 'METHOD:CANCEL', 'STATUS:CANCELLED', 'SEQUENCE:3');
    assert.deepEqual([await seenBy(ben), server.relay.outside], [[], []]);
});

test('one occurrence is cancelled, moved or answered without the others', async () => {
    const [ada, ben] = [await signUp(), await signUp()];
    const {id, uid} = await ada.api.post('/events', {
        title: 'Daily',
        start: '2031-03-03T10:00Z',
        repeat: 'FREQ=DAILY;COUNT=5',
        attendees: [ben.address, OLGA],
    });
    await takeMeetingMail(server, OLGA);
    await ada.api.delete(`/events/${id}?recurrenceId=2031-03-04T10:00:00Z`);
    const {lines} = await takeMeetingMail(server, OLGA);
    assertHasLines(lines, 'METHOD:CANCEL', 'RECURRENCE-ID:20310304T100000Z', 'SEQUENCE:1');
    assert.ok(!lines.some((line) => line.startsWith('RRULE')));
    await mail(ada, 'REPLY', vevent(`UID:${uid}`, 'SEQUENCE:0', `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${OLGA}`));
    await deliver();

    const [copy] = await listEvents(ben);
    await ben.api.post(`/events/${copy.id}/answer`, {status: 'accepted'});
    await ben.api.post(`/events/${copy.id}/answer`, {status: 'tentative', recurrenceId: '2031-03-05T10:00:00Z'});
    await ben.api.delete(`/events/${copy.id}?recurrenceId=2031-03-07T10:00:00Z`);
    await deliver();
    await ada.api.patch(`/events/${id}`, {recurrenceId: '2031-03-06T10:00:00Z', start: '2031-03-06T15:00Z'});
    await deliver();
    assertHasLines((await takeMeetingMail(server, OLGA)).lines, 'METHOD:REQUEST', 'RECURRENCE-ID:20310306T100000Z');
    assert.deepEqual(await seenBy(ben), [
        '2031-03-03T10:00:00Z Daily accepted',
        '2031-03-05T10:00:00Z Daily tentative',
        '2031-03-06T15:00:00Z Daily needsAction',
    ]);
    assert.deepEqual(
        (await listEvents(ada)).map((one) => answersOf(one).slice(1).join()),
        ['accepted,accepted', 'tentative,accepted', 'needsAction,needsAction', 'declined,accepted'],
    );

    const {sequence} = await ada.api.patch(`/events/${id}`, {location: 'Pier'});
    await takeMeetingMail(server, OLGA);
    const rethought = vevent(`UID:${uid}`, `SEQUENCE:${sequence}`, `ATTENDEE;PARTSTAT=DECLINED:mailto:${OLGA}`);
    await mail(ada, 'REPLY', rethought);
    await deliver();
    assert.equal((await seenBy(ben)).at(-1), '2031-03-07T10:00:00Z Daily declined');
    const olgas = (await listEvents(ada)).map((one) => answersOf(one)[2]);
    assert.deepEqual(olgas, ['declined', 'declined', 'needsAction', 'declined']);

    await ada.api.patch(`/events/${id}`, {attendees: [OLGA]});
    await deliver();
    assert.deepEqual([await seenBy(ben), (await takeMeetingMail(server, OLGA)).method], [[], 'REQUEST']);
});

test('both copies agree after a series with exceptions is renamed, moved and split', async () => {
    const [ada, ben] = [await signUp(), await signUp()];
    const attendees = [ben.address.replace('@', '+work@')];
    const {id} = await ada.api.post('/events', {
        title: 'A',
        start: '2031-03-03T10:00Z',
        repeat: 'FREQ=DAILY;COUNT=4',
        attendees,
    });
    await ada.api.patch(`/events/${id}`, {recurrenceId: '2031-03-04T10:00Z', location: 'Pier'});
    await deliver();
    const [copy] = await listEvents(ben);
    await ben.api.patch(`/events/${copy.id}`, {recurrenceId: '2031-03-05T10:00Z', reminderMinutes: 5});
    const agenda = async (account) =>
        (await listEvents(account)).map((one) => [one.start, one.title, one.location, answersOf(one)[1]]);

    const changes = [
        [{title: 'B'}, 4],
        [{repeat: 'FREQ=DAILY;COUNT=3'}, 3],
        [{start: '2031-03-03T12:00Z'}, 0],
        [{scope: 'following', recurrenceId: '2031-03-05T12:00Z', title: 'C'}, 2],
    ];
    for (const [change, stillAccepted] of changes) {
        await ben.api.post(`/events/${copy.id}/answer`, {status: 'accepted'});
        await deliver();
        await ada.api.patch(`/events/${id}`, change);
        await deliver();
        const seen = await agenda(ben);
        assert.deepEqual(seen, await agenda(ada));
        assert.equal(seen.filter((row) => row.includes('accepted')).length, stillAccepted);
    }
});

test("only the organiser's mail changes an event, an older one never wins, and Spam adds nothing", async () => {
    const ben = await signUp();
    const stranger = {from: 'other@outside.example'};
    await mail(ben, 'REQUEST', meeting(ben), stranger);
    await mail(ben, 'REQUEST', meeting(ben), {headers: {'X-Spam-Flag': 'YES'}});
    await mail(ben, 'REQUEST', meeting(ben, {}, 'RRULE:FREQ=SECONDLY'));
    assert.deepEqual(await seenBy(ben), []);

    await mail(
        ben,
        'REQUEST',
        meeting(ben, {sequence: 2}, 'BEGIN:VALARM', 'ACTION:EMAIL', 'TRIGGER:-PT5M', 'END:VALARM'),
    );
    await mail(ben, 'REQUEST', meeting(ben, {sequence: 1, hour: 11}));
    await mail(ben, 'CANCEL', meeting(ben, {sequence: 1}));
    for (const method of ['REQUEST', 'CANCEL']) {
        await mail(ben, method, meeting(ben, {sequence: 3, hour: 12}), stranger);
        await mail(ben, method, meeting(ben, {sequence: 3, hour: 12, organizer: stranger.from}), stranger);
    }
    assert.deepEqual(await seenBy(ben), ['2031-03-03T10:00:00Z Visit needsAction']);
    assert.equal((await listEvents(ben))[0].reminderMinutes, null);

    await mail(ben, 'CANCEL', meeting(ben, {sequence: 3}));
    await mail(ben, 'REQUEST', meeting(ben, {sequence: 2}));
    assert.deepEqual(await seenBy(ben), []);
});

test('iCloud speaks for the organisers that it names by an alias, and nobody else speaks for another', async () => {
    const ben = await signUp();
    const [icloud, stranger] = [{from: 'noreply@email.apple.com'}, {from: 'other@outside.example'}];
    const organizer = '2_OLGA@imip.me.com';
    const sentBy = (line) => line.replace('ORGANIZER', `ORGANIZER;SENT-BY="mailto:${stranger.from}"`);
    await mail(ben, 'REQUEST', meeting(ben), icloud);
    await mail(ben, 'REQUEST', meeting(ben, {organizer}).map(sentBy), stranger);
    assert.deepEqual(await seenBy(ben), []);

    await mail(ben, 'REQUEST', meeting(ben, {organizer}), icloud);
    await mail(ben, 'REQUEST', meeting(ben, {organizer, sequence: 1, hour: 11}), icloud);
    await mail(ben, 'CANCEL', meeting(ben, {organizer: '2_OTHER@imip.me.com', sequence: 2}), icloud);
    assert.deepEqual(await seenBy(ben), ['2031-03-03T11:00:00Z Visit needsAction']);
    await mail(ben, 'CANCEL', meeting(ben, {organizer, sequence: 2}), icloud);
    assert.deepEqual(await seenBy(ben), []);
});

test('an occurrence that Outlook names by its midnight is moved or cancelled', async () => {
    const ben = await signUp();
    const midnight = (day) => `RECURRENCE-ID;TZID=W. Europe Standard Time:2031030${day}T000000`;
    await mail(ben, 'REQUEST', meeting(ben, {}, 'RRULE:FREQ=DAILY;COUNT=2'));
    await mail(ben, 'REQUEST', meeting(ben, {sequence: 1, hour: 15}, midnight(3)));
    await mail(ben, 'CANCEL', meeting(ben, {sequence: 2}, midnight(4)));
    assert.deepEqual(await seenBy(ben), ['2031-03-03T15:00:00Z Visit needsAction']);
});

test("only an attendee's own, current mail changes their answer", async () => {
    const ada = await signUp();
    const pia = 'pia@outside.example';
    const {id, uid} = await ada.api.post('/events', {start: '2031-03-03'});
    await ada.api.patch(`/events/${id}`, {attendees: [OLGA, pia]});
    const {sequence} = await ada.api.patch(`/events/${id}`, {start: '2031-03-04'});
    await deliver();
    server.relay.outside.length = 0;
    const reply = (version, day, answer, ...people) =>
        vevent(
            `UID:${uid}`,
            `SEQUENCE:${version}`,
            `DTSTAMP:2031010${day}T000000Z`,
            people.map((address) => `ATTENDEE;PARTSTAT=${answer}:mailto:${address}`),
        );

    await mail(ada, 'REPLY', reply(sequence, 2, 'ACCEPTED', OLGA, pia));
    await mail(ada, 'REPLY', reply(sequence, 1, 'DECLINED', OLGA));
    await mail(ada, 'REPLY', reply(sequence - 1, 3, 'DECLINED', OLGA));
    await mail(ada, 'REPLY', reply(sequence, 3, 'DECLINED', 'other@outside.example', pia), {
        from: 'other@outside.example',
    });
    assert.deepEqual(answersOf(await ada.api.get(`/events/${id}`)), ['accepted', 'accepted', 'needsAction']);
});

test('in a mailbox that encrypts what arrives, an invitation enters the calendar only when accepted', async () => {
    const ben = await signUp();
    const [mailbox] = (await ben.api.get('/mailboxes')).items;
    await ben.api.patch(`/mailboxes/${mailbox.id}`, {encryptIncoming: true});
    await mail(ben, 'REQUEST', meeting(ben));
    const opened = {text: ics('METHOD:REQUEST', meeting(ben)), from: OLGA};

    await ben.api.post('/invitations', {...opened, status: 'declined'});
    assertHasLines(
        (await takeMeetingMail(server, OLGA)).lines,
        'METHOD:REPLY',
        `ATTENDEE;PARTSTAT=DECLINED:mailto:${ben.address}`,
    );
    await assert.rejects(ben.api.get('/invitations/event?uid=theirs'), {status: 404});

    await ben.api.post('/invitations', {...opened, status: 'accepted'});
    assert.match((await takeMeetingMail(server, OLGA)).subject, /^Accepted: Visit/);
    assert.deepEqual(await seenBy(ben), ['2031-03-03T10:00:00Z Visit accepted']);
    await ben.api.post('/invitations', {text: ics('METHOD:CANCEL', meeting(ben, {sequence: 1})), from: OLGA});
    await assert.rejects(ben.api.post('/invitations', {...opened, status: 'accepted'}), {code: 'event_cancelled'});
});

test("a colleague's change to a shared meeting goes out from its organiser", async () => {
    const [ada, ben] = [await signUp(), await signUp()];
    const team = await createTeam(ben, [ada]);
    const {id: calendarId} = await ada.api.post('/calendars', {name: 'Team', workspaceId: team.id});
    const {id} = await ada.api.post('/events', {calendarId, start: '2031-03-03', attendees: [OLGA]});
    await takeMeetingMail(server, OLGA);
    await ben.api.patch(`/events/${id}`, {start: '2031-03-05'});
    const {from, lines} = await takeMeetingMail(server, OLGA);
    assert.equal(from, ada.address);
    assertHasLines(lines, 'DTSTART;VALUE=DATE:20310305');
});

test('mail waits for the relay in order, also for a deleted event, and a failure names the attendee', async (t) => {
    const ada = await signUp();
    t.after(() => (server.relay.refuse = null));
    server.relay.refuse = () => ({responseCode: 451, message: 'Try later'});
    const gone = await ada.api.post('/events', {start: '2031-03-03', attendees: [OLGA]});
    const kept = await ada.api.post('/events', {start: '2031-03-03', attendees: ['typo@outside.example']});
    await ada.api.delete(`/events/${gone.id}`);
    await deliver();

    server.relay.refuse = (address) => address !== OLGA && {responseCode: 550, message: 'No such user'};
    for (let retry = 0; retry < 3; retry++) await server.advance(10 * MINUTE);
    assert.deepEqual(
        [(await takeMeetingMail(server, OLGA)).method, (await takeMeetingMail(server, OLGA)).method],
        ['REQUEST', 'CANCEL'],
    );
    const [{email, reason}] = (await ada.api.get(`/events/${kept.id}`)).undelivered;
    assert.match(`${email} ${reason}`, /^typo@outside.example .*No such user/);

    const crowd = Array.from({length: MAX_ATTENDEES + 1}, (_, at) => `guest${at}@outside.example`);
    await assert.rejects(ada.api.post('/events', {start: '2031-03-03', attendees: crowd}), {
        code: 'too_many_attendees',
    });
});

test('mail that was not delivered is sent by a retry, as the latest whole event and what came after', async (t) => {
    const ada = await signUp();
    t.after(() => (server.relay.refuse = null));
    server.relay.refuse = () => ({responseCode: 451, message: 'Try later'});
    async function giveUp() {
        for (let attempt = 0; attempt < 4; attempt++) await server.advance(10 * MINUTE);
    }
    const {id} = await ada.api.post('/events', {start: '2031-03-03', repeat: 'FREQ=DAILY', attendees: [OLGA]});
    await giveUp();
    await ada.api.patch(`/events/${id}`, {title: 'Renamed'});
    await giveUp();
    await ada.api.delete(`/events/${id}?recurrenceId=2031-03-04`);
    await giveUp();
    assert.equal((await ada.api.get(`/events/${id}`)).undelivered.length, 1);

    server.relay.refuse = null;
    await ada.api.post(`/events/${id}/retry`);
    await deliver();
    assertHasLines((await takeMeetingMail(server, OLGA)).lines, 'METHOD:REQUEST', 'SUMMARY:Renamed');
    assertHasLines((await takeMeetingMail(server, OLGA)).lines, 'METHOD:CANCEL', 'RECURRENCE-ID;VALUE=DATE:20310304');
    assert.deepEqual([(await ada.api.get(`/events/${id}`)).undelivered, server.relay.outside], [[], []]);
});

async function publishedBy({api}) {
    const {url, feedUrl} = await api.post(`/calendars/${(await api.get('/calendars')).items[0].id}/public`);
    return `${await server.api.get(`${url}?month=2031-03`)}${await server.api.get(feedUrl)}`;
}

test("a meeting that its attendee made private stays so after the organiser's update", async () => {
    const [ada, ben] = [await signUp(), await signUp()];
    const {id} = await ada.api.post('/events', {title: 'Interview', start: '2031-03-03', attendees: [ben.address]});
    await deliver();
    const [copy] = await listEvents(ben);
    await ben.api.patch(`/events/${copy.id}`, {private: true});
    await ben.api.post(`/events/${copy.id}/answer`, {status: 'accepted'});
    await deliver();
    await ada.api.patch(`/events/${id}`, {location: 'Pier'});
    await deliver();
    assert.equal((await listEvents(ben))[0].location, 'Pier');
    assert.match(await publishedBy(ben), /SUMMARY:Busy/);
    assert.doesNotMatch(await publishedBy(ben), /Interview|Pier/);
});

test('only the occurrences that were taken up are published, and no sender can take one up', async () => {
    const ben = await signUp();
    const alias = `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${ben.address.replace('@', '+other@')}`;
    await mail(ben, 'REQUEST', meeting(ben, {}, 'RRULE:FREQ=DAILY;COUNT=3'));
    await mail(ben, 'REQUEST', meeting(ben, {}, 'RECURRENCE-ID:20310305T100000Z').toSpliced(1, 0, alias));
    assert.doesNotMatch(`${await publishedBy(ben)} ${await seenBy(ben)}`, /SUMMARY|<li>|accepted/);

    const [{id}] = await listEvents(ben);
    await ben.api.post(`/events/${id}/answer`, {status: 'accepted', recurrenceId: '2031-03-04T10:00Z'});
    await takeMeetingMail(server, OLGA);
    const published = await publishedBy(ben);
    assert.deepEqual(published.match(/<li>|DTSTART.*|RRULE/g), ['<li>', 'DTSTART:20310304T100000Z']);
});
