// RFC 3501 §6.2.1.
import {bad} from '../failures.js';

export default {
    state: 'anonymous',

    run({connection}) {
        if (!connection.offersTls) throw bad('TLS is not on offer here.');
        return 'Begin TLS now.';
    },

    afterwards: ({connection}) => connection.startTls(),
};
