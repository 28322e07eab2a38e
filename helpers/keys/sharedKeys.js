// Using the keyrings of shared mailboxes and encrypted folders. sharing.js makes and changes them.
import {KeyError} from '@/common/pgp/errors';
import {allows} from '@/common/workspaces/rights';
import {run} from '@/helpers/crypto/engine';
import {cachedMailbox} from '@/helpers/mail/queries';
import {isUnlocked, openedKeys, ownPublicKeys} from './lock';
import {whenOffline} from './offline';

const STORED = 'keys:keyrings';
// A user knows a mailbox by its address, so the same address under another id is not a first sight.
const trustedItem = ({address, resourceId}) => `keys:trusted:${address ?? resourceId}`;
const mailboxItem = (address) => `keys:mailbox:${address}`;

export const knownKeyrings = (account) => account.store.get(STORED) ?? [];

export const holdsKey = (account, {readers}) => readers.some(({userId, holdsKey}) => userId === account.id && holdsKey);

export const trustKeyring = (account, keyring) => account.store.set(trustedItem(keyring), keyring.keys.publicKey);

/** A keyring is trusted as first seen, and after that only if the key we knew vouches for the new one. */
async function withTrust(account, keyring) {
    if (!keyring.keys) return {...keyring, trusted: false};
    const known = account.store.get(trustedItem(keyring));
    if (known === keyring.keys.publicKey) return {...keyring, trusted: true};
    const trusted = !known || (await run('succeeds', keyring.keys, known));
    if (trusted) trustKeyring(account, keyring);
    return {...keyring, trusted};
}

/** The keyrings as the server has them now or, offline, as it last did. */
export async function loadKeyrings(account) {
    const page = await account.api.get('/keyrings').catch(whenOffline(null));
    if (page) account.store.set(STORED, await Promise.all(page.items.map((keyring) => withTrust(account, keyring))));
    return knownKeyrings(account);
}

/** Undefined for the account's own mailbox, whatever the server lists for it. */
export async function findKeyring(account, resourceId) {
    if (!resourceId || cachedMailbox(account, resourceId)?.address === account.address) return undefined;
    return (await loadKeyrings(account)).find((keyring) => keyring.resourceId === resourceId);
}

/** An address never moves to another mailbox, so the device holds the server to the one that it first saw. */
export function rememberAddresses({store}, {address, aliases}) {
    for (const item of [address, ...aliases].map(mailboxItem)) if (!store.get(item)) store.set(item, address);
}

const ownerOf = (account, address) => (address === account.address ? address : account.store.get(mailboxItem(address)));

/** The keyring for mail `from` an address. Undefined for the account's own, whichever mailbox it is said to be in. */
export async function findSenderKeyring(account, {from, mailboxId}) {
    const owner = ownerOf(account, from?.address ?? from);
    if (!owner) return findKeyring(account, mailboxId);
    if (owner === account.address) return undefined;
    return (await loadKeyrings(account)).find((keyring) => keyring.address === owner);
}

export function publicKeyOfKeyring({keys, trusted, name}) {
    if (!keys) throw new KeyError('shared_key_missing', {name});
    if (!trusted) throw new KeyError('shared_key_changed', {name});
    return keys.publicKey;
}

/** @returns {Promise<{privateKeys: string[], holders: string[]}>} */
export async function openShared(account, keyring) {
    if (!holdsKey(account, keyring)) throw new KeyError('shared_key_not_held');
    const {privateKeys, shared} = openedKeys(account);
    const {wrappedSecret} = keyring.keys;
    if (!shared.has(wrappedSecret))
        shared.set(wrappedSecret, await run('openSharedKeyring', keyring.keys, privateKeys));
    return shared.get(wrappedSecret);
}

/** Whom to encrypt a draft or file to: its author, and whoever holds the key of its mailbox or folder. */
export function holderKeys(account, keyring) {
    return [ownPublicKeys(account)[0], ...(keyring?.keys ? [publicKeyOfKeyring(keyring)] : [])];
}

/** The keys that the account signs with now: its own, and the mailbox's if that is a shared one that it writes from. */
export function currentPublicKeys(account, mailboxId) {
    const mailbox = cachedMailbox(account, mailboxId);
    const isShared = mailbox && allows(mailbox.right, 'write') && ownerOf(account, mailbox.address) !== account.address;
    const shared = knownKeyrings(account).filter(
        ({trusted, address}) => isShared && trusted && address === mailbox.address,
    );
    return [ownPublicKeys(account)[0], ...shared.map(({keys}) => keys.publicKey)];
}

/** The account's private keys, and those it holds of the `keyrings`. */
export async function heldKeys(account, keyrings) {
    const held = keyrings.filter((keyring) => holdsKey(account, keyring));
    const shared = await Promise.allSettled(held.map((keyring) => openShared(account, keyring)));
    return [...openedKeys(account).privateKeys, ...shared.flatMap(({value}) => value?.privateKeys ?? [])];
}

/**
 * Runs `open(privateKeys)` with the keys for a mailbox or folder, for all of them without `resourceId`, and with
 * none while locked. The server is asked only if the keys at hand do not fit.
 */
export async function withPrivateKeys(account, resourceId, open) {
    if (!isUnlocked(account)) return open(undefined);
    const concerned = (keyrings) => keyrings.filter((keyring) => !resourceId || keyring.resourceId === resourceId);
    try {
        return await open(await heldKeys(account, concerned(knownKeyrings(account))));
    } catch (error) {
        const keyrings = error.code === 'pgp_no_key' ? concerned(await loadKeyrings(account)) : [];
        if (!keyrings.some(({keys}) => keys)) throw error;
        if (resourceId && !holdsKey(account, keyrings[0])) throw new KeyError('shared_key_not_held');
        return open(await heldKeys(account, keyrings));
    }
}
