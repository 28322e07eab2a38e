// One search for the server and for the app, which runs it on its own copy of the books.
import {foldText} from '../mail/words.js';

// Also the hyphen in a double name, and the marks in a pasted "Name" <address>.
const WORD_BREAK = /[\s,]+|(?<=\p{L})-(?=\p{L})|["<](?=[\p{L}\d])|(?<=[\p{L}\d])[">]/u;
const PHONE_NUMBER = /^[+( ]*\d[\d\s\p{Pd}()./]*$/u;
// Spellings of one number differ in their country code and trunk prefix, and agree in their last digits.
const TELLING_DIGITS = {least: 7, most: 9};

// A phone's keyboard types a curly apostrophe, and a computer's a straight one.
const fold = (text) => foldText(text.replace(/[‘’ʼ´`]/g, "'"));

function digitsOf(phone) {
    const [number] = phone.split(/;|ext|x/i);
    return number.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

/** Finds the typed digits within a line of digits, or another spelling of them as a whole line. */
function spellingsOf(typed) {
    const {least, most} = TELLING_DIGITS;
    const shorter = Array.from({length: most - least}, (_, extra) => `^${typed.slice(-least - extra)}$`);
    return new RegExp([typed, `${typed.slice(-most)}$`, ...shorter].join('|'), 'm');
}

function wordMatcher(word) {
    const digits = PHONE_NUMBER.test(word) && digitsOf(word);
    if (!digits) return ({text}) => text.includes(word);
    const [ending, spellings] = [digits.slice(-TELLING_DIGITS.least), spellingsOf(digits)];
    return ({text, numbers}) => text.includes(word) || (numbers.includes(ending) && spellings.test(numbers));
}

/** What a contact is found by. Make it once, as it takes longer than many searches. */
export function searchKeysOf({name, nickname, company, jobTitle, emails, phones, addresses, categories, comment}) {
    const places = addresses.flatMap(({type: _type, ...parts}) => Object.values(parts));
    const names = new Set([name, name.replace(/['’-]/g, ''), nickname]);
    return {
        text: fold([...names, company, jobTitle, ...emails, ...phones, ...places, ...categories, comment].join('\n')),
        numbers: phones.map(digitsOf).join('\n'),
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
    const query = fold(typed.replace(/\p{Cf}|\b(tel|mailto):/giu, '')).trim();
    const words = PHONE_NUMBER.test(query) ? [query] : query.split(WORD_BREAK);
    return [...new Set(words)].map(wordMatcher).reduce((earlier, next) => (keys) => earlier(keys) && next(keys));
}
