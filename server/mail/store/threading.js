// A message joins the conversation of the nearest ancestor that the mailbox holds. If it holds none, the
// conversation is named after the first Message-ID in References, so that later relatives find it too.
import sql from 'sql-template-tag';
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

/** Follows `next` as far as it leads, also if forged references make it lead in a circle. */
function endOfLine(start, next) {
    const line = new Set([start]);
    for (const member of line) line.add(next(member) ?? member);
    return [...line].at(-1);
}

/** One statement cannot see its own rows, so each entry looks for what its oldest ancestor in the batch looks for. */
export function linkBatch(entries) {
    const byKey = new Map(entries.map((entry) => [entry.messageKey, entry]));
    const parentOf = ({ancestorKeys}) => byKey.get(ancestorKeys.findLast((key) => byKey.has(key)));
    return entries.map((entry) => {
        const {ancestorKeys, rootKey} = endOfLine(entry, parentOf);
        return {...entry, ancestorKeys, rootKey};
    });
}

/** Replies that came before these contents took them for the start of a conversation, and now follow them into theirs. */
export async function adoptEarlyReplies(ctx, contentIds) {
    const joined = new Map(
        await ctx.db.arrays(sql`
            select message_key, thread_id from mail_contents where id = any(${contentIds}) and thread_id <> message_key`),
    );
    const provisional = [...joined.keys()];
    const final = provisional.map((threadId) => endOfLine(threadId, (id) => joined.get(id)));
    // A queued message's row may be locked for as long as the relay takes.
    await ctx.db.run(sql`
        update mail_contents set thread_id = (${final}::uuid[])[array_position(${provisional}::uuid[], thread_id)]
        where thread_id = any(${provisional}) and status <> 'queued'`);
}
