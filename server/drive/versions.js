import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {conflict, notFound} from '../../common/errors.js';
import {MAX_FILE_VERSIONS} from '../../common/limits.js';
import {changeItems, raiseItemChange, updateItem} from './changes.js';
import {openFile} from './items.js';
import {requireUnlocked} from './lockRules.js';

/** A version of an opened file, by default the current one: its content, with `id`, `mime` and `savedAt`. */
export async function readVersion(ctx, file, versionId = file.etag) {
    const version = await ctx.db.row(sql`
        select id, mime, size, saved_at, object_key, inline_bytes from drive_versions
        where id = ${versionId} and file_id = ${file.id}`);
    if (!version) throw notFound();
    return version;
}

/** A file as `sendFile` takes it. */
export async function readFile(ctx, file, versionId) {
    const content = await readVersion(ctx, file, versionId);
    const modifiedAt = content.id === file.etag ? file.modifiedAt : content.savedAt;
    return {name: file.name, mime: content.mime, etag: content.id, modifiedAt, content};
}

/** Deletes a file's earlier versions that are empty or too many, and returns the bytes freed. */
export function dropOldVersions(ctx, {id, etag}) {
    const earlier = sql`drive_versions where file_id = ${id} and id <> ${etag}`;
    return ctx.db.value(sql`
        with kept as (select id from ${earlier} and size > 0 order by position desc limit ${MAX_FILE_VERSIONS}),
        dropped as (delete from ${earlier} and id not in (select id from kept) returning size)
        select coalesce(sum(size), 0)::bigint from dropped`);
}

/** Gives a file new content, under its drive's lock. What it had stays as an earlier version. */
export async function addVersion(ctx, file, {id = randomUUID(), mime, content, modifiedAt = ctx.clock.now()}) {
    await ctx.db.run(sql`
        insert into drive_versions (id, file_id, mime, size, saved_at, object_key, inline_bytes)
        values (${id}, ${file.id}, ${mime}, ${content.size}, ${ctx.clock.now()}, ${content.objectKey},
                ${content.inlineBytes})`);
    const freedBytes = await dropOldVersions(ctx, {id: file.id, etag: id});
    const current = sql`
        version_id = ${id}, mime = ${mime}, size = ${content.size}, modified_at = ${modifiedAt}, redated = false`;
    await updateItem(ctx, file, current, content.size - freedBytes);
    return {id: file.id, etag: id};
}

/** Newest first. */
export async function listVersions(ctx, actor, fileId) {
    const file = await openFile(ctx, actor, fileId, 'read');
    return ctx.db.rows(sql`
        select id, size, saved_at, id = ${file.etag} as current from drive_versions
        where file_id = ${file.id} order by position desc`);
}

/** Makes an earlier version the current one. It takes no room, so it works with a full storage too. */
export function restoreVersion(ctx, actor, fileId, versionId) {
    return changeItems(ctx, actor, [{id: fileId, needs: 'write', kind: 'file'}], async (ctx, file) => {
        await requireUnlocked(ctx, actor, file, {});
        const version = await ctx.db.row(sql`
            update drive_versions set position = default where id = ${versionId} and file_id = ${file.id}
            returning mime, size`);
        if (!version) throw notFound();
        const current = sql`
            version_id = ${versionId}, mime = ${version.mime}, size = ${version.size}, modified_at = ${ctx.clock.now()}`;
        await updateItem(ctx, file, current);
    });
}

export function deleteVersion(ctx, actor, fileId, versionId) {
    return changeItems(ctx, actor, [{id: fileId, needs: 'manage', kind: 'file'}], async (ctx, file) => {
        const version = await ctx.db.row(sql`
            delete from drive_versions where id = ${versionId} and file_id = ${file.id} returning id, size`);
        if (!version) throw notFound();
        if (version.id === file.etag) throw conflict('current_version', 'The current version cannot be deleted.');
        await raiseItemChange(ctx, file, -version.size);
    });
}
