import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createSharedKeyring} from '../../../helpers/keys/sharing.js';
import {DOMAINS} from '../../support/accounts.js';
import {button, expectAccessible, field, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {eventually} from '../../support/eventually.js';
import {mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {bodyOf, chooseInDialog, gone, messageRow, openFolder, swipe} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const server = await startTestServer();
const browser = await launchBrowser();
const ana = await signUpForMail(server, 'ana');
const page = await newDevice(browser, server, {hasTouch: true});
await signIn(page, ana);
after(async () => {
    await Promise.all([browser.close(), server.stop()]);
    assert.deepEqual(page.errors, []);
});

const row = (words) => messageRow(page, words);
const press = (name) => page.getByRole('button', {name}).click();
const back = () => button(page, 'Back').click();

async function openSettings() {
    await button(page, 'List options').click();
    await chooseInDialog(page, 'Mailbox settings');
}

test('a rule that is made in the app files arriving mail', async () => {
    await openSettings();
    await press(/^Rules/);
    await press('New rule');
    await press('Save');
    await text(page, 'Enter the text to look for.').waitFor();
    await text(page, 'Choose what the rule should do.').waitFor();
    await expectAccessible(page);

    await press('Part: Sender');
    await page.getByRole('radio', {name: 'Subject'}).click();
    await field(page, 'Text').fill('receipt');
    await press(/^Move to/);
    await page.getByRole('radio', {name: 'Archive'}).click();
    await press('Save');
    await text(page, 'Subject contains “receipt”').waitFor();
    await ana.receive({subject: 'Your Receipt'});
    assert.deepEqual(await ana.subjects('archive'), ['Your Receipt']);

    const [{id, ...rule}] = (await ana.api.get(`${ana.path}/rules`)).items;
    await ana.api.post(`${ana.path}/rules`, {...rule, name: 'Second'});
    await back();
    await press(/^Rules/);
    await press('Actions for Second');
    await chooseInDialog(page, 'Run earlier');
    await eventually(async () => (await ana.api.get(`${ana.path}/rules`)).items[1].id === id);
    await back();
    await back();
});

test('a folder is renamed, moved into another and moved out again in the drawer', async () => {
    const [outer, inner] = await Promise.all(
        ['House', 'Bils'].map((name) => ana.api.post(`${ana.path}/folders`, {name})),
    );
    const liesIn = (parentId) =>
        eventually(
            async () =>
                (await ana.api.get(`${ana.path}/folders`)).items.find(({id}) => id === inner.id).parentId === parentId,
        );
    await press('Open menu');
    await chooseInDialog(page, 'Edit Bils', 'Rename folder');
    await field(page, 'Name').fill('Bills');
    await chooseInDialog(page, 'Save', 'Edit Bills', 'Move folder', 'House');
    await liesIn(outer.id);
    await eventually(
        async () => (await text(page, 'Bills').boundingBox()).x > (await text(page, 'House').boundingBox()).x,
    );
    await chooseInDialog(page, 'Edit Bills', 'Move folder', 'Top level');
    await liesIn(null);
    await page.keyboard.press('Escape');
});

test('the drawer leads to Workspaces', async () => {
    await openFolder(page, 'Workspaces');
    await page.getByRole('heading', {name: 'Workspaces', exact: true}).waitFor();
    await back();
});

test('the signature, an alias and the vacation reply are saved', async () => {
    await openSettings();
    await press(/^Signature/);
    await page.getByRole('dialog').getByRole('textbox').fill('Ana\nHarbour Studio');
    await chooseInDialog(page, 'Save');
    await press('Add an alias');
    await field(page, 'Address').fill('ana.shops');
    await page.getByRole('radio', {name: `@${DOMAINS[1]}`}).click();
    await chooseInDialog(page, 'Add');
    await text(page, `ana.shops@${DOMAINS[1]}`).waitFor();
    assert.equal((await ana.api.get(ana.path)).signature, 'Ana\nHarbour Studio');
    await expectAccessible(page);

    await press(/^Vacation reply/);
    await page.getByRole('switch', {name: 'Answer automatically'}).click();
    await field(page, 'Message').fill('Back on Monday.');
    await page.getByRole('switch', {name: 'Only for a set time'}).click();
    await press('Save');
    await page.getByRole('button', {name: /^Vacation reply\s*On/}).waitFor();
    await ana.receive({subject: 'Are you there?'});
    assert.match(String((await server.relay.takeMailTo(OUTSIDER)).raw), /Back on Monday\./);
    await back();
});

test('a setting makes the swipe ask for a folder, and one tap blocks a sender', async () => {
    await openSettings();
    await press(/^Swipe left/);
    await page.getByRole('radio', {name: 'Move to a folder'}).click();
    await back();
    await ana.receive({subject: 'Old news'});
    await swipe(page, row('Old news'), 'left');
    await chooseInDialog(page, 'Trash');
    await ana.find('Old news', 'trash');

    await ana.receive({from: 'pest@outside.example', subject: 'Buy now'});
    await row('Buy now').click();
    await button(page, 'More').click();
    await chooseInDialog(page, 'Block sender');
    await ana.find('Buy now', 'spam');
    await ana.receive({from: 'pest@outside.example', subject: 'Last chance'});
    await openFolder(page, 'Spam');
    await row('Last chance').click();
    await text(page, 'This message is in Spam because you blocked its sender.').waitFor();
    await button(page, 'Not spam').click();
    await ana.find('Last chance');
    await back();
    await openFolder(page, 'Inbox');
});

test('incoming mail is stored encrypted only after the recovery code is confirmed, and is marked so', async () => {
    await openSettings();
    await page.getByRole('switch', {name: 'Encrypt all incoming mail'}).click();
    await page.getByText('Other mail clients will need that key').waitFor();
    await chooseInDialog(page, 'Continue');
    await text(page, 'First, a recovery code').waitFor();
    await chooseInDialog(page, 'Continue');
    await field(page, 'Passphrase').fill(ana.passphrase);
    await chooseInDialog(page, 'Continue');
    const code = await page.getByText(/^(\w{4}[-\s]){7}\w{4}$/).textContent();
    await chooseInDialog(page, 'Continue');
    assert.equal((await ana.api.get(ana.path)).encryptIncoming, false);
    await field(page, 'Recovery code').fill(code);
    await page.keyboard.press('Enter');
    await page.getByRole('switch', {name: 'Encrypt all incoming mail', checked: true}).waitFor();

    await ana.receive({subject: 'Test results', text: 'All is well.'});
    await page.goto('/app/mail');
    await row('Encrypted message').getByRole('img', {name: 'Stored encrypted'}).click();
    await field(page, 'Passphrase').fill(ana.passphrase);
    await button(page, 'Unlock').click();
    await bodyOf(page).getByText('All is well.').waitFor();
    await text(page, 'Stored encrypted').waitFor();
    await back();
});

test('a member reads an encrypted shared mailbox with their own key, within their rights, until removed', async () => {
    const ben = await signUpForMail(server, 'ben');
    const team = await createTeam(ben, [ana]);
    const desk = await ben.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'desk',
        domain: DOMAINS[0],
        name: 'Front desk',
    });
    await team.grant(ana, desk.id, 'read');
    await createSharedKeyring(await openDeviceAccount(server, ben), {resourceId: desk.id});
    await ben.api.patch(`/mailboxes/${desk.id}`, {encryptIncoming: true});
    await server.receive({
        from: OUTSIDER,
        to: [desk.address],
        raw: mailBytes({subject: 'A booking', text: 'Two nights.'}),
    });

    await page.reload();
    await openFolder(page, 'Front desk');
    await row('Encrypted message').click();
    await field(page, 'Passphrase').fill(ana.passphrase);
    await button(page, 'Unlock').click();
    await bodyOf(page).getByText('Two nights.').waitFor();
    assert.equal(await page.getByRole('button', {name: /^(Reply|Forward|Delete|Archive|Move|Star)$/}).count(), 0);
    await back();
    await row('A booking').waitFor();
    assert.equal(await button(page, 'Compose').count(), 0);

    await team.remove(ana);
    await gone(row('A booking'));
    await eventually(async () => !(await page.content()).includes(desk.address));
});
