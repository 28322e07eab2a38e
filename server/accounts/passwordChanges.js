// The password guards the account only. Keys stay behind the passphrase, whatever happens here.
import sql from 'sql-template-tag';
import {RESETS_PER_ADDRESS} from '../../common/limits.js';
import {transact} from '../storage/database.js';
import {limitAttempts, networkOf} from './attempts.js';
import {addCredential, revokeCredentials} from './credentials.js';
import {cancelCodes, checkCode, issueCode, limitCodeRequests} from './mailedCodes.js';
import {confirmPassword, forgetFailedSignIns, hashPassword} from './passwords.js';
import {getSecurity} from './recovery.js';
import {passSecondStep} from './secondStep.js';

async function replacePassword(ctx, userId, secretHash, alsoRevoked) {
    await ctx.db.run(sql`select from users where id = ${userId} for no key update`);
    // The password goes first, so that the second statement sees a sign-in that was just being made with it.
    await revokeCredentials(ctx, userId, sql`kind = 'password'`);
    await revokeCredentials(ctx, userId, alsoRevoked);
    await cancelCodes(ctx, userId);
    await addCredential(ctx, userId, {kind: 'password', secretHash});
}

/** Signs out every other device. App passwords keep working. */
export async function changePassword(ctx, actor, {password, newPassword}) {
    await confirmPassword(ctx, actor, password);
    const secretHash = await hashPassword(newPassword);
    const otherDevices = sql`kind = 'session' and id <> ${actor.credentialId}`;
    await transact(ctx, (ctx) => replacePassword(ctx, actor.id, secretHash, otherDevices));
}

const limitResets = (ctx, ip) => limitAttempts(ctx, ['reset', networkOf(ip)], RESETS_PER_ADDRESS);

/** Answers alike, and as fast, whether or not the account exists and has a recovery address. */
export async function requestReset(ctx, address, ip) {
    await limitResets(ctx, ip);
    await limitCodeRequests(ctx, address, 'reset');
    const user = await ctx.db.row(sql`select id, recovery_address from users where address = ${address} and active`);
    if (!user?.recoveryAddress) return;
    issueCode(ctx, user.id, 'reset', {address: user.recoveryAddress}).catch((err) =>
        ctx.log.error({err}, 'could not issue a reset code'),
    );
}

/** Ends every sign-in and app password. The guesses that led to it do not delay the next sign-in. */
export async function resetPassword(ctx, {address, code, newPassword, secondCode}, ip) {
    await limitResets(ctx, ip);
    const {userId, redeem} = await checkCode(ctx, address, 'reset', code);
    const user = {id: userId, address};
    if ((await getSecurity(ctx, user)).secondStep === 'totp') await passSecondStep(ctx, user, 'totp', secondCode);

    const secretHash = await hashPassword(newPassword);
    await transact(ctx, async (ctx) => {
        await redeem(ctx);
        await replacePassword(ctx, userId, secretHash, sql`true`);
        await forgetFailedSignIns(ctx, address, ip);
    });
}
