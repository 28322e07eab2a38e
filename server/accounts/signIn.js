import {checkMainPassword} from './passwords.js';
import {startSession} from './sessions.js';

export async function signIn(ctx, {address, password, deviceName}, ip) {
    const {actor} = await checkMainPassword(ctx, {address, password, ip});
    return startSession(ctx, actor.id, deviceName);
}
