import {DAY, HOUR, KB, MB, MINUTE} from '../units.js';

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
