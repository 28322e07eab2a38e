import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {parse} from 'csv-parse/sync';
import {importIntoNewBook} from '../../support/contacts.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';
import {startTestServer} from '../../support/server.js';

let server, api;
before(async () => {
    server = await startTestServer();
    ({api} = await server.signUp('ada'));
});
after(() => server.stop());

const withSemicolons = (text) =>
    parse(text, {relax_column_count: true})
        .map((cells) => cells.map((cell) => (/[;"\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)).join(';'))
        .join('\r\n');

// Each works on the file read as Latin-1, which keeps its bytes.
const FORMS = {
    'as it is': (text) => text,
    'with LF': (text) => text.replace(/\r*\n/g, '\n'),
    'with CRLF': (text) => text.replace(/\r*\n/g, '\r\n'),
    'with CR': (text) => text.replace(/\r*\n/g, '\r'),
    'with a byte-order mark': (text) => `\xef\xbb\xbf${text}`,
    'with a title': (text) => `My contacts, exported on Monday\r\n\r\n${text}`,
    'with empty rows': (text) => `\r\n${text.replace(/\r*\n/g, '\r\n\r\n')}\r\n\r\n`,
};
const CSV_FORMS = {...FORMS, 'with semicolons': withSemicolons, 'with rows of commas': (text) => `,,\n${text}\n,,,,\n`};

const sameSet = (a, b) => isDeepStrictEqual(a.toSorted(), b.toSorted());
const CHECKS = {
    name: (contact, name) => contact.name === name,
    nameContains: (contact, part) => contact.name.includes(part),
    kind: (contact, kind) => contact.kind === kind,
    emails: (contact, emails) => sameSet(contact.emails, emails),
    phones: (contact, phones) => sameSet(contact.phones, phones),
    emailsInclude: (contact, emails) => emails.every((email) => contact.emails.includes(email)),
    phonesInclude: (contact, phones) => phones.every((phone) => contact.phones.includes(phone)),
};

test('files that real programs wrote', needsSamples, async (t) => {
    for (const [file, {cards}] of expectedSamples('contacts')) {
        await t.test(file, async () => {
            const original = readSample('contacts', file);
            for (const [form, change] of Object.entries(file.endsWith('.csv') ? CSV_FORMS : FORMS)) {
                const bytes = Buffer.from(change(original.toString('latin1')), 'latin1');
                const {book, report, contacts, importAgain} = await importIntoNewBook(api, bytes, file);
                assert.deepEqual([report.added, report.skipped], [cards.length, []], form);
                for (const card of cards) {
                    const fits = (contact) => Object.entries(card).every(([key, value]) => CHECKS[key](contact, value));
                    assert.ok(
                        contacts.some(fits),
                        `${form}: no ${JSON.stringify(card)} in ${JSON.stringify(contacts)}`,
                    );
                }
                assert.equal((await importAgain()).duplicates, cards.length, form);
                await api.delete(`/address-books/${book.id}`);
            }
        });
    }
});
