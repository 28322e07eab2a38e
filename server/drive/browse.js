// What the app shows, in the shapes of common/drive/schemas.js.
import sql from 'sql-template-tag';
import {searchWords} from '../../common/drive/names.js';
import {DRIVE_TRASH_TIME} from '../../common/limits.js';
import {rightLevelSql, rightName} from '../workspaces/rights.js';
import {changeIn, departuresSince, folderState} from './contents.js';
import {
    CONTENTS,
    ITEM_COLUMNS,
    kindOf,
    openFolder,
    openItem,
    ownerOf,
    pathIdsSql,
    RIGHTS_HOLDER,
    shownSql,
} from './items.js';
import {isMovable} from './placing.js';
import {publicUrlOf} from './publicLinks.js';
import {listSharedFolders, reachableDrivesSql} from './sharedFolders.js';

const FOLDER_PAGE = 5000;
const RESULT_PAGE = 200;
const SHOWN = shownSql(sql`i.name`);

function present(item, parentLevel) {
    const {contents} = item;
    return {
        id: item.id,
        kind: kindOf(item),
        name: item.name,
        ownerId: ownerOf(item),
        workspaceId: item.workspaceId,
        folderId: item.parentId,
        mime: item.mime,
        size: item.size,
        versionId: item.etag,
        labelIds: item.labelIds,
        publicToken: item.publicToken,
        keyFolderId: item.keyFolderId,
        itemCount: contents?.items,
        folderCount: contents?.folders,
        updatedAt: contents?.newest ? new Date(contents.newest) : item.modifiedAt,
        right: rightName(item.level),
        movable: isMovable(item, parentLevel),
    };
}

/** One file or folder, with the way to it. */
export async function describeItem(ctx, actor, id) {
    const item = await openItem(ctx, actor, id, 'read');
    const above = await ctx.db.rows(sql`
        select r.id, r.name, w.name as workspace_name, right_level(${actor.id}, r.id) as level
        from unnest(${pathIdsSql(item.id)}) with ordinality path (id, depth)
        join resources r using (id) left join workspaces w on w.id = r.workspace_id
        order by path.depth`);
    return {
        ...present(item, above.find((folder) => folder.id === item.parentId)?.level),
        parentId: item.parentId,
        workspaceName: above[0].workspaceName,
        publicUrl: item.publicToken && publicUrlOf(ctx, item.publicToken),
        path: above.filter(({level}) => level > 0).map(({id, name}) => ({id, name})),
    };
}

/** The user's own drive, and then the highest folders that they may read in their workspaces. */
export async function listTopFolders(ctx, actor) {
    const [own, shared] = await Promise.all([
        describeItem(ctx, actor, 'root'),
        listSharedFolders(ctx, actor, {withContents: true}),
    ]);
    const describe = (folder) => {
        const {id, name, parentId, workspaceName} = folder;
        return {...present(folder, 0), parentId, workspaceName, publicUrl: null, path: [{id, name}]};
    };
    return [own, ...shared.map(describe)];
}

async function itemsIn(ctx, actor, folder, condition) {
    const rows = await ctx.db.rows(sql`
        select ${ITEM_COLUMNS}, case when i.is_folder then right_level(${actor.id}, i.id) end as level,
            ${CONTENTS} as contents
        from (
            select * from drive_items i
            where i.parent_id = ${folder.id} and i.trashed_with is null and ${SHOWN} and ${condition}
            order by i.name limit ${FOLDER_PAGE}
        ) i`);
    const {ownerUserId, workspaceId, level} = folder;
    return rows.map((row) => present({...row, ownerUserId, workspaceId, level: row.level ?? level}, level));
}

async function changesIn(ctx, actor, folder, state) {
    const since = changeIn(folder, state);
    const departures = await departuresSince(ctx, folder, since);
    // A subfolder's right and contents change without a change to the subfolder itself.
    const items = departures && (await itemsIn(ctx, actor, folder, sql`(i.change > ${since} or i.is_folder)`));
    return items && items.length < FOLDER_PAGE && {items, removedIds: departures.map(({id}) => id)};
}

/** What is in a folder, by name; or, given the `syncToken` of an earlier first page as `since`, what changed. */
export async function listFolder(ctx, actor, {folderId, cursor = '', since, kind}) {
    const folder = await openFolder(ctx, actor, folderId, 'read');
    const syncToken = `${folder.right}:${folderState(folder)}`;
    const [right, state] = since?.split(':') ?? [];
    const changes = right === folder.right && !kind && (await changesIn(ctx, actor, folder, state));
    if (changes) return {...changes, nextCursor: null, syncToken};

    const after = Buffer.from(cursor, 'base64url').toString();
    const ofKind = kind ? sql`i.is_folder = ${kind === 'folder'}` : sql`true`;
    const items = await itemsIn(ctx, actor, folder, sql`i.name > ${after} and ${ofKind}`);
    const nextCursor = items.length === FOLDER_PAGE ? Buffer.from(items.at(-1).name).toString('base64url') : null;
    return {items, nextCursor, syncToken};
}

/** A page of the items in all drives that meet a condition, and on which the actor has at least the level `needed`. */
async function findEverywhere(ctx, actor, {condition, newestBy, needed, offset}, describe = () => {}) {
    const rows = await ctx.db.rows(sql`
        select *, right_level(${actor.id}, parent_id) as parent_level,
            (select name from resources where id = page.parent_id and num_nonnulls(parent_id, workspace_id) > 0)
                as folder_name
        from (
            select * from (
                select i.*, ${rightLevelSql(actor, RIGHTS_HOLDER)} as level
                from (
                    select ${ITEM_COLUMNS}, i.trashed_at, drive.owner_user_id, drive.workspace_id
                    from ${reachableDrivesSql(actor)} drive,
                    lateral (select * from drive_items i where drive_id = drive.id and ${condition} offset 0) i
                    where ${SHOWN} order by ${newestBy} desc, i.id offset 0
                ) i offset 0
            ) rated
            where level >= ${needed} offset ${offset} limit ${RESULT_PAGE + 1}
        ) page`);
    const items = rows.slice(0, RESULT_PAGE).map((row) => ({
        ...present(row, row.parentLevel),
        folderName: row.parentLevel > 0 ? row.folderName : null,
        ...describe(row),
    }));
    return {items, nextCursor: rows.length > RESULT_PAGE ? String(offset + RESULT_PAGE) : null};
}

/** Items whose name holds every word of `q`, ignoring capitals and accents, and that have the label if one is given. */
export function searchDrive(ctx, actor, {q, labelId, cursor}) {
    const patterns = searchWords(q).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    const condition = sql`
        i.trashed_with is null and (i.parent_id is not null or drive.workspace_id is not null)
        and i.search_name like all(${patterns}) and i.label_ids @> ${labelId ? [labelId] : []}`;
    return findEverywhere(ctx, actor, {condition, newestBy: sql`i.modified_at`, needed: 1, offset: cursor});
}

/** What was deleted where the actor may write, latest first. */
export function listTrash(ctx, actor, {cursor}) {
    const wanted = {condition: sql`i.trashed_with = i.id`, newestBy: sql`i.trashed_at`, needed: 2, offset: cursor};
    return findEverywhere(ctx, actor, wanted, ({trashedAt}) => ({
        deletedAt: trashedAt,
        expiresAt: new Date(trashedAt.getTime() + DRIVE_TRASH_TIME),
    }));
}
