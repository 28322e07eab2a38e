import * as z from 'zod';
import {
    fileVersion,
    folderId,
    folderListing,
    itemChanges,
    placedItem,
    uploadFields,
} from '../../../common/drive/schemas.js';
import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {describeItem, listFolder} from '../../drive/browse.js';
import {setLabel} from '../../drive/details.js';
import {openFile} from '../../drive/items.js';
import {placeItem} from '../../drive/move.js';
import {publishFile, readPublicFile, unpublishFile} from '../../drive/publicLinks.js';
import {trashItem} from '../../drive/trash.js';
import {deleteVersion, listVersions, readFile, restoreVersion} from '../../drive/versions.js';
import {routesAbout} from '../describe.js';
import {receiveDriveUpload} from '../driveUpload.js';
import {sendFile} from '../sendFile.js';

const route = routesAbout('Drive');
const ANY_FILE = 'application/octet-stream';
const labelParams = z.object({id, labelId: id});
const versionParams = z.object({id, versionId: id});

export default async function fileRoutes(app) {
    const {ctx} = app;

    app.get(
        '/files',
        route('List the files and folders in a folder, or what changed there', {
            querystring: z.object({
                folderId: folderId.default('root'),
                kind: z.enum(['file', 'folder']).optional(),
                since: z.string().optional(),
                cursor: z.base64url().optional(),
            }),
            answer: folderListing,
        }),
        ({actor, query}) => listFolder(ctx, actor, query),
    );

    app.post('/files', route('Upload a file', {upload: uploadFields, created: placedItem}), async (request) =>
        describeItem(ctx, request.actor, await receiveDriveUpload(ctx, request)),
    );

    app.get(
        '/files/:id',
        route('Download a file, a range of it, or an earlier version', {
            params: idParams,
            querystring: z.object({version: id.optional()}),
            download: ANY_FILE,
        }),
        async (request, reply) => {
            const file = await openFile(ctx, request.actor, request.params.id, 'read');
            return sendFile(request, reply, await readFile(ctx, file, request.query.version));
        },
    );

    app.get(
        '/files/:id/details',
        route('Describe a file or folder', {params: z.object({id: folderId}), answer: placedItem}),
        ({actor, params}) => describeItem(ctx, actor, params.id),
    );

    app.patch(
        '/files/:id',
        route('Rename a file or folder, move it, or share it to a workspace', {
            params: idParams,
            body: itemChanges,
            answer: placedItem,
        }),
        async ({actor, params, body}) => describeItem(ctx, actor, await placeItem(ctx, actor, params.id, body)),
    );

    app.delete('/files/:id', route('Move a file or folder to the trash', {params: idParams}), ({actor, params}) =>
        trashItem(ctx, actor, params.id),
    );

    app.put('/files/:id/labels/:labelId', route('Label a file or folder', {params: labelParams}), ({actor, params}) =>
        setLabel(ctx, actor, params.id, params.labelId, true),
    );

    app.delete('/files/:id/labels/:labelId', route('Take a label off', {params: labelParams}), ({actor, params}) =>
        setLabel(ctx, actor, params.id, params.labelId, false),
    );

    app.get(
        '/files/:id/versions',
        route("List a file's versions", {params: idParams, answer: pageOf(fileVersion)}),
        async ({actor, params}) => wholePage(await listVersions(ctx, actor, params.id)),
    );

    app.post(
        '/files/:id/versions/:versionId/restore',
        route('Make an earlier version the current one', {params: versionParams}),
        ({actor, params}) => restoreVersion(ctx, actor, params.id, params.versionId),
    );

    app.delete(
        '/files/:id/versions/:versionId',
        route('Delete an earlier version for good', {params: versionParams}),
        ({actor, params}) => deleteVersion(ctx, actor, params.id, params.versionId),
    );

    app.post(
        '/files/:id/public',
        route("Turn a file's public link on", {
            params: idParams,
            answer: z.object({url: z.url(), publicToken: z.string()}),
        }),
        ({actor, params}) => publishFile(ctx, actor, params.id),
    );

    app.delete('/files/:id/public', route("Revoke a file's public link", {params: idParams}), ({actor, params}) =>
        unpublishFile(ctx, actor, params.id),
    );

    app.get(
        '/public/files/:token',
        route('Download a file by its public link', {
            params: z.object({token: z.string()}),
            download: ANY_FILE,
            isPublic: true,
        }),
        async (request, reply) => {
            reply.header('x-robots-tag', 'noindex');
            return sendFile(request, reply, await readPublicFile(ctx, request.params.token));
        },
    );
}
