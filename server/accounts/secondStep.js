import {Secret, TOTP} from 'otpauth';
import sql from 'sql-template-tag';
import {conflict, forbidden} from '../../common/errors.js';
import {FAILED_SECOND_STEPS} from '../../common/limits.js';
import {transact} from '../storage/database.js';
import {typableSecret, withoutSpacing} from '../storage/secrets.js';
import {limitAttempts, refundAttempt} from './attempts.js';
import {recheckConnections} from './credentials.js';
import {checkCode, issueCode, limitCodeRequests, wrongCode} from './mailedCodes.js';
import {confirmPassword} from './passwords.js';
import {getSecurity} from './recovery.js';

const BACKUP_CODES = 10;

const backupDigest = (ctx, user, code) => ctx.secrets.digest('backup code', user.id + withoutSpacing(code));

function makeBackupCodes(ctx, user) {
    const backupCodes = Array.from({length: BACKUP_CODES}, () => typableSecret(3));
    return {backupCodes, digests: backupCodes.map((code) => backupDigest(ctx, user, code))};
}

/** The number of the 30-second step that the code belongs to; a clock one step off is tolerated. */
function totpStep(ctx, secret, code) {
    const totp = new TOTP({secret});
    const timestamp = ctx.clock.now().getTime();
    const token = withoutSpacing(code);
    const drift = /^\d+$/.test(token) ? totp.validate({token, timestamp, window: 1}) : null;
    if (drift === null) throw wrongCode();
    return totp.counter({timestamp}) + drift;
}

/** Nothing is stored until `turnOnSecondStep` gets the secret back with a code made from it. */
export function proposeTotpSecret(actor) {
    const totp = new TOTP({issuer: 'Letterlock', label: actor.address, secret: new Secret({size: 20})});
    return {secret: totp.secret.base32, uri: totp.toString()};
}

export async function turnOnSecondStep(ctx, actor, {method, password, secret, code}) {
    await confirmPassword(ctx, actor, password);
    if (method === 'email' && !(await getSecurity(ctx, actor)).recoveryAddress) {
        throw conflict('recovery_needed', 'Confirm a recovery address first: the codes go there.');
    }
    const step = secret ? totpStep(ctx, secret, code) : 0;
    const {backupCodes, digests} = makeBackupCodes(ctx, actor);

    await transact(ctx, async (ctx) => {
        // A new id closes the mail and DAV connections that were made with the password.
        await ctx.db.run(sql`
            update credentials set id = gen_random_uuid() where user_id = ${actor.id} and kind = 'password'`);
        recheckConnections(ctx, actor.id);
        await ctx.db.run(sql`delete from second_steps where user_id = ${actor.id}`);
        await ctx.db.run(sql`
            insert into second_steps (user_id, method, sealed_totp_secret, last_totp_step, backup_code_digests)
            values (${actor.id}, ${method}, ${secret ? ctx.secrets.seal('totp', secret) : null}, ${step}, ${digests})`);
    });
    return {backupCodes};
}

export async function turnOffSecondStep(ctx, actor, password) {
    await confirmPassword(ctx, actor, password);
    await ctx.db.run(sql`delete from second_steps where user_id = ${actor.id}`);
}

export async function replaceBackupCodes(ctx, actor, password) {
    await confirmPassword(ctx, actor, password);
    const {backupCodes, digests} = makeBackupCodes(ctx, actor);
    const isOn = await ctx.db.run(
        sql`update second_steps set backup_code_digests = ${digests} where user_id = ${actor.id}`,
    );
    if (!isOn) throw conflict('second_step_off', 'Turn two-step sign-in on first.');
    return {backupCodes};
}

function redeemBackupCode(ctx, user, code) {
    const digest = backupDigest(ctx, user, code);
    return ctx.db.run(sql`
        update second_steps set backup_code_digests = array_remove(backup_code_digests, ${digest})
        where user_id = ${user.id} and ${digest} = any(backup_code_digests)`);
}

async function redeemTotpCode(ctx, user, code) {
    const sealed = await ctx.db.value(sql`select sealed_totp_secret from second_steps where user_id = ${user.id}`);
    const step = totpStep(ctx, ctx.secrets.unseal('totp', sealed).toString(), code);
    const unused = await ctx.db.run(sql`
        update second_steps set last_totp_step = ${step} where user_id = ${user.id} and last_totp_step < ${step}`);
    if (!unused) throw wrongCode();
}

async function redeemMailedCode(ctx, user, code) {
    const {redeem} = await checkCode(ctx, user.address, 'second_step', code);
    await redeem(ctx);
}

/** Refuses unless `code` passes the user's second step. With no code it asks for one, and mails it if need be. */
export async function passSecondStep(ctx, user, method, code) {
    if (!code) {
        if (method === 'email') {
            await limitCodeRequests(ctx, user.address, 'second_step');
            await issueCode(ctx, user.id, 'second_step', {address: (await getSecurity(ctx, user)).recoveryAddress});
        }
        throw forbidden('code_needed', 'Enter the code for two-step sign-in, or a backup code.', {method});
    }

    const subject = ['second step', user.id];
    await limitAttempts(ctx, subject, FAILED_SECOND_STEPS);
    const redeem = method === 'totp' ? redeemTotpCode : redeemMailedCode;
    if (!(await redeemBackupCode(ctx, user, code))) await redeem(ctx, user, code);
    await refundAttempt(ctx, subject);
}
