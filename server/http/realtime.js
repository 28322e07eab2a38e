import {Server} from 'socket.io';
import {watchAccess} from '../accounts/credentials.js';
import {authenticateToken} from '../accounts/sessions.js';
import {findReaders} from '../workspaces/rights.js';
import {toRefusal} from './errors.js';

// A bulk change reaches the apps as a few events, not one for each item.
const GATHER_TIME = 100;

/** Passes the change feed on to signed-in apps over socket.io. Events carry ids, never content. */
export function serveRealtime(ctx, httpServer) {
    // WebSocket only: long polling would tie a client to one process.
    const io = new Server(httpServer, {transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096});

    io.use(async (socket, next) => {
        try {
            socket.data.actor = await authenticateToken(ctx, String(socket.handshake.auth.token));
            next();
        } catch (error) {
            next(new Error(toRefusal(ctx, error).code));
        }
    });
    io.on('connection', (socket) => {
        socket.join(socket.data.actor.id);
        const stopWatching = watchAccess(ctx, socket.data.actor, () => socket.disconnect(true));
        socket.on('disconnect', stopWatching);
    });

    async function emitToReaders(resourceId, event, describe) {
        if (io.engine.clientsCount === 0) return;
        const {kind, userIds} = await findReaders(ctx, resourceId);
        if (userIds.length > 0) io.to(userIds).emit(event, describe(kind));
    }

    const gathering = new Map();
    function gatherChange({resourceId, collectionId}) {
        if (!gathering.has(resourceId)) {
            gathering.set(resourceId, new Set());
            setTimeout(() => {
                const collectionIds = [...gathering.get(resourceId)];
                gathering.delete(resourceId);
                emitToReaders(resourceId, 'changed', (kind) => ({kind, resourceId, collectionIds})).catch((err) =>
                    ctx.log.warn({err}, 'could not announce a change'),
                );
            }, GATHER_TIME).unref();
        }
        gathering.get(resourceId).add(collectionId);
    }

    ctx.feed.subscribe('changed', gatherChange);
    ctx.feed.subscribe('readers', ({resourceId, event, payload}) => emitToReaders(resourceId, event, () => payload));
    ctx.feed.subscribe('user', ({userId, event, payload}) => io.to(userId).emit(event, payload ?? {}));

    // Dropping the transport, unlike a disconnect, makes the apps reconnect by themselves.
    return {close: () => io.engine.close()};
}
