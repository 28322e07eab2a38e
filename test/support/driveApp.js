// Steps in the Drive tab, for tests in the browser.
import {readFile} from 'node:fs/promises';
import {button, field, openTab, signIn} from './app.js';
import {newDevice} from './browser.js';

export const dialog = (page) => page.getByRole('dialog').last();
export const row = (page, name) =>
    page
        .getByRole('button')
        .filter({has: page.getByText(name, {exact: true})})
        .last();
export const menuOf = (page, name) => button(page, `Actions for ${name}`);

export async function openDrive(browser, server, account, options) {
    const page = await newDevice(browser, server, options);
    await signIn(page, account);
    await openTab(page, 'Drive');
    await button(page, 'Upload or create').waitFor();
    return page;
}

/** Presses buttons, each in the dialog that the one before has opened. */
export async function choose(page, ...names) {
    for (const name of names) await button(dialog(page), name).click();
}

export async function act(page, name, ...choices) {
    await menuOf(page, name).click();
    await choose(page, ...choices);
}

/** @param {Record<string, string | Buffer>} files contents by name, for the file picker that `open` opens */
export async function pick(page, files, open) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
    const describe = ([name, content]) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
    await chooser.setFiles(Object.entries(files).map(describe));
}

export async function uploadInApp(page, files) {
    await button(page, 'Upload or create').click();
    await pick(page, files, () => choose(page, 'Upload files'));
}

export async function makeFolderInApp(page, name, kind = 'New folder') {
    await button(page, 'Upload or create').click();
    await choose(page, kind);
    await field(page, 'Name').fill(name);
    await choose(page, 'Create');
    await dialog(page).waitFor({state: 'detached'});
}

/** @returns {Promise<{name: string, bytes: Buffer}>} the file that `start` has the browser save */
export async function downloaded(page, start) {
    const [download] = await Promise.all([page.waitForEvent('download'), start()]);
    return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
}
