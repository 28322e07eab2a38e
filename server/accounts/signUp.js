import sql from 'sql-template-tag';
import {HOUR} from '../../common/units.js';
import {transact} from '../storage/database.js';
import {claimAddress} from './addresses.js';
import {limitAttempts, networkOf} from './attempts.js';
import {addCredential} from './credentials.js';
import {redeemInvitationCode} from './invitationCodes.js';
import {hashPassword} from './passwords.js';
import {startSession} from './sessions.js';

/** Creates an account with its mailbox, drive, calendar and address book, and signs it in. */
export async function signUp(ctx, request, ip) {
    await limitAttempts(ctx, ['sign-up', networkOf(ip)], {count: ctx.settings.signUpsPerHour, window: HOUR});
    const secretHash = await hashPassword(request.password);

    return transact(ctx, async (ctx) => {
        if (ctx.settings.signUp === 'invitation') await redeemInvitationCode(ctx, request.invitationCode);
        const address = await claimAddress(ctx, request);
        const user = await ctx.db.row(sql`
            insert into users (address, display_name, locale, public_key, encrypted_private_key, keyring, created_at)
            values (${address}, ${request.displayName}, ${request.locale ?? null}, ${request.publicKey},
                    ${request.encryptedPrivateKey}, ${request.keyring ?? null}, ${ctx.clock.now()})
            returning id, address, display_name`);
        const credential = await addCredential(ctx, user.id, {kind: 'password', secretHash});
        await ctx.callHooks('onAccountCreated', ctx, {...user, credentialId: credential.id}, request);
        return startSession(ctx, user.id, request.deviceName);
    });
}
