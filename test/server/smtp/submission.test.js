import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import nodemailer from 'nodemailer';
import {MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {HOUR} from '../../../common/units.js';
import {eventually} from '../../support/eventually.js';
import {connectImap} from '../../support/imap.js';
import {connectLines, lines} from '../../support/lineClient.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server, ada, ben, imap;
before(async () => {
    server = await startTestServer();
    [ada, ben] = [await server.signUp('ada'), await server.signUp('ben')];
    imap = await connectImap(server.ports.imap, ada);
});
after(() => server.stop());

const letter = (from, subject, ...fields) =>
    lines(`From: <${from}>`, `Subject: ${subject}`, `Message-ID: <${subject}@client.test>`, ...fields, '', '.Hello.');

function submit(account, raw, {from = account.address, to = ['pat@example.org']} = {}) {
    const auth = {user: account.address, pass: account.password};
    const transport = nodemailer.createTransport({host: '127.0.0.1', port: server.ports.submission, auth});
    return transport.sendMail({envelope: {from, to}, raw});
}

async function findIn(folder, query) {
    await imap.ok(`SELECT ${folder}`);
    return imap.search(`SEARCH ${query}`);
}

test('needs a login, and refuses a message that is announced too large', async () => {
    const smtp = await connectLines(server.ports.submission);
    await smtp.line();
    await smtp.ask('HELO test');
    assert.match(await smtp.ask(`MAIL FROM:<${ada.address}>`), /^530/);
    assert.match(await smtp.ask(`AUTH PLAIN ${btoa(`\0${ada.address}\0wrong`)}`), /^535/);
    await smtp.ask(`AUTH LOGIN ${btoa(ada.address)}`);
    assert.match(await smtp.ask(btoa(ada.password)), /^235/);
    assert.match(await smtp.ask(`MAIL FROM:<${ada.address}> SIZE=${MAX_MESSAGE_BYTES + 1}`), /^552/);
    smtp.close();
});

test('mail leaves without its Bcc header, and a client that also APPENDs it has one copy in Sent', async () => {
    const raw = letter(ada.address, 'once', 'To: pat@example.org', 'BCC: first@example.org,', ' secret@example.org');
    await submit(ada, raw, {to: ['pat@example.org', 'secret@example.org']});
    const sent = String((await server.relay.takeMailTo('secret@example.org')).raw);
    assert.doesNotMatch(sent, /^bcc|secret@/im);
    assert.ok(sent.endsWith('\r\n\r\n.Hello.\r\n'));
    assert.equal((await findIn('Sent', 'SUBJECT once')).length, 1);

    await imap.append('Sent', raw);
    const copies = await findIn('Sent', 'SUBJECT once');
    assert.equal(copies.length, 1);
    await imap.expect(`FETCH ${copies} BODY.PEEK[]`, `* ${copies} FETCH (BODY[] {${raw.length}}\r\n${raw})`, 'OK …');
});

test('the envelope sender and the author must be addresses that the user may send as', async () => {
    await assert.rejects(submit(ada, letter(ada.address, 'x'), {from: ben.address}), {
        command: 'MAIL FROM',
        responseCode: 550,
    });
    await assert.rejects(submit(ada, letter(ben.address, 'x')), {responseCode: 550});
    await assert.rejects(submit(ada, letter(ada.address, 'x', `From: ${ben.address}`)), {responseCode: 550});

    const team = await createTeam(ben, [ada]);
    const desk = await ben.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'desk',
        domain: 'sealed.test',
        name: 'Desk',
    });
    const sendAsDesk = () =>
        submit(ada, letter(desk.address, 'desk'), {from: desk.address, to: ['client@example.org']});
    await team.grant(ada, desk.id, 'read');
    await assert.rejects(sendAsDesk(), {responseCode: 550});
    await team.grant(ada, desk.id, 'write');
    await sendAsDesk();
    assert.equal((await server.relay.takeMailTo('client@example.org')).from, desk.address);
});

test("a read receipt, which names no sender, goes out under the user's address", async () => {
    await submit(ada, letter(ada.address, 'receipt'), {from: '', to: ['receipt@example.org']});
    assert.equal((await server.relay.takeMailTo('receipt@example.org')).from, ada.address);
});

test('a send that still fails after the retries comes back as a bounce', async () => {
    server.relay.refuse = (address) => address === 'away@example.org' && {responseCode: 451, message: 'Mailbox asleep'};
    await submit(ada, letter(ada.address, 'lost'), {to: ['away@example.org']});
    await eventually(async () => {
        await server.advance(HOUR);
        assert.equal((await findIn('INBOX', 'TEXT away@example.org TEXT "Mailbox asleep"')).length, 1);
    });
});
