import {use, useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {accountsState} from '@/helpers/accounts/accounts';
import {AccountContext} from './useAccount';

function useValueIn(store, key, fallback) {
    const value = useSyncExternalStore(store.subscribe, () => store.get(key));
    return [value ?? fallback, useCallback((next) => store.set(key, next), [store, key])];
}

/** Like useState, for a small value that the account keeps on this device. */
export const useStored = (key, fallback) => useValueIn(use(AccountContext).store, key, fallback);

/** The same for a value that belongs to the device, whoever is signed in. */
export function useStoredOnDevice(key, fallback) {
    const store = useStore(accountsState, ({deviceStore}) => deviceStore);
    return useValueIn(store, key, fallback);
}
