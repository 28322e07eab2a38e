// SUBSCRIBE and UNSUBSCRIBE (RFC 3501 §6.3.6 and §6.3.7).
import {subscribeFolder} from '../../mail/mailboxes/folders.js';
import {FolderTree, readPath} from '../folderTree.js';

const subscription = (subscribed) => ({
    state: 'signedIn',

    parse: async (reader) => ({path: await readPath(reader)}),

    async run(session, {path}) {
        const tree = await FolderTree.load(session);
        // Clients unsubscribe from the old name after they have deleted or renamed a folder.
        const folder = subscribed ? tree.requireFolder(path) : tree.find(path)?.folder;
        if (folder) await subscribeFolder(session.ctx, session.actor, folder.id, subscribed);
    },
});

export const subscribe = subscription(true);
export const unsubscribe = subscription(false);
