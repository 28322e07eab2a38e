import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, before, test} from 'node:test';
import {io} from 'socket.io-client';
import {FAILED_SIGN_INS} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {authenticateClient} from '../../../server/accounts/passwords.js';
import {createClient} from '../../support/client.js';
import {addRecoveryAddress, takeCode, totpCode, turnOnTotp} from '../../support/codes.js';
import {startTestServer} from '../../support/server.js';

const newPassword = 'a brand new password';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const signIn = ({address, password}, more) => server.api.post('/auth/login', {address, password, ...more});
const clientSignIn = ({address}, password) => authenticateClient(server.ctx, {address, password, ip: '127.0.0.1'});
const reset = ({address}, code, more) => server.api.post('/auth/reset/confirm', {address, code, newPassword, ...more});
const makeAppPassword = ({api, password}) => api.post('/account/app-passwords', {name: 'Laptop', password});

async function askForResetCode({address}, recoveryAddress) {
    await server.api.post('/auth/reset', {address});
    return takeCode(server, recoveryAddress);
}

test('changing the password signs out the other devices, and a slip signs out nobody', async () => {
    const ada = await server.signUp('ada');
    const other = createClient(server.url, (await signIn(ada)).token);
    await clientSignIn(ada, ada.password);

    await assert.rejects(ada.api.post('/account/password', {password: 'slip', newPassword}), {status: 403});
    await ada.api.post('/account/password', {password: ada.password, newPassword});

    await assert.rejects(other.get('/account'), {status: 401});
    await assert.rejects(clientSignIn(ada, ada.password), {status: 401});
    assert.equal((await ada.api.get('/account/devices')).items.length, 1);
    assert.equal((await signIn(ada, {password: newPassword})).user.id, ada.id);
});

test('a reset works once, ends every sign-in, and leaves the keys as they were', async () => {
    const ben = await server.signUp('ben');
    const {appPassword} = await makeAppPassword(ben);
    const code = await askForResetCode(ben, await addRecoveryAddress(server, ben));

    const results = await Promise.allSettled([reset(ben, code), reset(ben, `${code.slice(0, 4)} ${code.slice(4)}`)]);
    assert.deepEqual(results.map(({reason}) => reason?.code ?? 'done').sort(), ['done', 'wrong_code']);
    await assert.rejects(ben.api.get('/account'), {status: 401});
    await assert.rejects(clientSignIn(ben, appPassword), {status: 401});
    assert.equal((await signIn(ben, {password: newPassword})).user.encryptedPrivateKey, ben.encryptedPrivateKey);
});

test('failed sign-ins shut out neither an app password nor whoever then resets the password', async () => {
    const nina = await server.signUp('nina');
    const {appPassword} = await makeAppPassword(nina);
    const code = await askForResetCode(nina, await addRecoveryAddress(server, nina));
    for (let guess = 0; guess < FAILED_SIGN_INS.count; guess++) await assert.rejects(clientSignIn(nina, 'stale'));
    await assert.rejects(signIn(nina), {status: 429});

    await clientSignIn(nina, appPassword);
    await reset(nina, code);
    assert.equal((await signIn(nina, {password: newPassword})).user.id, nina.id);
});

test('a request may name JSON and have no body', async () => {
    const {api} = await server.signUp('omar');
    const withoutBody = (path) => api.post(path, undefined, {'content-type': 'application/json'});
    await assert.rejects(withoutBody('/account/deletion'), {status: 400});
    await withoutBody('/auth/logout');
    await assert.rejects(api.get('/account'), {status: 401});
});

test('a code dies after five guesses, after twenty minutes, and with its address', async () => {
    const cleo = await server.signUp('cleo');
    const recoveryAddress = await addRecoveryAddress(server, cleo);
    const spoilers = [
        () => Promise.allSettled([1, 2, 3, 4, 5].map((guess) => reset(cleo, String(guess)))),
        () => server.advance(21 * MINUTE),
        () => cleo.api.post('/account/recovery/removal', {password: cleo.password}),
    ];
    for (const spoil of spoilers) {
        const code = await askForResetCode(cleo, recoveryAddress);
        await spoil();
        await assert.rejects(reset(cleo, code), {code: 'wrong_code'});
    }
});

test('answers do not tell who has a recovery address', async () => {
    const [dora, emil] = await Promise.all([server.signUp('dora'), server.signUp('emil')]);
    await addRecoveryAddress(server, dora);
    const answersFor = async (address) => {
        const asked = await server.api.request('POST', '/auth/reset', {address});
        const tried = await server.api.request('POST', '/auth/reset/confirm', {address, code: '1', newPassword});
        return [asked.status, asked.body, tried.status, tried.body];
    };
    const withRecovery = await answersFor(dora.address);
    assert.deepEqual(await answersFor(emil.address), withRecovery);
    assert.deepEqual(await answersFor('ghost@letterlock.test'), withRecovery);
});

test('a recovery address counts only once confirmed, and cannot be the account itself', async () => {
    const {api, password} = await server.signUp('finn');
    await assert.rejects(api.post('/account/recovery', {address: 'Finn+x@letterlock.test', password}), {
        code: 'recovery_is_own',
    });
    await api.post('/account/recovery', {address: 'finn@recovery.example', password});
    assert.equal((await api.get('/account/security')).recoveryAddress, null);
    await assert.rejects(api.post('/account/second-step', {method: 'email', password}), {code: 'recovery_needed'});
});

test('a code that the relay turned away is sent again', async (t) => {
    const {api, password} = await server.signUp('gita');
    t.after(() => (server.relay.refuse = null));
    server.relay.refuse = () => ({responseCode: 451, message: 'Busy'});
    await api.post('/account/recovery', {address: 'gita@recovery.example', password});
    await server.advance(0);
    server.relay.refuse = null;
    await server.advance(5 * MINUTE);
    assert.match(await takeCode(server, 'gita@recovery.example'), /^\d{8}$/);
});

test('a mailed code serves as the second step', async () => {
    const hugo = await server.signUp('hugo');
    const recoveryAddress = await addRecoveryAddress(server, hugo);
    await hugo.api.post('/account/second-step', {method: 'email', password: hugo.password});

    await assert.rejects(signIn(hugo), {code: 'code_needed'});
    const code = await takeCode(server, recoveryAddress);
    await assert.rejects(signIn(hugo, {code, password: 'not the password'}), {status: 401});
    assert.equal((await signIn(hugo, {code})).user.id, hugo.id);
    await assert.rejects(signIn(hugo, {code}), {code: 'wrong_code'});
    await assert.rejects(hugo.api.post('/account/recovery/removal', hugo), {code: 'recovery_in_use'});
});

test('authenticator and backup codes each work once, and a reset does not bypass them', async () => {
    const iris = await server.signUp('iris');
    const recoveryAddress = await addRecoveryAddress(server, iris);
    const {secret, backupCodes} = await turnOnTotp(server, iris);
    await server.advance(MINUTE);

    for (const code of [totpCode(server, secret), backupCodes[0].toUpperCase()]) {
        assert.equal((await signIn(iris, {code})).user.id, iris.id);
        await assert.rejects(signIn(iris, {code}), {code: 'wrong_code'});
    }

    const code = await askForResetCode(iris, recoveryAddress);
    await assert.rejects(reset(iris, code), {code: 'code_needed'});
    await reset(iris, code, {secondCode: backupCodes[1]});
    await assert.rejects(signIn(iris, {password: newPassword}), {code: 'code_needed'});
});

test('guesses at the second step are limited', async () => {
    const joan = await server.signUp('joan');
    const {backupCodes} = await turnOnTotp(server, joan);
    for (let guess = 0; guess < 10; guess++) await assert.rejects(signIn(joan, {code: 'abcdéf'}), {code: 'wrong_code'});
    await assert.rejects(signIn(joan, {code: backupCodes[0]}), {status: 429});
});

test('with a second step, clients get in only by app password, which does not open the app', async () => {
    const karl = await server.signUp('karl');
    const {id, appPassword} = await makeAppPassword(karl);
    await assert.rejects(signIn(karl, {password: appPassword}), {status: 401});
    await turnOnTotp(server, karl);

    await assert.rejects(clientSignIn(karl, karl.password), {code: 'app_password_needed'});
    await clientSignIn(karl, appPassword.replaceAll('-', ' ').toUpperCase());
    const {items} = await karl.api.get('/account/app-passwords');
    assert.ok(items[0].lastUsedAt);
    assert.ok(!JSON.stringify(items).includes(appPassword));

    await karl.api.delete(`/account/app-passwords/${id}`);
    await assert.rejects(clientSignIn(karl, appPassword), {status: 401});
});

test("signing a device out closes its socket, on another process too, and is only its owner's to do", async (t) => {
    const [lena, mona] = await Promise.all([server.signUp('lena'), server.signUp('mona')]);
    const {token} = await signIn(lena, {deviceName: 'Lost phone'});
    const socket = io((await server.startCopy()).url, {auth: {token}, transports: ['websocket']});
    t.after(() => socket.close());
    await once(socket, 'connect');

    const {id} = (await lena.api.get('/account/devices')).items.find(({name}) => name === 'Lost phone');
    await assert.rejects(mona.api.delete(`/account/devices/${id}`), {status: 404});
    const [[reason]] = await Promise.all([once(socket, 'disconnect'), lena.api.delete(`/account/devices/${id}`)]);
    assert.equal(reason, 'io server disconnect');
});
