import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, afterEach, before, test} from 'node:test';
import {button, expectAccessible, field, openTab, readyForOffline, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {vcard} from '../../support/contacts.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, browser, page, ada, ben, team, shared;
before(async () => {
    [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
    [ada, ben] = await Promise.all(['ada', 'ben'].map((local) => server.signUp(local)));
    team = await createTeam(ada, [ben]);
    shared = await ada.api.post('/address-books', {name: 'Clients', workspaceId: team.id});
    await team.grant(ben, shared.id, 'read');
    await ada.api.post('/contacts', {
        bookId: shared.id,
        name: 'Ana Test',
        emails: ['at@x.example'],
        phones: ['+351 21 000 4417'],
    });
    await ben.api.post('/contacts', {name: 'Olof Berg'});
    page = await newDevice(browser, server);
    await signIn(page, ben);
    await openTab(page, 'Contacts');
});
afterEach(() => assert.deepEqual(page.errors.splice(0), []));
after(() => browser.close().then(() => server.stop()));

const row = (name) => page.getByRole('button', {name});
const search = (words) => field(page, 'Search contacts').fill(words);

test('acceptance check 12: a search finds a contact in a shared book, and names the book', async () => {
    await row(/Olof Berg.*Personal/).waitFor();
    await expectAccessible(page);
    await search('ana');
    await row(/Olof Berg/).waitFor({state: 'hidden'});
    await row(/Ana Test.*Clients/).click();

    await button(page, 'Call').waitFor();
    await expectAccessible(page);
    assert.equal(await page.getByRole('button', {name: /^(Edit|Delete|Move)/}).count(), 0);
    await button(page, 'Write').click();
    await button(page, 'Ana Test <at@x.example>').waitFor();
});

test('a contact is added, and an edit from a stale copy is caught without losing either side', async () => {
    await page.goto('/app/contacts');
    await button(page, 'New contact').click();
    await field(page, 'Name').fill('Zoë Lund');
    await field(page, 'Email address').fill('zoe@');
    await button(page, 'Save').click();
    await text(page, 'Enter an address such as ana@example.org.').waitFor();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await field(page, 'Email address').fill('zoe@x.example');
    await button(page, 'Save').click();

    await button(page, 'Edit').click();
    await field(page, 'Comment').fill('Sings alto');
    const [{id}] = (await ben.api.get('/contacts?q=zoe')).items;
    await ben.api.patch(`/contacts/${id}`, {company: 'Acme'});
    await button(page, 'Save').click();
    await text(page, 'Not saved: this contact was changed elsewhere').waitFor();
    await button(page, 'Save').click();
    await button(page, 'Delete contact').waitFor();
    const {company, comment} = await ben.api.get(`/contacts/${id}`);
    assert.deepEqual([company, comment], ['Acme', 'Sings alto']);

    await button(page, 'Delete contact').click();
    await button(page, 'Delete').click();
    await row(/Olof Berg/).waitFor();
    await row(/Zoë Lund/).waitFor({state: 'hidden'});
});

test('a new book takes an import, reports what it skipped, and exports', async () => {
    await button(page, 'Books and labels').click();
    await button(page, 'New address book').click();
    await field(page, 'Name').fill('Choir');
    await button(page, 'Create').click();
    await row(/Choir.*0 contacts/).click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import contacts').click()]);
    const buffer = Buffer.from(`${vcard('VERSION:3.0', 'FN:Ida Alto', 'EMAIL:ida@x.example')}BEGIN:VCARD\r\nFN:Cut`);
    await chooser.setFiles({name: 'choir.vcf', mimeType: 'text/vcard', buffer});
    await page.getByText(/Cut.*breaks off/).waitFor();
    await button(page, 'Done').click();
    await expectAccessible(page);

    await row(/Choir.*1 contact/).click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as vCard').click()]);
    assert.match(await readFile(await download.path(), 'utf8'), /FN:Ida Alto/);
    await button(page, 'Back').click();
});

test('a mailing list is made, opened and written to', async () => {
    await page.getByRole('radio', {name: 'Mailing lists'}).click();
    await button(page, 'New mailing list').click();
    await field(page, 'Name').fill('Altos');
    await field(page, 'Add members').fill('ida');
    await page.getByRole('option', {name: /Ida Alto/}).click();
    await field(page, 'Add members').fill('eva@x.example');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await row(/Altos.*2 members/).click();
    await row(/Ida Alto/).waitFor();
    await button(page, 'Write to this list').click();
    for (const address of ['ida@x.example', 'eva@x.example']) await button(page, `Remove ${address}`).waitFor();
});

test('search works offline after a restart, and a book that is no longer shared leaves the device', async () => {
    await page.goto('/app/contacts');
    await row(/Ana Test/).waitFor();
    await readyForOffline(page);
    await page.context().setOffline(true);
    await page.reload();
    await search('210004417');
    await row(/Olof Berg/).waitFor({state: 'hidden'});
    await row(/Ana Test/).click();
    await text(page, '+351 21 000 4417').waitFor();
    await button(page, 'Back').click();

    await page.context().setOffline(false);
    await team.grant(ben, shared.id, null);
    await text(page, 'No contacts found').waitFor();
});
