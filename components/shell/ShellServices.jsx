import {useEffect} from 'react';
import {dismissPresented} from '@/components/ui/Presenter';
import {discardHandedFiles} from '@/helpers/files/handOver';
import {catchUpOnRights} from '@/helpers/workspaces/rights';
import {LABELS_KEY} from '@/hooks/labels/useLabels';
import {useAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';

/** Keeps the account's profile, labels and rights current. */
export default function ShellServices() {
    const account = useAccount();
    const refresh = (queryKey) => account.queryClient.invalidateQueries({queryKey});

    useRealtime('connect', () =>
        Promise.allSettled([account.checkIn(), refresh(LABELS_KEY), catchUpOnRights(account)]),
    );
    useRealtime('account:changed', () => Promise.all([account.checkIn(), refresh(['account'])]));
    useRealtime('labels:changed', () => refresh(LABELS_KEY));
    useRealtime('resources:changed', () => Promise.allSettled([catchUpOnRights(account)]));
    useRealtime('rights:changed', () => Promise.allSettled([refresh(), catchUpOnRights(account)]));

    useEffect(
        () =>
            account.onClose(() => {
                dismissPresented();
                discardHandedFiles();
            }),
        [account],
    );
    return null;
}
