import {randomBytes} from 'node:crypto';
import {protectWithSecret, publicKeyFor, unprotectKey} from '../../../common/pgp/privateKeys.js';
import {signKeysChange} from '../../../common/pgp/records.js';
import {lockSharedKeyring} from '../../../helpers/crypto/keyring.js';
import {takeProtectedLink} from '../../support/keys.js';
import {encryptTo} from '../../support/mail.js';
import {newPerson} from '../../support/pgpMail.js';

const WKD = '/.well-known/openpgpkey';
const HASH_OF_OWNER = 'k6jd8csrxr1bke6mwzt46iqo6w8143yw';
const proof = randomBytes(32).toString('base64');
const uniqueName = () => `keys-${randomBytes(5).toString('hex')}`;

async function sharedMailbox({owner, workspaceId, share}) {
    const {id} = await owner.api.post('/mailboxes', {
        workspaceId,
        local: uniqueName(),
        domain: 'sealed.test',
        name: 'Keys',
    });
    await share(id);
    return {id, owner};
}

async function newKeyring(world) {
    const {privateKey} = await newPerson('keys@sealed.test');
    const keys = await lockSharedKeyring([privateKey], [world.owner.publicKey]);
    return {...(await sharedMailbox(world)), privateKey, keyring: {...keys, version: 0, holderIds: [world.owner.id]}};
}

async function aliasKey(world) {
    const {id, owner, privateKey, keyring} = await newKeyring(world);
    await owner.api.put(`/keyrings/${id}`, keyring);
    const {aliases} = await owner.api.post(`/mailboxes/${id}/aliases`, {local: uniqueName(), domain: 'sealed.test'});
    return {address: aliases[0], publicKey: await publicKeyFor(privateKey, {address: aliases[0]})};
}

async function protectedMessage(world) {
    const {id: mailboxId, owner} = await sharedMailbox(world);
    const file = {name: 'mail', bytes: await encryptTo([owner], 'Hello')};
    const ciphertext = await owner.api.upload('/attachments', file, {mailboxId});
    const protection = {version: 1, hint: 'Hint', salt: proof, proof, wrappedKey: proof};
    const to = `${uniqueName()}@outside.example`;
    const {id} = await owner.api.post('/messages', {mailboxId, to: [to], ciphertext, protection});
    return {file, links: `/protected-messages/${id}/links`, ...(await takeProtectedLink(world.server, to))};
}

async function reprotectKey(api, {passphrase}) {
    const user = await api.get('/account');
    const privateKey = await unprotectKey(user.encryptedPrivateKey, passphrase);
    const [encryptedPrivateKey] = await protectWithSecret([privateKey], passphrase);
    const next = {publicKey: user.publicKey, encryptedPrivateKey, keyring: {}};
    return api.put('/account/keys', {...next, signature: await signKeysChange(user, next, privateKey)});
}

const open = (path) => ({needs: 'public', send: (api) => api.get(path)});
const withLink = (needs, send) => ({needs, prepare: protectedMessage, send});

export default {
    routes: {
        [`GET ${WKD}/policy`]: open(`${WKD}/policy`),
        [`GET ${WKD}/hu/{hash}`]: open(`${WKD}/hu/${HASH_OF_OWNER}`),
        [`GET ${WKD}/{domain}/policy`]: open(`${WKD}/letterlock.test/policy`),
        [`GET ${WKD}/{domain}/hu/{hash}`]: open(`${WKD}/letterlock.test/hu/${HASH_OF_OWNER}`),
        'GET /keys/{address}': {needs: 'signedIn', send: (api) => api.get('/keys/owner@letterlock.test')},
        'PUT /keys/{address}': {
            needs: 'manage',
            prepare: aliasKey,
            send: (api, {address, publicKey}) => api.put(`/keys/${address}`, {publicKey}),
        },
        'POST /keys/lookup': {
            needs: 'signedIn',
            send: (api) => api.post('/keys/lookup', {addresses: ['owner@letterlock.test']}),
        },
        'PUT /account/keys': {
            needs: 'signedIn',
            send: (api, _, caller) => (caller.id ? reprotectKey(api, caller) : api.put('/account/keys', {})),
        },
        'GET /account/pins': {needs: 'signedIn', send: (api) => api.get('/account/pins')},
        'PUT /account/pins': {
            needs: 'signedIn',
            send: (api) => api.put('/account/pins', {version: 0, text: '', signature: '', keys: []}),
        },
        'GET /keyrings': {
            needs: 'signedIn',
            prepare: sharedMailbox,
            send: (api) => api.get('/keyrings'),
            shows: ({items}, {id}) => items.some(({resourceId}) => resourceId === id),
        },
        'GET /keyrings/{id}': {needs: 'read', prepare: sharedMailbox, send: (api, {id}) => api.get(`/keyrings/${id}`)},
        'PUT /keyrings/{id}': {
            needs: 'manage',
            prepare: newKeyring,
            send: (api, {id, keyring}) => api.put(`/keyrings/${id}`, keyring),
        },
        'GET /protected-messages/{id}/links': withLink('read', (api, {links}) => api.get(links)),
        'DELETE /protected-messages/{id}/links': withLink('write', (api, {links}) => api.delete(links)),
        'GET /protected/{token}': withLink('public', (api, {path}) => api.get(path)),
        'POST /protected/{token}/key': withLink('public', (api, {path}) => api.post(`${path}/key`, {proof})),
        'POST /protected/{token}/ciphertext': withLink('public', (api, {path}) =>
            api.post(`${path}/ciphertext`, {proof}),
        ),
        'POST /protected/{token}/answers': withLink('public', (api, {path, file}) =>
            api.upload(`${path}/answers`, file, {proof}),
        ),
    },
};
