import {contactMatcher, inAlphabeticalOrder, initialOf, orderOf, searchKeysOf} from '@/common/contacts/search';

// A contact's object lasts until the contact changes, and so does what was worked out from it.
const entries = new WeakMap();

function entryOf(contact) {
    if (!entries.has(contact)) entries.set(contact, {id: contact.id, order: orderOf(contact), contact, keys: null});
    return entries.get(contact);
}

/** Every contact in the device's copy of the books. */
export const contactsIn = (copy) => Object.values(copy ?? {}).flatMap(({contacts}) => contacts);

export const sortContacts = (contacts) => contacts.map(entryOf).sort(inAlphabeticalOrder);

/** The rows of the list: `{id, contact}` for each sorted contact that is wanted, and `{id, initial}` above each letter. */
export function listRows(sorted, {search, bookId, labelId}) {
    const matches = search.trim() && contactMatcher(search);
    const rows = [];
    let [start, initial] = ['', ''];
    for (const entry of sorted) {
        const {contact, order} = entry;
        if ((bookId && contact.bookId !== bookId) || (labelId && !contact.labelIds.includes(labelId))) continue;
        if (matches && !matches((entry.keys ??= searchKeysOf(contact)))) continue;
        if (start !== order.slice(0, 2)) {
            start = order.slice(0, 2);
            if (initial !== initialOf(order)) rows.push({id: `from ${start}`, initial: (initial = initialOf(order))});
        }
        rows.push(entry);
    }
    return rows;
}
