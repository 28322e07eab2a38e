import {argon2} from 'react-native-quick-crypto';

/** Hermes has no WebAssembly, so phones run Argon2id natively, off the JavaScript thread. */
export function argon2id({password, salt, memory, passes, lanes, length}) {
    const parameters = {message: password, nonce: salt, memory, passes, parallelism: lanes, tagLength: length};
    return new Promise((resolve, reject) => {
        argon2('argon2id', parameters, (error, tag) => (error ? reject(error) : resolve(new Uint8Array(tag))));
    });
}
