import {mailingList, mailingListFields} from '../../../common/contacts/schemas.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {
    createMailingList,
    deleteMailingList,
    getMailingList,
    listMailingLists,
    updateMailingList,
} from '../../contacts/mailingLists.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Mailing lists');

export default async function mailingListRoutes(app) {
    const {ctx} = app;

    app.get('/mailing-lists', route('List my mailing lists', {answer: pageOf(mailingList)}), async ({actor}) =>
        wholePage(await listMailingLists(ctx, actor)),
    );

    app.post(
        '/mailing-lists',
        route('Create a mailing list', {body: mailingListFields.partial({memberEmails: true}), created: mailingList}),
        ({actor, body}) => createMailingList(ctx, actor, body),
    );

    app.get(
        '/mailing-lists/:id',
        route('Get a mailing list', {params: idParams, answer: mailingList}),
        ({actor, params}) => getMailingList(ctx, actor, params.id),
    );

    app.patch(
        '/mailing-lists/:id',
        route('Rename a mailing list or set its members', {
            params: idParams,
            body: mailingListFields.partial(),
            answer: mailingList,
        }),
        ({actor, params, body}) => updateMailingList(ctx, actor, params.id, body),
    );

    app.delete('/mailing-lists/:id', route('Delete a mailing list', {params: idParams}), ({actor, params}) =>
        deleteMailingList(ctx, actor, params.id),
    );
}
