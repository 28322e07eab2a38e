import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import http from 'node:http';
import {auditDrive} from '../../server/drive/audit.js';
import {createDavClient} from './dav.js';

let users = 0;

/** A new account, with short ways to use its drive through the API and over WebDAV. */
export async function newDriveUser(server) {
    const account = await server.signUp(`user${++users}`);
    const {api} = account;
    const dav = createDavClient(server.url, account);
    const home = `/dav/files/${account.address}/`;
    const davPath = (path) => home + path.split('/').map(encodeURIComponent).join('/');
    const send = (method, path, headers, body) => dav.request(method, davPath(path), {headers, body});
    const list = async (folderId = 'root') => (await api.get(`/files?folderId=${folderId}`)).items;
    return {
        ...account,
        dav,
        davPath,
        send,
        list,
        put: (path, body, headers) => send('PUT', path, headers, body),
        transfer: (method, from, to, headers) =>
            send(method, from, {destination: server.url + davPath(to), ...headers}),
        davNames: async (path = '') =>
            (await dav.propfind(davPath(path), ['D:getetag'], 1))
                .slice(1)
                .map(({name}) => name)
                .sort(),
        upload: (name, bytes, fields) => api.upload('/files', {name, bytes}, fields),
        makeFolder: (name, fields) => api.post('/drive/folders', {name, ...fields}),
        names: async (folderId) => (await list(folderId)).map(({name}) => name),
        textOf: async ({id}) => (await api.get(`/files/${id}`)).toString(),
        trash: async () => (await api.get('/drive/trash')).items,
    };
}

/** Starts a request by hand. `invited` tells whether the server asked for the body with "100 Continue". */
export function openRequest(url, options) {
    const request = http.request(url, {agent: false, ...options}).on('error', () => {});
    const state = {request, invited: false, status: async () => (await once(request, 'response'))[0].statusCode};
    request.on('continue', () => (state.invited = true)).flushHeaders();
    return state;
}

/** Finished or not. */
export async function countBlobs(server) {
    const entries = await readdir(server.environment.DATA_DIR, {recursive: true, withFileTypes: true});
    return entries.filter((entry) => entry.isFile()).length;
}

export const LOCK_REQUEST =
    '<lockinfo xmlns="DAV:"><lockscope><exclusive/></lockscope><locktype><write/></locktype></lockinfo>';

export async function stopAudited(server) {
    const faults = await auditDrive(server.ctx).finally(() => server.stop());
    assert.deepEqual(faults, []);
}
