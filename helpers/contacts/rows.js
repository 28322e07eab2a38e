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

const sortContacts = remembered((contacts) => contacts.map(entryOf).sort(inAlphabeticalOrder));

function inSections(sorted) {
    const [rows, sections] = [[], []];
    let start;
    for (const entry of sorted) {
        if (start !== entry.order.slice(0, 2)) {
            start = entry.order.slice(0, 2);
            const section = {id: `from ${start}`, initial: initialOf(entry.order), index: rows.length};
            if (section.initial !== sections.at(-1)?.initial) {
                sections.push(section);
                rows.push(section);
            }
        }
        rows.push(entry);
    }
    return {rows, sections};
}

const listAll = remembered((contacts) => inSections(sortContacts(contacts)));

/** The `rows` have `{id, contact}` for each contact that is wanted, and among them the `sections`, `{id, initial, index}`. */
export function listRows(contacts, {search, bookId, labelId}) {
    const matches = search.trim() && contactMatcher(search);
    if (!matches && !bookId && !labelId) return listAll(contacts);
    const isWanted = (entry) =>
        (!bookId || entry.contact.bookId === bookId) &&
        (!labelId || entry.contact.labelIds.includes(labelId)) &&
        (!matches || matches(keysOf(entry)));
    return inSections(sortContacts(contacts).filter(isWanted));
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
    listAll(contacts);
}
