// The commands before sign-in (RFC 1939 §4).
import {forbidden, invalid} from '../../common/errors.js';
import {readPlainCredentials} from '../net/sasl.js';
import {openMaildrop} from './maildrop.js';

const CAPABILITIES = ['TOP', 'UIDL', 'PIPELINING', 'RESP-CODES', 'AUTH-RESP-CODE', 'EXPIRE NEVER'];

export function listCapabilities({connection, ok}) {
    ok('Capabilities follow.');
    const signIn = [
        ...(connection.offersTls ? ['STLS'] : []),
        ...(connection.takesPasswords ? ['USER', 'SASL PLAIN'] : []),
    ];
    for (const line of [...CAPABILITIES, ...signIn, '.']) connection.output.text(`${line}\r\n`);
}

function requirePrivacy({connection}) {
    if (!connection.takesPasswords) throw forbidden('tls_needed', 'Use STLS before sending a password.');
}

async function signIn(session, credentials) {
    const actor = await session.connection.signIn(credentials);
    session.maildrop = await openMaildrop(session.ctx, actor);
    session.actor = actor;
    session.ok('Signed in.');
}

export const AUTHORIZATION = new Map(
    Object.entries({
        CAPA: listCapabilities,

        STLS(session) {
            if (!session.connection.offersTls) throw invalid('syntax', 'TLS is not on offer here.');
            session.address = null;
            session.ok('Begin TLS now.');
            session.connection.startTls();
        },

        USER(session, address) {
            requirePrivacy(session);
            session.address = address;
            session.ok('Now the password.');
        },

        PASS(session, password) {
            const {address} = session;
            if (!address) throw invalid('syntax', 'Send USER first.');
            session.address = null;
            return signIn(session, {address, password});
        },

        async AUTH(session, rest) {
            requirePrivacy(session);
            const [mechanism, response] = rest.split(' ');
            if (mechanism.toUpperCase() !== 'PLAIN') throw invalid('syntax', 'Only PLAIN is offered.');
            await signIn(session, await readPlainCredentials(session.connection, response));
        },

        QUIT(session) {
            session.isOver = true;
            session.ok('Goodbye.');
        },
    }),
);
