import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_PROGRAM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

export const PHONE = {width: 390, height: 844};
export const TABLET = {width: 820, height: 1180};
export const DESKTOP = {width: 1360, height: 860};

function findChromium() {
    const folders = process.env.PATH.split(path.delimiter);
    const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
    const found = process.env.CHROMIUM_PATH ?? [...onPath, MAC_PROGRAM].find((file) => existsSync(file));
    if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
    return found;
}

/** Chromium, unable to look up any host but this machine. */
export function launchBrowser() {
    return chromium.launch({
        executablePath: findChromium(),
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        ],
    });
}

/**
 * A page with storage of its own, like a new install. `page.errors` collects its uncaught errors.
 * @param {object} options for Playwright's `newContext`, such as `viewport` or `colorScheme`
 */
export async function newDevice(browser, server, options = {}) {
    const context = await browser.newContext({baseURL: server.url, viewport: PHONE, locale: 'en-US', ...options});
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    page.errors = [];
    page.on('pageerror', (error) => page.errors.push(error));
    return page;
}
