import {once} from 'node:events';
import net from 'node:net';

/** Loopback ports that are free now, for programs that cannot be told to pick their own. */
export async function freePorts(count) {
    const holders = Array.from({length: count}, () => net.createServer().listen(0, '127.0.0.1'));
    await Promise.all(holders.map((holder) => once(holder, 'listening')));
    const ports = holders.map((holder) => holder.address().port);
    await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
    return ports;
}
