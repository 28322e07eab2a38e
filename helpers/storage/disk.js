import {Directory, File, Paths} from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import {createMMKV} from 'react-native-mmkv';
import {createLocks} from '../turns';
import {seal, unseal} from './sealing';

// The background check runs while the phone is locked. No backup carries these to another device.
const KEYCHAIN = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

const randomText = (bytes) => btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(bytes))));

const secret = (key) => ({
    get: () => SecureStore.getItemAsync(key, KEYCHAIN),
    set: (text) => SecureStore.setItemAsync(key, text, KEYCHAIN),
    remove: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
});

const toFileName = (key) => key.replace(/[^a-z0-9-]/g, (sign) => `_${sign.charCodeAt(0)}_`);
const fromFileName = (name) => name.replace(/_(\d+)_/g, (_match, code) => String.fromCharCode(code));

function removeIfThere(entry) {
    if (entry.exists) entry.delete();
}

/** A phone's part of a storage space: encrypted MMKV and a folder, with their keys and the token in the keychain. */
export async function openDisk(name) {
    const home = new Directory(Paths.document, name);
    const keys = secret(`${name}.keys`);
    const token = secret(`${name}.token`);
    let wiped = false;

    async function destroy() {
        await Promise.all([keys.remove(), token.remove()]);
        removeIfThere(home);
    }

    if (!(await keys.get())) {
        // Files restored from a backup came without their keys.
        await destroy();
        // MMKV takes a key of at most 32 characters.
        const fresh = {version: 1, id: crypto.randomUUID(), values: randomText(24), blobs: randomText(32)};
        await keys.set(JSON.stringify(fresh));
    }
    const own = JSON.parse(await keys.get());
    // An open MMKV keeps the key that it was first opened with, so each key has one of its own.
    const mmkv = createMMKV({id: own.id, encryptionKey: own.values, encryptionType: 'AES-256'});
    const rawKey = Uint8Array.from(atob(own.blobs), (letter) => letter.charCodeAt(0));
    const blobKey = await crypto.subtle.importKey('raw', rawKey, {name: 'AES-GCM'}, false, ['encrypt', 'decrypt']);

    const blobs = new Directory(home, 'blobs');
    blobs.create({intermediates: true, idempotent: true});
    const at = (key) => new File(blobs, toFileName(key));

    return {
        token,
        values: {
            readAll: () => new Map(mmkv.getAllKeys().map((key) => [key, JSON.parse(mmkv.getString(key))])),
            put: (key, value) => mmkv.set(key, JSON.stringify(value)),
            remove: (key) => mmkv.remove(key),
        },
        blobs: {
            async put(key, bytes) {
                // Being killed half way leaves the old bytes whole.
                const unfinished = new File(home, 'unfinished');
                unfinished.create({overwrite: true});
                await seal(blobKey, bytes, (piece) => unfinished.write(piece, {append: true}));
                return unfinished.move(at(key), {overwrite: true});
            },
            get: async (key) => (at(key).exists ? unseal(blobKey, await at(key).bytes()) : undefined),
            remove: (key) => removeIfThere(at(key)),
            keys: () => blobs.list().map((file) => fromFileName(file.name)),
        },
        // The app and its background task share one JavaScript engine, so nobody else writes here.
        onOutsideChange() {},
        exclusively: createLocks(),
        isWiped: () => wiped,
        wipe() {
            wiped = true;
            // deleteMMKV would free an instance that the library calls again whenever the app comes to the front.
            mmkv.clearAll();
            return destroy();
        },
    };
}
