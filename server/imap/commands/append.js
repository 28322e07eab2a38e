// RFC 3501 §6.3.11, with several messages as in RFC 3502 and APPENDUID as in RFC 4315 §3.
import {buffer} from 'node:stream/consumers';
import {tooLarge} from '../../../common/errors.js';
import {MAX_APPEND_MESSAGES, MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {requireSpace} from '../../accounts/quota.js';
import {openHolding} from '../../mail/arrival/holding.js';
import {storeMessages} from '../../mail/openFolders/indexes.js';
import {MAX_INLINE_BYTES, storeContent} from '../../storage/content.js';
import {checkRight} from '../../workspaces/rights.js';
import {no} from '../failures.js';
import {findLabels, readFlags} from '../flags.js';
import {FolderTree, readPath} from '../folderTree.js';
import {readDateTime} from '../syntax/dates.js';
import {formatSet} from '../syntax/sequenceSet.js';

async function* countInto(holding, chunks) {
    for await (const chunk of chunks) {
        const refusal = holding.add(chunk.length);
        if (refusal) throw refusal;
        yield chunk;
    }
}

// Mail that is to be encrypted stays in memory until it is, so that its text never reaches the blob store.
async function takeLiteral(ctx, {folder, holding}, {size, chunks}) {
    if (folder.encryptIncoming) return {raw: await buffer(countInto(holding, chunks))};
    return {content: await storeContent(ctx, size > MAX_INLINE_BYTES ? chunks : countInto(holding, chunks))};
}

async function readMessage(ctx, reader, target, room) {
    const {mask = 0, keywords = []} = reader.sees(' (') ? await readFlags(reader.space()) : {};
    const receivedAt = reader.sees(' "') ? readDateTime(reader.space()) : ctx.clock.now();
    const {size, chunks} = reader.space().literal();
    if (size > room) throw tooLarge('message_too_large', `One APPEND can carry ${MAX_MESSAGE_BYTES / MB} MB.`);
    // RFC 3502 §6.3.11: this is how a client calls the whole command off.
    if (size === 0) throw no('CANNOT', 'A message cannot be empty.');
    // Or a full account could still fill the blob store with mail that is then refused.
    if (size > MAX_INLINE_BYTES) await requireSpace(ctx, target.folder.mailboxId, MAX_MESSAGE_BYTES - room + size);
    return {flags: mask, keywords, receivedAt, size, ...(await takeLiteral(ctx, target, {size, chunks}))};
}

async function readMessages(ctx, reader, target) {
    const messages = [];
    let room = MAX_MESSAGE_BYTES;
    do {
        if (messages.length === MAX_APPEND_MESSAGES) {
            throw no('LIMIT', `One APPEND can carry ${MAX_APPEND_MESSAGES} messages.`);
        }
        messages.push(await readMessage(ctx, reader, target, room));
        room -= messages.at(-1).size;
    } while (!reader.atEnd);
    return messages;
}

async function append({ctx, actor, selection}, {folder, messages}) {
    const allKeywords = messages.flatMap(({keywords}) => keywords);
    const labelIdsOf = await findLabels(ctx, actor, folder, allKeywords, {create: true});
    const labelled = messages.map(({keywords, ...message}) => ({...message, labelIds: labelIdsOf(keywords)}));
    const {uidValidity, uids, change} = await storeMessages(ctx, actor, folder.id, labelled);
    if (selection?.folder.id === folder.id) await selection.catchUpAfterChange(change);
    return `[APPENDUID ${uidValidity} ${formatSet(uids)}] Stored.`;
}

export default {
    state: 'signedIn',

    async parse(reader, session) {
        const path = await readPath(reader);
        // Looked up now, so that a client which waits to be asked does not send its mail in vain.
        const folder = await FolderTree.loadFolder(session, path, 'TRYCREATE');
        checkRight(folder.level, 'write');

        const target = {folder, holding: openHolding(session.ctx)};
        try {
            return {...target, messages: await readMessages(session.ctx, reader, target)};
        } catch (error) {
            target.holding.release();
            throw error;
        }
    },

    run: (session, request) => append(session, request).finally(request.holding.release),
};
