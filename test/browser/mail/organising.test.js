import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {button, expectAccessible, field, readyForOffline, signIn, text} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {mailBytes, signUpForMail} from '../../support/mail.js';
import {bodyOf, chooseInDialog, gone, messageRow, openFolder, swipe} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const browser = await launchBrowser();
let page;
afterEach(async () => {
    await page.context().close();
    assert.deepEqual(page.errors, []);
});
after(() => Promise.all([browser.close(), server.stop()]));

async function start(local, subjects, device) {
    const person = await signUpForMail(server, local);
    for (const subject of subjects) await person.receive({subject, text: `About ${subject}.`});
    page = await newDevice(browser, server, {hasTouch: true, ...device});
    await signIn(page, person);
    return person;
}

const row = (words) => messageRow(page, words);
const listed = (person, folder, subjects) =>
    eventually(async () => assert.deepEqual(await person.subjects(folder), subjects));

test('acceptance check 7: a swipe to the left moves a message from the Inbox to the Archive', async () => {
    const ana = await start('ana', ['Stays', 'Leaves']);
    await swipe(page, row('Leaves'), 'left');
    await gone(row('Leaves'));
    await listed(ana, 'archive', ['Leaves']);
    await button(page, 'Undo').click();
    await listed(ana, 'inbox', ['Leaves', 'Stays']);

    await swipe(page, row('Stays'), 'right');
    await eventually(async () => (await ana.find('Stays')).read);
    await button(page, 'Undo').click();
    await eventually(async () => !(await ana.find('Stays')).read);

    // With a mouse too, where the drag must not also open the message.
    const {y} = await row('Leaves').boundingBox();
    await page.mouse.move(250, y + 50);
    await page.mouse.down();
    await page.mouse.move(40, y + 54, {steps: 5});
    await page.mouse.up();
    await gone(row('Leaves'));
    await expectAccessible(page);
    await openFolder(page, 'Archive');
    await row('Leaves').waitFor();
    await gone(row('Stays'));
});

test('many messages are labelled, filed and deleted at once, and nothing goes for good without a question', async () => {
    const ben = await start('ben', ['One', 'Two', 'Three']);
    const selectAll = async () => {
        await button(page, 'Select messages').click();
        await button(page, 'Select all').click();
    };
    await selectAll();
    await page.getByRole('checkbox', {name: /Three/}).click();
    await button(page, 'More').click();
    await chooseInDialog(page, 'Label', 'New label');
    await field(page, 'Name').fill('Taxes');
    await chooseInDialog(page, 'Create');
    await page.getByRole('checkbox', {name: 'Taxes', exact: true, checked: true}).waitFor();
    await page.keyboard.press('Escape');
    await button(page, 'Move').click();
    await chooseInDialog(page, 'New folder');
    await field(page, 'Name').fill('Papers');
    await chooseInDialog(page, 'Create');
    await listed(ben, 'inbox', ['Three']);

    await openFolder(page, 'Papers');
    await text(row('One'), 'Taxes').waitFor();
    await button(page, 'List options').click();
    await chooseInDialog(page, 'Delete folder');
    await text(page, 'Move or delete the messages and folders in it first.').waitFor();
    await chooseInDialog(page, 'OK');
    await selectAll();
    await button(page, 'Delete').click();
    await text(page, 'No messages here.').waitFor();
    await button(page, 'List options').click();
    await chooseInDialog(page, 'Delete folder', 'Delete');
    await row('Three').waitFor();

    await openFolder(page, 'Trash');
    await selectAll();
    await button(page, 'Delete').click();
    await text(page, 'Delete 2 messages permanently?').waitFor();
    await listed(ben, 'trash', ['Two', 'One']);
    await chooseInDialog(page, 'Delete permanently');
    await listed(ben, 'trash', []);
});

async function startWithNumbered(local, count) {
    const person = await start(local, []);
    const entry = (n) => `From -\r\n${mailBytes({subject: `Number ${n}`, date: new Date(2026, 0, 200 - n)})}\r\n\r\n`;
    await person.api.upload(`${person.path}/import`, {
        name: 'old.mbox',
        bytes: Array.from({length: count}, (_, n) => entry(n)).join(''),
    });
    return person;
}

test('"Select all" also takes the messages that were not loaded, and Undo brings them all back', async () => {
    const hal = await startWithNumbered('hal', 70);
    const totals = (expected) =>
        eventually(async () => {
            const {items} = await hal.api.get(`${hal.path}/folders`);
            const totalOf = (name) => items.find(({system}) => system === name).total;
            assert.deepEqual(['inbox', 'archive'].map(totalOf), expected);
        });
    await button(page, 'Load older messages').waitFor();
    const pressed = await row('Number 2').elementHandle();
    await pressed.hover();
    await page.mouse.down();
    await text(page, '1 selected').waitFor();
    await page.mouse.up();
    assert.deepEqual(await pressed.evaluate(({isConnected, role, ariaChecked}) => [isConnected, role, ariaChecked]), [
        true,
        'checkbox',
        'true',
    ]);
    await button(page, 'Select all').click();
    await text(page, '70 selected').waitFor();
    await row('Number 1').click();
    await text(page, '69 selected').waitFor();
    await button(page, 'Archive').click();
    await totals([1, 69]);
    await button(page, 'Undo').click();
    await totals([70, 0]);
    await row('Number 0').waitFor();
});

test('a long list loads as it scrolls, keeps its order for the keyboard, and its place after a message', async () => {
    const gus = await startWithNumbered('gus', 70);
    await row('Number 3').hover();
    await eventually(() => page.mouse.wheel(0, 1500).then(() => row('Number 69').isVisible()));
    const numberOf = (words) => Number(words.match(/Number (\d+)/)[1]);
    await eventually(async () => {
        const numbers = (await page.getByTestId('message-row').allInnerTexts()).map(numberOf);
        assert.deepEqual(
            numbers,
            numbers.map((_, position) => 70 - numbers.length + position),
        );
    });
    await row('Number 69').focus();
    const focusAfter = async (key) => {
        for (let presses = 0; presses < 20; presses++) await page.keyboard.press(key);
        return numberOf(await page.locator(':focus').innerText());
    };
    assert.equal(await focusAfter('Shift+Tab'), 49);
    assert.equal(await focusAfter('Tab'), 69);

    await row('Number 66').click();
    await bodyOf(page).getByText('Some text.').waitFor();
    await button(page, 'Archive').click();
    await listed(gus, 'archive', ['Number 66']);
    const {y} = await row('Number 65').boundingBox();
    assert.ok(y > 0 && y < page.viewportSize().height);

    await field(page, 'Search mail').focus();
    await row('Number 65').hover();
    await eventually(() => page.mouse.wheel(0, -9000).then(() => row('Number 0').isVisible()));
    assert.equal(await field(page, 'Search mail').and(page.locator(':focus')).count(), 1, 'scrolling keeps the focus');
});

test('offline, mail stays readable and searchable, and changes wait across a reload', async () => {
    const cleo = await start('cleo', ['Tickets', 'Invoice']);
    await page.waitForFunction(() =>
        performance.getEntriesByType('resource').some(({name}) => name.includes('folder=archive')),
    );
    await row('Tickets').click();
    await bodyOf(page).getByText('About Tickets.').waitFor();
    await button(page, 'Back').click();
    await readyForOffline(page);

    await page.context().setOffline(true);
    await swipe(page, row('Invoice'), 'left');
    await gone(row('Invoice'));
    await openFolder(page, 'Archive');
    await row('Invoice').waitFor();
    await openFolder(page, 'Inbox');
    await page.reload();
    await text(page, 'Offline').waitFor();
    await row('Tickets').waitFor();
    await gone(row('Invoice'));
    await page.getByRole('searchbox').fill('tick');
    await row('Tickets').click();
    await bodyOf(page).getByText('About Tickets.').waitFor();
    await listed(cleo, 'archive', []);

    await page.context().setOffline(false);
    await listed(cleo, 'archive', ['Invoice']);
});

test('new mail of every account shows at once, and its notification opens it', async () => {
    const dan = await start('dan', ['For Dan']);
    const eva = await signUpForMail(server, 'eva');
    await page.addInitScript(() => {
        window.notified = [];
        window.Notification = class {
            static permission = 'granted';
            close() {}
            constructor(title, options) {
                window.notified.push(Object.assign(this, {title, ...options}));
            }
        };
    });
    await signIn(page, eva);
    await text(page, 'No messages here.').waitFor();
    await openFolder(page, 'All inboxes');
    await eva.api.patch(eva.path, {notify: false});
    await eva.receive({subject: 'For Eva'});
    await row('For Eva').waitFor();
    await row('For Dan').waitFor();

    await dan.receive({subject: 'News', text: 'Good news.'});
    await row('News').waitFor();
    await page.waitForFunction(() => window.notified.length > 0);
    assert.deepEqual(await page.evaluate(() => window.notified.map(({body}) => body)), ['News\nGood news.']);
    await page.evaluate(() => window.notified[0].onclick());
    await bodyOf(page).getByText('Good news.').waitFor();
});

test('on a wide screen the keyboard works through the list, and Back and reload keep their place', async () => {
    const finn = await start('finn', ['Older', 'Newer'], {viewport: DESKTOP, hasTouch: false});
    await row('Older').waitFor();
    await page.keyboard.press('j');
    await bodyOf(page).getByText('About Newer.').click();
    await page.keyboard.press('j');
    await bodyOf(page).getByText('About Older.').waitFor();
    await page.keyboard.press('s');
    await listed(finn, 'starred', ['Older']);
    await expectAccessible(page);

    await button(page, 'Sent').click();
    await text(page, 'No messages here.').waitFor();
    await page.goBack();
    await bodyOf(page).getByText('About Older.').waitFor();
    await page.reload();
    await bodyOf(page).getByText('About Older.').waitFor();
    await page.keyboard.press('e');
    await listed(finn, 'archive', ['Older']);
});
