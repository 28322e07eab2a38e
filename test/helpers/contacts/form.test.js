import assert from 'node:assert/strict';
import {test} from 'node:test';
import {contactForm, fromForm, reapplyEdits, toForm} from '../../../helpers/contacts/form.js';
import {listRows} from '../../../helpers/contacts/rows.js';

test('the form takes blank rows and a birthday without a year, and names what is wrong', () => {
    const blank = toForm({bookId: 'book'});
    const fields = fromForm(contactForm({}).parse({...blank, birthday: {day: '29', month: 2, year: ''}}));
    assert.deepEqual([fields.emails, fields.phones, fields.birthday], [[], [], '--02-29']);

    const wrong = {
        ...blank,
        emails: ['ana@', '/o=Ex'].map((value) => ({value, type: 'home'})),
        birthday: {day: '29', month: 2, year: '2023'},
    };
    assert.deepEqual(
        contactForm({id: 'a', emails: ['/o=Ex']})
            .safeParse(wrong)
            .error.issues.map(({path, message}) => `${path.join('.')} ${message}`),
        ['emails.0.value contact_email_format', 'birthday contact_birthday_format'],
    );
});

test("edits made again on a newer version lose neither side's", () => {
    const base = {name: 'Ana', emails: ['old@x.org', 'kept@x.org'], phones: [], comment: ''};
    const mine = {...base, name: 'Ana Test', emails: ['kept@x.org', 'mine@x.org'], comment: 'Mine'};
    const newer = {...base, company: 'Acme', emails: [...base.emails, 'theirs@x.org'], comment: 'Theirs'};
    const {name, company, emails, comment} = fromForm(reapplyEdits(...[base, mine, newer].map(toForm)));
    assert.deepEqual([name, company, comment], ['Ana Test', 'Acme', 'Theirs\n\nMine']);
    assert.deepEqual(emails, ['kept@x.org', 'theirs@x.org', 'mine@x.org']);
});

test('the list has a section for each initial, whatever its accent', () => {
    const contacts = ['Zoë', '+49 30', 'Émile', '"Eddie"', 'Юлия', 'Øyvind'].map((name) => ({id: name, name}));
    const {rows} = listRows(contacts, {search: ''});
    assert.equal(
        rows.map(({initial, id}) => initial ?? id).join(' '),
        'E "Eddie" Émile O Øyvind Z Zoë Ю Юлия # +49 30',
    );
});
