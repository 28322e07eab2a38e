import {NetworkStateType, useNetworkState} from 'expo-network';
import {router} from 'expo-router';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {switchAccount} from '@/helpers/accounts/accounts';
import {scheduleBackgroundCheck} from '@/helpers/mail/backgroundCheck';
import {encryptedIndexOf} from '@/helpers/mail/encrypted/encryptedIndex';
import {followMail} from '@/helpers/mail/live';
import {reportFailure} from '@/helpers/notices';
import {onNotificationTap} from '@/helpers/notifications';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount, useIsCurrentAccount} from '@/hooks/useAccount';

function openTapped({accountId, href}) {
    switchAccount(accountId);
    router.navigate(href);
}

/** What mail does for an account whichever screen is open. */
export default function MailServices() {
    const account = useAccount();
    const isCurrent = useIsCurrentAccount();
    const {unlocked} = useLock();
    const isMetered = useNetworkState().type === NetworkStateType.CELLULAR;
    const index = encryptedIndexOf(account);

    useEffect(() => followMail(account, {inFront: AppState.currentState !== 'background'}), [account]);
    useEffect(() => index.setMetered(isMetered), [index, isMetered]);
    useEffect(() => {
        if (!unlocked) return;
        index.open();
        return index.close;
    }, [index, unlocked]);
    useEffect(() => {
        if (!isCurrent) return;
        if (scheduleBackgroundCheck) reportFailure(scheduleBackgroundCheck);
        return onNotificationTap(openTapped);
    }, [isCurrent]);
    return null;
}
