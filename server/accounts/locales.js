import sql from 'sql-template-tag';
import {baseAddress} from '../mail/mailboxes/lookup.js';

export const localeOf = (ctx, userId) => ctx.db.value(sql`select locale from users where id = ${userId}`);

/**
 * The locale of whoever reads each address: its owner, or for a shared mailbox an administrator.
 * @returns {Promise<(string | null)[]>} null for an outside address, and where no client has told us
 */
export function localesAt(ctx, addresses) {
    return ctx.db.column(sql`
        select (
            select u.locale from addresses a join resources r on r.id = a.mailbox_id
                left join memberships m on m.workspace_id = r.workspace_id and m.role = 'admin' and m.joined_at is not null
                join users u on u.id = coalesce(r.owner_user_id, m.user_id)
            where a.address = wanted.address order by u.locale is null, u.created_at limit 1)
        from unnest(${addresses.map(baseAddress)}::text[]) with ordinality wanted (address, place) order by place`);
}
