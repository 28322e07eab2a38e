import {MB} from '../units.js';

/** One vCard. A phone's card with a full-size photo and a key stays below this. */
export const MAX_CARD_BYTES = 4 * MB;
/** Lines of one vCard. A group card has one for each member. */
export const MAX_CARD_PROPERTIES = 20_000;
/** The fields of all contacts in a book, photos aside: 100,000 ordinary ones. Server and devices hold them in memory. */
export const MAX_BOOK_TEXT_LENGTH = 40 * MB;
/** Contacts in one file to import. */
export const MAX_IMPORTED_CONTACTS = 100_000;
/** Books that one user can read when making another; they are always listed whole. */
export const MAX_ADDRESS_BOOKS = 200;
/** Email addresses, phone numbers, postal addresses or labels that one edit gives a contact. */
export const MAX_CONTACT_VALUES = 200;
/** A contact's comment: dozens of pages. */
export const MAX_COMMENT_LENGTH = 100_000;
/** A file of contacts to import: thousands of cards with photos. */
export const MAX_CONTACT_IMPORT_BYTES = 100 * MB;
/** Members of a mailing list. One message can go to them all. */
export const MAX_LIST_MEMBERS = 500;
/** Mailing lists of one user; they are always listed whole. */
export const MAX_MAILING_LISTS = 500;
/** Elements in a CardDAV filter, each of which is tried on every card. Clients send a handful. */
export const MAX_CARD_FILTER_TESTS = 100;
