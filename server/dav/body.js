import {invalid, tooLarge} from '../../common/errors.js';
import {MAX_DAV_XML_BYTES} from '../../common/limits.js';
import {MB} from '../../common/units.js';
import {parseXml} from './parseXml.js';

const bodyTooLarge = () => tooLarge('too_large', `A request may have ${MAX_DAV_XML_BYTES / MB} MB at most.`);

/** The whole body of a request. Past `maxBytes` it throws `refusal()`, if possible before the body is sent. */
export async function readBody(request, maxBytes = MAX_DAV_XML_BYTES, refusal = bodyTooLarge) {
    if (Number(request.headers['content-length']) > maxBytes) throw refusal();
    const chunks = [];
    let size = 0;
    for await (const chunk of request.raw.iterator({destroyOnReturn: false})) {
        size += chunk.length;
        if (size > maxBytes) throw refusal();
        chunks.push(chunk);
    }
    return Buffer.concat(chunks, size);
}

/** The body's root element, which must be named `expected` if that is given, or null without a body. */
export async function readXml(request, expected) {
    const root = parseXml(await readBody(request));
    if (root && expected && root.name !== expected) throw invalid('bad_xml', `The body must be a ${expected} element.`);
    return root;
}
