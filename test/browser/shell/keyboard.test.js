import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {button, field, inboxShown, text} from '../../support/app.js';
import {launchBrowser, newDevice, PHONE, TABLET} from '../../support/browser.js';
import {row} from '../../support/driveApp.js';
import {deliver, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

let server, browser, page, kim;

const hasFocus = (locator) => locator.and(page.locator(':focus')).waitFor();
const heading = (name) => page.getByRole('heading', {name, exact: true});
const rowOf = (name) => row(page, name);
const paneWith = (words) => page.locator('[data-pane]:focus-within').filter({hasText: words});

async function enter(...names) {
    for (const name of names) await button(page, name).last().press('Enter');
}

before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    kim = await server.signUp('kim');
    page = await newDevice(browser, server, {viewport: TABLET});
});
after(async () => {
    await browser.close();
    await server.stop();
    assert.deepEqual(page.errors, []);
});

test('a form that is refused keeps the focus in the field to mend', async () => {
    await page.goto('/app/sign-in');
    await field(page, 'Email').fill(kim.address);
    await page.keyboard.press('Enter');
    await hasFocus(field(page, 'Password'));
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
    await hasFocus(field(page, 'Password'));
    await page.keyboard.type(kim.password);
    await page.keyboard.press('Enter');
    await inboxShown(page);
});

test('the focus follows a message into its pane and back, and a change of folder to the new list', async () => {
    for (const subject of ['Older', 'Newer']) await deliver(server, kim, {subject});
    await messageRow(page, 'Older').waitFor();
    await rowOf('Older').press('Enter');
    await paneWith('Forward').waitFor();
    await page.keyboard.press('Escape');
    await hasFocus(rowOf('Older'));

    await enter('Open menu');
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
    await hasFocus(button(page, 'Open menu'));
    await enter('Open menu', 'Sent');
    await hasFocus(heading('Sent'));
});

test('the focus goes into a Drive folder and back to its row, and from a deleted row to the next', async () => {
    await kim.api.post('/drive/folders', {name: 'Plans'});
    // More than the list draws at once, so that it reuses the deleted row.
    const names = Array.from({length: 40}, (_, at) => `Year ${2001 + at}`);
    await Promise.all(names.map((name) => kim.api.post('/drive/folders', {name})));
    await page.setViewportSize(PHONE);
    await page.goto('/app/drive');

    await rowOf('Plans').press('Enter');
    await paneWith('This folder is empty').waitFor();
    await enter('Back');
    await hasFocus(rowOf('Plans'));

    await enter('Actions for Year 2002', 'Delete');
    await hasFocus(button(page, 'Actions for Year 2003'));
    await enter('Undo');
    await paneWith('Year 2002').waitFor();
});

test('a press beside a field takes the focus out of it for good', async () => {
    await field(page, 'Search all files').click();
    await heading('Drive').click();
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    await page.keyboard.press('?');
    await text(page, 'Keyboard shortcuts').waitFor();
});
