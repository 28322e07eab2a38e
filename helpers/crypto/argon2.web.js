import {argon2id as hash} from 'hash-wasm';

export function argon2id({password, salt, memory, passes, lanes, length}) {
    const cost = {memorySize: memory, iterations: passes, parallelism: lanes};
    return hash({password, salt, ...cost, hashLength: length, outputType: 'binary'});
}
