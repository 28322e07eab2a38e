import sql from 'sql-template-tag';
import {invalid, notFound} from '../../common/errors.js';
import {MAX_MAILING_LISTS} from '../../common/limits.js';
import {tellUser} from '../storage/feed.js';

function announced(ctx, list) {
    if (!list) throw notFound();
    tellUser(ctx, list.ownerId, 'mailing-lists:changed');
    return list;
}

export function listMailingLists(ctx, actor) {
    return ctx.db.rows(sql`select * from mailing_lists where owner_id = ${actor.id} order by lower(name), id`);
}

export async function getMailingList(ctx, actor, id) {
    const list = await ctx.db.row(sql`select * from mailing_lists where id = ${id} and owner_id = ${actor.id}`);
    if (!list) throw notFound();
    return list;
}

export async function createMailingList(ctx, actor, {name, memberEmails = []}) {
    const list = await ctx.db.row(sql`
        insert into mailing_lists (owner_id, name, member_emails)
        select ${actor.id}, ${name}, ${memberEmails}
        where (select count(*) from mailing_lists where owner_id = ${actor.id}) < ${MAX_MAILING_LISTS}
        returning *`);
    if (!list) throw invalid('too_many_lists', `There can be at most ${MAX_MAILING_LISTS} mailing lists.`);
    return announced(ctx, list);
}

export async function updateMailingList(ctx, actor, id, {name = null, memberEmails = null}) {
    const list = await ctx.db.row(sql`
        update mailing_lists set name = coalesce(${name}, name), member_emails = coalesce(${memberEmails}, member_emails)
        where id = ${id} and owner_id = ${actor.id} returning *`);
    return announced(ctx, list);
}

export async function deleteMailingList(ctx, actor, id) {
    const list = await ctx.db.row(sql`
        delete from mailing_lists where id = ${id} and owner_id = ${actor.id} returning owner_id`);
    announced(ctx, list);
}
