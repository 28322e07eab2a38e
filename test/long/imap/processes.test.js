import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import {measure, timeOnce} from '../../../bench/measure.js';
import * as limits from '../../../common/limits.js';
import {KB, MB, SECOND} from '../../../common/units.js';
import {connectImap, literal, note} from '../../support/imap.js';
import {lines} from '../../support/lineClient.js';
import {connectPop3} from '../../support/pop3.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {connectSubmission} from '../../support/submission.js';
import {createSurroundings} from '../../support/surroundings.js';

const SLOW_CLIENTS = 100;

let surroundings, server, port, ada, bystander;
before(async () => {
    surroundings = await createSurroundings();
    server = await startServerProcess(surroundings, {NODE_OPTIONS: '--max-old-space-size=512'});
    port = server.ports.imap;
    ada = await server.signUp('ada');
    bystander = await connectImap(port, await server.signUp('bystander'));
    await bystander.ok('SELECT INBOX');
});
after(() => server.stop().then(surroundings.remove));

const many = (count, make) => pLimit(10).map([...Array(count).keys()], make);

async function open(folder, at = port) {
    const imap = await connectImap(at, ada);
    await imap.run(`CREATE ${folder}`);
    await imap.ok(`SELECT ${folder}`);
    return imap;
}

/** Runs `work` while another user keeps asking, and reports their longest wait. */
async function beside(t, work) {
    let isBusy = true;
    let longest = 0;
    const asking = (async () => {
        while (isBusy) {
            longest = Math.max(longest, await timeOnce(() => bystander.ok('NOOP')));
            await sleep(10);
        }
    })();
    await Promise.all([work().finally(() => (isBusy = false)), asking]);
    t.diagnostic(
        `Another user waited ${Math.round(longest)} ms at most; peak memory ${Math.round((await server.memory()).peak / MB)} MB`,
    );
}

test('mail stored by one process wakes IDLE in another, which says goodbye when it stops', async (t) => {
    const other = await startServerProcess(surroundings);
    t.after(() => other.stop());
    const [writer, idler] = [await open('Waking'), await open('Waking', other.ports.imap)];
    await idler.ask('t IDLE');
    const {median, p95} = await measure(async (run) => {
        const [news] = await Promise.all([idler.line(), writer.append('Waking', note(run))]);
        assert.equal(news, `* ${run + 1} EXISTS`);
    });
    t.diagnostic(`From APPEND to EXISTS: median ${median.toFixed(1)} ms, 95th percentile ${p95.toFixed(1)} ms`);

    assert.equal(await other.stop(), 0);
    assert.deepEqual(await idler.answer(), ['* BYE The server is restarting.', 'CLOSED']);
});

test('clients that stop reading or sending hold little memory', (t) =>
    beside(t, async () => {
        const imap = await open('Slow');
        await imap.append('Slow', note('blob', 'x'.repeat(20 * MB)), note('inline', 'x'.repeat(100 * KB)));
        for (let doublings = 0; doublings < 10; doublings++) await imap.ok('COPY 2:* Slow');
        const memoryBefore = (await server.memory()).current;

        const commands = ['FETCH 1 BODY.PEEK[]', 'FETCH 2:* BODY.PEEK[]', `APPEND Slow {${60 * MB}}`];
        const stalled = await many(SLOW_CLIENTS, async (number) => {
            const client = await open('Slow');
            const isAsked = (await client.ask(`t ${commands[number % commands.length]}`)).startsWith('+');
            if (isAsked) await new Promise((sent) => client.socket.write(Buffer.alloc(10 * MB), sent));
            client.socket.pause();
            return client;
        });
        await imap.ok('FETCH 2:* BODY.PEEK[]');
        const perClient = ((await server.memory()).current - memoryBefore) / SLOW_CLIENTS;
        t.diagnostic(`${(perClient / MB).toFixed(1)} MB for each stalled client`);
        stalled.forEach((client) => client.close());
        assert.ok(perClient < 5 * MB);
    }));

test('the largest message passes through every protocol, and a larger one is refused', (t) =>
    beside(t, async () => {
        const header = lines(`From: ${ada.address}`, 'Content-Transfer-Encoding: quoted-printable', '');
        const tail = lines('', 'needle');
        const raw = header.padEnd(limits.MAX_MESSAGE_BYTES - tail.length, lines('=C3=A9'.repeat(12))) + tail;
        const imap = await open('INBOX');
        await imap.append('INBOX', raw);
        assert.deepEqual(await imap.search('SEARCH BODY needle'), [1]);
        assert.ok((await imap.ok('FETCH 1 BODY.PEEK[]'))[0].includes(raw));
        assert.ok((await (await connectPop3(server.ports.pop3, ada)).multiline('RETR 1')) === raw);

        await imap.expect(`APPEND INBOX {${raw.length + 1}}`, 'NO [TOOBIG] …');
        const smtp = await connectSubmission(server.ports.submission, ada);
        await assert.rejects(smtp.submit('pat@example.org', raw + tail), /552/);
    }));

test('mail made to be costly is stored or refused, and can then be fetched and searched', async (t) => {
    const nearlyAll = (unit) => unit.repeat((limits.MAX_HEADER_BYTES - KB) / unit.length);
    const messages = {
        addresses: `To: ${nearlyAll('a@b,')}\r\n\r\n`,
        fields: `${nearlyAll('To:\r\n')}\r\n`,
        'encoded words': `Subject: ${nearlyAll('=?utf-8?q?a?= ')}\r\n\r\n`,
        'broken words': `X-Note: ${nearlyAll('=?a?q?')}\r\n\r\n`,
        'attached addresses': `Content-Type: message/rfc822\r\n\r\nFrom: ${'a,'.repeat(10 * MB)}\r\n\r\n`,
        nesting: 'Content-Type: message/rfc822\r\n\r\n'.repeat(100_000),
        parts: `Content-Type: multipart/mixed; boundary=b\r\n\r\n${'--b\r\n\r\n'.repeat(MB)}`,
    };
    for (const [name, raw] of Object.entries(messages)) {
        const imap = await open(`"${name}"`);
        await t.test(name, (t) =>
            beside(t, async () => {
                assert.match((await imap.run(`APPEND "${name}" ${literal(raw)}`)).at(-1), /^(OK|NO \[TOOBIG\])/);
                await imap.ok('UID FETCH 1 (ENVELOPE BODYSTRUCTURE BODY.PEEK[HEADER.FIELDS (To)])');
                await imap.ok('SEARCH OR TO nobody TEXT nothing');
            }),
        );
    }
});

test('one account cannot take all connections', async () => {
    const account = await server.signUp('greedy');
    const clients = await many(limits.MAX_CONNECTIONS_PER_ACCOUNT, () => connectImap(port, account));
    await assert.rejects(connectImap(port, account), /NO \[LIMIT\]/);
    await open('INBOX');
    clients.forEach((client) => client.close());
});

test('connections that never sign in give way to new ones, and are closed however much they send', async () => {
    const oldest = await connectImap(port);
    const [trickling] = (await many(limits.MAX_ANONYMOUS_CONNECTIONS, () => connectImap(port))).slice(-1);
    assert.equal(await oldest.line(), null);
    await open('INBOX');

    const trickle = setInterval(() => trickling.send('x'), SECOND);
    const farewell = await trickling.answer().finally(() => clearInterval(trickle));
    assert.deepEqual(farewell, ['* BYE Signing in took too long.', 'CLOSED']);
});
