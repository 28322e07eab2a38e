import sql from 'sql-template-tag';
import {conflict, forbidden, invalid, notFound} from '../../../common/errors.js';
import {NEW_ADDRESSES} from '../../../common/limits.js';
import {claimAddress, routeAddress} from '../../accounts/addresses.js';
import {limitAttempts} from '../../accounts/attempts.js';
import {mailboxPublicKey} from '../../keys/directory.js';
import {createCollection} from '../../storage/changes.js';
import {transact} from '../../storage/database.js';
import {createResource, deleteResource, renameResource} from '../../workspaces/resources.js';
import {readableResourcesSql, rightName} from '../../workspaces/rights.js';
import {offload} from '../parsing/offload.js';
import {detachQueuedMail} from '../sending/closing.js';
import {createSystemFolders} from './folders.js';
import {announceMailbox, MAILBOX_COLUMNS, requireMailbox} from './lookup.js';

/** The actor's own mailbox comes first. */
export async function listMailboxes(ctx, actor) {
    const mailboxes = await ctx.db.rows(sql`
        select ${MAILBOX_COLUMNS}, m.signature, r.level,
            not exists (select from muted_mailboxes where user_id = ${actor.id} and mailbox_id = m.id) as notify,
            (select unread from mail_folders where mailbox_id = m.id and system = 'inbox')
        from ${readableResourcesSql(actor, 'mailbox')} r
        join mailboxes m using (id) left join users owner on owner.id = r.owner_user_id
        order by r.owner_user_id is null, m.address`);
    return mailboxes.map(({level, ...mailbox}) => ({...mailbox, right: rightName(level)}));
}

export async function getMailbox(ctx, actor, mailboxId) {
    const mailbox = (await listMailboxes(ctx, actor)).find(({id}) => id === mailboxId);
    if (!mailbox) throw notFound();
    return mailbox;
}

/** Makes the mailbox for an address that has been claimed in this transaction. */
export async function createMailbox(ctx, actor, {address, name = address, workspaceId}) {
    const {id} = await createResource(ctx, actor, {kind: 'mailbox', name, workspaceId});
    await ctx.db.run(sql`insert into mailboxes (id, address) values (${id}, ${address})`);
    await routeAddress(ctx, address, id);
    await createCollection(ctx, id, id);
    await createSystemFolders(ctx, id);
    return id;
}

/** Claims one more address for a user who has one already. A refusal takes the count back with the transaction. */
export async function claimFurtherAddress(ctx, actor, parts) {
    await limitAttempts(ctx, ['new address', actor.id], NEW_ADDRESSES);
    return claimAddress(ctx, parts);
}

export function createSharedMailbox(ctx, actor, {workspaceId, name, ...parts}) {
    return transact(ctx, async (ctx) => {
        const address = await claimFurtherAddress(ctx, actor, parts);
        const id = await createMailbox(ctx, actor, {address, name: name ?? parts.local, workspaceId});
        return getMailbox(ctx, actor, id);
    });
}

/** Mail would be turned away if the key failed only when it arrives. */
async function requireWorkingKey(ctx, mailboxId) {
    const publicKey = await mailboxPublicKey(ctx, mailboxId);
    await offload(ctx, 0, 'encryptForStorage', Buffer.from('Subject: Trial\r\n\r\n'), publicKey).catch(() => {
        throw conflict('mailbox_has_no_key', 'This mailbox has no key that mail can be encrypted to.');
    });
}

function rightToChange({name, encryptIncoming, signature}) {
    if (name !== undefined || encryptIncoming !== undefined) return 'manage';
    return signature === undefined ? 'read' : 'write';
}

export function updateMailbox(ctx, actor, mailboxId, changes) {
    const {name, notify, signature = null, encryptIncoming = null} = changes;
    return transact(ctx, async (ctx) => {
        const mailbox = await requireMailbox(ctx, actor, mailboxId, rightToChange(changes));
        if (name && !mailbox.workspaceId) throw invalid('own_mailbox', "Your own mailbox goes by your account's name.");
        if (name) await renameResource(ctx, mailboxId, name);
        if (encryptIncoming) await requireWorkingKey(ctx, mailboxId);
        await ctx.db.run(sql`
            update mailboxes
            set signature = coalesce(${signature}, signature),
                encrypt_incoming = coalesce(${encryptIncoming}, encrypt_incoming)
            where id = ${mailboxId}`);
        if (notify !== undefined) {
            await ctx.db.run(
                notify
                    ? sql`delete from muted_mailboxes where user_id = ${actor.id} and mailbox_id = ${mailboxId}`
                    : sql`insert into muted_mailboxes values (${actor.id}, ${mailboxId}) on conflict do nothing`,
            );
        }
        announceMailbox(ctx, mailboxId);
        return getMailbox(ctx, actor, mailboxId);
    });
}

export function deleteSharedMailbox(ctx, actor, mailboxId) {
    return transact(ctx, async (ctx) => {
        const {workspaceId} = await requireMailbox(ctx, actor, mailboxId, 'manage');
        if (!workspaceId) throw forbidden('own_mailbox', 'Your own mailbox goes only with your account.');
        await detachQueuedMail(ctx, mailboxId);
        await deleteResource(ctx, mailboxId);
    });
}
