import {LRUCache} from 'lru-cache';

// Each takes about a kilobyte, with the description that DAV keeps of it.
const CACHED_ENTRIES = 120_000;

const createCache = () => new LRUCache({maxSize: CACHED_ENTRIES, sizeCalculation: ({entries}) => entries.length + 1});

/** Whether what `ctx` reads may be remembered. What a transaction sees may yet be rolled back. */
export const mayCache = (ctx) => Boolean(ctx.db.pool);

/**
 * The entries of a folder, calendar or book from memory, brought up to `change`, which the caller has just read.
 * @param {{key: string, change: number, loadAll: Function, changesSince: Function}} source `changesSince(change)`
 * gives `{changed: entries, removed: names}`, or null if it cannot tell
 * @returns {Promise<{entries: object[], byName: Map}>} shared between requests, so never to be changed
 */
export async function currentIndex(ctx, {key, change, loadAll, changesSince}) {
    const cache = ctx.once(createCache);
    const known = cache.get(key);
    if (known?.change === change) return known;

    const changes = known && (await changesSince(known.change));
    let {byName, entries} = changes ? known : {};
    if (!changes || changes.changed.length + changes.removed.length > 0) {
        byName = new Map(byName);
        for (const name of changes?.removed ?? []) byName.delete(name);
        for (const entry of changes?.changed ?? (await loadAll())) byName.set(entry.name, entry);
        entries = [...byName.values()];
    }

    const index = {change, byName, entries};
    if (mayCache(ctx)) cache.set(key, index);
    return index;
}
