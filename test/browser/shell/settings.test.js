import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import {MINUTE} from '../../../common/units.js';
import {createInvitationCode} from '../../../server/accounts/invitationCodes.js';
import {
    button,
    expectAccessible,
    field,
    inboxShown,
    openTab,
    signUpInApp,
    submitSignIn,
    text,
} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {createClient} from '../../support/client.js';
import {takeCode, totpCode} from '../../support/codes.js';
import {messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

const RECOVERY = 'ada@elsewhere.example';

// One account's story: each test goes on where the one before it ended.
let server, browser, page, dialog, ada, secret;

before(async () => {
    [server, browser] = await Promise.all([
        startTestServer({OPERATOR_NAME: 'Example Post', OPERATOR_COUNTRY: 'Belgium', SIGN_UP: 'invitation'}),
        launchBrowser(),
    ]);
    page = await newDevice(browser, server);
    dialog = page.getByRole('dialog');
    const {code} = await createInvitationCode(server.ctx);
    ada = await signUpInApp(page, {local: 'ada', displayName: 'Ada', invitationCode: ` ${code} `});
    ada.api = createClient(server.url, (await signInElsewhere()).token);
});
after(async () => {
    await browser.close();
    await server.stop();
    assert.deepEqual(page.errors, []);
});

const signInElsewhere = (deviceName) =>
    server.api.post('/auth/login', {address: ada.address, password: ada.password, deviceName});
const pressRow = (title) => page.getByRole('button', {name: new RegExp(`^${title}`)}).click();

async function openSetting(title) {
    await openTab(page, 'Settings');
    await pressRow(title);
}

async function submit(scope, values, action) {
    for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
    await button(scope, action).click();
}

async function leaveScreen() {
    await dialog.waitFor({state: 'detached'});
    await expectAccessible(page);
    await button(page, 'Back').click();
}

async function signOut() {
    await openSetting('Sign out');
    await button(dialog, 'Sign out').click();
}

async function keepBackupCodes() {
    await dialog.getByRole('list').waitFor();
    const codes = await dialog.getByRole('listitem').allTextContents();
    await button(dialog, 'I have kept them').click();
    return codes;
}

test('Settings changes the name, and shows storage, version and the operator', async () => {
    await openSetting('Ada');
    await submit(dialog, {Name: 'Ada Byron'}, 'Save');
    await text(page, 'Ada Byron').waitFor();
    assert.equal((await ada.api.get('/account')).displayName, 'Ada Byron');
    await text(page, '0 B of 10 GB used').waitFor();
    await page.getByText(/^Letterlock \d+\.\d+\.\d+ · 127\.0\.0\.1$/).waitFor();
    await expectAccessible(page);

    await pressRow('Privacy');
    await text(page, 'Example Post').waitFor();
    await page.getByText(/court order/).waitFor();
    await leaveScreen();
});

test('mail is imported once, with a report, and leaves again in the export', async () => {
    const letter = (subject) =>
        `From olga@example.org Mon Jan  1 10:00:00 2024\nFrom: olga@example.org\nSubject: ${subject}\n\nHello\n\n`;
    await openSetting('Import mail');
    for (const [subjects, report] of [
        [['Old news', 'Older news'], '2 items added'],
        [['Old news', 'Late news'], '1 was already here.'],
    ]) {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
        await chooser.setFiles({name: 'Inbox', mimeType: '', buffer: Buffer.from(subjects.map(letter).join(''))});
        await text(dialog, report).waitFor();
        await button(dialog, 'Done').click();
    }
    await leaveScreen();
    await openTab(page, 'Mail');
    await messageRow(page, 'Late news').waitFor();

    await openSetting('Export everything');
    const [download] = await Promise.all([page.waitForEvent('download'), button(dialog, 'Download').click()]);
    assert.equal(download.suggestedFilename(), `${ada.address}.zip`);
    assert.match(await readFile(await download.path(), 'latin1'), /Inbox\.mbox/i);
});

test('a label is made from the picker and put on a message, and deleting it takes it off', async () => {
    await openTab(page, 'Mail');
    await messageRow(page, 'Late news').click();
    await page.getByRole('heading', {name: 'Late news'}).waitFor();
    await page.keyboard.press('l');
    await button(dialog, 'New label').click();
    await field(dialog, 'Name').waitFor();
    await expectAccessible(page);
    await submit(dialog, {Name: 'Clients'}, 'Create');
    await dialog.getByRole('checkbox', {name: 'Clients', checked: true}).waitFor();

    for (const step of ['Edit Clients', 'Delete label', 'Delete']) await button(dialog, step).click();
    await text(dialog, 'No labels yet').waitFor();
    assert.equal(await page.getByText('Clients').count(), 0);
    await button(dialog, 'Close').click();
    await leaveScreen();
});

test('an app password is shown once and revoked, and another device is signed out', async () => {
    await openSetting('App passwords');
    await button(page, 'New app password').click();
    await submit(dialog, {'App or device': 'Laptop', 'Your password': ada.password}, 'Create');
    const appPassword = await text(dialog, 'App password').locator('+ *').textContent();
    const headers = {authorization: `Basic ${btoa(`${ada.address}:${appPassword}`)}`, depth: '0'};
    const davStatus = async () =>
        (await server.api.request('PROPFIND', `/dav/files/${ada.address}/`, undefined, headers)).status;
    assert.equal(await davStatus(), 207);

    await button(dialog, 'Done').click();
    await button(page, 'Revoke Laptop').click();
    await button(dialog, 'Revoke').click();
    await text(page, 'No app passwords').waitFor();
    assert.equal(await davStatus(), 401);
    await leaveScreen();

    const {token} = await signInElsewhere('Lost phone');
    await openSetting('Signed-in devices');
    await button(page, 'Sign out Lost phone').click();
    await button(dialog, 'Sign out').click();
    await text(page, 'Lost phone').waitFor({state: 'detached'});
    await assert.rejects(createClient(server.url, token).get('/account'), {status: 401});
    await leaveScreen();
});

test('the password changes, but not to the passphrase, and a wrong one signs nobody out', async () => {
    await openSetting('Change password');
    await submit(dialog, {'Current password': 'a wrong guess', 'New password': 'the second password'}, 'Save');
    await text(dialog, 'The password is wrong.').waitFor();
    await submit(dialog, {'Current password': ada.password, 'New password': ada.passphrase}, 'Save');
    await dialog.getByText('This is your passphrase').waitFor();
    await expectAccessible(page);

    ada.password = 'the second password';
    await submit(dialog, {'New password': ada.password}, 'Save');
    await text(page, 'Password changed').waitFor();
    await button(page, 'Change password').and(page.locator(':focus')).waitFor();
});

test('a recovery address is confirmed by its code, and then serves as a second step', async () => {
    await openSetting('Recovery address');
    await pressRow('Add a recovery address');
    await submit(dialog, {Email: RECOVERY, 'Your password': ada.password}, 'Send code');
    await submit(dialog, {Code: await takeCode(server, RECOVERY)}, 'Confirm');
    await text(page, 'Confirmed').waitFor();
    await leaveScreen();

    await openSetting('Two-step sign-in');
    await pressRow('Mail');
    await submit(dialog, {'Your password': ada.password}, 'Turn on');
    await keepBackupCodes();
    await leaveScreen();

    await signOut();
    await submitSignIn(page, ada);
    const code = await takeCode(server, RECOVERY);
    await submit(page, {Code: 'not it'}, 'Sign in');
    await text(page, 'This code is wrong, used or too old.').waitFor();
    await submit(page, {Code: code}, 'Sign in');
    await inboxShown(page);
});

test('an authenticator app takes over, and a backup code stands in for it', async () => {
    await openSetting('Two-step sign-in');
    await pressRow('Authenticator app');
    secret = await page.getByText(/^[A-Z2-7]{32}$/).textContent();
    await expectAccessible(page);
    await submit(page, {'Code from the app': totpCode(server, secret), 'Your password': ada.password}, 'Turn on');
    const [backupCode] = await keepBackupCodes();
    await leaveScreen();

    await signOut();
    await submitSignIn(page, ada);
    await submit(page, {Code: backupCode}, 'Sign in');
    await inboxShown(page);
});

test('a forgotten password is reset by mail, which does not bypass the authenticator', async () => {
    await signOut();
    await button(page, 'Forgot password?').click();
    await submit(page, {'Your Letterlock address': ada.address}, 'Send code');
    ada.password = 'the third password';
    await submit(
        page,
        {'Reset code': await takeCode(server, RECOVERY), 'New password': ada.password},
        'Set new password',
    );
    await server.advance(MINUTE);
    await submit(page, {'Authenticator code': totpCode(server, secret)}, 'Set new password');
    await button(dialog, 'OK').click();

    await submitSignIn(page, ada);
    await server.advance(MINUTE);
    await submit(page, {Code: totpCode(server, secret)}, 'Sign in');
    await inboxShown(page);
});

test('backup codes are replaced, the second step is turned off, and the recovery address is removed', async () => {
    await openSetting('Two-step sign-in');
    await text(page, '9 left').waitFor();
    await pressRow('Make new backup codes');
    await submit(dialog, {'Your password': ada.password}, 'Continue');
    await keepBackupCodes();
    await text(page, '10 left').waitFor();
    await pressRow('Turn off');
    await submit(dialog, {'Your password': ada.password}, 'Turn off');
    await text(page, 'Two-step sign-in is on').waitFor({state: 'detached'});
    await button(page, 'Back').click();

    await pressRow('Recovery address');
    await pressRow('Remove the address');
    await submit(dialog, {'Your password': ada.password}, 'Remove');
    await text(page, 'Add a recovery address').waitFor();
    await button(page, 'Back').click();
    assert.ok((await signInElsewhere()).token);
});

test('a deletion request closes the account and leaves nothing on the device', async () => {
    await openSetting('Request data deletion');
    await button(page, 'Delete my account').click();
    await submit(dialog, {'Your password': ada.password}, 'Delete');
    await text(dialog, 'Your account is closed').waitFor();
    await button(dialog, 'OK').click();

    assert.deepEqual(
        (await page.evaluate(() => indexedDB.databases())).map(({name}) => name),
        ['letterlock.device'],
    );
    await submitSignIn(page, ada);
    await text(page, 'The address or password is wrong.').waitFor();
});
