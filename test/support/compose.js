import {button, field} from './app.js';

export const bodyField = (page) => page.getByRole('textbox', {name: 'Message', exact: true});
export const securitySwitch = (page, name) => page.getByRole('switch', {name, exact: true});

/** @param {{name: string, mimeType: string, buffer: Buffer}[]} files */
export async function attachFiles(page, files) {
    await button(page, 'Attach').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Files').click()]);
    await chooser.setFiles(files);
}

/** Fills in the message that is open. `to`, `cc` and `bcc` are text as typed; `protect` is `{password, hint}`. */
export async function fillMessage(page, {to, cc, bcc, subject, body, files = [], encrypt, protect}) {
    if (cc || bcc) await button(page, 'Cc/Bcc').click();
    for (const [label, typed] of Object.entries({To: to, Cc: cc, Bcc: bcc})) {
        if (typed) await field(page, label).fill(`${typed},`);
    }
    if (subject) await field(page, 'Subject').fill(subject);
    if (body) await bodyField(page).fill(body);
    if (files.length > 0) await attachFiles(page, files);
    for (const {name} of files) await button(page, `Remove ${name}`).waitFor();
    if (encrypt) await securitySwitch(page, 'Encrypt').click();
    if (protect) {
        await securitySwitch(page, 'Password-protect').click();
        await field(page, 'Password').fill(protect.password);
        await field(page, 'Hint').fill(protect.hint);
    }
}

export async function enterPassphrase(page, passphrase) {
    await field(page, 'Passphrase').fill(passphrase);
    await button(page, 'Unlock').click();
}

/** Presses Send and waits for the screen to close. Give the `passphrase` if the keys are locked and it must sign. */
export async function pressSend(page, {passphrase} = {}) {
    await button(page, 'Send').click();
    if (passphrase) await enterPassphrase(page, passphrase);
    await field(page, 'Subject').waitFor({state: 'hidden'});
}

/** Sends the message that is open, moves the clock past the time for Undo, and returns the server's answer. */
export async function sendOpenMessage(page, server, options) {
    const isSend = (response) => response.request().method() === 'POST' && response.url().endsWith('/messages');
    const [response] = await Promise.all([page.waitForResponse(isSend), pressSend(page, options)]);
    const message = await response.json();
    if (message.sendAt) await server.advance(Math.max(0, new Date(message.sendAt) - server.clock.now()));
    return message;
}

/** Writes and sends a message, starting from the Mail tab. */
export async function sendInApp(page, server, {passphrase, ...fields}) {
    await button(page, 'Compose').click();
    await fillMessage(page, fields);
    return sendOpenMessage(page, server, {passphrase});
}
