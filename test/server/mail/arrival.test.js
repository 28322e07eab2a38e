import assert from 'node:assert/strict';
import {generateKeyPairSync, randomBytes} from 'node:crypto';
import {after, afterEach, before, test} from 'node:test';
import {dkimSign} from 'mailauth';
import sql from 'sql-template-tag';
import {MAX_HEADER_BYTES, MAX_MIME_DEPTH, MAX_READ_LIST_ENTRIES} from '../../../common/limits.js';
import {DAY} from '../../../common/units.js';
import {analyse} from '../../../server/mail/parsing/offload.js';
import {auditAndStop, mailBytes, nestedMail, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

let server;
let accounts = 0;
before(async () => (server = await startTestServer()));
afterEach(() => server.resolver.records.clear());
after(() => auditAndStop(server));

const newAccount = () => signUpForMail(server, `user${++accounts}`);
const deliver = (to, raw, from = OUTSIDER) => server.receive({from, to: [to].flat(), raw});
const publish = (name, text) => server.resolver.records.set(`TXT ${name}`, text instanceof Error ? text : [[text]]);
const via = (ip) =>
    `Received: from mx (mx.example [${ip}]) by relay.test (Postfix) with ESMTP; ${new Date().toUTCString()}\r\n`;
const dnsFailure = () => Object.assign(new Error('no answer'), {code: 'ESERVFAIL'});

/** Delivers to a new account, and returns why the message went to Spam, or "inbox". */
async function verdictOn(raw, sender) {
    const {address, list} = await newAccount();
    await deliver(address, raw, sender);
    return (await list('inbox')).length > 0 ? 'inbox' : (await list('spam'))[0].spamReason;
}

test('unknown recipients and other domains are refused', async () => {
    for (const to of ['nobody@letterlock.test', OUTSIDER, 'user1@letterlock.test.outside.example']) {
        await assert.rejects(deliver(to, mailBytes()), {responseCode: 550});
    }
});

test('capitals and plus tags reach the mailbox, once', async () => {
    const {address, list} = await newAccount();
    await deliver([address.replace('@', '+Shop@').toUpperCase(), address], mailBytes());
    assert.deepEqual(
        (await list()).map(({deliveredTo}) => deliveredTo),
        [address.replace('@', '+shop@')],
    );
});

test('a recent repeat is dropped, but other content under the same Message-ID is not', async () => {
    const {address, list} = await newAccount();
    const raw = mailBytes();
    await Promise.all([1, 2, 3].map((hop) => deliver(address, `Received: by hop${hop}.example; today\r\n${raw}`)));
    assert.equal((await list()).length, 1);
    await deliver(address, String(raw).replace('Some text', 'Other text'));
    await server.advance(3 * DAY);
    await deliver(address, raw);
    assert.equal((await list()).length, 3);
});

test("a domain's policy is held against the client that the relay saw", async () => {
    const from = 'service@bank.example';
    publish('bank.example', 'v=spf1 ip4:192.0.2.7 -all');
    publish('_dmarc.bank.example', 'v=DMARC1; p=reject');
    assert.equal(await verdictOn(via('192.0.2.7') + mailBytes({from}), from), 'inbox');
    assert.equal(await verdictOn(via('198.51.100.9') + via('192.0.2.7') + mailBytes({from}), from), 'policy');
    assert.equal(await verdictOn(`From: ${from}\r\n${mailBytes()}`), 'policy');
    publish('_dmarc.bank.example', 'v=DMARC1; p=none');
    assert.equal(await verdictOn(via('198.51.100.9') + mailBytes({from}), from), 'inbox');
});

test('a malformed From is held to the policy of the author that it shows', async () => {
    const sender = 'service@bank.example';
    publish('bank.example', 'v=spf1 ip4:192.0.2.7 -all');
    publish('_dmarc.bank.example', 'v=DMARC1; p=reject');
    for (const from of [
        `me@other.example via Bank <${sender}>`,
        `Bank [EU] <${sender}>`,
        `${sender}.`,
        `Bank <${sender}`,
    ]) {
        const verdictVia = (ip) => verdictOn(`${via(ip)}From: ${from}\r\n\r\nPay me`, sender);
        assert.deepEqual([await verdictVia('192.0.2.7'), await verdictVia('198.51.100.9')], ['inbox', 'policy'], from);
    }
});

test('a signature passes a policy until the text is changed, and a DNS failure loses nothing', async () => {
    const {publicKey, privateKey} = generateKeyPairSync('ed25519');
    const signatureData = [
        {signingDomain: 'shop.example', selector: 's', privateKey: privateKey.export({type: 'pkcs8', format: 'pem'})},
    ];
    const unsigned = mailBytes({from: 'orders@shop.example'});
    const signed = (await dkimSign(unsigned, {signatureData})).signatures + unsigned;
    publish('_dmarc.shop.example', 'v=DMARC1; p=quarantine');
    publish(
        's._domainkey.shop.example',
        `v=DKIM1; k=ed25519; p=${Buffer.from(publicKey.export({format: 'jwk'}).x, 'base64url').toString('base64')}`,
    );
    assert.equal(await verdictOn(signed), 'inbox');
    assert.equal(await verdictOn(signed.replace('Some text', 'Pay me')), 'policy');

    publish('s._domainkey.shop.example', dnsFailure());
    await assert.rejects(verdictOn(signed), {responseCode: 451});
    publish('_dmarc.shop.example', dnsFailure());
    assert.equal(await verdictOn(signed), 'inbox');
});

test('mail that claims our domain needs our signature', async () => {
    const {send, address} = await newAccount();
    await send({to: [OUTSIDER]});
    const genuine = String((await server.relay.takeMailTo(OUTSIDER)).raw);
    assert.equal(await verdictOn(genuine), 'inbox');
    for (const forged of [
        mailBytes({from: address}),
        mailBytes({from: 'Support@SEALED.test.'}),
        genuine.replace('Some text', 'Pay me'),
        `From: boss@letterlock.test\r\n${genuine}`,
        `Subject: Pay me\r\n${genuine}`,
        `Reply-To: thief@outside.example\r\n${genuine}`,
    ]) {
        assert.equal(await verdictOn(forged), 'forged', String(forged).slice(0, 40));
    }
});

test('a client that is not a trusted relay cannot name another address for itself', async (t) => {
    const {settings} = server.ctx;
    const {trustedRelays} = settings;
    t.after(() => Object.assign(settings, {trustedRelays}));
    settings.trustedRelays = ['192.0.2.0/24', '2001:db8::1'];
    publish('bank.example', 'v=spf1 ip4:192.0.2.7 -all');
    publish('_dmarc.bank.example', 'v=DMARC1; p=reject');
    const from = 'service@bank.example';
    assert.equal(await verdictOn(via('192.0.2.7') + mailBytes({from}), from), 'policy');
});

test("the relay's filter is heard, whatever the sender writes", async () => {
    assert.equal(await verdictOn(`X-Spam-Flag: YES\r\n${mailBytes()}`), 'filter');
    assert.equal(await verdictOn(mailBytes({headers: {'X-Spam': 'Yes'}})), 'filter');
    for (const written of ['Delivered-To: old@far.example', 'X-Spam: No', 'no header at all']) {
        assert.equal(await verdictOn(`${via('192.0.2.7')}${written}\r\nX-Spam: Yes\r\n\r\nBuy`), 'filter', written);
    }
    const handedOn = `Delivered-To: old@far.example\r\n${via('192.0.2.7')}X-Spam: Yes\r\n${mailBytes()}`;
    assert.equal(await verdictOn(handedOn), 'inbox');
    assert.equal(await verdictOn(`X-Spam-Status: No, score=0.1\r\n${mailBytes()}`), 'inbox');
});

test('a later bounce marks the sent message, and a delay or a stranger does not', async () => {
    const {send, settled, address} = await newAccount();
    const {id, messageIdHeader} = await settled((await send({to: ['gone@far.example', 'here@far.example']})).id);
    const report = (recipient, action) =>
        `From: MAILER-DAEMON@far.example
Content-Type: multipart/report; report-type=delivery-status; boundary=b

--b
Content-Type: message/delivery-status

Reporting-MTA: dns; far.example

Final-Recipient: rfc822; ${recipient}
Action: ${action}
Diagnostic-Code: smtp; 550 5.1.1 User
    unknown

--b
Content-Type: text/rfc822-headers

Message-ID:
 ${messageIdHeader}

--b--
`;
    await deliver(address, report('gone@far.example', 'delayed'), '');
    await deliver(address, report('other@far.example', 'failed'), '');
    await deliver((await newAccount()).address, report('here@far.example', 'failed'), '');
    await settled(id, 'sent');
    await deliver(address, report('Gone@far.example', 'failed'), '');
    assert.deepEqual((await settled(id, 'failed')).recipients, [
        {address: 'gone@far.example', status: 'failed', reason: '550 5.1.1 User unknown'},
        {address: 'here@far.example', status: 'sent', reason: null},
    ]);
});

test('a full mailbox asks the sender to try again, and the others get the message once', async () => {
    const [full, roomy] = [await newAccount(), await newAccount()];
    const setQuota = (bytes) => server.ctx.db.run(sql`update users set quota_bytes = ${bytes} where id = ${full.id}`);
    const raw = mailBytes();
    await setQuota(100);
    await assert.rejects(deliver([full.address, roomy.address], raw), {responseCode: 452});
    await setQuota(null);
    await deliver([full.address, roomy.address], raw);
    assert.deepEqual([(await full.list()).length, (await roomy.list()).length], [1, 1]);
});

test('while the disk is full the sender is asked to try again, and that try is no duplicate', async (t) => {
    const {address, list} = await newAccount();
    const raw = mailBytes({attachments: [{name: 'big', bytes: randomBytes(150_000)}]});
    t.mock.method(server.ctx.blobs, 'write', () => Promise.reject(Object.assign(new Error('full'), {code: 'ENOSPC'})), {
        times: 1,
    });
    await assert.rejects(deliver(address, raw), {responseCode: 451});
    await deliver(address, raw);
    assert.equal((await list()).length, 1);
});

test('nesting and headers are read up to their limits, and refused past them', async () => {
    const {address, list} = await newAccount();
    const padded = (bytes) => `X-Padding: ${'x'.repeat(87)}\r\n`.repeat(bytes / 100) + mailBytes({text: 'Wide'});
    await deliver(address, nestedMail(MAX_MIME_DEPTH));
    await deliver(address, padded(MAX_HEADER_BYTES - 2000));
    assert.deepEqual(
        (await list()).map(({snippet}) => snippet),
        ['Wide', 'Deep down'],
    );
    for (const raw of [nestedMail(MAX_MIME_DEPTH + 1), nestedMail(20_000), padded(MAX_HEADER_BYTES + 100)]) {
        await assert.rejects(deliver(address, raw), {responseCode: 552});
    }
});

test('lists in headers are read up to their limit, and the message keeps them whole', async () => {
    const {address, api, find, receive} = await newAccount();
    await receive({subject: 'First', messageId: '0@outside.example'});
    const ids = Array.from({length: MAX_READ_LIST_ENTRIES + 1}, (_, n) => `<${n}@outside.example>`);
    const list = ids.join(',\r\n ');
    await deliver(address, `From: ${OUTSIDER}\r\nTo: ${list}\r\nReferences: ${list}\r\nSubject: Many\r\n\r\nHello\r\n`);

    const {to, references, headers, threadId} = await api.get(`/messages/${(await find('Many')).id}`);
    assert.deepEqual(
        to.map((each) => `<${each}>`),
        ids.slice(0, -1),
    );
    assert.deepEqual(references, ids.toSpliced(1, 1));
    assert.ok(headers.includes(`To: ${list}`));
    assert.equal(threadId, (await find('First')).threadId);
});

test('others get a turn while many small messages are read in a row', async () => {
    let hadTurn = false;
    setImmediate(() => (hadTurn = true));
    for (let count = 0; count < 2000 && !hadTurn; count++) await analyse(server.ctx, mailBytes());
    assert.ok(hadTurn);
});

test('a NUL in the headers of an attachment does not turn the message away', async () => {
    const part = 'Content-Type: application/pdf; name="a\0.pdf"\r\nContent-Transfer-Encoding: 7\0bit\r\n\r\nPDF';
    assert.equal(await verdictOn(`Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n${part}\r\n--b--`), 'inbox');
});
