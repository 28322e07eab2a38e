// Call all but `putObjectAtOnce` inside `transact`, beside the statements that keep the feature's derived rows; those
// reference `objects on delete cascade`. The caller has checked the right by opening the collection.
import {hash, randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {conflict, invalid, notFound, Refusal} from '../../common/errors.js';
import {MAX_OBJECT_KEY_BYTES} from '../../common/limits.js';
import {freeBytesSql, requireSpace, storageFull} from '../accounts/quota.js';
import {addTombstones, announceChange, raiseChange, raiseChangeSql} from '../storage/changes.js';
import {columnsOf} from '../storage/columns.js';
import {nullIfConstrained} from '../storage/database.js';
import {findObject, findObjects, objectsSql} from './reading.js';

const EXTENSIONS = {calendar: 'ics', address_book: 'vcf'};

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

const bytesAddedBy = (pairs) => pairs.reduce((sum, {object, previous}) => sum + object.size - (previous?.size ?? 0), 0);

/** Stores `{object, previous}` pairs as one change if the collection's row meets `condition`, and numbers the objects. */
async function write(ctx, collection, pairs, condition) {
    const objects = pairs.map(({object}) => object);
    const given = columnsOf(objects, {
        id: ['uuid', ({id}) => id],
        name: ['text', ({name}) => name],
        uid: ['text', ({uid}) => uid],
        etag: ['text', ({etag}) => etag],
        size: ['int', ({size}) => size],
        text: ['text', ({text}) => text],
        facts: ['text', ({facts}) => facts && JSON.stringify(facts)],
    });
    const raised = await ctx.db.row(sql`
        with raised as (${raiseChangeSql(collection.id, bytesAddedBy(pairs), condition)}), stored as (
            insert into objects (collection_id, change, modified_at, id, name, uid, etag, size, text, facts)
            select collection_id, change, ${objects[0].modifiedAt}, id, name, uid, etag, size, text, facts::jsonb
            from raised, ${given}
            on conflict ((collection_id::text || name)) do update set
                (change, modified_at, uid, etag, size, text, facts) =
                (excluded.change, excluded.modified_at, excluded.uid, excluded.etag, excluded.size, excluded.text,
                 excluded.facts)
        )
        select * from raised`);
    if (!raised) return false;
    announceChange(ctx, raised);
    for (const object of objects) object.change = raised.change;
    return true;
}

const fitsSql = (ctx, collection, pairs) =>
    sql`${bytesAddedBy(pairs)} <= greatest(${freeBytesSql(ctx, collection.id)}, 0)`;

async function store(ctx, collection, pairs) {
    if (!(await write(ctx, collection, pairs, fitsSql(ctx, collection, pairs)))) throw storageFull();
}

/**
 * As `putObject` with a name, in one statement and no transaction, for an object that has no derived rows.
 * @param previous what the caller found under the name after opening the collection
 * @returns null if it takes `putObject` to decide, as when the collection has changed since it was opened
 */
export async function putObjectAtOnce(ctx, collection, given, previous) {
    if (previous && (previous.uid !== given.uid || previous.text === given.text)) return null;
    const pair = {object: describe(ctx, collection, given, previous), previous};
    const condition = sql`change = ${collection.change} and ${fitsSql(ctx, collection, [pair])}`;
    return (await write(ctx, collection, [pair], condition).catch(nullIfConstrained)) ? pair : null;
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
