import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben;
before(async () => {
    server = await startTestServer();
    [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
});
after(() => server.stop());

test('a name is unique for its owner and scope, ignoring case', async () => {
    const create = ({api}, name, scope) => api.post('/labels', {name, scope});
    await create(ada, 'Work', 'mail');
    await assert.rejects(create(ada, ' work ', 'mail'), {status: 409, code: 'label_exists'});
    await create(ada, 'Work', 'drive');
    await create(ben, 'Work', 'mail');
    const {id} = await create(ada, 'Home', 'mail');
    await assert.rejects(ada.api.patch(`/labels/${id}`, {name: 'WORK'}), {code: 'label_exists'});
});

test("a team's label cannot be changed by someone who only reads one of its items", async () => {
    const team = await createTeam(ada, [ben]);
    const clients = await ada.api.post('/address-books', {name: 'Clients', workspaceId: team.id});
    await ben.api.post('/address-books', {name: "Ben's", workspaceId: team.id});
    const label = await ada.api.post('/labels', {name: 'Paying', scope: 'contact', resourceId: clients.id});
    await ada.api.post('/contacts', {bookId: clients.id, name: 'Olga', labelIds: [label.id]});

    await team.grant(ben, clients.id, 'read');
    await assert.rejects(ben.api.delete(`/labels/${label.id}`), {status: 403});
    await team.grant(ben, clients.id, 'write');
    assert.equal((await ben.api.patch(`/labels/${label.id}`, {name: 'Paid'})).name, 'Paid');
});

test("the right to a team's address book makes none of its mail labels", async () => {
    const team = await createTeam(ada, [ben]);
    const book = await ben.api.post('/address-books', {name: "Ben's", workspaceId: team.id});
    await assert.rejects(ben.api.post('/labels', {name: 'Mine', scope: 'mail', resourceId: book.id}), {status: 400});
});
