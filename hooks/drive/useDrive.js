import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {isGone} from '@/helpers/api/errors';
import {sortItems} from '@/helpers/drive/items';
import {itemQuery, listedItem, listingQuery, searchQuery, topFoldersQuery, trashQuery} from '@/helpers/drive/queries';
import {useAccount} from '../useAccount';
import {useIsInFront} from '../useIsInFront';
import {useStored} from '../useStored';

export const BY_NAME = {by: 'name', descending: false};

const allItems = ({pages}) => [...new Map(pages.flatMap(({items}) => items.map((item) => [item.id, item]))).values()];

// Every folder on the way here stays mounted, and catches up once it is in front again.
const useInFront = () => ({subscribed: useIsInFront()});

/** The same, but a folder that is drawn ahead of its turn fetches its first answer. */
function useFolderQuery(options) {
    const isKnown = useAccount().queryClient.getQueryState(options.queryKey)?.dataUpdatedAt > 0;
    return useQuery({...options, subscribed: useIsInFront() || !isKnown});
}

export const useSortOrder = () => useStored('drive:order', BY_NAME);

/** A file or folder. Until its details have come, `data` is what a listing knows of it. */
export function useItem(id) {
    const account = useAccount();
    const {data, error, refetch} = useFolderQuery(itemQuery(account, id));
    const listed = useMemo(() => listedItem(account, id), [account, id]);
    return {data: isGone(error) ? undefined : (data ?? listed), error, refetch};
}

/** What is in a folder, in the user's order. */
export function useListing(folderId) {
    const {data: listing, error, refetch} = useFolderQuery(listingQuery(useAccount(), folderId));
    const [order] = useSortOrder();
    const items = listing?.items;
    return {data: useMemo(() => items && sortItems(items, order), [items, order]), error, refetch};
}

export const useTopFolders = () => useQuery(topFoldersQuery(useAccount()));

export function useDriveSearch(filter) {
    const options = {select: allItems, placeholderData: keepPreviousData, enabled: Boolean(filter.q || filter.labelId)};
    return useInfiniteQuery({...searchQuery(useAccount(), filter), ...options, ...useInFront()});
}

export const useTrash = () => useInfiniteQuery({...trashQuery(useAccount()), select: allItems, ...useInFront()});
