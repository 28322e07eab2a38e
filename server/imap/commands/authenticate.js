// RFC 3501 §6.2.2, with the initial response of RFC 4959.
import {readPlainCredentials} from '../../net/sasl.js';
import {no} from '../failures.js';

export default {
    state: 'anonymous',

    parse: (reader) => ({mechanism: reader.space().word(), response: reader.atEnd ? null : reader.space().atom()}),

    async run(session, {mechanism, response}) {
        session.requirePrivacy();
        if (mechanism !== 'PLAIN') throw no('CANNOT', 'Only PLAIN is offered.');
        return session.signIn(await readPlainCredentials(session.connection, response));
    },
};
