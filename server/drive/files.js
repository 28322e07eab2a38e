// An upload is `{name, content, mime?, id?, modifiedAt?, onConflict?}`, with `content` from `receiveContent`.
// A guard is `{precondition?, lockTokens?}`: what a DAV request expects to find, and the locks that it holds.
import sql from 'sql-template-tag';
import {Refusal, tooLarge} from '../../common/errors.js';
import {MAX_FILE_BYTES, MAX_FILE_ENCRYPTION_OVERHEAD} from '../../common/limits.js';
import {MB} from '../../common/units.js';
import {requireSpace} from '../accounts/quota.js';
import {MAX_INLINE_BYTES, storeContent} from '../storage/content.js';
import {checkRight} from '../workspaces/rights.js';
import {requireRoomIn} from './capacity.js';
import {changeItems} from './changes.js';
import {checkEncryptedName, requireCiphertext} from './encryption.js';
import {findChild, openFile} from './items.js';
import {requireUnlocked} from './lockRules.js';
import {checkName, freeName, nameTaken} from './naming.js';
import {addFile, mimeOf} from './newFiles.js';
import {addVersion} from './versions.js';

const FILE_TOO_LARGE = tooLarge('file_too_large', `A file may have ${MAX_FILE_BYTES / MB} MB at most.`);

// Until the folder is known, it may be an encrypted one.
const maxBytesIn = (folder) => MAX_FILE_BYTES + (folder?.keyFolderId === null ? 0 : MAX_FILE_ENCRYPTION_OVERHEAD);

export function checkSize(size, folder) {
    if (size > maxBytesIn(folder)) throw FILE_TOO_LARGE;
}

function checkUpload(folder, {name, size}) {
    checkRight(folder.level, 'write');
    checkName(name);
    checkEncryptedName(folder, name);
    checkSize(size, folder);
}

/** Refuses what can be refused before a byte is sent. `size` is the least that will come, or NaN. */
export async function admitUpload(ctx, folder, {name, size}) {
    checkUpload(folder, {name, size});
    if (size > MAX_INLINE_BYTES) await requireSpace(ctx, folder.driveId, size);
}

/** Stores a stream, in constant memory, and calls `save(content)`. What that refuses is removed at once. */
export async function receiveContent(ctx, source, save) {
    const content = await storeContent(ctx, source, {
        maxBytes: maxBytesIn(),
        refusal: FILE_TOO_LARGE,
    });
    try {
        return await save(content);
    } catch (error) {
        // After any other error the commit may have gone through.
        if (error instanceof Refusal && content.objectKey) await ctx.blobs.remove(content.objectKey);
        throw error;
    }
}

// Explorer makes an empty file, locks it, sets its time, and only then sends its bytes.
const keepsItsTime = (file, {lockTokens}) => file.redated && file.size === 0 && lockTokens?.length > 0;

// A file must not take the id of a mailbox or a calendar, or it would pass for that resource's folder.
function itemOfUpload(ctx, id) {
    return ctx.db.value(sql`
        select file_id from drive_versions where id = ${id}
        union select id from drive_items where id = ${id}
        union select id from resources where id = ${id}`);
}

/** Stores an upload in a folder that was opened under its drive's lock. */
export async function storeFile(ctx, actor, folder, upload, guard) {
    const {name, content, onConflict} = upload;
    checkUpload(folder, {name, size: content.size});
    const repeated = upload.id && (await itemOfUpload(ctx, upload.id));
    if (repeated) return openFile(ctx, actor, repeated, 'write');

    const existing = await findChild(ctx, folder, name);
    guard.precondition?.(existing);
    const replaced = onConflict === 'replace' && existing;
    if (replaced?.isFolder) throw nameTaken();
    await requireUnlocked(ctx, actor, replaced || folder, guard);
    await requireSpace(ctx, folder.driveId, content.size);
    if (!replaced) {
        await requireRoomIn(ctx, folder.id);
        return addFile(ctx, folder, existing ? {...upload, name: await freeName(ctx, folder.id, {name})} : upload);
    }

    const modifiedAt = upload.modifiedAt ?? (keepsItsTime(replaced, guard) ? replaced.modifiedAt : undefined);
    return addVersion(ctx, replaced, {id: upload.id, mime: mimeOf(upload), content, modifiedAt});
}

/**
 * Stores an upload in an opened folder. A file of the same name gets a new version if `onConflict` is `replace`.
 * @returns {Promise<{id, etag}>}
 */
export async function saveFile(ctx, actor, folder, upload, guard = {}) {
    await requireCiphertext(ctx, folder, upload.content);
    const wish = {id: folder.id, needs: 'write'};
    return changeItems(ctx, actor, [wish], (ctx, folder) => storeFile(ctx, actor, folder, upload, guard));
}
