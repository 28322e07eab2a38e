import {isUtf8} from 'node:buffer';
import {hash} from 'node:crypto';
import sql from 'sql-template-tag';
import {readCard} from '../../common/contacts/vcard/read.js';
import {firstNamed, parseCard, textOf, withoutControls, writeCard} from '../../common/contacts/vcard/syntax.js';
import {invalid, Refusal, tooLarge} from '../../common/errors.js';
import {MAX_BOOK_CONTACTS, MAX_CARD_BYTES, MAX_CARD_PROPERTIES} from '../../common/limits.js';
import {MB} from '../../common/units.js';
import {putObject, removeObject} from '../objects/writing.js';
import {transact} from '../storage/database.js';
import {readVcardFile} from './import/vcardFile.js';
import {adoptCategories} from './labels.js';

const cardTooLarge = () => tooLarge('card_too_large', `A contact can be at most ${MAX_CARD_BYTES / MB} MB.`);

/** The properties of `text`, which must be one whole vCard within the limits. */
function parseWholeCard(text) {
    const lines = text.split(/[\r\n]\S/, MAX_CARD_PROPERTIES + 1).length;
    if (lines > MAX_CARD_PROPERTIES || Buffer.byteLength(text) > MAX_CARD_BYTES) throw cardTooLarge();
    const card = parseCard(text);
    const bounds = card.filter(({name, value}) => ['BEGIN', 'END'].includes(name) && /^\s*VCARD\s*$/i.test(value));
    const [begin, end] = bounds;
    if (bounds.length !== 2 || begin !== card[0] || end !== card.at(-1) || begin.name + end.name !== 'BEGINEND') {
        throw invalid('invalid_card', 'This must be exactly one vCard, from BEGIN:VCARD to END:VCARD.');
    }
    return card;
}

/** A UID that only a card with the same content gets, however its lines are folded and ended. */
export function uidFromContent(card) {
    const lines = card
        .filter(({name}) => name !== 'REV' && name !== 'PRODID')
        .map(({group, name, parameters, value}) => [group, name, parameters, value.trim()]);
    return hash('sha256', JSON.stringify(lines)).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export const uidOfCard = (card) => textOf(firstNamed(card, 'UID')) || uidFromContent(card);

/** Call it in the transaction that added cards. */
export async function requireRoom(ctx, book) {
    // No card is shorter than its first and last lines, so a book with few bytes needs no counting.
    const isOverfull = await ctx.db.value(sql`
        select bytes > ${MAX_BOOK_CONTACTS * 'BEGIN:VCARD END:VCARD'.length}
            and (select count(*) from objects where collection_id = ${book.id}) > ${MAX_BOOK_CONTACTS}
        from collections where id = ${book.id}`);
    if (isOverfull) throw new Refusal(507, 'book_full', `A book holds at most ${MAX_BOOK_CONTACTS} contacts.`);
}

/**
 * Stores a card exactly as given. The caller has checked the right to write in the book.
 * @returns {Promise<{object, previous}>} as `putObject` does
 */
export function putCard(ctx, book, {name, text, precondition}) {
    const card = parseWholeCard(text);
    return transact(ctx, async (ctx) => {
        await adoptCategories(ctx, book, readCard(card).categories);
        const stored = await putObject(ctx, book, {name, uid: uidOfCard(card), text, precondition});
        if (!stored.previous) await requireRoom(ctx, book);
        return stored;
    });
}

/** Stores the bytes that a client sent. They are changed only where other clients could not read them. */
export function putClientCard(ctx, book, {name, bytes, precondition}) {
    let text = withoutControls(new TextDecoder().decode(bytes));
    if (!isUtf8(bytes) || /^VERSION:2\.1/im.test(text)) {
        parseWholeCard(text);
        const [{card}] = readVcardFile(bytes.toString('latin1'));
        text = writeCard(card);
    }
    return putCard(ctx, book, {name, text, precondition});
}

export const removeCard = (ctx, book, which) => transact(ctx, (ctx) => removeObject(ctx, book, which));
