import {LRUCache} from 'lru-cache';
import {MAIL_CACHE_MEMORY} from '../../common/limits.js';
import {folderName} from '../../common/mail/schemas.js';
import {createFolder} from '../mail/mailboxes/folders.js';
import {findReadableFolders, listReadableFolders} from '../mail/openFolders/folderList.js';
import {no} from './failures.js';
import {decodeUtf7, encodeUtf7, formatString} from './syntax/strings.js';

export const SHARED_PREFIX = 'Shared';
const NODE_BYTES = 1000;

// As in the app, names that differ only in case or in how an accent is spelled are the same name.
export const pathKey = (path) => path.normalize().toLowerCase();

export const formatPath = (path) => (path === 'INBOX' ? path : formatString(encodeUtf7(path)));

export async function readPath(reader) {
    const path = decodeUtf7(await reader.space().string());
    if (path === null) throw no('CANNOT', 'A folder name must be in modified UTF-7; write "&" as "&-".');
    return path;
}

const createLastTrees = () =>
    new LRUCache({
        maxSize: MAIL_CACHE_MEMORY.folders,
        sizeCalculation: (tree) => tree.nodes.reduce((bytes, {path}) => bytes + NODE_BYTES + 4 * path.length, 0),
    });

/**
 * The actor's folders by path: their own at the top, and each shared mailbox's under `Shared/ADDRESS/`.
 * A node is `{path, folder, mailboxId, children}`. The levels above a shared mailbox's folders have no `folder`.
 */
export class FolderTree {
    #nodes = new Map();
    #root = {children: []};
    #byId;

    static async load({ctx, actor}, options) {
        const tree = new FolderTree(await listReadableFolders(ctx, actor, options));
        ctx.once(createLastTrees).set(actor.id, tree);
        return tree;
    }

    /**
     * As `requireFolder` of a loaded tree. Clients go through thousands of folders one by one, so this first reads
     * only those that the path led through last time, and sees whether it still does.
     */
    static async loadFolder({ctx, actor}, path, {responseCode, ...options} = {}) {
        const ids = ctx.once(createLastTrees).get(actor.id)?.#idsAlong(path) ?? [];
        const few = ids.length > 0 && new FolderTree(await findReadableFolders(ctx, actor, ids, options)).find(path);
        return few?.folder ?? (await FolderTree.load({ctx, actor}, options)).requireFolder(path, responseCode);
    }

    constructor(folders) {
        const byId = (this.#byId = new Map(folders.map((folder) => [folder.id, folder])));
        const place = (folder) => {
            const {parentId, mailboxId, sharedAddress} = folder;
            const parent = parentId ? place(byId.get(parentId)) : this.#topOf(sharedAddress, mailboxId);
            return this.#nodeAt(parent, folder.system === 'inbox' ? 'INBOX' : folder.name, {folder, mailboxId});
        };
        // One of only a few folders may have been moved out from under the others.
        if (folders.every(({parentId}) => !parentId || byId.has(parentId))) folders.forEach(place);
    }

    #idsAlong(path) {
        const ids = [];
        for (let folder = this.find(path)?.folder; folder; folder = this.#byId.get(folder.parentId))
            ids.push(folder.id);
        return ids;
    }

    #topOf(sharedAddress, mailboxId) {
        if (!sharedAddress) return Object.assign(this.#root, {mailboxId});
        return this.#nodeAt(this.#nodeAt(this.#root, SHARED_PREFIX), sharedAddress, {mailboxId});
    }

    #nodeAt(parent, name, fields) {
        const path = parent === this.#root ? name : `${parent.path}/${name}`;
        let node = this.find(path);
        if (!node) {
            node = {path, children: []};
            parent.children.push(node);
            this.#nodes.set(pathKey(path), node);
        }
        return Object.assign(node, fields);
    }

    get nodes() {
        return [...this.#nodes.values()];
    }

    find(path) {
        return this.#nodes.get(pathKey(path));
    }

    /** @param {string} responseCode what the client is told if there is no such folder */
    requireFolder(path, responseCode = 'NONEXISTENT') {
        const folder = this.find(path)?.folder;
        if (!folder) throw no(responseCode, 'There is no such folder.');
        return folder;
    }

    /** Where a new path would go: its `mailboxId`, its nearest folder's `parentId`, and the `names` still to make. */
    locateNew(path) {
        // RFC 3501 §6.3.3: a delimiter at the end only announces children.
        const names = path.replace(/\/$/, '').split('/');
        let nearest = this.#root;
        for (let node; names.length > 0; nearest = node, names.shift()) {
            node = this.find(nearest === this.#root ? names[0] : `${nearest.path}/${names[0]}`);
            if (!node) break;
        }
        if (names.length === 0) throw no('ALREADYEXISTS', 'A folder with this name exists already.');
        if (!nearest.mailboxId) throw no('NOPERM', 'Shared mailboxes are made in the app.');
        if (names.some((name) => folderName.safeParse(name).data?.normalize() !== name.normalize())) {
            throw no('CANNOT', 'A folder name cannot be empty or very long, or start or end with a space.');
        }
        return {mailboxId: nearest.mailboxId, parentId: nearest.folder?.id ?? null, names};
    }
}

/** Makes each of `names` inside the one before it, and returns the id of the last. */
export async function createChain(ctx, actor, {mailboxId, parentId, names}) {
    let id = parentId;
    for (const name of names) ({id} = await createFolder(ctx, actor, mailboxId, {name, parentId: id}));
    return id;
}
