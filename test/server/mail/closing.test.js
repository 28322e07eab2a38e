// Mail that has yet to leave when its mailbox, its account or the server goes.
import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {DAY, MINUTE} from '../../../common/units.js';
import {restoreAccount, suspendAccount} from '../../../server/accounts/administration.js';
import {deliverDueMail} from '../../../server/mail/sending/delivery.js';
import {submitMessage} from '../../../server/mail/sending/submit.js';
import {auditAndStop, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

let server;
let teams = 0;
before(async () => (server = await startTestServer()));
afterEach(() => Object.assign(server.relay, {refuse: null, outside: []}));
after(() => auditAndStop(server));

const busy = () => ({responseCode: 451, message: 'Busy'});
const tomorrow = () => new Date(server.clock.now().getTime() + DAY);
const reached = () => server.relay.outside.flatMap(({to}) => to).sort();
const countDetached = () => server.ctx.db.run(sql`select from mail_contents where mailbox_id is null`);

async function newSharedMailbox() {
    const admin = await signUpForMail(server, `admin${++teams}`);
    const {id: workspaceId} = await createTeam(admin, []);
    const mailbox = await admin.api.post('/mailboxes', {workspaceId, local: `desk${teams}`, domain: 'sealed.test'});
    return {...mailbox, admin, send: (to, more) => admin.send({mailboxId: mailbox.id, to: [to], ...more})};
}

for (const [what, pathOf] of [
    ['shared mailbox', ({id}) => `/mailboxes/${id}`],
    ['workspace', ({workspaceId}) => `/workspaces/${workspaceId}`],
]) {
    test(`what was sent from a deleted ${what} still leaves, but not what was to be sent later`, async () => {
        const mailbox = await newSharedMailbox();
        server.relay.refuse = busy;
        const {id} = await mailbox.send('retried@outside.example');
        await mailbox.send('undoable@outside.example', {delaySeconds: 30});
        await mailbox.send('later@outside.example', {sendAt: tomorrow()});
        await mailbox.admin.api.delete(pathOf(mailbox));
        await assert.rejects(mailbox.admin.api.get(`/messages/${id}`), {status: 404});

        server.relay.refuse = null;
        await server.advance(2 * DAY);
        assert.deepEqual(reached(), ['retried@outside.example', 'undoable@outside.example']);
        assert.equal(await countDetached(), 0);
    });
}

test("a deleted mailbox's mail is gone once its retries are used up", async () => {
    const {id, address: from, admin} = await newSharedMailbox();
    server.relay.refuse = busy;
    await submitMessage(server.ctx, admin.actor, {from, to: [OUTSIDER], raw: mailBytes({from})});
    await admin.api.delete(`/mailboxes/${id}`);
    assert.equal(await countDetached(), 1);
    for (const wait of [0, MINUTE, MINUTE, MINUTE]) await server.advance(wait);
    assert.equal(await countDetached(), 0);
});

test('a shared mailbox closes with the account of its only member', async () => {
    const {address, admin, send} = await newSharedMailbox();
    await send(OUTSIDER, {sendAt: tomorrow()});
    await admin.api.post('/account/deletion', {password: admin.password});
    await assert.rejects(server.receive({from: OUTSIDER, to: [address], raw: mailBytes()}), {responseCode: 550});
    await server.advance(2 * DAY);
    assert.deepEqual(reached(), []);
});

test("a shared mailbox's mail waits while its only member is suspended", async () => {
    const {admin, send} = await newSharedMailbox();
    await send(OUTSIDER, {sendAt: tomorrow()});
    await suspendAccount(server.ctx, admin.address);
    await server.advance(2 * DAY);
    assert.deepEqual(reached(), []);
    await restoreAccount(server.ctx, admin.address);
    await server.advance(0);
    assert.deepEqual(reached(), [OUTSIDER]);
});

test('a stop waits for the message on its way, and not for those behind it', async () => {
    const {send} = await newSharedMailbox();
    for (const name of ['a', 'b', 'c']) await send(`${name}@outside.example`, {sendAt: tomorrow()});
    const stopping = new AbortController();
    server.relay.refuse = () => stopping.abort();
    await deliverDueMail({...server.ctx, clock: {now: tomorrow}}, stopping.signal);
    assert.deepEqual(reached(), ['a@outside.example']);
});
