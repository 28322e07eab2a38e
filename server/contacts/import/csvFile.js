import {isUtf8} from 'node:buffer';
import {Readable} from 'node:stream';
import {setImmediate as breathe} from 'node:timers/promises';
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {parse} from 'csv-parse';
import {birthdayOn} from '../../../common/contacts/birthdays.js';
import {editCard, newCard} from '../../../common/contacts/vcard/edit.js';
import {spelledName} from '../../../common/contacts/vcard/read.js';
import {escapeText, makeProperty} from '../../../common/contacts/vcard/syntax.js';
import {invalid} from '../../../common/errors.js';
import {MAX_IMPORTED_CONTACTS} from '../../../common/limits.js';
import {KB} from '../../../common/units.js';
import {birthdayReader, isNoDate} from './csvBirthdays.js';
import {ADDRESS_PARTS, columnsOf, meaningOf, typesIn} from './csvColumns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_ABOVE_HEADINGS = 20;
const SLICE_BYTES = 64 * KB;
// A spreadsheet's cell holds 32 KB, so a longer row comes of a quote that is never closed.
const LONGEST_ROW = 1024 * KB;
// Google puts several values into one cell.
const VALUE_SEPARATOR = ':::';

/** The line with the most headings that we know, and the delimiter that splits it so. */
function findHeadings(text) {
    let best = {known: 0};
    const lines = [...text.slice(0, SLICE_BYTES).matchAll(/[^\r\n]*(?:\r*\n|\r|$)/g)].slice(
        0,
        LINES_ABOVE_HEADINGS + 1,
    );
    lines.forEach(({0: line, index: start}, linesAbove) => {
        for (const delimiter of DELIMITERS) {
            const known = line.split(delimiter).filter((cell) => !/[,;\t|@]/.test(cell) && meaningOf(cell)).length;
            if (known > best.known) best = {known, delimiter, start, linesAbove};
        }
    });
    if (best.known > 0) return best;
    throw invalid('contacts_file_format', 'This is neither a vCard file nor a CSV file with headings such as Name.');
}

/** The headings, then each row as `{cells, line}`, or as `{fault, line}` if it cannot be read. */
async function* readRows(bytes, {delimiter, linesAbove}) {
    let sinceLastRow = 0;
    let broken = false;
    async function* slices() {
        for (let at = 0; at < bytes.length && sinceLastRow <= LONGEST_ROW; at += SLICE_BYTES) {
            sinceLastRow += SLICE_BYTES;
            yield await breathe(bytes.subarray(at, at + SLICE_BYTES));
        }
        broken ||= sinceLastRow > LONGEST_ROW;
    }
    function unlessEmpty(row) {
        sinceLastRow = 0;
        return !broken && row.record.some((cell) => cell.trim()) ? row : null;
    }
    const parser = parse({
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: delimiter !== '\t',
        skip_empty_lines: true,
        on_record: unlessEmpty,
        skip_records_with_error: true,
        on_skip: () => void (broken = true),
        info: true,
    });
    let line = linesAbove;
    for await (const {record, info} of Readable.from(slices(), {objectMode: false}).pipe(parser)) {
        line = info.lines + linesAbove;
        // Spreadsheets guard a number such as +49… with an apostrophe, or as ="+49…".
        yield {cells: record.map((cell) => cell.trim().replace(/^'(?=[+=@-])|^="([^"]*)"$/, '$1')), line};
    }
    if (broken) yield {fault: 'csv_open_quote', line: line + 1};
}

/** One cell may have several addresses, and a name around one. */
function addressesIn(cell) {
    const addresses = cell.split(/[\s,;<>]+/).filter((word) => word.includes('@'));
    return addresses.length > 1 || (addresses.length === 1 && /[,;>]$/.test(cell)) ? addresses : [cell];
}

function groupProperties({name, types, parts}) {
    const valuesOf = (part) => (parts[part] ?? '').split(VALUE_SEPARATOR).map((value) => value.trim());
    const allTypes = [...types, ...typesIn(parts.label ?? '')];
    const parameters = allTypes.length > 0 ? [`TYPE=${allTypes.join().toUpperCase()}`] : [];
    if (name !== 'ADR') {
        const values = valuesOf('value').flatMap(name === 'EMAIL' ? addressesIn : (value) => value.split(/\r?\n/));
        return values.filter(Boolean).map((value) => makeProperty({name, parameters, value: escapeText(value)}));
    }
    const inParts = Object.keys(ADDRESS_PARTS).map(valuesOf);
    const columns = inParts.flat().some(Boolean) ? inParts : inParts.with(2, valuesOf('value'));
    const count = Math.max(...columns.map(({length}) => length));
    return Array.from({length: count}, (_, at) => columns.map((values) => values[at] ?? ''))
        .filter((address) => address.some(Boolean))
        .map((address) => makeProperty({name, parameters, value: address.map(escapeText).join(';')}));
}

function sortCells(columns, cells) {
    const [fields, groups, others] = [{}, new Map(), []];
    cells.forEach((cell, at) => {
        const {heading = '', meaning} = columns[at] ?? {};
        if (!cell) return;
        if (meaning?.group) {
            if (!groups.has(meaning.group)) groups.set(meaning.group, {...meaning, parts: {}});
            const {parts} = groups.get(meaning.group);
            parts[meaning.part] = parts[meaning.part] ? `${parts[meaning.part]}\n${cell}` : cell;
        } else if (meaning && !fields[meaning.field]) {
            fields[meaning.field] = cell;
        } else {
            others.push([heading, cell]);
        }
    });
    return {fields, groups: [...groups.values()], others};
}

function categoriesIn(cell = '') {
    // Google marks its own groups, such as "* myContacts", with a star.
    const names = cell.split(/^\* |:::/.test(cell) ? VALUE_SEPARATOR : ';').map((name) => name.trim());
    return names.filter((name) => name && !name.startsWith('* '));
}

/** Puts together what some files spread over columns in a way of their own. */
function joinFields(columns, fields) {
    const {name, given, family, birthday, birthMonth, birthYear} = fields;
    // Beside only a first or only a last name, "Name" is the other.
    const missing = given ? 'family' : 'given';
    const isPart =
        name &&
        (given || family) &&
        !name.includes(given || family) &&
        !columns.some(({meaning}) => meaning?.field === missing);
    // Thunderbird's "Birth Day" is the day of the month.
    const date = birthMonth && birthdayOn({year: birthYear, month: birthMonth, day: birthday});
    return {...fields, ...(isPart && {name: '', [missing]: name}), ...(date && {birthday: date})};
}

function cardFromRow(columns, cells, readBirthday) {
    const {fields: apart, groups, others} = sortCells(columns, cells);
    const fields = joinFields(columns, apart);
    const property = (name, ...parts) =>
        parts.some(Boolean) ? [makeProperty({name, value: parts.map((part = '') => escapeText(part)).join(';')})] : [];
    const nameParts = [fields.family, fields.given, fields.middle, fields.prefix, fields.suffix];
    const card = newCard([
        ...property('FN', fields.name || spelledName(nameParts)),
        ...property('N', ...nameParts),
        ...property('NICKNAME', fields.nickname),
        ...property('ORG', fields.company, ...(fields.department ? [fields.department] : [])),
        ...property('TITLE', fields.jobTitle),
        ...groups.flatMap(groupProperties),
        // So that nothing in the file is lost.
        ...others.flatMap((pair) => property('X-CSV-COLUMN', ...pair)),
    ]);

    const birthday = readBirthday(fields.birthday ?? '');
    const unclear = !birthday && !isNoDate(fields.birthday ?? '');
    const heading = unclear && columns.find(({meaning}) => meaning?.field === 'birthday').heading;
    const comment = [fields.comment, unclear && `${heading}: ${fields.birthday}`].filter(Boolean).join('\n\n');
    return {
        card: editCard(card, {birthday, comment, categories: categoriesIn(fields.categories)}),
        warning: unclear && 'birthday_unclear',
    };
}

async function valuesInColumn(rows, at) {
    const values = new Set();
    for await (const {cells} of rows) if (values.add(cells?.[at] ?? '').size > MAX_IMPORTED_CONTACTS) break;
    return [...values];
}

/** Yields `{card, line, fault, warning}` for each row of a CSV file, as Google, Outlook or a spreadsheet saves it. */
export async function* readCsvFile(bytes) {
    const text = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
    const layout = findHeadings(text);
    const table = Buffer.from(text.slice(layout.start));

    const rows = readRows(table, layout);
    const {cells: headings = []} = (await rows.next()).value;
    const columns = columnsOf(headings);

    const birthdayAt = columns.findIndex(({meaning}) => meaning?.field === 'birthday');
    const readBirthday = birthdayReader(
        birthdayAt < 0 ? [] : await valuesInColumn(readRows(table, layout), birthdayAt),
    );

    // Joined files repeat their headings, and some have ruled lines.
    const holdsData = (cells) => cells.some((cell, at) => cell !== headings[at]) && /[\p{L}\p{N}]/u.test(cells.join());
    for await (const {cells, line, fault} of rows) {
        if (fault) yield {card: [], line, fault};
        else if (holdsData(cells)) yield {...cardFromRow(columns, cells, readBirthday), line};
    }
}
