// Getting at what a file holds. `transfer` is `{signal, onProgress}`, and a file in an encrypted folder needs the
// keys unlocked.
import {fileFromBytes} from '../files/files';
import {decryptBytes} from '../keys/bytes';
import {mimeOf, nameOf} from './items';

const sourceOf = ({id, versionId}, transfer) => [`/files/${id}`, {...transfer, params: {version: versionId}}];

export const storedBytesOf = ({api}, item, transfer) => api.getBytes(...sourceOf(item, transfer));

/** A WebDAV client may have left an empty file, which is not encrypted. */
export function toPlainBytes(account, {keyFolderId}, stored) {
    return keyFolderId && stored.length > 0 ? decryptBytes(account, stored, {resourceId: keyFolderId}) : stored;
}

export async function plainBytesOf(account, item, transfer) {
    return toPlainBytes(account, item, await storedBytesOf(account, item, transfer));
}

/** The item as a file on this device, which the caller discards. */
export async function fetchFile(account, item, transfer) {
    const description = {name: nameOf(item), mime: mimeOf(item)};
    if (item.keyFolderId) return fileFromBytes({...description, bytes: await plainBytesOf(account, item, transfer)});
    return account.api.download(...sourceOf(item, {...transfer, ...description}));
}
