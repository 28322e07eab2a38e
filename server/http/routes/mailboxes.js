import * as z from 'zod';
import {newAddress} from '../../../common/accounts/schemas.js';
import {
    correspondent,
    folder,
    mailbox,
    mailboxChanges,
    mailImportFields,
    mailImportReport,
    newFolder,
    newSharedMailbox,
} from '../../../common/mail/schemas.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {addAlias, removeAlias} from '../../mail/mailboxes/aliases.js';
import {listCorrespondents} from '../../mail/mailboxes/correspondents.js';
import {createFolder, deleteFolder, listFolders, updateFolder} from '../../mail/mailboxes/folders.js';
import {
    createSharedMailbox,
    deleteSharedMailbox,
    getMailbox,
    listMailboxes,
    updateMailbox,
} from '../../mail/mailboxes/mailboxes.js';
import {emptyFolder, markFolderRead} from '../../mail/organising/actions.js';
import {importMail} from '../../mail/transfer/import.js';
import {routesAbout} from '../describe.js';
import {withUploadedFile} from '../fileUpload.js';

const route = routesAbout('Mailboxes');

export default async function mailboxRoutes(app) {
    const {ctx} = app;

    app.get('/mailboxes', route('List my mailbox, then the shared ones', {answer: pageOf(mailbox)}), async ({actor}) =>
        wholePage(await listMailboxes(ctx, actor)),
    );

    app.post(
        '/mailboxes',
        route('Create a shared mailbox', {body: newSharedMailbox, created: mailbox}),
        ({actor, body}) => createSharedMailbox(ctx, actor, body),
    );

    app.get('/mailboxes/:id', route('One mailbox', {params: idParams, answer: mailbox}), ({actor, params}) =>
        getMailbox(ctx, actor, params.id),
    );

    app.patch(
        '/mailboxes/:id',
        route("Change a mailbox's settings", {params: idParams, body: mailboxChanges, answer: mailbox}),
        ({actor, params, body}) => updateMailbox(ctx, actor, params.id, body),
    );

    app.delete('/mailboxes/:id', route('Delete a shared mailbox and its mail', {params: idParams}), ({actor, params}) =>
        deleteSharedMailbox(ctx, actor, params.id),
    );

    app.post(
        '/mailboxes/:id/aliases',
        route('Add an alias', {params: idParams, body: newAddress, created: mailbox}),
        ({actor, params, body}) => addAlias(ctx, actor, params.id, body),
    );

    app.delete(
        '/mailboxes/:id/aliases/:address',
        route('Give up an alias for good', {params: idParams.extend({address: z.string().toLowerCase()})}),
        ({actor, params}) => removeAlias(ctx, actor, params.id, params.address),
    );

    app.get(
        '/mailboxes/:id/folders',
        route('List folders with their counts', {params: idParams, answer: pageOf(folder)}),
        async ({actor, params}) => wholePage(await listFolders(ctx, actor, params.id)),
    );

    app.post(
        '/mailboxes/:id/folders',
        route('Create a folder', {params: idParams, body: newFolder, created: folder}),
        ({actor, params, body}) => createFolder(ctx, actor, params.id, body),
    );

    app.patch(
        '/folders/:id',
        route('Rename or move a folder', {params: idParams, body: newFolder.partial(), answer: folder}),
        ({actor, params, body}) => updateFolder(ctx, actor, params.id, body),
    );

    app.delete('/folders/:id', route('Delete an empty folder', {params: idParams}), ({actor, params}) =>
        deleteFolder(ctx, actor, params.id),
    );

    app.delete('/folders/:id/messages', route('Empty Trash or Spam for good', {params: idParams}), ({actor, params}) =>
        emptyFolder(ctx, actor, params.id),
    );

    app.post('/folders/:id/read', route('Mark all of a folder read', {params: idParams}), ({actor, params}) =>
        markFolderRead(ctx, actor, params.id),
    );

    app.post(
        '/mailboxes/:id/import',
        route('Import an mbox, an .eml file or a zip of them', {
            params: idParams,
            upload: mailImportFields,
            answer: mailImportReport,
        }),
        (request) => {
            // A zip is read only once it is all here, and the connection is silent meanwhile.
            request.raw.once('end', () => request.socket.setTimeout(0));
            return withUploadedFile(request, mailImportFields, (upload) =>
                importMail(ctx, request.actor, request.params.id, upload),
            );
        },
    );

    app.get(
        '/correspondents',
        route('People I have written to or heard from', {
            querystring: z.object({
                q: z.string().max(200).default(''),
                limit: z.coerce.number().int().min(1).max(2000).default(20),
            }),
            answer: pageOf(correspondent),
        }),
        async ({actor, query}) => wholePage(await listCorrespondents(ctx, actor, query)),
    );
}
