import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_LIST_MEMBERS} from '../../../common/limits.js';
import {findContactKeys} from '../../../server/contacts/reading.js';
import {importIntoNewBook, vcard} from '../../support/contacts.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben, team, shared;
before(async () => {
    server = await startTestServer();
    [ada, ben] = [await server.signUp('ada'), await server.signUp('ben')];
    team = await createTeam(ada, [ben]);
    shared = await ada.api.post('/address-books', {name: 'Clients', workspaceId: team.id});
    await team.grant(ben, shared.id, 'read');
});
after(() => server.stop());

const search = async ({api}, q) => (await api.get(`/contacts?${new URLSearchParams({q})}`)).items;
const cardOf = async ({id}) => String(await ada.api.get(`/contacts/${id}/vcard`));

test('the personal book comes first, and cannot be deleted', async () => {
    await ada.api.post('/address-books', {name: 'Acquaintances'});
    const {items} = await ada.api.get('/address-books');
    assert.deepEqual(
        items.map(({name}) => name),
        ['Personal', 'Acquaintances', 'Clients'],
    );
    await assert.rejects(ada.api.delete(`/address-books/${items[0].id}`), {status: 409, code: 'personal_book'});
});

test('search finds a shared contact by any field, in any spelling, and names its book', async () => {
    const label = await ada.api.post('/labels', {name: 'Café', scope: 'contact', resourceId: shared.id});
    await ada.api.post('/contacts', {
        bookId: shared.id,
        name: 'Søren Łukasz Müßig',
        emails: ['Soren@Harbour.example'],
        phones: ['+49 (0)151 234-5678', '(905) 555-1234'],
        addresses: [{city: 'Århus'}],
        comment: 'Met in 東京',
        labelIds: [label.id],
    });
    const words = ['soren', 'MUSSIG lukasz', 'Müßig, Søren', 'harbour.ex', 'cafe', 'arhus', '東京'];
    const numbers = ['01512345678', '0049 151 2345678', '+491512345678', '234 56', '+1 905 555 1234', '905.555.1234'];
    for (const q of [...words, ...numbers]) {
        assert.deepEqual(
            (await search(ben, q)).map(({bookName}) => bookName),
            ['Clients'],
            q,
        );
    }
    for (const q of ['soren smith', '0151 9999999', '%', '_']) assert.deepEqual(await search(ben, q), [], q);
});

test('search takes apostrophes, double names and pasted addresses as people type them', async () => {
    const fields = {
        name: "Anne Marie O'Neil",
        jobTitle: 'Luthier',
        emails: ['am@fiddle.example'],
        phones: ['020 7946 0555'],
    };
    const {id} = await ada.api.post('/contacts', fields);
    const pasted = ['"Anne" <am@fiddle.example>', 'mailto:am@fiddle.example', 'tel:+442079460555', '+ 44 20 7946 0555'];
    for (const q of ['O’Neil', 'oneil', 'anne-marie', 'luthier', ...pasted]) {
        assert.deepEqual(
            (await search(ada, q)).map((found) => found.id),
            [id],
            q,
        );
    }
});

test('pages run through several books in alphabetical order, without gaps', async () => {
    const cleo = await server.signUp('cleo');
    const cards = (...names) => names.map((name) => vcard('VERSION:3.0', `FN:${name}`)).join('');
    await importIntoNewBook(cleo.api, cards('Zed', 'émile', '112', 'Bo'));
    await importIntoNewBook(cleo.api, cards('Bo', 'Fay', 'Åsa'));
    const names = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await cleo.api.get(`/contacts?limit=2&cursor=${cursor}`);
        names.push(...page.items.map(({name}) => name));
        cursor = page.nextCursor;
    }
    assert.deepEqual(names, ['Åsa', 'Bo', 'Bo', 'émile', 'Fay', 'Zed', '112']);
    await assert.rejects(cleo.api.get('/contacts?cursor=nonsense'), {status: 400});
});

test('of two edits of one copy, the second is refused', async () => {
    const {id, version} = await ada.api.post('/contacts', {name: 'Contested'});
    const edits = ['One', 'Two'].map((comment) => ada.api.patch(`/contacts/${id}`, {version, comment}));
    const results = await Promise.allSettled(edits);
    assert.deepEqual(results.map(({reason}) => reason?.code).sort(), ['contact_changed', undefined]);
    assert.equal((await ada.api.get(`/contacts/${id}`)).comment, (await Promise.any(edits)).comment);
    await assert.rejects(ada.api.delete(`/contacts/${id}?version=${version}`), {status: 409});
});

test('bad fields are refused by name', async () => {
    for (const [fields, code] of [
        [{comment: 'Nobody'}, 'contact_empty'],
        [{emails: ['not an address']}, 'contact_email_format'],
        [{name: 'A', birthday: '2023-02-29'}, 'contact_birthday_format'],
        [{name: 'A', publicKey: ada.encryptedPrivateKey}, 'contact_key_private'],
    ]) {
        await assert.rejects(ada.api.post('/contacts', fields), {status: 400, code});
    }
});

test('renaming and deleting a label reaches the cards', async () => {
    const [friends, choir] = await Promise.all(
        ['Friends', 'Choir'].map((name) => ada.api.post('/labels', {name, scope: 'contact'})),
    );
    const contact = await ada.api.post('/contacts', {name: 'Labelled', labelIds: [friends.id]});
    await ada.api.patch(`/contacts/${contact.id}`, {labelIds: [friends.id, choir.id]});
    await ada.api.patch(`/labels/${friends.id}`, {name: 'Near, dear'});
    assert.match(await cardOf(contact), /^CATEGORIES:Near\\, dear,Choir\r$/m);
    await ada.api.delete(`/labels/${friends.id}`);
    assert.match(await cardOf(contact), /^CATEGORIES:Choir\r$/m);
    assert.deepEqual((await ada.api.get(`/contacts/${contact.id}`)).labelIds, [choir.id]);
});

test('a member cannot delete a label that is on contacts they only read', async () => {
    const label = await ada.api.post('/labels', {name: 'Overdue', scope: 'contact', resourceId: shared.id});
    const contact = await ada.api.post('/contacts', {bookId: shared.id, name: 'Debtor', labelIds: [label.id]});
    await ben.api.post('/address-books', {name: 'His own', workspaceId: team.id});
    await assert.rejects(ben.api.delete(`/labels/${label.id}`), {status: 403});
    await ada.api.delete(`/contacts/${contact.id}`);
    await ben.api.delete(`/labels/${label.id}`);
});

test("a moved contact keeps its id and labels, and both books' changes tell of it", async () => {
    const {book, contacts} = await importIntoNewBook(ada.api, vcard('VERSION:3.0', 'FN:Mover', 'CATEGORIES:Press'));
    const changes = ({id}, since = 0) => ada.api.get(`/address-books/${id}/changes?since=${since}`);
    const [left, joined] = [await changes(book), await changes(shared)];

    const moved = await ada.api.patch(`/contacts/${contacts[0].id}`, {bookId: shared.id});
    const {items: labels} = await ben.api.get('/labels?scope=contact');
    assert.deepEqual(moved.labelIds, [labels.find(({name}) => name === 'Press').id]);
    assert.deepEqual((await changes(book, left.change)).removedIds, [contacts[0].id]);
    assert.deepEqual(
        (await changes(shared, joined.change)).items.map(({id}) => id),
        [contacts[0].id],
    );

    const own = await ben.api.post('/contacts', {name: 'Stays'});
    await assert.rejects(ben.api.patch(`/contacts/${own.id}`, {bookId: shared.id}), {status: 403});
    await assert.rejects(ben.api.patch(`/contacts/${own.id}`, {bookId: book.id}), {status: 404});
    await assert.rejects(ben.api.patch(`/contacts/${moved.id}`, {bookId: own.bookId}), {status: 403});
});

test("an imported key goes on my own contact, and comes before a shared contact's", async () => {
    const address = 'keyed@outside.example';
    const teams = await ada.api.post('/contacts', {bookId: shared.id, emails: [address], publicKey: ben.publicKey});
    const own = await ada.api.put('/contacts/key', {address, name: 'Keyed', publicKey: ben.publicKey});
    const again = await ada.api.put('/contacts/key', {address: address.toUpperCase(), publicKey: ada.publicKey});
    assert.notEqual(own.id, teams.id);
    assert.equal(again.id, own.id);
    const keys = await findContactKeys(server.ctx, ada.actor, [address]);
    assert.deepEqual(
        keys.map(({publicKey}) => publicKey),
        [ada.publicKey, ben.publicKey],
    );
});

test('a mailing list holds 500 different members and no more', async () => {
    const members = Array.from({length: MAX_LIST_MEMBERS}, (_, n) => `m${n}@list.example`);
    const list = await ada.api.post('/mailing-lists', {name: 'All', memberEmails: [...members, ' M0@List.example ']});
    assert.deepEqual(list.memberEmails, members);
    await assert.rejects(ada.api.patch(`/mailing-lists/${list.id}`, {memberEmails: [...members, 'x@list.example']}), {
        status: 400,
        code: 'too_many_list_members',
    });
    assert.deepEqual((await ada.api.patch(`/mailing-lists/${list.id}`, {name: 'Everyone'})).memberEmails, members);
});
