import {useEffect} from 'react';
import {useStore} from 'zustand';
import {forgetKeys, lockState} from '@/helpers/keys/lock';
import {useAutoLock} from '@/hooks/keys/useAutoLock';
import {useKeySync} from '@/hooks/keys/useKeySync';
import {useAccount} from '@/hooks/useAccount';
import UnlockDialog from './UnlockDialog';

export default function KeysServices() {
    const account = useAccount();
    const isAsked = useStore(lockState, ({requests}) => requests[0]?.account.id === account.id);
    useAutoLock();
    useKeySync();
    useEffect(() => account.onClose(() => forgetKeys(account)), [account]);
    return isAsked ? <UnlockDialog /> : null;
}
