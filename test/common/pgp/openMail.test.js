import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deflateSync} from 'node:zlib';
import fc from 'fast-check';
import * as openpgp from 'openpgp';
import {bodyText} from '../../../common/html/toText.js';
import {MAX_DECOMPRESSED_BYTES} from '../../../common/limits.js';
import {joinBytes} from '../../../common/mime/bytes.js';
import {encryptionOf} from '../../../common/mime/layers.js';
import {splitMessage} from '../../../common/mime/parts.js';
import {STORED_HEADER} from '../../../common/mime/pgpMime.js';
import {armorMessage, packetsIn} from '../../../common/pgp/armor.js';
import {decrypt} from '../../../common/pgp/decrypt.js';
import {openMail} from '../../../common/pgp/openMail.js';
import {encryptForStorage} from '../../../server/keys/storedEncryption.js';
import {newPerson} from '../../support/pgpMail.js';

const [ada, olga] = [await newPerson('ada@letterlock.test'), await newPerson('olga@outside.example')];
const keys = {privateKeys: [ada.privateKey], publicKeys: [olga.publicKey]};
const encryptionKeys = await openpgp.readKey({armoredKey: ada.publicKey});
const signingKeys = await openpgp.readKey({armoredKey: olga.privateKey});

const bytesOf = (text) => Buffer.from(text, 'latin1');
const literal = (text) => openpgp.createMessage({binary: bytesOf(text)});
const encrypt = async (text, options) =>
    openpgp.encrypt({message: await literal(text), encryptionKeys, signingKeys, ...options});

const part = (type, body) => `Content-Type: ${type}\r\n\r\n${body}`;
const plain = (text) => part('text/plain', text);
function multipart(type, ...parts) {
    const boundary = `b${parts.join('').length}`;
    const body = `${parts.map((each) => `--${boundary}\r\n${each}\r\n`).join('')}--${boundary}--\r\n`;
    return part(`multipart/${type}; boundary=${boundary}`, body);
}
const pair = async (inner, options) => [
    part('application/pgp-encrypted', 'Version: 1'),
    part('application/octet-stream; name=msg.asc', await encrypt(inner, options)),
];
const encrypted = async (inner, options) => multipart('encrypted', ...(await pair(inner, options)));
async function signed(inner) {
    const signature = await openpgp.sign({message: await literal(inner), signingKeys, detached: true});
    return multipart('signed', inner, part('application/pgp-signature', signature));
}
const clearsigned = async (text) => openpgp.sign({message: await openpgp.createCleartextMessage({text}), signingKeys});

const mail = (entity) => bytesOf(`From: ${olga.address}\r\nSubject: Outside\r\n${entity}`);
async function open(entity) {
    const opened = await openMail(mail(entity), keys);
    assert.equal(await encryptionOf(await splitMessage(mail(entity))), opened.encryption);
    return {...opened, text: bodyText(opened.message).trim()};
}
const summary = ({text, encryption, signature}) => [text, encryption, signature?.result, signature?.whole];
const SEALED = ['Secret', 'end-to-end', 'good', true];

test('the ciphertext is found by its type, whatever its name, also for a hidden recipient', async () => {
    assert.deepEqual(summary(await open(await encrypted(plain('Secret'), {wildcard: true}))), SEALED);
});

test('a signature nested inside the encryption counts, and one around it does not', async () => {
    assert.deepEqual(summary(await open(await encrypted(await signed(plain('Secret')), {signingKeys: []}))), SEALED);
    const around = await signed((await encrypted(plain('Secret'), {signingKeys: []})).replace(/\r?\n/g, '\r\n'));
    assert.deepEqual(summary(await open(around)), ['Secret', 'end-to-end', undefined, undefined]);
});

test('mail that Exchange or Google rewrote with an empty part is repaired', async () => {
    assert.deepEqual(summary(await open(multipart('mixed', plain('\r\n'), ...(await pair(plain('Secret')))))), SEALED);
    assert.deepEqual(summary(await open(multipart('mixed', plain(''), await encrypted(plain('Secret'))))), SEALED);
});

test('ciphertext amid other content earns no lock, and stays apart from what a reply quotes', async () => {
    const inner = plain('Secret');
    for (const entity of [
        multipart('mixed', plain('Filler'), ...(await pair(inner))),
        multipart('mixed', await encrypted(inner), plain('Filler')),
        plain(`Filler\r\n${await encrypt('Secret')}`),
    ]) {
        const opened = await open(entity);
        assert.deepEqual(summary(opened), ['Filler', null, undefined, undefined]);
        assert.deepEqual(opened.message.attachments, []);
        assert.equal(bodyText((await openMail(opened.apart[0], keys)).message), 'Secret');
    }
});

test('an armored message that is merely signed is read and verified, and earns no lock', async () => {
    const armored = await openpgp.sign({message: await literal('Pay 10'), signingKeys});
    assert.deepEqual(summary(await open(plain(armored))), ['Pay 10', null, 'good', true]);
    assert.equal((await open(plain(armored.replace(/(\n.{60}\n).{60}\n/, '$1')))).signature.result, 'bad');
});

test('signed text that quotes ciphertext earns no lock', async () => {
    const {encryption, apart} = await open(plain(await clearsigned(await encrypt('Secret'))));
    assert.deepEqual([encryption, apart.length], [null, 1]);
});

test('plaintext is decoded by the stated charset only after decryption', async () => {
    const japanese = part('text/plain; charset=ISO-2022-JP', await encrypt('\x1b$BF|K\\8l\x1b(B'));
    assert.equal((await open(japanese)).text, '日本語');
    const eightBit = `Content-Transfer-Encoding: 8bit\r\n${part('text/plain; charset=koi8-r', '\xcd\xc9\xd2')}`;
    assert.equal((await open(await encrypted(eightBit))).text, 'мир');
});

test('armor still opens with a no-break space on its blank line, or without that line', async () => {
    const armored = await encrypt('Secret', {config: {showComment: true}});
    for (const blank of ['\n\xc2\xa0\n', '\n\xa0\n', '\n \r\n', '\n']) {
        assert.deepEqual(summary(await open(plain(armored.replace('\n\n', blank)))), SEALED);
    }
});

test('the HTML twin of inline PGP is not shown under its signature', async () => {
    const twins = multipart('alternative', plain(await clearsigned('Pay 10')), part('text/html', 'Pay 9000'));
    assert.deepEqual(summary(await open(twins)), ['Pay 10', null, 'good', true]);
});

test('a signature is whole only if nothing was added around it', async () => {
    const block = await clearsigned('- Pay 10');
    assert.deepEqual(summary(await open(plain(block))), ['- Pay 10', null, 'good', true]);
    assert.equal((await open(plain(`${block}\r\nto Eve`))).signature.whole, false);
    assert.equal((await open(multipart('mixed', plain(block), part('application/pdf', 'x')))).signature.whole, false);
    assert.equal((await open(multipart('mixed', await signed(plain('Pay')), plain('Eve')))).signature, null);
    assert.equal((await open(plain(block.replace(/^Hash.*/m, '$&\nPay Eve')))).signature.result, 'bad');
});

test('signed mail verifies with either line end, and not after a change', async () => {
    const entity = await signed(plain('Pay 10\r\n'));
    assert.equal((await open(entity.replaceAll('\r\n', '\n'))).signature.result, 'good');
    assert.equal((await open(entity.replace('Pay 10', 'Pay 90'))).signature.result, 'bad');
    assert.equal((await openMail(mail(entity), {publicKeys: [ada.publicKey]})).signature.result, 'unknown');
});

test('protected headers replace the outer ones, and another sender in them only gets the reply', async () => {
    const inner = `From: boss@letterlock.test\r\nSubject: Inside\r\n${plain('Secret')}`;
    const {message} = await open(`Reply-To: eve@outside.example\r\n${await encrypted(inner)}`);
    assert.deepEqual([message.subject, message.from.address], ['Inside', olga.address]);
    assert.deepEqual(message.replyTo, [{name: '', address: 'boss@letterlock.test'}]);
});

test('stored mail keeps its own signature, and is told from end-to-end mail', async () => {
    const stored = await encryptForStorage(mail(await signed(plain('Hello'))), ada.publicKey);
    assert.doesNotMatch(stored.toString(), /Outside|Hello/);
    const {message, encryption, signature} = await openMail(stored, keys);
    assert.deepEqual([message.subject, encryption, signature.result], ['Outside', 'stored', 'good']);
    const relabelled = mail(`${STORED_HEADER}: 1\r\n${await encrypted(plain('Secret'))}`);
    assert.equal((await openMail(relabelled, keys)).encryption, 'end-to-end');
});

test('a message that cannot be opened says why', async () => {
    const packets = await encrypt('Secret', {format: 'binary'});
    await assert.rejects(decrypt(packets, {}), {code: 'keys_locked'});
    await assert.rejects(decrypt(packets, {privateKeys: [olga.privateKey]}), {code: 'pgp_no_key'});
    await assert.rejects(decrypt(packets.slice(0, -9), keys), {code: 'pgp_damaged'});
    await assert.rejects(decrypt(bytesOf('not OpenPGP'), keys), {code: 'pgp_damaged'});

    const byPassword = await encrypt('Secret', {format: 'binary', encryptionKeys: [], passwords: 'word'});
    await assert.rejects(decrypt(byPassword, keys), {code: 'pgp_unsupported'});
    const keyPacket = packets.slice(0, packets[1] + 2);
    const withoutIntegrityCheck = joinBytes([keyPacket, Uint8Array.of(0xc9, 40), new Uint8Array(40)]);
    await assert.rejects(decrypt(withoutIntegrityCheck, keys), {code: 'pgp_unsupported'});
    const futureVersion = joinBytes([keyPacket, Uint8Array.of(0xd2, 40, 9), new Uint8Array(39)]);
    await assert.rejects(decrypt(futureVersion, keys), {code: 'pgp_unsupported'});
});

test('no change to the encrypted data yields plaintext', async () => {
    const packets = await encrypt('Secret', {format: 'binary'});
    const refused = fc.asyncProperty(fc.integer({min: 1, max: 150}), fc.integer({min: 1, max: 255}), (back, bits) =>
        assert.rejects(decrypt(packets.with(-back, packets.at(-back) ^ bits), keys), {code: 'pgp_damaged'}),
    );
    await fc.assert(refused, {seed: 1, numRuns: 40});
});

test('compressed data stops at the limit', async () => {
    const packets = new openpgp.PacketList();
    const bomb = await openpgp.createMessage({binary: new Uint8Array(MAX_DECOMPRESSED_BYTES + 1)});
    const compressed = deflateSync(bomb.write(), {level: 1});
    packets.push(
        Object.assign(new openpgp.CompressedDataPacket(), {algorithm: openpgp.enums.compression.zlib, compressed}),
    );
    const sealed = await openpgp.encrypt({message: new openpgp.Message(packets), encryptionKeys, format: 'binary'});
    await assert.rejects(decrypt(sealed, keys), {code: 'pgp_too_large'});

    const config = {preferredCompressionAlgorithm: openpgp.enums.compression.zlib};
    const small = mail(plain(await encrypt('a'.repeat(5000), {config})));
    await assert.rejects(openMail(small, {...keys, maxBytes: 4000}), {code: 'pgp_too_large'});
    assert.equal(bodyText((await openMail(small, {...keys, maxBytes: 6000})).message).length, 5000);
});

test("our armor and the library's read each other", async () => {
    const agree = fc.asyncProperty(fc.uint8Array({maxLength: 300}), async (tail) => {
        const bytes = joinBytes([Uint8Array.of(0xc1), tail]);
        const ours = Buffer.from(joinBytes(armorMessage(bytes))).toString();
        const theirs = openpgp.armor(openpgp.enums.armor.message, bytes, undefined, undefined, undefined, true);
        assert.equal(ours.replace(/\s/g, ''), theirs.replace(/\s/g, ''));
        assert.deepEqual(packetsIn(bytesOf(theirs)), bytes);
    });
    await fc.assert(agree, {seed: 1});
});
