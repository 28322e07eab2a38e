import {useEffect} from 'react';
import {showWaitingChanges} from '@/helpers/mail/changes';
import {useAccount} from '@/hooks/useAccount';
import {useIsDrawn} from '@/hooks/useIsDrawn';
import {FeatureServices} from './FeatureServices';

/** What runs for each signed-in account whichever screen is open. It lets the first screen show before it starts. */
export default function AccountServices() {
    const account = useAccount();
    const isDrawn = useIsDrawn();
    useEffect(() => {
        if (isDrawn) account.offlineCache.restored.then(() => showWaitingChanges(account));
        else showWaitingChanges(account);
    }, [account, isDrawn]);
    return isDrawn && <FeatureServices />;
}
