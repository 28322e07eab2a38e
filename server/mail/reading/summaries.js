import sql from 'sql-template-tag';
import {ANSWERED, FLAGGED, FORWARDED, SEEN} from '../store/flagBits.js';

/** For `messages m` joined to `mail_contents c`. */
export const SUMMARY_COLUMNS = sql`
    m.id, c.mailbox_id, m.folder_id, c.thread_id, m.size, m.flags, m.label_ids, m.sent_at, m.received_at, m.listed_at,
    m.snoozed_until, c.summary, c.status, c.draft_version, case when c.send_attempts = 0 then c.send_at end as send_at`;

/** Looks up the content of each row of `m`, and keeps the planner from starting at the contents. */
export const WITH_CONTENT = sql`cross join lateral (select * from mail_contents where id = m.content_id offset 0) c`;

/** The other way round: finds the messages of each row of `c`. */
export const WITH_MESSAGES = sql`cross join lateral (select * from messages where content_id = c.id offset 0) m`;

/** Spelled out, because spreading objects this wide takes half the time of a page. */
export function presentSummary(ctx, row) {
    const {summary, flags} = row;
    return {
        id: row.id,
        mailboxId: row.mailboxId,
        folderId: row.folderId,
        threadId: row.threadId,
        messageIdHeader: summary.messageIdHeader,
        from: summary.from,
        fromName: summary.fromName,
        to: summary.to,
        cc: summary.cc,
        bcc: summary.bcc,
        names: summary.names,
        subject: summary.subject,
        snippet: summary.snippet,
        attachmentIds: summary.attachmentIds,
        hasAttachments: summary.hasAttachments,
        encrypted: summary.encrypted,
        storedEncrypted: summary.storedEncrypted,
        protected: summary.protected ?? false,
        protectedHint: summary.protectedHint ?? null,
        protectedExpiresAt: summary.protectedExpiresAt ?? null,
        deliveredTo: summary.deliveredTo ?? null,
        spamReason: summary.spamReason ?? null,
        read: Boolean(flags & SEEN),
        starred: Boolean(flags & FLAGGED),
        answered: Boolean(flags & ANSWERED),
        forwarded: Boolean(flags & FORWARDED),
        labelIds: row.labelIds,
        size: row.size,
        sentAt: row.sentAt,
        receivedAt: row.receivedAt,
        listedAt: row.listedAt,
        snoozedUntil: row.snoozedUntil,
        status: row.status,
        draftVersion: row.draftVersion,
        sendAt: row.sendAt && row.sendAt > ctx.clock.now() ? row.sendAt : null,
        thread: row.thread,
    };
}
