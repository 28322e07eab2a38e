import sql from 'sql-template-tag';
import {signedOut} from '../../common/errors.js';
import {SESSION_IDLE_TIME} from '../../common/limits.js';
import {hashToken, randomToken} from '../storage/secrets.js';
import {addCredential, noteUse} from './credentials.js';
import {getUser} from './users.js';

const TOKEN_LENGTH = 43;

const idleTooLongSql = (ctx) =>
    sql`coalesce(c.last_used_at, c.created_at) < ${new Date(ctx.clock.now() - SESSION_IDLE_TIME)}`;

export async function startSession(ctx, userId, deviceName) {
    const token = randomToken(TOKEN_LENGTH);
    await addCredential(ctx, userId, {kind: 'session', secretHash: hashToken(token), name: deviceName});
    return {token, user: await getUser(ctx, userId)};
}

/** @returns the actor behind a bearer token */
export async function authenticateToken(ctx, token) {
    const found = await ctx.db.row(sql`
        select u.id, u.address, c.id as credential_id, c.last_used_at
        from credentials c join users u on u.id = c.user_id
        where c.secret_hash = ${hashToken(token)} and c.kind = 'session' and u.active and not ${idleTooLongSql(ctx)}`);
    if (!found) throw signedOut();
    const {lastUsedAt, ...actor} = found;
    await noteUse(ctx, actor.credentialId, lastUsedAt);
    return actor;
}

export function forgetIdleSessions(ctx) {
    return ctx.db.run(sql`delete from credentials c where kind = 'session' and ${idleTooLongSql(ctx)}`);
}
