// What is noted on an item without changing its content: labels, its time, and the properties of DAV clients.
import sql from 'sql-template-tag';
import {requireLabels} from '../labels/labels.js';
import {changeItems, lockDrives, raiseItemChange, updateItem} from './changes.js';
import {RIGHTS_HOLDER} from './items.js';
import {requireUnlocked} from './lockRules.js';

export function setLabel(ctx, actor, id, labelId, isOn) {
    return changeItems(ctx, actor, [{id, needs: 'write'}], async (ctx, item) => {
        const added = isOn ? [labelId] : [];
        await requireLabels(ctx, item, 'drive', added);
        await updateItem(ctx, item, sql`label_ids = array_remove(label_ids, ${labelId}) || ${added}::uuid[]`);
    });
}

const drivesOfSql = (ownerId) => sql`
    select id from resources
    where (owner_user_id = ${ownerId} or workspace_id = ${ownerId}) and parent_id is null and kind = 'drive_folder'`;

/** The folders whose rights hold for the items with this label. */
export function foldersUsingLabel(ctx, {id, scope, ownerId}) {
    if (scope !== 'drive') return [];
    return ctx.db.column(sql`
        select distinct ${RIGHTS_HOLDER} from drive_items i
        where i.drive_id in (${drivesOfSql(ownerId)}) and ${id} = any(i.label_ids)`);
}

export async function dropLabel(ctx, {id, scope, ownerId}) {
    if (scope !== 'drive') return;
    const driveIds = await lockDrives(ctx, drivesOfSql(ownerId));
    const places = await ctx.db.rows(sql`
        select drive_id, parent_id, array_agg(id) as item_ids from drive_items
        where drive_id = any(${driveIds}) and ${id} = any(label_ids) group by drive_id, parent_id`);
    for (const place of places) {
        const change = await raiseItemChange(ctx, place);
        await ctx.db.run(sql`
            update drive_items set label_ids = array_remove(label_ids, ${id}), change = ${change}
            where id = any(${place.itemIds})`);
    }
}

/** @param {Record<string, string | null>} properties null removes one */
export function annotateItem(ctx, actor, id, {modifiedAt = null, properties}, guard) {
    return changeItems(ctx, actor, [{id, needs: 'write'}], async (ctx, item) => {
        guard.precondition(item);
        await requireUnlocked(ctx, actor, item, guard);
        const noted = sql`
            properties = nullif(jsonb_strip_nulls(coalesce(properties, '{}') || ${properties}), '{}'),
            modified_at = coalesce(${modifiedAt}, modified_at), redated = redated or ${modifiedAt !== null}`;
        await updateItem(ctx, item, noted);
    });
}
