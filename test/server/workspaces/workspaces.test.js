import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createResource} from '../../../server/workspaces/resources.js';
import {requireRight} from '../../../server/workspaces/rights.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben;
before(async () => {
    server = await startTestServer();
    [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
});
after(() => server.stop());

const makeFolder = (maker, place) =>
    createResource(server.ctx, maker.actor, {kind: 'drive_folder', name: 'F', ...place});
const rightOn = (person, {id}) =>
    requireRight(server.ctx, person.actor, id, 'read').then(
        ({right}) => right,
        ({code}) => code,
    );
const listedFor = async (person, id) => (await person.api.get('/workspaces')).items.find((item) => item.id === id);

test('an invitation gives nothing until it is accepted', async () => {
    const team = await createTeam(ada, []);
    const folder = await makeFolder(ada, {workspaceId: team.id});
    const {members} = await ada.api.post(`/workspaces/${team.id}/members`, {
        address: ' BEN@letterlock.test ',
        role: 'admin',
    });
    await team.grant(ben, folder.id, 'write');

    assert.equal(members[1].displayName, '');
    const {joined, invitedBy} = await listedFor(ben, team.id);
    assert.deepEqual({joined, invitedBy}, {joined: false, invitedBy: ada.address});
    assert.equal(await rightOn(ben, folder), 'not_found');
    await assert.rejects(ben.api.get(`/workspaces/${team.id}`), {status: 404});
    await assert.rejects(team.remove(ada), {code: 'last_admin'});

    await ben.api.post(`/workspaces/${team.id}/accept`);
    assert.equal(await rightOn(ben, folder), 'manage');
});

test('a declined invitation is gone, and bad invitations say why', async () => {
    const {id} = await createTeam(ada, []);
    const invite = (address) => ada.api.post(`/workspaces/${id}/members`, {address});
    await invite(ben.address);
    await assert.rejects(invite(ben.address), {code: 'already_member'});
    await assert.rejects(invite('someone@example.org'), {code: 'unknown_user'});
    await ben.api.delete(`/workspaces/${id}/members/${ben.id}`);
    assert.equal(await listedFor(ben, id), undefined);
    await assert.rejects(ben.api.post(`/workspaces/${id}/accept`), {status: 404});
});

test('rights on a folder reach its children, and the strongest counts', async () => {
    const team = await createTeam(ada, [ben]);
    const top = await makeFolder(ada, {workspaceId: team.id});
    const middle = await makeFolder(ada, {parentId: top.id});
    const bottom = await makeFolder(ada, {parentId: middle.id});
    const rights = () => Promise.all([top, middle, bottom].map((folder) => rightOn(ben, folder)));

    await team.grant(ben, middle.id, 'write');
    assert.deepEqual(await rights(), ['not_found', 'write', 'write']);
    await team.grant(ben, top.id, 'read');
    assert.deepEqual(await rights(), ['read', 'write', 'write']);
    await team.grant(ben, middle.id, null);
    assert.deepEqual(await rights(), ['read', 'read', 'read']);
});

test("an admin cannot grant what is not the workspace's", async () => {
    const team = await createTeam(ada, [ben]);
    await assert.rejects(team.grant(ada, (await makeFolder(ben, {})).id, 'read'), {code: 'unknown_resource'});
});

test('what a member made stays when they go, and their rights do not return with them', async () => {
    const team = await createTeam(ada, [ben]);
    const folder = await makeFolder(ben, {workspaceId: team.id});
    assert.equal(await rightOn(ben, folder), 'manage');
    await team.remove(ben);
    await ada.api.post(`/workspaces/${team.id}/members`, {address: ben.address});
    await ben.api.post(`/workspaces/${team.id}/accept`);
    assert.deepEqual([await rightOn(ada, folder), await rightOn(ben, folder)], ['manage', 'not_found']);
});

for (const [how, stepDown] of Object.entries({
    leave: (api, path) => api.delete(path),
    'step down': (api, path) => api.patch(path, {role: 'member'}),
})) {
    test(`when two admins ${how} at once, one stays`, async () => {
        for (let round = 0; round < 10; round++) {
            const {id} = await createTeam(ada, [ben]);
            await ada.api.patch(`/workspaces/${id}/members/${ben.id}`, {role: 'admin'});
            const results = await Promise.allSettled(
                [ada, ben].map((admin) => stepDown(admin.api, `/workspaces/${id}/members/${admin.id}`)),
            );
            assert.deepEqual(results.map(({reason}) => reason?.code ?? 'done').sort(), ['done', 'last_admin']);
        }
    });
}
