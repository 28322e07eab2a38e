import {hash} from 'node:crypto';
import {FolderNode} from './folder.js';
import {listMounts} from './mounts.js';

export class RootNode extends FolderNode {
    #mounts;

    get href() {
        return this.place;
    }

    #listMounts() {
        return (this.#mounts ??= listMounts(this.ctx, this.actor, this.item));
    }

    // Mounts come and go without a change to the drive, so a token holds only as long as they stay the same.
    async #mountsMark() {
        const mounts = (await this.#listMounts()).map(({id, name}) => id + name);
        return `${hash('sha256', mounts.join('/')).slice(0, 16)}.`;
    }

    async entries() {
        return [...(await super.entries()), ...(await this.#listMounts())];
    }

    async syncState() {
        return (await this.#mountsMark()) + super.syncState();
    }

    async changesSince(state) {
        const mark = await this.#mountsMark();
        return state.startsWith(mark) ? super.changesSince(state.slice(mark.length)) : null;
    }
}
