import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {MAX_RECIPIENTS} from '../../../common/limits.js';
import {readMessage} from '../../../common/mime/read.js';
import {DAY, MINUTE} from '../../../common/units.js';
import {submitMessage} from '../../../server/mail/sending/submit.js';
import {findLeaks, readServerPlaces} from '../../support/leaks.js';
import {auditAndStop, decryptAs, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => auditAndStop(server));

test('a rule finds the last of the most recipients', async () => {
    const {api, path, receive, subjects} = await signUpForMail(server, 'zed');
    const to = Array.from({length: MAX_RECIPIENTS}, (_, n) => ({
        name: `Someone With Quite A Long Name ${n}`,
        address: `someone.with.a.long.name.${n}@department.outside.example`,
    }));
    const conditions = [{field: 'recipient', test: 'is', value: to.at(-1).address}];
    await api.post(`${path}/rules`, {conditions, actions: {trash: true}});
    await receive({subject: 'To all', to});
    assert.deepEqual(await subjects('trash'), ['To all']);
});

test('every matching rule acts, the first move wins, and only unread mail is announced', async () => {
    const {api, path, receive, list, subjects} = await signUpForMail(server, 'ada');
    const announced = [];
    server.ctx.feed.subscribe(
        'readers',
        ({event, payload}) => event === 'mail:new' && announced.push(payload.messageId),
    );
    const folder = await api.post(`${path}/folders`, {name: 'Garden'});
    const label = await api.post('/labels', {scope: 'mail', name: 'Money'});
    const addRule = (actions, ...conditions) => api.post(`${path}/rules`, {conditions, actions});
    await addRule(
        {folderId: folder.id.toUpperCase(), markRead: true},
        {field: 'list', test: 'is', value: 'garden.lists.example'},
    );
    await addRule({labelIds: [label.id]}, {field: 'subject', value: 'recu'});
    await addRule({trash: true}, {field: 'sender', value: '@ads.example'}, {field: 'recipient', value: 'ada@'});
    await assert.rejects(addRule({trash: true}, {field: 'subject', value: '🌱'[0]}), {status: 400});

    await receive({subject: 'Reçu', from: 'x@ads.example', headers: {'List-Id': 'Garden <garden.lists.example>'}});
    await receive({subject: 'Buy', from: 'x@ADS.example'});
    await receive({subject: 'Plain'});
    const [sorted] = await list(folder.id);
    assert.deepEqual([sorted.read, sorted.labelIds], [true, [label.id]]);
    assert.deepEqual([await subjects('trash'), await subjects()], [['Buy'], ['Plain']]);
    assert.deepEqual(announced, [(await list())[0].id]);

    await api.delete(`/messages/${sorted.id}`);
    await api.delete(`/folders/${folder.id}`);
    await api.delete(`/labels/${label.id}`);
    await receive({subject: 'Reçu 2', headers: {'List-Id': '<garden.lists.example>'}});
    assert.deepEqual(await subjects(), ['Reçu 2', 'Plain']);
    const [first, second] = (await api.get(`${path}/rules`)).items;
    assert.deepEqual([first.actions.folderId, second.actions.labelIds], [null, []]);
});

test("a blocked sender's mail goes to Spam until they are unblocked", async () => {
    const {api, path, receive, list} = await signUpForMail(server, 'ben');
    await api.put(`${path}/blocked/${OUTSIDER.toUpperCase()}`);
    await receive();
    assert.deepEqual([await list(), (await list('spam'))[0].spamReason], [[], 'blocked']);
    await api.delete(`${path}/blocked/${OUTSIDER}`);
    await receive();
    assert.equal((await list()).length, 1);
});

test('a vacation reply goes to people only, once a week, and only while away', async () => {
    const {api, path, receive, address} = await signUpForMail(server, 'cleo');
    const endsAt = new Date(server.clock.now().getTime() + 10 * DAY);
    await api.put(`${path}/vacation`, {enabled: true, text: 'Back soon.', endsAt});
    async function repliesTo(...messages) {
        for (const message of messages) await receive(message);
        await server.advance(0);
        return server.relay.outside.splice(0);
    }

    const unanswered = await repliesTo(
        {sender: ''},
        {sender: 'owner-garden@lists.example'},
        {to: 'someone@else.example'},
        {headers: {'Auto-Submitted': 'auto-replied'}},
        {headers: {Precedence: 'bulk'}},
        {headers: {'List-Unsubscribe': '<mailto:x@lists.example>'}},
        {headers: {'X-Spam': 'Yes'}},
    );
    assert.deepEqual(unanswered, []);

    const [reply, ...more] = await repliesTo(
        {subject: 'Lunch?', messageId: 'lunch@x', replyTo: 'not@here.example'},
        {},
    );
    assert.deepEqual([reply.from, reply.to, more], ['', [OUTSIDER], []]);
    const {subject, inReplyTo, from} = await readMessage(reply.raw);
    assert.deepEqual([subject, inReplyTo, from.address], ['Auto: Lunch?', '<lunch@x>', address]);
    assert.match(String(reply.raw), /^DKIM-Signature.*Auto-Submitted: auto-replied/s);

    await server.advance(8 * DAY);
    assert.equal((await repliesTo({})).length, 1);
    await server.advance(8 * DAY);
    assert.deepEqual(await repliesTo({}), []);
});

test('a mailbox that encrypts incoming mail stores no text, however it comes in and while it waits to leave', async () => {
    const dora = await signUpForMail(server, 'dora');
    const {api, path, actor, append, address} = dora;
    await api.patch(path, {encryptIncoming: true});
    const secret = 'marzipanheist';
    const file = {name: `${secret}.txt`, bytes: Buffer.from(`${secret}\n`.repeat(12_000))};
    const mail = (from) =>
        mailBytes({from, subject: secret, text: secret, attachments: [file], headers: {'Thread-Topic': secret}});

    await server.relay.stop();
    await server.receive({from: OUTSIDER, to: [address], raw: mail(OUTSIDER)});
    await api.upload(`${path}/import`, {name: 'old.eml', bytes: mail(OUTSIDER)});
    await append(mail(OUTSIDER));
    await submitMessage(server.ctx, actor, {from: address, to: [OUTSIDER], raw: mail(address)});
    const attachmentIds = [(await api.upload('/attachments', file)).id];
    await dora.send({to: [OUTSIDER], subject: secret, bodyHtml: secret, attachmentIds});
    await server.advance(0);
    assert.deepEqual(findLeaks(await readServerPlaces(server), [secret]), []);

    await server.relay.start();
    await server.advance(MINUTE);
    const subjectOf = async (raw) => (await readMessage(raw)).subject;
    assert.deepEqual(await Promise.all(server.relay.outside.map(({raw}) => subjectOf(raw))), [secret, secret]);
    assert.equal(await server.ctx.db.run(sql`select from sealed_copies`), 0);
    const stored = await dora.list('all');
    assert.deepEqual(
        stored.map(({storedEncrypted}) => storedEncrypted),
        Array(5).fill(true),
    );
    for (const {id} of stored)
        assert.equal(await subjectOf(await decryptAs(dora, await api.get(`/messages/${id}/raw`))), secret);
});
