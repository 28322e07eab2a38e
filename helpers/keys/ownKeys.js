// What Settings → Keys does to the account's own keys. Each change opens the keyring with what the user types,
// even while unlocked, and locks it again under a new secret.
import {utf8Bytes} from '@/common/mime/bytes';
import {KeyError} from '@/common/pgp/errors';
import {run} from '@/helpers/crypto/engine';
import {openOwnKeys, ownPublicKeys, requestUnlock, unlock} from './lock';
import {loadPins, syncPins} from './pins';
import {heldKeys, loadKeyrings} from './sharedKeys';

/** Fails unless the credentials open the keys as the server has them now. */
export async function openLatestKeys(account, credentials) {
    await account.refreshUser();
    return openOwnKeys(account, credentials);
}

async function changeKeys(account, credentials, change, passphrase = credentials.passphrase) {
    const keys = await openLatestKeys(account, credentials);
    const current = account.user;
    // Once their signer is retired, the pins of other devices would no longer count as the user's decisions.
    await loadPins(account);
    const {record, secret} = await run('lockKeyring', await change(keys), passphrase);
    const signature = await run('signKeysChange', current, record, keys.privateKeys[0]);
    const user = await account.api.put('/account/keys', {...record, signature});
    await unlock(account, {secret}, user);
    account.setUser(user);
    await syncPins(account);
}

const identityOf = ({address, user}) => ({address, name: user.displayName});

/** @param credentials the current `{passphrase}`, or the `{recoveryCode}` if that is forgotten */
export function changePassphrase(account, credentials, newPassphrase) {
    return changeKeys(account, credentials, ({privateKeys, recovery}) => ({privateKeys, recovery}), newPassphrase);
}

/** @param recovery from the engine's `createRecovery`; it ends any earlier code */
export function saveRecovery(account, passphrase, recovery) {
    return changeKeys(account, {passphrase}, ({privateKeys}) => ({privateKeys, recovery}));
}

export function replaceKey(account, passphrase) {
    return changeKeys(account, {passphrase}, async ({privateKeys, recovery}) => ({
        privateKeys: [await run('generateKey', identityOf(account)), ...privateKeys],
        recovery,
    }));
}

/** Adds unprotected private `keys` to open old mail with. With `useForNewMail` the first becomes the current key. */
export function addKeys(account, passphrase, keys, {useForNewMail}) {
    return changeKeys(account, {passphrase}, async ({privateKeys: [current, ...retired], recovery}) => {
        const first = useForNewMail ? await run('withAddress', keys[0], identityOf(account)) : current;
        return {privateKeys: await run('mergeKeys', [first, current, ...keys, ...retired]), recovery};
    });
}

/** The key to hand to others. One that another device made is believed only once it has been unlocked here. */
export async function provenPublicKey(account) {
    const [known, published] = await run('describeKeys', [ownPublicKeys(account)[0], account.user.publicKey]);
    const isProven = known.fingerprint === published.fingerprint || (await requestUnlock(account));
    if (!isProven) throw new KeyError('keys_locked');
    return ownPublicKeys(account)[0];
}

const keyFile = (name, armored) => ({name, mime: 'application/pgp-keys', bytes: utf8Bytes(armored)});

export const publicKeyFile = (name, publicKey) => keyFile(`${name}.asc`, publicKey);

/** Every key that the account holds, shared ones too, protected by the passphrase as GnuPG would. */
export async function backUpKeys(account, passphrase) {
    await unlock(account, {passphrase});
    const privateKeys = await heldKeys(account, await loadKeyrings(account));
    return keyFile(`${account.address}-private.asc`, await run('backUpKeys', privateKeys, passphrase));
}
