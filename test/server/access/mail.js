import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {encryptTo, mailBytes, OUTSIDER} from '../../support/mail.js';

const RULE = {conditions: [{field: 'subject', value: 'sale'}], actions: {trash: true}};

let addresses = 0;
const newAddress = () => ({local: `desk${++addresses}`, domain: 'sealed.test'});
const emlFile = () => ({name: 'a.eml', bytes: mailBytes()});
const draftFor = async ({id, owner}) => ({
    mailboxId: id,
    ciphertext: Buffer.from(await encryptTo([owner], 'x')).toString('base64'),
});

async function prepare({server, owner, workspaceId, share}) {
    // The table takes more addresses than one user may in a day.
    await server.ctx.db.run(sql`delete from attempts`);
    const {id} = await owner.api.post('/mailboxes', {workspaceId, ...newAddress()});
    await share(id);
    return {id, path: `/mailboxes/${id}`, owner, workspaceId};
}

/** A row whose fixture also has the `item` that the owner makes with `make`. */
const having = (make) => (needs, send) => ({
    needs,
    send,
    async prepare(world) {
        const mailbox = await prepare(world);
        return {...mailbox, item: await make(world.owner.api, mailbox)};
    },
});

const onFolder = having((api, {path}) => api.post(`${path}/folders`, {name: 'Work'}));
const onTrash = having(async (api, {path}) =>
    (await api.get(`${path}/folders`)).items.find(({system}) => system === 'trash'),
);
const onAlias = having((api, {path}) => api.post(`${path}/aliases`, newAddress()));
const onRule = having((api, {path}) => api.post(`${path}/rules`, RULE));
const onUpload = having((api, {id}) => api.upload('/attachments', emlFile(), {mailboxId: id}));
const onDraft = having(async (api, mailbox) => api.put(`/drafts/${randomUUID()}`, await draftFor(mailbox)));
const onWaiting = having((api, {id}) =>
    api.post('/messages', {mailboxId: id, to: [`${id}@outside.example`], delaySeconds: 3600}),
);
const onMessage = having(async (api, {path}) => {
    const bytes = mailBytes({attachments: [{name: 'a.txt', bytes: Buffer.from('x')}]});
    await api.upload(`${path}/import`, {name: 'a.eml', bytes});
    return (await api.get(`${path}/messages`)).items[0];
});
const onMailbox = (needs, send) => ({needs, send});

export default {
    prepare,
    routes: {
        'GET /mailboxes': {
            ...onMailbox('signedIn', (api) => api.get('/mailboxes')),
            shows: ({items}, mailbox) => items.some(({id}) => id === mailbox.id),
        },
        'POST /mailboxes': onMailbox('member', (api, {workspaceId}) =>
            api.post('/mailboxes', {workspaceId, ...newAddress()}),
        ),
        'GET /mailboxes/{id}': onMailbox('read', (api, {path}) => api.get(path)),
        'PATCH /mailboxes/{id}': onMailbox('manage', (api, {path}) => api.patch(path, {encryptIncoming: false})),
        'DELETE /mailboxes/{id}': onMailbox('manage', (api, {path}) => api.delete(path)),
        'POST /mailboxes/{id}/aliases': onMailbox('manage', (api, {path}) => api.post(`${path}/aliases`, newAddress())),
        'DELETE /mailboxes/{id}/aliases/{address}': onAlias('manage', (api, {path, item}) =>
            api.delete(`${path}/aliases/${item.aliases[0]}`),
        ),
        'POST /mailboxes/{id}/import': onMailbox('write', (api, {path}) => api.upload(`${path}/import`, emlFile())),
        'GET /correspondents': {
            ...onWaiting('signedIn', (api, {id}) => api.get(`/correspondents?q=${id}`)),
            shows: ({items}) => items.length > 0,
        },

        'GET /mailboxes/{id}/folders': onMailbox('read', (api, {path}) => api.get(`${path}/folders`)),
        'POST /mailboxes/{id}/folders': onMailbox('write', (api, {path}) => api.post(`${path}/folders`, {name: 'New'})),
        'PATCH /folders/{id}': onFolder('write', (api, {item}) => api.patch(`/folders/${item.id}`, {name: 'New'})),
        'DELETE /folders/{id}': onFolder('write', (api, {item}) => api.delete(`/folders/${item.id}`)),
        'POST /folders/{id}/read': onFolder('write', (api, {item}) => api.post(`/folders/${item.id}/read`)),
        'DELETE /folders/{id}/messages': onTrash('write', (api, {item}) => api.delete(`/folders/${item.id}/messages`)),

        'GET /mailboxes/{id}/messages': onMessage('read', (api, {path}) => api.get(`${path}/messages?threads=true`)),
        'GET /mailboxes/{id}/threads/{threadId}': onMessage('read', (api, {path, item}) =>
            api.get(`${path}/threads/${item.threadId}`),
        ),
        'GET /mailboxes/{id}/changes': onMailbox('read', (api, {path}) => api.get(`${path}/changes`)),
        'GET /messages/{id}': onMessage('read', (api, {item}) => api.get(`/messages/${item.id}`)),
        'GET /messages/{id}/raw': onMessage('read', (api, {item}) => api.get(`/messages/${item.id}/raw`)),
        'GET /messages/{id}/attachments/{attachmentId}': onMessage('read', (api, {item}) =>
            api.get(`/messages/${item.id}/attachments/${item.attachmentIds[0]}`),
        ),
        'PATCH /messages/{id}': onMessage('write', (api, {item}) => api.patch(`/messages/${item.id}`, {read: true})),
        'PATCH /messages': onMessage('write', (api, {item}) => api.patch('/messages', {ids: [item.id], read: true})),
        'DELETE /messages/{id}': onMessage('write', (api, {item}) => api.delete(`/messages/${item.id}`)),
        'POST /messages/purge': onMessage('write', (api, {item}) => api.post('/messages/purge', {ids: [item.id]})),

        'POST /messages': onMailbox('write', (api, {id}) => api.post('/messages', {mailboxId: id, to: [OUTSIDER]})),
        'POST /messages/{id}/retry': onWaiting('write', (api, {item}) => api.post(`/messages/${item.id}/retry`)),
        'POST /messages/{id}/cancel': onWaiting('write', (api, {item}) => api.post(`/messages/${item.id}/cancel`)),
        'PUT /drafts/{id}': onDraft('write', async (api, mailbox) =>
            api.put(`/drafts/${mailbox.item.id}`, {...(await draftFor(mailbox)), baseVersion: 1}),
        ),
        'DELETE /drafts/{id}': onDraft('write', (api, {item}) => api.delete(`/drafts/${item.id}`)),
        'POST /attachments': onMailbox('write', (api, {id}) => api.upload('/attachments', emlFile(), {mailboxId: id})),
        'GET /attachments/{id}': onUpload('read', (api, {item}) => api.get(`/attachments/${item.id}`)),

        'GET /mailboxes/{id}/rules': onRule('read', (api, {path}) => api.get(`${path}/rules`)),
        'POST /mailboxes/{id}/rules': onMailbox('write', (api, {path}) => api.post(`${path}/rules`, RULE)),
        'PUT /mailboxes/{id}/rule-order': onRule('write', (api, {path, item}) =>
            api.put(`${path}/rule-order`, {ids: [item.id]}),
        ),
        'PUT /rules/{id}': onRule('write', (api, {item}) => api.put(`/rules/${item.id}`, RULE)),
        'DELETE /rules/{id}': onRule('write', (api, {item}) => api.delete(`/rules/${item.id}`)),
        'GET /mailboxes/{id}/blocked': onMailbox('read', (api, {path}) => api.get(`${path}/blocked`)),
        'PUT /mailboxes/{id}/blocked/{address}': onMailbox('write', (api, {path}) =>
            api.put(`${path}/blocked/${OUTSIDER}`),
        ),
        'DELETE /mailboxes/{id}/blocked/{address}': onMailbox('write', (api, {path}) =>
            api.delete(`${path}/blocked/${OUTSIDER}`),
        ),
        'GET /mailboxes/{id}/vacation': onMailbox('read', (api, {path}) => api.get(`${path}/vacation`)),
        'PUT /mailboxes/{id}/vacation': onMailbox('write', (api, {path}) =>
            api.put(`${path}/vacation`, {enabled: true, text: 'Away'}),
        ),
    },
};
