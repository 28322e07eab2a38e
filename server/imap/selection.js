import {indexAfterChange, readFolder} from '../mail/openFolders/indexes.js';
import {concatenate, firstAtLeast, keep, without} from '../mail/openFolders/sortedLists.js';
import {Hangup} from '../net/input.js';
import {bad, no} from './failures.js';
import {flagItems} from './fetch/items.js';
import {respond} from './fetch/respond.js';
import {EVERY_FLAG, formatFlags} from './flags.js';
import {formatSet, resolveSet} from './syntax/sequenceSet.js';

/**
 * A selected folder as one client knows it. That may lag behind the folder's index, and the `report` methods tell
 * the client the difference. No index is kept between commands, so an idle connection holds only its UIDs.
 */
export class Selection {
    #session;
    /** The client's message number n has the UID at n - 1. While it is up to date, this is the index's own memory. */
    #uids;
    #uidNext;
    /** The changes up to which the client has heard of all flags, and of all removals. */
    #flagsChange;
    #removalsChange;
    /** The client has not had a chance to ask for the flags of messages from this UID on. */
    #flagsUidNext;
    #flagList;
    #listed = {};

    constructor(session, folder, index, isReadOnly) {
        this.#session = session;
        this.folder = folder;
        this.isReadOnly = isReadOnly;
        this.#uids = index.uids;
        this.#uidNext = this.#flagsUidNext = index.uidNext;
        this.#flagsChange = this.#removalsChange = index.change;
    }

    requireWritable() {
        if (this.isReadOnly) throw no('NOPERM', 'This folder is open for reading only.');
    }

    /** The folder's `index` as it is now, and the actor's `right`. */
    read() {
        return readFolder(this.#session.ctx, this.#session.actor, this.folder.id);
    }

    /** The known UIDs that a set names, ascending. With `lenient`, a number past the last message names nothing. */
    uidsIn(set, {byUid, lenient = byUid}) {
        const known = this.#uids;
        const ranges = resolveSet(set, byUid ? (known.at(-1) ?? 0) : known.length);
        if (!lenient && (known.length === 0 || ranges.at(-1)[1] > known.length)) throw bad('There is no such message.');

        const boundary = (number) => (byUid ? firstAtLeast(known, number) : Math.max(number - 1, 0));
        const runs = ranges.map(([from, to]) => known.subarray(boundary(from), boundary(to + 1)));
        return runs.length === 1 ? runs[0] : concatenate(runs);
    }

    /** Returns the function from a known message's position in `index` to the client's number for it. */
    numbering(index) {
        if (this.#uids.buffer === index.uids.buffer) return (position) => position + 1;
        return (position) => this.numberOf(index.uids[position]);
    }

    numberOf(uid) {
        return firstAtLeast(this.#uids, uid) + 1;
    }

    isOneChangeBehind(index) {
        return index.change === this.#flagsChange + 1;
    }

    /** How many of the index's first messages the client knows of. */
    #knownCount(index) {
        return firstAtLeast(index.uids, this.#uidNext);
    }

    reportFlagList({labelNames}) {
        if (labelNames === this.#listed.labelNames && labelNames.size === this.#listed.count) return;
        this.#listed = {labelNames, count: labelNames.size};
        const flagList = formatFlags(EVERY_FLAG, [...labelNames]);
        if (flagList === this.#flagList) return;
        this.#flagList = flagList;
        this.#session.untagged(`FLAGS (${flagList})`);
        this.#session.untagged(
            `OK [PERMANENTFLAGS (${this.isReadOnly ? '' : `${flagList} \\*`})] Flags that are kept.`,
        );
    }

    /** The response code that names the last change of which, and before which, the client has heard everything. */
    get settledChange() {
        return `[HIGHESTMODSEQ ${Math.min(this.#flagsChange, this.#removalsChange)}]`;
    }

    reportSettledChange() {
        this.#session.untagged(`OK ${this.settledChange} Resume from here.`);
    }

    /** Tells of new messages and new keywords, which may be done at any time. */
    reportArrivals(index) {
        this.reportFlagList(index);
        const knownCount = this.#knownCount(index);
        this.#uidNext = index.uidNext;
        if (knownCount === index.count) return;
        const isUpToDate = knownCount === this.#uids.length;
        this.#uids = isUpToDate ? index.uids : concatenate([this.#uids, index.uids.subarray(knownCount)]);
        this.#session.untagged(`${this.#uids.length} EXISTS`);
    }

    async reportRemovals(index) {
        const session = this.#session;
        const known = this.#uids;
        const kept = (this.#uids = index.uids.subarray(0, this.#knownCount(index)));
        this.#removalsChange = index.change;

        const places = [];
        for (let at = 0; places.length < known.length - kept.length; at++) {
            if (known[at] !== kept[at - places.length]) places.push(at);
        }
        if (places.length === 0) return;
        if (session.qresync) return session.untagged(`VANISHED ${formatSet(places.map((at) => known[at]))}`);
        for (const at of places.reverse()) {
            session.untagged(`${at + 1} EXPUNGE`);
            if (session.connection.output.isFull) await session.connection.flush();
        }
    }

    async #reportFlags(index, told) {
        if (index.change === this.#flagsChange) return;
        const known = keep(index.changedSince(this.#flagsChange), (at) => index.uids[at] < this.#flagsUidNext);
        this.#flagsChange = index.change;
        this.#flagsUidNext = index.uidNext;
        await respond(this.#session, index, without(known, told), flagItems(this.#session, {withUid: true}));
    }

    /**
     * Tells the client all that it has not heard yet.
     * @param {boolean} options.keepNumbers holds removals back for a later command
     * @param {Int32Array} options.told the positions of messages whose flags need not be sent again
     */
    async report(index, {keepNumbers = false, told = []} = {}) {
        const holdsBack = keepNumbers && this.#knownCount(index) < this.#uids.length;
        this.reportFlagList(index);
        if (!holdsBack) await this.reportRemovals(index);
        await this.#reportFlags(index, told);
        this.reportArrivals(index);
        // RFC 7162 §3.2: or a client that lost the connection now would resume past the removals.
        if (holdsBack && this.#session.qresync) this.reportSettledChange();
    }

    /** Reads and reports. IMAP has no way to say that the selected folder is gone, except to hang up. */
    async catchUp() {
        const {index} = await this.read().catch((error) => {
            throw error.status === 404 ? new Hangup('The folder was deleted, or is no longer shared with you.') : error;
        });
        await this.report(index);
    }

    /**
     * As `catchUp`, but it cannot fail: the client would take that for a failure of its change, and repeat it.
     * @param {number} [change] its number, where that is known
     */
    async catchUpAfterChange(change) {
        const index = await indexAfterChange(this.#session.ctx, this.folder.id, change).catch(() => null);
        if (index) await this.report(index);
    }
}
