// Splits MIME without copying or changing a byte, as checking a signature needs. Reading for display is read.js.
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {joinBytes, utf8Text} from './bytes.js';
import {decodeBase64Lines, decodeQuotedPrintable} from './transferEncodings.js';

const [LF, CR, DASH] = [10, 13, 45];
const PARAMETER = /;\s*([\w-]+)\s*=\s*(?:"([^"]*)"|([^\s;]*))/g;

const nextLine = (bytes, offset) => bytes.indexOf(LF, offset) + 1 || bytes.length;
const isBlankLine = (bytes, offset) => bytes[offset] === LF || (bytes[offset] === CR && bytes[offset + 1] === LF);

/** The values of every header called `name`, unfolded. */
export function headerValues({fields}, name) {
    return fields.filter((field) => field.name === name).map(({line}) => line.replace(/^[^:]*:|\r?\n/g, '').trim());
}

/** @returns {{bytes, fields: {name, line}[], type, parameters, body}} `bytes` and `body` are views of the input */
export function parseEntity(bytes) {
    let end = 0;
    while (end < bytes.length && !isBlankLine(bytes, end)) end = nextLine(bytes, end);
    const fields = latin1toString(bytes.subarray(0, end))
        .split(/\r?\n(?![\t ])/)
        .map((line) => ({name: /^([!-9;-~]+)[\t ]*:/.exec(line)?.[1].toLowerCase(), line}))
        .filter(({name}) => name);

    const [contentType = 'text/plain'] = headerValues({fields}, 'content-type');
    const parameters = {};
    for (const [, name, quoted, bare] of contentType.matchAll(PARAMETER)) {
        parameters[name.toLowerCase()] ??= quoted ?? bare;
    }
    const type = contentType.split(';')[0].trim().toLowerCase();
    return {bytes, fields, type, parameters, body: bytes.subarray(nextLine(bytes, end))};
}

function* delimitersIn(body, boundary) {
    const delimiter = `--${boundary}`;
    // Base64 has no dashes, so one native search skips a whole attachment.
    for (let start = body.indexOf(DASH); start >= 0; start = body.indexOf(DASH, nextLine(body, start))) {
        if ((start > 0 && body[start - 1] !== LF) || body[start + 1] !== DASH) continue;
        const end = nextLine(body, start);
        if (end - start < delimiter.length) continue;
        const line = latin1toString(body.subarray(start, end)).trimEnd();
        if (line === delimiter || line === `${delimiter}--`) yield {start, end, closes: line !== delimiter};
    }
}

/** The first `most` parts of a multipart entity; none for any other. */
export function partsOf({type, parameters, body}, most) {
    if (!type.startsWith('multipart/') || !parameters.boundary) return [];
    const parts = [];
    let opened = null;
    for (const {start, end, closes} of delimitersIn(body, parameters.boundary)) {
        // RFC 2046 §5.1.1: the line break before a delimiter belongs to the delimiter.
        if (opened !== null) parts.push(parseEntity(body.subarray(opened, start - (body[start - 2] === CR ? 2 : 1))));
        if (closes || parts.length === most) return parts;
        opened = end;
    }
    return opened === null ? parts : [...parts, parseEntity(body.subarray(opened))];
}

export const transferEncodingOf = (entity) => headerValues(entity, 'content-transfer-encoding')[0]?.toLowerCase();

/** The body without its transfer encoding, or as it stands where that is damaged. */
export function decodedBody(entity) {
    const encoding = transferEncodingOf(entity);
    if (encoding === 'quoted-printable') return decodeQuotedPrintable(latin1toString(entity.body));
    if (encoding !== 'base64') return entity.body;
    try {
        return decodeBase64Lines(utf8Text(entity.body));
    } catch {
        return entity.body;
    }
}

/** An entity made of parsed header `fields` and a body. */
export function joinEntity(fields, body) {
    return joinBytes([latin1fromString(`${fields.map(({line}) => `${line}\r\n`).join('')}\r\n`), body]);
}
