import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';
import {MAX_FOLDER_ITEMS} from '../../common/limits.js';

/** Notes one more item in `folder`. Only when the tally reaches the limit is the folder really counted. */
export const ONE_MORE_ITEM = sql`
    most_items = 1 + case
        when folder.most_items < ${MAX_FOLDER_ITEMS} then folder.most_items
        else (select count(*) from drive_items where parent_id = folder.id and trashed_with is null)
    end`;

/** Call it under the drive's lock, for each item that enters a folder. */
export async function requireRoomIn(ctx, folderId) {
    const items = await ctx.db.value(sql`
        update drive_items folder set ${ONE_MORE_ITEM} where id = ${folderId} returning most_items`);
    if (items > MAX_FOLDER_ITEMS) {
        throw new Refusal(507, 'folder_full', `A folder holds ${MAX_FOLDER_ITEMS} items at most. Use another folder.`);
    }
}
