import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {readContent} from '../../storage/content.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {offload} from '../parsing/offload.js';
import {presentSummary, SUMMARY_COLUMNS, WITH_CONTENT} from './summaries.js';

const RECIPIENTS = sql`(
    select coalesce(json_agg(json_build_object('address', address, 'status', status, 'reason', reason) order by address), '[]')
    from message_recipients where content_id = c.id)`;

/** A message that the actor may read, without its body, and the stored `content` of its bytes. */
export async function findMessage(ctx, actor, messageId) {
    const found = await ctx.db.row(sql`
        select ${SUMMARY_COLUMNS}, c.attachments, coalesce(c.upload_ids, '{}') as upload_ids, ${RECIPIENTS} as recipients,
            b.inline_bytes, b.object_key, ${rightLevelSql(actor, sql`c.mailbox_id`)} as level
        from messages m ${WITH_CONTENT}
        cross join lateral (select * from mail_bytes where content_id = c.id offset 0) b
        where m.id = ${messageId}`);
    const {level, inlineBytes, objectKey, ...row} = found ?? {};
    checkRight(level, 'read');
    return {message: presentSummary(ctx, row), content: {size: row.size, inlineBytes, objectKey}};
}

export async function getSummary(ctx, actor, messageId) {
    const {attachments, uploadIds, recipients, ...summary} = (await findMessage(ctx, actor, messageId)).message;
    return summary;
}

export async function getMessage(ctx, actor, messageId) {
    const {message, content} = await findMessage(ctx, actor, messageId);
    const raw = await readContent(ctx, content);
    return {...message, ...(await offload(ctx, raw.length, 'displayMessage', raw, message.encrypted))};
}

export async function readRawMessage(ctx, actor, messageId) {
    return readContent(ctx, (await findMessage(ctx, actor, messageId)).content);
}

export async function readAttachment(ctx, actor, messageId, attachmentId) {
    const {message, content} = await findMessage(ctx, actor, messageId);
    const attachment = message.attachments.find(({id}) => id === attachmentId);
    if (!attachment) throw notFound('This message has no such attachment.');
    const raw = await readContent(ctx, content);
    return {...attachment, bytes: await offload(ctx, raw.length, 'extractPart', raw, attachmentId)};
}
