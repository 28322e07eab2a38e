// Bytes in and out, uncompressed: streams, armor and compression each take longer than the cipher.
import {toBase64} from '@exodus/bytes/base64.js';
import * as openpgp from 'openpgp';
import {failAs} from './errors.js';
import {parseKey, parseKeys} from './keys.js';
import {ANY_TIME, READING, SENDING} from './policy.js';

const distinct = (keys) => [...new Map(keys.map((key) => [key.getFingerprint(), key])).values()];

/** Encrypts what a key's own holders keep: drafts, files and stored mail. These must work after the key expires. */
export async function encryptToHolders(bytes, publicKeys, filename = '') {
    const message = await openpgp.createMessage({binary: bytes, filename});
    const encryptionKeys = distinct(await parseKeys(publicKeys));
    return openpgp
        .encrypt({message, encryptionKeys, date: ANY_TIME, format: 'binary', config: READING})
        .catch(failAs('own_key_unusable'));
}

/**
 * Encrypts mail, and signs it if there is a `signingKey`. Each of `blindKeys` gets a key packet that is not part
 * of the ciphertext: put before it, the packet makes that reader's own copy, and no other copy shows them.
 */
export async function encryptToRecipients(bytes, {publicKeys, blindKeys = [], signingKey}) {
    const [encryptionKeys, blind] = [distinct(await parseKeys(publicKeys)), await parseKeys(blindKeys)];
    const options = {format: 'binary', config: SENDING};
    const sessionKey = await openpgp.generateSessionKey({
        encryptionKeys: [...encryptionKeys, ...blind],
        config: SENDING,
    });
    const ciphertext = await openpgp.encrypt({
        message: await openpgp.createMessage({binary: bytes}),
        signingKeys: signingKey && (await parseKey(signingKey)),
        encryptionKeys,
        sessionKey,
        ...options,
    });
    const keyPackets = await Promise.all(
        blind.map((key) => openpgp.encryptSessionKey({...sessionKey, encryptionKeys: key, ...options})),
    );
    return {ciphertext, sessionKey, keyPackets: keyPackets.map((packet) => toBase64(packet))};
}
