import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../../common/limits.js';

// Pages of neighbouring UIDs make a pass over a folder a walk through arrays.
const PAGE_BITS = 8;
const PAGE_SIZE = 1 << PAGE_BITS;
const PAGE_OVERHEAD_BYTES = 8 * PAGE_SIZE;
const NO_VALUES = new Array(PAGE_SIZE);

// Two caches, so that one client downloading a whole folder does not push out everybody's lists.
const createCaches = () => ({
    content: new LRUCache({maxSize: MAIL_CACHE_MEMORY.content, sizeCalculation: ({size}) => size}),
    derived: new LRUCache({maxSize: MAIL_CACHE_MEMORY.derived, sizeCalculation: ({size}) => size}),
});

/** One view's values in one folder. The bytes behind a UID never change, so none can go stale. */
export class ViewCache {
    #pages;
    #uids;
    #name;
    #view;

    constructor(ctx, index, view) {
        this.#pages = ctx.once(createCaches)[view.isBulky ? 'content' : 'derived'];
        this.#uids = index.uids;
        this.#view = view;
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
     * Tests cached values as the view's `pack` lays them side by side, which is many times faster than visiting each.
     * @param {(packed: object) => number[]} find gives the places of the values that pass
     * @returns the positions that are `kept`, and those that are `missing` from the cache
     */
    sift(positions, find) {
        const uids = this.#uids;
        const kept = [];
        const missing = [];
        const passes = new Uint8Array(PAGE_SIZE);
        for (let at = 0; at < positions.length;) {
            const number = uids[positions[at]] >> PAGE_BITS;
            const page = this.#pages.get(number + this.#name);
            const values = page?.values ?? NO_VALUES;
            passes.fill(0);
            if (page) for (const slot of find((page.packed ??= this.#view.pack(values)))) passes[slot] = 1;

            for (; at < positions.length && uids[positions[at]] >> PAGE_BITS === number; at++) {
                const slot = uids[positions[at]] % PAGE_SIZE;
                if (values[slot] === undefined) missing.push(positions[at]);
                else if (passes[slot]) kept.push(positions[at]);
            }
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
            if (page.values[uid % PAGE_SIZE] === undefined) page.size += this.#view.sizeOf(value);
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
