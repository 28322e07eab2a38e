import {hash, randomUUID} from 'node:crypto';

const IDS_PER_MILLISECOND = 0x1000n;
let lastStamp = 0n;

// Version 8, which RFC 9562 leaves to the application.
const asUuid = (hex) => hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/**
 * A version 7 UUID, later than the last one. Messages that arrive together then lie together in the index, and
 * keep their order in a list.
 */
export function orderedId(ctx) {
    const now = BigInt(ctx.clock.now().getTime()) * IDS_PER_MILLISECOND;
    lastStamp = now > lastStamp ? now : lastStamp + 1n;
    const stamp = lastStamp.toString(16).padStart(15, '0');
    return `${stamp.slice(0, 8)}-${stamp.slice(8, 12)}-7${stamp.slice(12)}${randomUUID().slice(18)}`;
}

/** The same UUID for the same words. With a mailbox's id among them, no look-up by it leaves that mailbox. */
export const derivedId = (...words) => asUuid(hash('sha256', words.join('\n')));

/** Keyed, so that the database alone cannot confirm a guess at the text of mail that is stored encrypted. */
export const contentDigest = (ctx, mailboxId, contentHash) =>
    derivedId(mailboxId, ctx.secrets.digest('mail content', contentHash));
