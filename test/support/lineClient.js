import {once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

/** A raw connection to a port of this machine. Text is in binary strings, and reading past the end gives null. */
export async function connectLines(port, {ca} = {}) {
    let received = '';
    let isClosed = false;
    let wake;

    function attach(socket) {
        client.socket = socket.setNoDelay();
        socket.on('error', () => {});
        socket.on('data', (chunk) => {
            received += chunk.toString('latin1');
            wake?.();
        });
        socket.on('close', () => {
            isClosed = true;
            wake?.();
        });
        return once(socket, socket.encrypted ? 'secureConnect' : 'connect');
    }

    async function take(findLength, skipped) {
        let length;
        while ((length = findLength()) < 0) {
            if (isClosed) return null;
            await new Promise((resolve) => (wake = resolve));
        }
        const text = received.slice(0, length);
        received = received.slice(length + skipped);
        return text;
    }

    const client = {
        send: (text) => client.socket.write(text, 'latin1'),
        line: () => take(() => received.indexOf('\r\n'), 2),
        bytes: (count) => take(() => (received.length >= count ? count : -1), 0),
        ask(line) {
            client.send(`${line}\r\n`);
            return client.line();
        },
        startTls: (trusted) => attach(tls.connect({socket: client.socket, ca: trusted, servername: 'localhost'})),
        close: () => client.socket.destroy(),
    };
    await attach(ca ? tls.connect({port, host: '127.0.0.1', ca}) : net.connect(port, '127.0.0.1'));
    return client;
}

/** Text as the binary string of its UTF-8. */
export const binary = (text) => Buffer.from(text).toString('latin1');

/** Lines, each ended as on the wire. */
export const lines = (...texts) => texts.map((text) => `${text}\r\n`).join('');
