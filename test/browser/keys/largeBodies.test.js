// Above 1 MB the web client takes its own way through AES-CFB. Node's OpenSSL is the judge of it.
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, test} from 'node:test';
import {decrypt} from '../../../common/pgp/decrypt.js';
import {encryptToHolders} from '../../../common/pgp/encrypt.js';
import {MB} from '../../../common/units.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {startWorker} from '../../support/encryptionWorker.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';

const {publicKey, privateKey} = await newPerson('ada@letterlock.test');
const keys = {privateKeys: [privateKey]};
const file = randomBytes(2 * MB + 7);
const encrypted = Buffer.from(await encryptToHolders(file, [publicKey]));

let server, browser;
before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(() => Promise.all([browser.close(), server.stop()]));

async function openPage() {
    const page = await newDevice(browser, server, {serviceWorkers: 'block'});
    await startWorker(page);
    return page;
}

/** The bytes that the operation gives, or the code of its failure. */
async function runOn(page, operation, bytes, options) {
    const {base64, code} = await page.evaluate(
        ([operation, base64, options]) =>
            window.run(operation, Uint8Array.fromBase64(base64), options).then(
                (result) => ({base64: (result.bytes ?? result).toBase64()}),
                ({code}) => ({code}),
            ),
        [operation, bytes.toString('base64'), options],
    );
    return code ?? Buffer.from(base64, 'base64');
}

test('a large file is encrypted, decrypted by several workers, and refused if one bit of it changed', async () => {
    const page = await openPage();
    const {bytes} = await decrypt(await runOn(page, 'encryptToHolders', file, [publicKey]), keys);
    assert.ok(file.equals(bytes));

    assert.ok(file.equals(await runOn(page, 'decrypt', encrypted, keys)));
    const isShared = page.workers().some((worker) => worker.url().includes('cfbWorker'));
    assert.equal(isShared, await page.evaluate(() => navigator.hardwareConcurrency > 1));
    for (const position of [MB, encrypted.length - 1]) {
        const altered = Buffer.from(encrypted);
        altered[position] ^= 1;
        assert.equal(await runOn(page, 'decrypt', altered, keys), 'pgp_damaged');
    }
});

test('a browser that starts no worker from a worker still decrypts', async () => {
    const page = await openPage();
    const [worker] = await Promise.all([
        page.waitForEvent('worker'),
        page.evaluate(() => window.run('forgetParsedKeys')),
    ]);
    await worker.evaluate(() => delete self.Worker);
    assert.ok(file.equals(await runOn(page, 'decrypt', encrypted, keys)));
});
