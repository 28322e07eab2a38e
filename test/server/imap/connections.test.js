import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import * as limits from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {parseXml} from '../../../server/dav/parseXml.js';
import {authenticateClient} from '../../../server/accounts/passwords.js';
import {listenForLines} from '../../../server/net/lineListener.js';
import {answerCommand, greet} from '../../../server/imap/conversation.js';
import {createCertificate} from '../../support/certificate.js';
import {eventually} from '../../support/eventually.js';
import {connectImap, literal, note} from '../../support/imap.js';
import {binary} from '../../support/lineClient.js';
import {connectPop3} from '../../support/pop3.js';
import {startTestServer} from '../../support/server.js';
import {connectSubmission} from '../../support/submission.js';

const {cert, environment} = createCertificate();
const plain = (...fields) => Buffer.from(fields.join('\0')).toString('base64');

let server, ports, ada;
before(async () => {
    server = await startTestServer(environment);
    ({ports} = server);
    ada = await server.signUp('ada');
});
after(() => server.stop());

const createAppPassword = () => ada.api.post('/account/app-passwords', {name: 'Laptop', password: ada.password});

const connectSmtp = () => connectSubmission(ports.submission);

describe('signing in', () => {
    test('works by LOGIN with any kind of string, and by AUTHENTICATE', async () => {
        const {address, password} = await server.signUp('zoe', {password: 'grüße "und" \\ mehr'});
        const attempts = [
            `LOGIN " ${address.toUpperCase()}" "${binary(password).replace(/["\\]/g, '\\$&')}"`,
            `LOGIN ${literal(address)} ${literal(binary(password))}`,
            `AUTHENTICATE PLAIN ${plain('', address, password)}`,
        ];
        for (const attempt of attempts) await (await connectImap(ports.imap)).expect(attempt, 'OK [CAPABILITY …');

        const imap = await connectImap(ports.imap);
        await imap.expect('LIST "" *', 'BAD Sign in first.');
        await imap.expect(`LOGIN ${address} wrong`, 'NO [AUTHENTICATIONFAILED] …');
        await imap.expect(`AUTHENTICATE PLAIN ${plain(ada.address, address, password)}`, 'NO [AUTHORIZATIONFAILED] …');
        await imap.expect('AUTHENTICATE PLAIN\r\n*', '+ ', 'BAD …');
        await imap.expect(`AUTHENTICATE PLAIN\r\n${plain('', address, password)}`, '+ ', 'OK …');
    });

    test('STARTTLS forgets what was sent along with it', async () => {
        const imap = await connectImap(ports.imap);
        await imap.expect('STARTTLS\r\nt LOGOUT', 'OK …');
        await imap.startTls(cert);
        await imap.expect('CAPABILITY', '* CAPABILITY … XLIST AUTH=PLAIN', 'OK …');
        await imap.expect('STARTTLS', 'BAD …');
    });

    test('off loopback, every protocol takes passwords only over TLS', async (t) => {
        server.ctx.settings.loopbackOnly = false;
        t.after(() => (server.ctx.settings.loopbackOnly = true));
        const credentials = plain('', ada.address, ada.password);

        const imap = await connectImap(ports.imap);
        assert.match(imap.greeting, /STARTTLS LOGINDISABLED\]/);
        await imap.expect(`LOGIN ${ada.address} {9}`, 'NO [PRIVACYREQUIRED] …');
        await imap.expect(`AUTHENTICATE PLAIN ${credentials}`, 'NO [PRIVACYREQUIRED] …');
        await connectImap(ports.imapTls, ada, {ca: cert});

        const pop = await connectPop3(ports.pop3);
        assert.doesNotMatch(await pop.multiline('CAPA'), /USER|SASL/);
        assert.match(await pop.ask(`USER ${ada.address}`), /^-ERR/);
        assert.match(await pop.ask(`AUTH PLAIN ${credentials}`), /^-ERR/);
        await pop.ok('STLS');
        await pop.startTls(cert);
        await pop.ok(`AUTH PLAIN ${credentials}`);

        const smtp = await connectSmtp();
        assert.match(await smtp.ask(`AUTH PLAIN ${credentials}`), /^5/);
        assert.match(await smtp.ask(`MAIL FROM:<${ada.address}>`), /^530/);
        await smtp.ask('STARTTLS');
        await smtp.startTls(cert);
        await smtp.ask('HELO test');
        assert.match(await smtp.ask(`AUTH PLAIN ${credentials}`), /^235/);
    });

    test('failures count across protocols, and lock out only the address they came from', async () => {
        const {address, password} = await server.signUp('target');
        const [imap, pop, smtp] = [await connectImap(ports.imap), await connectPop3(ports.pop3), await connectSmtp()];
        const attempts = [
            (guess) => imap.ask(`t AUTHENTICATE PLAIN ${plain('', address, guess)}`),
            ...[pop, smtp].map((client) => (guess) => client.ask(`AUTH PLAIN ${plain('', address, guess)}`)),
        ];
        for (let count = 0; count < limits.FAILED_SIGN_INS.count; count++) await attempts[count % 3](`guess ${count}`);
        for (const attempt of attempts) assert.match(await attempt(password), /Too many attempts/);
        await authenticateClient(server.ctx, {address, password, ip: '192.0.2.1'});
    });

    test('revoking an app password closes the connections made with it, and no others', async () => {
        const {id, appPassword: password} = await createAppPassword();
        const [imap, pop] = [
            await connectImap(ports.imap, {...ada, password}),
            await connectPop3(ports.pop3, {...ada, password}),
        ];
        const [smtp, bystander] = [await connectSmtp(), await connectImap(ports.imap, ada)];
        await smtp.ask(`AUTH PLAIN ${plain('', ada.address, password)}`);
        await imap.ok('SELECT INBOX');
        await imap.ask('t IDLE');

        await ada.api.delete(`/account/app-passwords/${id}`);
        for (const client of [imap, pop, smtp]) {
            assert.match(await client.line(), /^(\* BYE|-ERR|421) .*revoked/);
            assert.equal(await client.line(), null);
        }
        await bystander.ok('NOOP');
    });

    test('a revoked connection is refused even if nothing tells it to close', async (t) => {
        const {id, appPassword: password} = await createAppPassword();
        const [imap, pop] = [
            await connectImap(ports.imap, {...ada, password}),
            await connectPop3(ports.pop3, {...ada, password}),
        ];
        await imap.ok('SELECT INBOX');
        t.mock.method(server.ctx.feed, 'publish', () => {});
        await ada.api.delete(`/account/app-passwords/${id}`);
        await imap.expect('UID FETCH 1:* FLAGS', 'NO …');
        assert.match(await imap.line(), /^\* BYE/);
        assert.match(await pop.ask('STAT'), /^-ERR/);
    });
});

describe('limits', () => {
    async function selected() {
        const imap = await connectImap(ports.imap, ada);
        await imap.ok('SELECT Drafts');
        return imap;
    }

    test('of a command', async () => {
        const imap = await selected();
        const scattered = Array.from({length: 100_000}, (_, at) => 2 * at + 1).join();
        await imap.ok(`UID FETCH ${scattered} FLAGS`);
        await imap.expect(`SEARCH TEXT {${limits.MAX_IMAP_COMMAND_BYTES}}`, 'BAD [TOOBIG] …');
        await imap.expect(`UID FETCH ${scattered},${scattered} FLAGS`, '* BYE The command is too long.', 'CLOSED');

        const stranger = await connectImap(ports.imap);
        stranger.send('x'.repeat(limits.MAX_SHORT_COMMAND_BYTES + 1));
        assert.equal(await stranger.line(), '* BYE The command is too long.');
    });

    test('of nesting and of lists', async () => {
        const imap = await selected();
        const cases = [
            [limits.MAX_IMAP_SEARCH_DEPTH, (count) => `SEARCH ${'('.repeat(count - 1)}ALL${')'.repeat(count - 1)}`],
            [limits.MAX_IMAP_SEARCH_KEYS, (count) => `SEARCH${' SEEN'.repeat(count)}`],
            [limits.MAX_IMAP_HEADER_LISTS, (count) => `UID FETCH 1 (UID${' BODY[HEADER.FIELDS (To)]'.repeat(count)})`],
            [limits.MAX_IMAP_LIST_ITEMS, (count) => `UID FETCH 1 (${'UID '.repeat(count).trim()})`],
        ];
        for (const [most, command] of cases) {
            await imap.ok(command(most));
            await imap.expect(command(most + 1), `BAD A …${most}…`);
        }
        await imap.expect(`APPEND Drafts${` ${literal('x')}`.repeat(limits.MAX_APPEND_MESSAGES + 1)}`, 'NO [LIMIT] …');
    });

    test('of a message, before it is sent', async () => {
        const imap = await selected();
        await imap.expect(`APPEND Drafts {${limits.MAX_MESSAGE_BYTES + 1}}`, 'NO [TOOBIG] …');
        await imap.expect('APPEND Drafts {99999999999999+}', 'NO [TOOBIG] …');
        assert.match(await imap.line(), /^\* BYE \[TOOBIG\]/);
    });

    test('of faulty commands', async () => {
        const imap = await connectImap(ports.imap);
        imap.send('GET / HTTP/1.1\r\n'.repeat(2 * limits.MAX_FAULTY_COMMANDS));
        assert.deepEqual((await imap.answer()).slice(limits.MAX_FAULTY_COMMANDS), [
            '* BYE Too many faulty commands.',
            'CLOSED',
        ]);
    });

    test('of idle time', async (t) => {
        const options = {idleTime: 20, greet, answerCommand, farewell: (reason) => `${reason}\r\n`};
        const listener = await listenForLines(server.ctx, 'imap', options);
        t.after(listener.close);
        const imap = await connectImap(listener.ports.imap);
        assert.deepEqual(await imap.answer(), ['The connection was idle for too long.', 'CLOSED']);
    });

    test('a client that stops reading holds no database connection, and loses nothing', async () => {
        const imap = await connectImap(ports.imap, ada);
        await imap.append('Archive', note('large', 'x'.repeat(MB / 10)));
        await imap.ok('SELECT Archive');
        for (let doublings = 0; doublings < 8; doublings++) await imap.ok('COPY 1:* Archive');

        imap.send('t FETCH 1:* BODY.PEEK[]\r\n');
        await imap.response();
        imap.socket.pause();
        const {pool} = server.ctx.db;
        await eventually(() => pool.idleCount === pool.totalCount);
        imap.socket.resume();
        assert.equal((await imap.answer()).length, 256);
    });
});

describe('setting a client up', () => {
    const elementsOf = (element) => [element, ...element.children.flatMap(elementsOf)];
    const textsOf = (root, wanted) => elementsOf(root).flatMap(({name, text}) => (name === `{}${wanted}` ? text : []));

    test('the settings name the ports that are really open', async () => {
        const settings = await ada.api.get('/client-settings');
        assert.deepEqual(settings.smtp.ports, [
            {port: ports.submissionTls, security: 'tls'},
            {port: ports.submission, security: 'starttls'},
        ]);
        const authorization = `Basic ${btoa(`${settings.username}:${ada.password}`)}`;
        for (const {url} of [settings.webdav, settings.caldav, settings.carddav]) {
            assert.equal(
                (await server.api.request('PROPFIND', url, undefined, {authorization, depth: '0'})).status,
                207,
            );
        }
    });

    test("Thunderbird's autoconfig offers implicit TLS first", async () => {
        const config = parseXml(await server.api.get('/.well-known/autoconfig/mail/config-v1.1.xml'));
        const {imapTls, imap, pop3Tls, pop3, submissionTls, submission} = ports;
        assert.deepEqual(textsOf(config, 'port').map(Number), [
            imapTls,
            imap,
            pop3Tls,
            pop3,
            submissionTls,
            submission,
        ]);
        assert.deepEqual(textsOf(config, 'socketType').slice(0, 2), ['SSL', 'STARTTLS']);
        assert.deepEqual(textsOf(config, 'domain'), server.ctx.settings.mailDomains);
    });

    test('the Apple profile sets up mail, calendars and contacts, for our addresses only', async () => {
        const {appleProfileUrl} = await ada.api.get('/client-settings');
        const {headers, body} = await server.api.request('GET', appleProfileUrl);
        assert.match(headers.get('content-type'), /^application\/x-apple-aspen-config/);
        const elements = elementsOf(parseXml(body));
        const values = Object.fromEntries(
            elements.flatMap(({name, text}, at) => (name === '{}key' ? [[text, elements[at + 1].text]] : [])),
        );
        assert.equal(values.IncomingMailServerPortNumber, String(ports.imapTls));
        assert.deepEqual(
            [values.EmailAddress, values.CalDAVUsername, values.CardDAVUsername],
            Array(3).fill(ada.address),
        );
        await assert.rejects(server.api.get('/apple.mobileconfig?address=ada@example.org'), {status: 400});
    });
});
