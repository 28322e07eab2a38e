// A view is something derived from a message's stored columns: `{key, columns, derive(...buffers), sizeOf(value)}`.
// One that is searched also has `pack(values)`, which moves many into one piece of memory.
import {KB, MB} from '../../../common/units.js';
import {readContent, streamContent} from '../../storage/content.js';
import {readFilter, tabulate} from '../structure/grams.js';
import {readStoredBytes} from './storedBytes.js';
import {takeTurns} from '../turns.js';
import {ViewCache} from './viewCache.js';

// Batches are measured by the sizes of their messages, of which any view but the content is a small part.
const CONTENT_BATCH_BYTES = 512 * KB;
const DERIVED_BATCH_BYTES = 2 * MB;
const LEAST_WEIGHT = 2 * KB;
const MOST_WEIGHT = 512 * KB;
const OVERHEAD_BYTES = {content: 256, filter: 64, string: 24};

/** The stored content, as `{inlineBytes, objectKey}`. */
export const CONTENT = {
    key: 'content',
    isBulky: true,
    columns: ['inline_bytes', 'object_key'],
    derive: (inlineBytes, objectKey) => ({inlineBytes, objectKey: objectKey?.toString()}),
    sizeOf: ({inlineBytes}) => (inlineBytes?.length ?? 0) + OVERHEAD_BYTES.content,
};

/** The filter of the message's text. */
export const GRAMS = {
    key: 'grams',
    columns: ['grams'],
    derive: readFilter,
    sizeOf: ({length}) => length + OVERHEAD_BYTES.filter,
    pack: tabulate,
};

/** Joins strings into one `text`, with the `starts` of each and of the end, and leaves slices of it in their places. */
function joinStrings(values) {
    const text = values.join('');
    const starts = new Int32Array(values.length + 1);
    for (let at = 0; at < values.length; at++) {
        starts[at + 1] = starts[at] + (values[at]?.length ?? 0);
        values[at] &&= text.slice(starts[at], starts[at + 1]);
    }
    return {text, starts};
}

const sizeOfString = (text) => Buffer.byteLength(text) + OVERHEAD_BYTES.string;
const stringView = (key, column, derive) => ({key, columns: [column], derive, sizeOf: sizeOfString, pack: joinStrings});

/** A string made from the header, which it gets as a binary string. Views with the same key must agree. */
export const headerView = (key, derive) => stringView(key, 'header', (header) => derive(header.toString('latin1')));

/** A string made from the tree of parts. */
export const structureView = (key, derive) => stringView(key, 'structure', (json) => derive(JSON.parse(json)));

/** The tree of parts, as JSON. */
export const STRUCTURE = stringView('structure', 'structure', String);

// Read side by side with their batch, small blobs do not each keep the client waiting in turn.
async function fetchIfSmall(ctx, content, size) {
    if (size > MOST_WEIGHT) return;
    Object.assign(content, {inlineBytes: await readContent(ctx, content, {end: size - 1}), objectKey: undefined});
}

/** Fills in the `missing` values of several views from one query. */
async function loadMissing(ctx, index, batch, reads) {
    const contentIdAt = (at) => index.contentIds[batch[at]];
    const columns = [...new Set(reads.flatMap(({view}) => view.columns))];
    const contentIds = new Set(reads.flatMap(({missing}) => missing.map(contentIdAt)));
    const rows = await readStoredBytes(ctx, columns, Float64Array.from(contentIds));

    const letOthersIn = takeTurns();
    for (const {view, cache, values, missing} of reads) {
        const places = view.columns.map((column) => columns.indexOf(column));
        const found = missing.filter((at) => rows.has(contentIdAt(at)));
        for (const at of found) {
            const row = rows.get(contentIdAt(at));
            values[at] = view.derive(...places.map((place) => row[place]));
            if (view !== CONTENT) await letOthersIn();
        }
        const inBlobs = found.filter((at) => values[at].objectKey);
        await Promise.all(inBlobs.map((at) => fetchIfSmall(ctx, values[at], index.sizes[batch[at]])));
        cache.add(found.map((at) => [batch[at], values[at]]));
    }
}

/** A list of values for each view, with undefined for a message that was deleted after the index was made. */
export async function readViews(ctx, index, batch, views) {
    const reads = views.map((view) => {
        const cache = new ViewCache(ctx, index, view);
        return {view, cache, ...cache.read(batch)};
    });
    const incomplete = reads.filter(({missing}) => missing.length > 0);
    if (incomplete.length > 0) await loadMissing(ctx, index, batch, incomplete);
    return reads.map(({values}) => values);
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
