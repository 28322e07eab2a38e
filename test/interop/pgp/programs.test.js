import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {bodyText} from '../../../common/html/toText.js';
import {buildMessage} from '../../../common/mime/build.js';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {readMessage} from '../../../common/mime/read.js';
import {keysInFile} from '../../../common/pgp/keyFiles.js';
import {openMail} from '../../../common/pgp/openMail.js';
import {backUpKeys, publicKeyFor, withAddress} from '../../../common/pgp/privateKeys.js';
import {openKeyring} from '../../../helpers/crypto/keyring.js';
import {sealMail} from '../../../helpers/crypto/mail.js';
import {armorIn, openGpg, openRnp, openSq} from '../../support/openPgpPrograms.js';
import {newPerson, pgpMimeMail} from '../../support/pgpMail.js';

const OUTSIDER = 'olga@outside.example';
const PASSPHRASE = 'pâté en croûte, 2 €';
const ada = await newPerson('ada@letterlock.test');
const content = {
    subject: 'Grüße',
    text: 'Grüße aus 東京',
    attachments: [{name: 'plan é.bin', bytes: randomBytes(70_000)}],
};

function assertContent(message) {
    assert.equal(message.subject, content.subject);
    assert.equal(bodyText(message), content.text);
    assert.deepEqual(
        message.attachments.map(({name, bytes}) => ({name, bytes: Buffer.from(bytes)})),
        content.attachments,
    );
}

async function sealedFor(publicKey) {
    const {ciphertext} = await sealMail(content, {publicKeys: [publicKey], signingKey: ada.privateKey});
    return armorIn(wrapEncrypted({}, ciphertext));
}

for (const [name, open, algorithm] of [
    ['gpg with curves', openGpg],
    ['gpg with RSA', openGpg, 'default'],
    ['sq', openSq],
    ['rnp', openRnp],
]) {
    test(`${name} and we read each other's signed mail`, async (t) => {
        const program = open();
        t.after(program.close);
        const theirKey = program.newKey(OUTSIDER, algorithm);

        const theirs = pgpMimeMail({from: OUTSIDER}, program.encrypt(buildMessage(content), ada.publicKey));
        const opened = await openMail(theirs, {privateKeys: [ada.privateKey], publicKeys: [theirKey]});
        assertContent(opened.message);
        assert.equal(opened.signature.result, 'good');

        const {bytes, verified} = program.decrypt(await sealedFor(theirKey), ada.publicKey);
        assertContent(await readMessage(bytes));
        assert.ok(verified);

        const blind = await sealMail(content, {
            publicKeys: [ada.publicKey],
            blindKeys: [theirKey],
            signingKey: ada.privateKey,
        });
        const copy = Buffer.concat([Buffer.from(blind.keyPackets[0], 'base64'), blind.ciphertext]);
        assert.ok(program.decrypt(armorIn(wrapEncrypted({}, copy)), ada.publicKey).verified);
    });
}

for (const [name, open] of Object.entries({gpg: openGpg, sq: openSq, rnp: openRnp})) {
    test(`${name} opens our backup with the typed passphrase, a retired key included`, async (t) => {
        const program = open();
        t.after(program.close);
        const backup = await backUpKeys([(await newPerson(ada.address)).privateKey, ada.privateKey], PASSPHRASE);
        assertContent(await readMessage(program.decryptWithBackup(await sealedFor(ada.publicKey), backup, PASSPHRASE)));
    });
}

test('a key that GnuPG protected opens with its passphrase, and GnuPG accepts the address that we add', async (t) => {
    const gpg = openGpg();
    t.after(gpg.close);
    gpg.run(['--quick-gen-key', OUTSIDER, 'future-default', 'default', '1y'], '', PASSPHRASE);
    const [key] = await keysInFile(gpg.run(['--export-secret-keys'], '', PASSPHRASE).stdout);

    const record = {encryptedPrivateKey: key.privateKey};
    await assert.rejects(openKeyring(record, {passphrase: 'wrong'}), {code: 'wrong_passphrase'});
    const {privateKeys} = await openKeyring(record, {passphrase: PASSPHRASE});
    const [renamed] = await keysInFile(
        Buffer.from(await withAddress(privateKeys[0], {name: 'Ada (home)', address: ada.address})),
    );
    assert.equal(renamed.expiresAt, key.expiresAt);
    gpg.run(['--import'], renamed.publicKey);
    assert.match(gpg.run(['--list-keys', ada.address]).stdout.toString(), new RegExp(key.fingerprint));
});

test("GnuPG chooses an alias's copy of a key for the alias, and we read what it merely signed", async (t) => {
    const gpg = openGpg();
    t.after(gpg.close);
    const keys = {privateKeys: [ada.privateKey], publicKeys: [gpg.newKey(OUTSIDER)]};
    const address = 'shop@sealed.test';
    gpg.run(['--import'], await publicKeyFor(ada.privateKey, {name: 'Ada', address}));

    for (const [words, expected] of [
        [['--encrypt', '--recipient', address], 'end-to-end'],
        [[], null],
    ]) {
        const {stdout} = gpg.run(['--armor', '--sign', ...words], content.text);
        const {message, encryption, signature} = await openMail(buildMessage({text: stdout.toString()}), keys);
        assert.deepEqual([bodyText(message), encryption, signature.result], [content.text, expected, 'good']);
    }
});
