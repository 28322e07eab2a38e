import {listCollections} from '../../objects/collections.js';
import {readBody} from '../body.js';
import {COMMON_PROPERTIES, DavCollection, privilegesOf} from '../node.js';
import {homeHref, principalHref} from '../paths.js';
import {sendMultistatus} from '../multistatus.js';
import {syncReport} from '../syncReport.js';
import {href} from '../xml.js';
import {CollectionNode} from './collection.js';

const OWN_PROPERTIES = {...COMMON_PROPERTIES, 'D:owner': ({actor}) => href(principalHref(actor))};

export class Home extends DavCollection {
    constructor(session, kind) {
        super(session);
        this.kind = kind;
        this.href = homeHref(kind.segment, this.actor);
    }

    get properties() {
        return OWN_PROPERTIES;
    }

    privileges() {
        return privilegesOf('write');
    }

    async entries() {
        const collections = await listCollections(this.ctx, this.actor, this.kind.kind);
        return [
            ...collections.map((collection) => new CollectionNode(this, collection)),
            ...Object.keys(this.kind.fixedCollections ?? {}).map((slug) => new FixedCollection(this, slug)),
        ];
    }
}

/** A collection that a protocol demands and that never holds anything, such as CalDAV's outbox. */
export class FixedCollection extends DavCollection {
    constructor(home, slug) {
        super(home);
        const {ctx, actor, kind} = home;
        this.kind = kind;
        this.config = kind.fixedCollections[slug];
        this.href = `${home.href}${slug}/`;
        if (this.config.post) {
            this.post = async (request) =>
                this.config.post({ctx, actor, bytes: await readBody(request), headers: request.headers});
        }
    }

    get types() {
        return ['D:collection', this.config.type];
    }

    get properties() {
        return {...OWN_PROPERTIES, 'CS:getctag': () => this.syncState(), ...this.config.properties};
    }

    get reports() {
        const nothing = (node, body, request, reply) => sendMultistatus(reply);
        const names = [this.kind.names.multiget, ...Object.keys(this.kind.reports)];
        return {...Object.fromEntries(names.map((name) => [name, nothing])), 'D:sync-collection': syncReport};
    }

    privileges() {
        return [...privilegesOf('read'), ...(this.config.privileges ?? [])];
    }

    syncState() {
        return 'empty';
    }

    changesSince() {
        return {changed: [], removed: []};
    }
}
