import sql from 'sql-template-tag';
import {invalid} from '../../../common/errors.js';
import {MAX_BLOCKED_SENDERS} from '../../../common/limits.js';
import {announceMailbox, requireMailbox} from './lookup.js';

export async function listBlockedSenders(ctx, actor, mailboxId) {
    await requireMailbox(ctx, actor, mailboxId, 'read');
    return ctx.db.rows(sql`select address from blocked_senders where mailbox_id = ${mailboxId} order by address`);
}

export async function blockSender(ctx, actor, mailboxId, address) {
    await requireMailbox(ctx, actor, mailboxId, 'write');
    const count = await ctx.db.value(sql`select count(*) from blocked_senders where mailbox_id = ${mailboxId}`);
    if (count >= MAX_BLOCKED_SENDERS) {
        throw invalid('too_many_blocked', `A mailbox can block at most ${MAX_BLOCKED_SENDERS} senders.`);
    }
    await ctx.db.run(sql`insert into blocked_senders values (${mailboxId}, ${address}) on conflict do nothing`);
    announceMailbox(ctx, mailboxId);
}

export async function unblockSender(ctx, actor, mailboxId, address) {
    await requireMailbox(ctx, actor, mailboxId, 'write');
    await ctx.db.run(sql`delete from blocked_senders where mailbox_id = ${mailboxId} and address = ${address}`);
    announceMailbox(ctx, mailboxId);
}
