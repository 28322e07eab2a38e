import {bodyText, snippetOf} from '../../../common/html/toText.js';
import {MAX_SEARCHED_LENGTH, MAX_SUBJECT_LENGTH} from '../../../common/limits.js';
import {wordsOf} from '../../../common/mail/words.js';
import {decodeText} from '../../../common/mime/decode.js';
import {encryptionOf} from '../../../common/mime/layers.js';
import {leavesOf, splitMessage} from '../../../common/mime/parts.js';
import {readEnvelope, readMessage} from '../../../common/mime/read.js';
import {describeStructure} from '../structure/describe.js';
import {abridge, locateBody} from './abridge.js';
import {readBounceReport} from './bounceReport.js';
import {hashContent} from './rawText.js';
import {storable, summarize, withShortLists} from './summary.js';

const textOfPeople = (people) => people.map(({name, address}) => `${name} ${address}`).join(' ');

function describeAttachments(raw, {root, attachments}) {
    const parts = new Map(leavesOf(root).map((part) => [part.id, part]));
    const short = (text) => text && storable(text, MAX_SUBJECT_LENGTH);
    return attachments.map(({id, name, mime, size, contentId, inline}) => {
        const part = parts.get(id);
        const location = {...locateBody(raw, part), encoding: short(part.encoding)};
        return {id, name: short(name), mime: short(mime), size, contentId: short(contentId), inline, location};
    });
}

function searchableWords(message, text, attachments) {
    const from = textOfPeople(message.from ? [message.from] : []);
    const to = textOfPeople([...message.to, ...message.cc, ...message.bcc]);
    const all = [from, to, message.subject, ...attachments.map(({name}) => name), text].join(' ');
    const wordsIn = (field) => wordsOf(field.slice(0, MAX_SEARCHED_LENGTH));
    return {from: wordsIn(from), to: wordsIn(to), subject: wordsIn(message.subject), words: wordsIn(all)};
}

function readCalendars({attachments}) {
    const isCalendar = ({mime, name}) => mime === 'text/calendar' || /\.ics$/i.test(name);
    return Promise.all(
        attachments.filter(isCalendar).map(async ({parameters, bytes}) => ({
            method: parameters.method?.toUpperCase() ?? null,
            text: await decodeText(bytes, parameters.charset),
        })),
    );
}

/** Who wrote a message (`from`), and the `headers` that say so and tell which way it came. */
export async function analyseOrigin(head) {
    const headers = (await splitMessage(head)).headers.filter(({key}) => key === 'from' || key === 'received');
    return {from: readEnvelope({headers}).from, headers};
}

/** Everything that we derive from a message's bytes, in one reading. Refuses a message past the limits of MIME. */
export async function analyseMessage(raw) {
    const message = withShortLists(await readMessage(raw));
    const encryption = await encryptionOf(message.root);
    const text = encryption ? '' : bodyText(message);
    const attachments = encryption ? [] : describeAttachments(raw, message);
    const summary = summarize(message, {snippet: snippetOf(text), attachments, encryption});
    const {from, to, cc, bcc, subject, date, messageId, inReplyTo, references, headers} = message;
    const imap = describeStructure(raw);
    return {
        envelope: {from, to, cc, bcc, subject, date, messageId, inReplyTo, references, headers},
        summary,
        attachments,
        searchable: {
            ...searchableWords(message, text, attachments),
            hasAttachment: summary.hasAttachments,
            encrypted: summary.encrypted,
        },
        abridged: abridge(raw, message.root),
        contentHash: hashContent(raw),
        // A copy, so that the header does not keep the whole message in memory.
        imap: {...imap, header: Buffer.from(imap.header)},
        calendars: await readCalendars(message),
        bounce: await readBounceReport(message),
    };
}
