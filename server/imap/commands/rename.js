// RFC 3501 §6.3.5.
import {updateFolder} from '../../mail/mailboxes/folders.js';
import {indexAsOf} from '../../mail/openFolders/indexes.js';
import {moveMessages} from '../../mail/store/transfer.js';
import {transact} from '../../storage/database.js';
import {no} from '../failures.js';
import {createChain, FolderTree, pathKey, readPath} from '../folderTree.js';

// The Inbox itself stays, with its children: only its messages go to the new folder.
async function emptyInbox({ctx, actor, selection}, inbox, place) {
    const {uids} = await indexAsOf(ctx, inbox.id, inbox.change);
    const folderId = await transact(ctx, (ctx) => createChain(ctx, actor, place));
    await moveMessages(ctx, actor, inbox.id, [...uids], folderId);
    if (selection?.folder.id === inbox.id) await selection.catchUpAfterChange();
}

export default {
    state: 'signedIn',

    parse: async (reader) => ({from: await readPath(reader), to: await readPath(reader)}),

    async run(session, {from, to}) {
        const {ctx, actor} = session;
        const tree = await FolderTree.load(session);
        const folder = tree.requireFolder(from);
        if (folder.system === 'inbox') return emptyInbox(session, folder, tree.locateNew(to));

        const changesOnlyCase = to !== from && pathKey(to) === pathKey(from);
        const place = changesOnlyCase ? {...folder, names: to.split('/').slice(-1)} : tree.locateNew(to);
        if (place.mailboxId !== folder.mailboxId) throw no('CANNOT', 'Move the messages to the other mailbox instead.');
        await transact(ctx, async (ctx) => {
            const parentId = await createChain(ctx, actor, {...place, names: place.names.slice(0, -1)});
            await updateFolder(ctx, actor, folder.id, {name: place.names.at(-1), parentId});
        });
    },
};
