// A workspace's data counts against its longest-standing admin, so making workspaces adds no free space.
import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';

const firstAdminSql = (workspaceId) => sql`(
    select user_id from memberships
    where workspace_id = ${workspaceId} and role = 'admin' and joined_at is not null
    order by joined_at, user_id limit 1)`;

const usedBytesSql = (userId) => sql`(
    select coalesce(sum(held.bytes), 0)::bigint
    from (
        select id from resources where owner_user_id = ${userId} and parent_id is null
        union all
        select shared.id from memberships mine,
        lateral (select id from resources where workspace_id = mine.workspace_id and parent_id is null offset 0) shared
        where mine.user_id = ${userId} and mine.user_id = ${firstAdminSql(sql`mine.workspace_id`)}
    ) paid_for,
    lateral (select sum(bytes) as bytes from collections where resource_id = paid_for.id) held)`;

export function storageSql(ctx, userId) {
    return sql`
        select ${usedBytesSql(sql`payer.id`)} as used_bytes,
            coalesce(payer.quota_bytes, ${ctx.settings.quotaBytes}) as quota_bytes
        from users payer where payer.id = ${userId}`;
}

const payerSql = (resourceId) => sql`(
    select coalesce(owner_user_id, ${firstAdminSql(sql`charged.workspace_id`)})
    from resources charged where charged.id = ${resourceId})`;

/** @returns {Promise<{usedBytes, quotaBytes}>} */
export const storageOfUser = (ctx, userId) => ctx.db.row(storageSql(ctx, userId));

/** The storage of whoever the resource counts against. */
export const storageOfResource = (ctx, resourceId) => ctx.db.row(storageSql(ctx, payerSql(resourceId)));

/** The bytes that still fit into the resource, as an SQL expression. Hand the value to `checkSpace`. */
export function freeBytesSql(ctx, resourceId) {
    return sql`(select quota_bytes - used_bytes from (${storageSql(ctx, payerSql(resourceId))}) storage)`;
}

export const storageFull = () =>
    new Refusal(507, 'quota_exceeded', 'The storage is full. Delete mail or files, and empty the trash.');

export function checkSpace(freeBytes, addedBytes) {
    if (addedBytes > 0 && addedBytes > freeBytes) throw storageFull();
}

export const freeBytesOf = (ctx, resourceId) => ctx.db.value(sql`select ${freeBytesSql(ctx, resourceId)}`);

export async function requireSpace(ctx, resourceId, addedBytes) {
    checkSpace(await freeBytesOf(ctx, resourceId), addedBytes);
}
