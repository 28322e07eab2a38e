import sql from 'sql-template-tag';
import {forgetRuleTarget} from '../mailboxes/rules.js';
import {applyFlags} from '../store/flags.js';
import {lockMailbox} from '../store/locks.js';

async function mailboxesFor(ctx, {scope, ownerId}, condition = sql`true`) {
    if (scope !== 'mail') return [];
    return ctx.db.column(sql`
        select id from resources r
        where kind = 'mailbox' and (owner_user_id = ${ownerId} or workspace_id = ${ownerId}) and ${condition}
        order by id`);
}

async function changeLabelled(ctx, mailboxId, label, changes) {
    for (const folder of await lockMailbox(ctx, mailboxId)) {
        await applyFlags(ctx, folder, sql`${label.id} = any(label_ids)`, changes);
    }
}

export function mailboxesUsingLabel(ctx, label) {
    const hasLabelled = sql`exists (
        select from mail_folders f,
        lateral (select from messages where folder_id = f.id and ${label.id} = any(label_ids) limit 1) labelled
        where f.mailbox_id = r.id)`;
    return mailboxesFor(ctx, label, hasLabelled);
}

export async function takeLabelOff(ctx, label) {
    for (const mailboxId of await mailboxesFor(ctx, label)) {
        await changeLabelled(ctx, mailboxId, label, {removeLabelIds: [label.id]});
        await forgetRuleTarget(ctx, mailboxId, label.id);
    }
}

/** To a mail client a label is a keyword, so a new name changes every message that has it. */
export async function announceRenamedLabel(ctx, label) {
    for (const mailboxId of await mailboxesFor(ctx, label)) await changeLabelled(ctx, mailboxId, label, {touch: true});
}
