// Both ends of calling functions in a Web Worker.
import {KeyError} from '@/common/pgp/errors';

/** The page's end: returns `run(operation, ...args)`, which starts the worker when it is first needed. */
export function callWorker(createWorker) {
    const waiting = new Map();
    let worker = null;
    let lastId = 0;

    function onmessage({data: {id, result, error}}) {
        const {resolve, reject} = waiting.get(id);
        waiting.delete(id);
        if (error) reject(new KeyError(error.code, error.details, error.message));
        else resolve(result);
    }

    // It could not load, or ran out of memory. The next call starts another.
    function onerror() {
        worker.terminate();
        worker = null;
        waiting.forEach(({reject}) => reject(new KeyError('encryption_failed')));
        waiting.clear();
    }

    return (operation, ...args) =>
        new Promise((resolve, reject) => {
            worker ??= Object.assign(createWorker(), {onmessage, onerror});
            worker.postMessage({id: ++lastId, operation, args});
            waiting.set(lastId, {resolve, reject});
        });
}

function buffersIn(value) {
    if (value instanceof Uint8Array) return [value.buffer];
    return value && typeof value === 'object' ? Object.values(value).flatMap(buffersIn) : [];
}

/** The worker's end. The bytes of a result are handed over, not copied: copying 25 MB would hold up the page. */
export function answerCalls(operations) {
    self.onmessage = async ({data: {id, operation, args}}) => {
        try {
            const result = await operations[operation](...args);
            self.postMessage({id, result}, [...new Set(buffersIn(result))]);
        } catch (error) {
            const code = ['KeyError', 'Refusal'].includes(error.name) ? error.code : 'encryption_failed';
            self.postMessage({id, error: {code, details: error.details, message: error.message}});
        }
    };
}
