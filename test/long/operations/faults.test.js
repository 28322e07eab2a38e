import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {statfsSync} from 'node:fs';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {GB, MINUTE, SECOND} from '../../../common/units.js';
import {runAdmin} from '../../support/admin.js';
import {eventually} from '../../support/eventually.js';
import {freePorts} from '../../support/ports.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';
import {everyMessage, expectMail, expectStored, startMixedLoad} from './mixedLoad.js';
import {startPrivatePostgres} from './privatePostgres.js';

const KILLS = 50;
const canMount = process.platform === 'linux' && process.getuid() === 0;

test('under mixed load, faults lose nothing that was acknowledged', async (t) => {
    const surroundings = await createSurroundings();
    const postgres = await startPrivatePostgres();
    const [HTTP_PORT, SMTP_PORT, IMAP_PORT] = await freePorts(3);
    const environment = {
        ...surroundings.environment,
        DATABASE_URL: postgres.url,
        DAILY_RECIPIENTS: 1e6,
        HTTP_PORT,
        SMTP_PORT,
        IMAP_PORT,
    };
    const disk = environment.DATA_DIR;
    const resizeDisk = (bytes) => execFileSync('mount', ['-o', `remount,size=${bytes}`, disk]);
    if (canMount) execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${4 * GB}`, 'tmpfs', disk]);

    let server = await startServerProcess(surroundings, environment);
    const [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
    const load = startMixedLoad({ports: server.ports, ada, ben});
    t.after(async () => {
        await load.stop();
        await server.stop();
        await postgres.remove();
        if (canMount) execFileSync('umount', [disk]);
        await surroundings.remove();
    });

    async function expectEveryWriterToGetThrough() {
        const before = Object.values(load.acknowledged).map((ids) => ids.length);
        await eventually(
            () => Object.values(load.acknowledged).every((ids, index) => ids.length > before[index]),
            MINUTE,
        );
    }

    async function expectTemporaryRefusals() {
        const from = load.refusals.length;
        const refused = (wanted, code) =>
            load.refusals.slice(from).some((it) => it.kind === wanted && it.code === code);
        await eventually(() => refused('smtp', 451) && refused('file', 503), MINUTE);
    }

    await t.test(`the server is killed ${KILLS} times`, async () => {
        for (let kill = 0; kill < KILLS; kill++) {
            await sleep(randomInt(200, 1500));
            await server.stop('SIGKILL');
            server = await startServerProcess(surroundings, environment);
        }
        await expectEveryWriterToGetThrough();
    });

    await t.test('PostgreSQL crashes, and the server recovers by itself', async () => {
        for (let crash = 0; crash < 3; crash++) {
            await postgres.crash();
            await expectTemporaryRefusals().finally(postgres.start);
            await expectEveryWriterToGetThrough();
        }
    });

    await t.test('the relay is away, and mail waits', async () => {
        await surroundings.relay.stop();
        await expectEveryWriterToGetThrough();
        await sleep(2 * SECOND);
        assert.equal((await ada.api.get(`/messages/${load.acknowledged.send.at(-1)}`)).status, 'queued');
        await surroundings.relay.start();
    });

    await t.test('the blob disk fills up', {skip: !canMount && 'mounting a small disk needs root'}, async () => {
        const {blocks, bfree, bsize} = statfsSync(disk);
        resizeDisk((blocks - bfree + 1000) * bsize);
        await expectTemporaryRefusals().finally(() => resizeDisk(4 * GB));
        await expectEveryWriterToGetThrough();
    });

    await t.test('everything acknowledged is there once and whole, and the audit is clean', async () => {
        await load.stop();
        await eventually(async () => {
            await sleep(SECOND);
            return (await everyMessage(ada.api, 'sent')).every(({status}) => status === 'sent');
        }, 10 * MINUTE);

        await expectStored(server.url, ada, load.acknowledged);
        await expectMail(ben.api, 'inbox', load.acknowledged.send);
        assert.deepEqual(
            load.refusals.filter(({kind, code}) => kind === 'smtp' && code >= 500),
            [],
        );
        assert.deepEqual(await runAdmin(environment, 'audit'), {status: 0, output: 'The store is consistent.\n'});
        t.diagnostic(`${Object.values(load.acknowledged).flat().length} writes were acknowledged`);
    });
});
