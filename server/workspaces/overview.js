// What the workspace screens show.
import sql from 'sql-template-tag';
import {RIGHTS} from '../../common/workspaces/rights.js';
import {inTrashSql} from '../drive/sharedFolders.js';
import {requireRole, rightLevelSql} from './rights.js';

const rightNameSql = (level) => sql`(${RIGHTS}::text[])[${level}]`;

/** The actor's workspaces and open invitations, or the one with `workspaceId`. */
export function listWorkspaces(ctx, actor, workspaceId = null) {
    return ctx.db.rows(sql`
        select w.id, w.name, mine.role, mine.joined_at is not null as joined, inviter.address as invited_by, team.*
        from memberships mine
        join workspaces w on w.id = mine.workspace_id
        left join users inviter on inviter.id = mine.invited_by,
        lateral (
            select array_agg(user_id order by joined_at) filter (where role = 'admin') as admin_user_ids,
                count(*) as member_count
            from memberships where workspace_id = w.id and joined_at is not null
        ) team
        where mine.user_id = ${actor.id} and w.id = coalesce(${workspaceId}, w.id)
        order by lower(w.name), w.id`);
}

// An invitation alone does not reveal the invitee's name.
function listMembers(ctx, actor, workspaceId, isAdmin) {
    return ctx.db.rows(sql`
        select m.workspace_id, m.user_id, u.address, m.role, m.joined_at is not null as joined,
            case when m.joined_at is null then '' else u.display_name end as display_name,
            (
                select coalesce(jsonb_object_agg(g.resource_id, ${rightNameSql(sql`g.level`)}), '{}') from grants g
                where g.workspace_id = m.workspace_id and g.user_id = m.user_id
                    and (${isAdmin} or g.user_id = ${actor.id})
            ) as rights
        from memberships m join users u on u.id = m.user_id
        where m.workspace_id = ${workspaceId}
        order by m.joined_at nulls last, u.address`);
}

function listResources(ctx, actor, workspaceId) {
    return ctx.db.rows(sql`
        with rated as materialized (
            select id, kind, name, parent_id, ${rightLevelSql(actor, sql`r.id`)} as level
            from resources r where workspace_id = ${workspaceId} and not ${inTrashSql(sql`r.id`)}
        )
        select id, kind, name, parent_id, ${rightNameSql(sql`level`)} as "right"
        from rated where level > 0 order by kind, lower(name)`);
}

export async function getWorkspace(ctx, actor, workspaceId) {
    const role = await requireRole(ctx, actor, workspaceId, 'member');
    const [[workspace], members, resources] = await Promise.all([
        listWorkspaces(ctx, actor, workspaceId),
        listMembers(ctx, actor, workspaceId, role === 'admin'),
        listResources(ctx, actor, workspaceId),
    ]);
    return {...workspace, members, resources};
}
