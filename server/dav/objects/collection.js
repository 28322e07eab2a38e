import {forbidden, invalid} from '../../../common/errors.js';
import {MAX_NAME_LENGTH} from '../../../common/limits.js';
import {name as nameSchema} from '../../../common/schemas.js';
import {patchCollectionProperties, readCollectionProperties} from '../../objects/collections.js';
import {changesSince, listEntries, readObjectsInBatches} from '../../objects/reading.js';
import {transact} from '../../storage/database.js';
import {violated} from '../errors.js';
import {COMMON_PROPERTIES, DavCollection, Vacancy} from '../node.js';
import {encodeSegment, principalHref} from '../paths.js';
import {syncReport} from '../syncReport.js';
import {href} from '../xml.js';
import {ObjectNode} from './object.js';
import {objectReports} from './reports.js';

function checkedName(text) {
    const {success, data} = nameSchema.safeParse(text);
    if (!success) throw invalid('bad_name', `A name is one line of 1 to ${MAX_NAME_LENGTH} characters.`);
    return data;
}

/** What every collection of a kind answers to, built once. */
export function collectionTables(config) {
    const configured = Object.entries(config.collectionProperties ?? {}).map(([name, read]) => [
        name,
        async (node) => read(await node.described()),
    ]);
    const memberReports = objectReports(config);
    return {
        memberReports,
        collectionReports: {...memberReports, 'D:sync-collection': syncReport},
        settable: {'D:displayname': (element) => ({name: checkedName(element?.text)}), ...config.settable},
        collectionProperties: {
            ...COMMON_PROPERTIES,
            // Apple's clients hide a collection whose owner is not a principal that they know.
            'D:owner': ({actor}) => href(principalHref(actor)),
            'CS:getctag': (node) => node.syncState(),
            [`${config.names.prefix}:max-resource-size`]: () => String(config.maxObjectBytes),
            ...Object.fromEntries(configured),
        },
    };
}

/** A calendar or an address book. */
export class CollectionNode extends DavCollection {
    #details;

    constructor(home, collection) {
        super(home);
        this.kind = home.kind;
        this.collection = collection;
        this.href = `${home.href}${encodeSegment(collection.slug)}/`;
        this.displayName = collection.name;
        this.right = collection.right;
    }

    get types() {
        return ['D:collection', this.kind.names.collection];
    }

    get properties() {
        return this.kind.collectionProperties;
    }

    get settable() {
        return this.kind.settable;
    }

    get reports() {
        return this.kind.collectionReports;
    }

    async described() {
        this.#details ??= this.kind.describe?.(this.ctx, this.actor, this.collection);
        return {...this.collection, ...(await this.#details)};
    }

    deadProperties() {
        return readCollectionProperties(this.ctx, this.actor, this.collection);
    }

    entries() {
        return listEntries(this.ctx, this.collection);
    }

    async *nodesOf(entries, wanted) {
        const data = wanted.elements.find(({name}) => name === this.kind.names.data);
        if (!data) return yield entries.map((entry) => new ObjectNode(this, entry));

        const shape = await this.kind.shapeData?.(data, this.collection);
        for await (const objects of readObjectsInBatches(this.ctx, this.collection, entries)) {
            if (!shape) yield objects.map((object) => new ObjectNode(this, object));
            // An expanded series can be a thousand times its source, so these are passed on one by one.
            else for (const object of objects) yield [new ObjectNode(this, object, await shape(object))];
        }
    }

    syncState() {
        return `${this.collection.id}.${this.collection.change}`;
    }

    async changesSince(state) {
        const [, id, change] = /^(.+)\.(\d{1,15})$/.exec(state) ?? [];
        const changes = id === this.collection.id && (await changesSince(this.ctx, this.collection, Number(change)));
        return changes && {changed: changes.changed, removed: changes.removed.map(({key}) => key)};
    }

    patch({fields, dead}) {
        const {actor, kind, collection} = this;
        return transact(this.ctx, async (ctx) => {
            if (Object.keys(fields).length > 0) await kind.update(ctx, actor, collection, fields);
            await patchCollectionProperties(ctx, actor, collection, dead);
        });
    }

    remove() {
        return this.kind.destroy(this.ctx, this.actor, this.collection);
    }
}

export class CollectionVacancy extends Vacancy {
    constructor(home, slug) {
        super(home);
        this.kind = home.kind;
        this.slug = slug;
        this.href = `${home.href}${encodeSegment(slug)}/`;
    }

    get properties() {
        return this.kind.collectionProperties;
    }

    get settable() {
        return this.kind.settable;
    }

    makeCollection({types, fields, dead}) {
        const {actor, kind, slug} = this;
        if (!types.includes(kind.names.collection)) {
            throw violated(
                403,
                'D:valid-resourcetype',
                `Only a collection of type ${kind.names.collection} fits here.`,
            );
        }
        const name = checkedName(slug);
        return transact(this.ctx, async (ctx) => {
            await patchCollectionProperties(ctx, actor, await kind.create(ctx, actor, {slug, name, ...fields}), dead);
        });
    }

    put() {
        throw forbidden('not_in_collection', 'Put this into one of the collections.');
    }
}
