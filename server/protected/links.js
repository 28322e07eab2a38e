// The sender's side of password-protected mail.
import sql from 'sql-template-tag';
import {notFound, tooLarge} from '../../common/errors.js';
import {MAX_PROTECTED_BYTES, PROTECTED_LIFETIME} from '../../common/limits.js';
import {messageIdOf} from '../../common/mail/sendSchemas.js';
import {localeOf, localesAt} from '../accounts/locales.js';
import {storeContent} from '../storage/content.js';
import {transact} from '../storage/database.js';
import {hashToken, randomToken} from '../storage/secrets.js';
import {requireRight} from '../workspaces/rights.js';
import {buildNotice} from './notice.js';

export function stateOfLink(ctx, {revoked, expiresAt}) {
    if (revoked) return 'revoked';
    return expiresAt > ctx.clock.now() ? 'open' : 'expired';
}

async function requireRoom(ctx, mailboxId, addedBytes) {
    const held = await ctx.db.value(
        sql`select sum(size)::bigint from protected_messages where mailbox_id = ${mailboxId}`,
    );
    if (held + addedBytes > MAX_PROTECTED_BYTES) {
        throw tooLarge('protected_storage_full', 'Too much is waiting behind links. Revoke some, or let them expire.');
    }
}

/**
 * Keeps the ciphertext, and gives each recipient a link of their own. Call it in the transaction of the send,
 * which has checked the right. The links' time runs from `sendAt`.
 * @returns {Promise<{expiresAt: Date, notices: {address: string, raw: Buffer}[]}>}
 */
export async function protectMessage(ctx, actor, message) {
    const {messageId, mailboxId, from, recipients, ciphertext, protection, sendAt} = message;
    const {version, hint, salt, proof, wrappedKey, language} = protection;
    const date = new Date(sendAt ?? ctx.clock.now());
    const expiresAt = new Date(date.getTime() + PROTECTED_LIFETIME);
    await requireRoom(ctx, mailboxId, ciphertext.length);
    const {size, inlineBytes, objectKey} = await storeContent(ctx, ciphertext);
    const tokens = recipients.map(() => randomToken());

    await ctx.db.run(sql`
        insert into protected_messages (id, mailbox_id, sender_name, sender_address, version, hint, salt,
            expires_at, proof_hash, wrapped_key, size, inline_bytes, object_key)
        values (${messageId}, ${mailboxId}, ${from.name ?? ''}, ${from.address}, ${version}, ${hint},
            ${salt}, ${expiresAt}, ${hashToken(proof)}, ${wrappedKey}, ${size}, ${inlineBytes}, ${objectKey})`);
    await ctx.db.run(sql`
        insert into protected_links (message_id, address, token_hash)
        select ${messageId}, * from unnest(${recipients}::text[], ${tokens.map(hashToken)}::bytea[])`);

    const notice = {from, messageId: messageIdOf(messageId, from.address), date, expiresAt};
    const own = await localeOf(ctx, actor.id);
    const senderLocale = !language || own?.startsWith(language) ? own : language;
    const locales = await localesAt(ctx, recipients);
    const notices = recipients.map((address, index) => ({
        address,
        raw: buildNotice(ctx, {...notice, to: address, token: tokens[index], locale: locales[index] ?? senderLocale}),
    }));
    return {expiresAt, notices};
}

/** Forgets a message whose send was taken back. */
export function withdrawProtectedMessage(ctx, messageId) {
    return ctx.db.run(sql`delete from protected_messages where id = ${messageId}`);
}

async function requireMessage(ctx, actor, messageId, right) {
    const mailboxId = await ctx.db.value(sql`select mailbox_id from protected_messages where id = ${messageId}`);
    if (!mailboxId) throw notFound();
    await requireRight(ctx, actor, mailboxId, right);
}

export async function listLinks(ctx, actor, messageId) {
    await requireMessage(ctx, actor, messageId, 'read');
    const links = await ctx.db.rows(sql`
        select l.id, l.address, l.revoked, m.expires_at
        from protected_links l join protected_messages m on m.id = l.message_id
        where m.id = ${messageId} order by l.address`);
    return links.map(({revoked, ...link}) => ({...link, state: stateOfLink(ctx, {...link, revoked})}));
}

function eraseContent(ctx, condition) {
    return ctx.db.run(sql`
        update protected_messages m
        set proof_hash = null, wrapped_key = null, size = null, inline_bytes = null, object_key = null
        where proof_hash is not null and ${condition}`);
}

/** Revokes one link, or without `linkId` all of the message's. */
export function revokeLinks(ctx, actor, messageId, linkId = null) {
    return transact(ctx, async (ctx) => {
        await requireMessage(ctx, actor, messageId, 'write');
        await ctx.db.run(sql`select from protected_messages where id = ${messageId} for no key update`);
        await ctx.db.run(sql`
            update protected_links set revoked = true where message_id = ${messageId} and id = coalesce(${linkId}, id)`);
        await eraseContent(
            ctx,
            sql`id = ${messageId} and not exists (select from protected_links where message_id = m.id and not revoked)`,
        );
    });
}

export const eraseExpiredMessages = (ctx) => eraseContent(ctx, sql`expires_at <= ${ctx.clock.now()}`);
