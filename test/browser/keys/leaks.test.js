// Uses every kind of encryption, then searches everywhere for what was encrypted.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {button, openTab, signUpInApp, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {createClient} from '../../support/client.js';
import {fillMessage, sendInApp, sendOpenMessage} from '../../support/compose.js';
import {makeFolderInApp, menuOf, uploadInApp} from '../../support/driveApp.js';
import {eventually} from '../../support/eventually.js';
import {signUpWithDevice, takeProtectedLink} from '../../support/keys.js';
import {findLeaks, readDeviceStorage, readServerPlaces, recordTraffic} from '../../support/leaks.js';
import {mailBytes, OUTSIDER} from '../../support/mail.js';
import {bodyOf, messageRow, openFolder} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const secrets = [];
function secret(name) {
    secrets.push(`Confidential${name}Word`);
    return secrets.at(-1);
}
// Large enough for the blob store.
const secretFile = (name, word) => ({name, mimeType: 'text/plain', buffer: Buffer.from(`${word} `.repeat(8000))});

const passphrase = secret('Passphrase');
let server, browser, traffic, page, ada, ben;

before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    traffic = recordTraffic(server.ports.http);
    ben = await signUpWithDevice(server, 'ben');
    page = await newDevice(browser, server);
    const {address, password} = await signUpInApp(page, {local: 'ada', passphrase});
    ada = {
        address,
        password,
        api: createClient(server.url, (await server.api.post('/auth/login', {address, password})).token),
    };
});
after(() => Promise.all([traffic.stop(), browser.close(), server.stop()]));

async function read(subject, body, strip) {
    await messageRow(page, subject).click();
    await bodyOf(page).getByText(body).waitFor();
    await text(page, strip).waitFor();
}

test('end-to-end mail, saved as a draft before Encrypt is switched on', async () => {
    const mail = {to: ben.address, subject: secret('Subject'), body: secret('Body')};
    await button(page, 'Compose').click();
    await fillMessage(page, {...mail, files: [secretFile(secret('FileName'), secret('Attachment'))]});
    await Promise.all([page.waitForResponse(/\/drafts\//), page.goBack()]);
    await openFolder(page, 'Drafts');
    await messageRow(page, mail.subject).click();
    await fillMessage(page, {encrypt: true});
    const {message} = await ben.open(await sendOpenMessage(page, server, {passphrase}));
    assert.deepEqual([message.subject, message.attachments.length], [mail.subject, 1]);

    const reply = {subject: secret('ReplySubject'), text: secret('ReplyBody')};
    await ben.sendSealed({to: [ada.address], ...reply});
    await openFolder(page, 'Inbox');
    await read(reply.subject, reply.text, 'Signature verified');
    await page.goBack();
});

test('password-protected mail', async () => {
    const mail = {to: OUTSIDER, subject: secret('ProtectedSubject'), body: secret('ProtectedBody')};
    const protect = {password: secret('Password'), hint: 'As agreed'};
    await sendInApp(page, server, {...mail, protect});
    const {url, raw} = await takeProtectedLink(server, OUTSIDER);
    assert.deepEqual(findLeaks({notice: raw}, secrets), []);

    const outsider = await newDevice(browser, server);
    await outsider.goto(url);
    await outsider.getByLabel('Password').fill(protect.password);
    await button(outsider, 'Open message').click();
    await text(outsider, mail.subject).waitFor();
});

test('incoming mail that is stored encrypted', async () => {
    const {items} = await ada.api.get('/mailboxes');
    await ada.api.patch(`/mailboxes/${items[0].id}`, {encryptIncoming: true});
    const mail = {subject: secret('StoredSubject'), text: secret('StoredBody')};
    const {name, buffer: bytes} = secretFile(secret('StoredFileName'), secret('StoredAttachment'));
    await server.receive({from: OUTSIDER, to: [ada.address], raw: mailBytes({...mail, attachments: [{name, bytes}]})});
    await read(mail.subject, mail.text, 'Stored encrypted');
    await page.goBack();
});

test('a shared mailbox', async () => {
    const team = await createTeam(ada, []);
    const {address} = await ada.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'orders',
        domain: 'sealed.test',
        name: 'Orders',
    });
    await openFolder(page, address);
    await button(page, 'Create key').click();
    await button(page, 'Create key').waitFor({state: 'detached'});

    const mail = {subject: secret('SharedSubject'), text: secret('SharedBody')};
    await ben.sendSealed({to: [address], ...mail});
    await read(mail.subject, mail.text, 'Signature verified');
    await button(page, 'Reply').last().click();
    await fillMessage(page, {body: secret('SharedReply')});
    const {message, signature} = await ben.open(await sendOpenMessage(page, server));
    assert.deepEqual(
        [message.from.address, message.subject, signature.status],
        [address, `Re: ${mail.subject}`, 'verified'],
    );
    await page.goBack();
});

test('an encrypted folder', async () => {
    await openTab(page, 'Drive');
    await makeFolderInApp(page, 'Contracts', 'New encrypted folder');
    await text(page, 'Contracts').click();
    await text(page, 'Names and sizes remain visible to the server.').waitFor();
    const word = secret('DriveFile');
    await uploadInApp(page, {'lease.txt': secretFile('', word).buffer});
    await menuOf(page, 'lease.txt').waitFor();
    await text(page, 'lease.txt').click();
    await page.getByText(word).waitFor();
});

test('no request, table, blob or log holds any of it, nor does the device once it is locked', async () => {
    await page.goBack();
    await openTab(page, 'Settings');
    await text(page, 'Keys').click();
    await button(page, 'Lock now').click();
    await eventually(async () => assert.deepEqual(findLeaks({screen: await page.content()}, secrets), []));

    const places = {
        requests: traffic.read(),
        device: await readDeviceStorage(page),
        ...(await readServerPlaces(server)),
    };
    assert.deepEqual(findLeaks(places, secrets), []);

    // The same search finds what is no secret, so each kind of place was really read.
    const found = findLeaks(places, [ada.password, 'lease.txt', 'BEGIN PGP MESSAGE']).join('\n');
    for (const place of [
        /tests is in requests/,
        /lease.txt is in table/,
        /MESSAGE is in blob/,
        /MESSAGE is in device/,
    ]) {
        assert.match(found, place);
    }
});
