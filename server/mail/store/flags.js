import sql from 'sql-template-tag';
import {DAY} from '../../../common/units.js';
import {requireLabels} from '../../labels/labels.js';
import {announceChange} from '../../storage/changes.js';
import {transact} from '../../storage/database.js';
import {requireRight} from '../../workspaces/rights.js';
import {hasUidSql, isUnreadSql, lockFolders} from './bookkeeping.js';
import {SEEN} from './flagBits.js';

// An app that was away for longer loads its lists afresh.
const JOURNAL_LIFETIME = 90 * DAY;

function labelsAfterSql({addLabelIds = [], removeLabelIds = [], setLabelIds}) {
    if (!setLabelIds && addLabelIds.length + removeLabelIds.length === 0) return sql`label_ids`;
    return sql`array(
        select distinct label from unnest(coalesce(${setLabelIds ?? null}, label_ids) || ${addLabelIds}::uuid[]) label
        where label <> all(${removeLabelIds}::uuid[]) order by label)`;
}

/**
 * Changes the flags and labels of the messages that meet `condition`, in a folder that the caller has locked.
 * With `touch`, clients are told of them even if nothing differs.
 */
export async function applyFlags(ctx, folder, condition, changes) {
    const {add = 0, remove = 0, unchangedSince, touch = false} = changes;
    const flags = sql`(flags & ${~remove}::int | ${add}::int)`;
    const labels = labelsAfterSql(changes);
    const affected = sql`
        folder_id = ${folder.id} and ${condition} and change <= ${unchangedSince ?? Number.MAX_SAFE_INTEGER}
        and (${touch} or flags <> ${flags} or label_ids <> ${labels})`;
    const moreUnread =
        (add | remove) & SEEN
            ? sql`(select sum(${isUnreadSql(flags)}::int - ${isUnreadSql(sql`flags`)}::int) from messages where ${affected})`
            : sql`0`;

    const done = await ctx.db.row(sql`
        with changed as (
            update messages
            set flags = ${flags}, label_ids = ${labels},
                change = (select change + 1 from collections where id = ${folder.id})
            where ${affected} returning uid),
        picked as (select array_agg(uid order by uid) as uids, ${moreUnread} as unread from changed having count(*) > 0),
        raised as (update collections set change = change + 1 from picked where id = ${folder.id} returning change),
        recounted as (
            update mail_folders f set unread = f.unread + picked.unread
            from picked where f.id = ${folder.id} and picked.unread <> 0)
        insert into flag_changes (folder_id, change, uids, changed_at)
        select ${folder.id}, change, uids, ${ctx.clock.now()} from picked, raised
        returning change, to_json(uids) as uids`);
    if (!done) return {change: folder.change, uids: []};
    announceChange(ctx, {collectionId: folder.id, resourceId: folder.mailboxId, change: done.change});
    return done;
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

export async function forgetOldFlagChanges(ctx) {
    const isOld = sql`changed_at < ${new Date(ctx.clock.now() - JOURNAL_LIFETIME)}`;
    for (const id of await ctx.db.column(sql`select distinct folder_id from flag_changes where ${isOld}`)) {
        await ctx.db.run(sql`
            with gone as (delete from flag_changes where folder_id = ${id} and ${isOld} returning change)
            update collections set forgotten_change = greatest(forgotten_change, (select max(change) from gone))
            where id = ${id}`);
    }
}
