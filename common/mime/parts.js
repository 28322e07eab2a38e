/**
 * Finds a message's parts without copying or decoding their bodies. postal-mime reads the headers and the text,
 * but its own result has neither the order of the parts nor their exact bytes, which signatures cover.
 */
import PostalMime, {decodeWords} from 'postal-mime';
import {tooLarge} from '../errors.js';
import {MAX_HEADER_BYTES, MAX_MIME_DEPTH, MAX_MIME_PARTS} from '../limits.js';
import {decodeText} from './decode.js';
import {parseParameters} from './parameters.js';

const [TAB, LF, CR, SPACE, DASH, COLON, TILDE] = Array.from('\t\n\r -:~', (sign) => sign.charCodeAt(0));
const encoder = new TextEncoder();
const decoder = new TextDecoder();
const MBOX_LINE = encoder.encode('From ');
const BYTE_ORDER_MARK = encoder.encode('\ufeff');

const startsWith = (bytes, at, prefix) => prefix.every((byte, index) => bytes[at + index] === byte);
const nextLine = (bytes, at) => bytes.indexOf(LF, at) + 1 || bytes.length;
const isBlank = (byte) => byte === SPACE || byte === TAB;
const headersTooLarge = () => tooLarge('headers_too_large', 'The headers of this message are too large.');

function endsLine(bytes, at) {
    while (isBlank(bytes[at]) || bytes[at] === CR) at++;
    return at >= bytes.length || bytes[at] === LF;
}

function startsField(bytes, at) {
    while (bytes[at] > SPACE && bytes[at] <= TILDE && bytes[at] !== COLON) at++;
    while (isBlank(bytes[at])) at++;
    return bytes[at] === COLON;
}

/** Headers end at an empty line or, where the sender left that out, at the first line that is no header. */
function splitHead(bytes, budget) {
    let end = 0;
    while (end < bytes.length && ((end > 0 && isBlank(bytes[end])) || startsField(bytes, end))) {
        end = nextLine(bytes, end);
        if (end > budget.headerBytes) throw headersTooLarge();
    }
    budget.headerBytes -= end;
    return {head: bytes.subarray(0, end), body: bytes.subarray(endsLine(bytes, end) ? nextLine(bytes, end) : end)};
}

/** The byte ranges between a multipart's delimiter lines. The line break before a delimiter belongs to it. */
function* betweenDelimiters(body, boundary) {
    const delimiter = encoder.encode(`--${boundary}`);
    let start = null;
    // Base64 has no dash, so this search passes over an attachment in one native call.
    for (let at = body.indexOf(DASH); at >= 0; at = body.indexOf(DASH, nextLine(body, at))) {
        if ((at > 0 && body[at - 1] !== LF) || !startsWith(body, at, delimiter)) continue;
        const after = at + delimiter.length;
        const closes = body[after] === DASH && body[after + 1] === DASH;
        if (!endsLine(body, closes ? after + 2 : after)) continue;

        if (start !== null) yield body.subarray(start, Math.max(start, at - (body[at - 2] === CR ? 2 : 1)));
        if (closes) return;
        start = nextLine(body, at);
    }
    if (start !== null && start < body.length) yield body.subarray(start);
}

async function readHeaders(head) {
    try {
        return (await PostalMime.parse(head, {maxHeadersSize: MAX_HEADER_BYTES})).headers;
    } catch (error) {
        throw error.code === 'EMAXHEADERSIZE' ? headersTooLarge() : error;
    }
}

function describeContent(headers, defaultMime) {
    const type = parseParameters(headerOf({headers}, 'content-type'));
    const disposition = parseParameters(headerOf({headers}, 'content-disposition'));
    return {
        mime: /^[\w.+-]+\/[\w.+-]+$/.test(type.value) ? type.value : defaultMime,
        parameters: type.parameters,
        disposition: disposition.value || null,
        name: decodeWords(disposition.parameters.filename || type.parameters.name || '').trim() || null,
        contentId: headerOf({headers}, 'content-id')?.replace(/[<>\s]/g, '') || null,
        encoding: parseParameters(headerOf({headers}, 'content-transfer-encoding')).value,
    };
}

async function splitPart(bytes, path, defaultMime, budget) {
    if (path.length > MAX_MIME_DEPTH) {
        throw tooLarge('mime_too_deep', `A message may nest its parts at most ${MAX_MIME_DEPTH} deep.`);
    }
    if (budget.parts-- < 0) {
        throw tooLarge('mime_too_many_parts', `A message may have at most ${MAX_MIME_PARTS} parts.`);
    }
    const {head, body} = splitHead(bytes, budget);
    const headers = await readHeaders(head);
    const part = {
        id: path.join('.') || '1',
        headers,
        ...describeContent(headers, defaultMime),
        bytes,
        body,
        children: [],
    };
    if (!part.mime.startsWith('multipart/')) return part;

    const boundary = part.parameters.boundary?.trimEnd();
    const childMime = part.mime === 'multipart/digest' ? 'message/rfc822' : 'text/plain';
    for (const child of boundary ? betweenDelimiters(body, boundary) : []) {
        part.children.push(await splitPart(child, [...path, part.children.length + 1], childMime, budget));
    }
    // A multipart whose boundary never comes would otherwise hide all that it holds.
    return part.children.length > 0 ? part : {...part, mime: 'text/plain'};
}

/** Old programs write headers unencoded, in the charset of the text. */
async function withLegacyHeaders(root) {
    const head = root.bytes.subarray(0, root.bytes.length - root.body.length);
    if (!decoder.decode(head).includes('\ufffd')) return root;
    const charset = leavesOf(root).find(({parameters}) => parameters.charset)?.parameters.charset;
    if (!charset || /^utf|2022/i.test(charset)) return root;

    const recoded = await readHeaders(encoder.encode(await decodeText(head, charset)));
    // A charset may change what a header says, but never which headers there are.
    const keysOf = (headers) => headers.map(({key}) => key).join();
    return keysOf(recoded) === keysOf(root.headers) ? {...root, headers: recoded} : root;
}

/**
 * The tree of a message's parts. Each has its `id` (its IMAP section number), `headers`, `mime`, `parameters`,
 * `disposition`, `name`, `contentId`, `encoding`, exact `bytes`, undecoded `body` and `children`.
 * @param {Uint8Array} message which may begin as saved files do, with a byte-order mark or an mbox line
 */
export async function splitMessage(message) {
    let start = startsWith(message, 0, BYTE_ORDER_MARK) ? BYTE_ORDER_MARK.length : 0;
    if (startsWith(message, start, MBOX_LINE) && !startsField(message, start)) start = nextLine(message, start);
    const budget = {parts: MAX_MIME_PARTS, headerBytes: MAX_HEADER_BYTES};
    return withLegacyHeaders(await splitPart(message.subarray(start), [], 'text/plain', budget));
}

/** The first value of the header `key`, given in lower case. */
export const headerOf = (part, key) => part.headers.find((header) => header.key === key)?.value;

/** The parts that hold content, in the order of the message. */
export const leavesOf = (part) => (part.children.length > 0 ? part.children.flatMap(leavesOf) : [part]);
