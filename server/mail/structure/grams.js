// A Bloom filter of the runs of four and of six characters in a message's words. It rules out nearly every message
// that lacks a search string, and never one that has it. Stored filters depend on these hashes, which must not change.
// Runs of four serve short words; a long message has too many of them by chance to be ruled out by them alone.

const LEAST_BITS_PER_GRAM = 3;
const MAX_GRAMS = 60_000;
const SPACE = 32;
// More of a long search string's grams would rule out nothing more.
const MOST_PROBES = 48;

/** The filter that rules nothing out. */
export const NO_FILTER = Buffer.alloc(0);

const mix = (number) => Math.imul(number ^ (number >>> 15), 0x9e3779b1) >>> 2;

/** The distinct hashes of the grams in folded text; it stops just past the most that a filter holds. */
function hashGrams(text) {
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
    // A power of two, so that many filters have the same length.
    const filter = Buffer.alloc(2 ** Math.ceil(Math.log2((hashes.length * LEAST_BITS_PER_GRAM) / 8 + 1)));
    for (const hash of hashes) filter[(hash >> 3) % filter.length] |= 1 << (hash & 7);
    return filter;
}

/** A filter in memory is `length` of the `bytes`: every `stride`th one from `start`. */
export const readFilter = (bytes) => ({bytes, start: 0, stride: 1, length: bytes.length});

/**
 * Moves the filters of each length into one table, with a column for each. A hash is then looked up in all of them
 * in one row, where it would wait for memory once for each filter.
 */
export function tabulate(filters) {
    const placesByLength = new Map();
    filters.forEach(
        ({length}, place) => placesByLength.get(length)?.push(place) ?? placesByLength.set(length, [place]),
    );
    return [...placesByLength].map(([length, places]) => {
        const width = places.length;
        const table = new Uint8Array(length * width);
        for (const [column, place] of places.entries()) {
            const {bytes, start, stride} = filters[place];
            for (let row = 0; row < length; row++) table[column + row * width] = bytes[start + row * stride];
            filters[place] = {bytes: table, start: column, stride: width, length};
        }
        return {table, length, places};
    });
}

/** Returns the function from tables to the places of the filters that admit this folded text. */
export function admitting(text) {
    const hashes = hashGrams(text).slice(0, MOST_PROBES);
    const rows = new Int32Array(hashes.length);
    return (tables) => {
        const found = [];
        for (const {table, length, places} of tables) {
            const probes = length === NO_FILTER.length ? 0 : hashes.length;
            for (let at = 0; at < probes; at++) rows[at] = ((hashes[at] >> 3) % length) * places.length;
            for (let column = 0; column < places.length; column++) {
                let at = 0;
                while (at < probes && table[rows[at] + column] & (1 << (hashes[at] & 7))) at++;
                if (at === probes) found.push(places[column]);
            }
        }
        return found;
    };
}
