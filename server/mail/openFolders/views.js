// A view is something derived from a message's stored columns: `{key, columns, derive(...buffers)}`.
// The bytes behind a folder's UID never change, so a cached value cannot go stale.
import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../../common/limits.js';
import {KB, MB} from '../../../common/units.js';
import {streamContent} from '../../storage/content.js';
import {readStoredBytes} from './storedBytes.js';
import {takeTurns} from './turns.js';

// Values are cached in pages of neighbouring UIDs, which makes a pass over a folder a walk through arrays.
const PAGE_SIZE = 64;
const PAGE_OVERHEAD_BYTES = 1 * KB;
const VALUE_OVERHEAD_BYTES = 32;
const CONTENT_OVERHEAD_BYTES = 256;

// A batch is what a slow reader holds. Any other view is far smaller than the message that it is derived from.
const CONTENT_BATCH_BYTES = 512 * KB;
const DERIVED_BATCH_BYTES = 4 * MB;
const LEAST_WEIGHT = 2 * KB;
const MOST_WEIGHT = 256 * KB;

/** The stored content, as `{inlineBytes, objectKey}`. */
export const CONTENT = {
    key: 'content',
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

// Two caches, so that one client downloading a whole folder does not push out everybody's lists.
const createCaches = () => ({
    content: new LRUCache({maxSize: MAIL_CACHE_MEMORY.content, sizeCalculation: ({size}) => size}),
    derived: new LRUCache({maxSize: MAIL_CACHE_MEMORY.derived, sizeCalculation: ({size}) => size}),
});

const sizeOf = (value) =>
    typeof value === 'string'
        ? Buffer.byteLength(value) + VALUE_OVERHEAD_BYTES
        : (value.inlineBytes?.length ?? 0) + CONTENT_OVERHEAD_BYTES;

/** The cached values of one view in one folder. */
function pagesOf(ctx, index, view) {
    const cache = ctx.once(createCaches)[view === CONTENT ? 'content' : 'derived'];
    const keyOf = (number) => `${index.id} ${number} ${view.key}`;
    const numberOf = (uid) => Math.floor(uid / PAGE_SIZE);
    let openNumber, open;

    return {
        get(uid) {
            if (numberOf(uid) !== openNumber) open = cache.get(keyOf((openNumber = numberOf(uid))));
            return open?.values[uid % PAGE_SIZE];
        },
        add(entries) {
            const grown = new Map();
            for (const [uid, value] of entries) {
                const number = numberOf(uid);
                if (!grown.has(number)) {
                    const empty = {values: new Array(PAGE_SIZE), size: PAGE_OVERHEAD_BYTES + view.key.length};
                    grown.set(number, {...(cache.peek(keyOf(number)) ?? empty)});
                }
                const page = grown.get(number);
                if (page.values[uid % PAGE_SIZE] === undefined) page.size += sizeOf(value);
                page.values[uid % PAGE_SIZE] = value;
            }
            for (const [number, page] of grown) cache.set(keyOf(number), page);
        },
    };
}

async function readView(ctx, index, positions, view) {
    const pages = pagesOf(ctx, index, view);
    const values = new Array(positions.length);
    const missing = [];
    for (let at = 0; at < positions.length; at++) {
        values[at] = pages.get(index.uids[positions[at]]);
        if (values[at] === undefined) missing.push(at);
    }
    if (missing.length === 0) return values;

    const contentIdAt = (at) => index.contentIds[positions[at]];
    const rows = await readStoredBytes(ctx, view.columns, new Float64Array(missing.map(contentIdAt)));
    const found = missing.filter((at) => rows.has(contentIdAt(at)));
    for (const at of found) values[at] = view.derive(...rows.get(contentIdAt(at)));
    pages.add(found.map((at) => [index.uids[positions[at]], values[at]]));
    return values;
}

/**
 * Reads views of as many of the first `positions` as make one batch.
 * @returns {Promise<{positions: Int32Array, values: any[][]}>} a list of values for each view, with undefined for a
 * message that has been deleted since the index was made
 */
export async function readBatch(ctx, index, positions, views) {
    const batch = firstBatch(index, positions, views);
    return {positions: batch, values: await Promise.all(views.map((view) => readView(ctx, index, batch, view)))};
}

function firstBatch({sizes}, positions, views) {
    let room = (views.includes(CONTENT) ? CONTENT_BATCH_BYTES : DERIVED_BATCH_BYTES) / Math.max(views.length, 1);
    let end = 0;
    while (end < positions.length && room > 0) {
        room -= Math.min(Math.max(sizes[positions[end++]], LEAST_WEIGHT), MOST_WEIGHT);
    }
    return positions.subarray(0, end);
}

/** Every batch in turn. The next one loads while the caller works, and other users get their turns in between. */
export async function* readBatches(ctx, index, positions, views) {
    let rest = positions;
    function loadNext() {
        if (rest.length === 0) return null;
        const batch = firstBatch(index, rest, views);
        rest = rest.subarray(batch.length);
        const loading = readBatch(ctx, index, batch, views);
        // Its failure is met where it is awaited, unless the caller has left by then.
        loading.catch(() => {});
        return loading;
    }

    const letOthersIn = takeTurns();
    for (let next = loadNext(); next;) {
        const current = next;
        next = loadNext();
        yield await current;
        await letOthersIn();
    }
}

/** The bytes of a CONTENT from `start` up to `end`, as chunks to take with `for await`. */
export function chunksOf(ctx, content, start, end) {
    return content.objectKey
        ? streamContent(ctx, content, {start, end: end - 1})
        : [content.inlineBytes.subarray(start, end)];
}
