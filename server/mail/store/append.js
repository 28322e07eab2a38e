import {setImmediate as nextTurn} from 'node:timers/promises';
import pLimit from 'p-limit';
import {MAX_ARRIVING_BYTES, MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {checkSpace} from '../../accounts/quota.js';
import {requireLabels} from '../../labels/labels.js';
import {readContent} from '../../storage/content.js';
import {transact} from '../../storage/database.js';
import {checkRight, requireRight} from '../../workspaces/rights.js';
import {analyse} from '../parsing/offload.js';
import {replaceSubmittedCopies} from '../sending/sentCopies.js';
import {insertMessages, prepareMessage} from './intake.js';
import {lockFolders} from './locks.js';

// A message that streamed to the blob store is read whole to be analysed, so it waits for its turn.
const createTurns = () => pLimit(Math.floor(MAX_ARRIVING_BYTES / MAX_MESSAGE_BYTES));

async function prepareAppended(ctx, mailbox, message, analysis) {
    const {raw, content, flags = 0, labelIds = [], receivedAt = ctx.clock.now()} = message;
    const prepare = async () =>
        prepareMessage(ctx, mailbox, raw ?? (await readContent(ctx, content)), {content, analysis});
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
    return {...inserted, folderId: folder.id, arrivals: {uids, contentIds, flags, sizes, receivedAt}};
}

/** Refuses unless this much mail may go into a folder that was just found, with its space. */
export function admitMail(folder, bytes) {
    checkRight(folder?.level, 'write');
    checkSpace(folder.freeBytes, bytes);
}

/**
 * Stores a mail client's messages as they are, all or none.
 * @param {Promise<object>} findingFolder as for `admitMail`; the first message is read while the database looks
 * @param {{raw?: Buffer, content?: object, flags?: number, labelIds?: string[], receivedAt?: Date}[]} messages
 *     each with its bytes, or with what `storeContent` made of them
 * @returns what `insertMessages` does, the `folderId`, and `arrivals` for its index where they tell all that has changed
 */
export async function appendMessages(ctx, actor, findingFolder, messages) {
    const [first] = messages;
    const readFirst = () => first.raw && analyse(ctx, first.raw);
    const [folder, analysis] = await Promise.all([findingFolder, nextTurn().then(readFirst)]);
    const bytes = messages.reduce((sum, {raw, content}) => sum + (raw?.length ?? content.size), 0);
    admitMail(folder, bytes);

    const mailbox = {id: folder.mailboxId, encryptIncoming: folder.encryptIncoming};
    const entries = [await prepareAppended(ctx, mailbox, first, analysis)];
    for (const message of messages.slice(1)) entries.push(await prepareAppended(ctx, mailbox, message));

    const labelIds = entries.flatMap((entry) => entry.labelIds);
    if (labelIds.length === 0 && folder.system !== 'sent') return insertPlainly(ctx, folder, entries);
    return transact(ctx, async (ctx) => {
        await requireLabels(ctx, await requireRight(ctx, actor, mailbox.id, 'write'), 'mail', labelIds);
        await lockFolders(ctx, actor, [folder.id, 'write']);
        const inserted = await insertMessages(ctx, folder, entries);
        if (folder.system === 'sent') await replaceSubmittedCopies(ctx, folder, entries, inserted.contentIds);
        return {...inserted, folderId: folder.id};
    });
}
