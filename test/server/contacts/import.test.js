import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {MAX_CARD_BYTES} from '../../../common/limits.js';
import contactsFeature from '../../../server/contacts/feature.js';
import {readVcardFile} from '../../../server/contacts/import/vcardFile.js';
import {importIntoNewBook, vcard} from '../../support/contacts.js';
import {startTestServer} from '../../support/server.js';

let server, ada;
before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
});
after(() => server.stop());

const importFile = (bytes) => importIntoNewBook(ada.api, bytes);
const pick = (contact, ...fields) => fields.map((field) => contact[field]);
const person = (name, ...lines) => vcard('VERSION:3.0', `FN:${name}`, ...lines);

test("Android's version 2.1 in quoted-printable is decoded, and stored as version 3.0", async () => {
    const encoded = 'CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE';
    const {contacts} = await importFile(
        vcard('VERSION:2.1', `N;${encoded}:M=C3=BCller;J=C3=`, '=BCrgen;;;', 'TEL;CELL;PREF:0151 234') +
            vcard('VERSION:2.1', `FN;${encoded}:=E7=8E=8B=`, '', `NOTE;${encoded}:a, b=0D=0AC:\\new=`, ' end'),
    );
    assert.deepEqual(pick(contacts[0], 'name', 'phones', 'phoneTypes'), ['Jürgen Müller', ['0151 234'], ['mobile']]);
    assert.deepEqual(pick(contacts[1], 'name', 'comment'), ['王', 'a, b\nC:\\new end']);
    const stored = String(await ada.api.get(`/contacts/${contacts[0].id}/vcard`));
    assert.match(stored, /^BEGIN:VCARD\r\nVERSION:3.0\r\nN:Müller;Jürgen;;;\r\nTEL;TYPE=CELL;TYPE=PREF:0151 234\r\n/);
});

test('a file gives the same contact in any encoding', async () => {
    const {contacts, importAgain} = await importFile(person('Zoë'));
    assert.equal(contacts[0].name, 'Zoë');
    for (const bytes of [Buffer.from(person('Zoë'), 'latin1'), Buffer.from(`\ufeff${person('Zoë')}`, 'utf16le')]) {
        assert.equal((await importAgain(bytes)).duplicates, 1);
    }
});

test('bad cards are reported, and do not stop the rest', async () => {
    const photo = (bytes) => `PHOTO;ENCODING=b:${'/9j/'.repeat(bytes / 4)}`;
    const {report, contacts} = await importFile(
        [
            person('First', photo(MAX_CARD_BYTES - 1000)).trimEnd(),
            'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Cut off\r\n',
            person('Huge', photo(MAX_CARD_BYTES)),
            vcard('VERSION:3.0', 'N:;;;;'),
            vcard('VERSION:2.1', 'FN:Last', 'AGENT:', vcard('FN:Assistant')),
        ].join(''),
    );
    assert.deepEqual(
        contacts.map(({name}) => name),
        ['First', 'Last'],
    );
    assert.deepEqual(report.skipped, [
        {name: 'Cut off', reason: 'card_unfinished'},
        {name: 'Huge', reason: 'card_too_large'},
        {name: '#14', reason: 'card_empty'},
    ]);
});

test('an import replaces a card only with a later revision, and keeps two cards that share a UID', async () => {
    const revision = (name, year) => person(name, 'UID:same', `REV:${year}-01-01T00:00:00Z`);
    const {contacts, importAgain} = await importFile(revision('Kim', 2020));
    assert.deepEqual((await importAgain(revision('Old', 2019))).skipped, [{name: 'Old', reason: 'card_differs'}]);
    assert.equal((await importAgain(revision('Kim Lee', 2021))).updated, 1);
    assert.equal((await ada.api.get(`/contacts/${contacts[0].id}`)).name, 'Kim Lee');

    const shared = await importFile(person('One', 'UID:0') + person('Two', 'UID:0') + person('One', 'UID:0'));
    assert.deepEqual(pick(shared.report, 'added', 'duplicates'), [2, 1]);
    assert.equal((await shared.importAgain()).duplicates, 3);
});

test("Google's CSV gives labels, types and addresses", async () => {
    const {contacts} = await importFile(
        'First Name,Last Name,Birthday,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,' +
            'Address 1 - Label,Address 1 - Street,Address 1 - City,Relation 1 - Value\n' +
            'Noor,Aziz,--05-17,Choir ::: * myContacts,* Work,n@a.example ::: n@b.example,Mobile,+44 7700 900123,' +
            'Home,"4 Mill Lane, Flat 2",York,Sam\n',
    );
    assert.deepEqual(pick(contacts[0], 'name', 'birthday', 'categories', 'emails', 'emailTypes', 'phoneTypes'), [
        'Noor Aziz',
        '--05-17',
        ['Choir'],
        ['n@a.example', 'n@b.example'],
        ['work', 'work'],
        ['mobile'],
    ]);
    assert.deepEqual(pick(contacts[0].addresses[0], 'type', 'street', 'city'), ['home', '4 Mill Lane, Flat 2', 'York']);
    assert.equal(contacts[0].labelIds.length, 1);
    assert.match(String(await ada.api.get(`/contacts/${contacts[0].id}/vcard`)), /Relation 1 - Value;Sam/);
});

test("German Outlook's CSV is read", async () => {
    const text =
        'sep=;\r\nVorname;Nachname;Telefon geschäftlich;E-Mail-Adresse;Geburtstag\r\nJörg;Weiß;030 1;j@w.example;3.4.1970';
    const {contacts} = await importFile(Buffer.from(text, 'latin1'));
    assert.deepEqual(pick(contacts[0], 'name', 'phoneTypes', 'emails', 'birthday'), [
        'Jörg Weiß',
        ['work'],
        ['j@w.example'],
        '1970-04-03',
    ]);
});

test('headings may be spelled another way, and ruled lines are no contacts', async () => {
    const {contacts} = await importFile('first_name|e_mail_1_value\n---|---\nBo|bo@a.example\n');
    assert.deepEqual(
        contacts.map((contact) => pick(contact, 'name', 'emails')),
        [['Bo', ['bo@a.example']]],
    );
});

test("Thunderbird's CSV gives addresses, numbers and a birthday from its three columns", async () => {
    const {contacts} = await importFile(
        'Display Name,Primary Email,Secondary Email,Mobile Number,Pager Number,Home Address,Home Address 2,' +
            'Home City,Web Page 1,Birth Year,Birth Month,Birth Day\n' +
            'Ana,a@a.example,b@a.example,0151 1,0151 2,Kade 1,Floor 2,Delft,https://a.example,1984,06,05\n' +
            'Bo,,,,,,,,,,12,31\n',
    );
    assert.deepEqual(pick(contacts[0], 'emails', 'phoneTypes', 'birthday'), [
        ['a@a.example', 'b@a.example'],
        ['mobile', 'pager'],
        '1984-06-05',
    ]);
    assert.deepEqual(pick(contacts[0].addresses[0], 'type', 'street', 'city'), ['home', 'Kade 1\nFloor 2', 'Delft']);
    assert.equal(contacts[1].birthday, '--12-31');
});

test("a spreadsheet's own headings are understood", async () => {
    for (const text of [
        'Name,Surname,Title,Work Email,Email (home),Cell,Date of birth,Manager email\nJo,Roth,Chef,a@x.example,b@x.example,="01",1970-04-03,m@x.example',
        'Name;Vorname;Position;Mail;Handy;Geburtsdatum\nRoth;Jo;Chef;"a@x.example; b@x.example";01;3.4.1970',
        'Prénom,Nom,Fonction,Courriel,Portable,Date de naissance\nJo,Roth,Chef,"Jo <a@x.example>, b@x.example",01,1970-04-03',
    ]) {
        const {contacts} = await importFile(text);
        const expected = ['Jo Roth', 'Chef', ['a@x.example', 'b@x.example'], ['01'], ['mobile'], '1970-04-03'];
        assert.deepEqual(
            pick(contacts[0], 'name', 'jobTitle', 'emails', 'phones', 'phoneTypes', 'birthday'),
            expected,
            text,
        );
    }
});

test('a card gives the same contact when it is indented, wholly or in its first line', async () => {
    const card = person('Ida', 'NOTE:Fol', ' ded');
    const {importAgain} = await importFile(card);
    for (const text of [card.replace(/^(?=.)/gm, '    '), ` ${card}`])
        assert.equal((await importAgain(text)).duplicates, 1);
});

test('the order of day and month comes from the file, and is never guessed', async () => {
    const importDates = (other) => importFile(`Name,Birthday\nA,6/5/1984\nB,${other}\n`);
    assert.equal((await importDates('1/20/1981')).contacts[0].birthday, '1984-06-05');
    assert.equal((await importDates('20/1/1981')).contacts[0].birthday, '1984-05-06');
    assert.equal((await importDates('"April 12, 1990"')).contacts[1].birthday, '1990-04-12');
    const {contacts, report} = await importDates('0/0/00');
    assert.deepEqual(pick(contacts[0], 'birthday', 'comment'), [null, 'Birthday: 6/5/1984']);
    assert.deepEqual(report.warnings, [{name: 'A', reason: 'birthday_unclear'}]);
});

test('a quote that is never closed is reported, and a file of another kind refused', async () => {
    const {report} = await importFile('Name,Notes\nA,fine\nB,"open\nC,lost\n');
    assert.deepEqual(pick(report, 'added', 'skipped'), [1, [{name: '#3', reason: 'csv_open_quote'}]]);
    for (const text of ['', 'BEGIN:VCALENDAR\r\nEND:VCALENDAR', 'Price,Amount\n1,2']) {
        await assert.rejects(importFile(text), {status: 400, code: 'contacts_file_format'});
    }
});

test("an account's export imports into another account whole", async () => {
    const [from, to] = [await server.signUp('leaving'), await server.signUp('arriving')];
    await from.api.post('/contacts', {name: 'Ida', emails: ['ida@a.example'], publicKey: from.publicKey});
    await from.api.post('/mailing-lists', {name: 'Crew; all', memberEmails: ['ida@a.example', 'ole@a.example']});
    const [book] = (await to.api.get('/address-books')).items;
    for await (const {path, open} of contactsFeature.exportFiles(server.ctx, from.actor)) {
        const file = {name: path, bytes: await buffer(open())};
        assert.equal((await to.api.upload(`/address-books/${book.id}/import`, file)).added, 1);
        assert.equal((await to.api.upload(`/address-books/${book.id}/import`, file)).duplicates, 1);
    }
    assert.deepEqual(pick((await to.api.get('/contacts')).items[0], 'name', 'publicKey'), ['Ida', from.publicKey]);
    assert.deepEqual(pick((await to.api.get('/mailing-lists')).items[0], 'name', 'memberEmails'), [
        'Crew; all',
        ['ida@a.example', 'ole@a.example'],
    ]);
    assert.deepEqual(await contactsFeature.audit(server.ctx), []);
});

test('whatever comes before a good card, it is read', async () => {
    const pieces = 'BEGIN:VCARD END:VCARD VERSION:2.1 N ; : = =C3 \xff \r\n \n \r ;QUOTED-PRINTABLE ;CHARSET=x ;BASE64';
    const junk = fc.string({unit: fc.constantFrom(...pieces.split(' '), ' '), size: 'medium'});
    const holds = async (text) => {
        const {card, fault} = (await Readable.from(readVcardFile(`${text}\r\n${person('Good')}`)).toArray()).at(-1);
        return !fault && card[2].value === 'Good';
    };
    await fc.assert(fc.asyncProperty(junk, holds), {seed: 2426, numRuns: 300});
});
