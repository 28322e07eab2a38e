// An actor is `{id, address, credentialId}`: a user, and the sign-in or password they act through.
import sql from 'sql-template-tag';
import {forbidden, notFound, signedOut} from '../../common/errors.js';
import {allows, RIGHTS} from '../../common/workspaces/rights.js';

/** Whether the actor's credential still stands. */
export function stillSignedInSql(actor) {
    return sql`exists (
        select from credentials signed_in join users signed_in_user on signed_in_user.id = signed_in.user_id
        where signed_in.id = ${actor.credentialId} and signed_in_user.active)`;
}

/**
 * The actor's right as an SQL expression, so that a busy path checks it within its own statement:
 * 1 to 3, 0 for none, null once the credential is revoked. Hand the value to `checkRight`.
 * @param resourceId an id, or a column as an `sql` fragment
 */
export function rightLevelSql(actor, resourceId) {
    return sql`(case when ${stillSignedInSql(actor)} then right_level(${actor.id}, ${resourceId}) end)`;
}

export const rightName = (level) => RIGHTS[level - 1] ?? null;

/** Refuses unless `level` covers `needed`. With no right at all, the resource's existence stays hidden. */
export function checkRight(level, needed) {
    if (level === null) throw signedOut();
    const right = rightName(level);
    if (!right) throw notFound();
    if (!allows(right, needed)) throw forbidden('forbidden', `This needs ${needed} rights. Ask a workspace admin.`);
    return right;
}

/** @returns the resource, with the actor's `right` on it */
export async function requireRight(ctx, actor, resourceId, needed) {
    const found = await ctx.db.row(sql`
        select id, kind, name, owner_user_id, workspace_id, parent_id, ${rightLevelSql(actor, sql`r.id`)} as level
        from resources r where id = ${resourceId}`);
    const {level, ...resource} = found ?? {};
    return {...resource, right: checkRight(level, needed)};
}

/** A subquery of every resource of a kind that the actor may read: the columns of `resources`, and `level`. */
export function readableResourcesSql(actor, kind) {
    return sql`(
        select * from (
            select near.*, ${rightLevelSql(actor, sql`near.id`)} as level
            from (
                select * from resources where owner_user_id = ${actor.id} and kind = ${kind}
                union all
                select r.* from memberships m,
                lateral (select * from resources where workspace_id = m.workspace_id and kind = ${kind} offset 0) r
                where m.user_id = ${actor.id}
            ) near
            offset 0
        ) rated where level > 0)`;
}

/** Whether the resource's owner, or some member of its workspace, meets `condition` as the row `keeper` of `users`. */
export function hasKeeperSql(resourceId, condition) {
    return sql`exists (
        select from resources kept
        left join memberships team on team.workspace_id = kept.workspace_id and team.joined_at is not null
        join users keeper on keeper.id = coalesce(kept.owner_user_id, team.user_id)
        where kept.id = ${resourceId} and ${condition} offset 0)`;
}

/** Whether the resource's public links work: they stop when nobody who owns it has an open account. */
export const publishableSql = (resourceId) => hasKeeperSql(resourceId, sql`keeper.active`);

/** The resource's kind, and the ids of the users who may read it. */
export async function findReaders(ctx, resourceId) {
    const readers = await ctx.db.rows(sql`
        select r.kind, coalesce(r.owner_user_id, m.user_id) as user_id
        from resources r left join memberships m using (workspace_id)
        where r.id = ${resourceId} and right_level(coalesce(r.owner_user_id, m.user_id), r.id) > 0`);
    return {kind: readers[0]?.kind, userIds: readers.map(({userId}) => userId)};
}

/** Refuses unless the actor is a member of the workspace in the role `needed`; an admin is a member too. */
export async function requireRole(ctx, actor, workspaceId, needed) {
    const role = await ctx.db.value(sql`
        select role from memberships
        where workspace_id = ${workspaceId} and user_id = ${actor.id} and joined_at is not null`);
    if (!role) throw notFound();
    if (needed === 'admin' && role !== 'admin') throw forbidden('admins_only', 'Only a workspace admin can do this.');
    return role;
}
