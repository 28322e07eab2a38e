import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../../common/limits.js';

// Pages of neighbouring UIDs make a pass over a folder a walk through arrays.
const PAGE_BITS = 8;
const PAGE_SIZE = 1 << PAGE_BITS;
const PAGE_OVERHEAD_BYTES = 8 * PAGE_SIZE;
const STRING_OVERHEAD_BYTES = 24;
const CONTENT_OVERHEAD_BYTES = 256;

// Two caches, so that one client downloading a whole folder does not push out everybody's lists.
const createCaches = () => ({
    content: new LRUCache({maxSize: MAIL_CACHE_MEMORY.content, sizeCalculation: ({size}) => size}),
    derived: new LRUCache({maxSize: MAIL_CACHE_MEMORY.derived, sizeCalculation: ({size}) => size}),
});

const sizeOf = (value) =>
    typeof value === 'string'
        ? Buffer.byteLength(value) + STRING_OVERHEAD_BYTES
        : (value.inlineBytes?.length ?? 0) + CONTENT_OVERHEAD_BYTES;

/** Joins a page's strings into one `text`, and leaves slices of it in their places. */
function pack(values) {
    const text = values.join('');
    const starts = new Int32Array(PAGE_SIZE + 1);
    for (let slot = 0; slot < PAGE_SIZE; slot++) {
        starts[slot + 1] = starts[slot] + (values[slot]?.length ?? 0);
        values[slot] &&= text.slice(starts[slot], starts[slot + 1]);
    }
    return {text, starts};
}

/** One view's values in one folder. The bytes behind a UID never change, so none can go stale. */
export class ViewCache {
    #pages;
    #uids;
    #name;

    constructor(ctx, index, view) {
        this.#pages = ctx.once(createCaches)[view.isBulky ? 'content' : 'derived'];
        this.#uids = index.uids;
        this.#name = ` ${index.id} ${view.key}`;
    }

    /** The `values` of the messages at these positions, and the places among them that are `missing`. */
    read(positions) {
        const values = new Array(positions.length);
        const missing = [];
        for (let at = 0, number = -1, page; at < positions.length; at++) {
            const uid = this.#uids[positions[at]];
            if (uid >> PAGE_BITS !== number) page = this.#pages.get((number = uid >> PAGE_BITS) + this.#name)?.values;
            const value = page?.[uid % PAGE_SIZE];
            if (value === undefined) missing.push(at);
            else values[at] = value;
        }
        return {values, missing};
    }

    /**
     * Tests cached strings where they lie side by side, which is several times faster than visiting each.
     * @param {(text: string) => (start: number, end: number, position: number) => boolean} testOf
     * @returns the positions that are `kept`, and those that are `missing` from the cache
     */
    sift(positions, testOf) {
        const kept = [];
        const missing = [];
        for (let at = 0, number = -1, page, test; at < positions.length; at++) {
            const position = positions[at];
            const uid = this.#uids[position];
            if (uid >> PAGE_BITS !== number) {
                page = this.#pages.get((number = uid >> PAGE_BITS) + this.#name);
                test = page && testOf((page.packed ??= pack(page.values)).text);
            }
            const slot = uid % PAGE_SIZE;
            if (page?.values[slot] === undefined) missing.push(position);
            else if (test(page.packed.starts[slot], page.packed.starts[slot + 1], position)) kept.push(position);
        }
        return {kept, missing: new Int32Array(missing)};
    }

    /** @param {[number, any][]} entries positions and their values */
    add(entries) {
        // Each page is stored as a new object, which makes the cache measure it again.
        const grown = new Map();
        for (const [position, value] of entries) {
            const uid = this.#uids[position];
            const number = uid >> PAGE_BITS;
            if (!grown.has(number)) grown.set(number, this.#reopen(number));
            const page = grown.get(number);
            if (page.values[uid % PAGE_SIZE] === undefined) page.size += sizeOf(value);
            page.values[uid % PAGE_SIZE] = value;
        }
        for (const [number, page] of grown) this.#pages.set(number + this.#name, page);
    }

    #reopen(number) {
        const {values, size} = this.#pages.peek(number + this.#name) ?? {};
        return {
            values: values ?? new Array(PAGE_SIZE),
            size: size ?? PAGE_OVERHEAD_BYTES + this.#name.length,
            packed: null,
        };
    }
}
