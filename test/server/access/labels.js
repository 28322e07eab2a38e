import {randomUUID} from 'node:crypto';

const newLabel = (resourceId) => ({name: randomUUID(), scope: 'contact', resourceId});

export default {
    async prepare({owner, workspaceId, share}) {
        const book = await owner.api.post('/address-books', {name: 'Labelled', workspaceId});
        await share(book.id);
        return {book, label: await owner.api.post('/labels', newLabel(book.id))};
    },
    routes: {
        'GET /labels': {
            needs: 'signedIn',
            send: (api) => api.get('/labels'),
            shows: ({items}, {label}) => items.some(({id}) => id === label.id),
        },
        'POST /labels': {needs: 'write', send: (api, {book}) => api.post('/labels', newLabel(book.id))},
        'PATCH /labels/{id}': {
            needs: 'write',
            send: (api, {label}) => api.patch(`/labels/${label.id}`, {name: randomUUID()}),
        },
        'DELETE /labels/{id}': {needs: 'write', send: (api, {label}) => api.delete(`/labels/${label.id}`)},
    },
};
