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

/** Yields a range in the same two buffers in turn, and fills one while the caller uses the other. */
async function* readAhead(handle, {start, end}) {
    const reads = [];
    let position = start;
    function fill(buffer) {
        const length = Math.min(READ_AT_ONCE, end + 1 - position);
        if (length === 0) return;
        const read = handle.read(buffer?.subarray(0, length) ?? Buffer.allocUnsafeSlow(length), 0, length, position);
        // A failure is thrown when its turn comes.
        read.catch(() => {});
        reads.push(read);
        position += length;
    }

    fill();
    fill();
    while (reads.length > 0) {
        const {buffer, bytesRead} = await reads.shift();
        if (bytesRead < buffer.length) throw new Error('A blob is shorter than its row says.');
        yield buffer;
        fill(buffer);
    }
}

/**
 * Writes the bytes from `start` to `end` inclusive to the socket that `begin()` gives once the file is open.
 * A stream would leave as much garbage as the file is long.
 */
export async function sendRange(file, range, begin) {
    const handle = await open(file);
    try {
        const output = begin();
        const closed = finished(output).catch(() => {});
        for await (const bytes of readAhead(handle, range)) {
            await Promise.race([new Promise((resolve) => output.write(bytes, resolve)), closed]);
            if (output.destroyed) break;
        }
        output.end();
    } finally {
        await handle.close();
    }
}
