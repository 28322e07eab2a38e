// The content lines of a vCard (RFC 6350 §3.2 to §3.4). A property keeps its `source`, so that a card is written
// back with every line that was not edited exactly as it came. ical.js rewrites them all, and refuses version 2.1.

const NAME = /^(?:([\w-]+)\.)?([\w.-]+)[ \t]*(?=[;:])/;
const MAX_LINE_BYTES = 75;

/** Splits at each `separator` outside double quotes, up to the first colon outside them. */
function splitParameters(line, start) {
    const parameters = [];
    let quoted = false;
    for (let at = start; at < line.length; at++) {
        if (line[at] === '"') quoted = !quoted;
        if (quoted || (line[at] !== ';' && line[at] !== ':')) continue;
        if (at > start + 1) parameters.push(line.slice(start + 1, at));
        if (line[at] === ':') return {parameters, value: line.slice(at + 1)};
        start = at;
    }
    return null;
}

/**
 * @param {string} source one line, with its continuation lines
 * @returns {{group, name, parameters: string[], value, source}} `value` is still escaped; `name` is in capitals, and
 * empty for a line that is no property
 */
export function parseProperty(source) {
    const line = source.replace(/(?:\r\n|\r|\n)[ \t]/g, '');
    const [head, group = '', name = ''] = NAME.exec(line) ?? [];
    const rest = head && splitParameters(line, head.length);
    if (!rest) return {group: '', name: '', parameters: [], value: line, source};
    return {group, name: name.toUpperCase(), parameters: rest.parameters, value: rest.value, source};
}

/** Every line of a card, BEGIN and END included. */
export function parseCard(text) {
    return text
        .split(/(?:\r\n|\r(?!\n)|\n)(?![ \t])/)
        .filter((source) => source.trim())
        .map(parseProperty);
}

export const writeCard = (properties) => properties.map(({source}) => `${source}\r\n`).join('');

function byteLength(character) {
    const code = character.codePointAt(0);
    return code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
}

function fold(line) {
    const lines = [];
    let [start, end, bytes] = [0, 0, 0];
    for (const character of line) {
        if (bytes + byteLength(character) > MAX_LINE_BYTES) {
            lines.push(line.slice(start, end));
            [start, bytes] = [end, 1];
        }
        bytes += byteLength(character);
        end += character.length;
    }
    return [...lines, line.slice(start)].join('\r\n ');
}

/** A new or changed property. `value` is already escaped. */
export function makeProperty({group = '', name, parameters = [], value}) {
    const head = [group ? `${group}.${name}` : name, ...parameters].join(';');
    return {group, name, parameters, value, source: fold(`${head}:${value}`)};
}

/** The name of a parameter in capitals. Version 2.1 writes a TYPE without its name. */
export const parameterName = (parameter) => (parameter.includes('=') ? parameter.split('=')[0].toUpperCase() : 'TYPE');

/** All values that the property gives the parameter `name`, in lower case. */
export function parameterValues({parameters}, name) {
    return parameters
        .filter((parameter) => parameterName(parameter) === name)
        .flatMap((parameter) => parameter.slice(parameter.indexOf('=') + 1).split(','))
        .map((value) => value.replaceAll('"', '').trim().toLowerCase());
}

/** Control characters are left out: neither a vCard nor the XML that carries it can hold them. */
export const withoutControls = (text) => text.replace(/[^\P{Cc}\t\r\n]|[\ufffe\uffff]/gu, '');

export const escapeLineBreaks = (text) => withoutControls(text).replace(/\r\n|\r|\n/g, '\\n');
export const escapeText = (text) => escapeLineBreaks(text.replace(/[\\,;]/g, '\\$&'));
export const unescapeText = (value) => value.replace(/\\([\\,;:"n])/gi, (_, next) => (/n/i.test(next) ? '\n' : next));

/** The parts of a structured value or a list, still escaped. */
export function splitValue(value, separator) {
    const parts = [];
    let start = 0;
    for (let at = 0; at < value.length; at++) {
        if (value[at] === '\\') {
            at++;
        } else if (value[at] === separator) {
            parts.push(value.slice(start, at));
            start = at + 1;
        }
    }
    return [...parts, value.slice(start)];
}

export const textOf = (property) => (property ? unescapeText(property.value).trim() : '');

export const partsOf = (property, separator = ';') =>
    property ? splitValue(property.value, separator).map((part) => unescapeText(part).trim()) : [];

export const allNamed = (properties, ...names) => properties.filter(({name}) => names.includes(name));
export const firstNamed = (properties, ...names) => properties.find(({name}) => names.includes(name));
