import {forbidden} from '../../../common/errors.js';
import {RIGHTS} from '../../../common/workspaces/rights.js';
import {moveObject} from '../../objects/writing.js';
import {transact} from '../../storage/database.js';
import {checkRight} from '../../workspaces/rights.js';
import {readBody} from '../body.js';
import {preconditionFailed, violated} from '../errors.js';
import {COMMON_PROPERTIES, DavNode, Vacancy} from '../node.js';
import {encodeSegment} from '../paths.js';
import {escapeXml, href} from '../xml.js';

export function objectProperties(config) {
    const configured = Object.entries(config.objectProperties ?? {});
    return {
        ...COMMON_PROPERTIES,
        [config.names.data]: ({text}) => text && escapeXml(text),
        ...Object.fromEntries(configured.map(([name, read]) => [name, ({entry}) => read(entry)])),
    };
}

const requireWrite = ({right}) => checkRight(RIGHTS.indexOf(right) + 1, 'write');

function inDavTerms(error, {kind, href: collectionHref}) {
    if (error.code === 'uid_taken') {
        const holder = href(collectionHref + encodeSegment(error.details.name));
        return violated(409, `${kind.names.prefix}:no-uid-conflict`, error.message, holder);
    }
    const isBadData = error.status === 400 && !error.details?.condition;
    return isBadData ? violated(403, kind.names.validData, error.message) : error;
}

async function store({parent, name, entry: previous = null}, given) {
    const {ctx, actor, kind, collection} = parent;
    try {
        return await kind.put(ctx, actor, collection, {...given, name, previous});
    } catch (error) {
        throw inDavTerms(error, parent);
    }
}

async function put(node, request, {precondition}) {
    const {parent} = node;
    const {maxObjectBytes, names} = parent.kind;
    requireWrite(parent);
    const bytes = await readBody(request, maxObjectBytes, () =>
        violated(413, `${names.prefix}:max-resource-size`, `An item may have ${maxObjectBytes} bytes at most.`),
    );
    const {object} = await store(node, {bytes, precondition, headers: request.headers});
    // RFC 4791 §5.3.4: without an ETag, the client fetches what the server made of its data.
    const etag = bytes.equals(Buffer.from(object.text)) && {etag: `"${object.etag}"`};
    return {...etag, ...parent.kind.objectHeaders?.(object)};
}

/** An event, a to-do or a card. */
export class ObjectNode extends DavNode {
    /** @param entry an entry, or an object with its text */
    constructor(parent, entry, text = entry.text) {
        super(parent);
        this.parent = parent;
        this.entry = entry;
        this.text = text;
        this.right = parent.right;
        this.source = text === entry.text ? entry : null;
        /** A multiget answers under the address as the client spelled it. */
        this.askedHref = null;
    }

    get place() {
        return this.askedHref ?? this.parent.href;
    }

    get href() {
        return this.askedHref ?? this.parent.href + encodeSegment(this.name);
    }

    get name() {
        return this.entry.name;
    }

    get etag() {
        return this.entry.etag;
    }

    get size() {
        return this.entry.size;
    }

    get modifiedAt() {
        return this.entry.modifiedAt;
    }

    get mediaType() {
        return `${this.parent.kind.mediaType}; charset=utf-8`;
    }

    get properties() {
        return this.parent.kind.objectProperties;
    }

    get reports() {
        return this.parent.kind.memberReports;
    }

    open() {
        const {name, etag, size, modifiedAt, text} = this;
        const {mediaType: mime, objectHeaders} = this.parent.kind;
        const content = {size, inlineBytes: Buffer.from(text)};
        return {name, mime, charset: 'utf-8', etag, modifiedAt, content, headers: objectHeaders?.(this.entry)};
    }

    put(request, guard) {
        return put(this, request, guard);
    }

    remove({headers}, {precondition}) {
        const {ctx, actor, kind, collection} = this.parent;
        requireWrite(this);
        return kind.remove(ctx, actor, collection, {name: this.name, precondition, headers});
    }

    #requireFitting(target) {
        if (target.parent?.kind !== this.parent.kind) throw forbidden('wrong_place', 'This item does not fit there.');
        requireWrite(target);
    }

    copyTo(target, {replace}) {
        this.#requireFitting(target);
        function precondition(current) {
            if (current && !replace) throw preconditionFailed();
        }
        return store(target, {bytes: Buffer.from(this.text), precondition, headers: {}});
    }

    moveTo(target, options, {precondition}) {
        this.#requireFitting(target);
        requireWrite(this);
        const {actor, kind, collection: from} = this.parent;
        const to = target.parent.collection;
        const wish = {id: this.entry.id, name: target.name, precondition};
        return transact(this.ctx, async (ctx) => {
            if (target.exists) await kind.remove(ctx, actor, to, {name: target.name, headers: {}});
            await (kind.move ? kind.move(ctx, actor, from, to, wish) : moveObject(ctx, from, to, wish));
        }).catch((error) => Promise.reject(inDavTerms(error, target.parent)));
    }
}

export class ObjectVacancy extends Vacancy {
    constructor(parent, name) {
        super(parent);
        this.parent = parent;
        this.name = name;
        this.right = parent.right;
        this.href = parent.href + encodeSegment(name);
    }

    put(request, guard) {
        return put(this, request, guard);
    }

    makeCollection() {
        throw forbidden('wrong_place', 'Calendars and address books cannot hold other collections.');
    }
}
