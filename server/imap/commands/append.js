// RFC 3501 §6.3.11, with several messages as in RFC 3502 and APPENDUID as in RFC 4315 §3.
import {tooLarge} from '../../../common/errors.js';
import {MAX_APPEND_MESSAGES, MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {openHolding} from '../../mail/arrival/holding.js';
import {storeMessages} from '../../mail/openFolders/indexes.js';
import {admitMail} from '../../mail/store/append.js';
import {MAX_INLINE_BYTES, storeContent} from '../../storage/content.js';
import {no} from '../failures.js';
import {findLabels, readFlags} from '../flags.js';
import {FolderTree, readPath} from '../folderTree.js';
import {readDateTime} from '../syntax/dates.js';
import {formatSet} from '../syntax/sequenceSet.js';

async function readInto(holding, chunks) {
    const held = [];
    for await (const chunk of chunks) {
        const refusal = holding.add(chunk.length);
        if (refusal) throw refusal;
        held.push(chunk);
    }
    return {raw: Buffer.concat(held)};
}

async function takeLiteral(ctx, {findFolder, holding}, {size, waits, chunks}, bytesBefore) {
    const isSmall = size <= MAX_INLINE_BYTES;
    if (isSmall && !waits) return readInto(holding, chunks);

    // So that a client does not send its mail in vain, nor fill the blob store with mail that is then refused.
    const folder = await findFolder();
    admitMail(folder, bytesBefore + size);
    // Mail that is to be encrypted stays in memory until it is, so that its text never reaches the blob store.
    return isSmall || folder.encryptIncoming ? readInto(holding, chunks) : {content: await storeContent(ctx, chunks)};
}

async function readMessage(ctx, reader, target, room) {
    const {mask = 0, keywords = []} = reader.sees(' (') ? await readFlags(reader.space()) : {};
    const receivedAt = reader.sees(' "') ? readDateTime(reader.space()) : ctx.clock.now();
    const literal = reader.space().literal();
    const {size} = literal;
    if (size > room) throw tooLarge('message_too_large', `One APPEND can carry ${MAX_MESSAGE_BYTES / MB} MB.`);
    // RFC 3502 §6.3.11: this is how a client calls the whole command off.
    if (size === 0) throw no('CANNOT', 'A message cannot be empty.');
    const taken = await takeLiteral(ctx, target, literal, MAX_MESSAGE_BYTES - room);
    return {flags: mask, keywords, receivedAt, size, ...taken};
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

async function withLabels({ctx, actor}, {findFolder, messages}) {
    const keywords = messages.flatMap((message) => message.keywords);
    if (keywords.length === 0) return messages;
    const labelIdsOf = await findLabels(ctx, actor, await findFolder(), keywords, {create: true});
    return messages.map((message) => ({...message, labelIds: labelIdsOf(message.keywords)}));
}

async function append(session, request) {
    const {ctx, actor, selection} = session;
    const messages = await withLabels(session, request);
    const {folderId, uidValidity, uids, change} = await storeMessages(ctx, actor, request.findFolder(), messages);
    if (selection?.folder.id === folderId) await selection.catchUpAfterChange(change);
    return `[APPENDUID ${uidValidity} ${formatSet(uids)}] Stored.`;
}

export default {
    state: 'signedIn',

    async parse(reader, session) {
        const path = await readPath(reader);
        const findFolder = () => FolderTree.loadFolder(session, path, {responseCode: 'TRYCREATE', withSpace: true});
        const target = {findFolder, holding: openHolding(session.ctx)};
        try {
            return {...target, messages: await readMessages(session.ctx, reader, target)};
        } catch (error) {
            target.holding.release();
            throw error;
        }
    },

    run: (session, request) => append(session, request).finally(request.holding.release),
};
