import {addressParser, decodeWords} from 'postal-mime';
import {headerOf} from './parts.js';

/** Decoded header text may hold any character; a line break or NUL in it must not travel further. */
export const oneLine = (text) => text.replace(/\p{Cc}+/gu, ' ').trim();

function people(part, key) {
    return part.headers
        .filter((header) => header.key === key)
        .flatMap((header) => addressParser(header.value, {flatten: true}))
        .map(({name, address}) => ({name: oneLine(name ?? ''), address: oneLine(address ?? '')}));
}

const recipients = (part, key) => people(part, key).filter((person) => person.address);

function messageIds(part, key) {
    const value = oneLine(headerOf(part, key) ?? '');
    return value.match(/<[^<>\s]+>/g) ?? (/^[^<>\s]+$/.test(value) ? [`<${value}>`] : []);
}

function dateOf(part) {
    const date = new Date(
        headerOf(part, 'date')
            ?.replace(/\([^()]*\)/g, '')
            .trim(),
    );
    return date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 9999 ? date : null;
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
        date: dateOf(part),
        messageId: messageIds(part, 'message-id')[0] ?? null,
        inReplyTo: messageIds(part, 'in-reply-to')[0] ?? null,
        references: messageIds(part, 'references'),
    };
}
