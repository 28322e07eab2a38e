import {deleteDB, openDB} from 'idb';
import {decodeJson, encodeJson} from './json';
import {PIECE_BYTES, seal, unseal} from './sealing';

const TABLES = ['secrets', 'values', 'blobs'];

/** Another tab may be making one too, and the first to store its key wins. */
async function makeKey(db) {
    const fresh = await crypto.subtle.generateKey({name: 'AES-GCM', length: 256}, false, ['encrypt', 'decrypt']);
    const {store, done} = db.transaction('secrets', 'readwrite');
    const known = await store.get('key');
    await Promise.all([known ?? store.put(fresh, 'key'), done]);
    return known ?? fresh;
}

// IndexedDB copies bytes in one go, and takes a Blob as it is.
async function toRecord(key, bytes) {
    const isLarge = bytes.length > PIECE_BYTES;
    const pieces = [];
    await seal(key, bytes, (piece) => pieces.push(isLarge ? new Blob([piece]) : piece));
    return isLarge ? new Blob(pieces) : pieces[0];
}

async function fromRecord(key, record) {
    return record && unseal(key, record instanceof Blob ? new Uint8Array(await record.arrayBuffer()) : record);
}

/** A browser's part of a storage space: an IndexedDB database that its tabs share, under a key that cannot be exported. */
export async function openDisk(name) {
    const otherTabs = new BroadcastChannel(name);
    let wiped = false;

    function letGo() {
        wiped = true;
        otherTabs.close();
        db.close();
    }

    const db = await openDB(name, 1, {
        upgrade: (created) => TABLES.forEach((table) => created.createObjectStore(table)),
        blocking: letGo,
    });
    const key = (await db.get('secrets', 'key')) ?? (await makeKey(db));
    const open = async (record) => record && decodeJson(await fromRecord(key, record));

    async function changeValues(change) {
        const {store, done} = db.transaction('values', 'readwrite');
        await Promise.all([change(store), done]);
        otherTabs.postMessage('changed');
    }

    return {
        token: {
            get: async () => open(await db.get('secrets', 'token')),
            set: async (token) => db.put('secrets', await toRecord(key, encodeJson(token)), 'token'),
        },
        values: {
            async readAll() {
                const {store} = db.transaction('values');
                const [names, sealed] = await Promise.all([store.getAllKeys(), store.getAll()]);
                const values = await Promise.all(sealed.map(open));
                return new Map(names.map((id, index) => [id, values[index]]));
            },
            async put(id, value) {
                const sealed = await toRecord(key, encodeJson(value));
                await changeValues((store) => store.put(sealed, id));
            },
            remove: (id) => changeValues((store) => store.delete(id)),
        },
        blobs: {
            put: async (id, bytes) => db.put('blobs', await toRecord(key, bytes), id),
            get: async (id) => fromRecord(key, await db.get('blobs', id)),
            remove: (id) => db.delete('blobs', id),
            keys: () => db.getAllKeys('blobs'),
        },
        onOutsideChange: (listener) => otherTabs.addEventListener('message', listener),
        exclusively: (lock, work) => navigator.locks.request(`${name} ${lock}`, work),
        isWiped: () => wiped,
        wipe() {
            letGo();
            return deleteDB(name);
        },
    };
}
