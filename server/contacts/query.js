import {allNamed, parameterValues, parseCard, partsOf, unescapeText} from '../../common/contacts/vcard/syntax.js';
import {listEntries, readObjectsInBatches} from '../objects/reading.js';

// What mail programs ask for as the user types a recipient. A card's digest is these values as one folded text.
const OFTEN_ASKED = ['FN', 'N', 'NICKNAME', 'EMAIL', 'TEL', 'ORG', 'UID'];
const LONGEST_DIGEST = 1000;
const digests = new WeakMap();

const LISTS = ['CATEGORIES', 'NICKNAME'];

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

const combine = (needsAll, tests) => (subject) =>
    needsAll || tests.length === 0 ? tests.every((test) => test(subject)) : tests.some((test) => test(subject));

function textTest({text, collation, matchType, negated}) {
    const [fold, matches] = [COLLATIONS.get(collation), MATCH_TYPES.get(matchType)];
    const wanted = fold(text);
    return (values) => values.some((value) => matches(fold(value), wanted)) !== negated;
}

function parameterTest({name, absent, texts}) {
    const matches = combine(true, texts.map(textTest));
    return (property) => {
        const values = parameterValues(property, name);
        return absent ? values.length === 0 : values.length > 0 && matches(values);
    };
}

/** A list matches as a whole, or by any of its items. */
const ofValue = (test) => (property) =>
    test([unescapeText(property.value), ...(LISTS.includes(property.name) ? partsOf(property, ',') : [])]);

function propertyTest({group, name, absent, needsAll, texts, parameters}) {
    const isNamed = (property) => property.name === name && (!group || property.group.toUpperCase() === group);
    const matches = combine(needsAll, [...texts.map(textTest).map(ofValue), ...parameters.map(parameterTest)]);
    return (card) => (absent ? !card.some(isNamed) : card.some((property) => isNamed(property) && matches(property)));
}

function digestOf(text) {
    const values = allNamed(parseCard(text), ...OFTEN_ASKED).map(({value}) => unescapeText(value));
    const digest = COLLATIONS.get(DEFAULT_COLLATION)(`${values.join('\n')}\n`);
    return digest.length <= LONGEST_DIGEST ? digest : null;
}

const looksForText = ({name, absent, texts, parameters}) =>
    OFTEN_ASKED.includes(name) &&
    !absent &&
    parameters.length === 0 &&
    texts.length > 0 &&
    texts.every(({collation, negated}) => collation === DEFAULT_COLLATION && !negated);

/** Spares the usual query the reading of cards that hold none of its texts. */
async function candidates(ctx, book, entries, properties) {
    if (!properties.every(looksForText)) return entries;
    const unread = new Map(entries.filter((entry) => !digests.has(entry)).map((entry) => [entry.id, entry]));
    for await (const objects of readObjectsInBatches(ctx, book, unread.values())) {
        for (const {id, text} of objects) digests.set(unread.get(id), digestOf(text));
    }
    const texts = new Set(properties.flatMap(({texts}) => texts.map(({text}) => text)));
    const wanted = [...texts].map(COLLATIONS.get(DEFAULT_COLLATION));
    return entries.filter((entry) => wanted.some((text) => digests.get(entry)?.includes(text) ?? true));
}

/**
 * The entries of the cards that pass a filter, as RFC 6352 §10.5 defines it.
 * @param {{needsAll: boolean, properties: {group, name, absent, needsAll, texts, parameters}[]}} filter
 */
export async function queryCards(ctx, book, {needsAll, properties}) {
    const entries = await listEntries(ctx, book);
    if (properties.length === 0) return entries;
    const passes = combine(needsAll, properties.map(propertyTest));
    const found = [];
    for await (const objects of readObjectsInBatches(ctx, book, await candidates(ctx, book, entries, properties))) {
        for (const {text, ...entry} of objects) if (passes(parseCard(text))) found.push(entry);
    }
    return found;
}
