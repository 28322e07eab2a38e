// The one way in for mail from SMTP, APPEND, import and sending: `prepareMessage` does the slow work and makes the
// bytes durable, and `insertMessages` then stores a batch in one statement.
import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {mailboxPublicKey} from '../../keys/directory.js';
import {announceChange} from '../../storage/changes.js';
import {columnsOf} from '../../storage/columns.js';
import {storeContent} from '../../storage/content.js';
import {analyse, offload} from '../parsing/offload.js';
import {enterSql, TOTALS, uidsAfter} from './bookkeeping.js';
import {contentDigest, orderedId} from './ids.js';
import {storedTerms} from './searchTerms.js';
import {adoptEarlyReplies, linkBatch, threadingOf} from './threading.js';

const STATUS_BY_FOLDER = {sent: 'sent', drafts: 'draft'};

async function asStored(ctx, mailbox, raw, analysis) {
    if (!mailbox.encryptIncoming || analysis.summary.encrypted) return {raw, analysis};
    const publicKey = await mailboxPublicKey(ctx, mailbox.id);
    const encrypted = await offload(ctx, raw.length, 'encryptForStorage', raw, publicKey);
    return {raw: encrypted, analysis: await analyse(ctx, encrypted)};
}

/**
 * @param {{id: string, encryptIncoming: boolean}} mailbox
 * @param [known.analysis] of `raw`, if the caller has it
 * @param [known.content] where `raw` is stored already, if it is
 * @returns an entry for `insertMessages`; `wasEncrypted` says that what is stored is not `raw`
 */
export async function prepareMessage(ctx, mailbox, raw, known = {}) {
    const analysis = known.analysis ?? (await analyse(ctx, raw));
    const stored = await asStored(ctx, mailbox, raw, analysis);
    const wasEncrypted = stored.raw !== raw;
    const digest = contentDigest(ctx, mailbox.id, analysis.contentHash);
    const {summary, attachments, abridged, searchable, imap} = stored.analysis;
    return {
        ...((!wasEncrypted && known.content) || (await storeContent(ctx, stored.raw))),
        ...threadingOf(mailbox.id, analysis.envelope, digest),
        ...imap,
        digest,
        encryptedDigest: wasEncrypted ? contentDigest(ctx, mailbox.id, stored.analysis.contentHash) : null,
        summary,
        attachments,
        abridged,
        terms: storedTerms(mailbox.id, searchable),
        sentAt: analysis.envelope.date,
        wasEncrypted,
    };
}

/**
 * Adds prepared messages to a folder, all or none. The caller has checked rights, labels and space.
 * Each may also have an `id`, `flags`, `labelIds`, `receivedAt`, and `notes` that go into its summary.
 * @returns {Promise<{uidValidity: number, uids: number[], ids: string[], contentIds: number[], change: number}>}
 */
export async function insertMessages(ctx, folder, entries) {
    const now = ctx.clock.now();
    const rows = linkBatch(entries).map((entry) => ({...entry, id: entry.id ?? orderedId(ctx)}));
    const given = columnsOf(rows, {
        id: ['uuid', (row) => row.id],
        digest: ['uuid', (row) => row.digest],
        encrypted_digest: ['uuid', (row) => row.encryptedDigest],
        message_key: ['uuid', (row) => row.messageKey],
        ancestor_keys: ['text', (row) => `{${row.ancestorKeys}}`],
        root_key: ['uuid', (row) => row.rootKey],
        summary: ['text', (row) => JSON.stringify({...row.summary, ...row.notes})],
        attachments: ['text', (row) => JSON.stringify(row.attachments)],
        terms: ['text', (row) => row.terms],
        size: ['int', (row) => row.size],
        object_key: ['text', (row) => row.objectKey],
        structure: ['text', (row) => row.structure],
        header: ['bytea', (row) => row.header],
        grams: ['bytea', (row) => row.grams],
        inline_bytes: ['bytea', (row) => row.inlineBytes],
        abridged: ['bytea', (row) => row.abridged],
        flags: ['int', (row) => row.flags ?? 0],
        label_ids: ['text', (row) => `{${[...new Set(row.labelIds)].sort()}}`],
        sent_at: ['timestamptz', (row) => row.sentAt ?? row.receivedAt ?? now],
        received_at: ['timestamptz', (row) => row.receivedAt ?? now],
    });

    const entered = await ctx.db.row(sql`
        with given as materialized (
            select given.*, nextval('mail_contents_id_seq') as content_id, coalesce(
                (select known.thread_id from unnest(ancestor_keys::uuid[]) ancestor,
                    lateral (select thread_id from mail_contents where message_key = ancestor limit 1) known limit 1),
                root_key) as thread_id
            from ${given}),
        picked as (select ${TOTALS} from given),
        ${enterSql(folder.id)},
        contents as (
            insert into mail_contents (
                id, mailbox_id, digest, encrypted_digest, message_key, thread_id, summary, attachments, terms, status)
            select content_id, resource_id, digest, encrypted_digest, message_key, thread_id, summary::jsonb,
                attachments::jsonb, terms::tsvector, ${STATUS_BY_FOLDER[folder.system] ?? 'received'}
            from given, entered),
        stored as (
            insert into mail_bytes (content_id, size, object_key, structure, header, grams, inline_bytes, abridged)
            select content_id, size, object_key, structure, header, grams, inline_bytes, abridged from given, entered),
        placed as (
            insert into messages (
                id, folder_id, content_id, change, sent_at, received_at, listed_at, uid, size, flags, label_ids)
            select id, collection_id, content_id, change, sent_at, received_at, received_at, uid_before + position,
                size, flags, label_ids::uuid[]
            from given, entered)
        select entered.*, (select json_agg(content_id order by position) from given) as content_ids, exists (
            select from given, lateral (select from mail_contents where thread_id = given.message_key limit 1) reply
            where given.thread_id <> given.message_key) as has_early_replies
        from entered`);
    if (!entered) throw notFound();
    announceChange(ctx, entered);
    const {uidValidity, uidBefore, contentIds, change} = entered;
    if (entered.hasEarlyReplies) await adoptEarlyReplies(ctx, contentIds);
    return {uidValidity, uids: uidsAfter(uidBefore, rows.length), ids: rows.map(({id}) => id), contentIds, change};
}
