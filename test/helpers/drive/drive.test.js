import assert from 'node:assert/strict';
import {once} from 'node:events';
import net from 'node:net';
import {after, before, test} from 'node:test';
import {MB} from '@/common/units';
import {plainBytesOf} from '@/helpers/drive/contents';
import {createFolder} from '@/helpers/drive/folders';
import {familyOf, nameOf, sortItems} from '@/helpers/drive/items';
import {moveItem} from '@/helpers/drive/moving';
import {openPgpFile} from '@/helpers/drive/pgpFiles';
import {readAsText} from '@/helpers/drive/previews';
import {listingQuery, loadListing} from '@/helpers/drive/queries';
import {queueUploads} from '@/helpers/drive/uploads';
import {fileFromBytes} from '@/helpers/files/files';
import {unlock} from '@/helpers/keys/lock';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {countBlobs, newDriveUser, stopAudited} from '../../support/drive.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => stopAudited(server));

const fileOf = (name, text) => fileFromBytes({name, bytes: Buffer.from(text)});

async function newDevice() {
    const user = await newDriveUser(server);
    const account = await openDeviceAccount(server, user);
    return {
        user,
        account,
        root: await user.api.get('/files/root/details'),
        read: async (item) => Buffer.from(await plainBytesOf(account, item)).toString(),
        async send(folder, arrivals) {
            await queueUploads(account, folder, arrivals);
            await account.queue.flush();
        },
    };
}

test('folders come first, and names sort as people count', () => {
    const files = ['scan 10.pdf', 'Scan 2.pdf', 'Éa.txt', 'plan (2).txt', 'plan.txt'].map((name, size) => ({
        name,
        size,
    }));
    const items = [...files, {name: 'Zoo', kind: 'folder', size: null}];
    const sorted = (order) => sortItems(items, order).map(({name}) => name);
    assert.deepEqual(sorted({by: 'name'}), ['Zoo', 'Éa.txt', 'plan.txt', 'plan (2).txt', 'Scan 2.pdf', 'scan 10.pdf']);
    assert.deepEqual(sorted({by: 'size', descending: true}).slice(0, 2), ['Zoo', 'plan.txt']);
});

test('a name shows what the file is', () => {
    const sealed = {kind: 'file', name: 'Budget.xlsx.pgp', keyFolderId: 'a folder'};
    assert.deepEqual([nameOf(sealed), familyOf(sealed)], ['Budget.xlsx', 'table']);
    assert.equal(nameOf({kind: 'file', name: 'invoice\u202efdp.exe'}), 'invoicefdp.exe');
});

test('text previews the same however it was saved', () => {
    const saved = [
        Buffer.from('Grüße\n'),
        Buffer.from('\ufeffGrüße\r\n'),
        Buffer.from('\ufeffGrüße\r\n', 'utf16le'),
        Buffer.from('Grüße\r', 'latin1'),
    ];
    for (const bytes of saved) assert.deepEqual(readAsText(bytes), {text: 'Grüße\n', isCut: false});
    const long = readAsText(Buffer.from('€'.repeat(50_000)));
    assert.ok(long.isCut && /^€+$/.test(long.text));
    assert.equal(readAsText(Buffer.from([0x7f, 0x45, 0, 1])), null);
});

test('a dropped tree arrives with its folders, and a kept listing catches up', async () => {
    const {user, account, root, send} = await newDevice();
    await user.put('gone.txt', 'x');
    const before = await loadListing(account, 'root');
    await user.send('DELETE', 'gone.txt');
    await send(root, [{file: fileOf('a.txt', 'a'), folders: ['Trip', 'Day 1']}, {folders: ['Trip', 'Empty']}]);
    assert.deepEqual([await user.davNames('Trip'), await user.davNames('Trip/Day 1')], [['Day 1', 'Empty'], ['a.txt']]);

    const caughtUp = await loadListing(account, 'root', before);
    assert.deepEqual(
        caughtUp.items.map(({name, itemCount}) => [name, itemCount]),
        [['Trip', 2]],
    );
    assert.equal((await loadListing(account, 'root', caughtUp)).items, caughtUp.items);
});

test('an upload that is cancelled halfway leaves the old file and no blob, and the next one goes on', async (t) => {
    const user = await newDriveUser(server);
    const {folderId} = await user.upload('film.mov', 'the old cut');
    // A network that carries only the first megabyte of each connection.
    const network = net.createServer((device) => {
        const onward = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
        device.on('data', (bytes) => device.bytesRead < MB && onward.write(bytes)).on('error', () => {});
        onward.pipe(device).on('close', () => onward.destroy());
    });
    await once(network.listen(0, '127.0.0.1'), 'listening');
    const slowServer = {url: `http://127.0.0.1:${network.address().port}`, stop: () => network.close()};
    const account = await openDeviceAccount(slowServer, user);
    t.after(() => slowServer.stop());

    const blobs = await countBlobs(server);
    const arrivals = [{file: fileOf('film.mov', Buffer.alloc(4 * MB))}, {file: fileOf('notes.txt', 'next')}];
    await queueUploads(account, {id: folderId}, arrivals, {onConflict: 'replace'});
    await eventually(async () => (await countBlobs(server)) > blobs);
    await account.queue.remove(account.queue.entries()[0].id);
    await account.queue.flush();
    await eventually(async () => (await countBlobs(server)) === blobs);
    assert.deepEqual(
        [account.queue.entries(), await user.names(), (await user.send('GET', 'film.mov')).text],
        [[], ['film.mov', 'notes.txt'], 'the old cut'],
    );
});

test('the device forgets what was in a folder that has gone', async () => {
    const {user, account} = await newDevice();
    const outer = await user.makeFolder('Outer');
    const inner = await user.makeFolder('Inner', {parentId: outer.id});
    const load = (id) => account.queryClient.fetchQuery({...listingQuery(account, id), staleTime: 0});
    for (const id of ['root', outer.id, inner.id]) await load(id);
    await user.send('DELETE', 'Outer');
    await load('root');
    assert.deepEqual(
        account.queryClient.getQueriesData({queryKey: ['drive']}).map(([key]) => key.at(-1)),
        ['root'],
    );
});

test("a dropped folder that has an encrypted one's name sends nothing", async (t) => {
    const {account, root, send} = await newDevice();
    await createFolder(account, {name: 'Vault', encrypted: true});
    const upload = t.mock.method(account.api, 'upload');
    await send(root, [{file: fileOf('will.txt', 'secret'), folders: ['Vault']}]);
    assert.deepEqual([upload.mock.callCount(), account.queue.entries()[0].error.code], [0, 'file_name_taken']);
});

test('a folder is encrypted on its way into an encrypted one, and a file decrypted on its way out', async () => {
    const {user, account, root, read, send} = await newDevice();
    await send(root, [{file: fileOf('will.txt', 'my will'), folders: ['Papers']}]);
    const [papers] = await user.list();
    // As if the device that made it had gone offline before it could make the key.
    const vault = await user.makeFolder('Vault', {encrypted: true});
    await moveItem(account, papers, vault);
    const {bytes} = await user.send('GET', 'Vault/Papers/will.txt.pgp');
    assert.deepEqual(
        [bytes.includes('my will'), await user.names(), (await user.trash()).length],
        [false, ['Vault'], 1],
    );

    const [sealed] = await user.list((await user.list(vault.id))[0].id);
    await assert.rejects(read(sealed), {code: 'keys_locked'});
    await unlock(account, {passphrase: user.passphrase});
    assert.equal(await read(sealed), 'my will');
    const opened = await openPgpFile(account, fileOf('Will.txt.GPG', bytes));
    assert.deepEqual(
        [opened.name, opened.mime, Buffer.from(opened.bytes).toString()],
        ['Will.txt', 'text/plain', 'my will'],
    );
    assert.equal((await openPgpFile(account, fileOf('cut.pgp', bytes.subarray(0, -3)))).error.code, 'pgp_damaged');

    await moveItem(account, sealed, root);
    assert.equal((await user.send('GET', 'will.txt')).text, 'my will');

    const listedEarlier = (await user.list()).at(-1);
    await user.put('will.txt', 'my last will');
    await moveItem(account, listedEarlier, vault);
    assert.equal(await read((await user.list(vault.id)).at(-1)), 'my last will');
});
