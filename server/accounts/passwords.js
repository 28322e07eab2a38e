import {hash, verify} from '@node-rs/argon2';
import {LRUCache} from 'lru-cache';
import sql from 'sql-template-tag';
import {normalizeAddress} from '../../common/addresses.js';
import {forbidden, Refusal} from '../../common/errors.js';
import {
    FAILED_SIGN_INS,
    FAILED_SIGN_INS_PER_ACCOUNT,
    FAILED_SIGN_INS_PER_ADDRESS,
    MAX_PASSWORD_LENGTH,
} from '../../common/limits.js';
import {MINUTE} from '../../common/units.js';
import {hashToken, withoutSpacing} from '../storage/secrets.js';
import {
    attemptsSql,
    countAttempt,
    forgetAttempts,
    limitAttempts,
    networkOf,
    refundAttempt,
    tooManyAttempts,
} from './attempts.js';
import {noteUse} from './credentials.js';

// Argon2id with the first of OWASP's recommended settings.
const ARGON2 = {memoryCost: 47104, timeCost: 1, parallelism: 1};
const TRIES_UNDER_ATTACK = 2;

const wrongPassword = () => new Refusal(401, 'wrong_password', 'The address or password is wrong.');

// Keyboards differ in how they spell accents.
const spelling = (password) => password.normalize('NFKC');

export async function hashPassword(password) {
    return Buffer.from(await hash(spelling(password), ARGON2));
}

function subjectsOf(address, ip) {
    const network = networkOf(ip);
    return {pair: ['sign-in', address, network], network: ['sign-in from', network], account: ['sign-in to', address]};
}

export const forgetFailedSignIns = (ctx, address, ip) => forgetAttempts(ctx, subjectsOf(address, ip).pair);

// One statement, because DAV clients send their password with every request.
function lookUp(ctx, address, password, subjects) {
    return ctx.db.row(sql`
        select u.id, u.active, u.suspended_at is not null as suspended,
            c.id as credential_id, c.kind, c.secret_hash, c.last_used_at,
            (select method from second_steps where user_id = u.id) as second_step,
            greatest(
                case when pair.count >= allowed.tries then pair.resets_at end,
                case when network.count >= ${FAILED_SIGN_INS_PER_ADDRESS.count} then network.resets_at end
            ) as blocked_until,
            allowed.tries
        from (
            select case when (select count from ${attemptsSql(ctx, subjects.account)} account)
                >= ${FAILED_SIGN_INS_PER_ACCOUNT.count}
                then ${TRIES_UNDER_ATTACK}::int else ${FAILED_SIGN_INS.count}::int end as tries
        ) allowed
        left join ${attemptsSql(ctx, subjects.pair)} pair on true
        left join ${attemptsSql(ctx, subjects.network)} network on true
        left join users u on u.address = ${address}
        left join lateral (
            select * from credentials
            where user_id = u.id
                and (kind = 'password' or kind = 'app_password' and secret_hash = ${hashToken(withoutSpacing(password))})
            order by kind = 'password' limit 1
        ) c on true`);
}

async function verifyCounted(ctx, found, password, subjects) {
    // Counted before the slow check, so that guesses sent in parallel cannot slip past the limit.
    await limitAttempts(ctx, subjects.pair, {...FAILED_SIGN_INS, count: found.tries});
    // An unknown address costs a hash too, so the time taken tells nothing.
    const right = found.secretHash
        ? await verify(found.secretHash.toString(), spelling(password))
        : await hashPassword(password).then(() => false);
    if (right) return refundAttempt(ctx, subjects.pair);

    await countAttempt(ctx, subjects.network, FAILED_SIGN_INS_PER_ADDRESS);
    await countAttempt(ctx, subjects.account, FAILED_SIGN_INS_PER_ACCOUNT);
    throw wrongPassword();
}

const recentChecks = () => new LRUCache({max: 50_000, ttl: 30 * MINUTE});

// The key holds the credential's id, which is read anew each time, so revoking it takes effect at once.
function verifyOnce(ctx, found, password, subjects) {
    const checks = ctx.once(recentChecks);
    const key = ctx.secrets.digest('password', JSON.stringify([subjects.pair, found.credentialId, password]));
    let check = checks.get(key);
    if (!check) {
        check = verifyCounted(ctx, found, password, subjects);
        checks.set(key, check);
        check.catch(() => checks.delete(key));
    }
    return check;
}

/**
 * Checks the account's password or one of its app passwords, under the limits that all protocols share.
 * @returns {Promise<{actor, kind: 'password' | 'app_password', secondStep: 'email' | 'totp' | null}>}
 */
async function checkPassword(ctx, {address: typed, password, ip}) {
    const address = normalizeAddress(typed);
    if (address.includes('\0') || password.length > MAX_PASSWORD_LENGTH) throw wrongPassword();

    const subjects = subjectsOf(address, ip);
    const found = await lookUp(ctx, address, password, subjects);
    // An app password cannot be guessed, so one device with a stale password does not shut out the others.
    if (found.kind !== 'app_password') {
        if (found.blockedUntil) throw tooManyAttempts(ctx, found.blockedUntil);
        await verifyOnce(ctx, found, password, subjects);
    }
    if (found.suspended) throw forbidden('account_suspended', 'This account is suspended. Contact the operator.');
    if (!found.active) throw wrongPassword();

    const {id, credentialId, kind, secondStep, lastUsedAt} = found;
    if (kind === 'app_password') await noteUse(ctx, credentialId, lastUsedAt);
    return {actor: {id, address, credentialId}, kind, secondStep};
}

/** As `checkPassword`, where an app password is not enough. */
export async function checkMainPassword(ctx, attempt) {
    const checked = await checkPassword(ctx, attempt);
    if (checked.kind !== 'password') throw wrongPassword();
    return checked;
}

/** Signs in an IMAP, POP3, SMTP or DAV client, and returns its actor. */
export async function authenticateClient(ctx, {address, password, ip}) {
    const {actor, kind, secondStep} = await checkPassword(ctx, {address, password, ip});
    if (secondStep && kind === 'password') {
        throw new Refusal(401, 'app_password_needed', 'Two-step sign-in is on: use an app password from Settings.');
    }
    return actor;
}

/** Checks the password that comes with a sensitive change. A slip here must not sign the user out. */
export async function confirmPassword(ctx, actor, password) {
    try {
        // Guesses are counted by sign-in, so a stolen token gains nothing from changing its network.
        await checkMainPassword(ctx, {address: actor.address, password, ip: actor.credentialId});
    } catch (error) {
        throw error.status === 401 ? forbidden('wrong_password', 'The password is wrong.') : error;
    }
}
