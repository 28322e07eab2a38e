import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8Bytes} from './bytes.js';

const LINE_LENGTH = 76;
const BYTES_AT_ONCE = 1024 * (LINE_LENGTH / 4) * 3;
const [CR, LF] = [13, 10];

const lengthInLines = (digits) => digits + 2 * Math.ceil(digits / LINE_LENGTH);

function writeLines(text, lines) {
    new TextEncoder().encodeInto(text, lines);
    // Spread in place from the last line up: one native move a line, and no garbage.
    for (let line = Math.ceil(text.length / LINE_LENGTH) - 1, end = text.length; line >= 0; line--) {
        const start = line * LINE_LENGTH;
        lines.copyWithin(start + 2 * line, start, end);
        lines[end + 2 * line] = CR;
        lines[end + 2 * line + 1] = LF;
        end = start;
    }
    return lengthInLines(text.length);
}

/** Base64 in lines, each ended by CRLF. It is a piece for `joinBytes`, so a large body is written only once. */
export const base64Lines = (bytes) => ({
    length: lengthInLines(4 * Math.ceil(bytes.length / 3)),
    writeInto(target) {
        for (let start = 0, written = 0; start < bytes.length; start += BYTES_AT_ONCE) {
            written += writeLines(toBase64(bytes.subarray(start, start + BYTES_AT_ONCE)), target.subarray(written));
        }
    },
});

/** Throws on anything but base64 and white space. */
export function decodeBase64Lines(text) {
    // The standard decoder skips white space by itself, which saves a copy of a large body.
    return Uint8Array.fromBase64?.(text) ?? fromBase64(text.replace(/\s+/g, ''));
}

const escapeByte = (character) => `=${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`;

/** RFC 2045 §6.7, of the text as UTF-8. */
export function encodeQuotedPrintable(text) {
    return latin1toString(utf8Bytes(text))
        .split(/\r\n|\r|\n/)
        .map((line) => line.replace(/[^\t -<>-~]|[\t ]$|^F(?=rom )/g, escapeByte))
        .map((line) => line.match(/.{1,75}$|.{73}[^=]{0,2}/g)?.join('=\r\n') ?? '')
        .join('\r\n');
}
