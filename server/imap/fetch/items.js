// A FETCH item is `{label, key, views, write(output, message, session)}`. `write` may read the `views` that the item
// names. It returns the output, or a promise if it has to wait for the blob store. Items with one `key` write the same.
import {MAX_IMAP_HEADER_LISTS} from '../../../common/limits.js';
import {structureView} from '../../mail/openFolders/views.js';
import {bad} from '../failures.js';
import {formatFlags} from '../flags.js';
import {formatDateTime} from '../syntax/dates.js';
import {readSection, sectionItem} from './sections.js';
import {formatBody, formatEnvelope} from './structures.js';

const indexItem = (label, write) => ({label, key: label, views: [], write});

function structureItem(label, format) {
    const view = structureView(label, format);
    return {
        label,
        key: label,
        views: [view],
        write: (output, message) => output.text(label).text(' ').text(message.get(view)),
    };
}

export const UID = indexItem('UID', (output, {uid}) => output.text('UID ').number(uid));
export const MODSEQ = indexItem('MODSEQ', (output, {change}) => output.text(`MODSEQ (${change})`));
export const FLAGS = indexItem('FLAGS', (output, {flags, labelNames}) =>
    output.text('FLAGS (').text(formatFlags(flags, labelNames)).text(')'),
);

const NAMED = new Map(
    [
        UID,
        FLAGS,
        MODSEQ,
        indexItem('INTERNALDATE', (output, {receivedAt}) => output.text(`INTERNALDATE ${formatDateTime(receivedAt)}`)),
        indexItem('RFC822.SIZE', (output, {size}) => output.text('RFC822.SIZE ').number(size)),
        structureItem('ENVELOPE', (root) => formatEnvelope(root.envelope)),
        structureItem('BODY', (root) => formatBody(root, false)),
        structureItem('BODYSTRUCTURE', (root) => formatBody(root, true)),
        sectionItem({label: 'RFC822', marksSeen: true}),
        sectionItem({label: 'RFC822.HEADER', piece: 'HEADER'}),
        sectionItem({label: 'RFC822.TEXT', piece: 'TEXT', marksSeen: true}),
    ].map((item) => [item.label, item]),
);

const FAST = ['FLAGS', 'INTERNALDATE', 'RFC822.SIZE'];
const MACROS = {FAST, ALL: [...FAST, 'ENVELOPE'], FULL: [...FAST, 'ENVELOPE', 'BODY']};

async function readItem(reader) {
    const section = reader.match(/BODY(\.PEEK)?\[/iy);
    if (section) return sectionItem({...(await readSection(reader)), marksSeen: !section[1]});
    const item = NAMED.get(reader.word());
    if (!item) throw bad('There is no such FETCH item.');
    return item;
}

export async function readItems(reader) {
    const macro = Object.keys(MACROS).find((name) => reader.take(name));
    if (macro) return MACROS[macro].map((label) => NAMED.get(label));
    const items = reader.sees('(') ? await reader.list(readItem) : [await readItem(reader)];
    if (items.length === 0) throw bad('Expected a FETCH item.');
    if (items.filter(({label}) => label.startsWith('BODY[HEADER.')).length > MAX_IMAP_HEADER_LISTS) {
        throw bad(`A FETCH can have ${MAX_IMAP_HEADER_LISTS} lists of header names.`);
    }
    return items;
}

/** The items that tell a client a message's flags. RFC 7162 §3.1 adds two once change numbers are on. */
export function flagItems({condstore}, {withUid}) {
    return [...(withUid || condstore ? [UID] : []), ...(condstore ? [MODSEQ] : []), FLAGS];
}
