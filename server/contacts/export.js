import {Readable} from 'node:stream';
import {listEntries, readObjectsInBatches} from '../objects/reading.js';
import {listBooks, openBook} from './books.js';
import {writeListCard} from './listCards.js';
import {listMailingLists} from './mailingLists.js';
import {findCard, openBookOf} from './reading.js';

const asBytes = (texts) => Readable.from(texts, {objectMode: false});
const fileName = (name) => `${name.replace(/[\\/:*?"<>|]|^\./g, '_')}.vcf`;

async function* cardTexts(ctx, book) {
    for await (const objects of readObjectsInBatches(ctx, book, await listEntries(ctx, book))) {
        yield objects.map(({text}) => `${text.trim()}\r\n`).join('');
    }
}

export async function exportBook(ctx, actor, bookId) {
    const book = await openBook(ctx, actor, bookId, 'read');
    return {name: fileName(book.name), content: asBytes(cardTexts(ctx, book))};
}

export async function exportContact(ctx, actor, contactId) {
    const {text} = await findCard(ctx, await openBookOf(ctx, actor, contactId, 'read'), contactId);
    return {name: fileName('contact'), content: text};
}

/** The actor's own books and their mailing lists, for the export of an account. */
export async function* exportFiles(ctx, actor) {
    const modifiedAt = ctx.clock.now();
    const taken = new Set();
    for (const book of await listBooks(ctx, actor)) {
        if (book.workspaceId) continue;
        const name = fileName(taken.has(fileName(book.name).toLowerCase()) ? `${book.name} ${book.id}` : book.name);
        taken.add(name.toLowerCase());
        yield {path: `contacts/${name}`, modifiedAt, open: () => asBytes(cardTexts(ctx, book))};
    }
    const lists = await listMailingLists(ctx, actor);
    if (lists.length === 0) return;
    yield {path: 'contacts/lists/mailing-lists.vcf', modifiedAt, open: () => asBytes(lists.map(writeListCard))};
}
