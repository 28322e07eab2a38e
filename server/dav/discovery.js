import {getUser} from '../accounts/users.js';
import {COMMON_PROPERTIES, DavCollection} from './node.js';
import {principalHref} from './paths.js';
import {href} from './xml.js';

/** The properties that lead a client from the user to their homes. */
export function principalProperties(trees) {
    const own = {
        'D:principal-URL': ({actor}) => href(principalHref(actor)),
        'D:alternate-URI-set': ({actor}) => href(`mailto:${actor.address}`),
        'D:group-membership': () => '',
    };
    return Object.assign({}, COMMON_PROPERTIES, own, ...trees.map((tree) => tree.principalProperties));
}

/** A collection above the homes. Clients look for the principal's properties on any of them, so each has them. */
export class Signpost extends DavCollection {
    /** Some clients lose their PROPFIND's body in the redirect from a well-known address. */
    alwaysTold = ['D:current-user-principal'];
    #properties;

    /** @param {() => Promise<DavNode[]>} [members] */
    constructor(session, path, properties, members) {
        super(session);
        this.href = path;
        this.#properties = properties;
        if (members) this.entries = members;
    }

    get properties() {
        return this.#properties;
    }
}

export class Principal extends Signpost {
    static async open(session, properties) {
        const principal = new Principal(session, principalHref(session.actor), properties);
        const {displayName, address} = await getUser(session.ctx, session.actor.id);
        principal.displayName = displayName || address;
        return principal;
    }

    get types() {
        return ['D:collection', 'D:principal'];
    }
}
