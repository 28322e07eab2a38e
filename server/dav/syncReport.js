// RFC 6578. A token holds the collection's state. While a limit splits the answer, it holds the state that the
// client started from, the state that it will have reached, and the last name that it was sent.
import {invalid} from '../../common/errors.js';
import {violated} from './errors.js';
import {goneResponse, sendMultistatus, truncatedResponse} from './multistatus.js';
import {fromSyncToken, toSyncToken} from './node.js';
import {encodeSegment} from './paths.js';
import {describeNodes, wantedProperties} from './properties.js';
import {child, escapeXml, tag} from './xml.js';

const staleToken = () => violated(403, 'D:valid-sync-token', 'This sync token is not valid any more. Start afresh.');

function limitOf(body) {
    const given = child(child(body, 'D:limit'), 'D:nresults')?.text.trim();
    if (given !== undefined && !/^[1-9]\d*$/.test(given)) throw invalid('bad_limit', 'The limit must be above zero.');
    return Number(given ?? Infinity);
}

async function changesOf(node, since) {
    const changes = since ? await node.changesSince(since) : {changed: await node.entries(), removed: []};
    if (!changes) throw staleToken();
    const removed = new Set(changes.removed);
    if (removed.size > 0) changes.changed.forEach(({name}) => removed.delete(name));
    return {changed: changes.changed, removed: [...removed]};
}

function pageOf({changed, removed}, after, limit) {
    if (!after && changed.length + removed.length <= limit) return {changed, removed};
    const names = [...changed.map(({name}) => name), ...removed].filter((name) => name > after).sort();
    const sent = new Set(names.slice(0, limit));
    return {
        changed: changed.filter(({name}) => sent.has(name)),
        removed: removed.filter((name) => sent.has(name)),
        lastName: names.length > limit ? names[limit - 1] : undefined,
    };
}

export async function syncReport(node, body, request, reply) {
    if (node.nests && /^infinit/.test(child(body, 'D:sync-level')?.text.trim())) {
        throw violated(403, 'D:sync-traversal-supported', 'Sync each folder by itself, at level 1.');
    }
    const token = child(body, 'D:sync-token')?.text.trim();
    const parts = token ? fromSyncToken(token) : [];
    if (!parts) throw staleToken();
    const [since = '', goal = await node.syncState(), after = ''] = parts;

    const wanted = wantedProperties(body, request.headers);
    const changes = await changesOf(node, since);
    const {changed, removed, lastName} = pageOf(changes, Buffer.from(after, 'base64url').toString(), limitOf(body));
    const next = lastName ? toSyncToken(since, goal, Buffer.from(lastName).toString('base64url')) : toSyncToken(goal);
    return sendMultistatus(reply, describeNodes(node.nodesOf(changed, wanted), wanted), [
        removed.map((name) => goneResponse(node.href + encodeSegment(name))),
        lastName ? [truncatedResponse(node.href)] : [],
        [Buffer.from(tag('D:sync-token', escapeXml(next)))],
    ]);
}
