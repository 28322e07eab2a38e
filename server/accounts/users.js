import sql from 'sql-template-tag';
import {tellUser} from '../storage/feed.js';

export function getUser(ctx, userId) {
    return ctx.db.row(sql`
        select id, address, display_name, locale, created_at, public_key, encrypted_private_key, keyring,
            deletion_requested_at
        from users where id = ${userId}`);
}

export async function changeUser(ctx, actor, {displayName = null, locale = null}) {
    await ctx.db.run(sql`
        update users set display_name = coalesce(${displayName}, display_name), locale = coalesce(${locale}, locale)
        where id = ${actor.id}`);
    tellUser(ctx, actor.id, 'account:changed');
    return getUser(ctx, actor.id);
}
