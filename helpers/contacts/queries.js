// The device keeps a copy of every book that the user can read, and brings it up to date from the book's changes.

const BOOKS = ['contacts', 'books'];
const COPY = ['contacts', 'copy'];

export const booksQuery = (account) => ({
    queryKey: BOOKS,
    queryFn: async ({signal}) => (await account.api.get('/address-books', {signal})).items,
});

async function catchUp(account, book, known, signal) {
    if (known?.change === book.change) return known;
    const params = {since: known?.change ?? 0};
    const {change, whole, items, removedIds} = await account.api.get(`/address-books/${book.id}/changes`, {
        params,
        signal,
    });
    const outdated = new Set([...removedIds, ...items.map(({id}) => id)]);
    const kept = whole ? [] : known.contacts.filter(({id}) => !outdated.has(id));
    return {change, contacts: [...kept, ...items]};
}

/** Its data is `{[bookId]: {change, contacts}}`. A book that is no longer shared drops out of it. */
export const contactsQuery = (account) => ({
    queryKey: COPY,
    // Unchanged contacts are reused below, and comparing thousands of them again would stall the screen.
    structuralSharing: false,
    async queryFn({signal}) {
        const books = await account.queryClient.fetchQuery({...booksQuery(account), staleTime: 0});
        await account.offlineCache.restored;
        const known = account.queryClient.getQueryData(COPY) ?? {};
        const copies = await Promise.all(books.map((book) => catchUp(account, book, known[book.id], signal)));
        const isSame =
            books.length === Object.keys(known).length && books.every(({id}, at) => known[id] === copies[at]);
        return isSame ? known : Object.fromEntries(books.map(({id}, at) => [id, copies[at]]));
    },
});

export const contactQuery = (account, id) => ({
    queryKey: ['contacts', 'one', id],
    queryFn: ({signal}) => account.api.get(`/contacts/${id}`, {signal}),
});

export const mailingListsQuery = (account) => ({
    queryKey: ['mailing-lists'],
    queryFn: async ({signal}) => (await account.api.get('/mailing-lists', {signal})).items,
});

export const refreshContacts = (account) => account.queryClient.invalidateQueries({queryKey: ['contacts']});
export const refreshMailingLists = (account) => account.queryClient.invalidateQueries({queryKey: ['mailing-lists']});

/** Puts a key on the user's own contact with this address, which is created if there is none. */
export async function saveKeyOnContact(account, {address, name, publicKey}) {
    const contact = await account.api.put('/contacts/key', {address, name, publicKey});
    refreshContacts(account);
    return contact;
}
