import {isUtf8} from 'node:buffer';
import {hash} from 'node:crypto';
import sql from 'sql-template-tag';
import {isEmptyCard, readCard} from '../../common/contacts/vcard/read.js';
import {firstNamed, parseCard, textOf, withoutControls, writeCard} from '../../common/contacts/vcard/syntax.js';
import {invalid, Refusal, tooLarge} from '../../common/errors.js';
import {MAX_BOOK_TEXT_LENGTH, MAX_CARD_BYTES, MAX_CARD_PROPERTIES} from '../../common/limits.js';
import {MB} from '../../common/units.js';
import {putObject, removeObject} from '../objects/writing.js';
import {transact} from '../storage/database.js';
import {readVcardFile} from './import/vcardFile.js';
import {adoptCategories} from './labels.js';

// Even an empty card's fields are only this much longer than the card, so a small book needs no adding up.
const MOST_FIELDS_PER_BYTE = 10;

const notOneCard = () => invalid('invalid_card', 'This must be exactly one vCard, from BEGIN:VCARD to END:VCARD.');
const cardTooLarge = () => tooLarge('card_too_large', `A contact can be at most ${MAX_CARD_BYTES / MB} MB.`);

/** The properties of `text`, which must be one whole vCard within the limits. */
function parseWholeCard(text) {
    const lines = text.split(/[\r\n]\S/, MAX_CARD_PROPERTIES + 1).length;
    if (lines > MAX_CARD_PROPERTIES || Buffer.byteLength(text) > MAX_CARD_BYTES) throw cardTooLarge();
    const card = parseCard(text);
    const bounds = card.filter(({source}) => /^(BEGIN|END):\s*VCARD\s*$/i.test(source));
    const [begin, end] = bounds;
    if (bounds.length !== 2 || begin !== card[0] || end !== card.at(-1) || begin.name + end.name !== 'BEGINEND') {
        throw notOneCard();
    }
    // A phone syncs even a blank contact, but gives it a UID.
    if (isEmptyCard(card) && !firstNamed(card, 'UID')) throw notOneCard();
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

/** What is stored beside a card with these fields. */
export const factsOf = (fields) => ({length: JSON.stringify(fields).length});

/** Call it in the transaction that added to the book. */
export async function requireRoom(ctx, book) {
    const isOverfull = await ctx.db.value(sql`
        select bytes > ${MAX_BOOK_TEXT_LENGTH / MOST_FIELDS_PER_BYTE}
            and (select sum((facts ->> 'length')::bigint) from objects where collection_id = ${book.id})
                > ${MAX_BOOK_TEXT_LENGTH}
        from collections where id = ${book.id}`);
    if (isOverfull) throw new Refusal(507, 'book_full', 'This address book is full. Use another one.');
}

/**
 * Stores a card exactly as given. The caller has checked the right to write in the book.
 * @returns {Promise<{object, previous}>} as `putObject` does
 */
export function putCard(ctx, book, {name, text, precondition}) {
    const card = parseWholeCard(text);
    const fields = readCard(card);
    return transact(ctx, async (ctx) => {
        await adoptCategories(ctx, book, fields.categories);
        const stored = await putObject(ctx, book, {
            name,
            uid: uidOfCard(card),
            text,
            facts: factsOf(fields),
            precondition,
        });
        await requireRoom(ctx, book);
        return stored;
    });
}

/** Stores the bytes that a client sent. They are changed only where other clients could not read them. */
export async function putClientCard(ctx, book, {name, bytes, precondition}) {
    let text = withoutControls(new TextDecoder().decode(bytes));
    if (!isUtf8(bytes) || /^VERSION:2\.1/im.test(text)) {
        parseWholeCard(text);
        const {value: found} = await readVcardFile(bytes.toString('latin1')).next();
        if (!found) throw notOneCard();
        text = writeCard(found.card);
    }
    return putCard(ctx, book, {name, text, precondition});
}

export const removeCard = (ctx, book, which) => transact(ctx, (ctx) => removeObject(ctx, book, which));
