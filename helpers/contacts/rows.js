import {contactMatcher, inAlphabeticalOrder, initialOf, orderOf, searchKeysOf} from '@/common/contacts/search';

const PREPARED_AT_ONCE = 250;
const PAUSE = 30;

// A contact's object lasts until the contact changes, and so does what was worked out from it.
function remembered(workOut) {
    const results = new WeakMap();
    return (object) => results.get(object) ?? results.set(object, workOut(object)).get(object);
}

const entryOf = remembered((contact) => ({id: contact.id, order: orderOf(contact), contact, keys: null}));
const keysOf = (entry) => (entry.keys ??= searchKeysOf(entry.contact));

/** Every contact in the device's copy of the books. */
export const contactsIn = remembered((copy) => Object.values(copy).flatMap(({contacts}) => contacts));

export const sortContacts = remembered((contacts) => contacts.map(entryOf).sort(inAlphabeticalOrder));

/** The rows of the list: `{id, contact}` for each sorted contact that is wanted, and `{id, initial}` above each letter. */
export function listRows(sorted, {search, bookId, labelId}) {
    const matches = search.trim() && contactMatcher(search);
    const rows = [];
    let [start, initial] = ['', ''];
    for (const entry of sorted) {
        const {contact, order} = entry;
        if ((bookId && contact.bookId !== bookId) || (labelId && !contact.labelIds.includes(labelId))) continue;
        if (matches && !matches(keysOf(entry))) continue;
        if (start !== order.slice(0, 2)) {
            start = order.slice(0, 2);
            if (initial !== initialOf(order)) rows.push({id: `from ${start}`, initial: (initial = initialOf(order))});
        }
        rows.push(entry);
    }
    return rows;
}

/** Does the work of the first sort and search beforehand, in pieces too short to hold up a frame. */
export async function prepareContacts(contacts, signal) {
    for (let at = 0; at < contacts.length; at += PREPARED_AT_ONCE) {
        await new Promise((resolve) => setTimeout(resolve, PAUSE));
        if (signal.aborted) return;
        contacts
            .slice(at, at + PREPARED_AT_ONCE)
            .map(entryOf)
            .forEach(keysOf);
    }
    sortContacts(contacts);
}
