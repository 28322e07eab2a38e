import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {button, expectAccessible, field, openTab, readyForOffline, signIn, text} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {bodyOf, deliver, messageRow} from '../../support/mailScreens.js';
import {startTestServer} from '../../support/server.js';

const SHARED = 'hello@letterlock.test';

// One team's story: each test goes on where the one before it ended.
let server, browser, ada, ben, admin, member, dialog;

before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
    [admin, member] = await Promise.all([newDevice(browser, server), newDevice(browser, server, {viewport: DESKTOP})]);
    await Promise.all([signIn(admin, ada), signIn(member, ben)]);
    dialog = admin.getByRole('dialog');
});
after(async () => {
    await browser.close();
    await server.stop();
    assert.deepEqual([...admin.errors, ...member.errors], []);
});

const press = (name) => admin.getByRole('button', {name}).click();

async function answer(values, action) {
    for (const [label, value] of Object.entries(values)) await field(dialog, label).fill(value);
    await button(dialog, action).click();
}

/** The device rewrites this record last, once it has dropped what it may no longer see. */
const sizeOfRightsRecord = () =>
    member.evaluate(async (name) => {
        const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const db = await resultOf(indexedDB.open(name));
        return (await resultOf(db.transaction('values').objectStore('values').get('sharedResourceIds'))).length;
    }, `letterlock.account.${ben.id}`);

test('an admin creates a workspace and invites by address, and the invitee declines, then accepts', async () => {
    await openTab(admin, 'Settings');
    await press('Workspaces');
    await press('New workspace');
    await answer({Name: 'Harbour'}, 'Create');
    await press('Invite a member');
    await answer({Address: 'nobody.here@letterlock.test'}, 'Invite');
    await dialog.getByText('nobody.here@letterlock.test has no account here').waitFor();
    await answer({Address: ' Ben@letterlock.test'}, 'Invite');
    await text(admin, 'Invited').waitFor();

    await text(member, 'You are invited to “Harbour”.').waitFor();
    await button(member, 'Open').click();
    await button(member, 'Decline').click();
    await text(admin, 'Invited').waitFor({state: 'detached'});
    await press('Invite a member');
    await answer({Address: ben.address}, 'Invite');
    await text(admin, 'Invited').waitFor();
    await button(member, 'Accept').click();
    await text(admin, 'Invited').waitFor({state: 'detached'});
    await member.getByRole('button', {name: /^Harbour/}).click();
    await member.getByText('Nothing is shared with you yet').waitFor();
    assert.equal(await button(member, 'Invite a member').count(), 0);
    await Promise.all([admin, member].map(expectAccessible));
});

test('the admin shares one thing of each kind, each with its own right', async () => {
    for (const [kind, values, right] of [
        ['Drive folder', {Name: 'Projects'}, 'Write'],
        ['Calendar', {Name: 'Studio'}, 'Manage'],
        ['Address book', {Name: 'Clients'}, 'Read'],
        ['Mailbox', {Name: 'Front desk', Address: 'hello'}, 'Read'],
    ]) {
        await press('Share something new');
        await button(dialog, kind).click();
        await answer(values, 'Create');
        await press(`${ben.address} No access`);
        await dialog.getByRole('radio', {name: new RegExp(`^${right}`)}).click();
        // Ben's copy of the mailbox's key is made from Ada's.
        if (kind === 'Mailbox') await answer({Passphrase: ada.passphrase}, 'Unlock');
        await button(admin, `Ben ${ben.address} ${right}`).waitFor();
        await button(admin, 'Back').click();
    }

    const [{id}] = (await ben.api.get('/workspaces')).items;
    const {resources} = await ben.api.get(`/workspaces/${id}`);
    assert.deepEqual(Object.fromEntries(resources.map(({kind, right}) => [kind, right])), {
        drive_folder: 'write',
        calendar: 'manage',
        address_book: 'read',
        mailbox: 'read',
    });
    await text(member, 'Projects').waitFor();
});

test('a removed member’s device drops what it had read', async () => {
    const {id} = await deliver(server, ben, {to: [SHARED], subject: 'For the team', text: 'Team business'});
    await openTab(member, 'Mail');
    await text(member, SHARED).click();
    await messageRow(member, 'For the team').click();
    await bodyOf(member).getByText('Team business').waitFor();

    const sizeAsMember = await sizeOfRightsRecord();
    await press(/^Ben/);
    await press('Remove from workspace');
    await button(dialog, 'Remove').click();
    await text(member, SHARED).waitFor({state: 'detached'});
    await text(member, 'For the team').waitFor({state: 'detached'});

    await eventually(async () => (await sizeOfRightsRecord()) < sizeAsMember);
    await readyForOffline(member);
    await member.context().setOffline(true);
    await member.goto(`/app/message/${id}`);
    await text(member, 'Not on this device yet').waitFor();
});

test('the last admin leaves only after handing over, and the next renames and deletes the workspace', async () => {
    await press('Leave workspace');
    await text(dialog, 'You are the only admin').waitFor();
    await button(dialog, 'OK').click();

    const [{id}] = (await ada.api.get('/workspaces')).items;
    await ada.api.post(`/workspaces/${id}/members`, {address: ben.address});
    await ben.api.post(`/workspaces/${id}/accept`);
    await press(/^Ben/);
    await press('Role: Member');
    await dialog.getByRole('radio', {name: /^Admin/}).click();
    await button(admin, 'Role: Admin').waitFor();
    await button(admin, 'Back').click();
    await press('Leave workspace');
    await button(dialog, 'Leave').click();
    await text(admin, 'No workspaces yet').waitFor();

    [admin, member] = [member, admin];
    dialog = admin.getByRole('dialog');
    await admin.context().setOffline(false);
    await admin.goto(`/app/workspaces/${id}`);
    await press('Rename workspace');
    await answer({Name: 'Old harbour'}, 'Save');
    await admin.getByRole('heading', {name: 'Old harbour'}).waitFor();
    await press('Delete workspace');
    await answer({'Type its name to confirm': 'Harbour'}, 'Delete');
    await text(dialog, 'This is not the workspace’s name.').waitFor();
    await answer({'Type its name to confirm': 'old harbour'}, 'Delete');
    await text(admin, 'No workspaces yet').waitFor();
});
