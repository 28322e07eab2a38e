// The recipient's side of password-protected mail. The token names a link; the proof stands for its password.
import {timingSafeEqual} from 'node:crypto';
import sql from 'sql-template-tag';
import {forbidden, notFound, Refusal} from '../../common/errors.js';
import {PROTECTED_ATTEMPTS} from '../../common/limits.js';
import {MINUTE, SECOND} from '../../common/units.js';
import {streamContent} from '../storage/content.js';
import {transact} from '../storage/database.js';
import {hashToken} from '../storage/secrets.js';
import {publishableSql} from '../workspaces/rights.js';
import {stateOfLink} from './links.js';

const ENDINGS = {expired: 'This link has expired.', revoked: 'The sender has revoked this link.'};

/** Inside a transaction it holds the link's row, so attempts on one link take turns. */
async function findLink(ctx, token) {
    const link = await ctx.db.row(sql`
        select l.id, l.message_id, l.address, l.failures, l.locked_until, l.revoked, m.mailbox_id, m.sender_name,
            m.sender_address, m.version, m.hint, m.salt, m.expires_at, m.proof_hash, m.wrapped_key
        from protected_links l join protected_messages m on m.id = l.message_id
        where l.token_hash = ${hashToken(token)} and ${publishableSql(sql`m.mailbox_id`)}
        for no key update of l`);
    if (!link) throw notFound('There is no message at this link.');
    const state = stateOfLink(ctx, link);
    if (state !== 'open') throw new Refusal(410, `link_${state}`, ENDINGS[state]);
    return {...link, sender: {name: link.senderName, address: link.senderAddress}};
}

const lockedFor = (ctx, {lockedUntil}) => Math.max(0, Math.ceil((lockedUntil - ctx.clock.now()) / SECOND));

function locked(retryAfterSeconds) {
    const message = `Too many wrong passwords. Try again in ${Math.ceil((retryAfterSeconds * SECOND) / MINUTE)} min.`;
    return new Refusal(429, 'link_locked', message, {retryAfterSeconds});
}

/** What the page needs to ask for the password. */
export async function describeLink(ctx, token) {
    const link = await findLink(ctx, token);
    const {sender, version, hint, salt, expiresAt} = link;
    return {sender, version, hint, salt, expiresAt, lockedForSeconds: lockedFor(ctx, link)};
}

async function countFailure(ctx, link) {
    const now = ctx.clock.now();
    const {count, window} = PROTECTED_ATTEMPTS;
    const failures = [...link.failures.filter((time) => now - time < window), now];
    const attemptsLeft = count - failures.length;
    const lockedUntil = attemptsLeft > 0 ? null : new Date(now.getTime() + window);
    await ctx.db.run(
        sql`update protected_links set failures = ${failures}, locked_until = ${lockedUntil} where id = ${link.id}`,
    );
    return lockedUntil ? locked(window / SECOND) : forbidden('wrong_proof', 'The password is wrong.', {attemptsLeft});
}

export async function requireProof(ctx, token, proof) {
    // The refusal is returned, not thrown, so that the failure it counted is committed.
    const {link, refusal} = await transact(ctx, async (ctx) => {
        const link = await findLink(ctx, token);
        if (lockedFor(ctx, link) > 0) throw locked(lockedFor(ctx, link));
        return timingSafeEqual(hashToken(proof), link.proofHash) ? {link} : {refusal: await countFailure(ctx, link)};
    });
    if (refusal) throw refusal;
    return link;
}

export async function releaseKey(ctx, token, proof) {
    const {wrappedKey, address} = await requireProof(ctx, token, proof);
    return {wrappedKey, address};
}

export async function releaseCiphertext(ctx, token, proof) {
    const {messageId} = await requireProof(ctx, token, proof);
    const content = await ctx.db.row(
        sql`select inline_bytes, object_key from protected_messages where id = ${messageId} and size is not null`,
    );
    if (!content) throw notFound();
    return streamContent(ctx, content);
}
