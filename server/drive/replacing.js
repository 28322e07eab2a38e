import sql from 'sql-template-tag';
import {forbidden} from '../../common/errors.js';
import {pathIdsOf} from './items.js';
import {requireUnlocked} from './lockRules.js';
import {putInTrash} from './trash.js';
import {addVersion, readVersion} from './versions.js';

/**
 * Deals with what is `inTheWay` of an item that is moved or copied over it. A file takes the other file's content as
 * a new version, and so keeps its history, labels and link when an editor saves by renaming. Anything else goes to
 * the trash.
 * @returns {Promise<boolean>} whether the item has arrived with that
 */
export async function replaceWith(ctx, actor, inTheWay, item, guard) {
    if ((await pathIdsOf(ctx, item)).includes(inTheWay.id)) {
        throw forbidden('into_itself', 'This would replace a folder with something that is inside it.');
    }
    await requireUnlocked(ctx, actor, inTheWay, guard, {deep: true});
    if (inTheWay.isFolder || item.isFolder) {
        await putInTrash(ctx, inTheWay);
        return false;
    }
    await addVersion(ctx, inTheWay, {
        mime: item.mime,
        content: await readVersion(ctx, item),
        modifiedAt: item.modifiedAt,
    });
    await ctx.db.run(sql`update drive_items set properties = ${item.properties} where id = ${inTheWay.id}`);
    return true;
}
