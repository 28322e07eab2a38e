import {createServer} from 'node:net';
import {MAX_FAULTY_COMMANDS} from '../../common/limits.js';
import {MINUTE} from '../../common/units.js';
import {createAdmission} from './admission.js';
import {Connection} from './connection.js';
import {Hangup} from './input.js';
import {bindPorts} from './ports.js';

// Keep-alive probes stop routers from forgetting an idle connection. Half-open lets a script send all and then read.
const SOCKET_OPTIONS = {noDelay: true, allowHalfOpen: true, keepAlive: true, keepAliveInitialDelay: 2 * MINUTE};

/**
 * Listens for IMAP or POP3, with STARTTLS on one port and implicit TLS on the other.
 * @param {(ctx, connection: Connection) => {isOver: boolean}} options.greet writes the greeting and makes a session
 * @param {(session) => Promise<Refusal | null>} options.answerCommand reads one command and writes its answer
 * @param {(reason: string) => string} options.farewell the line that tells a client why we hang up
 */
export async function listenForLines(ctx, protocol, {idleTime, greet, answerCommand, farewell}) {
    const admission = createAdmission();
    const conversations = new Map();
    const servers = [];

    async function converse(connection) {
        const session = greet(ctx, connection);
        for (let faults = 0; !session.isOver;) {
            await connection.flush();
            const refusal = await answerCommand(session);
            if (refusal?.code === 'signed_out') connection.hangUpOnRevoked();
            faults = refusal?.code === 'syntax' ? faults + 1 : 0;
            if (faults === MAX_FAULTY_COMMANDS) connection.hangUp('Too many faulty commands.');
        }
    }

    async function serve(connection) {
        try {
            await converse(connection);
        } catch (err) {
            if (!(err instanceof Hangup)) ctx.log.error({err, protocol}, 'a connection failed');
            else if (err.message) connection.output.text(farewell(err.message));
        }
        connection.end();
        conversations.delete(connection);
    }

    const ports = await bindPorts(ctx, protocol, (implicitTls) => {
        const server = createServer(SOCKET_OPTIONS, (socket) => {
            admission.admit(socket);
            const connection = new Connection(ctx, socket, {admission, idleTime});
            if (implicitTls) connection.startTls();
            conversations.set(connection, serve(connection));
        });
        server.once('listening', () => server.on('error', (err) => ctx.log.warn({err}, 'cannot accept a connection')));
        servers.push(server);
        return server;
    });

    return {
        ports,
        async close() {
            servers.forEach((server) => server.close());
            for (const connection of conversations.keys()) connection.hangUp('The server is restarting.');
            await Promise.all(conversations.values());
        },
    };
}
