// Where a message of an imported file belongs, and in what state, as the program that wrote the file has noted it.
// A filing is `{path?: string[], flags: number, labels: {name, color?}[], receivedAt?, copies?, erased?}`.
import {decodeWords} from 'postal-mime';
import * as z from 'zod';
import {color} from '../../../common/schemas.js';
import {fieldsOf} from '../parsing/rawText.js';
import {ANSWERED, DRAFT, FLAGGED, FORWARDED, SEEN} from '../store/flagBits.js';
import {fieldValue} from '../structure/headers.js';
import {filingByGmailLabels} from './gmailLabels.js';

const OUR_HEADER = 'X-Letterlock-Filing';
const ourFiling = z.object({
    version: z.literal(1),
    path: z.array(z.string()),
    flags: z.int32().min(0),
    labels: z.array(z.object({name: z.string(), color})),
    receivedAt: z.iso.datetime().transform((text) => new Date(text)),
    copies: z.int(),
});

const STATUS_LETTERS = {R: SEEN, A: ANSWERED, F: FLAGGED, T: DRAFT};
// From Thunderbird's nsMsgMessageFlags.
const MOZILLA_BITS = {0x1: SEEN, 0x2: ANSWERED, 0x4: FLAGGED, 0x1000: FORWARDED};
const MOZILLA_EXPUNGED = 0x8;
const MOZILLA_TAGS = ['Important', 'Work', 'Personal', 'To Do', 'Later'];

const flagsWhere = (table, isSet) =>
    Object.keys(table).reduce((flags, key) => (isSet(key) ? flags | table[key] : flags), 0);

/** The headers that an export puts before a message: two that other programs read, then all that we need. */
export function filingHeaders(filing) {
    const letters = (wanted) => [...wanted].filter((letter) => filing.flags & STATUS_LETTERS[letter]).join('');
    const json = JSON.stringify({version: 1, ...filing});
    const folded = Buffer.from(json)
        .toString('base64')
        .replace(/.{1,76}/g, '\r\n $&');
    return `Status: ${letters('R')}O\r\nX-Status: ${letters('AFT')}\r\n${OUR_HEADER}:${folded}\r\n`;
}

function readOurFiling(field) {
    if (field?.name !== OUR_HEADER.toLowerCase()) return null;
    try {
        return ourFiling.parse(JSON.parse(Buffer.from(fieldValue(field), 'base64')));
    } catch {
        return null;
    }
}

function filingByThunderbird(status, keys) {
    const names = keys
        .split(/\s+/)
        .map((key) => MOZILLA_TAGS[/^\$label(\d)$/.exec(key)?.[1] - 1] ?? key)
        .filter((name) => name && !/^(\$.*|(non)?junk)$/i.test(name));
    return {
        flags: flagsWhere(MOZILLA_BITS, (bit) => status & bit),
        labels: names.map((name) => ({name})),
        // It stays in the file until the folder is compacted.
        erased: Boolean(status & MOZILLA_EXPUNGED),
    };
}

/** @returns {{raw: Buffer, filing: object}} the message without the headers that our export added */
export function readFiling(raw) {
    const fields = fieldsOf(raw);
    const ours = readOurFiling(fields[2]);
    if (ours)
        return {filing: ours, raw: raw.subarray(fields.slice(0, 3).reduce((sum, {text}) => sum + text.length, 0))};

    function header(wanted) {
        const field = fields.find(({name}) => name === wanted);
        return field ? Buffer.from(fieldValue(field), 'latin1').toString() : '';
    }
    const [gmailLabels, mozillaStatus] = ['x-gmail-labels', 'x-mozilla-status'].map(header);
    if (gmailLabels) return {raw, filing: filingByGmailLabels(decodeWords(gmailLabels))};
    if (mozillaStatus) return {raw, filing: filingByThunderbird(parseInt(mozillaStatus, 16), header('x-mozilla-keys'))};
    const letters = ['status', 'x-status']
        .map(header)
        .filter((value) => /^[ROUNAFTD ]*$/.test(value))
        .join('');
    return {raw, filing: {flags: flagsWhere(STATUS_LETTERS, (letter) => letters.includes(letter)), labels: []}};
}
