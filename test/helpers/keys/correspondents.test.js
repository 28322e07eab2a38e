import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import * as openpgp from 'openpgp';
import sql from 'sql-template-tag';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {autocryptHeader} from '../../../common/pgp/keys.js';
import {saveKeyOnContact} from '../../../helpers/contacts/queries.js';
import {sealMail} from '../../../helpers/crypto/mail.js';
import {publishAliasKeys} from '../../../helpers/keys/aliases.js';
import {importKey} from '../../../helpers/keys/importing.js';
import {openMessage, ownKeyAttachment} from '../../../helpers/keys/messages.js';
import {replaceKey} from '../../../helpers/keys/ownKeys.js';
import {pinKey} from '../../../helpers/keys/pins.js';
import {findRecipientKeys} from '../../../helpers/keys/recipients.js';
import {mailboxesQuery} from '../../../helpers/mail/queries.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {signUpWithDevice} from '../../support/keys.js';
import {armorIn} from '../../support/openPgpPrograms.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';

let server, ada;
before(async () => {
    server = await startTestServer();
    ada = await signUpWithDevice(server, 'ada');
});
after(() => server.stop());

const keyOf = async ({address}, device = ada.device) => (await findRecipientKeys(device, [address]))[0];

async function openFrom({address, privateKey, publicKey}, from = address) {
    const {ciphertext} = await sealMail({from, text: 'Hello'}, {publicKeys: [ada.publicKey], signingKey: privateKey});
    return openMessage(ada.device, wrapEncrypted({from, headers: await autocryptHeader(publicKey, from)}, ciphertext));
}

test('a Bcc recipient reads their own copy, and no other copy shows them', async () => {
    const [ben, cleo] = [await signUpWithDevice(server, 'ben'), await signUpWithDevice(server, 'cleo')];
    const sent = await ada.sendSealed({to: [ben.address], bcc: [cleo.address]});
    for (const reader of [ben, cleo]) {
        const {message, signature} = await reader.open(sent);
        assert.deepEqual([message.subject, message.bcc, signature.status], ['Merger', [], 'verified']);
    }
    const raw = await ben.rawOf(sent);
    assert.ok(!raw.includes('cleo'));
    assert.equal((await openpgp.readMessage({armoredMessage: armorIn(raw)})).getEncryptionKeyIDs().length, 2);
    await assert.rejects(openMessage(cleo.device, raw), {code: 'pgp_no_key'});
});

test('a changed key blocks encrypting on every device until it is accepted, and old mail still verifies', async () => {
    const dora = await signUpWithDevice(server, 'dora');
    const early = await dora.sendSealed({to: [ada.address]});
    await ada.sendSealed({to: [dora.address]});
    await replaceKey(dora.device, dora.passphrase);
    const late = await dora.sendSealed({to: [ada.address]});

    await assert.rejects(ada.sendSealed({to: [dora.address]}), {
        code: 'recipient_key',
        details: {addresses: dora.address},
    });
    assert.equal((await ada.open(late)).signature.status, 'changed');
    const laptop = await openDeviceAccount(server, ada);
    assert.equal((await keyOf(dora, laptop)).status, 'changed');

    await pinKey(ada.device, await keyOf(dora));
    assert.equal((await keyOf(dora, laptop)).status, 'ok');
    for (const sent of [early, late]) assert.equal((await ada.open(sent)).signature.status, 'verified');
});

test('the server can neither edit nor drop a pin', async () => {
    const [emil, finn] = [await signUpWithDevice(server, 'emil'), await signUpWithDevice(server, 'finn')];
    await emil.sendSealed({to: [finn.address]});
    const honest = await keyOf(finn, emil.device);
    const {publicKey} = await newPerson(finn.address);
    await server.ctx.db.run(sql`update users set public_key = ${publicKey} where id = ${finn.id}`);
    const {fingerprint} = await keyOf(finn, emil.device);

    await server.ctx.db.run(sql`update pin_records set text = replace(text, ${honest.fingerprint}, ${fingerprint})`);
    assert.equal((await keyOf(finn, await openDeviceAccount(server, emil))).pin, null);
    await server.ctx.db.run(sql`delete from pin_records where user_id = ${emil.id}`);
    assert.equal((await keyOf(finn, emil.device)).status, 'changed');
});

test('a key that comes with mail is only offered, and verifies once it is imported', async () => {
    const olga = await newPerson('olga@outside.example');
    const first = await openFrom(olga);
    assert.deepEqual([first.signature.status, first.offeredKeys[0].kind], ['unknown', 'new']);
    assert.equal((await keyOf(olga)).status, 'missing');

    await importKey(ada.device, first.offeredKeys[0], 'Olga');
    const second = await openFrom(olga);
    assert.deepEqual([second.signature.status, second.offeredKeys[0].kind], ['verified', 'known']);

    const impostor = await openFrom(await newPerson(olga.address));
    assert.deepEqual([impostor.signature.status, impostor.offeredKeys[0].kind], ['unknown', 'different']);
    assert.equal((await keyOf(olga)).fingerprint, first.offeredKeys[0].fingerprint);
});

test("a known key does not verify mail from another's address", async () => {
    const piet = await newPerson('piet@outside.example');
    await saveKeyOnContact(ada.device, piet);
    assert.equal((await openFrom(piet, ada.address)).signature.status, 'unknown');
    await saveKeyOnContact(ada.device, {...piet, address: 'boss@outside.example'});
    assert.equal((await openFrom(piet, 'boss@outside.example')).signature.status, 'otherAddress');
});

test('a copy of a known key with a new subkey is offered, and no copy takes a subkey away', async () => {
    const quin = await newPerson('quin@outside.example');
    const [first] = (await openFrom(quin)).offeredKeys;
    await importKey(ada.device, first);
    const key = await (await openpgp.readPrivateKey({armoredKey: quin.privateKey})).addSubkey({sign: true});
    const renewed = {...quin, privateKey: key.armor(), publicKey: key.toPublic().armor()};

    const {signature, offeredKeys} = await openFrom(renewed);
    assert.deepEqual([signature.status, offeredKeys[0].kind], ['unknown', 'update']);
    await importKey(ada.device, offeredKeys[0]);
    await importKey(ada.device, first);
    assert.equal((await openFrom(renewed)).signature.status, 'verified');
    assert.equal((await openFrom(quin)).offeredKeys[0].kind, 'known');
});

test('an alias gets a key that names it alone, and its mail verifies, also after a new key', async () => {
    const gus = await signUpWithDevice(server, 'gus');
    const mailbox = await gus.api.post(`${gus.path}/aliases`, {local: 'gus.shop', domain: 'sealed.test'});
    await gus.device.queryClient.fetchQuery(mailboxesQuery(gus.device));
    const [address] = mailbox.aliases;
    await publishAliasKeys(gus.device, mailbox);

    const sent = await gus.sendSealed({from: address, to: [ada.address, gus.address]});
    const {signature, offeredKeys} = await ada.open(sent);
    assert.deepEqual([signature.status, offeredKeys[0].addresses], ['verified', [address]]);

    const {publicKey} = await keyOf({address});
    assert.equal(Buffer.from((await ownKeyAttachment(gus.device, {address})).bytes).toString(), publicKey);
    await replaceKey(gus.device, gus.passphrase);
    assert.equal((await gus.open(sent)).signature.status, 'verified');
    assert.equal((await keyOf({address})).publicKey, gus.device.user.publicKey);
    await assert.rejects(gus.api.put(`/keys/${address}`, {publicKey}), {code: 'key_mismatch'});
    await publishAliasKeys(gus.device, mailbox);
    assert.deepEqual((await keyOf({address})).addresses, [address]);
});

test('expired and revoked keys never encrypt, and the refusal names them', async () => {
    const [expired, revoked] = [{address: 'old@outside.example'}, await newPerson('gone@outside.example')];
    const old = await openpgp.generateKey({
        userIDs: [{email: expired.address}],
        date: new Date(1e12),
        keyExpirationTime: 60,
    });
    await saveKeyOnContact(ada.device, {...expired, publicKey: old.publicKey});
    const {publicKey} = await openpgp.revokeKey({key: await openpgp.readKey({armoredKey: revoked.privateKey})});
    await saveKeyOnContact(ada.device, {...revoked, publicKey});

    assert.deepEqual([(await keyOf(expired)).status, (await keyOf(revoked)).status], ['expired', 'revoked']);
    await assert.rejects(ada.sendSealed({to: [expired.address, ada.address], bcc: [revoked.address]}), {
        details: {addresses: 'old@outside.example, gone@outside.example'},
    });
    const {signature, offeredKeys} = await openFrom(revoked);
    assert.deepEqual([signature.status, offeredKeys[0].kind], ['outdated', 'known']);
});
