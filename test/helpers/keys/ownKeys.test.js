import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {run} from '../../../helpers/crypto/engine.js';
import {decryptBytes, encryptBytes} from '../../../helpers/keys/bytes.js';
import {readKeys, readPrivateKeys} from '../../../helpers/keys/importing.js';
import {createKeyring} from '../../../helpers/keys/keyring.js';
import {lock, openedKeys, unlock} from '../../../helpers/keys/lock.js';
import {addKeys, backUpKeys, changePassphrase, replaceKey, saveRecovery} from '../../../helpers/keys/ownKeys.js';
import {openFromVault, sealForVault} from '../../../helpers/keys/vault.js';
import {PASSPHRASE} from '../../support/accounts.js';
import {signUpWithDevice} from '../../support/keys.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';

const NOTE = Uint8Array.of(1, 2, 3);

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const recordFor = (local) => createKeyring({address: `${local}@letterlock.test`, passphrase: PASSPHRASE});

test('while locked, things can be encrypted but nothing opens', async () => {
    const {device} = await signUpWithDevice(server, 'ada', await recordFor('ada'));
    const kept = await sealForVault(device, {subject: 'Merger'});
    lock(device);
    const sealed = await encryptBytes(device, NOTE);
    await assert.rejects(decryptBytes(device, sealed), {code: 'keys_locked'});
    await assert.rejects(openFromVault(device, kept), {code: 'keys_locked'});
    for (const passphrase of ['', 'wrong'])
        await assert.rejects(unlock(device, {passphrase}), {code: 'wrong_passphrase'});

    await unlock(device, {passphrase: PASSPHRASE});
    assert.deepEqual(await decryptBytes(device, sealed), NOTE);
    assert.deepEqual(await openFromVault(device, kept), {subject: 'Merger'});
});

test('the recovery code outlasts a new key, and brings back everything', async () => {
    const {device, publicKey} = await signUpWithDevice(server, 'ben');
    const [sealed, kept] = [await encryptBytes(device, NOTE), await sealForVault(device, 'index')];
    const {code, recovery} = await run('createRecovery');
    await saveRecovery(device, PASSPHRASE, recovery);
    const {secret} = openedKeys(device);
    await replaceKey(device, PASSPHRASE);
    assert.notEqual(device.user.publicKey, publicKey);
    lock(device);

    await assert.rejects(unlock(device, {secret}), {code: 'wrong_passphrase'});
    await assert.rejects(changePassphrase(device, {recoveryCode: 'AAAA'}, 'caf\u00e9 noir'), {
        code: 'wrong_recovery_code',
    });
    const asTyped = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\n`;
    await changePassphrase(device, {recoveryCode: asTyped}, 'caf\u00e9 noir');
    await assert.rejects(unlock(device, {passphrase: PASSPHRASE}), {code: 'wrong_passphrase'});
    await unlock(device, {passphrase: 'cafe\u0301 noir'});
    assert.deepEqual([await decryptBytes(device, sealed), await openFromVault(device, kept)], [NOTE, 'index']);
});

test('a key that came with no passphrase opens with any, until one is set', async () => {
    const {publicKey, privateKey} = await newPerson('old@outside.example');
    const {device} = await signUpWithDevice(server, 'cleo', {publicKey, encryptedPrivateKey: privateKey});
    await changePassphrase(device, {passphrase: ''}, 'a real passphrase');
    await assert.rejects(unlock(device, {passphrase: PASSPHRASE}), {code: 'wrong_passphrase'});
});

test("a backup and an account's export both import into another account", async () => {
    const old = await signUpWithDevice(server, 'dora', await recordFor('dora'));
    const sealed = await encryptBytes(old.device, NOTE);
    const exported = Buffer.from(JSON.stringify(old.device.user));
    const {bytes: backup} = await backUpKeys(old.device, PASSPHRASE);

    const {device, address} = await signUpWithDevice(server, 'dora.new');
    const importFrom = async (file, useForNewMail) =>
        addKeys(device, PASSPHRASE, await (await readPrivateKeys(file)).open(PASSPHRASE), {useForNewMail});
    await importFrom(exported, false);
    assert.deepEqual(await decryptBytes(device, sealed), NOTE);
    await importFrom(backup, true);
    assert.deepEqual((await readKeys(device.user.publicKey))[0].addresses, [old.address, address]);
    assert.equal(device.user.keyring.retiredKeys.length, 1);
    await assert.rejects(readPrivateKeys(Buffer.from(old.publicKey)), {code: 'key_not_private'});
});

test('a sign-in alone cannot change the keys, and the device refuses keys that the server swapped', async () => {
    const {device, api} = await signUpWithDevice(server, 'emil');
    const forged = await recordFor('emil');
    await assert.rejects(api.put('/account/keys', {...forged, signature: null}), {status: 409});

    device.setUser({...device.user, ...forged});
    await assert.rejects(unlock(device, {passphrase: PASSPHRASE}), {code: 'keys_not_mine'});
    assert.deepEqual(await decryptBytes(device, await encryptBytes(device, NOTE)), NOTE);
});
