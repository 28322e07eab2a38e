// An account's keys as the server keeps them, a "record": `{publicKey, encryptedPrivateKey, keyring}`.
// docs/security.md describes the format. Opened, they are `{secret, privateKeys, recovery}`, current key first.
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {joinBytes, utf8Bytes, utf8Text} from '@/common/mime/bytes';
import {decrypt} from '@/common/pgp/decrypt';
import {encryptToHolders} from '@/common/pgp/encrypt';
import {failAs, KeyError} from '@/common/pgp/errors';
import {generateKey, parseKey, publicKeyOf} from '@/common/pgp/keys';
import {protectWithSecret, unprotectIfNeeded, unprotectKey} from '@/common/pgp/privateKeys';
import {signRecord, verifyRecord} from '@/common/pgp/records';
import {newRecoveryCode, normalizeRecoveryCode} from './recoveryCode';
import {newSalt, stretch} from './stretch';
import {randomBytes, unwrapValue, wrapValue} from './symmetric';

const VERSION = 1;

const sha256 = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
const newSecret = () => toBase64(randomBytes(32));
// Under the same passphrase, the server could put a retired key, which may have leaked, in the current one's place.
const forRetired = (secret) => `${secret} retired`;
const unprotectAll = (armoredKeys, secret) => Promise.all(armoredKeys.map((key) => unprotectKey(key, secret)));
const wrapToKeys = async (value, publicKeys) =>
    toBase64(await encryptToHolders(utf8Bytes(JSON.stringify(value)), publicKeys));
const unwrapWithKeys = async (wrapped, privateKeys) =>
    JSON.parse(utf8Text((await decrypt(fromBase64(wrapped), {privateKeys})).bytes));

// The code is random, and needs no stretching.
const keyOfRecoveryCode = (typed) => sha256(utf8Bytes(normalizeRecoveryCode(typed)));

/**
 * The code guards a key pair of its own, so each new secret can be wrapped to it without the code at hand.
 * Even its public half is kept from the server, which therefore cannot wrap a secret of its own to it.
 */
export async function createRecovery() {
    const code = newRecoveryCode();
    const privateKey = await generateKey({name: 'Recovery'});
    const wrappedKey = await wrapValue(await keyOfRecoveryCode(code), privateKey);
    return {code, recovery: {wrappedKey, publicKey: await publicKeyOf(privateKey)}};
}

/** Makes the record, under a new secret: whoever knew the old one gains nothing from it. */
export async function lockKeyring({privateKeys, recovery = null}, passphrase) {
    const [secret, salt] = [newSecret(), newSalt()];
    const [encryptedPrivateKey] = await protectWithSecret(privateKeys.slice(0, 1), secret);
    const keyring = {
        version: VERSION,
        salt,
        wrappedSecret: await wrapValue(await stretch(passphrase, salt), secret),
        retiredKeys: await protectWithSecret(privateKeys.slice(1), forRetired(secret)),
        recovery: recovery && {
            wrappedKey: recovery.wrappedKey,
            wrappedPublicKey: await wrapValue(fromBase64(secret), recovery.publicKey),
            wrappedSecret: await wrapToKeys(secret, [recovery.publicKey]),
        },
    };
    return {secret, record: {publicKey: await publicKeyOf(privateKeys[0]), encryptedPrivateKey, keyring}};
}

async function secretByPassphrase({salt, wrappedSecret}, passphrase) {
    if (!passphrase) throw new KeyError('wrong_passphrase');
    return unwrapValue(await stretch(passphrase, salt), wrappedSecret).catch(failAs('wrong_passphrase'));
}

async function secretByRecoveryCode({recovery}, code) {
    const key = await keyOfRecoveryCode(code);
    const privateKey = await unwrapValue(key, recovery?.wrappedKey).catch(failAs('wrong_recovery_code'));
    return unwrapWithKeys(recovery.wrappedSecret, [privateKey]);
}

/** Opens a record with one of `passphrase`, `recoveryCode`, or the `secret` of an earlier opening. */
export async function openKeyring({encryptedPrivateKey, keyring}, {passphrase, recoveryCode, secret}) {
    // A key that came without a keyring is protected as GnuPG does it: by the passphrase itself, if at all.
    if (!keyring) {
        secret ??= passphrase;
        return {secret, privateKeys: [await unprotectIfNeeded(encryptedPrivateKey, secret)], recovery: null};
    }
    if (keyring.version !== VERSION) throw new KeyError('keyring_unsupported');

    secret ??= await (recoveryCode !== undefined
        ? secretByRecoveryCode(keyring, recoveryCode)
        : secretByPassphrase(keyring, passphrase));
    return {
        secret,
        privateKeys: [
            await unprotectKey(encryptedPrivateKey, secret),
            ...(await unprotectAll(keyring.retiredKeys, forRetired(secret))),
        ],
        recovery: keyring.recovery && {
            wrappedKey: keyring.recovery.wrappedKey,
            publicKey: await unwrapValue(fromBase64(secret), keyring.recovery.wrappedPublicKey),
        },
    };
}

/**
 * The keys of a shared mailbox or folder, under a new secret that each of `holderKeys` unwraps. The addresses of the
 * `holders` travel with the secret, where the server cannot add to them.
 */
export async function lockSharedKeyring(privateKeys, holderKeys, holders = []) {
    const secret = newSecret();
    const publicKey = await publicKeyOf(privateKeys[0]);
    return {
        publicKey,
        endorsements: await Promise.all(privateKeys.slice(1).map((key) => signRecord('successor', publicKey, key))),
        encryptedPrivateKeys: await protectWithSecret(privateKeys, secret),
        wrappedSecret: await wrapToKeys({secret, holders}, holderKeys),
    };
}

/** @returns {Promise<{privateKeys: string[], holders: string[]}>} */
export async function openSharedKeyring({publicKey, encryptedPrivateKeys, wrappedSecret}, ownKeys) {
    const {secret, holders} = await unwrapWithKeys(wrappedSecret, ownKeys).catch(() => {
        throw new KeyError('shared_key_not_held');
    });
    const privateKeys = await unprotectAll(encryptedPrivateKeys, secret);
    // Anyone can wrap keys to us. Only a holder can have wrapped the one that belongs to the public key.
    if ((await publicKeyOf(privateKeys[0])) !== (await publicKeyOf(publicKey))) throw new KeyError('keys_not_mine');
    return {privateKeys, holders};
}

/** Whether someone who held `earlierKey` made this keyring's current key. */
export async function succeeds({publicKey, endorsements}, earlierKey) {
    const checks = endorsements.map((signature) => verifyRecord('successor', publicKey, signature, [earlierKey]));
    return (await Promise.all(checks)).includes(true);
}

/** The key for what a device keeps of decrypted mail. It comes from a private key, so it is stored nowhere. */
export async function vaultKeyOf(privateKey) {
    const packets = (await parseKey(privateKey)).getKeys().map(({keyPacket}) => keyPacket.write());
    return sha256(joinBytes(['letterlock vault 1', ...packets]));
}
