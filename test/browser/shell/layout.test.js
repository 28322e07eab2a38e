import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {after, before, test} from 'node:test';
import {button, expectAccessible, openTab, signIn, text} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice, PHONE, TABLET} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {layoutFaults, setTextScale} from '../../support/layout.js';
import {accountWithLongNames, LONG} from '../../support/longNames.js';
import {gone, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

const SMALL_PHONE = {width: 360, height: 640};
const WITHOUT_A_SCREEN = /_layout|^\+|^index|^mailto/;
let server, browser, account;

before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    account = await accountWithLongNames(server);
});
after(() => browser.close().then(() => server.stop()));

const expectReadable = (page, place) =>
    eventually(async () => assert.deepEqual({[place]: await layoutFaults(page)}, {[place]: []}), 5000);

/** Goes there as Back or Forward would, which is quicker than loading the app again. */
async function visit(page, path) {
    const shown = () => page.getByRole('main').innerText();
    const left = await shown();
    await page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
        return new Promise((idle) => requestAnimationFrame(() => requestIdleCallback(idle)));
    }, `/app${path}`);
    await eventually(async () => (await shown()) !== left);
    await gone(page.locator('[role=progressbar]:not([aria-valuenow])').filter({visible: true}).first());
}

test('every route is among the screens that are looked at', () => {
    const paths = account.screens.map((path) => path.split('?')[0].replace(/[\da-f-]{36}/g, 'ID'));
    const missing = readdirSync(new URL('../../../app', import.meta.url), {recursive: true})
        .filter((file) => file.endsWith('.jsx') && !WITHOUT_A_SCREEN.test(file))
        .map((file) => `/${file}`.replace(/\/\(tabs\)|(\/index)?\.jsx/g, '').replace(/\[\w+\]/g, 'ID'))
        .filter((path) => !paths.includes(path));
    assert.deepEqual(missing, []);
});

test('on a small phone, in German, with long names and text at 200%, nothing is cut off or overlaps', async (t) => {
    const page = await newDevice(browser, server, {viewport: SMALL_PHONE, locale: 'de-DE', serviceWorkers: 'block'});
    t.after(() => page.context().close());
    await setTextScale(page, 2);
    await page.goto('/app/drive');
    await page.getByLabel('E-Mail').fill(account.address);
    await page.getByLabel('Passwort', {exact: true}).fill(account.password);
    assert.equal(await text(page, 'Anmelden').evaluate((label) => getComputedStyle(label).fontSize), '32px');
    await button(page, 'Anmelden').click();

    for (const opener of [`Aktionen für ${LONG}.txt`, 'Umbenennen']) {
        await button(page, opener).click();
        await page.getByRole('dialog').waitFor();
        await expectReadable(page, opener);
    }
    await button(page, 'Abbrechen').click();
    for (const path of account.screens) {
        await visit(page, path);
        await expectReadable(page, path);
    }
    assert.deepEqual(page.errors, []);
});

test('a tablet shows a message beside its list, a desktop the folders too, and a phone one pane', async () => {
    const page = await newDevice(browser, server, {viewport: TABLET, serviceWorkers: 'block'});
    await signIn(page, account);
    await messageRow(page, LONG).click();
    const parts = [page.getByRole('tab', {name: 'Mail'}), messageRow(page, LONG), button(page, 'Reply')];
    const [rail, list, message] = await Promise.all(parts.map((part) => part.boundingBox()));
    assert.ok(rail.x + rail.width <= list.x && list.x + list.width <= message.x);
    await button(page, 'Open menu').waitFor();
    await expectReadable(page, 'tablet');
    await expectAccessible(page);

    await page.setViewportSize(DESKTOP);
    await button(page, 'Sent').waitFor();
    await page.setViewportSize(PHONE);
    await gone(button(page, 'Reply'));
});

test('the rail returns to where a tab was left, and a second press leads to its start', async () => {
    const page = await newDevice(browser, server, {viewport: TABLET, serviceWorkers: 'block'});
    await signIn(page, account);
    await messageRow(page, LONG).click();
    await openTab(page, 'Drive');
    await button(page, 'Trash').click();
    await text(page, 'The trash is empty').waitFor();

    await openTab(page, 'Mail');
    await button(page, 'Reply').waitFor();
    await openTab(page, 'Drive');
    await text(page, 'The trash is empty').waitFor();
    await openTab(page, 'Drive');
    await text(page, `${LONG}.txt`).waitFor();
});

test('the check finds text that is cut off, squeezed, outside its button or on other text', async () => {
    const page = await newDevice(browser, server);
    await page.setContent(`<div id="root">
        <p style="width: 60px; overflow: hidden">Unbreakably_long</p>
        <p style="width: 60px; overflow: hidden; text-overflow: ellipsis">Shortened_on_purpose</p>
        <p style="width: 20px; overflow-wrap: anywhere">Narrow</p>
        <button style="width: 40px">Spilling_over</button>
        <p style="height: 0; margin: 0">Below</p><p style="margin: 0">Above</p>
    </div>`);
    assert.deepEqual(await layoutFaults(page), [
        'cut off: Unbreakably_long',
        'squeezed: Narrow',
        'outside its button: Spilling_over',
        'Above lies on Below',
    ]);
});
