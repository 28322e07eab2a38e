// Shared folders appear at the top of the user's drive as "Folder (Workspace)". These are called mounts.
import {listEntries} from '../../drive/contents.js';
import {listSharedFolders} from '../../drive/sharedFolders.js';
import {rightName} from '../../workspaces/rights.js';

export const MOUNT_NAME = /\)$/;

/** Where two would have one name, or the user has it for something of their own, the start of the id is added. */
export async function listMounts(ctx, actor, root) {
    const [shared, own] = await Promise.all([listSharedFolders(ctx, actor), listEntries(ctx, root)]);
    const nameOf = ({name, workspaceName}, mark = '') => `${name} (${workspaceName.replaceAll('/', '-')}${mark})`;
    const names = [...shared.map((folder) => nameOf(folder)), ...own.map(({name}) => name)];
    return shared.map((folder) => {
        const isUnique = names.indexOf(nameOf(folder)) === names.lastIndexOf(nameOf(folder));
        const name = nameOf(folder, isUnique ? '' : ` ${folder.id.slice(0, 8)}`);
        return {...folder, name, right: rightName(folder.level), isMount: true};
    });
}
