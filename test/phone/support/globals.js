import {webcrypto} from 'node:crypto';
import FormData from 'react-native/Libraries/Network/FormData';

Object.defineProperty(globalThis, 'crypto', {value: webcrypto, configurable: true});
globalThis.FormData = FormData;

// The editor's library leaves timers running, which would otherwise go off in the next test file.
const {setTimeout} = globalThis;
const timers = [];
globalThis.setTimeout = (...args) => {
    timers.push(setTimeout(...args));
    return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));
