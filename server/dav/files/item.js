import {forbidden, invalid} from '../../../common/errors.js';
import {propertiesOf} from '../../drive/contents.js';
import {copyItem} from '../../drive/copy.js';
import {annotateItem} from '../../drive/details.js';
import {covers} from '../../drive/lockRules.js';
import {lockItem, refreshLock, unlockItem} from '../../drive/locks.js';
import {moveItem} from '../../drive/move.js';
import {trashItem} from '../../drive/trash.js';
import {describeLocks, SUPPORTED_LOCKS} from '../locks.js';
import {COMMON_PROPERTIES, DavNode} from '../node.js';
import {encodeSegment} from '../paths.js';

const WINDOWS_TIME = '{urn:schemas-microsoft-com:}Win32LastModifiedTime';

export const ITEM_PROPERTIES = {
    ...COMMON_PROPERTIES,
    'D:creationdate': ({item}) => item.createdAt.toISOString().replace(/\.\d+/, ''),
    'D:supportedlock': () => SUPPORTED_LOCKS,
    'D:lockdiscovery': ({ctx, locks}) => describeLocks(ctx, locks),
    [WINDOWS_TIME]: COMMON_PROPERTIES['D:getlastmodified'],
};

/** A time as Explorer gives it, or in seconds as rclone does. */
export function clientTime(text = '') {
    const time = new Date(/^-?[\d.]+$/.test(text) ? Number(text) * 1000 : text);
    const year = time.getUTCFullYear();
    if (!(year > 1600 && year < 10_000)) throw invalid('bad_time', 'The modification time cannot be read.');
    return time;
}

const setTime = (element) => ({modifiedAt: element && clientTime(element.text.trim())});
const SETTABLE = {[WINDOWS_TIME]: setTime, 'D:lastmodified': setTime};

/** What files and folders have in common. */
export class ItemNode extends DavNode {
    /** @param {{place: string, right: string, nearLocks: object[]}} where `place` is the address of its folder */
    constructor(session, item, {place, right, nearLocks}) {
        super(session);
        this.item = item;
        this.place = place;
        this.right = right;
        this.nearLocks = nearLocks;
    }

    get href() {
        return this.place + encodeSegment(this.item.name) + (this.item.isFolder ? '/' : '');
    }

    get displayName() {
        return this.item.name;
    }

    get modifiedAt() {
        return this.item.modifiedAt;
    }

    get properties() {
        return ITEM_PROPERTIES;
    }

    get settable() {
        return SETTABLE;
    }

    /** Where a copy or a move to this address puts its item. */
    get slot() {
        this.#refuseMount();
        if (!this.item.parentId) throw forbidden('forbidden', 'The drive itself cannot be replaced.');
        return {folderId: this.item.parentId, name: this.item.name};
    }

    // Otherwise a client that mirrors a local folder to the top of the drive would delete the team's folders.
    #refuseMount() {
        if (this.item.isMount) throw forbidden('shared_folder', 'Rename, move or delete a shared folder in the app.');
    }

    deadProperties() {
        return propertiesOf(this.ctx, this.item);
    }

    patch({fields, dead}, guard) {
        return annotateItem(this.ctx, this.actor, this.item.id, {...fields, properties: dead}, guard);
    }

    remove(request, guard) {
        this.#refuseMount();
        return trashItem(this.ctx, this.actor, this.item.id, guard);
    }

    #transfer(carry, {slot}, {deep, replace}, guard) {
        if (!slot) throw forbidden('wrong_place', 'Files and folders can only go into the drive.');
        const onConflict = replace ? 'replace' : 'refuse';
        return carry(this.ctx, this.actor, this.item.id, {...slot, deep, onConflict}, guard);
    }

    copyTo(...args) {
        return this.#transfer(copyItem, ...args);
    }

    moveTo(...args) {
        this.#refuseMount();
        return this.#transfer(moveItem, ...args);
    }

    #rooted(lock) {
        const folders = this.place.split('/').slice(0, -lock.height);
        return {...lock, rootHref: lock.height > 0 && folders.length > 3 ? `${folders.join('/')}/` : this.href};
    }

    get locks() {
        return this.nearLocks.filter(covers).map((lock) => this.#rooted(lock));
    }

    async lock(wish) {
        return this.#rooted(await lockItem(this.ctx, this.actor, this.item.id, wish));
    }

    async refreshLock(token, duration) {
        const expiresAt = await refreshLock(this.ctx, this.actor, this.item, token, duration);
        return {...this.locks.find((lock) => lock.token === token), expiresAt};
    }

    unlock(token) {
        return unlockItem(this.ctx, this.actor, this.item, token);
    }
}
