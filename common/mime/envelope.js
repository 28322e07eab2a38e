import {addressParser, decodeWords} from 'postal-mime';
import {parseDate} from './date.js';
import {headerOf} from './parts.js';

/** Decoded header text may hold any character; a line break or NUL in it must not travel further. */
export const oneLine = (text) => text.replace(/\p{Cc}+/gu, ' ').trim();

const ADDRESS_TOKEN = /"(?:[^"\\]|\\.)*"?|\([^()]*\)|<[^<>]*>|([^,:;<>"()\\]+)(?=(<?))/g;

/** postal-mime finds no address after an unquoted name with an @ in it, which Outlook and mailing lists write. */
const withQuotedNames = (header) =>
    header.replace(ADDRESS_TOKEN, (token, words, bracket) =>
        bracket && words.includes('@') ? ` "${words.trim()}" ` : token,
    );

/** The `{name, address}` of everyone in an address header, with groups flattened. */
const parsePeople = (header) =>
    addressParser(withQuotedNames(header), {flatten: true}).map(({name, address}) => ({
        name: oneLine(name ?? ''),
        address: oneLine(address ?? ''),
    }));

const people = (part, key) =>
    part.headers.filter((header) => header.key === key).flatMap(({value}) => parsePeople(value));
const recipients = (part, key) => people(part, key).filter((person) => person.address);

function messageIds(part, key) {
    const value = oneLine(headerOf(part, key) ?? '');
    return value.match(/<[^<>\s]+>/g) ?? (/^[^<>\s]+$/.test(value) ? [`<${value}>`] : []);
}

/** What a part's headers say of who wrote it, to whom, when, and in answer to what. */
export function readEnvelope(part) {
    return {
        from: people(part, 'from')[0] ?? null,
        to: recipients(part, 'to'),
        cc: recipients(part, 'cc'),
        bcc: recipients(part, 'bcc'),
        replyTo: recipients(part, 'reply-to'),
        subject: oneLine(decodeWords(headerOf(part, 'subject') ?? '')),
        date: parseDate(headerOf(part, 'date')),
        messageId: messageIds(part, 'message-id')[0] ?? null,
        inReplyTo: messageIds(part, 'in-reply-to')[0] ?? null,
        references: messageIds(part, 'references'),
    };
}
