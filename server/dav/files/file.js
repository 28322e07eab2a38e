import {createFolder} from '../../drive/folders.js';
import {lockNewFile} from '../../drive/locks.js';
import {readFile} from '../../drive/versions.js';
import {notAllowed, violated} from '../errors.js';
import {Vacancy} from '../node.js';
import {encodeSegment} from '../paths.js';
import {ITEM_PROPERTIES, ItemNode} from './item.js';
import {putFile} from './upload.js';

export class FileNode extends ItemNode {
    get source() {
        return this.nearLocks.length === 0 ? this.item : null;
    }

    get etag() {
        return this.item.etag;
    }

    get size() {
        return this.item.size;
    }

    get mediaType() {
        return this.item.mime;
    }

    open() {
        return readFile(this.ctx, this.item);
    }

    put(request, guard) {
        // A file has the rights, drive and key of its folder.
        const folder = {...this.item, id: this.item.parentId};
        return putFile(this, folder, this.item.name, request, guard);
    }
}

/** A name that is free in a folder. */
export class ItemVacancy extends Vacancy {
    constructor(parent, name) {
        super(parent);
        this.folder = parent.item;
        this.right = parent.right;
        this.href = parent.href + encodeSegment(name);
        this.slot = {folderId: parent.item.id, name};
        this.inheritedLocks = parent.locks.filter(({deep}) => deep);
    }

    get properties() {
        return ITEM_PROPERTIES;
    }

    get locks() {
        return this.inheritedLocks;
    }

    put(request, guard) {
        return putFile(this, this.folder, this.slot.name, request, guard);
    }

    async makeCollection({types, dead}, guard) {
        if (types.length > 0) throw violated(403, 'D:valid-resourcetype', 'The drive holds only plain folders.');
        const {folderId: parentId, name} = this.slot;
        // Clients that upload in parallel make the same folder at once, and take only 405 to mean that it is there.
        await createFolder(this.ctx, this.actor, {parentId, name, properties: dead}, guard).catch((error) => {
            throw error.code === 'file_name_taken' ? notAllowed() : error;
        });
    }

    async lock(wish, guard) {
        const {folderId, name} = this.slot;
        return {...(await lockNewFile(this.ctx, this.actor, folderId, {...wish, name}, guard)), rootHref: this.href};
    }
}
