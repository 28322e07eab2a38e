import {parseXml} from '../../server/dav/parseXml.js';
import {child, childrenNamed, emptyTags, tag, xmlDocument} from '../../server/dav/xml.js';

const statusIn = (element) => Number(child(element, 'D:status')?.text.split(' ')[1]) || undefined;

function readResponse(response) {
    const href = child(response, 'D:href').text;
    const name = decodeURIComponent(href.split('/').findLast(Boolean) ?? '');
    const read = {href, name, status: statusIn(response), props: {}, elements: {}, statuses: {}};
    for (const group of childrenNamed(response, 'D:propstat')) {
        for (const property of child(group, 'D:prop').children) {
            read.statuses[property.name] = statusIn(group);
            if (statusIn(group) !== 200) continue;
            read.elements[property.name] = property;
            read.props[property.name] = child(property, 'D:href')?.text ?? property.text;
        }
    }
    return read;
}

/**
 * A DAV client that signs in with the account's address and password. Names have the prefixes of server/dav/xml.js.
 * `request` returns `{status, headers, bytes, text}` whatever happened. `propfind`, `proppatch` and `report` throw an
 * error with `status` unless the answer is 207, and return its responses, with the answer's `syncToken` on the list.
 * A response is `{href, name, status, props, elements, statuses}`; `props` has each found property's text or href.
 */
export function createDavClient(baseUrl, {address, password}) {
    const authorization = `Basic ${Buffer.from(`${address}:${password}`).toString('base64')}`;

    async function request(method, path, {body, headers} = {}) {
        const options = {method, body, duplex: 'half', redirect: 'manual', headers: {authorization, ...headers}};
        const response = await fetch(new URL(path, baseUrl), options);
        const bytes = Buffer.from(await response.arrayBuffer());
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            get text() {
                return bytes.toString();
            },
        };
    }

    async function multistatus(method, path, root, inner, headers) {
        const answer = await request(method, path, {
            body: xmlDocument(root, inner),
            headers: {'content-type': 'application/xml', ...headers},
        });
        if (answer.status !== 207) {
            const {status, text} = answer;
            throw Object.assign(new Error(`${method} ${path} answered ${status}: ${text}`), {status, text});
        }
        const document = parseXml(answer.bytes, Infinity);
        const responses = childrenNamed(document, 'D:response').map(readResponse);
        return Object.defineProperty(responses, 'syncToken', {value: child(document, 'D:sync-token')?.text});
    }

    const report = (path, root, inner, depth = 1) => multistatus('REPORT', path, root, inner, {depth});
    return {
        authorization,
        request,
        report,
        propfind: (path, names, depth = 0) =>
            multistatus('PROPFIND', path, 'D:propfind', names ? tag('D:prop', emptyTags(names)) : tag('D:allprop'), {
                depth,
            }),
        /** `properties` is the XML of the properties to set. */
        proppatch: (path, properties, headers) =>
            multistatus('PROPPATCH', path, 'D:propertyupdate', tag('D:set', tag('D:prop', properties)), headers),
        sync(path, token = '', more = '') {
            const wanted = tag('D:prop', tag('D:getetag'));
            return report(
                path,
                'D:sync-collection',
                tag('D:sync-token', token) + tag('D:sync-level', '1') + more + wanted,
                0,
            );
        },
    };
}
