import {execFile} from 'node:child_process';
import {chmod, mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const GUIDE = path.join(import.meta.dirname, '../../docs/mail-relay.md');

const SERVICES = `
pickup unix n - n 60 1 pickup
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
flush unix n - n 1000? 0 flush
tlsmgr unix - - n 1000? 1 tlsmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
trace unix - - n - 0 bounce
verify unix - - n - 1 verify
proxymap unix - - n - - proxymap
smtp unix - - n - - smtp
relay unix - - n - - smtp
error unix - - n - - error
retry unix - - n - - error
anvil unix - - n - 1 anvil
scache unix - - n - 1 scache
postlog unix-dgram n - n - 1 postlogd
`;

export const needsRoot = {skip: process.getuid() !== 0 && 'only root can start Postfix'};

/** A private Postfix with the settings that the manual gives, listening on loopback alone, and asking no DNS. */
export async function startPostfix(port, settings) {
    const folder = await mkdtemp(path.join(os.tmpdir(), 'letterlock-postfix-'));
    const run = (program, ...words) => promisify(execFile)(`/usr/sbin/${program}`, ['-c', folder, ...words]);
    await chmod(folder, 0o755);
    await mkdir(`${folder}/queue`);
    await writeFile(`${folder}/main.cf`, /```ini\n(.*?)```/s.exec(await readFile(GUIDE, 'utf8'))[1]);
    await writeFile(`${folder}/master.cf`, `127.0.0.1:${port} inet n - n - - smtpd${SERVICES}`);
    const own = {
        queue_directory: `${folder}/queue`,
        data_directory: `${folder}/data`,
        maillog_file: `${folder}/log`,
        maillog_file_prefixes: folder,
        alias_maps: '',
        inet_protocols: 'ipv4',
        smtpd_peername_lookup: 'no',
        smtp_dns_support_level: 'disabled',
        ...settings,
    };
    await run('postconf', '-e', ...Object.entries(own).map((setting) => setting.join('=')));
    await run('postfix', 'start');
    return {
        async stop() {
            await run('postfix', 'stop');
            await rm(folder, {recursive: true});
        },
    };
}
