import {DAY, HOUR, KB, MB} from '../units.js';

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
