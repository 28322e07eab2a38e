import sql from 'sql-template-tag';
import {notFound} from '../../common/errors.js';
import {MINUTE} from '../../common/units.js';
import {publish} from '../storage/feed.js';
import {stillSignedInSql} from '../workspaces/rights.js';

// Noting every use would turn each read into a write.
const LAST_USE_PRECISION = 5 * MINUTE;

export function addCredential(ctx, userId, {kind, secretHash, name = ''}) {
    return ctx.db.row(sql`
        insert into credentials (user_id, kind, secret_hash, name, created_at)
        values (${userId}, ${kind}, ${secretHash}, ${name}, ${ctx.clock.now()})
        returning id, name, created_at, last_used_at, false as current`);
}

export function listCredentials(ctx, actor, kind) {
    return ctx.db.rows(sql`
        select id, name, created_at, last_used_at, id = ${actor.credentialId} as current
        from credentials where user_id = ${actor.id} and kind = ${kind}
        order by current desc, created_at desc`);
}

export async function noteUse(ctx, credentialId, lastUsedAt) {
    const now = ctx.clock.now();
    if (now - lastUsedAt < LAST_USE_PRECISION) return;
    await ctx.db.run(sql`update credentials set last_used_at = ${now} where id = ${credentialId}`);
}

/** Has every open connection of the user check whether it may stay. */
export function recheckConnections(ctx, userId) {
    publish(ctx, `access:${userId}`);
}

/**
 * Revokes the user's credentials that match a condition, and closes the connections made with them.
 * @returns {Promise<number>} how many there were
 */
export async function revokeCredentials(ctx, userId, condition = sql`true`) {
    const count = await ctx.db.run(sql`delete from credentials where user_id = ${userId} and (${condition})`);
    recheckConnections(ctx, userId);
    return count;
}

export async function revokeCredential(ctx, actor, kind, credentialId) {
    if (!(await revokeCredentials(ctx, actor.id, sql`kind = ${kind} and id = ${credentialId}`))) throw notFound();
}

/**
 * Calls `close()` when the actor's credential is revoked or their account closed, and returns the function that
 * stops watching. It spares an idle connection the wait; the rights function refuses the next request anyway.
 */
export function watchAccess(ctx, actor, close) {
    async function check() {
        if (!(await ctx.db.value(sql`select ${stillSignedInSql(actor)}`))) close();
    }
    const stops = [`access:${actor.id}`, 'reconnected'].map((topic) => ctx.feed.subscribe(topic, check));
    return () => stops.forEach((stop) => stop());
}
