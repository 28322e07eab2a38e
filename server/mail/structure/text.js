// The text that IMAP searches. Unlike the app's search it matches any substring, and markup too.
import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import libmime from 'libmime';
import {parameterOf} from './parameters.js';

/** Text as it is compared: without case, and with accents in one spelling. */
export const foldText = (text) => text.normalize('NFD').toUpperCase();

/** A header or one field's value, given as a binary string, as folded text. */
export function headerText(binary) {
    const text = Buffer.from(binary.replace(/\r?\n(?=[ \t])/g, ''), 'latin1').toString();
    return foldText(text.includes('=?') ? libmime.decodeWords(text) : text);
}

const unescapeByte = (_, hex) => (hex ? String.fromCharCode(parseInt(hex, 16)) : '');

// `unfinished` counts the characters at the end that cannot be decoded before the next chunk has come.
const TRANSFER_ENCODINGS = new Map(
    Object.entries({
        base64: {
            clean: (text) => text.replace(/[^A-Za-z\d+/]+/g, ''),
            unfinished: (text) => text.length % 4,
            decode: (text) => Buffer.from(text, 'base64'),
        },
        'quoted-printable': {
            clean: (text) => text,
            unfinished: (text) => /=[^=\n]?$/.exec(text.slice(-2))?.[0].length ?? 0,
            decode: (text) => Buffer.from(text.replace(/=(?:([\da-f]{2})|[ \t]*\r?\n)/gi, unescapeByte), 'latin1'),
        },
    }),
);

function transferDecoder(name) {
    const encoding = TRANSFER_ENCODINGS.get(name);
    let carried = '';
    return (bytes, isLast) => {
        if (!encoding) return bytes;
        const text = carried + encoding.clean(bytes.toString('latin1'));
        const end = text.length - (isLast ? 0 : encoding.unfinished(text));
        carried = text.slice(end);
        return encoding.decode(text.slice(0, end));
    };
}

/** @returns {TextDecoder | null} null if there is no such charset */
export function charsetDecoder(label = 'utf-8') {
    // Text labelled ASCII that has other bytes is nearly always UTF-8.
    const charset = /ascii/i.test(label) ? 'utf-8' : normalizeEncoding(label);
    return charset && charset !== 'replacement' ? new TextDecoder(charset) : null;
}

function bodyDecoder(part) {
    const characters = charsetDecoder(parameterOf(part, 'charset')) ?? charsetDecoder();
    const decodeTransfer = transferDecoder(part.encoding);
    return (bytes, isLast) => foldText(characters.decode(decodeTransfer(bytes, isLast), {stream: !isLast}));
}

const decodeHeader = (bytes) => headerText(bytes.toString('latin1'));

const withDescendants = (part) => [
    part,
    ...(part.message ? [part.message] : (part.parts ?? [])).flatMap(withDescendants),
];

/**
 * The pieces of a message's body that hold text: the headers of its parts, and the bodies of the textual ones.
 * `decode(bytes, isLast)` turns a piece into folded text, chunk by chunk.
 */
export function textRanges(root) {
    return withDescendants(root).flatMap((part) => {
        const isText = part.type === 'text' || (part.type === 'message' && !part.message);
        return [
            ...(part === root ? [] : [{start: part.start, end: part.body, decode: decodeHeader, isHeader: true}]),
            ...(isText ? [{start: part.body, end: part.end, decode: bodyDecoder(part), isHeader: false}] : []),
        ];
    });
}
