import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {publishAliasKeys} from '@/helpers/keys/aliases';
import {syncPins} from '@/helpers/keys/pins';
import {rememberAddresses} from '@/helpers/keys/sharedKeys';
import {mayChange, updateSharedKeys} from '@/helpers/keys/sharing';
import {mailboxesQuery} from '@/helpers/mail/queries';
import {useAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';
import {useKeyrings} from './useKeyLists';
import {useLock} from './useLock';

const withoutCounts = (mailboxes) =>
    mailboxes.map(({id, name, address, aliases, right}) => ({id, name, address, aliases, right}));

/** Keeps keys and pins current, and replaces a shared key as soon as someone has left with it. */
export function useKeySync() {
    const account = useAccount();
    const {unlocked} = useLock();
    const keyrings = useKeyrings().data;
    const refresh = () => account.queryClient.invalidateQueries({queryKey: ['keys']});

    useRealtime('keys:changed', refresh);
    useRealtime('rights:changed', refresh);
    useRealtime('resources:changed', ({kind}) => kind === 'mailbox' && refresh());
    useRealtime('changed', ({kind}) => kind === 'address_book' && refresh());
    useRealtime('connect', () => syncPins(account).then(refresh));

    useEffect(() => {
        if (unlocked) syncPins(account);
    }, [account, unlocked]);

    const mailboxes = useQuery({...mailboxesQuery(account), select: withoutCounts}).data;
    useEffect(() => {
        mailboxes?.forEach((mailbox) => rememberAddresses(account, mailbox));
    }, [account, mailboxes]);

    const {publicKey} = account.user;
    useEffect(() => {
        // A new key needs new copies. What fails is tried again at the next unlocking.
        const managed = mailboxes?.filter(({right}) => right === 'manage') ?? [];
        if (unlocked) Promise.allSettled(managed.map((mailbox) => publishAliasKeys(account, mailbox)));
    }, [account, unlocked, mailboxes, publicKey, keyrings]);

    const isDue = unlocked && keyrings?.some((keyring) => keyring.needsNewKey && mayChange(account, keyring));
    useEffect(() => {
        // If it fails, SharedKeyNotice stays up, and its button says why.
        if (isDue) Promise.allSettled([updateSharedKeys(account)]);
    }, [account, isDue]);
}
