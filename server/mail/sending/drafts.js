// The app's drafts are ciphertext. A draft keeps its id from version to version, and hands it on to its send.
import {hash} from 'node:crypto';
import sql from 'sql-template-tag';
import {conflict} from '../../../common/errors.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {requireSpace} from '../../accounts/quota.js';
import {transact} from '../../storage/database.js';
import {pickFolder, requireMailbox} from '../mailboxes/lookup.js';
import {offload} from '../parsing/offload.js';
import {getSummary} from '../reading/open.js';
import {DRAFT, SEEN} from '../store/flagBits.js';
import {derivedId} from '../store/ids.js';
import {insertMessages, prepareMessage} from '../store/intake.js';
import {locate} from '../store/locate.js';
import {lockMailbox} from '../store/locks.js';
import {removeMessages} from '../store/remove.js';
import {requireCiphertext} from './ciphertext.js';
import {dropUploads} from './uploads.js';

export const alreadySent = () => conflict('already_sent', 'This message has already been sent.');

/**
 * What has become of an id that the app made up: nothing yet, or a message with its `status`.
 * Sent's tombstones remember a send whose copy has since been deleted.
 */
export async function findById(ctx, id, mailboxId) {
    const message = await ctx.db.row(sql`
        select m.id, m.folder_id, c.mailbox_id, c.status, c.draft_digest, c.draft_version, c.upload_ids
        from messages m join mail_contents c on c.id = m.content_id where m.id = ${id}`);
    return (
        message ??
        ctx.db.row(sql`
            select 'sent' as status, true as deleted from mail_folders f join tombstones t on t.collection_id = f.id
            where f.mailbox_id = ${mailboxId} and f.system = 'sent' and ${id} = any(t.item_ids) limit 1`)
    );
}

/** Makes saves and sends of one id take turns, also across mailboxes. Call it before locking any folder. */
export async function lockId(ctx, id, mailboxId) {
    await ctx.db.run(sql`select pg_advisory_xact_lock(hashtextextended(${id}::uuid::text, 0))`);
    return findById(ctx, id, mailboxId);
}

/** A draft may lie in another mailbox than its next version, when its author has picked another sender. */
export async function removeDraft(ctx, actor, draft) {
    await requireMailbox(ctx, actor, draft.mailboxId, 'write');
    for (const {folder, condition} of await locate(ctx, await lockMailbox(ctx, draft.mailboxId), [draft.id])) {
        await removeMessages(ctx, folder, condition);
    }
}

/** @returns the draft's summary; it has a new id if the draft had changed meanwhile, so that both edits are kept */
export async function saveDraft(ctx, actor, draftId, {mailboxId, baseVersion, ciphertext, uploadIds, inReplyTo}) {
    const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
    const bytes = requireCiphertext(Buffer.from(ciphertext, 'base64'));
    const {name, address} = mailbox;
    const headers = {from: {name, address}, date: ctx.clock.now(), messageId: messageIdOf(draftId, address), inReplyTo};
    const raw = await offload(ctx, bytes.length, 'wrapEncrypted', headers, bytes);
    await requireSpace(ctx, mailbox.id, raw.length);
    const digest = derivedId(mailbox.id, draftId, hash('sha256', bytes));
    const entry = {...(await prepareMessage(ctx, mailbox, raw)), flags: SEEN | DRAFT};

    return transact(ctx, async (ctx) => {
        const current = await lockId(ctx, draftId, mailbox.id);
        if (current && current.status !== 'draft') throw alreadySent();
        if (current?.draftDigest === digest) return getSummary(ctx, actor, draftId);

        const conflicts = current && (current.draftVersion ?? 0) !== baseVersion;
        const id = conflicts ? digest : draftId;
        if (conflicts && (await findById(ctx, id, mailbox.id))) return getSummary(ctx, actor, id);
        if (current && !conflicts) await removeDraft(ctx, actor, current);

        const drafts = pickFolder(await lockMailbox(ctx, mailbox.id), 'drafts');
        const {contentIds} = await insertMessages(ctx, drafts, [{...entry, id}]);
        await ctx.db.run(sql`
            update mail_contents
            set draft_version = ${baseVersion + 1}, draft_digest = ${digest}, upload_ids = ${uploadIds}
            where id = ${contentIds[0]}`);
        return getSummary(ctx, actor, id);
    });
}

/** Does nothing if the draft is gone or has been sent. */
export function discardDraft(ctx, actor, draftId) {
    return transact(ctx, async (ctx) => {
        const draft = await lockId(ctx, draftId, null);
        if (draft?.status !== 'draft') return;
        await removeDraft(ctx, actor, draft);
        await dropUploads(ctx, actor, draft.uploadIds ?? []);
    });
}
