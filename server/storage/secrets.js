import {createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes, randomInt} from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
// Without the letters and digits that look alike.
const TYPABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** A random URL-safe token; the default 32 characters hold 192 bits. */
export const randomToken = (length = 32) => randomBytes(length).toString('base64url').slice(0, length);

/** Random tokens cannot be guessed, so a fast hash is enough to keep them out of the database. */
export const hashToken = (token) => createHash('sha256').update(token).digest();

/** A random secret for people to type, in groups of four that hold 19 bits each. */
export function typableSecret(groups) {
    const group = () => Array.from({length: 4}, () => TYPABLE[randomInt(TYPABLE.length)]).join('');
    return Array.from({length: groups}, group).join('-');
}

/** A code or secret, whatever capitals and separators it was typed with. */
export const withoutSpacing = (typed) => typed.toLowerCase().replace(/[\s-]/g, '');

/** Protects the server's own secrets with SECRET_KEY. Each `purpose` has a key of its own. */
export function createSecrets(secretKey) {
    const keys = new Map();
    function keyFor(purpose) {
        if (!keys.has(purpose)) {
            keys.set(purpose, Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', purpose, 32)));
        }
        return keys.get(purpose);
    }

    return {
        /** @returns {Buffer} nonce, AES-256-GCM ciphertext and tag */
        seal(purpose, plain) {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = createCipheriv('aes-256-gcm', keyFor(purpose), nonce);
            return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
        },
        unseal(purpose, sealed) {
            const decipher = createDecipheriv('aes-256-gcm', keyFor(purpose), sealed.subarray(0, NONCE_BYTES));
            decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
            return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
        },
        /** A keyed hash, for values that are few enough to try one by one: codes and network addresses. */
        digest: (purpose, text) => createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),
    };
}
