import {isAscii, isUtf8} from 'node:buffer';
import {crc32} from 'node:zlib';
import {invalid} from '../../../common/errors.js';
import {SYSTEM_FOLDERS} from '../../../common/mail/places.js';
import {importFile, notMail, sniff} from './files.js';

const MAIL_FILE = /\.(eml|mbox|mbx)$|(^|\/)mbox$/i;
const HIDDEN_FILE = /(^|\/)(__MACOSX\/|\._)/;
// What Apple Mail, Outlook, Gmail and Thunderbird call our system folders.
const OTHER_NAMES = {
    Sent: /^sent (items|mail|messages)$/i,
    Trash: /^deleted (items|messages)$/i,
    Spam: /^junk( e-?mail)?$/i,
};

const damaged = () => invalid('zip_damaged', 'The zip is damaged, or locked with a password.');
const refuseAsDamaged = () => Promise.reject(damaged());

/** macOS writes names in UTF-8 without saying so, and with accents apart from their letters. */
function nameOf({fileName, fileNameRaw}) {
    const isUnmarkedUtf8 = !isAscii(fileNameRaw) && isUtf8(fileNameRaw);
    return (isUnmarkedUtf8 ? fileNameRaw.toString().replaceAll('\\', '/') : fileName).normalize();
}

async function* entriesOf(zip) {
    try {
        for await (const entry of zip.eachEntry()) yield Object.assign(entry, {fileName: nameOf(entry)});
    } catch {
        throw damaged();
    }
}

async function* bytesOf(zip, entry) {
    let checksum = 0;
    try {
        for await (const chunk of await zip.openReadStreamPromise(entry)) {
            checksum = crc32(chunk, checksum);
            yield chunk;
        }
    } catch {
        throw damaged();
    }
    if (checksum !== entry.crc32) throw damaged();
}

async function surveyNames(zip) {
    const survey = {indexed: new Set(), isOurExport: false};
    for await (const {fileName} of entriesOf(zip)) {
        if (fileName.endsWith('.msf')) survey.indexed.add(fileName.slice(0, -'.msf'.length));
        survey.isOurExport ||= /^keys\/.*\.asc$/.test(fileName);
    }
    return survey;
}

/** The folder that an mbox stands for, where its name leaves no doubt. */
function folderPathOf(fileName, {indexed, isOurExport}) {
    const steps = fileName.replace(/(\.mbox)?(\/mbox)?$/i, '').split('/');
    if (isOurExport) return steps.slice(1).map((step) => step.replace(/%[0-7][\dA-F]/g, decodeURIComponent));
    // Thunderbird keeps an index beside each folder's file, and its subfolders in NAME.sbd. Apple Mail has NAME.mbox/mbox.
    const parents = steps.slice(0, -1).flatMap((step) => /^(.+)\.(sbd|mbox)$/.exec(step)?.[1] ?? []);
    const name = Object.keys(OTHER_NAMES).find((ours) => OTHER_NAMES[ours].test(steps.at(-1))) ?? steps.at(-1);
    const isFolder =
        indexed.has(fileName) ||
        fileName.endsWith('.mbox/mbox') ||
        parents.length > 0 ||
        SYSTEM_FOLDERS.includes(name.toLowerCase());
    return isFolder ? [...parents, name] : undefined;
}

/**
 * Imports the mail in a zip, and passes over whatever else it holds.
 * @param {(size: number) => void} checkSize throws before too much is unpacked
 */
export async function importZip(importer, openZip, checkSize) {
    const survey = await surveyNames(await openZip().catch(refuseAsDamaged));
    const zip = await openZip();
    let holdsMail = false;
    let unpacked = 0;

    async function importEntry(entry) {
        const {fileName} = entry;
        const isNamedAsMail = MAIL_FILE.test(fileName) || survey.indexed.has(fileName);
        if (!isNamedAsMail && /\.(?!txt)[a-z][a-z\d]{1,3}$/i.test(fileName)) return;
        const path = folderPathOf(fileName, survey);
        holdsMail ||= isNamedAsMail;
        if (entry.uncompressedSize === 0) return isNamedAsMail && path && importer.addFolder(path);

        const file = await sniff(bytesOf(zip, entry));
        if (!isNamedAsMail && file.kind !== 'mbox' && file.kind !== 'eml') return;
        holdsMail = true;
        unpacked += entry.uncompressedSize;
        checkSize(unpacked);
        await importFile(importer, fileName, file, file.kind === 'mbox' ? path : undefined);
    }

    for await (const entry of entriesOf(zip)) {
        // The drive of an exported account may hold mail files too, and those belong in the drive.
        if (HIDDEN_FILE.test(entry.fileName) || (survey.isOurExport && !entry.fileName.startsWith('mail/'))) continue;
        await importEntry(entry).catch((error) => {
            if (error.code !== 'zip_damaged' && error.code !== 'not_mail') throw error;
            importer.fail(entry.fileName, error);
        });
    }
    if (!holdsMail) throw notMail();
}
