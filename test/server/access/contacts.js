import {vcard} from '../../support/contacts.js';

async function prepare({owner, workspaceId, share}) {
    const book = await owner.api.post('/address-books', {name: 'Clients', workspaceId});
    await share(book.id);
    const contact = await owner.api.post('/contacts', {bookId: book.id, name: 'Ana Test'});
    return {book, contact, bookPath: `/address-books/${book.id}`, contactPath: `/contacts/${contact.id}`, owner};
}

async function prepareList({owner}) {
    const {id} = await owner.api.post('/mailing-lists', {name: 'Choir'});
    return {id, path: `/mailing-lists/${id}`};
}

const onList = (send) => ({needs: 'owner', prepare: prepareList, send});
const has = (items, wanted) => items.some(({id}) => id === wanted.id);

export default {
    prepare,
    routes: {
        'GET /address-books': {
            needs: 'signedIn',
            send: (api) => api.get('/address-books'),
            shows: ({items}, {book}) => has(items, book),
        },
        'POST /address-books': {
            needs: 'member',
            send: (api, {book}) => api.post('/address-books', {name: 'More', workspaceId: book.workspaceId}),
        },
        'PATCH /address-books/{id}': {needs: 'manage', send: (api, {bookPath}) => api.patch(bookPath, {name: 'New'})},
        'DELETE /address-books/{id}': {needs: 'manage', send: (api, {bookPath}) => api.delete(bookPath)},
        'GET /address-books/{id}/changes': {needs: 'read', send: (api, {bookPath}) => api.get(`${bookPath}/changes`)},
        'GET /address-books/{id}/export': {needs: 'read', send: (api, {bookPath}) => api.get(`${bookPath}/export`)},
        'POST /address-books/{id}/import': {
            needs: 'write',
            send: (api, {bookPath}) => api.upload(`${bookPath}/import`, {name: 'a.vcf', bytes: vcard('FN:New')}),
        },
        'GET /contacts': {
            needs: 'signedIn',
            send: (api) => api.get('/contacts?q=ana'),
            shows: ({items}, {contact}) => has(items, contact),
        },
        'POST /contacts': {
            needs: 'write',
            send: (api, {book}) => api.post('/contacts', {bookId: book.id, name: 'New'}),
        },
        'PUT /contacts/key': {
            needs: 'signedIn',
            send: (api, {owner: {address, publicKey}}) => api.put('/contacts/key', {address, publicKey}),
        },
        'GET /contacts/{id}': {needs: 'read', send: (api, {contactPath}) => api.get(contactPath)},
        'GET /contacts/{id}/vcard': {needs: 'read', send: (api, {contactPath}) => api.get(`${contactPath}/vcard`)},
        'PATCH /contacts/{id}': {
            needs: 'write',
            send: (api, {contactPath}) => api.patch(contactPath, {comment: 'Seen'}),
        },
        'DELETE /contacts/{id}': {needs: 'write', send: (api, {contactPath}) => api.delete(contactPath)},
        'GET /mailing-lists': {needs: 'signedIn', prepare: null, send: (api) => api.get('/mailing-lists')},
        'POST /mailing-lists': {
            needs: 'signedIn',
            prepare: null,
            send: (api) => api.post('/mailing-lists', {name: 'Own'}),
        },
        'GET /mailing-lists/{id}': onList((api, {path}) => api.get(path)),
        'PATCH /mailing-lists/{id}': onList((api, {path}) => api.patch(path, {name: 'Band'})),
        'DELETE /mailing-lists/{id}': onList((api, {path}) => api.delete(path)),
    },
};
