import * as z from 'zod';
import {
    mailChanges,
    message,
    messageChanges,
    messageIds,
    messageQuery,
    messageSummary,
} from '../../../common/mail/schemas.js';
import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {changeMessage, changeMessages, deleteMessage, purgeMessages} from '../../mail/organising/actions.js';
import {listChanges} from '../../mail/reading/catchUp.js';
import {listMessages} from '../../mail/reading/list.js';
import {findMessage, getMessage, readAttachment} from '../../mail/reading/open.js';
import {listThread} from '../../mail/reading/threads.js';
import {streamContent} from '../../storage/content.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';

const route = routesAbout('Messages');

export default async function messageRoutes(app) {
    const {ctx} = app;

    app.get(
        '/mailboxes/:id/messages',
        route('List or search messages, newest first', {
            params: idParams,
            querystring: messageQuery,
            answer: pageOf(messageSummary),
        }),
        ({actor, params, query}) => listMessages(ctx, actor, params.id, query),
    );

    app.get(
        '/mailboxes/:id/threads/:threadId',
        route('List a conversation, oldest first', {
            params: idParams.extend({threadId: id}),
            answer: pageOf(messageSummary),
        }),
        async ({actor, params}) => wholePage(await listThread(ctx, actor, params.id, params.threadId)),
    );

    app.get(
        '/mailboxes/:id/changes',
        route('What changed since an earlier answer', {
            params: idParams,
            querystring: z.object({since: z.string().default('')}),
            answer: mailChanges,
        }),
        ({actor, params, query}) => listChanges(ctx, actor, params.id, query.since),
    );

    app.get('/messages/:id', route('Open a message', {params: idParams, answer: message}), ({actor, params}) =>
        getMessage(ctx, actor, params.id),
    );

    app.get(
        '/messages/:id/raw',
        route("Download a message's bytes", {params: idParams, download: 'message/rfc822'}),
        async ({actor, params}, reply) => {
            const {content} = await findMessage(ctx, actor, params.id);
            return asDownload(reply, {name: 'message.eml', mime: 'message/rfc822'})
                .header('content-length', content.size)
                .send(content.inlineBytes ?? streamContent(ctx, content));
        },
    );

    app.get(
        '/messages/:id/attachments/:attachmentId',
        route('Download an attachment', {
            params: idParams.extend({attachmentId: z.string()}),
            download: 'application/octet-stream',
        }),
        async ({actor, params}, reply) => {
            const attachment = await readAttachment(ctx, actor, params.id, params.attachmentId);
            return asDownload(reply, attachment).send(attachment.bytes);
        },
    );

    app.patch(
        '/messages/:id',
        route('Mark, star, label, move or snooze a message', {
            params: idParams,
            body: messageChanges,
            answer: messageSummary,
        }),
        ({actor, params, body}) => changeMessage(ctx, actor, params.id, body),
    );

    app.patch(
        '/messages',
        route('Change many messages at once', {body: messageChanges.extend(messageIds.shape)}),
        ({actor, body: {ids, ...changes}}) => changeMessages(ctx, actor, ids, changes),
    );

    app.delete(
        '/messages/:id',
        route('Move a message to Trash, or delete it from there', {params: idParams}),
        ({actor, params}) => deleteMessage(ctx, actor, params.id),
    );

    app.post(
        '/messages/purge',
        route('Delete messages in Trash, Spam or Drafts for good', {body: messageIds}),
        ({actor, body}) => purgeMessages(ctx, actor, body.ids),
    );
}
