import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmod, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import os from 'node:os';
import path from 'node:path';

const PROGRAM = process.env.DOVECOT_IMAP ?? '/usr/lib/dovecot/imap';
const NOBODY = 65534;

/** Serves one signed-in, empty Dovecot account on a port: each connection gets an `imap` process of its own. */
export async function startDovecot() {
    const home = await mkdtemp(path.join(os.tmpdir(), 'letterlock-dovecot-'));
    const config = path.join(home, 'dovecot.conf');
    const settings = {mail_location: 'sdbox:~/mail', mail_fsync: 'never', ssl: 'no', stats_writer_socket_path: ''};
    await writeFile(
        config,
        Object.entries(settings).map(([name, value]) => `${name} = ${value}\n`),
    );

    // Dovecot refuses to run as root.
    const user = process.getuid() === 0 ? {uid: NOBODY, gid: NOBODY} : {};
    if (user.uid) await chmod(home, 0o777);

    const children = [];
    const server = createServer({pauseOnConnect: true, noDelay: true}, (socket) => {
        const env = {USER: 'ada', HOME: home, TZ: 'UTC'};
        const child = spawn(PROGRAM, ['-c', config], {...user, env, stdio: [socket, socket, 'ignore']});
        children.push({child, exited: once(child, 'exit')});
        socket.destroy();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        port: server.address().port,
        async stop() {
            server.close();
            children.forEach(({child}) => child.kill('SIGKILL'));
            await Promise.all(children.map(({exited}) => exited));
            await rm(home, {recursive: true});
        },
    };
}
