import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {joinBytes, utf8Bytes, utf8Text} from '@/common/mime/bytes';

const NONCE_BYTES = 12;

export const randomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));

const importKey = (key, use) => crypto.subtle.importKey('raw', key, {name: 'AES-GCM'}, false, [use]);

/** A JSON value as nonce, AES-256-GCM ciphertext and tag. */
export async function sealValue(key, value) {
    const iv = randomBytes(NONCE_BYTES);
    const plain = utf8Bytes(JSON.stringify(value));
    const sealed = await crypto.subtle.encrypt({name: 'AES-GCM', iv}, await importKey(key, 'encrypt'), plain);
    return joinBytes([iv, new Uint8Array(sealed)]);
}

export async function unsealValue(key, sealed) {
    const [iv, ciphertext] = [sealed.slice(0, NONCE_BYTES), sealed.slice(NONCE_BYTES)];
    const plain = await crypto.subtle.decrypt({name: 'AES-GCM', iv}, await importKey(key, 'decrypt'), ciphertext);
    return JSON.parse(utf8Text(new Uint8Array(plain)));
}

/** As `sealValue`, in base64. */
export const wrapValue = async (key, value) => toBase64(await sealValue(key, value));

export const unwrapValue = async (key, wrapped) => unsealValue(key, fromBase64(wrapped));
