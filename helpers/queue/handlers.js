import {createEmitter} from '../emitter';

const handlers = new Map();
const registrations = createEmitter();

/**
 * Says how queued work of one `kind` is done. Kinds that share what stands before the colon keep their order.
 * @param handler.run `(account, payload, {id, parts, signal, onProgress})`. It runs again when its answer was lost,
 *   so the server must be able to tell a repeat.
 * @param handler.keepFailed whether refused work stays, for the user to retry or remove
 * @param handler.onFailed `(account, payload, error)`
 */
export function registerQueueHandler(kind, handler) {
    handlers.set(kind, handler);
    registrations.emit();
}

export const handlerOf = (kind) => handlers.get(kind);
export const onHandlerRegistered = registrations.subscribe;
