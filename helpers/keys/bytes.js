import {run} from '@/helpers/crypto/engine';
import {holderKeys, withPrivateKeys} from './sharedKeys';

/** A standard binary .pgp file, for the account and whoever holds the key of `resourceId`. It needs no passphrase. */
export async function encryptBytes(account, bytes, {resourceId, name} = {}) {
    // The format has room for 255 bytes of a name.
    const shortName = [...(name ?? '')].slice(-63).join('');
    return run('encryptToHolders', bytes, await holderKeys(account, resourceId), shortName);
}

export async function decryptBytes(account, data, {resourceId} = {}) {
    const {bytes} = await withPrivateKeys(account, resourceId, (privateKeys) => run('decrypt', data, {privateKeys}));
    return bytes;
}
