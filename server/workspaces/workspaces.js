import sql from 'sql-template-tag';
import {invalid} from '../../common/errors.js';
import {MAX_WORKSPACES} from '../../common/limits.js';
import {transact} from '../storage/database.js';
import {tellUser} from '../storage/feed.js';
import {requireRole} from './rights.js';

/** Makes changes to one workspace take turns, so that two admins cannot each count on the other staying. */
export function lockWorkspace(ctx, workspaceId) {
    return ctx.db.run(sql`select from workspaces where id = ${workspaceId} for no key update`);
}

/** Has the apps of all members and invitees load the workspace again. */
export async function announceWorkspace(ctx, workspaceId) {
    const userIds = await ctx.db.column(sql`select user_id from memberships where workspace_id = ${workspaceId}`);
    for (const userId of userIds) tellUser(ctx, userId, 'rights:changed', {workspaceId});
}

/** Runs `change(ctx)` for an admin, in the workspace's turn. */
export function changeAsAdmin(ctx, actor, workspaceId, change) {
    return transact(ctx, async (ctx) => {
        await lockWorkspace(ctx, workspaceId);
        await requireRole(ctx, actor, workspaceId, 'admin');
        await announceWorkspace(ctx, workspaceId);
        return change(ctx);
    });
}

export async function requireRoomToJoin(ctx, actor) {
    const joined = await ctx.db.value(
        sql`select count(*) from memberships where user_id = ${actor.id} and joined_at is not null`,
    );
    if (joined >= MAX_WORKSPACES) {
        throw invalid('too_many_workspaces', `You can be in at most ${MAX_WORKSPACES} workspaces. Leave one first.`);
    }
}

/** @returns the new workspace's id */
export function createWorkspace(ctx, actor, {name}) {
    return transact(ctx, async (ctx) => {
        await requireRoomToJoin(ctx, actor);
        const now = ctx.clock.now();
        const id = await ctx.db.value(
            sql`insert into workspaces (name, created_at) values (${name}, ${now}) returning id`,
        );
        await ctx.db.run(sql`
            insert into memberships (workspace_id, user_id, role, joined_at) values (${id}, ${actor.id}, 'admin', ${now})`);
        await ctx.callHooks('onWorkspaceCreated', ctx, actor, {id, name});
        await announceWorkspace(ctx, id);
        return id;
    });
}

export function renameWorkspace(ctx, actor, workspaceId, name) {
    return changeAsAdmin(ctx, actor, workspaceId, async (ctx) => {
        await ctx.db.run(sql`update workspaces set name = ${name} where id = ${workspaceId}`);
    });
}

/** Deletes the workspace with all its mail, files, calendars and contacts. */
export function deleteWorkspace(ctx, actor, workspaceId) {
    return changeAsAdmin(ctx, actor, workspaceId, async (ctx) => {
        await ctx.callHooks('onWorkspaceDeleted', ctx, workspaceId);
        await ctx.db.run(sql`delete from workspaces where id = ${workspaceId}`);
    });
}
