import {tooLarge} from '../../common/errors.js';
import {MAX_DAV_PROPERTIES} from '../../common/limits.js';
import {KB} from '../../common/units.js';
import {propstat, response} from './multistatus.js';
import {child, emptyTags, tag} from './xml.js';

// RFC 4918 §9.1.
const IN_ALLPROP = new Set(
    `resourcetype displayname getetag getcontentlength getcontenttype getlastmodified creationdate supportedlock
    lockdiscovery`
        .split(/\s+/)
        .map((name) => `D:${name}`),
);
// After describing this much anew, an answer lets other requests run.
const BYTES_IN_ONE_TURN = 256 * KB;
const LARGEST_KEPT_DESCRIPTION = 2 * KB;

const descriptions = new WeakMap();

export function limitProperties(count) {
    if (count > MAX_DAV_PROPERTIES) {
        throw tooLarge('too_many_properties', `A request may name ${MAX_DAV_PROPERTIES} properties at most.`);
    }
}

/** What the body of a PROPFIND or REPORT asks for. Without a body that is everything. */
export function wantedProperties(body, headers) {
    const named = child(body, 'D:prop');
    const elements = (named ?? child(body, 'D:include'))?.children ?? [];
    limitProperties(elements.length);
    const wanted = {
        names: [...new Set(elements.map(({name}) => name))],
        all: !named,
        namesOnly: Boolean(child(body, 'D:propname')),
        minimal: /return=minimal/.test(headers.prefer) || headers.brief === 't',
    };
    return {...wanted, elements, key: JSON.stringify(wanted)};
}

function namesFor(node, dead, {names, all, namesOnly}) {
    if (!all) return names;
    const live = Object.keys(node.properties).filter((name) => namesOnly || IN_ALLPROP.has(name));
    return new Set([...live, ...(node.alwaysTold ?? []), ...Object.keys(dead), ...names]);
}

async function describe(node, wanted) {
    const live = node.properties;
    const dead = wanted.all || wanted.names.some((name) => !live[name]) ? await node.deadProperties() : {};
    let found = '';
    const missing = [];
    for (const name of namesFor(node, dead, wanted)) {
        let inner = live[name]?.(node);
        if (inner instanceof Promise) inner = await inner;
        const element = inner == null ? dead[name] : tag(name, inner);
        if (element) found += wanted.namesOnly ? tag(name) : element;
        else if (!wanted.minimal && wanted.names.includes(name)) missing.push(name);
    }
    const absent = missing.length > 0 ? propstat(404, emptyTags(missing)) : '';
    return response(node.href, (found || !absent ? propstat(200, found) : '') + absent);
}

function recall({source, place, right}, {key}) {
    const known = source && descriptions.get(source);
    return known && known.key === key && known.place === place && known.right === right ? known.bytes : null;
}

async function describeAndKeep(node, wanted) {
    const bytes = await describe(node, wanted);
    const {source, place, right} = node;
    // The caches that hold the sources are bounded, so this one is too.
    if (source && bytes.length + wanted.key.length < LARGEST_KEPT_DESCRIPTION + 2 * (source.text?.length ?? 0)) {
        descriptions.set(source, {key: wanted.key, place, right, bytes});
    }
    return bytes;
}

/** Turns batches of nodes into batches of `D:response` elements. */
export async function* describeNodes(batches, wanted) {
    let describedBytes = 0;
    for await (const nodes of batches) {
        let responses = [];
        for (const node of nodes) {
            const known = recall(node, wanted);
            responses.push(known ?? (await describeAndKeep(node, wanted)));
            if (!known) describedBytes += responses.at(-1).length;
            if (describedBytes < BYTES_IN_ONE_TURN) continue;
            yield responses;
            responses = [];
            describedBytes = 0;
            await new Promise(setImmediate);
        }
        yield responses;
    }
}
