import {openPath} from '../../drive/items.js';
import {locksAround} from '../../drive/lockRules.js';
import {Vacancy} from '../node.js';
import {encodeSegment, homeHref} from '../paths.js';
import {FileNode, ItemVacancy} from './file.js';
import {FolderNode} from './folder.js';
import {listMounts, MOUNT_NAME} from './mounts.js';
import {RootNode} from './root.js';

/** The user's own item always wins, so only a name that they do not use can lead to a shared folder. */
async function follow({ctx, actor}, names) {
    const own = await openPath(ctx, actor, 'root', names);
    if (own.steps > 0 || !MOUNT_NAME.test(names[0])) return own;
    const mount = (await listMounts(ctx, actor, own)).find(({name}) => name === names[0]);
    if (!mount) return own;
    const shared = await openPath(ctx, actor, mount.id, names.slice(1));
    return {...shared, steps: shared.steps + 1, ...(shared.steps === 0 && {name: mount.name, isMount: true})};
}

async function resolve(session, names) {
    const item = await follow(session, names);
    const missing = names.length - item.steps;
    if (missing > 1 || (missing === 1 && !item.isFolder)) return new Vacancy(session);

    const folders = names.slice(0, Math.max(item.steps - 1, 0));
    const place = homeHref('files', session.actor) + folders.map((name) => `${encodeSegment(name)}/`).join('');
    const Node = item.steps === 0 ? RootNode : item.isFolder ? FolderNode : FileNode;
    const node = new Node(session, item, {place, right: item.right, nearLocks: await locksAround(session.ctx, item)});
    return missing === 0 ? node : new ItemVacancy(node, names.at(-1));
}

export default {segment: 'files', compliance: ['2'], resolve};
