import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {connectImap, note} from '../../support/imap.js';
import {lines} from '../../support/lineClient.js';
import {connectPop3} from '../../support/pop3.js';
import {startTestServer} from '../../support/server.js';

const MESSAGES = [
    note('dots', '.\r\n..\r\n.last'),
    note('large', '.line\r\n'.repeat(300_000)),
    'Subject: cut\r\n\r\nno end',
];
const SIZES = MESSAGES.map((text) => text.length);

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function userWithMail(local) {
    const account = await server.signUp(local);
    const imap = await connectImap(server.ports.imap, account);
    await imap.append('INBOX', ...MESSAGES);
    await imap.ok('SELECT INBOX');
    return {imap, connect: () => connectPop3(server.ports.pop3, account)};
}

test('lists and fetches the Inbox, and marks nothing as read', async () => {
    const {imap, connect} = await userWithMail('ada');
    const pop = await connect();
    assert.match(await pop.multiline('CAPA'), /^TOP\r\nUIDL\r\nPIPELINING\r\n/);
    assert.equal(await pop.ask('STAT'), `+OK 3 ${SIZES[0] + SIZES[1] + SIZES[2]}`);
    assert.equal(await pop.multiline('LIST'), lines(...SIZES.map((size, at) => `${at + 1} ${size}`)));
    assert.ok((await pop.multiline('RETR 2')) === MESSAGES[1]);
    assert.equal(await pop.multiline('RETR 3'), lines(MESSAGES[2]));
    assert.equal(await pop.multiline('retr 1'), MESSAGES[0]);
    assert.equal(await pop.multiline('TOP 2 1'), note('large', '.line'));
    for (const wrong of ['RETR 0', 'RETR 4', 'LIST x', 'TOP 1', 'TOP 1 -1', 'USER ada'])
        assert.match(await pop.ask(wrong), /^-ERR/);
    assert.deepEqual(await imap.search('SEARCH SEEN'), []);
});

test('deleting takes effect only at QUIT, and moves mail to Trash', async () => {
    const {imap, connect} = await userWithMail('ben');
    const dropped = await connect();
    const ids = (await dropped.multiline('UIDL')).match(/\S+(?=\r)/g);
    await dropped.ok('DELE 1');
    dropped.close();

    const pop = await connect();
    pop.send(lines('DELE 1', 'RSET', 'DELE 2', 'RETR 2', 'STAT', 'QUIT'));
    for (const expected of [/^\+OK/, /^\+OK/, /^\+OK/, /^-ERR/, /^\+OK 2 /, /^\+OK/])
        assert.match(await pop.line(), expected);
    assert.equal(await pop.line(), null);

    assert.equal(await (await connect()).multiline('UIDL'), lines(`1 ${ids[0]}`, `2 ${ids[2]}`));
    await imap.ok('SELECT Trash');
    assert.deepEqual(await imap.search('SEARCH 1:* SUBJECT large'), [1]);
});

test('numbers hold while others change the Inbox', async () => {
    const {imap, connect} = await userWithMail('cleo');
    const pop = await connect();
    await imap.ok('STORE 1 +FLAGS (\\Deleted)');
    await imap.ok('EXPUNGE');
    await imap.append('INBOX', note('new'));

    assert.match(await pop.ask('RETR 1'), /^-ERR/);
    assert.match(await pop.multiline('TOP 3 0'), /Subject: cut/);
    for (const command of ['DELE 1', 'DELE 3', 'QUIT']) await pop.ok(command);
    assert.deepEqual(await imap.search('UID SEARCH ALL'), [2, 4]);
});
