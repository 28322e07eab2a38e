import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import {keysInFile} from '../../../common/pgp/keyFiles.js';
import {backUpKeys, unprotectKey} from '../../../common/pgp/privateKeys.js';
import {MINUTE} from '../../../common/units.js';
import {replaceKey} from '../../../helpers/keys/ownKeys.js';
import {button, expectAccessible, field, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {enterPassphrase, fillMessage, sendOpenMessage} from '../../support/compose.js';
import {eventually} from '../../support/eventually.js';
import {signUpWithDevice} from '../../support/keys.js';
import {bodyOf} from '../../support/mailScreens.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, browser;
before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(() => Promise.all([browser.close(), server.stop()]));

async function signedIn(t, local, options) {
    const [person, page] = [await signUpWithDevice(server, local), await newDevice(browser, server, options)];
    t.after(() =>
        page
            .context()
            .close()
            .then(() => assert.deepEqual(page.errors, [])),
    );
    await signIn(page, person);
    return {person, page};
}

async function answer(page, fields, action) {
    for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
    await button(page.getByRole('dialog'), action).click();
}

test('a recovery code sets a new passphrase, which then imports, replaces and backs up keys', async (t) => {
    const {person, page} = await signedIn(t, 'ada');
    const passphrase = 'four quiet lanterns';
    await button(page, 'Get my code').click();
    await answer(page, {Passphrase: person.passphrase}, 'Continue');
    const code = await page.getByText(/^(\w{4}[-\s]){7}\w{4}$/).textContent();
    await answer(page, {}, 'Continue');
    await answer(page, {'Recovery code': code}, 'Save');
    await button(page, 'Get my code').waitFor({state: 'detached'});
    await text(page, 'Your recovery code is ready to use.').waitFor();

    await page.goto('/app/settings/keys');
    await text(page, 'Open my keys').click();
    await enterPassphrase(page, 'forgotten');
    await page.getByText('This is not your passphrase').waitFor();
    await button(page, 'Use my recovery code').click();
    await answer(
        page,
        {'Recovery code': code, 'New passphrase': passphrase, 'Repeat the new passphrase': passphrase},
        'Save',
    );
    await button(page, 'Lock now').click();

    const old = await newPerson('ada@old.example');
    await button(page, 'Import my existing key').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'From a file').click()]);
    await chooser.setFiles({
        name: 'old.asc',
        mimeType: 'text/plain',
        buffer: Buffer.from(await backUpKeys([old.privateKey], 'older')),
    });
    await answer(page, {'Passphrase of this key': 'older', 'Your Letterlock passphrase': passphrase}, 'Import');
    await button(page, 'Replace my key').click();
    await answer(page, {Passphrase: passphrase}, 'Replace');
    await page.getByText('You have a new key').waitFor();
    await expectAccessible(page);

    await button(page, 'Back up private key').click();
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        answer(page, {Passphrase: passphrase}, 'Save backup'),
    ]);
    const keys = await keysInFile(await readFile(await download.path()));
    assert.deepEqual(
        keys.flatMap(({addresses}) => addresses),
        [person.address, person.address, old.address],
    );
    await unprotectKey(keys[2].privateKey, passphrase);

    await button(page, 'Encryption check').click();
    await text(page, 'Encryption works on this device').waitFor();
    await expectAccessible(page);
});

test('mail locks when idle, and a changed key blocks encrypting until it is accepted', async (t) => {
    const {person: ben, page} = await signedIn(t, 'ben');
    const cleo = await signUpWithDevice(server, 'cleo');
    await ben.rawOf(await cleo.sendSealed({to: [ben.address]}));
    await page.clock.install();
    await page.goto(`/app/message/${(await ben.list())[0].id}`);
    await enterPassphrase(page, ben.passphrase);
    await bodyOf(page).getByText('We sign on Friday.').waitFor();
    await text(page, 'Signature verified').waitFor();
    async function locksAfter(minutes, unlocker) {
        await page.clock.setSystemTime(Date.now() + minutes * MINUTE);
        await page.clock.runFor(5000);
        await button(page, unlocker).waitFor();
        for (const frame of page.frames()) assert.doesNotMatch(await frame.content(), /We sign on Friday|>Merger/);
        await button(page, unlocker).click();
        await enterPassphrase(page, ben.passphrase);
    }
    await locksAfter(31, 'Open message');
    await button(page, 'Reply').click();
    await button(page, 'Edit the original message').click();
    await text(page, 'We sign on Friday.').waitFor();
    await locksAfter(62, 'Show the encrypted original');
    await text(page, 'We sign on Friday.').waitFor();

    await replaceKey(cleo.device, cleo.passphrase);
    await page.goto('/app/compose');
    await fillMessage(page, {to: cleo.address, subject: 'New key?', encrypt: true});
    await text(page, `The key has changed for ${cleo.address}`).waitFor();
    await button(page, 'Review').click();
    await button(page, 'Accept').click();
    await button(page, 'Review').waitFor({state: 'detached'});
    const sent = await sendOpenMessage(page, server, ben);
    assert.equal((await cleo.open(sent)).message.subject, 'New key?');
});

test("a correspondent's key is imported from the clipboard, and marked verified", async (t) => {
    const {person, page} = await signedIn(t, 'dora', {permissions: ['clipboard-read', 'clipboard-write']});
    const olga = await newPerson('olga@outside.example');
    await page.goto('/app/settings/keys/people');
    await page.evaluate((key) => navigator.clipboard.writeText(key), olga.publicKey);
    await button(page, 'Import key').click();
    await button(page, 'From the clipboard').click();
    await text(page, olga.address).click();
    await page.getByRole('switch', {name: 'Mark as verified'}).click();
    await page.getByRole('switch', {checked: true}).waitFor();
    await expectAccessible(page);
    await page.goBack();
    await text(page, 'Verified').waitFor();
    await expectAccessible(page);
    assert.deepEqual((await person.api.get('/contacts?q=olga')).items[0].emails, [olga.address]);
});

test("a member opens a shared mailbox's mail with their own passphrase, also after a removal replaced its key", async (t) => {
    const [{person: emil, page: admin}, {person: finn, page}] = [await signedIn(t, 'emil'), await signedIn(t, 'finn')];
    const gina = await server.signUp('gina');
    const team = await createTeam(emil, [finn, gina]);
    const {id, address} = await emil.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'orders',
        domain: 'sealed.test',
        name: 'Orders',
    });
    await admin.goto('/app/settings/keys');
    await button(admin, 'Create key').click();
    await button(admin, 'Create key').waitFor({state: 'detached'});
    await emil.rawOf(await emil.sendSealed({to: [address]}), id);

    for (const member of [finn, gina]) await team.grant(member, id, 'read');
    await text(admin, `Waiting for the key of ${address}: ${finn.address}, ${gina.address}`).waitFor();
    await button(admin, 'Share key').click();
    await enterPassphrase(admin, emil.passphrase);
    await admin.getByText('Waiting for the key').waitFor({state: 'detached'});
    await team.remove(gina);
    await eventually(async () => (await emil.api.get(`/keyrings/${id}`)).keys.encryptedPrivateKeys.length === 2);

    const {items} = await finn.api.get(`/mailboxes/${id}/messages`);
    await page.goto(`/app/message/${items[0].id}`);
    await enterPassphrase(page, finn.passphrase);
    await bodyOf(page).getByText('We sign on Friday.').waitFor();
});
