// Making and handing on the keyrings of shared mailboxes and encrypted folders.
import i18next from 'i18next';
import {KeyError} from '@/common/pgp/errors';
import {run} from '@/helpers/crypto/engine';
import {showSnackbar} from '@/helpers/notices';
import {requestUnlock} from './lock';
import {requireRecipientKeys} from './recipients';
import {holdsKey, loadKeyrings, openShared, trustKeyring} from './sharedKeys';

const newKeyFor = ({name, address}) => run('generateKey', {name, address});

async function save(account, keyring, privateKeys, holders) {
    const addresses = holders.map(({address}) => address);
    const holderKeys = await requireRecipientKeys(account, addresses);
    const keys = await run('lockSharedKeyring', privateKeys, [...holderKeys.values()], addresses);
    await account.api.put(`/keyrings/${keyring.resourceId}`, {
        ...keys,
        version: keyring.keys?.version ?? 0,
        holderIds: holders.map(({userId}) => userId),
    });
    trustKeyring(account, {...keyring, keys});
}

async function refresh(account) {
    await loadKeyrings(account);
    await account.queryClient.invalidateQueries({queryKey: ['keys']});
}

/** Makes the first key of a mailbox or folder, for everyone who may read it now. It needs no passphrase. */
export async function createSharedKeyring(account, {resourceId}) {
    const keyring = await account.api.get(`/keyrings/${resourceId}`);
    await save(account, keyring, [await newKeyFor(keyring)], keyring.readers);
    // The server named the readers, so the user gets to see them.
    const others = keyring.readers.map(({address}) => address).filter((address) => address !== account.address);
    if (others.length > 0) showSnackbar(i18next.t('keys:shared.given', {addresses: others.join(', ')}));
    await refresh(account);
}

export const mayChange = (account, keyring) =>
    keyring.right === 'manage' && keyring.trusted && holdsKey(account, keyring);

/**
 * Replaces each key that someone has left with, and gives the keys of what they may read to the addresses in
 * `admit`. Nobody is added on the server's word alone. Asks for the passphrase only if there is something to do.
 * @param {{admit?: string | string[], resourceId?: string}} options `resourceId` keeps it to one keyring
 */
export async function updateSharedKeys(account, {admit = [], resourceId} = {}) {
    const admitted = [admit].flat();
    const isAdmitted = (reader) => !reader.holdsKey && admitted.includes(reader.address);
    const due = (await loadKeyrings(account))
        .filter((keyring) => mayChange(account, keyring) && (!resourceId || keyring.resourceId === resourceId))
        .filter(({needsNewKey, readers}) => needsNewKey || readers.some(isAdmitted));
    if (due.length === 0 || !(await requestUnlock(account))) return;

    for (const keyring of due) {
        const {privateKeys: earlier, holders} = await openShared(account, keyring);
        const next = keyring.readers.filter((reader) => reader.holdsKey || isAdmitted(reader));
        const vouchedFor = [account.address, ...holders, ...admitted];
        if (!next.every(({address}) => vouchedFor.includes(address))) throw new KeyError('keys_not_mine');
        const privateKeys = keyring.needsNewKey ? [await newKeyFor(keyring), ...earlier] : earlier;
        await save(account, keyring, privateKeys, next);
    }
    await refresh(account);
}

/** For a keyring that was started afresh, and that the old key therefore does not vouch for. */
export function acceptKeyring(account, keyring) {
    trustKeyring(account, keyring);
    return refresh(account);
}

/** @returns {'create' | 'restart' | 'accept' | 'wait' | 'replace' | 'admit' | null} what is next for this user */
export function needOf(account, keyring) {
    const {keys, readers, right} = keyring;
    if (!keys) return right === 'manage' ? 'create' : null;
    if (right === 'manage' && !readers.some((reader) => reader.holdsKey)) return 'restart';
    if (!keyring.trusted) return 'accept';
    if (!holdsKey(account, keyring)) return 'wait';
    if (right !== 'manage') return null;
    if (keyring.needsNewKey) return 'replace';
    return readers.every((reader) => reader.holdsKey) ? null : 'admit';
}
