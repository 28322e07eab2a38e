import {toBase64} from '@exodus/bytes/base64.js';
import {utf8Bytes} from './bytes.js';

const FOLD_AT = 76;
// 52 characters of base64, so that an encoded word fits on the line with a header's name.
const ENCODED_WORD_BYTES = 39;
const NEEDS_ENCODING = /[^ -~]|=\?|\S{66}| {2}/;

// A line break in a value would start a header of the writer's choosing.
const oneLine = (text) => text.replace(/\p{Cc}+/gu, ' ').trim();

/** RFC 2047. No character is split between two words. */
function encodedWords(text) {
    const words = [[]];
    for (const character of text) {
        const bytes = utf8Bytes(character);
        if (words.at(-1).length + bytes.length > ENCODED_WORD_BYTES) words.push([]);
        words.at(-1).push(...bytes);
    }
    return words.map((word) => `=?UTF-8?B?${toBase64(Uint8Array.from(word))}?=`).join(' ');
}

const quoted = (text) => `"${text.replace(/["\\]/g, '\\$&')}"`;
const bracketed = (id) => `<${id.replace(/[\p{Cc}\s<>]/gu, '')}>`;
const freeText = (text) => (NEEDS_ENCODING.test(text) ? encodedWords(text) : text);

/** A person is an address, or `{name, address}`. */
export const addressOf = (person) => person.address ?? person;

function formatPerson(person) {
    const name = oneLine(person.name ?? '');
    const address = bracketed(addressOf(person));
    if (!name) return address;
    return `${NEEDS_ENCODING.test(name) ? encodedWords(name) : quoted(name)} ${address}`;
}

const listOf = (value) => [value].flat().filter(Boolean);
const formatPeople = (people) => listOf(people).map(formatPerson).join(', ');

const percentEncoded = (text) =>
    Array.from(utf8Bytes(text), (byte) => `%${byte.toString(16).toUpperCase().padStart(2, '0')}`).join('');

/** The parameters that name a file: RFC 2231's for Content-Disposition, and the older form for Content-Type. */
export function fileNameParameters(fileName) {
    const name = oneLine(fileName);
    if (!NEEDS_ENCODING.test(name)) return {type: `name=${quoted(name)}`, disposition: `filename=${quoted(name)}`};

    const pieces = [`UTF-8''`];
    for (const character of name) {
        if (pieces.at(-1).length > 48) pieces.push('');
        pieces[pieces.length - 1] += character.replace(/[^\w.-]/u, percentEncoded);
    }
    return {
        type: `name="${encodedWords(name)}"`,
        disposition: pieces.map((piece, index) => `filename*${index}*=${piece}`).join('; '),
    };
}

/** The message's own headers, as `[name, value]` pairs. */
export function messageHeaders({date, from, to, cc, bcc, replyTo, subject, messageId, inReplyTo, references, headers}) {
    return Object.entries({
        Date: date && new Date(date).toUTCString().replace('GMT', '+0000'),
        From: formatPeople(from),
        To: formatPeople(to),
        Cc: formatPeople(cc),
        Bcc: formatPeople(bcc),
        'Reply-To': formatPeople(replyTo),
        Subject: subject && freeText(oneLine(subject)),
        'Message-ID': messageId && bracketed(messageId),
        'In-Reply-To': inReplyTo && bracketed(inReplyTo),
        References: listOf(references).map(bracketed).join(' '),
        ...headers,
    }).filter(([, value]) => value);
}

function fold(name, value) {
    const [first, ...words] = oneLine(value).split(/ +/);
    const lines = [`${name}: ${first}`];
    for (const word of words) {
        if (lines.at(-1).length + word.length >= FOLD_AT) lines.push('');
        lines[lines.length - 1] += ` ${word}`;
    }
    return `${lines.join('\r\n')}\r\n`;
}

/** Header lines, and the blank line that ends them. */
export function headerBlock(headers) {
    return `${headers.map(([name, value]) => fold(name, value)).join('')}\r\n`;
}
