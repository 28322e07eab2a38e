// What moving, copying and deleting have to check.
import sql from 'sql-template-tag';
import {forbidden} from '../../common/errors.js';
import {allows} from '../../common/workspaces/rights.js';
import {rightName} from '../workspaces/rights.js';
import {checkEncryptedName} from './encryption.js';
import {checkDepth} from './folders.js';
import {pathIdsOf, subtreeSql} from './items.js';
import {requireUnlocked} from './lockRules.js';
import {checkName} from './naming.js';

/** Write rights on a folder are for what is in it. The folder itself is its parent's content, or its manager's. */
export function isMovable({parentId, workspaceId, level}, parentLevel) {
    if (!parentId && !workspaceId) return false;
    return rightName(level) === 'manage' || allows(rightName(parentLevel), 'write');
}

/** Refuses unless the actor may take an opened item away from its place, or from its name. */
export async function requireMovable(ctx, actor, item, guard) {
    const parentLevel = await ctx.db.value(sql`select right_level(${actor.id}, ${item.parentId})`);
    if (!isMovable(item, parentLevel)) {
        throw forbidden('forbidden', 'You may change what is in this folder, but not the folder itself.');
    }
    guard.precondition?.(item);
    if (item.parentId) await requireUnlocked(ctx, actor, {...item, id: item.parentId}, guard);
    await requireUnlocked(ctx, actor, item, guard, {deep: true});
}

/** Refuses unless an item, with all below it, can go into an opened folder under this name. */
export async function requirePlace(ctx, actor, item, folder, name, guard) {
    checkName(name);
    await requireUnlocked(ctx, actor, folder, guard);
    if (!item.isFolder) return checkEncryptedName(folder, name);

    const path = await pathIdsOf(ctx, folder);
    if (path.includes(item.id)) throw forbidden('into_itself', 'A folder cannot go into itself.');
    const height = await ctx.db.value(sql`select max(depth) from ${subtreeSql(item.id)} subtree where is_folder`);
    checkDepth(path.length + height);
}
