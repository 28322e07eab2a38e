// Write locks, as RFC 4918 §6 and §7 define them. They hold against the app as well.
import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';
import {pathIdsOf, pathIdsSql} from './items.js';

/**
 * The locks that cover an opened item, and those on anything below it.
 * Each has its `height`: how many folders above the item it is rooted, which is negative below it.
 */
export async function locksAround(ctx, item) {
    if (!item.hasLocks) return [];
    const path = await pathIdsOf(ctx, item);
    return ctx.db.rows(sql`
        select token, item_id, user_id, exclusive, deep, owner, expires_at, ${path.length} - cardinality(path) as height
        from (
            select l.*, ${pathIdsSql(sql`l.item_id`)} as path from drive_locks l
            where l.drive_id = ${item.driveId} and l.expires_at > ${ctx.clock.now()}
            offset 0
        ) held
        where ${item.id} = any(path) or deep and item_id = any(${path})`);
}

export const covers = ({height}) => height >= 0;

/**
 * Refuses a change to an item (for a folder: to what it holds) while a lock is in the way; with `deep`, one below it
 * too. A DAV client must submit its lock's token. The app has no `lockTokens`, and passes the user's own locks.
 */
export async function requireUnlocked(ctx, actor, item, {lockTokens}, {deep = false} = {}) {
    const locks = (await locksAround(ctx, item)).filter((lock) => deep || covers(lock));
    const held = locks.filter(({userId, token}) => userId === actor.id && (lockTokens?.includes(token) ?? true));
    const sharedWithHeld = (lock) => !lock.exclusive && held.some((own) => covers(own) || own.itemId === lock.itemId);
    if (!locks.every((lock) => held.includes(lock) || sharedWithHeld(lock))) {
        throw new Refusal(423, 'locked', 'Someone has this open in another program. Try again once they close it.');
    }
}
