import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {after, afterEach, before, test} from 'node:test';
import {dkimVerify} from 'mailauth';
import * as openpgp from 'openpgp';
import sql from 'sql-template-tag';
import {MAX_ATTACHMENT_BYTES} from '../../../common/limits.js';
import {readMessage} from '../../../common/mime/read.js';
import {DAY, HOUR, MINUTE} from '../../../common/units.js';
import {dkimRecords} from '../../../server/mail/sending/dkim.js';
import {sendServiceMail} from '../../../server/mail/sending/serviceMail.js';
import {submitMessage} from '../../../server/mail/sending/submit.js';
import {auditAndStop, decryptAs, encryptTo, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

let server, ada, ben;
before(async () => {
    server = await startTestServer();
    ada = await signUpForMail(server, 'ada', {displayName: 'Ada Léger'});
    ben = await signUpForMail(server, 'ben');
});
afterEach(() => Object.assign(server.relay, {refuse: null, outside: []}));
after(() => auditAndStop(server));

const attach = async (bytes, name = 'file.bin') => (await ada.api.upload('/attachments', {name, bytes})).id;

async function useUpRetries() {
    for (const wait of [0, MINUTE, MINUTE, MINUTE]) await server.advance(wait);
}

test('a message goes from queued to sent, and arrives by way of the relay', async () => {
    const bytes = randomBytes(300_000);
    const attachmentIds = [await attach(bytes, 'Plän "B".pdf')];
    const queued = await ada.send({to: ['Ben <BEN@letterlock.test> '], subject: 'Grüße', attachmentIds});
    assert.equal(queued.status, 'queued');
    await ada.settled(queued.id);

    const arrived = await ben.api.get(`/messages/${(await ben.find('Grüße')).id}`);
    assert.deepEqual([arrived.from, arrived.fromName, arrived.read], [ada.address, 'Ada Léger', false]);
    assert.deepEqual([arrived.status, arrived.snippet], ['received', 'Some text.']);
    assert.match(arrived.headers, /^Autocrypt: addr=ada@/m);
    const [{id, name, size}] = arrived.attachments;
    assert.deepEqual([name, size], ['Plän "B".pdf', bytes.length]);
    assert.deepEqual(await ben.api.get(`/messages/${arrived.id}/attachments/${id}`), bytes);
    await assert.rejects(ada.api.get(`/attachments/${attachmentIds[0]}`), {status: 404});
});

test('a file of the drive can be attached by its owner alone', async () => {
    const {id} = await ada.api.upload('/files', {name: 'notes.txt', bytes: 'From the drive'});
    await assert.rejects(ben.send({to: [OUTSIDER], attachmentIds: [id]}), {code: 'unknown_attachment'});
    await ada.send({to: [OUTSIDER], attachmentIds: [id]});
    const [{name, bytes}] = (await readMessage((await server.relay.takeMailTo(OUTSIDER)).raw)).attachments;
    assert.deepEqual([name, String(Buffer.from(bytes))], ['notes.txt', 'From the drive']);
});

test('outgoing mail verifies against the published DKIM record, and names no Bcc', async () => {
    const {id} = await ada.send({to: [OUTSIDER], bcc: ['hidden@outside.example']});
    const {raw, to} = await server.relay.takeMailTo(OUTSIDER);
    assert.deepEqual(to, ['hidden@outside.example', OUTSIDER]);
    assert.doesNotMatch(raw.toString(), /hidden@/);
    assert.deepEqual((await ada.settled(id)).bcc, ['hidden@outside.example']);

    for (const {name, value} of await dkimRecords(server.ctx)) server.resolver.records.set(`TXT ${name}`, [[value]]);
    const {results} = await dkimVerify(raw, {resolver: server.resolver});
    assert.equal(results[0].status.result, 'pass');
});

test('requests with one id make one message, also at once and after the copy is deleted', async () => {
    const request = {id: randomUUID(), to: [OUTSIDER], attachmentIds: [await attach(Buffer.from('x'))]};
    const answers = await Promise.all([1, 2, 3, 4].map(() => ada.send(request)));
    assert.deepEqual(new Set(answers.map(({id}) => id)), new Set([request.id]));
    await ada.settled(request.id);
    assert.equal((await ada.send(request)).status, 'sent');

    await ada.api.delete(`/messages/${request.id}`);
    await ada.api.delete(`/messages/${request.id}`);
    await assert.rejects(ada.send(request), {status: 409, code: 'already_sent'});
    await server.advance(0);
    assert.equal(server.relay.outside.length, 1);
});

test('a failure is retried three times, names its recipient, and Retry sends the same bytes to them alone', async () => {
    let attempts = 0;
    server.relay.refuse = (address) =>
        address.startsWith('gone') && ++attempts && {responseCode: 550, message: 'No such user'};
    const {id} = await ada.send({to: [OUTSIDER, 'gone@bücher.example']});
    await useUpRetries();
    const {recipients} = await ada.settled(id, 'failed');
    await server.advance(HOUR);
    assert.equal(attempts, 4);
    assert.deepEqual(recipients, [
        {address: 'gone@bücher.example', status: 'failed', reason: '550 No such user'},
        {address: OUTSIDER, status: 'sent', reason: null},
    ]);

    server.relay.refuse = null;
    await ada.api.post(`/messages/${id}/retry`);
    await ada.settled(id);
    const [first, second, ...more] = server.relay.outside;
    assert.deepEqual([first.to, second.to.length, more], [[OUTSIDER], 1, []]);
    assert.deepEqual(second.raw, first.raw);
});

test('a message that is deleted while the relay is away still leaves, and is then gone', async () => {
    await server.relay.stop();
    const {id} = await ada.send({to: [OUTSIDER], subject: 'Deleted early'});
    await server.advance(0);
    await ada.api.delete(`/messages/${id}`);
    await ada.api.delete(`/messages/${id}`);
    await server.relay.start();
    await server.advance(MINUTE);

    assert.equal(server.relay.outside.length, 1);
    assert.equal(
        await server.ctx.db.run(sql`select from mail_contents where summary ->> 'subject' = 'Deleted early'`),
        0,
    );
});

test('each Bcc recipient of encrypted mail gets a copy that the others learn nothing from', async () => {
    const cleo = await signUpForMail(server, 'cleo');
    const [adaKey, benKey, cleoKey] = await Promise.all(
        [ada, ben, cleo].map(({publicKey}) => openpgp.readKey({armoredKey: publicKey})),
    );
    const sessionKey = {data: randomBytes(32), algorithm: 'aes256'};
    const message = await openpgp.createMessage({text: 'For your eyes'});
    const main = await openpgp.encrypt({message, sessionKey, encryptionKeys: [adaKey, benKey], format: 'binary'});
    const packet = await openpgp.encryptSessionKey({...sessionKey, encryptionKeys: cleoKey, format: 'binary'});
    const ciphertext = {id: await attach(main)};
    const request = {to: [ben.address], bcc: [cleo.address], subject: 'Must not show'};

    await assert.rejects(ada.send({...request, ciphertext}), {code: 'bcc_key_missing'});
    ciphertext.bcc = [{address: cleo.address, keyPacket: Buffer.from(packet).toString('base64')}];
    await ada.send({...request, ciphertext});

    for (const [reader, keyCount] of [
        [ben, 2],
        [cleo, 3],
    ]) {
        const {encrypted, snippet, bodyHtml, headers} = await reader.api.get(
            `/messages/${(await reader.find('[...]')).id}`,
        );
        assert.deepEqual([encrypted, snippet], [true, '']);
        assert.doesNotMatch(headers, /cleo|Must not show/);
        assert.equal(String(await decryptAs(reader, bodyHtml)), 'For your eyes');
        assert.equal((await openpgp.readMessage({armoredMessage: bodyHtml})).getEncryptionKeyIDs().length, keyCount);
    }
});

test('a draft keeps its id, conflicting edits keep both, and its send removes it', async () => {
    const id = randomUUID();
    const uploadIds = [await attach(Buffer.from('sealed file'))];
    const edit = async (baseVersion, text) => ({
        baseVersion,
        uploadIds,
        ciphertext: Buffer.from(await encryptTo([ada], text)).toString('base64'),
    });
    const save = (request) => ada.api.put(`/drafts/${id}`, request);

    await save(await edit(0, 'first'));
    const [onPhone, onLaptop] = [await edit(1, 'phone'), await edit(1, 'laptop')];
    for (const repeated of [await save(onPhone), await save(onPhone)]) {
        assert.deepEqual([repeated.id, repeated.draftVersion, repeated.status], [id, 2, 'draft']);
    }
    const fork = await save(onLaptop);
    assert.equal((await save(onLaptop)).id, fork.id);
    const texts = (await ada.list('drafts')).map(async (draft) =>
        String(await decryptAs(ada, await ada.api.get(`/messages/${draft.id}/raw`))),
    );
    assert.deepEqual(await Promise.all(texts), ['laptop', 'phone']);

    await ada.settled((await ada.send({id, to: [OUTSIDER]})).id);
    await assert.rejects(save(await edit(2, 'late')), {status: 409, code: 'already_sent'});
    await server.advance(30 * DAY);
    assert.equal(String(await ada.api.get(`/attachments/${uploadIds[0]}`)), 'sealed file');
    assert.match(String(await ada.api.get('/account/export')), /Draft attachments.*sealed file/s);
    await ada.api.delete(`/drafts/${fork.id}`);
    assert.deepEqual(await ada.list('drafts'), []);
    await assert.rejects(ada.api.get(`/attachments/${uploadIds[0]}`), {status: 404});
});

test('a send can be undone until its time, and a timed one leaves at its time', async () => {
    const undone = await ada.send({to: [OUTSIDER], subject: 'Hasty', delaySeconds: 20});
    assert.equal((await ada.api.post(`/messages/${undone.id}/cancel`)).status, 'draft');
    const sendAt = new Date(server.clock.now().getTime() + DAY);
    const later = await ada.send({to: [OUTSIDER], subject: 'Tomorrow', sendAt});
    const regretted = await ada.send({to: [OUTSIDER], subject: 'Regretted', sendAt});
    await ada.api.delete(`/messages/${regretted.id}`);

    await server.advance(HOUR);
    assert.deepEqual(server.relay.outside, []);
    assert.deepEqual(await ada.subjects('scheduled'), ['Tomorrow']);
    assert.deepEqual(await ada.subjects('drafts'), ['Hasty']);

    await server.advance(DAY);
    assert.equal(server.relay.outside.length, 1);
    const {subject, date} = await readMessage(server.relay.outside[0].raw);
    assert.deepEqual([subject, date.toUTCString()], ['Tomorrow', sendAt.toUTCString()]);
    await assert.rejects(ada.api.post(`/messages/${later.id}/cancel`), {status: 409, code: 'already_sent'});
    await ada.settled((await ada.send({id: undone.id, to: [OUTSIDER]})).id);
});

test('a reply goes out from an alias, joins its conversation and marks the original', async () => {
    await ada.api.post(`${ada.path}/aliases`, {local: 'studio', domain: 'sealed.test'});
    await ben.send({to: ['studio+quote@sealed.test'], subject: 'A quote?'});
    const question = await ada.find('A quote?');
    assert.equal(question.deliveredTo, 'studio+quote@sealed.test');

    const reply = {to: [ben.address], subject: 'Re: A quote?', inReplyTo: question.messageIdHeader};
    const {threadId} = await ada.send({...reply, from: 'studio@sealed.test', answersId: question.id});
    assert.equal((await ben.find('Re: A quote?')).from, 'studio@sealed.test');
    assert.equal(threadId, question.threadId);
    assert.equal((await ada.find('A quote?')).answered, true);

    await ada.api.delete(`${ada.path}/aliases/studio@sealed.test`);
    await assert.rejects(ada.send({...reply, from: 'studio@sealed.test'}), {status: 403});
    await assert.rejects(ben.api.post(`${ben.path}/aliases`, {local: 'studio', domain: 'sealed.test'}), {status: 409});
});

for (const [request, code] of [
    [{to: []}, 'recipients_missing'],
    [{to: ['nobody']}, 'address_format'],
    [{to: ['a@outside.example b@outside.example']}, 'address_format'],
    [{to: ['a@outside.example\r\nBcc: b@outside.example']}, 'address_format'],
    [{from: 'ben@letterlock.test'}, 'not_your_address'],
    [{encrypted: true}, 'not_ciphertext'],
    [{status: 'draft'}, 'invalid_request'],
    [{protected: true}, 'protection_missing'],
    [{attachmentIds: ['00000000-0000-4000-8000-000000000000']}, 'unknown_attachment'],
    [{sendAt: '2999-01-01T00:00:00Z'}, 'too_far_ahead'],
]) {
    test(`${JSON.stringify(request)} is refused with ${code}`, () =>
        assert.rejects(ada.send({to: [OUTSIDER], ...request}), {code}));
}

test('attachments one byte past the limit are refused', async () => {
    const attachmentIds = [await attach(Buffer.alloc(MAX_ATTACHMENT_BYTES)), await attach(Buffer.alloc(1))];
    await assert.rejects(ada.send({to: [OUTSIDER], attachmentIds}), {status: 413, code: 'attachments_too_large'});
});

test('the daily limit counts recipients, and not those of a refused send', async () => {
    const dora = await signUpForMail(server, 'dora');
    await server.ctx.db.run(sql`update users set daily_recipients = 3 where id = ${dora.id}`);
    const sendTo = (...locals) => dora.send({to: locals.map((local) => `${local}@outside.example`)});
    await sendTo('a', 'b');
    await assert.rejects(sendTo('c', 'd'), {status: 429, code: 'daily_limit'});
    await sendTo('c');
    await server.advance(DAY);
    await dora.settled((await sendTo('d', 'e', 'f')).id);
});

test('a repeated service mail arrives once', async () => {
    const mail = {to: ben.address, subject: 'Reminder', text: 'Soon.', key: 'event 1', date: server.clock.now()};
    for (const {sent} of [await sendServiceMail(server.ctx, mail), await sendServiceMail(server.ctx, mail)])
        assert.ok(sent);
    assert.deepEqual(await ben.subjects('inbox', {q: 'reminder'}), ['Reminder']);
});

test("a mail client's odd line ends and bytes do not break our signature", async () => {
    const bodies = ['no end', 'bare\nfeed\n', 'bare\rreturn\r', '.\r\n..\r\n', `é ${'long '.repeat(400)}\r\n`, ''];
    for (const [index, body] of bodies.entries()) {
        const raw = Buffer.from(`From: ADA@Letterlock.test\r\nSubject: Odd ${index}\r\n\r\n${body}`);
        await submitMessage(server.ctx, ada.actor, {from: ada.address, to: [ben.address], raw});
    }
    await server.advance(0);
    assert.deepEqual(await ben.subjects('spam'), []);
    assert.deepEqual(
        (await ben.subjects('inbox', {q: 'odd'})).reverse(),
        bodies.map((_, index) => `Odd ${index}`),
    );
});

test("a message is signed by its author's domain, whatever the envelope says", async () => {
    await ada.api.post(`${ada.path}/aliases`, {local: 'atelier', domain: 'sealed.test'});
    const raw = mailBytes({from: 'atelier@sealed.test', subject: 'From the alias'});
    await submitMessage(server.ctx, ada.actor, {from: ada.address, to: [ben.address], raw});
    await ben.find('From the alias');
});

test('two servers send each message once, in order', async () => {
    await server.startCopy();
    const subjects = Array.from({length: 10}, (_, n) => `No. ${n}`);
    const queued = [];
    for (const subject of subjects) queued.push(await ada.send({to: [OUTSIDER], subject}));
    await ada.settled(queued.at(-1).id);
    assert.deepEqual(
        server.relay.outside.map(({raw}) => /^Subject: (.*)/m.exec(raw)[1]),
        subjects,
    );
});
