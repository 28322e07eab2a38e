import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import {createNativeModules} from './nativeModules.js';

const {version} = createRequire(import.meta.url)('react-native-nitro-modules/package.json');

// Takes from V8 what Hermes lacks, and adds what Hermes, React Native and Expo bring, with their gaps.
const BECOME_A_PHONE = `
    for (const type of [Array, ArrayBuffer, Object.getPrototypeOf(Uint8Array), Map, Set, RegExp, Promise]) {
        delete type[Symbol.species];
    }
    delete globalThis.WebAssembly;
    delete globalThis.SharedArrayBuffer;
    globalThis.window = globalThis.self = globalThis.global = globalThis;
    globalThis.HermesInternal = {};
    globalThis.navigator = {product: 'ReactNative'};
    globalThis.DOMException = class extends Error {};
    globalThis.Blob = class {
        constructor() { throw new Error('Creating blobs from ArrayBuffer and ArrayBufferView is not supported'); }
    };
    globalThis.TextEncoder = class {
        encode(text) { return new Uint8Array(hostEncoder.encode(text)); }
        encodeInto(text, bytes) { return hostEncoder.encodeInto(text, bytes); }
    };
    globalThis.TextDecoder = class {
        constructor() { throw new RangeError('Unknown encoding'); }
    };`;

function bundleForAndroid(entry) {
    const folder = mkdtempSync(path.join(os.tmpdir(), 'letterlock-bundle-'));
    const output = path.join(folder, 'android.js');
    const options = ['--platform=android', '--dev=false', '--minify=false', `--bundle-output=${output}`];
    try {
        execFileSync('npx', ['expo', 'export:embed', `--entry-file=${entry}`, ...options], {
            cwd: path.join(import.meta.dirname, '../..'),
            env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
            stdio: 'pipe',
        });
        return readFileSync(output, 'utf8');
    } finally {
        rmSync(folder, {recursive: true});
    }
}

/** Runs Metro's Android bundle of entry.js with nothing but a phone's globals. */
export function startPhone() {
    const timers = {setTimeout, clearTimeout, setImmediate, queueMicrotask};
    const web = {console, atob, btoa, URL, AbortController, AbortSignal};
    const phone = vm.createContext({...timers, ...web, hostEncoder: new TextEncoder()});
    vm.runInContext(BECOME_A_PHONE, phone);
    const Bytes = vm.runInContext('Uint8Array', phone);
    const {work, QuickBase64, createHybridObject} = createNativeModules(Bytes);
    phone.NitroModulesProxy = {version, createHybridObject};
    // Nitro loads React Native's registry of views, which asks for these but has no use for them here.
    const idleModule = {getConstants: () => ({Dimensions: {window: {}}, reactNativeVersion: {}})};
    phone.nativeModuleProxy = new Proxy({QuickBase64}, {get: (modules, name) => modules[name] ?? idleModule});
    phone.RN$Bridgeless = true;

    // The bundle ends by starting React Native, which needs a screen, and then the entry.
    const bundle = bundleForAndroid('test/hermes/entry.js').replace(/(__r\(\d+\);\n)+(?=__r\(0\);)/, '');
    vm.runInContext(bundle, phone, {filename: 'android.js'});
    return {...phone.app, work, Bytes};
}
