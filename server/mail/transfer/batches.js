// Stores imported messages that the mailbox lacks, judged by their content.
import sql from 'sql-template-tag';
import {requireSpace} from '../../accounts/quota.js';
import {requireLabels} from '../../labels/labels.js';
import {transact} from '../../storage/database.js';
import {noteCorrespondents} from '../mailboxes/correspondents.js';
import {requireMailbox} from '../mailboxes/lookup.js';
import {WITH_MESSAGES} from '../reading/summaries.js';
import {contentDigest} from '../store/ids.js';
import {insertMessages, prepareMessage} from '../store/intake.js';
import {lockMailbox} from '../store/locks.js';

/**
 * A message counts as there in whichever folder it lies. Only our own export can say that it had several `copies`,
 * as mail to oneself has in Sent and the Inbox.
 */
async function withoutKnown(ctx, messages) {
    const digests = [...new Set(messages.map(({digest}) => digest))];
    const held = new Map(digests.map((digest) => [digest, []]));
    const rows = await ctx.db.arrays(sql`
        select wanted, m.folder_id from unnest(${digests}::uuid[]) wanted
        cross join lateral (
            select id from mail_contents where digest = wanted
            union all select id from mail_contents where encrypted_digest = wanted) c
        ${WITH_MESSAGES}`);
    for (const [digest, folderId] of rows) held.get(digest).push(folderId);

    return messages.filter(({digest, folder, copies = 1}) => {
        const folderIds = held.get(digest);
        const isMissing = folderIds.length < copies && !folderIds.includes(folder.id);
        if (isMissing) folderIds.push(folder.id);
        return isMissing;
    });
}

function peopleWrittenTo(entries) {
    return entries
        .filter(({folder}) => folder.system === 'sent')
        .flatMap(({summary: {to, cc, names}, receivedAt}) =>
            [...to, ...cc].map((address) => ({address, name: names[address] ?? '', writtenTo: true, at: receivedAt})),
        );
}

/** @returns {Promise<{folderId: string, first: number, last: number}[]>} the runs of UIDs that were added */
export async function storeBatch(ctx, actor, mailboxId, batch) {
    const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
    const digested = batch.map((message) => ({
        ...message,
        digest: contentDigest(ctx, mailbox.id, message.analysis.contentHash),
    }));
    const prepared = [];
    for (const {raw, analysis, ...filing} of await withoutKnown(ctx, digested)) {
        prepared.push({...(await prepareMessage(ctx, mailbox, raw, {analysis})), ...filing});
    }
    if (prepared.length === 0) return [];

    return transact(ctx, async (ctx) => {
        await requireLabels(
            ctx,
            mailbox,
            'mail',
            prepared.flatMap(({labelIds}) => labelIds),
        );
        await lockMailbox(ctx, mailbox.id);
        // Once more under the lock, in case the same file is being imported twice at once.
        const entries = await withoutKnown(ctx, prepared);
        await requireSpace(
            ctx,
            mailbox.id,
            entries.reduce((sum, {size}) => sum + size, 0),
        );
        const added = [];
        for (const folderId of new Set(entries.map(({folder}) => folder.id))) {
            const group = entries.filter(({folder}) => folder.id === folderId);
            const {uids} = await insertMessages(ctx, group[0].folder, group);
            added.push({folderId, first: uids[0], last: uids.at(-1)});
        }
        await noteCorrespondents(ctx, mailbox.id, peopleWrittenTo(entries));
        return added;
    });
}
