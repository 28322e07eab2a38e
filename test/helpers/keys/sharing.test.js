import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {run} from '../../../helpers/crypto/engine.js';
import {decryptBytes, encryptBytes} from '../../../helpers/keys/bytes.js';
import {lock} from '../../../helpers/keys/lock.js';
import {openMessage} from '../../../helpers/keys/messages.js';
import {findKeyring, heldKeys} from '../../../helpers/keys/sharedKeys.js';
import {acceptKeyring, createSharedKeyring, needOf, updateSharedKeys} from '../../../helpers/keys/sharing.js';
import {mailboxesQuery} from '../../../helpers/mail/queries.js';
import {signUpWithDevice} from '../../support/keys.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben, cleo, dora;
before(async () => {
    server = await startTestServer();
    [ada, ben, cleo, dora] = await Promise.all(
        ['ada', 'ben', 'cleo', 'dora'].map((name) => signUpWithDevice(server, name)),
    );
});
after(() => server.stop());

async function sharedMailbox(local, members) {
    const team = await createTeam(ada, members);
    const {id, address} = await ada.api.post('/mailboxes', {
        workspaceId: team.id,
        local,
        domain: 'letterlock.test',
        name: local,
    });
    await createSharedKeyring(ada.device, {resourceId: id});
    for (const member of members) await team.grant(member, id, 'write');
    return {team, id, address, needOf: async ({device}) => needOf(device, await findKeyring(device, id))};
}

const admit = (...members) => updateSharedKeys(ada.device, {admit: members.map(({address}) => address)});

test('members read, send and share drafts once an admin has given them the key', async () => {
    const sales = await sharedMailbox('orders', [ben]);
    const sent = await dora.sendSealed({to: [sales.address]});
    await admit();
    assert.deepEqual([await sales.needOf(ada), await sales.needOf(ben)], ['admit', 'wait']);
    await assert.rejects(ben.open(sent, sales.id), {code: 'shared_key_not_held'});

    await admit(ben);
    assert.equal((await ben.open(sent, sales.id)).message.subject, 'Merger');
    const answer = await ben.sendSealed({from: sales.address, mailboxId: sales.id, to: [dora.address]});
    assert.equal((await dora.open(answer)).signature.status, 'verified');
    const draft = await encryptBytes(ben.device, Uint8Array.of(7), {resourceId: sales.id});
    assert.deepEqual(await decryptBytes(ada.device, draft, {resourceId: sales.id}), Uint8Array.of(7));
});

test("a member can go on with a colleague's protected conversation", async () => {
    const legal = await sharedMailbox('contracts', [ben]);
    await admit(ben);
    const mail = {from: legal.address, mailboxId: legal.id, to: ['olga@outside.example'], password: 'blue heron'};
    const raw = await ben.api.get(`/messages/${(await ada.sendProtected(mail)).id}/raw`);
    await ben.device.queryClient.fetchQuery({...mailboxesQuery(ben.device), staleTime: 0});
    assert.equal((await openMessage(ben.device, raw, mail)).conversation.hint, 'The bird');
});

test('removing a member replaces the key for new mail, and old mail still opens for the others', async () => {
    const press = await sharedMailbox('press', [ben, cleo]);
    await admit(ben, cleo);
    const early = await ada.sendSealed({from: press.address, mailboxId: press.id, to: [press.address]});
    const keyring = await findKeyring(cleo.device, press.id);
    const privateKeys = await heldKeys(cleo.device, [keyring]);

    await press.team.remove(cleo);
    assert.equal(await press.needOf(ada), 'replace');
    const sameKey = {...keyring.keys, holderIds: [ada.id, ben.id]};
    await assert.rejects(ada.api.put(`/keyrings/${press.id}`, sameKey), {status: 409});
    await admit();

    assert.equal(await press.needOf(ben), null);
    const late = await dora.sendSealed({to: [press.address]});
    for (const sent of [early, late]) {
        const {message, signature} = await ben.open(sent, press.id);
        assert.deepEqual([message.subject, signature.status], ['Merger', 'verified']);
    }
    await run('openAnyMail', await ben.rawOf(early, press.id), {privateKeys});
    await assert.rejects(run('openAnyMail', await ben.rawOf(late, press.id), {privateKeys}), {code: 'pgp_no_key'});
});

test('a keyring cannot lose its old keys, and one started afresh is not used until it is accepted', async () => {
    const jobs = await sharedMailbox('jobs', [ben, cleo]);
    await assert.rejects(createSharedKeyring(ada.device, {resourceId: jobs.id}), {code: 'old_keys_missing'});
    assert.equal(await jobs.needOf(cleo), 'wait');

    await ada.api.patch(`/workspaces/${jobs.team.id}/members/${ben.id}`, {role: 'admin'});
    await jobs.team.remove(ada);
    assert.equal(await jobs.needOf(ben), 'restart');
    await createSharedKeyring(ben.device, {resourceId: jobs.id});

    lock(cleo.device);
    const encrypt = () => encryptBytes(cleo.device, Uint8Array.of(7), {resourceId: jobs.id});
    await assert.rejects(encrypt(), {code: 'shared_key_changed'});
    await acceptKeyring(cleo.device, await findKeyring(cleo.device, jobs.id));
    assert.deepEqual(await decryptBytes(ben.device, await encrypt()), Uint8Array.of(7));
});
