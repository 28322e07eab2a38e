import * as z from 'zod';
import {label, labelFields, labelScope, newLabel} from '../../../common/labels.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {createLabel, deleteLabel, listLabels, updateLabel} from '../../labels/labels.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Labels');

export default async function labelRoutes(app) {
    const {ctx} = app;

    app.get(
        '/labels',
        route("List my labels and my workspaces'", {
            querystring: z.object({scope: labelScope.optional()}),
            answer: pageOf(label),
        }),
        async ({actor, query}) => wholePage(await listLabels(ctx, actor, query.scope)),
    );

    app.post('/labels', route('Create a label', {body: newLabel, created: label}), ({actor, body}) =>
        createLabel(ctx, actor, body),
    );

    app.patch(
        '/labels/:id',
        route('Rename or recolour a label', {params: idParams, body: labelFields.partial(), answer: label}),
        ({actor, params, body}) => updateLabel(ctx, actor, params.id, body),
    );

    app.delete(
        '/labels/:id',
        route('Delete a label and take it off its items', {params: idParams}),
        ({actor, params}) => deleteLabel(ctx, actor, params.id),
    );
}
