import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {KB} from '../../../common/units.js';
import {DOMAINS, PASSPHRASE, PASSWORD} from '../../support/accounts.js';
import {
    button,
    expectAccessible,
    fillSignUp,
    openTab,
    readyForOffline,
    signIn,
    signUpInApp,
    submitSignIn,
    text,
} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {bodyOf, deliver, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

let server, browser;

before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(() => browser.close().then(() => server.stop()));

async function install(t, options) {
    const page = await newDevice(browser, server, options);
    t.after(async () => {
        await page.context().close();
        assert.deepEqual(page.errors, []);
    });
    return page;
}

const databasesOf = async (page) => (await page.evaluate(() => indexedDB.databases())).map(({name}) => name).sort();

test('acceptance check 1: a sign-up on the second domain lands in an empty Inbox, with the address in the switcher', async (t) => {
    const page = await install(t);
    const sent = [];
    page.on('request', (request) => sent.push(request.postData()));
    const {address} = await signUpInApp(page, {local: 'nora.new', domain: DOMAINS[1], displayName: 'Nora New'});

    await text(page, 'No messages here.').waitFor();
    await button(page, 'Open menu').click();
    await text(page.getByRole('dialog'), address).waitFor();
    assert.ok(sent.join().includes(PASSWORD));
    assert.ok(!sent.join().includes(PASSPHRASE));
});

test('acceptance check 2: a taken address says so and disables submit', async (t) => {
    const page = await install(t);
    await server.signUp('taken');
    await page.goto('/app/sign-up');
    await fillSignUp(page, {local: ' Taken '});
    await text(page, 'Address taken').waitFor();
    assert.ok(await button(page, 'Create account').isDisabled());
    await expectAccessible(page);

    await fillSignUp(page, {local: 'snatched', passphrase: PASSWORD});
    await text(page, 'snatched@letterlock.test is available.').waitFor();
    await button(page, 'Create account').click();
    await text(page, 'Choose a passphrase that differs from your password.').waitFor();

    await server.signUp('snatched');
    await fillSignUp(page, {local: 'snatched'});
    await button(page, 'Create account').click();
    await text(page, 'Address taken').waitFor();
    assert.ok(await button(page, 'Create account').isDisabled());
});

test('sign-in needs less than 600 KB of JavaScript, and leads on to the link that was followed', async (t) => {
    const page = await install(t, {serviceWorkers: 'block'});
    const lena = await server.signUp('lena');
    const {id} = await deliver(server, lena, {subject: 'By link', text: 'You found me.'});
    const scripts = [];
    page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));

    await page.goto(`/app/message/${id}`);
    await submitSignIn(page, {...lena, password: 'not her password'});
    await text(page, 'The address or password is wrong.').waitFor();
    const sizes = await Promise.all(scripts.map(async (script) => gzipSync(await script.body()).length));
    const total = sizes.reduce((sum, size) => sum + size);
    t.diagnostic(`${Math.round(total / KB)} KB of gzipped JavaScript before sign-in`);
    await expectAccessible(page);

    await submitSignIn(page, {address: ' LENA@letterlock.test '});
    await bodyOf(page).getByText('You found me.').waitFor();
    assert.ok(total < 600 * KB, `${total} bytes`);
});

test('a browser that refuses storage is told so, in its language', async (t) => {
    const page = await install(t, {locale: 'de-DE'});
    await page.addInitScript(() => {
        indexedDB.open = () => {
            throw new DOMException('Denied', 'SecurityError');
        };
    });
    await page.goto('/app/');
    await page.getByText(/^Letterlock kann .*Speicher/).waitFor();
});

test('two accounts keep apart, start with no network, share a queue between tabs, and sign out one by one', async (t) => {
    const page = await install(t, {viewport: DESKTOP});
    const [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
    for (const person of [ada, ben]) {
        person.letter = await deliver(server, person, {subject: `For ${person.displayName}`});
        await signIn(page, person);
        await messageRow(page, `For ${person.displayName}`).waitFor();
        await readyForOffline(page);
    }
    assert.equal(await page.getByText('For Ada').count(), 0);
    const choose = async (name) => {
        await button(page, 'Accounts').click();
        await button(page.getByRole('dialog'), name).click();
    };

    await page.context().setOffline(true);
    await page.reload();
    await text(page, 'Offline').waitFor();
    await choose(ada.address);
    await messageRow(page, 'For Ada').waitFor();
    assert.equal(await page.getByText('For Ben').count(), 0);
    await page.context().setOffline(false);
    await text(page, 'Offline').waitFor({state: 'detached'});

    const otherTab = await page.context().newPage();
    await otherTab.goto('/app/');
    await messageRow(otherTab, 'For Ada').waitFor();

    await messageRow(page, 'For Ada').click();
    await bodyOf(page).getByText('Hello').waitFor();
    const stars = [];
    page.context().on('requestfinished', (request) => request.postData()?.includes('starred') && stars.push(request));
    await page.context().setOffline(true);
    await page.keyboard.press('s');
    await page.context().setOffline(false);
    await eventually(async () => (await ada.api.get(`/messages/${ada.letter.id}`)).starred);

    await choose('Sign out');
    await button(page.getByRole('dialog'), 'Sign out').click();
    for (const tab of [page, otherTab]) await messageRow(tab, 'For Ben').waitFor();
    assert.deepEqual(await databasesOf(page), [
        `letterlock.account.${ben.id}`,
        'letterlock.device',
        `letterlock.queue.${ben.id}`,
    ]);
    await eventually(async () => (await ada.api.get('/account/devices')).items.length === 1);
    assert.equal(stars.length, 1);
});

test('an unsent change is warned of at sign-out, and outlives a sign-in that was ended elsewhere', async (t) => {
    const page = await install(t, {viewport: DESKTOP});
    const cleo = await server.signUp('cleo');
    const {id} = await deliver(server, cleo, {subject: 'Read on the train'});
    await signIn(page, cleo);
    await messageRow(page, 'Read on the train').click();
    await bodyOf(page).getByText('Hello').waitFor();
    await eventually(async () => (await cleo.api.get(`/messages/${id}`)).read);
    await readyForOffline(page);

    await page.context().setOffline(true);
    await page.keyboard.press('s');
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await page.getByText('1 message, upload or change has not reached the server yet').waitFor();
    await button(page, 'Cancel').click();

    const device = (await cleo.api.get('/account/devices')).items.find(({current}) => !current);
    await cleo.api.delete(`/account/devices/${device.id}`);
    await page.context().setOffline(false);
    await text(page, '1 unsent item is kept, and goes out when you are back.').waitFor();
    assert.deepEqual(await databasesOf(page), ['letterlock.device', `letterlock.queue.${cleo.id}`]);

    await page.reload();
    await submitSignIn(page, cleo);
    await eventually(async () => (await cleo.api.get(`/messages/${id}`)).starred);
});

test("an open page follows the system's theme as a whole, and a pull refreshes its list", async (t) => {
    const page = await install(t, {hasTouch: true, serviceWorkers: 'block'});
    const emil = await server.signUp('emil');
    await deliver(server, emil, {subject: 'By day and night'});
    await signIn(page, emil);
    await messageRow(page, 'By day and night').waitFor();
    const styleOf = (locator, name) => locator.evaluate((element, wanted) => getComputedStyle(element)[wanted], name);
    const colors = () =>
        Promise.all([
            styleOf(text(page, 'By day and night'), 'color'),
            styleOf(page.getByRole('navigation', {name: 'Main'}), 'backgroundColor'),
        ]);

    for (const [colorScheme, expected] of [
        ['dark', ['rgb(255, 255, 255)', 'rgb(28, 28, 30)']],
        ['light', ['rgb(0, 0, 0)', 'rgb(255, 255, 255)']],
    ]) {
        await page.emulateMedia({colorScheme});
        await eventually(async () => assert.deepEqual(await colors(), expected));
        await expectAccessible(page);
    }

    const input = await page.context().newCDPSession(page);
    const touch = (type, y) => input.send('Input.dispatchTouchEvent', {type, touchPoints: y ? [{x: 200, y}] : []});
    await touch('touchStart', 450);
    for (const y of [500, 550, 600, 650]) await touch('touchMove', y);
    await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
    await Promise.all([page.waitForRequest(/\/messages\?/), touch('touchEnd')]);
});

test('the keyboard, Back, page titles and the language work, and last through a reload', async (t) => {
    const page = await install(t, {viewport: DESKTOP, colorScheme: 'dark'});
    const dora = await server.signUp('dora');
    await dora.api.post('/drive/folders', {name: 'Plans'});
    await signIn(page, dora);
    await text(page, 'No messages here.').waitFor();
    await page.keyboard.press('?');
    await text(page.getByRole('dialog', {name: 'Keyboard shortcuts'}), 'Go to Settings').waitFor();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await page.keyboard.press('3');
    await text(page, 'Plans').click();
    await text(page, 'This folder is empty').waitFor();
    await page.keyboard.press('5');
    await button(page, 'Privacy').waitFor();
    // From the rail's end, Tab passes over Mail and Drive, which are still in the page.
    await button(page, 'Accounts').press('Tab');
    assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);

    await button(page, 'Privacy').press('Enter');
    await eventually(async () => (await page.title()) === 'Privacy – Letterlock');
    await button(page, 'Back').focus();
    await page.goBack();
    await button(page, 'Privacy').and(page.locator(':focus')).waitFor();

    await page.getByRole('button', {name: /^Language/}).click();
    // Playwright's goBack would wait for a navigation, and this Back only closes the sheet.
    const toolbar = await page.context().newCDPSession(page);
    const {entries, currentIndex} = await toolbar.send('Page.getNavigationHistory');
    await toolbar.send('Page.navigateToHistoryEntry', {entryId: entries[currentIndex - 1].id});
    await page.getByRole('dialog').waitFor({state: 'detached'});

    await page.getByRole('button', {name: /^Language/}).click();
    await page.getByRole('radio', {name: 'Deutsch'}).click();
    await page.getByRole('button', {name: 'Sprache: Deutsch'}).waitFor();
    await eventually(async () => (await dora.api.get('/account')).locale === 'de-US');
    await page.reload();
    await page.getByRole('heading', {name: 'Einstellungen'}).waitFor();
    assert.equal(await page.getAttribute('html', 'lang'), 'de');

    await page.goto('/app/no/such/place');
    await button(page, 'Zum Posteingang').click();
    await page.waitForURL('**/app/mail');
});
