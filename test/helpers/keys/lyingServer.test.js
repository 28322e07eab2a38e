// A phone loads no code from the server, so its checks must hold against answers that our server would never give.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {decrypt} from '../../../common/pgp/decrypt.js';
import {fingerprintOf} from '../../../common/pgp/keys.js';
import {signRecord} from '../../../common/pgp/records.js';
import {lockSharedKeyring} from '../../../helpers/crypto/keyring.js';
import {sealProtectedMail, startConversation} from '../../../helpers/crypto/mail.js';
import {encryptBytes} from '../../../helpers/keys/bytes.js';
import {openedKeys, unlock} from '../../../helpers/keys/lock.js';
import {openMessage, ownKeyAttachment, sealDraft, sealDraftPart, sealMessage} from '../../../helpers/keys/messages.js';
import {replaceKey} from '../../../helpers/keys/ownKeys.js';
import {loadPins, pinKey, syncPins} from '../../../helpers/keys/pins.js';
import {findRecipientKeys, requireRecipientKeys} from '../../../helpers/keys/recipients.js';
import {rememberAddresses} from '../../../helpers/keys/sharedKeys.js';
import {createSharedKeyring, updateSharedKeys} from '../../../helpers/keys/sharing.js';
import {mailboxesQuery} from '../../../helpers/mail/queries.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {signUpWithDevice} from '../../support/keys.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';

const spy = await newPerson('spy@outside.example');
let server, ada, ben;
before(async () => {
    server = await startTestServer();
    [ada, ben] = await Promise.all(['ada', 'ben'].map((name) => signUpWithDevice(server, name)));
    await requireRecipientKeys(ada.device, [ben.address]);
});
after(() => server.stop());

/** Until the test ends, the device gets `answer` to this request. */
function lie(t, {api}, method, path, answer) {
    const honest = api[method];
    t.mock.method(api, method, async (asked, ...rest) => (asked === path ? answer : honest(asked, ...rest)));
}

const assertHidden = (ciphertext) =>
    assert.rejects(decrypt(ciphertext, {privateKeys: [spy.privateKey]}), {code: 'pgp_no_key'});
const holder = ({id, address}) => ({userId: id, address, holdsKey: true});
const spyKeys = (holders) => lockSharedKeyring([spy.privateKey], [ada.publicKey], holders);

test("a keyring listed for the user's own mailbox, or for a pinned address, is never encrypted to", async (t) => {
    const {device, mailboxId} = ada;
    const keyring = {keys: await spyKeys(), readers: [holder(ada)]};
    const items = [{resourceId: mailboxId}, {resourceId: randomUUID(), address: ben.address}];
    lie(t, device, 'get', '/keyrings', {items: items.map((item) => ({...keyring, ...item}))});
    await updateSharedKeys(device);

    const mail = {from: ada.address, to: [ben.address], text: 'Secret'};
    await assertHidden((await sealMessage(device, mail, {mailboxId})).ciphertext);
    await assertHidden(await sealDraft(device, mail, {mailboxId}));
    await assertHidden(await sealDraftPart(device, {...mail, mailboxId}, Uint8Array.of(7)));
    assert.equal(Buffer.from((await ownKeyAttachment(device, {mailboxId})).bytes).toString(), ada.publicKey);
    await device.queryClient.fetchQuery(mailboxesQuery(device));
    await assertHidden(await encryptBytes(device, Uint8Array.of(7), {resourceId: mailboxId}));
});

test('a planted keyring cannot choose the password of a reply from the own mailbox', async (t) => {
    const {device} = ada;
    await device.queryClient.fetchQuery(mailboxesQuery(device));
    const answer = {from: 'olga@outside.example', to: [ada.address], text: 'Tell me more.'};
    const conversation = {...(await startConversation('known to the spy', '')), addresses: [answer.from]};
    const forger = {publicKey: spy.publicKey, signingKey: spy.privateKey};
    const raw = wrapEncrypted(answer, (await sealProtectedMail(answer, conversation, forger)).ciphertext);

    for (const mailboxId of [ada.mailboxId, randomUUID()]) {
        const keyring = {resourceId: mailboxId, address: ada.address, keys: await spyKeys(), readers: [holder(ada)]};
        lie(t, device, 'get', '/keyrings', {items: [keyring]});
        assert.equal((await openMessage(device, raw, {mailboxId})).conversation, null);
        t.mock.restoreAll();
    }
});

test('mail from an alias keeps the key of the mailbox that the device first saw it in', async (t) => {
    const {device} = ada;
    const own = await ada.api.post(`${ada.path}/aliases`, {local: 'ada.shop', domain: 'sealed.test'});
    const [from] = own.aliases;
    const planted = {id: randomUUID(), address: 'team@sealed.test', aliases: own.aliases};
    for (const mailbox of [own, planted]) rememberAddresses(device, mailbox);

    for (const address of [planted.address, ada.address, from]) {
        const keyring = {resourceId: planted.id, address, keys: await spyKeys(), readers: [holder(ada)]};
        lie(t, device, 'get', '/keyrings', {items: [keyring]});
        await updateSharedKeys(device);
        const mail = {from, mailboxId: planted.id, to: [ben.address], text: 'Secret'};
        await assertHidden((await sealMessage(device, mail, mail)).ciphertext);
        await assertHidden(await sealDraft(device, mail, mail));
        await assertHidden(await sealDraftPart(device, mail, Uint8Array.of(7)));
        const attached = await ownKeyAttachment(device, {mailboxId: planted.id, address: from});
        assert.equal(Buffer.from(attached.bytes).toString(), ada.publicKey);
        t.mock.restoreAll();
    }
});

test('a shared key is not handed to someone who is only said to hold it', async (t) => {
    const {id: resourceId} = await ada.api.post('/drive/folders', {name: 'Contracts', encrypted: true});
    await createSharedKeyring(ada.device, {resourceId});
    const honest = await ada.api.get(`/keyrings/${resourceId}`);
    const keyring = {...honest, needsNewKey: true, readers: [ada, ben].map(holder)};
    lie(t, ada.device, 'get', '/keyrings', {items: [keyring]});
    await assert.rejects(updateSharedKeys(ada.device), {code: 'keys_not_mine'});

    keyring.keys = {...honest.keys, ...(await spyKeys([ben.address])), publicKey: honest.keys.publicKey};
    await assert.rejects(updateSharedKeys(ada.device), {code: 'keys_not_mine'});
});

test('a first use on a device that was kept from the pins does not replace an earlier one', async (t) => {
    const laptop = await openDeviceAccount(server, ada);
    await unlock(laptop, {passphrase: ada.passphrase});
    lie(t, laptop, 'get', '/account/pins', {...(await ada.api.get('/account/pins')), text: '', signature: ''});
    const items = [{address: ben.address, source: 'directory', publicKey: spy.publicKey}];
    for (const device of [laptop, ada.device]) lie(t, device, 'post', '/keys/lookup', {items});

    await requireRecipientKeys(laptop, [ben.address]);
    await assert.rejects(requireRecipientKeys(ada.device, [ben.address]), {code: 'recipient_key'});
});

test('a signature is not verified under another sender than the message has', async () => {
    const raw = await ada.rawOf(await ben.sendSealed({to: [ada.address]}));
    const statusFor = async (from) => (await openMessage(ada.device, raw, {from})).signature.status;
    assert.deepEqual([await statusFor(ben.address), await statusFor(ada.address)], ['verified', 'unknown']);

    const padded = raw
        .toString()
        .replace(/^From: .*/m, `From: ${ben.address}${' '.repeat(300_000)}<boss@outside.example>`);
    const {message, signature} = await openMessage(ada.device, Buffer.from(padded));
    assert.deepEqual([message.from.address, signature.status], ['boss@outside.example', 'unknown']);
});

test("a retired key cannot be put in the current one's place", async () => {
    await replaceKey(ben.device, ben.passphrase);
    const {encryptedPrivateKey, keyring} = ben.device.user;
    const swapped = {
        encryptedPrivateKey: keyring.retiredKeys[0],
        keyring: {...keyring, retiredKeys: [encryptedPrivateKey]},
    };
    await assert.rejects(unlock(ben.device, {passphrase: ben.passphrase}, swapped), {code: 'wrong_passphrase'});
});

async function signUpHavingVerifiedBen(name) {
    const person = await signUpWithDevice(server, name);
    const [key] = await findRecipientKeys(person.device, [ben.address]);
    await pinKey(person.device, key, {verified: true});
    return {...person, pin: (await loadPins(person.device)).get(ben.address)};
}

test('a record signed by a retired key neither replaces a pin nor verifies one', async (t) => {
    const {device, passphrase, pin} = await signUpHavingVerifiedBen('cleo');
    const [stolen] = openedKeys(device).privateKeys;
    await replaceKey(device, passphrase);

    const fingerprint = await fingerprintOf(spy.publicKey);
    const forged = {fingerprint, earlier: [fingerprint], verified: true, at: pin.at + 1};
    const text = JSON.stringify({format: 1, pins: [ben, ada].map(({address}) => ({...forged, address}))});
    lie(t, device, 'get', '/account/pins', {version: 9, text, signature: await signRecord('pins', text, stolen)});
    const pins = await loadPins(device);
    assert.deepEqual(pins.get(ben.address), pin);
    assert.deepEqual([pins.get(ada.address).verified, pins.get(ada.address).earlier], [false, []]);
});

test('pins outlast a new key, even if signing them with it fails at first', async (t) => {
    const dora = await signUpHavingVerifiedBen('dora');
    const laptop = await openDeviceAccount(server, dora);
    const {put} = laptop.api;
    t.mock.method(laptop.api, 'put', (path, body) => (path === '/account/pins' ? Promise.reject({}) : put(path, body)));
    await replaceKey(laptop, dora.passphrase);
    t.mock.restoreAll();

    const tablet = await openDeviceAccount(server, dora);
    await unlock(tablet, {passphrase: dora.passphrase}, laptop.user);
    assert.equal((await loadPins(tablet)).get(ben.address).fingerprint, dora.pin.fingerprint);
    await syncPins(laptop);
    assert.deepEqual((await loadPins(tablet)).get(ben.address), dora.pin);
});
