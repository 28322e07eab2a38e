// Call these inside `transact`, beside the statements that keep the feature's derived rows; those reference
// `objects on delete cascade`. The caller has checked the right by opening the collection.
import {hash, randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {conflict, invalid, notFound, Refusal} from '../../common/errors.js';
import {MAX_OBJECT_KEY_BYTES} from '../../common/limits.js';
import {checkSpace, freeBytesSql, requireSpace} from '../accounts/quota.js';
import {addTombstones, announceChange, raiseChange, raiseChangeSql} from '../storage/changes.js';
import {findObject, findObjects, objectsSql} from './reading.js';

const EXTENSIONS = {calendar: 'ics', address_book: 'vcf'};

const totalSize = (objects) => objects.reduce((sum, object) => sum + (object?.size ?? 0), 0);
const uidTaken = ({name}) => conflict('uid_taken', 'Another item here has the same UID.', {name});

/** A precondition for an edit made on the copy with this ETag. */
export const unchangedSince = (etag) => (current) => {
    if (current?.etag !== etag) throw new Refusal(412, 'stale_copy', 'This was changed elsewhere. Load it again.');
};

/** Whether a name or UID is short enough to store. An importer skips an item whose UID is not. */
export const isStorableKey = (key) => Buffer.byteLength(key) <= MAX_OBJECT_KEY_BYTES;

/** Keeps other writers out until the commit: for a change that reads an object before it writes it. */
export async function lockCollection(ctx, collection) {
    if (!(await ctx.db.run(sql`select from collections where id = ${collection.id} for no key update`))) {
        throw notFound();
    }
}

function describe(ctx, collection, {id = randomUUID(), name, uid, text, facts = null}, previous) {
    if (!isStorableKey(uid) || !isStorableKey(name ?? ''))
        throw invalid('uid_too_long', 'The name or UID is too long.');
    return {
        id: previous?.id ?? id,
        collectionId: collection.id,
        name: previous?.name ?? name ?? `${id}.${EXTENSIONS[collection.kind]}`,
        uid,
        etag: hash('sha256', text, 'base64url').slice(0, 22),
        size: Buffer.byteLength(text),
        modifiedAt: ctx.clock.now(),
        facts,
        text,
    };
}

/** Stores `{object, previous}` pairs as one change, and gives each object its change number. */
async function store(ctx, collection, pairs) {
    const objects = pairs.map(({object}) => object);
    const addedBytes = totalSize(objects) - totalSize(pairs.map(({previous}) => previous));
    const [ids, names, uids, etags, sizes, texts] = ['id', 'name', 'uid', 'etag', 'size', 'text'].map((field) =>
        objects.map((object) => object[field]),
    );
    const facts = objects.map((object) => object.facts && JSON.stringify(object.facts));
    const raised = await ctx.db.row(sql`
        with raised as (${raiseChangeSql(collection.id, addedBytes)}), stored as (
            insert into objects (collection_id, change, modified_at, id, name, uid, etag, size, text, facts)
            select raised.collection_id, raised.change, ${objects[0].modifiedAt}, given.*
            from raised, unnest(${ids}::uuid[], ${names}::text[], ${uids}::text[], ${etags}::text[],
                                ${sizes}::integer[], ${texts}::text[], ${facts}::jsonb[]) given
            on conflict ((collection_id::text || name)) do update set
                (change, modified_at, uid, etag, size, text, facts) =
                (excluded.change, excluded.modified_at, excluded.uid, excluded.etag, excluded.size, excluded.text,
                 excluded.facts)
        )
        select *, ${freeBytesSql(ctx, collection.id)} as free_bytes from raised`);
    checkSpace(raised.freeBytes, addedBytes);
    announceChange(ctx, raised);
    for (const object of objects) object.change = raised.change;
}

/**
 * Creates or replaces the object with this `name`, or without a name the one with this `uid`.
 * `precondition(previous)` runs under the lock, and throws to refuse. A new object takes `id` if one is given.
 * @returns {Promise<{object, previous}>} `previous` is null for a new object
 */
export async function putObject(ctx, collection, {precondition, ...given}) {
    await lockCollection(ctx, collection);
    const named = objectsSql(collection, {names: given.name ? [given.name] : []});
    const near = await ctx.db.rows(sql`${objectsSql(collection, {uids: [given.uid]})} union all ${named}`);
    const sameUid = near.find(({uid}) => uid === given.uid);
    const previous = (given.name ? near.find(({name}) => name === given.name) : sameUid) ?? null;
    precondition?.(previous);
    if (sameUid && sameUid.id !== previous?.id) throw uidTaken(sameUid);
    if (previous?.text === given.text) return {object: previous, previous};

    const pair = {object: describe(ctx, collection, given, previous), previous};
    await store(ctx, collection, [pair]);
    return pair;
}

/**
 * Stores a few hundred `{uid, text, facts}` as one change, for imports. One whose UID is there already, or came earlier
 * in the list, is left out unless its text differs and `replaces(given, existing)` says so.
 * @returns {Promise<{given, object, previous}[]>} what was stored
 */
export async function putObjects(ctx, collection, list, {replaces = () => false} = {}) {
    await lockCollection(ctx, collection);
    const found = await findObjects(ctx, collection, {uids: list.map(({uid}) => uid)});
    const stored = new Map(found.map((object) => [object.uid, object]));
    const pairs = new Map();
    for (const given of list) {
        const previous = stored.get(given.uid) ?? null;
        const existing = pairs.get(given.uid)?.object ?? previous;
        if (existing && (existing.text === given.text || !replaces(given, existing))) continue;
        const object = describe(ctx, collection, {uid: given.uid, text: given.text, facts: given.facts}, previous);
        pairs.set(given.uid, {given, object, previous});
    }
    if (pairs.size > 0) await store(ctx, collection, [...pairs.values()]);
    return [...pairs.values()];
}

/** Deletes the object with this `id`, `name` or `uid`, and returns it. */
export async function removeObject(ctx, collection, {precondition, ...key}) {
    await lockCollection(ctx, collection);
    const object = await findObject(ctx, collection, key);
    if (!object) throw notFound();
    precondition?.(object);
    await ctx.db.run(sql`delete from objects where id = ${object.id}`);
    await noteRemoval(ctx, collection, object);
    return object;
}

async function noteRemoval(ctx, collection, {id, name, size}) {
    await addTombstones(ctx, collection.id, await raiseChange(ctx, collection.id, -size), [{id, key: name}]);
}

/** Moves the object with this `id` to another collection, or to another `name`. It keeps its id and derived rows. */
export async function moveObject(ctx, from, to, {id, name, precondition}) {
    for (const collection of from.id < to.id ? [from, to] : [to, from]) await lockCollection(ctx, collection);
    const object = await findObject(ctx, from, {id});
    if (!object) throw notFound();
    precondition?.(object);

    const sameUid = await findObject(ctx, to, {uid: object.uid});
    if (sameUid && sameUid.id !== id) throw uidTaken(sameUid);
    const namesake = await findObject(ctx, to, {name: name ?? object.name});
    if (namesake?.id === id) return object;
    if (namesake && name) throw conflict('name_taken', 'Another item there has this name.');
    const newName = namesake ? `${randomUUID()}.${EXTENSIONS[to.kind]}` : (name ?? object.name);
    if ((from.ownerUserId ?? from.workspaceId) !== (to.ownerUserId ?? to.workspaceId)) {
        await requireSpace(ctx, to.id, object.size);
    }

    await noteRemoval(ctx, from, object);
    const change = await raiseChange(ctx, to.id, object.size);
    await ctx.db.run(sql`
        update objects set collection_id = ${to.id}, name = ${newName}, change = ${change} where id = ${id}`);
    return {...object, collectionId: to.id, name: newName, change};
}
