import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8Bytes} from '@/common/mime/bytes';
import {argon2id} from './argon2';
import {randomBytes} from './symmetric';

// RFC 9106 §4's choice where memory is limited: 64 MiB. It belongs to version 1 of the stored formats and is never
// read from them, so a server cannot ask for less.
const COST = {memory: 65536, passes: 3, lanes: 4};

export const newSalt = () => toBase64(randomBytes(16));

/** Turns what someone typed into `length` bytes of key. Keyboards differ in how they spell accents. */
export function stretch(typed, salt, length = 32) {
    return argon2id({password: utf8Bytes(typed.normalize('NFKC')), salt: fromBase64(salt), length, ...COST});
}
