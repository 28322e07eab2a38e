import {QueryObserver, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {needsOpening, openedContentQuery, rawQuery, servedContent} from '@/helpers/mail/content';
import {isSealed} from '@/helpers/mail/rows';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';

/** What a message says. Plain mail has its `content` at once; encrypted mail once it is downloaded and unlocked. */
export function useContent(message) {
    const account = useAccount();
    const {unlocked} = useLock();
    const [progress, setProgress] = useState(0);
    const locked = isSealed(message) && !unlocked;
    const enabled = useMemo(() => !locked && needsOpening(message), [locked, message]);
    const {data, error, refetch} = useQuery({
        ...openedContentQuery(account, message, {onProgress: setProgress}),
        enabled,
    });
    // The device keeps what a screen has used for longer than what was only fetched ahead.
    useEffect(() => {
        if (!isSealed(message)) return;
        return new QueryObserver(account.queryClient, {...rawQuery(account, message), enabled: false}).subscribe(
            () => {},
        );
    }, [account, message]);
    const served = useMemo(() => (isSealed(message) ? undefined : servedContent(message)), [message]);
    return {content: locked ? undefined : (data ?? served), locked, error, progress, retry: refetch};
}
