// The keys of RFC 3501 §6.4.4, read into the query that mail/openFolders/search.js runs.
import {MAX_IMAP_SEARCH_DEPTH, MAX_IMAP_SEARCH_KEYS} from '../../../common/limits.js';
import {DAY} from '../../../common/units.js';
import {charsetDecoder} from '../../mail/structure/text.js';
import {bad, no} from '../failures.js';
import {bitOf, isKeywordOf} from '../flags.js';
import {readDate} from './dates.js';
import {readSet} from './sequenceSet.js';

const EVERYTHING = {kind: 'and', queries: []};
const not = (query) => ({kind: 'not', query});

function hasKeyword(keyword) {
    const bit = bitOf(keyword);
    return bit ? {kind: 'flag', bit, isSet: true} : {kind: 'label', matches: (name) => isKeywordOf(keyword, name)};
}

const flagKeys = (name) => [
    [name, () => ({kind: 'flag', bit: bitOf(`\\${name}`), isSet: true})],
    [`UN${name}`, () => ({kind: 'flag', bit: bitOf(`\\${name}`), isSet: false})],
];

const headerKey = (name) => [name, async (keys) => ({kind: 'header', name, text: await keys.text()})];

function dateKeys(prefix, kind) {
    const key = (name, rangeOf) => [prefix + name, ({reader}) => ({kind, ...rangeOf(readDate(reader.space()))})];
    return [
        key('BEFORE', (day) => ({below: day})),
        key('ON', (day) => ({from: day, below: day + DAY})),
        key('SINCE', (day) => ({from: day})),
    ];
}

async function readModseq(keys) {
    const {reader} = keys;
    // RFC 7162 §3.1.5: a server that keeps one number for a message ignores which flag is meant.
    if (reader.space().sees('"')) {
        await reader.string();
        reader.space().word(['PRIV', 'SHARED', 'ALL']);
        reader.space();
    }
    keys.usesModseq = true;
    return {kind: 'change', from: reader.number()};
}

const KEYS = new Map([
    ['ALL', () => EVERYTHING],
    ['OLD', () => EVERYTHING],
    ['NEW', () => not(EVERYTHING)],
    ['RECENT', () => not(EVERYTHING)],
    ...['ANSWERED', 'DELETED', 'DRAFT', 'FLAGGED', 'SEEN'].flatMap(flagKeys),
    ['KEYWORD', ({reader}) => hasKeyword(reader.space().atom())],
    ['UNKEYWORD', ({reader}) => not(hasKeyword(reader.space().atom()))],
    ...['BCC', 'CC', 'FROM', 'SUBJECT', 'TO'].map(headerKey),
    ['HEADER', async (keys) => ({kind: 'header', name: await keys.text(), text: await keys.text()})],
    ['BODY', async (keys) => ({kind: 'body', text: await keys.text()})],
    ['TEXT', async (keys) => ({kind: 'text', text: await keys.text()})],
    ...dateKeys('', 'received'),
    ...dateKeys('SENT', 'sent'),
    ['LARGER', ({reader}) => ({kind: 'size', from: reader.space().number() + 1})],
    ['SMALLER', ({reader}) => ({kind: 'size', below: reader.space().number()})],
    ['UID', (keys) => keys.among(readSet(keys.reader.space()), true)],
    ['MODSEQ', readModseq],
    ['NOT', async (keys, depth) => not(await keys.next(depth))],
    ['OR', async (keys, depth) => ({kind: 'or', queries: [await keys.next(depth), await keys.next(depth)]})],
]);

class KeyReader {
    usesModseq = false;
    usesNumbers = false;
    #count = 0;
    #selection;
    #decoder;

    constructor(reader, selection, decoder) {
        this.reader = reader;
        this.#selection = selection;
        this.#decoder = decoder;
    }

    async text() {
        return this.#decoder.decode(Buffer.from(await this.reader.space().string(), 'latin1'));
    }

    // The list is made when the search runs, since the client may be told of new messages before then.
    among(set, byUid) {
        this.usesNumbers ||= !byUid;
        return {kind: 'uids', list: () => this.#selection.uidsIn(set, {byUid, lenient: true})};
    }

    next(depth) {
        this.reader.space();
        return this.#key(depth + 1);
    }

    async all(depth, end) {
        const queries = [await this.#key(depth + 1)];
        while (!this.reader.match(end)) queries.push(await this.next(depth));
        return queries.length === 1 ? queries[0] : {kind: 'and', queries};
    }

    #key(depth) {
        const {reader} = this;
        if (depth > MAX_IMAP_SEARCH_DEPTH) throw bad(`A search can nest ${MAX_IMAP_SEARCH_DEPTH} levels deep.`);
        if (++this.#count > MAX_IMAP_SEARCH_KEYS) throw bad(`A search can have ${MAX_IMAP_SEARCH_KEYS} keys.`);
        if (reader.take('(')) return this.all(depth, / *\)/y);
        if (reader.match(/(?=[\d*])/y)) return this.among(readSet(reader), false);

        const readKey = KEYS.get(reader.word());
        if (!readKey) throw bad('There is no such search key.');
        return readKey(this, depth);
    }
}

async function readCharset(reader) {
    if (!reader.take('CHARSET ')) return charsetDecoder();
    const decoder = charsetDecoder(await reader.string());
    if (!decoder) throw no('BADCHARSET (UTF-8 US-ASCII)', 'There is no such charset.');
    reader.space();
    return decoder;
}

/** Reads an optional CHARSET and the keys after it. */
export async function readSearchKeys(reader, selection) {
    const keys = new KeyReader(reader, selection, await readCharset(reader));
    return {query: await keys.all(0, / *$/y), usesModseq: keys.usesModseq, usesNumbers: keys.usesNumbers};
}
