import {principalHref} from './paths.js';
import {emptyTags, escapeXml, href, tag} from './xml.js';

const READ = ['D:read', 'D:read-current-user-privilege-set', 'C:read-free-busy'];
const WRITE = [...READ, 'D:write', 'D:write-content', 'D:write-properties', 'D:bind', 'D:unbind'];

const SYNC_TOKEN_START = 'urn:letterlock:sync:';
export const toSyncToken = (...parts) => SYNC_TOKEN_START + parts.join(':');
export const fromSyncToken = (token) =>
    token.startsWith(SYNC_TOKEN_START) ? token.slice(SYNC_TOKEN_START.length).split(':') : null;

const wrapEach = (names, wrap) => names.map((name) => wrap(tag(name))).join('');

/** The live properties of every node. Each gives its inner XML, a promise of it, or undefined for "not here". */
export const COMMON_PROPERTIES = {
    'D:resourcetype': (node) => emptyTags(node.types),
    'D:displayname': ({displayName}) => displayName && escapeXml(displayName),
    'D:getetag': ({etag}) => etag && `"${etag}"`,
    'D:getcontentlength': ({size}) => size?.toString(),
    'D:getcontenttype': ({mediaType}) => mediaType && escapeXml(mediaType),
    'D:getlastmodified': ({modifiedAt}) => modifiedAt?.toUTCString(),
    'D:current-user-principal': ({actor}) => href(principalHref(actor)),
    'D:principal-collection-set': () => href('/dav/principals/'),
    'D:current-user-privilege-set': async (node) =>
        wrapEach(await node.privileges(), (privilege) => tag('D:privilege', privilege)),
    'D:supported-report-set': (node) =>
        wrapEach(Object.keys(node.reports), (report) => tag('D:supported-report', tag('D:report', report))),
    'D:sync-token': async (node) => node.syncState && toSyncToken(await node.syncState()),
};

export const privilegesOf = (right) => (right === 'read' ? READ : WRITE);

/**
 * What a DAV address leads to, for one user. The verbs know nothing else, and answer 405 where a node lacks the
 * method that they need. Every node has an `href`; any may have `displayName`, `etag`, `size`, `mediaType`,
 * `modifiedAt`, and these methods, where `guard` is what conditions.js makes of the request:
 *
 * - `open()` gives the file that `sendFile` takes
 * - `put(request, guard)` gives the answer's headers; `post(request)` gives `{mediaType, text}`
 * - `remove(request, guard)`
 * - `copyTo(target, {deep}, guard)` and `moveTo(target, options, guard)`
 * - `makeCollection({types, fields, dead}, guard)` and `patch({fields, dead}, guard)`, with `fields` from `settable`
 * - `lock(wish, guard)`, `refreshLock(token, milliseconds)` and `unlock(token)`
 * - `syncState()` and `changesSince(state)`, which gives `{changed: entries, removed: names}` or null
 *
 * A node whose description depends only on an immutable record, its `place` and its `right` names that record as
 * `source`, and is described once.
 */
export class DavNode {
    constructor({ctx, actor}) {
        this.ctx = ctx;
        this.actor = actor;
    }

    get exists() {
        return true;
    }

    get types() {
        return [];
    }

    get properties() {
        return COMMON_PROPERTIES;
    }

    /** For each live property that a client may set, the function from its element (null to remove) to fields. */
    get settable() {
        return {};
    }

    /** For each report, `(node, body, request, reply) => Promise`. */
    get reports() {
        return {};
    }

    get locks() {
        return [];
    }

    privileges() {
        return privilegesOf(this.right ?? 'read');
    }

    /** What clients have noted here: whole elements, by name. */
    deadProperties() {
        return {};
    }
}

export class DavCollection extends DavNode {
    get types() {
        return ['D:collection'];
    }

    /** The members, in whatever form `nodesOf` takes. */
    entries() {
        return [];
    }

    /** Yields the nodes of entries in batches, ready to be asked for the properties that are wanted. */
    async *nodesOf(entries) {
        yield entries;
    }
}

/** An address with nothing behind it. Where something can be made, a subclass has the methods for it. */
export class Vacancy extends DavNode {
    get exists() {
        return false;
    }
}
