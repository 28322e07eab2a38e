import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import * as openpgp from 'openpgp';
import {openMail} from '../../common/pgp/openMail.js';
import {MB} from '../../common/units.js';
import {openKeyring} from '../../helpers/crypto/keyring.js';
import {startPhone} from './phone.js';

const {bodyHtml, createKeyring, run, wrapEncrypted, work, Bytes} = startPhone();
const passphrase = 'pâté en croûte';
const record = await createKeyring({address: 'ada@letterlock.test', name: 'Ada', passphrase});
const {privateKeys} = await run('openKeyring', record, {passphrase});
const keys = {privateKeys, publicKeys: [record.publicKey], signingKey: privateKeys[0]};

test('a keyring made on a phone opens in a browser', async () => {
    assert.equal((await openKeyring(record, {passphrase})).privateKeys[0], privateKeys[0]);
});

test('the encryption check passes', async () => {
    const results = [...(await run('checkEncryption'))];
    assert.equal(results.length, 8);
    assert.deepEqual(
        results.filter(({passed}) => !passed),
        [],
    );
});

test('mail is sealed and opened, and native code does the cipher and the base64 of its attachment', async () => {
    const file = randomBytes(2 * MB);
    const before = {...work};
    const fields = {
        subject: 'Grüße',
        html: '<p>東京<script>x</script></p>',
        attachments: [{name: 'é.bin', bytes: new Bytes(file)}],
    };
    const raw = wrapEncrypted({}, (await run('sealMail', fields, keys)).ciphertext);

    const onPhone = await run('openAnyMail', raw, keys);
    for (const {message, signature} of [onPhone, await openMail(Buffer.from(raw), keys)]) {
        assert.deepEqual([message.subject, signature.result], ['Grüße', 'good']);
        assert.ok(file.equals(message.attachments[0].bytes));
    }
    assert.equal(bodyHtml(onPhone.message), '<p>東京</p>');
    for (const routine of ['encrypted', 'decrypted']) assert.ok(work[routine] - before[routine] > file.length, routine);
    // Once as an attachment, and once more as armor.
    for (const routine of ['base64Read', 'base64Written'])
        assert.ok(work[routine] - before[routine] > 2 * file.length, routine);
});

test('a key that asks for the newer encryption gets it', async () => {
    const {publicKey, privateKey} = await openpgp.generateKey({userIDs: [{name: 'New'}], config: {aeadProtect: true}});
    const sealed = await run('encryptToHolders', Bytes.of(7), [publicKey]);
    assert.equal((await openpgp.readMessage({binaryMessage: new Uint8Array(sealed)})).packets[1].version, 2);
    assert.deepEqual([...(await run('decrypt', sealed, {privateKeys: [privateKey]})).bytes], [7]);
});

for (const [name, cipher] of [
    ['OCB', {algorithm: 'aes256', aeadAlgorithm: 'ocb', data: randomBytes(32)}],
    ['OCB with AES-128', {algorithm: 'aes128', aeadAlgorithm: 'ocb', data: randomBytes(16)}],
    ['GCM', {algorithm: 'aes256', aeadAlgorithm: 'gcm', data: randomBytes(32)}],
    ['EAX', {algorithm: 'aes256', aeadAlgorithm: 'eax', data: randomBytes(32)}],
    ['AES-128', {algorithm: 'aes128', data: randomBytes(16)}],
    ['Triple DES', {algorithm: 'tripledes', data: randomBytes(24)}],
]) {
    test(`native code decrypts ${name}, and one changed bit is refused`, async () => {
        const file = randomBytes(MB / 2 + 7);
        const sealed = await openpgp.encrypt({
            message: await openpgp.createMessage({binary: file}),
            encryptionKeys: await openpgp.readKey({armoredKey: record.publicKey}),
            sessionKey: cipher,
            format: 'binary',
        });
        const before = work.decrypted + work.encrypted;
        assert.ok(file.equals((await run('decrypt', new Bytes(sealed), keys)).bytes));
        assert.ok(work.decrypted + work.encrypted - before > file.length);

        sealed[MB / 4] ^= 1;
        await assert.rejects(run('decrypt', new Bytes(sealed), keys), {code: 'pgp_damaged'});
    });
}

test('native code encrypts to a key that takes only OCB', async () => {
    const {privateKey} = await openpgp.generateKey({
        userIDs: [{name: 'OCB'}],
        format: 'object',
        config: {aeadProtect: true},
    });
    const [{userID, selfCertifications}] = privateKey.users;
    const {aead, symmetric} = openpgp.enums;
    const wish = {preferredCipherSuites: [[symmetric.aes256, aead.ocb]], rawNotations: []};
    const key = privateKey.keyPacket;
    await Object.assign(selfCertifications[0], wish).sign(key, {key, userID}, undefined, false, openpgp.config);

    const [file, before] = [randomBytes(MB / 2 + 7), work.encrypted];
    const sealed = await run('encryptToHolders', new Bytes(file), [privateKey.toPublic().armor()]);
    assert.ok(work.encrypted - before > file.length);
    const message = await openpgp.readMessage({binaryMessage: new Uint8Array(sealed)});
    assert.equal(message.packets[1].aeadAlgorithm, aead.ocb);
    assert.ok(file.equals((await openpgp.decrypt({message, decryptionKeys: privateKey, format: 'binary'})).data));
});

test('an RSA key, as Thunderbird makes them, signs, verifies and decrypts', async () => {
    const {publicKey, privateKey} = await openpgp.generateKey({type: 'rsa', rsaBits: 2048, userIDs: [{name: 'RSA'}]});
    const rsa = {privateKeys: [privateKey], publicKeys: [publicKey], signingKey: privateKey};
    const raw = wrapEncrypted({}, (await run('sealMail', {subject: 'Hello'}, rsa)).ciphertext);
    for (const {message, signature} of [await run('openAnyMail', raw, rsa), await openMail(Buffer.from(raw), rsa)]) {
        assert.deepEqual([message.subject, signature.result], ['Hello', 'good']);
    }
});

test('keys are backed up, read back, and sign records', async () => {
    const [key] = await run('keysInFile', new Bytes(Buffer.from(await run('backUpKeys', privateKeys, passphrase))));
    const restored = await run('unprotectIfNeeded', key.privateKey, passphrase);
    assert.ok(await run('verifyRecord', 'pins', 'x', await run('signRecord', 'pins', 'x', restored), keys.publicKeys));
});

test('large base64 is read the same with odd lines, foreign characters or padding on every line', async () => {
    const file = randomBytes(MB + 1);
    const inLines = (width, end) => file.toString('base64').replace(new RegExp(`.{${width}}`, 'g'), `$&${end}`);
    const padded = Array.from({length: Math.ceil(file.length / 700)}, (_, line) =>
        file.toString('base64', line * 700, (line + 1) * 700),
    );
    for (const body of [
        inLines(76, '\n'),
        inLines(73, '\r\n'),
        inLines(76, '_-_-\r\n'),
        inLines(76, '!\n'),
        padded.join('\n'),
    ]) {
        const raw = `Content-Type: application/pdf\r\nContent-Transfer-Encoding: base64\r\n\r\n${body}`;
        const {message} = await run('openAnyMail', new Bytes(Buffer.from(raw)), {});
        assert.ok(file.equals(message.attachments[0].bytes));
    }
});

test('mail in older charsets is read', async () => {
    const raw =
        'Subject: =?koi8-r?B?zcnS?=\r\nContent-Type: text/plain; charset=shift_jis\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n=93=FA=96=7B';
    const {message} = await run('openAnyMail', new Bytes(Buffer.from(raw)), {});
    assert.deepEqual([message.subject, message.sections[0].text], ['мир', '日本']);
});
