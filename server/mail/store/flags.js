import sql from 'sql-template-tag';
import {requireLabels} from '../../labels/labels.js';
import {announceChange, forgetOldChanges, raiseChangeSql} from '../../storage/changes.js';
import {integersOf} from '../../storage/columns.js';
import {transact} from '../../storage/database.js';
import {checkRight, requireRight, rightLevelSql} from '../../workspaces/rights.js';
import {hasUidSql, isUnreadSql} from './bookkeeping.js';
import {lockFolders} from './locks.js';

// Up to this many rows are rewritten in less time than coming back to them would take.
const FEW_MESSAGES = 100;

export const changesLabels = ({addLabelIds, removeLabelIds, setLabelIds}) =>
    Boolean(setLabelIds || addLabelIds?.length || removeLabelIds?.length);

function labelsAfterSql({addLabelIds = [], removeLabelIds = [], setLabelIds}) {
    return sql`array(
        select distinct label from unnest(coalesce(${setLabelIds ?? null}, label_ids) || ${addLabelIds}::uuid[]) label
        where label <> all(${removeLabelIds}::uuid[]) order by label)`;
}

/** Books a clause named `picked`, of `uids` and how many more are `unread`, as one change. Gives `raised`. */
const bookSql = (ctx, folderId, condition = sql`true`) => sql`
    raised as (${raiseChangeSql(folderId, 0, sql`exists (select from picked) and ${condition}`)}),
    recounted as (
        update mail_folders f set unread = f.unread + picked.unread
        from picked, raised where f.id = ${folderId} and picked.unread <> 0),
    journaled as (
        insert into flag_changes (folder_id, change, uids, changed_at)
        select collection_id, change, uids, ${ctx.clock.now()} from raised, picked)`;

/**
 * Changes the flags and labels of the messages that meet `condition`, in a folder that the caller has locked and may
 * write to. With `touch`, clients are told of them even if nothing differs.
 */
export async function applyFlags(ctx, folder, condition, changes) {
    const {add = 0, remove = 0, unchangedSince, touch} = changes;
    const flags = sql`(flags & ${~remove}::int | ${add}::int)`;
    const labels = changesLabels(changes) ? labelsAfterSql(changes) : sql`label_ids`;
    const affected = sql`
        folder_id = ${folder.id} and ${condition}
        and ${unchangedSince == null ? sql`true` : sql`change <= ${unchangedSince}`}
        and ${touch ? sql`true` : sql`(flags <> ${flags} or label_ids <> ${labels})`}`;

    const raised = await ctx.db.row(sql`
        with changed as (
            update messages
            set flags = ${flags}, label_ids = ${labels}, change = (select change + 1 from collections where id = ${folder.id})
            where ${affected} returning uid, flags),
        picked as (
            select array_agg(uid order by uid) as uids, count(*) filter (where ${isUnreadSql(sql`flags`)})
                - (select count(*) from messages where ${affected} and ${isUnreadSql(sql`flags`)}) as unread
            from changed having count(*) > 0),
        ${bookSql(ctx, folder.id)}
        select raised.*, to_json(uids) as uids from raised, picked`);
    if (!raised) return {change: folder.change, uids: []};
    announceChange(ctx, raised);
    return raised;
}

/**
 * @param {{add?: number, remove?: number, addLabelIds?, removeLabelIds?, setLabelIds?, unchangedSince?: number}} changes
 *     `add` wins over `remove`; messages that changed after `unchangedSince` are left alone
 * @returns {Promise<{change: number, uids: number[]}>} the messages that are now different
 */
export function changeFlags(ctx, actor, folderId, uids, changes) {
    return transact(ctx, async (ctx) => {
        const [folder] = await lockFolders(ctx, actor, [folderId, 'write']);
        const labelIds = [...(changes.addLabelIds ?? []), ...(changes.setLabelIds ?? [])];
        if (labelIds.length > 0) {
            await requireLabels(ctx, await requireRight(ctx, actor, folder.mailboxId, 'write'), 'mail', labelIds);
        }
        return applyFlags(ctx, folder, hasUidSql(uids), changes);
    });
}

/**
 * Commits flags that the caller has worked out from the folder as of its `change`, in one statement.
 * @param {{uids: Int32Array, flags: Int32Array, unread: number}} edit ascending UIDs, and how many more are unread
 * @returns {Promise<boolean>} false if the folder has changed since, and so nothing was done
 */
export async function setFlagsIfCurrent(ctx, actor, {id, change}, {uids, flags, unread}) {
    const write =
        uids.length > FEW_MESSAGES
            ? sql`insert into unwritten_flags select collection_id, change, uids, flags from raised, picked`
            : sql`
                update messages
                set change = (select change from raised), flags = (select picked.flags[width_bucket(uid, uids)] from picked)
                where folder_id = (select collection_id from raised) and ${hasUidSql([...uids])}`;
    const done = await ctx.db.row(sql`
        with folder as (select change, ${rightLevelSql(actor, sql`resource_id`)} as level from collections where id = ${id}),
        picked as (
            select * from (values (${integersOf(uids)}, ${integersOf(flags)}, ${unread}::int)) given (uids, flags, unread)
            where cardinality(uids) > 0 and (select level from folder) >= 2),
        ${bookSql(ctx, id, sql`change = ${change}`)},
        written as (${write})
        select level, folder.change as found_change, raised.* from folder left join raised on true`);
    checkRight(done?.level, 'write');
    if (done.change) announceChange(ctx, done);
    return uids.length > 0 ? Boolean(done.change) : done.foundChange === change;
}

export const forgetOldFlagChanges = (ctx) =>
    forgetOldChanges(ctx, {table: 'flag_changes', collectionColumn: 'folder_id', timeColumn: 'changed_at'});
