import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {readContent} from '../../storage/content.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {display, offload} from '../parsing/offload.js';
import {settleFlags} from '../store/locks.js';
import {hasUnwrittenFlagsSql} from '../store/unwrittenFlags.js';
import {presentSummary, SUMMARY_COLUMNS, WITH_CONTENT} from './summaries.js';

const RECIPIENTS = sql`(
    select coalesce(json_agg(json_build_object('address', address, 'status', status, 'reason', reason) order by address), '[]')
    from message_recipients where content_id = c.id)`;

/** A message that the actor may read, without its body, and the stored `content` of its bytes. */
export async function findMessage(ctx, actor, messageId) {
    const query = sql`
        select ${SUMMARY_COLUMNS}, c.attachments, coalesce(c.upload_ids, '{}') as upload_ids, ${RECIPIENTS} as recipients,
            b.inline_bytes, b.object_key, b.abridged, ${rightLevelSql(actor, sql`c.mailbox_id`)} as level,
            ${hasUnwrittenFlagsSql(sql`m.folder_id`)} as is_behind
        from messages m ${WITH_CONTENT}
        cross join lateral (select * from mail_bytes where content_id = c.id offset 0) b
        where m.id = ${messageId}`;
    let found = await ctx.db.row(query);
    if (found?.level && found.isBehind) {
        await settleFlags(ctx, [found.folderId]);
        found = await ctx.db.row(query);
    }
    checkRight(found?.level, 'read');
    const {attachments, uploadIds, recipients, size, inlineBytes, objectKey, abridged} = found;
    return {
        summary: presentSummary(ctx, found),
        details: {attachments, uploadIds, recipients},
        content: {size, inlineBytes, objectKey, abridged},
    };
}

export const getSummary = async (ctx, actor, messageId) => (await findMessage(ctx, actor, messageId)).summary;

export async function getMessage(ctx, actor, messageId) {
    const {summary, details, content} = await findMessage(ctx, actor, messageId);
    const raw = content.abridged ?? (await readContent(ctx, content));
    const shown = await display(ctx, raw, summary.encrypted);
    const attachments = details.attachments.map(({location, ...attachment}) => attachment);
    return Object.assign(summary, details, {attachments}, shown);
}

export async function readAttachment(ctx, actor, messageId, attachmentId) {
    const {details, content} = await findMessage(ctx, actor, messageId);
    const attachment = details.attachments.find(({id}) => id === attachmentId);
    if (!attachment) throw notFound('This message has no such attachment.');
    const {name, mime, location} = attachment;
    const part = {encoding: location.encoding, body: await readContent(ctx, content, location)};
    return {name, mime, bytes: await offload(ctx, part.body.length, 'partBytes', part)};
}
