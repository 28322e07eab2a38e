// A message joins the conversation of the nearest ancestor that the mailbox holds. If it holds none, the
// conversation is named after the first Message-ID in References, so that later relatives find it too.
import {derivedId} from './ids.js';

const NEAREST_ANCESTORS = 8;

export const messageKeyOf = (mailboxId, messageIdHeader) => derivedId(mailboxId, messageIdHeader);

export function threadingOf(mailboxId, {messageId, inReplyTo, references}, digest) {
    const ancestors = [...new Set([...references, inReplyTo])].filter((id) => id && id !== messageId);
    const ancestorKeys = ancestors
        .filter((_, index) => index === 0 || index >= ancestors.length - NEAREST_ANCESTORS)
        .map((id) => messageKeyOf(mailboxId, id))
        .reverse();
    const messageKey = messageId ? messageKeyOf(mailboxId, messageId) : digest;
    return {messageKey, ancestorKeys, rootKey: ancestorKeys.at(-1) ?? messageKey};
}

/** One statement cannot see its own rows, so each entry looks for what its oldest ancestor in the batch looks for. */
export function linkBatch(entries) {
    const byKey = new Map(entries.map((entry) => [entry.messageKey, entry]));
    const parentOf = ({ancestorKeys}) => byKey.get(ancestorKeys.findLast((key) => byKey.has(key)));
    return entries.map((entry) => {
        const line = new Set([entry]);
        for (const member of line) line.add(parentOf(member) ?? member);
        const {ancestorKeys, rootKey} = [...line].at(-1);
        return line.size === 1 ? entry : {...entry, ancestorKeys, rootKey};
    });
}
