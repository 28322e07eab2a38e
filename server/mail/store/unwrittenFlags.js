// A mail client that changes the flags of many messages is answered once one row of `unwritten_flags` is committed.
// `messages.flags` and `change` are then behind until the folder is next locked, which whoever reads them sees to.
import sql from 'sql-template-tag';

export const hasUnwrittenFlagsSql = (folderId) =>
    sql`exists (select from unwritten_flags where folder_id = ${folderId})`;

/** The changes after `since` that the rows may lack, oldest first: JSON of `{change, uids, flags}[]`. */
export const unwrittenFlagsSql = (folderId, since) => sql`
    to_json(array(
        select json_build_object('change', change, 'uids', uids, 'flags', flags) from unwritten_flags
        where folder_id = ${folderId} and change > ${since} order by change))`;

/** Brings the rows of locked folders up to date. A row that a later change has written stays as it is. */
export function writeFlagsOut(ctx, folderIds) {
    return ctx.db.run(sql`
        with taken as (
            delete from unwritten_flags where folder_id = any(${folderIds}) returning *),
        latest as (
            select distinct on (folder_id, uid) folder_id, uid, given.flags, change
            from taken, unnest(uids, taken.flags) given (uid, flags) order by folder_id, uid, change desc),
        located as materialized (
            select flags, change, (select ctid from messages where folder_id = latest.folder_id and uid = latest.uid) place
            from latest)
        update messages m set flags = located.flags, change = located.change
        from located where m.ctid = located.place and m.change < located.change`);
}
