import {invalid, notFound} from '../../common/errors.js';
import {listReadableFolders} from '../mail/openFolders/folderList.js';
import {indexAsOf} from '../mail/openFolders/indexes.js';
import {countTo, keep} from '../mail/openFolders/sortedLists.js';
import {batchesOf, CONTENT, readViews} from '../mail/openFolders/views.js';
import {moveMessages} from '../mail/store/transfer.js';

/** The actor's Inbox as it is now. A message's number is its position in `index`, plus one. */
export async function openMaildrop(ctx, actor) {
    const folders = await listReadableFolders(ctx, actor);
    const own = (system) => folders.find((folder) => folder.system === system && folder.ownerUserId === actor.id);
    const [inbox, trash] = [own('inbox'), own('trash')];
    const index = await indexAsOf(ctx, inbox.id, inbox.change);
    const positions = countTo(index.count);
    const marked = new Set();
    let readAhead = {from: 0, contents: []};

    return {
        index,
        /** The positions that DELE has named. */
        marked,
        unmarked: () => keep(positions, (position) => !marked.has(position)),
        uidValidity: inbox.uidValidity,

        find(number) {
            if (!/^\d{1,10}$/.test(number)) throw invalid('syntax', 'Expected a message number.');
            if (number < 1 || number > index.count || marked.has(number - 1))
                throw notFound('There is no such message.');
            return number - 1;
        },

        // Clients download in order, so the next messages are read along with this one.
        async contentAt(position) {
            if (!readAhead.contents[position - readAhead.from]) {
                const [batch] = batchesOf(index, positions.subarray(position), [CONTENT]);
                const [contents] = await readViews(ctx, index, batch, [CONTENT]);
                readAhead = {from: position, contents};
            }
            const content = readAhead.contents[position - readAhead.from];
            if (!content) throw notFound('This message was deleted meanwhile.');
            return content;
        },

        async trashMarked() {
            const uids = [...marked].map((position) => index.uids[position]).sort((a, b) => a - b);
            if (uids.length > 0) await moveMessages(ctx, actor, inbox.id, uids, trash.id);
        },
    };
}
