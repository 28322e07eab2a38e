import {findCollectionBySlug} from '../../objects/collections.js';
import {findObject} from '../../objects/reading.js';
import {Vacancy} from '../node.js';
import {homeHref} from '../paths.js';
import {href} from '../xml.js';
import {CollectionNode, collectionTables, CollectionVacancy} from './collection.js';
import {FixedCollection, Home} from './home.js';
import {ObjectNode, objectProperties, ObjectVacancy} from './object.js';

/**
 * A home of collections of small objects, which is all that CalDAV and CardDAV have in common. `config` has:
 *
 * - `segment` of the address, resource `kind`, `compliance` classes, `mediaType` and `maxObjectBytes`
 * - `names` of its elements: `{prefix, homeSet, collection, data, multiget, validData}`
 * - `principalProperties` and `collectionProperties`; the latter get the collection with what `describe` adds to it
 * - `settable` properties, whose fields go to `create` and `update`; and `destroy`
 * - `put`, `remove` and optionally `move`, for objects; and `objectProperties` and `objectHeaders` of an entry
 * - `shapeData(element, collection)`, which may return the function that gives an object's text as it was asked for
 * - `reports`, each giving `{entries, truncated}` to describe, or `{mediaType, text}` to send
 * - `fixedCollections`, which are always there and always empty
 */
export function objectTree(config) {
    const kind = {...config, ...collectionTables(config), objectProperties: objectProperties(config)};

    async function resolve(session, [slug, name, ...deeper]) {
        const {ctx, actor} = session;
        const home = new Home(session, kind);
        if (!slug) return home;
        if (deeper.length > 0) return new Vacancy(session);
        if (Object.hasOwn(kind.fixedCollections ?? {}, slug)) {
            return name ? new Vacancy(session) : new FixedCollection(home, slug);
        }

        const collection = await findCollectionBySlug(ctx, actor, kind.kind, slug, name);
        if (!collection) return name ? new Vacancy(session) : new CollectionVacancy(home, slug);
        const parent = new CollectionNode(home, collection);
        if (!name) return parent;
        const object = collection.holds && (await findObject(ctx, collection, {name}));
        return object ? new ObjectNode(parent, object) : new ObjectVacancy(parent, name);
    }

    return {
        segment: kind.segment,
        compliance: [...kind.compliance, 'extended-mkcol'],
        principalProperties: {
            [kind.names.homeSet]: ({actor}) => href(homeHref(kind.segment, actor)),
            ...kind.principalProperties,
        },
        resolve,
    };
}
