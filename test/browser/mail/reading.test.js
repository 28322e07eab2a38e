import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {after, test} from 'node:test';
import * as openpgp from 'openpgp';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {DAY, MINUTE} from '../../../common/units.js';
import {button, expectAccessible, field, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {encryptTo, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {bodyOf, chooseInDialog, gone, messageRow, openFolder} from '../../support/mailScreens.js';
import {remoteContent} from '../../support/remoteContent.js';
import {startTestServer} from '../../support/server.js';

const PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64');

const server = await startTestServer();
const browser = await launchBrowser();
const ana = await signUpForMail(server, 'ana');
const page = await newDevice(browser, server, {colorScheme: 'dark'});
await signIn(page, ana);
after(async () => {
    await Promise.all([browser.close(), server.stop()]);
    assert.deepEqual(page.errors, []);
});

const row = (words) => messageRow(page, words);
const back = () => button(page, 'Back').click();

test('nothing remote loads before "Load images", and nothing but images after it', async (t) => {
    const asked = [];
    const remote = createServer((request, response) => asked.push(request.url) && response.end(PIXEL));
    await once(remote.listen(0, '127.0.0.1'), 'listening');
    t.after(() => remote.close());

    const origin = `http://127.0.0.1:${remote.address().port}`;
    await ana.receive({subject: 'Offers', html: remoteContent(origin).join('')});
    // The frame that is kept ready is the one to try.
    await page.locator('body > iframe').waitFor({state: 'attached'});
    await row('Offers').click();
    await bodyOf(page).getByText('link', {exact: true}).click();
    await expectAccessible(page);
    const missedByCleaner = (body, address) =>
        new Promise((resolve) => {
            body.ownerDocument.addEventListener('securitypolicyviolation', ({blockedURI}) => resolve(blockedURI));
            body.insertAdjacentHTML('beforeend', `<img src="${address}">`);
        });
    const body = await page.getByTitle('Message text').evaluateHandle((frame) => frame.contentDocument.body);
    assert.equal(await body.evaluate(missedByCleaner, `${origin}/missed`), `${origin}/missed`);
    assert.deepEqual(asked, []);

    await button(page, 'Load images').click();
    await eventually(() => ['/img', '/cell', '/style'].every((path) => asked.includes(path)));
    assert.doesNotMatch(asked.join(), /script|inline|onerror|import|font|link|refresh|iframe|object|embed|video|href/);
    await back();
});

test('a message that was only seen in the list opens offline', async (t) => {
    const fetched = page.waitForResponse(
        async (response) => /\/messages\/[\w-]+$/.test(response.url()) && (await response.text()).includes('Timetable'),
    );
    await ana.receive({subject: 'Timetable', text: 'The ferry leaves at six.'});
    await fetched;
    assert.equal((await ana.find('Timetable')).read, false);

    await page.context().setOffline(true);
    t.after(() => page.context().setOffline(false));
    await row('Timetable').click();
    await bodyOf(page).getByText('The ferry leaves at six.').waitFor();
    await back();
});

test('a wide newsletter fits the screen, shows its inline picture, and its file saves', async () => {
    await ana.receive({
        subject: 'Newsletter',
        html: '<table width="700"><tr><td><img src="cid:logo" alt="Logo"></td><td align="right">The edge</td></tr></table>',
        attachments: [
            {name: 'logo.gif', mime: 'image/gif', bytes: PIXEL, contentId: 'logo'},
            {name: 'Prüfung.txt', mime: 'text/plain', bytes: Buffer.from('bestanden')},
        ],
    });
    await row('Newsletter').click();
    await eventually(() =>
        bodyOf(page)
            .getByAltText('Logo')
            .evaluate((image) => image.naturalWidth === 1),
    );
    await eventually(async () => {
        const {x, width} = await bodyOf(page).getByText('The edge').boundingBox();
        assert.ok(x + width <= page.viewportSize().width);
    });

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save Prüfung.txt').click()]);
    assert.equal(await readFile(await download.path(), 'utf8'), 'bestanden');
    assert.equal(await page.getByText('logo.gif').count(), 0);
    await back();
});

test('a conversation holds my own reply, and folds the quote below an answer', async () => {
    await ana.receive({subject: 'Lunch', text: 'Are you free?', messageId: '<lunch@outside.example>'});
    const thread = {inReplyTo: '<lunch@outside.example>', references: ['<lunch@outside.example>']};
    await ana.send({to: [OUTSIDER], subject: 'Re: Lunch', bodyHtml: '<p>At noon.</p>', ...thread});
    await ana.receive({subject: 'Re: Lunch', text: 'See you there.\n\n> The quoted words', ...thread});

    await row('Re: Lunch').click();
    await text(page, 'At noon.').waitFor();
    await bodyOf(page).getByText('See you there.').waitFor();
    await gone(bodyOf(page).getByText('The quoted words'));
    await bodyOf(page).getByLabel('Show or hide quoted text').click();
    await bodyOf(page).getByText('The quoted words').waitFor();

    await button(page, 'More').click();
    await chooseInDialog(page, 'Snooze', /Tomorrow/);
    await eventually(async () => assert.deepEqual(await ana.subjects('snoozed'), ['Re: Lunch', 'Lunch']));
    await gone(row('Re: Lunch'));
    await server.advance(2 * DAY);
    await text(row('Re: Lunch'), '3').waitFor();
});

test('mail that was not delivered names the recipient and the reason, and can be retried', async () => {
    server.relay.refuse = (address) =>
        address === 'full@outside.example' && {responseCode: 452, message: 'Mailbox full'};
    const {id} = await ana.send({to: ['full@outside.example', OUTSIDER], subject: 'Contract'});
    await eventually(() =>
        server.advance(MINUTE).then(async () => (await ana.find('Contract', 'sent')).status === 'failed'),
    );
    await openFolder(page, 'Sent');
    await text(row('Contract'), 'Not delivered').click();
    await page
        .getByRole('alert')
        .getByText(/^full@outside\.example: .*Mailbox full$/)
        .waitFor();

    server.relay.refuse = null;
    await button(page, 'Retry').click();
    await text(page.getByRole('article'), 'Sent').waitFor();
    await ana.settled(id);
    await back();
    await openFolder(page, 'Inbox');
});

test('encrypted mail is listed and found only while unlocked, beside what the server finds', async () => {
    const envelope = {from: OUTSIDER, to: [ana.address], date: new Date(), messageId: '<secret@outside.example>'};
    const ciphertext = await encryptTo(
        [ana],
        mailBytes({...envelope, subject: 'The merger', text: 'Meet at the café.'}),
    );
    await server.receive({...envelope, raw: Buffer.from(wrapEncrypted(envelope, ciphertext))});
    await ana.receive({subject: 'Cafeteria menu'});
    await row('Encrypted message').getByRole('img', {name: 'End-to-end encrypted'}).waitFor();

    await page.getByRole('searchbox').fill('CAFE');
    await gone(row('Encrypted message'));
    await row('Cafeteria menu').waitFor();
    await button(page, 'Include it').click();
    await field(page, 'Passphrase').fill(ana.passphrase);
    await button(page, 'Unlock').click();
    await row('Cafeteria menu').waitFor();
    await row('The merger').click();
    await bodyOf(page).getByText('Meet at the café.').waitFor();
    assert.doesNotMatch(page.url() + (await page.title()), /merger|cafe/i);

    await page.reload();
    await chooseInDialog(page, 'Cancel');
    await button(page, 'Open message').waitFor();
    assert.doesNotMatch(await page.content(), /merger|café/);
});

test("from a message, a .pgp file opens, a file goes to the drive and the sender's key to a contact", async () => {
    const {publicKey} = await openpgp.generateKey({userIDs: [{email: OUTSIDER}]});
    await ana.receive({
        subject: 'Papers',
        attachments: [
            {name: 'terms.txt.pgp', mime: 'application/octet-stream', bytes: await encryptTo([ana], 'Half each.')},
            {name: 'agenda.txt', mime: 'text/plain', bytes: Buffer.from('1. Terms')},
            {name: 'olga.asc', mime: 'application/pgp-keys', bytes: Buffer.from(publicKey)},
        ],
    });
    await back();
    await row('Papers').click();
    await text(page, 'terms.txt.pgp').click();
    await field(page, 'Passphrase').fill(ana.passphrase);
    await button(page, 'Unlock').click();
    await text(page, 'Half each.').waitFor();
    await page.keyboard.press('Escape');

    await button(page, 'Actions for agenda.txt').click();
    await chooseInDialog(page, 'Save to Drive', 'Save here');
    await eventually(async () => (await ana.api.get('/files')).items[0]?.name === 'agenda.txt');

    await button(page, 'More').click();
    await chooseInDialog(page, "Import sender's key");
    await text(page, `Saved the key of ${OUTSIDER} in your contacts.`).waitFor();
    await gone(button(page, "Import sender's key"));
});
