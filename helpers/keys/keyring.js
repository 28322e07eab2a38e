import {run} from '@/helpers/crypto/engine';

/** Makes a new account's keys, and returns the fields that sign-up sends: `{publicKey, encryptedPrivateKey, keyring}`. */
export async function createKeyring({address, name, passphrase}) {
    const privateKeys = [await run('generateKey', {name, address})];
    const {record} = await run('lockKeyring', {privateKeys}, passphrase);
    await run('forgetParsedKeys');
    return record;
}
