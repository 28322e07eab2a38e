// Stored bytes are `{size, inlineBytes, objectKey}`: small ones sit in the feature's own row, large ones in the
// blob store. A blob lives as long as any column named `object_key`, in any table, holds its key.
import {randomBytes} from 'node:crypto';
import {Readable} from 'node:stream';
import {KB} from '../../common/units.js';

// Up to here one commit is cheaper than a file's two fsyncs plus a commit.
export const MAX_INLINE_BYTES = 128 * KB;

/**
 * Makes bytes durable, in constant memory. The caller then commits a row with the result, and answers last.
 * @param {Uint8Array | AsyncIterable<Uint8Array>} source
 * @param {{maxBytes?: number, refusal?: Error}} limit `refusal` is thrown at the first byte past `maxBytes`
 */
export async function storeContent(ctx, source, {maxBytes = Infinity, refusal} = {}) {
    let size = 0;
    async function* counted() {
        // A request is left open when we stop early, so that the refusal can still be sent.
        const chunks = source instanceof Readable ? source.iterator({destroyOnReturn: false}) : source;
        for await (const chunk of source instanceof Uint8Array ? [source] : chunks) {
            size += chunk.length;
            if (size > maxBytes) throw refusal;
            yield chunk;
        }
    }

    const rest = counted();
    const head = [];
    while (size <= MAX_INLINE_BYTES) {
        const {value, done} = await rest.next();
        if (done) return {size, inlineBytes: Buffer.concat(head), objectKey: null};
        head.push(value);
    }

    async function* whole() {
        yield* head;
        yield* rest;
    }
    const objectKey = randomBytes(16).toString('hex');
    await ctx.blobs.write(objectKey, whole());
    return {size, inlineBytes: null, objectKey};
}

/** A stream of the content, or of its bytes from `start` to `end` inclusive. */
export function streamContent(ctx, {inlineBytes, objectKey}, {start = 0, end = Infinity} = {}) {
    if (end < start) return Readable.from([], {objectMode: false});
    if (objectKey) return ctx.blobs.read(objectKey, {start, end});
    return Readable.from([inlineBytes.subarray(start, end + 1)], {objectMode: false});
}

export async function readContent(ctx, content, range) {
    if (!content.objectKey && !range) return content.inlineBytes;
    return Buffer.concat(await streamContent(ctx, content, range).toArray());
}
