import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import {MAX_ARRIVING_BYTES, MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {checkSpace, freeBytesSql} from '../../accounts/quota.js';
import {requireLabels} from '../../labels/labels.js';
import {readContent} from '../../storage/content.js';
import {transact} from '../../storage/database.js';
import {checkRight, requireRight, rightLevelSql} from '../../workspaces/rights.js';
import {replaceSubmittedCopies} from '../sending/sentCopies.js';
import {insertMessages, prepareMessage} from './intake.js';

// A message that streamed to the blob store is read whole to be analysed, so it waits for its turn.
const createTurns = () => pLimit(Math.floor(MAX_ARRIVING_BYTES / MAX_MESSAGE_BYTES));

async function prepareAppended(ctx, mailbox, {raw, content, flags = 0, labelIds = [], receivedAt = ctx.clock.now()}) {
    const prepare = async () => prepareMessage(ctx, mailbox, raw ?? (await readContent(ctx, content)), {content});
    const entry = await (content?.objectKey ? ctx.once(createTurns)(prepare) : prepare());
    if (entry.wasEncrypted && content?.objectKey) await ctx.blobs.remove(content.objectKey);
    return {...entry, flags, labelIds, receivedAt};
}

async function insertPlainly(ctx, folder, entries) {
    const inserted = await insertMessages(ctx, folder, entries);
    const {uids, contentIds} = inserted;
    const [flags, sizes, receivedAt] = ['flags', 'size', 'receivedAt'].map((name) =>
        entries.map((entry) => entry[name]),
    );
    return {...inserted, arrivals: {uids, contentIds, flags, sizes, receivedAt}};
}

/**
 * Stores a mail client's messages as they are, all or none.
 * @param {{raw?: Buffer, content?: object, flags?: number, labelIds?: string[], receivedAt?: Date}[]} messages
 *     each with its bytes, or with what `storeContent` made of them
 * @returns what `insertMessages` does; and `arrivals` for a folder's index, where they tell all that has changed
 */
export async function appendMessages(ctx, actor, folderId, messages) {
    const folder = await ctx.db.row(sql`
        select f.id, f.mailbox_id, f.system, m.encrypt_incoming, ${rightLevelSql(actor, sql`m.id`)} as level,
            ${freeBytesSql(ctx, sql`m.id`)} as free_bytes
        from mail_folders f join mailboxes m on m.id = f.mailbox_id where f.id = ${folderId}`);
    checkRight(folder?.level, 'write');
    const bytes = messages.reduce((sum, {raw, content}) => sum + (raw?.length ?? content.size), 0);
    checkSpace(folder.freeBytes, bytes);

    const mailbox = {id: folder.mailboxId, encryptIncoming: folder.encryptIncoming};
    const entries = [];
    for (const message of messages) entries.push(await prepareAppended(ctx, mailbox, message));

    const labelIds = entries.flatMap((entry) => entry.labelIds);
    if (labelIds.length === 0 && folder.system !== 'sent') return insertPlainly(ctx, folder, entries);
    return transact(ctx, async (ctx) => {
        await requireLabels(ctx, await requireRight(ctx, actor, mailbox.id, 'write'), 'mail', labelIds);
        const inserted = await insertMessages(ctx, folder, entries);
        if (folder.system === 'sent') await replaceSubmittedCopies(ctx, folder, entries, inserted.contentIds);
        return inserted;
    });
}
