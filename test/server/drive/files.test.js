import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {numberedName} from '../../../common/drive/names.js';
import {DRIVE_TRASH_TIME, MAX_DRIVE_DEPTH, MAX_FILE_BYTES, MAX_FILE_VERSIONS} from '../../../common/limits.js';
import {HOUR, MB} from '../../../common/units.js';
import {storageOfUser} from '../../../server/accounts/quota.js';
import {exportDrive} from '../../../server/drive/export.js';
import {newDriveUser, openRequest, stopAudited} from '../../support/drive.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => stopAudited(server));

const newUser = () => newDriveUser(server);
const usedBy = async ({id}) => (await storageOfUser(server.ctx, id)).usedBytes;

test('a file comes back whole and in ranges, whether it is small or large', async () => {
    const ada = await newUser();
    for (const size of [0, 1000, 3 * MB]) {
        const bytes = randomBytes(size);
        const file = await ada.upload(`Über "${size}" 🎉.pdf`, bytes);
        assert.deepEqual([file.name, file.size, file.mime], [`Über "${size}" 🎉.pdf`, size, 'application/pdf']);
        assert.ok(bytes.equals(await ada.api.get(`/files/${file.id}`)));
        const head = await ada.api.request('HEAD', `/files/${file.id}`);
        assert.equal(head.headers.get('content-length'), String(size));

        const ask = (headers) => ada.api.request('GET', `/files/${file.id}`, undefined, headers);
        assert.equal((await ask({range: `bytes=${size}-`})).status, 416);
        if (size === 0) continue;
        for (const [range, start, end] of [
            ['10-19', 10, 20],
            ['-5', -5],
            ['990-', 990],
            ['-99999999', 0],
        ]) {
            const {status, body} = await ask({range: `bytes=${range}`});
            assert.ok(status === 206 && body.equals(bytes.subarray(start, end)), range);
        }
        assert.equal((await ask({range: 'bytes=0-9', 'if-range': '"older"'})).status, 200);
    }
});

test('a file of 100 MB is taken and one more byte is not, if possible before it is sent', async () => {
    const ada = await newUser();
    const bytes = Buffer.alloc(MAX_FILE_BYTES + 1);
    assert.equal((await ada.upload('largest', bytes.subarray(1))).size, MAX_FILE_BYTES);
    await assert.rejects(ada.upload('too large', bytes), {status: 413, code: 'file_too_large'});

    const announced = {expect: '100-continue', 'content-type': 'multipart/form-data; boundary=x'};
    for (const [method, path, authorization, size] of [
        ['POST', '/files', `Bearer ${ada.token}`, 2 * MAX_FILE_BYTES],
        ['PUT', ada.davPath('huge'), ada.dav.authorization, MAX_FILE_BYTES + 1],
    ]) {
        const attempt = openRequest(server.url + path, {
            method,
            headers: {...announced, authorization, 'content-length': size},
        });
        assert.deepEqual([await attempt.status(), attempt.invited], [413, false]);
        attempt.request.destroy();
    }
    assert.deepEqual([await ada.names(), await usedBy(ada)], [['largest'], MAX_FILE_BYTES]);
});

test('the folder may be named after the file, and an upload that ends early stores nothing', async () => {
    const ada = await newUser();
    const folder = await ada.makeFolder('Scans');
    const form = new FormData();
    form.append('file', new Blob([randomBytes(MB)]), 'late.bin');
    form.append('folderId', folder.id);
    assert.equal((await ada.api.post('/files', form)).folderId, folder.id);

    const cut = Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="cut.txt"\r\n\r\nhalf');
    for (const boundary of ['x', 'x'.repeat(400)]) {
        const headers = {'content-type': `multipart/form-data; boundary=${boundary}`};
        await assert.rejects(ada.api.post('/files', cut, headers), {status: 400});
    }
    await assert.rejects(ada.api.post('/files', new FormData()), {code: 'file_missing'});
    assert.deepEqual(await ada.names(), ['Scans']);
});

test('a second upload keeps both files, unless it is the same upload again', async () => {
    const ada = await newUser();
    const id = randomUUID();
    const repeats = await Promise.all([1, 2, 3].map(() => ada.upload('plan.txt', 'one', {id})));
    assert.equal(new Set(repeats.map((file) => file.id)).size, 1);
    await Promise.all([ada.upload('plan.txt', 'two'), ada.upload('plan.txt', 'three')]);
    assert.deepEqual(await ada.names(), ['plan (2).txt', 'plan (3).txt', 'plan.txt']);
    await assert.rejects((await newUser()).upload('mine.txt', 'x', {id}), {status: 404});

    const numbered = ['a.tar.gz', '.profile', 'a.pdf.pgp', 'v1. final', 'x'.repeat(251) + '.txt'].map((name) =>
        numberedName(name, 2),
    );
    assert.deepEqual(numbered, [
        'a (2).tar.gz',
        '.profile (2)',
        'a (2).pdf.pgp',
        'v1. final (2)',
        'x'.repeat(247) + ' (2).txt',
    ]);
});

test('an overwrite keeps earlier versions, which restore', async () => {
    const ada = await newUser();
    const file = await ada.upload('plan.txt', 'first');
    assert.equal((await ada.upload('plan.txt', 'second!', {onConflict: 'replace'})).id, file.id);
    const versions = async () => (await ada.api.get(`/files/${file.id}/versions`)).items;
    const [newer, older] = await versions();
    assert.deepEqual([newer.current, newer.size, older.current, older.size], [true, 7, false, 5]);
    assert.equal(String(await ada.api.get(`/files/${file.id}?version=${older.id}`)), 'first');

    await ada.api.post(`/files/${file.id}/versions/${older.id}/restore`);
    assert.equal(await ada.textOf(file), 'first');
    await assert.rejects(ada.api.delete(`/files/${file.id}/versions/${older.id}`), {code: 'current_version'});
    await ada.api.delete(`/files/${file.id}/versions/${newer.id}`);
    assert.equal(await usedBy(ada), 5);

    for (let save = 0; save <= MAX_FILE_VERSIONS; save++) await ada.put('plan.txt', 'x');
    assert.deepEqual([(await versions()).length, await usedBy(ada)], [MAX_FILE_VERSIONS + 1, MAX_FILE_VERSIONS + 1]);
});

test('what is deleted restores, with its folder and beside a namesake', async () => {
    const ada = await newUser();
    const folder = await ada.makeFolder('Taxes');
    const file = await ada.upload('return.txt', 'old', {folderId: folder.id});
    await ada.api.delete(`/files/${file.id}`);
    await assert.rejects(ada.textOf(file), {status: 404});
    const namesake = await ada.upload('return.txt', 'new', {folderId: folder.id});
    await ada.api.delete(`/files/${folder.id}`);
    await assert.rejects(ada.textOf(namesake), {status: 404});
    await assert.rejects(ada.upload('late.txt', 'x', {folderId: folder.id}), {status: 404});
    assert.deepEqual(
        (await ada.trash()).map(({name}) => name),
        ['Taxes', 'return.txt'],
    );

    await ada.api.post(`/drive/trash/${file.id}/restore`);
    assert.deepEqual(await ada.names(folder.id), ['return (2).txt', 'return.txt']);
    assert.deepEqual([await ada.textOf(file), await ada.textOf(namesake), await ada.trash()], ['old', 'new', []]);
});

test('a folder cannot go into itself, take a name in use, or lie too deep', async () => {
    const ada = await newUser();
    const [top, other] = [await ada.makeFolder('Top'), await ada.makeFolder('Other')];
    let deepest = top;
    for (let depth = 1; depth < MAX_DRIVE_DEPTH; depth++) deepest = await ada.makeFolder('In', {parentId: deepest.id});
    assert.equal((await ada.put(`Top/${'In/'.repeat(MAX_DRIVE_DEPTH - 1)}deep.txt`, 'x')).status, 201);

    const change = ({id}, changes) => ada.api.patch(`/files/${id}`, changes);
    await assert.rejects(ada.makeFolder('In', {parentId: deepest.id}), {code: 'too_deep'});
    await assert.rejects(change(top, {folderId: other.id}), {code: 'too_deep'});
    await assert.rejects(change(top, {folderId: deepest.id}), {code: 'into_itself'});
    await assert.rejects(change(top, {name: 'Other'}), {code: 'file_name_taken'});
    await assert.rejects(change(top, {name: 'a/b'}), {code: 'file_name_characters'});
    await assert.rejects(change(top, {name: '._Top'}), {code: 'file_name_hidden'});
    await assert.rejects(ada.api.delete(`/files/${top.folderId}`), {status: 403});

    const third = await ada.makeFolder('Third');
    const crossed = await Promise.allSettled([
        change(other, {folderId: third.id}),
        change(third, {folderId: other.id}),
    ]);
    assert.deepEqual(crossed.map(({status}) => status).sort(), ['fulfilled', 'rejected']);
});

test('a public link gives a download that cannot run, and only while it is on', async () => {
    const ada = await newUser();
    const file = await ada.upload('page.html', '<script>alert(1)</script>');
    const {url} = await ada.api.post(`/files/${file.id}/public`);
    assert.match(url, /\/[\w-]{32}$/);
    const {status, headers} = await server.api.request('GET', url);
    assert.deepEqual(
        [status, headers.get('x-content-type-options'), headers.get('cache-control')],
        [200, 'nosniff', 'no-store'],
    );
    assert.match(headers.get('content-disposition'), /^attachment/);
    assert.match(headers.get('content-security-policy'), /sandbox/);

    await ada.api.delete(`/files/${file.id}`);
    await assert.rejects(server.api.get(url), {status: 404});
    await ada.api.post(`/drive/trash/${file.id}/restore`);
    await server.api.get(url);
    await ada.api.delete(`/files/${file.id}/public`);
    const again = await ada.api.post(`/files/${file.id}/public`);
    await assert.rejects(server.api.get(url), {status: 404});
    await server.ctx.db.run(sql`update users set suspended_at = ${new Date()} where id = ${ada.id}`);
    await assert.rejects(server.api.get(again.url), {status: 404});
});

test('search ignores capitals and accents, and finds labels until they are deleted', async () => {
    const ada = await newUser();
    const folder = await ada.makeFolder('Jobs');
    const file = await ada.upload('Re\u0301sume\u0301 2026.pdf', 'x', {folderId: folder.id});
    await ada.upload('100% done', 'x');
    await (await newUser()).upload('resume of another.pdf', 'x');
    const found = async (query) => (await ada.api.get(`/drive/search?${new URLSearchParams(query)}`)).items;
    assert.deepEqual(
        (await found({q: 'pdf RÉSUME'})).map(({id, folderName}) => [id, folderName]),
        [[file.id, 'Jobs']],
    );
    assert.deepEqual(
        (await found({q: '%'})).map(({name}) => name),
        ['100% done'],
    );

    const label = await ada.api.post('/labels', {scope: 'drive', name: 'Sent'});
    await ada.api.put(`/files/${file.id}/labels/${label.id}`);
    assert.deepEqual(
        (await found({labelId: label.id})).map(({labelIds}) => labelIds),
        [[label.id]],
    );
    await ada.api.delete(`/labels/${label.id}`);
    assert.deepEqual((await ada.list(folder.id))[0].labelIds, []);
});

test('the app catches up with only what changed', async () => {
    const ada = await newUser();
    const [gone, renamed] = await Promise.all(['a', 'b', 'c'].map((name) => ada.upload(name, name)));
    const {syncToken} = await ada.api.get('/files');
    await ada.api.delete(`/files/${gone.id}`);
    await ada.transfer('MOVE', 'b', 'B');
    const {items, removedIds} = await ada.api.get(`/files?since=${syncToken}`);
    assert.deepEqual([items.map(({name}) => name), removedIds], [['B'], [gone.id, renamed.id]]);
    const afresh = await ada.api.get('/files?since=unknown');
    assert.deepEqual([afresh.items.length, afresh.removedIds], [2, undefined]);
});

test('a full storage refuses uploads and copies until the trash is emptied', async () => {
    const ada = await newUser();
    await server.ctx.db.run(sql`update users set quota_bytes = 1000 where id = ${ada.id}`);
    const file = await ada.upload('a', randomBytes(600));
    await assert.rejects(ada.upload('b', randomBytes(600)), {status: 507, code: 'quota_exceeded'});
    assert.match((await ada.put('b', randomBytes(600))).text, /quota-not-exceeded.*storage is full/);
    assert.equal((await ada.transfer('COPY', 'a', 'b')).status, 507);
    // With an earlier version, "twice" would stay in the trash and so count double.
    for (const size of [1, 300]) await ada.put('twice', randomBytes(size));
    assert.equal((await ada.transfer('MOVE', 'twice', 'a')).status, 507);

    await ada.send('DELETE', 'twice');
    await ada.api.delete(`/files/${file.id}`);
    await ada.api.delete('/drive/trash');
    assert.equal((await ada.put('b', randomBytes(1000))).status, 201);
});

test('the export has every current file and empty folder', async () => {
    const ada = await newUser();
    await ada.makeFolder('Empty');
    await ada.makeFolder('Full');
    for (const [path, text] of [
        ['Full/a', 'old'],
        ['Full/a', 'new'],
        ['x\\y', 'slant'],
        ['x_y', 'line'],
        ['gone', ''],
    ])
        await ada.put(path, text);
    await ada.send('DELETE', 'gone');
    const exported = {};
    for await (const {path, open} of exportDrive(server.ctx, ada.actor))
        exported[path] = open && (await open().toArray()).join('');
    assert.deepEqual(exported, {
        'drive/Empty': undefined,
        'drive/Full/a': 'new',
        'drive/x_y (2)': 'slant',
        'drive/x_y': 'line',
    });
});

test('the trash keeps a file for 30 days, and then frees its room', async () => {
    const ada = await newUser();
    const folder = await ada.makeFolder('Old');
    await ada.upload('a', 'some bytes', {folderId: folder.id});
    await ada.api.delete(`/files/${folder.id}`);
    await server.advance(DRIVE_TRASH_TIME - HOUR);
    assert.deepEqual([(await ada.trash()).length, await usedBy(ada)], [1, 10]);
    await server.advance(2 * HOUR);
    assert.deepEqual([await ada.trash(), await usedBy(ada)], [[], 0]);
});
