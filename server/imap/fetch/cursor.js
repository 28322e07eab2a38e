import {STRUCTURE} from '../../mail/openFolders/views.js';

/** The message being answered, as items see it. One cursor moves through a whole FETCH. */
export class Cursor {
    position = 0;
    #values = [];
    #index;
    #views;
    #structure;

    constructor(index, views) {
        this.#index = index;
        this.#views = views;
    }

    /** @returns {boolean} false if the message was deleted before it could be read */
    moveTo(position, lists, at) {
        this.position = position;
        this.#structure = null;
        for (let view = 0; view < lists.length; view++) {
            if ((this.#values[view] = lists[view][at]) === undefined) return false;
        }
        return true;
    }

    get(view) {
        return this.#values[this.#views.indexOf(view)];
    }
    get structure() {
        return (this.#structure ??= JSON.parse(this.get(STRUCTURE)));
    }
    get uid() {
        return this.#index.uids[this.position];
    }
    get flags() {
        return this.#index.flags[this.position];
    }
    get labelNames() {
        return this.#index.labels.get(this.uid);
    }
    get change() {
        return this.#index.changes[this.position];
    }
    get size() {
        return this.#index.sizes[this.position];
    }
    get receivedAt() {
        return this.#index.receivedAt[this.position];
    }
}
