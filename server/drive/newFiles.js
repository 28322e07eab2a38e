import {randomUUID} from 'node:crypto';
import mimeTypes from 'mime';
import sql from 'sql-template-tag';
import {nameFault} from '../../common/drive/names.js';
import {foldText} from '../../common/mail/words.js';
import {freeBytesSql} from '../accounts/quota.js';
import {raiseChangeSql} from '../storage/changes.js';
import {nullIfConstrained} from '../storage/database.js';
import {rightLevelSql} from '../workspaces/rights.js';
import {announceFolderChange} from './changes.js';
import {hasLocksSql, walkSql} from './items.js';

const UNKNOWN_TYPE = 'application/octet-stream';
const MEDIA_TYPE = /^[\w.+-]{1,64}\/[\w.+-]{1,127}/;

export function mimeOf({name, mime}) {
    const given = MEDIA_TYPE.exec(mime ?? '')?.[0].toLowerCase();
    return (given !== UNKNOWN_TYPE && given) || (name.includes('.') && mimeTypes.getType(name)) || UNKNOWN_TYPE;
}

/** @param placing WITH queries that end in `place`: `collection_id`, `change`, `folder_id` and `key_folder_id` */
async function insertFile(ctx, upload, placing) {
    const {id = randomUUID(), name, content, modifiedAt} = upload;
    const now = ctx.clock.now();
    const place = await ctx.db.row(sql`
        with ${placing}, file as (
            insert into drive_items (id, drive_id, parent_id, is_folder, name, search_name, version_id, mime, size,
                                     change, created_at, modified_at, key_folder_id)
            select ${id}, collection_id, folder_id, false, ${name}, ${foldText(name)}, ${id}, ${mimeOf(upload)},
                ${content.size}, change, ${now}, ${modifiedAt ?? now}, key_folder_id
            from place
            returning id, mime, size, created_at
        ), version as (
            insert into drive_versions (id, file_id, mime, size, saved_at, object_key, inline_bytes)
            select id, file.*, ${content.objectKey}, ${content.inlineBytes} from file
        )
        select collection_id, change, folder_id from place`);
    if (!place) return null;
    announceFolderChange(ctx, place, place.folderId);
    return {id, etag: id};
}

/** Adds a file to a folder that was opened under its drive's lock. The caller has checked every rule. */
export function addFile(ctx, folder, upload) {
    const placing = sql`
        raised as (${raiseChangeSql(folder.driveId, upload.content.size)}),
        place as (select *, ${folder.id}::uuid as folder_id, ${folder.keyFolderId}::uuid as key_folder_id from raised)`;
    return insertFile(ctx, upload, placing);
}

/**
 * The usual case when a tree is copied in, as one statement: a new name in a plain folder, which `path` leads to from
 * `folderId`, with the right to write, room, and no lock in the drive. In any other case nothing is changed.
 * @returns {Promise<{id, etag} | null>} null if it takes `saveFile` to decide
 */
export async function addFileAtOnce(ctx, actor, {folderId, path = []}, upload) {
    const {name, content} = upload;
    if (nameFault(name) || content.objectKey) return null;
    // `confirmed` checks again what may have changed while `raised` waited for the drive's lock. If it finds no row,
    // the file has no change number, which violates a constraint.
    const placing = sql`
        found as materialized (
            select i.id, i.drive_id, drive.bytes as booked_bytes, ${freeBytesSql(ctx, sql`i.drive_id`)} as free_bytes
            from ${walkSql(actor, folderId, [...path, name])} reached
            join drive_items i using (id) join collections drive on drive.id = i.drive_id
            where reached.steps = ${path.length} and i.is_folder and i.key_folder_id is null
                and drive.change < i.room_until_change and not ${hasLocksSql(ctx)}
                and ${rightLevelSql(actor, sql`i.id`)} >= 2
        ), raised as (
            ${raiseChangeSql(sql`(select drive_id from found where free_bytes >= ${content.size})`, content.size)}
        ), confirmed as (
            select raised.change from raised, found join drive_items folder using (id)
            where folder.trashed_with is null and folder.drive_id is not distinct from raised.collection_id
                and raised.change <= folder.room_until_change and raised.bytes - booked_bytes <= free_bytes
            for share of folder
        ), place as (
            select collection_id, (select change from confirmed), found.id as folder_id, null::uuid as key_folder_id
            from found, raised
        )`;
    return insertFile(ctx, upload, placing).catch(nullIfConstrained);
}
