import {randomUUID} from 'node:crypto';
import {isEmailAddress} from '../../common/addresses.js';
import {completeCard, editCard, markRevised, newCard} from '../../common/contacts/vcard/edit.js';
import {readCard} from '../../common/contacts/vcard/read.js';
import {parseCard, writeCard} from '../../common/contacts/vcard/syntax.js';
import {conflict, invalid} from '../../common/errors.js';
import {lockCollection, moveObject} from '../objects/writing.js';
import {transact} from '../storage/database.js';
import {openBook} from './books.js';
import {putCard, removeCard, requireRoom} from './cards.js';
import {adoptCategories, withLabels} from './labels.js';
import {cardsByAddress, findCard, getContact, openBookOf} from './reading.js';

function requireVersion(object, version) {
    if (version && version !== object.etag) {
        throw conflict('contact_changed', 'This contact was changed elsewhere. Load it again before you edit it.');
    }
}

/** Applies the API's fields to a stored card or, without `object`, to a new one. */
async function saveFields(ctx, book, {labelIds, ...fields}, object) {
    const card = object ? parseCard(object.text) : newCard();
    const before = readCard(card);
    if (fields.emails?.some((address) => !isEmailAddress(address) && !before.emails.includes(address))) {
        throw invalid('contact_email_format', 'Each of `emails` must be an address such as ana@example.org.');
    }
    const categories = labelIds && (await withLabels(ctx, book, before.categories, labelIds));
    const edited = editCard(card, {...fields, ...(categories && {categories})});
    if (object && edited === card) return object;
    if (!readCard(edited).name) {
        throw invalid('contact_empty', 'A contact needs a name, a company, an email address or a phone number.');
    }
    const text = writeCard(markRevised(completeCard(edited, object?.uid ?? randomUUID()), ctx.clock.now()));
    return (await putCard(ctx, book, {name: object?.name, text})).object;
}

/** Moves a card, and has the new book's owner know its labels. The caller has checked the right to write in both. */
export function moveCard(ctx, from, to, which) {
    return transact(ctx, async (ctx) => {
        const object = await moveObject(ctx, from, to, which);
        await requireRoom(ctx, to);
        await adoptCategories(ctx, to, readCard(parseCard(object.text)).categories);
        return object;
    });
}

export async function createContact(ctx, actor, {bookId, ...fields}) {
    const book = await openBook(ctx, actor, bookId, 'write');
    const {id} = await transact(ctx, (ctx) => saveFields(ctx, book, fields));
    return getContact(ctx, actor, id);
}

export async function updateContact(ctx, actor, id, {bookId, version, ...fields}) {
    const from = await openBookOf(ctx, actor, id, 'write');
    const to = bookId && bookId !== from.id ? await openBook(ctx, actor, bookId, 'write') : from;
    await transact(ctx, async (ctx) => {
        if (to === from) await lockCollection(ctx, to);
        else await moveCard(ctx, from, to, {id});
        const object = await findCard(ctx, to, id);
        requireVersion(object, version);
        await saveFields(ctx, to, fields, object);
    });
    return getContact(ctx, actor, id);
}

export async function deleteContact(ctx, actor, id, version) {
    const book = await openBookOf(ctx, actor, id, 'write');
    await removeCard(ctx, book, {id, precondition: (object) => requireVersion(object, version)});
}

/** Puts a key on the actor's own contact with this address, or on a new one. Shared books are left alone. */
export async function storeContactKey(ctx, actor, {address, name, publicKey}) {
    const own = (await cardsByAddress(ctx, actor, [address])).filter(({book}) => !book.workspaceId);
    const {card} = own.find(({card}) => card.fields.publicKey) ?? own[0] ?? {};
    return card
        ? updateContact(ctx, actor, card.id, {publicKey})
        : createContact(ctx, actor, {name, emails: [address], publicKey});
}
