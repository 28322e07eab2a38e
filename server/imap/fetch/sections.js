// BODY[section]<partial>, as in RFC 3501 §6.4.5.
import {hash} from 'node:crypto';
import {MAX_HEADER_BYTES} from '../../../common/limits.js';
import {CONTENT, headerView, STRUCTURE} from '../../mail/openFolders/views.js';
import {splitFields} from '../../mail/structure/headers.js';
import {readContent} from '../../storage/content.js';
import {bad} from '../failures.js';
import {formatAstring} from '../syntax/strings.js';

const PATH = /(?:[1-9]\d{0,8}\.){0,300}[1-9]\d{0,8}/y;
const PIECE = /HEADER\.FIELDS\.NOT|HEADER\.FIELDS|HEADER|TEXT|MIME/iy;
const PARTIAL = /<(\d{1,10})\.([1-9]\d{0,9})>/y;

const NOTHING = {start: 0, end: 0};
const WHOLE_HEADER = headerView('header', (header) => header);

/** Reads from just after the opening bracket. The `label` is how the answer names the section. */
export async function readSection(reader) {
    const path = reader.match(PATH)?.[0].split('.').map(Number) ?? [];
    const hasPiece = path.length > 0 ? reader.take('.') : !reader.sees(']');
    const piece = hasPiece ? reader.require(PIECE, 'a section')[0].toUpperCase() : undefined;
    if (piece === 'MIME' && path.length === 0) throw bad('MIME needs a part number.');

    const names = piece?.includes('FIELDS') ? await reader.space().list(() => reader.string()) : undefined;
    if (names?.length === 0 || names?.some((name) => /[^ -~]/.test(name))) throw bad('Expected header names.');
    const [, offset, length] = reader.expect(']').match(PARTIAL)?.map(Number) ?? [];

    const name = [...path, ...(piece ? [piece] : [])].join('.');
    const nameList = names ? ` (${names.map((field) => formatAstring(field.toUpperCase())).join(' ')})` : '';
    return {label: `BODY[${name}${nameList}]${length ? `<${offset}>` : ''}`, path, piece, names, offset, length};
}

function findPart(root, path) {
    let part = {message: root};
    for (const number of path) {
        // A message that is not multipart has one part: its own body.
        const choices = part?.message ? (part.message.parts ?? [part.message]) : part?.parts;
        part = choices?.[number - 1];
    }
    return part;
}

function findRange(root, {path, piece}) {
    const part = findPart(root, path);
    if (!part) return NOTHING;
    if (!piece) return {start: part.body, end: part.end};
    if (piece === 'MIME') return {start: part.start, end: part.body};

    const {message} = part;
    if (!message) return NOTHING;
    return piece === 'TEXT' ? {start: message.body, end: message.end} : {start: message.start, end: message.body};
}

function fieldPicker({piece, names}) {
    const named = new Set(names.map((name) => name.toLowerCase()));
    const wanted = piece === 'HEADER.FIELDS';
    return (header) => {
        const fields = splitFields(header).filter(({name}) => named.has(name) === wanted);
        const emptyLine = /(?<=^|\n)\r?\n$/.exec(header.slice(-3))?.[0] ?? '';
        return [...fields.map(({text}) => text), emptyLine].join('');
    };
}

/** The FETCH item for a section; see items.js. */
export function sectionItem({label, path = [], piece, names, offset = 0, length = Infinity, marksSeen = false}) {
    // An empty literal would stall iOS Mail.
    const announce = (size) => (size > 0 ? `${label} {${size}}\r\n` : `${label} ""`);
    const item = (views, render) => ({label, marksSeen, views, render});

    function fromText(whole) {
        const text = whole.slice(offset, offset + length);
        return announce(text.length) + text;
    }

    function fromContent(content, range) {
        const start = range.start + offset;
        const end = Math.min(range.end, start + length);
        return end > start ? {announcement: announce(end - start), content, start, end} : announce(0);
    }

    const rangeIn = (message) => findRange(JSON.parse(message.get(STRUCTURE)), {path, piece});
    const pickFields = names && fieldPicker({piece, names});

    if (path.length === 0 && !piece) {
        return item([CONTENT], (message) => fromContent(message.get(CONTENT), {start: 0, end: message.size}));
    }
    if (path.length === 0 && piece !== 'TEXT') {
        const view = names ? headerView(hash('sha256', JSON.stringify([piece, names])), pickFields) : WHOLE_HEADER;
        return item([view], (message) => fromText(message.get(view)));
    }
    if (!names) return item([CONTENT, STRUCTURE], (message) => fromContent(message.get(CONTENT), rangeIn(message)));

    return item([CONTENT, STRUCTURE], async (message, ctx) => {
        const {start, end} = rangeIn(message);
        const range = {start, end: Math.min(end, start + MAX_HEADER_BYTES) - 1};
        return fromText(pickFields((await readContent(ctx, message.get(CONTENT), range)).toString('latin1')));
    });
}
