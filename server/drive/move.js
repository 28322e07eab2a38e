import sql from 'sql-template-tag';
import {invalid} from '../../common/errors.js';
import {foldText} from '../../common/mail/words.js';
import {checkSpace, storageOfResource} from '../accounts/quota.js';
import {announceResource, grantToMaker} from '../workspaces/resources.js';
import {checkRight, requireRole} from '../workspaces/rights.js';
import {announceWorkspace} from '../workspaces/workspaces.js';
import {requireRoomIn} from './capacity.js';
import {bytesHeldBy, changeItems, noteDeparture, raiseItemChange} from './changes.js';
import {checkEncryptedName, checkSameKey, ownsKey} from './encryption.js';
import {findChild, ownerOf, subtreeIdsSql} from './items.js';
import {checkName, freeName, nameTaken} from './naming.js';
import {requireMovable, requirePlace} from './placing.js';
import {replaceWith} from './replacing.js';
import {destroyItem, leaveTrashBehind, putInTrash} from './trash.js';

// Labels, public links and grants are the old owner's.
async function handOver(ctx, item, {ownerUserId, workspaceId}) {
    await ctx.db.run(sql`
        with moved as (
            update drive_items set label_ids = '{}', public_token = null
            where id = any(${subtreeIdsSql(item.id)}) returning id, is_folder
        ), owned as (
            update resources set owner_user_id = ${ownerUserId}, workspace_id = ${workspaceId}
            where id = any(array(select id from moved where is_folder)) returning id
        )
        delete from grants where resource_id = any(array(select id from owned))`);
}

/** @param {{driveId, parentId, name, ownerUserId, workspaceId}} place */
async function relocate(ctx, item, place) {
    const {driveId, parentId, name} = place;
    const changesDrive = driveId !== item.driveId;
    const changesOwner = ownerOf(place) !== ownerOf(item);
    if (changesOwner && place.workspaceId && item.isFolder) await leaveTrashBehind(ctx, item);
    const bytes = changesDrive ? await bytesHeldBy(ctx, item) : 0;
    await noteDeparture(ctx, item, bytes);
    const change = await raiseItemChange(ctx, place, bytes);
    await ctx.db.run(sql`
        update drive_items
        set parent_id = ${parentId}, name = ${name}, search_name = ${foldText(name)}, change = ${change}
        where id = ${item.id}`);
    if (changesDrive) {
        await ctx.db.run(sql`
            update drive_items set drive_id = ${driveId}, change = ${change}, room_until_change = 0
            where id = any(${subtreeIdsSql(item.id)})`);
    }
    if (changesOwner) await handOver(ctx, item, place);
    if (!item.isFolder) return;

    await ctx.db.run(sql`update resources set parent_id = ${parentId}, name = ${name} where id = ${item.id}`);
    announceResource(ctx, {id: item.id, kind: 'drive_folder'});
    // Under another parent, other members may read it.
    for (const workspaceId of new Set(parentId === item.parentId ? [] : [item.workspaceId, place.workspaceId])) {
        if (workspaceId) await announceWorkspace(ctx, workspaceId);
    }
}

/** Runs `work`, and undoes it if it made the storage behind a resource overflow. Both owners may share one payer. */
async function withinQuota(ctx, resourceId, work) {
    const before = await storageOfResource(ctx, resourceId);
    const result = await work();
    const after = await storageOfResource(ctx, resourceId);
    checkSpace(after.quotaBytes - before.usedBytes, after.usedBytes - before.usedBytes);
    return result;
}

// Nothing of a file that was moved over another is lost, except for versions that it had of its own.
async function removeReplacer(ctx, file) {
    await putInTrash(ctx, file);
    if ((await bytesHeldBy(ctx, file)) === file.size) await destroyItem(ctx, file);
}

async function moveInto(ctx, actor, item, folder, {name = item.name, onConflict}, guard) {
    const inTheWay = await findChild(ctx, folder, name);
    if (inTheWay?.id === item.id) return item.id;
    await requireMovable(ctx, actor, item, guard);
    // Otherwise a writer could take things from the team, or gain the right to destroy and publish them.
    if (ownerOf(folder) !== ownerOf(item) || folder.right === 'manage') checkRight(item.level, 'manage');
    if (!ownsKey(item) || folder.keyFolderId) checkSameKey(item, folder);
    await requirePlace(ctx, actor, item, folder, name, guard);

    if (inTheWay && onConflict === 'replace') {
        if (await replaceWith(ctx, actor, inTheWay, item, guard)) {
            await removeReplacer(ctx, item);
            return inTheWay.id;
        }
    } else if (inTheWay && onConflict !== 'keepBoth') {
        throw nameTaken();
    }
    if (folder.id !== item.parentId) await requireRoomIn(ctx, folder.id);
    await relocate(ctx, item, {...folder, parentId: folder.id, name: await freeName(ctx, folder.id, {...item, name})});
    return item.id;
}

/**
 * Moves an item into a folder, under a new `name` if one is given. `onConflict` may be `replace` or `keepBoth`.
 * @returns the id that it has there
 */
export function moveItem(ctx, actor, id, {folderId, ...how}, guard = {}) {
    const wishes = [
        {id, needs: 'write'},
        {id: folderId, needs: 'write', kind: 'folder'},
    ];
    return changeItems(ctx, actor, wishes, (ctx, item, folder) => {
        const move = () => moveInto(ctx, actor, item, folder, how, guard);
        const mayGrow = ownerOf(folder) !== ownerOf(item) || how.onConflict === 'replace';
        return mayGrow ? withinQuota(ctx, folder.driveId, move) : move();
    });
}

function renameItem(ctx, actor, id, name) {
    return changeItems(ctx, actor, [{id, needs: 'write'}], async (ctx, item) => {
        await requireMovable(ctx, actor, item, {});
        if (name === item.name) return item.id;
        checkName(name);
        if (!item.isFolder) checkEncryptedName(item, name);
        if (await findChild(ctx, {id: item.parentId}, name)) throw nameTaken();
        await relocate(ctx, item, {...item, name});
        return item.id;
    });
}

/** Moves a folder to the top of a workspace, where it is a drive of its own. Admins then say who may see it. */
function shareFolder(ctx, actor, id, {workspaceId, name}) {
    return changeItems(ctx, actor, [{id, needs: 'manage'}], async (ctx, folder) => {
        await requireRole(ctx, actor, workspaceId, 'member');
        if (!folder.isFolder) throw invalid('folder_needed', "Move a file into one of the workspace's folders.");
        await requireMovable(ctx, actor, folder, {});
        if (!ownsKey(folder)) checkSameKey(folder, {keyFolderId: null});

        // A folder that was a drive before keeps its counter, which so never runs backwards.
        await ctx.db.run(sql`
            insert into collections (id, resource_id) values (${folder.id}, ${folder.id}) on conflict do nothing`);
        const place = {driveId: folder.id, parentId: null, name: name ?? folder.name, ownerUserId: null, workspaceId};
        await relocate(ctx, folder, place);
        await grantToMaker(ctx, actor, folder.id, workspaceId);
        const bytes = await bytesHeldBy(ctx, folder);
        const {usedBytes, quotaBytes} = await storageOfResource(ctx, folder.id);
        checkSpace(quotaBytes - usedBytes + bytes, bytes);
        return folder.id;
    });
}

/** Carries out what `itemChanges` describes, and returns the item's id. */
export function placeItem(ctx, actor, id, changes) {
    if (changes.folderId) return moveItem(ctx, actor, id, changes);
    if (changes.workspaceId) return shareFolder(ctx, actor, id, changes);
    if (changes.name) return renameItem(ctx, actor, id, changes.name);
    throw invalid('invalid_request', 'Give a name, a folderId or a workspaceId.');
}
