// Uses the product a little, and saves what its server and a device then hold as releases/VERSION.json.gz.
import {execFileSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {mock} from 'node:test';
import {onlineManager} from '@tanstack/react-query';
import {beginDraft} from '../../../helpers/compose/begin.js';
import {holdAttachment} from '../../../helpers/compose/draft.js';
import {saveDraft} from '../../../helpers/compose/drafts.js';
import {queueMail} from '../../../helpers/compose/outbox.js';
import {createKeyring} from '../../../helpers/keys/keyring.js';
import {DOMAINS, PASSPHRASE} from '../../support/accounts.js';
import {vcard} from '../../support/contacts.js';
import {createDavClient} from '../../support/dav.js';
import {signUpWithDevice} from '../../support/keys.js';
import {lines} from '../../support/lineClient.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';
import {readDevice, saveRelease, shown} from './releases.js';

const EVENT = lines(
    ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:test', 'BEGIN:VEVENT', 'UID:choir', 'DTSTAMP:20260101T000000Z'],
    ...['DTSTART;TZID=Europe/Paris:20260302T190000', 'DURATION:PT2H', 'RRULE:FREQ=WEEKLY;COUNT=6', 'SUMMARY:Chorale'],
    ...['END:VEVENT', 'END:VCALENDAR'],
);

const server = await startTestServer();
const signUp = async (name) =>
    signUpWithDevice(
        server,
        name,
        await createKeyring({address: `${name}@${DOMAINS[0]}`, name, passphrase: PASSPHRASE}),
    );
const [ada, ben] = [await signUp('ada'), await signUp('ben')];
const {api, device} = ada;

const label = await api.post('/labels', {scope: 'mail', name: 'Réunion'});
await ada.receive({subject: 'Plain', attachments: [{name: 'long.txt', bytes: Buffer.alloc(200_000, 'long ')}]});
const plain = await api.patch(`/messages/${(await ada.find('Plain')).id}`, {starred: true, labelIds: [label.id]});
const sealed = await ben.sendSealed({to: [ada.address]});
await ada.open(sealed);
await ada.settled((await ada.sendSealed({to: [ben.address]})).id);

const dav = createDavClient(server.url, ada);
const put = (tree, path, body) => dav.request('PUT', `/dav/${tree}/${ada.address}/${path}`, {body});
await put('files', 'small.txt', 'A few words.');
await put('files', 'large.txt', Buffer.alloc(300_000, 'large '));
await put('calendars', 'personal/choir.ics', EVENT);
await put('contacts', 'personal/zoe.vcf', vcard('VERSION:3.0', 'UID:zoe', 'FN:Zoë Marin', 'EMAIL:zoe@example.org'));
const team = await createTeam(ada, [ben]);

async function write(subject, security) {
    const {draft, files} = await beginDraft(device, {to: ben.address});
    const notes = holdAttachment(files, {name: 'notes.txt', mime: 'text/plain', bytes: Buffer.from('Attached words')});
    return [{...draft, subject, security, attachments: [notes]}, files];
}
for (const security of ['plain', 'encrypted'])
    await saveDraft(device, ...(await write(`A draft, ${security}`, security)));
await device.queue.flush();
mock.method(onlineManager, 'isOnline', () => false);
for (const security of ['plain', 'encrypted'])
    await queueMail(device, ...(await write(`Unsent, ${security}`, security)));

const {items: files} = await api.get('/files');
const [calendar] = (await api.get('/calendars')).items;
const paths = [
    ...['/account', '/mailboxes', `/workspaces/${team.id}`, '/contacts', `/messages/${plain.id}/raw`],
    ...['folders', 'messages'].map((what) => `${ada.path}/${what}`),
    ...files.map(({id}) => `/files/${id}`),
    `/events?calendarId=${calendar.id}&from=2026-03-01T00:00:00Z&to=2026-05-01T00:00:00Z`,
];
const answers = {};
for (const path of paths) answers[path] = shown(await api.get(path));
const blobs = {};
for await (const key of server.ctx.blobs.keys())
    blobs[key] = (await buffer(server.ctx.blobs.read(key))).toString('base64');

const {DATABASE_URL, SECRET_KEY} = server.environment;
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', DATABASE_URL], {encoding: 'utf8'});
await saveRelease(JSON.parse(await readFile('package.json')).version, {
    time: server.clock.now(),
    secretKey: SECRET_KEY,
    // Without the lines that only psql understands.
    database: dump.replace(/^\\(un)?restrict .*$/gm, ''),
    blobs,
    device: await readDevice(ada.disk),
    answers,
});
await server.stop();
process.exit();
