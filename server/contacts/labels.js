// A contact's labels are the CATEGORIES of its card, matched by name with the labels of the book's owner.
import sql from 'sql-template-tag';
import {editCard} from '../../common/contacts/vcard/edit.js';
import {readCard} from '../../common/contacts/vcard/read.js';
import {parseCard, writeCard} from '../../common/contacts/vcard/syntax.js';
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
    const labelFor = (category) => labels.find(({name}) => name.toLowerCase() === category.toLowerCase());
    const kept = categories.filter((category) => !labelFor(category) || labelIds.includes(labelFor(category).id));
    const added = labels.filter((label) => labelIds.includes(label.id) && !kept.map(labelFor).includes(label));
    return [...kept, ...added.map(({name}) => name)];
}

/** Makes labels of the categories that arrive in cards. One that cannot be a label is no reason to refuse its card. */
export async function adoptCategories(ctx, book, categories) {
    const names = [...new Set(categories)].filter((category) => labelName.safeParse(category).success);
    await ensureLabels(ctx, book, SCOPE, names).catch((error) => {
        if (error.code !== 'too_many_labels') throw error;
    });
}

/** Rewrites every card that has the category `oldName` to have `newName`, or without one to lose it. */
export async function replaceCategory(ctx, label, oldName, newName) {
    if (label.scope !== SCOPE) return;
    const isOld = (category) => category.toLowerCase() === oldName.toLowerCase();
    function rewrite({uid, text}) {
        const card = /CATEGORIES/i.test(text) ? parseCard(text) : [];
        const {categories} = readCard(card);
        if (!categories.some(isOld)) return [];
        const renamed = new Set(categories.flatMap((category) => (isOld(category) ? (newName ?? []) : category)));
        return {uid, text: writeCard(editCard(card, {categories: [...renamed]}))};
    }

    const books = await ctx.db.rows(sql`
        select id, kind from resources
        where kind = ${KIND} and (owner_user_id = ${label.ownerId} or workspace_id = ${label.ownerId}) order by id`);
    for (const book of books) {
        await lockCollection(ctx, book);
        const entries = await ctx.db.rows(sql`select id, change, size from objects where collection_id = ${book.id}`);
        for await (const objects of readObjectsInBatches(ctx, book, entries)) {
            await putObjects(ctx, book, objects.flatMap(rewrite), {replaces: () => true});
        }
    }
}
