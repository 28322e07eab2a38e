// The fields of every card in a book, read once and kept in memory. The book's change counter says when to look
// again, and then only the cards that changed are read.
import {LRUCache} from 'lru-cache';
import {inAlphabeticalOrder, orderOf, searchKeysOf} from '../../common/contacts/search.js';
import {readCard} from '../../common/contacts/vcard/read.js';
import {parseCard} from '../../common/contacts/vcard/syntax.js';
import {MAX_BOOK_TEXT_LENGTH} from '../../common/limits.js';
import {MB} from '../../common/units.js';
import {listEntries, readObjectsInBatches} from '../objects/reading.js';

const CACHED_CHARACTERS = MAX_BOOK_TEXT_LENGTH + 8 * MB;

const createCache = () => new LRUCache({maxSize: CACHED_CHARACTERS});

/** A stored object without its text, and with the `fields`, search `keys` and `order` read from it. */
export function indexCard({id, collectionId, uid, etag, change, text}) {
    // Through JSON, as a slice of the text would keep all of it in memory, photo included.
    const json = JSON.stringify(readCard(parseCard(text)));
    const fields = JSON.parse(json);
    return {
        id,
        collectionId,
        uid,
        etag,
        change,
        fields,
        keys: searchKeysOf(fields),
        order: orderOf(fields),
        characters: json.length,
    };
}

/** The book's cards, as `indexCard` gives them, in alphabetical order. */
export async function indexedCards(ctx, book) {
    const cache = ctx.once(createCache);
    const known = cache.get(book.id);
    if (known?.change === book.change) return known.cards;

    const unread = new Map((await listEntries(ctx, book)).map((entry) => [entry.id, entry]));
    const cards = known?.cards.filter(({id, change}) => unread.get(id)?.change === change && unread.delete(id)) ?? [];
    for await (const objects of readObjectsInBatches(ctx, book, unread.values())) cards.push(...objects.map(indexCard));
    cards.sort(inAlphabeticalOrder);

    const size = cards.reduce((sum, {characters}) => sum + characters, 1);
    cache.set(book.id, {change: book.change, cards}, {size});
    return cards;
}
