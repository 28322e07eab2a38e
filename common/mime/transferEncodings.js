import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8Bytes} from './bytes.js';

const LINE_LENGTH = 76;
const [CR, LF] = [13, 10];

/** Base64 in lines, each ended by CRLF. */
export function encodeBase64Lines(bytes) {
    const text = toBase64(bytes);
    const lineCount = Math.ceil(text.length / LINE_LENGTH);
    const lines = new Uint8Array(text.length + 2 * lineCount);
    new TextEncoder().encodeInto(text, lines);
    // Spread in place from the last line up: one native move a line, and no garbage.
    for (let line = lineCount - 1, end = text.length; line >= 0; line--) {
        const start = line * LINE_LENGTH;
        lines.copyWithin(start + 2 * line, start, end);
        lines[end + 2 * line] = CR;
        lines[end + 2 * line + 1] = LF;
        end = start;
    }
    return lines;
}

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
