import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, before, test} from 'node:test';
import {io} from 'socket.io-client';
import {storageOfUser} from '../../../server/accounts/quota.js';
import {LOCK_REQUEST, newDriveUser, stopAudited} from '../../support/drive.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server;
before(async () => (server = await startTestServer()));
after(() => stopAudited(server));

async function newTeam() {
    const [ada, ben] = await Promise.all([newDriveUser(server), newDriveUser(server)]);
    const team = await createTeam(ada, [ben], 'Studio');
    const folder = await ada.makeFolder('Plans', {workspaceId: team.id});
    const file = await ada.upload('plan.txt', 'the plan', {folderId: folder.id});
    return {ada, ben, team, folder, file};
}

test('a shared folder appears over WebDAV, and a change of rights holds from the next request', async () => {
    const {ada, ben, team, folder} = await newTeam();
    const statuses = async () => [
        (await ben.send('GET', 'Plans (Studio)/plan.txt')).status,
        (await ben.put('Plans (Studio)/note.txt', 'by Ben')).status,
    ];
    assert.deepEqual([await ben.davNames(), await statuses()], [[], [404, 409]]);
    await team.grant(ben, folder.id, 'write');
    assert.deepEqual([await ben.davNames(), await statuses()], [['Plans (Studio)'], [200, 201]]);
    assert.equal((await ada.send('DELETE', 'Plans (Studio)')).status, 403);

    await team.grant(ben, folder.id, 'read');
    assert.deepEqual(await statuses(), [200, 403]);
    const path = 'Plans (Studio)/plan.txt';
    for (const {status} of [
        await ben.put('Plans (Studio)/new.txt', 'x'),
        await ben.send('DELETE', path),
        await ben.send('MKCOL', 'Plans (Studio)/New'),
        await ben.send('LOCK', path, {}, LOCK_REQUEST),
        await ben.transfer('MOVE', path, 'mine.txt'),
        await ben.transfer('COPY', path, 'Plans (Studio)/copy.txt'),
        await ben.dav.proppatch(ben.davPath(path), '<a>b</a>').catch((error) => error),
    ]) {
        assert.equal(status, 403);
    }
    assert.equal((await ben.transfer('COPY', 'Plans (Studio)', 'My copy')).status, 201);

    await team.remove(ben);
    assert.deepEqual([await ben.davNames(), await statuses()], [['My copy'], [404, 409]]);
    assert.deepEqual(await ada.names(folder.id), ['note.txt', 'plan.txt']);
});

test("a shared folder never hides one of the user's own", async () => {
    const {ben, team, folder} = await newTeam();
    await ben.send('MKCOL', 'Plans (Studio)');
    const {syncToken} = await ben.dav.sync(ben.davPath(''));
    await team.grant(ben, folder.id, 'read');
    const mount = `Plans (Studio ${folder.id.slice(0, 8)})`;
    assert.deepEqual([await ben.davNames('Plans (Studio)'), await ben.davNames(mount)], [[], ['plan.txt']]);
    await assert.rejects(ben.dav.sync(ben.davPath(''), syncToken), {status: 403});
    const everything = await ben.dav.propfind(ben.davPath(''), ['D:getetag'], 'infinity');
    assert.equal(everything.at(-1).href, ben.davPath(`${mount}/plan.txt`));
});

test('a right on a subfolder reaches its children, shows changes live, and reveals nothing above', async () => {
    const {ada, ben, team, folder, file} = await newTeam();
    const inner = await ada.makeFolder('Logos', {parentId: folder.id});
    const deeper = await ada.makeFolder('Old', {parentId: inner.id});
    await team.grant(ben, inner.id, 'write');
    assert.deepEqual(
        (await ben.api.get('/drive/folders')).items.map(({name}) => name),
        ['Drive', 'Logos'],
    );
    assert.deepEqual(
        (await ben.api.get(`/files/${deeper.id}/details`)).path.map(({name}) => name),
        ['Logos', 'Old'],
    );
    const {items} = await ben.api.get('/drive/search?q=l');
    assert.deepEqual(
        items.map(({name, folderName}) => [name, folderName]),
        [
            ['Old', 'Logos'],
            ['Logos', null],
        ],
    );
    await assert.rejects(ben.textOf(file), {status: 404});
    await assert.rejects(ben.api.delete(`/files/${inner.id}`), {status: 403});

    const socket = io(server.url, {transports: ['websocket'], auth: {token: ben.token}});
    const changed = [];
    socket.on('changed', ({resourceId}) => changed.push(resourceId));
    await once(socket, 'connect');
    await ada.put('Plans (Studio)/Logos/Old/mark.svg', '<svg/>');
    await eventually(() => changed.includes(deeper.id)).finally(() => socket.close());
});

test('a folder that is shared to a workspace becomes its own, and only a manager takes things out', async () => {
    const {ada, ben, team, folder, file} = await newTeam();
    const own = await ben.makeFolder('Sketches');
    const sketch = await ben.upload('boat.txt', 'a boat', {folderId: own.id});
    const label = await ben.api.post('/labels', {scope: 'drive', name: 'Private joke'});
    await ben.api.put(`/files/${sketch.id}/labels/${label.id}`);
    const shared = await ben.api.patch(`/files/${own.id}`, {workspaceId: team.id});
    assert.deepEqual([shared.workspaceId, shared.right, await ben.names()], [team.id, 'manage', []]);
    assert.deepEqual([await ada.textOf(sketch), (await ada.list(own.id))[0].labelIds], ['a boat', []]);
    assert.equal((await storageOfUser(server.ctx, ben.id)).usedBytes, 0);

    await team.grant(ben, folder.id, 'write');
    for (const folderId of ['root', own.id])
        await assert.rejects(ben.api.patch(`/files/${file.id}`, {folderId}), {status: 403});
    await ben.api.delete(`/files/${file.id}`);
    await ben.api.delete(`/drive/trash?workspaceId=${team.id}`);
    await ada.api.delete('/drive/trash');
    assert.equal((await ada.trash()).length, 1);

    await ben.api.patch(`/files/${own.id}`, {folderId: 'root'});
    await assert.rejects(ada.textOf(sketch), {status: 404});
    await ben.api.patch(`/files/${own.id}`, {workspaceId: team.id});
    await team.remove(ben);
    assert.equal(await ada.textOf(sketch), 'a boat');
    await assert.rejects(ben.textOf(sketch), {status: 404});
});

test('what was deleted from a folder, and its public links, are not shared with it', async () => {
    const {ada, ben, team} = await newTeam();
    const project = await ben.makeFolder('Project');
    const {url} = await ben.api.post(
        `/files/${(await ben.upload('brief.txt', 'x', {folderId: project.id})).id}/public`,
    );
    await ben.send('MKCOL', 'Project/Diary');
    for (const path of ['Project/pay.txt', 'Project/Diary/monday.txt']) await ben.put(path, 'private');
    for (const path of ['Project/pay.txt', 'Project/Diary']) await ben.send('DELETE', path);

    await ben.api.patch(`/files/${project.id}`, {workspaceId: team.id});
    assert.deepEqual([await ada.names(project.id), await ada.trash()], [['brief.txt'], []]);
    await assert.rejects(server.api.get(url), {status: 404});
    for (const {id} of await ben.trash()) await ben.api.post(`/drive/trash/${id}/restore`);
    assert.deepEqual([await ben.names(), await ben.davNames('Diary')], [['Diary', 'pay.txt'], ['monday.txt']]);

    const vault = await ben.makeFolder('Vault', {encrypted: true});
    await ben.put('Vault/pay.txt.pgp', '');
    await ben.send('DELETE', 'Vault/pay.txt.pgp');
    const shareVault = () => ben.api.patch(`/files/${vault.id}`, {workspaceId: team.id});
    await assert.rejects(shareVault(), {code: 'trash_inside'});
    await ben.api.delete('/drive/trash');
    await shareVault();
});

test("an upload cannot take the id of the team's calendar", async () => {
    const {ada, ben, team} = await newTeam();
    const {id} = await ada.api.post('/calendars', {name: 'Shifts', workspaceId: team.id});
    await assert.rejects(ben.upload('a.txt', 'x', {id}), {status: 404});
});

test("a member's lock holds against the others' apps until they lose their right", async () => {
    const {ada, ben, team, folder, file} = await newTeam();
    await team.grant(ben, folder.id, 'write');
    const token = (await ben.send('LOCK', 'Plans (Studio)/plan.txt', {}, LOCK_REQUEST)).headers.get('lock-token');
    const replace = (user) => user.upload('plan.txt', 'changed', {folderId: folder.id, onConflict: 'replace'});
    await assert.rejects(replace(ada), {status: 423, code: 'locked'});
    await assert.rejects(ada.api.delete(`/files/${file.id}`), {status: 423});
    assert.equal((await ada.put('Plans (Studio)/plan.txt', 'x', {if: `(${token})`})).status, 423);
    await replace(ben);
    await team.grant(ben, folder.id, 'read');
    await replace(ada);
});

test("a member cannot delete a team's label that is on a file they may only read", async () => {
    const {ada, ben, team, folder, file} = await newTeam();
    const own = await ben.makeFolder('Sketches', {workspaceId: team.id});
    const label = await ben.api.post('/labels', {scope: 'drive', name: 'Final', resourceId: own.id});
    await ada.api.put(`/files/${file.id}/labels/${label.id}`);
    await team.grant(ben, folder.id, 'read');
    await assert.rejects(ben.api.delete(`/labels/${label.id}`), {status: 403});
    await team.grant(ben, folder.id, 'write');
    await ben.api.delete(`/labels/${label.id}`);
});
