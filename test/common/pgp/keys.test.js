import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as openpgp from 'openpgp';
import {protectionFault} from '../../../common/keys/protection.js';
import {buildMessage} from '../../../common/mime/build.js';
import {packetsIn} from '../../../common/pgp/armor.js';
import {decrypt} from '../../../common/pgp/decrypt.js';
import {encryptToHolders} from '../../../common/pgp/encrypt.js';
import {keysInFile} from '../../../common/pgp/keyFiles.js';
import {autocryptHeader, describeKey, fingerprintOf} from '../../../common/pgp/keys.js';
import {openMail} from '../../../common/pgp/openMail.js';
import {signRecord, verifyRecord} from '../../../common/pgp/records.js';
import {newPerson} from '../../support/pgpMail.js';

const [olga, piet] = [await newPerson('olga@outside.example'), await newPerson('piet@outside.example')];
const addressesIn = async (content) => (await keysInFile(Buffer.from(content))).flatMap(({addresses}) => addresses);

for (const [form, content] of Object.entries({
    binary: packetsIn(Buffer.from(olga.publicKey)),
    'with CRLF and a byte-order mark': `\ufeff${olga.publicKey.replaceAll('\n', '\r\n')}`,
    'with the line ends of an old Mac': olga.publicKey.replace('\n', '\nComment: x\n').replaceAll('\n', '\r'),
    'in UTF-16': Buffer.from(`\ufeff${olga.publicKey}`, 'utf16le'),
    'amid other text': `Here it is:\n\n${olga.publicKey}\nOlga`,
    indented: olga.publicKey.replace(/^/gm, '    '),
    'on one line': olga.publicKey.replaceAll('\n', ' '),
})) {
    test(`a key file is read ${form}`, async () => assert.deepEqual(await addressesIn(content), [olga.address]));
}

test('a file may hold several keys, or none', async () => {
    assert.deepEqual(await addressesIn(olga.publicKey + piet.privateKey), [olga.address, piet.address]);
    assert.deepEqual(await addressesIn(olga.publicKey.slice(0, 200)), []);
    assert.equal((await addressesIn(olga.publicKey.repeat(60))).length, 60);
    assert.deepEqual(await addressesIn(''), []);
});

test("mail offers the sender's Autocrypt key and attached public keys, and no others", async () => {
    async function offers(fields) {
        const {offeredKeys} = await openMail(buildMessage({from: 'Olga@Outside.example', ...fields}), {});
        return offeredKeys.map(({address, fingerprint}) => [address, fingerprint]);
    }
    const attached = (key) => ({attachments: [{name: 'key.asc', bytes: Buffer.from(key)}]});
    const ofOlga = [olga.address, await fingerprintOf(olga.publicKey)];

    assert.deepEqual(
        await offers({headers: await autocryptHeader(olga.publicKey, olga.address), ...attached(olga.publicKey)}),
        [ofOlga],
    );
    assert.deepEqual(await offers({headers: await autocryptHeader(piet.publicKey, piet.address)}), []);
    assert.deepEqual(await offers(attached(piet.publicKey)), [[piet.address, await fingerprintOf(piet.publicKey)]]);
    assert.deepEqual(await offers(attached(olga.privateKey)), []);
});

test('an expired key takes no mail, yet still serves its owner', async () => {
    const old = await openpgp.generateKey({
        userIDs: [{name: 'Old'}],
        date: new Date('2015-01-01'),
        keyExpirationTime: 3600,
    });
    assert.equal((await describeKey(old.publicKey)).status, 'expired');
    const sealed = await encryptToHolders(Uint8Array.of(7), [old.publicKey]);
    assert.deepEqual((await decrypt(sealed, {privateKeys: [old.privateKey]})).bytes, Uint8Array.of(7));
    assert.ok(await verifyRecord('pins', 'x', await signRecord('pins', 'x', old.privateKey), [old.publicKey]));
});

test('a revoked key is known as such', async () => {
    const {publicKey} = await openpgp.revokeKey({key: await openpgp.readKey({armoredKey: piet.privateKey})});
    assert.equal((await describeKey(publicKey)).status, 'revoked');
});

test("a record's signature fits only its value, purpose and signer", async () => {
    const signature = await signRecord('pins', 'x', olga.privateKey);
    assert.equal(await verifyRecord('pins', 'y', signature, [olga.publicKey]), false);
    assert.equal(await verifyRecord('ticket', 'x', signature, [olga.publicKey]), false);
    assert.equal(await verifyRecord('pins', 'x', signature, [piet.publicKey]), false);
});

test('a protected message needs eight characters, and a hint that does not give them away', () => {
    const fault = (password, hint) => protectionFault({password, hint})?.code;
    assert.equal(fault('1234567', 'Digits'), 'protection_too_short');
    assert.equal(fault('blue heron', ' '), 'hint_missing');
    assert.equal(fault('blue heron', 'It is BlueHeron!'), 'hint_has_password');
    assert.equal(fault('12345678', 'Digits'), undefined);
});
