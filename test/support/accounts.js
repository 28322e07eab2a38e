import * as openpgp from 'openpgp';
import {createClient} from './client.js';

export const DOMAINS = ['letterlock.test', 'sealed.test'];
export const PASSWORD = 'a password for tests';
export const PASSPHRASE = 'a passphrase for tests';

/**
 * Signs up through the API, with a key protected as GnuPG would, and returns the account with its `api` client.
 * `fields` override those of the request.
 */
export async function signUpAt(url, local, fields = {}) {
    const {domain = DOMAINS[0], displayName = local[0].toUpperCase() + local.slice(1), password = PASSWORD} = fields;
    const address = `${local}@${domain}`;
    const {publicKey, privateKey} = await openpgp.generateKey({
        type: 'ecc',
        curve: 'curve25519Legacy',
        userIDs: [{email: address}],
        passphrase: PASSPHRASE,
        config: {s2kIterationCountByte: 0},
    });
    const request = {local, domain, displayName, password, publicKey, encryptedPrivateKey: privateKey, ...fields};
    const {token, user} = await createClient(url).post('/auth/signup', request);
    return {...user, password, passphrase: PASSPHRASE, token, api: createClient(url, token)};
}
