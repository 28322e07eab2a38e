import {useQuery} from '@tanstack/react-query';
import {notFound} from '@/common/errors';
import {allows} from '@/common/workspaces/rights';
import {booksQuery, contactQuery, contactsQuery, mailingListsQuery} from '@/helpers/contacts/queries';
import {contactsIn} from '@/helpers/contacts/rows';
import {useAccount} from '@/hooks/useAccount';

export const useBooks = () => useQuery(booksQuery(useAccount()));

export function useWritableBooks() {
    return useBooks().data?.filter(({right}) => allows(right, 'write')) ?? [];
}

/** Its data is every contact that the user can read, in no order. */
export const useContacts = () => useQuery({...contactsQuery(useAccount()), select: contactsIn});

/** One contact with its photo. Until that has loaded, and offline, the copy of its book stands in. */
export function useContact(id) {
    const query = useQuery(contactQuery(useAccount(), id));
    const listed = useContacts().data?.find((contact) => contact.id === id);
    return {...query, data: query.data ?? (query.error?.status ? undefined : listed)};
}

export const useMailingLists = () => useQuery(mailingListsQuery(useAccount()));

export function useMailingList(id) {
    const query = useMailingLists();
    const data = query.data?.find((list) => list.id === id);
    return {...query, data, error: query.data && !query.isFetching ? notFound() : query.error};
}
