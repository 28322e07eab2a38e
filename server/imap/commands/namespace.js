// RFC 2342.
import {SHARED_PREFIX} from '../folderTree.js';

export default {
    state: 'signedIn',
    run: (session) => session.untagged(`NAMESPACE (("" "/")) NIL (("${SHARED_PREFIX}/" "/"))`),
};
