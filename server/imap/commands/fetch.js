// RFC 3501 §6.4.5, with CHANGEDSINCE and VANISHED as in RFC 7162 §3.1.4 and §3.2.6.
import {allows} from '../../../common/workspaces/rights.js';
import {storeFlags} from '../../mail/openFolders/indexes.js';
import {firstAtLeast, isAmong, keep, without} from '../../mail/openFolders/sortedLists.js';
import {SEEN} from '../../mail/store/flagBits.js';
import {bad} from '../failures.js';
import {flagItems, FLAGS, MODSEQ, readItems, UID} from '../fetch/items.js';
import {respond} from '../fetch/respond.js';
import {readSet} from '../syntax/sequenceSet.js';
import {reportVanishedEarlier} from '../vanished.js';

const distinct = (items) => [...new Map(items.map((item) => [item.label, item])).values()];

function readModifier(reader) {
    const isVanished = reader.word(['CHANGEDSINCE', 'VANISHED']) === 'VANISHED';
    return isVanished ? {vanished: true} : {changedSince: reader.space().number()};
}

function completeItems(session, {items, byUid, changedSince}) {
    const wantsChanges = changedSince !== undefined || items.includes(MODSEQ);
    if (wantsChanges) session.enableCondstore();
    return distinct([...(byUid ? [UID] : []), ...items, ...(wantsChanges ? [MODSEQ] : [])]);
}

function positionsOf(index, uids, changedSince) {
    const positions = index.positionsOf(uids);
    return changedSince ? keep(positions, (at) => index.changes[at] > changedSince) : positions;
}

// RFC 2180 §4.1.3: a client that lists UIDs and flags gets no holes where others have removed messages.
async function respondAroundGone(session, index, uids, items) {
    let rest = uids;
    for (const uid of without(uids, index.uids)) {
        const place = firstAtLeast(rest, uid);
        await respond(session, index, index.positionsOf(rest.subarray(0, place)), items);
        const answers = items.map((item) => (item === UID ? `UID ${uid}` : 'FLAGS (\\Deleted)'));
        session.untagged(`${session.selection.numberOf(uid)} FETCH (${answers.join(' ')})`);
        await session.connection.flushIfFull();
        rest = rest.subarray(place + 1);
    }
    await respond(session, index, index.positionsOf(rest), items);
}

export default {
    state: 'selected',
    takesUids: true,

    async parse(reader) {
        const set = readSet(reader.space());
        const items = await readItems(reader.space());
        return Object.assign({set, items}, ...(reader.atEnd ? [] : await reader.space().list(readModifier)));
    },

    async run(session, request) {
        const {ctx, actor, selection} = session;
        const {set, byUid, changedSince, vanished} = request;
        if (vanished && !(byUid && session.qresync && changedSince !== undefined)) {
            throw bad('VANISHED needs UID FETCH, CHANGEDSINCE and ENABLE QRESYNC.');
        }
        const items = completeItems(session, request);
        const opened = await selection.read();
        let {index} = opened;
        if (byUid) await selection.reportRemovals(index);
        selection.reportArrivals(index);
        const uids = selection.uidsIn(set, {byUid});
        if (vanished) await reportVanishedEarlier(session, index, set, changedSince);

        let marked = [];
        if (request.items.some((item) => item.marksSeen) && !selection.isReadOnly && allows(opened.right, 'write')) {
            const unseen = keep(positionsOf(index, uids, changedSince), (at) => !(index.flags[at] & SEEN));
            const unseenUids = unseen.map((at) => index.uids[at]);
            if (unseen.length > 0) ({index} = await storeFlags(ctx, actor, index.id, unseenUids, {add: SEEN}));
            marked = index.positionsOf(unseenUids);
        }

        const positions = positionsOf(index, uids, changedSince);
        const withFlags = distinct([...flagItems(session, {withUid: byUid}), ...items]);
        const someAreGone = !changedSince && positions.length < uids.length;
        if (someAreGone && items.every((item) => item === UID || item === FLAGS)) {
            await respondAroundGone(session, index, uids, items);
        } else if (marked.length === 0) {
            await respond(session, index, positions, items);
        } else {
            const isMarked = isAmong(marked);
            await respond(session, index, positions, items, (at) => (isMarked(at) ? withFlags : items));
        }

        const told = withFlags.length === items.length ? positions : marked;
        await selection.report(index, {keepNumbers: !byUid, told});
        if (someAreGone) return '[EXPUNGEISSUED] Some messages are gone.';
    },
};
