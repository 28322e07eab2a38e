import {MB} from '../../../common/units.js';
import {buildFilter, NO_FILTER} from './grams.js';
import {readParts} from './parts.js';
import {textRanges} from './text.js';

const VERSION = 1;
// More text than this is rare, and is read at each search instead of holding up the arrival.
const MAX_FILTERED_BYTES = 1 * MB;

function filterOf(raw, root) {
    const ranges = textRanges(root);
    if (ranges.reduce((sum, {start, end}) => sum + end - start, 0) > MAX_FILTERED_BYTES) return NO_FILTER;
    return buildFilter(ranges.map(({start, end, decode}) => decode(raw.subarray(start, end), true)).join('\n'));
}

/**
 * What IMAP needs to answer about a message without reading it, computed once on arrival. Any bytes will do.
 * @param {Buffer} raw the message as it is stored
 * @returns {{header: Buffer, structure: string, grams: Buffer}}
 */
export function describeStructure(raw) {
    const root = readParts(raw);
    return {
        header: raw.subarray(0, root.body),
        structure: JSON.stringify({version: VERSION, ...root}),
        grams: filterOf(raw, root),
    };
}
