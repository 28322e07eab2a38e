import {storageOfResource} from '../../accounts/quota.js';
import {changeIn, entryChangesSince, folderState, listEntries} from '../../drive/contents.js';
import {requireRight} from '../../workspaces/rights.js';
import {privilegesOf} from '../node.js';
import {syncReport} from '../syncReport.js';
import {FileNode} from './file.js';
import {ITEM_PROPERTIES, ItemNode} from './item.js';

// RFC 4331.
const quota = (read) => async (node) => String(read(await storageOfResource(node.ctx, node.item.driveId)));
const FOLDER_PROPERTIES = {
    ...ITEM_PROPERTIES,
    'D:quota-used-bytes': quota(({usedBytes}) => usedBytes),
    'D:quota-available-bytes': quota(({usedBytes, quotaBytes}) => Math.max(quotaBytes - usedBytes, 0)),
};
const REPORTS = {'D:sync-collection': syncReport};

export class FolderNode extends ItemNode {
    nests = true;

    get types() {
        return ['D:collection'];
    }

    get properties() {
        return FOLDER_PROPERTIES;
    }

    get reports() {
        return REPORTS;
    }

    /** In a listing a folder has its parent's right, which a grant of its own may exceed. */
    async privileges() {
        const {right} = this.right === 'read' ? await requireRight(this.ctx, this.actor, this.item.id, 'read') : this;
        return privilegesOf(right);
    }

    entries() {
        return listEntries(this.ctx, this.item);
    }

    #locksNear({id}) {
        if (this.nearLocks.length === 0) return this.nearLocks;
        const reaches = (lock) => lock.height < -1 || (lock.height === -1 ? lock.itemId === id : lock.deep);
        return this.nearLocks.filter(reaches).map((lock) => ({...lock, height: lock.height + 1}));
    }

    async *nodesOf(entries) {
        const {href: place, right} = this;
        const {driveId, driveChange} = this.item;
        yield entries.map((entry) => {
            if (entry.isMount) return new FolderNode(this, entry, {place, right: entry.right, nearLocks: []});
            const where = {place, right, nearLocks: this.#locksNear(entry)};
            return entry.isFolder
                ? new FolderNode(this, {...entry, driveId, driveChange}, where)
                : new FileNode(this, entry, where);
        });
    }

    syncState() {
        return folderState(this.item);
    }

    changesSince(state) {
        return entryChangesSince(this.ctx, this.item, changeIn(this.item, state));
    }
}
