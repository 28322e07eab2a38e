import {discardFile, fileFromBytes} from '@/helpers/files/files';

/** What the server is told of an encrypted upload. */
export const OPAQUE_FILE = {name: 'encrypted.pgp', mime: 'application/octet-stream'};

/** Uploading again under the same id stores nothing twice. */
export function uploadBytes(account, {id, mailboxId, name, mime, bytes}, options) {
    const file = fileFromBytes({name, mime, bytes});
    return account.api
        .upload('/attachments', {fields: {id, mailboxId, name}, file, ...options})
        .finally(() => discardFile(file));
}
