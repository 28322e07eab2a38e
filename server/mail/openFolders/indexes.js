// The indexes of open folders, shared by all connections of a process. None is used before the folder's change
// counter has been read, so they are right whichever process made a change, and whether or not we heard of it.
import {LRUCache} from 'lru-cache';
import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {FOLDER_INDEX_MEMORY} from '../../../common/limits.js';
import {KB} from '../../../common/units.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {appendMessages} from '../store/append.js';
import {changeFlags, changesLabels, setFlagsIfCurrent} from '../store/flags.js';
import {moveMessages} from '../store/transfer.js';
import {unwrittenFlagsSql} from '../store/unwrittenFlags.js';
import {FolderIndex} from './folderIndex.js';

const OVERHEAD_BYTES = 2 * KB;
// An empty index has no use for the history of changes.
const NEVER = Number.MAX_SAFE_INTEGER;

const createIndexes = () => ({
    newest: new LRUCache({
        maxSize: FOLDER_INDEX_MEMORY,
        sizeCalculation: (index) => Math.min(index.bytesHeld + OVERHEAD_BYTES, FOLDER_INDEX_MEMORY),
    }),
    loading: new Map(),
    asking: new Map(),
});

// One statement, so that all of it is as of the same change.
function readDelta(ctx, {id, change, uidNext}) {
    const since = sql`${change || NEVER}::bigint`;
    const firstNew = sql`${uidNext}::integer`;
    return ctx.db.row(sql`
        select c.change, c.forgotten_change, f.uid_next, touched.*,
            to_json(array(
                select unnest(item_keys)::integer from tombstones
                where collection_id = c.id and change between ${since} + 1 and c.change
            )) as removed_uids,
            ${unwrittenFlagsSql(sql`c.id`, change)} as unwritten
        from collections c join mail_folders f using (id),
        lateral (
            select
                coalesce(string_agg(
                    int4send(uid) || int4send(flags) || int4send(size) || float8send(m.change)
                        || float8send(content_id) || float8send(round(date_part('epoch', received_at) * 1000)),
                    '' order by uid), '') as records,
                coalesce(
                    json_object_agg(uid, array(select name from labels where id = any(label_ids)))
                        filter (where label_ids <> '{}'),
                    '{}') as labels
            from (
                select * from messages where folder_id = c.id and uid between ${firstNew} and f.uid_next
                union all
                select known.*
                from (
                    select distinct unnest(uids) as uid from flag_changes
                    where folder_id = c.id and change between ${since} + 1 and c.change
                ) flagged,
                lateral (select * from messages where folder_id = c.id and uid = flagged.uid offset 0) known
                where flagged.uid < ${firstNew}
            ) m
        ) touched
        where c.id = ${id}`);
}

async function loadNext(ctx, index) {
    const delta = await readDelta(ctx, index);
    if (!delta) throw notFound();
    if (index.change > 0 && index.change < delta.forgottenChange) return loadNext(ctx, new FolderIndex(index.id));
    return index.advance(delta);
}

/** One load at a time for each folder, shared by all who wait for it. */
function load(ctx, folderId) {
    const {newest, loading} = ctx.once(createIndexes);
    async function loadAndKeep() {
        try {
            const index = await loadNext(ctx, newest.get(folderId) ?? new FolderIndex(folderId));
            newest.set(folderId, index);
            return index;
        } finally {
            loading.delete(folderId);
        }
    }
    if (!loading.has(folderId)) loading.set(folderId, loadAndKeep());
    return loading.get(folderId);
}

/** The folder's index as of `change` or later. The caller has just checked the right and read the counter. */
export async function indexAsOf(ctx, folderId, change) {
    let index = ctx.once(createIndexes).newest.get(folderId);
    while (!index || index.change < change) index = await load(ctx, folderId);
    return index;
}

/** The folder's index after a change that the caller has just had the right to commit. */
export async function indexAfterChange(ctx, folderId, change) {
    if (change) return indexAsOf(ctx, folderId, change);
    // A load that is under way may have begun before the commit.
    await ctx.once(createIndexes).loading.get(folderId);
    return load(ctx, folderId);
}

// A change wakes all of a user's idle connections at once. Those who ask before the question has left share it.
function readCounter(ctx, actor, folderId) {
    const {asking} = ctx.once(createIndexes);
    const key = actor.credentialId + folderId;
    async function ask() {
        await new Promise((resolve) => process.nextTick(resolve));
        asking.delete(key);
        return ctx.db.row(sql`
            select c.change, ${rightLevelSql(actor, sql`c.resource_id`)} as level
            from (select) always left join collections c on c.id = ${folderId}`);
    }
    if (!asking.has(key)) asking.set(key, ask());
    return asking.get(key);
}

/** @returns {Promise<{index: FolderIndex, right: string}>} the folder as it is now, if the actor may read it */
export async function readFolder(ctx, actor, folderId) {
    const {change, level} = await readCounter(ctx, actor, folderId);
    return {right: checkRight(level, 'read'), index: await indexAsOf(ctx, folderId, change)};
}

/** If the caller's own `change` was the very next one, there is no need to read it back. */
function advanceIfNext(ctx, folderId, change, advance) {
    const {newest, loading} = ctx.once(createIndexes);
    const before = loading.has(folderId) ? null : newest.get(folderId);
    if (before?.change === change - 1) newest.set(folderId, advance(before));
}

/** As `appendMessages`, for a folder that may be open. */
export async function storeMessages(ctx, actor, findingFolder, messages) {
    const done = await appendMessages(ctx, actor, findingFolder, messages);
    if (done.arrivals) advanceIfNext(ctx, done.folderId, done.change, (index) => index.advanceArrivals(done.arrivals));
    return done;
}

/** As `moveMessages`, out of an open folder. */
export async function moveOut(ctx, actor, folderId, uids, toFolderId) {
    const done = await moveMessages(ctx, actor, folderId, uids, toFolderId);
    if (done.departure) advanceIfNext(ctx, folderId, done.departure, (index) => index.advanceRemovals(done.fromUids));
    return done;
}

/** Works the change out from the index, which spares reading the rows. Null if that cannot tell, or is out of date. */
async function storeFlagsByIndex(ctx, actor, folderId, uids, {setLabelIds, ...edit}) {
    const index = ctx.once(createIndexes).newest.get(folderId);
    if (!index || changesLabels(edit) || setLabelIds?.length > 0) return null;
    if (setLabelIds && uids.some((uid) => index.labels.has(uid))) return null;

    const plan = index.planFlags(uids, edit);
    if (!(await setFlagsIfCurrent(ctx, actor, index, plan))) return null;
    if (plan.uids.length === 0) return {change: index.change, uids: []};
    advanceIfNext(ctx, folderId, index.change + 1, (before) => before.advanceFlags(plan));
    return {change: index.change + 1, uids: plan.uids};
}

/**
 * As `changeFlags`, for an open folder.
 * @returns {Promise<{index: FolderIndex, changed: Int32Array}>} the folder afterwards, and the positions that differ
 */
export async function storeFlags(ctx, actor, folderId, uids, edit) {
    const done =
        (await storeFlagsByIndex(ctx, actor, folderId, uids, edit)) ??
        (await changeFlags(ctx, actor, folderId, Array.from(uids), edit));
    const index = await indexAsOf(ctx, folderId, done.change);
    return {index, changed: index.positionsOf(done.uids)};
}
