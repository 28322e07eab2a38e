import * as openpgp from 'openpgp';
import {joinBytes} from '../mime/bytes.js';
import {SECOND} from '../units.js';
import {failAs} from './errors.js';
import {addressOfUser, minimalKey, parseKey, parseKeys, userIdOf} from './keys.js';
import {inEveryonesPast, READING} from './policy.js';

// The count byte of the standard's own stretching. A random secret needs none; a typed one gets all there is.
const [LEAST_STRETCHING, MOST_STRETCHING] = [0, 255];

export async function isProtected(armoredKey) {
    const key = await parseKey(armoredKey);
    return key.isPrivate() && !key.isDecrypted();
}

/** Takes the passphrase off a private key. Fails for a key that has none, since anyone could have made that. */
export async function unprotectKey(armoredKey, passphrase) {
    const privateKey = await parseKey(armoredKey);
    const opened = await openpgp
        .decryptKey({privateKey, passphrase, config: READING})
        .catch(failAs('wrong_passphrase'));
    return opened.armor();
}

/** As `unprotectKey`, for a key from another program, which may have been left without a passphrase. */
export async function unprotectIfNeeded(armoredKey, passphrase) {
    return (await isProtected(armoredKey)) ? unprotectKey(armoredKey, passphrase) : armoredKey;
}

async function protect(armoredKeys, passphrase, s2kIterationCountByte) {
    const keys = [];
    for (const privateKey of await parseKeys(armoredKeys)) {
        keys.push(await openpgp.encryptKey({privateKey, passphrase, config: {s2kIterationCountByte}}));
    }
    return keys;
}

export async function protectWithSecret(armoredKeys, secret) {
    return (await protect(armoredKeys, secret, LEAST_STRETCHING)).map((key) => key.armor());
}

/** One armored block that any OpenPGP program opens with the passphrase as typed. */
export async function backUpKeys(armoredKeys, passphrase) {
    const packets = joinBytes((await protect(armoredKeys, passphrase, MOST_STRETCHING)).map((key) => key.write()));
    const withChecksum = true;
    return openpgp.armor(openpgp.enums.armor.privateKey, packets, undefined, undefined, undefined, withChecksum);
}

/** Adds the address to a key that lacks it: other programs use a key only for the addresses that it names. */
export async function withAddress(armoredKey, {name, address}) {
    const key = (await parseKey(armoredKey)).clone();
    if (key.users.some((user) => addressOfUser(user) === address)) return armoredKey;
    const expiry = await key.getExpirationTime();
    const {privateKey: renamed} = await openpgp
        .reformatKey({
            privateKey: key,
            userIDs: [userIdOf({name, address})],
            keyExpirationTime: expiry instanceof Date ? (expiry - key.getCreationTime()) / SECOND : 0,
            date: new Date(Math.max(key.getCreationTime(), inEveryonesPast())),
            format: 'object',
            config: READING,
        })
        .catch(failAs('key_cannot_certify'));
    key.users.push(...renamed.users);
    return key.armor();
}

/** The public key of a private one, naming this address and no other. */
export async function publicKeyFor(armoredKey, identity) {
    const binaryKey = await minimalKey(await withAddress(armoredKey, identity), identity.address);
    return (await openpgp.readKey({binaryKey, config: READING})).armor();
}

/** Each key once, in the order of its first copy, with the subkeys and signatures of all its copies. */
export async function mergeKeys(armoredKeys) {
    const merged = new Map();
    for (const key of await parseKeys(armoredKeys)) {
        const earlier = merged.get(key.getFingerprint());
        merged.set(key.getFingerprint(), earlier ? await earlier.update(key) : key);
    }
    return [...merged.values()].map((key) => key.armor());
}
