import {createWriteStream, fdatasync} from 'node:fs';
import {open} from 'node:fs/promises';
import {finished, pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {MB} from '../../common/units.js';

const FLUSH_EVERY = 8 * MB;
const READ_AT_ONCE = 1 * MB;

/** Writes a new file durably. The disk works while the rest still arrives, so the last flush has little to do. */
export async function writeFlushed(file, chunks) {
    const output = createWriteStream(file, {flags: 'wx', mode: 0o600, flush: true, highWaterMark: 2 * MB});
    async function* flushingAlong() {
        let flushedTo = 0;
        let flushing;
        for await (const chunk of chunks) {
            yield chunk;
            // A busy disk gets fewer flushes, and never holds up the transfer.
            if (flushing || output.bytesWritten - flushedTo < FLUSH_EVERY) continue;
            flushedTo = output.bytesWritten;
            flushing = promisify(fdatasync)(output.fd).then(() => (flushing = null));
            // Linux reports a failed write only once, so a flush that failed stays here, and is thrown at the end.
            flushing.catch(() => {});
        }
        await flushing;
    }
    await pipeline(flushingAlong(), output);
}

/**
 * Writes the bytes from `start` to `end` inclusive to the socket that `begin()` gives once the file is open. It fills
 * the same two buffers in turn, where a stream would leave as much garbage as the file is long.
 */
export async function sendRange(file, {start, end}, begin) {
    const handle = await open(file);
    try {
        const output = begin();
        const closed = finished(output).catch(() => {});
        const buffers = [0, 1].map(() => Buffer.allocUnsafeSlow(Math.min(READ_AT_ONCE, end - start + 1)));
        let writing;
        for (let position = start; position <= end && !output.destroyed;) {
            const [buffer] = buffers.reverse();
            const {bytesRead} = await handle.read(buffer, 0, Math.min(buffer.length, end - position + 1), position);
            if (bytesRead === 0) throw new Error('A blob is shorter than its row says.');
            position += bytesRead;
            await Promise.race([writing, closed]);
            writing = new Promise((resolve) => output.write(buffer.subarray(0, bytesRead), resolve));
        }
        output.end();
    } finally {
        await handle.close();
    }
}
