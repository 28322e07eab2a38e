import {run} from '@/helpers/crypto/engine';
import {loadPins} from './pins';
import {findRecipientKeys, requireRecipientKeys} from './recipients';
import {findKeyring, holderKeys, withPrivateKeys} from './sharedKeys';
import {signatureStatus} from './trust';

/**
 * A standard binary .pgp file, for the account, whoever holds the key of `resourceId`, and any further `addresses`.
 * It needs no passphrase.
 */
export async function encryptBytes(account, bytes, {resourceId, name, addresses = []} = {}) {
    // The format has room for 255 bytes of a name.
    const shortName = [...(name ?? '')].slice(-63).join('');
    const others = await requireRecipientKeys(account, addresses);
    const holders = holderKeys(account, await findKeyring(account, resourceId));
    return run('encryptToHolders', bytes, [...holders, ...others.values()], shortName);
}

export async function decryptBytes(account, data, {resourceId} = {}) {
    const {bytes} = await withPrivateKeys(account, resourceId, (privateKeys) => run('decrypt', data, {privateKeys}));
    return bytes;
}

/** Decrypts a file from anywhere. A file names no sender, so its signature is tried against every pinned key. */
export async function openBytes(account, data) {
    const people = await findRecipientKeys(account, [account.address, ...(await loadPins(account)).keys()]);
    const publicKeys = people.flatMap(({keys}) => keys.map(({publicKey}) => publicKey));
    const {bytes, signature} = await withPrivateKeys(account, null, (privateKeys) =>
        run('decrypt', data, {privateKeys, publicKeys}),
    );
    if (!signature) return {bytes, signature};

    const signer = people.find(({keys}) => keys.some(({fingerprint}) => fingerprint === signature.fingerprint));
    const status = signer ? signatureStatus({...signature, whole: true}, signer) : 'unknown';
    return {bytes, signature: {...signature, status, address: signer?.address}};
}
