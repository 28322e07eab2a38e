// A command is `{state, takesUids, parse(reader, session), run(session, request), afterwards(session)}`.
// `state` is 'anonymous', 'signedIn' or 'selected', or missing where any will do. `parse` reads the arguments into
// the request, which also has `tag` and `byUid`. `run` may return the text of the tagged OK.
import append from './append.js';
import authenticate from './authenticate.js';
import capability from './capability.js';
import close from './close.js';
import {copy, move} from './copy.js';
import create from './create.js';
import deleteCommand from './delete.js';
import enable from './enable.js';
import expunge from './expunge.js';
import fetch from './fetch.js';
import id from './id.js';
import idle from './idle.js';
import {list, lsub, xlist} from './list.js';
import login from './login.js';
import logout from './logout.js';
import namespace from './namespace.js';
import {check, noop} from './noop.js';
import rename from './rename.js';
import search from './search.js';
import {examine, select} from './select.js';
import starttls from './starttls.js';
import status from './status.js';
import store from './store.js';
import {subscribe, unsubscribe} from './subscribe.js';
import unselect from './unselect.js';

export const COMMANDS = new Map(
    Object.entries({
        APPEND: append,
        AUTHENTICATE: authenticate,
        CAPABILITY: capability,
        CHECK: check,
        CLOSE: close,
        COPY: copy,
        CREATE: create,
        DELETE: deleteCommand,
        ENABLE: enable,
        EXAMINE: examine,
        EXPUNGE: expunge,
        FETCH: fetch,
        ID: id,
        IDLE: idle,
        LIST: list,
        LOGIN: login,
        LOGOUT: logout,
        LSUB: lsub,
        MOVE: move,
        NAMESPACE: namespace,
        NOOP: noop,
        RENAME: rename,
        SEARCH: search,
        SELECT: select,
        STARTTLS: starttls,
        STATUS: status,
        STORE: store,
        SUBSCRIBE: subscribe,
        UNSELECT: unselect,
        UNSUBSCRIBE: unsubscribe,
        XLIST: xlist,
    }),
);
