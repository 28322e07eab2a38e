import sql from 'sql-template-tag';
import {invalid, notFound} from '../../../common/errors.js';
import {MAX_MAIL_RULES} from '../../../common/limits.js';
import {requireLabels} from '../../labels/labels.js';
import {announceMailbox, pickFolder, readFolders, requireMailbox} from './lookup.js';

const present = ({id, mailboxId, definition}) => ({id, mailboxId, ...definition});

async function requireTargets(ctx, actor, mailboxId, {actions}) {
    const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
    await requireLabels(ctx, mailbox, 'mail', actions.labelIds);
    if (actions.folderId) pickFolder(await readFolders(ctx, actor, mailboxId), actions.folderId);
}

async function mailboxOfRule(ctx, ruleId) {
    const mailboxId = await ctx.db.value(sql`select mailbox_id from mail_rules where id = ${ruleId}`);
    if (!mailboxId) throw notFound();
    return mailboxId;
}

/** In the order that they run. */
export async function listRules(ctx, actor, mailboxId) {
    await requireMailbox(ctx, actor, mailboxId, 'read');
    const rules = await ctx.db.rows(
        sql`select * from mail_rules where mailbox_id = ${mailboxId} order by position, id`,
    );
    return rules.map(present);
}

export async function createRule(ctx, actor, mailboxId, definition) {
    await requireTargets(ctx, actor, mailboxId, definition);
    const rule = await ctx.db.row(sql`
        insert into mail_rules (mailbox_id, position, definition)
        select ${mailboxId}, coalesce(max(position), 0) + 1, ${definition} from mail_rules where mailbox_id = ${mailboxId}
        having count(*) < ${MAX_MAIL_RULES} returning *`);
    if (!rule) throw invalid('too_many_rules', `A mailbox can have at most ${MAX_MAIL_RULES} rules.`);
    announceMailbox(ctx, mailboxId);
    return present(rule);
}

export async function replaceRule(ctx, actor, id, definition) {
    const mailboxId = await mailboxOfRule(ctx, id);
    await requireTargets(ctx, actor, mailboxId, definition);
    await ctx.db.run(sql`update mail_rules set definition = ${definition} where id = ${id}`);
    announceMailbox(ctx, mailboxId);
    return present({id, mailboxId, definition});
}

export async function deleteRule(ctx, actor, id) {
    const mailbox = await requireMailbox(ctx, actor, await mailboxOfRule(ctx, id), 'write');
    await ctx.db.run(sql`delete from mail_rules where id = ${id}`);
    announceMailbox(ctx, mailbox.id);
}

/** Rules that `ids` leaves out come last. */
export async function orderRules(ctx, actor, mailboxId, ids) {
    await requireMailbox(ctx, actor, mailboxId, 'write');
    await ctx.db.run(sql`
        update mail_rules set position = coalesce(array_position(${ids}::uuid[], id), position + ${ids.length})
        where mailbox_id = ${mailboxId}`);
    announceMailbox(ctx, mailboxId);
}

/** So that a rule can still be edited after the label or folder that it named is gone. */
export function forgetRuleTarget(ctx, mailboxId, targetId) {
    return ctx.db.run(sql`
        update mail_rules set definition = jsonb_set(definition, '{actions}', (definition -> 'actions') || jsonb_build_object(
            'folderId', nullif(definition #>> '{actions, folderId}', ${targetId}),
            'labelIds', (definition #> '{actions, labelIds}') - ${targetId}::text))
        where mailbox_id = ${mailboxId}`);
}
