import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {forbidden, Refusal, tooLarge} from '../../common/errors.js';
import {MAX_DAV_LOCK_OWNER_LENGTH, MAX_DAV_LOCK_TIME, MAX_DAV_LOCKS} from '../../common/limits.js';
import {storeContent} from '../storage/content.js';
import {checkRight} from '../workspaces/rights.js';
import {changeItems} from './changes.js';
import {storeFile} from './files.js';
import {findChild, RIGHTS_HOLDER} from './items.js';
import {covers, locksAround} from './lockRules.js';

const endOf = (ctx, duration) => new Date(ctx.clock.now().getTime() + Math.min(duration, MAX_DAV_LOCK_TIME));
const notOwnLock = () => forbidden('not_own_lock', 'This lock belongs to someone else.');

async function requireRoomForLock(ctx, actor, item, owner) {
    if (owner.length > MAX_DAV_LOCK_OWNER_LENGTH)
        throw tooLarge('lock_owner_too_long', "The lock's owner is too long.");
    const held = await ctx.db.value(sql`
        select count(*) from drive_locks
        where drive_id = ${item.driveId} and user_id = ${actor.id} and expires_at > ${ctx.clock.now()}`);
    if (held >= MAX_DAV_LOCKS) throw new Refusal(507, 'too_many_locks', `You hold ${held} locks. Close some files.`);
}

export function lockItem(ctx, actor, id, {exclusive, deep, owner, duration}) {
    return changeItems(ctx, actor, [{id, needs: 'write'}], async (ctx, item) => {
        const others = (await locksAround(ctx, item)).filter((lock) => deep || covers(lock));
        if (others.some((other) => exclusive || other.exclusive)) {
            throw new Refusal(423, 'lock_conflict', 'Someone has locked this already.');
        }
        await requireRoomForLock(ctx, actor, item, owner);
        return ctx.db.row(sql`
            insert into drive_locks (token, item_id, drive_id, user_id, exclusive, deep, owner, expires_at)
            values (${`opaquelocktoken:${randomUUID()}`}, ${item.id}, ${item.driveId}, ${actor.id}, ${exclusive},
                    ${deep}, ${owner}, ${endOf(ctx, duration)})
            returning *, 0 as height`);
    });
}

/** RFC 4918 §7.3: locking a name that is not in use makes an empty file. */
export function lockNewFile(ctx, actor, folderId, {name, ...wish}, guard) {
    return changeItems(ctx, actor, [{id: folderId, needs: 'write', kind: 'folder'}], async (ctx, folder) => {
        const content = await storeContent(ctx, Buffer.alloc(0));
        const {id} =
            (await findChild(ctx, folder, name)) ?? (await storeFile(ctx, actor, folder, {name, content}, guard));
        return lockItem(ctx, actor, id, wish);
    });
}

/** @returns the lock's new end */
export async function refreshLock(ctx, actor, item, token, duration) {
    checkRight(item.level, 'write');
    const expiresAt = await ctx.db.value(sql`
        update drive_locks set expires_at = ${endOf(ctx, duration)} where token = ${token} and user_id = ${actor.id}
        returning expires_at`);
    if (!expiresAt) throw notOwnLock();
    return expiresAt;
}

/** Whoever manages the item may break another's lock. */
export async function unlockItem(ctx, actor, item, token) {
    const removed = await ctx.db.run(sql`
        delete from drive_locks
        where token = ${token} and (user_id = ${actor.id} or item_id = ${item.id} and ${item.right === 'manage'})`);
    if (!removed) throw notOwnLock();
}

/** A member who may no longer write keeps nobody else from it. */
export function dropLocksWithoutRight(ctx, {userId}) {
    return ctx.db.run(sql`
        delete from drive_locks l using drive_items i
        where l.user_id = ${userId} and i.id = l.item_id and right_level(l.user_id, ${RIGHTS_HOLDER}) < 2`);
}

export function forgetExpiredLocks(ctx) {
    return ctx.db.run(sql`delete from drive_locks where expires_at < ${ctx.clock.now()}`);
}
