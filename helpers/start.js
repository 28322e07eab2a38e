import {accountsState, loadAccounts} from './accounts/accounts';
import {watchForServer} from './api/reachability';
import {publicApi} from './api/server';
import {attachToDevice} from './device';
import {discardTemporaryFiles} from './files/files';
import {applyLanguage, CHOSEN_LANGUAGE} from './language';

/** Opens the device's storage and sets the language, for the screens or a background task. */
export async function loadDevice() {
    const accounts = await loadAccounts();
    // A language that cannot be fetched leaves the app in English, not unusable.
    await applyLanguage(accountsState.getState().deviceStore.get(CHOSEN_LANGUAGE)).catch(() => applyLanguage('en'));
    return accounts;
}

let attached = false;

export async function startApp() {
    if (!attached) {
        attached = true;
        attachToDevice();
        watchForServer(publicApi);
        discardTemporaryFiles();
    }
    await loadDevice();
}
