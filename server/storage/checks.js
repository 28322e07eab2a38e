// For the operator's `check` command. Each throws a sentence that says what is wrong.
import {randomBytes} from 'node:crypto';
import sql from 'sql-template-tag';
import {MAX_INLINE_BYTES, readContent, storeContent} from './content.js';

export async function checkDurability(ctx) {
    const off = await ctx.db.column(sql`
        select name from pg_settings where name in ('fsync', 'synchronous_commit') and setting = 'off'`);
    if (off.length > 0) throw new Error(`With ${off.join(' and ')} off, a crash loses mail that was acknowledged.`);
}

export async function checkBlobStore(ctx) {
    const bytes = randomBytes(MAX_INLINE_BYTES + 1);
    const content = await storeContent(ctx, bytes);
    const read = await readContent(ctx, content);
    await ctx.blobs.remove(content.objectKey);
    if (!read.equals(bytes)) throw new Error('A blob came back changed.');
}
