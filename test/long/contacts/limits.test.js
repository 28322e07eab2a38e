import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_BOOK_TEXT_LENGTH, MAX_CONTACT_IMPORT_BYTES, MAX_IMPORTED_CONTACTS} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {importIntoNewBook, vcard} from '../../support/contacts.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

let surroundings, server, api;
before(async () => {
    surroundings = await createSurroundings();
    server = await startServerProcess(surroundings, {NODE_OPTIONS: '--max-old-space-size=512'});
    ({api} = await server.signUp('ada'));
});
after(() => server.stop().then(surroundings.remove));

const cards = (count, linesOf) =>
    Array.from({length: count}, (_, n) => vcard('VERSION:3.0', `FN:Person ${n}`, ...linesOf(n))).join('');

test('the most contacts that a file may have are imported and found', async () => {
    const {book, report} = await importIntoNewBook(
        api,
        cards(MAX_IMPORTED_CONTACTS, (n) => [`EMAIL:person${n}@firm.example`, `TEL:+49 151 ${n}`]),
    );
    assert.equal(report.added, MAX_IMPORTED_CONTACTS);
    assert.equal((await api.get('/contacts?q=person99999@')).items.length, 1);
    assert.equal((await api.get(`/address-books/${book.id}/changes`)).items.length, MAX_IMPORTED_CONTACTS);
});

test('the largest file of photos is imported, and a larger one refused', async () => {
    const withPhotos = (megabytes) => cards(megabytes, () => [`PHOTO;ENCODING=b:${'/9j/'.repeat(MB / 4)}`]);
    const most = MAX_CONTACT_IMPORT_BYTES / MB - 1;
    assert.equal((await importIntoNewBook(api, withPhotos(most))).report.added, most);
    await assert.rejects(importIntoNewBook(api, withPhotos(most + 1)), {status: 413, code: 'contacts_file_too_large'});
});

test('a book takes no more text than can be searched', async () => {
    const withNotes = (megabytes) => cards(megabytes, () => [`NOTE:${'a'.repeat(MB)}`]);
    const {report, contacts, importAgain} = await importIntoNewBook(api, withNotes(MAX_BOOK_TEXT_LENGTH / MB - 1));
    assert.ok(contacts.length < report.added);
    await assert.rejects(importAgain(withNotes(MAX_BOOK_TEXT_LENGTH / MB)), {status: 507, code: 'book_full'});
});

test('a row without end is given up', async () => {
    for (const endless of [','.repeat(90 * MB), `"${'a\n'.repeat(45 * MB)}`]) {
        const {report} = await importIntoNewBook(api, `Name,Notes\nAna,\nBo,${endless}`);
        assert.deepEqual([report.added, report.skipped], [1, [{name: '#3', reason: 'csv_open_quote'}]]);
    }
});
