// Word, Excel, macOS and vim save in three steps: they rename the old file to a temporary name, put the new one in its
// place, and delete the old one. To the user that is an overwrite.
import sql from 'sql-template-tag';
import {MINUTE} from '../../common/units.js';
import {noteDeparture, updateItem} from './changes.js';
import {ITEM_COLUMNS} from './items.js';
import {dropOldVersions} from './versions.js';

const TEMPORARY_NAME = /\.tmp$|~$|^\.~|\.sb-\w+-\w+$/i;
const LONGEST_SAVE = 5 * MINUTE;

/** The file that has just taken the place of one that a program set aside, if there is one. */
export function findSuccessor(ctx, item) {
    if (item.isFolder || !TEMPORARY_NAME.test(item.name)) return null;
    return ctx.db.row(sql`
        select ${ITEM_COLUMNS} from drive_items i
        where not i.is_folder and i.id <> ${item.id} and i.slot = (
            select item_keys[1] from tombstones
            where collection_id = ${item.driveId} and removed_at > ${new Date(ctx.clock.now() - LONGEST_SAVE)}
                and item_ids[1] = ${item.id} and starts_with(item_keys[1], ${item.parentId})
            order by change desc limit 1)`);
}

/** Deletes a file under its drive's lock, and passes its versions, labels and public link on. */
export async function mergeInto(ctx, successor, file) {
    await noteDeparture(ctx, file);
    await ctx.db.run(sql`update drive_versions set file_id = ${successor.id} where file_id = ${file.id}`);
    await ctx.db.run(sql`delete from drive_items where id = ${file.id}`);
    const labelIds = [...new Set([...file.labelIds, ...successor.labelIds])];
    const inherited = sql`label_ids = ${labelIds}, public_token = ${successor.publicToken ?? file.publicToken}`;
    await updateItem(ctx, successor, inherited, -(await dropOldVersions(ctx, successor)));
}
