import sql from 'sql-template-tag';
import {tellUser} from '../storage/feed.js';

export function getUser(ctx, userId) {
    return ctx.db.row(sql`
        select id, address, display_name, created_at, public_key, encrypted_private_key, keyring, deletion_requested_at
        from users where id = ${userId}`);
}

export async function setDisplayName(ctx, actor, displayName) {
    await ctx.db.run(sql`update users set display_name = ${displayName} where id = ${actor.id}`);
    tellUser(ctx, actor.id, 'account:changed');
    return getUser(ctx, actor.id);
}
