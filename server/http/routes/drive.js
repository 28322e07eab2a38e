import * as z from 'zod';
import {foundItem, newFolder, placedItem, trashedItem} from '../../../common/drive/schemas.js';
import {MAX_FILE_NAME_LENGTH} from '../../../common/limits.js';
import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {describeItem, listTopFolders, listTrash, searchDrive} from '../../drive/browse.js';
import {createFolder} from '../../drive/folders.js';
import {emptyTrash, purgeItem, restoreItem} from '../../drive/trash.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Drive');
const cursor = z.coerce.number().int().min(0).default(0);

export default async function driveRoutes(app) {
    const {ctx} = app;

    app.get(
        '/drive/folders',
        route('List my drive and the folders that are shared with me', {answer: pageOf(placedItem)}),
        async ({actor}) => wholePage(await listTopFolders(ctx, actor)),
    );

    app.post(
        '/drive/folders',
        route('Create a folder', {body: newFolder, created: placedItem}),
        async ({actor, body}) => describeItem(ctx, actor, await createFolder(ctx, actor, body)),
    );

    app.get(
        '/drive/search',
        route('Find files and folders by name or label', {
            querystring: z.object({
                q: z.string().max(MAX_FILE_NAME_LENGTH).default(''),
                labelId: id.optional(),
                cursor,
            }),
            answer: pageOf(foundItem),
        }),
        ({actor, query}) => searchDrive(ctx, actor, query),
    );

    app.get(
        '/drive/trash',
        route('List the trash', {querystring: z.object({cursor}), answer: pageOf(trashedItem)}),
        ({actor, query}) => listTrash(ctx, actor, query),
    );

    app.delete(
        '/drive/trash',
        route("Empty my drive's trash, or that of the folders I manage in a workspace", {
            querystring: z.object({workspaceId: id.optional()}),
        }),
        ({actor, query}) => emptyTrash(ctx, actor, query.workspaceId),
    );

    app.post(
        '/drive/trash/:id/restore',
        route('Put a deleted file or folder back', {params: idParams, answer: placedItem}),
        async ({actor, params}) => {
            await restoreItem(ctx, actor, params.id);
            return describeItem(ctx, actor, params.id);
        },
    );

    app.delete('/drive/trash/:id', route('Delete from the trash for good', {params: idParams}), ({actor, params}) =>
        purgeItem(ctx, actor, params.id),
    );
}
