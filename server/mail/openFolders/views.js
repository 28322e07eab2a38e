// A view is something derived from a message's stored columns: `{key, columns, derive(...buffers)}`.
import {KB, MB} from '../../../common/units.js';
import {readContent, streamContent} from '../../storage/content.js';
import {readStoredBytes} from './storedBytes.js';
import {takeTurns} from './turns.js';
import {ViewCache} from './viewCache.js';

// Batches are measured by the sizes of their messages, of which any view but the content is a small part.
const CONTENT_BATCH_BYTES = 512 * KB;
const DERIVED_BATCH_BYTES = 2 * MB;
const LEAST_WEIGHT = 2 * KB;
const MOST_WEIGHT = 512 * KB;

/** The stored content, as `{inlineBytes, objectKey}`. */
export const CONTENT = {
    key: 'content',
    isBulky: true,
    columns: 'inline_bytes, object_key',
    derive: (inlineBytes, objectKey) => ({inlineBytes, objectKey: objectKey?.toString()}),
};

/** A string made from the header, which it gets as a binary string. Views with the same key must agree. */
export const headerView = (key, derive) => ({
    key,
    columns: 'header',
    derive: (header) => derive(header.toString('latin1')),
});

/** A string made from the tree of parts. */
export const structureView = (key, derive) => ({key, columns: 'structure', derive: (json) => derive(JSON.parse(json))});

/** The tree of parts, as JSON. */
export const STRUCTURE = {key: 'structure', columns: 'structure', derive: String};

// Read side by side with their batch, small blobs do not each keep the client waiting in turn.
async function fetchIfSmall(ctx, content, size) {
    if (size > MOST_WEIGHT) return;
    Object.assign(content, {inlineBytes: await readContent(ctx, content, {end: size - 1}), objectKey: undefined});
}

async function readView(ctx, index, positions, view) {
    const cache = new ViewCache(ctx, index, view);
    const {values, missing} = cache.read(positions);
    if (missing.length === 0) return values;

    const contentIdAt = (at) => index.contentIds[positions[at]];
    const rows = await readStoredBytes(ctx, view.columns, new Float64Array(missing.map(contentIdAt)));
    const found = missing.filter((at) => rows.has(contentIdAt(at)));
    const letOthersIn = takeTurns();
    for (const at of found) {
        values[at] = view.derive(...rows.get(contentIdAt(at)));
        await letOthersIn();
    }
    const inBlobs = found.filter((at) => values[at].objectKey);
    await Promise.all(inBlobs.map((at) => fetchIfSmall(ctx, values[at], index.sizes[positions[at]])));
    cache.add(found.map((at) => [positions[at], values[at]]));
    return values;
}

/** A list of values for each view, with undefined for a message that was deleted after the index was made. */
export function readViews(ctx, index, batch, views) {
    return Promise.all(views.map((view) => readView(ctx, index, batch, view)));
}

/** Cuts positions into batches whose views fit into memory together. */
export function* batchesOf({sizes}, positions, views) {
    const bytes = (views.includes(CONTENT) ? CONTENT_BATCH_BYTES : DERIVED_BATCH_BYTES) / Math.max(views.length, 1);
    for (let start = 0, end; start < positions.length; start = end) {
        end = endOfBatch(sizes, positions, start, bytes);
        yield positions.subarray(start, end);
    }
}

function endOfBatch(sizes, positions, start, bytes) {
    let end = start;
    for (let room = bytes; end < positions.length && room > 0; end++) {
        room -= Math.min(Math.max(sizes[positions[end]], LEAST_WEIGHT), MOST_WEIGHT);
    }
    return end;
}

/** The bytes of a CONTENT from `start` up to `end`, as chunks to take with `for await`. */
export function chunksOf(ctx, content, start, end) {
    return content.objectKey
        ? streamContent(ctx, content, {start, end: end - 1})
        : [content.inlineBytes.subarray(start, end)];
}
