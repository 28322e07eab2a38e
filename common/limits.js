import {DAY, GB, HOUR, KB, MB, MINUTE, SECOND} from './units.js';

// Accounts and workspaces

/** The shortest sign-in password, as NIST SP 800-63B asks. */
export const MIN_PASSWORD_LENGTH = 8;
/** Far above what password managers make; it bounds the work of hashing. */
export const MAX_PASSWORD_LENGTH = 1024;
/** Names of people, workspaces, labels and devices: longer ones cannot be shown. */
export const MAX_NAME_LENGTH = 200;
/** An armored key with photos and many certifications stays below this. */
export const MAX_ARMORED_KEY_LENGTH = 256 * KB;
/** A JSON request, unless its route states another limit. Files and mail travel as streams. */
export const MAX_JSON_BYTES = 1 * MB;
/** Labels of one owner for mail, for files or for contacts; they are always listed whole. */
export const MAX_LABELS = 2000;
/** Wrong passwords for one account from one network address. Other addresses can still sign in. */
export const FAILED_SIGN_INS = {count: 10, window: 15 * MINUTE};
/** Wrong passwords for any accounts from one network address, which may be a whole office. */
export const FAILED_SIGN_INS_PER_ADDRESS = {count: 200, window: 15 * MINUTE};
/** Past this many wrong passwords from everywhere, each network address gets two tries at the account. */
export const FAILED_SIGN_INS_PER_ACCOUNT = {count: 100, window: HOUR};
/** Availability checks from one network address: enough for typing, too few to list our users. */
export const AVAILABILITY_CHECKS = {count: 600, window: 10 * MINUTE};
/** A sign-in that is not used for this long ends, so a forgotten device does not stay signed in. */
export const SESSION_IDLE_TIME = 90 * DAY;
/** A mailed code works this long: enough for greylisting, short for whoever finds the mail later. */
export const CODE_LIFETIME = 20 * MINUTE;
/** Guesses at one mailed code. */
export const MAX_CODE_TRIES = 5;
/** Codes of one purpose mailed for an account. With eight digits, a year of guessing wins once in 5,000 times. */
export const CODES_PER_ACCOUNT = {count: 10, window: DAY};
/** Password resets asked for or tried from one network address. */
export const RESETS_PER_ADDRESS = {count: 60, window: HOUR};
/** Wrong second-step codes for an account. Only someone who passed the first step can use them up. */
export const FAILED_SECOND_STEPS = {count: 10, window: HOUR};
/** App passwords of one account, one for each device or program. */
export const MAX_APP_PASSWORDS = 100;
/** Workspaces that one user has joined; their resources are listed whole. */
export const MAX_WORKSPACES = 200;
/** Members and open invitations of one workspace; each change is announced to all of them. */
export const MAX_WORKSPACE_MEMBERS = 1000;

// Mail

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
/** Rows of a mail list after which "Select all" loads no more, since the device holds them in memory. */
export const MAX_SELECTED_ROWS = 20_000;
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

// Reading mail

/** Multiparts inside multiparts. Real mail reaches about six; attached messages are not opened and do not count. */
export const MAX_MIME_DEPTH = 100;
/** Parts of one message. A digest or a photo album has a few hundred. */
export const MAX_MIME_PARTS = 5000;
/** The headers of a message and all its parts. 500 recipients and a long thread take about 50 KB. */
export const MAX_HEADER_BYTES = 2 * MB;
/** Text and HTML shown as a message's body. A part that goes past it is also offered whole, as a file. */
export const MAX_SHOWN_TEXT_BYTES = 4 * MB;
/** Plain text that gets links and quote bars, some 100 pages; the rest shows without. They can multiply its size. */
export const MAX_TEXT_MARKUP_LENGTH = 256 * KB;
/** An image shown inside a body. Larger ones are listed as files, since each is held in memory as text. */
export const MAX_INLINE_IMAGE_BYTES = 10 * MB;
/** All the images of one body, counted each time that one is shown. It holds the largest message that can be sent. */
export const MAX_FRAME_IMAGE_BYTES = 40 * MB;
/** Two lines of a list row on a wide screen. */
export const SNIPPET_LENGTH = 200;
/** The text of one encrypted message that the device's search covers: some 70 pages. */
export const MAX_INDEXED_LENGTH = 200 * KB;
/** On mobile data, larger encrypted messages are downloaded only when they are opened. */
export const MAX_METERED_INDEXING_BYTES = 1 * MB;

// Keys and protected mail

/** The shortest passphrase, and the shortest password of a protected message. */
export const MIN_PASSPHRASE_LENGTH = 8;
/** OpenPGP data once decompressed: above the largest drive file, and within what a phone can hold. */
export const MAX_DECOMPRESSED_BYTES = 110 * MB;
/** Layers of encryption and signing that are opened. Real mail has up to three. */
export const MAX_PGP_LAYERS = 6;
/** Armored blocks of one message that are read. Later ones show as they are. */
export const MAX_PGP_BLOCKS = 50;
/** Key files of one message, and keys in each, that are offered. Settings → Keys imports a whole file. */
export const MAX_OFFERED_KEYS = 8;
/** Text searched for inline PGP. Anything longer is a file, and opens as an attachment. */
export const MAX_INLINE_PGP_BYTES = 4 * MB;
/** Autocrypt Level 1 §3.1.1 allows a 10 KB header. A larger key is still published, and can be attached. */
export const MAX_AUTOCRYPT_KEY_BYTES = 7 * KB;
/** Addresses in one look-up of keys: two full mailing lists. */
export const MAX_KEY_LOOKUP_ADDRESSES = 1000;
/** Look-ups in the Web Key Directory from one network address: too few to list our users. */
export const WKD_LOOKUPS = {count: 2000, window: HOUR};
/** A keyring, or the record of pinned keys: thousands of retired keys, or 50,000 correspondents. */
export const MAX_KEY_RECORD_BYTES = 8 * MB;
/** The pinned keys of one user together. They count against no quota, so they need a limit of their own. */
export const MAX_PINNED_KEY_BYTES = 100 * MB;
/** The hint of a protected message is one line on a phone or two. */
export const MAX_HINT_LENGTH = 200;
/** How long the link to a protected message works. */
export const PROTECTED_LIFETIME = 30 * DAY;
/** This many wrong passwords within the window lock a link for as long again. */
export const PROTECTED_ATTEMPTS = {count: 5, window: 15 * MINUTE};
/** Answers through one link: a lively conversation, but no way to fill the sender's mailbox. */
export const PROTECTED_ANSWERS = {count: 20, window: DAY};
/** An answer's ciphertext: the most attachments, encoded, and a long text. */
export const MAX_PROTECTED_ANSWER_BYTES = 40 * MB;
/** What one mailbox has behind working links. It outlives the Sent copies, so the quota does not cover it. */
export const MAX_PROTECTED_BYTES = 5 * GB;

// IMAP, POP3 and SMTP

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

// Drive and DAV

/** One file of the drive, as the user chose it. */
export const MAX_FILE_BYTES = 100 * MB;
/** Room for the OpenPGP packets around a file of the largest size, encrypted to a large team. */
export const MAX_FILE_ENCRYPTION_OVERHEAD = 1 * MB;
/** The name of a file or folder, in characters, as on every common file system. */
export const MAX_FILE_NAME_LENGTH = 255;
/** Folders within folders. Real trees, node_modules included, stay below half of it. */
export const MAX_DRIVE_DEPTH = 64;
/** Files and folders directly in one folder, which WebDAV can only list whole. */
export const MAX_FOLDER_ITEMS = 100_000;
/** Earlier versions of one file; a program that saves every minute would otherwise fill the quota. */
export const MAX_FILE_VERSIONS = 50;
/** Files and folders in one copy, which is one transaction. Empty ones cost no quota, so only this bounds it. */
export const MAX_COPIED_ITEMS = 100_000;
/** How long the drive's trash keeps what was deleted. */
export const DRIVE_TRASH_TIME = 30 * DAY;
/** The name or UID of an event or card, in bytes. Outlook's UIDs, the longest in use, have about 300. */
export const MAX_OBJECT_KEY_BYTES = 1 * KB;
/** The XML of a DAV request: a multiget of 20,000 long addresses fits. */
export const MAX_DAV_XML_BYTES = 4 * MB;
/** Elements and attributes in that XML. */
export const MAX_DAV_XML_ELEMENTS = 50_000;
/** Nesting in that XML; a calendar query needs 8 levels. */
export const MAX_DAV_XML_DEPTH = 32;
/** A name in that XML with its namespace; answers repeat it for every file. */
export const MAX_DAV_XML_NAME_LENGTH = 256;
/** Properties named in one DAV request. Apple's Calendar, which asks for most, names about 50. */
export const MAX_DAV_PROPERTIES = 200;
/** All that clients may note on one file or collection. */
export const MAX_DAV_PROPERTY_BYTES = 64 * KB;
/** A lock that its client does not refresh ends after this, so a crashed program blocks nobody for long. */
export const MAX_DAV_LOCK_TIME = 1 * HOUR;
/** How a client describes itself in a lock: a name or an address, as XML. */
export const MAX_DAV_LOCK_OWNER_LENGTH = 2 * KB;
/** Locks that one user holds in one drive; a client takes one for each open document. */
export const MAX_DAV_LOCKS = 1000;

// Calendars

/** One event with all its changed occurrences. Years of a large meeting's exceptions stay below this. */
export const MAX_EVENT_BYTES = 2 * MB;
/** An imported .ics file, which is read whole: decades of a busy calendar. */
export const MAX_CALENDAR_FILE_BYTES = 50 * MB;
/** Events in that file: twenty a day for 27 years. */
export const MAX_IMPORTED_EVENTS = 200_000;
/** Components inside one another. A calendar, an event, its alarm and that alarm's place make four. */
export const MAX_COMPONENT_DEPTH = 8;
/** Calendars of one user or workspace; they are always listed whole. */
export const MAX_CALENDARS = 200;
/** People invited to one meeting: a whole mailing list. */
export const MAX_ATTENDEES = 500;
/** A title or location typed in the app. */
export const MAX_EVENT_LINE_LENGTH = 1000;
/** A description typed in the app: some twenty pages. */
export const MAX_EVENT_DESCRIPTION_LENGTH = 64 * KB;
/** The earliest reminder is a year before its event. */
export const MAX_REMINDER_MINUTES = 366 * 24 * 60;
/** A rule may repeat every half hour for ever. A denser one must end within MAX_DENSE_REPEATS. */
export const MAX_REPEATS_PER_DAY = 48;
/** Occurrences of such a rule: every minute for a week. */
export const MAX_DENSE_REPEATS = 10_000;
/** A rule with a higher COUNT, which once a day is over 80 years, is followed as if it had no end. */
export const MAX_COUNTED_REPEATS = 30_000;
/** Repeat rules of one event. RFC 5545 advises one. */
export const MAX_RULES_PER_EVENT = 4;
/** Rules are followed up to the end of this year, which bounds the search in one that never matches. */
export const LAST_REPEAT_YEAR = 2200;
/** Time zones of one event with its changed occurrences, each of which may have to be worked out. */
export const MAX_ZONES_PER_EVENT = 20;
/** Periods in a time zone that a file defines. London's whole history has about 250. */
export const MAX_ZONE_OBSERVANCES = 1000;
/** Years that the rules of such a zone cover between them. Exchange's two rules begin in 1601. */
export const MAX_ZONE_RULE_YEARS = 5000;
/** Occurrences in one page. A busy team's month fits in one. */
export const OCCURRENCES_PER_PAGE = 20_000;
/** The size at which that page ends early, since each occurrence repeats its event's description. */
export const OCCURRENCE_PAGE_BYTES = 16 * MB;
/** The time spent searching after which it ends early, so that sparse rules hold nobody up. */
export const OCCURRENCE_PAGE_TIME = 2 * SECOND;
/** Occurrences of one event that a CalDAV client may have spelled out: a daily one for 27 years. */
export const MAX_EXPANDED_OCCURRENCES = 10_000;
/** Calendar parts of one mail that are acted on. A booking of a journey has one for each leg. */
export const MAX_INVITATIONS_PER_MAIL = 10;
/** Tests in one CalDAV query, each of which may read every event. Clients send a handful. */
export const MAX_EVENT_FILTER_TESTS = 100;
/** Occurrences behind one answer about free and busy time: two years of a very full calendar. */
export const MAX_BUSY_PERIODS = 100_000;
/** Reminders of one account that a phone schedules ahead. iOS keeps the 64 soonest of an app. */
export const SCHEDULED_REMINDERS = 50;
/** All the mail that one change to a meeting causes: 500 attendees, each sent a long series that lists them all. */
export const MAX_MEETING_MAIL_BYTES = 128 * MB;

// Contacts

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

// The app

/** How long the app waits for an answer, or for a transfer's next byte, before it gives up. */
export const REQUEST_PATIENCE = 20 * SECOND;
/** What an account keeps on a device for use offline; the oldest make room. `unseen` ones were only fetched ahead. */
export const OFFLINE_CACHE = {answers: 1500, unseen: 300, bytes: 64 * MB};
/** iOS holds an upload in memory, and ends an app that takes much more than this. A browser has no such limit. */
export const MAX_PHONE_IMPORT_BYTES = 250 * MB;
/** Tries of a queued change that the server keeps failing on, after which it stops holding up the rest. */
export const MAX_QUEUE_SERVER_FAILURES = 4;
