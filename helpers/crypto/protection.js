// Password-protected mail, as both the sender's app and the recipient's page see it.
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {stretch} from './stretch';
import {unwrapValue, wrapValue} from './symmetric';

/** Inside a protected message: what its sender needs to protect a reply with the same password. */
export const TICKET_HEADER = 'Letterlock-Ticket';
/** Inside an answer: the ticket, handed back. */
export const ANSWER_HEADER = 'Letterlock-Answer-Ticket';

/** The key, which stays on the device, and the proof, which the server checks. Neither gives the other. */
export async function stretchPassword(password, salt) {
    // The password is passed on by hand, and often gains a space on the way.
    const bytes = await stretch(password.trim(), salt, 64);
    return {contentKey: toBase64(bytes.subarray(0, 32)), proof: toBase64(bytes.subarray(32))};
}

export function wrapSessionKey(contentKey, {data, algorithm}) {
    return wrapValue(fromBase64(contentKey), {algorithm, data: toBase64(data)});
}

export async function unwrapSessionKey(contentKey, wrappedKey) {
    const {algorithm, data} = await unwrapValue(fromBase64(contentKey), wrappedKey);
    return {algorithm, data: fromBase64(data)};
}
