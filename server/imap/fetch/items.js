// A FETCH item is `{label, views, render(message, ctx)}`. `render` may read the `views` that the item names, and
// gives the item's answer: text, or `{announcement, content, start, end}` for a literal of stored bytes.
import {structureView} from '../../mail/openFolders/views.js';
import {bad} from '../failures.js';
import {formatFlags} from '../flags.js';
import {formatDateTime} from '../syntax/dates.js';
import {readSection, sectionItem} from './sections.js';
import {formatBody, formatEnvelope} from './structures.js';

const indexItem = (label, render) => ({label, views: [], render});

function structureItem(label, format) {
    const view = structureView(label, format);
    return {label, views: [view], render: (message) => `${label} ${message.get(view)}`};
}

export const UID = indexItem('UID', (message) => `UID ${message.uid}`);
export const FLAGS = indexItem('FLAGS', (message) => `FLAGS (${formatFlags(message.flags, message.labelNames)})`);
export const MODSEQ = indexItem('MODSEQ', (message) => `MODSEQ (${message.change})`);

const NAMED = new Map(
    [
        UID,
        FLAGS,
        MODSEQ,
        indexItem('INTERNALDATE', (message) => `INTERNALDATE ${formatDateTime(message.receivedAt)}`),
        indexItem('RFC822.SIZE', (message) => `RFC822.SIZE ${message.size}`),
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
    return reader.sees('(') ? reader.list(readItem) : [await readItem(reader)];
}

/** The items that tell a client a message's flags. RFC 7162 §3.1 adds two once change numbers are on. */
export function flagItems({condstore}, {withUid}) {
    return [...(withUid || condstore ? [UID] : []), ...(condstore ? [MODSEQ] : []), FLAGS];
}
