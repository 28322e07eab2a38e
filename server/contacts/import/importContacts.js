import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {mailingListFields} from '../../../common/contacts/schemas.js';
import {completeCard} from '../../../common/contacts/vcard/edit.js';
import {isEmptyCard, readCard} from '../../../common/contacts/vcard/read.js';
import {firstNamed, parseCard, textOf, writeCard} from '../../../common/contacts/vcard/syntax.js';
import {tooLarge} from '../../../common/errors.js';
import {
    MAX_CARD_BYTES,
    MAX_CARD_PROPERTIES,
    MAX_CONTACT_IMPORT_BYTES,
    MAX_IMPORTED_CONTACTS,
    MAX_MAILING_LISTS,
} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {holdInMemory} from '../../mail/arrival/holding.js';
import {isStorableKey, putObjects} from '../../objects/writing.js';
import {transact} from '../../storage/database.js';
import {openBook} from '../books.js';
import {factsOf, requireRoom, uidFromContent, uidOfCard} from '../cards.js';
import {adoptCategories} from '../labels.js';
import {readListCard} from '../listCards.js';
import {createMailingList, listMailingLists} from '../mailingLists.js';
import {readCsvFile} from './csvFile.js';
import {CARD_START, readVcardFile} from './vcardFile.js';

// Small enough that other requests are served in between.
const BATCH = {cards: 250, bytes: 2 * MB};

function fileTooLarge() {
    const limits = {megabytes: MAX_CONTACT_IMPORT_BYTES / MB, contacts: MAX_IMPORTED_CONTACTS};
    const message = `A file can hold ${limits.megabytes} MB and ${limits.contacts} contacts. Import it in parts.`;
    return tooLarge('contacts_file_too_large', message, limits);
}

function readFile(bytes) {
    if (getBOMEncoding(bytes)?.startsWith('utf-16')) {
        bytes = Buffer.from(new TextDecoder(getBOMEncoding(bytes)).decode(bytes));
    }
    const latin1 = bytes.toString('latin1');
    // A note in a CSV file may hold a vCard, but not within the file's first lines.
    if (CARD_START.test(latin1.trimStart().slice(0, 500))) return readVcardFile(latin1);
    return readCsvFile(getBOMEncoding(bytes) ? bytes.subarray(3) : bytes);
}

const revisionOf = (card) => textOf(firstNamed(card, 'REV')).replace(/\D/g, '');

/** A card that is in the book already gives way only to a later revision of itself. */
async function storeBatch(ctx, book, batch, report) {
    const kept = new Set();
    function replaces(given, existing) {
        const [ours, theirs] = [existing, given].map(({text}) => completeCard(parseCard(text), given.uid));
        if (uidFromContent(ours) === uidFromContent(theirs)) return false;
        if (revisionOf(ours) && revisionOf(theirs) > revisionOf(ours)) return true;
        kept.add(given);
        return false;
    }
    const stored = await transact(ctx, async (ctx) => {
        const stored = await putObjects(ctx, book, batch, {replaces});
        const categories = stored.flatMap(({given}) => given.categories);
        await adoptCategories(ctx, book, categories);
        await requireRoom(ctx, book);
        return stored;
    });

    for (const {given, previous} of stored) {
        report[previous ? 'updated' : 'added']++;
        if (given.warning) report.warnings.push({name: given.name, reason: given.warning});
    }
    for (const {name} of kept) report.skipped.push({name, reason: 'card_differs'});
    report.duplicates += batch.length - stored.length - kept.size;
}

function listImporter(ctx, actor, report) {
    const spell = ({name, memberEmails}) => JSON.stringify([name, memberEmails]);
    let known;
    return async (given) => {
        const skip = (reason) => report.skipped.push({name: given.name, reason});
        const {data: list, error} = mailingListFields.safeParse(given);
        if (error) return skip(error.issues[0].message);
        known ??= (await listMailingLists(ctx, actor)).map(spell);
        if (known.includes(spell(list))) return report.duplicates++;
        if (known.length >= MAX_MAILING_LISTS) return skip('too_many_lists');
        known.push(spell(await createMailingList(ctx, actor, list)));
        report.added++;
    };
}

/** Gives each card its own UID, or one made from its content if it has none or another in the file has the same. */
function uidChooser() {
    const contents = new Map();
    return (card) => {
        const [uid, content] = [uidOfCard(card), uidFromContent(card)];
        if (!contents.has(uid)) contents.set(uid, content);
        return isStorableKey(uid) && contents.get(uid) === content ? uid : content;
    };
}

async function importFile(ctx, actor, book, file) {
    const report = {added: 0, updated: 0, duplicates: 0, skipped: [], warnings: []};
    const chooseUid = uidChooser();
    const importList = listImporter(ctx, actor, report);
    let [batch, bytes, count] = [[], 0, 0];

    for await (const {card, line, fault, warning} of readFile(file)) {
        if (++count > MAX_IMPORTED_CONTACTS) throw fileTooLarge();
        const fields = readCard(card);
        const name = fields.name.slice(0, 100) || `#${line}`;
        const list = readListCard(card);

        if (fault || isEmptyCard(card)) {
            report.skipped.push({name, reason: fault ?? 'card_empty'});
        } else if (list) {
            await importList(list);
        } else {
            const uid = chooseUid(card);
            const text = writeCard(completeCard(card, uid));
            const isTooLarge = Buffer.byteLength(text) > MAX_CARD_BYTES || card.length > MAX_CARD_PROPERTIES;
            if (isTooLarge) report.skipped.push({name, reason: 'card_too_large'});
            else batch.push({uid, text, name, warning, categories: fields.categories, facts: factsOf(fields)});
            bytes += text.length;
        }
        if (batch.length < BATCH.cards && bytes < BATCH.bytes) continue;
        await storeBatch(ctx, book, batch, report);
        [batch, bytes] = [[], 0];
    }
    await storeBatch(ctx, book, batch, report);
    return report;
}

/** Imports a vCard or CSV file. What is stored stays if the import breaks off, and a second run adds the rest. */
export async function importContacts(ctx, actor, bookId, upload) {
    const book = await openBook(ctx, actor, bookId, 'write');
    const limit = {maxBytes: MAX_CONTACT_IMPORT_BYTES, refusal: fileTooLarge()};
    return holdInMemory(ctx, upload, limit, (file) => importFile(ctx, actor, book, file));
}
