import * as z from 'zod';
import {addressBook, bookChanges, contactImportReport, newAddressBook} from '../../../common/contacts/schemas.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {createBook, deleteBook, describeBook, listBooks, renameBook} from '../../contacts/books.js';
import {exportBook} from '../../contacts/export.js';
import {importContacts} from '../../contacts/import/importContacts.js';
import {bookChangesSince} from '../../contacts/reading.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';
import {withUploadedFile} from '../fileUpload.js';

const route = routesAbout('Address books');
const NO_FIELDS = z.object({});

export default async function addressBookRoutes(app) {
    const {ctx} = app;

    app.get(
        '/address-books',
        route('List the books I can read, the personal one first', {answer: pageOf(addressBook)}),
        async ({actor}) => wholePage((await listBooks(ctx, actor)).map(describeBook)),
    );

    app.post(
        '/address-books',
        route('Create a book, private or in a workspace', {body: newAddressBook, created: addressBook}),
        async ({actor, body}) => describeBook(await createBook(ctx, actor, body)),
    );

    app.patch(
        '/address-books/:id',
        route('Rename a book', {params: idParams, body: newAddressBook.pick({name: true}), answer: addressBook}),
        async ({actor, params, body}) => describeBook(await renameBook(ctx, actor, params.id, body.name)),
    );

    app.delete('/address-books/:id', route('Delete a book and its contacts', {params: idParams}), ({actor, params}) =>
        deleteBook(ctx, actor, params.id),
    );

    app.get(
        '/address-books/:id/changes',
        route('Catch up with a book from an earlier `change`', {
            params: idParams,
            querystring: z.object({since: z.coerce.number().int().min(0).default(0)}),
            answer: bookChanges,
        }),
        ({actor, params, query}) => bookChangesSince(ctx, actor, params.id, query.since),
    );

    app.post(
        '/address-books/:id/import',
        route('Import a vCard or CSV file', {params: idParams, upload: NO_FIELDS, answer: contactImportReport}),
        (request) =>
            withUploadedFile(request, NO_FIELDS, ({chunks}) =>
                importContacts(ctx, request.actor, request.params.id, chunks),
            ),
    );

    app.get(
        '/address-books/:id/export',
        route('Download a book as vCards', {params: idParams, download: 'text/vcard'}),
        async ({actor, params}, reply) => {
            const {name, content} = await exportBook(ctx, actor, params.id);
            return asDownload(reply, {name, mime: 'text/vcard'}).send(content);
        },
    );
}
