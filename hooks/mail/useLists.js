import {InfiniteQueryObserver} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {MAX_MESSAGE_PAGE, MAX_SELECTED_ROWS} from '@/common/limits';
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

/** Loads a list to its end. Until `signal` takes those pages away again it is not refreshed, which would fetch them all. */
async function loadWhole({account, mailboxId, filter}, observer, signal) {
    const {options} = observer;
    const pages = () => observer.getCurrentResult().data?.pages ?? [];
    const kept = pages().length;
    observer.setOptions({...options, ...listQuery(account, mailboxId, filter, MAX_MESSAGE_PAGE), enabled: false});
    signal.addEventListener('abort', async () => {
        await account.queryClient.cancelQueries({queryKey: options.queryKey, exact: true});
        dropLaterPages(account, options.queryKey, observer.hasListeners() ? Math.max(1, kept) : undefined);
        observer.setOptions(options);
    });

    const isFull = () => pages().reduce((count, {items}) => count + items.length, 0) >= MAX_SELECTED_ROWS;
    while (!signal.aborted && observer.getCurrentResult().hasNextPage && !isFull()) {
        await loadNextPage(observer.getCurrentResult());
        const {error} = observer.getCurrentResult();
        if (error && !signal.aborted) throw error;
    }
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
    const observers = useMemo(() => queries.map(observe), [queries]);
    const results = useObservers(observers);
    const loadAll = useCallback(
        (signal) => Promise.all(queries.map((query, index) => loadWhole(query, observers[index], signal))),
        [queries, observers],
    );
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
            loadAll,
            refresh: () => refreshOrFail(queries),
        }),
        [queries, results, loadAll],
    );
}
