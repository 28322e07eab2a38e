// Every change to a drive holds the lock on its counter, so its tree cannot shift underneath.
import sql from 'sql-template-tag';
import {addTombstones, announceChange, raiseChangeSql} from '../storage/changes.js';
import {transact} from '../storage/database.js';
import {itemIdSql, openItem, slotOf, subtreeIdsSql} from './items.js';

/** Locks the drives that a subquery names, and returns their ids. */
export function lockDrives(ctx, driveIdsSql) {
    return ctx.db.column(sql`
        select id from collections where id = any(array(${driveIdsSql})) order by id for no key update`);
}

async function openLocked(ctx, actor, wishes) {
    const ids = wishes.map(({id}) => itemIdSql(actor, id)).reduce((list, id) => sql`${list}, ${id}`);
    const locked = await lockDrives(ctx, sql`select drive_id from drive_items where id in (${ids})`);
    const items = [];
    for (const {id, needs, ...options} of wishes) items.push(await openItem(ctx, actor, id, needs, options));
    // One of them may have moved to another drive while we waited.
    return items.every(({driveId}) => locked.includes(driveId)) ? items : openLocked(ctx, actor, wishes);
}

/**
 * Runs `work(ctx, ...items)` in a transaction, with the items opened under their drives' locks.
 * @param {{id: string, needs: string, kind?: 'file' | 'folder', trashed?: boolean}[]} wishes
 */
export function changeItems(ctx, actor, wishes, work) {
    return transact(ctx, async (ctx) => work(ctx, ...(await openLocked(ctx, actor, wishes))));
}

/** The apps are told which folder changed: some of its readers may have no right on the drive above it. */
export function announceFolderChange(ctx, raised, folderId) {
    announceChange(ctx, {...raised, resourceId: folderId});
}

/** Takes the change number for an item at this place, and books the bytes added or freed. */
export async function raiseItemChange(ctx, {driveId, parentId}, addedBytes) {
    const raised = await ctx.db.row(raiseChangeSql(driveId, addedBytes));
    announceFolderChange(ctx, raised, parentId ?? driveId);
    return raised.change;
}

/** Changes columns of an item as one change, and returns its number. */
export async function updateItem(ctx, item, assignments, addedBytes) {
    const change = await raiseItemChange(ctx, item, addedBytes);
    await ctx.db.run(sql`update drive_items set change = ${change}, ${assignments} where id = ${item.id}`);
    return change;
}

/** Tells syncing clients that the item is no longer in its folder under its name. */
export async function noteDeparture(ctx, item, freedBytes = 0) {
    const change = await raiseItemChange(ctx, item, -freedBytes);
    await addTombstones(ctx, item.driveId, change, [{id: item.id, key: slotOf(item.parentId, item.name)}]);
    // RFC 4918 §7.6: locks stay behind.
    if (item.hasLocks) await ctx.db.run(sql`delete from drive_locks where item_id = any(${subtreeIdsSql(item.id)})`);
}

/** What an item counts against the quota, with all its versions and all below it. */
export function bytesHeldBy(ctx, item) {
    return ctx.db.value(sql`
        select coalesce(sum(size), 0)::bigint from drive_versions where file_id = any(${subtreeIdsSql(item.id)})`);
}
