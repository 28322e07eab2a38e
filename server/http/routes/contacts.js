import {
    contact,
    contactChanges,
    contactInFull,
    contactKey,
    contactQuery,
    newContact,
} from '../../../common/contacts/schemas.js';
import {idParams, pageOf} from '../../../common/schemas.js';
import {createContact, deleteContact, storeContactKey, updateContact} from '../../contacts/editing.js';
import {exportContact} from '../../contacts/export.js';
import {getContact, searchContacts} from '../../contacts/reading.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';

const route = routesAbout('Contacts');

export default async function contactRoutes(app) {
    const {ctx} = app;

    app.get(
        '/contacts',
        route('List or search contacts, in alphabetical order', {querystring: contactQuery, answer: pageOf(contact)}),
        ({actor, query}) => searchContacts(ctx, actor, query),
    );

    app.post('/contacts', route('Add a contact', {body: newContact, created: contactInFull}), ({actor, body}) =>
        createContact(ctx, actor, body),
    );

    app.put(
        '/contacts/key',
        route('Put a public key on my contact with this address, or on a new one', {
            body: contactKey,
            answer: contactInFull,
        }),
        ({actor, body}) => storeContactKey(ctx, actor, body),
    );

    app.get('/contacts/:id', route('Get a contact', {params: idParams, answer: contactInFull}), ({actor, params}) =>
        getContact(ctx, actor, params.id),
    );

    app.get(
        '/contacts/:id/vcard',
        route("Download a contact's vCard", {params: idParams, download: 'text/vcard'}),
        async ({actor, params}, reply) => {
            const {name, content} = await exportContact(ctx, actor, params.id);
            return asDownload(reply, {name, mime: 'text/vcard'}).send(content);
        },
    );

    app.patch(
        '/contacts/:id',
        route('Edit or move a contact; 409 if `version` is not the current one', {
            params: idParams,
            body: contactChanges,
            answer: contactInFull,
        }),
        ({actor, params, body}) => updateContact(ctx, actor, params.id, body),
    );

    app.delete(
        '/contacts/:id',
        route('Delete a contact', {params: idParams, querystring: contactChanges.pick({version: true})}),
        ({actor, params, query}) => deleteContact(ctx, actor, params.id, query.version),
    );
}
