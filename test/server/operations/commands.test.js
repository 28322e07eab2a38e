import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, test} from 'node:test';
import {MB} from '../../../common/units.js';
import {runAdmin} from '../../support/admin.js';
import {createCertificate} from '../../support/certificate.js';
import {startTestServer} from '../../support/server.js';

let server, ada;
const admin = (...words) => runAdmin(server.environment, ...words);
const firstLine = ({output}) => output.split('\n')[0];

before(async () => (server = await startTestServer({SIGN_UP: 'invitation', METRICS_PORT: '0'})));
after(() => server.stop());

test('by invitation, each code allows one sign-up', async () => {
    await assert.rejects(server.signUp('ada'), {status: 403, code: 'invitation_needed'});
    const invitationCode = firstLine(await admin('invite'));
    await assert.rejects(server.signUp('abuse', {invitationCode}), {code: 'address_taken'});
    ada = await server.signUp('ada', {invitationCode: invitationCode.toUpperCase()});
    await assert.rejects(server.signUp('ben', {invitationCode}), {code: 'invitation_needed'});
});

test('a suspended account is shut out until it is restored', async () => {
    await admin('suspend', 'Ada@letterlock.test');
    await assert.rejects(ada.api.get('/account'), {status: 401});
    await assert.rejects(server.api.post('/auth/login', ada), {code: 'account_suspended'});
    assert.match((await admin('accounts')).output, /^ada@letterlock.test\tsuspended\t.*\t10.00\t2000$/m);
    await admin('restore', ada.address);
    assert.equal((await ada.api.get('/account')).id, ada.id);
});

test('the audit finds a missing blob', async () => {
    await ada.api.upload('/files', {name: 'large.bin', bytes: randomBytes(MB)});
    assert.deepEqual(await admin('audit'), {status: 0, output: 'The store is consistent.\n'});
    for await (const key of server.ctx.blobs.keys()) await server.ctx.blobs.remove(key);
    const {status, output} = await admin('audit');
    assert.equal(status, 1);
    assert.match(output, /is referred to, but missing/);
});

test('a quota holds from the next upload', async () => {
    assert.match((await admin('quota', ada.address, '1,5')).output, /neither a plain number/);
    await admin('quota', ada.address, '0.001');
    await assert.rejects(ada.api.upload('/files', {name: 'more.bin', bytes: randomBytes(MB)}), {
        code: 'quota_exceeded',
    });
});

test('dns prints both domains, in strings that fit a record', async () => {
    const {output} = await runAdmin({...server.environment, PUBLIC_URL: 'https://mail.letterlock.test'}, 'dns');
    assert.match(output, /^sealed\.test\. IN MX 10 mail\.letterlock\.test\.$/m);
    assert.equal(output.match(/^\S+\._domainkey\.(sealed|letterlock)\.test\. IN TXT "v=DKIM1;/gm).length, 2);
    assert.doesNotMatch(output, /"[^"\n]{256}/);
});

test('check passes a good setup, and names each part of a bad one', async (t) => {
    const environment = {...server.environment, ...(await createCertificate()).environment};
    const good = await runAdmin({...environment, OPERATOR_EMAIL: 'ops@outside.example'}, 'check');
    assert.equal(good.status, 0, good.output);

    await server.relay.stop();
    t.after(server.relay.start);
    const bad = await runAdmin(
        {...environment, PUBLIC_URL: 'https://other.example', SECRET_KEY: '0'.repeat(64)},
        'check',
    );
    assert.equal(bad.status, 1);
    assert.deepEqual(bad.output.match(/(?<=^FAILED {2})[^:]+/gm), ['Secret key', 'Relay', 'Certificate', 'Operator']);
});

test('metrics are on their own port, and name no user', async () => {
    const metrics = await (await fetch(`http://127.0.0.1:${server.ports.metrics}/metrics`)).text();
    assert.match(
        metrics,
        /letterlock_http_request_seconds_count\{method="POST",route="\/auth\/signup",status="201"\} 1/,
    );
    assert.doesNotMatch(metrics, /ada/);
    await assert.rejects(server.api.get('/metrics'), {status: 404});
});

test("the operator's reset code sets a new password", async () => {
    const code = firstLine(await admin('reset-password', ada.address));
    await server.api.post('/auth/reset/confirm', {address: ada.address, code, newPassword: 'handed over'});
    const {user} = await server.api.post('/auth/login', {address: ada.address, password: 'handed over'});
    assert.equal(user.id, ada.id);
});
