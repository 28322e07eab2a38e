import {createTeam} from '../../support/workspaces.js';

async function prepare({owner, manager, writer, reader, ungranted, removed, stranger}) {
    const team = await createTeam(owner, [manager, writer, reader, ungranted, removed]);
    await team.remove(removed);
    return {id: team.id, path: `/workspaces/${team.id}`, owner, writer, reader, stranger};
}

async function inviteOwner({stranger, owner}) {
    const {id} = await createTeam(stranger, []);
    await stranger.api.post(`/workspaces/${id}/members`, {address: owner.address, role: 'admin'});
    await owner.api.post(`/workspaces/${id}/accept`);
    await stranger.api.delete(`/workspaces/${id}/members/${stranger.id}`);
    return {path: `/workspaces/${id}`};
}

export default {
    prepare,
    routes: {
        'GET /workspaces': {needs: 'signedIn', send: (api) => api.get('/workspaces')},
        'POST /workspaces': {needs: 'signedIn', prepare: null, send: (api) => api.post('/workspaces', {name: 'Own'})},
        'GET /workspaces/{id}': {needs: 'member', send: (api, {path}) => api.get(path)},
        'PATCH /workspaces/{id}': {needs: 'owner', send: (api, {path}) => api.patch(path, {name: 'Renamed'})},
        'DELETE /workspaces/{id}': {needs: 'owner', send: (api, {path}) => api.delete(path)},
        'POST /workspaces/{id}/accept': {
            needs: 'owner',
            prepare: inviteOwner,
            send: (api, {path}) => api.post(`${path}/accept`),
        },
        'POST /workspaces/{id}/members': {
            needs: 'owner',
            send: (api, {path, stranger}) => api.post(`${path}/members`, {address: stranger.address}),
        },
        'PATCH /workspaces/{id}/members/{userId}': {
            needs: 'owner',
            send: (api, {path, reader}) => api.patch(`${path}/members/${reader.id}`, {role: 'admin'}),
        },
        'DELETE /workspaces/{id}/members/{userId}': {
            needs: 'owner',
            send: (api, {path, reader, writer}, caller) =>
                api.delete(`${path}/members/${(caller === reader ? writer : reader).id}`),
        },
    },
};
