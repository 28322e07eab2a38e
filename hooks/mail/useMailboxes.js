import {QueryObserver, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {foldersQuery, mailboxesQuery} from '@/helpers/mail/queries';
import {useAccount, useAccounts} from '@/hooks/useAccount';
import {useObservers} from './useObservers';

const NONE = [];

export const useMailboxes = () => useQuery(mailboxesQuery(useAccount()));

export const useMailbox = (mailboxId) => useMailboxes().data?.find(({id}) => id === mailboxId);

export const useFolders = (mailboxId) => useQuery(foldersQuery(useAccount(), mailboxId)).data ?? NONE;

/** `{account, mailbox}` for each mailbox of each account on this device. */
export function useEveryMailbox() {
    const accounts = useAccounts();
    const results = useObservers(
        useMemo(
            () => accounts.map((account) => new QueryObserver(account.queryClient, mailboxesQuery(account))),
            [accounts],
        ),
    );
    return useMemo(
        () => accounts.flatMap((account, index) => (results[index].data ?? []).map((mailbox) => ({account, mailbox}))),
        [accounts, results],
    );
}
