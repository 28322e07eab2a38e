// RFC 3501 §6.3.3.
import {transact} from '../../storage/database.js';
import {createChain, FolderTree, readPath} from '../folderTree.js';

export default {
    state: 'signedIn',

    parse: async (reader) => ({path: await readPath(reader)}),

    async run(session, {path}) {
        const place = (await FolderTree.load(session)).locateNew(path);
        await transact(session.ctx, (ctx) => createChain(ctx, session.actor, place));
    },
};
