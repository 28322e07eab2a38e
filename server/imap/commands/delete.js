// RFC 3501 §6.3.4. The folder's messages go to Trash.
import {deleteFolder} from '../../mail/mailboxes/folders.js';
import {FolderTree, readPath} from '../folderTree.js';

export default {
    state: 'signedIn',

    parse: async (reader) => ({path: await readPath(reader)}),

    async run(session, {path}) {
        const {id} = await FolderTree.loadFolder(session, path);
        await deleteFolder(session.ctx, session.actor, id, {trashMessages: true});
        if (session.selection?.folder.id === id) session.selection = null;
    },
};
