import {DAY, HOUR, KB, MB, SECOND} from '../units.js';

/** Attachments of one message together, counted on the files as attached. Most providers take no more. */
export const MAX_ATTACHMENT_BYTES = 25 * MB;
/** A message on the wire: 25 MB of attachments is about 47 MB once encrypted and encoded. */
export const MAX_MESSAGE_BYTES = 64 * MB;
/** One upload for a message: the most ciphertext that still fits into a message once it is armored. */
export const MAX_MAIL_UPLOAD_BYTES = 45 * MB;
/** The JSON of a message or draft. Its attachments travel apart, but quoted newsletters and pasted images do not. */
export const MAX_MAIL_JSON_BYTES = 16 * MB;
/** Mail that one process holds in memory while it arrives. Past this, senders are asked to try again. */
export const MAX_ARRIVING_BYTES = 8 * MAX_MESSAGE_BYTES;
/** Mail for postmaster and abuse that waits for OPERATOR_EMAIL to take it. Past this, senders are asked to try again. */
export const MAX_OPERATOR_MAIL_BYTES = 256 * MB;
/** Received headers of arriving mail. Past this it is going round in circles (RFC 5321 §6.3). */
export const MAX_HOPS = 100;
/** From and Received headers together, which checking the sender reads closely: a long one for each hop. */
export const MAX_ORIGIN_HEADER_BYTES = 100 * KB;
/** Files attached to one message that we build. */
export const MAX_ATTACHMENTS = 500;
/** Recipients of one message: two full mailing lists, and as many as Postfix takes. */
export const MAX_RECIPIENTS = 1000;
/** Addresses of one header, and ids of References, that are shown and acted on. The headers keep them all. */
export const MAX_READ_LIST_ENTRIES = 5 * MAX_RECIPIENTS;
/** The text of one field that rules see. It holds the most recipients with their names. */
export const MAX_RULE_FIELD_LENGTH = 128 * KB;
/** A subject that we write: one line of RFC 5322. */
export const MAX_SUBJECT_LENGTH = 998;
/** A signature or vacation reply: many pages of text. */
export const MAX_SIGNATURE_LENGTH = 20 * KB;
/** The waits before the three retries of a failed send. Longer outages are the relay's job. */
export const SEND_RETRY_DELAYS = [5 * SECOND, 20 * SECOND, 60 * SECOND];
/** The time in which a send can be undone. Mail that waits longer is sent later, at a stated time. */
export const MAX_UNDO_TIME = HOUR;
/** How far ahead mail can be sent or snoozed. */
export const MAX_MAIL_DELAY = 5 * 366 * DAY;

/** Folders of one mailbox; they are always listed whole. */
export const MAX_MAIL_FOLDERS = 5000;
/** Folders within folders; clients cannot show deeper trees. */
export const MAX_MAIL_FOLDER_DEPTH = 20;
/** Messages in one page of a list. */
export const MAX_MESSAGE_PAGE = 500;
/** Messages named in one bulk action; that many ids fit into a JSON request. */
export const MAX_BULK_MESSAGES = 20_000;
/** The words of one search; each costs a look-up in the index. */
export const MAX_SEARCH_WORDS = 100;
/** The text of one message that search covers: a long book. */
export const MAX_SEARCHED_LENGTH = 1 * MB;
/** Rules of one mailbox; all run on each message that arrives. */
export const MAX_MAIL_RULES = 500;
/** Blocked senders of one mailbox; they are always listed whole. */
export const MAX_BLOCKED_SENDERS = 10_000;
/** Aliases of one mailbox. */
export const MAX_ALIASES = 30;
/** New aliases and shared mailboxes of one user. An address is taken for good, so nobody may hoard them. */
export const NEW_ADDRESSES = {count: 50, window: DAY};
