import {createReadStream} from 'node:fs';
import {mkdir, open, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {MB} from '../../common/units.js';
import {sendRange, writeFlushed} from './largeFiles.js';
import {StartupError} from './startupError.js';

const UNFINISHED = '.part';

async function syncFolder(folder) {
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
}

/** The blob store on disk. Blobs never change; features reach them through content.js. */
export async function openDiskBlobs(dataDir) {
    const root = path.join(dataDir, 'blobs');
    await mkdir(root, {recursive: true, mode: 0o700}).catch((error) => {
        throw new StartupError(`DATA_DIR is wrong: cannot create ${root} (${error.code}).`);
    });
    const fileOf = (key) => path.join(root, key.slice(0, 2), key);

    return {
        /** Resolves once the bytes would survive a power cut. */
        async write(key, chunks) {
            const file = fileOf(key);
            if (await mkdir(path.dirname(file), {recursive: true, mode: 0o700})) await syncFolder(root);
            try {
                await writeFlushed(file + UNFINISHED, chunks);
                await rename(file + UNFINISHED, file);
            } catch (error) {
                await rm(file + UNFINISHED, {force: true});
                throw error;
            }
            await syncFolder(path.dirname(file));
        },

        /** `end` is inclusive, as in HTTP. */
        read: (key, {start, end} = {}) => createReadStream(fileOf(key), {start, end, highWaterMark: 1 * MB}),

        /** A faster way from the disk to a socket, which other stores do not have. */
        send: (key, range, begin) => sendRange(fileOf(key), range, begin),

        remove: (key) => rm(fileOf(key), {force: true}),

        /** Every blob, and what a crash left half written, so that it is collected too. */
        async *keys() {
            for (const folder of await readdir(root)) {
                if (/^[0-9a-f]{2}$/.test(folder)) yield* await readdir(path.join(root, folder));
            }
        },
    };
}
