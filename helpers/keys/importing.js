import {utf8Bytes, utf8Text} from '@/common/mime/bytes';
import {KeyError} from '@/common/pgp/errors';
import {saveKeyOnContact} from '@/helpers/contacts/queries';
import {run} from '@/helpers/crypto/engine';
import {pinKey} from './pins';
import {findRecipientKeys} from './recipients';

/** The keys in a file's bytes or a pasted text; at least one. */
export async function readKeys(source) {
    const keys = await run('keysInFile', typeof source === 'string' ? utf8Bytes(source) : source);
    if (keys.length === 0) throw new KeyError('key_unreadable');
    return keys;
}

/** The first key in a file or text, without any private part. */
export const readPublicKey = async (source) => (await readKeys(source))[0].publicKey;

/** Stores a correspondent's key on their contact, and makes it the one trusted for their address. */
export async function importKey(account, key, name) {
    const [{keys}] = await findRecipientKeys(account, [key.address]);
    // Anyone can send a copy that leaves a revocation out, so a copy only ever adds to those at hand.
    const copies = [...keys, key]
        .filter(({fingerprint}) => fingerprint === key.fingerprint)
        .map((copy) => copy.publicKey);
    const [publicKey] = await run('mergeKeys', copies);
    await saveKeyOnContact(account, {address: key.address, name: name || key.name, publicKey});
    await pinKey(account, {...key, publicKey});
}

function exportedKeyring(bytes) {
    try {
        const record = JSON.parse(utf8Text(bytes));
        return record.encryptedPrivateKey ? record : null;
    } catch {
        return null;
    }
}

/**
 * The private keys in another program's export, or in the keyring.json of an account's export.
 * @returns {Promise<{key, isProtected: boolean, open: (passphrase) => Promise<string[]>}>} `key` describes the first
 */
export async function readPrivateKeys(bytes) {
    const record = exportedKeyring(bytes);
    const keys = (await readKeys(record?.encryptedPrivateKey ?? bytes)).filter(({privateKey}) => privateKey);
    if (keys.length === 0) throw new KeyError('key_not_private');
    const protections = await Promise.all(keys.map(({privateKey}) => run('isProtected', privateKey)));
    return {
        key: keys[0],
        isProtected: protections.includes(true),
        open: async (passphrase) =>
            record
                ? (await run('openKeyring', record, {passphrase})).privateKeys
                : Promise.all(keys.map(({privateKey}) => run('unprotectIfNeeded', privateKey, passphrase))),
    };
}
