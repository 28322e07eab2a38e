// Which accounts are unlocked. Opened keys live in this module's memory, and are never written anywhere.
import {createStore} from 'zustand/vanilla';
import {KeyError} from '@/common/pgp/errors';
import {run} from '@/helpers/crypto/engine';
import {dropSecret} from './biometrics';

const OWN_KEYS = 'keys:own';

/** `requests` are those waiting for the passphrase dialog: `{account, answer(unlocked)}`. */
export const lockState = createStore(() => ({unlockedIds: [], requests: []}));

const opened = new Map();
const listeners = new Set();

function announce({id}) {
    if (lockState.getState().unlockedIds.includes(id) === opened.has(id)) return;
    lockState.setState({unlockedIds: [...opened.keys()]});
    listeners.forEach((listener) => listener(id, opened.has(id)));
}

/** Calls `listener(accountId, unlocked)` on each change. Returns the function that stops it. */
export function onLockChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export const isUnlocked = (account) => opened.has(account.id);

/** @returns {{secret: string, privateKeys: string[], recovery, publicKey: string, shared: Map}} */
export function openedKeys(account) {
    if (!isUnlocked(account)) throw new KeyError('keys_locked');
    return opened.get(account.id);
}

/** The account's public keys, current first: as first seen on this device, or as its last unlocking proved them. */
export function ownPublicKeys(account) {
    if (!account.store.get(OWN_KEYS)) account.store.set(OWN_KEYS, [account.user.publicKey]);
    return account.store.get(OWN_KEYS);
}

/** Opens the keyring with one of `{passphrase}`, `{recoveryCode}` and `{secret}`, and leaves the lock as it is. */
export async function openOwnKeys(account, credentials, record = account.user) {
    const keys = await run('openKeyring', record, credentials);
    const publicKeys = await Promise.all(keys.privateKeys.map((key) => run('publicKeyOf', key)));
    const [known, ...found] = await run('describeKeys', [ownPublicKeys(account)[0], ...publicKeys]);
    // A keyring keeps its old keys, so one without the key that we knew was not made by its owner.
    if (!found.some(({fingerprint}) => fingerprint === known.fingerprint)) throw new KeyError('keys_not_mine');
    return {...keys, publicKeys};
}

export async function unlock(account, credentials, record = account.user) {
    const {publicKeys, ...keys} = await openOwnKeys(account, credentials, record);
    account.store.set(OWN_KEYS, publicKeys);
    opened.set(account.id, {...keys, publicKey: record.publicKey, shared: new Map()});
    announce(account);
    answerUnlockRequests(account);
}

export function lock(account) {
    if (!opened.delete(account.id)) return;
    announce(account);
    account.queryClient.removeQueries({queryKey: ['decrypted']});
    run('forgetParsedKeys');
}

/** Closes the dialog, and tells those who asked for it whether the account is unlocked now. */
export function answerUnlockRequests(account) {
    const {requests} = lockState.getState();
    const isAnswered = (request) => request.account.id === account.id;
    lockState.setState({requests: requests.filter((request) => !isAnswered(request))});
    requests.filter(isAnswered).forEach(({answer}) => answer(isUnlocked(account)));
}

/** Asks for the passphrase if the account is locked. Resolves to whether it is unlocked afterwards. */
export async function requestUnlock(account) {
    if (isUnlocked(account)) return true;
    return new Promise((answer) => lockState.setState(({requests}) => ({requests: [...requests, {account, answer}]})));
}

/** For signing out: leaves nothing on the device that opens the account's keys. */
export async function forgetKeys(account) {
    lock(account);
    answerUnlockRequests(account);
    await dropSecret(account);
}
