import assert from 'node:assert/strict';
import {test} from 'node:test';
import {button, expectAccessible, openTab, signIn, text} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {createCertificate} from '../../support/certificate.js';
import {connectImap} from '../../support/imap.js';
import {startTestServer} from '../../support/server.js';

test('Settings shows all six protocols, and a client connects with what is copied from there', async (t) => {
    const {cert, environment} = createCertificate();
    const [server, browser] = await Promise.all([startTestServer(environment), launchBrowser()]);
    t.after(() => browser.close().then(server.stop));
    const ada = await server.signUp('ada');
    const page = await newDevice(browser, server, {permissions: ['clipboard-read', 'clipboard-write']});
    await signIn(page, ada);
    await openTab(page, 'Settings');
    await text(page, 'Server settings').click();

    async function copy(title) {
        await button(page, `Copy ${title}`).click();
        return page.evaluate(() => navigator.clipboard.readText());
    }
    for (const name of ['IMAP', 'POP3', 'SMTP', 'WebDAV', 'CalDAV', 'CardDAV']) {
        assert.equal(await copy(`${name} server`), '127.0.0.1');
    }
    const port = Number(await copy('IMAP port with SSL/TLS'));
    await connectImap(port, {address: await copy('User name'), password: ada.password}, {ca: cert});

    await page.reload();
    await text(page, 'Download Apple profile').waitFor();
    await expectAccessible(page);
    const [download] = await Promise.all([page.waitForEvent('download'), text(page, 'Download Apple profile').click()]);
    assert.equal(download.suggestedFilename(), 'Letterlock.mobileconfig');
    assert.deepEqual(page.errors, []);
});
