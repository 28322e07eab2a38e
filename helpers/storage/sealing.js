// AES-GCM in pieces, so that a large value never holds up the screen.
// Each piece is a format byte, its nonce, and its ciphertext with the tag.
import {MB} from '@/common/units';

const FORMAT = 1;
const NONCE_END = 13;
const OVERHEAD = NONCE_END + 16;
export const PIECE_BYTES = 2 * MB;

// A piece opens only at its own place among as many as there were.
const cipherFor = (iv, index, count) => ({
    name: 'AES-GCM',
    iv,
    additionalData: new TextEncoder().encode(`${index}/${count}`),
});

// Chromium settles the cipher's promise without letting the page draw.
const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Hands the sealed pieces of `bytes` to `write`, in order. */
export async function seal(key, bytes, write) {
    const count = Math.ceil(bytes.length / PIECE_BYTES) || 1;
    for (let index = 0; index < count; index++) {
        if (index > 0) await letScreenDraw();
        const iv = crypto.getRandomValues(new Uint8Array(NONCE_END - 1));
        const plain = bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
        const piece = new Uint8Array(plain.length + OVERHEAD);
        piece.set([FORMAT, ...iv]);
        piece.set(new Uint8Array(await crypto.subtle.encrypt(cipherFor(iv, index, count), key, plain)), NONCE_END);
        write(piece);
    }
}

/** Takes all the pieces, joined. */
export async function unseal(key, sealed) {
    const step = PIECE_BYTES + OVERHEAD;
    const count = Math.ceil(sealed.length / step);
    const bytes = new Uint8Array(sealed.length - count * OVERHEAD);
    for (let index = 0; index < count; index++) {
        if (index > 0) await letScreenDraw();
        const piece = sealed.subarray(index * step, (index + 1) * step);
        const cipher = cipherFor(piece.slice(1, NONCE_END), index, count);
        bytes.set(
            new Uint8Array(await crypto.subtle.decrypt(cipher, key, piece.subarray(NONCE_END))),
            index * PIECE_BYTES,
        );
    }
    return bytes;
}
