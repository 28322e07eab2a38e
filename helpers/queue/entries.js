import {blobKeysOf, describeParts, readParts, storeParts} from './parts';

const FORMAT = 1;

/**
 * The queue as it lies in its storage space. An entry's parts are stored before it, and go after it. It lies under
 * its revision, so that a tab that has done it cannot remove the newer one that another tab put in its place.
 */
export function createEntries({store, blobs}) {
    const all = () =>
        store
            .keys()
            .map(store.get)
            .sort((one, other) => one.order - other.order);
    const withId = (id) => all().filter((entry) => entry.id === id);

    async function remove(entry) {
        await store.remove(entry.revision);
        await Promise.all(blobKeysOf(entry).map(blobs.remove));
    }

    return {
        all,
        remove,
        get: (id) => withId(id).at(-1),
        /** False once the entry has been removed, or replaced by a newer one with its id. */
        isCurrent: (entry) => store.get(entry.revision) !== undefined,
        readParts: (entry) => readParts(blobs, entry),
        setError: (entry, error) => store.set(entry.revision, {...entry, error}),

        async add({id, kind, payload, parts}) {
            const entry = {
                format: FORMAT,
                id,
                kind,
                payload,
                revision: crypto.randomUUID(),
                createdAt: new Date().toISOString(),
                parts: describeParts(parts),
            };
            const replaced = withId(id);
            try {
                await storeParts(blobs, entry, parts);
                // The clock orders the entries of several tabs, but may be set back.
                const order = Math.max(Date.now(), (all().at(-1)?.order ?? 0) + 1);
                await store.set(entry.revision, {...entry, order});
            } catch (error) {
                await remove(entry);
                throw error;
            }
            await Promise.all(replaced.map(remove));
        },

        /** Removes the parts that were left behind when the app was closed half way through storing an entry. */
        async sweep() {
            await store.refresh();
            const listed = new Set(all().flatMap(blobKeysOf));
            await Promise.all((await blobs.keys()).filter((key) => !listed.has(key)).map(blobs.remove));
        },
    };
}
