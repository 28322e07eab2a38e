import {createContext, use, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {accountsState} from '@/helpers/accounts/accounts';

export const AccountContext = createContext(null);

/** The account of the surrounding AccountScope. The caller is drawn again when its `user` changes. */
export function useAccount() {
    const account = use(AccountContext);
    useSyncExternalStore(account.store.subscribe, () => account.user);
    return account;
}

/** Every account that is signed in on this device. */
export const useAccounts = () => useStore(accountsState, ({accounts}) => accounts);

/** The account that the screens show, or null when nobody is signed in. */
export const useCurrentAccount = () => useStore(accountsState, ({current}) => current);

export const useIsCurrentAccount = () => useCurrentAccount() === use(AccountContext);

/** `{id, address}` of each account whose sign-in ended without the user's doing. */
export const useExpiredAccounts = () => useStore(accountsState, ({expired}) => expired);
