import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {DAY, MINUTE} from '../../../common/units.js';
import {authenticateClient} from '../../../server/accounts/passwords.js';
import {DOMAINS, PASSWORD} from '../../support/accounts.js';
import {createClient} from '../../support/client.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const availability = (local, domain = DOMAINS[0]) =>
    server.api.get(`/auth/available?${new URLSearchParams({local, domain})}`);
const signIn = (address, password = PASSWORD) => server.api.post('/auth/login', {address, password});

test('an address is unique per domain', async () => {
    assert.deepEqual(await availability('ada'), {available: true});
    await server.signUp('ada');
    assert.equal((await availability(' Ada ')).available, false);
    await assert.rejects(server.signUp('ada'), {status: 409, code: 'address_taken'});
    assert.equal((await server.signUp('ada', {domain: DOMAINS[1]})).address, 'ada@sealed.test');
});

test('of several sign-ups for one address at once, one wins', async () => {
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => server.signUp('contested')));
    assert.deepEqual(results.map(({reason}) => reason?.status ?? 201).sort(), [201, 409, 409, 409]);
});

for (const [local, code] of [
    ['ab', 'local_length'],
    ['a'.repeat(31), 'local_length'],
    ['1abc', 'local_start'],
    ['a_b_c', 'local_characters'],
    ['a+b+c', 'local_characters'],
    ['renée', 'local_characters'],
    ['a..b', 'local_dots'],
    ['abc.', 'local_dots'],
    ['postmaster', 'address_taken'],
    ['no-reply', 'address_taken'],
]) {
    test(`"${local}" is refused as ${code}`, async () => {
        assert.equal((await availability(local)).available, false);
        await assert.rejects(server.signUp('keyholder', {local}), {code});
    });
}

test('only our two domains are on offer', async () => {
    await assert.rejects(server.signUp('eve', {domain: 'example.org'}), {status: 400, code: 'unknown_domain'});
});

test('capitals, stray spaces and another spelling of an accent still sign in', async () => {
    await server.signUp('grace', {password: 'caf\u00e9 au lait'});
    const {user} = await signIn('  Grace@Letterlock.TEST ', 'cafe\u0301 au lait');
    assert.equal(user.address, 'grace@letterlock.test');
});

test('a wrong password and an unknown address get the same answer', async () => {
    const {address} = await server.signUp('alan');
    const answers = await Promise.all(
        [address, 'ghost@letterlock.test'].map((address) =>
            server.api.request('POST', '/auth/login', {address, password: 'not it'}),
        ),
    );
    assert.equal(answers[0].status, 401);
    assert.deepEqual(answers[0].body, answers[1].body);
});

test('signing out ends that token only', async () => {
    const {address, api} = await server.signUp('edsger');
    const other = createClient(server.url, (await signIn(address)).token);
    await api.post('/auth/logout');
    await assert.rejects(api.get('/account'), {status: 401});
    assert.equal((await other.get('/account')).address, address);
});

test('neither password nor token is stored', async () => {
    const {id, token} = await server.signUp('barbara');
    const hashes = await server.ctx.db.column(
        sql`select secret_hash from credentials where user_id = ${id} order by kind`,
    );
    assert.match(hashes[0].toString(), /^\$argon2id\$/);
    assert.ok(hashes.every((hash) => !hash.includes(token) && !hash.includes(PASSWORD)));
});

test('guesses are limited exactly, also in parallel, and a stranger locks nobody out', async () => {
    const {address} = await server.signUp('donald');
    const attempt = (password, ip) => authenticateClient(server.ctx, {address, password, ip});
    const guesses = await Promise.allSettled(Array.from({length: 25}, (_, n) => attempt(`guess ${n}`, '127.0.0.9')));
    assert.equal(guesses.filter(({reason}) => reason.status === 401).length, 10);

    await assert.rejects(attempt(PASSWORD, '127.0.0.9'), {status: 429});
    assert.equal((await signIn(address)).user.address, address);
    await server.advance(16 * MINUTE);
    assert.equal((await attempt(PASSWORD, '127.0.0.9')).address, address);
});

test('many connections with the right password at once all get in', async () => {
    const {address, id} = await server.signUp('leslie');
    const attempt = () => authenticateClient(server.ctx, {address, password: PASSWORD, ip: '127.0.0.1'});
    const actors = await Promise.all(Array.from({length: 40}, attempt));
    assert.ok(actors.every((actor) => actor.id === id));
});

test('a sign-in lasts while it is used, and ends after 90 idle days', async () => {
    const {api, address} = await server.signUp('frances');
    for (let round = 0; round < 2; round++) {
        await server.advance(80 * DAY);
        assert.equal((await api.get('/account')).address, address);
    }
    await server.advance(91 * DAY);
    await assert.rejects(api.get('/account'), {status: 401});
});

test('sign-ups from one network address are limited', async (t) => {
    const strict = await startTestServer({SIGN_UPS_PER_HOUR: '1'});
    t.after(strict.stop);
    await strict.signUp('first');
    await assert.rejects(strict.signUp('second'), {status: 429, code: 'too_many_attempts'});
});
