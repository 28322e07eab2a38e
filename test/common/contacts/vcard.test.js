import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {editCard, newCard} from '../../../common/contacts/vcard/edit.js';
import {readCard} from '../../../common/contacts/vcard/read.js';
import {parseCard, withoutControls, writeCard} from '../../../common/contacts/vcard/syntax.js';
import {vcard} from '../../support/contacts.js';

const SEEDED = {seed: 6350, numRuns: 200};

const APPLE_CARD = vcard(
    'VERSION:3.0',
    'N:van Dijk;Anna;Maria;Dr.;',
    'FN:Dr. Anna Maria van Dijk',
    'ORG:Tidewater;Research',
    'item1.EMAIL;type=INTERNET;type=pref:anna@tide.example',
    'item1.X-ABLabel:Boat',
    'TEL;type=CELL;type=VOICE:+31 6 1234 5678',
    'item2.ADR;type=HOME:Box 4;;Kade 1;Delft;;2611;NL',
    'item2.X-ABADR:nl',
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29',
    'X-SOCIALPROFILE;x-user="a;b:c":https://social.example/an',
    ' na',
    'KEY;TYPE=X509;ENCODING=b:MIICajCC',
    'UID:anna',
);

const edit = (text, changes) => writeCard(editCard(parseCard(text), changes));
const read = (text) => readCard(parseCard(text));

function linesChanged(changes) {
    const [before, after] = [APPLE_CARD, edit(APPLE_CARD, changes)].map((text) => text.split('\r\n'));
    return [before.filter((line) => !after.includes(line)), after.filter((line) => !before.includes(line))];
}

test("Apple's birthday in 1604 has no year, and outlasts other edits", () => {
    assert.equal(read(APPLE_CARD).birthday, '--02-29');
    assert.equal(read(vcard('VERSION:3.0', 'BDAY;value=date:1604-07-01')).birthday, '--07-01');
    assert.deepEqual(linesChanged({comment: 'Sails; rows, swims\nDaily'}), [
        [],
        ['NOTE:Sails\\; rows\\, swims\\nDaily'],
    ]);
});

test('a birthday without a year is written as each version wants it', () => {
    assert.match(edit(APPLE_CARD, {birthday: '--03-04'}), /^BDAY;X-APPLE-OMIT-YEAR=1604:1604-03-04\r$/m);
    assert.match(edit(vcard('VERSION:4.0'), {birthday: '--03-04'}), /^BDAY:--0304\r$/m);
});

test('a Chinese name, an address in one text and an email address with a name are read as they are meant', () => {
    const {name, addresses, emails} = read(vcard('N:王;小明;;;', 'ADR:;;;;;;;1 Main St\\nYork', 'EMAIL:"W" <w@x.org>'));
    assert.deepEqual([name, addresses[0].street, emails], ['王小明', '1 Main St\nYork', ['w@x.org']]);
});

test('saving the fields as they were read changes no byte', () => {
    assert.equal(edit(APPLE_CARD, read(APPLE_CARD)), APPLE_CARD);
});

test('a corrected value keeps its parameters and label; a removed one takes its label along', () => {
    assert.deepEqual(linesChanged({emails: ['anna@sea.example']})[1], [
        'item1.EMAIL;type=INTERNET;type=pref:anna@sea.example',
    ]);
    assert.deepEqual(linesChanged({emails: []})[0], [
        'item1.EMAIL;type=INTERNET;type=pref:anna@tide.example',
        'item1.X-ABLabel:Boat',
    ]);
    assert.deepEqual(linesChanged({phoneTypes: ['work']})[1], ['TEL;TYPE=WORK,VOICE:+31 6 1234 5678']);
});

test('a new name, company or address keeps the parts that the app does not show', () => {
    assert.deepEqual(linesChanged({name: 'Dr. Anne van Dijk'})[1], ['N:van Dijk;Anne;;Dr.;', 'FN:Dr. Anne van Dijk']);
    assert.deepEqual(linesChanged({company: 'Ebb'})[1], ['ORG:Ebb;Research']);
    const addresses = [...read(APPLE_CARD).addresses, {type: 'work', city: 'Gouda'}];
    assert.deepEqual(linesChanged({addresses}), [[], ['ADR;TYPE=WORK:;;;Gouda;;;']]);
});

test('an address that has only a label outlasts an edit of the others', () => {
    const labelled = 'ADR;LABEL="Kade 1, Delft":;;;;;;';
    const edited = edit(vcard('VERSION:4.0', labelled, 'ADR;PREF=1:;;;Ede;;;'), {addresses: [{city: 'Epe'}]});
    assert.equal(edited, vcard('VERSION:4.0', labelled, 'ADR;PREF=1:;;;Epe;;;'));
});

test('an OpenPGP key comes back as it was given, beside a certificate', () => {
    const publicKey =
        '-----BEGIN PGP PUBLIC KEY BLOCK-----\nComment: Zoë\n\nxjME\n-----END PGP PUBLIC KEY BLOCK-----\n';
    assert.equal(read(APPLE_CARD).publicKey, null);
    assert.deepEqual(linesChanged({publicKey})[0], []);
    for (const card of [APPLE_CARD, vcard('VERSION:4.0')])
        assert.equal(read(edit(card, {publicKey})).publicKey, publicKey);
    assert.match(read(vcard('KEY:data:application/pgp-keys;base64,xjMEZQ==')).publicKey, /BLOCK-----\n\nxjMEZQ==\n/);
});

test('a key is read in base64 that is not marked as such, and from an escaped data URI', () => {
    const key = '-----BEGIN PGP PUBLIC KEY BLOCK-----\n\nxjME\n-----END PGP PUBLIC KEY BLOCK-----';
    for (const line of [`KEY;TYPE=PGP:${btoa(key)}`, `KEY:data:application/pgp-keys,${encodeURIComponent(key)}`]) {
        assert.equal(read(vcard('VERSION:4.0', 'KEY:https://a.example/key', 'KEY:data:,%', line)).publicKey, key);
    }
});

test('any text stays text, in lines of at most 75 bytes', () => {
    const awkward = fc.constantFrom('\\', ';', ',', ':', '\n', '\\n', '"', '\nEND:VCARD\n', ' ');
    const text = fc
        .string({unit: fc.oneof(awkward, fc.string({unit: 'grapheme', maxLength: 20}))})
        .map((typed) => withoutControls(typed).replaceAll('\r', '').trim());
    const holds = (name, company, comment, category) => {
        const fields = {name: `a${name}`, company, comment, categories: [`a${category}`]};
        const written = writeCard(editCard(newCard(), fields));
        assert.deepEqual({...read(written), ...fields}, read(written));
        assert.ok(written.split('\r\n').every((line) => Buffer.byteLength(line) <= 75 && line.isWellFormed()));
    };
    fc.assert(fc.property(text, text, text, text, holds), SEEDED);
});

test('any input can be read, and keeps its lines through an edit', () => {
    const pieces = fc.constantFrom(
        ...'FN N ADR BDAY KEY TEL a. ; : , " \\ = ENCODING=b \r\n \n 1604 é'.split(' '),
        ' ',
    );
    const holds = (junk) => {
        const card = parseCard(vcard('VERSION:3.0', `X${junk}`));
        const edited = editCard(card, {comment: 'Seen'});
        assert.equal(readCard(edited).comment, 'Seen');
        assert.ok(card.every((property) => edited.includes(property)));
    };
    fc.assert(fc.property(fc.string({unit: pieces, size: 'medium'}), holds), SEEDED);
});
