import {InfiniteQueryObserver} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {dropLaterPages, listQuery, refreshMail} from '@/helpers/mail/queries';
import {ofAccount} from '@/helpers/mail/rows';
import {useAccounts} from '@/hooks/useAccount';
import {useObservers} from './useObservers';

// A refresh that finds nothing new draws nothing.
const observe = ({account, options}) =>
    new InfiniteQueryObserver(account.queryClient, {
        ...options,
        refetchOnMount: 'always',
        notifyOnChangeProps: ['data', 'error', 'status', 'isFetchingNextPage'],
    });

/** A refresh that is under way is neither cancelled nor mistaken for the next page. */
async function loadNextPage({isRefetching, refetch, fetchNextPage}) {
    if (isRefetching) await refetch({cancelRefetch: false});
    await fetchNextPage({cancelRefetch: false});
}

/** The user asked, so they hear when a list could not be fetched. */
async function refreshOrFail(queries) {
    await Promise.all([...new Set(queries.map(({account}) => account))].map(refreshMail));
    const errors = queries.map(({account, options}) => account.queryClient.getQueryState(options.queryKey)?.error);
    if (errors.some(Boolean)) throw errors.find(Boolean);
}

/**
 * The server's list for `filter` in each of several mailboxes.
 * @param {[accountId: string, mailboxId: string][]} sources
 */
export function useLists(sources, filter) {
    const accounts = useAccounts();
    const request = JSON.stringify({sources, filter});
    const queries = useMemo(() => {
        const {sources, filter} = JSON.parse(request);
        return accounts.flatMap((account) =>
            sources
                .filter(([accountId]) => accountId === account.id)
                .map(([, mailboxId]) => ({account, mailboxId, filter, options: listQuery(account, mailboxId, filter)})),
        );
    }, [accounts, request]);
    const results = useObservers(useMemo(() => queries.map(observe), [queries]));
    useEffect(
        () => () => queries.forEach(({account, options}) => dropLaterPages(account, options.queryKey)),
        [queries],
    );

    return useMemo(
        () => ({
            lists: results.map(({data, hasNextPage}, index) => ({
                ...queries[index],
                rows: data?.pages.flatMap(({items}) => ofAccount(queries[index].account, items)) ?? [],
                hasMore: hasNextPage,
            })),
            isPending: results.some(({isPending}) => isPending),
            error: results.find(({data, error}) => !data && error)?.error,
            isLoadingMore: results.some(({isFetchingNextPage}) => isFetchingNextPage),
            loadMore: () => Promise.all(results.filter(({hasNextPage}) => hasNextPage).map(loadNextPage)),
            refresh: () => refreshOrFail(queries),
        }),
        [queries, results],
    );
}
