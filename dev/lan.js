import {once} from 'node:events';
import net from 'node:net';
import os from 'node:os';
import {pipeline} from 'node:stream';
import {StartupError} from '../server/storage/startupError.js';

/** This machine's address on the local network, or the one in LAN_ADDRESS. */
export function lanAddress() {
    const found = Object.values(os.networkInterfaces())
        .flat()
        .find(({family, internal}) => family === 'IPv4' && !internal);
    const address = process.env.LAN_ADDRESS ?? found?.address;
    if (!address) throw new StartupError('This machine is on no network that a phone could reach.');
    return address;
}

/** Opens one loopback port to the network. The server itself never listens there without TLS. */
export async function forwardPort(address, port) {
    const forwarder = net.createServer((phone) => pipeline(phone, net.connect(port, '127.0.0.1'), phone, () => {}));
    await once(forwarder.listen(port, address), 'listening');
}
