// RFC 5161. QRESYNC brings CONDSTORE with it (RFC 7162 §3.2.3).

export default {
    state: 'signedIn',

    parse: async (reader) => ({names: await reader.space().rest(() => reader.word())}),

    run(session, {names}) {
        const enabled = ['CONDSTORE', 'QRESYNC'].filter((name) => names.includes(name));
        session.untagged(['ENABLED', ...enabled].join(' '));
        if (enabled.length > 0) session.enableCondstore();
        session.qresync ||= enabled.includes('QRESYNC');
    },
};
