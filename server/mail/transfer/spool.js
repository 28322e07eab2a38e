// A zip's index comes last, so the zip waits on disk while it is read. The file has no name, which lets a crash leave
// nothing behind, and is encrypted under a key that only this process holds, since its mail may never be stored plain.
import {createCipheriv, randomBytes, randomUUID} from 'node:crypto';
import {mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import yauzl from 'yauzl';
import {KB} from '../../../common/units.js';

const BLOCK = 16;
const READ_BYTES = 256 * KB;

class Spool extends yauzl.RandomAccessReader {
    #key = randomBytes(32);
    size = 0;

    constructor(handle) {
        super();
        this.handle = handle;
    }

    /** In counter mode one operation both encrypts and decrypts, from any position. */
    #crypt(bytes, position) {
        const counter = Buffer.alloc(BLOCK);
        counter.writeBigUInt64BE(BigInt(Math.floor(position / BLOCK)), BLOCK / 2);
        const cipher = createCipheriv('aes-256-ctr', this.#key, counter);
        cipher.update(Buffer.alloc(position % BLOCK));
        return cipher.update(bytes);
    }

    async append(bytes) {
        await this.handle.appendFile(this.#crypt(bytes, this.size));
        this.size += bytes.length;
    }

    async *#range(start, end) {
        for (let at = start; at < Math.min(end, this.size);) {
            const {buffer, bytesRead} = await this.handle.read(Buffer.allocUnsafe(Math.min(READ_BYTES, end - at)), {
                position: at,
            });
            yield this.#crypt(buffer.subarray(0, bytesRead), at);
            at += bytesRead;
        }
    }

    _readStreamForRange(start, end) {
        return Readable.from(this.#range(start, end), {objectMode: false});
    }
}

/**
 * Runs `work(openZip)`, where `openZip()` opens what `chunks` hold with yauzl.
 * @param {(size: number) => void} checkSize throws once the file has grown too large
 */
export async function withSpooledZip(ctx, chunks, checkSize, work) {
    await mkdir(ctx.settings.dataDir, {recursive: true, mode: 0o700});
    const file = path.join(ctx.settings.dataDir, `import-${randomUUID()}`);
    const spool = new Spool(await open(file, 'ax+', 0o600));
    try {
        await rm(file);
        for await (const chunk of chunks) {
            checkSize(spool.size + chunk.length);
            await spool.append(chunk);
        }
        return await work(() => yauzl.fromRandomAccessReaderPromise(spool, spool.size, {autoClose: false}));
    } finally {
        await spool.handle.close();
    }
}
