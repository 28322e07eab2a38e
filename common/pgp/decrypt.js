import * as openpgp from 'openpgp';
import {MAX_DECOMPRESSED_BYTES} from '../limits.js';
import {packetsIn} from './armor.js';
import {KeyError} from './errors.js';
import {parseKeys} from './keys.js';
import {allowingForClocks, READING} from './policy.js';
import {bestSignature} from './verify.js';

function reasonFor({message}) {
    if (/maximum decompressed/i.test(message)) return 'pgp_too_large';
    return /unsupported|unknown .*algorithm|non-preferred|not authenticated|no public key encrypted/i.test(message)
        ? 'pgp_unsupported'
        : 'pgp_damaged';
}

async function findSessionKeys(message, privateKeys) {
    const decryptionKeys = await parseKeys(privateKeys);
    try {
        return await openpgp.decryptSessionKeys({message, decryptionKeys, config: READING});
    } catch (error) {
        const isOurs = (keyId) => !keyId.isWildcard() && decryptionKeys.some((key) => key.getKeys(keyId).length > 0);
        const keyIds = message.getEncryptionKeyIDs();
        throw keyIds.length === 0 || keyIds.some(isOurs) ? error : new KeyError('pgp_no_key');
    }
}

/**
 * Decrypts OpenPGP data, armored or not. No plaintext comes out unless all of it is intact.
 * @param {{privateKeys?: string[], sessionKey?: object, publicKeys?: string[], maxBytes?: number}} keys with neither of
 *   the first two, it fails as locked; `publicKeys` check the signature; compressed data may grow to `maxBytes`
 * @returns {Promise<{bytes: Uint8Array, filename: string, signature}>}
 */
export async function decrypt(data, {privateKeys, sessionKey, publicKeys = [], maxBytes = MAX_DECOMPRESSED_BYTES}) {
    if (!privateKeys && !sessionKey) throw new KeyError('keys_locked');
    const verificationKeys = await parseKeys(publicKeys);
    const config = {...READING, maxDecompressedMessageSize: maxBytes};
    try {
        const message = await openpgp.readMessage({binaryMessage: packetsIn(data), config});
        const {
            data: bytes,
            filename,
            signatures,
        } = await openpgp.decrypt({
            message,
            sessionKeys: sessionKey ?? (await findSessionKeys(message, privateKeys)),
            verificationKeys,
            date: allowingForClocks(),
            format: 'binary',
            config,
        });
        return {bytes, filename, signature: await bestSignature(signatures, verificationKeys)};
    } catch (error) {
        throw error instanceof KeyError ? error : new KeyError(reasonFor(error), undefined, error);
    }
}
