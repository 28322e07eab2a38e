const get = (needs, path) => ({needs, send: (api) => api.get(path)});

export default {
    prepare: () => ({}),
    routes: {
        'GET /client-settings': get('signedIn', '/client-settings'),
        'GET /mail/config-v1.1.xml': get('public', '/mail/config-v1.1.xml'),
        'GET /.well-known/autoconfig/mail/config-v1.1.xml': get(
            'public',
            '/.well-known/autoconfig/mail/config-v1.1.xml',
        ),
        'GET /apple.mobileconfig': get('public', '/apple.mobileconfig?address=anyone@letterlock.test'),
    },
};
