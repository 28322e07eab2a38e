import {sendBySmtp} from '../../dev/relay.js';
import {createResolver} from '../../dev/resolver.js';
import {authenticateToken} from '../../server/accounts/sessions.js';
import {createLog} from '../../server/log.js';
import {readSettings} from '../../server/settings.js';
import {startServer} from '../../server/startServer.js';
import {signUpAt} from './accounts.js';
import {createClient} from './client.js';
import {createSurroundings} from './surroundings.js';

const ERROR_LEVEL = 50;

/**
 * Starts the real server in this process, on a database of its own, with a clock that tests can move.
 * @param {object} environment settings to add or override, by their names in the environment
 * @param {{surroundings?: object, time?: number}} earlier what the server finds at its start, and when that is
 */
export async function startTestServer(environment = {}, earlier = {}) {
    const {surroundings = await createSurroundings(), time} = earlier;
    const resolver = createResolver();
    const running = [];
    const logLines = [];
    const log = createLog({
        write(line) {
            logLines.push(line);
            if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
        },
    });
    let clockOffset = time ? time - Date.now() : 0;
    const clock = {now: () => new Date(Date.now() + clockOffset)};

    async function startCopy() {
        const settings = readSettings({...surroundings.environment, ...environment});
        const {ctx, stop} = await startServer({settings, clock, resolver, log});
        const url = `${settings.publicUrl}:${ctx.ports.http}`;
        running.push({ctx, stop, url});
        // The port is known only now.
        settings.publicUrl = running[0].url;
        return {ctx, url, ports: ctx.ports, api: createClient(url)};
    }

    const first = await startCopy().catch(async (error) => {
        await surroundings.remove();
        throw error;
    });
    surroundings.relay.inboundPort = first.ports.smtp;

    return {
        ...first,
        environment: {...surroundings.environment, ...environment},
        relay: surroundings.relay,
        resolver,
        clock,
        logLines,
        /** Another server on the same database and blobs, as on a second machine. */
        startCopy,
        /** An account, with its `api` client and the `actor` that feature functions take. */
        async signUp(local, fields) {
            const account = await signUpAt(first.url, local, fields);
            return {...account, actor: await authenticateToken(first.ctx, account.token)};
        },
        /** Delivers `{from, to, raw}` to the inbound SMTP port. */
        receive: (mail) => sendBySmtp(first.ports.smtp, mail),
        /** Moves the clock forward, and runs all timed work. */
        async advance(milliseconds) {
            clockOffset += milliseconds;
            await Promise.all(running.map(({ctx}) => ctx.timedWork.runAll()));
        },
        async stop() {
            await Promise.all(running.map(({stop}) => stop()));
            await surroundings.remove();
        },
    };
}
