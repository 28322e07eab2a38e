// A STORE of many messages is answered before their rows are rewritten, which nobody may be able to tell.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {seededRandom} from '../../../bench/measure.js';
import {SECOND} from '../../../common/units.js';
import {FLAGGED} from '../../../server/mail/store/flagBits.js';
import {setFlagsIfCurrent} from '../../../server/mail/store/flags.js';
import {transact} from '../../../server/storage/database.js';
import {eventually} from '../../support/eventually.js';
import {connectImap, note} from '../../support/imap.js';
import {lines} from '../../support/lineClient.js';
import {OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {connectSubmission} from '../../support/submission.js';

const COUNT = 180;

let server, copy;
let accounts = 0;
before(async () => {
    server = await startTestServer();
    copy = await server.startCopy();
});
after(() => server.stop());

async function open({ports}, account, folder = 'INBOX') {
    const imap = await connectImap(ports.imap, account);
    await imap.ok(`SELECT ${folder}`);
    return imap;
}

async function fullInbox() {
    const account = await signUpForMail(server, `flagger${++accounts}`);
    const raws = Array.from({length: COUNT}, (_, at) => Buffer.from(note(`number ${at + 1}`)));
    return {account, ...(await account.append(...raws)), imap: await open(server, account)};
}

const audit = async () => (await server.ctx.callHooks('audit', server.ctx)).flat();

test('the API sees the flags at once, by each way of reading', async () => {
    const {account, ids, imap} = await fullInbox();
    const {api, path} = account;
    const {threadId} = await api.get(`/messages/${ids[0]}`);
    const {state} = await api.get(`${path}/changes`);
    const readers = [
        () => api.get(`/messages/${ids[0]}`),
        async () => (await account.list())[0],
        async () => (await api.get(`${path}/threads/${threadId}`)).items[0],
        async () => (await api.get(`${path}/changes?since=${state}`)).changed[0],
    ];
    for (const [at, read] of readers.entries()) {
        const starred = at % 2 === 0;
        await imap.ok(`STORE 1:* ${starred ? '+' : '-'}FLAGS.SILENT (\\Flagged)`);
        assert.equal((await read()).starred, starred);
    }
});

test('the rows are written within seconds though nobody reads them', async () => {
    const {folderId, imap} = await fullInbox();
    await imap.ok('STORE 1:* +FLAGS.SILENT (\\Flagged)');
    await server.advance(5 * SECOND);
    const {db} = server.ctx;
    assert.equal(await db.value(sql`select count(*) from messages where folder_id = ${folderId} and flags > 0`), COUNT);
    assert.equal(await db.value(sql`select count(*) from unwritten_flags`), 0);
});

test('a move that waited for the lock takes along the flags that were stored meanwhile', async () => {
    const {account, folderId, change, uids, imap} = await fullInbox();
    const edit = {uids: Int32Array.from(uids), flags: new Int32Array(COUNT).fill(FLAGGED), unread: 0};
    const isWaiting = sql`
        select exists (select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock')`;
    let moving;
    await transact(server.ctx, async (ctx) => {
        assert.ok(await setFlagsIfCurrent(ctx, account.actor, {id: folderId, change}, edit));
        moving = imap.ok('MOVE 1:* Archive');
        await eventually(() => server.ctx.db.value(isWaiting));
    });
    await moving;
    assert.equal((await (await open(copy, account, 'Archive')).search('SEARCH FLAGGED')).length, COUNT);
});

test("a client's own copy replaces a submitted one whose flags have just changed", async () => {
    const account = await signUpForMail(server, 'sender');
    const raw = lines(`From: ${account.address}`, 'Message-ID: <twin@client.test>', '', 'Hello.');
    await (await connectSubmission(server.ports.submission, account)).submit(OUTSIDER, raw);
    await account.settled((await account.list('sent'))[0].id);
    const imap = await open(server, account, 'Sent');
    await imap.append('Sent', ...Array.from({length: COUNT}, (_, at) => note(`number ${at + 1}`)));

    await imap.ok('STORE 1:* FLAGS.SILENT (\\Flagged)');
    await imap.append('Sent', raw);
    await imap.expect('STATUS Sent (MESSAGES UNSEEN)', `… (MESSAGES ${COUNT + 1} UNSEEN ${COUNT + 1})`, 'OK …');
});

test('large and small changes by two servers and the API end as if each had been written at once', async () => {
    const {account, ids, imap} = await fullInbox();
    const clients = [imap, await open(copy, account)];
    const model = new Map(ids.map((_, at) => [at + 1, new Set()]));
    const random = seededRandom(20_270_108);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const uidsWith = (flag) => [...model.keys()].filter((uid) => model.get(uid).has(flag));

    async function store(client, from, to) {
        const [sign, flag] = [pick(['+', '+', '-', '']), pick(['\\Seen', '\\Flagged'])];
        await client.ok(`UID STORE ${from}:${to} ${sign}FLAGS.SILENT (${flag})`);
        for (const [uid, flags] of model) {
            if (uid < from || uid > to) continue;
            if (!sign) flags.clear();
            flags[sign === '-' ? 'delete' : 'add'](flag);
        }
    }
    const storeMany = (client) => store(client, Math.ceil(random() * 10), COUNT - Math.floor(random() * 10));
    const steps = [
        storeMany,
        storeMany,
        storeMany,
        (client, uid) => store(client, uid, uid + 2),
        async (client, uid) => {
            await account.api.patch(`/messages/${ids[uid - 1]}`, {read: false});
            model.get(uid).delete('\\Seen');
        },
        async (client, uid) => {
            await client.ok(`UID MOVE ${uid} Archive`);
            assert.equal((await account.api.get(`/messages/${ids[uid - 1]}`)).read, model.get(uid).has('\\Seen'));
            model.delete(uid);
        },
    ];

    for (let step = 0; step < 80; step++) {
        await pick(steps)(pick(clients), pick([...model.keys()]));
        const witness = pick(clients);
        assert.deepEqual(await witness.search('UID SEARCH SEEN'), uidsWith('\\Seen'));
        assert.deepEqual(await witness.search('UID SEARCH FLAGGED'), uidsWith('\\Flagged'));
    }

    await imap.ok('UID STORE 1:* +FLAGS.SILENT (\\Answered)');
    const listing = async (client) => {
        await client.ok('NOOP');
        return (await client.ok('UID FETCH 1:* (FLAGS MODSEQ)')).filter((line) => line.includes('FETCH'));
    };
    const afterRestart = await listing(await open(await server.startCopy(), account));
    assert.equal(afterRestart.filter((line) => line.includes('\\Answered')).length, model.size);
    for (const client of clients) assert.deepEqual(await listing(client), afterRestart);
    assert.deepEqual(await audit(), []);
});

test('clients of two servers that each toggle a flag of their own at the same time lose no change', async () => {
    const {account, ids, imap} = await fullInbox();
    const flags = ['\\Seen', '\\Answered', '$Forwarded', 'Urgent'];
    const clients = await Promise.all(flags.map((_, at) => open(at % 2 ? copy : server, account)));
    const ROUNDS = 15;
    async function repeat(step) {
        for (let round = 0; round < ROUNDS; round++) await step(round);
    }
    const toggle = (client, flag) =>
        repeat(async (round) => {
            for (const uids of ['1:150', `151:${COUNT}`])
                await client.ok(`UID STORE ${uids} ${round % 2 ? '-' : '+'}FLAGS.SILENT (${flag})`);
        });
    await Promise.all([
        ...clients.map((client, at) => toggle(client, flags[at])),
        repeat((round) => account.api.patch(`/messages/${ids[50 + round]}`, {starred: true})),
        repeat((round) => imap.ok(`UID MOVE ${round + 1} Archive`)),
    ]);

    assert.deepEqual(await audit(), []);
    for (const client of [...clients, await open(await server.startCopy(), account)]) {
        const withAll = await client.search('UID SEARCH SEEN ANSWERED KEYWORD $Forwarded KEYWORD Urgent');
        const starred = await client.search('UID SEARCH FLAGGED');
        assert.deepEqual([withAll.length, starred.length], [COUNT - ROUNDS, ROUNDS]);
    }
});
