import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {connectImap, literal, note} from '../../support/imap.js';
import {binary, lines} from '../../support/lineClient.js';
import {startTestServer} from '../../support/server.js';

const INNER_HEADER = lines(
    'From: old@example.net (Old Style)',
    'Subject: Inner',
    'Content-Type: multipart/alternative; boundary=b_2',
    '',
);
const INNER_BODY =
    lines('--b_2', '', 'plain inside', '--b_2', 'Content-Type: text/html', '', '<b>rich</b>') + '--b_2--';
const NESTED_HEADER = lines(
    'Date: Tue, 4 Feb 2025 23:30:00 -0800',
    'From: "Quill, Pat" <pat@example.org>',
    'To: Crew: a@example.org,',
    ' =?utf-8?q?Zo=C3=AB?= <zoe@example.org>;',
    'Subject: =?iso-8859-1?q?R=E9union?= "notes"',
    'Message-ID: <nested@example.org>',
    'Content-Type: multipart/mixed; boundary="b"',
    '',
);
const NESTED =
    NESTED_HEADER +
    lines(
        '--b',
        'Content-Type: text/plain; charset=iso-8859-1',
        'Content-Transfer-Encoding: quoted-printable',
        '',
        'Caf=E9 at the light=',
        'house',
        '--b',
        'Content-Type: message/rfc822',
        '',
        INNER_HEADER + INNER_BODY,
        '--b',
        'Content-Type: application/pdf',
        'Content-Transfer-Encoding: base64',
        "Content-Disposition: attachment; filename*0*=utf-8''%C3%A9t; filename*1*=%C3%A9.pdf",
        '',
        Buffer.from('hidden words').toString('base64'),
        '--b--',
    );
const RUSSIAN = lines(
    binary('Subject: Отчёт'),
    'Cc: team@example.com',
    'Bcc: boss@example.com',
    'X-Empty:',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: base64',
    '',
    Buffer.from('Привет, 会議室').toString('base64'),
);

const asLiteral = (text) => `{${text.length}}\r\n${text}`;

let server, ada, imap;
before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
    imap = await connectImap(server.ports.imap, ada);
    await imap.expect(
        `APPEND INBOX (\\Flagged) " 5-Feb-2025 09:30:00 +0100" ${literal(NESTED)} (\\Seen Work $Junk) ${literal(RUSSIAN)}`,
        'OK [APPENDUID … 1:2] …',
    );
});
after(() => server.stop());

async function inNewFolder(name, ...messages) {
    const client = await connectImap(server.ports.imap, ada);
    await client.ok(`CREATE ${name}`);
    await client.append(name, ...messages);
    await client.ok(`SELECT ${name}`);
    return client;
}

describe('FETCH', () => {
    before(() => imap.ok('EXAMINE INBOX'));

    test('describes nested mail', async () => {
        const pat = '(("Quill, Pat" NIL "pat" "example.org"))';
        const crew =
            '((NIL NIL "Crew" NIL)(NIL NIL "a" "example.org")("=?utf-8?q?Zo=C3=AB?=" NIL "zoe" "example.org")(NIL NIL NIL NIL))';
        await imap.expect(
            'FETCH 1 ALL',
            `* 1 FETCH (FLAGS (\\Flagged) INTERNALDATE "05-Feb-2025 08:30:00 +0000" RFC822.SIZE ${NESTED.length} ` +
                `ENVELOPE ("Tue, 4 Feb 2025 23:30:00 -0800" "=?iso-8859-1?q?R=E9union?= \\"notes\\"" ${pat} ${pat} ${pat} ` +
                `${crew} NIL NIL NIL "<nested@example.org>"))`,
            'OK …',
        );
        const old = '(("Old Style" NIL "old" "example.net"))';
        await imap.expect(
            'FETCH 1 BODYSTRUCTURE',
            '* 1 FETCH (BODYSTRUCTURE (("text" "plain" ("charset" "iso-8859-1") NIL NIL "quoted-printable" 27 1 NIL NIL NIL NIL)' +
                `("message" "rfc822" NIL NIL NIL "7bit" ${(INNER_HEADER + INNER_BODY).length} ` +
                `(NIL "Inner" ${old} ${old} ${old} NIL NIL NIL NIL NIL) ` +
                '(("text" "plain" ("charset" "us-ascii") NIL NIL "7bit" 12 0 NIL NIL NIL NIL)' +
                '("text" "html" ("charset" "us-ascii") NIL NIL "7bit" 11 0 NIL NIL NIL NIL) ' +
                '"alternative" ("boundary" "b_2") NIL NIL NIL) 11 NIL NIL NIL NIL)' +
                `("application" "pdf" NIL NIL NIL "base64" 16 NIL ("attachment" ("filename*" "utf-8''%C3%A9t%C3%A9.pdf")) NIL NIL) ` +
                '"mixed" ("boundary" "b") NIL NIL NIL))',
            'OK …',
        );
        await imap.expect('FETCH 2 ENVELOPE', `* 2 FETCH (ENVELOPE (NIL ${asLiteral(binary('Отчёт'))} NIL …`, 'OK …');
    });

    test('finds every section', async () => {
        const sections = {
            '': NESTED,
            HEADER: NESTED_HEADER,
            TEXT: NESTED.slice(NESTED_HEADER.length),
            'HEADER.FIELDS (TO X-NONE)': lines(
                'To: Crew: a@example.org,',
                ' =?utf-8?q?Zo=C3=AB?= <zoe@example.org>;',
                '',
            ),
            1: 'Caf=E9 at the light=\r\nhouse',
            2: INNER_HEADER + INNER_BODY,
            '2.MIME': lines('Content-Type: message/rfc822', ''),
            '2.HEADER': INNER_HEADER,
            '2.HEADER.FIELDS.NOT (FROM CONTENT-TYPE)': lines('Subject: Inner', ''),
            '2.TEXT': INNER_BODY,
            2.1: 'plain inside',
            '2.2.MIME': lines('Content-Type: text/html', ''),
        };
        for (const [section, text] of Object.entries(sections)) {
            await imap.expect(`FETCH 1 BODY[${section}]`, `* 1 FETCH (BODY[${section}] ${asLiteral(text)})`, 'OK …');
        }
    });

    test('gives iOS a quoted empty string for a slice past the end of a part', async () => {
        await imap.expect(
            'UID FETCH 1 (BODY.PEEK[2.1]<6.100> BODY.PEEK[2.1]<12.100> BODY.PEEK[9])',
            '* 1 FETCH (UID 1 BODY[2.1]<6> {6}\r\ninside BODY[2.1]<12> "" BODY[9] "")',
            'OK …',
        );
    });

    test('refuses faulty items and numbers past the end, but not UIDs', async () => {
        for (const wrong of ['3 UID', '0 UID', '1 ()', '1 BODY[MIME]']) await imap.expect(`FETCH ${wrong}`, 'BAD …');
        await imap.expect('UID FETCH 3 UID', 'OK …');
        await imap.expect('UID FETCH 99:* UID', '* 2 FETCH (UID 2)', 'OK …');
        await imap.expect('FETCH *:1,2 UID', '* 1 FETCH (UID 1)', '* 2 FETCH (UID 2)', 'OK …');
    });

    test('marks as read only a body fetched without PEEK from a writable folder', async () => {
        await imap.expect('FETCH 1 FLAGS', '* 1 FETCH (FLAGS (\\Flagged))', 'OK …');
        const client = await inNewFolder('Reading', note('one'));
        await client.expect('FETCH 1 (BODY.PEEK[1] RFC822.HEADER FLAGS)', '* 1 FETCH (BODY[1] … FLAGS ())', 'OK …');
        await client.expect('FETCH 1 RFC822.TEXT', '* 1 FETCH (FLAGS (\\Seen) RFC822.TEXT {8}\r\nHello.\r\n)', 'OK …');
        await client.expect('FETCH 1 RFC822.TEXT', '* 1 FETCH (RFC822.TEXT {8}\r\nHello.\r\n)', 'OK …');
    });

    test('gives any message back byte for byte', async () => {
        const messages = [
            'Subject: bare\n\nline feeds\n',
            'no header, no end',
            note('big', randomBytes(3e6).toString('latin1')),
        ];
        const client = await inNewFolder('Bytes', ...messages);
        const fetched = await client.ok('FETCH 1:* BODY.PEEK[]');
        messages.forEach((text, at) => assert.ok(fetched[at] === `* ${at + 1} FETCH (BODY[] ${asLiteral(text)})`));
        const [slice] = await client.ok('FETCH 3 BODY.PEEK[]<2000000.10>');
        assert.equal(slice, `* 3 FETCH (BODY[]<2000000> ${asLiteral(messages[2].slice(2e6, 2e6 + 10))})`);
    });
});

describe('SEARCH', () => {
    before(() => imap.ok('EXAMINE INBOX'));

    test('knows every key', async () => {
        const searches = [
            [[1, 2], 'ALL', 'OLD', 'UNANSWERED', 'UNDELETED', 'UNDRAFT', '1:9', 'OR SEEN FLAGGED', 'BODY ""'],
            [[], 'NEW', 'RECENT', 'ANSWERED', 'DELETED', 'DRAFT', 'SEEN FLAGGED', 'BODY hidden', 'BODY notes'],
            [[], 'BEFORE 5-Feb-2025', 'SENTON 5-Feb-2025', `LARGER ${NESTED.length}`, 'HEADER X-None ""'],
            [[1], 'FLAGGED', 'UNSEEN', 'UNKEYWORD work', 'FROM QUILL', 'TO a@example', 'NOT (SEEN UID 2)'],
            [[1], 'ON 5-Feb-2025', 'BEFORE "6-Feb-2025"', 'SENTON 4-Feb-2025', 'SENTBEFORE 05-Feb-2025'],
            [[1], 'BODY ghthou', 'BODY "the light"', 'BODY <b>', 'TEXT notes', 'TEXT old@example', 'TEXT inside'],
            [[1], 'HEADER Message-ID <nested@example.org>', `LARGER ${RUSSIAN.length}`],
            [[2], 'SEEN', 'UNFLAGGED', 'KEYWORD WORK', 'KEYWORD $junk', 'CC team', 'BCC boss', '*', 'UID 7:*'],
            [[2], 'SINCE 6-Feb-2025', 'SENTSINCE 5-Feb-2025', `SMALLER ${NESTED.length}`, 'HEADER x-empty ""'],
        ];
        for (const [expected, ...queries] of searches) {
            for (const query of queries) assert.deepEqual(await imap.search(`SEARCH ${query}`), expected, query);
        }
    });

    test('decodes the search and the mail, and ignores case', async () => {
        const inUtf8 = (key, text) => imap.search(`SEARCH CHARSET UTF-8 ${key} ${literal(binary(text))}`);
        assert.deepEqual(await inUtf8('SUBJECT', 'RÉUNION'), [1]);
        assert.deepEqual(await inUtf8('TO', 'zoe\u0308'), [1]);
        assert.deepEqual(await inUtf8('SUBJECT', 'отчёт'), [2]);
        assert.deepEqual(await inUtf8('BODY', 'ПРИВЕТ'), [2]);
        assert.deepEqual(await inUtf8('BODY', '会議'), [2]);
        assert.deepEqual(await imap.search(`SEARCH CHARSET ISO-8859-1 BODY ${literal('café')}`), [1]);
        await imap.expect(`SEARCH CHARSET KLINGON BODY ${literal('t NOOP\r\n')}`, 'NO [BADCHARSET …');
    });

    test('finds text anywhere in a large message', async () => {
        const text = `${'filler '.repeat(112_340)}needlework ${'filler '.repeat(100_000)}last`;
        const client = await inNewFolder('Large', lines('Content-Transfer-Encoding: base64', '', btoa(text)));
        assert.deepEqual(await client.search(`SEARCH BODY "needlework${' filler'.repeat(20)}" BODY last`), [1]);
        assert.deepEqual(await client.search('SEARCH BODY needlepoint'), []);
    });

    test('gives the same answer from the cache, also after more mail has come', async () => {
        const subjects = Array.from({length: 300}, (_, at) => (at % 128 === 127 ? 'wanted' : 'ed want'));
        const client = await inNewFolder('Many', ...subjects.map((subject) => note(subject, subject)));
        for (const expected of [
            [128, 256],
            [128, 256, 301],
            [128, 256, 301, 302],
        ]) {
            for (const key of ['SUBJECT', 'BODY', 'TEXT'])
                assert.deepEqual(await client.search(`SEARCH ${key} wanted`), expected);
            assert.deepEqual(await client.search(`SEARCH SUBJECT ${literal('want\ned')}`), []);
            await client.append('Many', note('wanted', 'wanted'));
        }
    });

    test('answers in the extended form', async () => {
        await imap.expect(
            'UID SEARCH RETURN (COUNT MIN MAX ALL) ALL',
            '* ESEARCH (TAG "t") UID MIN 1 MAX 2 ALL 1:2 COUNT 2',
            'OK …',
        );
        await imap.expect('SEARCH RETURN () SEEN', '* ESEARCH (TAG "t") ALL 2', 'OK …');
        await imap.expect('SEARCH RETURN (MIN COUNT) DRAFT', '* ESEARCH (TAG "t") COUNT 0', 'OK …');
    });
});

describe('changing messages', () => {
    test('STORE adds, removes and replaces flags', async () => {
        const client = await inNewFolder('Flags', note('one'), note('two'));
        await client.expect('STORE 1 +FLAGS (\\seen $MDNSent)', '* 1 FETCH (FLAGS (\\Seen $MDNSent))', 'OK …');
        await client.expect('STORE 1:2 +FLAGS.SILENT \\Answered \\Draft', 'OK …');
        await client.expect('UID STORE 2 -FLAGS (\\Draft Unknown)', '* 2 FETCH (UID 2 FLAGS (\\Answered))', 'OK …');
        await client.expect(
            'STORE 1 FLAGS (Later)',
            '* FLAGS (… Later)',
            '* OK [PERMANENTFLAGS (… Later \\*)] …',
            '* 1 FETCH (FLAGS (Later))',
            'OK …',
        );
        await client.expect('STORE 1 FLAGS ()', '* 1 FETCH (FLAGS ())', 'OK …');
        await client.expect('STORE 1 +FLAGS (\\Unknown)', 'BAD …');
    });

    test("keywords are the app's labels, apart from those that clients keep for themselves", async () => {
        const client = await inNewFolder('Labels', note('one'));
        const label = await ada.api.post('/labels', {scope: 'mail', name: 'Réunion Q3'});
        await client.ok('STORE 1 +FLAGS (r&AOk-union_q3 NonJunk)');
        const names = (await ada.api.get('/labels')).items.map(({name}) => name);
        assert.deepEqual(names, ['Later', 'Réunion Q3', 'Work']);

        await ada.api.patch(`/labels/${label.id}`, {name: 'Done'});
        await client.expect('NOOP', '* FLAGS …', '* OK …', '* 1 FETCH (UID 1 FLAGS (NonJunk Done))', 'OK …');
        await ada.api.delete(`/labels/${label.id}`);
        await client.expect('NOOP', '* 1 FETCH (UID 1 FLAGS (NonJunk))', 'OK …');
    });

    test('COPY and MOVE keep flags and say where the messages went', async () => {
        const client = await inNewFolder('Source', ...['a', 'b', 'c', 'd'].map((subject) => note(subject)));
        await client.ok('STORE 4 +FLAGS (\\Flagged)');
        await client.expect('COPY 1 Target', 'NO [TRYCREATE] …');
        await client.ok('CREATE Target');
        await client.expect('COPY 4,1 Target', 'OK [COPYUID … 1,4 1:2] …');
        await client.expect('UID MOVE 2:3 Target', '* OK [COPYUID … 2:3 3:4] …', '* 3 EXPUNGE', '* 2 EXPUNGE', 'OK …');
        await client.expect('UID COPY 2 Target', 'OK There were no such messages.');
        await client.expect('MOVE 1 Source', '* OK [COPYUID … 1 5] …', '* 1 EXPUNGE', '* 2 EXISTS', 'OK …');
        await client.ok('SELECT Target');
        assert.deepEqual(await client.search('SEARCH FLAGGED SUBJECT d'), [2]);
    });

    test('EXPUNGE and CLOSE remove what is marked, and UNSELECT does not', async () => {
        const client = await inNewFolder('Removal', ...['a', 'b', 'c', 'd'].map((subject) => note(subject)));
        await client.ok('STORE 1:3 +FLAGS (\\Deleted)');
        await client.expect('UID EXPUNGE 3:4', '* 3 EXPUNGE', 'OK …');
        await client.ok('UNSELECT');
        await client.ok('EXAMINE Removal');
        await client.expect('EXPUNGE', 'NO …');
        await client.ok('CLOSE');
        await client.expect('STATUS Removal (MESSAGES)', '* STATUS "Removal" (MESSAGES 3)', 'OK …');
        await client.ok('SELECT Removal');
        await client.expect('CLOSE', 'OK …');
        await client.expect(
            'STATUS Removal (MESSAGES UNSEEN UIDNEXT)',
            '* STATUS "Removal" (MESSAGES 1 UNSEEN 1 UIDNEXT 5)',
            'OK …',
        );
    });

    test('APPEND asks for a literal only if it will take it, and stores all or nothing', async () => {
        const client = await inNewFolder('Appending', note('first'));
        await client.expect('APPEND Nowhere {5}', 'NO [TRYCREATE] …');
        await client.expect(`APPEND Nowhere ${literal('t LOGOUT\r\n')} ${literal('t LOGOUT\r\n')}`, 'NO [TRYCREATE] …');
        await client.expect(`APPEND Appending ${literal(note('kept back'))} ${literal('')}`, 'NO …');
        await client.expect(`APPEND Appending "31-Feb-2025 10:00:00 +0000" ${literal(note('x'))}`, 'BAD …');
        assert.match(await client.ask(`t APPEND Appending {${note('second').length}}`), /^\+ /);
        assert.equal(await client.ask(note('second')), '* 2 EXISTS');
        assert.match(await client.line(), /^t OK \[APPENDUID \d+ 2\]/);
    });
});
