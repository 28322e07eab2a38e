import sql from 'sql-template-tag';
import {TOTALS} from './bookkeeping.js';
import {settleAllFlags} from './locks.js';
import {hasUnwrittenFlagsSql} from './unwrittenFlags.js';

/** Each finds the ids of what its sentence is true of. */
const CHECKS = {
    'Mail folder %s has wrong counts or booked bytes.': sql`
        select f.id from mail_folders f join collections c using (id),
        lateral (select ${TOTALS} from messages where folder_id = f.id) actual
        where (f.total, f.unread, c.bytes) <> (actual.total, actual.unread, coalesce(actual.bytes, 0))
            and not ${hasUnwrittenFlagsSql(sql`f.id`)}`,
    'Message %s has a UID or change number that its folder has not given out.': sql`
        select m.id from messages m join mail_folders f on f.id = m.folder_id join collections c on c.id = f.id
        where m.uid not between 1 and f.uid_next - 1 or m.change > c.change`,
    'Message %s is in no folder of its mailbox.': sql`
        select m.id from messages m join mail_contents c on c.id = m.content_id
        where not exists (select from mail_folders f where f.id = m.folder_id and f.mailbox_id = c.mailbox_id)`,
    'Message %s lacks its bytes, or has another size than they do.': sql`
        select m.id from messages m left join mail_bytes b using (content_id)
        where m.size is distinct from b.size
            or (b.object_key is null and octet_length(b.inline_bytes) is distinct from b.size)`,
    'Message %s has a label that does not exist.': sql`
        select distinct m.id from messages m, unnest(label_ids) label
        where not exists (select from labels where id = label)`,
    'Mail content %s is in no folder and has nothing left to send.': sql`
        select id from mail_contents c
        where status <> 'queued' and not exists (select from messages where content_id = c.id)`,
    'Mailbox %s has wrong booked bytes for its uploads.': sql`
        select id from mailboxes join collections c using (id)
        where c.bytes <> (select coalesce(sum(size), 0) from mail_uploads where mailbox_id = c.id)`,
};

export async function auditMail(ctx) {
    await settleAllFlags(ctx);
    const found = [];
    for (const [sentence, query] of Object.entries(CHECKS)) {
        for (const id of await ctx.db.column(query, {prepare: false})) found.push(sentence.replace('%s', id));
    }
    return found;
}
