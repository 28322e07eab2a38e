// Which key stands for an address. A key here is what `describeKey` gives, with `address`, `publicKey` and its
// `source`: own, directory, contact, or pinned (a copy kept when it was accepted).
import {normalizeAddress} from '@/common/addresses';
import {MAX_KEY_LOOKUP_ADDRESSES} from '@/common/limits';
import {KeyError} from '@/common/pgp/errors';
import {run} from '@/helpers/crypto/engine';
import {mailboxesQuery} from '@/helpers/mail/queries';
import {ownPublicKeys} from './lock';
import {whenOffline} from './offline';
import {loadPins, pinOnFirstUse} from './pins';
import {knownKeyrings, openShared} from './sharedKeys';

const storedItem = (address) => `keys:known:${address}`;
const ownAliases = (account) => account.queryClient.getQueryData(mailboxesQuery(account).queryKey)?.[0].aliases ?? [];

async function refreshKnownKeys(account, allAddresses) {
    for (let start = 0; start < allAddresses.length; start += MAX_KEY_LOOKUP_ADDRESSES) {
        const addresses = allAddresses.slice(start, start + MAX_KEY_LOOKUP_ADDRESSES);
        const {items} = await account.api.post('/keys/lookup', {addresses});
        for (const address of addresses) {
            const keys = items.filter((item) => item.address === address);
            const isSame = JSON.stringify(keys) === JSON.stringify(account.store.get(storedItem(address)) ?? []);
            if (!isSame) account.store.set(storedItem(address), keys);
        }
    }
}

/** The device knows the keys of its own mailboxes, earlier ones too, better than the directory does. */
async function ownKeysFor(account, address, pin) {
    if (address === account.address) return ownPublicKeys(account);
    // That another address is ours is only the server's word, which must not get round a pin.
    if (pin) return [];
    if (ownAliases(account).includes(address)) return ownPublicKeys(account);

    const keyring = knownKeyrings(account).find((shared) => shared.trusted && shared.address === address);
    if (!keyring) return [];
    const {privateKeys} = await openShared(account, keyring).catch(() => ({privateKeys: []}));
    return [keyring.keys.publicKey, ...(await Promise.all(privateKeys.slice(1).map((key) => run('publicKeyOf', key))))];
}

async function keysFor(account, address, pin) {
    const own = (await ownKeysFor(account, address, pin)).map((publicKey) => ({address, source: 'own', publicKey}));
    const found = [...own, ...(account.store.get(storedItem(address)) ?? [])];
    const described = await Promise.allSettled(found.map(({publicKey}) => run('describeKey', publicKey)));
    return described.flatMap(({value}, index) => (value ? [{...found[index], ...value}] : []));
}

/** Copies of one key may differ in age. Revoking is final, while an expiry can be put off. */
function bestCopy(keys, chosen) {
    const copies = keys.filter(({fingerprint}) => fingerprint === chosen.fingerprint);
    const withStatus = (status) => copies.find((copy) => copy.status === status);
    return withStatus('revoked') ?? withStatus('ok') ?? chosen;
}

function choose(keys, pin) {
    const from = (source) => keys.filter((key) => key.source === source);
    const offered = ['own', 'directory', 'contact'].map(from).find((found) => found.length > 0);
    if (!offered) return null;
    if (offered[0].source === 'own') return offered[0];

    const pinned = offered.find(({fingerprint}) => fingerprint === pin?.fingerprint);
    const key = bestCopy(keys, pinned ?? offered.find(({status}) => status === 'ok') ?? offered[0]);
    return pin && !pinned && key.status === 'ok' ? {...key, status: 'changed'} : key;
}

/**
 * The key to use for each address, with its `pin` and all `keys` known for it. Only the status `ok` encrypts;
 * the others are missing, changed, expired, revoked and unsupported. Offline, it answers as the server last did,
 * but with unchecked in place of missing.
 */
export async function findRecipientKeys(account, typedAddresses) {
    const addresses = [...new Set(typedAddresses.map(normalizeAddress))];
    if (addresses.length === 0) return [];
    const refreshing = refreshKnownKeys(account, addresses).then(() => true, whenOffline(false));
    const [pins, isFresh] = await Promise.all([loadPins(account), refreshing]);
    const none = {status: isFresh ? 'missing' : 'unchecked'};
    return Promise.all(
        addresses.map(async (address) => {
            const pin = pins.get(address) ?? null;
            const keys = await keysFor(account, address, pin);
            return {...(choose(keys, pin) ?? none), address, pin, keys};
        }),
    );
}

/** The public key of each address, pinned from now on. Fails, naming them, if any cannot be encrypted to. */
export async function requireRecipientKeys(account, addresses) {
    const recipients = await findRecipientKeys(account, addresses);
    const blocked = recipients.filter(({status}) => status !== 'ok').map(({address}) => address);
    if (blocked.length > 0) throw new KeyError('recipient_key', {addresses: blocked.join(', ')});
    await pinOnFirstUse(account, recipients);
    return new Map(recipients.map(({address, publicKey}) => [address, publicKey]));
}
