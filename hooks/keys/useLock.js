import {useMemo} from 'react';
import {useStore} from 'zustand';
import {lock, lockState, requestUnlock} from '@/helpers/keys/lock';
import {useAccount} from '@/hooks/useAccount';

export function useLock() {
    const account = useAccount();
    const unlocked = useStore(lockState, ({unlockedIds}) => unlockedIds.includes(account.id));
    const actions = useMemo(
        () => ({requestUnlock: () => requestUnlock(account), lock: () => lock(account)}),
        [account],
    );
    return {unlocked, ...actions};
}
