import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sql from 'sql-template-tag';
import {SEND_RETRY_DELAYS} from '../../../common/limits.js';
import {tag, xmlDocument} from '../../../server/dav/xml.js';
import {
    assertHasLines,
    ics,
    listEvents,
    receiveMeetingMail,
    takeMeetingMail,
    unfolded,
    vevent,
    vtimezone,
} from '../../support/calendar.js';
import {createDavClient} from '../../support/dav.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const server = await startTestServer();
after(() => server.stop());

async function signUp(local) {
    const account = await server.signUp(local);
    const dav = createDavClient(server.url, account);
    const home = `/dav/calendars/${account.address}/`;
    const request = (method, path, body, headers) => dav.request(method, home + path, {body, headers});
    return {
        ...account,
        dav,
        home,
        request,
        put: (path, body, headers) => request('PUT', path, body, {'content-type': 'text/calendar', ...headers}),
    };
}
const [ada, ben] = [await signUp('ada'), await signUp('ben')];

const range = (name, start, end) => tag(name, '', {start: `${start}T000000Z`, ...(end && {end: `${end}T000000Z`})});
const named =
    (element) =>
    (name, ...inner) =>
        tag(element, inner.join(''), {name});
const [component, property, parameter] = ['C:comp-filter', 'C:prop-filter', 'C:param-filter'].map(named);

function query(filter, data = '') {
    const body = tag('D:prop', tag('C:calendar-data', data)) + tag('C:filter', component('VCALENDAR', filter));
    return ada.dav.report(`${ada.home}work/`, 'C:calendar-query', body);
}
const found = async (filter) => (await query(filter)).map(({name}) => name).sort();

const OBJECTS = {
    weekly: ics(
        vtimezone('W. Europe Standard Time', 1),
        vevent(
            'UID:weekly',
            'DTSTART;TZID=W. Europe Standard Time:20310317T090000',
            'DURATION:PT1H',
            'RRULE:FREQ=WEEKLY',
            'SUMMARY:Stand-up',
            'BEGIN:VALARM',
            'ACTION:EMAIL',
            'TRIGGER:-P1D',
            'END:VALARM',
        ),
        vevent(
            'UID:weekly',
            'RECURRENCE-ID:20310324T080000Z',
            'DTSTART:20310326T080000Z',
            'DTEND:20310326T090000Z',
            'SUMMARY:Moved',
        ),
    ),
    once: ics(
        vevent(
            'UID:once',
            'DTSTART:20310326T083000Z',
            'DTEND:20310326T100000Z',
            'x-odd;B="1":é',
            'ATTENDEE;ROLE=CHAIR:mailto:a@b.example',
        ),
    ),
    holiday: ics(vevent('UID:holiday', 'DTSTART;VALUE=DATE:20310328', 'TRANSP:TRANSPARENT')),
    chore: ics('BEGIN:VTODO', 'UID:chore', 'DUE:20310327T120000Z', 'X-APPLE-SORT-ORDER:7', 'END:VTODO').replaceAll(
        '\r',
        '',
    ),
};

test('MKCALENDAR and PROPPATCH set the name and colour that the app shows', async () => {
    const properties = tag('D:displayname', 'Work') + tag('I:calendar-color', '#FF2968FF');
    assert.equal(
        (await ada.request('MKCALENDAR', 'work/', xmlDocument('C:mkcalendar', tag('D:set', tag('D:prop', properties)))))
            .status,
        201,
    );
    await ada.dav.proppatch(
        `${ada.home}personal/`,
        tag('I:calendar-color', '#112233') + tag('C:calendar-timezone', ics(vtimezone('Europe/Rome', 1))),
    );
    const {items} = await ada.api.get('/calendars');
    assert.deepEqual(
        items.map(({name, color, timeZone}) => [name, color, timeZone]),
        [
            ['Personal', '#112233', 'Europe/Rome'],
            ['Work', '#FF2968', null],
        ],
    );
    const listed = await ada.dav.propfind(ada.home, ['I:calendar-color', 'C:calendar-timezone'], 1);
    assert.deepEqual(
        listed.slice(1).map(({name}) => name),
        ['personal', 'work', 'inbox', 'outbox'],
    );
    assert.match(listed[1].props['C:calendar-timezone'], /TZID:Europe\/Rome/);
});

test('events and to-dos come back byte for byte, and bad data is refused with the reason', async () => {
    for (const [name, text] of Object.entries(OBJECTS)) {
        const {status, headers} = await ada.put(`work/${name}`, text);
        const read = await ada.request('GET', `work/${name}`);
        assert.deepEqual([status, read.text, read.headers.get('etag')], [201, text, headers.get('etag')]);
    }
    assert.equal((await listEvents(ada, {to: '2031-03-18'}))[0].reminderMinutes, 24 * 60);
    const refused = await ada.put(
        'work/bad',
        ics(vevent('UID:bad', 'DTSTART:20310101T000000Z', 'RRULE:FREQ=SECONDLY')),
    );
    assert.match(`${refused.status} ${refused.text}`, /^403 .*valid-calendar-data.*times a day/s);
    assert.match((await ada.put('work/once', OBJECTS.once.replace('UID:', 'UID:new'))).text, /no-uid-conflict/);
    assert.match((await ada.put('work/twin', OBJECTS.once)).text, /no-uid-conflict/);
});

test('of PUTs that race only one wins, and a full account can only shorten an event', async () => {
    const cleo = await signUp('cleo');
    const lunch = (title, uid = 'lunch') => ics(vevent(`UID:${uid}`, 'DTSTART:20310317T120000Z', `SUMMARY:${title}`));
    const race = async (put) =>
        (await Promise.all(['Soup', 'Salad', 'Stew'].map(put))).map(({status}) => status).sort();

    const create = (title) => cleo.put('personal/lunch.ics', lunch(title), {'if-none-match': '*'});
    assert.deepEqual(await race(create), [201, 412, 412]);
    const etag = (await cleo.request('GET', 'personal/lunch.ics')).headers.get('etag');
    const edit = (title) => cleo.put('personal/lunch.ics', lunch(`More ${title}`), {'if-match': etag});
    assert.deepEqual(await race(edit), [204, 412, 412]);
    assert.deepEqual(await race((title) => cleo.put(`personal/${title}.ics`, lunch(title, 'tea'))), [201, 409, 409]);

    await server.ctx.db.run(sql`update users set quota_bytes = 1 where id = ${cleo.id}`);
    assert.equal((await cleo.put('personal/lunch.ics', lunch('A much longer title'))).status, 507);
    assert.equal((await cleo.put('personal/lunch.ics', lunch('Pie'))).status, 204);
    assert.equal((await cleo.request('GET', 'personal/lunch.ics')).text, lunch('Pie'));
});

test('a query finds objects by kind, time, text, parameter and alarm', async () => {
    const during = (...days) => range('C:time-range', ...days);
    const cases = [
        [component('VEVENT'), ['holiday', 'once', 'weekly']],
        [component('VEVENT', during('20310324', '20310325')), []],
        [component('VEVENT', during('20310326', '20310328')), ['once', 'weekly']],
        [component('VEVENT', during('20310328', '20310329')), ['holiday']],
        [component('VEVENT', during('20990101')), ['weekly']],
        [component('VEVENT', property('SUMMARY', tag('C:text-match', 'MOVED'))), ['weekly']],
        [
            component('VEVENT', property('UID', tag('C:text-match', 'once', {'negate-condition': 'yes'}))),
            ['holiday', 'weekly'],
        ],
        [component('VEVENT', property('ATTENDEE', parameter('ROLE', tag('C:text-match', 'chair')))), ['once']],
        [component('VEVENT', component('VALARM', during('20310330', '20310331'))), ['weekly']],
        [component('VEVENT', component('VALARM', during('20310331', '20310401'))), []],
        [component('VTODO', property('COMPLETED', tag('C:is-not-defined')), during('20310327', '20310328')), ['chore']],
        [component('VTODO', during('20310328')), []],
    ];
    for (const [filter, names] of cases) assert.deepEqual(await found(filter), names, filter);
    await assert.rejects(found(component('VEVENT', tag('C:time-range', '', {start: 'now'}))), {text: /valid-filter/});
});

test('expansion gives each occurrence in UTC, and too many are refused', async () => {
    const weekly = component('VEVENT', property('RRULE'));
    const [{props}] = await query(weekly, range('C:expand', '20310320', '20310401'));
    assert.deepEqual(
        unfolded(props['C:calendar-data']).filter((line) => /^(DTSTART|RECURRENCE-ID|RRULE|TZID)/.test(line)),
        [
            'RECURRENCE-ID:20310324T080000Z',
            'DTSTART:20310326T080000Z',
            'DTSTART:20310331T070000Z',
            'RECURRENCE-ID:20310331T070000Z',
        ],
    );

    const part = named('C:comp')('VCALENDAR', named('C:comp')('VTODO', named('C:prop')('UID')));
    assert.deepEqual(unfolded((await query(component('VTODO'), part))[0].props['C:calendar-data']), [
        'BEGIN:VCALENDAR',
        'BEGIN:VTODO',
        'UID:chore',
        'END:VTODO',
        'END:VCALENDAR',
    ]);

    await ada.put('work/hourly', ics(vevent('UID:hourly', 'DTSTART:20310101T000000Z', 'RRULE:FREQ=HOURLY')));
    await assert.rejects(
        query(
            component('VEVENT', property('UID', tag('C:text-match', 'hourly'))),
            range('C:expand', '20310101', '21310101'),
        ),
        {text: /max-instances/},
    );
    await ada.request('DELETE', 'work/hourly');
});

test("free-busy joins overlapping events, leaves out transparent ones, and keeps others' time private", async () => {
    const busy = ['FREEBUSY;FBTYPE=BUSY:20310326T080000Z/20310326T100000Z'];
    const {text} = await ada.request(
        'REPORT',
        'work/',
        xmlDocument('C:free-busy-query', range('C:time-range', '20310320', '20310330')),
        {depth: '1'},
    );
    assert.deepEqual(text.match(/^FREEBUSY.*Z/gm), busy);

    const question = ics(
        'METHOD:REQUEST',
        'BEGIN:VFREEBUSY',
        'DTSTART:20310320T000000Z',
        'DTEND:20310330T000000Z',
        `ATTENDEE:mailto:${ada.address}`,
        'END:VFREEBUSY',
    );
    assert.deepEqual((await ada.request('POST', 'outbox/', question)).text.match(/^FREEBUSY.*Z/gm), busy);
    assert.match((await ben.request('POST', 'outbox/', question)).text, /3\.8;No authority/);
});

test('an edit in the app syncs, with the other properties kept and the reminder as an EMAIL alarm', async () => {
    const {syncToken} = await ada.dav.sync(`${ada.home}work/`);
    const {id} = (await listEvents(ada, {to: '2031-04-01'})).find(({uid}) => uid === 'once');
    await ada.api.patch(`/events/${id}`, {reminderMinutes: 15});
    assert.deepEqual(
        (await ada.dav.sync(`${ada.home}work/`, syncToken)).map(({name}) => name),
        ['once'],
    );
    assertHasLines(
        unfolded((await ada.request('GET', 'work/once')).text),
        ...unfolded(OBJECTS.once),
        'ACTION:EMAIL',
        'TRIGGER:-PT15M',
    );
});

test('a shared calendar shows its privileges, and follows a change of rights', async () => {
    const team = await createTeam(ada, [ben]);
    const {id} = await ada.api.post('/calendars', {name: 'Team', workspaceId: team.id});
    for (const [right, status, mayWrite] of [
        ['read', 403, false],
        ['write', 201, true],
    ]) {
        await team.grant(ben, id, right);
        const [{elements}] = await ben.dav.propfind(`${ben.home}${id}/`, ['D:current-user-privilege-set']);
        assert.equal(JSON.stringify(elements).includes('D:write'), mayWrite);
        assert.equal((await ben.put(`${id}/chore`, OBJECTS.chore)).status, status);
    }
    await team.remove(ben);
    assert.equal((await ben.request('GET', `${id}/chore`)).status, 404);
});

test('uploading or deleting a meeting that is over mails nobody, but a series that goes on invites', async () => {
    const meeting = (guest, ...lines) =>
        ics(
            vevent(
                `UID:${guest}`,
                'DTSTART:20150505T120000Z',
                `ORGANIZER:mailto:${ada.address}`,
                `ATTENDEE:mailto:${guest}`,
                ...lines,
            ),
        );
    await ada.put('personal/over', meeting('then@outside.example'));
    assert.equal((await ada.request('DELETE', 'personal/over')).status, 204);
    await ada.put('personal/yearly', meeting('still@outside.example', 'RRULE:FREQ=YEARLY'));
    await server.advance(0);
    await takeMeetingMail(server, 'still@outside.example');
    assert.deepEqual(server.relay.outside, []);
});

test("a meeting made in a phone's calendar invites, is answered from another, and is cancelled", async () => {
    const olga = 'olga@outside.example';
    const meeting = (organizer, summary = 'Lunch') =>
        ics(
            vevent(
                `UID:by ${organizer}`,
                'DTSTAMP:20300101T000000Z',
                'DTSTART:20300505T120000Z',
                `SUMMARY:${summary}`,
                `ORGANIZER:mailto:${organizer}`,
                `ATTENDEE:mailto:${ben.address}`,
                `ATTENDEE:mailto:${olga}`,
                'ATTENDEE;SCHEDULE-AGENT=CLIENT:mailto:told@outside.example',
            ),
        );
    await ada.put('personal/not-mine', meeting(ben.address));
    const created = await ada.put('personal/lunch', meeting(ada.address));
    await server.advance(0);
    assert.equal((await takeMeetingMail(server, olga)).from, ada.address);
    assert.deepEqual(server.relay.outside, []);

    const [, {name}] = await ben.dav.propfind(`${ben.home}personal/`, ['D:getetag'], 1);
    const invitation = unfolded((await ben.request('GET', `personal/${name}`)).text).join('\r\n');
    await ben.put(
        `personal/${name}`,
        invitation.replace('NEEDS-ACTION', 'ACCEPTED').replace('SUMMARY', 'SEQUENCE:5\r\nSUMMARY'),
    );
    await server.advance(0);

    const tagged = {'if-schedule-tag-match': created.headers.get('schedule-tag')};
    assert.equal((await ada.put('personal/lunch', meeting(ada.address, 'Brunch'), tagged)).status, 204);
    assert.equal((await ada.put('personal/lunch', meeting(ada.address), tagged)).status, 412);
    assertHasLines(
        unfolded((await ada.request('GET', 'personal/lunch')).text),
        `ATTENDEE;PARTSTAT=ACCEPTED;SCHEDULE-STATUS=1.1:mailto:${ben.address}`,
    );
    await server.advance(0);
    assert.deepEqual(
        (await listEvents(ben)).map(({title, myStatus}) => [title, myStatus]),
        [['Brunch', 'accepted']],
    );

    await takeMeetingMail(server, olga);
    await ada.request('DELETE', 'personal/lunch');
    await server.advance(0);
    assert.deepEqual([(await takeMeetingMail(server, olga)).method, await listEvents(ben)], ['CANCEL', []]);
});

test("SCHEDULE-STATUS follows the mail to each guest in the organiser's copy, and is mailed to none", async () => {
    const ada = await server.signUp('host');
    const [quick, lost] = ['quick@outside.example', 'lost@outside.example'];
    server.relay.refuse = (address) => (address === lost ? {responseCode: 550, message: 'Unknown'} : undefined);
    const {id, uid, calendarId} = await ada.api.post('/events', {start: '2031-03-03', attendees: [quick, lost]});
    async function statuses() {
        const lines = unfolded(await ada.api.get(`/calendars/${calendarId}/export`));
        return lines.flatMap((line) => /SCHEDULE-STATUS=([\d.]+)/.exec(line)?.[1] ?? []);
    }
    assert.deepEqual(await statuses(), ['1.1', '1.1']);
    assert.doesNotMatch(String((await takeMeetingMail(server, quick)).lines), /SCHEDULE-STATUS/);

    const people = [`ORGANIZER:mailto:${ada.address}`, `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${quick}`];
    await receiveMeetingMail(server, {from: quick, to: ada.address, method: 'REPLY'}, vevent(`UID:${uid}`, people));
    for (const delay of [0, ...SEND_RETRY_DELAYS]) await server.advance(delay);
    assert.deepEqual(await statuses(), ['2.0', '5.1']);

    server.relay.refuse = null;
    await ada.api.post(`/events/${id}/retry`);
    await takeMeetingMail(server, lost);
    assert.deepEqual(await statuses(), ['2.0', '1.1']);
});

test('an invitation fails and is sent again though the account has no room for its SCHEDULE-STATUS', async () => {
    const dora = await signUp('dora');
    const lost = 'astray@outside.example';
    server.relay.refuse = (address) => (address === lost ? {responseCode: 550, message: 'Unknown'} : undefined);
    const people = [`ORGANIZER:mailto:${dora.address}`, `ATTENDEE:mailto:${lost}`];
    const text = ics(vevent('UID:tea', 'DTSTART:20310317T120000Z', people));
    // The second stores it without the status, as release 1.0.0 did.
    for (const status of [201, 204]) assert.equal((await dora.put('personal/tea.ics', text)).status, status);
    await server.ctx.db.run(sql`update users set quota_bytes = 1 where id = ${dora.id}`);
    for (const delay of [0, ...SEND_RETRY_DELAYS]) await server.advance(delay);

    server.relay.refuse = null;
    const [event] = await listEvents(dora);
    await dora.api.post(`/events/${event.id}/retry`);
    assert.equal((await takeMeetingMail(server, lost)).method, 'REQUEST');
});
