// What this device knows of a draft. Its record is `{id, place, uploads, row}`:
// - `place` is its copy on the server, `{id, mailboxId, version, folderId}`. That id changes after a conflict.
// - `uploads` gives the id of each attachment's encrypted upload.
// - `row` is set once the device has a copy of its own.
import {DAY} from '@/common/units';
import {decryptBytes} from '@/helpers/keys/bytes';
import {sealDraftPart} from '@/helpers/keys/messages';
import {decodeJson, encodeJson} from '@/helpers/storage/json';
import {isConfidential, rowOf} from './draft';

const FORMAT = 1;
const PREFIX = 'draft:';
const TEXT = 'text';
const PLACE_KEPT = 30 * DAY;

const blobKey = (id, sealed, part) => `${PREFIX}${id}:${sealed ? 'sealed' : 'open'}:${part}`;

export const draftRecords = ({store}) => store.keys(PREFIX).map(store.get);
export const draftRecord = ({store}, id) => store.get(PREFIX + id);

export function noteDraft(account, id, changes) {
    return account.store.set(PREFIX + id, {
        format: FORMAT,
        id,
        uploads: {},
        ...draftRecord(account, id),
        ...changes,
        notedAt: Date.now(),
    });
}

/** A record goes when a sign-in expires. With its place back, a draft that outlasted it stays the same draft. */
export async function restorePlace(account, id, place) {
    if (place && !draftRecord(account, id)) await noteDraft(account, id, {place});
}

async function removeBlobs({blobs}, id, kept = []) {
    for (const key of await blobs.keys(`${PREFIX}${id}:`)) if (!kept.includes(key)) await blobs.remove(key);
}

/** A confidential draft is encrypted to the user's key here too, and its earlier readable copy goes. */
export async function keepCopy(account, draft, files) {
    const sealed = isConfidential(draft);
    const keyOf = (part) => blobKey(draft.id, sealed, part);
    const put = async (part, bytes) =>
        account.blobs.put(keyOf(part), sealed ? await sealDraftPart(account, draft, bytes) : bytes);

    const attachmentIds = draft.attachments.map(({id}) => id);
    const present = await account.blobs.keys(keyOf(''));
    for (const id of attachmentIds) if (!present.includes(keyOf(id))) await put(id, files.get(id));
    await put(TEXT, encodeJson({...draft, password: ''}));
    await noteDraft(account, draft.id, {row: rowOf(draft)});
    await removeBlobs(account, draft.id, [TEXT, ...attachmentIds].map(keyOf));
}

export async function readCopy(account, {id, place, row}) {
    async function read(part) {
        const bytes = await account.blobs.get(blobKey(id, row.encrypted, part));
        return row.encrypted ? decryptBytes(account, bytes, {resourceId: place.mailboxId}) : bytes;
    }
    const draft = decodeJson(await read(TEXT));
    const files = new Map();
    for (const attachment of draft.attachments) files.set(attachment.id, await read(attachment.id));
    return {draft, files};
}

/** An attachment of the copy, encrypted as its upload is. It needs no passphrase. */
export async function sealedAttachment(account, {id, row}, attachmentId) {
    const bytes = await account.blobs.get(blobKey(id, row.encrypted, attachmentId));
    if (row.encrypted) return bytes;
    return sealDraftPart(account, decodeJson(await account.blobs.get(blobKey(id, false, TEXT))), bytes);
}

/** Its place is still remembered, as the draft may be open and must not be sent under a second id. */
export async function dropCopy(account, id) {
    await noteDraft(account, id, {row: null, uploads: {}});
    await removeBlobs(account, id);
}

export async function forgetOldPlaces(account) {
    for (const {id, row, notedAt} of draftRecords(account)) {
        if (!row && Date.now() - notedAt > PLACE_KEPT) await forgetCopy(account, id);
    }
}

export async function forgetCopy(account, id) {
    await account.store.remove(PREFIX + id);
    await removeBlobs(account, id);
}
