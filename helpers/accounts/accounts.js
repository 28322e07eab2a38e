import {serverUrl} from '../api/server';
import {openDisk} from '../storage/disk';
import {createRegistry} from './registry';

export const {
    state: accountsState,
    loadAccounts,
    addAccount,
    switchAccount,
    signOut,
    forget: forgetAccount,
    countUnsent,
} = createRegistry({serverUrl, openDisk});
