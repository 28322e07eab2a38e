import i18next from 'i18next';
import {escapeHtml} from '@/common/html/escape';
import {formatDateTime} from '@/helpers/format';
import {isForward, isReply} from '@/helpers/mail/subjects';
import {QUOTE_STYLE} from './body';
import {newDraft, SECURITY} from './draft';
import {describeRecipient, distinct} from './recipients';
import {chooseSender, reaches, sendersIn} from './senders';

// The first message of a conversation and its latest ones are enough to thread it (RFC 5537 §3.4.4).
const LATEST_REFERENCES = 19;

const t = (key, values) => i18next.t(`quote.${key}`, {ns: 'compose', ...values});

const prefixed = (subject, prefix, hasOne) => (hasOne(subject) ? subject : `${prefix}: ${subject}`.trim());

function replyFields({message, content, people, own}, toAll) {
    const {from, replyTo, to, cc} = people;
    const others = (recipients) => recipients.filter(({address}) => !own.some(reaches(address)));
    // A reply to my own message goes on to those I wrote to.
    const isMine = message.status !== 'received' || (others([from]).length === 0 && replyTo.length === 0);
    const first = isMine ? to : replyTo.length > 0 ? replyTo : [from];
    const references = [...message.references, message.messageIdHeader].filter(Boolean);
    const intro = t('wrote', {date: formatDateTime(message.sentAt), sender: describeRecipient(from)});
    return {
        to: first,
        cc: toAll ? distinct(others([...to, ...cc]), first) : [],
        subject: prefixed(content.subject, 'Re', isReply),
        quote: `<div>${escapeHtml(intro)}</div><blockquote type="cite" style="${QUOTE_STYLE}">${content.html}</blockquote>`,
        conversation: content.opened?.conversation ?? null,
        thread: {
            answersId: message.id,
            inReplyTo: message.messageIdHeader || null,
            references: [...new Set([...references.slice(0, 1), ...references.slice(-LATEST_REFERENCES)])],
        },
    };
}

function forwardFields({message, content, people}) {
    const list = (recipients) => recipients.map(describeRecipient).join(', ');
    const headers = {
        from: list([people.from]),
        date: formatDateTime(message.sentAt),
        subject: content.subject,
        to: list(people.to),
        cc: list(people.cc),
    };
    const lines = Object.entries(headers).flatMap(([name, value]) => (value ? t(name, {value}) : []));
    return {
        subject: prefixed(content.subject, 'Fwd', isForward),
        quote: `<div>${[t('forwarded'), ...lines].map(escapeHtml).join('<br>')}</div><br><div>${content.html}</div>`,
        thread: {forwardsId: message.id},
    };
}

/**
 * The draft that answers or forwards a message, without its attachments.
 * @param {'reply' | 'replyAll' | 'forward'} kind
 * @param content the message as `loadContent` opens it
 */
export function answerDraft(kind, {message, content, mailboxes}) {
    const {replyTo, to, cc} = content;
    const people = {from: {name: message.fromName, address: message.from}, replyTo, to, cc};
    const own = sendersIn(mailboxes).filter(({mailboxId}) => mailboxId === message.mailboxId);
    const writtenTo = [message.deliveredTo, message.from, ...[...to, ...cc].map(({address}) => address)];
    const sourceEncryption = content.opened?.encryption ?? null;

    const source = {message, content, people, own};
    const fields = kind === 'forward' ? forwardFields(source) : replyFields(source, kind === 'replyAll');
    return newDraft({
        ...chooseSender(mailboxes, message.mailboxId, writtenTo),
        ...fields,
        sourceEncryption,
        security: SECURITY[sourceEncryption] ?? 'plain',
    });
}
