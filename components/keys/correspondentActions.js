import i18next from 'i18next';
import {isEmailAddress} from '@/common/addresses';
import {KeyError} from '@/common/pgp/errors';
import {present, showSnackbar} from '@/components/ui';
import {importKey, readKeys} from '@/helpers/keys/importing';
import {pinKey} from '@/helpers/keys/pins';
import {findRecipientKeys} from '@/helpers/keys/recipients';
import {offerKind} from '@/helpers/keys/trust';
import KeyChangeDialog from './KeyChangeDialog';
import {keySources} from './keyFileActions';

const tell = (key, address) => showSnackbar(i18next.t(key, {ns: 'keys', address}));

/** Open messages check their signatures again, too. */
function refresh({queryClient}) {
    queryClient.invalidateQueries({queryKey: ['decrypted']});
    return queryClient.invalidateQueries({queryKey: ['keys']});
}

/** For a key that `findRecipientKeys` reports as changed. */
export async function reviewChangedKey(account, key) {
    const change = {address: key.address, before: key.pin.fingerprint, after: key.fingerprint};
    if (!(await present(KeyChangeDialog, change))) return;
    await pinKey(account, key);
    await refresh(account);
}

export async function markVerified(account, key, verified) {
    await pinKey(account, key, {verified});
    await refresh(account);
}

/** Imports a key for its `address`: in one tap if it is the first, after a question if it replaces another. */
export async function acceptKey(account, key, name) {
    const {address, fingerprint} = key;
    const [known] = await findRecipientKeys(account, [address]);
    const kind = offerKind(key, known);
    if (kind === 'known' && fingerprint !== known.fingerprint) return tell('offer.superseded', address);

    const before = known.pin?.fingerprint ?? known.fingerprint ?? fingerprint;
    if (before !== fingerprint && !(await present(KeyChangeDialog, {address, before, after: fingerprint}))) return;
    await importKey(account, kind === 'known' ? known : key, name);
    await refresh(account);
    tell('offer.imported', address);
}

/** Menu entries that import other people's keys, each for the addresses that it names. */
export const keyImports = (account) =>
    keySources(async (bytes) => {
        const keys = (await readKeys(bytes)).flatMap((key) =>
            key.addresses.filter(isEmailAddress).map((address) => ({...key, address})),
        );
        if (keys.length === 0) throw new KeyError('key_without_address');
        for (const key of keys) await acceptKey(account, key);
    });

/** The message menu's action. `offeredKeys` are those of `openMessage`, if the message was opened by it. */
export async function importSenderKey(account, {address, name}, offeredKeys = []) {
    const [known] = await findRecipientKeys(account, [address]);
    const key = offeredKeys.find((offer) => offer.address === known.address && offer.kind !== 'known') ?? known;
    return key.publicKey ? acceptKey(account, key, name) : tell('offer.none', address);
}
