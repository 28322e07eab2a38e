import sql from 'sql-template-tag';
import {notFound} from '../../common/errors.js';
import {autocryptHeader} from '../../common/pgp/keys.js';

/** A subquery of `(id, public_key)` for every mailbox with a key: its owner's, or a shared mailbox's own. */
const mailboxKeysSql = sql`(
    select r.id, coalesce(k.public_key, u.public_key) as public_key
    from resources r
    left join users u on u.id = r.owner_user_id and u.deletion_requested_at is null
    left join shared_keyrings k on k.resource_id = r.id
    where coalesce(k.public_key, u.public_key) is not null)`;

export async function mailboxPublicKey(ctx, mailboxId) {
    return (await ctx.db.value(sql`select public_key from ${mailboxKeysSql} keys where id = ${mailboxId}`)) ?? null;
}

/** The keys of those `addresses` that are ours, aliases and plus addresses included. */
export function findDirectoryKeys(ctx, addresses) {
    return ctx.db.rows(sql`
        select asked.address, 'directory' as source,
            case when a.alias_key_original = keys.public_key then a.alias_key else keys.public_key end as public_key
        from unnest(${addresses}::text[]) asked (address)
        join addresses a on a.address = regexp_replace(asked.address, '[+][^@]*@', '@')
        join ${mailboxKeysSql} keys on keys.id = a.mailbox_id`);
}

export async function getDirectoryKey(ctx, address) {
    const [found] = await findDirectoryKeys(ctx, [address]);
    if (!found) throw notFound('No key is published for this address.');
    return found;
}

/** The header that tells recipients the sender's key, as `buildMessage` takes it. */
export async function autocryptHeadersFor(ctx, address) {
    const [found] = await findDirectoryKeys(ctx, [address]);
    return found ? autocryptHeader(found.publicKey, address) : {};
}
