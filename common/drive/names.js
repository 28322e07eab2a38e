import {MAX_FILE_NAME_LENGTH} from '../limits.js';
import {foldText} from '../mail/words.js';

/** What the name of every file in an encrypted folder ends with. */
export const ENCRYPTED_SUFFIX = '.pgp';

const EXTENSION = /(?<=.)(\.tar)?(\.[^.\s]{1,10})?(\.pgp)?$/;

/** @returns {'name_missing' | 'file_name_too_long' | 'file_name_characters' | null} what is wrong, if anything */
export function nameFault(name) {
    if (name === '') return 'name_missing';
    if (name.replace(/\.pgp$/, '').length > MAX_FILE_NAME_LENGTH) return 'file_name_too_long';
    return /^\.\.?$|[/\0]/.test(name) ? 'file_name_characters' : null;
}

/** A search finds the items whose folded name holds all of these. */
export const searchWords = (typed) => foldText(typed).split(/\s+/);

/** "report (2).pdf", for the second file that is named "report.pdf". */
export function numberedName(name, number, isFolder = false) {
    const extension = isFolder ? '' : EXTENSION.exec(name)[0];
    const ending = ` (${number})${extension}`;
    const stem = name.slice(0, Math.min(name.length - extension.length, MAX_FILE_NAME_LENGTH - ending.length));
    // Shortening must not leave half an emoji.
    return stem.replace(/[\ud800-\udbff]$/, '') + ending;
}
