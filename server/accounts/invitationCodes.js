import sql from 'sql-template-tag';
import {forbidden} from '../../common/errors.js';
import {DAY} from '../../common/units.js';
import {hashToken, typableSecret, withoutSpacing} from '../storage/secrets.js';

const LIFETIME = 30 * DAY;

/** A code for one sign-up, where SIGN_UP is `invitation`. */
export async function createInvitationCode(ctx) {
    const code = typableSecret(4);
    const expiresAt = new Date(ctx.clock.now().getTime() + LIFETIME);
    await ctx.db.run(sql`insert into invitation_codes values (${hashToken(withoutSpacing(code))}, ${expiresAt})`);
    return {code, expiresAt};
}

export async function redeemInvitationCode(ctx, code = '') {
    const redeemed = await ctx.db.run(sql`
        delete from invitation_codes
        where code_hash = ${hashToken(withoutSpacing(code))} and expires_at > ${ctx.clock.now()}`);
    if (!redeemed) throw forbidden('invitation_needed', 'Signing up here needs an unused invitation code.');
}

export function forgetOldInvitationCodes(ctx) {
    return ctx.db.run(sql`delete from invitation_codes where expires_at < ${ctx.clock.now()}`);
}
