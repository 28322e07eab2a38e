import sql from 'sql-template-tag';
import {signedOut} from '../../common/errors.js';
import {transact} from '../storage/database.js';
import {checkMainPassword} from './passwords.js';
import {passSecondStep} from './secondStep.js';
import {startSession} from './sessions.js';

export async function signIn(ctx, {address, password, code, deviceName}, ip) {
    const {actor, secondStep} = await checkMainPassword(ctx, {address, password, ip});
    if (secondStep) await passSecondStep(ctx, actor, secondStep, code);

    return transact(ctx, async (ctx) => {
        // A reset that runs at this moment either waits and ends this sign-in too, or has taken the password away.
        const stands = await ctx.db.run(sql`select from credentials where id = ${actor.credentialId} for share`);
        if (!stands) throw signedOut();
        return startSession(ctx, actor.id, deviceName);
    });
}
