// What this device knows of a draft. Its record is `{id, place, uploads, row}`:
// - `place` is its copy on the server, `{id, mailboxId, version, folderId}`. That id changes after a conflict.
// - `uploads` gives the id of each attachment's encrypted upload.
// - `row` is set once the device has a copy of its own.
import {decryptBytes, encryptBytes} from '@/helpers/keys/bytes';
import {decodeJson, encodeJson} from '@/helpers/storage/json';
import {isConfidential, rowOf} from './draft';

const FORMAT = 1;
const PREFIX = 'draft:';
const TEXT = 'text';

const blobKey = (id, sealed, part) => `${PREFIX}${id}:${sealed ? 'sealed' : 'open'}:${part}`;

export const draftRecords = ({store}) => store.keys(PREFIX).map(store.get);
export const draftRecord = ({store}, id) => store.get(PREFIX + id);

export function noteDraft(account, id, changes) {
    return account.store.set(PREFIX + id, {format: FORMAT, id, uploads: {}, ...draftRecord(account, id), ...changes});
}

async function removeBlobs({blobs}, id, kept = []) {
    for (const key of await blobs.keys(`${PREFIX}${id}:`)) if (!kept.includes(key)) await blobs.remove(key);
}

/** A confidential draft is encrypted to the user's key here too, and its earlier readable copy goes. */
export async function keepCopy(account, draft, files) {
    const sealed = isConfidential(draft);
    const keyOf = (part) => blobKey(draft.id, sealed, part);
    const put = async (part, bytes) =>
        account.blobs.put(keyOf(part), sealed ? await encryptBytes(account, bytes) : bytes);

    const attachmentIds = draft.attachments.map(({id}) => id);
    const present = await account.blobs.keys(keyOf(''));
    for (const id of attachmentIds) if (!present.includes(keyOf(id))) await put(id, files.get(id));
    await put(TEXT, encodeJson({...draft, password: ''}));
    await noteDraft(account, draft.id, {row: rowOf(draft)});
    await removeBlobs(account, draft.id, [TEXT, ...attachmentIds].map(keyOf));
}

export async function readCopy(account, {id, row}) {
    async function read(part) {
        const bytes = await account.blobs.get(blobKey(id, row.encrypted, part));
        return row.encrypted ? decryptBytes(account, bytes) : bytes;
    }
    const draft = decodeJson(await read(TEXT));
    const files = new Map();
    for (const attachment of draft.attachments) files.set(attachment.id, await read(attachment.id));
    return {draft, files};
}

export async function forgetCopy(account, id) {
    await account.store.remove(PREFIX + id);
    await removeBlobs(account, id);
}
