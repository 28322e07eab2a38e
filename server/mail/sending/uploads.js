// Files and ciphertext come up one by one, so that each shows progress and a draft's are uploaded only once.
import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {tooLarge} from '../../../common/errors.js';
import {MAX_ATTACHMENT_BYTES, MAX_MAIL_UPLOAD_BYTES, MAX_SUBJECT_LENGTH} from '../../../common/limits.js';
import {DAY, MB} from '../../../common/units.js';
import {requireSpace} from '../../accounts/quota.js';
import {readContent, storeContent} from '../../storage/content.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {holdInMemory} from '../arrival/holding.js';
import {requireMailbox} from '../mailboxes/lookup.js';
import {storable} from '../parsing/summary.js';

// Time for a phone to come back online and finish its send.
const LIFETIME = 7 * DAY;
// The mailbox may encrypt all that it stores, and the server must still read these to build the message.
const SEAL = 'mail upload';
const IS_HELD = sql`exists (select from mail_contents where upload_ids @> array[u.id] offset 0)`;

export const attachmentsTooLarge = () =>
    tooLarge('attachments_too_large', `Attachments can total at most ${MAX_ATTACHMENT_BYTES / MB} MB.`);

/** @returns the upload with a function that reads its bytes, or undefined if there is none with this id */
export async function findUpload(ctx, actor, uploadId) {
    const found = await ctx.db.row(
        sql`select *, ${rightLevelSql(actor, sql`mailbox_id`)} as level from mail_uploads where id = ${uploadId}`,
    );
    if (!found) return undefined;
    checkRight(found.level, 'read');
    const {id, mailboxId, mime, size} = found;
    const name = ctx.secrets.unseal(SEAL, found.sealedName).toString();
    return {id, mailboxId, name, mime, size, read: async () => ctx.secrets.unseal(SEAL, await readContent(ctx, found))};
}

export async function* listDraftUploads(ctx, actor, mailboxId) {
    const ids = await ctx.db.column(sql`select id from mail_uploads u where mailbox_id = ${mailboxId} and ${IS_HELD}`);
    for (const id of ids) {
        const upload = await findUpload(ctx, actor, id);
        if (upload) yield upload;
    }
}

async function storeUpload(ctx, actor, {id = randomUUID(), mailboxId, name, mime, bytes}) {
    const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
    await requireSpace(ctx, mailbox.id, bytes.length);
    const {inlineBytes, objectKey} = await storeContent(ctx, ctx.secrets.seal(SEAL, bytes));
    const sealedName = ctx.secrets.seal(SEAL, storable(name || 'attachment', MAX_SUBJECT_LENGTH));
    await ctx.db.run(sql`
        with added as (
            insert into mail_uploads (id, mailbox_id, sealed_name, mime, size, inline_bytes, object_key, created_at)
            values (${id}, ${mailbox.id}, ${sealedName}, ${mime}, ${bytes.length}, ${inlineBytes}, ${objectKey},
                    ${ctx.clock.now()})
            on conflict do nothing returning size)
        update collections set bytes = bytes + added.size from added where id = ${mailbox.id}`);
    const {read, ...upload} = await findUpload(ctx, actor, id);
    return upload;
}

/** A repeated request with one `id` among its `fields()` makes one upload. */
export function addUpload(ctx, actor, {name, mime, chunks, fields}) {
    const limit = {maxBytes: MAX_MAIL_UPLOAD_BYTES, refusal: attachmentsTooLarge()};
    return holdInMemory(ctx, chunks, limit, (bytes) => storeUpload(ctx, actor, {...fields(), name, mime, bytes}));
}

/** Removes the uploads that meet `condition` and that no draft holds. */
function dropUnheld(ctx, condition) {
    return ctx.db.run(sql`
        with dropped as (
            delete from mail_uploads u
            where ${condition} and not ${IS_HELD}
            returning mailbox_id, size)
        update collections c set bytes = c.bytes - freed.size
        from (select mailbox_id, sum(size) as size from dropped group by 1) freed where c.id = freed.mailbox_id`);
}

/** For uploads that have gone into a message, or whose draft is gone. */
export const dropUploads = (ctx, actor, ids) =>
    ids.length > 0 && dropUnheld(ctx, sql`id = any(${ids}) and ${rightLevelSql(actor, sql`mailbox_id`)} >= 2`);

export const dropOldUploads = (ctx) => dropUnheld(ctx, sql`created_at < ${new Date(ctx.clock.now() - LIFETIME)}`);
