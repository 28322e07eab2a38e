import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';
import {MAX_COPIED_ITEMS} from '../../common/limits.js';
import {foldText} from '../../common/mail/words.js';
import {requireSpace} from '../accounts/quota.js';
import {requireRoomIn} from './capacity.js';
import {changeItems, raiseItemChange} from './changes.js';
import {checkSameKey} from './encryption.js';
import {findChild, subtreeIdsSql} from './items.js';
import {nameTaken} from './naming.js';
import {requirePlace} from './placing.js';
import {replaceWith} from './replacing.js';

function originalsSql(item, deep) {
    const ids = deep ? subtreeIdsSql(item.id) : sql`array[${item.id}::uuid]`;
    return sql`(select * from drive_items where id = any(${ids}) and trashed_with is null)`;
}

// A copy of a large file shares the original's blob. It has no earlier versions, labels or public link.
function insertCopies(ctx, originals, {item, folder, name, change}) {
    const now = ctx.clock.now();
    // Each new id follows from the old one, so a copy finds its parent's copy without a join.
    const salt = sql`${randomUUID()}::text`;
    return ctx.db.run(sql`
        with placed as materialized (
            select *, md5(${salt} || id)::uuid as copy_id,
                case when id = ${item.id} then ${folder.id} else md5(${salt} || parent_id)::uuid end as copy_parent_id,
                case when id = ${item.id} then ${name} else name end as copy_name,
                case when id = ${item.id} then ${foldText(name)} else search_name end as copy_search_name
            from ${originals} originals
        ), folders as (
            insert into resources (id, kind, name, parent_id, owner_user_id, workspace_id, created_at)
            select copy_id, 'drive_folder', copy_name, copy_parent_id, ${folder.ownerUserId}, ${folder.workspaceId},
                ${now}
            from placed where is_folder
        ), versions as (
            insert into drive_versions (id, file_id, mime, size, saved_at, object_key, inline_bytes)
            select copy_id, copy_id, v.mime, v.size, ${now}, v.object_key, v.inline_bytes
            from placed join drive_versions v on v.id = placed.version_id
        )
        insert into drive_items (id, drive_id, parent_id, is_folder, name, search_name, version_id, mime, size, change,
                                 created_at, modified_at, key_folder_id, properties)
        select copy_id, ${folder.driveId}, copy_parent_id, is_folder, copy_name, copy_search_name,
            case when not is_folder then copy_id end, mime, size, ${change}, ${now}, modified_at, key_folder_id,
            properties
        from placed`);
}

/** Copies an item into a folder; unless `deep`, a folder without what is in it. `onConflict` may be `replace`. */
export function copyItem(ctx, actor, id, {folderId, name, deep, onConflict}, guard) {
    const wishes = [
        {id, needs: 'read'},
        {id: folderId, needs: 'write', kind: 'folder'},
    ];
    return changeItems(ctx, actor, wishes, async (ctx, item, folder) => {
        guard.precondition(item);
        await requirePlace(ctx, actor, item, folder, name, guard);
        const originals = originalsSql(item, deep);
        const {count, bytes, keyFolderIds} = await ctx.db.row(sql`
            select count(*), coalesce(sum(size), 0)::bigint as bytes, array_agg(distinct key_folder_id) as key_folder_ids
            from ${originals} originals`);
        for (const keyFolderId of keyFolderIds) checkSameKey({keyFolderId}, folder);
        if (count > MAX_COPIED_ITEMS) {
            throw new Refusal(507, 'too_many_to_copy', `Copy ${MAX_COPIED_ITEMS} files and folders at most at a time.`);
        }
        await requireSpace(ctx, folder.driveId, bytes);

        const inTheWay = await findChild(ctx, folder, name);
        if (inTheWay && onConflict !== 'replace') throw nameTaken();
        if (inTheWay && (await replaceWith(ctx, actor, inTheWay, item, guard))) return;
        await requireRoomIn(ctx, folder.id);
        const change = await raiseItemChange(ctx, {driveId: folder.driveId, parentId: folder.id}, bytes);
        await insertCopies(ctx, originals, {item, folder, name, change});
    });
}
