import {removedSince} from '../storage/changes.js';
import {formatRanges, intersectRanges, resolveSet, toRanges} from './syntax/sequenceSet.js';

function gapsOf({uids, uidNext}) {
    const gaps = [];
    let expected = 1;
    for (const [from, to] of [...toRanges(uids), [uidNext]]) {
        if (from > expected) gaps.push([expected, from - 1]);
        expected = to + 1;
    }
    return gaps;
}

/** Tells which UIDs of a set were removed after a change. If that is too long ago, it names all that are gone. */
export async function reportVanishedEarlier(session, index, set, since) {
    const removed = await removedSince(session.ctx, index.id, since);
    const uids = removed?.filter(({change}) => change <= index.change).map(({key}) => key);
    const gone = uids ? toRanges(new Int32Array(uids).sort()) : gapsOf(index);
    // RFC 7162 §3.2.6: here `*` is the last UID given out, which may itself be gone.
    const vanished = intersectRanges(gone, resolveSet(set, index.uidNext - 1));
    if (vanished.length > 0) session.untagged(`VANISHED (EARLIER) ${formatRanges(vanished)}`);
}
