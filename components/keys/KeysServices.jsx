import {useStore} from 'zustand';
import {lockState} from '@/helpers/keys/lock';
import {useAutoLock} from '@/hooks/keys/useAutoLock';
import {useKeySync} from '@/hooks/keys/useKeySync';
import {useAccount} from '@/hooks/useAccount';
import UnlockDialog from './UnlockDialog';

export default function KeysServices() {
    const account = useAccount();
    const isAsked = useStore(lockState, ({requests}) => requests[0]?.account.id === account.id);
    useAutoLock();
    useKeySync();
    return isAsked ? <UnlockDialog /> : null;
}
