// A relay that asks for TLS and a login.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {checkRelay} from '../../../server/mail/sending/relay.js';
import {createCertificate} from '../../support/certificate.js';
import {OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

const [USER, PASSWORD] = ['post@example.com', 'p@ss:w/rd#100%'];
const LOGIN = [USER, PASSWORD].map(encodeURIComponent).join(':');
// The test's own relay, under an address that does not count as loopback.
const ELSEWHERE = '0.0.0.0';
const {cert, key, certFile} = createCertificate();

async function startStrictRelay(t, options) {
    const logins = [];
    const relay = new SMTPServer({
        ...{cert, key, closeTimeout: 1, disableReverseLookup: true, ...options},
        onAuth({username, password}, {secure}, done) {
            logins.push({secure});
            done(null, {user: username === USER && password === PASSWORD});
        },
    });
    relay.on('error', () => {}).listen(0, '127.0.0.1');
    await once(relay.server, 'listening');
    t.after(() => new Promise((closed) => relay.close(closed)));
    return {port: relay.server.address().port, logins};
}

const check = (smtpRelayUrl) => checkRelay({settings: {smtpRelayUrl, publicUrl: 'https://mail.example.com'}});

test('mail leaves by a relay whose certificate is trusted, after logging in', async (t) => {
    const {port, logins} = await startStrictRelay(t, {secure: true});
    const surroundings = await createSurroundings();
    const environment = {SMTP_RELAY_URL: `smtps://${LOGIN}@127.0.0.1:${port}`, NODE_EXTRA_CA_CERTS: certFile};
    const server = await startServerProcess(surroundings, environment);
    t.after(() => server.stop().then(surroundings.remove));

    const {send, settled} = await signUpForMail(server, 'ada');
    await settled((await send({to: [OUTSIDER]})).id);
    assert.deepEqual(logins, [{secure: true}]);
});

test('a certificate that is not trusted never gets the password', async (t) => {
    const [implicit, upgrading] = [await startStrictRelay(t, {secure: true}), await startStrictRelay(t)];
    await assert.rejects(check(`smtps://${LOGIN}@127.0.0.1:${implicit.port}`), /self.signed/);
    await assert.rejects(check(`smtp://${LOGIN}@${ELSEWHERE}:${upgrading.port}`), /self.signed/);
    assert.deepEqual([...implicit.logins, ...upgrading.logins], []);
});

test('a relay off loopback gets nothing without TLS', async (t) => {
    const {port, logins} = await startStrictRelay(t, {disabledCommands: ['STARTTLS']});
    await assert.rejects(check(`smtp://${LOGIN}@${ELSEWHERE}:${port}`), /STARTTLS/);
    assert.deepEqual(logins, []);
});

test('a relay on loopback may want STARTTLS before the login, and a wrong password is named', async (t) => {
    const {port} = await startStrictRelay(t);
    await check(`smtp://${LOGIN}@127.0.0.1:${port}`);
    await assert.rejects(check(`smtp://post:wrong@127.0.0.1:${port}`), /Invalid login: 535/);
});
