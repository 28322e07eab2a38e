import sql from 'sql-template-tag';
import {forbidden, notFound} from '../../common/errors.js';
import {randomToken} from '../storage/secrets.js';
import {publishableSql} from '../workspaces/rights.js';
import {changeItems, updateItem} from './changes.js';
import {ITEM_COLUMNS} from './items.js';
import {readFile} from './versions.js';

const managed = (id) => [{id, needs: 'manage', kind: 'file'}];

export const publicUrlOf = (ctx, token) => `${ctx.settings.publicUrl}/public/files/${token}`;

/** Gives the file a public link, unless it has one. */
export function publishFile(ctx, actor, id) {
    return changeItems(ctx, actor, managed(id), async (ctx, file) => {
        if (file.keyFolderId) {
            throw forbidden('encrypted_link', 'Nobody could read an encrypted file. Move it out of its folder first.');
        }
        const publicToken = file.publicToken ?? randomToken();
        if (!file.publicToken) await updateItem(ctx, file, sql`public_token = ${publicToken}`);
        return {url: publicUrlOf(ctx, publicToken), publicToken};
    });
}

export function unpublishFile(ctx, actor, id) {
    return changeItems(ctx, actor, managed(id), (ctx, file) => updateItem(ctx, file, sql`public_token = null`));
}

/** The file behind a link, as `sendFile` takes it. The link rests while the file is in the trash. */
export async function readPublicFile(ctx, token) {
    const file = await ctx.db.row(sql`
        select ${ITEM_COLUMNS} from drive_items i
        where i.public_token = ${token} and i.trashed_with is null and ${publishableSql(sql`i.drive_id`)}`);
    if (!file) throw notFound('This link was not found. It may have been turned off.');
    return readFile(ctx, file);
}
