// A search term is a mailbox's tag, a letter for the field, and a word. The tag gives each mailbox its own stretch
// of the one index, so a search costs the same however much mail other people have.
import {invalid} from '../../../common/errors.js';
import {MAX_SEARCH_WORDS} from '../../../common/limits.js';
import {KB} from '../../../common/units.js';

const FIELD_LETTERS = {from: 'f', to: 't', subject: 's', words: 'w'};
const SWITCH_LETTERS = {hasAttachment: 'a', encrypted: 'e'};
// PostgreSQL refuses a tsvector of 1 MB, and a character takes up to three bytes.
const MAX_TERMS_LENGTH = 320 * KB;
const SINGLE_LETTER = /^.{5}[a-z]$/;

const tagOf = (mailboxId) => parseInt(mailboxId.slice(0, 5), 16).toString(36).padStart(4, '0');

/** @param fields the lists of words and the switches of a message or a search; words hold no punctuation */
function termsOf(mailboxId, fields) {
    const tag = tagOf(mailboxId);
    const switches = Object.keys(SWITCH_LETTERS).filter((name) => fields[name]);
    const lists = Object.entries(FIELD_LETTERS).map(([name, letter]) =>
        fields[name].map((word) => tag + letter + word),
    );
    return switches.map((name) => tag + SWITCH_LETTERS[name]).concat(...lists);
}

/** The text of a message's tsvector. */
export function storedTerms(mailboxId, fields) {
    const terms = termsOf(mailboxId, fields).join(' ');
    return terms.length > MAX_TERMS_LENGTH ? terms.slice(0, terms.lastIndexOf(' ', MAX_TERMS_LENGTH)) : terms;
}

/**
 * The tsquery that a message must match, and a wider one for the index; null if the search names no term.
 * A single letter begins some word of nearly every message, so the index is asked for it only if there is nothing else.
 */
export function queriesFor(mailboxId, search) {
    const terms = termsOf(mailboxId, search);
    if (terms.length === 0) return null;
    if (terms.length > MAX_SEARCH_WORDS)
        throw invalid('search_too_long', `Search for at most ${MAX_SEARCH_WORDS} words.`);
    const telling = terms.filter((term) => !SINGLE_LETTER.test(term));
    const allOf = (some) => some.map((term) => `${term}:*`).join(' & ');
    return {exact: allOf(terms), indexed: allOf(telling.length > 0 ? telling : terms)};
}
