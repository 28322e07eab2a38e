// What follows when messages enter or leave a folder, as clauses of the one statement that moves them: the change
// number, booked bytes, counters, UIDs and tombstones. They read a clause named `picked`, and do nothing if it is empty.
import sql from 'sql-template-tag';
import {SEEN} from './flagBits.js';

export const isUnreadSql = (flags) => sql`(${flags} & ${SEEN} = 0)`;

/** The totals of `picked`, over rows with `flags` and `size`. */
export const TOTALS = sql`
    count(*)::int as total, count(*) filter (where ${isUnreadSql(sql`flags`)})::int as unread, sum(size) as bytes`;

/** Clients mostly name one unbroken run of UIDs, which takes one descent of the index instead of one for each. */
export function hasUidSql(uids) {
    const unbroken = uids.length > 0 && uids.every((uid, index) => uid === uids[0] + index);
    return unbroken ? sql`uid between ${uids[0]}::int and ${uids.at(-1)}::int` : sql`uid = any(${uids}::int[])`;
}

export const pickSql = (folderId, condition) => sql`
    picked as (
        select array_agg(uid) as uids, array_agg(id) as ids, ${TOTALS}
        from (select * from messages where folder_id = ${folderId} and ${condition} order by uid) found
        having count(*) > 0)`;

/** Gives `entered`, whose `uid_before` is the last UID before the new ones. */
export const enterSql = (folderId) => sql`
    entered_collection as (
        update collections c set change = c.change + 1, bytes = c.bytes + picked.bytes
        from picked where c.id = ${folderId}
        returning c.id as collection_id, c.resource_id, c.change),
    entered as (
        update mail_folders f
        set uid_next = f.uid_next + picked.total, total = f.total + picked.total, unread = f.unread + picked.unread
        from picked, entered_collection where f.id = ${folderId}
        returning entered_collection.*, f.uid_validity, f.uid_next - picked.total - 1 as uid_before)`;

/** Gives `departed`, with the folder's new `change`. */
export const departSql = (ctx, folderId) => sql`
    departed as (
        update collections c set change = c.change + 1, bytes = c.bytes - picked.bytes
        from picked where c.id = ${folderId} returning c.change),
    recounted as (
        update mail_folders f set total = f.total - picked.total, unread = f.unread - picked.unread
        from picked where f.id = ${folderId}),
    tombstone as (
        insert into tombstones (collection_id, change, item_ids, item_keys, removed_at)
        select ${folderId}, departed.change, picked.ids, picked.uids::text[], ${ctx.clock.now()}
        from picked, departed)`;

export const uidsAfter = (uidBefore, count) => Array.from({length: count}, (_, index) => uidBefore + index + 1);
