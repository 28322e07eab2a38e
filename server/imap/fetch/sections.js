// BODY[section]<partial>, as in RFC 3501 §6.4.5.
import {hash} from 'node:crypto';
import {MAX_HEADER_BYTES} from '../../../common/limits.js';
import {chunksOf, CONTENT, headerView, STRUCTURE} from '../../mail/openFolders/views.js';
import {splitFields} from '../../mail/structure/headers.js';
import {readContent} from '../../storage/content.js';
import {bad} from '../failures.js';
import {formatAstring} from '../syntax/strings.js';

const PATH = /(?:[1-9]\d{0,8}\.){0,300}[1-9]\d{0,8}/y;
const PIECE = /HEADER\.FIELDS\.NOT|HEADER\.FIELDS|HEADER|TEXT|MIME/iy;
const PARTIAL = /<(\d{1,10})\.([1-9]\d{0,9})>/y;

const NOTHING = {start: 0, end: 0};
const wholeOf = (message) => ({start: 0, end: message.size});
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

// An empty literal would stall iOS Mail.
const announce = (output, label, size) =>
    size > 0 ? output.text(label).text(' {').number(size).text('}\r\n') : output.text(`${label} ""`);

async function sendBlob({ctx, connection}, content, start, end) {
    for await (const chunk of chunksOf(ctx, content, start, end)) {
        connection.output.bytes(chunk);
        await connection.flush();
    }
}

/** The FETCH item for a section; see items.js. */
export function sectionItem({label, path = [], piece, names, offset = 0, length = Infinity, marksSeen = false}) {
    const item = (views, write) => ({label, key: label + length, marksSeen, views, write});

    function writeText(output, whole) {
        const text = length === Infinity ? whole : whole.slice(offset, offset + length);
        return announce(output, label, text.length).text(text);
    }

    const contentWriter = (rangeOf) => (output, message, session) => {
        const range = rangeOf(message);
        const start = Math.min(range.end, range.start + offset);
        const end = Math.min(range.end, start + length);
        const content = message.get(CONTENT);
        announce(output, label, end - start);
        if (content.objectKey) return sendBlob(session, content, start, end);
        return output.bytes(
            end - start === message.size ? content.inlineBytes : content.inlineBytes.subarray(start, end),
        );
    };

    const rangeIn = (message) => findRange(message.structure, {path, piece});
    const pickFields = names && fieldPicker({piece, names});

    if (path.length === 0 && !piece) return item([CONTENT], contentWriter(wholeOf));
    if (path.length === 0 && piece !== 'TEXT') {
        const view = names ? headerView(hash('sha256', JSON.stringify([piece, names])), pickFields) : WHOLE_HEADER;
        return item([view], (output, message) => writeText(output, message.get(view)));
    }
    if (!names) return item([CONTENT, STRUCTURE], contentWriter(rangeIn));

    return item([CONTENT, STRUCTURE], async (output, message, {ctx}) => {
        const {start, end} = rangeIn(message);
        const range = {start, end: Math.min(end, start + MAX_HEADER_BYTES) - 1};
        writeText(output, pickFields((await readContent(ctx, message.get(CONTENT), range)).toString('latin1')));
    });
}
