// One search for the server and for the app, which runs it on its own copy of the books.
import {foldText} from '../mail/words.js';

const PHONE_NUMBER = /^[+(]*\d[\d\s\p{Pd}()./]*$/u;
// Spellings of one number differ in their country code and trunk prefix, and agree in their last digits.
const TELLING_DIGITS = {least: 7, most: 9};

function digitsOf(phone) {
    const [number] = phone.split(/;|ext|x/i);
    return number.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

function isSpellingOf(typed, number) {
    if (number.includes(typed)) return true;
    const shared = Math.min(typed.length, number.length, TELLING_DIGITS.most);
    return shared >= TELLING_DIGITS.least && typed.slice(-shared) === number.slice(-shared);
}

/** What a contact is found by. Make it once, as it takes longer than many searches. */
export function searchKeysOf({name, nickname, company, emails, phones, addresses, categories, comment}) {
    const places = addresses.flatMap(({type: _type, ...parts}) => Object.values(parts));
    return {
        text: foldText([name, nickname, company, ...emails, ...phones, ...places, ...categories, comment].join('\n')),
        numbers: phones.map(digitsOf).filter(Boolean),
    };
}

/** What a contact is sorted by. Names come first, then whatever starts with no letter. */
export function orderOf({name}) {
    const folded = foldText(name.slice(0, 100)).replace(/^[^\p{L}\p{N}+]+/u, '');
    return `${/^\p{L}/u.test(folded) ? 'a' : 'b'}${folded}`;
}

/** The heading under which an `order` stands in an alphabetical list. */
export function initialOf(order) {
    const [initial] = order.slice(1, 3).normalize('NFD');
    return order.startsWith('a') && !/\p{Script=Han}/u.test(initial) ? initial.toUpperCase() : '#';
}

/** Compares anything with a contact's `id` and `order`. */
export function inAlphabeticalOrder(a, b) {
    if (a.order !== b.order) return a.order < b.order ? -1 : 1;
    return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** @returns {(keys) => boolean} whether a contact has every typed word, or the typed phone number */
export function contactMatcher(typed) {
    const query = foldText(typed.replace(/\p{Cf}/gu, '')).trim();
    const numberMatcher = (text) => {
        const digits = PHONE_NUMBER.test(text) && digitsOf(text);
        return ({numbers}) => Boolean(digits) && numbers.some((number) => isSpellingOf(digits, number));
    };
    const words = PHONE_NUMBER.test(query) ? [query] : query.split(/[\s,]+/);
    const matchers = words.map((word) => {
        const hasNumber = numberMatcher(word);
        return (keys) => keys.text.includes(word) || hasNumber(keys);
    });
    return (keys) => matchers.every((matches) => matches(keys));
}
