// Moving out and deletion, on the sample accounts, which have some of everything.
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {promisify} from 'node:util';
import sql from 'sql-template-tag';
import yauzl from 'yauzl';
import {DAY, MB, MINUTE} from '../../../common/units.js';
import {seedUnlessDone} from '../../../dev/seed.js';
import {addRecoveryAddress} from '../../support/codes.js';
import {everyItem} from '../../support/client.js';
import {connectImap} from '../../support/imap.js';
import {findLeaks, readServerPlaces} from '../../support/leaks.js';
import {auditAndStop, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben, workspace;
before(async () => {
    server = await startTestServer();
    ({
        people: {ada, ben},
        workspace,
    } = await seedUnlessDone(server.ctx));
    await server.advance(MINUTE);
});
after(() => auditAndStop(server));

async function unzip(bytes) {
    const zip = await promisify(yauzl.fromBuffer)(bytes, {lazyEntries: true});
    const files = new Map();
    for await (const entry of zip.eachEntry())
        files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
    return files;
}

const isOwn = ({workspaceId}) => !workspaceId;

/** What a person sees in the mailboxes, calendars and books that pass the filter. */
async function holdings({api}, filter) {
    const lines = [];
    const those = async (path) => (await api.get(path)).items.filter(filter);
    for (const {id} of await those('/mailboxes')) {
        for (const folder of (await api.get(`/mailboxes/${id}/folders`)).items) {
            const messages = await everyItem(api, `/mailboxes/${id}/messages?folder=${folder.id}`);
            lines.push(...messages.map(({subject, read, sentAt}) => `${folder.name}: ${subject} ${read} ${sentAt}`));
        }
    }
    const [from, to] = [-30, 90].map((days) => new Date(Math.floor(Date.now() / DAY + days) * DAY).toISOString());
    for (const {id} of await those('/calendars')) {
        const events = await everyItem(api, `/events?calendarId=${id}&from=${from}&to=${to}`);
        lines.push(...events.map(({title, start}) => `Event: ${title} ${start}`));
    }
    for (const {id} of await those('/address-books')) {
        lines.push(
            ...(await everyItem(api, `/contacts?bookId=${id}`)).map(({name, emails}) => `Contact: ${name} ${emails}`),
        );
    }
    return lines.sort();
}

test('the parts of an export import into a new account with nothing missing', async () => {
    const bytes = randomBytes(MB);
    await ada.api.upload('/files', {name: 'Große Datei.bin', bytes});
    const zip = await ada.api.get('/account/export');
    const files = await unzip(zip);
    assert.ok(bytes.equals(files.get('drive/Große Datei.bin')));
    assert.ok([...files.values()].some((file) => file.includes(ada.encryptedPrivateKey.trim())));

    const moved = await signUpForMail(server, 'moved');
    const firstOf = async (path) => `${path}/${(await moved.api.get(path)).items[0].id}/import`;
    const importers = {ics: await firstOf('/calendars'), vcf: await firstOf('/address-books')};
    await moved.api.upload(`${moved.path}/import`, {name: 'export.zip', bytes: zip});
    for (const [name, bytes] of files) {
        const importer = !name.startsWith('drive/') && importers[name.split('.').at(-1)];
        if (importer) await moved.api.upload(importer, {name, bytes});
    }
    const original = await holdings(ada, isOwn);
    assert.ok(original.length > 40);
    assert.deepEqual(await holdings(moved, isOwn), original);
});

test('an export link works once', async () => {
    const {url} = await ben.api.post('/account/export');
    assert.ok((await unzip(await server.api.get(url))).size > 0);
    await assert.rejects(server.api.get(url), {status: 404});
});

test('deletion closes everything at once, and the purge leaves only what others own', async () => {
    const secret = Buffer.from('Only Ada knows this. '.repeat(20_000));
    const file = await ada.api.upload('/files', {name: 'diary.txt', bytes: secret});
    const {url} = await ada.api.post(`/files/${file.id}/public`);
    const solo = await createTeam(ada, [], 'Her own workspace');
    const recoveryAddress = await addRecoveryAddress(server, ada);
    const imap = await connectImap(server.ports.imap, ada);
    const ownedIds = await server.ctx.db.column(sql`select id from resources where owner_user_id = ${ada.id}`);
    const askForDeletion = (password) => ada.api.post('/account/deletion', {password});

    await assert.rejects(askForDeletion('a slip'), {status: 403, code: 'wrong_password'});
    await assert.rejects(askForDeletion(ada.password), {status: 409, code: 'hand_over_workspaces'});
    await ada.api.patch(`/workspaces/${workspace.id}/members/${ben.id}`, {role: 'admin'});
    const seenByBen = await holdings(ben, () => true);
    await askForDeletion(ada.password);

    assert.match(await imap.line(), /^\* BYE/);
    await assert.rejects(ada.api.get('/account'), {status: 401});
    await assert.rejects(server.api.post('/auth/login', ada), {status: 401});
    await assert.rejects(server.api.get(url), {status: 404});
    await assert.rejects(server.receive({from: '', to: ada.address, raw: 'Subject: Late\r\n\r\n'}), {
        responseCode: 550,
    });

    for (let day = 0; day < 30; day += 2) await server.advance(2 * DAY);
    const traces = [ada.id, solo.id, recoveryAddress, 'Only Ada knows this', 'diary.txt', ...ownedIds];
    assert.deepEqual(findLeaks(await readServerPlaces(server), traces), []);
    const seenNow = await holdings(ben, () => true);
    assert.deepEqual(
        seenByBen.filter((line) => !seenNow.includes(line)),
        [],
    );
    await assert.rejects(server.signUp('ada'), {code: 'address_taken'});
});
