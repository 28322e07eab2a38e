import {hash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../../common/limits.js';
import {KB} from '../../../common/units.js';

// Fewer messages than this are written anew as fast as they are looked up.
const SHORTEST_RUN = 64;
const MOST_BYTES = 512 * KB;

const createCache = () =>
    new LRUCache({maxSize: MAIL_CACHE_MEMORY.answers, sizeCalculation: ({bytes}) => bytes.buffer.byteLength + KB});

/**
 * The FETCH responses that were last sent for runs of neighbouring messages. A client without CONDSTORE lists the
 * whole folder at every sync, and nearly all of that list is as it was.
 */
export class RecentAnswers {
    #cache;
    #index;
    #items;
    #numberAt;
    #name;

    constructor(ctx, index, items, numberAt) {
        this.#cache = ctx.once(createCache);
        this.#index = index;
        this.#items = items;
        this.#numberAt = numberAt;
    }

    #keyOf(batch) {
        this.#name ??= hash('sha256', JSON.stringify([this.#index.id, this.#items.map(({key}) => key)]), 'base64');
        return this.#name + this.#numberAt(batch[0]);
    }

    /**
     * All that the responses depend on, or null if the batch has gaps. Between two UIDs messages can only go, so the
     * count tells which are there; and any change to one of them raises the highest change number.
     */
    #stateOf(batch) {
        const {uids, changes} = this.#index;
        const first = batch[0];
        const last = batch[batch.length - 1];
        if (batch.length < SHORTEST_RUN || this.#numberAt(last) - this.#numberAt(first) >= batch.length) return null;
        let change = 0;
        for (let at = first; at <= last; at++) if (changes[at] > change) change = changes[at];
        return `${uids[first]} ${uids[last]} ${batch.length} ${change}`;
    }

    /** The responses for these positions, if they still hold. */
    find(batch) {
        const known = batch.length >= SHORTEST_RUN && this.#cache.get(this.#keyOf(batch));
        return known && known.state === this.#stateOf(batch) ? known.bytes : null;
    }

    /** Runs `write`, which adds the responses for these positions to the output, and keeps them. */
    async keep(batch, output, write) {
        const state = this.#stateOf(batch);
        if (!state) return write();
        const bytes = await output.record(write, MOST_BYTES);
        if (bytes && state === this.#stateOf(batch)) this.#cache.set(this.#keyOf(batch), {state, bytes});
    }
}
