// RFC 3501 §6.2.3.

export default {
    state: 'anonymous',

    async parse(reader, session) {
        // Before reading, so that we never ask for a password in a literal over a connection in the clear.
        session.requirePrivacy();
        return {address: await reader.space().text(), password: await reader.space().text()};
    },

    run: (session, credentials) => session.signIn(credentials),
};
