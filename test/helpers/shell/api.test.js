import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {onlineManager, QueryObserver} from '@tanstack/react-query';
import {SECOND} from '../../../common/units.js';
import {createApi} from '../../../helpers/api/client.js';
import {errorText} from '../../../helpers/errorText.js';
import {fileFromBytes, readBytes} from '../../../helpers/files/files.web.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {eventually} from '../../support/eventually.js';
import {startMemoryApi} from '../../support/memoryApi/index.js';

let server, ada, api;

before(async () => {
    server = await startMemoryApi();
    ada = await server.signUp('ada');
    api = createApi({serverUrl: server.url, token: ada.token});
});
after(() => server.stop());

/** A client whose next request the test answers by hand. */
async function answeredByHand(t) {
    const peer = createServer().listen(0, '127.0.0.1');
    t.after(() => peer.close().closeAllConnections());
    await once(peer, 'listening');
    return {client: createApi({serverUrl: `http://127.0.0.1:${peer.address().port}`}), request: once(peer, 'request')};
}

test('a refusal carries its status, and has words for the user', async () => {
    for (const [status, words] of [
        [403, /rights/],
        [404, /no longer exists/],
        [409, /Refused on demand/],
        [500, /on the server/],
    ]) {
        server.failNext('GET /mailboxes', status);
        const error = await api.get('/mailboxes').catch((thrown) => thrown);
        assert.equal(error.status, status);
        assert.match(errorText(error), words);
    }
});

test('a call gives up after 20 seconds', async (t) => {
    t.mock.timers.enable({apis: ['setTimeout']});
    server.failNext('GET /mailboxes', 'timeout');
    const before = server.requests.length;
    const failures = [];
    const call = api.get('/mailboxes').catch(({code}) => failures.push(code));

    t.mock.timers.tick(20 * SECOND - 1);
    while (server.requests.length === before) await new Promise(setImmediate);
    assert.deepEqual(failures, []);
    t.mock.timers.tick(1);
    await call;
    assert.deepEqual(failures, ['timeout']);
});

test('a transfer goes on for as long as it makes progress', async (t) => {
    const {client, request} = await answeredByHand(t);
    t.mock.timers.enable({apis: ['setTimeout']});
    let progressed;
    const download = client.getBytes('/slow', {onProgress: (share) => progressed(share)});
    const [, response] = await request;
    response.writeHead(200, {'content-length': 4});

    for (const byte of [1, 2, 3, 4]) {
        t.mock.timers.tick(15 * SECOND);
        response.write(Buffer.of(byte));
        assert.equal(await new Promise((resolve) => (progressed = resolve)), byte / 4);
    }
    assert.deepEqual(await download, Uint8Array.of(1, 2, 3, 4));
});

test('a download that breaks off is an error, not a short file', async (t) => {
    const {client, request} = await answeredByHand(t);
    const download = client.download('/file', {name: 'half.bin'});
    const [, response] = await request;
    response.writeHead(200, {'content-length': 10}).write('12345', () => response.destroy());
    await assert.rejects(download, {code: 'offline'});
});

test('bytes are sent as they are, and a proxy with no server behind it means offline', async (t) => {
    const {client, request} = await answeredByHand(t);
    const call = client.put('/bytes', Uint8Array.of(9, 1, 2, 9).subarray(1, 3));
    const [incoming, response] = await request;
    assert.deepEqual(await buffer(incoming), Buffer.of(1, 2));
    response.writeHead(502).end('<h1>Bad Gateway</h1>');
    await assert.rejects(call, {code: 'offline'});
});

test('a file goes up with progress and comes back, and a transfer can be cancelled', async () => {
    const bytes = new Uint8Array(randomBytes(300_000));
    const file = fileFromBytes({name: 'Übersicht.bin', bytes});
    const shares = [];
    const {id, name} = await api.upload('/files', {file, onProgress: (share) => shares.push(share)});
    assert.equal(name, 'Übersicht.bin');
    assert.equal(shares.at(-1), 1);
    assert.deepEqual(await readBytes(await api.download(`/files/${id}`, {name})), bytes);

    const stopper = new AbortController();
    const upload = api.upload('/files', {file, signal: stopper.signal});
    stopper.abort();
    await assert.rejects(upload, {code: 'cancelled'});
    assert.equal(onlineManager.isOnline(), true);
});

test('an unreachable server means offline, until it answers again', async () => {
    const account = await openDeviceAccount(server, ada);
    server.failNext('GET /mailboxes', 'drop');
    await assert.rejects(account.api.get('/mailboxes'), {code: 'offline'});
    assert.equal(onlineManager.isOnline(), false);
    await eventually(() => onlineManager.isOnline());
});

test('a refused write has the rights on screen fetched again, and what is gone leaves the cache', async (t) => {
    const account = await openDeviceAccount(server, ada);
    const queryFn = t.mock.fn(() => account.api.get('/mailboxes'));
    const screen = new QueryObserver(account.queryClient, {queryKey: ['mailboxes'], queryFn});
    t.after(screen.subscribe(() => {}));
    await eventually(() => screen.getCurrentResult().isSuccess);

    server.failNext('POST /messages', 403);
    server.failNext('GET /mailboxes', 404);
    await assert.rejects(account.api.post('/messages', {}), {status: 403});
    await eventually(() => screen.getCurrentResult().isError);
    assert.equal(queryFn.mock.callCount(), 2);
    assert.equal(screen.getCurrentResult().data, undefined);
});
