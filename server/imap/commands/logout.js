// RFC 3501 §6.1.3.

export default {
    run(session) {
        session.untagged('BYE Goodbye.');
        session.isOver = true;
    },
};
