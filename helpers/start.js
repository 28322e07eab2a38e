import {accountsState, loadAccounts} from './accounts/accounts';
import {watchForServer} from './api/reachability';
import {publicApi} from './api/server';
import {attachToDevice} from './device';
import {discardTemporaryFiles} from './files/files';
import {applyLanguage, CHOSEN_LANGUAGE} from './language';

// A language that cannot be fetched leaves the app in English, not unusable.
const setLanguage = () =>
    applyLanguage(accountsState.getState().deviceStore?.get(CHOSEN_LANGUAGE)).catch(() => applyLanguage('en'));

/** Opens the device's storage, for the screens or a background task, and sets the language, which a failure needs too. */
export const loadDevice = () => loadAccounts().finally(setLanguage);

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
