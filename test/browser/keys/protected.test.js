import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import {DAY, KB, MINUTE} from '../../../common/units.js';
import {button, expectAccessible, field, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {enterPassphrase, fillMessage, sendInApp, sendOpenMessage} from '../../support/compose.js';
import {signUpWithDevice, takeProtectedLink} from '../../support/keys.js';
import {bodyOf, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

const OLGA = 'olga@outside.example';
const protect = {password: 'blue héron', hint: 'The bird at the <b>lake</b>'};
const file = {name: 'plan é.txt', mimeType: 'text/plain', buffer: Buffer.from('Second floor')};

let server, browser, ada, app, page;
const scriptSizes = new Map();

before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    ada = await signUpWithDevice(server, 'ada');
    [app, page] = [await newDevice(browser, server), await newDevice(browser, server)];
    page.on('response', (response) => {
        if (response.url().endsWith('.js') && response.ok())
            scriptSizes.set(response.url(), Number(response.headers()['content-length']));
    });
    await signIn(app, ada);
});
after(() => Promise.all([browser.close(), server.stop()]));

const letter = () => page.getByTitle('Message', {exact: true}).contentFrame();

async function tryPassword(password) {
    await field(page, 'Password').fill(password);
    await Promise.all([page.waitForResponse(/\/key$/), button(page, 'Open message').click()]);
}

async function downloadBy(control) {
    const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
    return {name: download.suggestedFilename(), buffer: await readFile(await download.path())};
}

test('acceptance check 6: five wrong passwords lock the link for 15 minutes, then the right one shows the body', async (t) => {
    const message = {to: OLGA, subject: 'The lease', body: 'We sign on Friday.', files: [file], protect};
    await sendInApp(app, server, {...message, passphrase: ada.passphrase});
    await page.goto((await takeProtectedLink(server, OLGA)).url);
    await text(page, protect.hint).waitFor();

    for (const left of [4, 3, 2, 1]) {
        await tryPassword(`guess number ${left}`);
        await text(page, `Wrong password. Attempts left: ${left}.`).waitFor();
    }
    for (const password of ['the last guess', protect.password]) {
        await tryPassword(password);
        await page.getByText('locked for 15 minutes').waitFor();
    }
    await expectAccessible(page);

    await server.advance(15 * MINUTE);
    await tryPassword(protect.password);
    await letter().getByText(message.body).waitFor();

    await t.test('the attachment and the whole message can be saved', async () => {
        assert.deepEqual(await downloadBy(page.getByRole('button', {name: file.name})), {
            name: file.name,
            buffer: file.buffer,
        });
        assert.match((await downloadBy(button(page, 'Save'))).buffer.toString(), /^Subject: The lease/m);
    });

    await t.test('the letter turns dark with the page, but not on paper', async () => {
        const hasColors = (expected) =>
            page.waitForFunction((expected) => {
                const {documentElement, body} = frames[0].document;
                return (
                    `${getComputedStyle(body).color} on ${getComputedStyle(documentElement).backgroundColor}` ===
                    expected
                );
            }, expected);
        await page.emulateMedia({colorScheme: 'dark'});
        await hasColors('rgb(255, 255, 255) on rgb(28, 28, 30)');
        await page.emulateMedia({media: 'print'});
        await hasColors('rgb(0, 0, 0) on rgb(255, 255, 255)');
        await page.emulateMedia({media: null, colorScheme: 'light'});
    });

    await t.test('printing takes the subject and the text', async () => {
        await page.evaluate(() =>
            frames[0].addEventListener('beforeprint', () => (window.printed = frames[0].document.body.innerText)),
        );
        await button(page, 'Print').click();
        assert.match(
            await (await page.waitForFunction(() => window.printed)).jsonValue(),
            /The lease[^]*We sign on Friday/,
        );
    });

    await t.test('an answer arrives encrypted, and the reply to it has the same password', async () => {
        await button(page, 'Reply').click();
        await field(page, 'Your reply').fill('Friday suits me.');
        await page.locator('[type=file]').setInputFiles(file);
        await expectAccessible(page);
        await button(page, 'Send').click();
        await text(page, `Your reply was sent to ${ada.address}.`).waitFor();

        await messageRow(app, 'Re: The lease').click();
        await bodyOf(app).getByText('Friday suits me.').waitFor();
        await text(app, file.name).waitFor();
        await button(app, 'Reply').last().click();
        await fillMessage(app, {body: 'See you at ten.'});
        await sendOpenMessage(app, server);

        await page.goto((await takeProtectedLink(server, OLGA)).url);
        await tryPassword(protect.password);
        await letter().getByText('See you at ten.').waitFor();
    });

    await t.test('all of that took less than 200 KB of compressed JavaScript', () => {
        const total = [...scriptSizes.values()].reduce((sum, size) => sum + size);
        assert.ok(total > 100 * KB && total < 200 * KB, `${total} bytes`);
    });
});

test('the message is cleaned, and loads nothing from elsewhere', async () => {
    const html = `<p>Hello</p><img src="${server.url}/pixel"><script>parent.document.title = 'taken'</script>`;
    await ada.sendProtected({to: [OLGA], html, ...protect});
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    await page.goto((await takeProtectedLink(server, OLGA)).url);
    await tryPassword(protect.password);
    await letter().getByText('Hello').waitFor();
    assert.deepEqual(
        [await page.title(), asked.filter((url) => url.includes('pixel')), page.errors],
        ['Protected message', [], []],
    );
});

test('the sender revokes a link, and the page tells a revoked link from an expired one', async () => {
    const {id} = await ada.sendProtected({to: [OLGA, 'piet@outside.example'], ...protect});
    const links = [await takeProtectedLink(server, OLGA), await takeProtectedLink(server, 'piet@outside.example')];
    await app.goto(`/app/message/${id}`);
    await enterPassphrase(app, ada.passphrase);
    await button(app, 'Revoke').click();
    await button(app.getByRole('dialog'), OLGA).click();
    await button(app.getByRole('dialog'), 'Revoke').click();
    await app.getByText('The link expires on').waitFor();

    await page.goto(links[0].url);
    await text(page, 'This link was revoked').waitFor();
    await server.advance(30 * DAY);
    await page.goto(links[1].url);
    await text(page, 'This link has expired').waitFor();
});
