import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {GB} from '../../../common/units.js';
import {createLog} from '../../../server/log.js';
import {readSettings} from '../../../server/settings.js';

const REQUIRED = {
    DATABASE_URL: 'postgres://letterlock:hunter2@127.0.0.1/letterlock',
    MAIL_DOMAINS: ' One.example, two.example ',
    PUBLIC_URL: 'https://mail.one.example/',
    SMTP_RELAY_URL: 'smtp://127.0.0.1:25',
    SECRET_KEY: 'ab'.repeat(32),
};

test('five settings are enough, and the defaults are safe', () => {
    const settings = readSettings(REQUIRED);
    assert.deepEqual(settings.mailDomains, ['one.example', 'two.example']);
    assert.equal(settings.publicUrl, 'https://mail.one.example');
    assert.equal(settings.listenHost, '127.0.0.1');
    assert.equal(settings.quotaBytes, 10 * GB);
    assert.equal(settings.signUpsPerHour, 20);
    assert.equal(settings.metricsPort, undefined);
    assert.deepEqual(settings.trustedProxies, []);
});

for (const name of Object.keys(REQUIRED)) {
    test(`a missing ${name} is named`, () => {
        assert.throws(() => readSettings({...REQUIRED, [name]: ''}), {message: new RegExp(`^${name} is missing: .*$`)});
    });
}

for (const [name, value] of [
    ['DATABASE_URL', 'mysql://root:hunter2@host/db'],
    ['MAIL_DOMAINS', 'only.example'],
    ['MAIL_DOMAINS', 'same.example,SAME.example'],
    ['PUBLIC_URL', 'mail.one.example'],
    ['PUBLIC_URL', 'https://one.example/webmail'],
    ['SMTP_RELAY_URL', 'http://relay.example'],
    ['SECRET_KEY', 'hunter2'],
    ['IMAP_PORT', '70000'],
    ['DNS_SERVERS', 'resolver.example:53'],
    ['TRUSTED_PROXIES', 'everyone'],
    ['TLS_CERT_FILE', 'no/such/file.pem'],
]) {
    test(`${name}=${value} is refused in one line that does not repeat it`, () => {
        assert.throws(
            () => readSettings({...REQUIRED, [name]: value}),
            ({message}) => new RegExp(`^${name} is wrong: .*$`).test(message) && !message.includes(value),
        );
    });
}

test('listening beyond loopback needs a certificate', () => {
    assert.throws(
        () => readSettings({...REQUIRED, LISTEN_HOST: '0.0.0.0'}),
        /TLS_CERT_FILE and TLS_KEY_FILE are required/,
    );
});

test('the server ends with that one line', () => {
    const {status, stderr} = spawnSync(process.execPath, ['server/main.js'], {env: {}, encoding: 'utf8'});
    assert.equal(status, 1);
    assert.match(stderr, /^DATABASE_URL is missing: .*\n$/);
});

test('a logged error holds none of the input that caused it', () => {
    const lines = [];
    const err = Object.assign(new Error('invalid input "Dear Ben,\nhello" from ada@one.example'), {detail: 'Dear Ben'});
    createLog({write: (line) => lines.push(line)}).error({err}, 'failed');
    assert.match(lines[0], /invalid input/);
    assert.doesNotMatch(lines[0], /Dear|hello|ada@/);
});
