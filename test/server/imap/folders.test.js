import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {MAX_ARRIVING_BYTES} from '../../../common/limits.js';
import {KB, MB} from '../../../common/units.js';
import {openHolding} from '../../../server/mail/arrival/holding.js';
import {connectImap, literal, note} from '../../support/imap.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function newUser(local) {
    const account = await server.signUp(local);
    return {...account, imap: await connectImap(server.ports.imap, account)};
}

const names = async (imap, command) => (await imap.ok(command)).map((line) => line.split(' "/" ')[1]).sort();

test('a new Inbox opens with all that a client must be told', async () => {
    const {imap} = await newUser('ada');
    await imap.expect('FETCH 1 UID', 'BAD Select a folder first.');
    await imap.expect(
        'select inbox',
        '* FLAGS (\\Answered \\Flagged \\Deleted \\Seen \\Draft …)',
        '* OK [PERMANENTFLAGS (\\Answered … \\*)] …',
        '* 0 EXISTS',
        '* 0 RECENT',
        '* OK [UIDVALIDITY …',
        '* OK [UIDNEXT 1] …',
        '* OK [HIGHESTMODSEQ 1] …',
        'OK [READ-WRITE] …',
    );
    await imap.expect('SELECT Nowhere', '* OK [CLOSED] …', 'NO [NONEXISTENT] …');
    await imap.expect('CHECK', 'BAD Select a folder first.');
    await imap.expect('ID ("name" "test" "os" NIL)', '* ID ("name" "Letterlock")', 'OK …');
});

test('special folders are found by SPECIAL-USE, and by the XLIST of older Outlook', async () => {
    const {imap} = await newUser('ben');
    assert.deepEqual((await imap.ok('LIST (SPECIAL-USE) "" *')).sort(), [
        '* LIST (\\HasNoChildren \\Archive) "/" "Archive"',
        '* LIST (\\HasNoChildren \\Drafts) "/" "Drafts"',
        '* LIST (\\HasNoChildren \\Junk) "/" "Spam"',
        '* LIST (\\HasNoChildren \\Sent) "/" "Sent"',
        '* LIST (\\HasNoChildren \\Trash) "/" "Trash"',
    ]);
    await imap.expect('XLIST "" Inbox', '* XLIST (\\HasNoChildren \\Inbox) "/" INBOX', 'OK …');
    await imap.expect('XLIST "" S%', '* XLIST (… \\Sent) "/" "Sent"', '* XLIST (… \\Spam \\Junk) "/" "Spam"', 'OK …');
});

test('names in modified UTF-7 work in every command, and read right in the app', async () => {
    const {imap, api} = await newUser('cleo');
    const name = '"R&-D/Entw&APw-rfe &2D3c7A-"';
    await imap.ok(`CREATE "&ZeVnLIqe-"`);
    await imap.ok(`RENAME "&ZeVnLIqe-" ${name}`);
    await imap.append(name, note('one'));
    for (const command of ['SUBSCRIBE', 'EXAMINE', 'SELECT', 'COPY 1', 'MOVE 1']) await imap.ok(`${command} ${name}`);
    await imap.expect(`STATUS ${name} (MESSAGES)`, `* STATUS ${name} (MESSAGES 2)`, 'OK …');
    assert.deepEqual(await names(imap, 'LIST "R&-D/" "Entw&APw-%"'), [name]);

    const [mailbox] = (await api.get('/mailboxes')).items;
    const {items} = await api.get(`/mailboxes/${mailbox.id}/folders`);
    assert.deepEqual(
        items.filter(({system}) => system === 'none').map((folder) => folder.name),
        ['Entwürfe 📬', 'R&D'],
    );

    await imap.expect('CREATE "Q&A"', 'NO [CANNOT] …');
    await imap.ok(`DELETE ${name}`);
    await imap.expect('STATUS Trash (MESSAGES)', '* STATUS "Trash" (MESSAGES 2)', 'OK …');
});

test("CREATE, RENAME and DELETE follow the app's rules", async () => {
    const {imap} = await newUser('dan');
    await imap.ok('CREATE a/b/c/');
    await imap.expect('CREATE A/B', 'NO [ALREADYEXISTS] …');
    for (const refused of [
        'CREATE INBOX',
        'CREATE x//y',
        'CREATE ""',
        'DELETE INBOX',
        'DELETE a/b',
        'RENAME Sent x/Out',
        'RENAME a a/b/x/y',
    ]) {
        await imap.expect(refused, 'NO …');
    }
    assert.deepEqual(await names(imap, 'LIST "" *x*'), []);
    await imap.ok('RENAME a/b inbox/d');
    await imap.ok('RENAME INBOX/d INBOX/D');
    assert.deepEqual(await names(imap, 'LIST INBOX/ *'), ['"INBOX/D"', '"INBOX/D/c"']);

    const [validity] = await imap.ok('STATUS a (UIDVALIDITY)');
    await imap.ok('DELETE a');
    await imap.ok('CREATE a');
    assert.notDeepEqual(await imap.ok('STATUS a (UIDVALIDITY)'), [validity]);

    await imap.append('INBOX', note('old'));
    await imap.ok('RENAME INBOX Old');
    await imap.expect(
        'LIST "" (INBOX Old) RETURN (STATUS (MESSAGES))',
        '* LIST (\\HasChildren) "/" INBOX',
        '* STATUS INBOX (MESSAGES 0)',
        '* LIST (\\HasNoChildren) "/" "Old"',
        '* STATUS "Old" (MESSAGES 1)',
        'OK …',
    );
});

test('subscriptions show in LSUB and in extended LIST', async () => {
    const {imap} = await newUser('eve');
    await imap.ok('CREATE p/q');
    await imap.ok('UNSUBSCRIBE p');
    await imap.expect('LIST "" ""', '* LIST (\\Noselect) "/" ""', 'OK …');
    await imap.expect('LSUB "" p*', '* LSUB () "/" "p/q"', 'OK …');
    await imap.expect('LSUB "" p%', '* LSUB (\\Noselect) "/" "p"', 'OK …');
    await imap.expect('LIST (SUBSCRIBED) "" p*', '* LIST (\\HasNoChildren \\Subscribed) "/" "p/q"', 'OK …');
    await imap.expect(
        'LIST (SUBSCRIBED RECURSIVEMATCH) "" p%',
        '* LIST (\\HasChildren) "/" "p" ("CHILDINFO" ("SUBSCRIBED"))',
        'OK …',
    );
    await imap.expect('LIST (RECURSIVEMATCH) "" *', 'BAD …');
});

test('APPEND to a mailbox that encrypts incoming mail never hands its text to the blob store', async (t) => {
    const {imap, api} = await newUser('ivy');
    const [mailbox] = (await api.get('/mailboxes')).items;
    await api.patch(`/mailboxes/${mailbox.id}`, {encryptIncoming: true});
    const {mock} = t.mock.method(server.ctx.blobs, 'write');
    await imap.append('INBOX', note('confidential', 'confidential '.repeat(12_000)));
    assert.equal(mock.callCount(), 1);

    await imap.ok('SELECT INBOX');
    assert.match((await imap.ok('FETCH 1 BODY[2]'))[0], /BEGIN PGP MESSAGE/);
    assert.deepEqual(await imap.search('SEARCH TEXT confidential'), []);
});

test('APPEND shares the memory for arriving mail, and gives its share back', async (t) => {
    const {imap} = await newUser('lou');
    const others = openHolding(server.ctx);
    t.after(others.release);
    others.add(MAX_ARRIVING_BYTES - 1.5 * MB);
    const appending = (count) => `APPEND INBOX${` ${literal(note('long', 'x'.repeat(100 * KB)))}`.repeat(count)}`;
    await imap.expect(appending(20), 'NO [UNAVAILABLE] …');
    for (const uids of ['1:12', '13:24']) await imap.expect(appending(12), `OK [APPENDUID … ${uids}] …`);
});

test('a path leads to the folder that has it now', async () => {
    const {imap} = await newUser('kim');
    const holds = (path, count) => imap.expect(`STATUS ${path} (MESSAGES)`, `* STATUS … (MESSAGES ${count})`, 'OK …');
    const isGone = (path) => imap.expect(`STATUS ${path} (MESSAGES)`, 'NO [NONEXISTENT] …');
    await imap.ok('CREATE Work/Plans');
    await imap.append('Work/Plans', note('one'));
    await holds('Work/Plans', 1);

    await imap.ok('RENAME Work Old');
    await isGone('Work/Plans');
    await imap.ok('CREATE Work/Plans');
    await holds('Work/Plans', 0);
    await imap.ok('RENAME Old/Plans Work/Earlier');
    await isGone('Old/Plans');
    await holds('Work/Earlier', 1);
    await imap.ok('DELETE Work/Plans');
    await isGone('Work/Plans');
});

test('a full account refuses APPEND and COPY, and can still move mail', async () => {
    const {imap, id} = await newUser('joe');
    await imap.append('INBOX', note('one'));
    await imap.ok('SELECT INBOX');
    await server.ctx.db.run(sql`update users set quota_bytes = 1 where id = ${id}`);
    for (const command of [`APPEND INBOX ${literal(note('two'))}`, 'APPEND INBOX {1000000}', 'COPY 1 Trash'])
        await imap.expect(command, 'NO [OVERQUOTA] …');
    await imap.ok('MOVE 1 Trash');
});

test('a shared mailbox is a namespace, and a change of rights holds from the next command', async () => {
    const [admin, member] = [await newUser('fay'), await newUser('gus')];
    const team = await createTeam(admin, [member]);
    const fields = {workspaceId: team.id, local: 'desk', domain: 'letterlock.test', name: 'Desk'};
    const mailbox = await admin.api.post('/mailboxes', fields);
    const inbox = 'Shared/desk@letterlock.test/INBOX';
    await admin.imap.append(inbox, note('for the team'));
    const {imap} = member;
    await imap.expect('NAMESPACE', '* NAMESPACE (("" "/")) NIL (("Shared/" "/"))', 'OK …');
    await imap.expect(`SELECT ${inbox}`, 'NO [NONEXISTENT] …');

    await team.grant(member, mailbox.id, 'read');
    await imap.expect(
        'LIST "" Shared/%',
        '* LIST (\\Noselect \\HasChildren) "/" "Shared/desk@letterlock.test"',
        'OK …',
    );
    assert.match((await imap.run(`SELECT ${inbox}`)).at(-1), /READ-ONLY/);
    await imap.ok('COPY 1 INBOX');

    await team.grant(member, mailbox.id, 'write');
    assert.match((await imap.run(`SELECT ${inbox}`)).at(-1), /READ-WRITE/);
    await imap.ok('STORE 1 +FLAGS (\\Deleted)');

    await team.grant(member, mailbox.id, 'read');
    const writes = [
        'STORE 1 +FLAGS (Mine)',
        'STORE 1 FLAGS ()',
        'EXPUNGE',
        'MOVE 1 INBOX',
        `COPY 1 ${inbox}`,
        `CREATE ${inbox}/x`,
    ];
    for (const command of [...writes, `APPEND ${inbox} ${literal(note('no'))}`])
        await imap.expect(command, 'NO [NOPERM] …');
    await imap.expect('FETCH 1 (FLAGS BODY[TEXT])', '* 1 FETCH (FLAGS (\\Deleted) BODY[TEXT] …', 'OK …');
    assert.deepEqual((await admin.api.get('/labels')).items, []);

    await team.remove(member);
    for (const command of ['FETCH 1 BODY[]', 'SEARCH ALL', 'COPY 1 INBOX', `STATUS ${inbox} (MESSAGES)`]) {
        await imap.expect(command, 'NO …');
    }
    await imap.expect('LIST "" Shared*', 'OK …');
    await imap.expect('NOOP', '* BYE …', 'CLOSED');
});
