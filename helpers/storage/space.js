import {createEmitter} from '../emitter';
import {createTurns} from '../turns';

/**
 * Storage under one key of its own, which `wipe` destroys with all that it protects.
 * - `store` holds small JSON values, and reads them without waiting; its writes settle once they are durable.
 * - `blobs` holds bytes.
 * @param disk the platform's part: see disk.js
 */
export async function openSpace(disk) {
    const values = new Map();
    const unwritten = new Map();
    const changes = createEmitter();
    const takeTurn = createTurns();
    let nextRefresh = null;

    // Work that outlives a wipe neither brings anything back nor fails.
    const unlessWiped =
        (work) =>
        async (...args) => {
            try {
                if (!disk.isWiped()) return await work(...args);
            } catch (error) {
                if (!disk.isWiped()) throw error;
            }
        };

    const inTurn = (work) => takeTurn(unlessWiped(work));
    const afterWrites = (read) => takeTurn(() => {}).then(unlessWiped(read));

    function remember(key, value) {
        if (value === undefined) values.delete(key);
        else values.set(key, value);
    }

    async function set(key, value) {
        remember(key, value);
        const written = inTurn(() => (value === undefined ? disk.values.remove(key) : disk.values.put(key, value)));
        unwritten.set(key, written);
        changes.emit();
        await written.finally(() => unwritten.get(key) === written && unwritten.delete(key));
    }

    /** Takes in what another tab has written. All who ask before a reading starts share it. */
    const refresh = () =>
        (nextRefresh ??= inTurn(async () => {
            nextRefresh = null;
            const stored = await disk.values.readAll();
            const changed = [...new Set([...values.keys(), ...stored.keys()])].filter(
                (key) => !unwritten.has(key) && JSON.stringify(values.get(key)) !== JSON.stringify(stored.get(key)),
            );
            for (const key of changed) remember(key, stored.get(key));
            if (changed.length > 0) changes.emit();
        }));

    disk.onOutsideChange(refresh);
    await refresh();
    const startingWith = (prefix, keys) => [...keys].filter((key) => key.startsWith(prefix));

    return {
        store: {
            get: (key) => values.get(key),
            set,
            remove: (key) => set(key, undefined),
            keys: (prefix = '') => startingWith(prefix, values.keys()),
            subscribe: changes.subscribe,
            refresh,
        },
        blobs: {
            put: (key, bytes) => inTurn(() => disk.blobs.put(key, bytes)),
            get: (key) => afterWrites(() => disk.blobs.get(key)),
            remove: (key) => inTurn(() => disk.blobs.remove(key)),
            keys: async (prefix = '') => startingWith(prefix, (await afterWrites(disk.blobs.keys)) ?? []),
        },
        token: disk.token,
        exclusively: disk.exclusively,
        wipe() {
            values.clear();
            return disk.wipe();
        },
    };
}
