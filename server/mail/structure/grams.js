// A Bloom filter of the runs of four and of six characters in a message's words. It rules out nearly every message
// that lacks a search string, and never one that has it. Stored filters depend on these hashes, which must not change.
// Runs of four serve short words; a long message has too many of them by chance to be ruled out by them alone.

const BITS_PER_GRAM = 4;
const MAX_GRAMS = 60_000;
const SPACE = 32;

/** The filter that rules nothing out. */
export const NO_FILTER = Buffer.alloc(0);

const mix = (number) => Math.imul(number ^ (number >>> 15), 0x9e3779b1) >>> 2;

/** The distinct hashes of the grams in folded text; it stops just past the most that a filter holds. */
export function hashGrams(text) {
    const hashes = new Set();
    for (let at = 0, run = 0, lastFour = 0, twoBefore = 0; at < text.length && hashes.size <= MAX_GRAMS; at++) {
        const code = text.charCodeAt(at);
        twoBefore = ((twoBefore << 8) | (lastFour >>> 24)) & 0xffff;
        lastFour = (lastFour << 8) | ((code ^ (code >> 8)) & 0xff);
        run = code > SPACE ? run + 1 : 0;
        if (run >= 4) hashes.add(mix(lastFour));
        if (run >= 6) hashes.add(mix(mix(lastFour) + twoBefore));
    }
    return [...hashes];
}

export function buildFilter(text) {
    const hashes = hashGrams(text);
    if (hashes.length > MAX_GRAMS) return NO_FILTER;
    const filter = Buffer.alloc(Math.floor((hashes.length * BITS_PER_GRAM) / 8) + 1);
    for (const hash of hashes) filter[(hash >> 3) % filter.length] |= 1 << (hash & 7);
    return filter;
}

/** Whether the filter that lies from `start` to `end` of a binary string admits all these hashes. */
export function mayContain(hashes, filters, start = 0, end = filters.length) {
    if (start === end) return true;
    for (let at = 0; at < hashes.length; at++) {
        const hash = hashes[at];
        if (!(filters.charCodeAt(start + ((hash >> 3) % (end - start))) & (1 << (hash & 7)))) return false;
    }
    return true;
}
