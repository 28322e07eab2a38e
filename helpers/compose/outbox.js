// All mail leaves through the offline queue. It is encrypted before it enters, and carries the id of its draft, so
// that a repeated request makes one message.
import i18next from 'i18next';
import {conflict} from '@/common/errors';
import {SECOND} from '@/common/units';
import {ownKeyAttachment, sealMessage, sealWithPassword} from '@/helpers/keys/messages';
import {refreshMail} from '@/helpers/mail/queries';
import {showError} from '@/helpers/notices';
import {registerQueueHandler} from '@/helpers/queue/handlers';
import {recipientsOf, rowOf} from './draft';
import {messageFields} from './draftMessage';
import {forgetDraft, settlePlace, unlessGone} from './drafts';
import {draftRecord} from './localDrafts';
import {correspondentsQuery} from './suggestions';
import {OPAQUE_FILE, uploadBytes} from './uploads';

export const SEND = 'send:message';
export const SENT_ELSEWHERE = 'sent_elsewhere';

export const findWaiting = (account, id) => account.queue.entries(SEND).find((entry) => entry.id === id);

const postedKey = (id) => `posted:${id}`;

/** Whether the server may have the message although it is still in the queue, because no answer came. */
export const mayHaveArrived = (account, id) => Boolean(account.store.get(postedKey(id)));

export async function removeFromOutbox(account, id) {
    await account.queue.remove(id);
    await account.store.remove(postedKey(id));
}

function plainContent({subject, html, attachments}) {
    const uploads = attachments.map((attachment) => ({...attachment, id: crypto.randomUUID()}));
    const attachmentIds = uploads.filter(({contentId}) => !contentId).map(({id}) => id);
    const inlineImages = uploads.filter(({contentId}) => contentId).map(({id, contentId}) => ({id, contentId}));
    return {uploads, content: {subject, bodyHtml: html, attachmentIds, inlineImages}};
}

async function sealedContent(account, fields, {mailboxId, security, conversation, password, hint}) {
    const secret = conversation ? {conversation} : {password, hint};
    const {ciphertext, bccKeys, protection} =
        security === 'protected'
            ? await sealWithPassword(account, fields, {mailboxId, language: i18next.resolvedLanguage, ...secret})
            : await sealMessage(account, fields, {mailboxId});
    const id = crypto.randomUUID();
    return {uploads: [{id, ...OPAQUE_FILE, bytes: ciphertext}], content: {ciphertext: {id, bcc: bccKeys}, protection}};
}

/**
 * Turns a draft into a message in the Outbox, and returns its id. Encrypting needs the keys unlocked, to sign.
 * @param {{sendAt?: Date, undoSeconds?: number, isUnsaved?: boolean}} options
 */
export async function queueMail(account, draft, files, {sendAt, undoSeconds = 0, isUnsaved} = {}) {
    const {mailboxId} = draft;
    const place = await settlePlace(account, draft);
    const attachments = draft.attachments.map(({id, name, mime, contentId}) => ({
        name,
        mime,
        contentId,
        bytes: files.get(id),
    }));
    if (draft.attachKey) attachments.push(await ownKeyAttachment(account, {mailboxId, address: draft.from.address}));
    const fields = {...messageFields(draft, place.id, sendAt), attachments};
    const {uploads, content} =
        draft.security === 'plain' ? plainContent(fields) : await sealedContent(account, fields, draft);

    const payload = {
        request: {
            mailboxId,
            from: draft.from.address,
            ...recipientsOf(draft),
            ...draft.thread,
            ...content,
            sendAt: sendAt?.toISOString(),
        },
        uploads: uploads.map(({bytes: _bytes, ...upload}) => upload),
        undoSeconds: sendAt ? 0 : undoSeconds,
        row: rowOf(draft),
        place,
        hasNewEdits: place.version > 0 && Boolean(isUnsaved || draftRecord(account, draft.id)?.unsavedEdition),
    };
    const parts = Object.fromEntries(uploads.map(({id, bytes}) => [id, bytes]));
    await account.queue.add(SEND, payload, {id: place.id, parts});
    await forgetDraft(account, draft.id);
    return place.id;
}

async function uploadAll(account, {request: {mailboxId}, uploads}, {parts, signal, onProgress}) {
    const total = Object.values(parts).reduce((sum, {length}) => sum + length, 1);
    let done = 0;
    for (const upload of uploads) {
        const bytes = parts[upload.id];
        const options = {signal, onProgress: (share) => onProgress((done + share * bytes.length) / total)};
        await uploadBytes(account, {...upload, mailboxId, bytes}, options);
        done += bytes.length;
    }
}

/** The server takes a second send of one draft for a repeat, and would drop what only this device has of it. */
async function requireUnsent(account, {id, signal}) {
    const stored = await account.api.get(`/messages/${id}`, {signal}).catch(unlessGone);
    if (stored && stored.status !== 'draft') throw conflict(SENT_ELSEWHERE);
}

/** What is left of the time in which Undo is offered. */
function delayOf({row, undoSeconds}) {
    const waited = Math.max(0, Math.floor((Date.now() - Date.parse(row.listedAt)) / SECOND));
    return waited < undoSeconds ? undoSeconds - waited : undefined;
}

registerQueueHandler(SEND, {
    keepFailed: true,
    async run(account, payload, work) {
        const {id, signal} = work;
        if (!mayHaveArrived(account, id)) {
            if (payload.hasNewEdits) await requireUnsent(account, work);
            await uploadAll(account, payload, work);
        }
        await account.store.set(postedKey(id), true);
        const request = {...payload.request, id, delaySeconds: delayOf(payload)};
        await account.api.post('/messages', request, {signal}).catch((error) => {
            if (error.code !== 'already_sent') throw error;
        });
        account.queryClient.invalidateQueries({queryKey: correspondentsQuery(account).queryKey});
        // So that its row is in Sent before it leaves the Outbox.
        await refreshMail(account);
        await removeFromOutbox(account, id);
    },
    async onFailed(account, {place}, error) {
        if (error.status < 500) await account.store.remove(postedKey(place.id));
        showError(error);
    },
});
