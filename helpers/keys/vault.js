// For what the device keeps of decrypted mail, such as previews and the search index: unreadable while locked.
import {run} from '@/helpers/crypto/engine';
import {openedKeys} from './lock';

function vaultKey(account) {
    const keys = openedKeys(account);
    // The oldest key stays when the passphrase or the current key changes.
    return (keys.vaultKey ??= run('vaultKeyOf', keys.privateKeys.at(-1)));
}

export const sealForVault = async (account, value) => run('sealValue', await vaultKey(account), value);

/** Null for bytes that another key sealed; the vault holds only what can be made again. */
export async function openFromVault(account, bytes) {
    const key = await vaultKey(account);
    return run('unsealValue', key, bytes).catch(() => null);
}
