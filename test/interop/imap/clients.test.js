import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {promisify} from 'node:util';
import {ImapFlow} from 'imapflow';
import {MINUTE} from '../../../common/units.js';
import {createCertificate} from '../../support/certificate.js';
import {connectImap, note} from '../../support/imap.js';
import {binary} from '../../support/lineClient.js';
import {startTestServer} from '../../support/server.js';

const {cert, certFile, environment} = createCertificate();
const FIRST = note('first', binary('.Grüße'));

let server, ports, homes;
before(async () => {
    server = await startTestServer(environment);
    ({ports} = server);
    homes = await mkdtemp(path.join(os.tmpdir(), 'letterlock-clients-'));
});
after(() => Promise.all([server.stop(), rm(homes, {recursive: true})]));

/** An account with two messages, and a home folder in which its programs run. */
async function newUser(local) {
    const account = await server.signUp(local);
    const imap = await connectImap(ports.imap, account);
    await imap.append('INBOX', FIRST, note('second'));
    const inHome = (...names) => path.join(homes, local, ...names);
    await mkdir(inHome('mail'), {recursive: true});

    return {
        ...account,
        imap,
        inHome,
        configure: (text) => writeFile(inHome('config'), `${text.replace(/^ +/gm, '')}\n`, {mode: 0o600}),
        async run(program, words, input) {
            const env = {PATH: process.env.PATH, HOME: inHome(), TERM: 'xterm', LANG: 'C.UTF-8'};
            const running = promisify(execFile)(program, words, {cwd: inHome(), env, timeout: MINUTE});
            if (input) running.child.stdin.end(input);
            return (await running).stdout;
        },
        async find(folder, query) {
            await imap.ok(`EXAMINE ${folder}`);
            return imap.search(`SEARCH ${query}`);
        },
    };
}

test('mbsync copies mail, flags and deletions both ways', async () => {
    const {address, password, imap, inHome, configure, run, find} = await newUser('mbsync');
    await configure(`
        IMAPStore far
        Host localhost
        Port ${ports.imap}
        SSLType STARTTLS
        CertificateFile ${certFile}
        User ${address}
        Pass "${password}"

        MaildirStore near
        Path ${inHome('mail')}/
        Inbox ${inHome('mail/INBOX')}
        SubFolders Verbatim

        Channel all
        Far :far:
        Near :near:
        Patterns *
        Create Both
        Expunge Both
        SyncState *`);
    const sync = () => run('mbsync', ['-c', 'config', 'all']);
    const inbox = (...names) => inHome('mail/INBOX', ...names);

    await sync();
    const files = await readdir(inbox('new'));
    const [first, second] = ['U=1:', 'U=2:'].map((uid) => files.find((file) => file.includes(uid)));
    assert.match(await readFile(inbox('new', first), 'utf8'), /\n\.Grüße\n$/);

    await rename(inbox('new', first), inbox('cur', `${first}FS`));
    await rm(inbox('new', second));
    await writeFile(inbox('new', 'written-here'), 'Subject: third\n\nFrom the laptop.\n');
    await imap.append('Archive', note('archived'));
    await sync();
    assert.deepEqual(await find('INBOX', 'FLAGGED SEEN SUBJECT first'), [1]);
    assert.deepEqual(await find('INBOX', 'SUBJECT third'), [2]);
    assert.equal((await readdir(inHome('mail/Archive/new'))).length, 1);
});

test('neomutt files, flags and sends mail', async () => {
    const {address, password, configure, run, find} = await newUser('neomutt');
    await configure(`
        set folder = imaps://localhost:${ports.imapTls}/ spoolfile = +INBOX record = +Sent from = ${address}
        set imap_user = ${address} imap_pass = "${password}" imap_condstore = yes imap_qresync = yes
        set smtp_url = smtps://${address}@localhost:${ports.submissionTls} smtp_pass = "${password}"
        set ssl_ca_certificates_file = ${certFile} hostname = client.test header_cache = ~/cache
        set delete = yes confirmappend = no sleep_time = 0 sort = mailbox-order resolve = no`);

    const keys = '<first-entry><flag-message><last-entry><save-message>=Archive<enter><quit>';
    // neomutt needs a terminal, which `script` provides.
    await run('script', ['-qec', `neomutt -n -F config -e 'push "${keys}"'`, 'screen']);
    assert.deepEqual(await find('INBOX', 'ALL'), [1]);
    assert.deepEqual(await find('INBOX', 'FLAGGED'), [1]);
    assert.deepEqual(await find('Archive', 'SUBJECT second'), [1]);

    await run('neomutt', ['-n', '-F', 'config', '-s', 'Written in neomutt', 'reader@example.org'], 'Hello.\n');
    assert.match(String((await server.relay.takeMailTo('reader@example.org')).raw), /Subject: Written in neomutt/);
    assert.deepEqual(await find('Sent', 'ALL'), [1]);
});

test('ImapFlow reads, changes and waits for mail', async () => {
    const {address, password, imap, find} = await newUser('imapflow');
    const auth = {user: address, pass: password};
    const flow = new ImapFlow({
        host: '127.0.0.1',
        port: ports.imapTls,
        secure: true,
        tls: {ca: cert},
        auth,
        qresync: true,
        logger: false,
    });
    await flow.connect();
    assert.equal((await flow.list()).find(({specialUse}) => specialUse === '\\Junk').path, 'Spam');
    await flow.mailboxCreate('Entwürfe & Notizen');
    await flow.mailboxOpen('INBOX');

    const {source, envelope, bodyStructure} = await flow.fetchOne('1', {
        source: true,
        envelope: true,
        bodyStructure: true,
    });
    assert.deepEqual([source.toString('latin1'), envelope.subject, bodyStructure.type], [FIRST, 'first', 'text/plain']);
    await flow.messageFlagsAdd({body: 'grüße'}, ['Work']);
    assert.deepEqual((await flow.messageMove('1', 'Entwürfe & Notizen')).uidMap, new Map([[1, 1]]));
    assert.deepEqual(await find('"Entw&APw-rfe &- Notizen"', 'KEYWORD Work'), [1]);

    const [arrival, idling] = [once(flow, 'exists'), flow.idle()];
    await imap.append('INBOX', note('third'));
    assert.equal((await arrival)[0].count, 2);
    await Promise.all([flow.logout(), idling]);
});

test("Python's imaplib and poplib read mail", async () => {
    const {address, password, run} = await newUser('python');
    const script = path.join(import.meta.dirname, 'pythonClients.py');
    const copies = await run('python3', [script, JSON.stringify({address, password, ports, certFile})]);
    assert.deepEqual(JSON.parse(copies), Array(4).fill(FIRST));
});

test('mpop collects mail, which then lies in Trash', async () => {
    const {address, password, inHome, configure, run, find} = await newUser('mpop');
    await configure(`
        account default
        host localhost
        port ${ports.pop3}
        tls on
        tls_trust_file ${certFile}
        user ${address}
        password "${password}"
        pipelining on
        delivery mbox ~/collected`);
    await writeFile(inHome('collected'), '');
    await run('mpop', ['--file', 'config']);
    assert.match(await readFile(inHome('collected'), 'utf8'), /^\.Grüße$.*Subject: second/ms);
    assert.deepEqual([await find('INBOX', 'ALL'), await find('Trash', 'ALL')], [[], [1, 2]]);
});

test('msmtp sends over both kinds of TLS', async () => {
    const {address, password, configure, run, find} = await newUser('msmtp');
    await configure(`
        account default
        host localhost
        auth on
        tls on
        tls_trust_file ${certFile}
        from ${address}
        user ${address}
        password "${password}"`);
    for (const options of [[`--port=${ports.submission}`], [`--port=${ports.submissionTls}`, '--tls-starttls=off']]) {
        await run('msmtp', ['--file', 'config', ...options, 'pat@example.org'], 'Subject: by msmtp\n\nHello.\n');
        assert.equal((await server.relay.takeMailTo('pat@example.org')).from, address);
    }
    assert.deepEqual(await find('Sent', 'SUBJECT msmtp'), [1, 2]);
});
