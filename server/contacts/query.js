import {parameterValues, parseCard, unescapeText} from '../../common/contacts/vcard/syntax.js';
import {listEntries, readObjectsInBatches} from '../objects/reading.js';

// What mail programs ask for as the user types a recipient. These are kept for as long as the card's entry is.
const OFTEN_ASKED = new Set(['FN', 'N', 'NICKNAME', 'EMAIL', 'TEL', 'ORG', 'UID']);
const oftenAsked = new WeakMap();

/** RFC 4790 §9 and RFC 5051. */
export const COLLATIONS = new Map([
    ['i;unicode-casemap', (text) => text.toUpperCase().normalize('NFKD')],
    ['i;ascii-casemap', (text) => text.replace(/[a-z]+/g, (letters) => letters.toUpperCase())],
    ['i;octet', (text) => text],
]);
export const DEFAULT_COLLATION = 'i;unicode-casemap';

export const MATCH_TYPES = new Map([
    ['contains', (value, text) => value.includes(text)],
    ['equals', (value, text) => value === text],
    ['starts-with', (value, text) => value.startsWith(text)],
    ['ends-with', (value, text) => value.endsWith(text)],
]);

function searchable(text, names) {
    return parseCard(text)
        .filter(({name}) => names.has(name))
        .map(({group, name, parameters, value}) => {
            const text = unescapeText(value);
            return {group, name, parameters, text, folded: COLLATIONS.get(DEFAULT_COLLATION)(text)};
        });
}

const combine = (needsAll, tests) => (subject) =>
    needsAll || tests.length === 0 ? tests.every((test) => test(subject)) : tests.some((test) => test(subject));

function textTest({text, collation, matchType, negated}) {
    const [fold, matches] = [COLLATIONS.get(collation), MATCH_TYPES.get(matchType)];
    const wanted = fold(text);
    const isDefault = collation === DEFAULT_COLLATION;
    return (value) => matches((isDefault && value.folded) || fold(value.text), wanted) !== negated;
}

function parameterTest({name, absent, texts}) {
    const matches = combine(true, texts.map(textTest));
    return (property) => {
        const values = parameterValues(property, name);
        return absent ? values.length === 0 : values.some((text) => matches({text}));
    };
}

function propertyTest({group, name, absent, needsAll, texts, parameters}) {
    const isNamed = (property) => property.name === name && (!group || property.group.toUpperCase() === group);
    const matches = combine(needsAll, [...texts.map(textTest), ...parameters.map(parameterTest)]);
    return (card) => (absent ? !card.some(isNamed) : card.some((property) => isNamed(property) && matches(property)));
}

/**
 * The entries of the cards that pass a filter, as RFC 6352 §10.5 defines it.
 * @param {{needsAll: boolean, properties: {group, name, absent, needsAll, texts, parameters}[]}} filter
 */
export async function queryCards(ctx, book, {needsAll, properties}) {
    const entries = await listEntries(ctx, book);
    if (properties.length === 0) return entries;
    const passes = combine(needsAll, properties.map(propertyTest));
    const names = new Set(properties.map(({name}) => name));
    const isCommon = [...names].every((name) => OFTEN_ASKED.has(name));

    const found = [];
    const unread = new Map();
    for (const entry of entries) {
        const card = isCommon && oftenAsked.get(entry);
        if (!card) unread.set(entry.id, entry);
        else if (passes(card)) found.push(entry);
    }
    for await (const objects of readObjectsInBatches(ctx, book, unread.values())) {
        for (const {id, text} of objects) {
            // A copy, as slices of the text would keep all of it in memory.
            const card = isCommon ? structuredClone(searchable(text, OFTEN_ASKED)) : searchable(text, names);
            if (isCommon) oftenAsked.set(unread.get(id), card);
            if (passes(card)) found.push(unread.get(id));
        }
    }
    return found;
}
