import {router} from 'expo-router';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showSnackbar} from '@/components/ui';
import {shareLocale} from '@/helpers/accounts/mailLocale';
import {discardHandedFiles} from '@/helpers/files/handOver';
import {onLockChange} from '@/helpers/keys/lock';
import {catchUpOnRights} from '@/helpers/workspaces/rights';
import {LABELS_KEY} from '@/hooks/labels/useLabels';
import {useAccount, useIsCurrentAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';
import {useStored} from '@/hooks/useStored';
import {useWorkspaces} from '@/hooks/workspaces/useWorkspaces';

/** Keeps the account's profile, language, labels and rights current. */
export default function ShellServices() {
    const account = useAccount();
    const refresh = (queryKey) => account.queryClient.invalidateQueries({queryKey});
    // What fails here is made up for at the next connection.
    const checkRights = () => catchUpOnRights(account).catch(() => {});
    const checkLocale = useCallback(() => shareLocale(account).catch(() => {}), [account]);
    const {language} = useTranslation().i18n;
    useEffect(() => void checkLocale(), [checkLocale, language]);

    useRealtime('connect', () =>
        Promise.all([account.checkIn().then(checkLocale), refresh(LABELS_KEY), checkRights()]),
    );
    useRealtime('account:changed', () => Promise.all([account.checkIn(), refresh(['account'])]));
    useRealtime('labels:changed', () => refresh(LABELS_KEY));
    useRealtime('resources:changed', checkRights);
    useRealtime('rights:changed', () => Promise.all([refresh(), checkRights()]));

    useEffect(() => onLockChange((_id, unlocked) => unlocked || discardHandedFiles()), []);
    return useIsCurrentAccount() && <InvitationNotice />;
}

/** Mentions each invitation to a workspace once. */
function InvitationNotice() {
    const {t} = useTranslation('workspaces');
    const {data: workspaces} = useWorkspaces();
    const [mentioned, setMentioned] = useStored('mentionedInvitations');

    useEffect(() => {
        const invitations = workspaces?.filter(({joined}) => !joined) ?? [];
        const fresh = invitations.find(({id}) => !mentioned?.includes(id));
        if (!fresh) return;
        setMentioned(invitations.map(({id}) => id));
        showSnackbar(t('invitedTo', {name: fresh.name}), {
            action: {label: t('open'), onPress: () => router.navigate('/workspaces')},
        });
    }, [workspaces, mentioned, setMentioned, t]);
    return null;
}
