import {entriesNamed} from '../../objects/reading.js';
import {goneResponse, sendMultistatus, truncatedResponse} from '../multistatus.js';
import {splitPath} from '../paths.js';
import {describeNodes, wantedProperties} from '../properties.js';
import {childrenNamed} from '../xml.js';

const PLAIN_NAME = /^[\w.@-]+$/;

/** The name of the collection's member that an address means, however it is spelled; or undefined. */
function memberName(collectionHref, address) {
    const rest = address.slice(collectionHref.length);
    if (address.startsWith(collectionHref) && PLAIN_NAME.test(rest)) return rest;

    const path = splitPath(/^(\/|https?:)/i.test(address) ? address : collectionHref + address);
    const [, segment, , slug] = splitPath(collectionHref);
    return path?.length === 5 && path[1] === segment && path[3] === slug ? path[4] : undefined;
}

async function multiget(node, body, request, reply) {
    const parent = node.parent ?? node;
    const wanted = wantedProperties(body, request.headers);
    const asked = childrenNamed(body, 'D:href').map(({text}) => [memberName(parent.href, text.trim()), text.trim()]);
    const addresses = new Map(asked);
    const entries = await entriesNamed(node.ctx, parent.collection, [...addresses.keys()]);

    const found = new Set();
    async function* nodes() {
        for await (const members of parent.nodesOf(entries, wanted)) {
            for (const member of members) {
                member.askedHref = addresses.get(member.name);
                found.add(member.name);
            }
            yield members;
        }
    }
    function* missing() {
        yield asked.filter(([name]) => !found.has(name)).map(([, address]) => goneResponse(address));
    }
    return sendMultistatus(reply, describeNodes(nodes(), wanted), missing());
}

const configuredReport = (run) => async (node, body, request, reply) => {
    const parent = node.parent ?? node;
    const {ctx, actor, collection} = parent;
    const wanted = wantedProperties(body, request.headers);
    const {entries, truncated, mediaType, text} = await run({ctx, actor, collection, body});
    if (!entries) return reply.type(mediaType).send(text);

    const inScope = node === parent ? entries : entries.filter(({name}) => name === node.name);
    const ending = truncated ? [truncatedResponse(node.href)] : [];
    return sendMultistatus(reply, describeNodes(parent.nodesOf(inScope, wanted), wanted), [ending]);
};

/** The reports that work on a collection and on each of its objects. */
export function objectReports({names, reports}) {
    const configured = Object.entries(reports).map(([name, run]) => [name, configuredReport(run)]);
    return {[names.multiget]: multiget, ...Object.fromEntries(configured)};
}
