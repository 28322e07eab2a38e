// A snoozed message waits in Archive, where mail clients can still find it.
import sql from 'sql-template-tag';
import {transact} from '../../storage/database.js';
import {tellReaders} from '../../storage/feed.js';
import {pickFolder} from '../mailboxes/lookup.js';
import {SEEN} from '../store/flagBits.js';
import {flagByIds, locate} from '../store/locate.js';
import {lockMailbox} from '../store/locks.js';
import {relocate} from '../store/transfer.js';
import {timeAhead} from './later.js';

async function gatherIn(ctx, folders, ids, system, only = sql`true`) {
    const target = pickFolder(folders, system);
    for (const {folder, condition} of await locate(ctx, folders, ids)) {
        if (folder !== target) await relocate(ctx, folder, sql`${condition} and ${only}`, target);
    }
}

/** With `until` null, puts snoozed messages back into the Inbox as they were. */
export async function snooze(ctx, folders, ids, until) {
    if (until === null) return gatherIn(ctx, folders, ids, 'inbox', sql`snoozed_until is not null`);
    await gatherIn(ctx, folders, ids, 'archive');
    await ctx.db.run(sql`
        update messages set snoozed_until = ${timeAhead(ctx, until)}
        where id = any(${ids}) and folder_id = ${pickFolder(folders, 'archive').id}`);
    await flagByIds(ctx, folders, ids, {touch: true});
}

/** Brings messages whose time has come to the top of the Inbox, unread. */
export async function wakeSnoozedMail(ctx) {
    const now = ctx.clock.now();
    const mailboxIds = await ctx.db.column(sql`
        select distinct (select mailbox_id from mail_folders where id = folder_id)
        from messages where snoozed_until <= ${now}`);
    for (const mailboxId of mailboxIds) {
        await transact(ctx, async (ctx) => {
            const folders = await lockMailbox(ctx, mailboxId);
            const ids = await ctx.db.column(sql`
                update messages set snoozed_until = null, listed_at = ${now}
                where snoozed_until <= ${now} and folder_id = any(${folders.map(({id}) => id)}) returning id`);
            if (ids.length === 0) return;
            await flagByIds(ctx, folders, ids, {remove: SEEN});
            await gatherIn(ctx, folders, ids, 'inbox');
            for (const messageId of ids) tellReaders(ctx, mailboxId, 'mail:new', {mailboxId, messageId});
        });
    }
}
