// Mail clients put their own copy into Sent, before or after they submit a message. The later copy stays.
import sql from 'sql-template-tag';
import {DAY} from '../../../common/units.js';
import {pickFolder} from '../mailboxes/lookup.js';
import {WITH_MESSAGES} from '../reading/summaries.js';
import {hasUidSql} from '../store/bookkeeping.js';
import {removeMessages} from '../store/remove.js';

// A client that lost its connection after sending uploads its copy when it is back.
const TWIN_WINDOW = 7 * DAY;

/** A client's two copies differ in Bcc, and some encode them anew, but they read the same. */
function findTwins(ctx, sent, {messageKey, digest, summary}, condition) {
    const {subject, snippet, to, hasAttachments} = summary;
    const reading = {subject, snippet, to, hasAttachments};
    return ctx.db.rows(sql`
        select c.id, m.uid from (select * from mail_contents where message_key = ${messageKey} offset 0) c ${WITH_MESSAGES}
        where m.folder_id = ${sent.id} and m.received_at > ${new Date(ctx.clock.now() - TWIN_WINDOW)}
            and (c.digest = ${digest} or c.summary @> ${JSON.stringify(reading)}) and ${condition}`);
}

const removeTwins = (ctx, sent, twins) =>
    twins.length > 0 && removeMessages(ctx, sent, hasUidSql(twins.map(({uid}) => uid)));

/** Before a submission is stored. */
export async function removeEarlierCopies(ctx, folders, entry) {
    const sent = pickFolder(folders, 'sent');
    await removeTwins(ctx, sent, await findTwins(ctx, sent, entry, sql`c.sent_by is distinct from 'api'`));
}

/** After an APPEND to Sent. A submitted copy that has yet to leave still does, hidden. */
export async function replaceSubmittedCopies(ctx, sent, entries, contentIds) {
    for (const [index, entry] of entries.entries()) {
        const twins = await findTwins(ctx, sent, entry, sql`c.sent_by = 'smtp'`);
        if (twins.length === 0) continue;
        // With the recipients, a bounce can mark the copy that stays.
        await ctx.db.run(sql`
            with recipients as (
                insert into message_recipients (content_id, address, status, reason)
                select ${contentIds[index]}, address, replace(status, 'queued', 'sent'), reason
                from message_recipients where content_id = ${twins[0].id})
            update mail_contents kept
            set envelope_from = twin.envelope_from, status = replace(twin.status, 'queued', 'sent')
            from mail_contents twin where kept.id = ${contentIds[index]} and twin.id = ${twins[0].id}`);
        await removeTwins(ctx, sent, twins);
    }
}
