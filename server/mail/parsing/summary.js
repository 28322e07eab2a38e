import {MAX_NAME_LENGTH, MAX_READ_LIST_ENTRIES, MAX_SUBJECT_LENGTH} from '../../../common/limits.js';

// A list names no more; the open message has them all.
const LISTED_RECIPIENTS = 100;
const ADDRESS_LENGTH = 320;

/** Text that PostgreSQL's JSON can hold: no NUL, and no half of a character. */
export const storable = (text, length) => text.slice(0, length).replaceAll('\0', '').toWellFormed();

/** A header can list 200,000 entries, and only to hand them from one thread to another holds everybody up. */
export function withShortLists(message) {
    const [to, cc, bcc, replyTo] = [message.to, message.cc, message.bcc, message.replyTo].map((people) =>
        people.slice(0, MAX_READ_LIST_ENTRIES),
    );
    // The first names the conversation, and the last are the nearest ancestors.
    const references = message.references.toSpliced(1, message.references.length - MAX_READ_LIST_ENTRIES);
    return {...message, to, cc, bcc, replyTo, references};
}

/** @param envelope as `readEnvelope` gives it */
export function recipientsOf(envelope, most = Infinity) {
    const names = new Map();
    const addresses = (people) =>
        people.slice(0, most).map((person) => {
            const address = storable(person.address, ADDRESS_LENGTH);
            if (person.name) names.set(address, storable(person.name, MAX_NAME_LENGTH));
            return address;
        });
    const [to, cc, bcc] = [envelope.to, envelope.cc, envelope.bcc].map(addresses);
    return {to, cc, bcc, names: Object.fromEntries(names)};
}

/** What a list shows of a message from `readMessage`. */
export function summarize(message, {snippet, attachments, encryption}) {
    return {
        messageIdHeader: storable(message.messageId ?? '', MAX_SUBJECT_LENGTH),
        from: storable(message.from?.address ?? '', ADDRESS_LENGTH),
        fromName: storable(message.from?.name ?? '', MAX_NAME_LENGTH),
        ...recipientsOf(message, LISTED_RECIPIENTS),
        subject: storable(message.subject, MAX_SUBJECT_LENGTH),
        snippet: storable(snippet),
        attachmentIds: attachments.map(({id}) => id),
        hasAttachments: attachments.some(({inline, mime}) => !inline && !mime.endsWith('-signature')),
        encrypted: encryption !== null,
        storedEncrypted: encryption === 'stored',
    };
}
