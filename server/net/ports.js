import {once} from 'node:events';
import {MAX_CONNECTIONS_PER_PORT} from '../../common/limits.js';

// After a restart, every client comes back at the same moment.
const BACKLOG = 4096;

/**
 * Binds a protocol's port, named as in the settings, and its implicit-TLS twin if it has one and there is a
 * certificate: `imap` stands for IMAP_PORT and IMAP_TLS_PORT.
 * @param {(implicitTls: boolean) => import('node:net').Server} createServer
 * @returns the bound ports, such as `{imap, imapTls}`
 */
export async function bindPorts({settings, certificate}, protocol, createServer) {
    const hasTwin = certificate && `${protocol}TlsPort` in settings;
    const servers = [];
    const ports = {};
    try {
        for (const name of hasTwin ? [protocol, `${protocol}Tls`] : [protocol]) {
            const server = createServer(name !== protocol);
            servers.push(server);
            server.maxConnections = MAX_CONNECTIONS_PER_PORT;
            server.listen({host: settings.listenHost, port: settings[`${name}Port`], backlog: BACKLOG});
            await once(server, 'listening');
            ports[name] = server.address().port;
        }
    } catch (error) {
        servers.forEach((server) => server.close());
        throw error;
    }
    return ports;
}
