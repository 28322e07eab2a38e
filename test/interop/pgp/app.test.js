// The built web client, in Chromium, with GnuPG and with mail that other programs wrote.
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, test} from 'node:test';
import {bodyText} from '../../../common/html/toText.js';
import {buildMessage} from '../../../common/mime/build.js';
import {readMessage} from '../../../common/mime/read.js';
import {keysOfferedBy} from '../../../common/pgp/keyFiles.js';
import {publicKeyOf} from '../../../common/pgp/keys.js';
import {senderIn} from '../../../common/pgp/openMail.js';
import {button, signIn, signUpInApp, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {enterPassphrase, sendInApp} from '../../support/compose.js';
import {mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {bodyOf, messageRow} from '../../support/mailScreens.js';
import {armorIn, openGpg} from '../../support/openPgpPrograms.js';
import {pgpMimeMail} from '../../support/pgpMail.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';
import {startTestServer} from '../../support/server.js';

// Its signature is good, but a line stands before the signed block.
const PARTLY_SIGNED = 'kmail-inline-signed.eml';

let server, browser;
before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(() => Promise.all([browser.close(), server.stop()]));

test("gpg decrypts and verifies mail from the app, and the app opens gpg's reply", async (t) => {
    const gpg = openGpg();
    t.after(gpg.close);
    const page = await newDevice(browser, server);
    const {address, passphrase} = await signUpInApp(page, {local: 'ada'});
    const receive = (raw) => server.receive({from: OUTSIDER, to: [address], raw});

    await receive(
        mailBytes({subject: 'My key', attachments: [{name: 'olga.asc', bytes: Buffer.from(gpg.newKey(OUTSIDER))}]}),
    );
    await messageRow(page, 'My key').click();
    await button(page, "Import sender's key").click();
    await button(page, "Import sender's key").waitFor({state: 'detached'});
    await page.goBack();

    const file = {name: 'plan é.bin', mimeType: 'application/octet-stream', buffer: randomBytes(200_000)};
    const mail = {to: OUTSIDER, subject: 'Grüße', body: 'Grüße aus 東京', files: [file], encrypt: true};
    await sendInApp(page, server, {...mail, passphrase});
    const {raw} = await server.relay.takeMailTo(OUTSIDER);
    const [{publicKey}] = await keysOfferedBy(await readMessage(raw));
    const {bytes, verified} = gpg.decrypt(armorIn(raw), publicKey);
    const message = await readMessage(bytes);
    assert.deepEqual([verified, message.subject, bodyText(message).trim()], [true, mail.subject, mail.body]);
    assert.deepEqual(
        [message.attachments[0].name, Buffer.from(message.attachments[0].bytes)],
        [file.name, file.buffer],
    );

    const reply = buildMessage({subject: 'Danke', text: 'Спасибо!'});
    await receive(pgpMimeMail({from: OUTSIDER, to: address}, gpg.encrypt(reply, publicKey)));
    await messageRow(page, 'Danke').click();
    await bodyOf(page).getByText('Спасибо!').waitFor();
    await text(page, 'Signature verified').waitFor();
    await page.context().close();
});

/** An account that was signed up with the sample's key, just as GnuPG exported it. */
async function readerWith(keyFile, local) {
    const encryptedPrivateKey = keyFile && readSample('pgp', keyFile).toString();
    const keys = keyFile ? {encryptedPrivateKey, publicKey: await publicKeyOf(encryptedPrivateKey)} : {};
    const [person, page] = [await signUpForMail(server, local, keys), await newDevice(browser, server)];
    await signIn(page, person);
    return {person, page};
}

test('the app shows mail from other OpenPGP programs', needsSamples, async (t) => {
    const readers = new Map();
    for (const [file, expected] of expectedSamples('pgp')) {
        await t.test(file, async () => {
            if (!readers.has(expected.key))
                readers.set(expected.key, await readerWith(expected.key, `reader${readers.size}`));
            const {person, page} = readers.get(expected.key);
            const raw = readSample('pgp', file);
            if (expected.signerKey) {
                const publicKey = readSample('pgp', expected.signerKey).toString();
                await person.api.put('/contacts/key', {address: await senderIn(raw), publicKey});
            }
            await server.receive({from: OUTSIDER, to: [person.address], raw});

            await page.goto(`/app/message/${(await person.list())[0].id}`);
            if (expected.key) await enterPassphrase(page, expected.passphrase ?? '');
            await bodyOf(page).getByText(expected.textContains).first().waitFor();
            for (const words of [expected.subject, ...expected.attachments]) await text(page, words).waitFor();

            const isProven =
                expected.signature === 'good' && expected.signerMatchesFrom !== false && file !== PARTLY_SIGNED;
            if (expected.signature !== 'none')
                await page.getByText(/Signature verified|is wrong|Only a part|another address/).waitFor();
            assert.equal(await page.getByText('Signature verified').count(), isProven ? 1 : 0);
        });
    }
});
