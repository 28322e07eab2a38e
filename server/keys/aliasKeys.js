import sql from 'sql-template-tag';
import {invalid, notFound} from '../../common/errors.js';
import {describeKeys, publicKeyOf} from '../../common/pgp/keys.js';
import {requireRight} from '../workspaces/rights.js';
import {mailboxPublicKey} from './directory.js';

/** Publishes a copy of a mailbox's key that names one of its aliases. It holds until the mailbox's key changes. */
export async function saveAliasKey(ctx, actor, address, publicKey) {
    const mailboxId = await ctx.db.value(sql`
        select m.id from addresses a join mailboxes m on m.id = a.mailbox_id
        where a.address = ${address} and m.address <> a.address`);
    if (!mailboxId) throw notFound();
    await requireRight(ctx, actor, mailboxId, 'manage');

    const original = await mailboxPublicKey(ctx, mailboxId);
    const [current, copy] = await describeKeys([original, publicKey]);
    if (copy?.status !== 'ok' || copy.fingerprint !== current?.fingerprint || !copy.addresses.includes(address)) {
        throw invalid('key_mismatch', "This must be the mailbox's current key, and name the alias.");
    }
    await ctx.db.run(sql`
        update addresses set alias_key = ${await publicKeyOf(publicKey)}, alias_key_original = ${original}
        where address = ${address}`);
}
