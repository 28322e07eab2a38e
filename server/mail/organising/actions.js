// What the app does to messages, by their ids. Ids that are gone are passed over, so a request can be repeated.
import sql from 'sql-template-tag';
import {conflict, invalid} from '../../../common/errors.js';
import {requireLabels} from '../../labels/labels.js';
import {transact} from '../../storage/database.js';
import {pickFolder, requireMailbox} from '../mailboxes/lookup.js';
import {getSummary} from '../reading/open.js';
import {withdrawWaiting} from '../sending/secondThoughts.js';
import {FLAGGED, SEEN} from '../store/flagBits.js';
import {applyFlags} from '../store/flags.js';
import {locate} from '../store/locate.js';
import {lockFolders, lockMailbox} from '../store/locks.js';
import {removeMessages} from '../store/remove.js';
import {relocate} from '../store/transfer.js';
import {snooze} from './snooze.js';

const EVERY_MESSAGE = sql`true`;
const DISCARDS = ['trash', 'spam'];

/** Runs `work(ctx, mailbox, folders)` for each mailbox that holds some of the messages, with its folders locked. */
function inTheirMailboxes(ctx, actor, ids, work) {
    return transact(ctx, async (ctx) => {
        const mailboxIds = await ctx.db.column(sql`
            select distinct mailbox_id from mail_folders
            where id = any(array(select distinct folder_id from messages where id = any(${ids}))) order by 1`);
        for (const mailboxId of mailboxIds) {
            const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
            await work(ctx, mailbox, await lockMailbox(ctx, mailboxId));
        }
    });
}

function flagChangesOf({read, starred, labelIds, addLabelIds, removeLabelIds}) {
    if ([read, starred, labelIds, addLabelIds, removeLabelIds].every((change) => change === undefined)) return null;
    const bitsSetTo = (value) => (read === value ? SEEN : 0) | (starred === value ? FLAGGED : 0);
    return {add: bitsSetTo(true), remove: bitsSetTo(false), setLabelIds: labelIds, addLabelIds, removeLabelIds};
}

/**
 * Mail that waits for its time does not leave once it is put into Trash.
 * @param changes as `messageChanges` gives them
 */
export function changeMessages(ctx, actor, ids, changes) {
    const {folderId, snoozedUntil, labelIds = [], addLabelIds = []} = changes;
    if (folderId && snoozedUntil) throw invalid('invalid_request', 'A message is either moved or snoozed.');
    const flagChanges = flagChangesOf(changes);
    return inTheirMailboxes(ctx, actor, ids, async (ctx, mailbox, folders) => {
        await requireLabels(ctx, mailbox, 'mail', [...labelIds, ...addLabelIds]);
        if (snoozedUntil !== undefined) await snooze(ctx, folders, ids, snoozedUntil);
        const target = folderId && pickFolder(folders, folderId);
        if (target?.system === 'trash') await withdrawWaiting(ctx, folders, ids);
        for (const {folder, condition} of await locate(ctx, folders, ids)) {
            if (flagChanges) await applyFlags(ctx, folder, condition, flagChanges);
            if (target && target !== folder) await relocate(ctx, folder, condition, target);
        }
    });
}

export async function changeMessage(ctx, actor, id, changes) {
    await changeMessages(ctx, actor, [id], changes);
    return getSummary(ctx, actor, id);
}

/** Deletes for good. A message that has meanwhile been taken out of Trash or Spam is spared. */
export function purgeMessages(ctx, actor, ids) {
    return inTheirMailboxes(ctx, actor, ids, async (ctx, mailbox, folders) => {
        for (const {folder, condition} of await locate(ctx, folders, ids)) {
            if ([...DISCARDS, 'drafts'].includes(folder.system)) await removeMessages(ctx, folder, condition);
        }
    });
}

/** Moves a message to Trash, or deletes it for good if it is there. */
export async function deleteMessage(ctx, actor, id) {
    const {folderId} = await getSummary(ctx, actor, id);
    const isInTrash = await ctx.db.value(sql`select system = 'trash' from mail_folders where id = ${folderId}`);
    await (isInTrash ? purgeMessages(ctx, actor, [id]) : changeMessages(ctx, actor, [id], {folderId: 'trash'}));
}

export function emptyFolder(ctx, actor, folderId) {
    return transact(ctx, async (ctx) => {
        const [folder] = await lockFolders(ctx, actor, [folderId, 'write']);
        if (!DISCARDS.includes(folder.system)) throw conflict('not_discarded', 'Only Trash and Spam can be emptied.');
        await removeMessages(ctx, folder, EVERY_MESSAGE);
    });
}

export function markFolderRead(ctx, actor, folderId) {
    return transact(ctx, async (ctx) => {
        const [folder] = await lockFolders(ctx, actor, [folderId, 'write']);
        await applyFlags(ctx, folder, EVERY_MESSAGE, {add: SEEN});
    });
}
