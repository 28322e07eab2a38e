// Tells what kind of file an upload or a zip's entry is, and reads the messages in it.
import {invalid} from '../../../common/errors.js';
import {MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {KB} from '../../../common/units.js';
import {readMbox, startsAsMbox} from './mbox.js';

// Trace headers can fill many pages before a message says who wrote it.
const SNIFFED_BYTES = 64 * KB;
const MAIL_HEADER = /^(from|to|date|subject|message-id|received|return-path|delivered-to|mime-version)[ \t]*:/im;

function kindOf(head) {
    const text = head.toString('latin1');
    if (['PK\x03\x04', 'PK\x05\x06'].some((mark) => text.startsWith(mark))) return 'zip';
    if (text.startsWith('\x1f\x8b')) return 'gzip';
    if (/^(\xff\xfe|\xfe\xff)/.test(text)) return 'utf16';
    if (startsAsMbox(head)) return 'mbox';
    const [header] = text.split(/\r?\n\r?\n/, 1);
    const isMail = /^([!-9;-~]+[ \t]*:|From )/.test(header) && MAIL_HEADER.test(header);
    if (isMail && /\r[^\r\n]/.test(header.split('\n', 1)[0])) return 'oldMac';
    return isMail ? 'eml' : 'other';
}

const ADVICE = {
    gzip: 'This is a .gz or .tgz archive. Unpack it, and import the mbox inside.',
    utf16: 'This file was saved as UTF-16 text. Import it as the mail program wrote it.',
    oldMac: 'The lines of this file end in carriage returns alone. Import it as the mail program wrote it.',
};

export const notMail = (kind) =>
    invalid('not_mail', ADVICE[kind] ?? 'This is not an mbox, an .eml file or a zip of them.');

/** @returns the file's `kind`, and its `chunks` from the first byte that means something */
export async function sniff(source) {
    const rest = source[Symbol.asyncIterator]();
    let head = Buffer.alloc(0);
    for (let next; head.length < SNIFFED_BYTES && !(next = await rest.next()).done;)
        head = Buffer.concat([head, next.value]);
    head = head.subarray(/^(\xef\xbb\xbf)?([ \t]*\r?\n)*/.exec(head.toString('latin1', 0, KB))[0].length);

    async function* chunks() {
        yield head;
        yield* rest;
    }
    return {kind: kindOf(head.subarray(0, SNIFFED_BYTES)), chunks: chunks()};
}

async function readEml(chunks) {
    const pieces = [];
    let size = 0;
    for await (const chunk of chunks) {
        size += chunk.length;
        if (size > MAX_MESSAGE_BYTES) return null;
        pieces.push(chunk);
    }
    return Buffer.concat(pieces);
}

/** Hands `importer` each message of a sniffed file. */
export async function importFile(importer, name, {kind, chunks}, path) {
    if (kind === 'eml') return importer.add({name, path, raw: await readEml(chunks)});
    if (kind !== 'mbox') throw notMail(kind);
    let number = 0;
    for await (const message of readMbox(chunks)) await importer.add({name: `${name} #${++number}`, path, ...message});
}
