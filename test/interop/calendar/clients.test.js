import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {assertHasLines, ics, listEvents, takeMeetingMail, unfolded, vevent, vtimezone} from '../../support/calendar.js';
import {startTestServer} from '../../support/server.js';

const run = promisify(execFile);
const server = await startTestServer();
after(() => server.stop());

const WEEKLY = ics(
    vtimezone('W. Europe Standard Time', 1),
    vevent(
        'UID:weekly',
        'DTSTART;TZID=W. Europe Standard Time:20310317T090000',
        'DTEND;TZID=W. Europe Standard Time:20310317T100000',
        'RRULE:FREQ=WEEKLY;COUNT=3',
        'SUMMARY:Crème brûlée',
        'X-KEPT;X-WHY="a;b":c',
        'BEGIN:VALARM',
        'ACTION:AUDIO',
        'TRIGGER:-PT5M',
        'END:VALARM',
    ),
);

test('vdirsyncer syncs additions, edits and deletions both ways, and loses no property', async (t) => {
    const ada = await server.signUp('ada');
    const root = await mkdtemp(path.join(os.tmpdir(), 'letterlock-vdir-'));
    t.after(() => rm(root, {recursive: true}));
    const [folder, config] = [path.join(root, 'personal'), path.join(root, 'config')];
    await mkdir(folder);
    const sections = {
        general: {status_path: path.join(root, 'status')},
        'pair calendars': {a: 'local', b: 'remote', collections: ['from b'], metadata: ['color', 'displayname']},
        'storage local': {type: 'filesystem', path: root, fileext: '.ics'},
        'storage remote': {type: 'caldav', url: server.url, username: ada.address, password: ada.password},
    };
    const lines = Object.entries(sections).flatMap(([name, values]) => [
        `[${name}]`,
        ...Object.entries(values).map(([key, value]) => `${key} = ${JSON.stringify(value)}`),
    ]);
    await writeFile(config, lines.join('\n'));
    const vdirsyncer = (command) => run('vdirsyncer', ['--config', config, command]);
    const read = (name) => readFile(path.join(folder, name), 'utf8');

    const made = await ada.api.post('/events', {title: 'From the app', start: '2031-03-01'});
    await writeFile(path.join(folder, 'weekly.ics'), WEEKLY);
    for (const command of ['discover', 'metasync', 'sync']) await vdirsyncer(command);
    assert.deepEqual([await read('displayname'), await read('color')], ['Personal', '#007AFF']);

    const weekly = (await listEvents(ada)).at(-1);
    assert.deepEqual([weekly.title, weekly.start], ['Crème brûlée', '2031-03-31T07:00:00Z']);
    await ada.api.patch(`/events/${weekly.id}`, {location: 'Kitchen'});
    await writeFile(path.join(folder, `${made.uid}.ics`), (await read(`${made.uid}.ics`)).replace('the app', 'a file'));
    await vdirsyncer('sync');
    assertHasLines(unfolded(await read('weekly.ics')), ...unfolded(WEEKLY), 'LOCATION:Kitchen');
    assert.equal((await ada.api.get(`/events/${made.id}`)).title, 'From a file');

    await ada.api.delete(`/events/${made.id}`);
    await rm(path.join(folder, 'weekly.ics'));
    await vdirsyncer('sync');
    assert.deepEqual([await listEvents(ada), await readdir(folder)], [[], ['color', 'displayname']]);
});

test("Python's caldav client makes a calendar, searches, expands, completes a to-do and invites", async () => {
    const ben = await server.signUp('ben');
    const python = run('/usr/bin/python3', [
        path.join(import.meta.dirname, 'client.py'),
        server.url,
        ben.address,
        ben.password,
    ]);
    python.child.stdin.end(WEEKLY);
    assert.deepEqual(JSON.parse((await python).stdout), {
        calendars: ['Personal', 'Python'],
        addresses: [`mailto:${ben.address}`],
        found: ['Renamed'],
        starts: ['2031-03-24T08:00:00+00:00', '2031-03-31T07:00:00+00:00'],
        busy: 2,
        kept: true,
        openTodos: [1, 0],
        eventsLeft: 0,
    });
    assert.equal((await takeMeetingMail(server, 'olga@outside.example')).method, 'REQUEST');
});
