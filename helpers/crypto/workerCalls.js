// Both ends of calling functions in a Web Worker.
import {KeyError} from '@/common/pgp/errors';
import {MB} from '@/common/units';

const SLICE = 8 * MB;

function buffersIn(value) {
    if (value instanceof Uint8Array) return [value.buffer];
    return value && typeof value === 'object' ? Object.values(value).flatMap(buffersIn) : [];
}

/** postMessage would copy a large file in one go and hold up the page; this pauses between slices. */
async function withCopiedBytes(value, copies) {
    if (!buffersIn(value).some(({byteLength}) => byteLength > SLICE)) return value;
    if (value instanceof Uint8Array) {
        const copy = new Uint8Array(value.length);
        for (let start = 0; start < value.length; start += SLICE) {
            await new Promise((resolve) => setTimeout(resolve));
            copy.set(value.subarray(start, start + SLICE), start);
        }
        copies.push(copy.buffer);
        return copy;
    }
    const copy = Array.isArray(value) ? [] : {};
    for (const [key, item] of Object.entries(value)) copy[key] = await withCopiedBytes(item, copies);
    return copy;
}

/**
 * The page's end: returns `run(operation, ...args)`, which starts the worker when it is first needed.
 * With `handsOver`, the bytes among the arguments are not copied, and the caller loses them.
 */
export function callWorker(createWorker, {handsOver = false} = {}) {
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

    return async (operation, ...given) => {
        const handed = handsOver ? buffersIn(given) : [];
        const args = handsOver ? given : await withCopiedBytes(given, handed);
        worker ??= Object.assign(createWorker(), {onmessage, onerror});
        worker.postMessage({id: ++lastId, operation, args}, handed);
        return new Promise((resolve, reject) => waiting.set(lastId, {resolve, reject}));
    };
}

/** The worker's end. The bytes of a result are handed over, not copied. */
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
