import {toBase32crockford} from '@exodus/bytes/base32.js';
import {randomBytes} from './symmetric';

/** 160 random bits in eight groups. */
export const newRecoveryCode = () => toBase32crockford(randomBytes(20)).match(/.{4}/g).join('-');

/** Case and separators do not count, and Crockford's alphabet reads I and L as 1, and O as 0. */
export function normalizeRecoveryCode(typed) {
    return typed
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '')
        .replace(/[IL]/g, '1')
        .replace(/O/g, '0');
}
