import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {KB} from '../../common/units.js';
import {signUpAt} from './accounts.js';

const MAIN = path.join(import.meta.dirname, '../../server/main.js');

/** Runs what `npm start` runs, as a process of its own, within `createSurroundings()`. */
export async function startServerProcess(surroundings, environment = {}) {
    const env = {PATH: process.env.PATH, ...surroundings.environment, ...environment};
    const child = spawn(process.execPath, [MAIN], {env, stdio: ['ignore', 'pipe', 'inherit']});
    const exited = once(child, 'exit');
    const logLines = [];

    const ports = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            logLines.push(line);
            if (line.includes('"ports"')) resolve(JSON.parse(line).ports);
        });
        exited.then(([code]) => reject(new Error(`The server ended with status ${code} before it listened.`)));
    });
    surroundings.relay.inboundPort = ports.smtp;
    const url = `${new URL(env.PUBLIC_URL).protocol}//127.0.0.1:${ports.http}`;

    return {
        url,
        ports,
        logLines,
        pid: child.pid,
        signUp: (local, fields) => signUpAt(url, local, fields),
        /** Resident memory in bytes, now and at its highest. Linux only. */
        async memory() {
            const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
            const read = (name) => Number(status.match(new RegExp(`${name}:\\s*(\\d+)`))[1]) * KB;
            return {current: read('VmRSS'), peak: read('VmHWM')};
        },
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            const [code] = await exited;
            return code;
        },
    };
}
