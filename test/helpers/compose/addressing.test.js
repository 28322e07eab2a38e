import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {htmlToText} from '../../../common/html/toText.js';
import {answerDraft} from '../../../helpers/compose/answers.js';
import {editorHtml, joinBody, splitBody} from '../../../helpers/compose/body.js';
import {readMailto} from '../../../helpers/compose/mailto.js';
import {afterTyping, describeRecipient, parseRecipients, recipientField} from '../../../helpers/compose/recipients.js';
import {buildDirectory, suggest} from '../../../helpers/compose/suggestions.js';
import {servedContent} from '../../../helpers/mail/content.js';
import '../../support/deviceAccount.js';

const spelled = (recipients) => recipients.map(describeRecipient).join(' | ');

test('pasted recipients are read however they were copied', () => {
    for (const [text, expected] of [
        [
            'a@x.org b@x.org,c@x.org;d@x.org\r\ne@x.org，f@x.org',
            'a@x.org | b@x.org | c@x.org | d@x.org | e@x.org | f@x.org',
        ],
        ['"Doe, Jo \\"J\\"" <jo@x.org>, Al<al@x.org>', 'Doe, Jo "J" <jo@x.org> | Al <al@x.org>'],
        ["Doe, Jo (Sales) <jo@x.org>; 'Roe, Al' <al@x.org>;", 'Doe, Jo (Sales) <jo@x.org> | Roe, Al <al@x.org>'],
        ['Jo\tDoe\tjo@x.org\nAl\t\tal@x.org\n', 'Jo Doe <jo@x.org> | Al <al@x.org>'],
        ['jo@x.org (Jo Doe), Al Roe (al@x.org)', 'Jo Doe <jo@x.org> | Al Roe <al@x.org>'],
        ["mailto:o'neil@x.org, \u202a'al@x.org'\u202c, b@x.org.", "o'neil@x.org | al@x.org | b@x.org"],
        ['boss@x.org <other@y.org>', 'boss@x.org <other@y.org>'],
        ['ana smith@x.org, bob', 'ana | smith@x.org | bob'],
    ]) {
        assert.equal(spelled(parseRecipients(text)), expected);
    }
});

test('no address in a list is lost, whatever names and separators surround it', () => {
    const entry = fc.tuple(fc.string({unit: 'grapheme'}), fc.nat(999), fc.constantFrom(',', '; ', '\n', ' ', '\t'));
    const holds = (entries) => {
        const text = entries
            .map(([name, n, separator]) => `${JSON.stringify(name)} <p${n}@x.org>${separator}`)
            .join('');
        assert.deepEqual(
            parseRecipients(text).map(({address}) => address),
            entries.map(([, n]) => `p${n}@x.org`),
        );
    };
    fc.assert(fc.property(fc.array(entry), holds), {seed: 5322, numRuns: 200});
});

test('typing makes a chip at the end of an address, but not within a name', () => {
    const type = (text) => [...text].reduce((field, key) => afterTyping(field, field.typed + key), recipientField());
    const {chosen, typed} = type('a@x.org, Doe, Jo <jo@x.org> A@X.org Ana Te');
    assert.deepEqual([spelled(chosen), typed], ['a@x.org | Doe, Jo <jo@x.org>', 'Ana Te']);
});

test('a mailto: link sets recipients, subject and text, and nothing else', () => {
    const {to, cc, bcc, ...rest} = readMailto(
        'MAILTO:a+b@x.org?TO=c@x.org&bcc=d@x.org&subject=1+1%0D%0A=2&body=50%&attach=/etc/passwd',
    );
    assert.deepEqual([to, cc, bcc].map(spelled), ['a+b@x.org | c@x.org', '', 'd@x.org']);
    assert.deepEqual(rest, {subject: '1+1 =2', text: '50%'});
});

test('suggestions put the beginnings of words first, and leave out who is there already', () => {
    const directory = buildDirectory({
        correspondents: [
            {address: 'diana@x.org', name: ''},
            {address: 'at@x.org', name: 'AT'},
        ],
        contacts: [{name: 'Ána Test', emails: ['AT@x.org', 'ana@y.org', 'no address']}],
        lists: [{id: 'list', name: 'Managers', memberEmails: ['at@x.org']}],
    });
    const options = suggest(directory, 'ANA', [{address: 'ana@y.org'}]);
    assert.deepEqual(
        options.map(({id}) => id),
        ['AT@x.org', 'diana@x.org', 'list'],
    );
    assert.equal(spelled(options[2].recipients), 'Ána Test <AT@x.org>');
});

function answer(kind, fields) {
    const mailbox = (id, right, address, ...aliases) => ({id, right, address, aliases, name: '', signature: ''});
    const mailboxes = [
        mailbox('own', 'manage', 'me@l.test', 'shop@l.test'),
        mailbox('team', 'write', 'team@l.test'),
        mailbox('board', 'read', 'board@l.test'),
    ];
    const usual = {mailboxId: 'own', status: 'received', from: 'jo@x.org', to: ['me@l.test'], cc: [], replyTo: []};
    const message = {...usual, names: {}, references: [], sentAt: 0, subject: 'RE: Hi', html: '', ...fields};
    const draft = answerDraft(kind, {
        message,
        content: servedContent({bodyHtml: '', attachments: [], bcc: [], ...message}),
        mailboxes,
    });
    assert.equal(draft.subject, 'RE: Hi');
    return [draft.from.address, spelled(draft.to.chosen), spelled(draft.cc.chosen)];
}

test('a reply is addressed as its message asks, from the address that was written to', () => {
    const toMany = {to: ['al@x.org', 'Shop+news@l.test'], cc: ['jo@x.org', 'bo@x.org']};
    assert.deepEqual(answer('reply', toMany), ['shop@l.test', 'jo@x.org', '']);
    assert.deepEqual(answer('replyAll', toMany), ['shop@l.test', 'jo@x.org', 'al@x.org | bo@x.org']);
    assert.deepEqual(answer('reply', {replyTo: ['list@x.org']}), ['me@l.test', 'list@x.org', '']);
    assert.deepEqual(answer('reply', {status: 'sent', from: 'shop@l.test', to: ['al@x.org']}), [
        'shop@l.test',
        'al@x.org',
        '',
    ]);
    assert.deepEqual(answer('replyAll', {mailboxId: 'team', to: ['team@l.test']}), ['team@l.test', 'jo@x.org', '']);
    assert.deepEqual(answer('reply', {mailboxId: 'board', to: ['board@l.test']}), ['me@l.test', 'jo@x.org', '']);
});

test('indents and runs of spaces reach the recipient', () => {
    const html = joinBody({html: editorHtml('a b\n  c   d\n\te'), signature: '', quote: ''});
    assert.equal(htmlToText(html), 'a b\n  c   d\n    e');
});

test("another program's draft that quotes one of our messages keeps the text below the quote", () => {
    const quoted = joinBody({html: '<p>Earlier</p>', signature: 'Jo', quote: ''});
    const parts = splitBody(`<blockquote>${quoted}</blockquote><p>My answer</p>`);
    assert.match(parts.html, /Earlier.*Jo.*My answer/);
});

test('a body comes apart as it was joined, also when it quotes one of ours', () => {
    const quoted = joinBody({html: '<p>Earlier</p>', signature: 'Jo', quote: 'Earliest'});
    const parts = splitBody(joinBody({html: '<p>One</p><p></p><p>Two</p>', signature: 'A <b>\nB', quote: quoted}));
    assert.deepEqual(
        [parts.html, parts.signature],
        ['<div dir="auto">One</div><p></p><div dir="auto">Two</div>', 'A <b>\nB'],
    );
    assert.match(parts.quote, /Earlier.*Jo.*Earliest/);
});
