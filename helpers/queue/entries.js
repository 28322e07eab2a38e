const FORMAT = 1;

/** The queue as it lies in its storage space. An entry's bytes and files are stored before it, and go after it. */
export function createEntries({store, blobs, files}) {
    const partKey = (entry, index) => `${entry.revision}-${index}`;
    const homeOf = (part) => (part.file ? files : blobs);
    const removeParts = (entry) =>
        Promise.all(entry.parts.map((part, index) => homeOf(part).remove(partKey(entry, index))));

    const all = () =>
        store
            .keys()
            .map(store.get)
            .sort((one, other) => one.order - other.order);

    function describePart([name, content]) {
        if (content instanceof Uint8Array) return {name};
        return {name, file: {name: content.name, mime: content.mime, size: content.size}};
    }

    return {
        all,
        get: store.get,
        /** False once the entry has been removed, or replaced by a newer one with its id. */
        isCurrent: (entry) => store.get(entry.id)?.revision === entry.revision,

        async add({id, kind, payload, parts}) {
            const entry = {
                format: FORMAT,
                id,
                kind,
                payload,
                revision: crypto.randomUUID(),
                createdAt: new Date().toISOString(),
                parts: Object.entries(parts).map(describePart),
            };
            let replaced;
            try {
                for (const [index, part] of entry.parts.entries())
                    await homeOf(part).put(partKey(entry, index), parts[part.name]);
                replaced = store.get(id);
                // The clock orders the entries of several tabs, but may be set back.
                await store.set(id, {...entry, order: Math.max(Date.now(), (all().at(-1)?.order ?? 0) + 1)});
            } catch (error) {
                await Promise.all([store.refresh(), removeParts(entry)]);
                throw error;
            }
            if (replaced) await removeParts(replaced);
        },

        async readParts(entry) {
            const read = async (part, index) => {
                const content = await homeOf(part).get(partKey(entry, index));
                return [part.name, part.file ? {...part.file, ...content} : content];
            };
            return Object.fromEntries(await Promise.all(entry.parts.map(read)));
        },

        setError: (entry, error) => store.set(entry.id, {...entry, error}),

        async remove(entry) {
            await store.remove(entry.id);
            await removeParts(entry);
        },
    };
}
