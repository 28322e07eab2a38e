// `npm run screenshots`: takes the README's pictures from the built web client, with the sample accounts.
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {button, field, openTab, signIn, text} from '../test/support/app.js';
import {DESKTOP, launchBrowser, newDevice, PHONE} from '../test/support/browser.js';
import {messageRow} from '../test/support/mailScreens.js';
import {startTestServer} from '../test/support/server.js';
import {ROOT} from './environment.js';
import {seedUnlessDone} from './seed.js';

const SETTLING_TIME = 2500;

const server = await startTestServer();
const browser = await launchBrowser();
try {
    const {ada} = (await seedUnlessDone(server.ctx)).people;
    const page = await newDevice(browser, server, {viewport: DESKTOP, deviceScaleFactor: 1.5});
    async function shoot(name, colorScheme) {
        await page.emulateMedia({colorScheme});
        await page.mouse.move(0, 0);
        await sleep(SETTLING_TIME);
        await page.screenshot({path: path.join(ROOT, 'docs/screenshots', `${name}.png`)});
    }

    await signIn(page, ada);
    await messageRow(page, 'Encrypted message').first().click();
    await field(page, 'Passphrase').fill(ada.passphrase);
    await button(page, 'Unlock').click();
    await text(page, 'Signature verified').waitFor();
    while (await button(page, 'Dismiss').count()) await button(page, 'Dismiss').first().click();
    await shoot('desktop', 'light');

    await page.setViewportSize(PHONE);
    await page.goto('/app/');
    for (const [tab, colorScheme] of Object.entries({
        Mail: 'light',
        Calendar: 'dark',
        Drive: 'light',
        Contacts: 'dark',
    })) {
        await openTab(page, tab);
        await shoot(tab.toLowerCase(), colorScheme);
    }
} finally {
    await browser.close();
    await server.stop();
}
