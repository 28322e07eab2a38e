import {createSocket} from 'node:dgram';
import {once} from 'node:events';

// RFC 1035 §4.1.1: a response, recursion desired and available, name error.
const NO_SUCH_NAME = 0x8183;

/** A DNS server that knows no name, so that a server process under test asks nobody else. */
export async function startEmptyDns() {
    const socket = createSocket('udp4', (question, {port, address}) => {
        question.writeUInt16BE(NO_SUCH_NAME, 2);
        socket.send(question, port, address);
    });
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    return {address: `127.0.0.1:${socket.address().port}`, close: () => socket.close()};
}
