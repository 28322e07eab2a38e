// `npm run dev`: the real server with a stand-in relay and resolver, sample accounts, and Expo.
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {splitAddress} from '../common/addresses.js';
import {createLog} from '../server/log.js';
import {checkRecipient} from '../server/mail/arrival/receive.js';
import {realParts} from '../server/realParts.js';
import {readSettings} from '../server/settings.js';
import {startServer} from '../server/startServer.js';
import {StartupError} from '../server/storage/startupError.js';
import {devEnvironment, forgetEverything, ROOT} from './environment.js';
import {forwardPort, lanAddress} from './lan.js';
import {saveOutsideMail} from './outsideMail.js';
import {createDatabaseIfMissing} from './postgres.js';
import {startRelay} from './relay.js';
import {createResolver} from './resolver.js';
import {PASSPHRASE, PASSWORD, sampleAddresses, seedUnlessDone} from './seed.js';

const {values: flags} = parseArgs({
    options: {lan: {type: 'boolean'}, reset: {type: 'boolean'}, 'app-port': {type: 'string', default: '8081'}},
});

// A real relay asks the inbound port the same before it takes a recipient.
async function refuseUnknownUser(ctx, address) {
    if (!ctx.settings.mailDomains.includes(splitAddress(address.toLowerCase()).domain)) return null;
    return checkRecipient(ctx, address, 0).then(
        () => null,
        ({message}) => ({responseCode: 550, message}),
    );
}

async function startBackend(host) {
    const settings = readSettings(devEnvironment(host));
    await createDatabaseIfMissing(settings.databaseUrl);
    const relay = await startRelay({
        domains: settings.mailDomains,
        inboundPort: () => server.ctx.ports.smtp,
        onOutsideMail: saveOutsideMail,
        refuse: async (address) => refuseUnknownUser((await starting).ctx, address),
    });
    const starting = startServer({
        ...realParts({...settings, smtpRelayUrl: `smtp://127.0.0.1:${relay.port}`}),
        resolver: createResolver(),
        log: createLog(process.stderr, 'warn'),
    });
    const server = await starting;
    if (flags.lan) await forwardPort(host, server.ctx.ports.http);
    return server;
}

function startExpo(serverUrl) {
    const command = [
        path.join(ROOT, 'node_modules/expo/bin/cli'),
        'start',
        '--dev-client',
        '--port',
        flags['app-port'],
    ];
    return spawn(process.execPath, [...command, flags.lan ? '--lan' : '--localhost'], {
        cwd: ROOT,
        stdio: 'inherit',
        env: {EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...process.env, LETTERLOCK_SERVER_URL: serverUrl},
    });
}

async function main() {
    if (flags.reset) await forgetEverything();
    const server = await startBackend(flags.lan ? lanAddress() : '127.0.0.1');
    const {publicUrl, mailDomains} = server.ctx.settings;
    spawnSync(process.execPath, ['protected/build.js'], {cwd: ROOT, stdio: 'inherit'});
    await seedUnlessDone(server.ctx);

    console.log(`
Letterlock is running.

  App         http://localhost:${flags['app-port']}   (the first visit takes a minute to bundle)
  Server      ${publicUrl}
  Accounts    ${sampleAddresses(mailDomains).join('  ')}
  Password    ${PASSWORD}
  Passphrase  ${PASSPHRASE}
`);

    const expo = startExpo(publicUrl);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
    const [status] = await once(expo, 'exit');
    await server.stop();
    return status ?? 0;
}

try {
    process.exit(await main());
} catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
}
