import sql from 'sql-template-tag';
import {rightLevelSql} from '../workspaces/rights.js';
import {CONTENTS, ITEM_COLUMNS} from './items.js';

/** A subquery of the drives in which the actor may have rights: `id`, `owner_user_id` and `workspace_id`. */
export function reachableDrivesSql(actor) {
    return sql`(
        select id, owner_user_id, workspace_id from resources
        where owner_user_id = ${actor.id} and parent_id is null and kind = 'drive_folder'
        union all
        select r.id, r.owner_user_id, r.workspace_id from memberships m,
        lateral (select * from resources where workspace_id = m.workspace_id and parent_id is null offset 0) r
        where m.user_id = ${actor.id} and r.kind = 'drive_folder')`;
}

/** Whether a resource is a drive folder that lies in the trash. */
export function inTrashSql(resourceId) {
    return sql`exists (select from drive_items where id = ${resourceId} and trashed_with is not null)`;
}

/** The highest folders that the actor may read in their workspaces, each with its `level` and `workspaceName`. */
export function listSharedFolders(ctx, actor, {withContents = false} = {}) {
    return ctx.db.rows(sql`
        select *, ${withContents ? CONTENTS : sql`null`} as contents from (
            select ${ITEM_COLUMNS}, i.properties, w.id as workspace_id, w.name as workspace_name,
                (select change from collections where id = i.drive_id) as drive_change,
                ${rightLevelSql(actor, sql`i.id`)} as level
            from drive_items i join resources r using (id) join workspaces w on w.id = r.workspace_id
            where i.trashed_with is null and i.id = any(array(
                select id from ${reachableDrivesSql(actor)} drive
                union
                select g.resource_id from memberships m join grants g using (workspace_id, user_id)
                where m.user_id = ${actor.id}))
            offset 0
        ) i
        where level > 0 and right_level(${actor.id}, parent_id) = 0
        order by lower(workspace_name), workspace_id, lower(name), id`);
}
