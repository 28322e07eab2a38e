import {wrapEncrypted} from '@/common/mime/pgpMime';
import {isGone} from '@/helpers/api/errors';
import {openMessage} from '@/helpers/keys/messages';
import {refreshMail} from '@/helpers/mail/queries';
import {splitBody} from './body';
import {holdAttachment, newDraft} from './draft';
import {draftFromMessage} from './draftMessage';
import {discardDraft, saveDraft} from './drafts';
import {noteDraft} from './localDrafts';
import {findWaiting, mayHaveArrived, removeFromOutbox, SENT_ELSEWHERE} from './outbox';
import {findSender} from './senders';
import {whenUnlocked} from './unlocking';

async function draftOfEntry(account, {id, payload: {request, uploads, row}}) {
    const parts = await account.queue.readParts(id);
    const {mailboxId, to, cc, bcc, inReplyTo, references, answersId, forwardsId, ciphertext} = request;
    const {signature: _signature, ...sender} = await findSender(account, mailboxId, [request.from]);
    const fields = {id, ...sender, to, cc, bcc, thread: {inReplyTo, references, answersId, forwardsId}};

    if (ciphertext) {
        const raw = wrapEncrypted({from: request.from}, parts[ciphertext.id]);
        const opened = await whenUnlocked(account, () => openMessage(account, raw, {mailboxId, verify: false}));
        return draftFromMessage(opened, fields);
    }
    const files = new Map();
    const attachments = uploads.map((upload) => holdAttachment(files, {...upload, bytes: parts[upload.id]}));
    const content = {subject: request.subject, ...splitBody(request.bodyHtml), attachments};
    return {draft: newDraft({...fields, ...content, sourceEncryption: row.encrypted ? 'stored' : null}), files};
}

/**
 * Keeps a message from leaving. It fails if the server may have the message and cannot be asked.
 * @returns {Promise<boolean>} whether the server had it, and has made a draft of it
 */
async function stopSending(account, id) {
    // A cancellation could overtake the request that is under way.
    if (mayHaveArrived(account, id) && findWaiting(account, id)?.status === 'running') await account.queue.flush();
    const isWaiting = Boolean(findWaiting(account, id));
    let arrived = !isWaiting || mayHaveArrived(account, id);
    try {
        if (arrived) await account.api.post(`/messages/${id}/cancel`);
    } catch (error) {
        if (!isWaiting || !isGone(error)) throw error;
        arrived = false;
    }
    await removeFromOutbox(account, id);
    refreshMail(account);
    return arrived;
}

/**
 * Makes a draft again of a message that has not left yet, whether it waits on this device or on the server.
 * @returns {Promise<string>} the draft's id
 */
export async function withdrawMail(account, id) {
    const entry = findWaiting(account, id);
    // While this reads it, the queue may send it and remove its parts.
    const recovered =
        entry &&
        (await draftOfEntry(account, entry).catch((error) => findWaiting(account, id) && Promise.reject(error)));
    if (await stopSending(account, id)) return id;
    const draftId = entry.error?.code === SENT_ELSEWHERE ? crypto.randomUUID() : id;
    if (draftId === id) await noteDraft(account, id, {place: entry.payload.place});
    await saveDraft(account, {...recovered.draft, id: draftId}, recovered.files);
    return draftId;
}

export async function discardMail(account, id) {
    await stopSending(account, id);
    await discardDraft(account, id);
}
