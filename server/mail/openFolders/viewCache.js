import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../../common/limits.js';

// Pages of neighbouring UIDs make a pass over a folder a walk through arrays.
const PAGE_BITS = 8;
const PAGE_SIZE = 1 << PAGE_BITS;
const PAGE_OVERHEAD_BYTES = 8 * PAGE_SIZE;
const [FAILS, PASSES, MISSING] = [0, 1, 2];

function pack(view, values) {
    const verdicts = new Uint8Array(PAGE_SIZE).fill(MISSING);
    values.forEach((_, slot) => (verdicts[slot] = FAILS));
    return {verdicts, together: view.pack(values)};
}

/** Sorts one page's positions, from `start` on, into `lists` by their verdicts. Returns where the next page starts. */
function sortPage(uids, positions, start, verdicts, lists) {
    const firstUid = (uids[positions[start]] >> PAGE_BITS) << PAGE_BITS;
    for (let at = start; at < positions.length; at++) {
        const slot = uids[positions[at]] - firstUid;
        if (slot >= verdicts.length) return at;
        if (verdicts[slot] !== FAILS) (verdicts[slot] === PASSES ? lists.kept : lists.missing).push(positions[at]);
    }
    return positions.length;
}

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
        const lists = {kept: [], missing: []};
        const verdicts = new Uint8Array(PAGE_SIZE);
        for (let at = 0; at < positions.length; at = sortPage(this.#uids, positions, at, verdicts, lists)) {
            const page = this.#pages.get((this.#uids[positions[at]] >> PAGE_BITS) + this.#name) ?? {values: []};
            page.packed ??= pack(this.#view, page.values);
            verdicts.set(page.packed.verdicts);
            for (const slot of find(page.packed.together)) if (verdicts[slot] !== MISSING) verdicts[slot] = PASSES;
        }
        return {kept: lists.kept, missing: new Int32Array(lists.missing)};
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
