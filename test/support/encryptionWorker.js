import {readdirSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';

const ROOT = path.join(import.meta.dirname, '../..');
const SCRIPTS = '_expo/static/js/web';

/** Gives `page` a `run(operation, ...args)` that calls the built web client's encryption worker as the app does. */
export async function startWorker(page) {
    const name = readdirSync(path.join(ROOT, 'dist/app', SCRIPTS)).find((file) => /^worker-.*\.js$/.test(file));
    const contents = `
        import {callWorker} from './helpers/crypto/workerCalls.js';
        window.run = callWorker(() => new Worker('/app/${SCRIPTS}/${name}'));`;
    const {outputFiles} = await build({stdin: {contents, resolveDir: ROOT}, bundle: true, write: false});
    await page.goto('/app/privacy');
    await page.evaluate(outputFiles[0].text);
}
