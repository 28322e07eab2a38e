async function prepare({owner, workspaceId, share}) {
    const {api} = owner;
    const folder = await api.post('/drive/folders', {name: 'Plans', workspaceId});
    await share(folder.id);
    const upload = (name) => api.upload('/files', {name, bytes: name}, {folderId: folder.id, onConflict: 'replace'});
    const {id, versionId} = await upload('plan.txt');
    return {api, folder, id, versionId, upload, path: `/files/${id}`};
}

/** The usual fixture, and what `more` adds to it. */
const preparing = (more) => async (world) => {
    const fixture = await prepare(world);
    return {...fixture, ...(await more(fixture))};
};

const withLabel = preparing(async ({api, folder}) => ({
    label: await api.post('/labels', {scope: 'drive', name: folder.id, resourceId: folder.id}),
}));
const withVersions = preparing(async ({upload}) => ({newer: await upload('plan.txt')}));
const inTrash = preparing(({api, path}) => api.delete(path).then(() => ({})));

const showsFile = ({items}, {id}) => items.some((item) => item.id === id);

export default {
    prepare,
    routes: {
        'GET /files': {needs: 'read', send: (api, {folder}) => api.get(`/files?folderId=${folder.id}`)},
        'POST /files': {
            needs: 'write',
            send: (api, {folder}) => api.upload('/files', {name: 'new.txt', bytes: 'new'}, {folderId: folder.id}),
        },
        'GET /files/{id}': {needs: 'read', send: (api, {path}) => api.get(path)},
        'GET /files/{id}/details': {needs: 'read', send: (api, {path}) => api.get(`${path}/details`)},
        'PATCH /files/{id}': {needs: 'write', send: (api, {path}) => api.patch(path, {name: 'renamed.txt'})},
        'DELETE /files/{id}': {needs: 'write', send: (api, {path}) => api.delete(path)},
        'PUT /files/{id}/labels/{labelId}': {
            needs: 'write',
            prepare: withLabel,
            send: (api, {path, label}) => api.put(`${path}/labels/${label.id}`),
        },
        'DELETE /files/{id}/labels/{labelId}': {
            needs: 'write',
            prepare: withLabel,
            send: (api, {path, label}) => api.delete(`${path}/labels/${label.id}`),
        },
        'GET /files/{id}/versions': {needs: 'read', send: (api, {path}) => api.get(`${path}/versions`)},
        'POST /files/{id}/versions/{versionId}/restore': {
            needs: 'write',
            prepare: withVersions,
            send: (api, {path, versionId}) => api.post(`${path}/versions/${versionId}/restore`),
        },
        'DELETE /files/{id}/versions/{versionId}': {
            needs: 'manage',
            prepare: withVersions,
            send: (api, {path, versionId}) => api.delete(`${path}/versions/${versionId}`),
        },
        'POST /files/{id}/public': {needs: 'manage', send: (api, {path}) => api.post(`${path}/public`)},
        'DELETE /files/{id}/public': {needs: 'manage', send: (api, {path}) => api.delete(`${path}/public`)},
        'GET /public/files/{token}': {
            needs: 'public',
            prepare: preparing(({api, path}) => api.post(`${path}/public`)),
            send: (api, {url}) => api.get(url),
        },
        'GET /drive/folders': {
            needs: 'signedIn',
            send: (api) => api.get('/drive/folders'),
            shows: (body, {folder}) => showsFile(body, folder),
        },
        'POST /drive/folders': {
            needs: 'write',
            send: (api, {folder}) => api.post('/drive/folders', {name: 'Inner', parentId: folder.id}),
        },
        'GET /drive/search': {needs: 'signedIn', send: (api) => api.get('/drive/search?q=plan'), shows: showsFile},
        'GET /drive/trash': {needs: 'signedIn', send: (api) => api.get('/drive/trash')},
        'DELETE /drive/trash': {needs: 'signedIn', send: (api) => api.delete('/drive/trash')},
        'POST /drive/trash/{id}/restore': {
            needs: 'write',
            prepare: inTrash,
            send: (api, {id}) => api.post(`/drive/trash/${id}/restore`),
        },
        'DELETE /drive/trash/{id}': {
            needs: 'manage',
            prepare: inTrash,
            send: (api, {id}) => api.delete(`/drive/trash/${id}`),
        },
    },
};
