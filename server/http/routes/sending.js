import {notFound} from '../../../common/errors.js';
import {MAX_MAIL_JSON_BYTES} from '../../../common/limits.js';
import {message, messageSummary} from '../../../common/mail/schemas.js';
import {draftRequest, sendRequest, upload, uploadFields} from '../../../common/mail/sendSchemas.js';
import {idParams} from '../../../common/schemas.js';
import {discardDraft, saveDraft} from '../../mail/sending/drafts.js';
import {cancelSend, retrySend} from '../../mail/sending/secondThoughts.js';
import {sendMessage} from '../../mail/sending/send.js';
import {addUpload, findUpload} from '../../mail/sending/uploads.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';
import {withUploadedFile} from '../fileUpload.js';

const route = routesAbout('Sending');
const bodyLimit = MAX_MAIL_JSON_BYTES;

export default async function sendingRoutes(app) {
    const {ctx} = app;

    app.post('/messages', route('Send a message', {body: sendRequest, created: message, bodyLimit}), ({actor, body}) =>
        sendMessage(ctx, actor, body),
    );

    app.post(
        '/messages/:id/retry',
        route('Try the recipients again that were not reached', {params: idParams, answer: messageSummary}),
        ({actor, params}) => retrySend(ctx, actor, params.id),
    );

    app.post(
        '/messages/:id/cancel',
        route('Turn a message that waits for its time into a draft', {params: idParams, answer: messageSummary}),
        ({actor, params}) => cancelSend(ctx, actor, params.id),
    );

    app.put(
        '/drafts/:id',
        route('Save an encrypted draft', {params: idParams, body: draftRequest, answer: messageSummary, bodyLimit}),
        ({actor, params, body}) => saveDraft(ctx, actor, params.id, body),
    );

    app.delete('/drafts/:id', route('Discard a draft', {params: idParams}), ({actor, params}) =>
        discardDraft(ctx, actor, params.id),
    );

    app.post(
        '/attachments',
        route('Upload a file or ciphertext for a message', {upload: uploadFields, created: upload}),
        (request) => withUploadedFile(request, uploadFields, (file) => addUpload(ctx, request.actor, file)),
    );

    app.get(
        '/attachments/:id',
        route('Download an upload', {params: idParams, download: 'application/octet-stream'}),
        async ({actor, params}, reply) => {
            const found = await findUpload(ctx, actor, params.id);
            if (!found) throw notFound();
            return asDownload(reply, found).send(await found.read());
        },
    );
}
