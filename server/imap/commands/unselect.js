// RFC 3691.

export default {
    state: 'selected',

    run(session) {
        session.selection = null;
    },
};
