import {MAX_FILE_BYTES} from '@/common/limits';
import {unanswered} from '../api/errors';
import {discardFile, fileFromBytes, readBytes} from '../files/files';
import {encryptBytes} from '../keys/bytes';
import {ensureFolderKey} from './folders';
import {storedName} from './items';
import {UPLOAD} from './sending';

export const PGP_TYPE = 'application/pgp-encrypted';

export const isTooLarge = (file) => file?.size > MAX_FILE_BYTES;

/** Calls `send` with the file as its folder stores it, which may be encrypted, and then discards the file. */
export async function sendAsStored(account, folder, file, send) {
    let stored = file;
    try {
        if (folder.keyFolderId) {
            const bytes = await encryptBytes(account, await readBytes(file), {
                resourceId: folder.keyFolderId,
                name: file.name,
            });
            stored = fileFromBytes({name: storedName(file.name, folder), mime: PGP_TYPE, bytes});
        }
        return await send(stored);
    } finally {
        new Set([file, stored]).forEach(discardFile);
    }
}

/**
 * Puts files into the queue, which sends them now or once the device is online. For an encrypted folder they are
 * encrypted first, so the queue never holds them in plain.
 * @param {{file?: object, folders?: string[]}[]} arrivals
 */
export async function queueUploads(account, folder, arrivals, {onConflict = 'keepBoth', signal, onProgress} = {}) {
    await ensureFolderKey(account, folder);
    for (const [done, {file, folders = []}] of arrivals.entries()) {
        function queue(stored) {
            if (signal?.aborted) throw unanswered('cancelled');
            const payload = {
                folderId: folder.id,
                folders,
                name: stored?.name ?? folders.at(-1),
                size: stored?.size ?? 0,
                onConflict,
            };
            return account.queue.add(UPLOAD, payload, {parts: stored ? {file: stored} : {}});
        }
        await (file ? sendAsStored(account, folder, file, queue) : queue());
        onProgress?.((done + 1) / arrivals.length);
    }
}
