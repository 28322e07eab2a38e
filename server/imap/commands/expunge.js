// RFC 3501 §6.4.3, and UID EXPUNGE as in RFC 4315 §2.1.
import {expungeMessages} from '../../mail/store/remove.js';
import {bad} from '../failures.js';
import {readSet} from '../syntax/sequenceSet.js';

export default {
    state: 'selected',
    takesUids: true,

    parse: (reader) => ({set: reader.atEnd ? null : readSet(reader.space())}),

    async run({ctx, actor, selection, condstore}, {set, byUid}) {
        if (byUid !== (set !== null)) throw bad('UID EXPUNGE takes UIDs, and EXPUNGE takes nothing.');
        selection.requireWritable();
        await expungeMessages(ctx, actor, selection.folder.id, set && [...selection.uidsIn(set, {byUid})]);
        await selection.catchUpAfterChange();
        // RFC 7162 §3.2.7.
        if (condstore) return `${selection.settledChange} Done.`;
    },
};
