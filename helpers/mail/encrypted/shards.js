import {openFromVault, sealForVault} from '@/helpers/keys/vault';

const SHARD = 'mailIndex-v1-shard-';
const PLACES = 'mailIndex-v1-places';
const ENTRIES_PER_SHARD = 200;

/**
 * The index as it lies on the device: sealed by the vault, in shards, so that a new message rewrites only one.
 * `entries` has `{summary, content?}` by message id, and `places` how far each mailbox's change feed was read.
 */
export async function openShards(account) {
    const entries = new Map();
    const shardOf = new Map();
    const unsaved = new Set();
    let filling = {room: 0};
    let whole = true;

    async function read(key) {
        const sealed = await account.blobs.get(key);
        return sealed ? openFromVault(account, sealed) : null;
    }

    for (const key of await account.blobs.keys(SHARD)) {
        const stored = await read(key);
        // Two browser tabs may each have stored the same message.
        const fresh = (stored ?? []).filter(({summary}) => !entries.has(summary.id));
        for (const entry of fresh) {
            entries.set(entry.summary.id, entry);
            shardOf.set(entry.summary.id, key);
        }
        whole &&= stored !== null;
        if (fresh.length !== stored?.length) unsaved.add(key);
        if (fresh.length < ENTRIES_PER_SHARD) filling = {key, room: ENTRIES_PER_SHARD - fresh.length};
    }
    const places = (whole && (await read(PLACES))) || {};

    function takePlace() {
        if (filling.room === 0) filling = {key: SHARD + crypto.randomUUID(), room: ENTRIES_PER_SHARD};
        filling.room -= 1;
        return filling.key;
    }

    return {
        entries,
        places,
        set(entry) {
            const {id} = entry.summary;
            if (!shardOf.has(id)) shardOf.set(id, takePlace());
            entries.set(id, entry);
            unsaved.add(shardOf.get(id));
        },
        remove(id) {
            if (entries.delete(id)) unsaved.add(shardOf.get(id));
        },
        /** The places are written last, so they never claim changes that were not stored. */
        async save() {
            const reached = {...places};
            for (const key of [...unsaved]) {
                unsaved.delete(key);
                const held = [...entries.values()].filter(({summary}) => shardOf.get(summary.id) === key);
                await (held.length > 0
                    ? account.blobs.put(key, await sealForVault(account, held))
                    : account.blobs.remove(key));
            }
            await account.blobs.put(PLACES, await sealForVault(account, reached));
        },
    };
}
