// An entry is `{id, collectionId, name, uid, etag, size, change, modifiedAt, facts}`; an object also has `text`.
// Both are shared between requests and never change, so what is derived from one can be kept in a WeakMap.
// The caller has checked the right by opening the collection.
import {LRUCache} from 'lru-cache';
import sql from 'sql-template-tag';
import {MB} from '../../common/units.js';
import {removedSince} from '../storage/changes.js';
import {currentIndex, mayCache} from '../storage/namedIndex.js';

const CACHED_TEXT_BYTES = 24 * MB;
const BYTES_AROUND_TEXT = 400;

export const ENTRY_COLUMNS = sql`o.id, o.collection_id, o.name, o.uid, o.etag, o.size, o.change, o.modified_at, o.facts`;

const createTextCache = () =>
    new LRUCache({maxSize: CACHED_TEXT_BYTES, sizeCalculation: ({size}) => size + BYTES_AROUND_TEXT});

export function objectsSql(collection, {ids, names, uids}) {
    const keys = (names ?? uids)?.map((key) => collection.id + key);
    const wanted = ids
        ? sql`o.id = any(${ids}) and o.collection_id::text = ${collection.id}`
        : sql`o.collection_id::text || ${names ? sql`o.name` : sql`o.uid`} = any(${keys})`;
    return sql`select ${ENTRY_COLUMNS}, o.text from objects o where ${wanted}`;
}

/** The objects with these `ids`, `names` or `uids`, straight from the database, in no order. */
export const findObjects = (ctx, collection, keys) => ctx.db.rows(objectsSql(collection, keys));

/** The object with this `id`, `name` or `uid`, or null. */
export async function findObject(ctx, collection, {id, name, uid}) {
    const [object] = await findObjects(ctx, collection, {ids: id && [id], names: name && [name], uids: [uid]});
    return object ?? null;
}

/** The id of the collection that holds an object, for a route that is given only the object's. */
export function collectionIdOf(ctx, objectId) {
    return ctx.db.value(sql`select collection_id from objects where id = ${objectId}`);
}

function entriesAfter(ctx, collection, change) {
    return ctx.db.rows(sql`
        select ${ENTRY_COLUMNS} from objects o
        where o.collection_id = ${collection.id} and o.change > ${change} order by o.change`);
}

/**
 * @returns {Promise<{changed: object[], removed: {id, key, change}[]} | null>} entries and tombstones (`key` is the
 * name), or null if `since` is too long ago and the client starts afresh
 */
export async function changesSince(ctx, collection, since) {
    if (since === collection.change) return {changed: [], removed: []};
    const changed = await entriesAfter(ctx, collection, since);
    // A removal has a change number of its own. If the entries bear every number since, nothing was removed.
    const numbers = new Set(changed.map(({change}) => change).filter((change) => change <= collection.change));
    const removed = numbers.size === collection.change - since ? [] : await removedSince(ctx, collection.id, since);
    return removed && {changed, removed};
}

function indexOf(ctx, collection) {
    return currentIndex(ctx, {
        key: collection.id,
        change: collection.change,
        loadAll: () => entriesAfter(ctx, collection, 0),
        async changesSince(since) {
            const changes = await changesSince(ctx, collection, since);
            return changes && {changed: changes.changed, removed: changes.removed.map(({key}) => key)};
        },
    });
}

/** Every entry. While the collection's counter stands, this is the same array and costs no query. */
export async function listEntries(ctx, collection) {
    return (await indexOf(ctx, collection)).entries;
}

/** The entries with these names, in their order; unknown names are left out. */
export async function entriesNamed(ctx, collection, names) {
    const {byName} = await indexOf(ctx, collection);
    return names.flatMap((name) => byName.get(name) ?? []);
}

/**
 * The objects behind entries, from memory where possible; those deleted meanwhile are left out.
 * @param {{id: string, change: number}[]} entries rows of a feature's own join with `objects` do too
 */
export async function readObjects(ctx, collection, entries) {
    const cache = ctx.once(createTextCache);
    const found = entries.map(({id, change}) => {
        const object = cache.get(id);
        return object?.change === change && object.collectionId === collection.id ? object : null;
    });
    const ids = entries.filter((_, at) => !found[at]).map(({id}) => id);
    if (ids.length === 0) return found;

    const loaded = new Map((await findObjects(ctx, collection, {ids})).map((object) => [object.id, object]));
    if (mayCache(ctx)) loaded.forEach((object, id) => cache.set(id, object));
    return entries.flatMap(({id}, at) => found[at] ?? loaded.get(id) ?? []);
}

/** Yields the objects behind entries (with their `size`) a few megabytes at a time, for exports and long answers. */
export async function* readObjectsInBatches(ctx, collection, entries) {
    let batch = [];
    let bytes = 0;
    for (const entry of entries) {
        batch.push(entry);
        bytes += entry.size + BYTES_AROUND_TEXT;
        if (bytes < 2 * MB) continue;
        yield await readObjects(ctx, collection, batch);
        batch = [];
        bytes = 0;
    }
    if (batch.length > 0) yield await readObjects(ctx, collection, batch);
}
