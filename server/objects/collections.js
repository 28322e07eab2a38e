// Calendars and address books are both collections of small named objects. A collection, as these functions
// return it, is `{id, kind, name, slug, personal, ownerUserId, workspaceId, right, change}`.
import sql from 'sql-template-tag';
import {conflict, notFound} from '../../common/errors.js';
import {createCollection} from '../storage/changes.js';
import {createResource} from '../workspaces/resources.js';
import {checkRight, readableResourcesSql, rightLevelSql, rightName} from '../workspaces/rights.js';

const COLUMNS = sql`r.id, r.kind, r.name, o.slug, o.personal, r.owner_user_id, r.workspace_id, c.change`;

/** Call it in the transaction that adds the feature's own row. `deleteResource` deletes it with all it holds. */
export async function createObjectCollection(ctx, actor, {kind, name, workspaceId, slug, personal = false}) {
    const {id, ownerUserId} = await createResource(ctx, actor, {kind, name, workspaceId});
    await createCollection(ctx, id, id);
    const added = await ctx.db.run(sql`
        insert into object_collections (id, slug, slug_owner_id, personal)
        values (${id}, ${(ownerUserId && slug) ?? id}, ${ownerUserId}, ${personal})
        on conflict do nothing`);
    if (!added) throw conflict('name_taken', 'Another collection has this address.');
    return openCollection(ctx, actor, kind, id, 'read');
}

function selectCollection(ctx, actor, kind, condition, columns = COLUMNS) {
    return ctx.db.row(sql`
        select ${columns}, ${rightLevelSql(actor, sql`r.id`)} as level
        from object_collections o join resources r using (id) join collections c using (id)
        where r.kind = ${kind} and ${condition}
        order by o.slug_owner_id limit 1`);
}

/** Checks the right and reads the change counter, in one statement. */
export async function openCollection(ctx, actor, kind, id, needed) {
    const found = await selectCollection(ctx, actor, kind, sql`o.id = ${id}`);
    if (!found) throw notFound();
    const {level, ...collection} = found;
    return {...collection, right: checkRight(level, needed)};
}

/** The collection that the actor knows by this slug, and whether it `holds` the name; or null if they may read none. */
export async function findCollectionBySlug(ctx, actor, kind, slug, objectName = null) {
    const condition = sql`o.slug = ${slug} and (o.slug_owner_id = ${actor.id} or o.slug_owner_id is null)`;
    const columns = sql`
        ${COLUMNS}, exists (select from objects where collection_id::text || name = o.id::text || ${objectName}) as holds`;
    const {level = 0, ...collection} = (await selectCollection(ctx, actor, kind, condition, columns)) ?? {};
    return level === 0 ? null : {...collection, right: checkRight(level, 'read')};
}

/** Every collection of a kind that the actor may read: the personal one, their other own ones, then shared ones. */
export async function listCollections(ctx, actor, kind) {
    const rows = await ctx.db.rows(sql`
        select ${COLUMNS}, r.level
        from ${readableResourcesSql(actor, kind)} r join object_collections o using (id) join collections c using (id)
        order by o.personal desc, r.workspace_id is not null, lower(r.name), r.id`);
    return rows.map(({level, ...collection}) => ({...collection, right: rightName(level)}));
}

/** What the actor's DAV clients have noted on the collection, by property name. */
export async function readCollectionProperties(ctx, actor, collection) {
    const properties = await ctx.db.value(sql`
        select properties from collection_properties where collection_id = ${collection.id} and user_id = ${actor.id}`);
    return properties ?? {};
}

/** @param {Record<string, string | null>} changes null removes a property */
export function patchCollectionProperties(ctx, actor, collection, changes) {
    return ctx.db.run(sql`
        insert into collection_properties as p (collection_id, user_id, properties)
        values (${collection.id}, ${actor.id}, jsonb_strip_nulls(${changes}))
        on conflict (collection_id, user_id) do update set properties = jsonb_strip_nulls(p.properties || ${changes})`);
}
