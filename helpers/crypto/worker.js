import {KeyError} from '@/common/pgp/errors';
import * as operations from './operations';

/** Bytes are handed over, not copied: copying 25 MB would hold up the page. */
function buffersIn(value) {
    if (value instanceof Uint8Array) return [value.buffer];
    return value && typeof value === 'object' ? Object.values(value).flatMap(buffersIn) : [];
}

self.onmessage = async ({data: {id, operation, args}}) => {
    try {
        const result = await operations[operation](...args);
        self.postMessage({id, result}, [...new Set(buffersIn(result))]);
    } catch (error) {
        const code = error instanceof KeyError || error.name === 'Refusal' ? error.code : 'encryption_failed';
        self.postMessage({id, error: {code, details: error.details, message: error.message}});
    }
};
