import {createEmitter} from '../../helpers/emitter.js';
import {seal, unseal} from '../../helpers/storage/sealing.js';
import {createLocks} from '../../helpers/turns.js';

const createContents = () => ({
    key: crypto.subtle.generateKey({name: 'AES-GCM', length: 256}, false, ['encrypt', 'decrypt']),
    values: new Map(),
    blobs: new Map(),
    changes: createEmitter(),
    exclusively: createLocks(),
});

/** A device's storage in memory. Opening a name again finds what was left there, as a restart or a second tab does. */
export function createMemoryDisk() {
    const spaces = new Map();

    async function openDisk(name) {
        if (!spaces.has(name)) spaces.set(name, createContents());
        const contents = spaces.get(name);
        const {values, changes} = contents;
        const blobKey = await contents.key;
        const disk = {
            token: {get: () => contents.token, set: (token) => void (contents.token = token)},
            values: {
                readAll: () => new Map([...values].map(([key, json]) => [key, JSON.parse(json)])),
                put(key, value) {
                    values.set(key, JSON.stringify(value));
                    changes.emit(disk);
                },
                remove(key) {
                    values.delete(key);
                    changes.emit(disk);
                },
            },
            blobs: {
                keys: () => [...contents.blobs.keys()],
                remove: (key) => void contents.blobs.delete(key),
                async put(key, bytes) {
                    const pieces = [];
                    await seal(blobKey, bytes, (piece) => pieces.push(piece));
                    contents.blobs.set(key, Buffer.concat(pieces));
                },
                get: (key) => contents.blobs.get(key) && unseal(blobKey, contents.blobs.get(key)),
            },
            onOutsideChange: (listener) => changes.subscribe((writer) => writer !== disk && listener()),
            exclusively: contents.exclusively,
            isWiped: () => spaces.get(name) !== contents,
            wipe: () => void spaces.delete(name),
        };
        return disk;
    }

    return {openDisk, spaces};
}
