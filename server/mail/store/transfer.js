// Moving and copying. New UIDs follow the order of the old ones.
import sql from 'sql-template-tag';
import {requireSpace} from '../../accounts/quota.js';
import {announceChange} from '../../storage/changes.js';
import {readContent} from '../../storage/content.js';
import {transact} from '../../storage/database.js';
import {findMailbox} from '../mailboxes/lookup.js';
import {departSql, enterSql, hasUidSql, pickSql, uidsAfter} from './bookkeeping.js';
import {orderedId} from './ids.js';
import {insertMessages, prepareMessage} from './intake.js';
import {lockFolders} from './locks.js';
import {removeMessages} from './remove.js';

const BATCH = 100;
// width_bucket finds a UID's position among the sorted ones by binary search.
const NEW_UID = sql`(select uid_before from entered) + width_bucket(uid, (select uids from picked))`;

function describeTransfer(ctx, to, entered) {
    if (entered) announceChange(ctx, entered);
    const fromUids = entered?.uids ?? [];
    return {
        uidValidity: to.uidValidity,
        fromUids,
        toUids: uidsAfter(entered?.uidBefore, fromUids.length),
        departure: entered?.departure,
    };
}

/** Moves the messages that meet `condition` between two locked folders of one mailbox. A move ends a snooze. */
export async function relocate(ctx, from, condition, to) {
    const entered = await ctx.db.row(sql`
        with ${pickSql(from.id, condition)}, ${departSql(ctx, from.id)}, ${enterSql(to.id)},
        moved as (
            update messages
            set folder_id = ${to.id}, uid = ${NEW_UID}, change = (select change from entered), snoozed_until = null
            where folder_id = ${from.id} and ${condition})
        select entered.*, to_json(uids) as uids, departed.change as departure from picked, entered, departed`);
    if (entered) announceChange(ctx, {collectionId: from.id, resourceId: from.mailboxId, change: entered.departure});
    return describeTransfer(ctx, to, entered);
}

async function copyWithinMailbox(ctx, from, uids, to) {
    const entered = await ctx.db.row(sql`
        with ${pickSql(from.id, hasUidSql(uids))}, ${enterSql(to.id)},
        copied as (
            insert into messages (
                id, folder_id, uid, change, content_id, sent_at, received_at, listed_at, size, flags, label_ids)
            select (${uids.map(() => orderedId(ctx))}::uuid[])[row_number() over (order by uid)], ${to.id}, ${NEW_UID},
                (select change from entered), content_id, sent_at, received_at, listed_at, size, flags, label_ids
            from messages where folder_id = ${from.id} and ${hasUidSql(uids)})
        select entered.*, to_json(uids) as uids from picked, entered`);
    return describeTransfer(ctx, to, entered);
}

/** Another mailbox has its own index, conversations, labels and perhaps encryption, so the mail is taken in anew. */
async function copyAcrossMailboxes(ctx, from, uids, to) {
    const mailbox = await findMailbox(ctx, to.mailboxId);
    const sorted = uids.toSorted((a, b) => a - b);
    const done = {uidValidity: to.uidValidity, fromUids: [], toUids: []};
    for (let start = 0; start < sorted.length; start += BATCH) {
        const originals = await ctx.db.rows(sql`
            select uid, flags, received_at, inline_bytes, object_key from messages join mail_bytes using (content_id)
            where folder_id = ${from.id} and ${hasUidSql(sorted.slice(start, start + BATCH))} order by uid`);
        const entries = [];
        for (const {uid, flags, receivedAt, ...content} of originals) {
            entries.push({...(await prepareMessage(ctx, mailbox, await readContent(ctx, content))), flags, receivedAt});
            done.fromUids.push(uid);
        }
        if (entries.length > 0) done.toUids.push(...(await insertMessages(ctx, to, entries)).uids);
    }
    return done;
}

async function copy(ctx, from, uids, to) {
    const bytes = await ctx.db.value(
        sql`select coalesce(sum(size), 0) from messages where folder_id = ${from.id} and ${hasUidSql(uids)}`,
    );
    await requireSpace(ctx, to.mailboxId, bytes);
    return (from.mailboxId === to.mailboxId ? copyWithinMailbox : copyAcrossMailboxes)(ctx, from, uids, to);
}

/** @returns {Promise<{uidValidity: number, fromUids: number[], toUids: number[]}>} */
export function copyMessages(ctx, actor, folderId, uids, toFolderId) {
    return transact(ctx, async (ctx) => {
        const [from, to] = await lockFolders(ctx, actor, [folderId, 'read'], [toFolderId, 'write']);
        return copy(ctx, from, uids, to);
    });
}

/** @returns what `copyMessages` does, and the source's change as `departure` where it was only that */
export function moveMessages(ctx, actor, folderId, uids, toFolderId) {
    return transact(ctx, async (ctx) => {
        const [from, to] = await lockFolders(ctx, actor, [folderId, 'write'], [toFolderId, 'write']);
        if (from.mailboxId === to.mailboxId && from !== to) return relocate(ctx, from, hasUidSql(uids), to);
        const copied = await copy(ctx, from, uids, to);
        await removeMessages(ctx, from, hasUidSql(copied.fromUids));
        return copied;
    });
}
