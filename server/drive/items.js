// An item is a file or a folder. An opened item also has the actor's `right` on it, its `ownerUserId` or
// `workspaceId`, its drive's counter as `driveChange`, and `hasLocks`: whether anything in its drive is locked.
import sql from 'sql-template-tag';
import {notFound} from '../../common/errors.js';
import {checkRight, rightLevelSql} from '../workspaces/rights.js';

export const ITEM_COLUMNS = sql`
    i.id, i.drive_id, i.parent_id, i.is_folder, i.name, i.version_id as etag, i.mime, i.size, i.change, i.created_at,
    i.modified_at, i.redated, i.label_ids, i.public_token, i.key_folder_id, i.trashed_with`;

/** The resource whose rights hold for the item `i`. */
export const RIGHTS_HOLDER = sql`(case when i.is_folder then i.id else i.parent_id end)`;

/** Leaves out the hidden files in which Finder keeps its notes on each file and folder. */
export const shownSql = (name) => sql`(${name} <> '.DS_Store' and not starts_with(${name}, '._'))`;

/** What lies directly in the item `i` if that is a folder: `{items, folders, newest}`. */
export const CONTENTS = sql`(case when i.is_folder then (
    select json_build_object('items', count(*), 'folders', count(*) filter (where is_folder), 'newest', max(modified_at))
    from drive_items where parent_id = i.id and trashed_with is null and ${shownSql(sql`name`)}) end)`;

/** What an item is found by in its folder, and what its tombstone says. */
export const slotOf = (folderId, name) => `${folderId}/${name}`;

/** An item's id, where `root` stands for the actor's own drive. */
export function itemIdSql(actor, id) {
    if (id !== 'root') return sql`${id}::uuid`;
    return sql`(
        select id from resources where owner_user_id = ${actor.id} and parent_id is null and kind = 'drive_folder')`;
}

/** A subquery of an item and all below it, those in the trash too: `id`, `is_folder`, and `depth` from 0. */
export function subtreeSql(id) {
    return sql`(
        with recursive below (id, is_folder, depth) as (
            select ${id}::uuid, true, 0
            union all
            select child.id, child.is_folder, below.depth + 1
            from below, lateral (select id, is_folder from drive_items where parent_id = below.id offset 0) child
            where below.is_folder
        )
        table below)`;
}

/** The ids in a subtree, as an array for `= any(…)`. */
export const subtreeIdsSql = (id) => sql`array(select id from ${subtreeSql(id)} subtree)`;

/** The ids from the top of the drive down to an item, as an array. */
export function pathIdsSql(id) {
    return sql`(
        with recursive above (id, height) as (
            select ${id}::uuid, 0
            union all
            select (select parent_id from drive_items where id = above.id), height + 1 from above where id is not null
        )
        select array_agg(id order by height desc) from above where id is not null)`;
}

export const pathIdsOf = (ctx, item) => ctx.db.value(sql`select ${pathIdsSql(item.id)}`);

/** Whether anything is locked in the drive of the item `i`. */
export const hasLocksSql = (ctx) =>
    sql`exists (select from drive_locks where drive_id = i.drive_id and expires_at > ${ctx.clock.now()})`;

const openedColumns = (ctx, actor) => sql`
    ${ITEM_COLUMNS}, i.properties, drive.owner_user_id, drive.workspace_id,
    (select change from collections where id = i.drive_id) as drive_change,
    ${hasLocksSql(ctx)} as has_locks, ${rightLevelSql(actor, RIGHTS_HOLDER)} as level`;

/** Checks the right. An item in the trash is found only with `trashed`, and then no other is. */
export async function openItem(ctx, actor, id, needed, {trashed = false, kind} = {}) {
    const item = await ctx.db.row(sql`
        select ${openedColumns(ctx, actor)} from drive_items i join resources drive on drive.id = i.drive_id
        where i.id = ${itemIdSql(actor, id)}`);
    const fits = item && item.trashedWith === (trashed ? item.id : null) && (!kind || kind === kindOf(item));
    if (!fits) throw notFound();
    return {...item, right: checkRight(item.level, needed)};
}

export const kindOf = ({isFolder}) => (isFolder ? 'folder' : 'file');
export const openFile = (ctx, actor, id, needed) => openItem(ctx, actor, id, needed, {kind: 'file'});
export const openFolder = (ctx, actor, id, needed) => openItem(ctx, actor, id, needed, {kind: 'folder'});

/** A subquery that follows names down from a folder as far as they lead: the last item's `id`, and the `steps` to it. */
export function walkSql(actor, folderId, names) {
    return sql`(
        with recursive walk (id, steps) as (
            select ${itemIdSql(actor, folderId)}, 0
            union all
            select (
                select id from drive_items where slot = walk.id::text || '/' || (${names}::text[])[walk.steps + 1]
            ), steps + 1
            from walk where id is not null and steps < ${names.length}
        )
        select * from walk where id is not null order by steps desc limit 1)`;
}

/** The last item that names lead to from a folder, opened for reading, with the `steps` to it. */
export async function openPath(ctx, actor, folderId, names) {
    const item = await ctx.db.row(sql`
        select ${openedColumns(ctx, actor)}, reached.steps
        from ${walkSql(actor, folderId, names)} reached
        join drive_items i using (id) join resources drive on drive.id = i.drive_id`);
    if (!item) throw notFound();
    item.right = checkRight(item.level, 'read');
    return item;
}

/** The item with this name in an opened folder, or null. It has the folder's owner and `hasLocks`. */
export async function findChild(ctx, folder, name) {
    const child = await ctx.db.row(
        sql`select ${ITEM_COLUMNS} from drive_items i where i.slot = ${slotOf(folder.id, name)}`,
    );
    const {ownerUserId, workspaceId, hasLocks} = folder;
    return child ? {...child, ownerUserId, workspaceId, hasLocks} : null;
}

export const ownerOf = ({ownerUserId, workspaceId}) => ownerUserId ?? workspaceId;
