// These routes act on the caller's own account. A row that would spoil it runs on a new account, and only
// borrows from the caller whether they are signed in.
import {randomBytes} from 'node:crypto';
import {addRecoveryAddress, takeCode, totpCode, turnOnTotp} from '../../support/codes.js';

const freshName = () => `u${randomBytes(6).toString('hex')}`;

const open = (send) => ({needs: 'public', send});
const reading = (path) => ({needs: 'signedIn', send: (api) => api.get(path)});

function onOwnAccount(send) {
    let answer;
    return {
        needs: 'signedIn',
        async send(api, {server}, caller) {
            if (caller.token && answer) return answer;
            const account = await server.signUp(freshName());
            return (answer = await send(caller.token ? account.api : api, account, server));
        },
    };
}

const confirmed = (path, fields) => onOwnAccount((api, {password}) => api.post(path, {password, ...fields}));

export default {
    prepare: (world) => world,
    routes: {
        'GET /health': open((api) => api.get('/health')),
        'GET /service': open((api) => api.get('/service')),
        'GET /openapi.json': open((api) => api.get('/openapi.json')),
        'GET /auth/available': open((api) => api.get('/auth/available?local=free&domain=sealed.test')),
        'POST /auth/signup': open((api, {owner: {password, publicKey, encryptedPrivateKey}}) =>
            api.post('/auth/signup', {
                local: freshName(),
                domain: 'sealed.test',
                password,
                publicKey,
                encryptedPrivateKey,
            }),
        ),
        'POST /auth/login': open((api, {owner: {address, password}}) => api.post('/auth/login', {address, password})),
        'POST /auth/reset': open((api, {owner: {address}}) => api.post('/auth/reset', {address})),
        'POST /auth/reset/confirm': open(async (api, {server}) => {
            const account = await server.signUp(freshName());
            const recoveryAddress = await addRecoveryAddress(server, account);
            await api.post('/auth/reset', {address: account.address});
            const code = await takeCode(server, recoveryAddress);
            return api.post('/auth/reset/confirm', {address: account.address, code, newPassword: 'another password'});
        }),
        'POST /auth/logout': onOwnAccount((api) => api.post('/auth/logout')),

        'GET /account': reading('/account'),
        'GET /account/storage': reading('/account/storage'),
        'GET /account/security': reading('/account/security'),
        'GET /account/devices': reading('/account/devices'),
        'GET /account/app-passwords': reading('/account/app-passwords'),
        'GET /account/export': reading('/account/export'),
        'PATCH /account': onOwnAccount((api) => api.patch('/account', {displayName: 'Renamed'})),
        'POST /account/export': {needs: 'signedIn', send: (api) => api.post('/account/export')},
        'GET /account/export/{ticket}': open(async (api, {owner}) =>
            api.get((await owner.api.post('/account/export')).url),
        ),
        'POST /account/deletion': confirmed('/account/deletion'),
        'POST /account/password': confirmed('/account/password', {newPassword: 'another password'}),
        'POST /account/recovery': confirmed('/account/recovery', {address: 'someone@recovery.example'}),
        'POST /account/recovery/removal': confirmed('/account/recovery/removal'),
        'POST /account/recovery/confirm': onOwnAccount(async (api, account, server) => {
            const address = `${account.id}@recovery.example`;
            await account.api.post('/account/recovery', {address, password: account.password});
            return api.post('/account/recovery/confirm', {code: await takeCode(server, address)});
        }),
        'POST /account/second-step/secret': {needs: 'signedIn', send: (api) => api.post('/account/second-step/secret')},
        'POST /account/second-step': onOwnAccount((api, {password}, server) => {
            const secret = 'A'.repeat(32);
            return api.post('/account/second-step', {method: 'totp', password, secret, code: totpCode(server, secret)});
        }),
        'POST /account/second-step/removal': confirmed('/account/second-step/removal'),
        'POST /account/backup-codes': onOwnAccount(async (api, account, server) => {
            await turnOnTotp(server, account);
            return api.post('/account/backup-codes', {password: account.password});
        }),
        'POST /account/app-passwords': confirmed('/account/app-passwords', {name: 'Laptop'}),
        'DELETE /account/app-passwords/{id}': {
            needs: 'owner',
            prepare: ({owner: {api, password}}) => api.post('/account/app-passwords', {name: 'Laptop', password}),
            send: (api, {id}) => api.delete(`/account/app-passwords/${id}`),
        },
        'DELETE /account/devices/{id}': {
            needs: 'owner',
            async prepare({owner: {api, address, password}}) {
                await api.post('/auth/login', {address, password});
                return (await api.get('/account/devices')).items.find(({current}) => !current);
            },
            send: (api, {id}) => api.delete(`/account/devices/${id}`),
        },
    },
};
