import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {Readable} from 'node:stream';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import * as openpgp from 'openpgp';
import sql from 'sql-template-tag';
import {MAX_DAV_LOCK_TIME} from '../../../common/limits.js';
import {MB, SECOND} from '../../../common/units.js';
import {revokeCredentials} from '../../../server/accounts/credentials.js';
import {tag} from '../../../server/dav/xml.js';
import {trashItem} from '../../../server/drive/trash.js';
import {transact} from '../../../server/storage/database.js';
import {createDavClient} from '../../support/dav.js';
import {countBlobs, LOCK_REQUEST, newDriveUser, openRequest, stopAudited} from '../../support/drive.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => stopAudited(server));

const newUser = () => newDriveUser(server);
const lock = async (user, path) => (await user.send('LOCK', path, {}, LOCK_REQUEST)).headers.get('lock-token');

test("Finder's chunked PUT under a lock stores the whole body, or fails visibly", async () => {
    const ada = await newUser();
    const bytes = randomBytes(MB);
    const headers = {if: `(${await lock(ada, 'film.mov')})`, 'x-expected-entity-length': bytes.length};
    const chunks = [bytes.subarray(0, 1000), bytes.subarray(1000)];
    assert.equal((await ada.put('film.mov', Readable.from(chunks), headers)).status, 204);
    assert.equal((await ada.put('film.mov', Readable.from(chunks.slice(1)), headers)).status, 400);
    assert.equal((await ada.put('film.mov', '', headers)).status, 400);
    assert.ok((await ada.send('GET', 'film.mov')).bytes.equals(bytes));

    for (const name of ['._film.mov', '.DS_Store']) await ada.put(name, 'notes');
    assert.deepEqual([(await ada.davNames()).length, await ada.names()], [3, ['film.mov']]);
});

test("Explorer's empty PUT, LOCK, PROPPATCH, PUT and UNLOCK leave the file with its modified time", async () => {
    const ada = await newUser();
    const time = 'Tue, 05 Mar 2019 08:30:00 GMT';
    const windows = (name, value) => tag(`{urn:schemas-microsoft-com:}Win32${name}`, value);
    const times = ['CreationTime', 'LastAccessTime', 'LastModifiedTime'].map((name) => windows(name, time)).join('');

    assert.equal((await ada.put('Budget.xlsx', '')).status, 201);
    const token = await lock(ada, 'Budget.xlsx');
    const held = {if: `(${token})`};
    const [{statuses}] = await ada.dav.proppatch(
        ada.davPath('Budget.xlsx'),
        times + windows('FileAttributes', '00000020'),
        held,
    );
    assert.deepEqual(Object.values(statuses), [200, 200, 200, 200]);
    assert.equal((await ada.put('Budget.xlsx', 'cells', held)).status, 204);
    assert.equal((await ada.send('UNLOCK', 'Budget.xlsx', {'lock-token': token})).status, 204);

    const {text, headers} = await ada.send('GET', 'Budget.xlsx');
    const [file] = await ada.list();
    assert.deepEqual([text, headers.get('last-modified'), file.updatedAt], ['cells', time, '2019-03-05T08:30:00.000Z']);
    assert.equal((await ada.api.get(`/files/${file.id}/versions`)).items.length, 1);
    await ada.put('Budget.xlsx', 'edited later');
    assert.notEqual((await ada.list())[0].updatedAt, file.updatedAt);
});

test('a client may ask for a folder by HEAD, and need not know the type of a file', async () => {
    const ada = await newUser();
    await ada.send('MKCOL', 'Work');
    for (const [path, status] of Object.entries({'': 200, Work: 200, 'Work/': 200, 'Play/': 404})) {
        assert.equal((await ada.send('HEAD', path)).status, status, path);
    }
    for (const type of ['', 'unknown', 'text/plain, text/plain']) {
        assert.ok((await ada.put('scan.pdf', 'x', {'content-type': type})).status < 300, type);
        assert.equal((await ada.send('GET', 'scan.pdf')).headers.get('content-type'), 'application/pdf');
    }
});

test('a listing has what clients noted on each file, short or long', async () => {
    const ada = await newUser();
    const notes = {long: 'x'.repeat(20_000), short: 'y'};
    for (const [name, note] of Object.entries(notes)) {
        await ada.put(name, '');
        await ada.dav.proppatch(ada.davPath(name), tag('{urn:example}note', note));
    }
    const listed = (await ada.dav.propfind(ada.davPath(''), null, 1)).slice(1);
    assert.deepEqual(Object.fromEntries(listed.map(({name, props}) => [name, props['{urn:example}note']])), notes);
});

test('an upload that breaks off leaves the old file whole, and no blob', async () => {
    const ada = await newUser();
    await ada.put('thesis.txt', 'years of work');
    const blobs = await countBlobs(server);
    const headers = {authorization: ada.dav.authorization, 'content-length': 2 * MB};
    const {request} = openRequest(server.url + ada.davPath('thesis.txt'), {method: 'PUT', headers});
    request.write(randomBytes(MB));
    await eventually(async () => (await countBlobs(server)) > blobs);
    request.destroy();
    await eventually(async () => (await countBlobs(server)) === blobs);
    assert.equal((await ada.send('GET', 'thesis.txt')).text, 'years of work');
});

test('a download that is read slowly arrives whole, and one that is dropped disturbs nothing', async () => {
    const ada = await newUser();
    const bytes = randomBytes(20 * MB);
    await ada.put('film', bytes);
    async function begin() {
        const {request} = openRequest(server.url + ada.davPath('film'), {
            headers: {authorization: ada.dav.authorization},
        });
        return (await once(request.end(), 'response'))[0];
    }
    const [stalled, dropped] = await Promise.all([begin(), begin()]);
    dropped.destroy();
    assert.ok((await ada.send('GET', 'film')).bytes.equals(bytes));
    assert.ok(Buffer.concat(await stalled.toArray()).equals(bytes));
});

test('of several clients that create one name at once, one does, and nothing is lost', async () => {
    const ada = await newUser();
    const race = (path, headers) => Promise.all([...'abcd'].map((text) => ada.put(path, text, headers)));
    const guarded = await race('once', {'if-none-match': '*'});
    assert.deepEqual(guarded.map(({status}) => status).sort(), [201, 412, 412, 412]);

    await race('any');
    const [file] = await ada.list();
    assert.equal((await ada.api.get(`/files/${file.id}/versions`)).items.length, 4);
    const folders = await Promise.all([1, 2, 3].map(() => ada.send('MKCOL', 'folder')));
    assert.deepEqual(folders.map(({status}) => status).sort(), [201, 405, 405]);
});

test('small files sent at once stay within the quota, and stop with their password', async () => {
    const ada = await newUser();
    await server.ctx.db.run(sql`update users set quota_bytes = 1000 where id = ${ada.id}`);
    const statuses = async (names, text) =>
        (await Promise.all([...names].map((name) => ada.put(name, text)))).map(({status}) => status).sort();
    await statuses('abcd', '');
    assert.deepEqual(await statuses('efgh', 'x'.repeat(600)), [201, 507, 507, 507]);
    await revokeCredentials(server.ctx, ada.id);
    assert.deepEqual(await statuses('ijkl', 'x'), [401, 401, 401, 401]);
});

test('a file is refused, not lost, when its folder is deleted while it waits for the drive', async () => {
    const ada = await newUser();
    const folder = await ada.makeFolder('Old');
    const {answer} = await transact(server.ctx, async (ctx) => {
        await trashItem(ctx, ada.actor, folder.id);
        const answer = ada.put('Old/late.txt', 'x');
        const someoneWaits = sql`
            select exists (select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock')`;
        await eventually(() => server.ctx.db.value(someoneWaits));
        return {answer};
    });
    assert.equal((await answer).status, 404);
});

test('an editor that saves by renaming keeps the history and the link', async () => {
    const ada = await newUser();
    const file = await ada.upload('notes.md', 'first');
    const {url} = await ada.api.post(`/files/${file.id}/public`);
    await ada.put('.notes.md.tmp', 'second');
    assert.equal((await ada.transfer('MOVE', '.notes.md.tmp', 'notes.md')).status, 204);
    assert.deepEqual(
        [String(await server.api.get(url)), await ada.davNames(), await ada.trash()],
        ['second', ['notes.md'], []],
    );
    assert.equal(String(await ada.api.get(`/files/${file.id}?version=${file.versionId}`)), 'first');
});

test('a program that sets the old file aside while it saves keeps the history, labels and link', async () => {
    const ada = await newUser();
    const {id} = await ada.upload('Offer.docx', 'first');
    const label = await ada.api.post('/labels', {scope: 'drive', name: 'Sent'});
    await ada.api.put(`/files/${id}/labels/${label.id}`);
    const {url} = await ada.api.post(`/files/${id}/public`);
    async function save(asideName) {
        await ada.put('~WRD0000.tmp', asideName);
        await ada.transfer('MOVE', 'Offer.docx', asideName);
        await ada.transfer('MOVE', '~WRD0000.tmp', 'Offer.docx');
        assert.equal((await ada.send('DELETE', asideName)).status, 204);
    }

    for (const name of ['~WRL0001.tmp', 'Offer.docx.sb-5d2f8a1c-Xq3kZp', 'Offer.docx~']) await save(name);
    const [file] = await ada.list();
    const {items: versions} = await ada.api.get(`/files/${file.id}/versions`);
    assert.deepEqual(
        [String(await server.api.get(url)), file.labelIds, versions.length, await ada.davNames(), await ada.trash()],
        ['Offer.docx~', [label.id], 4, ['Offer.docx'], []],
    );

    await save('Old offer.docx');
    assert.equal((await ada.trash()).length, 1);
    await assert.rejects(server.api.get(url), {status: 404});
});

test('a folder that was deleted file by file restores as a whole', async () => {
    const ada = await newUser();
    for (const folder of ['Trip', 'Trip/Day 1']) await ada.send('MKCOL', folder);
    for (const file of ['Trip/map', 'Trip/Day 1/photo']) await ada.put(file, file);
    await ada.send('DELETE', 'Trip/Day 1/photo');
    assert.deepEqual(await ada.davNames('Trip/Day 1'), []);
    for (const path of ['Trip/Day 1', 'Trip/map', 'Trip']) await ada.send('DELETE', path);
    const trash = await ada.trash();
    assert.deepEqual(
        trash.map(({name}) => name),
        ['Trip'],
    );
    await ada.api.post(`/drive/trash/${trash[0].id}/restore`);
    assert.deepEqual([await ada.davNames('Trip'), await ada.davNames('Trip/Day 1')], [['Day 1', 'map'], ['photo']]);
});

test('a lock guards the folders above its file, and ends by itself', async () => {
    const ada = await newUser();
    await ada.send('MKCOL', 'Work');
    await lock(ada, 'Work/open.odt');
    assert.equal((await ada.send('DELETE', 'Work')).status, 423);
    assert.equal((await ada.put('Work/other.odt', 'x')).status, 201);
    const listed = await ada.dav.propfind(ada.davPath('Work'), ['D:lockdiscovery'], 1);
    const locked = listed.filter(({elements}) => elements['D:lockdiscovery'].children.length > 0);
    assert.deepEqual(
        locked.map(({name}) => name),
        ['open.odt'],
    );
    await server.advance(MAX_DAV_LOCK_TIME + SECOND);
    assert.equal((await ada.send('DELETE', 'Work')).status, 204);
});

test('an encrypted folder takes only .pgp files that are encrypted, and says why', async () => {
    const ada = await newUser();
    const vault = await ada.makeFolder('Vault', {encrypted: true});
    await ada.send('MKCOL', 'Vault/Inner');
    await ada.put('outside.pgp', 'plain');
    const blobs = await countBlobs(server);
    for (const refused of [
        await ada.put('Vault/will.txt', 'plain'),
        await ada.put('Vault/Inner/will.txt.pgp', 'plain '.repeat(MB / 4)),
    ]) {
        assert.equal(refused.status, 403);
        assert.match(refused.text, /end-to-end encrypted, and takes only \.pgp files/);
    }
    assert.equal(await countBlobs(server), blobs);
    await assert.rejects(ada.upload('will.txt', 'plain', {folderId: vault.id}), {code: 'encrypted_folder'});
    for (const method of ['COPY', 'MOVE'])
        assert.equal((await ada.transfer(method, 'outside.pgp', 'Vault/in.pgp')).status, 403);

    const encryptionKeys = await openpgp.readKey({armoredKey: ada.publicKey});
    for (const format of ['binary', 'armored']) {
        const sealed = await openpgp.encrypt({
            message: await openpgp.createMessage({text: 'will'}),
            encryptionKeys,
            format,
        });
        assert.equal((await ada.put(`Vault/${format}.pgp`, sealed)).status, 201);
    }
    assert.equal((await ada.transfer('MOVE', 'Vault/binary.pgp', 'Vault/Inner/will.pgp')).status, 201);
    assert.equal((await ada.transfer('MOVE', 'Vault/armored.pgp', 'Vault/armored.txt')).status, 403);
    assert.equal((await ada.transfer('MOVE', 'Vault/Inner', 'Inner')).status, 403);
    assert.equal((await ada.transfer('MOVE', 'Vault', 'Safe')).status, 201);
});

test('after any changes, the listings and syncs of a second process agree with the database', async () => {
    const ada = await newUser();
    const other = createDavClient((await server.startCopy()).url, ada);
    const path = fc.array(fc.constantFrom('a', 'b', 'c'), {minLength: 1, maxLength: 2}).map((names) => names.join('/'));
    const verb = fc.constantFrom('PUT', 'PUT', 'MKCOL', 'MKCOL', 'DELETE', 'MOVE', 'COPY', 'restore');
    const synced = new Map();

    async function compare(folderPath, folderId) {
        const items = await ada.list(folderId);
        const expected = new Map(items.map(({name, versionId}) => [name, versionId ? `"${versionId}"` : undefined]));
        const listed = (await other.propfind(ada.davPath(folderPath), ['D:getetag'], 1)).slice(1);
        assert.deepEqual(new Map(listed.map(({name, props}) => [name, props['D:getetag']])), expected);
        assert.ok(listed.every(({href}) => href.startsWith(ada.davPath(folderPath))));

        const {token, known} = synced.get(folderId + folderPath) ?? {};
        const changes = token && (await other.sync(ada.davPath(folderPath), token).catch(() => null));
        const [answer, copy] = changes ? [changes, known] : [await other.sync(ada.davPath(folderPath)), new Map()];
        answer.forEach(({name, status, props}) => (status ? copy.delete(name) : copy.set(name, props['D:getetag'])));
        assert.deepEqual(copy, expected);
        synced.set(folderId + folderPath, {token: answer.syncToken, known: copy});
        if (folderPath) return;
        for (const {id, name, kind} of items) if (kind === 'folder') await compare(`${name}/`, id);
    }

    for (const [method, from, to] of fc.sample(fc.tuple(verb, path, path), {seed: 11, numRuns: 120})) {
        const [deleted] = method === 'restore' ? await ada.trash() : [];
        if (deleted) await ada.api.post(`/drive/trash/${deleted.id}/restore`);
        else if (method !== 'restore') assert.ok((await ada.transfer(method, from, to)).status < 500);
        await compare('', 'root');
    }
});
