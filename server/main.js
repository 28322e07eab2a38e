import {realParts} from './realParts.js';
import {readSettings} from './settings.js';
import {startServer} from './startServer.js';
import {StartupError} from './storage/startupError.js';

try {
    const parts = realParts(readSettings(process.env));
    const server = await startServer(parts);
    parts.log.info({ports: server.ctx.ports}, 'Letterlock is listening');

    // One forgotten promise must not end every user's connections.
    process.on('unhandledRejection', (err) => parts.log.error({err}, 'unhandled rejection'));
    process.on('SIGHUP', () => server.ctx.certificate?.reload());
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => server.stop().then(() => process.exit(0)));
    }
} catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
}
