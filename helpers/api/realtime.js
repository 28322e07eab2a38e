import {focusManager, onlineManager} from '@tanstack/react-query';
import {SECOND} from '@/common/units';
import {createEmitter} from '../emitter';

const LONGEST_WAIT = 30 * SECOND;

/**
 * An account's live events. `connect` comes with every connection, the first included, and is the time to catch up.
 * @param onDropped called when the connection ends, which is also how a revoked sign-in first shows
 */
export function createRealtime({serverUrl, token, onDropped}) {
    const events = createEmitter();
    const closing = createEmitter();
    let opening = null;
    let closed = false;

    async function open() {
        const {io} = await import('socket.io-client');
        if (closed) return;
        const options = {transports: ['websocket'], auth: {token}, forceNew: true, reconnectionDelayMax: LONGEST_WAIT};
        const socket = io(serverUrl, options);
        let timer;

        function connectNow(wanted = true) {
            if (wanted && !socket.connected) socket.disconnect().connect();
        }

        // socket.io retries by itself, except after the server turned it away.
        function dropped() {
            if (closed) return;
            onDropped();
            clearTimeout(timer);
            if (!socket.active) timer = setTimeout(connectNow, LONGEST_WAIT);
        }

        socket.onAny(events.emit);
        socket.on('connect', () => events.emit('connect'));
        socket.on('disconnect', dropped);
        socket.on('connect_error', () => socket.active || dropped());
        closing.subscribe(onlineManager.subscribe(connectNow));
        closing.subscribe(focusManager.subscribe(connectNow));
        closing.subscribe(() => {
            clearTimeout(timer);
            socket.disconnect();
        });
    }

    return {
        /** Connects with the first listener, so that a background check opens no socket. */
        on(wanted, listener) {
            opening ??= open().catch(() => (opening = null));
            return events.subscribe((event, payload) => event === wanted && listener(payload));
        },
        close() {
            closed = true;
            closing.emit();
        },
    };
}
