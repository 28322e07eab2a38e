import assert from 'node:assert/strict';
import {exec} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {MINUTE} from '../../../common/units.js';
import {runAdmin} from '../../support/admin.js';
import {eventually} from '../../support/eventually.js';
import {connectImap, note} from '../../support/imap.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';
import {expectStored, startMixedLoad} from './mixedLoad.js';

const MANUAL = path.join(import.meta.dirname, '../../../docs/operations.md');

test("a backup taken under load with the manual's commands restores whole", async (t) => {
    const [original, restored] = [await createSurroundings(), await createSurroundings()];
    const folder = await mkdtemp(path.join(os.tmpdir(), 'letterlock-backup-'));
    const servers = [await startServerProcess(original)];
    const [ada, ben] = await Promise.all([servers[0].signUp('ada'), servers[0].signUp('ben')]);
    const load = startMixedLoad({ports: servers[0].ports, ada, ben});
    t.after(async () => {
        await load.stop();
        await Promise.all(servers.map((server) => server.stop()));
        await Promise.all([original.remove(), restored.remove(), rm(folder, {recursive: true})]);
    });

    const manual = await readFile(MANUAL, 'utf8');
    function follow(title, {environment}) {
        const commands = manual.match(new RegExp(`^# ${title}\n([^\`]*)`, 'm'))[1];
        return promisify(exec)(`set -e\n${commands}`, {cwd: folder, env: {PATH: process.env.PATH, ...environment}});
    }

    await eventually(() => Object.values(load.acknowledged).every((ids) => ids.length >= 30), 2 * MINUTE);
    const beforeBackup = structuredClone(load.acknowledged);
    await follow('Back up', original);
    await load.stop();

    restored.environment.SECRET_KEY = original.environment.SECRET_KEY;
    await follow('Restore', restored);
    await runAdmin(restored.environment, 'after-restore');
    assert.equal((await runAdmin(restored.environment, 'audit')).output, 'The store is consistent.\n');
    servers.push(await startServerProcess(restored));
    await expectStored(servers[1].url, ada, beforeBackup);

    const validities = new Set();
    for (const {ports} of servers) {
        const imap = await connectImap(ports.imap, ada);
        validities.add((await imap.ok('STATUS INBOX (UIDVALIDITY)'))[0]);
        await imap.append('INBOX', note('After the restore'));
    }
    assert.equal(validities.size, 2);
});
