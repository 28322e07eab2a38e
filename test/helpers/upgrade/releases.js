import {hash} from 'node:crypto';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {createMemoryDisk} from '../../support/memoryDisk.js';

const FOLDER = path.join(import.meta.dirname, 'releases');
const ENDING = '.json.gz';

export const listReleases = async () => (await readdir(FOLDER)).map((file) => path.basename(file, ENDING));
export const loadRelease = async (version) =>
    JSON.parse(gunzipSync(await readFile(path.join(FOLDER, version + ENDING))));
export const saveRelease = (version, held) =>
    writeFile(path.join(FOLDER, version + ENDING), gzipSync(JSON.stringify(held)));

/** An answer of the API as a release keeps it. */
export const shown = (answer) => (Buffer.isBuffer(answer) ? hash('sha256', answer) : answer);

export async function readDevice({spaces, openDisk}) {
    const device = {};
    for (const name of spaces.keys()) {
        const {token, values, blobs} = await openDisk(name);
        device[name] = {token: token.get(), values: [...values.readAll()], blobs: []};
        for (const key of blobs.keys())
            device[name].blobs.push([key, Buffer.from(await blobs.get(key)).toString('base64')]);
    }
    return device;
}

export async function restoreDevice(device) {
    const disk = createMemoryDisk();
    for (const [name, held] of Object.entries(device)) {
        const {token, values, blobs} = await disk.openDisk(name);
        token.set(held.token);
        for (const [key, value] of held.values) values.put(key, value);
        for (const [key, bytes] of held.blobs) await blobs.put(key, Buffer.from(bytes, 'base64'));
    }
    return disk;
}
