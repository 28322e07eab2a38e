import {conflict, invalid} from '../../common/errors.js';
import {MAX_ADDRESS_BOOKS} from '../../common/limits.js';
import {createObjectCollection, listCollections, openCollection} from '../objects/collections.js';
import {transact} from '../storage/database.js';
import {deleteResource, renameResource} from '../workspaces/resources.js';

export const KIND = 'address_book';

/** The personal book first, then the actor's other books, then shared ones. */
export const listBooks = (ctx, actor) => listCollections(ctx, actor, KIND);

/** Without an id, the actor's personal book. */
export async function openBook(ctx, actor, bookId, needed) {
    return bookId ? openCollection(ctx, actor, KIND, bookId, needed) : (await listBooks(ctx, actor))[0];
}

export function describeBook({id, ownerUserId, workspaceId, name, personal, right, change}) {
    return {id, ownerId: ownerUserId ?? workspaceId, workspaceId, name, personal, right, change};
}

export const createPersonalBook = (ctx, actor, {personalName}) =>
    createObjectCollection(ctx, actor, {kind: KIND, name: personalName, personal: true});

export async function createBook(ctx, actor, {name, workspaceId, slug}) {
    if ((await listBooks(ctx, actor)).length >= MAX_ADDRESS_BOOKS) {
        throw invalid('too_many_books', `There can be at most ${MAX_ADDRESS_BOOKS} address books.`);
    }
    return transact(ctx, (ctx) => createObjectCollection(ctx, actor, {kind: KIND, name, workspaceId, slug}));
}

export async function renameBook(ctx, actor, bookId, name) {
    const book = await openBook(ctx, actor, bookId, 'manage');
    await renameResource(ctx, book.id, name);
    return {...book, name};
}

export async function deleteBook(ctx, actor, bookId) {
    const book = await openBook(ctx, actor, bookId, 'manage');
    if (book.personal) throw conflict('personal_book', 'The personal address book cannot be deleted.');
    await deleteResource(ctx, book.id);
}
