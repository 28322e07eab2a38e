import {DAY, GB, HOUR, KB, MB, MINUTE} from '../units.js';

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
