// The text that IMAP searches. Unlike the app's search it matches any substring, and markup too.
import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import libmime from 'libmime';
import {MAX_DESCRIBED_FIELD_BYTES} from '../../../common/limits.js';
import {parameterOf} from './parameters.js';

const EQUALS = 61;
const HEX_VALUES = Array.from({length: 256}, (_, byte) => parseInt(String.fromCharCode(byte), 16));

/** Text as it is compared: without case, and with accents in one spelling. */
export const foldText = (text) => text.normalize('NFD').toUpperCase();

/** A header or one field's value, given as a binary string, as folded text. */
export function headerText(binary) {
    const unfolded = binary.slice(0, MAX_DESCRIBED_FIELD_BYTES).replace(/\r?\n(?=[ \t])/g, '');
    const text = Buffer.from(unfolded, 'latin1').toString();
    return foldText(text.includes('=?') ? libmime.decodeWords(text) : text);
}

// Some programs pad every line, and Node stops reading at the first padding.
function fromBase64(text) {
    const bytes = Buffer.allocUnsafe(text.length);
    return bytes.subarray(
        0,
        text.split(/=+/).reduce((length, run) => length + bytes.write(run, length, 'base64'), 0),
    );
}

function fromQuotedPrintable(text) {
    const bytes = Buffer.from(text.replace(/=[ \t]*\r?\n/g, ''), 'latin1');
    let length = 0;
    for (let at = 0; at < bytes.length; at++) {
        const escaped = bytes[at] === EQUALS ? 16 * HEX_VALUES[bytes[at + 1]] + HEX_VALUES[bytes[at + 2]] : NaN;
        bytes[length++] = escaped >= 0 ? escaped : bytes[at];
        if (escaped >= 0) at += 2;
    }
    return bytes.subarray(0, length);
}

// `unfinished` counts the characters at the end that cannot be decoded before the next chunk has come.
const TRANSFER_ENCODINGS = new Map(
    Object.entries({
        base64: {
            clean: (text) => text.replace(/[^A-Za-z\d+/=]+/g, ''),
            unfinished: (text) => text.length % 4,
            decode: fromBase64,
        },
        'quoted-printable': {
            clean: (text) => text,
            unfinished: (text) => /=[^=\n]?$/.exec(text.slice(-2))?.[0].length ?? 0,
            decode: fromQuotedPrintable,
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
