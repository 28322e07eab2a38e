import sql from 'sql-template-tag';
import {forbidden} from '../../common/errors.js';
import {MAX_DRIVE_DEPTH, MAX_FOLDER_ITEMS} from '../../common/limits.js';
import {foldText} from '../../common/mail/words.js';
import {createCollection} from '../storage/changes.js';
import {transact} from '../storage/database.js';
import {createResource} from '../workspaces/resources.js';
import {checkRight} from '../workspaces/rights.js';
import {requireRoomIn} from './capacity.js';
import {changeItems, raiseItemChange} from './changes.js';
import {ownsKey} from './encryption.js';
import {findChild, pathIdsOf} from './items.js';
import {requireUnlocked} from './lockRules.js';
import {checkName, freeName, nameTaken} from './naming.js';

/** @param {number} depth of a folder, where one at the top of a drive has 1 */
export function checkDepth(depth) {
    if (depth > MAX_DRIVE_DEPTH) throw forbidden('too_deep', `Folders can be nested ${MAX_DRIVE_DEPTH} deep at most.`);
}

async function insertFolder(ctx, actor, {name, encrypted, properties = null, workspaceId}, parent) {
    checkName(name);
    const {id, parentId} = await createResource(ctx, actor, {
        kind: 'drive_folder',
        name,
        workspaceId,
        parentId: parent?.id,
    });
    if (!parent) await createCollection(ctx, id, id);
    const driveId = parent?.driveId ?? id;
    const now = ctx.clock.now();
    const change = await raiseItemChange(ctx, {driveId, parentId});
    await ctx.db.run(sql`
        insert into drive_items (id, drive_id, parent_id, is_folder, name, search_name, change, room_until_change,
                                 created_at, modified_at, key_folder_id, properties)
        values (${id}, ${driveId}, ${parentId}, true, ${name}, ${foldText(name)}, ${change},
                ${change + MAX_FOLDER_ITEMS}, ${now}, ${now}, ${parent?.keyFolderId ?? (encrypted ? id : null)},
                nullif(jsonb_strip_nulls(${properties}), '{}'))`);
    return id;
}

/** Makes the user's own drive or, with `workspaceId`, a folder at the top of that workspace. Returns its id. */
export function createDrive(ctx, actor, fields) {
    return transact(ctx, (ctx) => insertFolder(ctx, actor, fields));
}

/**
 * `onConflict` may be `keepBoth`, or `reuse` to be given the folder that has this name already.
 * @returns the folder's id
 */
export function createFolder(ctx, actor, {parentId, onConflict, ...fields}, guard = {}) {
    if (fields.workspaceId && !parentId) return createDrive(ctx, actor, fields);
    return changeItems(ctx, actor, [{id: parentId ?? 'root', needs: 'write', kind: 'folder'}], async (ctx, parent) => {
        // Only a manager can give the folder its key.
        if (fields.encrypted && !parent.keyFolderId) checkRight(parent.level, 'manage');
        const existing = await findChild(ctx, parent, fields.name);
        // Whoever asks for a plain folder is about to send plain files.
        if (onConflict === 'reuse' && existing?.isFolder && ownsKey(existing) === fields.encrypted) return existing.id;
        if (existing && onConflict !== 'keepBoth') throw nameTaken();
        await requireUnlocked(ctx, actor, parent, guard);
        await requireRoomIn(ctx, parent.id);
        checkDepth((await pathIdsOf(ctx, parent)).length);
        const name = existing ? await freeName(ctx, parent.id, {name: fields.name, isFolder: true}) : fields.name;
        return insertFolder(ctx, actor, {...fields, name}, parent);
    });
}
