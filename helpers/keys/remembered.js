// Unlocking by face or fingerprint, on phones that have one enrolled.
import {dropSecret, keepSecret, recallSecret} from './biometrics';
import {openedKeys, unlock} from './lock';

/** In the account's store: whether the user wants it. */
export const REMEMBERED = 'keys:remembered';

export async function rememberUnlock(account, prompt) {
    await keepSecret(account, openedKeys(account).secret, prompt);
    account.store.set(REMEMBERED, true);
}

export async function forgetUnlock(account) {
    await dropSecret(account);
    account.store.set(REMEMBERED, false);
}

/** Fails if the user declines, or if the keyring has had a new secret since. */
export async function unlockRemembered(account, prompt) {
    await unlock(account, {secret: await recallSecret(account, prompt)});
}
