import sql from 'sql-template-tag';
import {tooLarge} from '../../common/errors.js';
import {MAX_PINNED_KEY_BYTES} from '../../common/limits.js';
import {transact} from '../storage/database.js';
import {tellUser} from '../storage/feed.js';
import {keysChanged} from './ownKeys.js';

export async function getPinRecord(ctx, actor) {
    const record = await ctx.db.row(sql`select version, text, signature from pin_records where user_id = ${actor.id}`);
    return record ?? {version: 0, text: '', signature: ''};
}

async function keepKeys(ctx, actor, keys) {
    await ctx.db.run(sql`
        insert into pinned_keys (user_id, address, fingerprint, public_key)
        select distinct on (address, fingerprint) ${actor.id}::uuid, address, fingerprint, "publicKey"
        from json_to_recordset(${JSON.stringify(keys)}) as key (address text, fingerprint text, "publicKey" text)
        on conflict (user_id, address, fingerprint) do update set public_key = excluded.public_key`);
    const kept = await ctx.db.value(
        sql`select sum(octet_length(public_key)) from pinned_keys where user_id = ${actor.id}`,
    );
    if (kept > MAX_PINNED_KEY_BYTES) throw tooLarge('too_many_keys', 'This account cannot keep any more keys.');
}

/** Saves the record over the `version` that the device read, with the `keys` that it newly pins. */
export function savePinRecord(ctx, actor, {version, text, signature, keys}) {
    return transact(ctx, async (ctx) => {
        const saved = await ctx.db.row(sql`
            insert into pin_records as r (user_id, version, text, signature)
            values (${actor.id}, ${version + 1}, ${text}, ${signature})
            on conflict (user_id) do update
            set version = excluded.version, text = excluded.text, signature = excluded.signature
            where r.version = ${version}
            returning version, text, signature`);
        if (!saved) throw keysChanged();
        await keepKeys(ctx, actor, keys);
        tellUser(ctx, actor.id, 'keys:changed');
        return saved;
    });
}

export function findPinnedKeys(ctx, actor, addresses) {
    return ctx.db.rows(sql`
        select address, 'pinned' as source, public_key from pinned_keys
        where user_id = ${actor.id} and address = any(${addresses})`);
}
