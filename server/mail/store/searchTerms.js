// A search term is a mailbox's tag, a letter for the field, and a word. The tag gives each mailbox its own stretch
// of the one index, so a search costs the same however much mail other people have.
import {KB} from '../../../common/units.js';

const FIELD_LETTERS = {from: 'f', to: 't', subject: 's', words: 'w'};
const SWITCH_LETTERS = {hasAttachment: 'a', encrypted: 'e'};
// PostgreSQL refuses a tsvector of 1 MB, and a character takes up to three bytes.
const MAX_TERMS_LENGTH = 320 * KB;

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

/** The parts of the tsquery that a message must match, the longest and so the most telling first. */
export function wantedTerms(mailboxId, search) {
    return termsOf(mailboxId, search)
        .sort((a, b) => Buffer.byteLength(b) - Buffer.byteLength(a))
        .map((term) => `${term}:*`);
}
