// A label belongs to a user or a workspace, and goes on items of that owner in one scope.
import sql from 'sql-template-tag';
import {conflict, forbidden, invalid, notFound} from '../../common/errors.js';
import {PALETTE} from '../../common/palette.js';
import {MAX_LABELS} from '../../common/limits.js';
import {transact} from '../storage/database.js';
import {tellUser} from '../storage/feed.js';
import {requireRight, rightLevelSql} from '../workspaces/rights.js';

const UNIQUE_VIOLATION = '23505';
const RESOURCE_KINDS = {mail: 'mailbox', drive: 'drive_folder', contact: 'address_book'};
const COLUMNS = sql`l.id, l.owner_id, l.workspace_id, l.scope, l.name, l.color`;

const nameTaken = () => conflict('label_exists', 'A label with this name already exists.');

// A member sees a team's labels with any right in their scope, and changes them with the right to write.
function visibleLabelsSql(actor) {
    return sql`
        select ${COLUMNS}, true as editable from labels l where l.owner_id = ${actor.id}
        union all
        select ${COLUMNS}, m.role = 'admin' or best.level >= 2
        from memberships m
        join labels l on l.owner_id = m.workspace_id,
        lateral (
            select max(g.level) as level from grants g join resources r on r.id = g.resource_id
            where g.workspace_id = m.workspace_id and g.user_id = m.user_id
                and r.kind = ${RESOURCE_KINDS}::jsonb ->> l.scope
        ) best
        where m.user_id = ${actor.id} and m.joined_at is not null and (m.role = 'admin' or best.level > 0)`;
}

async function announceLabels(ctx, {ownerId, scope}) {
    const userIds = await ctx.db.column(sql`
        select user_id from memberships where workspace_id = ${ownerId} and joined_at is not null
        union select id from users where id = ${ownerId}`);
    for (const userId of userIds) tellUser(ctx, userId, 'labels:changed', {scope});
}

async function insertLabels(ctx, {ownerUserId, workspaceId}, scope, wanted) {
    const ownerId = ownerUserId ?? workspaceId;
    const count = await ctx.db.value(sql`select count(*) from labels where owner_id = ${ownerId} and scope = ${scope}`);
    if (count + wanted.length > MAX_LABELS) {
        throw invalid('too_many_labels', `There can be at most ${MAX_LABELS} labels. Delete some first.`);
    }
    const colors = wanted.map(({color}, index) => color ?? PALETTE[(count + index) % PALETTE.length]);
    const added = await ctx.db.rows(sql`
        insert into labels as l (owner_user_id, workspace_id, scope, name, color)
        select ${ownerUserId}, ${workspaceId}, ${scope}, wanted.*
        from unnest(${wanted.map(({name}) => name)}::text[], ${colors}::text[]) wanted
        on conflict do nothing returning ${COLUMNS}, true as editable`);
    await announceLabels(ctx, {ownerId, scope});
    return added;
}

async function requireEditable(ctx, actor, labelId) {
    await ctx.db.run(sql`select from labels where id = ${labelId} for update`);
    const label = await ctx.db.row(sql`select * from (${visibleLabelsSql(actor)}) l where id = ${labelId}`);
    if (!label) throw notFound();
    const usedIn = label.workspaceId ? (await ctx.callHooks('resourcesUsingLabel', ctx, label)).flat() : [];
    const writesAll = await ctx.db.value(sql`
        select not exists (select from unnest(${usedIn}::uuid[]) id where ${rightLevelSql(actor, sql`id`)} < 2)`);
    if (!label.editable || !writesAll) {
        throw forbidden('forbidden', 'This needs write rights wherever the label is used. Ask a workspace admin.');
    }
    return label;
}

export function listLabels(ctx, actor, scope = null) {
    return ctx.db.rows(sql`
        select * from (${visibleLabelsSql(actor)}) l where scope = coalesce(${scope}, scope) order by lower(name)`);
}

export async function createLabel(ctx, actor, {scope, resourceId, ...fields}) {
    const owner = resourceId
        ? await requireRight(ctx, actor, resourceId, 'write')
        : {ownerUserId: actor.id, workspaceId: null};
    if (resourceId && owner.kind !== RESOURCE_KINDS[scope]) {
        throw invalid('invalid_request', `This resource takes no ${scope} labels.`, {field: 'resourceId'});
    }
    const [label] = await insertLabels(ctx, owner, scope, [fields]);
    if (!label) throw nameTaken();
    return label;
}

export function updateLabel(ctx, actor, labelId, changes) {
    return transact(ctx, async (ctx) => {
        const before = await requireEditable(ctx, actor, labelId);
        const label = {...before, ...changes};
        await ctx.db
            .run(sql`update labels set name = ${label.name}, color = ${label.color} where id = ${labelId}`)
            .catch((error) => Promise.reject(error.code === UNIQUE_VIOLATION ? nameTaken() : error));
        if (label.name !== before.name) await ctx.callHooks('onLabelRenamed', ctx, label, before.name);
        await announceLabels(ctx, label);
        return label;
    });
}

/** Deletes a label, and takes it off its items. */
export function deleteLabel(ctx, actor, labelId) {
    return transact(ctx, async (ctx) => {
        const label = await requireEditable(ctx, actor, labelId);
        await ctx.callHooks('onLabelDeleted', ctx, label);
        await ctx.db.run(sql`delete from labels where id = ${labelId}`);
        await announceLabels(ctx, label);
    });
}

// The rest serves features that have checked the right on `resource`, as `requireRight` returns it.

/** The labels that can go on the resource's items. */
export function labelsOf(ctx, resource, scope) {
    return ctx.db.rows(sql`
        select ${COLUMNS} from labels l
        where owner_id = ${resource.ownerUserId ?? resource.workspaceId} and scope = ${scope}`);
}

/** Refuses labels of another owner or scope, and keeps the others from being deleted until the commit. */
export async function requireLabels(ctx, resource, scope, labelIds) {
    if (labelIds.length === 0) return;
    const found = await ctx.db.run(sql`
        select from labels
        where owner_id = ${resource.ownerUserId ?? resource.workspaceId} and scope = ${scope} and id = any(${labelIds})
        for key share`);
    if (found < new Set(labelIds).size) throw invalid('unknown_label', 'This label does not exist here.');
}

/**
 * Finds labels by name, ignoring case, and creates the missing ones: for IMAP keywords, imports and CATEGORIES.
 * @returns {Promise<Map<string, string>>} each name as given, to its label's id
 */
export async function ensureLabels(ctx, resource, scope, names) {
    const find = async () =>
        new Map(
            await ctx.db.arrays(sql`
                select given, l.id from unnest(${names}::text[]) given
                join labels l on l.owner_id = ${resource.ownerUserId ?? resource.workspaceId}
                    and l.scope = ${scope} and lower(l.name) = lower(given)`),
        );
    const known = names.length > 0 ? await find() : new Map();
    const missing = [...new Set(names)].filter((name) => !known.has(name)).map((name) => ({name}));
    if (missing.length === 0) return known;
    await insertLabels(ctx, resource, scope, missing);
    return find();
}
