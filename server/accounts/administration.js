// What the operator does to accounts from the command line.
import sql from 'sql-template-tag';
import {normalizeAddress} from '../../common/addresses.js';
import {conflict, notFound} from '../../common/errors.js';
import {DAY} from '../../common/units.js';
import {recheckConnections} from './credentials.js';
import {issueCode} from './mailedCodes.js';
import {storageSql} from './quota.js';

const PAGE = 1000;

async function updateUser(ctx, address, assignments) {
    const user = await ctx.db.row(
        sql`update users set ${assignments} where address = ${normalizeAddress(address)} returning id, active`,
    );
    if (!user) throw notFound(`There is no account ${address}.`);
    recheckConnections(ctx, user.id);
    return user;
}

export async function* listAccounts(ctx) {
    let page = [];
    do {
        page = await ctx.db.rows(sql`
            select u.address, u.created_at, storage.*,
                coalesce(u.daily_recipients, ${ctx.settings.dailyRecipients}) as daily_recipients,
                case when u.deletion_requested_at is not null then 'closed'
                     when u.suspended_at is not null then 'suspended' else 'active' end as state
            from users u, lateral (${storageSql(ctx, sql`u.id`)}) storage
            where u.address > ${page.at(-1)?.address ?? ''} order by u.address limit ${PAGE}`);
        yield* page;
    } while (page.length === PAGE);
}

export const suspendAccount = (ctx, address) => updateUser(ctx, address, sql`suspended_at = ${ctx.clock.now()}`);

/** Lifts a suspension, or calls off a purge. A closed account has no password left, so it needs a reset too. */
export const restoreAccount = (ctx, address) =>
    updateUser(ctx, address, sql`suspended_at = null, deletion_requested_at = null`);

/** Null returns to the default. */
export const setQuota = (ctx, address, bytes) => updateUser(ctx, address, sql`quota_bytes = ${bytes}`);
export const setDailyRecipients = (ctx, address, count) => updateUser(ctx, address, sql`daily_recipients = ${count}`);

/** A reset code for the operator to hand over. It works for a day, and does not bypass an authenticator app. */
export async function issueResetCode(ctx, address) {
    const user = await ctx.db.row(sql`select id, active from users where address = ${normalizeAddress(address)}`);
    if (!user) throw notFound(`There is no account ${address}.`);
    if (!user.active) throw conflict('account_suspended', `${address} is suspended or closed. Restore it first.`);
    return issueCode(ctx, user.id, 'reset', {lifetime: DAY});
}
