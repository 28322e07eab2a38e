import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';
import {MAX_FOLDER_ITEMS} from '../../common/limits.js';

/**
 * Call it under the drive's lock, before the change that brings an item into a folder. No change brings in two, so a
 * folder with room for n more items need not be counted for the next n changes to its drive.
 */
export async function requireRoomIn(ctx, folderId) {
    const isFull = await ctx.db.value(sql`
        update drive_items folder
        set room_until_change = drive.change + ${MAX_FOLDER_ITEMS}
            - (select count(*) from drive_items where parent_id = folder.id and trashed_with is null)
        from collections drive
        where folder.id = ${folderId} and drive.id = folder.drive_id and drive.change >= folder.room_until_change
        returning drive.change >= folder.room_until_change`);
    if (isFull) {
        throw new Refusal(507, 'folder_full', `A folder holds ${MAX_FOLDER_ITEMS} items at most. Use another folder.`);
    }
}
