import pg from 'pg';

// The signature, flags and extension length that open PostgreSQL's binary COPY format.
const PREAMBLE_BYTES = 19;

/** Collects a binary COPY, whose rows each come as one message. An ordinary query would send bytes as hex text. */
class BinaryCopy extends pg.Query {
    copied = [];

    handleCopyData({chunk}) {
        let at = this.copied.length === 0 ? PREAMBLE_BYTES : 0;
        const fieldCount = chunk.readInt16BE(at);
        if (fieldCount < 0) return;

        // The driver reuses the chunk's memory.
        const row = Buffer.from(chunk);
        const fields = [];
        for (at += 2; fields.length < fieldCount; at += 4 + (fields.at(-1)?.length ?? 0)) {
            const length = row.readInt32BE(at);
            fields.push(length < 0 ? null : row.subarray(at + 4, at + 4 + length));
        }
        this.copied.push(fields);
    }
}

/**
 * Reads columns of `mail_bytes`.
 * @param {string[]} columns constants: COPY takes no parameters
 * @param {Float64Array} contentIds
 * @returns {Promise<Map<number, (Buffer | null)[]>>} by content id, without those that no longer exist
 */
export async function readStoredBytes(ctx, columns, contentIds) {
    const copy = new BinaryCopy(`
        copy (select ${columns}, content_id::float8 from mail_bytes where content_id = any('{${contentIds.join()}}'))
        to stdout (format binary)`);
    await ctx.db.pool.query(copy);
    return new Map(copy.copied.map((fields) => [fields.pop().readDoubleBE(), fields]));
}
