// The text that IMAP searches. Unlike the app's search it matches any substring, and markup too.
import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import libmime from 'libmime';
import {MAX_DESCRIBED_HEADER_BYTES} from '../../../common/limits.js';
import {parameterOf} from './parameters.js';

/** Text as it is compared: without case, and with accents in one spelling (RFC 5051). */
export const foldText = (text) => text.normalize('NFKD').toUpperCase();

/** A header or one field's value, given as a binary string, as folded text. */
export function headerText(binary) {
    const text = Buffer.from(binary.slice(0, MAX_DESCRIBED_HEADER_BYTES), 'latin1')
        .toString()
        .replace(/\r?\n(?=[ \t])/g, '');
    return foldText(text.includes('=?') ? libmime.decodeWords(text) : text);
}

function decodeTransfer(bytes, encoding) {
    if (encoding === 'base64') return Buffer.from(bytes.toString('latin1'), 'base64');
    if (encoding !== 'quoted-printable') return bytes;
    const unescape = (_, hex) => (hex ? String.fromCharCode(parseInt(hex, 16)) : '');
    return Buffer.from(bytes.toString('latin1').replace(/=(?:([\da-f]{2})|[ \t]*\r?\n)/gi, unescape), 'latin1');
}

function decodeCharset(bytes, charset = '') {
    // Mail labelled ASCII that has other bytes is nearly always UTF-8.
    const known = /ascii/i.test(charset) ? null : normalizeEncoding(charset);
    return !known || known === 'utf-8' || known === 'replacement'
        ? bytes.toString()
        : new TextDecoder(known).decode(bytes);
}

const withDescendants = (part) => [
    part,
    ...(part.message ? [part.message] : (part.parts ?? [])).flatMap(withDescendants),
];

/** The pieces of a message's body that hold text: the headers of its parts, and the bodies of the textual ones. */
export function textRanges(root) {
    return withDescendants(root).flatMap((part) => {
        const isText = part.type === 'text' || (part.type === 'message' && !part.message);
        return [
            ...(part === root ? [] : [{start: part.start, end: part.body, isHeader: true}]),
            ...(isText ? [{start: part.body, end: part.end, part}] : []),
        ];
    });
}

/** The folded text of one of `textRanges`, from its bytes. */
export function rangeText({isHeader, part}, bytes) {
    if (isHeader) return headerText(bytes.toString('latin1'));
    return foldText(decodeCharset(decodeTransfer(bytes, part.encoding), parameterOf(part, 'charset')));
}
