import sql from 'sql-template-tag';
import {requireLabels} from '../../labels/labels.js';
import {announceChange, forgetOldChanges} from '../../storage/changes.js';
import {transact} from '../../storage/database.js';
import {checkRight, requireRight, rightLevelSql} from '../../workspaces/rights.js';
import {hasUidSql, isUnreadSql, lockFolders} from './bookkeeping.js';
import {SEEN} from './flagBits.js';

export const changesLabels = ({addLabelIds, removeLabelIds, setLabelIds}) =>
    Boolean(setLabelIds || addLabelIds?.length || removeLabelIds?.length);

/** Whether a message that `changes` alter may or may not have changed between read and unread. */
function isMixed(changes) {
    const bits = changes.add | changes.remove;
    return Boolean(bits & SEEN) && (bits !== SEEN || changesLabels(changes));
}

function labelsAfterSql({addLabelIds = [], removeLabelIds = [], setLabelIds}) {
    return sql`array(
        select distinct label from unnest(coalesce(${setLabelIds ?? null}, label_ids) || ${addLabelIds}::uuid[]) label
        where label <> all(${removeLabelIds}::uuid[]) order by label)`;
}

function moreUnreadSql(changes, flags, affected) {
    if (!isMixed(changes)) return sql`count(*) * ${changes.add & SEEN ? -1 : changes.remove & SEEN ? 1 : 0}`;
    return sql`(select sum(${isUnreadSql(flags)}::int - ${isUnreadSql(sql`flags`)}::int) from messages where ${affected})`;
}

/** One statement, which locks the folder and changes nothing unless `level` is the right to write. */
async function storeFlags(ctx, folderId, condition, changes, level) {
    const {add = 0, remove = 0, unchangedSince, touch} = changes;
    const flags = sql`(flags & ${~remove}::int | ${add}::int)`;
    const labels = changesLabels(changes) ? labelsAfterSql(changes) : sql`label_ids`;
    const affected = sql`
        folder_id = (select id from folder where level >= 2) and ${condition}
        and ${unchangedSince == null ? sql`true` : sql`change <= ${unchangedSince}`}
        and ${touch ? sql`true` : sql`(flags <> ${flags} or label_ids <> ${labels})`}`;

    const done = await ctx.db.row(sql`
        with folder as (
            select id, resource_id, change, ${level} as level from collections where id = ${folderId} for no key update),
        changed as (
            update messages set flags = ${flags}, label_ids = ${labels}, change = (select change + 1 from folder)
            where ${affected} returning uid),
        picked as (
            select array_agg(uid order by uid) as uids, ${moreUnreadSql(changes, flags, affected)} as unread
            from changed having count(*) > 0),
        raised as (update collections set change = change + 1 from picked where id = ${folderId}),
        recounted as (
            update mail_folders f set unread = f.unread + picked.unread
            from picked where f.id = ${folderId} and picked.unread <> 0),
        journaled as (
            insert into flag_changes (folder_id, change, uids, changed_at)
            select id, change + 1, uids, ${ctx.clock.now()} from folder, picked)
        select level, resource_id, change, (select to_json(uids) from picked) as uids from folder`);
    checkRight(done?.level, 'write');
    if (!done.uids) return {change: done.change, uids: []};
    announceChange(ctx, {collectionId: folderId, resourceId: done.resourceId, change: done.change + 1});
    return {change: done.change + 1, uids: done.uids};
}

/**
 * Changes the flags and labels of the messages that meet `condition`, in a folder that the caller has locked and may
 * write to. With `touch`, clients are told of them even if nothing differs.
 */
export const applyFlags = (ctx, folder, condition, changes) => storeFlags(ctx, folder.id, condition, changes, sql`2`);

/**
 * @param {{add?: number, remove?: number, addLabelIds?, removeLabelIds?, setLabelIds?, unchangedSince?: number}} changes
 *     `add` wins over `remove`; messages that changed after `unchangedSince` are left alone
 * @returns {Promise<{change: number, uids: number[]}>} the messages that are now different
 */
export function changeFlags(ctx, actor, folderId, uids, changes) {
    // A mixed change counts the old flags, which it must not read before it has the lock.
    if (!isMixed(changes) && !changesLabels(changes)) {
        return storeFlags(ctx, folderId, hasUidSql(uids), changes, rightLevelSql(actor, sql`resource_id`));
    }
    return transact(ctx, async (ctx) => {
        const [folder] = await lockFolders(ctx, actor, [folderId, 'write']);
        const labelIds = [...(changes.addLabelIds ?? []), ...(changes.setLabelIds ?? [])];
        await requireLabels(ctx, await requireRight(ctx, actor, folder.mailboxId, 'write'), 'mail', labelIds);
        return applyFlags(ctx, folder, hasUidSql(uids), changes);
    });
}

export const forgetOldFlagChanges = (ctx) =>
    forgetOldChanges(ctx, {table: 'flag_changes', collectionColumn: 'folder_id', timeColumn: 'changed_at'});
