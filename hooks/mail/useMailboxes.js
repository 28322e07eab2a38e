import {QueryObserver, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {allows} from '@/common/workspaces/rights';
import {foldersQuery, mailboxesQuery} from '@/helpers/mail/queries';
import {useAccount, useAccounts} from '@/hooks/useAccount';
import {useObservers} from './useObservers';

const NONE = [];

export const useMailboxes = () => useQuery(mailboxesQuery(useAccount()));

export const useFolders = (mailboxId) => useQuery(foldersQuery(useAccount(), mailboxId)).data ?? NONE;

// The next two leave out the counts, so that their callers are not drawn again with each message that is read.

export function useCanWrite(mailboxId) {
    const select = (mailboxes) => allows(mailboxes.find(({id}) => id === mailboxId)?.right, 'write');
    return useQuery({...mailboxesQuery(useAccount()), select}).data ?? false;
}

const systemsById = (folders) => Object.fromEntries(folders.map(({id, system}) => [id, system]));

/** Each folder's system name, by its id. */
export const useFolderSystems = (mailboxId) =>
    useQuery({...foldersQuery(useAccount(), mailboxId), select: systemsById}).data ?? {};

const observeMailboxes = (account) =>
    new QueryObserver(account.queryClient, {...mailboxesQuery(account), notifyOnChangeProps: ['data']});

/** `{account, mailbox}` for each mailbox of each account on this device. */
export function useEveryMailbox() {
    const accounts = useAccounts();
    const results = useObservers(useMemo(() => accounts.map(observeMailboxes), [accounts]));
    return useMemo(
        () => accounts.flatMap((account, index) => (results[index].data ?? []).map((mailbox) => ({account, mailbox}))),
        [accounts, results],
    );
}
