import sql from 'sql-template-tag';
import {notFound} from '../../../common/errors.js';
import {transact} from '../../storage/database.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {hasUnwrittenFlagsSql, writeFlagsOut} from './unwrittenFlags.js';

// Always in the order of the ids, so that two writers cannot wait for each other.
async function lock(ctx, condition, level = sql`null`) {
    // After a wait for the lock only `c` is read again, so a newer counter there may stand for unwritten flags too.
    const folders = await ctx.db.rows(sql`
        select f.id, f.mailbox_id, f.parent_id, f.name, f.system, f.uid_validity, c.change, ${level} as level,
            ${hasUnwrittenFlagsSql(sql`f.id`)} or c.change <> (select change from collections where id = f.id) as may_be_behind
        from collections c join mail_folders f using (id)
        where ${condition} order by c.id for no key update of c`);
    const behind = folders.filter(({mayBeBehind}) => mayBeBehind).map(({id}) => id);
    if (behind.length > 0) await writeFlagsOut(ctx, behind);
    return folders;
}

/**
 * Keeps other writers out of the folders until the commit.
 * @param {...[string, string]} wanted each folder's id, and the right that the actor needs on it
 */
export async function lockFolders(ctx, actor, ...wanted) {
    const isWanted = sql`c.id = any(${wanted.map(([id]) => id)})`;
    const locked = await lock(ctx, isWanted, rightLevelSql(actor, sql`f.mailbox_id`));
    return wanted.map(([id, needed]) => {
        const folder = locked.find((row) => row.id === id);
        if (!folder) throw notFound();
        checkRight(folder.level, needed);
        return folder;
    });
}

/** Locks and returns all the folders of a mailbox, so that its messages stay where they are. Checks no right. */
export const lockMailbox = (ctx, mailboxId) => lock(ctx, sql`c.resource_id = ${mailboxId}`);

/** For whoever reads flags from the rows without a lock, and has seen that these folders have unwritten ones. */
export async function settleFlags(ctx, folderIds) {
    for (const id of folderIds) await transact(ctx, (ctx) => lock(ctx, sql`c.id = ${id}`));
}

export async function settleAllFlags(ctx) {
    await settleFlags(ctx, await ctx.db.column(sql`select distinct folder_id from unwritten_flags`));
}
