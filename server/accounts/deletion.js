import sql from 'sql-template-tag';
import {conflict} from '../../common/errors.js';
import {DAY} from '../../common/units.js';
import {transact} from '../storage/database.js';
import {removeMember} from '../workspaces/members.js';
import {listWorkspaces} from '../workspaces/overview.js';
import {announceWorkspace, lockWorkspace} from '../workspaces/workspaces.js';
import {revokeCredentials} from './credentials.js';
import {cancelCodes} from './mailedCodes.js';
import {confirmPassword} from './passwords.js';

// Time for the operator to undo a thief's request. With the blobs' grace period it stays within 30 days.
const PURGE_DELAY = 14 * DAY;

// A workspace with nobody else in it stays the user's, and is purged with them.
async function leaveWorkspaces(ctx, actor) {
    for (const {id} of await listWorkspaces(ctx, actor)) await lockWorkspace(ctx, id);
    const workspaces = await listWorkspaces(ctx, actor);

    const names = workspaces
        .filter(({adminUserIds, memberCount}) => memberCount > 1 && adminUserIds.join() === actor.id)
        .map(({name}) => name);
    if (names.length > 0) {
        const message = `You are the last admin of ${names.join(', ')}. Make another member an admin first.`;
        throw conflict('hand_over_workspaces', message, {workspaces: names});
    }

    for (const {id, joined, memberCount} of workspaces) {
        if (joined && memberCount === 1) {
            await announceWorkspace(ctx, id);
            await ctx.db.run(sql`delete from memberships where workspace_id = ${id} and joined_at is null`);
        } else {
            await removeMember(ctx, actor, id, actor.id);
        }
    }
}

/** Closes the account on every protocol at once. Its data is purged later. */
export async function requestDeletion(ctx, actor, password) {
    await confirmPassword(ctx, actor, password);
    await transact(ctx, async (ctx) => {
        await leaveWorkspaces(ctx, actor);
        await ctx.db.run(sql`update users set deletion_requested_at = ${ctx.clock.now()} where id = ${actor.id}`);
        await revokeCredentials(ctx, actor.id);
        await cancelCodes(ctx, actor.id);
        await ctx.callHooks('onAccountClosed', ctx, actor.id);
    });
}

// Every table cascades from `users` or `workspaces`. Only the bare address stays, so that it is never reused.
function purgeOne(ctx) {
    return transact(ctx, async (ctx) => {
        const userId = await ctx.db.value(sql`
            select id from users where deletion_requested_at < ${new Date(ctx.clock.now() - PURGE_DELAY)}
            limit 1 for update skip locked`);
        if (!userId) return false;
        await ctx.db.run(sql`
            delete from workspaces w using memberships mine
            where mine.workspace_id = w.id and mine.user_id = ${userId}
                and not exists (select from memberships where workspace_id = w.id and user_id <> ${userId})`);
        await ctx.db.run(sql`delete from users where id = ${userId}`);
        return true;
    });
}

export async function purgeClosedAccounts(ctx) {
    while (await purgeOne(ctx)) ctx.log.info('purged an account');
}
