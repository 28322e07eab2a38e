import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {copyFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import {test} from 'node:test';
import {MB} from '../../../common/units.js';
import {createCertificate} from '../../support/certificate.js';
import {createClient} from '../../support/client.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

test('HTTPS takes up a renewed certificate without a restart', async (t) => {
    const [first, renewed] = [await createCertificate(), await createCertificate()];
    const server = await startTestServer({...first.environment, PUBLIC_URL: 'https://127.0.0.1'});
    t.after(server.stop);
    async function healthTrusting({cert}) {
        const [response] = await once(https.get(`${server.url}/health`, {ca: cert, agent: false}), 'response');
        return response.resume();
    }

    const {headers} = await healthTrusting(first);
    assert.match(headers['strict-transport-security'], /max-age=\d+/);
    assert.match(headers['content-security-policy'], /default-src 'none'/);
    assert.equal(headers['referrer-policy'], 'no-referrer');
    await assert.rejects(healthTrusting(renewed));

    await copyFile(renewed.certFile, first.certFile);
    await copyFile(renewed.keyFile, first.keyFile);
    assert.equal((await eventually(() => healthTrusting(renewed))).statusCode, 200);
});

for (const [proxies, believed] of [
    ['127.0.0.1', true],
    ['', false],
]) {
    test(`X-Forwarded-For is ${believed ? 'believed from a trusted proxy' : 'ignored by default'}`, async (t) => {
        const server = await startTestServer({TRUSTED_PROXIES: proxies});
        t.after(server.stop);
        const {address, password} = await server.signUp('ada');
        const signIn = (password, ip) =>
            server.api.request('POST', '/auth/login', {address, password}, {'x-forwarded-for': ip});
        for (let guess = 0; guess < 10; guess++) await signIn('wrong', '127.0.0.8');
        assert.equal((await signIn(password, '127.0.0.9')).status, believed ? 200 : 429);
    });
}

test('two processes migrate a new database together, and one that stops finishes its upload', async (t) => {
    const surroundings = await createSurroundings();
    const [leaving, staying] = await Promise.all([startServerProcess(surroundings), startServerProcess(surroundings)]);
    t.after(() => Promise.all([leaving.stop(), staying.stop()]).then(surroundings.remove));
    const {address, password} = await leaving.signUp('ada');
    const path = `/dav/files/${address}/slow.bin`;
    const authorization = `Basic ${btoa(`${address}:${password}`)}`;
    const bytes = randomBytes(MB);

    const upload = http.request(leaving.url + path, {
        method: 'PUT',
        agent: false,
        headers: {authorization, expect: '100-continue'},
    });
    await once(upload, 'continue');
    const stopped = leaving.stop();
    await eventually(() => assert.rejects(createClient(leaving.url).get('/health')));
    const [response] = await once(upload.end(bytes), 'response');

    assert.equal(response.resume().statusCode, 201);
    assert.equal(await stopped, 0);
    assert.ok(bytes.equals(await createClient(staying.url).get(path, undefined, {authorization})));
});
