import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {landscape} from '../../../dev/sampleFiles.js';
import {button, expectAccessible, field, openTab, readyForOffline, text} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice} from '../../support/browser.js';
import {enterPassphrase} from '../../support/compose.js';
import {newDriveUser, stopAudited} from '../../support/drive.js';
import * as app from '../../support/driveApp.js';
import {eventually} from '../../support/eventually.js';
import {deliver, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const {act, choose, dialog, downloaded, menuOf, row} = app;
const GONE = {state: 'detached'};
const pages = [];
let server, browser;

before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
afterEach(async () => {
    const closing = pages.splice(0);
    await Promise.all(closing.map((page) => page.context().close()));
    assert.deepEqual(
        closing.flatMap(({errors}) => errors),
        [],
    );
});
after(() => browser.close().then(() => stopAudited(server)));

async function openDrive(account, options) {
    pages.push(await app.openDrive(browser, server, account, options));
    return pages.at(-1);
}

test('acceptance check 9: a public link downloads the file, and is not found once it is revoked', async () => {
    const ada = await newDriveUser(server);
    const page = await openDrive(ada, {permissions: ['clipboard-read', 'clipboard-write']});
    const poster = landscape();
    await app.uploadInApp(page, {'Poster für alle.png': poster});
    await row(page, 'Poster für alle.png').click();
    await page.getByRole('img', {name: 'Poster für alle.png'}).waitFor({state: 'attached'});
    await page.getByRole('switch', {name: 'Public link'}).click();
    await button(page, 'Copy link').click();
    await text(page, 'Copied').waitFor();
    await expectAccessible(page);
    const link = await page.evaluate(() => navigator.clipboard.readText());

    const visitor = await newDevice(browser, server);
    pages.push(visitor);
    const {name, bytes} = await downloaded(visitor, () => visitor.evaluate((url) => (location.href = url), link));
    assert.ok(name === 'Poster für alle.png' && bytes.equals(poster));

    await page.getByRole('switch', {name: 'Public link'}).click();
    await button(page, 'Copy link').waitFor(GONE);
    assert.equal((await visitor.goto(link)).status(), 404);
});

test('acceptance check 11: a member with read rights sees the files, but no way to upload or delete', async () => {
    const [ada, ben] = await Promise.all([newDriveUser(server), newDriveUser(server)]);
    const team = await createTeam(ada, [ben], 'Studio');
    const folder = await ada.makeFolder('Plans', {workspaceId: team.id});
    await ada.put('Plans (Studio)/plan.txt', 'The plan');
    const page = await openDrive(ben);
    await team.grant(ben, folder.id, 'read');
    const writeActions = page.getByRole('button', {name: /upload|create|delete|rename|move|labels/i});

    await row(page, 'Plans').click();
    await menuOf(page, 'plan.txt').waitFor();
    assert.equal(await writeActions.count(), 0);
    await menuOf(page, 'plan.txt').click();
    await button(dialog(page), 'Download').waitFor();
    assert.equal(await writeActions.count(), 0);
    assert.equal(String((await downloaded(page, () => choose(page, 'Download'))).bytes), 'The plan');

    await ada.put('Plans (Studio)/live.txt', 'by WebDAV');
    await menuOf(page, 'live.txt').waitFor();
    await team.grant(ben, folder.id, 'write');
    await button(page, 'Upload or create').waitFor();
    await team.remove(ben);
    await menuOf(page, 'plan.txt').waitFor(GONE);
});

test('files are dropped in, renamed, labelled, moved, replaced, deleted and restored', async () => {
    const ada = await newDriveUser(server);
    const page = await openDrive(ada, {viewport: DESKTOP});
    await page.evaluate(() => {
        const dataTransfer = new DataTransfer();
        for (const name of ['draft.txt', 'other.txt']) dataTransfer.items.add(new File(['First words'], name));
        document.body.dispatchEvent(new DragEvent('drop', {dataTransfer, bubbles: true, cancelable: true}));
    });
    await menuOf(page, 'other.txt').waitFor();
    await act(page, 'draft.txt', 'Rename');
    await field(page, 'Name').fill('other.txt');
    await choose(page, 'Save');
    await text(page, 'This folder already has something with this name.').waitFor();
    await field(page, 'Name').fill('essay.txt');
    await choose(page, 'Save');

    await act(page, 'essay.txt', 'Labels', 'New label');
    await field(page, 'Name').fill('Due');
    await field(page, 'Name').press('Enter');
    await page.getByRole('checkbox', {name: 'Due', checked: true}).waitFor();
    await choose(page, 'Close');
    await app.makeFolderInApp(page, 'School');
    await act(page, 'essay.txt', 'Move', 'School', 'Move here');
    await menuOf(page, 'essay.txt').waitFor(GONE);

    await row(page, 'School').click();
    await text(row(page, 'essay.txt'), 'Due').waitFor();
    await app.uploadInApp(page, {'essay.txt': 'Second thoughts'});
    await choose(page, 'Replace');
    await row(page, 'essay.txt').click();
    await text(page, 'Second thoughts').waitFor();
    await page.reload();
    await page.getByRole('button', {name: /11\sB$/}).click();
    await choose(page, 'Restore');
    await text(page, 'First words').waitFor();
    await expectAccessible(page);

    await page.goBack();
    await act(page, 'School', 'Delete');
    await menuOf(page, 'School').waitFor(GONE);
    await button(page, 'Trash').click();
    await button(page, 'Restore School').click();
    await text(page, 'The trash is empty').waitFor();
    await button(page, 'My drive').click();
    await page.getByRole('searchbox').fill('ESS');
    await text(row(page, 'essay.txt'), 'School').waitFor();
});

test('uploads wait in the queue while offline, through a reload, and can be cancelled', async () => {
    const ada = await newDriveUser(server);
    const page = await openDrive(ada);
    await readyForOffline(page);
    await page.context().setOffline(true);
    await app.uploadInApp(page, {'keep.txt': 'kept', 'oops.txt': 'not wanted'});
    await text(page, '2 uploads queued').waitFor();
    await page.reload();
    await button(page, 'Cancel oops.txt').click();
    await text(page, '1 upload queued').waitFor();
    assert.deepEqual(await ada.names(), []);

    await page.context().setOffline(false);
    await menuOf(page, 'keep.txt').waitFor();
    assert.deepEqual([await ada.names(), (await ada.send('GET', 'keep.txt')).text], [['keep.txt'], 'kept']);
});

test('an attachment saves to the drive, and compose attaches it from there', async () => {
    const ada = await newDriveUser(server);
    const attachments = [{name: 'Ticket.pdf', mime: 'application/pdf', bytes: Buffer.from('Seat 14')}];
    await deliver(server, ada, {subject: 'Your ferry', text: 'Have a good trip.', attachments});
    const page = await openDrive(ada);
    await openTab(page, 'Mail');
    await messageRow(page, 'Your ferry').click();
    await menuOf(page, 'Ticket.pdf').click();
    await choose(page, 'Save to Drive', 'Save here');
    await eventually(async () => (await ada.send('GET', 'Ticket.pdf')).text === 'Seat 14');

    await button(page, 'Back').click();
    await button(page, 'Compose').click();
    await button(page, 'Attach').click();
    await dialog(page).getByRole('button', {name: 'Drive'}).click();
    await page.getByRole('checkbox', {name: 'Ticket.pdf'}).click();
    await choose(page, 'Attach');
    await button(page, 'Remove Ticket.pdf').waitFor();
});

test('an encrypted folder stores ciphertext, and a member opens it once it is shared', async () => {
    const [ada, ben] = await Promise.all([newDriveUser(server), newDriveUser(server)]);
    const team = await createTeam(ada, [ben], 'Studio');
    const secret = 'The code is 4471';
    const page = await openDrive(ada);
    await app.makeFolderInApp(page, 'Vault', 'New encrypted folder');
    await row(page, 'Vault').click();
    await text(page, 'Names and sizes remain visible to the server.').waitFor();
    await app.uploadInApp(page, {'safe.txt': secret});
    await row(page, 'safe.txt').click();
    await enterPassphrase(page, ada.passphrase);
    await text(page, secret).waitFor();
    const stored = await ada.send('GET', 'Vault/safe.txt.pgp');
    assert.ok(stored.status === 200 && !stored.bytes.includes(secret));

    for (let step = 0; step < 2; step++) await button(page, 'Back').click();
    await button(page, 'More').click();
    await app.pick(page, {'copy.txt.pgp': stored.bytes}, () => choose(page, 'Open a .pgp file'));
    await text(dialog(page), secret).waitFor();
    await choose(page, 'Close');

    const [vault] = await ada.list();
    await act(page, 'Vault', 'Share to workspace', 'Add to Studio', 'Continue');
    await eventually(async () => (await ada.names()).length === 0);
    await team.grant(ben, vault.id, 'read');
    await text(page, 'Shared').waitFor();
    await row(page, 'Vault').click();
    const giveKey = page.getByRole('button', {name: /key$/});
    await giveKey.click();
    await giveKey.waitFor(GONE);

    const other = await openDrive(ben);
    await row(other, 'Vault').click();
    await button(other, 'Download safe.txt').click();
    const {name, bytes} = await downloaded(other, () => enterPassphrase(other, ben.passphrase));
    assert.deepEqual([name, String(bytes)], ['safe.txt', secret]);
});
