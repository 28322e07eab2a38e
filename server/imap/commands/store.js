// RFC 3501 §6.4.6, with UNCHANGEDSINCE as in RFC 7162 §3.1.3.
import {storeFlags} from '../../mail/openFolders/indexes.js';
import {keep, without} from '../../mail/openFolders/sortedLists.js';
import {flagItems, MODSEQ, UID} from '../fetch/items.js';
import {respond} from '../fetch/respond.js';
import {EVERY_FLAG, findLabels, readFlags} from '../flags.js';
import {formatSet, readSet} from '../syntax/sequenceSet.js';

const EDITS = {
    '+': (mask, labelIds) => ({add: mask, addLabelIds: labelIds}),
    '-': (mask, labelIds) => ({remove: mask, removeLabelIds: labelIds}),
    '': (mask, labelIds) => ({add: mask, remove: EVERY_FLAG, setLabelIds: labelIds}),
};

export default {
    state: 'selected',
    takesUids: true,

    async parse(reader) {
        const set = readSet(reader.space());
        const [, unchangedSince] = reader.match(/ \(UNCHANGEDSINCE (\d{1,20})\)/iy) ?? [];
        const [, sign, silent] = reader.space().require(/([+-]?)FLAGS(\.SILENT)?/iy, 'FLAGS, +FLAGS or -FLAGS');
        return {
            set,
            sign,
            isSilent: Boolean(silent),
            unchangedSince: unchangedSince && Math.min(unchangedSince, Number.MAX_SAFE_INTEGER),
            ...(await readFlags(reader.space())),
        };
    },

    async run(session, {set, byUid, sign, isSilent, unchangedSince, mask, keywords}) {
        const {ctx, actor, selection} = session;
        const {folder} = selection;
        selection.requireWritable();
        if (unchangedSince !== undefined) session.enableCondstore();
        const uids = selection.uidsIn(set, {byUid});

        const labelIdsOf = await findLabels(ctx, actor, folder, keywords, {create: sign !== '-'});
        const edit = {...EDITS[sign](mask, labelIdsOf(keywords)), unchangedSince};
        const {index, changed} = await storeFlags(ctx, actor, folder.id, uids, edit);
        const positions = index.positionsOf(uids);
        // Taken before anything is awaited, while the index cannot have run ahead.
        const conflicts = keep(without(positions, changed), (at) => index.changes[at] > unchangedSince);
        const conflictNumbers = conflicts.map(byUid ? (at) => index.uids[at] : selection.numbering(index));
        const stamped = unchangedSince === undefined ? changed : without(positions, conflicts);

        selection.reportFlagList(index);
        if (!isSilent) await respond(session, index, positions, flagItems(session, {withUid: byUid}));
        else if (session.condstore) await respond(session, index, stamped, [UID, MODSEQ]);

        // Even a silent client must hear of what others changed, which this change may have covered up.
        const toldSilently = selection.isOneChangeBehind(index) ? changed : [];
        await selection.report(index, {keepNumbers: !byUid, told: isSilent ? toldSilently : positions});
        if (conflicts.length > 0) return `[MODIFIED ${formatSet(conflictNumbers)}] These had changed meanwhile.`;
    },
};
