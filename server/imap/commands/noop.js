// NOOP and CHECK (RFC 3501 §6.1.2 and §6.4.1). Every change is durable at once, so CHECK has nothing more to do.
import {requireSignedIn} from '../../mail/openFolders/folderList.js';

export const noop = {
    async run({ctx, actor, selection}) {
        if (selection) await selection.catchUp();
        else if (actor) await requireSignedIn(ctx, actor);
    },
};

export const check = {...noop, state: 'selected'};
