import mimeTypes from 'mime';
import {ENCRYPTED_SUFFIX} from '@/common/drive/names';
import {foldText} from '@/common/mail/words';
import {allows} from '@/common/workspaces/rights';
import {UNKNOWN_TYPE} from '../files/names';
import {t} from './texts';

export const PGP_ENDING = /(?<=.)\.(pgp|gpg|asc)$/i;
// These can make the name of a program look as if it ended in ".pdf".
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

const FAMILIES = Object.entries({
    image: /^image\//,
    video: /^video\//,
    audio: /^audio\//,
    pdf: /pdf$/,
    table: /spreadsheet|excel|numbers$|csv$/,
    slides: /presentation|powerpoint|keynote$/,
    archive: /zip|tar$|compressed|rar$|x-xz$/,
    code: /json$|[/+]xml$|script$|html$|css$|yaml$|sql$|x-sh$/,
    text: /^text\/|word|opendocument|rtf$|pages$/,
});

export const isFolder = ({kind}) => kind === 'folder';
export const isOwnDrive = ({folderId, workspaceId}) => folderId === null && !workspaceId;
export const mayWrite = ({right}) => allows(right, 'write');

/** The name of what an item holds: the app hides the ending that files get in an encrypted folder. */
export function nameOf(item) {
    if (isOwnDrive(item)) return t('myDrive');
    const hasSuffix = item.keyFolderId && !isFolder(item);
    return (hasSuffix ? item.name.replace(PGP_ENDING, '') : item.name).replace(DIRECTION_OVERRIDES, '');
}

/** The name that a file has on the server, in a folder or in place of another file. */
export const storedName = (name, {keyFolderId}) => (keyFolderId ? name + ENCRYPTED_SUFFIX : name);

export const mimeOfName = (name) => (name.includes('.') && mimeTypes.getType(name)) || UNKNOWN_TYPE;
export const mimeOf = (item) => (item.keyFolderId ? mimeOfName(nameOf(item)) : item.mime);

/** Whether this is an OpenPGP file that lies in a plain folder, such as a saved attachment. */
export const isLoosePgp = (item) => /\.(pgp|gpg)$/i.test(nameOf(item));

/** Which picture stands for an item. */
export function familyOf(item) {
    if (isFolder(item)) return 'folder';
    if (isLoosePgp(item)) return 'pgp';
    const mime = mimeOf(item);
    return FAMILIES.find(([, pattern]) => pattern.test(mime))?.[0] ?? 'other';
}

// Hermes calls into the platform for each comparison by a collator, which takes seconds in a large folder.
const sortNames = new WeakMap();
function sortNameOf(item) {
    if (!sortNames.has(item)) {
        const padded = foldText(item.name).replace(/\d+/g, (digits) => digits.padStart(20, '0'));
        // "Plan.pdf" comes before "Plan (2).pdf".
        sortNames.set(item, padded.replaceAll('.', '\u0001'));
    }
    return sortNames.get(item);
}

const SORT_VALUES = {name: sortNameOf, date: ({updatedAt}) => updatedAt, size: ({size}) => size};
const compare = (one, other) => (one < other ? -1 : Number(one > other));

/** Folders first. Names are in the order that people expect, with "2" before "10". */
export function sortItems(items, {by, descending}) {
    const direction = descending ? -1 : 1;
    return items
        .map((item) => ({item, group: Number(!isFolder(item)), value: SORT_VALUES[by](item), name: sortNameOf(item)}))
        .sort((a, b) => a.group - b.group || direction * compare(a.value, b.value) || compare(a.name, b.name))
        .map(({item}) => item);
}
