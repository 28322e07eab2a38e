import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {headerOf} from '../../../common/mime/parts.js';
import {buildPayload, wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {readMessage} from '../../../common/mime/read.js';
import {decrypt} from '../../../common/pgp/decrypt.js';
import {DAY, MINUTE} from '../../../common/units.js';
import {ANSWER_HEADER, TICKET_HEADER, unwrapSessionKey} from '../../../helpers/crypto/protection.js';
import {openMessage} from '../../../helpers/keys/messages.js';
import {replaceKey} from '../../../helpers/keys/ownKeys.js';
import {signUpWithDevice, takeProtectedLink} from '../../support/keys.js';
import {encryptTo} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

const [OLGA, PIET] = ['olga@outside.example', 'piet@outside.example'];
const password = 'blue heron';
const WRONG = Buffer.alloc(32).toString('base64');

let server, ada;
before(async () => {
    server = await startTestServer();
    ada = await signUpWithDevice(server, 'ada');
});
after(() => server.stop());

async function send(to, fields) {
    const {id} = await ada.sendProtected({to, password, ...fields});
    const links = await Promise.all(to.map((address) => takeProtectedLink(server, address)));
    return {id, links, link: links[0], ...(await links[0].stretch(password))};
}

const attempt = (link, proof) => server.api.post(`${link.path}/key`, {proof});
const statusOf = (link, proof) =>
    attempt(link, proof).then(
        () => 200,
        ({status}) => status,
    );
const isKept = (id) =>
    server.ctx.db.value(
        sql`select num_nonnulls(inline_bytes, object_key, wrapped_key) > 0 from protected_messages where id = ${id}`,
    );

async function read({link, proof, contentKey}) {
    const sessionKey = await unwrapSessionKey(contentKey, (await attempt(link, proof)).wrappedKey);
    return readMessage((await decrypt(await server.api.post(`${link.path}/ciphertext`, {proof}), {sessionKey})).bytes);
}

test('the notice names the sender and nothing of the message, which only the password opens', async () => {
    const sent = await send([OLGA]);
    assert.ok(sent.link.raw.includes(ada.address));
    assert.doesNotMatch(sent.link.raw.toString(), /Merger|Friday|bird|PGP/);
    await assert.rejects(server.api.post(`${sent.link.path}/ciphertext`, {proof: WRONG}), {status: 403});
    assert.equal((await read(sent)).subject, 'Merger');
});

test('five wrong attempts lock one link for 15 minutes, exactly so in parallel and across servers', async () => {
    const {links, link, proof} = await send([OLGA, PIET]);
    const apis = [server.api, (await server.startCopy()).api];
    const answers = await Promise.all(
        Array.from({length: 20}, (_, n) => apis[n % 2].request('POST', `${link.path}/key`, {proof: WRONG})),
    );
    assert.deepEqual(
        answers
            .map(({body}) => body.error.attemptsLeft)
            .filter(Boolean)
            .sort(),
        [1, 2, 3, 4],
    );
    assert.deepEqual([await statusOf(link, proof), await statusOf(links[1], proof)], [429, 200]);

    await server.advance(14 * MINUTE);
    assert.deepEqual([await statusOf(link, WRONG), await statusOf(link, proof)], [429, 429]);
    await server.advance(1 * MINUTE);
    assert.deepEqual([await statusOf(link, WRONG), await statusOf(link, proof)], [403, 200]);
});

test('only the attempts of the last 15 minutes count', async () => {
    const {link} = await send([OLGA]);
    const statuses = [];
    for (const minutes of [0, 10, 0, 0, 6, 0]) {
        await server.advance(minutes * MINUTE);
        statuses.push(await statusOf(link, WRONG));
    }
    assert.deepEqual(statuses, [403, 403, 403, 403, 403, 429]);
});

test('an answer reaches the sender, whose reply opens with the same password', async () => {
    const sent = await send([OLGA]);
    const headers = {[ANSWER_HEADER]: headerOf(await read(sent), TICKET_HEADER.toLowerCase())};
    const bytes = await encryptTo([ada], buildPayload({subject: 'Re: Merger', headers}));
    const answer = (proof) => server.api.upload(`${sent.link.path}/answers`, {name: 'answer', bytes}, {proof});
    await assert.rejects(answer(WRONG), {status: 403});
    await answer(sent.proof);

    const {message, encryption, conversation} = await ada.open((await ada.list())[0]);
    assert.deepEqual([message.from.address, message.subject, encryption], [OLGA, 'Re: Merger', 'password']);
    const reply = await send([OLGA], {password: undefined, conversation, subject: 'Agreed'});
    assert.equal((await read(reply)).subject, 'Agreed');

    const borrowed = await openMessage(ada.device, wrapEncrypted({from: PIET}, bytes));
    assert.equal(borrowed.conversation, null);
});

test('revoking ends one link or all, and with the last goes the ciphertext', async () => {
    const {id, links, proof} = await send([OLGA, PIET]);
    const path = `/protected-messages/${id}/links`;
    await ada.api.delete(`${path}?linkId=${(await ada.api.get(path)).items[0].id}`);
    await assert.rejects(attempt(links[0], proof), {status: 410, code: 'link_revoked'});
    assert.deepEqual([await statusOf(links[1], proof), await isKept(id)], [200, true]);
    await ada.api.delete(path);
    assert.deepEqual([await statusOf(links[1], proof), await isKept(id)], [410, false]);
});

test('a link expires after 30 days and its ciphertext is deleted, while the Sent copy stays', async () => {
    const {id, link, proof} = await send([OLGA]);
    await server.advance(30 * DAY - MINUTE);
    assert.equal(await statusOf(link, proof), 200);
    await server.advance(MINUTE);
    await assert.rejects(server.api.get(link.path), {status: 410, code: 'link_expired'});
    assert.equal(await isKept(id), false);
    assert.equal((await openMessage(ada.device, await ada.api.get(`/messages/${id}/raw`))).message.subject, 'Merger');
});

test('after a new key, a reply does not take the password from a ticket of the retired one', async () => {
    const cleo = await signUpWithDevice(server, 'cleo');
    const {id} = await cleo.sendProtected({to: [OLGA], password: 'open sesame'});
    await takeProtectedLink(server, OLGA);
    const raw = await cleo.api.get(`/messages/${id}/raw`);
    assert.ok((await openMessage(cleo.device, raw)).conversation);

    await replaceKey(cleo.device, cleo.passphrase);
    const {encryption, conversation} = await openMessage(cleo.device, raw);
    assert.deepEqual([encryption, conversation], ['password', null]);
});
