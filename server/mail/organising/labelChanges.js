import sql from 'sql-template-tag';
import {forgetRuleTarget} from '../mailboxes/rules.js';
import {lockMailbox} from '../store/bookkeeping.js';
import {applyFlags} from '../store/flags.js';

async function changeLabelled(ctx, label, changes) {
    if (label.scope !== 'mail') return [];
    const mailboxIds = await ctx.db.column(sql`
        select id from resources
        where kind = 'mailbox' and (owner_user_id = ${label.ownerId} or workspace_id = ${label.ownerId}) order by id`);
    for (const mailboxId of mailboxIds) {
        for (const folder of await lockMailbox(ctx, mailboxId)) {
            await applyFlags(ctx, folder, sql`${label.id} = any(label_ids)`, changes);
        }
    }
    return mailboxIds;
}

export async function takeLabelOff(ctx, label) {
    const mailboxIds = await changeLabelled(ctx, label, {removeLabelIds: [label.id]});
    for (const mailboxId of mailboxIds) await forgetRuleTarget(ctx, mailboxId, label.id);
}

/** To a mail client a label is a keyword, so a new name changes every message that has it. */
export const announceRenamedLabel = (ctx, label) => changeLabelled(ctx, label, {touch: true});
