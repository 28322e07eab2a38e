// RFC 2971. What the client says of itself is not kept.

export default {
    async parse(reader) {
        if (!reader.space().take('NIL')) await reader.list(() => reader.string());
    },

    run: (session) => session.untagged('ID ("name" "Letterlock")'),
};
