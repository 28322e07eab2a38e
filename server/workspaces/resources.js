import sql from 'sql-template-tag';
import {tellReaders, tellUser} from '../storage/feed.js';
import {findReaders, requireRole} from './rights.js';

/**
 * Makes a mailbox, drive folder, calendar or address book known to the rights function; call it in the
 * transaction that adds the feature's own row. Without `workspaceId` it is the user's own. Any member may add
 * one to a workspace, and manages it. Below `parentId` it belongs to the parent's owner, and the caller has
 * checked the right to write there.
 */
export async function createResource(ctx, user, {id = null, kind, name, workspaceId = null, parentId = null}) {
    const joinsWorkspace = workspaceId && !parentId;
    if (joinsWorkspace) await requireRole(ctx, user, workspaceId, 'member');
    const owner = parentId
        ? sql`select owner_user_id, workspace_id from resources where id = ${parentId}`
        : sql`select ${workspaceId ? null : user.id}::uuid, ${workspaceId}::uuid`;
    const resource = await ctx.db.row(sql`
        insert into resources (id, kind, name, parent_id, created_at, owner_user_id, workspace_id)
        select coalesce(${id}::uuid, gen_random_uuid()), ${kind}, ${name}, ${parentId}, ${ctx.clock.now()}, owner.*
        from (${owner}) owner
        returning id, kind, name, owner_user_id, workspace_id, parent_id`);
    if (joinsWorkspace) await grantToMaker(ctx, user, resource.id, workspaceId);
    announceResource(ctx, resource);
    return resource;
}

/** Lets a member keep managing what they brought into a workspace. */
export function grantToMaker(ctx, user, resourceId, workspaceId) {
    return ctx.db.run(sql`
        insert into grants (resource_id, user_id, workspace_id, level)
        values (${resourceId}, ${user.id}, ${workspaceId}, 3)
        on conflict (resource_id, user_id) do update set workspace_id = excluded.workspace_id, level = 3`);
}

/** Has the readers' apps load their lists of this kind again, after a change of name, colour or settings. */
export function announceResource(ctx, {id, kind}) {
    tellReaders(ctx, id, 'resources:changed', {kind, resourceId: id});
}

/** The caller has checked the right. */
export async function renameResource(ctx, resourceId, name) {
    const kind = await ctx.db.value(sql`update resources set name = ${name} where id = ${resourceId} returning kind`);
    announceResource(ctx, {id: resourceId, kind});
}

/** Deletes the resource and, by cascade, all it holds. The caller has checked the right. */
export async function deleteResource(ctx, resourceId) {
    const {kind, userIds} = await findReaders(ctx, resourceId);
    await ctx.db.run(sql`delete from resources where id = ${resourceId}`);
    for (const userId of userIds) tellUser(ctx, userId, 'resources:changed', {kind, resourceId});
}
