import {createFileWriter, readPiece} from '../files/files';
import {PIECE_BYTES} from '../storage/sealing';

/** How an entry lists the bytes and files that go with it. */
export const describeParts = (contents) =>
    Object.entries(contents).map(([name, content]) =>
        content instanceof Uint8Array
            ? {name}
            : {name, file: {name: content.name, mime: content.mime, size: content.size}},
    );

// A file is stored piece by piece, so that it is encrypted like the rest without ever being in memory as a whole.
function keysOf({revision, parts}, index) {
    const {file} = parts[index];
    const pieces = file ? Math.ceil(file.size / PIECE_BYTES) : 1;
    return Array.from({length: pieces}, (_, piece) => `${revision}-${index}-${piece}`);
}

export const blobKeysOf = (entry) => entry.parts.flatMap((_, index) => keysOf(entry, index));

export async function storeParts(blobs, entry, contents) {
    for (const [index, {name, file}] of entry.parts.entries()) {
        const content = contents[name];
        for (const [piece, key] of keysOf(entry, index).entries()) {
            await blobs.put(key, file ? await readPiece(content, piece * PIECE_BYTES, PIECE_BYTES) : content);
        }
    }
}

/** @returns the parts by name. Each file is a new copy, for the caller to discard. */
export async function readParts(blobs, entry) {
    async function read({name, file}, index) {
        const keys = keysOf(entry, index);
        if (!file) return [name, await blobs.get(keys[0])];
        const writer = createFileWriter(file);
        for (const key of keys) {
            const bytes = await blobs.get(key);
            if (!bytes) throw new Error('A piece of a queued file is gone.');
            writer.write(bytes);
        }
        return [name, writer.finish()];
    }
    return Object.fromEntries(await Promise.all(entry.parts.map(read)));
}
