// RFC 3501 §6.3.10, with HIGHESTMODSEQ as in RFC 7162 §3.1.7.
import {MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {bad} from '../failures.js';
import {FolderTree, formatPath, readPath} from '../folderTree.js';

const ITEMS = {
    MESSAGES: (folder) => folder.total,
    RECENT: () => 0,
    UIDNEXT: (folder) => folder.uidNext,
    UIDVALIDITY: (folder) => folder.uidValidity,
    UNSEEN: (folder) => folder.unread,
    HIGHESTMODSEQ: (folder) => folder.change,
    APPENDLIMIT: () => MAX_MESSAGE_BYTES,
};

export async function readStatusItems(reader) {
    const items = await reader.space().list(() => reader.word(Object.keys(ITEMS)));
    if (items.length === 0) throw bad('Expected a STATUS item.');
    return [...new Set(items)];
}

export function reportStatus(session, path, folder, items) {
    if (items.includes('HIGHESTMODSEQ')) session.enableCondstore();
    session.untagged(`STATUS ${formatPath(path)} (${items.map((item) => `${item} ${ITEMS[item](folder)}`).join(' ')})`);
}

export default {
    state: 'signedIn',

    parse: async (reader) => ({path: await readPath(reader), items: await readStatusItems(reader)}),

    async run(session, {path, items}) {
        reportStatus(session, path, await FolderTree.loadFolder(session, path), items);
    },
};
