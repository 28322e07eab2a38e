// Keys enter and leave as armored text, so that they can cross to a worker or a server unchanged.
import {toBase64} from '@exodus/bytes/base64.js';
import * as openpgp from 'openpgp';
import {normalizeAddress} from '../addresses.js';
import {MAX_AUTOCRYPT_KEY_BYTES} from '../limits.js';
import {MB} from '../units.js';
import {failAs, KeyError} from './errors.js';
import {inEveryonesPast, READING, SENDING} from './policy.js';

const CACHED_TEXT = 4 * MB;

// A parsed key remembers which of its signatures it has checked, and that is most of a small message's time.
const parsed = new Map();
let parsedText = 0;

export function forgetParsedKeys() {
    parsed.clear();
    parsedText = 0;
}

export async function parseKey(armoredKey) {
    if (parsed.has(armoredKey)) return parsed.get(armoredKey);
    const key = await openpgp.readKey({armoredKey, config: READING}).catch(failAs('key_unreadable'));
    if (parsedText > CACHED_TEXT) forgetParsedKeys();
    parsedText += armoredKey.length;
    parsed.set(armoredKey, key);
    return key;
}

export const parseKeys = (armoredKeys) => Promise.all(armoredKeys.map(parseKey));

export const fingerprintOf = async (armoredKey) => (await parseKey(armoredKey)).getFingerprint().toUpperCase();

export const publicKeyOf = async (armoredKey) => (await parseKey(armoredKey)).toPublic().armor();

export const userIdOf = ({name, address}) => ({
    name: (name ?? '').replace(/[<>()@]/g, ' ').trim(),
    email: address ?? '',
});

/** A new private key, unprotected, of the newest kind that GnuPG, RNP and Sequoia all read. */
export async function generateKey(identity) {
    const {privateKey} = await openpgp.generateKey({
        type: 'ecc',
        curve: 'curve25519Legacy',
        userIDs: [userIdOf(identity)],
        date: inEveryonesPast(),
    });
    return privateKey;
}

/** Some programs write a bare address as the user id. */
export const addressOfUser = ({userID}) =>
    normalizeAddress(userID?.email || (/^[^\s@]+@\S+$/.exec(userID?.userID)?.[0] ?? ''));

async function statusOf(key) {
    const encryptsAt = (date) => key.getEncryptionKey(undefined, date, undefined, {...openpgp.config, ...SENDING});
    const works = (attempt) => attempt.then(Boolean, () => false);
    if (await works(encryptsAt(new Date()))) return 'ok';
    if (await works(encryptsAt(null))) return 'expired';
    const subkeys = key.subkeys.map((subkey) => subkey.isRevoked(subkey.bindingSignatures[0]));
    const revoked = await Promise.all([key.isRevoked(), ...subkeys].map(works));
    return revoked.includes(true) ? 'revoked' : 'unsupported';
}

/** `status` says whether mail may be encrypted to the key: ok, expired, revoked or unsupported. */
export async function describeKey(armoredKey) {
    const key = await parseKey(armoredKey);
    const expiry = await key.getExpirationTime();
    return {
        fingerprint: await fingerprintOf(armoredKey),
        name: key.users.find(({userID}) => userID?.name)?.userID.name ?? '',
        addresses: [...new Set(key.users.map(addressOfUser).filter(Boolean))],
        keyIds: key.getKeyIDs().map((keyId) => keyId.toHex()),
        createdAt: key.getCreationTime().toISOString(),
        expiresAt: expiry instanceof Date ? expiry.toISOString() : null,
        status: await statusOf(key),
    };
}

export const describeKeys = (armoredKeys) => Promise.all(armoredKeys.map((key) => describeKey(key).catch(() => null)));

/** The public key as bytes, with one user id and no photos or certifications, as Autocrypt and WKD want it. */
export async function minimalKey(armoredKey, address) {
    const key = (await parseKey(armoredKey)).toPublic().clone();
    const user = key.users.find((user) => addressOfUser(user) === address) ?? key.users.find(({userID}) => userID);
    key.users = user ? [Object.assign(user, {otherCertifications: []})] : [];
    return key.write();
}

/** The header that announces a key, as `buildMessage` takes it; none for a key above `maxBytes`. */
export async function autocryptHeader(armoredKey, address, maxBytes = MAX_AUTOCRYPT_KEY_BYTES) {
    const key = await minimalKey(armoredKey, address);
    const foldable = toBase64(key).replace(/.{1,72}/g, ' $&');
    return key.length > maxBytes ? {} : {Autocrypt: `addr=${address}; keydata=${foldable}`};
}

/** Refuses unless the first is a public key, and the second is its private key. */
export async function checkKeyPair(publicKey, privateKey) {
    const [published, kept] = await parseKeys([publicKey, privateKey]);
    const isPublic = !published.isPrivate() && !publicKey.includes('PRIVATE KEY BLOCK');
    if (!isPublic || !kept.isPrivate() || !published.hasSameFingerprintAs(kept)) throw new KeyError('key_mismatch');
}
