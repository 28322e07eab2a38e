// RFC 3501 §6.4.2.
import {expungeMessages} from '../../mail/store/remove.js';

// A folder that the actor may no longer change closes as a read-only one does.
const unlessRightLost = (error) => (error.status === 403 || error.status === 404 ? null : Promise.reject(error));

export default {
    state: 'selected',

    async run(session) {
        const {ctx, actor, selection} = session;
        if (!selection.isReadOnly) await expungeMessages(ctx, actor, selection.folder.id, null).catch(unlessRightLost);
        session.selection = null;
    },
};
