import sql from 'sql-template-tag';
import {conflict} from '../../common/errors.js';
import {DRIVE_TRASH_TIME} from '../../common/limits.js';
import {foldText} from '../../common/mail/words.js';
import {HOUR} from '../../common/units.js';
import {transact} from '../storage/database.js';
import {announceResource, deleteResource, renameResource} from '../workspaces/resources.js';
import {requireRoomIn} from './capacity.js';
import {bytesHeldBy, changeItems, lockDrives, noteDeparture, raiseItemChange, updateItem} from './changes.js';
import {ownsKey} from './encryption.js';
import {ITEM_COLUMNS, openItem, RIGHTS_HOLDER, subtreeIdsSql} from './items.js';
import {freeName} from './naming.js';
import {requireMovable} from './placing.js';
import {findSuccessor, mergeInto} from './safeSave.js';
import {reachableDrivesSql} from './sharedFolders.js';

// Explorer and Finder delete a folder file by file. What went this shortly before it comes back with it.
const ONE_DELETION = 1 * HOUR;

/** Call it under the drive's lock. */
export async function putInTrash(ctx, item) {
    await noteDeparture(ctx, item);
    const now = ctx.clock.now();
    await ctx.db.run(sql`
        update drive_items set trashed_with = ${item.id}, trashed_at = ${now}
        where id = any(${subtreeIdsSql(item.id)}) and (trashed_with is null or trashed_with = any(array(
            select distinct on (name) id from drive_items
            where parent_id = ${item.id} and trashed_at > ${new Date(now - ONE_DELETION)}
                and not exists (select from drive_items where parent_id = ${item.id} and trashed_with is null)
            order by name, trashed_at desc)))`);
    if (item.isFolder) announceResource(ctx, {id: item.id, kind: 'drive_folder'});
}

export function trashItem(ctx, actor, id, guard = {}) {
    return changeItems(ctx, actor, [{id, needs: 'write'}], async (ctx, item) => {
        await requireMovable(ctx, actor, item, guard);
        const successor = await findSuccessor(ctx, item);
        await (successor ? mergeInto(ctx, successor, item) : putInTrash(ctx, item));
    });
}

async function bringBack(ctx, actor, item) {
    await requireMovable(ctx, actor, item, {});
    const above = await ctx.db.value(sql`select trashed_with from drive_items where id = ${item.parentId}`);
    if (above) await bringBack(ctx, actor, await openItem(ctx, actor, above, 'write', {trashed: true}));

    await requireRoomIn(ctx, item.parentId);
    const name = await freeName(ctx, item.parentId, item);
    const change = await updateItem(ctx, item, sql`name = ${name}, search_name = ${foldText(name)}`);
    // Listings of the folders below have seen some of these go one by one.
    await ctx.db.run(sql`
        update drive_items set trashed_with = null, trashed_at = null, change = ${change}, room_until_change = 0
        where id = any(${subtreeIdsSql(item.id)}) and trashed_with = ${item.id}`);
    if (item.isFolder) await renameResource(ctx, item.id, name);
}

/** Puts an item back, with a number if its name was taken meanwhile, and with its folder if that was deleted too. */
export function restoreItem(ctx, actor, id) {
    return changeItems(ctx, actor, [{id, needs: 'write', trashed: true}], (ctx, item) => bringBack(ctx, actor, item));
}

/**
 * Before a folder is shared, hangs what was deleted from it on the folder above, so that the team never sees that.
 * Refuses if there is no folder above, or if the deleted items need the key that is about to leave.
 */
export async function leaveTrashBehind(ctx, folder) {
    const deleted = await ctx.db.rows(sql`
        select i.id, i.key_folder_id from drive_items i join drive_items above on above.id = i.parent_id
        where i.id = any(${subtreeIdsSql(folder.id)}) and i.trashed_with is not null and above.trashed_with is null`);
    if (deleted.some((item) => !folder.parentId || (item.keyFolderId && !ownsKey(item)))) {
        throw conflict('trash_inside', 'The trash has files from this folder. Restore them, or delete them for good.');
    }
    const ids = deleted.map(({id}) => id);
    await ctx.db.run(sql`
        with folders as (update resources set parent_id = ${folder.parentId} where id = any(${ids}))
        update drive_items set parent_id = ${folder.parentId} where id = any(${ids})`);
}

/** Deletes an item in the trash for good. Call it under the drive's lock. */
export async function destroyItem(ctx, item) {
    await raiseItemChange(ctx, item, -(await bytesHeldBy(ctx, item)));
    await ctx.db.run(sql`delete from drive_items where id = ${item.id}`);
    if (item.isFolder) await deleteResource(ctx, item.id);
}

export function purgeItem(ctx, actor, id) {
    return changeItems(ctx, actor, [{id, needs: 'manage', trashed: true}], destroyItem);
}

// One transaction for each item, so that a large trash keeps nobody waiting.
async function purgeAll(ctx, condition) {
    const inTrash = sql`drive_items i where i.trashed_with = i.id and ${condition}`;
    for (const id of await ctx.db.column(sql`select i.id from ${inTrash}`)) {
        await transact(ctx, async (ctx) => {
            const [driveId] = await lockDrives(ctx, sql`select drive_id from drive_items where id = ${id}`);
            const item = await ctx.db.row(sql`select ${ITEM_COLUMNS} from ${inTrash} and i.id = ${id}`);
            if (item && item.driveId === driveId) await destroyItem(ctx, item);
        });
    }
}

/** Empties the trash of the user's own drive, or of the folders that they manage in a workspace. */
export function emptyTrash(ctx, actor, workspaceId = null) {
    const drives = sql`
        select id from ${reachableDrivesSql(actor)} drive where workspace_id is not distinct from ${workspaceId}::uuid`;
    return purgeAll(ctx, sql`i.drive_id = any(array(${drives})) and right_level(${actor.id}, ${RIGHTS_HOLDER}) = 3`);
}

export function purgeOldTrash(ctx) {
    return purgeAll(ctx, sql`i.trashed_at < ${new Date(ctx.clock.now() - DRIVE_TRASH_TIME)}`);
}
