// A contact's labels are the CATEGORIES of its card, matched by name with the labels of the book's owner.
import sql from 'sql-template-tag';
import {editCard} from '../../common/contacts/vcard/edit.js';
import {readCard} from '../../common/contacts/vcard/read.js';
import {parseCard, writeCard} from '../../common/contacts/vcard/syntax.js';
import {MAX_LABELS} from '../../common/limits.js';
import {name as labelName} from '../../common/schemas.js';
import {ensureLabels, labelsOf, requireLabels} from '../labels/labels.js';
import {readObjectsInBatches} from '../objects/reading.js';
import {lockCollection, putObjects} from '../objects/writing.js';
import {KIND} from './books.js';

const SCOPE = 'contact';

/** @returns {Promise<(categories: string[]) => string[]>} gives the ids of the labels that a card in the book has */
export async function labelFinder(ctx, book) {
    const labels = await labelsOf(ctx, book, SCOPE);
    const ids = new Map(labels.map(({id, name}) => [name.toLowerCase(), id]));
    return (categories) => [...new Set(categories.flatMap((category) => ids.get(category.toLowerCase()) ?? []))];
}

/** A card's `categories` once its labels are `labelIds`. Those that are no label stay, as the app never saw them. */
export async function withLabels(ctx, book, categories, labelIds) {
    await requireLabels(ctx, book, SCOPE, labelIds);
    const labels = await labelsOf(ctx, book, SCOPE);
    const byName = new Map(labels.map((label) => [label.name.toLowerCase(), label]));
    const labelFor = (category) => byName.get(category.toLowerCase());
    const kept = categories.filter((category) => !labelFor(category) || labelIds.includes(labelFor(category).id));
    const added = labels.filter((label) => labelIds.includes(label.id) && !kept.map(labelFor).includes(label));
    return [...kept, ...added.map(({name}) => name)];
}

/** Makes labels of the categories that arrive in cards. One that cannot be a label is no reason to refuse its card. */
export async function adoptCategories(ctx, book, categories) {
    const names = [...new Set(categories)]
        .slice(0, MAX_LABELS)
        .filter((category) => labelName.safeParse(category).success);
    await ensureLabels(ctx, book, SCOPE, names).catch((error) => {
        if (error.code !== 'too_many_labels') throw error;
    });
}

const isNamed = (name) => (category) => category.toLowerCase() === name.toLowerCase();

function booksOfOwner(ctx, {scope, ownerId}) {
    if (scope !== SCOPE) return [];
    return ctx.db.rows(sql`
        select id, kind from resources
        where kind = ${KIND} and (owner_user_id = ${ownerId} or workspace_id = ${ownerId}) order by id`);
}

/** Yields the objects in a book that have a category, a batch at a time, each with its `card` and `categories`. */
async function* objectsWith(ctx, book, category) {
    const entries = await ctx.db.rows(sql`
        select id, change, size from objects where collection_id = ${book.id} and text ~* 'categories'`);
    for await (const objects of readObjectsInBatches(ctx, book, entries)) {
        const found = objects.flatMap((object) => {
            const card = parseCard(object.text);
            const {categories} = readCard(card);
            return categories.some(isNamed(category)) ? {...object, card, categories} : [];
        });
        if (found.length > 0) yield found;
    }
}

export async function booksUsingLabel(ctx, label) {
    const ids = [];
    for (const book of await booksOfOwner(ctx, label)) {
        if (!(await objectsWith(ctx, book, label.name).next()).done) ids.push(book.id);
    }
    return ids;
}

/** Rewrites every card that has the category `oldName` to have `newName`, or without one to lose it. */
export async function replaceCategory(ctx, label, oldName, newName) {
    function rewrite({uid, facts, card, categories}) {
        const renamed = categories.flatMap((category) => (isNamed(oldName)(category) ? (newName ?? []) : category));
        return {uid, facts, text: writeCard(editCard(card, {categories: [...new Set(renamed)]}))};
    }
    for (const book of await booksOfOwner(ctx, label)) {
        await lockCollection(ctx, book);
        for await (const objects of objectsWith(ctx, book, oldName)) {
            await putObjects(ctx, book, objects.map(rewrite), {replaces: () => true});
        }
    }
}
