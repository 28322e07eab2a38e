import {KB, MB, MINUTE} from '../units.js';

/** Connections to one port of one server process; each costs a file descriptor and some memory. */
export const MAX_CONNECTIONS_PER_PORT = 20_000;
/** Connections from one network address that have not signed in. One more closes the oldest. */
export const MAX_ANONYMOUS_CONNECTIONS = 500;
/** IMAP or POP3 connections of one account to one process. Some clients open one for each folder. */
export const MAX_CONNECTIONS_PER_ACCOUNT = 500;
/** An IMAP or POP3 client has this long to sign in, however much it sends meanwhile. */
export const MAIL_SIGN_IN_TIME = 1 * MINUTE;
/** Silence that ends an IMAP connection. RFC 3501 §5.4 asks for at least 30 minutes. */
export const IMAP_IDLE_TIME = 35 * MINUTE;
/** Silence that ends a POP3 connection, as RFC 1939 §3 asks. */
export const POP3_IDLE_TIME = 10 * MINUTE;
/** Silence that ends an SMTP connection, as RFC 5321 §4.5.3.2.7 asks. */
export const SMTP_IDLE_TIME = 5 * MINUTE;

/** An IMAP command with its literals, apart from appended mail. It holds a list of 100,000 scattered UIDs. */
export const MAX_IMAP_COMMAND_BYTES = 1 * MB;
/** A POP3 command, or an IMAP command before sign-in. It holds the longest password in base64. */
export const MAX_SHORT_COMMAND_BYTES = 8 * KB;
/** Faulty commands in a row that end a connection: the peer speaks some other protocol. */
export const MAX_FAULTY_COMMANDS = 50;
/** Nesting in an IMAP search. Clients write "any of these senders" as a chain of ORs. */
export const MAX_IMAP_SEARCH_DEPTH = 250;
/** Keys in one IMAP search; each may be tried on every message. */
export const MAX_IMAP_SEARCH_KEYS = 1000;
/** Entries in one list of an IMAP command: FETCH items, header names, flags or folder patterns. */
export const MAX_IMAP_LIST_ITEMS = 500;
/** Lists of header names in one FETCH. Clients send one or two, and each is cached for every message. */
export const MAX_IMAP_HEADER_LISTS = 10;
/** Messages in one APPEND. They are stored all or none, so together they may be as large as one message. */
export const MAX_APPEND_MESSAGES = 2000;

/** MIME parts that IMAP describes, counting those of attached messages. The last one holds the rest. */
export const MAX_DESCRIBED_PARTS = 12_000;
/** Addresses in the envelopes of a message and of those attached to it: five times the most recipients. */
export const MAX_DESCRIBED_ADDRESSES = 5000;
/** MIME parameters and languages of all the parts of a message. */
export const MAX_DESCRIBED_PARAMETERS = 30_000;
/** What IMAP interprets and searches of one header field. All of it is still stored and served. */
export const MAX_DESCRIBED_FIELD_BYTES = 256 * KB;

/** Indexes of open folders in one process: about three million messages. The least used are read again. */
export const FOLDER_INDEX_MEMORY = 128 * MB;
/** Messages, what is derived from them, FETCH answers and folder paths that one process keeps for IMAP and POP3. */
export const MAIL_CACHE_MEMORY = {content: 64 * MB, derived: 96 * MB, answers: 64 * MB, folders: 32 * MB};
