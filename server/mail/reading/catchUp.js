// What changed in a mailbox since the app last asked. Its state is the time, and each folder's counters.
import sql from 'sql-template-tag';
import {MAX_MESSAGE_PAGE} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {removedSince} from '../../storage/changes.js';
import {readFolders} from '../mailboxes/lookup.js';
import {presentSummary, SUMMARY_COLUMNS, WITH_CONTENT} from './summaries.js';

// The state travels in an address. Folders past these share one counter, and a change in them means a reset.
const TRACKED_FOLDERS = 200;
// A message is dated before its commit, so one dated just before the last look may not have been seen then.
const COMMIT_LAG = MINUTE;
const QUIET_FOLDERS = ['sent', 'drafts', 'trash', 'spam'];
const NEW_FOLDER = {change: 1, uidNext: 1};

const untrackedChanges = (folders) => folders.slice(TRACKED_FOLDERS).reduce((sum, {change}) => sum + change, 0);

function writeState(ctx, folders) {
    const tracked = folders
        .slice(0, TRACKED_FOLDERS)
        .map((folder) => [folder.uidValidity, folder.change, folder.uidNext]);
    const groups = [[ctx.clock.now().getTime(), untrackedChanges(folders)], ...tracked];
    return groups.map((numbers) => numbers.map((number) => number.toString(36)).join('.')).join('_');
}

function readState(state) {
    if (!/^[\da-z]{1,9}\.[\da-z]{1,9}(_[\da-z]{1,6}\.[\da-z]{1,9}\.[\da-z]{1,6})*$/.test(state)) return null;
    const groups = state.split('_').map((group) => group.split('.').map((number) => parseInt(number, 36)));
    const [[time, untracked], ...tracked] = groups;
    return {time, untracked, folders: new Map(tracked.map(([key, change, uidNext]) => [key, {change, uidNext}]))};
}

async function changesIn(ctx, folder, seen, since) {
    const rows = await ctx.db.rows(sql`
        select ${SUMMARY_COLUMNS}, m.uid from (
            (select * from messages where folder_id = ${folder.id} and uid >= ${seen.uidNext}::bigint order by uid desc)
            union all
            select * from messages where folder_id = ${folder.id} and uid = any(array(
                select uid from flag_changes, unnest(uids) uid
                where folder_id = ${folder.id} and change > ${seen.change} and uid < ${seen.uidNext}::bigint))
            limit ${MAX_MESSAGE_PAGE + 1}
        ) m ${WITH_CONTENT}`);
    const removed = await removedSince(ctx, folder.id, seen.change);

    const found = {changed: [], arrivedIds: [], removedIds: removed?.map(({id}) => id)};
    for (const row of rows) {
        const message = presentSummary(ctx, row);
        const isFresh = row.uid >= seen.uidNext && message.listedAt >= since - COMMIT_LAG && !message.read;
        const cameByItself = message.deliveredTo || message.listedAt > message.receivedAt;
        if (isFresh && cameByItself && !QUIET_FOLDERS.includes(folder.system)) found.arrivedIds.push(message.id);
        found.changed.push(message);
    }
    return found;
}

export async function listChanges(ctx, actor, mailboxId, since) {
    const folders = await readFolders(ctx, actor, mailboxId);
    const answer = {state: writeState(ctx, folders), reset: true, changed: [], removedIds: [], arrivedIds: []};
    const before = readState(since);
    if (!before) return answer;

    const current = new Set(folders.map(({uidValidity}) => uidValidity));
    const lostFolder = [...before.folders.keys()].some((key) => !current.has(key));
    answer.reset = lostFolder || before.untracked !== untrackedChanges(folders);
    const removedIds = new Set();
    for (const folder of folders.slice(0, TRACKED_FOLDERS)) {
        const seen = before.folders.get(folder.uidValidity) ?? NEW_FOLDER;
        if (seen.change === folder.change) continue;
        const found = await changesIn(ctx, folder, seen, before.time);
        answer.changed.push(...found.changed);
        answer.arrivedIds.push(...found.arrivedIds);
        found.removedIds?.forEach((id) => removedIds.add(id));
        const tooMany = Math.max(answer.changed.length, removedIds.size) > MAX_MESSAGE_PAGE;
        if (tooMany || !found.removedIds) return {...answer, reset: true};
    }
    // A move leaves a tombstone in one folder and a row in another.
    for (const {id} of answer.changed) removedIds.delete(id);
    return {...answer, removedIds: [...removedIds]};
}
