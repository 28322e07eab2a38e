// Keyrings of shared mailboxes and encrypted folders. Devices make and open them; the server only keeps them,
// and knows who was given the secret.
import sql from 'sql-template-tag';
import {conflict, forbidden, invalid} from '../../common/errors.js';
import {fingerprintOf} from '../../common/pgp/keys.js';
import {transact} from '../storage/database.js';
import {tellReaders} from '../storage/feed.js';
import {announceResource} from '../workspaces/resources.js';
import {requireRight, rightLevelSql, rightName} from '../workspaces/rights.js';
import {keysChanged, requireKeyPair} from './ownKeys.js';

async function describeKeyrings(ctx, actor, condition) {
    const rows = await ctx.db.rows(sql`
        select r.id as resource_id, r.workspace_id, r.name, ${rightLevelSql(actor, sql`r.id`)} as level,
            (select address from mailboxes where id = r.id),
            k.holder_count,
            case when k.version is not null then json_build_object(
                'version', k.version, 'publicKey', k.public_key, 'encryptedPrivateKeys', k.encrypted_private_keys,
                'wrappedSecret', k.wrapped_secret, 'endorsements', k.endorsements) end as keys,
            (
                select json_agg(json_build_object('userId', u.id, 'address', u.address, 'holdsKey', exists (
                    select from keyring_holders where resource_id = r.id and user_id = u.id)) order by u.address)
                from users u
                where u.id = any(r.owner_user_id || array(
                        select user_id from memberships where workspace_id = r.workspace_id))
                    and right_level(u.id, r.id) > 0
            ) as readers
        from resources r left join shared_keyrings k on k.resource_id = r.id
        where ${condition}
        order by r.name`);
    return rows
        .filter(({level}) => level > 0)
        .map(({level, holderCount, ...resource}) => ({
            ...resource,
            right: rightName(level),
            needsNewKey: resource.readers.filter(({holdsKey}) => holdsKey).length < holderCount,
        }));
}

/** Every keyring that the actor may read, and the shared mailboxes that have none yet. */
export function listKeyrings(ctx, actor) {
    return describeKeyrings(
        ctx,
        actor,
        sql`(r.owner_user_id = ${actor.id}
                or r.workspace_id = any(array(select workspace_id from memberships where user_id = ${actor.id})))
            and (k.version is not null or r.kind = 'mailbox' and r.workspace_id is not null)`,
    );
}

export async function getKeyring(ctx, actor, resourceId) {
    await requireRight(ctx, actor, resourceId, 'read');
    const [keyring] = await describeKeyrings(ctx, actor, sql`r.id = ${resourceId}`);
    return keyring;
}

async function requireSuccessor(actor, current, next) {
    if (!current.readers.some(({userId, holdsKey}) => holdsKey && userId === actor.id)) {
        throw forbidden('shared_key_not_held', 'Only someone who holds the key can change it.');
    }
    const fingerprints = ({encryptedPrivateKeys}) =>
        Promise.all(encryptedPrivateKeys.map((key) => fingerprintOf(key).catch(() => null)));
    const [before, after] = [await fingerprints(current.keys), await fingerprints(next)];
    if (!before.every((fingerprint) => after.includes(fingerprint))) {
        throw invalid('old_keys_missing', 'A keyring keeps its old keys, so that old mail and files still open.');
    }
    const dropsHolder = current.readers.some(({userId, holdsKey}) => holdsKey && !next.holderIds.includes(userId));
    if ((current.needsNewKey || dropsHolder) && before.includes(after[0])) {
        throw conflict('keys_changed', 'Someone who holds this key has left, so it must be replaced.');
    }
}

/** Saves a keyring over the `version` that the device read; 0 makes the first. */
export async function saveKeyring(ctx, actor, resourceId, next) {
    await requireKeyPair(next.publicKey, next.encryptedPrivateKeys[0]);
    return transact(ctx, async (ctx) => {
        const resource = await requireRight(ctx, actor, resourceId, 'write');
        // Whoever may make a folder may make its first key.
        const isNewFolder = resource.kind === 'drive_folder' && next.version === 0;
        if (!isNewFolder) await requireRight(ctx, actor, resourceId, 'manage');
        if (resource.kind !== 'drive_folder' && !(resource.kind === 'mailbox' && resource.workspaceId)) {
            throw invalid('no_keyring_here', 'Only shared mailboxes and drive folders have keys of their own.');
        }

        await ctx.db.run(sql`select from resources where id = ${resourceId} for no key update`);
        const current = await getKeyring(ctx, actor, resourceId);
        const holderIds = current.readers.map(({userId}) => userId).filter((id) => next.holderIds.includes(id));
        if (next.version !== (current.keys?.version ?? 0) || holderIds.length !== next.holderIds.length) {
            throw keysChanged();
        }
        // With every holder gone the old keys are lost for good, and a manager starts afresh.
        if (current.readers.some(({holdsKey}) => holdsKey)) await requireSuccessor(actor, current, next);

        await ctx.db.run(sql`delete from shared_keyrings where resource_id = ${resourceId}`);
        await ctx.db.run(sql`
            insert into shared_keyrings
                (resource_id, version, public_key, encrypted_private_keys, wrapped_secret, endorsements, holder_count)
            values (${resourceId}, ${next.version + 1}, ${next.publicKey}, ${next.encryptedPrivateKeys},
                    ${next.wrappedSecret}, ${next.endorsements}, ${holderIds.length})`);
        await ctx.db.run(sql`insert into keyring_holders select ${resourceId}, unnest(${holderIds}::uuid[])`);
        tellReaders(ctx, resourceId, 'keys:changed', {resourceId});
        announceResource(ctx, resource);
        return getKeyring(ctx, actor, resourceId);
    });
}
