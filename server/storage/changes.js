// The change feed. A collection is a mail folder, calendar, address book or drive: anything a client syncs.
// Its items carry the change number that last touched them, and removed items leave a tombstone.
import sql, {raw} from 'sql-template-tag';
import {notFound} from '../../common/errors.js';
import {DAY} from '../../common/units.js';
import {publish} from './feed.js';

// A client that was away for longer syncs afresh.
const TOMBSTONE_LIFETIME = 90 * DAY;

export function createCollection(ctx, id, resourceId) {
    return ctx.db.run(sql`insert into collections (id, resource_id) values (${id}, ${resourceId})`);
}

/**
 * The statement behind `raiseChange`, for a feature that makes a whole change in one statement:
 * put it in a WITH clause, and hand its row to `announceChange`.
 */
export function raiseChangeSql(collectionId, addedBytes = 0, condition = sql`true`) {
    return sql`
        update collections set change = change + 1, bytes = bytes + ${addedBytes}
        where id = ${collectionId} and ${condition}
        returning id as collection_id, resource_id, change, bytes`;
}

export function announceChange(ctx, {collectionId, resourceId, change}) {
    publish(ctx, `collection:${collectionId}`, change);
    publish(ctx, 'changed', {collectionId, resourceId});
}

/**
 * Takes the collection's next change number and books the bytes added (or, if negative, freed).
 * The row stays locked until the commit, so changes become visible in the order of their numbers.
 * Call it first in a transaction, and for several collections in the order of their ids.
 */
export async function raiseChange(ctx, collectionId, addedBytes) {
    const raised = await ctx.db.row(raiseChangeSql(collectionId, addedBytes));
    if (!raised) throw notFound();
    announceChange(ctx, raised);
    return raised.change;
}

/** @param {{id: string, key: string}[]} items `key` is what the protocol calls the item: a UID or a DAV name */
export function addTombstones(ctx, collectionId, change, items) {
    return ctx.db.run(sql`
        insert into tombstones (collection_id, change, item_ids, item_keys, removed_at)
        values (${collectionId}, ${change}, ${items.map(({id}) => id)}, ${items.map(({key}) => String(key))},
                ${ctx.clock.now()})`);
}

/** @returns the items removed after change `since`, or null if that is too long ago and the client starts afresh */
export async function removedSince(ctx, collectionId, since) {
    const rows = await ctx.db.rows(sql`
        select item.id, item.key, t.change
        from collections c
        left join tombstones t on t.collection_id = c.id and t.change > ${since}
        left join unnest(t.item_ids, t.item_keys) item (id, key) on true
        where c.id = ${collectionId} and ${since} between c.forgotten_change and c.change
        order by t.change`);
    return rows.length > 0 ? rows.filter(({key}) => key !== null) : null;
}

/** Calls `wake()` when the collection may have changed, in any process. Returns the function that stops it. */
export function watchCollection(ctx, collectionId, wake) {
    const stops = [`collection:${collectionId}`, 'reconnected'].map((topic) => ctx.feed.subscribe(topic, wake));
    return () => stops.forEach((stop) => stop());
}

/** Trims a table with a row for each `change`: one collection at a time, so that it never holds two of their locks. */
export async function forgetOldChanges(ctx, {table, collectionColumn, timeColumn}) {
    const [journal, collectionId] = [raw(table), raw(collectionColumn)];
    const isOld = sql`${raw(timeColumn)} < ${new Date(ctx.clock.now() - TOMBSTONE_LIFETIME)}`;
    for (const id of await ctx.db.column(sql`select distinct ${collectionId} from ${journal} where ${isOld}`)) {
        await ctx.db.run(sql`
            with gone as (delete from ${journal} where ${collectionId} = ${id} and ${isOld} returning change)
            update collections set forgotten_change = greatest(forgotten_change, (select max(change) from gone))
            where id = ${id}`);
    }
}

export const forgetOldTombstones = (ctx) =>
    forgetOldChanges(ctx, {table: 'tombstones', collectionColumn: 'collection_id', timeColumn: 'removed_at'});

/** After a restore, clients hold numbers that would be handed out again. The clock is past all of them. */
export function restartAllChanges(ctx) {
    const fresh = sql`greatest(change + 1, ${ctx.clock.now().getTime()})`;
    return ctx.db.run(sql`update collections set change = ${fresh}, forgotten_change = ${fresh}`);
}
