// RFC 3501 §6.1.1.
import {capabilitiesOf} from '../capabilities.js';

export default {
    run: (session) => session.untagged(`CAPABILITY ${capabilitiesOf(session)}`),
};
