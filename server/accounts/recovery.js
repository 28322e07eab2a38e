import sql from 'sql-template-tag';
import {conflict, invalid} from '../../common/errors.js';
import {transact} from '../storage/database.js';
import {cancelCodes, checkCode, issueCode, limitCodeRequests} from './mailedCodes.js';
import {confirmPassword} from './passwords.js';

export function getSecurity(ctx, actor) {
    return ctx.db.row(sql`
        select u.recovery_address, code.address as unconfirmed_recovery_address, step.method as second_step,
            coalesce(cardinality(step.backup_code_digests), 0) as backup_codes_left
        from users u
        left join second_steps step on step.user_id = u.id
        left join sign_in_codes code
            on code.user_id = u.id and code.purpose = 'confirm' and code.expires_at > ${ctx.clock.now()}
        where u.id = ${actor.id}`);
}

// Codes that went to the former address stop working with it.
async function setRecoveryAddress(ctx, actor, address) {
    await ctx.db.run(sql`update users set recovery_address = ${address} where id = ${actor.id}`);
    await cancelCodes(ctx, actor.id);
}

/** Mails a code to the address. The former one stays in force until that code comes back. */
export async function proposeRecoveryAddress(ctx, actor, {address, password}) {
    await confirmPassword(ctx, actor, password);
    const isOwn = await ctx.db.value(sql`
        select true from addresses a join resources r on r.id = a.mailbox_id
        where a.address = ${address.replace(/\+.*@/, '@')} and r.owner_user_id = ${actor.id}`);
    if (isOwn) throw invalid('recovery_is_own', 'Choose an address that you can read without this account.');
    await limitCodeRequests(ctx, actor.address, 'confirm');
    await issueCode(ctx, actor.id, 'confirm', {address});
}

export async function confirmRecoveryAddress(ctx, actor, code) {
    const {address, redeem} = await checkCode(ctx, actor.address, 'confirm', code);
    await transact(ctx, async (ctx) => {
        await redeem(ctx);
        await setRecoveryAddress(ctx, actor, address);
    });
}

export async function removeRecoveryAddress(ctx, actor, password) {
    await confirmPassword(ctx, actor, password);
    if ((await getSecurity(ctx, actor)).secondStep === 'email') {
        throw conflict('recovery_in_use', 'Your sign-in codes go to this address. Turn two-step sign-in off first.');
    }
    await transact(ctx, (ctx) => setRecoveryAddress(ctx, actor, null));
}
