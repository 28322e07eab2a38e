// Names are written with fixed prefixes, whatever the client chose: `D:getetag`. In any other namespace they are
// `{uri}local`. A parsed element is `{name, attributes, children, text, content}`, where `content` keeps text and
// children in their order.
const NAMESPACES = {
    D: 'DAV:',
    C: 'urn:ietf:params:xml:ns:caldav',
    A: 'urn:ietf:params:xml:ns:carddav',
    CS: 'http://calendarserver.org/ns/',
    I: 'http://apple.com/ns/ical/',
};
const PREFIXES = new Map(Object.entries(NAMESPACES).map(([prefix, uri]) => [uri, prefix]));
PREFIXES.set('http://www.w3.org/XML/1998/namespace', 'xml');

const DECLARATIONS = Object.entries(NAMESPACES)
    .map(([prefix, uri]) => ` xmlns:${prefix}="${uri}"`)
    .join('');

const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;', '\n': '&#10;', '\t': '&#9;'};
// eslint-disable-next-line no-control-regex -- XML cannot carry these at all, and one would spoil a whole answer.
const UNSAFE_IN_TEXT = /[&<>\r\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

export const XML_TYPE = 'application/xml; charset=utf-8';

export const qualifiedName = (uri, local) => (PREFIXES.has(uri) ? `${PREFIXES.get(uri)}:${local}` : `{${uri}}${local}`);

export const child = (element, name) => element?.children.find((each) => each.name === name);
export const childrenNamed = (element, name) => element?.children.filter((each) => each.name === name) ?? [];

export const escapeXml = (text) => String(text).replace(UNSAFE_IN_TEXT, (unsafe) => ESCAPES[unsafe] ?? '\ufffd');
const escapeAttribute = (text) => escapeXml(text).replace(/["\n\t]/g, (unsafe) => ESCAPES[unsafe]);

function splitName(name) {
    const end = name.lastIndexOf('}');
    return {uri: end < 0 ? null : escapeAttribute(name.slice(1, end)), local: name.slice(end + 1)};
}

function writeAttribute([name, value], position) {
    const {uri, local} = splitName(name);
    const pair = `${local}="${escapeAttribute(value)}"`;
    return uri === null ? ` ${pair}` : ` xmlns:a${position}="${uri}" a${position}:${pair}`;
}

/** An element around XML that is already escaped. */
export function tag(name, inner = '', attributes) {
    const {uri, local} = splitName(name);
    let start = uri === null ? local : `${local} xmlns="${uri}"`;
    if (attributes) start += Object.entries(attributes).map(writeAttribute).join('');
    return inner === '' ? `<${start}/>` : `<${start}>${inner}</${local}>`;
}

export const emptyTags = (names) => names.map((name) => tag(name)).join('');
export const href = (path) => tag('D:href', escapeXml(path));

/** A parsed element as XML again. */
export function serialize({name, attributes, content}) {
    const inner = content.map((part) => (typeof part === 'string' ? escapeXml(part) : serialize(part)));
    return tag(name, inner.join(''), attributes);
}

export const documentStart = (name) => `<?xml version="1.0" encoding="utf-8"?>\n<${name}${DECLARATIONS}>`;
export const xmlDocument = (name, inner) => `${documentStart(name)}${inner}</${name}>`;
