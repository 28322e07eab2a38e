import {execFile, execFileSync} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {freePorts} from '../../support/ports.js';

const outputOf = (...command) => execFileSync(command[0], command.slice(1), {encoding: 'utf8'}).trim();

/** A PostgreSQL of the test's own, which it may crash. */
export async function startPrivatePostgres() {
    const folder = await mkdtemp(path.join(os.tmpdir(), 'letterlock-postgres-'));
    // PostgreSQL refuses to run as root.
    const user = process.getuid() === 0 && {
        uid: Number(outputOf('id', '-u', 'nobody')),
        gid: Number(outputOf('id', '-g', 'nobody')),
    };
    if (user) await chown(folder, user.uid, user.gid);

    const programs = outputOf('pg_config', '--bindir');
    const run = (name, ...words) =>
        promisify(execFile)(path.join(programs, name), ['-D', 'data', ...words], {cwd: folder, ...user});
    const [port] = await freePorts(1);
    const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`, 'start');
    // No checkpoint is written, so the next start recovers from the write-ahead log.
    const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

    await run('initdb', '-A', 'trust', '-U', 'letterlock', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
    await start();
    return {
        url: `postgres://letterlock@127.0.0.1:${port}/postgres`,
        start,
        crash,
        remove: () => crash().finally(() => rm(folder, {recursive: true})),
    };
}
