import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {seededRandom} from '../../../bench/measure.js';
import {DAY} from '../../../common/units.js';
import {connectImap, literal, note} from '../../support/imap.js';
import {startTestServer} from '../../support/server.js';

let server, copy, ada;
before(async () => {
    server = await startTestServer();
    copy = await server.startCopy();
    ada = await server.signUp('ada');
});
after(() => server.stop());

async function open(folder, {ports} = server) {
    const imap = await connectImap(ports.imap, ada);
    await imap.ok(`SELECT ${folder}`);
    return imap;
}

/** Two clients of a new folder, each on a server of its own. */
async function twoClients(folder, count) {
    const first = await connectImap(server.ports.imap, ada);
    await first.ok(`CREATE ${folder}`);
    await first.append(folder, ...Array.from({length: count}, (_, at) => note(`number ${at + 1}`)));
    await first.ok(`SELECT ${folder}`);
    return [first, await open(folder, copy)];
}

async function remove(imap, uids) {
    await imap.ok(`UID STORE ${uids} +FLAGS.SILENT (\\Deleted)`);
    return imap.run('EXPUNGE');
}

async function stateOf(imap, folder) {
    const status = (await imap.ok(`STATUS ${folder} (UIDVALIDITY HIGHESTMODSEQ)`)).at(-1);
    const [validity, change] = status.match(/\d+/g).map(Number);
    return {validity, change};
}

test('numbers hold until the client may be told of a removal', async () => {
    const [mine, other] = await twoClients('Numbers', 3);
    await remove(other, '2');
    await other.append('Numbers', note('number 4'));

    await mine.expect('FETCH 2:3 UID', '* 4 EXISTS', '* 2 FETCH (UID 2)', '* 3 FETCH (UID 3)', 'OK [EXPUNGEISSUED] …');
    await mine.expect('FETCH 2:3 RFC822.SIZE', '* 3 FETCH (RFC822.SIZE …)', 'OK [EXPUNGEISSUED] …');
    await mine.expect('SEARCH 2:4', '* SEARCH 3 4', 'OK …');
    await mine.expect('UID SEARCH 3', '* SEARCH 3', 'OK …');
    await mine.expect('STORE 3 +FLAGS (\\Seen)', '* 3 FETCH (FLAGS (\\Seen))', 'OK …');
    await mine.expect('NOOP', '* 2 EXPUNGE', 'OK …');
    await mine.expect('FETCH 2 (UID FLAGS)', '* 2 FETCH (UID 3 FLAGS (\\Seen))', 'OK …');
    await other.expect('NOOP', '* 2 FETCH (UID 3 FLAGS (\\Seen))', 'OK …');
});

test('a long list that is asked for again shows every change, from either process', async () => {
    const [mine, other] = await twoClients('Relisted', 100);
    const flags = new Map(Array.from({length: 100}, (_, at) => [at + 1, '']));
    async function check(imap, shown = flags) {
        const lines = [...shown].map(([uid, names], at) => `* ${at + 1} FETCH (UID ${uid} FLAGS (${names}))`);
        for (const from of [1, 1, 20, 20]) {
            assert.deepEqual(await imap.ok(`FETCH ${from}:* (UID FLAGS)`), lines.slice(from - 1));
        }
    }
    async function checkAfter(change) {
        await change;
        await mine.ok('NOOP');
        await check(mine);
    }
    await check(mine);
    flags.set(50, '\\Seen');
    await checkAfter(mine.ok('STORE 50 +FLAGS.SILENT (\\Seen)'));
    flags.set(51, 'Before');
    await checkAfter(other.ok('STORE 51 +FLAGS (Before)'));
    const label = (await ada.api.get('/labels?scope=mail')).items.find(({name}) => name === 'Before');
    flags.set(51, 'After');
    await checkAfter(ada.api.patch(`/labels/${label.id}`, {name: 'After'}));
    flags.set(101, '');
    await checkAfter(mine.append('Relisted', note('number 101')));

    const behind = await open('Relisted');
    const shownBehind = new Map(flags).set(5, '\\Deleted').set(60, '\\Deleted');
    [5, 60].forEach((uid) => flags.delete(uid));
    await checkAfter(remove(other, '5,60'));
    await check(behind, shownBehind);
    await check(mine);

    for (const text of ['Fr', 'From']) {
        const [first] = await mine.ok(`FETCH 1:* BODY.PEEK[HEADER]<0.${text.length}>`);
        assert.equal(first, `* 1 FETCH (BODY[HEADER]<0> {${text.length}}\r\n${text})`);
    }
});

test('both processes describe appended messages alike', async () => {
    const [mine, other] = await twoClients('Alike', 1);
    await mine.ok(
        `APPEND Alike (\\Draft) "02-Mar-1969 04:05:06 +0700" ${literal(note('old'))} ${literal(note('newer'))}`,
    );
    await other.ok('NOOP');
    const fetch = 'FETCH 1:3 (UID FLAGS MODSEQ INTERNALDATE RFC822.SIZE BODY.PEEK[])';
    assert.deepEqual(await mine.ok(fetch), await other.ok(fetch));
});

test("a silent STORE does not hide another client's change", async () => {
    const [mine, other] = await twoClients('Silent', 1);
    await other.ok('STORE 1 +FLAGS (\\Flagged)');
    await mine.expect('STORE 1 +FLAGS.SILENT (\\Seen)', '* 1 FETCH (UID 1 FLAGS (\\Flagged \\Seen))', 'OK …');
});

test('IDLE hears of deliveries and of the app, also through another process', async () => {
    const imap = await open('INBOX', copy);
    assert.match(await imap.ask('t IDLE'), /^\+ /);
    await server.receive({from: 'pat@example.org', to: [ada.address], raw: note('news')});
    assert.equal(await imap.line(), '* 1 EXISTS');

    const [mailbox] = (await ada.api.get('/mailboxes')).items;
    const [{id}] = (await ada.api.get(`/mailboxes/${mailbox.id}/messages?folder=inbox`)).items;
    await ada.api.patch(`/messages/${id}`, {read: true, starred: true});
    assert.equal(await imap.line(), '* 1 FETCH (UID 1 FLAGS (\\Flagged \\Seen))');
    await ada.api.delete(`/messages/${id}`);
    assert.equal(await imap.line(), '* 1 EXPUNGE');
    assert.equal(await imap.ask('done'), 't OK Done.');
});

test('DONE and the next commands in one packet are all answered, as iOS sends them', async () => {
    const [imap] = await twoClients('Packet', 1);
    await imap.ask('a IDLE');
    imap.send('DONE\r\nb UID FETCH 1 UID\r\nc NOOP\r\nt LOGOUT\r\n');
    assert.deepEqual(await imap.answer(), [
        'a OK Done.',
        '* 1 FETCH (UID 1)',
        'b OK Done.',
        'c OK Done.',
        '* BYE Goodbye.',
        'OK Done.',
    ]);
    assert.equal(await imap.line(), null);
});

test('CONDSTORE finds what changed, and refuses to overwrite it', async () => {
    const [mine, other] = await twoClients('Conditional', 3);
    const {change} = await stateOf(mine, 'Conditional');
    await other.ok('STORE 2 +FLAGS (\\Flagged)');
    await other.ok('STORE 2 +FLAGS (\\Flagged)');

    await mine.expect(
        `UID FETCH 1:* FLAGS (CHANGEDSINCE ${change})`,
        `* 2 FETCH (UID 2 FLAGS (\\Flagged) MODSEQ (${change + 1}))`,
        'OK …',
    );
    await mine.expect(
        `SEARCH MODSEQ "/flags/\\\\draft" all ${change + 1}`,
        `* SEARCH 2 (MODSEQ ${change + 1})`,
        'OK …',
    );
    await mine.expect(
        `STORE 1:2 (UNCHANGEDSINCE ${change}) +FLAGS.SILENT (\\Seen)`,
        `* 1 FETCH (UID 1 MODSEQ (${change + 2}))`,
        'OK [MODIFIED 2] …',
    );
    await mine.expect('STORE 3 (UNCHANGEDSINCE 0) +FLAGS.SILENT (\\Seen)', 'OK [MODIFIED 3] …');
    await mine.expect(
        `STORE 3 (UNCHANGEDSINCE ${change}) -FLAGS.SILENT (\\Seen)`,
        `* 3 FETCH (UID 3 MODSEQ (${change}))`,
        'OK …',
    );
    await mine.expect('SEARCH RETURN (MAX) MODSEQ 1', `* ESEARCH (TAG "t") MAX 3 MODSEQ ${change}`, 'OK …');
    assert.deepEqual(await mine.search('SEARCH SEEN'), [1]);
});

test('ten connections that change a folder at once end with the same view, and the audit is clean', async () => {
    await twoClients('Busy', 1);
    const clients = await Promise.all(Array.from({length: 10}, (_, at) => open('Busy', at % 2 ? copy : server)));

    // Each client keeps its view only from what it is told, as a real one does.
    const runners = clients.map((imap) => {
        const view = [{}];
        async function run(command) {
            for (const line of await imap.ok(command)) {
                const [, number, kind] = /^\* (\d+) (\w+)/.exec(line) ?? [];
                if (kind === 'EXISTS') assert.ok(number >= view.length);
                while (kind === 'EXISTS' && view.length < number) view.push({});
                if (kind === 'EXPUNGE') assert.equal(view.splice(number - 1, 1).length, 1);
                if (kind !== 'FETCH') continue;
                const message = view[number - 1];
                const uid = /UID (\d+)/.exec(line)?.[1] ?? message.uid;
                assert.equal(uid, (message.uid ??= uid));
                message.flags = /FLAGS \((.*?)\)/.exec(line)[1];
            }
            const unknown = view.findIndex(({uid}) => !uid);
            if (unknown >= 0) await run(`FETCH ${unknown + 1}:* (UID FLAGS)`);
        }
        return {view, run};
    });

    await Promise.all(
        runners.map(async ({view, run}, seed) => {
            const random = seededRandom(seed * 7919);
            const pick = (list) => list[Math.floor(random() * list.length)];
            for (let step = 0; step < 25; step++) {
                const append = `APPEND Busy ${literal(note(`${seed} ${step}`, 'x'.repeat(step % 10 ? 10 : 200_000)))}`;
                const number = Math.ceil(random() * view.length);
                const changes = [
                    `STORE ${number}:* ${pick(['+', '-', ''])}FLAGS (${pick(['\\Seen', '\\Flagged', 'Work'])})`,
                    `STORE ${number} +FLAGS (\\Deleted)`,
                    `MOVE ${number} ${pick(['Archive', 'Busy'])}`,
                    `COPY ${number} Busy`,
                    'EXPUNGE',
                ];
                await run(view.length === 0 ? append : pick([append, append, ...changes]));
            }
        }),
    );

    const truth = await (await open('Busy', await server.startCopy())).ok('UID FETCH 1:* FLAGS');
    assert.ok(truth.length > 10);
    for (const {view, run} of runners) {
        await run('NOOP');
        assert.deepEqual(
            view.map(({uid, flags}, at) => `* ${at + 1} FETCH (UID ${uid} FLAGS (${flags}))`),
            truth,
        );
    }
    assert.deepEqual((await server.ctx.callHooks('audit', server.ctx)).flat(), []);
});

test('QRESYNC brings a returning client up to date, even after the tombstones are gone', async () => {
    const [mine, other] = await twoClients('Resync', 5);
    await remove(other, '1');
    const {validity, change} = await stateOf(other, 'Resync');
    await remove(other, '4:5');
    await other.ok('UID STORE 3 +FLAGS (\\Seen)');
    const select = async (parameters) =>
        (await mine.ok(`SELECT Resync (QRESYNC (${parameters}))`)).filter((line) => /VANISHED|FETCH/.test(line));
    const seen = `* 2 FETCH (UID 3 MODSEQ (${change + 3}) FLAGS (\\Seen))`;

    await mine.expect(`SELECT Resync (QRESYNC (${validity} ${change}))`, 'BAD …');
    await mine.ok('UNSELECT');
    await mine.expect('ENABLE QRESYNC UNKNOWN', '* ENABLED QRESYNC', 'OK …');
    assert.deepEqual(await select(`${validity} ${change}`), ['* VANISHED (EARLIER) 4:5', seen]);
    assert.deepEqual(await select(`${validity} ${change} 1:2,4 (1 2)`), ['* VANISHED (EARLIER) 4']);
    assert.deepEqual(await select(`${validity + 1} ${change}`), []);
    await mine.expect(
        `UID FETCH 1:* UID (CHANGEDSINCE ${change} VANISHED)`,
        '* VANISHED (EARLIER) 4:5',
        '* 2 FETCH …',
        'OK …',
    );
    assert.deepEqual(await remove(mine, '2'), ['* VANISHED 2', `OK [HIGHESTMODSEQ ${change + 5}] Done.`]);

    await remove(other, '3');
    await server.advance(400 * DAY);
    assert.equal(await server.ctx.db.value(sql`select count(*) from tombstones`), 0);
    await mine.expect('NOOP', '* VANISHED 3', 'OK …');
    assert.deepEqual(await select(`${validity} ${change}`), ['* VANISHED (EARLIER) 1:5']);
});
