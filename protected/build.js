// Builds the page for recipients of protected messages into dist/protected.
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {build} from 'esbuild';

const ROOT = path.join(import.meta.dirname, '..');
const OUTPUT = path.join(ROOT, 'dist/protected');

await rm(OUTPUT, {recursive: true, force: true});
await build({
    absWorkingDir: ROOT,
    entryPoints: [
        'protected/main.js',
        'protected/worker.js',
        'protected/style.css',
        'protected/index.html',
        'assets/images/logo.png',
    ],
    entryNames: '[name]',
    loader: {'.html': 'copy', '.png': 'copy'},
    outdir: OUTPUT,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['chrome100', 'firefox114', 'safari16.4'],
    charset: 'utf8',
    resolveExtensions: ['.web.js', '.js'],
    // This build loads rare algorithms only if a key asks for them.
    alias: {openpgp: 'openpgp/lightweight'},
    logLevel: 'warning',
});
for (const name of await readdir(OUTPUT)) {
    const file = path.join(OUTPUT, name);
    await writeFile(`${file}.gz`, gzipSync(await readFile(file), {level: 9}));
}
