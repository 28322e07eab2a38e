import {SaxesParser} from 'saxes';
import {invalid, Refusal, tooLarge} from '../../common/errors.js';
import {MAX_DAV_XML_DEPTH, MAX_DAV_XML_ELEMENTS, MAX_DAV_XML_NAME_LENGTH} from '../../common/limits.js';
import {qualifiedName} from './xml.js';

const tooComplex = (what) => tooLarge('xml_too_complex', `The XML has ${what}.`);

function encodingOf(bytes) {
    if (bytes[0] === 0xff) return 'utf-16le';
    if (bytes[0] === 0xfe) return 'utf-16be';
    const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 100))?.[1];
    // .NET declares UTF-16 for any XML that it built as a string, and then sends UTF-8.
    return declared && !/^utf/i.test(declared) ? declared : 'utf-8';
}

function nameOf({uri, local}) {
    if (uri.length + local.length > MAX_DAV_XML_NAME_LENGTH) throw tooComplex('a name that is too long');
    return qualifiedName(uri, local);
}

function toElement(opened) {
    const attributes = {};
    for (const attribute of Object.values(opened.attributes)) {
        if (attribute.name === 'xmlns' || attribute.prefix === 'xmlns') continue;
        attributes[attribute.uri ? nameOf(attribute) : attribute.local] = attribute.value;
    }
    return {name: nameOf(opened), attributes, children: [], text: '', content: []};
}

function buildTree(text, maxElements) {
    const open = [{children: [], text: '', content: []}];
    let parts = 0;
    function count() {
        if (++parts > maxElements) throw tooComplex(`more than ${maxElements} elements`);
        if (open.length > MAX_DAV_XML_DEPTH) throw tooComplex(`more than ${MAX_DAV_XML_DEPTH} levels`);
    }
    function addText(part) {
        open.at(-1).text += part;
        open.at(-1).content.push(part);
    }

    // The parser knows no entities but XML's own five, so a document type can neither expand nor fetch anything.
    const parser = new SaxesParser({xmlns: true});
    parser.on('opentagstart', count);
    parser.on('attribute', count);
    parser.on('opentag', (opened) => {
        const element = toElement(opened);
        open.at(-1).children.push(element);
        open.at(-1).content.push(element);
        open.push(element);
    });
    parser.on('closetag', () => open.pop());
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.write(text).close();
    return open[0].children[0];
}

/** The root element of a request's body, or null if the body is empty. xml.js describes elements. */
export function parseXml(bytes, maxElements = MAX_DAV_XML_ELEMENTS) {
    try {
        const text = new TextDecoder(encodingOf(bytes), {fatal: true}).decode(bytes).trim();
        return text ? buildTree(text, maxElements) : null;
    } catch (error) {
        throw error instanceof Refusal ? error : invalid('bad_xml', `The XML cannot be read: ${error.message}`);
    }
}
