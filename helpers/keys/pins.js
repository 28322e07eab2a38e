// The key that the user accepted for each address: `{address, fingerprint, earlier, verified, at}`. The record is
// signed and synced, and merged with the device's own copy, so the server can neither forge a pin nor undo one.
import {run} from '@/helpers/crypto/engine';
import {isUnlocked, openedKeys, ownPublicKeys} from './lock';
import {whenOffline} from './offline';

const STORED = 'keys:pins';
const FORMAT = 1;
const SAVE_ATTEMPTS = 4;

/** `unsynced` holds the keys of pins that the server does not have yet, and `signer` the key that signed its record. */
const readLocal = (account) => account.store.get(STORED) ?? {pins: [], signature: '', unsynced: []};
const updateLocal = (account, change) => account.store.set(STORED, {...readLocal(account), ...change});
const byAddress = (pins) => new Map(pins.map((pin) => [pin.address, pin]));

/** Of two pins for one address, the one with the higher `at` holds. */
const merge = (...lists) => [...byAddress(lists.flat().sort((a, b) => a.at - b.at)).values()];

const firstUse = ({address, fingerprint}, at) => ({address, fingerprint, earlier: [], verified: false, at});

async function pull(account) {
    const {version, text, signature} = await account.api.get('/account/pins');
    if (!signature || signature === readLocal(account).signature) return version;
    const [current, ...retired] = ownPublicKeys(account);
    const isSignedBy = (keys) => run('verifyRecord', 'pins', text, signature, keys);
    if (await isSignedBy([current])) {
        updateLocal(account, {signature, signer: current, pins: merge(readLocal(account).pins, JSON.parse(text).pins)});
    } else if (await isSignedBy(retired)) {
        // That key may have leaked, so its word counts for no more than the server's does at a first use.
        const weakest = JSON.parse(text).pins.map((pin) => firstUse(pin, Number.MIN_SAFE_INTEGER));
        updateLocal(account, {signature, signer: null, pins: merge(weakest, readLocal(account).pins)});
    }
    return version;
}

/** @returns {Promise<Map<string, object>>} the pins by address */
export async function loadPins(account) {
    await pull(account).catch(whenOffline());
    return byAddress(readLocal(account).pins);
}

/** Signs and uploads the record. */
async function pushPins(account, attempts = SAVE_ATTEMPTS) {
    const version = await pull(account);
    const {pins, unsynced} = readLocal(account);
    const text = JSON.stringify({format: FORMAT, pins});
    const [signer] = ownPublicKeys(account);
    const signature = (await run('signRecord', 'pins', text, openedKeys(account).privateKeys[0])) ?? '';
    try {
        await account.api.put('/account/pins', {version, text, signature, keys: unsynced});
    } catch (error) {
        if (error.code !== 'keys_changed' || attempts === 1) throw error;
        return pushPins(account, attempts - 1);
    }
    const sent = new Set(unsynced.map(({id}) => id));
    updateLocal(account, {signature, signer, unsynced: readLocal(account).unsynced.filter(({id}) => !sent.has(id))});
}

function isDue(account) {
    const {pins, signer, unsynced} = readLocal(account);
    return unsynced.length > 0 || (pins.length > 0 && signer !== ownPublicKeys(account)[0]);
}

const syncing = new WeakMap();

/** Uploads pins made while locked or offline, or under an earlier key. What fails is tried again the next time. */
export function syncPins(account) {
    const push = () => isUnlocked(account) && isDue(account) && pushPins(account);
    syncing.set(account, Promise.allSettled([Promise.resolve(syncing.get(account)).then(push)]));
    return syncing.get(account);
}

function savePins(account, keys, pins) {
    const local = readLocal(account);
    const added = keys.map(({address, fingerprint, publicKey}) => ({
        id: crypto.randomUUID(),
        address,
        fingerprint,
        publicKey,
    }));
    updateLocal(account, {pins: merge(local.pins, pins), unsynced: [...local.unsynced, ...added]});
    return syncPins(account);
}

/**
 * Pins those of `keys` whose address has no pin. Their time counts backwards, so that they lose to any decision and
 * to any earlier first use, which the server may have kept from this device.
 */
export async function pinOnFirstUse(account, keys) {
    const pinned = byAddress(readLocal(account).pins);
    const fresh = keys.filter(({address, source}) => source !== 'own' && !pinned.has(address));
    const pins = fresh.map((key) => firstUse(key, -Date.now()));
    if (fresh.length > 0) await savePins(account, fresh, pins);
}

/** Records the user's own decision for a key. The one it replaces still verifies old mail. */
export async function pinKey(account, key, choice = {}) {
    const {address, fingerprint} = key;
    const last = (await loadPins(account)).get(address);
    const earlier = last ? [last.fingerprint, ...last.earlier].filter((other) => other !== fingerprint) : [];
    const {verified = last?.fingerprint === fingerprint && last.verified} = choice;
    const at = Math.max(Date.now(), (last?.at ?? 0) + 1);
    await savePins(account, [key], [{address, fingerprint, earlier, verified, at}]);
}
