import sql from 'sql-template-tag';
import {conflict, invalid, notFound} from '../../common/errors.js';
import {MAX_WORKSPACE_MEMBERS} from '../../common/limits.js';
import {RIGHTS} from '../../common/workspaces/rights.js';
import {transact} from '../storage/database.js';
import {tellUser} from '../storage/feed.js';
import {requireRole} from './rights.js';
import {announceWorkspace, changeAsAdmin, lockWorkspace, requireRoomToJoin} from './workspaces.js';

const membershipSql = (workspaceId, userId) => sql`workspace_id = ${workspaceId} and user_id = ${userId}`;

// Checked after the change, which the refusal then rolls back.
async function finishChange(ctx, workspaceId, userId) {
    const hasAdmin = await ctx.db.value(sql`
        select true from memberships where workspace_id = ${workspaceId} and role = 'admin' and joined_at is not null`);
    if (!hasAdmin) throw conflict('last_admin', 'A workspace needs an admin. Make another member an admin first.');
    await ctx.callHooks('onRightsChanged', ctx, {workspaceId, userId});
}

export function inviteMember(ctx, actor, workspaceId, {address, role}) {
    return changeAsAdmin(ctx, actor, workspaceId, async (ctx) => {
        const userId = await ctx.db.value(sql`select id from users where address = ${address} and active`);
        if (!userId) throw invalid('unknown_user', `${address} has no account here.`, {address});
        const count = await ctx.db.value(sql`select count(*) from memberships where workspace_id = ${workspaceId}`);
        if (count >= MAX_WORKSPACE_MEMBERS) {
            throw invalid('too_many_members', `A workspace has at most ${MAX_WORKSPACE_MEMBERS} members.`);
        }
        const added = await ctx.db.run(sql`
            insert into memberships (workspace_id, user_id, role, invited_by)
            values (${workspaceId}, ${userId}, ${role}, ${actor.id}) on conflict do nothing`);
        if (!added) throw conflict('already_member', `${address} is already a member, or invited.`, {address});
        tellUser(ctx, userId, 'rights:changed', {workspaceId});
    });
}

export function acceptInvitation(ctx, actor, workspaceId) {
    return transact(ctx, async (ctx) => {
        await lockWorkspace(ctx, workspaceId);
        await requireRoomToJoin(ctx, actor);
        const invited = await ctx.db.run(sql`
            update memberships set joined_at = coalesce(joined_at, ${ctx.clock.now()})
            where ${membershipSql(workspaceId, actor.id)}`);
        if (!invited) throw notFound('This invitation was withdrawn.');
        await announceWorkspace(ctx, workspaceId);
        await finishChange(ctx, workspaceId, actor.id);
    });
}

async function setRights(ctx, workspaceId, userId, rights) {
    const resourceIds = Object.keys(rights);
    const levels = Object.values(rights).map((right) => RIGHTS.indexOf(right) + 1);
    const inWorkspace = await ctx.db.run(
        sql`select from resources where id = any(${resourceIds}) and workspace_id = ${workspaceId} for share`,
    );
    if (inWorkspace < resourceIds.length) throw invalid('unknown_resource', 'This is not part of the workspace.');

    await ctx.db.run(sql`delete from grants where user_id = ${userId} and resource_id = any(${resourceIds})`);
    await ctx.db.run(sql`
        insert into grants (workspace_id, user_id, resource_id, level)
        select ${workspaceId}, ${userId}, resource_id, level
        from unnest(${resourceIds}::uuid[], ${levels}::smallint[]) granted (resource_id, level) where level > 0`);
}

export function updateMember(ctx, actor, workspaceId, userId, {role = null, rights = {}}) {
    return changeAsAdmin(ctx, actor, workspaceId, async (ctx) => {
        const found = await ctx.db.run(
            sql`update memberships set role = coalesce(${role}, role) where ${membershipSql(workspaceId, userId)}`,
        );
        if (!found) throw notFound('This person is not a member.');
        await setRights(ctx, workspaceId, userId, rights);
        await finishChange(ctx, workspaceId, userId);
    });
}

/** An admin removes a member or withdraws an invitation; anyone leaves or declines. What they made stays. */
export function removeMember(ctx, actor, workspaceId, userId) {
    return transact(ctx, async (ctx) => {
        await lockWorkspace(ctx, workspaceId);
        if (userId !== actor.id) await requireRole(ctx, actor, workspaceId, 'admin');
        await announceWorkspace(ctx, workspaceId);
        const removed = await ctx.db.run(sql`delete from memberships where ${membershipSql(workspaceId, userId)}`);
        if (!removed) throw notFound('This person is not a member.');
        await finishChange(ctx, workspaceId, userId);
    });
}
