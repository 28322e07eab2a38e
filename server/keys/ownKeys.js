import sql from 'sql-template-tag';
import {conflict, invalid} from '../../common/errors.js';
import {checkKeyPair} from '../../common/pgp/keys.js';
import {isKeysChangeSigned} from '../../common/pgp/records.js';
import {getUser} from '../accounts/users.js';
import {tellUser} from '../storage/feed.js';

const FAULTS = {
    key_unreadable: 'The keys must be armored OpenPGP keys.',
    key_mismatch: 'publicKey must be a public key, and the private key must belong to it.',
};

export const keysChanged = () => conflict('keys_changed', 'The keys were changed on another device. Try again.');

export async function requireKeyPair(publicKey, privateKey) {
    await checkKeyPair(publicKey, privateKey).catch(({code}) => {
        throw invalid(code, FAULTS[code]);
    });
}

/** The current key must have signed the change, so that a stolen sign-in can neither swap nor destroy the keys. */
export async function replaceOwnKeys(ctx, actor, {signature, ...next}) {
    await requireKeyPair(next.publicKey, next.encryptedPrivateKey);
    const current = await getUser(ctx, actor.id);
    if (!(await isKeysChangeSigned(current, next, signature))) throw keysChanged();

    const replaced = await ctx.db.run(sql`
        update users
        set public_key = ${next.publicKey}, encrypted_private_key = ${next.encryptedPrivateKey},
            keyring = ${next.keyring}
        where id = ${actor.id} and encrypted_private_key = ${current.encryptedPrivateKey}`);
    if (!replaced) throw keysChanged();
    tellUser(ctx, actor.id, 'account:changed');
    return getUser(ctx, actor.id);
}
