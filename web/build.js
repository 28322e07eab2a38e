// Builds the web client into dist/app: Expo's export, the service worker, and compressed copies for the server.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {copyFile, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';

const ROOT = path.join(import.meta.dirname, '..');
const OUTPUT = path.join(ROOT, 'dist/app');
const WEB_PATH = '/app';
const COMPRESSIBLE = /\.(js|css|html|ttf)$/;
// The two higher levels take twenty times as long.
const BROTLI = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9}};

const built = (file) => path.join(OUTPUT, file);

async function listFiles() {
    const entries = await readdir(OUTPUT, {recursive: true, withFileTypes: true});
    return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(OUTPUT, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
        .sort();
}

// The minifier leaves licence notices as they are. One accent in them, and a browser holds the script in two bytes a letter.
async function escapeToAscii(file) {
    const escape = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;
    await writeFile(built(file), (await readFile(built(file), 'utf8')).replace(/[\x80-\uffff]/g, escape));
}

async function makeInstallable() {
    const manifest = {
        name: 'Letterlock',
        start_url: './',
        display: 'standalone',
        icons: [{src: 'logo.png', sizes: '512x512', type: 'image/png'}],
    };
    const head = `<link rel="manifest" href="${WEB_PATH}/manifest.json"><script src="${WEB_PATH}/offline.js" async></script>`;
    const register = `addEventListener('load', () => navigator.serviceWorker?.register('${WEB_PATH}/service-worker.js'));`;
    await copyFile(path.join(ROOT, 'assets/images/logo.png'), built('logo.png'));
    await writeFile(built('manifest.json'), JSON.stringify(manifest));
    await writeFile(built('offline.js'), register);
    await writeFile(
        built('index.html'),
        (await readFile(built('index.html'), 'utf8')).replace('</head>', `${head}</head>`),
    );
}

async function writeServiceWorker() {
    const files = await listFiles();
    const hash = createHash('sha256');
    for (const file of files) hash.update(await readFile(built(file)));
    const release = {
        id: hash.digest('hex').slice(0, 16),
        page: './',
        files: files.filter((file) => file !== 'index.html'),
    };
    const source = await readFile(path.join(import.meta.dirname, 'serviceWorker.js'), 'utf8');
    await writeFile(built('service-worker.js'), `const RELEASE = ${JSON.stringify(release)};\n${source}`);
}

async function compress(file) {
    const bytes = await readFile(built(file));
    await writeFile(built(`${file}.gz`), await promisify(zlib.gzip)(bytes, {level: 9}));
    await writeFile(built(`${file}.br`), await promisify(zlib.brotliCompress)(bytes, BROTLI));
}

// The client talks to the server that serves it, whichever one phones are built for.
const {LETTERLOCK_SERVER_URL, ...environment} = process.env;
execSync('npx expo export --platform web --output-dir dist/app', {
    cwd: ROOT,
    stdio: 'inherit',
    env: {...environment, LETTERLOCK_WEB_PATH: WEB_PATH, EXPO_NO_TELEMETRY: '1'},
});
await rm(built('metadata.json'));
await Promise.all((await listFiles()).filter((file) => file.endsWith('.js')).map(escapeToAscii));
await makeInstallable();
await writeServiceWorker();
await Promise.all((await listFiles()).filter((file) => COMPRESSIBLE.test(file)).map(compress));
