// AES-CFB for large bodies. Browsers lack that mode, and the OpenPGP library's way round it is slow.
import {KB, MB} from '@/common/units';
import {callWorker} from './workerCalls';

const BLOCK = 16;
// Memory for a piece of this size is used again; larger ones are mapped anew, which takes as long as the cipher.
const PIECE = 512 * KB;
const MOST_WORKERS = 8;

const isWorthIt = (algorithm, {length}) => (algorithm === 'aes256' || algorithm === 'aes128') && length > MB;

function xorInto(bytes, mask) {
    const count = bytes.length >> 2;
    const [words, maskWords] = [bytes, mask].map(({buffer, byteOffset}) => new Int32Array(buffer, byteOffset, count));
    for (let index = 0; index < count; index++) words[index] ^= maskWords[index];
    for (let index = count * 4; index < bytes.length; index++) bytes[index] ^= mask[index];
}

/** Overwrites `bytes`, which are the library's own copy. CBC of the plaintext is CFB's key stream, one block on. */
async function encryptCfb(algorithm, rawKey, iv, bytes) {
    if (!isWorthIt(algorithm, bytes)) return null;
    const key = await crypto.subtle.importKey('raw', rawKey, 'AES-CBC', false, ['encrypt']);
    const cbc = async (iv, data) => new Uint8Array(await crypto.subtle.encrypt({name: 'AES-CBC', iv}, key, data));
    let firstMask = (await cbc(iv, new Uint8Array(BLOCK))).subarray(0, BLOCK);
    for (let start = 0; start < bytes.length; start += PIECE) {
        const piece = bytes.subarray(start, start + PIECE);
        const masks = await cbc(firstMask, piece);
        xorInto(piece.subarray(0, BLOCK), firstMask);
        if (piece.length > BLOCK) xorInto(piece.subarray(BLOCK), masks);
        firstMask = masks.subarray(PIECE - BLOCK, PIECE);
    }
    return bytes;
}

let workers;
const startWorker = () => new Worker(new URL('./cfbWorker', self.location.href));

/** No browser cipher can be made to do this, but each block needs only the one before it, so all cores share it. */
async function decryptCfb(algorithm, key, iv, bytes) {
    const cores = Math.min(navigator.hardwareConcurrency || 1, MOST_WORKERS);
    if (cores === 1 || !isWorthIt(algorithm, bytes)) return null;
    workers ??= Array.from({length: cores}, () => callWorker(startWorker, {handsOver: true}));
    const plain = new Uint8Array(bytes.length);
    let next = 0;
    async function feed(run) {
        while (next < bytes.length) {
            const start = next;
            next += PIECE;
            const before = start > 0 ? bytes.slice(start - BLOCK, start) : iv.slice();
            plain.set(await run('decrypt', key.slice(), before, bytes.slice(start, start + PIECE)), start);
        }
    }
    try {
        // Twice each, so that a worker has its next piece while this thread stores the last.
        await Promise.all([...workers, ...workers].map(feed));
        return plain;
    } catch {
        // Older browsers start no worker from a worker.
        return null;
    }
}

/** Null from either leaves the work to the OpenPGP library. */
export const ciphers = {encryptCfb, decryptCfb};
