// Single-use codes that prove someone reads a mailbox. codeMail.js sends them.
import {randomInt, timingSafeEqual} from 'node:crypto';
import sql from 'sql-template-tag';
import {forbidden} from '../../common/errors.js';
import {CODE_LIFETIME, CODES_PER_ACCOUNT, MAX_CODE_TRIES} from '../../common/limits.js';
import {hashToken, withoutSpacing} from '../storage/secrets.js';
import {wakeWork} from '../storage/timedWork.js';
import {limitAttempts, refundAttempt} from './attempts.js';
import {localeOf} from './locales.js';

const DIGITS = 8;

export const CODE_MAIL = 'code mail';
export const wrongCode = () => forbidden('wrong_code', 'This code is wrong, used or too old.');
export const unsealCode = (ctx, sealedCode) => ctx.secrets.unseal('mailed code', sealedCode).toString();

/** Counted by the account's address, so that it answers alike whether or not the account exists. */
export function limitCodeRequests(ctx, accountAddress, purpose) {
    return limitAttempts(ctx, ['codes', accountAddress, purpose], CODES_PER_ACCOUNT);
}

/** Replaces the user's code for `purpose`, and has it mailed to `address`; without one it is only returned. */
export async function issueCode(ctx, userId, purpose, {address = null, lifetime = CODE_LIFETIME}) {
    const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
    const now = ctx.clock.now();
    await ctx.db.run(sql`
        insert into sign_in_codes (user_id, purpose, address, sealed_code, expires_at, send_at, locale)
        values (${userId}, ${purpose}, ${address}, ${ctx.secrets.seal('mailed code', code)},
                ${new Date(now.getTime() + lifetime)}, ${address && now}, ${await localeOf(ctx, userId)})
        on conflict (user_id, purpose) do update set
            address = excluded.address, sealed_code = excluded.sealed_code, expires_at = excluded.expires_at,
            send_at = excluded.send_at, locale = excluded.locale, tries = 0, send_attempts = 0`);
    wakeWork(ctx, CODE_MAIL);
    return code;
}

/**
 * Spends one try, outside any transaction so that a refusal cannot give it back.
 * @returns {Promise<{address, redeem(ctx): Promise}>} `redeem` uses the code up, and refuses if someone else just did
 */
export async function checkCode(ctx, accountAddress, purpose, typed) {
    const found = await ctx.db.row(sql`
        update sign_in_codes set tries = tries + 1
        where user_id = (select id from users where address = ${accountAddress} and active) and purpose = ${purpose}
            and tries < ${MAX_CODE_TRIES} and expires_at > ${ctx.clock.now()}
        returning user_id, address, sealed_code`);
    if (!found || !timingSafeEqual(hashToken(unsealCode(ctx, found.sealedCode)), hashToken(withoutSpacing(typed)))) {
        throw wrongCode();
    }

    async function redeem(ctx) {
        const unused = await ctx.db.run(sql`
            delete from sign_in_codes where user_id = ${found.userId} and sealed_code = ${found.sealedCode}`);
        if (!unused) throw wrongCode();
        await refundAttempt(ctx, ['codes', accountAddress, purpose]);
    }
    return {userId: found.userId, address: found.address, redeem};
}

export function cancelCodes(ctx, userId) {
    return ctx.db.run(sql`delete from sign_in_codes where user_id = ${userId}`);
}

export function forgetOldCodes(ctx) {
    return ctx.db.run(sql`delete from sign_in_codes where expires_at < ${ctx.clock.now()}`);
}
