import {KeyError} from '@/common/pgp/errors';

const waiting = new Map();
let worker = null;
let lastId = 0;

function startWorker() {
    const started = new Worker(new URL('./worker', window.location.href));
    started.onmessage = ({data: {id, result, error}}) => {
        const {resolve, reject} = waiting.get(id);
        waiting.delete(id);
        if (error) reject(new KeyError(error.code, error.details, error.message));
        else resolve(result);
    };
    // It could not load, or ran out of memory. The next call starts another.
    started.onerror = () => {
        started.terminate();
        worker = null;
        waiting.forEach(({reject}) => reject(new KeyError('encryption_failed')));
        waiting.clear();
    };
    return started;
}

/** Runs one of operations.js in a worker, so that the page never freezes. */
export function run(operation, ...args) {
    worker ??= startWorker();
    return new Promise((resolve, reject) => {
        worker.postMessage({id: ++lastId, operation, args});
        waiting.set(lastId, {resolve, reject});
    });
}
