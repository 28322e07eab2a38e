// SELECT and EXAMINE (RFC 3501 §6.3.1 and §6.3.2), with the parameters of RFC 7162 §3.1.8 and §3.2.5.
import {allows} from '../../../common/workspaces/rights.js';
import {indexAsOf} from '../../mail/openFolders/indexes.js';
import {isAmong, keep} from '../../mail/openFolders/sortedLists.js';
import {SEEN} from '../../mail/store/flagBits.js';
import {bad} from '../failures.js';
import {flagItems} from '../fetch/items.js';
import {respond} from '../fetch/respond.js';
import {FolderTree, readPath} from '../folderTree.js';
import {Selection} from '../selection.js';
import {readSet} from '../syntax/sequenceSet.js';
import {reportVanishedEarlier} from '../vanished.js';

async function readParameter(reader) {
    if (reader.word(['CONDSTORE', 'QRESYNC']) === 'CONDSTORE') return {condstore: true};
    const uidValidity = reader.space().expect('(').number();
    const since = reader.space().number();
    const knownUids = reader.match(/ (?=[\d*])/y) ? readSet(reader) : [[1, Infinity]];
    // Sample pairs of numbers and UIDs, which only help a server that keeps no tombstones.
    if (reader.take(' ')) await reader.list(readSet);
    reader.expect(')');
    return {resync: {uidValidity, since, knownUids}};
}

function describeFolder(session, folder, index) {
    const firstUnseen = folder.unread > 0 ? index.flags.findIndex((flags) => !(flags & SEEN)) + 1 : 0;
    session.selection.reportFlagList(index);
    session.untagged(`${index.count} EXISTS`);
    session.untagged('0 RECENT');
    if (firstUnseen > 0) session.untagged(`OK [UNSEEN ${firstUnseen}] The first unread message.`);
    session.untagged(`OK [UIDVALIDITY ${folder.uidValidity}] UIDs are valid.`);
    session.untagged(`OK [UIDNEXT ${index.uidNext}] The next UID.`);
    session.selection.reportSettledChange();
}

async function resynchronize(session, index, {since, knownUids}) {
    await reportVanishedEarlier(session, index, knownUids, since);
    const known = index.positionsOf(session.selection.uidsIn(knownUids, {byUid: true}));
    await respond(session, index, keep(index.changedSince(since), isAmong(known)), flagItems(session, {withUid: true}));
}

const openCommand = (onlyToRead) => ({
    state: 'signedIn',

    async parse(reader) {
        const path = await readPath(reader);
        return Object.assign({path}, ...(reader.atEnd ? [] : await reader.space().list(readParameter)));
    },

    async run(session, {path, condstore, resync}) {
        if (resync && !session.qresync) throw bad('ENABLE QRESYNC first.');
        // The old folder closes even if the new one cannot be opened.
        if (session.selection) session.untagged('OK [CLOSED] The previous folder is closed.');
        session.selection = null;
        if (condstore) session.enableCondstore();

        const folder = await FolderTree.loadFolder(session, path);
        const index = await indexAsOf(session.ctx, folder.id, folder.change);
        const isReadOnly = onlyToRead || !allows(folder.right, 'write');
        session.selection = new Selection(session, folder, index, isReadOnly);
        describeFolder(session, folder, index);
        if (resync?.uidValidity === folder.uidValidity) await resynchronize(session, index, resync);
        return `[${isReadOnly ? 'READ-ONLY' : 'READ-WRITE'}] The folder is open.`;
    },
});

export const select = openCommand(false);
export const examine = openCommand(true);
