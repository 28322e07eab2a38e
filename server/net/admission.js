import {Refusal} from '../../common/errors.js';
import {MAX_ANONYMOUS_CONNECTIONS, MAX_CONNECTIONS_PER_ACCOUNT} from '../../common/limits.js';
import {networkOf} from '../accounts/attempts.js';

/** Counts one protocol's connections: by network address until they sign in, and by account from then on. */
export function createAdmission() {
    const groups = new Map();
    const groupKeys = new WeakMap();

    function leave(socket) {
        const key = groupKeys.get(socket);
        groups.get(key)?.delete(socket);
        if (groups.get(key)?.size === 0) groups.delete(key);
    }

    function join(key, socket) {
        leave(socket);
        groupKeys.set(socket, key);
        if (!groups.has(key)) groups.set(key, new Set());
        return groups.get(key).add(socket);
    }

    return {
        admit(socket) {
            const waiting = join(networkOf(socket.remoteAddress ?? ''), socket);
            socket.once('close', () => leave(socket));
            if (waiting.size <= MAX_ANONYMOUS_CONNECTIONS) return;
            // Refusing the newest instead would let one device shut out the office that shares its address.
            const [oldest] = waiting;
            leave(oldest);
            oldest.destroy();
        },

        signIn(socket, actor) {
            if (groups.get(actor.id)?.size >= MAX_CONNECTIONS_PER_ACCOUNT) {
                const message = `An account can have ${MAX_CONNECTIONS_PER_ACCOUNT} connections. Close some first.`;
                throw new Refusal(429, 'too_many_connections', message);
            }
            if (!socket.destroyed) join(actor.id, socket);
        },
    };
}
