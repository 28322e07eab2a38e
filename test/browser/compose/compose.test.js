import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {htmlToText} from '../../../common/html/toText.js';
import {MAX_ATTACHMENT_BYTES} from '../../../common/limits.js';
import {DAY, MINUTE} from '../../../common/units.js';
import {button, expectAccessible, field, readyForOffline, signIn, submitSignIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {
    attachFiles,
    bodyField,
    enterPassphrase,
    fillMessage,
    pressSend,
    securitySwitch,
    sendInApp,
    sendOpenMessage,
} from '../../support/compose.js';
import {eventually} from '../../support/eventually.js';
import {auditAndStop, decryptAs, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {bodyOf} from '../../support/mailScreens.js';
import {remoteContent} from '../../support/remoteContent.js';
import {startTestServer} from '../../support/server.js';

const FILE = {name: 'Grüße.txt', mimeType: 'text/plain', buffer: Buffer.from('Attached words')};

let server, browser, ada, ben, page, bensPage;
before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    [ada, ben] = await Promise.all(['ada', 'ben'].map((local) => signUpForMail(server, local)));
    [page, bensPage] = [await newDevice(browser, server), await newDevice(browser, server)];
    await Promise.all([signIn(page, ada), signIn(bensPage, ben)]);
});
afterEach(() => assert.deepEqual([...page.errors.splice(0), ...bensPage.errors.splice(0)], []));
after(async () => {
    await browser.close();
    await auditAndStop(server);
});

async function openFolder(device, name) {
    await button(device, 'Open menu').click();
    await device.getByRole('dialog').getByText(name, {exact: true}).click();
    await device.getByRole('dialog').waitFor({state: 'hidden'});
}

const row = (device, ...words) =>
    words.reduce((found, hasText) => found.filter({hasText}), device.getByRole('button')).first();
const newest = (account, wanted, folder) => eventually(async () => (await account.list(folder)).find(wanted) ?? false);

test('acceptance check 3: a plain message is in Sent as sent, and in the Inbox of its recipient', async () => {
    await button(page, 'Compose').click();
    await button(page, 'Send').click();
    await text(page, 'Add at least one recipient.').waitFor();
    await fillMessage(page, {subject: 'Lunch', body: 'At '});
    await button(page, 'Bold').click();
    await bodyField(page).pressSequentially('noon');
    // An address that was typed but not ended counts too.
    await field(page, 'To').fill(ben.address);
    await expectAccessible(page);
    await sendOpenMessage(page, server);

    await row(bensPage, 'Lunch', 'At noon').waitFor();
    await openFolder(page, 'Sent');
    await row(page, 'Lunch', 'Sent').waitFor();
    assert.match(
        (await ben.api.get(`/messages/${(await ben.find('Lunch')).id}`)).bodyHtml,
        /At <strong>noon<\/strong>/,
    );
});

test('acceptance check 4: Encrypt blocks the send, and names the recipient who has no key', async () => {
    await button(page, 'Compose').click();
    await fillMessage(page, {to: `${ben.address} ${OUTSIDER}`, encrypt: true});
    const notice = page.getByRole('alert').filter({hasText: OUTSIDER});
    assert.ok(!(await notice.textContent()).includes(ben.address));
    assert.ok(await button(page, 'Send').isDisabled());
    await expectAccessible(page);

    await button(page, `Remove ${OUTSIDER}`).click();
    await eventually(() => button(page, 'Send').isEnabled());
    await attachFiles(page, [{...FILE, buffer: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)}]);
    await page.getByRole('alert').filter({hasText: 'Attachments can total 25 MB'}).waitFor();
    for (const name of ['More', 'Discard draft', 'Discard']) await button(page, name).click();
    await eventually(async () => (await ada.list('drafts')).length === 0);
});

test('acceptance check 5: the stored body is ciphertext, and the recipient reads it after the passphrase', async () => {
    const secret = {subject: 'The plan', body: 'Meet at the Zürich pier', files: [FILE]};
    await sendInApp(page, server, {to: ben.address, ...secret, encrypt: true, passphrase: ada.passphrase});
    const {id} = await newest(ben, ({encrypted}) => encrypted);
    const raw = String(await ben.api.get(`/messages/${id}/raw`));
    assert.match((await ben.api.get(`/messages/${id}`)).bodyHtml, /BEGIN PGP MESSAGE/);
    assert.doesNotMatch(raw, /The plan|Meet at|Attached words/);

    await row(bensPage, 'Encrypted message').click();
    await enterPassphrase(bensPage, ben.passphrase);
    await bodyOf(bensPage).getByText(secret.body).waitFor();
    for (const words of [secret.subject, FILE.name, 'Signature verified']) await text(bensPage, words).waitFor();
});

test('a forward of encrypted mail keeps its file, and stays encrypted unless the user confirms', async () => {
    await button(bensPage, 'Forward').click();
    await button(bensPage, `Remove ${FILE.name}`).waitFor();
    assert.equal(await field(bensPage, 'Subject').inputValue(), 'Fwd: The plan');
    await securitySwitch(bensPage, 'Encrypt').click();
    await button(bensPage.getByRole('dialog', {name: 'Send without encryption?'}), 'Cancel').click();
    await fillMessage(bensPage, {to: ada.address});
    await sendOpenMessage(bensPage, server);

    const {id, subject} = await newest(ada, ({encrypted}) => encrypted);
    assert.equal(subject, '[...]');
    assert.match(
        String(await decryptAs(ada, await ada.api.get(`/messages/${id}/raw`))),
        /Subject: Fwd: The plan[^]*Meet at/,
    );
});

test('a reply goes out from the alias that was written to, and its quote asks nobody for anything', async () => {
    const alias = 'shop@sealed.test';
    await ada.api.post(`${ada.path}/aliases`, {local: 'shop', domain: 'sealed.test'});
    await ada.api.patch(ada.path, {signature: 'Ada <& Co>'});
    const asked = [];
    page.on('request', (request) => request.url().includes('/remote/') && asked.push(request.url()));
    const raw = mailBytes({
        to: alias,
        cc: ben.address,
        subject: 'Offer',
        html: `<p>Half price</p>${remoteContent(`${server.url}/remote`).join('')}`,
    });
    await server.receive({from: OUTSIDER, to: [alias], raw});

    await page.goto(`/app/compose?replyAll=${(await ada.find('Offer')).id}`);
    await bodyOf(page).getByText('Half price').waitFor({state: 'attached'});
    await fillMessage(page, {body: 'Yes please'});
    const sent = await sendOpenMessage(page, server);
    assert.deepEqual([sent.from, sent.to, sent.cc, sent.subject], [alias, [OUTSIDER], [ben.address], 'Re: Offer']);
    assert.match(sent.bodyHtml, /Yes please[^]*Ada &lt;&amp; Co&gt;[^]*wrote:[^]*Half price/);
    assert.equal(sent.threadId, (await ada.find('Offer')).threadId);
    assert.deepEqual(asked, []);
});

test('the quote and the signature can be edited for one message', async () => {
    const html = '<p>Tea &lt;b&gt;or</p><p>coffee?</p><blockquote>Earlier</blockquote><p hidden>Unseen</p>';
    await ada.api.patch(ada.path, {signature: 'Ada Lovelace'});
    await ada.receive({subject: 'Drinks', html});
    await page.goto(`/app/compose?reply=${(await ada.find('Drinks')).id}`);
    await fillMessage(page, {body: 'See below'});
    await field(page, 'Signature').fill('A.');
    await button(page, 'Edit the original message').click();
    await page.locator('[contenteditable]:focus').waitFor();
    await text(page, 'coffee?').click();
    await page.keyboard.press('End');
    await page.keyboard.type(' [cut]');

    const {bodyHtml} = await sendOpenMessage(page, server);
    assert.match(
        htmlToText(bodyHtml),
        /^See below\s+On .* wrote:\s+> Tea <b>or[\s>]+coffee\? \[cut\][\s>]+> ?> Earlier\s+-- ?\nA\.$/,
    );
    assert.equal((await ada.api.get('/mailboxes')).items[0].signature, 'Ada Lovelace');
});

test('a mailto: link fills in a message, and recipients come from contacts, lists and a paste', async () => {
    await ada.api.post('/contacts', {name: 'Bénédict Okoro', emails: [ben.address]});
    await ada.api.post('/mailing-lists', {name: 'Choir', memberEmails: ['alto@choir.example', ben.address]});
    await page.goto(`/app/mailto?link=${encodeURIComponent('mailto:a+b@x.example?subject=Q%26A&body=100%25%0Asure')}`);
    const to = field(page, 'To');
    await to.fill('bened');
    await page.getByRole('option', {name: /Bénédict Okoro.*has a key/}).waitFor();
    await expectAccessible(page);
    await to.press('Enter');
    await to.fill('choi');
    await page.getByRole('option', {name: /Choir/}).click();
    await page.context().grantPermissions(['clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('Doe, Jo <jo@x.example>\nKim\tkim@x.example'));
    await to.press('ControlOrMeta+v');

    const sent = await sendOpenMessage(page, server);
    assert.deepEqual(sent.to, ['a+b@x.example', ben.address, 'alto@choir.example', 'jo@x.example', 'kim@x.example']);
    assert.deepEqual([sent.subject, sent.names['jo@x.example']], ['Q&A', 'Doe, Jo']);
    assert.match(sent.snippet, /^100% sure/);
});

test('files come from the drive and by a drop, and my key can go along', async () => {
    await ada.api.upload('/files', {name: 'Budget.csv', mime: 'text/csv', bytes: '1,2'});
    await page.goto(`/app/compose?to=${OUTSIDER}`);
    for (const name of ['Attach', 'My public key', 'Attach', 'From Drive']) await button(page, name).click();
    await text(page, 'Budget.csv').click();
    await page
        .getByRole('dialog')
        .getByRole('button', {name: /^Attach/})
        .click();
    await button(page, 'Remove Budget.csv').waitFor();
    const dataTransfer = await page.evaluateHandle(() => new DataTransfer());
    await dataTransfer.evaluate(({items}) => items.add(new File(['3'], 'Dropped.txt')));
    await bodyField(page).dispatchEvent('drop', {dataTransfer});
    await button(page, 'Remove Dropped.txt').waitFor();

    const {id, attachments} = await sendOpenMessage(page, server);
    assert.match(attachments.map(({name}) => name).join(), /^Budget\.csv,Dropped\.txt,OpenPGP_0x\w+\.asc$/);
    assert.match(String(await ada.api.get(`/messages/${id}/raw`)), /^Autocrypt: addr=ada@/m);
});

test('a draft is saved after ten seconds, encrypted; it reopens here at once, and elsewhere by passphrase', async () => {
    const first = await newDevice(browser, server);
    await first.clock.install();
    await signIn(first, ada);
    await button(first, 'Compose').click();
    await fillMessage(first, {files: [FILE]});
    await fillMessage(first, {bcc: ben.address, subject: 'Unfinished', body: 'So far'});
    await first.clock.fastForward('00:10');
    const draft = await newest(ada, ({draftVersion}) => draftVersion === 2, 'drafts');
    assert.doesNotMatch(String(await ada.api.get(`/messages/${draft.id}/raw`)), /Unfinished|So far|ben@/);
    await first.reload();
    await bodyField(first).getByText('So far').waitFor();
    await first.context().close();

    await page.goto('/app/');
    await openFolder(page, 'Drafts');
    await row(page, 'Encrypted message').click();
    await enterPassphrase(page, ada.passphrase);
    await button(page, `Remove ${FILE.name}`).waitFor();
    const sent = await sendOpenMessage(page, server);
    assert.deepEqual([sent.id, sent.subject, sent.bcc], [draft.id, 'Unfinished', [ben.address]]);
    assert.deepEqual(await ada.api.get(`/messages/${sent.id}/attachments/${sent.attachments[0].id}`), FILE.buffer);
    assert.deepEqual(await ada.list('drafts'), []);
});

test('encrypted mail that is sent later can be undone, and leaves at its time while the app is closed', async () => {
    async function sendLater() {
        for (const name of ['More', 'Send later', 'Tomorrow', 'Schedule']) await button(page, name).click();
        return newest(ada, ({sendAt}) => sendAt, 'scheduled');
    }
    await button(page, 'Compose').click();
    await fillMessage(page, {to: ben.address, subject: 'Happy birthday', body: 'Forty', encrypt: true});
    await sendLater();
    await button(page, 'Undo').click();
    await bodyField(page).getByText('Forty').waitFor();
    assert.ok(await securitySwitch(page, 'Encrypt').isChecked());
    await fillMessage(page, {body: 'Thirty-nine'});
    const {messageIdHeader} = await sendLater();
    await page.goto('about:blank');

    const isIt = (message) => message.messageIdHeader === messageIdHeader;
    await server.advance(MINUTE);
    assert.ok(!(await ben.list()).some(isIt));
    await server.advance(2 * DAY);
    const raw = await ben.api.get(`/messages/${(await newest(ben, isIt)).id}/raw`);
    assert.match(String(await decryptAs(ben, raw)), /Thirty-nine/);
});

test('what is being typed outlasts the end of the sign-in, and keeps the page open until it is saved', async () => {
    await bensPage.goto('/app/compose');
    await fillMessage(bensPage, {body: 'Half a thought'});
    const {items: devices} = await ben.api.get('/account/devices');
    await ben.api.delete(`/account/devices/${devices.find(({current}) => !current).id}`);
    await submitSignIn(bensPage, ben);
    await bodyField(bensPage).getByText('Half a thought').waitFor();

    const {id} = await newest(ben, Boolean, 'drafts');
    await fillMessage(bensPage, {body: 'A whole thought'});
    const mayClose = () => bensPage.evaluate(() => dispatchEvent(new Event('beforeunload', {cancelable: true})));
    assert.equal(await mayClose(), false);
    await eventually(async () => (await mayClose()) && (await ben.api.get(`/messages/${id}`)).draftVersion > 1);
});

async function expectSentOnce(subject) {
    await ada.find(subject, 'sent');
    await server.advance(MINUTE);
    await row(page, subject, 'Sent').waitFor();
    await ben.find(subject);
    for (const subjects of [await ben.subjects(), await ada.subjects('sent')]) {
        assert.deepEqual(
            subjects.filter((other) => other === subject),
            [subject],
        );
    }
}

async function sendFromSent(subject) {
    await button(page, 'Compose').click();
    await fillMessage(page, {to: ben.address, subject, files: [FILE]});
    await pressSend(page);
    await row(page, subject, 'Queued').waitFor();
}

test('acceptance check 8: offline, a message shows as queued; online, it turns sent', async () => {
    await page.goto('/app/');
    await readyForOffline(page);
    await openFolder(page, 'Sent');
    await row(page, 'Lunch').waitFor();
    await page.context().setOffline(true);
    await sendFromSent('From the tunnel');
    await page.context().setOffline(false);
    await expectSentOnce('From the tunnel');
});

test('acceptance check 8: the queue outlasts a reload while offline', async () => {
    await page.context().setOffline(true);
    await sendFromSent('After a restart');
    await page.reload();
    await row(page, 'After a restart', 'Queued').waitFor();
    await page.context().setOffline(false);
    await expectSentOnce('After a restart');
});

test('acceptance check 8: when the answer to the send is lost, the message still goes once', async () => {
    let requests = 0;
    await page.context().route('**/messages', async (route) => {
        const response = await route.fetch();
        await (++requests === 1 ? route.abort() : route.fulfill({response}));
    });
    await sendFromSent('Only once');
    await eventually(() => requests === 2);
    await expectSentOnce('Only once');
});
