import {normalizeAddress} from '../../common/addresses.js';
import {contactMatcher, inAlphabeticalOrder} from '../../common/contacts/search.js';
import {photoOf} from '../../common/contacts/vcard/embedded.js';
import {uidOf} from '../../common/contacts/vcard/read.js';
import {allNamed, parseCard} from '../../common/contacts/vcard/syntax.js';
import {invalid, notFound} from '../../common/errors.js';
import {MB} from '../../common/units.js';
import {collectionIdOf, findObject} from '../objects/reading.js';
import {removedSince} from '../storage/changes.js';
import {indexCard, indexedCards} from './bookIndex.js';
import {listBooks, openBook} from './books.js';
import {labelFinder} from './labels.js';

const PAGE_LENGTH = 8 * MB;

/** Indexed cards from any of `books`, as the API's contacts. */
async function describeCards(ctx, books, cards) {
    const places = new Map();
    for (const bookId of new Set(cards.map(({collectionId}) => collectionId))) {
        const book = books.find(({id}) => id === bookId);
        places.set(bookId, {bookName: book.name, findLabels: await labelFinder(ctx, book)});
    }
    return cards.map(({id, collectionId: bookId, etag, fields}) => {
        const {bookName, findLabels} = places.get(bookId);
        return {id, bookId, bookName, version: etag, ...fields, labelIds: findLabels(fields.categories)};
    });
}

const writeCursor = ({id, order}) => Buffer.from(JSON.stringify([id, order])).toString('base64url');

function readCursor(cursor) {
    try {
        const [id, order] = JSON.parse(Buffer.from(cursor, 'base64url'));
        return {id: String(id), order: String(order)};
    } catch {
        throw invalid('invalid_cursor', 'This cursor did not come from this list.');
    }
}

function firstMatches(cards, matches, after, count) {
    const found = [];
    for (let at = 0; at < cards.length && found.length < count; at++) {
        if (matches(cards[at].keys) && (!after || inAlphabeticalOrder(cards[at], after) > 0)) found.push(cards[at]);
    }
    return found;
}

/** Fewer than `limit` where they are very long. */
function firstPage(cards, limit) {
    let length = 0;
    return cards.slice(0, limit).filter(({characters}, at) => (length += characters) <= PAGE_LENGTH || at === 0);
}

/** A page of the contacts that match `q`, in one book or in all that the actor may read. */
export async function searchContacts(ctx, actor, {bookId, q, cursor, limit}) {
    const books = bookId ? [await openBook(ctx, actor, bookId, 'read')] : await listBooks(ctx, actor);
    const matches = contactMatcher(q);
    const after = cursor && readCursor(cursor);

    let page = [];
    let hasMore = false;
    for (const book of books) {
        const found = firstMatches(await indexedCards(ctx, book), matches, after, limit + 1);
        // What lies beyond a page that was cut short must wait too, or the cursor would skip what was cut.
        const fitting = hasMore ? found.filter((card) => inAlphabeticalOrder(card, page.at(-1)) < 0) : found;
        const merged = [...page, ...fitting].sort(inAlphabeticalOrder);
        page = firstPage(merged, limit);
        hasMore ||= page.length < merged.length;
    }
    const nextCursor = hasMore ? writeCursor(page.at(-1)) : null;
    return {items: await describeCards(ctx, books, page), nextCursor};
}

/** What brings a device's copy of a book, made at change `since`, up to date. */
export async function bookChangesSince(ctx, actor, bookId, since) {
    const book = await openBook(ctx, actor, bookId, 'read');
    const cards = await indexedCards(ctx, book);
    const removed = since > 0 && (await removedSince(ctx, book.id, since));
    const changed = removed ? cards.filter(({change}) => change > since) : cards;
    return {
        change: book.change,
        whole: !removed,
        items: await describeCards(ctx, [book], changed),
        removedIds: removed ? removed.map(({id}) => id) : [],
    };
}

/** The book that holds a contact, if the actor has the right `needed` on it. */
export async function openBookOf(ctx, actor, contactId, needed) {
    const bookId = await collectionIdOf(ctx, contactId);
    if (!bookId) throw notFound();
    return openBook(ctx, actor, bookId, needed);
}

export async function findCard(ctx, book, contactId) {
    const object = await findObject(ctx, book, {id: contactId});
    if (!object) throw notFound();
    return object;
}

async function membersOf(ctx, book, card) {
    const uids = new Set(allNamed(card, 'MEMBER', 'X-ADDRESSBOOKSERVER-MEMBER').map(uidOf));
    if (uids.size === 0) return [];
    const members = (await indexedCards(ctx, book)).filter(({uid}) => uids.has(uidOf({value: uid})));
    return members.map(({id, fields}) => ({id, name: fields.name}));
}

export async function getContact(ctx, actor, contactId) {
    const book = await openBookOf(ctx, actor, contactId, 'read');
    const object = await findCard(ctx, book, contactId);
    const card = parseCard(object.text);
    const [contact] = await describeCards(ctx, [book], [indexCard(object)]);
    const photo = allNamed(card, 'PHOTO').map(photoOf).find(Boolean) ?? null;
    return {...contact, photo, members: await membersOf(ctx, book, card)};
}

/** Every `{address, book, card}` with one of these addresses that the actor may read, their own books first. */
export async function cardsByAddress(ctx, actor, addresses) {
    const wanted = new Set(addresses.map(normalizeAddress));
    const found = [];
    for (const book of await listBooks(ctx, actor)) {
        for (const card of await indexedCards(ctx, book)) {
            for (const address of card.fields.emails.map(normalizeAddress)) {
                if (wanted.has(address)) found.push({address, book, card});
            }
        }
    }
    return found;
}

/** The keys that contacts hold for these addresses. Which to trust is for the device to decide. */
export async function findContactKeys(ctx, actor, addresses) {
    const found = await cardsByAddress(ctx, actor, addresses);
    return found
        .map(({address, card}) => ({address, publicKey: card.fields.publicKey}))
        .filter(({publicKey}) => publicKey);
}
