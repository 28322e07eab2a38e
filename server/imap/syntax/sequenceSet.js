import {bad} from '../failures.js';

const MAX_NUMBER = 2 ** 32 - 1;
const RANGE = /([1-9]\d*|\*)(?::([1-9]\d*|\*))?/y;

function toNumber(text) {
    if (text === '*') return Infinity;
    if (Number(text) > MAX_NUMBER) throw bad('A message number is too large.');
    return Number(text);
}

/** A set as the client wrote it: `[from, to]` pairs, with Infinity for `*`. */
export function readSet(reader) {
    const set = [];
    do {
        const [, from, to = from] = reader.require(RANGE, 'message numbers');
        set.push([toNumber(from), toNumber(to)]);
    } while (reader.take(','));
    return set;
}

/** A set as ascending ranges that do not touch. `*` is `highest`, so `559:*` always has it (RFC 3501 §6.4.8). */
export function resolveSet(set, highest) {
    const ordered = set
        .map((pair) => pair.map((number) => (number === Infinity ? highest : number)))
        .map(([a, b]) => (a <= b ? [a, b] : [b, a]))
        .sort(([a], [b]) => a - b);
    const ranges = [];
    for (const [from, to] of ordered) {
        const last = ranges.at(-1);
        if (last && from <= last[1] + 1) last[1] = Math.max(last[1], to);
        else ranges.push([from, to]);
    }
    return ranges;
}

/** Ascending numbers as ranges. */
export function toRanges(numbers) {
    const ranges = [];
    let last;
    for (const number of numbers) {
        if (last?.[1] === number - 1) last[1] = number;
        else ranges.push((last = [number, number]));
    }
    return ranges;
}

/** What two lists of ascending ranges have in common. */
export function intersectRanges(some, others) {
    const common = [];
    for (let a = 0, b = 0; a < some.length && b < others.length;) {
        const from = Math.max(some[a][0], others[b][0]);
        const to = Math.min(some[a][1], others[b][1]);
        if (from <= to) common.push([from, to]);
        if (to === some[a][1]) a++;
        else b++;
    }
    return common;
}

export const formatRanges = (ranges) => ranges.map(([from, to]) => (from === to ? from : `${from}:${to}`)).join();

export const formatSet = (numbers) => formatRanges(toRanges(numbers));
