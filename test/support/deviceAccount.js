import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import {createRegistry} from '../../helpers/accounts/registry.js';
import {createApi} from '../../helpers/api/client.js';
import {watchForServer} from '../../helpers/api/reachability.js';
import {createMemoryDisk} from './memoryDisk.js';

/** One language's texts by namespace. */
export function readTexts(language) {
    const folder = path.join(import.meta.dirname, '../../assets/locales', language);
    const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
    return Object.fromEntries(
        files.map((file) => [path.basename(file, '.json'), JSON.parse(readFileSync(path.join(folder, file)))]),
    );
}

const en = readTexts('en');
await i18next.init({
    lng: 'en',
    resources: {en},
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: {escapeValue: false},
});

/** The app's accounts without its screens, on storage in memory. It shuts down with `server`, or by `quit()`. */
export async function openDevice(server, disk = createMemoryDisk()) {
    const registry = createRegistry({serverUrl: server.url, openDisk: disk.openDisk});
    const stopWatching = watchForServer(createApi({serverUrl: server.url}));

    async function quit() {
        stopWatching();
        await registry.close();
    }
    const {stop} = server;
    server.stop = (...args) => quit().then(() => stop(...args));

    await registry.loadAccounts();
    return {...registry, disk, quit};
}

/** The app's `account` for someone whom `server.signUp` made, on a device of its own. */
export async function openDeviceAccount(server, {token, api}, disk) {
    const device = await openDevice(server, disk);
    return device.addAccount({token, user: await api.get('/account')});
}
