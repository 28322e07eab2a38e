import {SEEN} from '../store/flagBits.js';
import {countTo, firstAtLeast} from './sortedLists.js';

const COLUMNS = {
    uids: Int32Array,
    flags: Int32Array,
    sizes: Int32Array,
    changes: Float64Array,
    contentIds: Float64Array,
    receivedAt: Float64Array,
};
const RECORD_BYTES = 36;
const LABELLED_BYTES = 60;

/** The column without the ascending `dropped` positions, and with `added` new ones at its end. */
function resize(column, dropped, added) {
    const Type = column.constructor;
    const length = column.length - dropped.length + added;
    const fits = dropped.length === 0 && length * Type.BYTES_PER_ELEMENT <= column.buffer.byteLength;
    if (fits) return new Type(column.buffer, 0, length);

    const resized = new Type(length + (length >> 3) + 16).subarray(0, length);
    let from = 0;
    for (const [earlier, position] of [...dropped, column.length].entries()) {
        if (position > from) resized.set(column.subarray(from, position), from - earlier);
        from = position + 1;
    }
    return resized;
}

/** Returns a function that gives one and the same list for all equal ones. */
function listSharer() {
    const lists = new Map();
    return (names) => {
        const key = names.join('\n');
        if (!lists.has(key)) lists.set(key, names);
        return lists.get(key);
    };
}

/**
 * A folder as of one change: a typed array for each of COLUMNS, in UID order. A message's place in them is its
 * position. An index never gains or loses a message, so a command can work on one while the folder moves on;
 * only flags and labels may run ahead, since a later index shares its memory.
 */
export class FolderIndex {
    change = 0;
    uidNext = 1;
    /** The names of each labelled message's labels, by UID. */
    labels = new Map();
    /** Every label name that has been seen here. */
    labelNames = new Set();

    constructor(id) {
        this.id = id;
        for (const [name, Type] of Object.entries(COLUMNS)) this[name] = new Type(0);
    }

    get count() {
        return this.uids.length;
    }

    get bytesHeld() {
        return (this.uids.buffer.byteLength / 4) * RECORD_BYTES + this.labels.size * LABELLED_BYTES;
    }

    /** -1 if there is no such message. */
    positionOf(uid) {
        const position = firstAtLeast(this.uids, uid);
        return this.uids[position] === uid ? position : -1;
    }

    #positionAfter(position, uid) {
        return this.uids[position + 1] === uid ? position + 1 : this.positionOf(uid);
    }

    /** The positions of those of the ascending `uids` that are here. */
    positionsOf(uids) {
        if (uids.buffer === this.uids.buffer) {
            const first = uids.byteOffset / uids.BYTES_PER_ELEMENT;
            return countTo(this.count).subarray(first, first + uids.length);
        }
        const positions = new Int32Array(uids.length);
        let count = 0;
        for (let at = 0, position = -1; at < uids.length; at++) {
            position = this.#positionAfter(position, uids[at]);
            if (position >= 0) positions[count++] = position;
        }
        return positions.subarray(0, count);
    }

    /** The positions of the messages that arrived or changed after `change`. */
    changedSince(change) {
        const {changes} = this;
        const positions = [];
        for (let at = 0; at < changes.length; at++) if (changes[at] > change) positions.push(at);
        return new Int32Array(positions);
    }

    #copy(fields) {
        return Object.assign(new FolderIndex(this.id), this, fields);
    }

    #resized(fields, dropped, added) {
        const next = this.#copy(fields);
        for (const name of Object.keys(COLUMNS)) next[name] = resize(this[name], dropped, added);
        return next;
    }

    /**
     * The next index. Only the newest index of a folder may be advanced.
     * @param {Buffer} delta.records the new and changed messages in UID order, as big-endian COLUMNS
     * @param {Record<number, string[]>} delta.labels the label names of those that have any
     * @param {{change, uids, flags}[]} delta.unwritten flags that may be newer than those of the records
     */
    advance({change, uidNext, records, labels, removedUids, unwritten}) {
        const dropped = this.positionsOf(new Int32Array(removedUids).sort());
        let added = 0;
        for (let at = 0; at < records.length; at += RECORD_BYTES) if (records.readInt32BE(at) >= this.uidNext) added++;

        const next = this.#resized({change, uidNext}, dropped, added);
        for (const uid of removedUids) next.labels.delete(uid);

        const share = listSharer();
        // From the last to the first, so that the new UIDs are in place before any other is looked up.
        for (let at = records.length - RECORD_BYTES, end = next.count; at >= 0; at -= RECORD_BYTES) {
            const uid = records.readInt32BE(at);
            next.#put(
                uid >= this.uidNext ? --end : next.positionOf(uid),
                records,
                at,
                labels[uid] && share(labels[uid]),
            );
        }
        for (const flags of unwritten) next.#putFlags(flags);
        return next;
    }

    #put(position, records, at, labelNames) {
        const uid = (this.uids[position] = records.readInt32BE(at));
        this.flags[position] = records.readInt32BE(at + 4);
        this.sizes[position] = records.readInt32BE(at + 8);
        this.changes[position] = records.readDoubleBE(at + 12);
        this.contentIds[position] = records.readDoubleBE(at + 20);
        this.receivedAt[position] = records.readDoubleBE(at + 28);
        if (labelNames) this.labels.set(uid, labelNames);
        else this.labels.delete(uid);
        labelNames?.forEach((name) => this.labelNames.add(name));
    }

    /** As `advance`, where the next change is known to have only added messages without labels: a list for each column. */
    advanceArrivals({uids, ...columns}) {
        const next = this.#resized({change: this.change + 1, uidNext: uids.at(-1) + 1}, [], uids.length);
        for (const [name, values] of Object.entries({uids, ...columns})) next[name].set(values, this.count);
        next.changes.fill(next.change, this.count);
        return next;
    }

    /** As `advance`, where the next change is known to have only removed messages. */
    advanceRemovals(removedUids) {
        return this.advance({change: this.change + 1, uidNext: this.uidNext, records: [], removedUids, unwritten: []});
    }

    /** What adding and removing flags would do: the `uids` that would differ, their `flags`, and how many more `unread`. */
    planFlags(uids, {add = 0, remove = 0, unchangedSince = Infinity}) {
        const {flags, changes} = this;
        const positions = this.positionsOf(uids);
        const [changedUids, newFlags] = [new Int32Array(uids.length), new Int32Array(uids.length)];
        let [count, unread] = [0, 0];
        for (let place = 0; place < positions.length; place++) {
            const at = positions[place];
            const after = (flags[at] & ~remove) | add;
            if (after === flags[at] || changes[at] > unchangedSince) continue;
            unread += Boolean(flags[at] & SEEN) - Boolean(after & SEEN);
            changedUids[count] = this.uids[at];
            newFlags[count++] = after;
        }
        return {uids: changedUids.subarray(0, count), flags: newFlags.subarray(0, count), unread};
    }

    #putFlags({change, uids, flags}) {
        for (let at = 0, position = -1; at < uids.length; at++) {
            position = this.#positionAfter(position, uids[at]);
            if (position < 0 || this.changes[position] > change) continue;
            this.flags[position] = flags[at];
            this.changes[position] = change;
        }
    }

    /** As `advance`, where the next change is known to have done nothing but what `planFlags` gave. */
    advanceFlags({uids, flags}) {
        const next = this.#copy({change: this.change + 1});
        next.#putFlags({change: next.change, uids, flags});
        return next;
    }
}
