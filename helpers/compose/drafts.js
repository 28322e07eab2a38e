// Drafts reach the server through the offline queue, and only encrypted: Encrypt may be switched on at any time.
import {toBase64} from '@exodus/bytes/base64.js';
import {isGone} from '@/helpers/api/errors';
import {sealDraft, sealDraftPart} from '@/helpers/keys/messages';
import {refreshMail} from '@/helpers/mail/queries';
import {registerQueueHandler} from '@/helpers/queue/handlers';
import {draftFields} from './draftMessage';
import {
    draftRecord,
    draftRecords,
    dropCopy,
    forgetCopy,
    keepCopy,
    noteDraft,
    restorePlace,
    sealedAttachment,
} from './localDrafts';
import {OPAQUE_FILE, uploadBytes} from './uploads';

const saveEntryId = (draftId) => `save-${draftId}`;
const newPlace = (mailboxId, id = crypto.randomUUID()) => ({id, mailboxId, version: 0});

export const unlessGone = (error) => (isGone(error) ? null : Promise.reject(error));

/** The record of a draft, by its id on the server. */
export const findRecord = (account, id) => draftRecords(account).find(({place}) => place.id === id);

/** Where the draft belongs on the server. Under another From it moves to that mailbox, and leaves the old one. */
export async function settlePlace(account, {id, mailboxId}) {
    const {place} = draftRecord(account, id) ?? {};
    if (place?.mailboxId === mailboxId) return place;
    if (place) await account.queue.add('draft:delete', {id: place.id});
    const fresh = newPlace(mailboxId, place ? undefined : id);
    await noteDraft(account, id, {place: fresh, uploads: {}});
    return fresh;
}

const queueUpload = (account, payload, id, bytes) => account.queue.add('draft:attach', payload, {id, parts: {bytes}});

async function queueUploads(account, draft, files) {
    const {id: draftId, mailboxId, attachments} = draft;
    const earlier = draftRecord(account, draftId).uploads;
    const uploads = {};
    for (const {id} of attachments) {
        uploads[id] = earlier[id] ?? crypto.randomUUID();
        if (earlier[id]) continue;
        const bytes = await sealDraftPart(account, draft, files.get(id));
        await queueUpload(account, {draftId, mailboxId}, uploads[id], bytes);
    }
    await noteDraft(account, draftId, {uploads});
    for (const [id, uploadId] of Object.entries(earlier)) if (!uploads[id]) await account.queue.remove(uploadId);
    return attachments.map((attachment) => ({...attachment, id: uploads[attachment.id]}));
}

/** For a draft that a conflict has set apart: the uploads may have gone with the other version. */
async function queueUploadsAgain(account, record) {
    const payload = {draftId: record.id, mailboxId: record.place.mailboxId};
    for (const [attachmentId, id] of Object.entries(record.uploads)) {
        await queueUpload(account, payload, id, await sealedAttachment(account, record, attachmentId));
    }
}

/** Settles once the draft is safe on this device. */
export async function saveDraft(account, draft, files) {
    const {id: draftId, mailboxId, thread} = draft;
    const place = await settlePlace(account, draft);
    const edition = crypto.randomUUID();
    await noteDraft(account, draftId, {unsavedEdition: edition});
    await keepCopy(account, draft, files);

    const uploads = await queueUploads(account, draft, files);
    const ciphertext = await sealDraft(account, draftFields(draft, place.id, uploads), {mailboxId});
    const request = {mailboxId, uploadIds: uploads.map(({id}) => id), inReplyTo: thread.inReplyTo};
    await account.queue.add(
        'draft:save',
        {draftId, edition, place, request},
        {id: saveEntryId(draftId), parts: {ciphertext}},
    );
}

/** Drops all that this device has of a draft, and whatever of it still waits for the server. */
export async function forgetDraft(account, draftId) {
    const waiting = account.queue.entries('draft:').filter(({payload}) => payload.draftId === draftId);
    for (const {id} of waiting.reverse()) await account.queue.remove(id);
    await forgetCopy(account, draftId);
}

/** @param id as the server and the list of drafts know it */
export async function discardDraft(account, id) {
    const record = findRecord(account, id);
    if (record) await forgetDraft(account, record.id);
    await account.queue.add('draft:delete', {id});
}

/** Drops this device's copy if the draft was since changed, sent or deleted elsewhere. */
export async function dropIfOutdated(account, record) {
    if (record.unsavedEdition || !record.row) return;
    const isOutdated = await account.api
        .get(`/messages/${record.place.id}`)
        .then(
            ({draftVersion, folderId}) => draftVersion !== record.place.version || folderId !== record.place.folderId,
            isGone,
        );
    if (isOutdated && draftRecord(account, record.id) === record) await dropCopy(account, record.id);
}

registerQueueHandler('draft:attach', {
    run: (account, {mailboxId}, {id, parts, signal, onProgress}) =>
        uploadBytes(account, {id, mailboxId, ...OPAQUE_FILE, ...parts}, {signal, onProgress}),
    // The next save tries again.
    onFailed: (account, {draftId}) => draftRecord(account, draftId) && noteDraft(account, draftId, {uploads: {}}),
});

registerQueueHandler('draft:save', {
    async run(account, {draftId, edition, request, ...queued}, {parts, signal}) {
        await restorePlace(account, draftId, queued.place);
        // An earlier save may have raised the version since this one was queued.
        const currentRecord = () =>
            [draftRecord(account, draftId)].find((record) => record?.place.mailboxId === request.mailboxId);
        const ciphertext = toBase64(parts.ciphertext);
        const put = ({id, version}) =>
            account.api.put(`/drafts/${id}`, {...request, baseVersion: version, ciphertext}, {signal});

        const asked = (currentRecord() ?? queued).place;
        const saved = await put(asked).catch((error) =>
            // Another device has sent it, but not with these changes.
            error.code === 'already_sent' ? put(newPlace()) : Promise.reject(error),
        );
        const record = currentRecord();
        const place = {id: saved.id, mailboxId: saved.mailboxId, version: saved.draftVersion, folderId: saved.folderId};
        if (record)
            await noteDraft(account, draftId, {
                place,
                ...(record.unsavedEdition === edition && {unsavedEdition: null}),
            });
        if (record?.row && saved.id !== asked.id) await queueUploadsAgain(account, record);
        refreshMail(account);
    },
});

registerQueueHandler('draft:delete', {
    async run(account, {id}, {signal}) {
        await account.api.delete(`/drafts/${id}`, {signal}).catch(unlessGone);
        refreshMail(account);
    },
});
