// COPY (RFC 3501 §6.4.7) and MOVE (RFC 6851), with COPYUID as in RFC 4315 §3.
import {moveOut} from '../../mail/openFolders/indexes.js';
import {copyMessages} from '../../mail/store/transfer.js';
import {FolderTree, readPath} from '../folderTree.js';
import {formatSet, readSet} from '../syntax/sequenceSet.js';

const common = {
    state: 'selected',
    takesUids: true,
    parse: async (reader) => ({set: readSet(reader.space()), path: await readPath(reader)}),
};

async function transfer(session, {set, byUid, path}, transferMessages) {
    const {ctx, actor, selection} = session;
    const uids = [...selection.uidsIn(set, {byUid})];
    const target = await FolderTree.loadFolder(session, path, {responseCode: 'TRYCREATE'});
    return transferMessages(ctx, actor, selection.folder.id, uids, target.id);
}

function whatWentWhere({uidValidity, fromUids, toUids}) {
    if (toUids.length === 0) return 'There were no such messages.';
    return `[COPYUID ${uidValidity} ${formatSet(fromUids)} ${formatSet(toUids)}] Done.`;
}

export const copy = {
    ...common,
    async run(session, request) {
        const copied = await transfer(session, request, copyMessages);
        await session.selection.catchUpAfterChange();
        return whatWentWhere(copied);
    },
};

export const move = {
    ...common,
    async run(session, request) {
        session.selection.requireWritable();
        const moved = await transfer(session, request, moveOut);
        // RFC 6851 §4.3: the new UIDs come first, while the client still knows the old ones.
        session.untagged(`OK ${whatWentWhere(moved)}`);
        await session.selection.catchUpAfterChange(moved.departure);
    },
};
