// An upload is `{name, content, mime?, id?, modifiedAt?, onConflict?}`, with `content` from `receiveContent`.
// A guard is `{precondition?, lockTokens?}`: what a DAV request expects to find, and the locks that it holds.
import {randomUUID} from 'node:crypto';
import mimeTypes from 'mime';
import sql from 'sql-template-tag';
import {Refusal, tooLarge} from '../../common/errors.js';
import {MAX_FILE_BYTES, MAX_FILE_ENCRYPTION_OVERHEAD, MAX_FOLDER_ITEMS} from '../../common/limits.js';
import {foldText} from '../../common/mail/words.js';
import {MB} from '../../common/units.js';
import {freeBytesSql, requireSpace} from '../accounts/quota.js';
import {raiseChangeSql} from '../storage/changes.js';
import {MAX_INLINE_BYTES, storeContent} from '../storage/content.js';
import {checkRight} from '../workspaces/rights.js';
import {ONE_MORE_ITEM, requireRoomIn} from './capacity.js';
import {announceFolderChange, changeItems} from './changes.js';
import {checkEncryptedName, requireCiphertext} from './encryption.js';
import {findChild, openFile} from './items.js';
import {requireUnlocked} from './lockRules.js';
import {checkName, freeName, nameTaken} from './naming.js';
import {addVersion} from './versions.js';

const UNKNOWN_TYPE = 'application/octet-stream';
const MEDIA_TYPE = /^[\w.+-]{1,64}\/[\w.+-]{1,127}/;
const CONSTRAINT_VIOLATION = /^23/;

const FILE_TOO_LARGE = tooLarge('file_too_large', `A file may have ${MAX_FILE_BYTES / MB} MB at most.`);

// Until the folder is known, it may be an encrypted one.
const maxBytesIn = (folder) => MAX_FILE_BYTES + (folder?.keyFolderId === null ? 0 : MAX_FILE_ENCRYPTION_OVERHEAD);

function mimeOf({name, mime}) {
    const given = MEDIA_TYPE.exec(mime ?? '')?.[0].toLowerCase();
    return (given !== UNKNOWN_TYPE && given) || (name.includes('.') && mimeTypes.getType(name)) || UNKNOWN_TYPE;
}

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

// One statement, which needs no transaction around it: if the name is taken, the folder has gone or there is no
// room by the time it has the drive's lock, it violates a constraint and changes nothing.
async function insertFile(ctx, folder, upload) {
    const {id = randomUUID(), name, content, modifiedAt} = upload;
    const mime = mimeOf(upload);
    const now = ctx.clock.now();
    const raised = await ctx.db.row(sql`
        with raised as (${raiseChangeSql(folder.driveId, content.size)}), allowed as (
            update drive_items folder set ${ONE_MORE_ITEM} from raised
            where folder.id = ${folder.id} and folder.trashed_with is null
                and folder.drive_id is not distinct from raised.collection_id
                and ${content.size} <= greatest(${freeBytesSql(ctx, folder.driveId)}, 0)
            returning case when most_items <= ${MAX_FOLDER_ITEMS} then raised.change end as change
        ), file as (
            insert into drive_items (id, drive_id, parent_id, is_folder, name, search_name, version_id, mime, size,
                                     change, created_at, modified_at, key_folder_id)
            values (${id}, ${folder.driveId}, ${folder.id}, false, ${name}, ${foldText(name)}, ${id}, ${mime},
                    ${content.size}, (select change from allowed), ${now}, ${modifiedAt ?? now}, ${folder.keyFolderId})
            returning id, mime, size, created_at
        ), version as (
            insert into drive_versions (id, file_id, mime, size, saved_at, object_key, inline_bytes)
            select id, file.*, ${content.objectKey}, ${content.inlineBytes} from file
        )
        select * from raised`);
    announceFolderChange(ctx, raised, folder.id);
    return {id, etag: id};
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
        return insertFile(ctx, folder, existing ? {...upload, name: await freeName(ctx, folder.id, {name})} : upload);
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

/** As `saveFile`, for a name that was free a moment ago. Copying many small files then costs one statement each. */
export async function saveNewFile(ctx, actor, folder, upload, guard) {
    if (folder.hasLocks || folder.keyFolderId || upload.content.objectKey)
        return saveFile(ctx, actor, folder, upload, guard);
    checkUpload(folder, {name: upload.name, size: upload.content.size});
    try {
        return await insertFile(ctx, folder, upload);
    } catch (error) {
        if (!CONSTRAINT_VIOLATION.test(error.code)) throw error;
        return saveFile(ctx, actor, folder, upload, guard);
    }
}
